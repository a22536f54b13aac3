import { requireVisible } from '../approvals/index.js';
import { conflict, notFound } from '../common/errors.js';
import { fromMinor, sumMinor } from '../common/money.js';
import { preparedOne } from '../database/prepared.js';
import { requireRow } from '../database/rows.js';
import { CLAIM_STATUSES, referenceOf } from './rules/claims.js';
import { taxPaid } from './rules/tax.js';

/** The columns of a status. Its rank lets one index serve the grouped list, highest first. */
export const inStatus = (status) => ({
  status,
  statusRank: CLAIM_STATUSES.length - CLAIM_STATUSES.indexOf(status),
});

/** What `toClaim` reads. */
export const CLAIM_COLUMNS = [
  'id',
  'draftKey',
  'employeeId',
  'templateId',
  'templateVersion',
  'templateName',
  'values',
  'total',
  'payable',
  'itemCount',
  'description',
  'status',
  'remark',
  'savedAt',
  'submittedAt',
  'approvedOn',
  'paidOn',
];

export const toClaim = (row, currency) => ({
  id: row.id,
  reference: referenceOf(row.id),
  draftKey: row.draftKey,
  employeeId: row.employeeId,
  templateId: row.templateId,
  templateVersion: row.templateVersion,
  templateName: row.templateName,
  values: JSON.parse(row.values),
  total: fromMinor(row.total, currency),
  payable: fromMinor(row.payable, currency),
  currency,
  itemCount: row.itemCount,
  description: row.description,
  status: row.status,
  remark: row.remark,
  savedAt: row.savedAt,
  submittedAt: row.submittedAt,
  approvedOn: row.approvedOn,
  paidOn: row.paidOn,
});

/** A claim's 200 amounts add up to a safe number. */
export const sumOf = (rows, column) => Number(sumMinor(rows.map((row) => row[column])));

/** A copy's key names its original, so a claim has one copy however often it is asked for. */
export const keyOfCopy = ({ id }) => `copy-${id}`;

export const findByKey = preparedOne((db, p) =>
  db
    .selectFrom('claims')
    .selectAll()
    .where('employeeId', '=', p.employeeId)
    .where('draftKey', '=', p.draftKey),
);

const toMoney = (minor, currency) => (minor === null ? null : fromMinor(minor, currency));

export const toItem = (row, currency) => ({
  id: row.id,
  claimId: row.claimId,
  date: row.date,
  amount: toMoney(row.amount, currency),
  payable: toMoney(row.payable, currency),
  description: row.description,
  receiptFileId: row.receiptFileId,
  quantity: row.quantity,
  originalAmount: toMoney(row.originalAmount, row.originalCurrency),
  originalCurrency: row.originalCurrency,
  rate: row.rate,
  unitRate: row.unitRate,
  taxRate: row.taxRate,
  taxAmount: toMoney(row.taxAmount, currency),
  taxPaid: toMoney(taxPaid(row), currency),
  values: row.values ? JSON.parse(row.values) : {},
});

export const requireClaim = (ctx, id) => requireRow(ctx, 'claims', id, 'claim');

/** A draft has reached nobody, so it is its owner's alone. */
export const requireVisibleClaim = async (ctx, id) =>
  requireVisible(ctx, await requireClaim(ctx, id), 'claim');

export async function requireOwnClaim(ctx, id) {
  const row = await requireClaim(ctx, id);
  if (row.employeeId !== ctx.caller.id) throw notFound('claim');
  return row;
}

export function requireDraft(row) {
  if (row.status === 'draft') return row;
  const refusal = conflict('This claim has already been submitted.', 'already_submitted');
  refusal.details = { claimId: row.id };
  throw refusal;
}
