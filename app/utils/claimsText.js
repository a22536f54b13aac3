import { isClosed } from '../../core/claims/rules/claims';
import { rateOn } from '../../core/claims/rules/rates';
import { nameYear } from '../../core/common/years';
import { dotted, formatDate, formatMoney, plural } from './format';

/** Being paid is a date on an approved claim, but reads as a status. */
export const shownStatusOf = ({ status, paidOn }) => (paidOn ? 'paid' : status);

export const describeContents = ({ description, itemCount }) =>
  description && itemCount === 1 ? description : dotted([plural(itemCount, 'item'), description]);

/** Whether less than was claimed is to be paid. A draft's limit is settled only when it is submitted. */
export const isReduced = (claim) =>
  claim.status !== 'draft' && !isClosed(claim) && Boolean(claim.payable) && claim.payable !== claim.total;

export const describeRules = (
  { unitRate, unitName, rateFrom, maxPerItem, yearlyLimit, receiptRequired },
  currency,
) =>
  dotted([
    unitRate &&
      `${formatMoney(unitRate, currency)} per ${unitName}${rateFrom ? ` from ${formatDate(rateFrom)}` : ''}`,
    maxPerItem && `Up to ${formatMoney(maxPerItem, currency)} an item`,
    yearlyLimit && `${formatMoney(yearlyLimit, currency)} a year`,
    receiptRequired ? 'Receipt required' : 'Receipt optional',
  ]);

export const describeAllowance = (allowance, currency) =>
  `${formatMoney(allowance.remaining, currency)} of ${formatMoney(allowance.limit, currency)} left for ${nameYear(allowance)}`;

export const describeExcess = (payable, currency) =>
  Number(payable) > 0
    ? `Only ${formatMoney(payable, currency)} is within your yearly limit, and can be paid.`
    : 'Nothing is left of your yearly limit.';

/** How an item's amount was worked out, where it was not simply typed. */
export function describeWorking(
  { date, quantity, unitRate, originalAmount, originalCurrency, rate },
  template,
  currency,
) {
  if (quantity)
    return `${quantity} ${template.unitName} × ${formatMoney(unitRate ?? rateOn(template, date), currency)}`;
  if (!originalAmount) return null;
  return `${formatMoney(originalAmount, originalCurrency)}${rate ? ` × ${rate}` : ', as charged'}`;
}

export const templateIcon = ({ unitRate }) => (unitRate ? 'speedometer-outline' : 'receipt-outline');

/** An export's pill, by its `status`. */
export const EXPORT_PILLS = {
  unpaid: { status: 'pending', label: 'Not paid' },
  paid: { status: 'paid' },
  voided: { status: 'cancelled', label: 'Voided' },
  report: { label: 'Report', tone: 'info', icon: 'document-text' },
};
