import { listOpenItems } from '../approvals/index.js';
import { preparedOne } from '../database/prepared.js';
import { reviewLeave } from '../leave/leavers.js';
import { requireEmployee, working } from '../people/records.js';
import { defaultEndDate } from '../people/rules.js';

const countReports = preparedOne((db, p) =>
  db
    .selectFrom('employees')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('approverId', '=', p.id)
    .$call(working),
);

/** What an admin should see before someone leaves. It changes nothing. */
export async function reviewLeaver(ctx, id, query) {
  const employee = await requireEmployee(ctx, id);
  const endDate = query.endDate ?? defaultEndDate(employee, ctx.today);
  return {
    endDate,
    openItems: await listOpenItems(ctx, id),
    reportCount: (await countReports(ctx, { id })).count,
    ...(await reviewLeave(ctx, employee, endDate)),
  };
}
