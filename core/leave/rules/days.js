import { daysBetween, yearOf } from '../../common/dates.js';

// Days have at most three decimals, and are added as whole thousandths, so 0.1 + 0.2 is 0.3.
const PARTS_PER_DAY = 1000;

export const total = (...days) =>
  days.reduce((parts, value) => parts + Math.round(value * PARTS_PER_DAY), 0) / PARTS_PER_DAY;

export const isExact = (days) => total(days) === days;

export const describeDays = (days) => `${days} ${Math.abs(days) === 1 ? 'day' : 'days'}`;

export const firstDayOf = (year) => `${year}-01-01`;

export const lastDayOf = (year) => `${year}-12-31`;

/** A year's days for someone who joins during it: the share of the year that is left, to the nearest half day. */
export function prorate(days, joinDate, year) {
  if (!joinDate || joinDate <= firstDayOf(year)) return days;
  if (yearOf(joinDate) > year) return 0;
  const daysFrom = (date) => daysBetween(date, lastDayOf(year)) + 1;
  return Math.min(days, Math.round((2 * days * daysFrom(joinDate)) / daysFrom(firstDayOf(year))) / 2);
}

/** Whether days can be granted in a type, or carried over. */
export const takesDays = ({ active, unlimited }) => active && !unlimited;
