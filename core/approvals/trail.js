import { notFound } from '../common/errors.js';
import { distinct, groupBy } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { forIds, preparedForIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { openDirectory } from './directory.js';
import { approverIdsOf, currentStep, holdsToday, reachOf, stepIdOf } from './rules/steps.js';
import { findOpenApproval, toApproval } from './store.js';

const selectOfItem = prepared((db, p) =>
  db.selectFrom('approvals').selectAll().where('itemId', '=', p.itemId).orderBy('id'),
);

const selectOpenItems = prepared((db, p) =>
  db
    .selectFrom('approvals')
    .select(['itemType', 'itemId', 'summary', 'createdAt'])
    .where('requesterId', '=', p.employeeId)
    .where('closedAt', 'is', null)
    .orderBy('id'),
);

export const approvalsOf = async (ctx, itemId) => (await selectOfItem(ctx, { itemId })).map(toApproval);

export const describeNote = (ctx, note) => ctx.services.wording.trailNotes.describe(note.code, note);

/** A step as the API shows it. `approverId` is null while it is for the admins, or for a manager not yet reached. */
export function showStep(ctx, approval, stepIndex) {
  const step = approval.steps[stepIndex];
  return {
    id: stepIdOf(approval.id, stepIndex),
    approvalId: approval.id,
    itemType: approval.itemType,
    itemId: approval.itemId,
    submittedAt: approval.createdAt,
    stepIndex,
    approverRule: step.approverRule,
    approverId: step.approverId ?? null,
    decision: step.decision,
    reachedAt: step.reachedAt ?? null,
    decidedBy: step.decidedBy ?? null,
    decidedAt: step.decidedAt ?? null,
    remark: step.remark ?? null,
    notes: step.notes.map((note) => ({ at: note.at, text: describeNote(ctx, note) })),
  };
}

export async function trailOf(ctx, approvals) {
  const directory = openDirectory(ctx);
  const trail = [];
  for (const approval of approvals) {
    for (const [index, { approverId }] of approval.steps.entries()) {
      const step = showStep(ctx, approval, index);
      step.approverName = await directory.nameOf(approverId);
      trail.push(step);
    }
  }
  return trail;
}

/** Every step of every approval that the item has had, oldest first. */
export const readTrail = async (ctx, itemId) => trailOf(ctx, await approvalsOf(ctx, itemId));

export const withTrail = async (ctx, item) => ({ ...item, trail: await readTrail(ctx, item.id) });

/** Who approved each of these items, in the order of its steps, by the item's id. */
export async function readDeciderIds(ctx, itemIds) {
  const rows = await forIds(ctx, itemIds, (ids) =>
    ctx.db.selectFrom('approvals').select(['itemId', 'steps']).where('itemId', 'in', ids),
  );
  return new Map(rows.map(({ itemId, steps }) => [itemId, distinct(approverIdsOf(JSON.parse(steps)))]));
}

/** Whether the item waits for the caller's decision. */
export async function isDeciding(ctx, itemId) {
  const approval = await findOpenApproval(ctx, itemId);
  return Boolean(approval) && holdsToday(currentStep(approval), ctx.caller.id, ctx.today);
}

export async function standsInToday(ctx, approverId) {
  const deputy = (await openDirectory(ctx).person(approverId))?.deputy;
  return deputy?.id === ctx.caller.id && deputy.startDate <= ctx.today;
}

function isOpenToCaller(ctx, { itemType, status }) {
  const permission = ctx.services.approvalKinds[itemType].seenOnceApprovedBy;
  return status === 'approved' && Boolean(permission) && can(ctx.caller, permission);
}

/**
 * An item is seen by its owner, by admins once it is submitted, and by those whom it has reached for as long as
 * they are approvers or, if it reached them as a deputy, still stand in. Its kind may open it to others once approved.
 */
export async function canSee(ctx, ownerId, approvals) {
  const { caller } = ctx;
  if (ownerId === caller.id) return true;
  const ofCompany = approvals.filter(({ companyId }) => companyId === ctx.company.id);
  if (can(caller, 'admin')) return ofCompany.length > 0;
  if (ofCompany.some((approval) => isOpenToCaller(ctx, approval))) return true;
  if (!can(caller, 'approver')) return false;

  const reaches = ofCompany.flatMap(({ steps }) => steps.map((step) => reachOf(step, ctx.today)));
  if (reaches.some(({ reachedIds }) => reachedIds.includes(caller.id))) return true;
  for (const { id, forId } of reaches.flatMap(({ standIns }) => standIns)) {
    if (id === caller.id && (await standsInToday(ctx, forId))) return true;
  }
  return false;
}

export const canSeeItem = async (ctx, itemId, ownerId) =>
  canSee(ctx, ownerId, ownerId === ctx.caller.id ? [] : await approvalsOf(ctx, itemId));

const selectOfItems = preparedForIds((db, _, ids) =>
  db.selectFrom('approvals').selectAll().where('itemId', 'in', ids),
);

/** The set of those submitted items that the caller may open. */
export async function filterVisibleIds(ctx, itemIds) {
  const approvals = (await selectOfItems(ctx, distinct(itemIds))).map(toApproval);
  const visible = new Set();
  for (const [itemId, own] of groupBy(approvals, (approval) => approval.itemId)) {
    if (await canSee(ctx, own[0].requesterId, own)) visible.add(itemId);
  }
  return visible;
}

/** Answers the item. To anyone who may not see it, there is no such `what`. */
export async function requireVisible(ctx, item, what) {
  if (!(await canSeeItem(ctx, item.id, item.employeeId))) throw notFound(what);
  return item;
}

export const listOpenItems = async (ctx, employeeId) =>
  (await selectOpenItems(ctx, { employeeId })).map(decoder({ json: ['summary'] }));
