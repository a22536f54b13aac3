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

/** The day to which work that starts at a date and HH:mm belongs. The calendar must reach a day to either side. */
export function workDayAt(calendar, date, time) {
  const [yesterday, tomorrow] = [addDays(date, -1), addDays(date, 1)];
  const [last, own] = [patternOn(calendar, yesterday), workOn(calendar, date).scheduled];
  const minute = minutesOfDay(time);
  if (isBeforeEnd(last, minute + DAY_MINUTES)) return yesterday;
  if (runsNoonToNoon(last) && time < NOON && !isDueBy(own, minute)) return yesterday;
  const isEarlyForTomorrow = isDueBy(workOn(calendar, tomorrow).scheduled, minute - DAY_MINUTES);
  return isEarlyForTomorrow && !isBeforeEnd(own, minute) ? tomorrow : date;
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
