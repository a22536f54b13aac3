// Between a claim and the form that edits it. The form holds `fields` and `items` by name, never by position,
// so that a field's handlers stay its own when an item above it is removed.
import { claimFieldsOf, itemFieldsOf, toItemInput } from '../../core/claims/rules/claims';
import { priceItem } from '../../core/claims/rules/pricing';
import { moveToVersion } from '../../core/claims/rules/versions';
import { fromMinor, sumMinor } from '../../core/common/money';
import { fromSlots, slotOf, toSlots } from './customFields';
import newId from './newId';

export const ITEM_PARTS = {
  receipt: 'Receipt',
  quantity: 'Quantity',
  originalCurrency: 'Currency',
  originalAmount: 'Amount',
  rate: 'Exchange rate',
  amount: 'Amount',
  taxRate: 'Tax rate',
  taxAmount: 'Tax',
  date: 'Date',
  description: 'Description',
};

export const fieldName = ({ key }) => `fields.${slotOf(key)}`;

export const partOfField = ({ key }) => `values.${key}`;

/** `part` is as the server names it in an item. */
export function itemFieldName(key, part) {
  if (part.startsWith('values.')) return `items.${key}.values.${slotOf(part.slice('values.'.length))}`;
  return `items.${key}.${part === 'receiptFileId' ? 'receipt' : part}`;
}

/** The keys of the items that these fields belong to. */
export const itemKeysOf = (names) => names.flatMap((name) => /^items\.([^.]+)\./.exec(name)?.[1] ?? []);

export const newItemKey = () => `i${newId()}`;

export const blankItem = (date) => ({
  date,
  description: '',
  amount: '',
  quantity: '',
  originalAmount: '',
  originalCurrency: '',
  rate: '',
  taxRate: '',
  taxAmount: '',
  values: {},
  receipt: null,
});

export const blankValues = (today) => ({ fields: {}, items: { [newItemKey()]: blankItem(today) } });

/** What was typed as the amount stays when its currency changes; a rate belongs to one currency. */
export function inCurrency(item, originalCurrency) {
  const typed = item.originalCurrency ? item.originalAmount : item.amount;
  const [amount, originalAmount] = originalCurrency ? ['', typed] : [typed, ''];
  return { ...item, amount, originalAmount, originalCurrency, rate: '' };
}

const asText = (value) => String(value ?? '');

function toFormItem({
  values = {},
  receiptFileId,
  receipt = receiptFileId ? { fileId: receiptFileId } : null,
  ...parts
}) {
  return {
    ...Object.fromEntries(Object.entries(parts).map(([part, value]) => [part, asText(value)])),
    values: toSlots(values),
    receipt,
  };
}

export const toFormValues = ({ values, items }) => ({
  fields: toSlots(values),
  items: Object.fromEntries(items.map((item) => [newItemKey(), toFormItem(toItemInput(item))])),
});

export const toClaimValues = (fields, template) => fromSlots(fields, claimFieldsOf(template));

/** Until it is sent, a receipt goes by its name on this device. */
export const toItemBody = ({ receipt, values = {}, ...parts }, template) => ({
  ...Object.fromEntries(Object.entries(parts).filter(([, value]) => value)),
  ...(itemFieldsOf(template).length > 0 && { values: fromSlots(values, itemFieldsOf(template)) }),
  receiptFileId: receipt?.localId ?? receipt?.fileId,
});

export const toClaimBody = ({ fields, items }, template) => ({
  templateId: template.id,
  templateVersion: template.version,
  values: toClaimValues(fields, template),
  items: Object.values(items).map((item) => toItemBody(item, template)),
});

/** The form's `values` on another version of its template, and what is `lost` on the way. */
export function moveForm({ fields, items }, from, to, currency) {
  const byKey = Object.values(items).map((item) => ({
    ...item,
    values: fromSlots(item.values ?? {}, itemFieldsOf(from)),
  }));
  const moved = moveToVersion({ values: toClaimValues(fields, from), items: byKey }, from, to, currency);
  const movedItems = Object.keys(items).map((key, index) => [key, toFormItem(moved.items[index])]);
  return {
    values: { fields: toSlots(moved.values), items: Object.fromEntries(movedItems) },
    lost: moved.lost,
  };
}

/** The form's field for a path in the claim that it sent. */
export function fieldAt(path, { items }) {
  if (path.startsWith('values.')) return fieldName({ key: path.slice('values.'.length) });
  const [, index, part] = /^items\.(\d+)\.(.+)$/s.exec(path) ?? [];
  return part ? itemFieldName(Object.keys(items)[index], part) : path;
}

export function amountOf(item, template, currency) {
  const { minor } = priceItem(item, template, currency);
  return minor && fromMinor(minor, currency);
}

export const totalOf = ({ items }, template, currency) =>
  fromMinor(
    sumMinor(Object.values(items).map((item) => priceItem(item, template, currency).minor)),
    currency,
  );

export const receiptsOf = ({ items }) => Object.values(items).map(({ receipt }) => receipt);

const PLACES_NAMED = 4;

/** Where these fields lie, for one sentence beside the button: "Project, item 2 and item 5". */
export function namePlaces(names, { items }, template) {
  const [atFault, faultyItems] = [new Set(names), new Set(itemKeysOf(names))];
  const places = [
    ...template.fields.filter((field) => atFault.has(fieldName(field))).map(({ label }) => label),
    ...Object.keys(items).flatMap((key, index) => (faultyItems.has(key) ? `item ${index + 1}` : [])),
  ];
  const named =
    places.length > PLACES_NAMED
      ? [...places.slice(0, PLACES_NAMED - 1), `${places.length - PLACES_NAMED + 1} more`]
      : places;
  return [named.slice(0, -1).join(', '), named.at(-1)].filter(Boolean).join(' and ');
}
