import { openApproval, trailOf, withdrawApproval } from '../approvals/index.js';
import { conflict, invalid } from '../common/errors.js';
import { nameYear } from '../common/years.js';
import { prepared } from '../database/prepared.js';
import { updateRow } from '../database/rows.js';
import { localDate } from '../runtime/zone.js';
import { readAllowances, toAllowance } from './allowances.js';
import { cutItems } from './cuts.js';
import { requireLatestCopy } from './draftCopies.js';
import { requireInUse } from './drafts.js';
import { presentClaims } from './present.js';
import { updateItem } from './items.js';
import { readFigures } from './payable.js';
import { describeClaim, templatesOf } from './reading.js';
import { inStatus, requireClaim, requireDraft, requireOwnClaim, sumOf } from './records.js';
import { findClaimProblems, RECEIPT_REQUIRED } from './rules/checks.js';
import { toItemInput } from './rules/claims.js';
import { CLAIM_FLOW } from './rules/flow.js';
import { listTemplateNames } from './templates.js';

const setItemsLive = prepared((db, p) =>
  db.updateTable('claimItems').set({ live: p.live }).where('claimId', '=', p.id),
);

function requireComplete(ctx, claim, template) {
  const { currency } = ctx.company;
  const input = { values: claim.values, items: claim.items.map(toItemInput) };
  const problems = findClaimProblems(input, template, { currency, today: ctx.today });
  if (!problems) return;
  throw invalid(
    problems,
    Object.values(problems).includes(RECEIPT_REQUIRED) ? 'receipt_required' : undefined,
  );
}

function requireSomethingPayable({ payable }, { currency, allowances: [allowance], templateName }) {
  if (payable > 0) return;
  const limit = `${currency} ${allowance.limit}`;
  const message = `Nothing is left of your limit of ${limit} for ${templateName} in ${nameYear(allowance)}.`;
  throw invalid({ items: message }, 'limit_reached');
}

export async function submitClaim(ctx, draft, { savedAt } = {}) {
  const { id } = requireDraft(draft);
  requireLatestCopy(draft, savedAt);
  const templates = await templatesOf(ctx, draft);
  requireInUse(templates.current);
  const figures = await readFigures(ctx, draft, templates);
  const claim = await describeClaim(ctx, draft, templates, figures);
  const sums = { total: sumOf(figures.rows, 'amount'), payable: sumOf(figures.rows, 'payable') };
  requireComplete(ctx, claim, templates.own);
  requireSomethingPayable(sums, claim);

  const submission = { status: 'pending', submittedAt: ctx.instant };
  await updateRow(ctx, 'claims', id, { ...submission, ...sums, ...inStatus('pending') });
  for (const row of figures.unsaved) await updateItem(ctx, row);
  await setItemsLive(ctx, { id, live: true });
  const { templateName, total, payable, currency, itemCount, description } = claim;
  const flagged = claim.items.some(({ flags }) => flags.length > 0);
  const summary = { templateName, total, payable, currency, itemCount, description, flagged };
  const approval = await openApproval(ctx, {
    itemType: 'claim',
    itemId: id,
    requesterId: ctx.caller.id,
    section: claim.templateId,
    figure: total,
    summary,
  });
  const dates = figures.rows.map(({ date }) => date);
  const allowances = await readAllowances(ctx, templates.current, draft.employeeId, dates);
  return Object.assign(claim, submission, {
    template: templates.own,
    allowances: allowances.map((allowance) => toAllowance(allowance, currency)),
    trail: await trailOf(ctx, [approval]),
  });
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
  listSections: listTemplateNames,
  describe: async (ctx, { itemId }) => describeClaim(ctx, await requireClaim(ctx, itemId)),
  amendedBy: 'amounts',
  amend: cutItems,
  seenOnceApprovedBy: 'finance',
  async finish(ctx, { itemId, decision, remark = null }) {
    const isApproved = decision === 'approved';
    await updateRow(ctx, 'claims', itemId, {
      ...inStatus(decision),
      remark,
      approvedOn: isApproved ? localDate(ctx.company.timezone, ctx.now) : null,
    });
    if (!isApproved) await setItemsLive(ctx, { id: itemId, live: false });
  },
};
