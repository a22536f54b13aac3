// A batch holds its uploads and the files made from them, until it is published, fails or is discarded.
import { invalid } from '../common/errors.js';
import { forIds } from '../database/idLists.js';
import { insertRows, updateRow } from '../database/rows.js';
import { holdFiles, newFileRow, readFilesById, releaseFiles } from '../files/uses.js';
import { PDF } from '../files/rules.js';
import { LONG_AGO } from '../files/sweep.js';

export const sourceIdsOf = (batch) => JSON.parse(batch.fileIds);

const usesOf = (ctx, fileIds) =>
  forIds(ctx, fileIds, (ids) => ctx.db.selectFrom('fileUses').selectAll().where('fileId', 'in', ids));

/** The caller's uploads in the order given. One that is published, or attached to something, is a 422. */
export async function requireUnpublishedFiles(ctx, fileIds, fieldOf) {
  const files = await readFilesById(ctx, fileIds);
  const uses = await usesOf(ctx, fileIds);
  const attached = new Set(uses.filter(({ purpose }) => purpose !== 'private').map(({ fileId }) => fileId));
  return fileIds.map((id, index) => {
    const file = files.get(id);
    const refuse = (message) => invalid({ [fieldOf(index)]: message }, 'unknown_file');
    if (file?.uploaderId !== ctx.caller.id)
      throw refuse('This file is not among your uploads. Upload it again.');
    if (file.sealed) throw refuse('This file has been published already, and cannot be used again.');
    if (attached.has(id)) throw refuse('This file is attached to something else. Upload it again.');
    return file;
  });
}

export const holdForBatch = (ctx, batch, fileIds) =>
  holdFiles(ctx, { itemId: batch.id, ownerId: batch.createdBy, purpose: 'private' }, fileIds);

/** Records the files, `{id, size, sha256}`, that the worker has stored for a batch. */
export async function addMadeFiles(ctx, batch, files) {
  const common = { name: 'document.pdf', mediaType: PDF, uploaderId: batch.createdBy };
  await insertRows(
    ctx,
    'files',
    files.map((file) => newFileRow(ctx, { ...file, ...common })),
  );
  await holdForBatch(
    ctx,
    batch,
    files.map(({ id }) => id),
  );
}

/** Puts all that a batch holds, except `keptIds`, out of reach at once. The next sweep deletes it. */
export async function shredFiles(ctx, batch, keptIds) {
  const kept = new Set(keptIds);
  const held = await ctx.db.selectFrom('fileUses').select('fileId').where('itemId', '=', batch.id).execute();
  const shredded = held.map(({ fileId }) => fileId).filter((id) => !kept.has(id));
  await releaseFiles(ctx, batch.id);
  // A file that something else has come to hold meanwhile is sealed, but is not the sweep's to delete.
  const sealing = (eb) => ({
    sealed: true,
    unusedSince: eb.case().when('unusedSince', 'is not', null).then(LONG_AGO).end(),
  });
  await forIds(ctx, shredded, (ids) => ctx.db.updateTable('files').set(sealing).where('id', 'in', ids));
}

/** Ends a batch that published nothing. Its uploads stay the admin's, to try again with. */
export async function failBatch(ctx, batch, problem) {
  await shredFiles(ctx, batch, sourceIdsOf(batch));
  await updateRow(ctx, 'payBatches', batch.id, { status: 'failed', problem });
}

/** Another batch made from the same upload would go on showing what is now published. */
export async function failBatchesHolding(ctx, fileIds, exceptBatchId) {
  const batchIds = new Set((await usesOf(ctx, fileIds)).map(({ itemId }) => itemId));
  batchIds.delete(exceptBatchId);
  const batches = await forIds(ctx, [...batchIds], (ids) =>
    ctx.db.selectFrom('payBatches').selectAll().where('id', 'in', ids),
  );
  for (const batch of batches)
    await failBatch(ctx, batch, 'One of its files has since been published separately.');
}
