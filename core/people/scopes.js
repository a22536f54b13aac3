// The sets of people whose absences are shown together, and who may look at each.
import { forbidden, invalid } from '../common/errors.js';
import { REQUIRED } from '../common/fields.js';
import { can } from '../common/permissions.js';
import { departments, regions } from '../company/groups.js';
import { memberOf } from './memberships.js';
import { requireEmployee, working } from './records.js';

export const SCOPES = ['team', 'reports', 'department', 'region', 'company'];

const GROUPS = { department: departments, region: regions };

const ofCompany = (query, p) => query.where('employees.companyId', '=', p.companyId);

const NARROWINGS = {
  team: (query, p) =>
    query.where((where) =>
      where('approverId', 'in', [p.id, p.approverId]).or('employees.id', '=', p.approverId),
    ),
  // People with no manager are one team.
  unmanagedTeam: (query, p) =>
    query.where((where) =>
      where('approverId', '=', p.id).or(
        where('employees.companyId', '=', p.companyId).and('approverId', 'is', null),
      ),
    ),
  reports: (query, p) => query.where((where) => where('approverId', '=', p.id).or('employees.id', '=', p.id)),
  group: (query, p) => memberOf(ofCompany(query, p), p.id, p.from, p.to),
  company: ofCompany,
};

/** A person, their manager, those who share that manager, and their own reports. */
export const teamOf = ({ id, approverId }) => ({
  narrowing: approverId ? 'team' : 'unmanagedTeam',
  id,
  approverId,
});

/**
 * Makes one read for every kind of scope, which is called as `(ctx, scope, {from, to, ...slots})`.
 * `make(narrow, isCompanyWide)` returns a prepared read, where `narrow(query, slots)` narrows a query over
 * `employees` to those of the scope who are on the staff today.
 */
export function forScopes(make) {
  const reads = Object.fromEntries(
    Object.entries(NARROWINGS).map(([name, narrow]) => [
      name,
      make((query, p) => working(narrow(query, p)), name === 'group' || name === 'company'),
    ]),
  );
  return (ctx, scope, slots) =>
    reads[scope.narrowing](ctx, { ...slots, ...scope, companyId: ctx.company.id });
}

async function requirePersonalScope(ctx, scope, employeeId = ctx.caller.id) {
  const isOwn = employeeId === ctx.caller.id;
  if (!isOwn && !can(ctx.caller, 'admin')) throw forbidden("Only an admin can see someone else's team.");
  const person = isOwn ? ctx.caller : await requireEmployee(ctx, employeeId);
  return { ...teamOf(person), ...(scope === 'reports' && { narrowing: scope }), name: person.fullName };
}

/** Everyone may look at their own team and reports, a head at their department, and an admin at any scope. */
export async function requireScope(ctx, { scope = 'team', groupId, employeeId }) {
  if (scope === 'team' || scope === 'reports') return requirePersonalScope(ctx, scope, employeeId);
  if (scope !== 'company' && !groupId) throw invalid({ groupId: REQUIRED });
  const { id, name, headId } = scope === 'company' ? ctx.company : await GROUPS[scope].require(ctx, groupId);
  if (!can(ctx.caller, headId === ctx.caller.id ? 'approver' : 'admin'))
    throw forbidden(`You cannot see who is away in this ${scope}.`);
  return { narrowing: scope === 'company' ? scope : 'group', id, name };
}
