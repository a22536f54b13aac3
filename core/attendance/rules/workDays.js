// Which day work belongs to, by what `workOn` answers. Everything here is on the person's own clock.
import { addDays } from '../../common/dates.js';
import { scheduleOn, workOn } from '../../company/rules/calendar.js';
import { minutesOfDay, shiftMinutes } from '../../company/rules/shifts.js';

const [NOON, EVENING] = ['12:00', '18:00'];
const DAY_MINUTES = 24 * 60;
const EARLIEST_ARRIVAL_MINUTES = 120;

const runsNoonToNoon = (shift) => Boolean(shift) && !shift.end && shift.start >= EVENING;

const endsNextDay = (shift) => Boolean(shift?.end) && shift.end < shift.start;

// `minute` counts from the midnight that begins the shift's own date.
const isBeforeEnd = (shift, minute) =>
  Boolean(shift?.end) && minute < minutesOfDay(shift.start) + shiftMinutes(shift);

const isDueBy = (shift, minute) =>
  Boolean(shift) && minute >= minutesOfDay(shift.start) - EARLIEST_ARRIVAL_MINUTES;

/** The shift that shapes a date. A night worker's rest day runs from noon to noon too. */
const patternOn = (calendar, date) =>
  workOn(calendar, date).scheduled ?? scheduleOn(calendar, date).days.find(runsNoonToNoon);

/** The day to which work that starts at a date and HH:mm belongs, given the shifts of that date and those beside it. */
export function workDayAmong({ last, own, next }, date, time) {
  const minute = minutesOfDay(time);
  const isLastNight = runsNoonToNoon(last) && time < NOON && !isDueBy(own, minute);
  if (isBeforeEnd(last, minute + DAY_MINUTES) || isLastNight) return addDays(date, -1);
  return isDueBy(next, minute - DAY_MINUTES) && !isBeforeEnd(own, minute) ? addDays(date, 1) : date;
}

/** As `workDayAmong`, by a calendar that reaches a day to either side. */
export function workDayAt(calendar, date, time) {
  const [own, next] = [date, addDays(date, 1)].map((day) => workOn(calendar, day).scheduled);
  return workDayAmong({ last: patternOn(calendar, addDays(date, -1)), own, next }, date, time);
}

/** `{date, time}` at which a shift that starts on `date` is scheduled to end, or null. */
export const scheduledEnd = (date, shift) =>
  shift?.end ? { date: endsNextDay(shift) ? addDays(date, 1) : date, time: shift.end } : null;

/** `{date, time, isScheduled}` at which a night's day ends, or null for a day that ends at midnight. */
export function nightEnd(calendar, date) {
  const shift = patternOn(calendar, date);
  if (endsNextDay(shift)) return { ...scheduledEnd(date, shift), isScheduled: true };
  return runsNoonToNoon(shift) ? { date: addDays(date, 1), time: NOON, isScheduled: false } : null;
}
