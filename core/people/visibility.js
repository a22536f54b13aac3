// Whom a caller may see. An admin sees everyone, and an approver those who report to them. Where a
// `permission` is given, its holders see everyone too.
import { notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { pagedList } from '../database/paging.js';
import { requireEmployee, toEmployee } from './records.js';
import { searchableList } from './search.js';

const leads = (caller, employee) => can(caller, 'approver') && employee.approverId === caller.id;

const isLedBy = (where, id) => where('approverId', '=', id);

/** Whether the caller sees this person's hours, selfies and undecided leave. Everyone sees their own. */
export const maySee = (caller, employee, permission = 'admin') =>
  employee.id === caller.id || can(caller, permission) || leads(caller, employee);

/** `maySee` as a condition of a prepared query over `employees`. `viewerSlots` gives its values. */
export const isSeen = (where, p) =>
  where.or([
    where('employees.id', '=', p.viewerId),
    where('employees.companyId', '=', p.adminOf),
    isLedBy(where, p.leaderId),
  ]);

export const viewerSlots = (caller) => ({
  viewerId: caller.id,
  adminOf: can(caller, 'admin') ? caller.companyId : null,
  leaderId: can(caller, 'approver') ? caller.id : null,
});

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
