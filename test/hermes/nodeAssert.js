// What the rule tests use of node:assert/strict.
import stringify from 'safe-stable-stringify';

function ok(value, message = 'Expected a true value.') {
  if (!value) throw new Error(message);
}

// JSON alone would write NaN as null, and a Map or a Set as {}.
const show = (value) =>
  stringify(value, (_, part) => {
    if (part instanceof Map || part instanceof Set) return [...part];
    return typeof part === 'number' && !Number.isFinite(part) ? String(part) : part;
  });

const comparing = (holds) => (actual, expected) =>
  holds(actual, expected) || ok(false, `Got ${show(actual)} beside ${show(expected)}.`);

export default {
  ok,
  equal: comparing(Object.is),
  notEqual: comparing((actual, expected) => !Object.is(actual, expected)),
  deepEqual: comparing((actual, expected) => show(actual) === show(expected)),
  match: comparing((text, pattern) => pattern.test(text)),
  doesNotMatch: comparing((text, pattern) => !pattern.test(text)),
};
