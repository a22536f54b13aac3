import { addDays, datesWithin, eachDate, startOfWeek } from '../common/dates.js';
import { workOn } from '../company/rules/calendar.js';
import { readToday } from '../people/calendars.js';
import { requireVisibleEmployee } from '../people/visibility.js';
import { describePair } from './descriptions.js';
import { excuseLateness, pairUp, readDaysOff, readShifts } from './records.js';
import { totalOf } from './rules/pairs.js';

export function describeDay(date, pairs, { leave, calendar }) {
  const work = workOn(calendar, date);
  const described = pairs.filter((pair) => pair.date === date).map((pair) => describePair(pair));
  const away = leave.find((day) => day.date === date);
  return {
    date,
    minutes: totalOf(described, 'minutes'),
    proposedMinutes: totalOf(described, 'proposedMinutes'),
    flags: [...new Set(described.flatMap(({ flags }) => flags))],
    pairs: described,
    workday: Boolean(work.scheduled),
    shift: work.shift,
    leave: away ? { am: Boolean(away.am), pm: Boolean(away.pm) } : null,
    holiday: work.holiday?.name ?? null,
  };
}

export async function readTimesheet(ctx, { week, employeeId = ctx.caller.id }) {
  const employee = await requireVisibleEmployee(ctx, employeeId);
  const from = startOfWeek(week ?? (await readToday(ctx, employee)));
  const to = addDays(from, 6);
  const [shifts, daysOff] = await Promise.all([
    readShifts(ctx, employeeId, from, to),
    readDaysOff(ctx, employee, from, to),
  ]);
  const pairs = excuseLateness(datesWithin(pairUp(ctx, shifts), from, to), daysOff);
  const days = eachDate(from, to).map((date) => describeDay(date, pairs, daysOff));
  return {
    employeeId,
    fullName: employee.fullName,
    minutes: totalOf(days, 'minutes'),
    proposedMinutes: totalOf(days, 'proposedMinutes'),
    days,
  };
}
