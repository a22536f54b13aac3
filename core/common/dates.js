// A calendar date is a YYYY-MM-DD string. The arithmetic runs in UTC, where every day is equally long.
// date-fns reckons in the device's zone, which can skip a day, and takes three times as long.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

export const toInstant = (ms) => new Date(ms).toISOString();

const padded = (number, digits = 2) => String(number).padStart(digits, '0');

// These two are called for every shift and day that is read, and `toISOString` takes several times as long.
export function dateAtOffset(ms, offsetMinutes) {
  const moment = new Date(ms + offsetMinutes * MINUTE_MS);
  if (Number.isNaN(moment.getTime())) throw new RangeError('Invalid time value');
  return `${padded(moment.getUTCFullYear(), 4)}-${padded(moment.getUTCMonth() + 1)}-${padded(moment.getUTCDate())}`;
}

export function timeAtOffset(ms, offsetMinutes) {
  const moment = new Date(ms + offsetMinutes * MINUTE_MS);
  return `${padded(moment.getUTCHours())}:${padded(moment.getUTCMinutes())}`;
}

export const yearOf = (date) => Number(date.slice(0, 4));

export const monthOf = (date) => date.slice(0, 7);

export const startOfMonth = (date) => `${monthOf(date)}-01`;

/** A month is YYYY-MM. */
export function addMonths(month, months) {
  const [year, number] = month.split('-').map(Number);
  return monthOf(toInstant(Date.UTC(year, number - 1 + months)));
}

export const addDays = (date, days) => dateAtOffset(Date.parse(date) + days * DAY_MS, 0);

export const endOfMonth = (date) => addDays(`${addMonths(monthOf(date), 1)}-01`, -1);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday is 1 and Sunday 7. */
export const isoWeekday = (date) => new Date(date).getUTCDay() || 7;

export const startOfWeek = (date) => addDays(date, 1 - isoWeekday(date));

export const eachDate = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Those of `[{date}]` from one date to another, both included. */
export const datesWithin = (entries, from, to) => entries.filter(({ date }) => date >= from && date <= to);

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** '4 Jan 2027'. */
export function describeDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${MONTH_NAMES[month - 1].slice(0, 3)} ${year}`;
}

export function isDate(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || yearOf(text) < FIRST_YEAR || yearOf(text) > LAST_YEAR) return false;
  // Date.parse rolls 30 February over into March, so the date must also survive the round trip.
  return !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

export const isInstant = (text) =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
  isDate(text.slice(0, 10)) &&
  !Number.isNaN(Date.parse(text));

const DATES_NAMED = 3;

/** The first few of some dates in order, for a message. */
export function describeDates(dates) {
  const named = dates.slice(0, DATES_NAMED).map(describeDate).join(', ');
  return dates.length > DATES_NAMED ? `${named} and ${dates.length - DATES_NAMED} more` : named;
}

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const describeWeekdays = (days) => days.map((day) => WEEKDAY_NAMES[day - 1].slice(0, 3)).join(', ');
