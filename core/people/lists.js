import { sql } from 'kysely';
import { notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { GROUPS } from '../company/groups.js';
import { preparedOne } from '../database/prepared.js';
import { withPresentTerms, withTermsAt } from './calendars.js';
import { memberOf } from './memberships.js';
import { requireEmployee, toEmployee, working } from './records.js';
import { searchableList } from './search.js';

const everyone = (query) => query;

const leavers = (query) => query.where(sql`("employees"."active" = 0 or "employees"."documentsOnly" = 1)`);

const inFull = (query) =>
  query
    .leftJoin('employees as approver', 'approver.id', 'employees.approverId')
    .leftJoin('credentials', 'credentials.id', 'employees.id')
    .selectAll('employees')
    .select(['approver.fullName as approverName', sql`"passwordHash" is not null`.as('activated')]);

function toFullRecord(row) {
  const employee = toEmployee(row);
  employee.activated = Boolean(row.activated);
  return employee;
}

const NARROWINGS = {
  all: everyone,
  current: working,
  left: leavers,
  approverId: (query, p) => query.where('employees.approverId', '=', p.approverId),
  ...Object.fromEntries(
    Object.keys(GROUPS).map((field) => [field, (query, p) => memberOf(query, p[field], p.today)]),
  ),
};

const fullLists = new Map();

/** The list that is narrowed in each of the named ways. Each combination is prepared when it is first asked for. */
function fullList(names) {
  const shape = (query, p) => names.reduce((narrowed, name) => NARROWINGS[name](narrowed, p), inFull(query));
  if (!fullLists.has(names.join())) fullLists.set(names.join(), searchableList(shape, toFullRecord));
  return fullLists.get(names.join());
}

export async function listEmployees(ctx, { status = 'all', order, ...query }) {
  const filters = Object.keys(NARROWINGS).filter((name) => query[name]);
  // Leavers are few among many, and only their own index, which is by age, finds them quickly.
  const newestFirst = order !== 'name' || status === 'left';
  const list = fullList([status, ...filters]);
  const { items, nextCursor } = await list(ctx, { ...query, today: ctx.today, newestFirst });
  return { items: await withTermsAt(ctx, items), nextCursor };
}

const selectInFull = preparedOne((db, p) =>
  inFull(db.selectFrom('employees'))
    .where('employees.id', '=', p.id)
    .where('employees.companyId', '=', p.companyId),
);

export async function readEmployee(ctx, id) {
  const row = await selectInFull(ctx, { id, companyId: ctx.company.id });
  if (!row) throw notFound('employee');
  return withPresentTerms(ctx, toFullRecord(row));
}

const briefList = (narrow) =>
  searchableList((query) =>
    narrow(query.select(['employees.id', 'fullName', 'email', 'employeeNumber', 'role'])),
  );

const listColleagues = briefList(working);
const listWithLeavers = briefList(everyone);
const listApprovers = briefList((query) => working(query).where('role', '<>', 'employee'));

export function listPeople(ctx, query) {
  if (query.approversOnly) return listApprovers(ctx, query);
  return (query.includeLeavers && can(ctx.caller, 'payroll') ? listWithLeavers : listColleagues)(ctx, query);
}

export async function readPerson(ctx, id) {
  const { fullName, email, employeeNumber, role } = await requireEmployee(ctx, id);
  return { id, fullName, email, employeeNumber, role };
}
