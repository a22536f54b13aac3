import { prepared } from '../database/prepared.js';
import { requireRow } from '../database/rows.js';

export const PERSON_COLUMNS = ['id', 'fullName', 'email', 'employeeNumber'];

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
