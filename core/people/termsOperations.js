import { flag, queryOf } from '../common/fields.js';
import { onlyPage } from '../common/lists.js';
import { operationsOfGroup } from '../company/groupOperations.js';
import { departments } from '../company/groups.js';
import { departmentChangesSchema, newDepartmentSchema } from '../company/schemas.js';
import { createDepartment, describeDepartment, updateDepartment } from './departments.js';
import { editMany, previewEdit, rehire } from './edits.js';
import { listComingDays, readRosterWeek, setRoster } from './roster.js';
import { readPastedRoster } from './rosterPaste.js';
import { manyChangesSchema, rehireSchema, rosterPasteSchema, rosterQuery, rosterSchema } from './schemas.js';

export const termsOperations = [
  ...operationsOfGroup('department', {
    group: departments,
    describe: describeDepartment,
    newSchema: newDepartmentSchema,
    create: createDepartment,
    changesSchema: departmentChangesSchema,
    update: updateDepartment,
  }),
  {
    method: 'POST',
    path: '/employees/terms',
    summary: 'Set the region, department, schedule or manager of several people, all or none',
    action: 'employee_changed',
    access: 'admin',
    query: queryOf({ dryRun: flag() }),
    body: manyChangesSchema,
    preview: (ctx, { body: { employeeIds, ...body } }) => previewEdit(ctx, employeeIds, body),
    run: (ctx, { body: { employeeIds, ...body } }) => editMany(ctx, employeeIds, body),
  },
  {
    method: 'POST',
    path: '/employees/:id/rehire',
    summary: 'Start a new spell of employment for someone who has left',
    action: 'employee_rehired',
    access: 'admin',
    body: rehireSchema,
    run: (ctx, { params, body }) => rehire(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/roster',
    summary: "What each of the caller's people works in a week",
    access: 'approver',
    query: rosterQuery,
    run: (ctx, { query }) => readRosterWeek(ctx, query),
  },
  {
    method: 'PUT',
    path: '/roster',
    summary: "Replace people's shifts on single dates, or reset them to the schedule",
    action: 'roster_changed',
    access: 'approver',
    body: rosterSchema,
    run: (ctx, { body }) => setRoster(ctx, body),
  },
  {
    method: 'PUT',
    path: '/roster/cells',
    summary: 'Set the roster from cells copied out of a spreadsheet',
    action: 'roster_changed',
    access: 'approver',
    query: queryOf({ dryRun: flag() }),
    body: rosterPasteSchema,
    preview: (ctx, { body }) => readPastedRoster(ctx, body),
    prepare: (ctx, { body }) => readPastedRoster(ctx, body),
    run: (ctx, { prepared }) => setRoster(ctx, prepared),
  },
  {
    method: 'GET',
    path: '/shifts',
    summary: 'What the caller works today and on the next 13 days',
    access: 'employee',
    run: async (ctx) => onlyPage(await listComingDays(ctx)),
  },
];
