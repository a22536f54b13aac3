// A policy's year, which starts on a month and day (MM-DD) or on each person's anniversary.
import { addDays, describeDate, isDate, yearOf } from './dates.js';
import { satisfying, text } from './fields.js';

export const NEW_YEAR = '01-01';
export const ANNIVERSARY = 'anniversary';

// 2001 has no 29 February, on which a year could not start every time.
export const yearStart = () =>
  satisfying(
    text(),
    (value) => value === ANNIVERSARY || isDate(`2001-${value}`),
    'Enter a month and day such as 04-01, or anniversary.',
  );

/** The first and last day of the year that holds a date. Without a join date, an anniversary is 1 January. */
export function yearAround(date, startsOn, joinDate) {
  const monthDay = startsOn === ANNIVERSARY ? (joinDate?.slice(5) ?? NEW_YEAR) : startsOn;
  const startIn = (year) => (monthDay === '02-29' ? addDays(`${year}-02-28`, 1) : `${year}-${monthDay}`);
  const year = yearOf(date) - (date < startIn(yearOf(date)) ? 1 : 0);
  return { from: startIn(year), to: addDays(startIn(year + 1), -1) };
}

/** "2027", or "2027–28" for a year that does not start on 1 January. */
export const nameYear = ({ from, to }) =>
  yearOf(from) === yearOf(to) ? from.slice(0, 4) : `${from.slice(0, 4)}–${to.slice(2, 4)}`;

export const describeYearStart = (startsOn) =>
  startsOn === ANNIVERSARY ? 'each person’s anniversary' : describeDate(`2001-${startsOn}`).slice(0, -5);
