// Whether a notice still asks for something is read from its item, so it cannot go stale.
import { filterHeldSteps, listQueue } from '../approvals/index.js';
import { listMissingClockOuts } from '../attendance/index.js';
import { groupBy } from '../common/lists.js';
import { filterUnopened } from '../pay/index.js';

async function checkDocuments(ctx, notices) {
  const unopened = await filterUnopened(
    ctx,
    notices.flatMap(({ documentIds }) => documentIds),
  );
  return ({ documentIds }) => documentIds.some((id) => unopened.has(id));
}

/** By kind, what reads the items of some notices and returns a test for each notice. */
const CHECKS = {
  async waiting(ctx, notices) {
    const held = await filterHeldSteps(
      ctx,
      notices.map(({ stepId }) => stepId),
    );
    return ({ stepId }) => held.has(stepId);
  },
  async overdue(ctx) {
    const [oldest] = (await listQueue(ctx, { order: 'oldest', limit: 1 })).items;
    return ({ createdAt }) => Boolean(oldest) && oldest.submittedAt < createdAt;
  },
  async clock_out_missing(ctx, notices) {
    const open = new Set();
    for (const { date } of notices) {
      if ((await listMissingClockOuts(ctx, [ctx.caller], date, date)).length > 0) open.add(date);
    }
    return ({ date }) => open.has(date);
  },
  document_published: checkDocuments,
  document_unopened: checkDocuments,
};

/** Adds `needsAction` to the caller's notices. It is null for a kind that only informs. */
export async function withNeedsAction(ctx, notices) {
  const tests = new Map();
  for (const [kind, ofKind] of groupBy(notices, (notice) => notice.kind)) {
    if (CHECKS[kind]) tests.set(kind, await CHECKS[kind](ctx, ofKind));
  }
  return notices.map((notice) => ({ ...notice, needsAction: tests.get(notice.kind)?.(notice) ?? null }));
}
