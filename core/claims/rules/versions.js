import { findValueProblem, isBlank, valueOf } from '../../common/customFields.js';
import { describeDate } from '../../common/dates.js';
import { distinct } from '../../common/lists.js';
import { fromMinor } from '../../common/money.js';
import { describeYearStart, NEW_YEAR } from '../../common/years.js';
import { claimFieldsOf, itemFieldsOf } from './claims.js';
import { priceItem } from './pricing.js';
import { isPricedAlike } from './rates.js';
import { offersTaxRate, priceTax } from './tax.js';

const NO_PRICE = { amount: null, quantity: null, originalAmount: null, originalCurrency: null, rate: null };

function movePrice(item, from, to, currency) {
  if (isPricedAlike(from, to)) return to.unitRate ? { amount: null } : {};
  const { minor } = priceItem(item, from, currency);
  return { ...NO_PRICE, amount: minor && !to.unitRate ? fromMinor(minor, currency) : null };
}

/** Tax at a rate that is no longer offered stays, as a typed amount. */
function moveTax(item, from, to, currency) {
  if (isBlank(item.taxRate) || offersTaxRate(to, item.taxRate)) return {};
  const { tax } = priceTax(item, priceItem(item, from, currency).minor, from, currency);
  return { taxRate: null, taxAmount: tax === null ? null : fromMinor(tax, currency) };
}

function moveValues(values, fromFields, toFields) {
  const fits = ({ key }) => {
    const field = toFields.find((candidate) => candidate.key === key);
    return Boolean(field) && !findValueProblem(field, values[key]);
  };
  const filled = fromFields.filter(({ key }) => !isBlank(valueOf(values, key)));
  return {
    values: Object.fromEntries(filled.filter(fits).map(({ key }) => [key, values[key]])),
    lost: filled.filter((field) => !fits(field)).map(({ label }) => label),
  };
}

/** A claim on another version of its template, with every value that still fits. `lost` names the rest. */
export function moveToVersion({ values, items }, from, to, currency) {
  const ofClaim = moveValues(values, claimFieldsOf(from), claimFieldsOf(to));
  const ofItems = items.map((item) => moveValues(item.values ?? {}, itemFieldsOf(from), itemFieldsOf(to)));
  const losesPrices = to.unitRate && !isPricedAlike(from, to);
  return {
    values: ofClaim.values,
    items: items.map((item, index) => ({
      ...item,
      ...movePrice(item, from, to, currency),
      ...moveTax(item, from, to, currency),
      ...(item.values && { values: ofItems[index].values }),
    })),
    lost: distinct([
      ...[ofClaim, ...ofItems].flatMap(({ lost }) => lost),
      ...(losesPrices ? ['Item amounts'] : []),
    ]),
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
    before.perItem !== after.perItem &&
      `Asks ${name} ${after.perItem ? 'for each item' : 'once for the claim'}`,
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
  const money = (amount) => (amount ? `${currency} ${amount}` : 'none');
  const settings = {
    'limit per item': ({ maxPerItem }) => money(maxPerItem),
    'yearly limit': ({ yearlyLimit }) => money(yearlyLimit),
    'start of the year': ({ yearStartsOn = NEW_YEAR }) => describeYearStart(yearStartsOn),
    rate: ({ unitRate, unitName, rateFrom }) =>
      unitRate
        ? `${money(unitRate)} per ${unitName}${rateFrom ? ` (from ${describeDate(rateFrom)})` : ''}`
        : 'none',
    tax: ({ asksTax, taxRates }) =>
      asksTax ? taxRates.map((rate) => `${rate}%`).join(', ') || 'typed' : 'none',
  };
  return [
    before.name !== after.name &&
      `Renamed the template from ${quoted([before.name])} to ${quoted([after.name])}`,
    before.active !== after.active && (after.active ? 'Put back in use' : 'Retired'),
    ...Object.entries(settings).map(
      ([setting, show]) =>
        show(before) !== show(after) && `Changed the ${setting} from ${show(before)} to ${show(after)}`,
    ),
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
