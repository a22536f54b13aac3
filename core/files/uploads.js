import { invalid } from '../common/errors.js';
import { findRow, insertRow } from '../database/rows.js';
import { findSamePicture, recordLikeness } from './likeness.js';
import { makeRoomFor } from './quota.js';
import { CUT_OFF_PDF, publishesPay, requireAcceptedUpload, safeNameOf } from './rules.js';
import { newFileRow } from './uses.js';

/** Stores the bytes, before the transaction that records them. No likeness is taken of a selfie. */
export async function keepUpload(ctx, { upload }, { isSelfie = false } = {}) {
  const { fileStore } = ctx.services;
  const mediaType = await fileStore.mediaTypeOf(upload);
  requireAcceptedUpload({ mediaType, size: upload.size }, ctx.caller);
  const id = ctx.newId();
  const { likeness, ...stored } = await fileStore.keep(id, { ...upload, isSelfie }, mediaType, ctx.caller.id);
  // The digest is of the bytes as sent, so the same receipt is recognised whatever was stripped from it.
  return { file: { id, name: upload.name, sha256: upload.sha256, ...stored }, likeness, touchedIds: [id] };
}

export async function recordUpload(ctx, { prepared: { file, likeness, touchedIds } }) {
  // One cut-off pay slip must not stop the upload of a batch, whose review names it. It can never be attached.
  if (file.isCutOff && !publishesPay(ctx.caller)) throw invalid({ file: CUT_OFF_PDF }, 'cut_off');
  touchedIds.push(...(await makeRoomFor(ctx, file)));
  const contentKey = likeness && (await findSamePicture(ctx, likeness));
  const row = await insertRow(ctx, 'files', newFileRow(ctx, { ...file, contentKey }));
  if (likeness) await recordLikeness(ctx, row, likeness);
  ctx.audit({ recordId: row.id });
  return { fileId: row.id, name: safeNameOf(row), mediaType: row.mediaType, size: row.size };
}

/** Removes the bytes of an upload that was refused, and of those that were dropped to make room. */
export async function removeUnrecorded(ctx, { prepared }) {
  for (const id of prepared.touchedIds) {
    if (!(await findRow(ctx, 'files', id))) await ctx.services.fileStore.remove(id);
  }
}
