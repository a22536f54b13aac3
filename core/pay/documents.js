// Publishing, for one document and for a batch alike.
import { Refusal } from '../common/errors.js';
import { distinct, groupBy } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { insertRows, updateRow } from '../database/rows.js';
import { sealFiles } from '../files/uses.js';
import { DOCUMENTS_PUBLISHED } from './events.js';
import { current, describeWhat } from './records.js';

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

/** Publishes `deliveries`, each `{employeeId, fileId}`. They supersede the documents that `replacedFor(employeeId)` gives. */
export async function publishDocuments(ctx, { what, replacedFor, batchId = null, publishedBy }, deliveries) {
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
    ctx.audit({
      kind: 'pay',
      action: 'pay_document_published',
      actorId: publishedBy,
      subjectId: employeeId,
      recordId: id,
    });
    for (const old of replacedFor(employeeId))
      await updateRow(ctx, 'payDocuments', old.id, { supersededById: id });
    if (index % 500 === 499) await ctx.pause();
  }
  await ctx.emit(DOCUMENTS_PUBLISHED, documents);
  return documents;
}
