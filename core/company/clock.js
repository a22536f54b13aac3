import { addDays, dateAtOffset } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { isTimezone, localDate } from '../runtime/zone.js';
import { termOn } from './rules/terms.js';

/**
 * The date whose terms hold at a moment, given each date's zone. It is the local date, but for the hours after a move
 * to the west: the new terms begin when their date does on the old clock, and stay though the new clock is behind.
 */
export function termsDateAt(timezoneOn, ms) {
  const utcDate = dateAtOffset(ms, 0);
  const dayBefore = addDays(utcDate, -1);
  if (localDate(timezoneOn(utcDate), ms) > utcDate) return addDays(utcDate, 1);
  return localDate(timezoneOn(dayBefore), ms) > dayBefore ? utcDate : dayBefore;
}

/** As `termsDateAt`, for the terms of the company or of a region, which hold their own zone. */
export const presentDateOf = (terms, ms) => termsDateAt((date) => termOn(terms, 'timezone', date), ms);

export function requireTimezone(timezone) {
  if (!isTimezone(timezone))
    throw invalid({ timezone: 'Enter a time zone such as Europe/London or Asia/Singapore.' });
}
