// A file is unused (and swept after a week), held by one or more items, or sealed as a pay document.
import { invalid } from '../common/errors.js';
import { inMegabytes, LIMITS } from '../common/limits.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { findRow, insertRows, updateRow } from '../database/rows.js';
import { forgetLikeness } from './likeness.js';
import { ATTACHMENT_TYPES, CUT_OFF_PDF, PHOTO_TYPES } from './rules.js';

export const selectUses = prepared((db, p) =>
  db.selectFrom('fileUses').selectAll().where('fileId', '=', p.fileId),
);

const deleteUses = prepared((db, p) =>
  db.deleteFrom('fileUses').where('itemId', '=', p.itemId).returning('fileId'),
);

export const newFileRow = (
  ctx,
  { id, name, mediaType, size, sha256, contentKey = sha256, isCutOff = false, uploaderId = ctx.caller.id },
) => ({
  id,
  companyId: ctx.company.id,
  uploaderId,
  name,
  mediaType,
  size,
  sha256,
  contentKey,
  isCutOff,
  createdAt: ctx.instant,
  unusedSince: ctx.instant,
  sealed: false,
});

/** A file that the caller uploaded and may attach. Anything else is a 422 at `field`. */
export async function requireOwnFile(ctx, fileId, field, { photoOnly = false } = {}) {
  const file = await findRow(ctx, 'files', fileId);
  if (!file || file.sealed || file.uploaderId !== ctx.caller.id) {
    throw invalid({ [field]: 'This file is not among your uploads. Attach it again.' }, 'unknown_file');
  }
  if (!(photoOnly ? PHOTO_TYPES : ATTACHMENT_TYPES).includes(file.mediaType)) {
    throw invalid({ [field]: photoOnly ? 'Attach a photo.' : 'Attach a photo or a PDF.' });
  }
  if (file.isCutOff) throw invalid({ [field]: CUT_OFF_PDF }, 'cut_off');
  if (file.size > LIMITS.attachmentBytes) {
    throw invalid({ [field]: `Attach a file of at most ${inMegabytes(LIMITS.attachmentBytes)}.` });
  }
  return file;
}

const updateFiles = (ctx, fileIds, changes) =>
  fileIds.length === 1
    ? updateRow(ctx, 'files', fileIds[0], changes)
    : forIds(ctx, fileIds, (ids) => ctx.db.updateTable('files').set(changes).where('id', 'in', ids));

/**
 * Records that an item holds these files. The purpose settles who can open them beside `ownerId`:
 * `attachment` follows the item's approval, `selfie` admits the manager and admins, `sensitive` an admin who is
 * deciding the item, and `private` nobody.
 */
export async function holdFiles(ctx, { itemId, ownerId, purpose = 'attachment' }, fileIds) {
  const distinct = [...new Set(fileIds)];
  await insertRows(
    ctx,
    'fileUses',
    distinct.map((fileId) => ({ fileId, itemId, purpose, ownerId })),
  );
  await updateFiles(ctx, distinct, { unusedSince: null });
  // Selfies are most of a company's photos, and nothing compares them.
  if (purpose === 'selfie') for (const fileId of distinct) await forgetLikeness(ctx, { fileId });
}

export const isHeldByNothing = ({ not, exists, selectFrom }) =>
  not(exists(selectFrom('fileUses').select('fileId').whereRef('fileId', '=', 'files.id')));

/** Lets go of all that an item holds. A file that nothing else holds starts its week until the sweep. */
export async function releaseFiles(ctx, itemId) {
  const released = (await deleteUses(ctx, { itemId })).map(({ fileId }) => fileId);
  await forIds(ctx, released, (ids) =>
    ctx.db
      .updateTable('files')
      .set({ unusedSince: ctx.instant })
      .where('id', 'in', ids)
      .where('sealed', '=', 0)
      .where(isHeldByNothing),
  );
}

/** Uses files up for good: they cannot be linked, attached or published again. */
export const sealFiles = (ctx, fileIds) => updateFiles(ctx, fileIds, { sealed: true, unusedSince: null });

/** The rows of these files, by id. */
export async function readFilesById(ctx, fileIds) {
  const rows = await forIds(ctx, fileIds, (ids) =>
    ctx.db.selectFrom('files').selectAll().where('id', 'in', ids),
  );
  return new Map(rows.map((file) => [file.id, file]));
}
