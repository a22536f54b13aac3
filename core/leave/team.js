// Who is away. Nothing here reads a leave type or a reason, so neither can reach a colleague.
import { addDays, addMonths, datesWithin, monthOf } from '../common/dates.js';
import { byText } from '../common/lists.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { working } from '../people/records.js';
import { workdaysOf } from '../people/rules.js';
import { toRequest, withStatus } from './ledger.js';
import { listHolidays } from './presence.js';
import { HOLDING_STATUSES } from './rules/slots.js';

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

const ofOwnLine = absencesOf((where, p) =>
  where.or([where('approverId', '=', p.id), where('employees.id', 'in', [p.id, p.approverId])]),
);

function peersBy(isPeer) {
  const findPastLimit = preparedOne((db, p) =>
    db
      .selectFrom('employees')
      .select('id')
      .where((where) => isPeer(where, p))
      .limit(1)
      .offset(MOST_PEERS),
  );
  return {
    areMany: async (ctx, values) => Boolean(await findPastLimit(ctx, values)),
    absences: absencesOf((where, p) => where.and([isPeer(where, p), where('employees.id', '<>', p.id)])),
  };
}

const MANAGED_PEERS = peersBy((where, p) => where('approverId', '=', p.approverId));

const UNMANAGED_PEERS = peersBy((where, p) =>
  where.and([where('employees.companyId', '=', p.companyId), where('approverId', 'is', null)]),
);

/**
 * The absences in a person's team: their own, their manager's, their reports' and their peers'. Answers `people`,
 * `[{employeeId, fullName, dates: [{date, part, pending}]}]` by name. Leave that is not yet approved shows
 * only to the person, their manager and admins.
 *
 * A crowd of fellow managers, or of people with no manager, is no team: it is left out, and `withoutPeers` says so.
 */
export async function readAbsences(ctx, { id, approverId, role }, from, to) {
  const values = { id, approverId, companyId: ctx.company.id, from, to };
  const peers = approverId ? MANAGED_PEERS : UNMANAGED_PEERS;
  const withoutPeers = (role !== 'employee' || !approverId) && (await peers.areMany(ctx, values));
  const rows = [
    ...(await ofOwnLine(ctx, values)),
    ...(withoutPeers ? [] : await peers.absences(ctx, values)),
  ];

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
  for (const { dates } of people.values()) dates.sort(byText('date'));

  return { people: [...people.values()].sort(byText('fullName')), withoutPeers };
}

export async function readTeamMonth(ctx, employee, month = monthOf(ctx.today)) {
  const from = `${month}-01`;
  const to = addDays(`${addMonths(month, 1)}-01`, -1);
  return {
    month,
    workdays: workdaysOf(employee, ctx.company),
    holidays: await listHolidays(ctx, from, to),
    ...(await readAbsences(ctx, employee, from, to)),
  };
}
