import { describeDate } from '../common/dates.js';
import { choice, flag, pageQuery, queryOf } from '../common/fields.js';
import { DAYS_CHANGED } from '../company/changedDays.js';
import { STAFF_CHANGED } from '../people/events.js';
import { exportQuery } from '../runtime/exports.js';
import { noteChanges, noteStaffChanges } from './changes.js';
import { closePeriod, prepareClose, reopenPeriod } from './closing.js';
import { exportPeriod } from './file.js';
import { readOpenItems } from './openItems.js';
import { PERIOD_DATES, periodSchema, reopenSchema } from './schemas.js';
import { listPeriods, listRows, readPeriod, readSummary } from './views.js';

const describeDates = ({ from, to }) => `${describeDate(from)} to ${describeDate(to)}`;

export const auditActions = {
  period_closed: (dates) => `Closed the period ${describeDates(dates)}`,
  period_reopened: (dates) => `Reopened the period ${describeDates(dates)}`,
};

export const listeners = { [DAYS_CHANGED]: noteChanges, [STAFF_CHANGED]: noteStaffChanges };

// These writes touch nobody's records, so they wait only for each other and let clock-ins through.
const lockPeriods = () => 'periods';

export const operations = [
  {
    method: 'GET',
    path: '/periods',
    summary: 'The closed payroll periods, or those that were reopened',
    access: 'payroll',
    query: pageQuery({ status: choice(['closed', 'reopened']) }),
    run: (ctx, { query }) => listPeriods(ctx, query),
  },
  {
    method: 'GET',
    path: '/periods/open-items',
    summary:
      'The undecided hours and leave, and the missing clock-outs, that closing these dates would leave out',
    access: 'payroll',
    query: queryOf(PERIOD_DATES),
    run: (ctx, { query }) => readOpenItems(ctx, query),
  },
  {
    method: 'GET',
    path: '/periods/:id',
    summary: "A period with every person's figures",
    access: 'payroll',
    run: (ctx, { params }) => readPeriod(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/periods/:id/summary',
    summary: 'A period with its totals alone',
    access: 'payroll',
    run: (ctx, { params }) => readSummary(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/periods/:id/rows',
    summary: "A page of a period's people, by name: all, or those with adjustments",
    access: 'payroll',
    query: pageQuery({ adjusted: flag() }),
    run: (ctx, { params, query }) => listRows(ctx, params.id, query),
  },
  {
    method: 'GET',
    path: '/periods/:id/export',
    summary: "A period's file, as CSV or XLSX",
    access: 'payroll',
    query: exportQuery({ by: choice(['person', 'day']) }),
    run: (ctx, { params, query }) => exportPeriod(ctx, params.id, query),
  },
  {
    method: 'POST',
    path: '/periods/:id/reopen',
    summary: 'Reopen the latest period',
    action: 'period_reopened',
    access: 'payroll',
    body: reopenSchema,
    lock: lockPeriods,
    run: (ctx, { params, body }) => reopenPeriod(ctx, params.id, body),
  },
  {
    method: 'POST',
    path: '/periods',
    summary: 'Close the next payroll period',
    action: 'period_closed',
    access: 'payroll',
    status: 201,
    body: periodSchema,
    lock: lockPeriods,
    prepare: (ctx, { body }) => prepareClose(ctx, body),
    run: (ctx, { prepared }) => closePeriod(ctx, prepared),
  },
];
