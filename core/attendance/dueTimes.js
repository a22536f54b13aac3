// The moments behind a person's schedule: when they are due, and which day a moment's work belongs to.
import { addDays, dateAtOffset, HOUR_MS } from '../common/dates.js';
import { workOn } from '../company/rules/calendar.js';
import { readCalendar } from '../people/calendars.js';
import { localDate, localTime, momentAt } from '../runtime/zone.js';
import { lateAfter } from './rules/lateness.js';
import { nightEnd, scheduledEnd, workDayAt } from './rules/workDays.js';

const LONGEST_OVERRUN_MS = 4 * HOUR_MS;

/** The span of the shift that `workOn` expects, or null. `to` is null where it has no end. */
export function scheduledSpan({ date, shift, timezone }) {
  if (!shift) return null;
  const end = scheduledEnd(date, shift);
  return { from: momentAt(timezone, date, shift.start), to: end && momentAt(timezone, end.date, end.time) };
}

/** Enough of a person's calendar for any day that work at this moment could belong to, in any zone. */
export function readCalendarAround(ctx, employee, ms) {
  const date = dateAtOffset(ms, 0);
  return readCalendar(ctx, employee, addDays(date, -2), addDays(date, 2));
}

export const workDayOf = (calendar, timezone, ms) =>
  workDayAt(calendar, localDate(timezone, ms), localTime(timezone, ms));

/** What a clock-in or a correction keeps of its day, so that no later change makes it late. */
export function dueOn({ company: { graceMinutes } }, calendar, day) {
  const span = scheduledSpan(workOn(calendar, day));
  return { day, graceMinutes, lateAfter: span && lateAfter(span.from, graceMinutes) };
}

/** When a night's shift that is still open counts as forgotten. Null for a day that ends at midnight. */
export function openUntilOn(calendar, timezone, day) {
  const end = nightEnd(calendar, day);
  return end && momentAt(timezone, end.date, end.time) + (end.isScheduled ? LONGEST_OVERRUN_MS : 0);
}
