import { conflict } from './errors.js';

export const CHANGED_MEANWHILE = 'changed_meanwhile';

const sorted = (value) =>
  JSON.stringify(value ?? null, (_key, part) =>
    part?.constructor === Object
      ? Object.fromEntries(Object.entries(part).sort(([a], [b]) => (a < b ? -1 : 1)))
      : part,
  );

const holds = (current, values) =>
  Object.keys(values).every((name) => sorted(current[name]) === sorted(values[name]));

/**
 * A write may say what it `expected` of the record, and is refused with `message` if `current` is otherwise.
 * A record that is already as `wanted` passes, so that a PUT whose answer was lost can be sent again.
 */
export function requireExpected(current, expected, message, wanted) {
  if (!expected || holds(current, expected) || (wanted && holds(current, wanted))) return;
  throw conflict(message, CHANGED_MEANWHILE);
}
