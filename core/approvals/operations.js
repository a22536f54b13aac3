import { choice, flag, id, pageQuery, queryOf, text } from '../common/fields.js';
import { DEPARTMENT_HEAD_CHANGED, STAFF_CHANGED } from '../people/events.js';
import { decide, decideSeveral, lockForDecision } from './decisions.js';
import { nameDeputy, readDeputy, removeDeputy } from './deputies.js';
import { listFlows, listFlowSections, previewRoute, removeSectionFlow, saveFlow } from './flows.js';
import { countQueueByKind, listPendingItems } from './overview.js';
import { listOpenSteps, listQueue, readStep } from './queue.js';
import { reassign, rerouteDepartment, rerouteOpenSteps, rerouteTransfers } from './rerouting.js';
import {
  decisionSchema,
  deputySchema,
  flowSchema,
  reassignmentSchema,
  severalDecisionsSchema,
} from './schemas.js';
import { requireStep } from './store.js';

export { auditActions, trailNotes } from './wording.js';
export { homeSection } from './overview.js';

export const listeners = { [STAFF_CHANGED]: rerouteOpenSteps, [DEPARTMENT_HEAD_CHANGED]: rerouteDepartment };

export const jobs = { rerouteTransfers };

export const operations = [
  {
    method: 'GET',
    path: '/approval-flows',
    summary: 'List the approval flows that were set',
    access: 'admin',
    run: listFlows,
  },
  {
    method: 'GET',
    path: '/approval-flows/sections',
    summary: 'The leave types, claim templates and own profile sections that can have a flow',
    access: 'admin',
    run: listFlowSections,
  },
  {
    method: 'PUT',
    path: '/approval-flows/:module',
    summary: "Set a module's or a section's flow; with dryRun, show its route for one employee",
    action: 'flow_changed',
    access: 'admin',
    query: queryOf({ dryRun: flag(), employeeId: id(), figure: text() }),
    body: flowSchema,
    preview: (ctx, { params, query, body }) => previewRoute(ctx, params.module, body, query),
    run: (ctx, { params, body }) => saveFlow(ctx, params.module, body),
  },
  {
    method: 'DELETE',
    path: '/approval-flows/:module/:section',
    summary: "Let a section follow its module's flow again",
    action: 'flow_removed',
    access: 'admin',
    run: (ctx, { params }) => removeSectionFlow(ctx, params.module, params.section),
  },
  {
    method: 'GET',
    path: '/approvals',
    summary: 'Steps waiting for the caller',
    access: 'employee',
    query: pageQuery({ itemType: text(), order: choice(['newest', 'oldest']) }),
    run: (ctx, { query }) => listQueue(ctx, query),
  },
  {
    method: 'GET',
    path: '/pending-items',
    summary: "The caller's own items that await a decision",
    access: 'employee',
    query: pageQuery(),
    run: (ctx, { query }) => listPendingItems(ctx, query),
  },
  {
    method: 'GET',
    path: '/approval-counts',
    summary: 'How many steps of each kind wait for the caller, counted up to 100',
    access: 'approver',
    run: countQueueByKind,
  },
  {
    method: 'GET',
    path: '/approvals/:id',
    summary: 'A step, with its item and trail',
    access: 'employee',
    run: (ctx, { params }) => readStep(ctx, params.id),
  },
  {
    method: 'POST',
    path: '/approvals/:id/decision',
    summary: 'Approve or reject a step',
    action: 'step_decided',
    access: 'employee',
    body: decisionSchema,
    lock: (ctx, { params }) => lockForDecision(ctx, params.id),
    run: async (ctx, { params, body }) => decide(ctx, await requireStep(ctx, params.id), body),
  },
  {
    method: 'POST',
    path: '/approval-decisions',
    summary: 'Decide several steps, with a result for each',
    action: 'step_decided',
    access: 'approver',
    body: severalDecisionsSchema,
    run: (ctx, { body }) => decideSeveral(ctx, body),
  },
  {
    method: 'GET',
    path: '/open-approvals',
    summary: 'Every open step in the company, oldest first',
    access: 'admin',
    query: pageQuery(),
    run: (ctx, { query }) => listOpenSteps(ctx, query),
  },
  {
    method: 'POST',
    path: '/approvals/:id/reassign',
    summary: 'Give an open step to another approver',
    action: 'step_reassigned',
    access: 'admin',
    body: reassignmentSchema,
    run: (ctx, { params, body }) => reassign(ctx, params.id, body),
  },
  {
    method: 'GET',
    path: '/deputy',
    summary: "The caller's deputy",
    access: 'approver',
    run: readDeputy,
  },
  {
    method: 'PUT',
    path: '/deputy',
    summary: 'Name a deputy for a range of dates',
    action: 'deputy_named',
    access: 'approver',
    body: deputySchema,
    run: (ctx, { body }) => nameDeputy(ctx, body),
  },
  {
    method: 'DELETE',
    path: '/deputy',
    summary: "Remove the caller's deputy",
    action: 'deputy_removed',
    access: 'approver',
    run: removeDeputy,
  },
];
