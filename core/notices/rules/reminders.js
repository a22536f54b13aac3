import { addDays, eachDate } from '../../common/dates.js';
import { workOn } from '../../company/rules/calendar.js';

const PATIENT_WORKING_DAYS = 2;

/** How far back a calendar must reach for `overdueBefore`. */
export const LOOK_BACK_DAYS = 60;

export const worksOn = (calendar, date) => Boolean(workOn(calendar, date).shift);

/** What reached a person before this date has waited over two of their whole working days. */
export function overdueBefore(calendar, today) {
  const from = addDays(today, -LOOK_BACK_DAYS);
  const worked = eachDate(from, addDays(today, -1)).filter((date) => worksOn(calendar, date));
  return worked.at(-PATIENT_WORKING_DAYS) ?? from;
}
