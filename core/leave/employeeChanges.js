import { addDays, describeDates } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { readToday } from '../people/calendars.js';
import { isWorking } from '../people/rules.js';
import { findOverdrafts } from './joinDates.js';
import { cancelLeaveAfter } from './leavers.js';
import { listApprovedLeave } from './presence.js';

/** This runs before open steps move, so that none of a leaver's cancelled leave is passed on to someone else. */
export async function followEmployeeChange(ctx, { before, after, keepsPast }) {
  const overdraft = (await findOverdrafts(ctx, [{ before, after }])).get(after.id);
  if (overdraft) throw invalid({ joinDate: overdraft });
  if (!isWorking(after) && (isWorking(before) || after.endDate < before.endDate)) {
    await cancelLeaveAfter(ctx, after, keepsPast ? addDays(await readToday(ctx, after), -1) : after.endDate);
  }
}

export async function requireNoLeaveTakenAfter(ctx, { employee, endDate }) {
  const yesterday = addDays(await readToday(ctx, employee), -1);
  if (endDate >= yesterday) return;
  const taken = await listApprovedLeave(ctx, employee.id, addDays(endDate, 1), yesterday);
  if (taken.length === 0) return;
  const dates = describeDates(taken.map(({ date }) => date).sort());
  throw invalid({
    endDate: `They took leave after this day: ${dates}. Check the date, or cancel that leave first.`,
  });
}
