// A claim against its template's version. The form and the server both ask here.
import { checkValues } from '../../common/customFields.js';
import { isDate } from '../../common/dates.js';
import { REQUIRED } from '../../common/fields.js';
import { toMinor } from '../../common/money.js';
import { priceItem } from './pricing.js';

export const NO_ITEMS = 'Add at least one item.';
export const RECEIPT_REQUIRED = 'Attach a receipt for this item.';

export const retiredMessage = ({ name }) =>
  `The template “${name}” has been retired, so this claim cannot be submitted. Start a new claim instead.`;

export const isOverLimit = (minor, { maxPerItem }, currency) =>
  Boolean(maxPerItem) && minor > toMinor(maxPerItem, currency);

const found = (problems) => problems.filter(([, message]) => message);

/** Answers what the item comes to, as `minor`, and `problems` as `[part, message]`. A draft need only be readable. */
export function checkItem(item, template, { currency, today, isDraft = false }) {
  const { minor, missing, problems } = priceItem(item, template, currency);
  const unreadable = [...problems, ['date', item.date && !isDate(item.date) && 'Enter a real date.']];
  if (isDraft) return { minor, problems: found(unreadable) };
  const overLimit = `The limit for one item is ${currency} ${template.maxPerItem}.`;
  return {
    minor,
    problems: found([
      ...unreadable,
      ...missing.map((part) => [part, REQUIRED]),
      ['amount', isOverLimit(minor, template, currency) && overLimit],
      ['date', item.date ? item.date > today && 'The date cannot be in the future.' : REQUIRED],
      ['receiptFileId', template.receiptRequired && !item.receiptFileId && RECEIPT_REQUIRED],
    ]),
  };
}

const under = (path, problems) => problems.map(([part, message]) => [`${path}.${part}`, message]);

/** Answers `{path: message}`, or null. `terms` is `{currency, today}` to submit, or `{currency, isDraft}`. */
export function findClaimProblems({ values = {}, items = [] }, template, terms) {
  const problems = [
    ...under('values', checkValues(values, template.fields, terms)),
    ...items.flatMap((item, index) => under(`items.${index}`, checkItem(item, template, terms).problems)),
    ...(!terms.isDraft && items.length === 0 ? [['items', NO_ITEMS]] : []),
  ];
  return problems.length > 0 ? Object.fromEntries(problems) : null;
}
