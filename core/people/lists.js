import { sql } from 'kysely';
import { notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { preparedOne } from '../database/prepared.js';
import { toEmployee, working } from './records.js';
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

const fullList = (narrow) => searchableList((query) => narrow(inFull(query)), toFullRecord);

const FULL_LISTS = { all: fullList(everyone), current: fullList(working), left: fullList(leavers) };

// Leavers are few among many, and only their own index, which is by age, finds them quickly.
export const listEmployees = (ctx, { status = 'all', order, ...query }) =>
  FULL_LISTS[status](ctx, { ...query, newestFirst: order !== 'name' || status === 'left' });

const selectInFull = preparedOne((db, p) =>
  inFull(db.selectFrom('employees'))
    .where('employees.id', '=', p.id)
    .where('employees.companyId', '=', p.companyId),
);

export async function readEmployee(ctx, id) {
  const row = await selectInFull(ctx, { id, companyId: ctx.company.id });
  if (!row) throw notFound('employee');
  return toFullRecord(row);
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
  return (query.includeLeavers && can(ctx.caller, 'admin') ? listWithLeavers : listColleagues)(ctx, query);
}
