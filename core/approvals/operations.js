import { pageQuery } from '../common/fields.js';
import { pagedList } from '../database/paging.js';
import { decoder } from '../database/rows.js';
import { listFlows, saveFlow } from './flows.js';
import { decide, requireOwnStep } from './lifecycle.js';
import { decisionSchema, flowSchema } from './schemas.js';

const listQueue = pagedList(
  (db, p) =>
    db
      .selectFrom('stepAssignments as queue')
      .innerJoin('approvalSteps as steps', 'steps.id', 'queue.stepId')
      .innerJoin('approvals', 'approvals.id', 'steps.approvalId')
      .innerJoin('employees', 'employees.id', 'approvals.requesterId')
      .select([
        'steps.id',
        'itemType',
        'itemId',
        'stepIndex',
        'summary',
        'requesterId',
        'fullName as requesterName',
      ])
      .where('queue.approverId', '=', p.approverId)
      .where('queue.open', '=', 1),
  { idColumn: 'queue.stepId', toItem: decoder({ json: ['summary'] }) },
);

export const operations = [
  {
    method: 'GET',
    path: '/approval-flows',
    summary: 'List the approval flows',
    access: 'admin',
    run: async (ctx) => ({ items: await listFlows(ctx), nextCursor: null }),
  },
  {
    method: 'PUT',
    path: '/approval-flows/:module',
    summary: "Set a module's approval flow",
    action: 'Changed an approval flow',
    access: 'admin',
    body: flowSchema,
    run: (ctx, { params, body }) => saveFlow(ctx, params.module, body.steps),
  },
  {
    method: 'GET',
    path: '/approvals',
    summary: 'Steps waiting for the caller',
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => listQueue(ctx, { ...query, approverId: ctx.caller.id }),
  },
  {
    method: 'POST',
    path: '/approvals/:id/decision',
    summary: 'Approve or reject a step',
    action: 'Decided a step',
    access: 'employee',
    body: decisionSchema,
    lock: async (ctx, { params }) => (await requireOwnStep(ctx, params.id)).approval.requesterId,
    run: (ctx, { params, body }) => decide(ctx, params.id, body),
  },
];
