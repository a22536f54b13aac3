import { addDays, eachDate, startOfWeek } from '../common/dates.js';
import { requireVisibleEmployee } from '../people/visibility.js';
import { describePair } from './descriptions.js';
import { excuseLateness, pairUp, readDaysOff, readShifts } from './records.js';
import { isWorkday, totalOf } from './rules/pairs.js';

export function describeDay(ctx, employee, date, pairs, { leave, holidays }) {
  const described = pairs.filter((pair) => pair.date === date).map((pair) => describePair(ctx, pair));
  const away = leave.find((day) => day.date === date);
  return {
    date,
    minutes: totalOf(described, 'minutes'),
    proposedMinutes: totalOf(described, 'proposedMinutes'),
    flags: [...new Set(described.flatMap(({ flags }) => flags))],
    pairs: described,
    workday: isWorkday(employee, ctx.company, date),
    leave: away ? { am: Boolean(away.am), pm: Boolean(away.pm) } : null,
    holiday: holidays.find((holiday) => holiday.date === date)?.name ?? null,
  };
}

export async function readTimesheet(ctx, { week = ctx.today, employeeId = ctx.caller.id }) {
  const employee = await requireVisibleEmployee(ctx, employeeId);
  const from = startOfWeek(week);
  const to = addDays(from, 6);
  const [shifts, daysOff] = await Promise.all([
    readShifts(ctx, employeeId, from, to),
    readDaysOff(ctx, employeeId, from, to),
  ]);
  const pairs = excuseLateness(pairUp(ctx, shifts), daysOff);
  const days = eachDate(from, to).map((date) => describeDay(ctx, employee, date, pairs, daysOff));
  return {
    employeeId,
    fullName: employee.fullName,
    minutes: totalOf(days, 'minutes'),
    proposedMinutes: totalOf(days, 'proposedMinutes'),
    days,
  };
}
