import { conflict } from '../common/errors.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { requireRow, updateRow } from '../database/rows.js';
import { DOCUMENTS_WITHDRAWN } from './events.js';
import { requireBatch, toAdminDocument } from './records.js';

const handOver = prepared((db, p) =>
  db.updateTable('payDocuments').set({ supersededById: p.supersededById }).where('supersededById', '=', p.id),
);

const requireDocument = (ctx, id) => requireRow(ctx, 'payDocuments', id, 'document');

const standingIn = (ctx, batchId) =>
  ctx.db
    .selectFrom('payDocuments')
    .select(['id', 'employeeId', 'kind', 'corrected', 'supersededById', 'openedAt'])
    .where('batchId', '=', batchId)
    .where('withdrawnAt', 'is', null)
    .execute();

/** What withdrawing would do now: how many documents go, how many were opened, and how many they had replaced. */
async function describeWithdrawal(ctx, documents) {
  const corrections = documents.filter(({ corrected, supersededById }) => corrected && !supersededById);
  const replaced = await forIds(
    ctx,
    corrections.map(({ id }) => id),
    (ids) =>
      ctx.db
        .selectFrom('payDocuments')
        .select('id')
        .where('supersededById', 'in', ids)
        .where('supersededById', 'is not', null)
        .where('withdrawnAt', 'is', null),
  );
  return {
    documents: documents.length,
    opened: documents.filter(({ openedAt }) => openedAt).length,
    replaced: replaced.length,
  };
}

export async function previewDocumentWithdrawal(ctx, id) {
  const document = await requireDocument(ctx, id);
  const standing = document.withdrawnAt ? [] : [document];
  return { ...(await describeWithdrawal(ctx, standing)), openedAt: document.openedAt };
}

export const previewBatchWithdrawal = async (ctx, id) =>
  describeWithdrawal(ctx, await standingIn(ctx, (await requireBatch(ctx, id)).id));

const changesOf = ({ reason, restoreReplaced }) => ({
  reason: { from: null, to: reason },
  ...(restoreReplaced && { restoreReplaced: { from: null, to: true } }),
});

/**
 * What a withdrawn correction had replaced stands again only with `restoreReplaced`, since it was replaced for a
 * reason. Where the correction has itself been replaced, its successor takes its place.
 */
async function withdraw(ctx, documents, { reason, restoreReplaced }) {
  const withdrawal = { withdrawnAt: ctx.instant, withdrawalReason: reason };
  await forIds(
    ctx,
    documents.map(({ id }) => id),
    (ids) => ctx.db.updateTable('payDocuments').set(withdrawal).where('id', 'in', ids),
  );
  for (const document of documents) {
    ctx.audit({
      action: 'pay_document_withdrawn',
      subjectId: document.employeeId,
      recordId: document.id,
      changes: changesOf({ reason, restoreReplaced }),
    });
    if (document.corrected && (restoreReplaced || document.supersededById)) await handOver(ctx, document);
  }
  await ctx.emit(DOCUMENTS_WITHDRAWN, documents);
  return withdrawal;
}

export async function withdrawDocument(ctx, id, body) {
  const document = await requireDocument(ctx, id);
  if (document.withdrawnAt) throw conflict('This document is already withdrawn.');
  const withdrawal = await withdraw(ctx, [document], body);
  return toAdminDocument({ ...document, ...withdrawal });
}

export async function withdrawBatch(ctx, id, body) {
  const batch = await requireBatch(ctx, id);
  if (batch.status !== 'published') throw conflict('This batch has not been published.');
  if (batch.withdrawnAt) throw conflict('This batch is already withdrawn.');
  await updateRow(ctx, 'payBatches', id, await withdraw(ctx, await standingIn(ctx, id), body));
  ctx.audit({ changes: changesOf(body) });
}
