// Who is away. Nothing here reads a leave type or a reason, so neither can reach a colleague.
import { addDays } from '../common/dates.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { working } from '../people/records.js';
import { workdaysOf } from './balances.js';
import { toRequest, withStatus } from './ledger.js';
import { listHolidays } from './presence.js';
import { datesWithin, HOLDING_STATUSES } from './rules/slots.js';

const MOST_PEERS = 50;

const absencesOf = (choosePeople) =>
  prepared((db, p) =>
    db
      .selectFrom('employees')
      .innerJoin('leaveRequests', 'employeeId', 'employees.id')
      .select(['employeeId', 'fullName', 'approverId', 'status', 'dates'])
      .where((where) => choosePeople(where, p))
      .$call(working)
      .where('leaveRequests.endDate', '>=', p.from)
      .where('startDate', '<=', p.to)
      .$call(withStatus(HOLDING_STATUSES)),
  );

const ofManagedTeam = absencesOf((where, p) =>
  where.or([where('approverId', 'in', [p.id, p.approverId]), where('employees.id', '=', p.approverId)]),
);

const ofOwnLine = absencesOf((where, p) =>
  where.or([where('approverId', '=', p.id), where('employees.id', 'in', [p.id, p.approverId])]),
);

const findPeerPastLimit = preparedOne((db, p) =>
  db.selectFrom('employees').select('id').where('approverId', '=', p.approverId).limit(1).offset(MOST_PEERS),
);

const ofReports = absencesOf((where, p) => where('approverId', '=', p.id));

const ofUnmanaged = absencesOf((where, p) =>
  where.and([where('employees.companyId', '=', p.companyId), where('approverId', 'is', null)]),
);

/**
 * The absences in a person's team: their manager, those who share that manager, and their own reports.
 * Answers `[{employeeId, fullName, dates: [{date, part, pending}]}]` by name. Leave that is not yet approved
 * shows only to the person, their manager and admins.
 */
export async function listTeamAbsences(ctx, { id, approverId }, { from, to, withoutPeers = false }) {
  const values = { id, approverId, companyId: ctx.company.id, from, to };
  const rows = approverId
    ? await (withoutPeers ? ofOwnLine : ofManagedTeam)(ctx, values)
    : [...(await ofUnmanaged(ctx, values)), ...(await ofReports(ctx, values))];

  const people = new Map();
  for (const row of rows.map(toRequest)) {
    const { employeeId, fullName } = row;
    const pending = row.status === 'pending';
    if (pending && !ctx.isAdmin && ![employeeId, row.approverId].includes(ctx.caller.id)) continue;
    for (const day of datesWithin(row.dates, from, to)) {
      if (!people.has(employeeId)) people.set(employeeId, { employeeId, fullName, dates: [] });
      people.get(employeeId).dates.push({ ...day, pending });
    }
  }
  for (const { dates } of people.values()) dates.sort((one, other) => one.date.localeCompare(other.date));
  return [...people.values()].sort((one, other) => one.fullName.localeCompare(other.fullName));
}

export async function readTeamMonth(ctx, employee, month = ctx.today.slice(0, 7)) {
  const from = `${month}-01`;
  const to = addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1);
  // Hundreds of fellow managers are no team, and would bury a manager's own.
  const withoutPeers = employee.role !== 'employee' && Boolean(await findPeerPastLimit(ctx, employee));
  return {
    month,
    withoutPeers,
    workdays: workdaysOf(ctx, employee),
    holidays: await listHolidays(ctx, from, to),
    people: await listTeamAbsences(ctx, employee, { from, to, withoutPeers }),
  };
}
