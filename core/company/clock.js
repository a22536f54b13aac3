import { dateAtOffset, DAY_MS } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { isTimezone, localDate } from '../runtime/zone.js';
import { termOn } from './rules/terms.js';

/**
 * The date whose terms hold at a moment, given each date's zone. It is the local date, but for the hours after a move
 * to the west: the new terms begin when their date does on the old clock, and stay though the new clock is behind.
 */
export function termsDateAt(timezoneOn, ms) {
  const hasEnded = (date) => localDate(timezoneOn(date), ms) > date;
  const utcDate = dateAtOffset(ms, 0);
  if (hasEnded(utcDate)) return dateAtOffset(ms + DAY_MS, 0);
  const dayBefore = dateAtOffset(ms - DAY_MS, 0);
  return hasEnded(dayBefore) ? utcDate : dayBefore;
}

/** As `termsDateAt`, for the terms of the company or of a region, which hold their own zone. */
export const presentDateOf = (terms, ms) => termsDateAt((date) => termOn(terms, 'timezone', date), ms);

export function requireTimezone(timezone) {
  if (!isTimezone(timezone))
    throw invalid({ timezone: 'Enter a time zone such as Europe/London or Asia/Singapore.' });
}
