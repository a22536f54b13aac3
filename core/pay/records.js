import { prepared } from '../database/prepared.js';
import { chunksOf, requireRow } from '../database/rows.js';

const IDS_PER_STATEMENT = 500;

export const PERSON_COLUMNS = ['id', 'fullName', 'email', 'employeeNumber'];

/** Runs the query that `build` makes for each slice of a long list of ids, and answers all their rows. */
export async function forIds(ctx, ids, build) {
  const rows = [];
  const chunks = chunksOf(ids, IDS_PER_STATEMENT);
  for (const chunk of chunks) {
    rows.push(...(await build(chunk).execute()));
    if (chunks.length > 1) await ctx.pause();
  }
  return rows;
}

export const describeWhat = ({ kind, period, spansTwoYears, formName, corrected }) => ({
  kind,
  period,
  spansTwoYears: Boolean(spansTwoYears),
  formName: formName || null,
  corrected: Boolean(corrected),
});

export const DOCUMENT_COLUMNS = [
  'id',
  'employeeId',
  'kind',
  'period',
  'spansTwoYears',
  'formName',
  'corrected',
  'fileId',
  'supersededById',
  'publishedAt',
  'openedAt',
];

export const toDocument = (row) => ({
  id: row.id,
  employeeId: row.employeeId,
  ...describeWhat(row),
  fileId: row.fileId,
  superseded: row.supersededById !== null,
  publishedAt: row.publishedAt,
  openedAt: row.openedAt,
});

export const toAdminDocument = (row) => ({
  ...toDocument(row),
  batchId: row.batchId,
  withdrawnAt: row.withdrawnAt,
  withdrawalReason: row.withdrawalReason,
});

/** For a query over `payDocuments`: neither withdrawn nor replaced. */
export const current = (query) => query.where('withdrawnAt', 'is', null).where('supersededById', 'is', null);

const selectStaff = prepared((db, p) =>
  db.selectFrom('employees').select(PERSON_COLUMNS).where('companyId', '=', p.companyId),
);

/** Everyone who can be sent a document, which includes leavers. */
export const listStaff = (ctx) => selectStaff(ctx, { companyId: ctx.company.id });

export const requireBatch = (ctx, id) => requireRow(ctx, 'payBatches', id, 'batch');

const selectEntries = prepared((db, p) =>
  db.selectFrom('payBatchEntries').selectAll().where('batchId', '=', p.batchId).orderBy('position'),
);

export const listEntries = (ctx, batchId) => selectEntries(ctx, { batchId });
