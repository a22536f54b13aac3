import { withTrail } from '../approvals/index.js';
import { isDate } from '../common/dates.js';
import { choice, id, pageQuery, queryOf, satisfying, text, year } from '../common/fields.js';
import { onlyPage } from '../common/lists.js';
import { workdaysOn } from '../company/rules/calendar.js';
import { lockCaller } from '../runtime/locks.js';
import { readBalances, readPlanner, readStatement } from './balances.js';
import { recordLeave, revokeLeave, shortenLeave } from './corrections.js';
import { subjectOf } from './ledger.js';
import {
  applyForLeave,
  cancelOwnRequest,
  pageOfRequests,
  requireRequest,
  requireVisibleRequest,
} from './requests.js';
import { STATUSES } from './rules/slots.js';
import {
  cancellationSchema,
  recordedLeaveSchema,
  requestSchema,
  revokeSchema,
  shortenSchema,
} from './schemas.js';
import { readTeamMonth } from './team.js';

const month = () => satisfying(text(), (value) => isDate(`${value}-01`), 'Enter a month, as YYYY-MM.');

const lockOwner = async (ctx, { params }) => (await requireRequest(ctx, params.id)).employeeId;

/** A read about the caller or, when an admin gives `employeeId`, about that person. */
const personalRead = (path, summary, query, read) => ({
  method: 'GET',
  path,
  summary,
  access: 'employee',
  query: query.shape({ employeeId: id() }),
  run: async (ctx, input) => read(ctx, await subjectOf(ctx, input.query), input.query),
});

export const requestOperations = [
  personalRead(
    '/leave/balances',
    'Balances as of today',
    queryOf({ year: year() }),
    async (ctx, employee, query) => onlyPage(await readBalances(ctx, employee, query.year)),
  ),
  personalRead(
    '/leave/statement',
    'The lines that add up to a balance',
    queryOf({ leaveTypeId: id().required(), year: year() }),
    readStatement,
  ),
  personalRead(
    '/leave/planner',
    'All that a form needs to count a request',
    queryOf({}),
    async (ctx, employee) => {
      const planner = await readPlanner(ctx, employee);
      const { calendar } = planner;
      return {
        employeeName: employee.fullName,
        ...planner,
        workdays: workdaysOn(calendar, ctx.today),
        holidays: calendar.holidays,
      };
    },
  ),
  personalRead(
    '/leave/team',
    'Who in the team is away in a month',
    queryOf({ month: month() }),
    (ctx, employee, query) => readTeamMonth(ctx, employee, query.month),
  ),
  personalRead(
    '/leave/requests',
    'List leave requests',
    pageQuery({ status: choice(STATUSES) }),
    pageOfRequests,
  ),
  {
    method: 'POST',
    path: '/leave/requests',
    summary: 'Apply for leave',
    action: 'leave_requested',
    access: 'employee',
    status: 201,
    body: requestSchema,
    lock: lockCaller,
    run: (ctx, { body }) => applyForLeave(ctx, body),
  },
  {
    method: 'GET',
    path: '/leave/requests/:id',
    summary: 'A leave request with its trail',
    access: 'employee',
    run: async (ctx, { params }) => withTrail(ctx, await requireVisibleRequest(ctx, params.id)),
  },
  {
    method: 'POST',
    path: '/leave/requests/:id/cancel',
    summary: 'Cancel a pending request, or ask to cancel an approved one',
    action: 'leave_withdrawn',
    access: 'employee',
    lock: lockCaller,
    body: cancellationSchema,
    run: (ctx, { params, body }) => cancelOwnRequest(ctx, params.id, body.expected),
  },
  {
    method: 'POST',
    path: '/leave/records',
    summary: 'Record approved leave for someone else',
    action: 'leave_recorded',
    access: 'admin',
    status: 201,
    body: recordedLeaveSchema,
    lock: (_, { body }) => body.employeeId,
    run: (ctx, { body }) => recordLeave(ctx, body),
  },
  {
    method: 'POST',
    path: '/leave/requests/:id/shorten',
    summary: "Shorten someone else's leave",
    action: 'leave_shortened',
    access: 'admin',
    body: shortenSchema,
    lock: lockOwner,
    run: (ctx, { params, body }) => shortenLeave(ctx, params.id, body),
  },
  {
    method: 'POST',
    path: '/leave/requests/:id/revoke',
    summary: "Cancel someone else's leave",
    action: 'leave_revoked',
    access: 'admin',
    body: revokeSchema,
    lock: lockOwner,
    run: (ctx, { params, body }) => revokeLeave(ctx, params.id, body),
  },
];
