import { addDays, startOfWeek } from '../common/dates.js';
import { readToday } from '../people/calendars.js';
import { requireVisibleEmployee } from '../people/visibility.js';
import { readDays } from './days.js';
import { describeDay } from './descriptions.js';
import { totalsOf } from './rules/days.js';

export async function readTimesheet(ctx, { week, employeeId = ctx.caller.id }) {
  const employee = await requireVisibleEmployee(ctx, employeeId);
  const from = startOfWeek(week ?? (await readToday(ctx, employee)));
  const [{ days }] = await readDays(ctx, [employee], from, addDays(from, 6));
  return { employeeId, fullName: employee.fullName, ...totalsOf(days), days: days.map(describeDay) };
}
