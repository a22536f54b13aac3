// A person's roster is `{'2027-03': {shifts, days}}`. `shifts` lists the month's different shifts, with null for a
// day off. `days` has a place for each day of the month: the index of its shift, or null where the schedule holds.
// A year is then twelve small rows, which keeps it cheap to read and to send to the leave form.
import { monthOf } from '../../common/dates.js';

const DAYS_IN_LONGEST_MONTH = 31;

const placeOf = (date) => Number(date.slice(8)) - 1;

const shiftAt = (month, place) => month?.shifts[month.days[place]];

/** The shift on a date, null for a day off, or undefined where the roster leaves it to the schedule. */
export const rosteredShift = (roster, date) => shiftAt(roster[monthOf(date)], placeOf(date));

/** One month of a roster, which may be undefined, with `[{date, shift}]` put in. An undefined shift clears its date. */
export function changeMonth(month, entries) {
  const byPlace = Array.from({ length: DAYS_IN_LONGEST_MONTH }, (_, place) => shiftAt(month, place));
  for (const { date, shift } of entries) byPlace[placeOf(date)] = shift;
  const texts = byPlace.map((shift) => JSON.stringify(shift));
  const different = [...new Set(texts)].filter(Boolean);
  return {
    shifts: different.map((text) => JSON.parse(text)),
    days: texts.map((text) => (text ? different.indexOf(text) : null)),
  };
}
