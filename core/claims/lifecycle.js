import { openApproval, trailOf, withdrawApproval } from '../approvals/index.js';
import { conflict, invalid } from '../common/errors.js';
import { prepared } from '../database/prepared.js';
import { updateRow } from '../database/rows.js';
import { requireLatestCopy } from './draftCopies.js';
import { requireInUse } from './drafts.js';
import { presentClaims } from './present.js';
import { describeClaim, templatesOf } from './reading.js';
import { inStatus, requireClaim, requireDraft, requireOwnClaim } from './records.js';
import { findClaimProblems, RECEIPT_REQUIRED } from './rules/checks.js';
import { CLAIM_FLOW } from './rules/flow.js';

const setItemsLive = prepared((db, p) =>
  db.updateTable('claimItems').set({ live: p.live }).where('claimId', '=', p.id),
);

export async function submitClaim(ctx, draft, { savedAt } = {}) {
  const { id } = requireDraft(draft);
  requireLatestCopy(draft, savedAt);
  const templates = await templatesOf(ctx, draft);
  requireInUse(templates.current);
  const claim = await describeClaim(ctx, draft, templates);
  const { currency } = ctx.company;
  const problems = findClaimProblems(claim, templates.own, { currency, today: ctx.today });
  if (problems)
    throw invalid(
      problems,
      Object.values(problems).includes(RECEIPT_REQUIRED) ? 'receipt_required' : undefined,
    );

  const submission = { status: 'pending', submittedAt: ctx.instant };
  await updateRow(ctx, 'claims', id, { ...submission, ...inStatus('pending') });
  await setItemsLive(ctx, { id, live: true });
  const { templateName, total, itemCount, description } = claim;
  const flagged = claim.items.some(({ flags }) => flags.length > 0);
  const summary = { templateName, total, currency, itemCount, description, flagged };
  const approval = await openApproval(ctx, {
    itemType: 'claim',
    itemId: id,
    requesterId: ctx.caller.id,
    summary,
  });
  return Object.assign(claim, submission, { template: templates.own, trail: await trailOf(ctx, [approval]) });
}

export async function withdrawClaim(ctx, id) {
  const row = await requireOwnClaim(ctx, id);
  if (row.status !== 'pending') throw conflict('Only a pending claim can be withdrawn.');
  await updateRow(ctx, 'claims', id, inStatus('withdrawn'));
  await setItemsLive(ctx, { id, live: false });
  await withdrawApproval(ctx, id);
  return describeClaim(ctx, { ...row, status: 'withdrawn' });
}

export const claimApproval = {
  present: presentClaims,
  flow: CLAIM_FLOW,
  describe: async (ctx, { itemId }) => describeClaim(ctx, await requireClaim(ctx, itemId)),
  async finish(ctx, { itemId, decision, remark = null }) {
    const isApproved = decision === 'approved';
    await updateRow(ctx, 'claims', itemId, {
      ...inStatus(decision),
      remark,
      approvedOn: isApproved ? ctx.today : null,
    });
    if (!isApproved) await setItemsLive(ctx, { id: itemId, live: false });
  },
};
