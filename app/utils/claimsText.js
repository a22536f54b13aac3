import { dotted, formatMoney, plural } from './format';

/** Being paid is a date on an approved claim, but reads as a status. */
export const shownStatusOf = ({ status, paidOn }) => (paidOn ? 'paid' : status);

export const describeContents = ({ description, itemCount }) =>
  description && itemCount === 1 ? description : dotted([plural(itemCount, 'item'), description]);

export const describeRules = ({ unitRate, unitName, maxPerItem, receiptRequired }, currency) =>
  dotted([
    unitRate && `${formatMoney(unitRate, currency)} per ${unitName}`,
    maxPerItem && `Up to ${formatMoney(maxPerItem, currency)} an item`,
    receiptRequired ? 'Receipt required' : 'Receipt optional',
  ]);

/** How an item's amount was worked out, where it was not simply typed. */
export function describeWorking(
  { quantity, originalAmount, originalCurrency, rate },
  { unitName, unitRate },
  currency,
) {
  if (quantity) return `${quantity} ${unitName} × ${formatMoney(unitRate, currency)}`;
  return originalAmount && rate ? `${formatMoney(originalAmount, originalCurrency)} × ${rate}` : null;
}

export const templateIcon = ({ unitRate }) => (unitRate ? 'speedometer-outline' : 'receipt-outline');

export const paymentPillOf = ({ paidOn }) =>
  paidOn ? { status: 'paid' } : { status: 'pending', label: 'Not paid' };
