import { tzOffset } from '@date-fns/tz/tzOffset';
import { LRUCache } from 'lru-cache';
import { dateAtOffset, DAY_MS, MINUTE_MS, timeAtOffset } from '../common/dates.js';

// Zones change their offset on a quarter hour, and asking Intl costs more than a database read.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const offsets = new LRUCache({ max: 50_000 });

export function offsetMinutesAt(timezone, ms) {
  const key = `${timezone} ${Math.floor(ms / QUARTER_HOUR_MS)}`;
  return offsets.get(key) ?? offsets.set(key, tzOffset(timezone, new Date(ms))).get(key);
}

export const localDate = (timezone, ms) => dateAtOffset(ms, offsetMinutesAt(timezone, ms));

export const localTime = (timezone, ms) => timeAtOffset(ms, offsetMinutesAt(timezone, ms));

/**
 * The moments, in milliseconds, at which the zone's clocks show this date and HH:mm: two in the hour that repeats.
 * A time that the clocks skip is read by the offset before the change.
 */
export function momentsAt(timezone, date, time = '00:00') {
  const shown = Date.parse(`${date}T${time}Z`);
  const byOffsetAt = (ms) => shown - offsetMinutesAt(timezone, ms) * MINUTE_MS;
  const [before, after] = [byOffsetAt(shown - DAY_MS), byOffsetAt(shown + DAY_MS)];
  const real = before === after ? [] : [before, after].filter((ms) => byOffsetAt(ms) === ms);
  return real.length > 0 ? real : [before];
}

export const momentAt = (timezone, date, time) => momentsAt(timezone, date, time)[0];

export function isTimezone(name) {
  if (/^[+-](0\d|1[0-4]):(00|30|45)$/.test(name)) return true;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
