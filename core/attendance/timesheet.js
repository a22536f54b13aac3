import { addDays, startOfWeek } from '../common/dates.js';
import { readClosedDates } from '../company/closedDates.js';
import { readToday } from '../people/calendars.js';
import { requireVisibleEmployee } from '../people/visibility.js';
import { readDays } from './days.js';
import { describeDay } from './descriptions.js';
import { totalsOf } from './rules/days.js';

export async function readTimesheet(ctx, { week, employeeId = ctx.caller.id }) {
  const employee = await requireVisibleEmployee(ctx, employeeId);
  const from = startOfWeek(week ?? (await readToday(ctx, employee)));
  const [[{ days }], closed] = await Promise.all([
    readDays(ctx, [employee], from, addDays(from, 6)),
    readClosedDates(ctx),
  ]);
  for (const day of days) day.closed = closed.to !== null && day.date >= closed.from && day.date <= closed.to;
  return { employeeId, fullName: employee.fullName, ...totalsOf(days), days: days.map(describeDay) };
}
