import { TZDate } from '@date-fns/tz/date';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { LRUCache } from 'lru-cache';
import { dateAtOffset, MINUTE_MS, timeAtOffset } from '../common/dates.js';

// Zones change their offset on a quarter hour, and asking Intl costs more than a database read.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const offsets = new LRUCache({ max: 50_000 });

export function offsetMinutesAt(timezone, ms) {
  const key = `${timezone} ${Math.floor(ms / QUARTER_HOUR_MS)}`;
  return offsets.get(key) ?? offsets.set(key, tzOffset(timezone, new Date(ms))).get(key);
}

export const localDate = (timezone, ms) => dateAtOffset(ms, offsetMinutesAt(timezone, ms));

export const localTime = (timezone, ms) => timeAtOffset(ms, offsetMinutesAt(timezone, ms));

/** The moment, in milliseconds, at which the zone's clocks show this date and HH:mm. */
export function momentAt(timezone, date, time = '00:00') {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, ...time.split(':').map(Number), timezone).getTime();
}

export function isTimezone(name) {
  if (/^[+-](0\d|1[0-4]):(00|30|45)$/.test(name)) return true;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
