// A calendar is all that decides what one person works. It is plain data, so the app can keep it for use offline:
//   spells     [{joinDate, endDate}], either of which may be null
//   terms      the person's regionId, departmentId, scheduleId, workdays and workStart (see terms.js)
//   company    the company's terms: timezone, workdays and workStart
//   regions    by id, each one's terms: timezone
//   schedules  by id, each one's terms: days, startsOn and worksHolidays
//   holidays   the person's own [{date, name, part}], earliest first
//   roster     see roster.js
import { addDays, daysBetween, isoWeekday, startOfWeek } from '../../common/dates.js';
import { rosteredShift } from './roster.js';
import { toShift } from './shifts.js';
import { termOn } from './terms.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const NOON = '12:00';
const OTHER_HALF = { am: 'pm', pm: 'am', full: null };
const LEAVE_DAYS = { am: 0.5, pm: 0.5, full: 1 };

/** The spell of employment that holds a date, if any. */
export const spellOn = (spells, date) =>
  spells.find(({ joinDate, endDate }) => (joinDate ?? date) <= date && (endDate ?? date) >= date);

/** Needs only a calendar's `terms`, `company` and `regions`. */
export function timezoneOn({ terms, company, regions }, date) {
  const regionId = termOn(terms, 'regionId', date);
  return termOn(regionId ? regions[regionId] : company, 'timezone', date);
}

/** The `{days, startsOn, worksHolidays}` that a person follows on a date. Without `startsOn`, Monday is first. */
export function scheduleOn({ terms, company, schedules }, date) {
  const scheduleId = termOn(terms, 'scheduleId', date);
  if (scheduleId) return schedules[scheduleId].findLast(({ from }) => from === null || from <= date);
  const own = (field) => termOn(terms, field, date) ?? termOn(company, field, date);
  const [workdays, shift] = [own('workdays'), toShift({ start: own('workStart') })];
  const days = WEEKDAYS.map((weekday) => (workdays.includes(weekday) ? shift : null));
  return { days, startsOn: null, worksHolidays: false };
}

function shiftOf({ days, startsOn }, date) {
  if (!startsOn) return days[isoWeekday(date) - 1];
  return days.at(daysBetween(startsOn, date) % days.length);
}

/** The ISO weekdays that the schedule of a date has shifts on, in that date's week. */
export function workdaysOn(calendar, date) {
  const schedule = scheduleOn(calendar, date);
  return WEEKDAYS.filter((weekday) => shiftOf(schedule, addDays(startOfWeek(date), weekday - 1)));
}

/** Whether a holiday is that of someone in this region, or in none. */
const isHolidayIn = ({ regionIds }, regionId) => regionIds.length === 0 || regionIds.includes(regionId);

/** Those of the company's holidays that are a person's, by their region on each date. */
export const ownHolidays = (holidays, terms) =>
  holidays.filter((holiday) => isHolidayIn(holiday, termOn(terms, 'regionId', holiday.date)));

function holidayOn(holidays, date) {
  const found = holidays.filter((holiday) => holiday.date === date);
  if (found.length === 0) return null;
  const [{ name, part }] = found;
  return { name, part: part && found.every((holiday) => holiday.part === part) ? part : 'full' };
}

/** A shift that costs half a day of leave lies in the half of the day in which it starts. */
function workedPart(shift, partOff) {
  if (!shift) return null;
  const half = shift.start < NOON ? 'am' : 'pm';
  const part = shift.leaveDays === 1 ? 'full' : half;
  if (!partOff) return part;
  return part === partOff ? null : OTHER_HALF[partOff];
}

/**
 * What a person works on a date. Leave, lateness, hours and calendars all ask this.
 *
 *   employed   whether the date lies in one of their spells
 *   timezone   the zone of the shift's times
 *   scheduled  the shift that the roster, or else the schedule, gives the date; or null. `rostered` says which
 *   holiday    `{name, part}` if the date is one in their region, even if they work on it; or null
 *   partOff    the part of the day that the holiday takes off: `full`, `am`, `pm` or null
 *   shift      the shift that they are expected for: null on a rest day, a holiday off, or outside employment
 *   part       the part of the day that is worked, and so that leave takes: `full`, `am`, `pm` or null
 *   leaveDays  what leave on the date costs: 1, 0.5 or 0
 */
export function workOn(calendar, date) {
  const employed = Boolean(spellOn(calendar.spells, date));
  const schedule = scheduleOn(calendar, date);
  const entry = rosteredShift(calendar.roster, date);
  const rostered = entry !== undefined;
  const scheduled = rostered ? entry : shiftOf(schedule, date);
  const holiday = holidayOn(calendar.holidays, date);
  const partOff = holiday && !(scheduled && (rostered || schedule.worksHolidays)) ? holiday.part : null;
  const part = employed ? workedPart(scheduled, partOff) : null;
  return {
    date,
    employed,
    timezone: timezoneOn(calendar, date),
    scheduled,
    rostered,
    holiday,
    partOff,
    shift: part && scheduled,
    part,
    leaveDays: LEAVE_DAYS[part] ?? 0,
  };
}
