import { invalid } from '../common/errors.js';

const nameKey = (name) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/**
 * Refuses a new `name` that one of the `others`, retired or not, has. `before` is the record that is being changed:
 * it may keep its name, since earlier releases let two share one.
 */
export function requireFreeName(others, name, what, before = undefined) {
  if (name === undefined || name === before?.name) return;
  const holder = others.find((other) => other.id !== before?.id && nameKey(other.name) === nameKey(name));
  if (!holder) return;
  const whose = holder.active ? `Another ${what}` : `A retired ${what}`;
  throw invalid({ name: `${whose} is called ${holder.name}. Choose a different name.` });
}
