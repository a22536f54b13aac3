import { flag, queryOf } from '../common/fields.js';
import { onlyPage } from '../common/lists.js';
import { createEmployee } from '../people/employees.js';
import { invitesSchema, newEmployeeSchema } from '../people/schemas.js';
import { exportQuery } from '../runtime/exports.js';
import { countInvites, invite, inviteMany, inviteManyByMail, inviteNewHire, issueCodes } from './invites.js';
import { inviteSchema, mailedInvitesSchema } from './schemas.js';

export const inviteOperations = [
  {
    method: 'POST',
    path: '/employees',
    secrets: ['inviteCode'],
    summary: 'Add an employee, with a one-time code',
    action: 'employee_added',
    access: 'admin',
    status: 201,
    body: newEmployeeSchema,
    async run(ctx, { body }) {
      const employee = await createEmployee(ctx, body);
      return { ...employee, ...(await inviteNewHire(ctx, employee)) };
    },
  },
  {
    method: 'GET',
    path: '/employees/invites',
    summary: 'Count the staff who have not activated their account',
    access: 'admin',
    query: queryOf({ withoutEmail: flag() }),
    run: (ctx, { query }) => countInvites(ctx, query),
  },
  {
    method: 'POST',
    path: '/employees/invites',
    summary: 'Issue one-time codes to the staff who have not activated, as CSV or XLSX',
    action: 'codes_exported',
    access: 'admin',
    // The answer is nothing but codes, so it is never stored for a repeat.
    carriesPassword: true,
    query: exportQuery(),
    body: invitesSchema,
    run: (ctx, { query, body }) => inviteMany(ctx, { ...query, ...body }),
  },
  {
    method: 'POST',
    path: '/employees/invites/slips',
    summary: 'Issue one-time codes to the staff who have not activated, as a list to print',
    action: 'codes_exported',
    access: 'admin',
    carriesPassword: true,
    body: invitesSchema,
    run: async (ctx, { body }) => onlyPage(await issueCodes(ctx, body)),
  },
  {
    method: 'POST',
    path: '/employees/invites/mail',
    summary: 'Mail one-time codes to the staff who have not activated',
    action: 'code_mailed',
    access: 'admin',
    body: mailedInvitesSchema,
    run: (ctx, { body }) => inviteManyByMail(ctx, body),
  },
  {
    method: 'POST',
    path: '/employees/:id/invite',
    secrets: ['inviteCode'],
    summary: 'Issue a new one-time code, by mail where possible unless it is to be handed over',
    action: 'code_issued',
    access: 'admin',
    lock: (_, { params }) => params.id,
    body: inviteSchema,
    run: (ctx, { params, body }) => invite(ctx, params.id, body),
  },
].map((entry) => ({ feature: 'people', ...entry }));
