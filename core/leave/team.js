// Who is away. Nothing here reads a leave type or a reason, so neither can reach a colleague.
import { addDays, addMonths, datesWithin, eachDate, monthOf } from '../common/dates.js';
import { byText } from '../common/lists.js';
import { workdaysOn, workOn } from '../company/rules/calendar.js';
import { readCalendar } from '../people/calendars.js';
import { aboutTeammates, maySee } from '../people/visibility.js';
import { toRequest, withStatus } from './records.js';
import { HOLDING_STATUSES } from './rules/slots.js';

const selectAbsences = aboutTeammates((teammates, p) =>
  teammates
    .innerJoin('leaveRequests', 'employeeId', 'employees.id')
    .select(['employeeId', 'fullName', 'approverId', 'status', 'dates'])
    .where('leaveRequests.endDate', '>=', p.from)
    .where('startDate', '<=', p.to)
    .$call(withStatus(HOLDING_STATUSES)),
);

/**
 * The absences of a person's teammates. Answers `people`, `[{employeeId, fullName, dates: [{date, part, pending}]}]`
 * by name. Leave that is not yet approved shows only to the person, their manager and admins.
 */
export async function readAbsences(ctx, employee, from, to) {
  const { rows, withoutPeers } = await selectAbsences(ctx, employee, { from, to });
  const people = new Map();
  for (const row of rows.map(toRequest)) {
    const { employeeId, fullName } = row;
    const pending = row.status === 'pending';
    if (pending && !maySee(ctx.caller, { id: employeeId, approverId: row.approverId })) continue;
    for (const day of datesWithin(row.dates, from, to)) {
      if (!people.has(employeeId)) people.set(employeeId, { employeeId, fullName, dates: [] });
      people.get(employeeId).dates.push({ ...day, pending });
    }
  }
  for (const { dates } of people.values()) dates.sort(byText('date'));

  return { people: [...people.values()].sort(byText('fullName')), withoutPeers };
}

export async function readTeamMonth(ctx, employee, month = monthOf(ctx.today)) {
  const from = `${month}-01`;
  const to = addDays(`${addMonths(month, 1)}-01`, -1);
  const calendar = await readCalendar(ctx, employee, from, to);
  return {
    month,
    workdays: workdaysOn(calendar, from),
    daysOff: eachDate(from, to).filter((date) => !workOn(calendar, date).shift),
    holidays: calendar.holidays,
    ...(await readAbsences(ctx, employee, from, to)),
  };
}
