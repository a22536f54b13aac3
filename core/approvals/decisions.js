import { conflict, invalid, notFound } from '../common/errors.js';
import { updateRow } from '../database/rows.js';
import { advance } from './advance.js';
import { attempt } from './attempt.js';
import { auditOn } from './audit.js';
import { openDirectory } from './directory.js';
import { close, hasReached, holdsToday, settle, withCurrentStep } from './rules/steps.js';
import { requireStep, saveApproval } from './store.js';
import { showStep } from './trail.js';

const WHY_NOT_OPEN = {
  approved: 'This step has already been approved.',
  rejected: 'This step has already been rejected.',
  withdrawn: 'This request has been withdrawn.',
  pending: 'This step is now with someone else.',
};

/** A decision holds its requester, unless the kind says that finishing touches others too. */
export async function lockForDecision(ctx, stepId) {
  const { approval } = await requireStep(ctx, stepId);
  return ctx.services.approvalKinds[approval.itemType].locksCompany?.(approval) ? null : approval.requesterId;
}

const AMENDMENTS = {
  amounts: 'Amounts go only with the approval of a claim.',
  times: 'Times go only with the approval of a time correction.',
};

/** Approving something other than was asked: the item's kind applies `field`. Returns whether its summary changed. */
async function amend(ctx, approval, field, verdict) {
  const kind = ctx.services.approvalKinds[approval.itemType];
  if (kind.amendedBy !== field || verdict.decision !== 'approved')
    throw invalid({ [field]: AMENDMENTS[field] });
  const summary = await kind.amend(ctx, approval, verdict);
  await updateRow(ctx, 'approvals', approval.id, { summary });
  return JSON.stringify(summary) !== JSON.stringify(approval.summary);
}

export async function decide(ctx, { approval, step, stepIndex }, { decision, remark, amounts = {}, times }) {
  const { caller, today } = ctx;
  if (!holdsToday(step, caller.id, today)) {
    throw hasReached(step, caller.id, today)
      ? conflict(WHY_NOT_OPEN[step.decision], 'step_closed')
      : notFound('approval');
  }
  const outcome = { decision, approverId: caller.id, decidedBy: caller.id, remark: remark || undefined };
  if (Object.keys(amounts).length > 0)
    outcome.isAmended = await amend(ctx, approval, 'amounts', { decision, remark, amounts });
  if (times) outcome.isAmended = await amend(ctx, approval, 'times', { decision, times });

  const decided = withCurrentStep(approval, settle(step, outcome, ctx));
  const after =
    decision === 'approved'
      ? await advance(ctx, openDirectory(ctx), decided)
      : close(decided, 'rejected', ctx.instant);
  const { forId } = step.holders.find(({ id }) => id === caller.id);
  const forName = forId && (await openDirectory(ctx).nameOf(forId));
  auditOn(ctx, approval, 'step_decided', { decision, remark: outcome.remark, forName });
  await saveApproval(ctx, approval, after);
  return { ...showStep(ctx, after, stepIndex), approverName: caller.fullName, status: after.status };
}

/** Each step stands or falls alone. A result has the decided `step`, or the `error` that it would have given. */
export async function decideSeveral(ctx, { ids, ...verdict }) {
  const items = [];
  for (const id of new Set(ids)) {
    const { result, refusal } = await attempt(ctx, async () =>
      decide(ctx, await requireStep(ctx, id), verdict),
    );
    items.push(
      refusal ? { id, status: refusal.status, ...refusal.toBody() } : { id, status: 200, step: result },
    );
    await ctx.pause();
  }
  if (items.every(({ status }) => status === 404)) throw notFound('approval');
  if (items.every(({ error }) => error)) ctx.unchanged();
  return { items };
}
