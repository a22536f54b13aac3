import { requireVisible } from '../approvals/index.js';
import { conflict, notFound } from '../common/errors.js';
import { fromMinor } from '../common/money.js';
import { requireRow } from '../database/rows.js';
import { CLAIM_STATUSES, referenceOf } from './rules/claims.js';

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

export const toItem = (row, currency) => ({
  id: row.id,
  claimId: row.claimId,
  date: row.date,
  amount: row.amount && fromMinor(row.amount, currency),
  description: row.description,
  receiptFileId: row.receiptFileId,
  quantity: row.quantity,
  originalAmount: row.originalAmount && fromMinor(row.originalAmount, row.originalCurrency),
  originalCurrency: row.originalCurrency,
  rate: row.rate,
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
