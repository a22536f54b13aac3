// The steps that people can decide now, for notices and reminders.
import { distinct } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { everyPage, pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { queueOf } from './queue.js';
import { parseStepId, stepIdOf } from './rules/steps.js';
import { toApproval } from './store.js';

const heldSteps = (db, p) =>
  queueOf(db, p)
    .innerJoin('approvals', 'approvals.id', 'queue.approvalId')
    .select(['approvals.id', 'stepIndex']);

/** Those of these steps that wait for the caller. */
export async function filterHeldSteps(ctx, stepIds) {
  const approvalIds = distinct(stepIds.map((id) => parseStepId(id).approvalId));
  const rows = await forIds(ctx, approvalIds, (ids) =>
    heldSteps(ctx.db, { approverId: ctx.caller.id, today: ctx.today }).where('queue.approvalId', 'in', ids),
  );
  return new Set(rows.map(({ id, stepIndex }) => stepIdOf(id, stepIndex)));
}

const selectArrivals = pagedList((db, p) => heldSteps(db, p).select('steps'), {
  idColumn: 'queue.approvalId',
  toItem: ({ steps, stepIndex }) => JSON.parse(steps)[stepIndex].reachedAt,
});

/** How many of the steps in someone's queue on a date have waited since before an instant. */
export async function countStepsOlderThan(ctx, approverId, today, instant) {
  let count = 0;
  for await (const arrivals of everyPage(ctx, selectArrivals, { approverId, today })) {
    count += arrivals.filter((reachedAt) => reachedAt < instant).length;
  }
  return count;
}

const selectHeldAsDeputy = prepared((db, p) =>
  heldSteps(db, p)
    .select(['approvals.itemType', 'itemId', 'requesterId', 'summary', 'steps'])
    .where('queue.startDate', 'is not', null)
    .orderBy('queue.approvalId'),
);

/** The approvals that someone can decide on a date because they stand in for another. */
export const listHeldAsDeputy = async (ctx, approverId, today) =>
  (await selectHeldAsDeputy(ctx, { approverId, today })).map(toApproval);
