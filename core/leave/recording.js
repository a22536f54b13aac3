// Approved leave that an admin records for anyone, or a manager for their reports.
import { recordAdminAction, withTrail } from '../approvals/index.js';
import { distinct } from '../common/lists.js';
import { isWorking } from '../common/permissions.js';
import { termOn } from '../company/rules/terms.js';
import { everyPage } from '../database/paging.js';
import { chunksOf } from '../database/rows.js';
import { listVisibleEmployees, requireVisibleEmployee } from '../people/visibility.js';
import { OWN_LEAVE, requireSomeoneElse } from './corrections.js';
import { giveBackDisplaced } from './displacement.js';
import { namedPerson, PEOPLE_PER_PAGE } from './records.js';
import { approvalItemOf, assessForEach, insertRequest, requireAssessed } from './requests.js';

async function storeRecorded(ctx, assessed, { remark, ...asked }) {
  const decision = { status: 'approved', decidedBy: ctx.caller.id, remark };
  const request = await insertRequest(ctx, assessed, asked, decision);
  await recordAdminAction(ctx, approvalItemOf(request), {
    note: { code: 'leave_recorded' },
    remark,
    reachedIds: [ctx.caller.id],
  });
  if (assessed.type.displacesLeave) await giveBackDisplaced(ctx, request);
  return request;
}

export async function recordLeave(ctx, { employeeId, ...asked }) {
  requireSomeoneElse(ctx, employeeId);
  const assessed = await requireAssessed(ctx, await requireVisibleEmployee(ctx, employeeId), asked);
  return withTrail(ctx, await storeRecorded(ctx, assessed, asked));
}

/** The named people, or else all the caller's people in any region or department that is given. */
async function* chosenPages(ctx, { employeeIds, regionId, departmentId, startDate }) {
  if (employeeIds) {
    for (const ids of chunksOf(distinct(employeeIds), PEOPLE_PER_PAGE)) {
      yield Promise.all(ids.map((id) => requireVisibleEmployee(ctx, id)));
      await ctx.pause();
    }
    return;
  }
  const isInGroups = ({ terms }) =>
    Object.entries({ regionId, departmentId }).every(
      ([field, id]) => !id || termOn(terms, field, startDate) === id,
    );
  for await (const people of everyPage(ctx, listVisibleEmployees, {}, PEOPLE_PER_PAGE))
    yield people.filter((person) => isWorking(person) && isInGroups(person));
}

/** Counts the leave for each person by their own schedule, and hands `store` those whom it fits. */
async function recordWhereItFits(ctx, asked, store) {
  const items = [];
  for await (const people of chosenPages(ctx, asked)) {
    for (const assessed of await assessForEach(ctx, people, asked)) {
      const { employee, request } = assessed;
      const problem = employee.id === ctx.caller.id ? OWN_LEAVE : (assessed.problem?.message ?? null);
      if (!problem) await store(assessed);
      items.push({ ...namedPerson(employee), days: request.days, problem });
    }
  }
  const leftOut = items.filter(({ problem }) => problem).length;
  return { recorded: items.length - leftOut, leftOut, items };
}

export const previewForMany = (ctx, asked) => recordWhereItFits(ctx, asked, () => {});

export async function recordForMany(ctx, asked) {
  const outcome = await recordWhereItFits(ctx, asked, async (assessed) => {
    const { id, employeeId } = await storeRecorded(ctx, assessed, asked);
    ctx.audit({ subjectId: employeeId, recordId: id });
  });
  if (outcome.recorded === 0) ctx.unchanged();
  return outcome;
}
