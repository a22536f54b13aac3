// What waits: for the caller, and for anyone in the company.
import { invalid, notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { pagedList } from '../database/paging.js';
import { openDirectory } from './directory.js';
import { asTheyStand } from './present.js';
import { holdsToday, stepIdOf } from './rules/steps.js';
import { requireStep } from './store.js';
import { approvalsOf, canSee, showStep, trailOf } from './trail.js';

const oldestFirst = (build, options) => pagedList(build, { ...options, oldestFirst: true });

/** The entries in one approver's queue today. */
export const queueOf = (db, p) =>
  db
    .selectFrom('queueEntries as queue')
    .where('queue.approverId', '=', p.approverId)
    .where(({ or, eb }) =>
      or([
        eb('queue.startDate', 'is', null),
        eb('queue.startDate', '<=', p.today).and('queue.endDate', '>=', p.today),
      ]),
    );

const withRequester = (query) =>
  query
    .innerJoin('employees', 'employees.id', 'approvals.requesterId')
    .select(['approvals.id', 'approvals.itemType', 'itemId', 'stepIndex', 'stepCount', 'summary'])
    .select(['approvals.createdAt', 'requesterId', 'fullName']);

const toRow = (row, approverId) => ({
  id: stepIdOf(row.id, row.stepIndex),
  itemType: row.itemType,
  itemId: row.itemId,
  stepIndex: row.stepIndex,
  stepCount: row.stepCount,
  approverId,
  decision: 'pending',
  status: 'pending',
  requesterId: row.requesterId,
  requesterName: row.fullName,
  submittedAt: row.createdAt,
  summary: JSON.parse(row.summary),
});

const ofEveryKind = (db, p) =>
  queueOf(db, p).innerJoin('approvals', 'approvals.id', 'queue.approvalId').$call(withRequester);

const ofOneKind = (db, p) => ofEveryKind(db, p).where('queue.itemType', '=', p.itemType);

const queuesBy = (makeList) => ({
  all: makeList(ofEveryKind, { idColumn: 'queue.approvalId' }),
  ofKind: makeList(ofOneKind, { idColumn: 'queue.approvalId' }),
});

const QUEUES = { newest: queuesBy(pagedList), oldest: queuesBy(oldestFirst) };

/** What waits for the caller, or for another approver. */
export async function listQueue(ctx, { order = 'newest', ...query }, approverId = ctx.caller.id) {
  const itemTypes = Object.keys(ctx.services.approvalKinds);
  if (query.itemType !== undefined && !itemTypes.includes(query.itemType)) {
    throw invalid({ itemType: `Choose one of: ${itemTypes.join(', ')}.` });
  }
  const list = QUEUES[order][query.itemType ? 'ofKind' : 'all'];
  const { items, nextCursor } = await list(ctx, { ...query, approverId, today: ctx.today });
  return {
    items: await asTheyStand(
      ctx,
      items.map((row) => toRow(row, approverId)),
    ),
    nextCursor,
  };
}

const selectOpen = oldestFirst(
  (db, p) =>
    db
      .selectFrom('approvals')
      .$call(withRequester)
      .select('steps')
      .where('approvals.companyId', '=', p.companyId)
      .where('status', '=', 'pending'),
  { idColumn: 'approvals.id' },
);

export async function listOpenSteps(ctx, query) {
  const directory = openDirectory(ctx);
  const page = await selectOpen(ctx, { ...query, companyId: ctx.company.id });
  const items = [];
  for (const row of page.items) {
    const { approverId } = JSON.parse(row.steps)[row.stepIndex];
    items.push({ ...toRow(row, approverId), approverName: await directory.nameOf(approverId) });
  }
  return { ...page, items: await asTheyStand(ctx, items) };
}

/** All that an approver needs to decide a step, or to see how it was decided. */
export async function readStep(ctx, stepId) {
  const { approval, step, stepIndex } = await requireStep(ctx, stepId);
  const { itemType, itemId, requesterId, stepCount } = approval;
  const approvals = await approvalsOf(ctx, itemId);
  if (!(await canSee(ctx, requesterId, approvals))) throw notFound('approval');
  const [{ status, summary }] = await asTheyStand(ctx, [approval]);
  return {
    ...showStep(ctx, approval, stepIndex),
    stepCount,
    status,
    summary,
    requesterId,
    requesterName: await openDirectory(ctx).nameOf(requesterId),
    canDecide: holdsToday(step, ctx.caller.id, ctx.today),
    canReassign: can(ctx.caller, 'admin') && step.holders.length > 0,
    item: await ctx.services.approvalKinds[itemType].describe(ctx, approval),
    trail: await trailOf(ctx, approvals),
  };
}

/** As `readStep`, for the approval that an item was in when the id `asOfId` was made. Null if it was never sent. */
export async function readItemAsOf(ctx, itemId, asOfId) {
  const approvals = await approvalsOf(ctx, itemId);
  const approval = approvals.findLast(({ id }) => id < asOfId) ?? approvals[0];
  return approval ? readStep(ctx, stepIdOf(approval.id, approval.stepIndex)) : null;
}
