import { invalid } from '../common/errors.js';
import { isWorking } from '../people/rules.js';
import { findOverdrafts } from './joinDates.js';
import { cancelLeaveAfter } from './leavers.js';

/** This runs before open steps move, so that none of a leaver's cancelled leave is passed on to someone else. */
export async function followEmployeeChange(ctx, { before, after }) {
  const overdraft = (await findOverdrafts(ctx, [{ before, after }])).get(after.id);
  if (overdraft) throw invalid({ joinDate: overdraft });
  if (!isWorking(after) && (isWorking(before) || after.endDate < before.endDate)) {
    await cancelLeaveAfter(ctx, after, after.endDate);
  }
}
