import { conflict } from '../common/errors.js';
import { prepared } from '../database/prepared.js';
import { requireRow } from '../database/rows.js';

export const PERSON_COLUMNS = ['id', 'fullName', 'email', 'employeeNumber'];

export const describeWhat = ({ kind, period, spansTwoYears, taxYearStart, formName, title, corrected }) => ({
  kind,
  period,
  spansTwoYears: Boolean(spansTwoYears),
  taxYearStart: (spansTwoYears && taxYearStart) || null,
  formName: formName || null,
  title: title || null,
  corrected: Boolean(corrected),
});

export const DOCUMENT_COLUMNS = [
  'id',
  'employeeId',
  'kind',
  'period',
  'spansTwoYears',
  'taxYearStart',
  'formName',
  'title',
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

const NOT_IN_REVIEW = {
  reading: 'This batch is still being read.',
  publishing: 'This batch is being published.',
  published: 'This batch is already published.',
  failed: 'This batch failed, so it has nothing to publish.',
};

export async function requireBatchInReview(ctx, id) {
  const batch = await requireBatch(ctx, id);
  if (batch.status !== 'ready') throw conflict(NOT_IN_REVIEW[batch.status]);
  return batch;
}

/** The numbers of an entry's pages in the uploaded PDF. There are none where it cannot be taken apart. */
export const pagesOf = ({ pages }) => JSON.parse(pages ?? '[]');

const selectEntries = prepared((db, p) =>
  db.selectFrom('payBatchEntries').selectAll().where('batchId', '=', p.batchId).orderBy('position'),
);

export const listEntries = (ctx, batchId) => selectEntries(ctx, { batchId });
