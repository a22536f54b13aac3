import { invalid } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { findDepartmentHeadId } from '../people/departments.js';
import { findEmployee, working } from '../people/records.js';
import { isWorking } from '../people/rules.js';
import { canApprove } from './rules/routing.js';

const withDeputies = (db, p) =>
  db
    .selectFrom('employees')
    .leftJoin('deputies', 'deputies.id', 'employees.id')
    .select(['employees.id', 'fullName', 'role', 'approverId', 'active', 'documentsOnly'])
    .select(['deputyId', 'startDate', 'deputies.endDate'])
    .where('companyId', '=', p.companyId);

const selectPerson = preparedOne((db, p) => withDeputies(db, p).where('employees.id', '=', p.id));

const selectAdmins = prepared((db, p) =>
  withDeputies(db, p).where('role', '=', 'admin').$call(working).orderBy('employees.id'),
);

const toPerson = (row) => ({
  id: row.id,
  fullName: row.fullName,
  managerId: row.approverId,
  isWorking: isWorking(row),
  isApprover: can(row, 'approver'),
});

/** The staff as routing sees them. It reads each person once, so make a new one after the staff changes. */
export function openDirectory(ctx) {
  const companyId = ctx.company.id;
  const rows = new Map();
  let admins;

  function rowOf(id) {
    if (!rows.has(id)) rows.set(id, selectPerson(ctx, { companyId, id }));
    return rows.get(id);
  }

  async function withDeputy(row) {
    const { deputyId, startDate, endDate } = row;
    const deputy = deputyId && endDate >= ctx.today ? toPerson(await rowOf(deputyId)) : null;
    return { ...toPerson(row), deputy: canApprove(deputy) ? { ...deputy, startDate, endDate } : null };
  }

  async function readAdmins() {
    const people = [];
    for (const row of await selectAdmins(ctx, { companyId })) people.push(await withDeputy(row));
    return people;
  }

  return {
    async person(id) {
      const row = id && (await rowOf(id));
      return row ? withDeputy(row) : undefined;
    },
    async nameOf(id) {
      return id ? (await rowOf(id)).fullName : null;
    },
    async departmentHeadId(id) {
      return findDepartmentHeadId(ctx, await findEmployee(ctx, id));
    },
    admins() {
      admins ??= readAdmins();
      return admins;
    },
  };
}

/** Someone to whom steps can be given. Anyone else is a 422 at `field`. */
export async function requireApprover(directory, id, field) {
  const person = await directory.person(id);
  if (canApprove(person)) return person;
  throw invalid({
    [field]: person?.isWorking
      ? `${person.fullName} is not an approver. An admin can give them that role.`
      : 'Choose someone who is on the staff.',
  });
}
