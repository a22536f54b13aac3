import { date, flag, id, lastDate, pageQuery, queryOf, text } from '../common/fields.js';
import { exportQuery } from '../runtime/exports.js';
import { readGrid, readYearEnd } from './balances.js';
import { adjustBalance, giveOpenings, grantDays, pageOfOpenings, setEntitlement } from './entitlements.js';
import { exportBalances, exportTaken } from './exports.js';
import {
  adjustmentSchema,
  entitlementSchema,
  grantSchema,
  newTypeSchema,
  openingsSchema,
  typeChangesSchema,
  yearQuery,
} from './schemas.js';
import { createType, pageOfTypes, previewTypeEdit, updateType } from './types.js';

const lockEmployee = (_, { body }) => body.employeeId;

export const entitlementOperations = [
  {
    method: 'GET',
    path: '/leave/types',
    summary: 'List leave types',
    access: 'employee',
    query: pageQuery({ forTeam: flag() }),
    run: (ctx, { query }) => pageOfTypes(ctx, query),
  },
  {
    method: 'POST',
    path: '/leave/types',
    summary: 'Add a leave type',
    action: 'leave_type_added',
    access: 'admin',
    status: 201,
    body: newTypeSchema,
    run: (ctx, { body }) => createType(ctx, body),
  },
  {
    method: 'PATCH',
    path: '/leave/types/:id',
    summary: 'Change a leave type',
    action: 'leave_type_changed',
    access: 'admin',
    query: queryOf({ dryRun: flag() }),
    body: typeChangesSchema,
    preview: (ctx, { params, body }) => previewTypeEdit(ctx, params.id, body),
    run: (ctx, { params, body }) => updateType(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/leave/entitlements',
    summary: "The staff, each with a year's balances",
    access: 'admin',
    query: pageQuery({ ...yearQuery, search: text() }),
    run: (ctx, { query }) => readGrid(ctx, query),
  },
  {
    method: 'PUT',
    path: '/leave/entitlements',
    summary: "Set one person's days for a year",
    action: 'entitlement_set',
    access: 'admin',
    body: entitlementSchema,
    lock: lockEmployee,
    run: (ctx, { body }) => setEntitlement(ctx, body),
  },
  {
    method: 'POST',
    path: '/leave/adjustments',
    summary: 'Add or take away days, with a reason',
    action: 'balance_adjusted',
    access: 'admin',
    status: 201,
    body: adjustmentSchema,
    lock: lockEmployee,
    run: (ctx, { body }) => adjustBalance(ctx, body),
  },
  {
    method: 'POST',
    path: '/leave/grants',
    summary: "Set many people's days for a year",
    action: 'leave_granted',
    access: 'admin',
    body: grantSchema,
    run: (ctx, { body }) => grantDays(ctx, body),
  },
  {
    method: 'GET',
    path: '/leave/year-end',
    summary: "What a year's end carries over and loses, for each person",
    access: 'admin',
    query: pageQuery({ ...yearQuery, search: text() }),
    run: (ctx, { query }) => readYearEnd(ctx, query),
  },
  {
    method: 'GET',
    path: '/leave/openings',
    summary: 'The staff, each with the days that they have left of a type',
    access: 'admin',
    query: pageQuery({ leaveTypeId: id().required(), search: text() }),
    run: (ctx, { query }) => pageOfOpenings(ctx, query),
  },
  {
    method: 'POST',
    path: '/leave/openings',
    summary: 'Give the days that people had taken, or had left, before leave was kept here',
    action: 'leave_opening_given',
    access: 'admin',
    body: openingsSchema,
    run: (ctx, { body }) => giveOpenings(ctx, body),
  },
  {
    method: 'GET',
    path: '/leave/exports/balances',
    summary: "Everyone's balances for a year, as CSV",
    access: 'admin',
    query: exportQuery(yearQuery),
    run: (ctx, { query }) => exportBalances(ctx, query),
  },
  {
    method: 'GET',
    path: '/leave/exports/taken',
    summary: 'Leave taken in a period, as CSV or XLSX',
    access: 'admin',
    query: exportQuery({ from: date().required(), to: lastDate('from').required() }),
    run: (ctx, { query }) => exportTaken(ctx, query),
  },
];
