// Fields that an admin defines, and the values that people give them. A key is anyone's text,
// "constructor" and "a.b" included.
import { ValidationError } from 'yup';
import { isDate } from './dates.js';
import {
  choice,
  flag,
  listOf,
  name,
  note,
  record,
  REQUIRED,
  satisfying,
  UNKNOWN_KEYS_NAMED,
} from './fields.js';
import { LIMITS } from './limits.js';
import { isDecimal } from './money.js';

const MAX_OPTIONS = 500;

export const FIELD_TYPES = ['text', 'number', 'date', 'select'];

export const isBlank = (value) => value === undefined || value === null || value === '';

export const valueOf = (values, key) => (Object.hasOwn(values, key) ? values[key] : undefined);

const isText = (value) => typeof value === 'string';

const PROBLEM_BY_TYPE = {
  text(value) {
    if (!isText(value)) return 'Must be text.';
    return (
      value.length > LIMITS.noteLength && `Use at most ${LIMITS.noteLength.toLocaleString('en')} characters.`
    );
  },
  number: (value) => !(typeof value === 'number' || (isText(value) && isDecimal(value))) && 'Enter a number.',
  date: (value) => !(isText(value) && isDate(value)) && 'Enter a real date, as YYYY-MM-DD.',
  select: (value, { options }) => !options.includes(value) && 'Choose one of the options.',
};

/** Why a value that is present does not fit its field; falsy when it does. */
export const findValueProblem = (field, value) => PROBLEM_BY_TYPE[field.type](value, field);

/** Answers `[key, message]` for each value at fault. A draft may lack any. */
export function checkValues(values, fields, { isDraft = false } = {}) {
  const unknown = Object.keys(values).filter((key) => !fields.some((field) => field.key === key));
  return [
    ...fields.map((field) => {
      const value = valueOf(values, field.key);
      return [
        field.key,
        isBlank(value) ? !isDraft && field.required && REQUIRED : findValueProblem(field, value),
      ];
    }),
    ...unknown.slice(0, UNKNOWN_KEYS_NAMED).map((key) => [key, 'This form has no such field.']),
  ].filter(([, message]) => message);
}

/**
 * Gives a key to each field that came without: that of the previous version's field of the same label,
 * or else one that names the new version, and so was never another field's.
 */
function withKeys(fields, previousFields, version) {
  const taken = new Set(fields.map(({ key }) => key));
  return fields.map((field, index) => {
    if (field.key) return field;
    const namesake = previousFields.find(({ key, label }) => label === field.label && !taken.has(key));
    let key = namesake?.key ?? `field_${version}_${index + 1}`;
    while (taken.has(key)) key += '_';
    taken.add(key);
    return { ...field, key };
  });
}

/** Fields as they are stored. Of the `flags` that their owner adds, only those that are set are kept. */
export const toStoredFields = (fields, previousFields, version) =>
  withKeys(fields, previousFields, version).map(
    ({ key, label, type, options, required = false, help, ...flags }) => ({
      key,
      label,
      type,
      ...(type === 'select' && { options }),
      required,
      ...(help && { help }),
      ...Object.fromEntries(Object.entries(flags).filter(([, isSet]) => isSet)),
    }),
  );

const isDistinct = (list) => new Set(list).size === list.length;

const fieldSchema = record({
  // JSON parsers refuse this one key, so no value could ever be sent for it.
  key: name().notOneOf(['__proto__'], 'Choose another key.').nullable(),
  label: name().required(),
  type: choice(FIELD_TYPES).required(),
  required: flag(),
  help: note().nullable(),
  options: satisfying(listOf(name(), MAX_OPTIONS), isDistinct, 'List each option once.')
    .nullable()
    .test('fits-type', (options, { parent, createError }) => {
      const isSelect = parent.type === 'select';
      if (isSelect === Boolean(options?.length)) return true;
      return createError({
        message: isSelect ? 'Add at least one option.' : 'Only a select field has options.',
      });
    }),
});

function haveDistinctKeys(fields, { path, createError }) {
  const keys = (fields ?? []).slice(0, LIMITS.templateFields).map((field) => field?.key);
  const repeats = keys.flatMap((key, index) =>
    key && keys.indexOf(key) < index
      ? createError({ path: `${path}.${index}.key`, message: 'Another field has this key.' })
      : [],
  );
  return repeats.length === 0 || new ValidationError(repeats);
}

/** The schema of a list of fields. `flags` are the keys that its owner adds to each, such as `{perItem: flag()}`. */
export const fieldList = (flags = {}) =>
  listOf(fieldSchema.shape(flags), LIMITS.templateFields).test('distinct-keys', haveDistinctKeys);
