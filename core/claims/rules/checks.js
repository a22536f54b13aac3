// A claim against its template's version. The form and the server both ask here.
import { checkValues } from '../../common/customFields.js';
import { isDate } from '../../common/dates.js';
import { REQUIRED } from '../../common/fields.js';
import { findAmountProblem, fromMinor, toMinor } from '../../common/money.js';
import { claimFieldsOf, itemFieldsOf } from './claims.js';
import { priceItem } from './pricing.js';
import { priceTax } from './tax.js';

export const NO_ITEMS = 'Add at least one item.';
export const RECEIPT_REQUIRED = 'Attach a receipt for this item.';
const NO_RATE = 'Enter the rate, or the amount that you were charged.';

export const retiredMessage = ({ name }) =>
  `The template “${name}” has been retired, so this claim cannot be submitted. Start a new claim instead.`;

export const isOverLimit = (minor, { maxPerItem }, currency) =>
  Boolean(maxPerItem) && minor > toMinor(maxPerItem, currency);

/** Why an approver cannot approve this amount for an item that is `payable` at so many minor units. */
export const findCutProblem = (text, payable, currency) =>
  findAmountProblem(text, currency) ??
  (toMinor(text, currency) > payable && `Approve at most ${currency} ${fromMinor(payable, currency)}.`);

const found = (problems) => problems.filter(([, message]) => message);

const under = (path, problems) => problems.map(([part, message]) => [`${path}.${part}`, message]);

/**
 * Answers what the item comes to, as `minor`, the `tax` within that, and `problems` as `[part, message]`.
 * A draft need only be readable.
 */
export function checkItem(item, template, { currency, today, isDraft = false }) {
  const { minor, missing, problems } = priceItem(item, template, currency);
  const { tax, problem: taxProblem = [] } = priceTax(item, minor, template, currency);
  const unreadable = [
    ...problems,
    taxProblem,
    ['date', item.date && !isDate(item.date) && 'Enter a real date.'],
    ...under('values', checkValues(item.values ?? {}, itemFieldsOf(template), { isDraft })),
  ];
  if (isDraft) return { minor, tax, problems: found(unreadable) };
  const overLimit = `The limit for one item is ${currency} ${template.maxPerItem}.`;
  return {
    minor,
    tax,
    problems: found([
      ...unreadable,
      ...missing.map((part) => [part, part === 'rate' ? NO_RATE : REQUIRED]),
      ['amount', isOverLimit(minor, template, currency) && overLimit],
      ['date', item.date ? item.date > today && 'The date cannot be in the future.' : REQUIRED],
      ['receiptFileId', template.receiptRequired && !item.receiptFileId && RECEIPT_REQUIRED],
    ]),
  };
}

/**
 * Answers each item's check as `prices`, and `problems` as `{path: message}` or null.
 * `terms` is `{currency, today}` to submit, or `{currency, isDraft}`.
 */
export function checkClaim({ values = {}, items = [] }, template, terms) {
  const prices = items.map((item) => checkItem(item, template, terms));
  const problems = [
    ...under('values', checkValues(values, claimFieldsOf(template), terms)),
    ...prices.flatMap((price, index) => under(`items.${index}`, price.problems)),
    ...(!terms.isDraft && items.length === 0 ? [['items', NO_ITEMS]] : []),
  ];
  return { prices, problems: problems.length > 0 ? Object.fromEntries(problems) : null };
}

export const findClaimProblems = (...claim) => checkClaim(...claim).problems;
