import { canSeeItem, listOpenItems, standsInToday } from '../approvals/index.js';
import { notFound } from '../common/errors.js';
import { preparedOne } from '../database/prepared.js';
import { requireRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { maySee } from '../people/visibility.js';
import { Download } from '../runtime/download.js';
import { signLink } from '../runtime/signedLinks.js';
import { safeNameOf } from './rules.js';
import { admitToSensitive } from './sensitive.js';
import { selectUses } from './uses.js';

const findUnsealed = preparedOne((db, p) =>
  db.selectFrom('files').selectAll().where('id', '=', p.id).where('sealed', '=', 0),
);

/** Those who see the owner's hours, their manager's deputy, and whoever is deciding on one of their shifts. */
async function canSeeSelfie(ctx, { ownerId }) {
  const owner = await findEmployee(ctx, ownerId);
  if (maySee(ctx.caller, owner) || (await standsInToday(ctx, owner.approverId))) return true;
  for (const { itemType, itemId } of await listOpenItems(ctx, ownerId)) {
    if (itemType === 'time_correction' && (await canSeeItem(ctx, itemId, ownerId))) return true;
  }
  return false;
}

const SEES_USE = {
  attachment: (ctx, { itemId, ownerId }) => canSeeItem(ctx, itemId, ownerId),
  selfie: canSeeSelfie,
  sensitive: (ctx, use) => admitToSensitive(ctx, use, 'sensitive_proof_opened'),
  private: () => false,
};

async function canOpen(ctx, file) {
  if (file.sealed) return false;
  if (file.uploaderId === ctx.caller.id) return true;
  for (const use of await selectUses(ctx, { fileId: file.id })) {
    if (use.ownerId === ctx.caller.id || (await SEES_USE[use.purpose](ctx, use))) return true;
  }
  return false;
}

/** A link to a file that the caller is already known to be allowed to see. */
export const linkTo = (ctx, { id, name, mediaType }) => ({
  ...signLink(ctx, `/files/${id}/content`),
  name: safeNameOf({ name, mediaType }),
  mediaType,
});

export async function linkToFile(ctx, fileId) {
  const file = await requireRow(ctx, 'files', fileId, 'file');
  if (!(await canOpen(ctx, file))) throw notFound('file');
  return linkTo(ctx, file);
}

export async function openLinkedFile(ctx, id) {
  const file = await findUnsealed(ctx, { id });
  if (!file) throw notFound('file');
  return new Download({ fileId: id, name: safeNameOf(file), mediaType: file.mediaType, inline: true });
}
