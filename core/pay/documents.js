// Publishing and withdrawing, for one document and for a batch alike.
import { conflict, Refusal } from '../common/errors.js';
import { distinct, groupBy } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { insertRows, requireRow, updateRow } from '../database/rows.js';
import { sealFiles } from '../files/uses.js';
import { current, describeWhat, toAdminDocument } from './records.js';
import { replacedBy } from './rules/review.js';

export const modeRequired = (message) =>
  new Refusal(409, 'mode_required', message, { fields: { mode: 'Choose whether to replace or to add.' } });

/** The documents that these people already have for a period, by employee id. */
export async function currentDocuments(ctx, { kind, period }, employeeIds) {
  const rows = await forIds(ctx, distinct(employeeIds), (ids) =>
    ctx.db
      .selectFrom('payDocuments')
      .selectAll()
      .where('employeeId', 'in', ids)
      .where('kind', '=', kind)
      .where('period', '=', period)
      .$call(current),
  );
  return groupBy(rows, ({ employeeId }) => employeeId);
}

/** Publishes `deliveries`, each `{employeeId, fileId}`. With `mode: 'replace'` they supersede the `existing`. */
export async function publishDocuments(
  ctx,
  { what, mode, existing, batchId = null, publishedBy },
  deliveries,
) {
  const replacedFor = (employeeId) =>
    mode === 'replace' ? replacedBy(what, existing.get(employeeId) ?? []) : [];
  const documents = deliveries.map(({ employeeId, fileId }) => ({
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId,
    ...describeWhat(what),
    corrected: Boolean(what.corrected) || replacedFor(employeeId).length > 0,
    fileId,
    batchId,
    supersededById: null,
    publishedAt: ctx.instant,
    publishedBy,
    openedAt: null,
    withdrawnAt: null,
    withdrawalReason: null,
  }));
  await insertRows(ctx, 'payDocuments', documents);
  await sealFiles(
    ctx,
    deliveries.map(({ fileId }) => fileId),
  );
  for (const [index, { id, employeeId }] of documents.entries()) {
    for (const old of replacedFor(employeeId))
      await updateRow(ctx, 'payDocuments', old.id, { supersededById: id });
    if (index % 500 === 499) await ctx.pause();
  }
  return documents;
}

const handBack = prepared((db, p) =>
  db.updateTable('payDocuments').set({ supersededById: p.supersededById }).where('supersededById', '=', p.id),
);

/** What a withdrawn correction had replaced stands again. */
async function withdrawDocuments(ctx, documents, withdrawal) {
  await forIds(
    ctx,
    documents.map(({ id }) => id),
    (ids) => ctx.db.updateTable('payDocuments').set(withdrawal).where('id', 'in', ids),
  );
  for (const correction of documents.filter(({ corrected }) => corrected)) await handBack(ctx, correction);
}

export async function withdrawDocument(ctx, id, { reason }) {
  const document = await requireRow(ctx, 'payDocuments', id, 'document');
  if (document.withdrawnAt) throw conflict('This document is already withdrawn.');
  const withdrawal = { withdrawnAt: ctx.instant, withdrawalReason: reason };
  await withdrawDocuments(ctx, [document], withdrawal);
  ctx.audit({ subjectId: document.employeeId, changes: { reason: { from: null, to: reason } } });
  return toAdminDocument({ ...document, ...withdrawal });
}

export async function withdrawBatch(ctx, batch, { reason }) {
  if (batch.status !== 'published') throw conflict('This batch has not been published.');
  if (batch.withdrawnAt) throw conflict('This batch is already withdrawn.');
  const documents = await ctx.db
    .selectFrom('payDocuments')
    .select(['id', 'corrected', 'supersededById'])
    .where('batchId', '=', batch.id)
    .where('withdrawnAt', 'is', null)
    .execute();
  const withdrawal = { withdrawnAt: ctx.instant, withdrawalReason: reason };
  await withdrawDocuments(ctx, documents, withdrawal);
  await updateRow(ctx, 'payBatches', batch.id, withdrawal);
  ctx.audit({ changes: { reason: { from: null, to: reason } } });
}
