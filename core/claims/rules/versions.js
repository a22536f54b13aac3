import { fromMinor } from '../../common/money.js';
import { findValueProblem, isBlank, valueOf } from '../../common/customFields.js';
import { priceItem } from './pricing.js';

const NO_PRICE = { amount: null, quantity: null, originalAmount: null, originalCurrency: null, rate: null };

/** 40 miles are not 40 kilometres, so a quantity fits only while the unit stays. */
const isPricedAlike = (from, to) =>
  Boolean(from.unitRate) === Boolean(to.unitRate) && from.unitName === to.unitName;

function moveItem(item, from, to, currency) {
  if (isPricedAlike(from, to)) return to.unitRate ? { ...item, amount: null } : item;
  const { minor } = priceItem(item, from, currency);
  return { ...item, ...NO_PRICE, amount: minor && !to.unitRate ? fromMinor(minor, currency) : null };
}

/** A claim on another version of its template, with every value that still fits. `lost` names the rest. */
export function moveToVersion({ values, items }, from, to, currency) {
  const fits = ({ key }) => {
    const field = to.fields.find((candidate) => candidate.key === key);
    return Boolean(field) && !findValueProblem(field, values[key]);
  };
  const filled = from.fields.filter(({ key }) => !isBlank(valueOf(values, key)));
  const losesPrices = to.unitRate && !isPricedAlike(from, to);
  return {
    values: Object.fromEntries(filled.filter(fits).map(({ key }) => [key, values[key]])),
    items: items.map((item) => moveItem(item, from, to, currency)),
    lost: [
      ...filled.filter((field) => !fits(field)).map(({ label }) => label),
      ...(losesPrices ? ['Item amounts'] : []),
    ],
  };
}

const quoted = (texts) => texts.map((text) => `“${text}”`).join(', ');

const without = (list = [], others = []) => list.filter((entry) => !others.includes(entry));

const isReordered = (before = [], after = []) => {
  const shared = after.filter((entry) => before.includes(entry));
  return before.filter((entry) => after.includes(entry)).some((entry, index) => entry !== shared[index]);
};

function describeFieldChanges(before, after) {
  const name = quoted([after.label]);
  const added = without(after.options, before.options);
  const removed = without(before.options, after.options);
  return [
    before.label !== after.label && `Renamed ${quoted([before.label])} to ${name}`,
    before.type !== after.type && `Changed ${name} from ${before.type} to ${after.type}`,
    before.required !== after.required && `Made ${name} ${after.required ? 'required' : 'optional'}`,
    added.length > 0 && `Added ${quoted(added)} to the options of ${name}`,
    removed.length > 0 && `Removed ${quoted(removed)} from the options of ${name}`,
    isReordered(before.options, after.options) && `Reordered the options of ${name}`,
    before.help !== after.help && `Changed the help text of ${name}`,
  ];
}

/** What differs between two versions, in sentences. */
export function describeDifferences(before, after, currency) {
  const keysOf = ({ fields }) => fields.map(({ key }) => key);
  const earlier = new Map(before.fields.map((field) => [field.key, field]));
  const limitOf = ({ maxPerItem }) => (maxPerItem ? `${currency} ${maxPerItem}` : 'none');
  const rateOf = ({ unitRate, unitName }) => (unitRate ? `${currency} ${unitRate} per ${unitName}` : 'none');
  return [
    before.name !== after.name &&
      `Renamed the template from ${quoted([before.name])} to ${quoted([after.name])}`,
    before.active !== after.active && (after.active ? 'Put back in use' : 'Retired'),
    limitOf(before) !== limitOf(after) &&
      `Changed the limit per item from ${limitOf(before)} to ${limitOf(after)}`,
    rateOf(before) !== rateOf(after) && `Changed the rate from ${rateOf(before)} to ${rateOf(after)}`,
    before.receiptRequired !== after.receiptRequired &&
      `Made receipts ${after.receiptRequired ? 'required' : 'optional'}`,
    ...after.fields.flatMap((field) =>
      earlier.has(field.key)
        ? describeFieldChanges(earlier.get(field.key), field)
        : `Added the ${field.required ? 'required ' : ''}${field.type} field ${quoted([field.label])}`,
    ),
    ...without(keysOf(before), keysOf(after)).map(
      (key) => `Removed the field ${quoted([earlier.get(key).label])}`,
    ),
    isReordered(keysOf(before), keysOf(after)) && 'Reordered the fields',
  ].filter(Boolean);
}
