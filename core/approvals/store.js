// Approvals in the database. The queue entries mirror the holders of the open step, and only this file writes them.
import { notFound } from '../common/errors.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { decoder, findRow, insertRow, insertRows, updateRow } from '../database/rows.js';
import { auditPassedSteps } from './audit.js';
import { currentStep, parseStepId } from './rules/steps.js';

/** `{before, after}`: an approval was stored. `before` is null for a new one. */
export const APPROVAL_MOVED = 'approvalMoved';

export const toApproval = decoder({ json: ['summary', 'steps'] });

const selectOpen = preparedOne((db, p) =>
  db.selectFrom('approvals').selectAll().where('itemId', '=', p.itemId).where('closedAt', 'is', null),
);

const deleteEntry = prepared((db, p) =>
  db.deleteFrom('queueEntries').where('approverId', '=', p.approverId).where('approvalId', '=', p.approvalId),
);

export async function findApproval(ctx, id) {
  const row = await findRow(ctx, 'approvals', id);
  return row && toApproval(row);
}

export async function findOpenApproval(ctx, itemId) {
  const row = await selectOpen(ctx, { itemId });
  return row && toApproval(row);
}

export async function requireStep(ctx, stepId) {
  const { approvalId, stepIndex } = parseStepId(stepId);
  const approval = await findApproval(ctx, approvalId);
  const step = approval?.steps[stepIndex];
  if (!step) throw notFound('approval');
  return { approval, step, stepIndex };
}

export const newApproval = (ctx, { itemType, itemId, requesterId, summary }, steps) => ({
  id: ctx.newId(),
  companyId: ctx.company.id,
  itemType,
  itemId,
  requesterId,
  status: 'pending',
  summary,
  steps,
  stepIndex: 0,
  stepCount: steps.length,
  createdAt: ctx.instant,
  closedAt: null,
});

const holdersOf = (approval) => currentStep(approval).holders;

const isSameHolder = (one, other) =>
  one.id === other.id && one.startDate === other.startDate && one.endDate === other.endDate;

const without = (holders, others) =>
  holders.filter((holder) => !others.some((other) => isSameHolder(holder, other)));

const addEntries = (ctx, { id: approvalId, itemType }, holders) =>
  insertRows(
    ctx,
    'queueEntries',
    holders.map(({ id, startDate, endDate }) => ({
      approverId: id,
      approvalId,
      itemType,
      startDate,
      endDate,
    })),
  );

export async function insertApproval(ctx, approval) {
  await insertRow(ctx, 'approvals', approval);
  await addEntries(ctx, approval, holdersOf(approval));
  await ctx.emit(APPROVAL_MOVED, { before: null, after: approval });
}

/** Stores how an approval moved on. If that decided it, its feature finishes the item, and may refuse to. */
export async function saveApproval(ctx, before, after) {
  const { id, status, steps, stepIndex, closedAt } = after;
  // Indexed columns are named only when they change, since naming one rewrites its index.
  await updateRow(ctx, 'approvals', id, { steps, stepIndex, ...(closedAt && { status, closedAt }) });
  for (const holder of without(holdersOf(before), holdersOf(after))) {
    await deleteEntry(ctx, { approverId: holder.id, approvalId: id });
  }
  await addEntries(ctx, after, without(holdersOf(after), holdersOf(before)));
  auditPassedSteps(ctx, before, after);

  await ctx.emit(APPROVAL_MOVED, { before, after });

  if (status !== 'approved' && status !== 'rejected') return;
  await ctx.services.approvalKinds[after.itemType].finish(ctx, {
    ...after,
    decision: status,
    decidedBy: currentStep(after).decidedBy,
    remark: steps.findLast((step) => step.remark)?.remark ?? null,
  });
}
