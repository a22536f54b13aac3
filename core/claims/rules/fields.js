// A template's own fields. Their keys are anyone's text, "constructor" and "a.b" included.
import { isDate } from '../../common/dates.js';
import { LIMITS } from '../../common/limits.js';
import { isDecimal } from '../../common/money.js';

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

/**
 * Gives a key to each field that came without: that of the previous version's field of the same label,
 * or else one that names the new version, and so was never another field's.
 */
export function withKeys(fields, previousFields, version) {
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
