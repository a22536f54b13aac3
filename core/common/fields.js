// The Yup building blocks of every request schema. A field is optional until `.required()`;
// add `.nullable()` where null clears a value. Schemas run strict: no casts and no defaults.
import { array, boolean, mixed, number, object, setLocale, string, ValidationError } from 'yup';
import { isCurrency } from './currencies.js';
import { daysBetween, FIRST_YEAR, isDate, isInstant, LAST_YEAR } from './dates.js';
import { LIMITS } from './limits.js';

export const REQUIRED = 'This is required.';
export const UNKNOWN_KEYS_NAMED = 20;
const TYPE_NAMES = {
  string: 'text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

setLocale({
  mixed: {
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
    notType: ({ type }) => `Must be ${TYPE_NAMES[type]}.`,
    oneOf: ({ values }) => `Choose one of: ${values}.`,
  },
  string: {
    min: ({ min }) => `Use at least ${min} characters.`,
    max: ({ max }) => `Use at most ${max.toLocaleString('en')} characters.`,
  },
  number: {
    min: ({ min }) => `Must be ${min} or more.`,
    max: ({ max }) => `Must be ${max} or less.`,
    moreThan: ({ more }) => `Must be more than ${more}.`,
    integer: 'Must be a whole number.',
  },
  array: {
    min: ({ min }) => `Add at least ${min}.`,
    max: ({ max }) => `At most ${max.toLocaleString('en')} are allowed.`,
  },
});

/** Adds a rule that is asked only about a value that is present. */
export const satisfying = (schema, isValid, message) =>
  schema.test({ name: message, message, skipAbsent: true, test: (value) => isValid(value) });

/** An object that refuses unknown keys, naming each. */
export const record = (shape) =>
  object(shape).test('known-keys', (value, { path, schema, createError }) => {
    const unknown = Object.keys(value ?? {}).filter((key) => !Object.hasOwn(schema.fields, key));
    if (unknown.length === 0) return true;
    const refuse = (key) => createError({ path: path ? `${path}.${key}` : key, message: 'Unknown field.' });
    return new ValidationError(unknown.slice(0, UNKNOWN_KEYS_NAMED).map(refuse));
  });

/** A `record` of many optional fields, for a long list: only the fields that are present are visited. */
export function sparseRecord(shape) {
  const byKeys = new Map();
  return record(shape).when('.', (_, schema, { value }) => {
    if (!value) return schema;
    const keys = Object.keys(shape).filter((key) => Object.hasOwn(value, key));
    if (!byKeys.has(keys.join())) byKeys.set(keys.join(), schema.pick(keys));
    return byKeys.get(keys.join());
  });
}

/** A list that is too long is refused without checking its entries, so the refusal is quick. */
export const listOf = (entry, max) =>
  array(entry.defined())
    .max(max)
    .when('.', (_, schema, { value }) =>
      Array.isArray(value) && value.length > max ? array().max(max) : schema,
    );

export const text = (max = LIMITS.nameLength) => string().max(max);

export const name = () => text().min(1, REQUIRED);

export const note = () => text(LIMITS.noteLength);

export const id = () => name();

export const flag = () => boolean();

export const choice = (values) => string().oneOf(values);

export const decimal = (min, max) => number().min(min).max(max);

/** A quantity, a rate or a threshold, as text or as a JSON number. */
export const figure = () =>
  mixed(
    (value) => typeof value === 'number' || (typeof value === 'string' && value.length <= LIMITS.nameLength),
  )
    .typeError('Enter a number such as 12.50.')
    .meta({ jsonSchema: { type: ['string', 'number', 'null'] } })
    .nullable();

export const integer = (min, max) => decimal(min, max).integer();

export const year = () => integer(FIRST_YEAR, LAST_YEAR);

export const date = () => satisfying(string(), isDate, 'Enter a real date, as YYYY-MM-DD.');

/** The last date of a range, whose first is the field `startKey`. */
export const lastDate = (startKey) =>
  date().test(
    'in-order',
    'The end date cannot be before the start date.',
    (end, { parent }) => !(end < parent[startKey]),
  );

/** The fields `from` and `to` of a period. */
export const periodFields = (mostDays) => ({
  from: date().required(),
  to: lastDate('from')
    .required()
    .test(
      'not-too-long',
      `Choose at most ${mostDays} days at a time.`,
      (to, { parent }) => !(daysBetween(parent.from, to) >= mostDays),
    ),
});

export const instant = () => satisfying(string(), isInstant, 'Enter a time such as 2027-04-09T08:30:00Z.');

export const timeOfDay = () => string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 09:00.');

export const email = () =>
  satisfying(
    text(),
    (value) => value.length > LIMITS.nameLength || /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)*$/.test(value),
    'Enter an email address such as name@company.com.',
  );

// Spaces, brackets, extensions and the digits of any script are kept as typed.
export const phone = (schema = name()) =>
  satisfying(schema, (value) => value === '' || /\p{Nd}/u.test(value), 'Enter a phone number.');

export const currency = () => satisfying(string(), isCurrency, 'Enter a currency code such as USD.');

export const weekdays = () =>
  satisfying(
    listOf(integer(1, 7), 7).min(1, 'Choose at least one day.'),
    (days) => new Set(days).size === days.length,
    'Name each day once.',
  );

/** The query string of a list, with its own filters. */
export const pageQuery = (filters = {}) =>
  object({ limit: integer(1, LIMITS.pageSize), cursor: text(1000), ...filters });

/** The query string of anything else. */
export const queryOf = (shape) => object(shape);
