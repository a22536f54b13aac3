// A request's `dates` are `[{date, part}]`, where a part is `full`, `am` or `pm`: the half-day slots it holds.
import { datesWithin, eachDate } from '../../common/dates.js';
import { workOn } from '../../company/rules/calendar.js';

export const PARTS = ['full', 'am', 'pm'];

export const STATUSES = ['pending', 'approved', 'rejected', 'cancelled', 'cancel_pending'];

/** Asking to cancel frees nothing, so those days still count as taken. */
export const TAKEN_STATUSES = ['approved', 'cancel_pending'];

export const HOLDING_STATUSES = ['pending', ...TAKEN_STATUSES];

export const dayShare = (part) => (part === 'full' ? 1 : 0.5);

export const countDays = (dates) => dates.reduce((days, { part }) => days + dayShare(part), 0);

/** A one-day request has one half, so an omitted one copies the other. */
export function toPeriod({ startDate, endDate, startHalf, endHalf }) {
  const fallback = (startDate === endDate && (startHalf ?? endHalf)) || 'full';
  return { startDate, endDate, startHalf: startHalf ?? fallback, endHalf: endHalf ?? fallback };
}

function partOn({ startDate, endDate, startHalf, endHalf }, date) {
  if (date === startDate) return startHalf;
  return date === endDate ? endHalf : 'full';
}

/** The part of a day that two parts have in common, or null. */
function sharedPart(one, other) {
  if (one === 'full') return other;
  return other === 'full' || other === one ? one : null;
}

/** The part of a date that leave of a type can take, or null. */
export const countedPart = (calendar, type, date) =>
  type.countsCalendarDays ? 'full' : workOn(calendar, date).part;

/** The slots of a period that leave of a type takes. */
export const listDates = (period, calendar, type) =>
  eachDate(period.startDate, period.endDate).flatMap((date) => {
    const counted = countedPart(calendar, type, date);
    const part = counted && sharedPart(counted, partOn(period, date));
    return part ? [{ date, part }] : [];
  });

const OTHER_HALF = { am: 'pm', pm: 'am' };

/** The slots of `dates` that are not among `removed`. */
export const withoutSlots = (dates, removed) =>
  dates.flatMap(({ date, part: whole }) => {
    const part = removed
      .filter((slot) => slot.date === date)
      .reduce((left, slot) => left && slot.part !== 'full' && sharedPart(left, OTHER_HALF[slot.part]), whole);
    return part ? [{ date, part }] : [];
  });

/** Answers the test of whether a `{date, part}` shares a slot with these `dates`. */
export function overlapTest(dates) {
  const parts = new Map(dates.map(({ date, part }) => [date, part]));
  return ({ date, part }) => parts.has(date) && sharedPart(parts.get(date), part);
}

/** Those of `requests` that hold a slot of `dates`. */
export function findOverlapping(requests, dates) {
  const overlaps = overlapTest(dates);
  return requests.filter((request) => request.dates.some(overlaps));
}

/** The `period` and `dates` that a request keeps when it is cut down to `wanted`. It never gains a slot. */
export function narrowRequest(request, wanted) {
  const dates = datesWithin(request.dates, wanted.startDate, wanted.endDate)
    .map(({ date, part }) => ({ date, part: sharedPart(part, partOn(wanted, date)) }))
    .filter(({ part }) => part);
  if (dates.length === 0) return { period: wanted, dates };
  const [first, last] = [dates[0], dates.at(-1)];
  return {
    period: { startDate: first.date, endDate: last.date, startHalf: first.part, endHalf: last.part },
    dates,
  };
}

export const isSameDates = (one, other) =>
  one.length === other.length &&
  one.every(({ date, part }, index) => date === other[index].date && part === other[index].part);
