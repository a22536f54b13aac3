// Between the fields that an admin defines and the forms that build them or fill them in.
import { isBlank, valueOf } from '../../core/common/customFields';
import { isDate } from '../../core/common/dates';
import { formatDate } from './format';
import newId from './newId';

export const FIELD_KINDS = {
  text: { label: 'Text', icon: 'text-outline' },
  number: { label: 'Number', icon: 'calculator-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
  select: { label: 'Select', icon: 'list-outline' },
};

/** A new field's key is made here, once, and then survives every renaming and move. */
export const toBuilderField = ({ key = `field_${newId().slice(-8)}`, options = [], ...settings } = {}) => ({
  key,
  label: '',
  type: 'text',
  required: false,
  help: '',
  ...settings,
  options: options.join('\n'),
});

const linesOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

export const toFieldBody = ({ options, ...field }) => ({
  ...field,
  options: field.type === 'select' ? linesOf(options) : null,
});

/** The builder takes a list, such as options, in one input, which so shows the problem of any entry. */
export const builderInputAt = (path) => path.replace(/\.\d+$/, '');

/** A field's name in a form. Its key may be "constructor" or "a.b", neither of which a form can use. */
export const slotOf = (key) =>
  `f${[...key].map((character) => character.codePointAt(0).toString(36)).join('_')}`;

/** Values by key, as a form holds them: text by slot. */
export const toSlots = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [slotOf(key), String(value ?? '')]));

/** What was typed for these fields, by key, without the blanks. */
export const fromSlots = (slots, fields) =>
  Object.fromEntries(
    fields
      .map(({ key }) => [key, valueOf(slots, slotOf(key))?.trim()])
      .filter(([, value]) => !isBlank(value)),
  );

/** A field's value among `values` as people read it, or null. */
export function showValue({ key, type }, values) {
  const value = valueOf(values, key);
  if (isBlank(value)) return null;
  return type === 'date' && isDate(value) ? formatDate(value) : String(value);
}
