import { flag, queryOf } from '../common/fields.js';
import { editEmployee, previewEdit } from './edits.js';
import { listEmployees, listPeople, readEmployee, readPerson } from './lists.js';
import { concernsNobodyElse } from './rules.js';
import { employeeChangesSchema, employeeListQuery, peopleQuery } from './schemas.js';
import { termsOperations } from './termsOperations.js';

export { auditActions } from './wording.js';

export const operations = [
  {
    method: 'GET',
    path: '/employees',
    summary: 'List or search employees',
    access: 'admin',
    query: employeeListQuery,
    run: (ctx, { query }) => listEmployees(ctx, query),
  },
  {
    method: 'GET',
    path: '/people',
    summary: 'Find colleagues by name, email or number, for a picker',
    access: 'approverOrPayroll',
    query: peopleQuery,
    run: (ctx, { query }) => listPeople(ctx, query),
  },
  {
    method: 'GET',
    path: '/people/:id',
    summary: "One person's name, email and number",
    access: 'payroll',
    run: (ctx, { params }) => readPerson(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/employees/:id',
    summary: 'An employee',
    access: 'admin',
    run: (ctx, { params }) => readEmployee(ctx, params.id),
  },
  {
    method: 'PATCH',
    path: '/employees/:id',
    summary: 'Change, deactivate or reactivate an employee',
    action: 'employee_changed',
    access: 'admin',
    query: queryOf({ dryRun: flag() }),
    body: employeeChangesSchema,
    preview: (ctx, { params, body }) => previewEdit(ctx, [params.id], body),
    lock: (_, { params, body }) => (concernsNobodyElse(body) ? params.id : null),
    run: (ctx, { params, body }) => editEmployee(ctx, params.id, body),
  },
  ...termsOperations,
];
