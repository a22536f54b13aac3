// What a feature does to its own item's approval.
import { updateRow } from '../database/rows.js';
import { advance } from './advance.js';
import { openDirectory } from './directory.js';
import { stepsFor } from './flows.js';
import { stepApplies } from './rules/flows.js';
import { close, currentStep, newStep, settle, withCurrentStep, withNotes } from './rules/steps.js';
import { findOpenApproval, insertApproval, newApproval, saveApproval } from './store.js';

/**
 * Sends an item, already stored, on its way: `{itemType, itemId, requesterId, summary, section?, figure?, barredIds?}`.
 * `summary` is the few facts that a row in a queue shows; `section` picks the flow, and `figure` is what its steps'
 * `above` is compared with. Neither `barredIds` nor the requester can decide an item that has them, and it is approved
 * at once where that leaves nobody.
 */
export async function openApproval(ctx, item) {
  const route = await stepsFor(ctx, ctx.services.approvalKinds[item.itemType].flow, item.section);
  const { caller } = ctx;
  const requester =
    caller?.id === item.requesterId ? { id: caller.id, managerId: caller.approverId } : undefined;
  const { barredIds } = item;
  const steps = route
    .filter((step) => stepApplies(step, item.figure))
    .map((step) => ({ ...newStep(step), ...(barredIds && { barredIds }) }));
  const unrouted = newApproval(ctx, item, steps);
  const approval = await advance(ctx, openDirectory(ctx), unrouted, { requester });
  await insertApproval(ctx, approval);
  return approval;
}

/** Ends the item's open approval, if it has one, without a decision. */
export async function withdrawApproval(ctx, itemId) {
  const approval = await findOpenApproval(ctx, itemId);
  if (!approval) return;
  const step = settle(currentStep(approval), { decision: 'withdrawn' }, ctx);
  await saveApproval(ctx, approval, close(withCurrentStep(approval, step), 'withdrawn', ctx.instant));
}

export async function updateApprovalSummary(ctx, itemId, summary) {
  const approval = await findOpenApproval(ctx, itemId);
  if (approval) await updateRow(ctx, 'approvals', approval.id, { summary });
}

/**
 * Puts in an item's trail what the caller did to it directly: `note` (`{code, ...values}`) says what, and `remark` why.
 * Approvers among `reachedIds` can see the item from then on.
 */
export async function recordAdminAction(ctx, item, { note, remark, reachedIds = [] }) {
  const id = ctx.caller?.id ?? null;
  ctx.services.wording.trailNotes.requireCode(note.code);
  const noted = withNotes({ ...newStep({ approverRule: 'admin_action' }), reachedIds }, ctx.instant, [note]);
  const outcome = { decision: 'approved', approverId: id, decidedBy: id, remark, reachedAt: ctx.instant };
  await insertApproval(
    ctx,
    close(newApproval(ctx, item, [settle(noted, outcome, ctx)]), 'recorded', ctx.instant),
  );
}
