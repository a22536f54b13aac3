// Whom a caller may see. An admin sees everyone, and an approver those who report to them. Where a
// `permission` is given, its holders see everyone too.
import { notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { pagedList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { requireEmployee, toEmployee, working } from './records.js';
import { searchableList } from './search.js';

const MOST_PEERS = 50;

const leads = (caller, employee) => can(caller, 'approver') && employee.approverId === caller.id;

const isLedBy = (where, id) => where('approverId', '=', id);

/** Whether the caller sees this person's hours, selfies and undecided leave. Everyone sees their own. */
export const maySee = (caller, employee, permission = 'admin') =>
  employee.id === caller.id || can(caller, permission) || leads(caller, employee);

/** Answers the employee. To a caller who may not see them, there is no such person. */
export async function requireVisibleEmployee(ctx, id, permission = 'admin') {
  if (id === ctx.caller.id) return ctx.caller;
  const employee = await requireEmployee(ctx, id);
  if (!maySee(ctx.caller, employee, permission)) throw notFound('employee');
  return employee;
}

const listCompany = searchableList((query) => query.selectAll('employees'), toEmployee);

const listLed = pagedList(
  (db, p) =>
    db
      .selectFrom('employees')
      .selectAll()
      .where((where) => isLedBy(where, p.callerId)),
  { toItem: toEmployee },
);

/** A page of the caller's people. Leavers are among them, since their hours are still owed. */
export const listVisibleEmployees = (ctx, { limit, cursor }, permission = 'admin') =>
  can(ctx.caller, permission)
    ? listCompany(ctx, { limit, cursor })
    : listLed(ctx, { limit, cursor, callerId: ctx.caller.id });

/**
 * A read about someone's teammates, who see that each other is away and no more: the person, their manager, their
 * reports and their peers. `shape(query, slots)` extends a query over those `employees`.
 *
 * A crowd of fellow managers, or of people with no manager, is no team: it is left out, and `withoutPeers` says so.
 */
export function aboutTeammates(shape) {
  const among = (isChosen) =>
    prepared((db, p) =>
      shape(
        db
          .selectFrom('employees')
          .where((where) => isChosen(where, p))
          .$call(working),
        p,
      ),
    );
  const peersBy = (isPeer) => ({
    read: among((where, p) => where.and([isPeer(where, p), where('employees.id', '<>', p.id)])),
    findPastLimit: preparedOne((db, p) =>
      db
        .selectFrom('employees')
        .select('id')
        .where((where) => isPeer(where, p))
        .limit(1)
        .offset(MOST_PEERS),
    ),
  });
  const readOwnLine = among((where, p) =>
    where.or([isLedBy(where, p.id), where('employees.id', 'in', [p.id, p.approverId])]),
  );
  const managedPeers = peersBy((where, p) => isLedBy(where, p.approverId));
  const unmanagedPeers = peersBy((where, p) =>
    where.and([where('employees.companyId', '=', p.companyId), where('approverId', 'is', null)]),
  );

  return async (ctx, employee, slots) => {
    const { id, approverId } = employee;
    const values = { ...slots, id, approverId, companyId: ctx.company.id };
    const peers = approverId ? managedPeers : unmanagedPeers;
    const mayBeCrowd = can(employee, 'approver') || !approverId;
    const withoutPeers = mayBeCrowd && Boolean(await peers.findPastLimit(ctx, values));
    const ownLine = await readOwnLine(ctx, values);
    return { rows: withoutPeers ? ownLine : [...ownLine, ...(await peers.read(ctx, values))], withoutPeers };
  };
}
