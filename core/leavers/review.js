import { listOpenItems, listQueue } from '../approvals/index.js';
import { findOpenShift } from '../attendance/leavers.js';
import { reviewLeave } from '../leave/leavers.js';
import { readToday } from '../people/calendars.js';
import { END_DATE_PROPOSED } from '../people/events.js';
import { requireEmployee } from '../people/records.js';
import { defaultEndDate } from '../people/rules.js';
import { listReports } from './handover.js';

const MOST_NAMED = 50;

/** What an admin should see before someone leaves. It changes nothing, and refuses a date that the edit would. */
export async function reviewLeaver(ctx, id, query) {
  const employee = await requireEmployee(ctx, id);
  const today = await readToday(ctx, employee);
  const endDate = query.endDate ?? defaultEndDate(employee, today);
  if (endDate !== employee.endDate) await ctx.emit(END_DATE_PROPOSED, { employee, endDate });
  const reports = await listReports(ctx, id);
  const waiting = await listQueue(ctx, { order: 'oldest', limit: MOST_NAMED }, id);
  return {
    endDate,
    hasPassed: endDate < today,
    openItems: await listOpenItems(ctx, id),
    openShift: await findOpenShift(ctx, employee),
    reports: reports.slice(0, MOST_NAMED),
    reportCount: reports.length,
    waitingSteps: waiting.items,
    hasMoreSteps: Boolean(waiting.nextCursor),
    ...(await reviewLeave(ctx, employee, endDate)),
  };
}
