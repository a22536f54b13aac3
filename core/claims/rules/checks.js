// A claim against its template's version. The form and the server both ask here; problems are `{path: message}`.
import { isDate } from '../../common/dates.js';
import { toMinor } from '../../common/money.js';
import { findValueProblem, isBlank, valueOf } from './fields.js';
import { priceItem } from './pricing.js';

const REQUIRED = 'This is required.';
const UNKNOWN_KEYS_NAMED = 20;

export const RECEIPT_REQUIRED = 'Attach a receipt for this item.';

export const retiredMessage = ({ name }) =>
  `The template “${name}” has been retired, so this claim cannot be submitted. Start a new claim instead.`;

export const isOverLimit = (minor, { maxPerItem }, currency) =>
  Boolean(maxPerItem) && minor > toMinor(maxPerItem, currency);

function valueProblems(values, { fields }, isSubmission) {
  const known = new Set(fields.map(({ key }) => key));
  const unknown = Object.keys(values).filter((key) => !known.has(key));
  return [
    ...fields.map((field) => {
      const value = valueOf(values, field.key);
      return [
        field.key,
        isBlank(value) ? isSubmission && field.required && REQUIRED : findValueProblem(field, value),
      ];
    }),
    ...unknown.slice(0, UNKNOWN_KEYS_NAMED).map((key) => [key, 'This template has no such field.']),
  ];
}

function findDateProblem(date, today, isSubmission) {
  if (isBlank(date)) return isSubmission && REQUIRED;
  if (!isDate(date)) return 'Enter a real date.';
  return isSubmission && date > today && 'The date cannot be in the future.';
}

function itemProblems(item, template, { currency, today }, isSubmission) {
  const { minor, missing, problems } = priceItem(item, template, currency);
  const unreadable = [...problems, ['date', findDateProblem(item.date, today, isSubmission)]];
  if (!isSubmission) return unreadable;
  const overLimit = `The limit for one item is ${currency} ${template.maxPerItem}.`;
  return [
    ...unreadable,
    ...missing.map((part) => [part, REQUIRED]),
    ['amount', isOverLimit(minor, template, currency) && overLimit],
    ['receiptFileId', template.receiptRequired && !item.receiptFileId && RECEIPT_REQUIRED],
  ];
}

const under = (path, problems) =>
  problems.filter(([, message]) => message).map(([part, message]) => [`${path}.${part}`, message]);

function findProblems({ values = {}, items = [] }, template, company, isSubmission) {
  const problems = [
    ...under('values', valueProblems(values, template, isSubmission)),
    ...items.flatMap((item, index) =>
      under(`items.${index}`, itemProblems(item, template, company, isSubmission)),
    ),
    ...(isSubmission && items.length === 0 ? [['items', 'Add at least one item.']] : []),
  ];
  return problems.length > 0 ? Object.fromEntries(problems) : null;
}

/** A draft may lack anything, but what it holds must be readable. `company` is `{currency}`. */
export const findDraftProblems = (claim, template, company) => findProblems(claim, template, company, false);

/** The check in full. `company` is `{currency, today}`. */
export const findSubmissionProblems = (claim, template, company) =>
  findProblems(claim, template, company, true);
