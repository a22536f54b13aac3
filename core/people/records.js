import { conflict, notFound } from '../common/errors.js';
import { forIds } from '../database/idLists.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { decoder, findRow } from '../database/rows.js';

const EMPLOYEE_COLUMNS = [
  'id',
  'companyId',
  'role',
  'permissions',
  'fullName',
  'email',
  'employeeNumber',
  'jobTitle',
  'phone',
  'address',
  'dateOfBirth',
  'nationalIdMasked',
  'joinDate',
  'endDate',
  'approverId',
  'siteIds',
  'terms',
  'earlierSpells',
  'active',
  'documentsOnly',
  'createdAt',
  'erasedAt',
];

const NO_VALUES = Object.fromEntries(EMPLOYEE_COLUMNS.map((column) => [column, null]));

const decode = decoder({
  flags: ['active', 'documentsOnly'],
  json: ['permissions', 'siteIds', 'terms', 'earlierSpells'],
});

export function toEmployee(row) {
  const employee = decode(row);
  employee.authUserId = row.id;
  return employee;
}

/** What an employee is before any field is given. */
export const blankEmployee = (ctx) => ({
  ...NO_VALUES,
  id: ctx.newId(),
  companyId: ctx.company.id,
  role: 'employee',
  permissions: [],
  siteIds: [],
  terms: [],
  earlierSpells: [],
  active: true,
  documentsOnly: false,
  createdAt: ctx.instant,
});

/** `isWorking` for a query over `employees`: `.$call(working)`. */
export const working = (query) =>
  query.where('employees.active', '=', 1).where('employees.documentsOnly', '=', 0);

export async function findEmployee(ctx, id) {
  const row = await findRow(ctx, 'employees', id);
  return row && toEmployee(row);
}

/** The ids must come from rows of the caller's company. */
export const findEmployees = async (ctx, ids) =>
  (
    await forIds(ctx, ids, (chunk) => ctx.db.selectFrom('employees').selectAll().where('id', 'in', chunk))
  ).map(toEmployee);

export async function requireEmployee(ctx, id) {
  const employee = await findEmployee(ctx, id);
  if (!employee) throw notFound('employee');
  return employee;
}

/** As `requireEmployee`, for a write that would give an erased person details or access again. */
export async function requireUnerased(ctx, id) {
  const employee = await requireEmployee(ctx, id);
  if (employee.erasedAt)
    throw conflict('This person was erased. If they are back, add them as a new employee.', 'erased');
  return employee;
}

const selectByEmail = preparedOne((db, p) =>
  db.selectFrom('employees').selectAll().where('companyId', '=', p.companyId).where('email', '=', p.email),
);

export async function findEmployeeByEmail(ctx, companyId, email) {
  const row = await selectByEmail(ctx, { companyId, email: email.trim().toLowerCase() });
  return row && toEmployee(row);
}

const selectAdmins = prepared((db, p) =>
  db
    .selectFrom('employees')
    .selectAll()
    .where('companyId', '=', p.companyId)
    .where('role', '=', 'admin')
    .$call(working),
);

export const listAdmins = async (ctx) =>
  (await selectAdmins(ctx, { companyId: ctx.company.id })).map(toEmployee);

export const listAdminIds = async (ctx) => (await listAdmins(ctx)).map(({ id }) => id);
