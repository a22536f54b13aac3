import { plural } from './format';

/** What a company can keep for a limited time, by its setting. */
export const KEPT_THINGS = { selfiesKeptDays: 'Selfies', positionsKeptDays: 'Positions' };

export const describeKeptDays = (days) =>
  days % 365 === 0 ? plural(days / 365, 'year') : plural(days, 'day');

/** What saving these settings would delete, or null. */
export function warnOfDeletion(settings, changes) {
  const doomed = Object.entries(KEPT_THINGS)
    .filter(([setting]) => changes[setting] && changes[setting] < (settings[setting] ?? Infinity))
    .map(([setting, things]) => `${things.toLowerCase()} older than ${describeKeptDays(changes[setting])}`);
  return doomed.length > 0
    ? `All ${doomed.join(' and ')} will be deleted within a day. This cannot be undone.`
    : null;
}
