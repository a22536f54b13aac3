import { conflict, notFound } from '../common/errors.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, insertRows, requireRow, updateRow } from '../database/rows.js';
import { findEmployee, isWorking, listAdminIds } from '../people/records.js';
import { stepsFor } from './flows.js';
import { chooseApprovers } from './rules/routing.js';

const selectSteps = prepared((db, p) =>
  db.selectFrom('approvalSteps').selectAll().where('approvalId', '=', p.id).orderBy('stepIndex'),
);

const findOpenApproval = preparedOne((db, p) =>
  db.selectFrom('approvals').selectAll().where('itemId', '=', p.itemId).where('status', '=', 'pending'),
);

const findAssignment = preparedOne((db, p) =>
  db
    .selectFrom('stepAssignments')
    .select('open')
    .where('stepId', '=', p.stepId)
    .where('approverId', '=', p.approverId),
);

const assign = prepared((db, p) =>
  db
    .insertInto('stepAssignments')
    .values({ stepId: p.stepId, approverId: p.approverId, open: 1 })
    .onConflict((clash) => clash.columns(['stepId', 'approverId']).doUpdateSet({ open: 1 })),
);

const unassignAll = prepared((db, p) =>
  db.updateTable('stepAssignments').set({ open: 0 }).where('stepId', '=', p.id),
);

async function settleStep(ctx, step, outcome) {
  await updateRow(ctx, 'approvalSteps', step.id, { ...outcome, decidedAt: ctx.instant });
  await unassignAll(ctx, step);
}

async function close(ctx, approval, status, decision) {
  await updateRow(ctx, 'approvals', approval.id, { status, closedAt: ctx.instant });
  for (const step of await selectSteps(ctx, approval)) {
    if (step.decision === 'pending')
      await settleStep(ctx, step, { decision: step.reachedAt ? 'withdrawn' : 'skipped' });
  }
  if (decision) await ctx.services.approvalKinds[approval.itemType].finish(ctx, { ...approval, ...decision });
}

async function workingManagerOf(ctx, employeeId) {
  const { approverId } = await findEmployee(ctx, employeeId);
  const manager = approverId && (await findEmployee(ctx, approverId));
  return isWorking(manager) && manager.role !== 'employee' ? manager.id : null;
}

/** Hands the first undecided step to those who can decide it, or approves the item if none is left. */
async function advance(ctx, approval) {
  const steps = await selectSteps(ctx, approval);
  const step = steps.find(({ decision }) => decision === 'pending');
  if (!step) {
    const { decidedBy, remark } = steps.at(-1);
    return close(ctx, approval, 'approved', { decision: 'approved', decidedBy, remark });
  }
  const { isPersonal, approverIds, passesAs } = chooseApprovers({
    preferredId:
      step.approverRule === 'direct_manager' ? await workingManagerOf(ctx, approval.requesterId) : null,
    requesterId: approval.requesterId,
    adminIds: await listAdminIds(ctx),
    earlierApproverIds: steps.map(({ decidedBy }) => decidedBy),
  });
  const reached = {
    reachedAt: step.reachedAt ?? ctx.instant,
    approverId: passesAs ?? (isPersonal ? approverIds[0] : null),
  };
  if (passesAs) {
    await settleStep(ctx, step, { ...reached, decision: 'approved', decidedBy: passesAs });
    return advance(ctx, approval);
  }
  await updateRow(ctx, 'approvalSteps', step.id, reached);
  await unassignAll(ctx, step);
  for (const approverId of approverIds) await assign(ctx, { stepId: step.id, approverId });
  return undefined;
}

const newApproval = (ctx, { itemType, itemId, requesterId, summary }, state) =>
  insertRow(ctx, 'approvals', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    itemType,
    itemId,
    requesterId,
    summary,
    createdAt: ctx.instant,
    ...state,
  });

const newStep = (ctx, approval, fields) => ({
  id: ctx.newId(),
  companyId: approval.companyId,
  approvalId: approval.id,
  notes: [],
  ...fields,
});

/**
 * Sends an item, already stored, on its way: `{itemType, itemId, requesterId, summary, section?}`.
 * `summary` is the few facts that a row in a queue shows; `section` picks a profile flow.
 */
export async function openApproval(ctx, item) {
  const route = await stepsFor(ctx, ctx.services.approvalKinds[item.itemType].module);
  const approval = await newApproval(ctx, item, { status: 'pending' });
  const steps = route.map(({ approverRule }, stepIndex) =>
    newStep(ctx, approval, { stepIndex, approverRule, decision: 'pending' }),
  );
  await insertRows(ctx, 'approvalSteps', steps);
  await advance(ctx, approval);
}

/** Ends the item's open approval, if it has one, without a decision. */
export async function withdrawApproval(ctx, itemId) {
  const approval = await findOpenApproval(ctx, { itemId });
  if (approval) await close(ctx, approval, 'withdrawn');
}

export async function updateApprovalSummary(ctx, itemId, summary) {
  const approval = await findOpenApproval(ctx, { itemId });
  if (approval) await updateRow(ctx, 'approvals', approval.id, { summary });
}

/** Puts in an item's trail what the calling admin did to it directly: `note` says what, and `remark` why. */
export async function recordAdminAction(ctx, item, { note, remark }) {
  const at = ctx.instant;
  const approval = await newApproval(ctx, item, { status: 'approved', closedAt: at });
  const decision = {
    decision: 'approved',
    approverId: ctx.caller.id,
    decidedBy: ctx.caller.id,
    reachedAt: at,
    decidedAt: at,
  };
  const step = {
    ...decision,
    stepIndex: 0,
    approverRule: 'admin_action',
    remark,
    notes: [{ at, text: note }],
  };
  await insertRow(ctx, 'approvalSteps', newStep(ctx, approval, step));
}

const affectsRouting = ({ before, after }) =>
  before
    ? ['role', 'approverId', 'active', 'documentsOnly'].some((field) => before[field] !== after[field])
    : after.role === 'admin';

/** Moves open steps after changes to staff, given as `[{before, after}]`; `before` is null for a new hire. */
export async function rerouteOpenSteps(ctx, staffChanges) {
  if (!staffChanges.some(affectsRouting)) return;
  const open = await ctx.db
    .selectFrom('approvals')
    .selectAll()
    .where('companyId', '=', ctx.company.id)
    .where('status', '=', 'pending')
    .execute();
  for (const approval of open) await advance(ctx, approval);
}

export async function requireOwnStep(ctx, stepId) {
  const step = await requireRow(ctx, 'approvalSteps', stepId, 'approval');
  const assignment = await findAssignment(ctx, { stepId, approverId: ctx.caller.id });
  if (!assignment) throw notFound('approval');
  return {
    step,
    isOpen: Boolean(assignment.open),
    approval: await requireRow(ctx, 'approvals', step.approvalId),
  };
}

export async function decide(ctx, stepId, { decision, remark = null }) {
  const { step, approval, isOpen } = await requireOwnStep(ctx, stepId);
  if (!isOpen) throw conflict('This is no longer waiting for your decision.');
  const outcome = { decision, decidedBy: ctx.caller.id, remark };
  await settleStep(ctx, step, { ...outcome, approverId: ctx.caller.id });
  await (decision === 'approved' ? advance(ctx, approval) : close(ctx, approval, 'rejected', outcome));
  const { itemType, itemId } = approval;
  return {
    id: stepId,
    itemType,
    itemId,
    stepIndex: step.stepIndex,
    approverId: ctx.caller.id,
    ...outcome,
    decidedAt: ctx.instant,
  };
}
