import { date, lastDate, pageQuery, queryOf, text, year } from '../common/fields.js';
import { adjustEntitlement, setEntitlement } from './adjustments.js';
import { readGrid } from './balances.js';
import { grantDays } from './entitlements.js';
import { exportBalances, exportTaken } from './exports.js';
import {
  adjustmentSchema,
  entitlementSchema,
  grantSchema,
  newTypeSchema,
  typeChangesSchema,
  yearEndSchema,
} from './schemas.js';
import { createType, pageOfTypes, updateType } from './types.js';
import { previewYearEnd, runYearEnd } from './yearEnd.js';

const lockEmployee = (_, { body }) => body.employeeId;

export const entitlementOperations = [
  {
    method: 'GET',
    path: '/leave/types',
    summary: 'List leave types',
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => pageOfTypes(ctx, { ...query, companyId: ctx.company.id }),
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
    body: typeChangesSchema,
    run: (ctx, { params, body }) => updateType(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/leave/entitlements',
    summary: "The staff, each with a year's balances",
    access: 'admin',
    query: pageQuery({ year: year(), search: text() }),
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
    run: (ctx, { body }) => adjustEntitlement(ctx, body),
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
    summary: 'What closing a year carries over, for each person',
    access: 'admin',
    query: pageQuery({ year: year().required(), search: text() }),
    run: (ctx, { query }) => previewYearEnd(ctx, query),
  },
  {
    method: 'POST',
    path: '/leave/year-end',
    summary: 'Close a year and carry days over',
    action: 'leave_year_closed',
    access: 'admin',
    body: yearEndSchema,
    run: (ctx, { body }) => runYearEnd(ctx, body),
  },
  {
    method: 'GET',
    path: '/leave/exports/balances',
    summary: "Everyone's balances for a year, as CSV",
    access: 'admin',
    query: queryOf({ year: year() }),
    run: (ctx, { query }) => exportBalances(ctx, query),
  },
  {
    method: 'GET',
    path: '/leave/exports/taken',
    summary: 'Leave taken in a period, as CSV',
    access: 'admin',
    query: queryOf({ from: date().required(), to: lastDate('from').required() }),
    run: (ctx, { query }) => exportTaken(ctx, query),
  },
];
