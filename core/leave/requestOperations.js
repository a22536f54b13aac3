import { withTrail } from '../approvals/index.js';
import { forbidden } from '../common/errors.js';
import { choice, date, flag, id, pageQuery, queryOf } from '../common/fields.js';
import { onlyPage } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { requireEmployee } from '../people/records.js';
import { lockCaller } from '../runtime/locks.js';
import { readBalances, readPlanner, readStatement } from './balances.js';
import { revokeLeave, shortenLeave } from './corrections.js';
import { askForCredit, pageOfCredits, requireVisibleCredit, withdrawCredit } from './credits.js';
import { previewForMany, recordForMany, recordLeave } from './recording.js';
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
  creditSchema,
  leaveForManySchema,
  recordedLeaveSchema,
  requestSchema,
  revokeSchema,
  shortenSchema,
  yearQuery,
} from './schemas.js';

const lockOwner = async (ctx, { params }) => (await requireRequest(ctx, params.id)).employeeId;

function subjectOf(ctx, { employeeId }) {
  if (!employeeId || employeeId === ctx.caller.id) return ctx.caller;
  if (!can(ctx.caller, 'admin')) throw forbidden("Only an admin can see someone else's leave.");
  return requireEmployee(ctx, employeeId);
}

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
    'Balances as of today, or of another date',
    queryOf(yearQuery),
    async (ctx, employee, query) => onlyPage(await readBalances(ctx, employee, query)),
  ),
  personalRead(
    '/leave/statement',
    'The lines that add up to a balance',
    queryOf({ leaveTypeId: id().required(), ...yearQuery }),
    readStatement,
  ),
  personalRead(
    '/leave/planner',
    'All that a form needs to count a request',
    queryOf({ from: date() }),
    readPlanner,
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
    access: 'approver',
    status: 201,
    body: recordedLeaveSchema,
    lock: (_, { body }) => body.employeeId,
    run: (ctx, { body }) => recordLeave(ctx, body),
  },
  {
    method: 'POST',
    path: '/leave/records/batch',
    summary: 'Record the same leave for many people, each by their own schedule',
    action: 'leave_recorded',
    access: 'approver',
    query: queryOf({ dryRun: flag() }),
    body: leaveForManySchema,
    preview: (ctx, { body }) => previewForMany(ctx, body),
    run: (ctx, { body }) => recordForMany(ctx, body),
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
  personalRead('/leave/credits', 'List requests for days in lieu', pageQuery(), pageOfCredits),
  {
    method: 'POST',
    path: '/leave/credits',
    summary: 'Ask for days in lieu of a date worked',
    action: 'leave_credit_requested',
    access: 'employee',
    status: 201,
    body: creditSchema,
    lock: lockCaller,
    run: (ctx, { body }) => askForCredit(ctx, body),
  },
  {
    method: 'GET',
    path: '/leave/credits/:id',
    summary: 'A request for days in lieu, with its trail',
    access: 'employee',
    run: async (ctx, { params }) => withTrail(ctx, await requireVisibleCredit(ctx, params.id)),
  },
  {
    method: 'POST',
    path: '/leave/credits/:id/cancel',
    summary: 'Cancel a pending request for days in lieu',
    action: 'leave_credit_withdrawn',
    access: 'employee',
    lock: lockCaller,
    run: (ctx, { params }) => withdrawCredit(ctx, params.id),
  },
];
