import { issueCode } from '../accounts/credentials.js';
import { LIMITS } from '../common/limits.js';
import { createEmployee, editEmployee } from './employees.js';
import { commitImport, downloadTemplate, prepareImport, previewImport } from './import/index.js';
import { countInvites, invite, inviteMany } from './invites.js';
import { reviewLeaver } from './leavers.js';
import { listEmployees, listPeople, readEmployee } from './lists.js';
import { concernsNobodyElse } from './rules.js';
import {
  employeeChangesSchema,
  employeeListQuery,
  importQuery,
  invitesSchema,
  leaverReviewQuery,
  newEmployeeSchema,
  peopleQuery,
} from './schemas.js';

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
    access: 'approver',
    query: peopleQuery,
    run: (ctx, { query }) => listPeople(ctx, query),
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
    method: 'POST',
    path: '/employees/import',
    summary: 'Add and update staff from a CSV or XLSX file, all or none',
    action: 'Imported staff',
    access: 'admin',
    query: importQuery,
    rateLimit: 'upload',
    uploadLimit: () => LIMITS.adminFileBytes,
    preview: previewImport,
    prepare: prepareImport,
    run: commitImport,
  },
  {
    method: 'GET',
    path: '/employees/import/template',
    summary: "A CSV header for the import, with the company's leave types",
    access: 'admin',
    run: downloadTemplate,
  },
  {
    method: 'GET',
    path: '/employees/invites',
    summary: 'Count the staff who have not activated their account',
    access: 'admin',
    run: countInvites,
  },
  {
    method: 'POST',
    path: '/employees/invites',
    summary: 'Issue one-time codes to the staff who have not activated, as a CSV file',
    action: 'Exported one-time codes',
    access: 'admin',
    // The answer is nothing but codes, so it is never stored for a repeat.
    carriesPassword: true,
    body: invitesSchema,
    run: (ctx, { body }) => inviteMany(ctx, body),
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
    action: 'Changed an employee',
    access: 'admin',
    body: employeeChangesSchema,
    lock: (_, { params, body }) => (concernsNobodyElse(body) ? params.id : null),
    run: (ctx, { params, body }) => editEmployee(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/employees/:id/leaver-review',
    summary: 'Open items, future leave and final balances, for someone about to leave',
    access: 'admin',
    query: leaverReviewQuery,
    run: (ctx, { params, query }) => reviewLeaver(ctx, params.id, query),
  },
  {
    method: 'POST',
    path: '/employees/:id/invite',
    summary: 'Issue a new one-time code',
    action: 'Issued a one-time code',
    access: 'admin',
    lock: (_, { params }) => params.id,
    run: (ctx, { params }) => invite(ctx, params.id),
  },
];
