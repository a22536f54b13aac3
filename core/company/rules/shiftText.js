// Reads a shift as people type it in a spreadsheet's cell, and the heading above such cells.
import { describeDate, isoWeekday } from '../../common/dates.js';

const DAY_OFF = /^(|off|day off|off day|rest|rest day|rd|x|[-–—])$/;
const TIME = String.raw`(\d{1,2})(?:[:.h]?(\d\d))?h? ?(am|pm)?`;
const SHIFT = new RegExp(String.raw`^${TIME} ?(?:[-–—]|to) ?${TIME}(?: ?\((\d+) ?(?:min)?\))? ?(half|½)?$`);
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const MONTH = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/;
const EARLIEST_PLAIN_START = 6;

const NOT_A_SHIFT = 'is not a shift. Write it as 09:00-17:00, or as Off.';
const AMBIGUOUS = 'could be morning or evening. Use the 24-hour clock, or am and pm on both times.';

function toTime([hours, minutes = '00', half]) {
  const hour = half ? (hours % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  return `${String(hour === 24 ? 0 : hour).padStart(2, '0')}:${minutes}`;
}

/** "9-5" and "2-10" mean the afternoon to their writer, but not on the 24-hour clock. */
function isAmbiguous([startHour, , startHalf], [endHour, , endHalf]) {
  if (startHalf || endHalf) return !(startHalf && endHalf);
  if ([startHour, endHour].some((hour) => hour > 12 || hour.startsWith('0'))) return false;
  return Number(endHour) <= Number(startHour) || startHour < EARLIEST_PLAIN_START;
}

/** "22:00-06:00 (30)" as `{shift}`, which is null for a day off; or `{problem}`, the end of a sentence about it. */
export function readShift(cell, usualBreakMinutes = 0) {
  const text = cell.trim().toLowerCase().replace(/\s+/g, ' ');
  if (DAY_OFF.test(text)) return { shift: null };
  const match = SHIFT.exec(text);
  if (!match) return { problem: NOT_A_SHIFT };
  const [start, end, [ownBreak, half]] = [match.slice(1, 4), match.slice(4, 7), match.slice(7)];
  if (isAmbiguous(start, end)) return { problem: AMBIGUOUS };
  const breakMinutes = Number(ownBreak ?? (half ? 0 : usualBreakMinutes));
  return { shift: { start: toTime(start), end: toTime(end), breakMinutes, leaveDays: half ? 0.5 : 1 } };
}

/** The ISO weekday that a heading starts with, or 0. */
const weekdayIn = (heading) => WEEKDAYS.indexOf(heading.slice(0, 3).toLowerCase()) + 1;

export const isDayHeading = (cell) =>
  Boolean(weekdayIn(cell)) || (/\d/.test(cell) && readShift(cell).problem === NOT_A_SHIFT);

/** Whether a heading such as "Mon", "1 Mar" or "3/1/2027" can mean this date. */
export function headingFits(heading, date) {
  const numbers = (heading.match(/\d+/g) ?? []).map(Number);
  const [, month, day] = date.split('-').map(Number);
  const expected = /\d[./-]\d/.test(heading) ? [day, month] : [day];
  const fitsWeekday = [0, isoWeekday(date)].includes(weekdayIn(heading));
  const [monthName = ''] = MONTH.exec(heading.toLowerCase()) ?? [];
  const fitsMonth = describeDate(date).toLowerCase().includes(monthName);
  return (
    fitsWeekday && fitsMonth && (numbers.length === 0 || expected.every((number) => numbers.includes(number)))
  );
}
