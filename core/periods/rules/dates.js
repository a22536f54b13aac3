import {
  addDays,
  addMonths,
  daysBetween,
  describeDate,
  endOfMonth,
  isDate,
  monthOf,
  startOfMonth,
} from '../../common/dates.js';

const SHORTEST_MONTH_DAYS = 28;

/** Why these dates cannot be closed next, as `{field: message}`, or null. */
export function findDatesProblem({ from }, latest, today) {
  if (latest && from !== addDays(latest.to, 1)) {
    const [closed, next] = [latest.to, addDays(latest.to, 1)].map(describeDate);
    return { from: `Everything up to ${closed} is closed, so the next period starts on ${next}.` };
  }
  if (from > today) return { from: 'This period has not begun yet.' };
  return null;
}

function monthFrom(from) {
  const nextMonth = addMonths(monthOf(from), 1);
  const sameDay = nextMonth + from.slice(nextMonth.length);
  return isDate(sameDay) ? addDays(sameDay, -1) : endOfMonth(`${nextMonth}-01`);
}

function likelyEnd(latest, from) {
  const [length, month] = [daysBetween(latest.from, from), monthOf(from)];
  if (latest.to === monthFrom(latest.from)) return monthFrom(from);
  if (latest.from === `${month}-01` && from === `${month}-16`) return endOfMonth(from);
  if (latest.from === `${addMonths(month, -1)}-16` && from === `${month}-01`) return `${month}-15`;
  return length % 7 === 0 && length <= SHORTEST_MONTH_DAYS ? addDays(latest.to, length) : monthFrom(from);
}

/** The dates to offer: last month at first, and then a month, half a month or some weeks, like the latest period. */
export function suggestPeriod(latest, today) {
  if (!latest) {
    const to = addDays(startOfMonth(today), -1);
    return { from: startOfMonth(to), to };
  }
  const from = addDays(latest.to, 1);
  return { from, to: likelyEnd(latest, from) };
}
