import stringify from 'safe-stable-stringify';
import { conflict } from './errors.js';

const holds = (current, values) =>
  Object.keys(values).every((name) => stringify(current[name] ?? null) === stringify(values[name] ?? null));

/**
 * A write may say what it `expected` of the record, and is refused with `message` if `current` is otherwise.
 * A record that is already as `wanted` passes, so that a PUT whose answer was lost can be sent again.
 */
export function requireExpected(current, expected, message, wanted) {
  if (!expected || holds(current, expected) || (wanted && holds(current, wanted))) return;
  throw conflict(message, 'changed_meanwhile');
}
