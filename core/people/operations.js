import { issueCode } from '../accounts/credentials.js';
import { flag, pageQuery, text } from '../common/fields.js';
import { pagedList } from '../database/paging.js';
import { createEmployee, updateEmployee } from './employees.js';
import { requireEmployee, toEmployee, working } from './records.js';
import { toStoredFields } from './rules.js';
import { employeeChangesSchema, newEmployeeSchema } from './schemas.js';

const ofCompany = (db, p) => db.selectFrom('employees').where('companyId', '=', p.companyId);

const listEmployees = pagedList((db, p) => ofCompany(db, p).selectAll(), { toItem: toEmployee });

const listPeople = pagedList((db, p) =>
  ofCompany(db, p).select(['id', 'fullName', 'email', 'employeeNumber', 'role']).$call(working),
);

export const operations = [
  {
    method: 'GET',
    path: '/employees',
    summary: 'List employees',
    access: 'admin',
    query: pageQuery(),
    run: (ctx, { query }) => listEmployees(ctx, { ...query, companyId: ctx.company.id }),
  },
  {
    method: 'GET',
    path: '/people',
    summary: 'Find colleagues by name, for a picker',
    access: 'approver',
    query: pageQuery({ search: text(), includeLeavers: flag() }),
    run: (ctx, { query }) => listPeople(ctx, { ...query, companyId: ctx.company.id }),
  },
  {
    method: 'POST',
    path: '/employees',
    summary: 'Add an employee, with a one-time code',
    action: 'Added an employee',
    access: 'admin',
    status: 201,
    body: newEmployeeSchema,
    async run(ctx, { body }) {
      const employee = await createEmployee(ctx, body);
      return { ...employee, inviteCode: await issueCode(ctx, employee.id) };
    },
  },
  {
    method: 'PATCH',
    path: '/employees/:id',
    summary: 'Change an employee',
    action: 'Changed an employee',
    access: 'admin',
    body: employeeChangesSchema,
    run: async (ctx, { params, body }) =>
      updateEmployee(ctx, await requireEmployee(ctx, params.id), toStoredFields(body)),
  },
  {
    method: 'POST',
    path: '/employees/:id/invite',
    summary: 'Issue a new one-time code',
    action: 'Issued a one-time code',
    access: 'admin',
    lock: (_, { params }) => params.id,
    run: async (ctx, { params }) => ({
      inviteCode: await issueCode(ctx, (await requireEmployee(ctx, params.id)).id),
    }),
  },
];
