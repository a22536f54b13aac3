import { FIRST_YEAR, yearOf } from '../common/dates.js';
import { chunksOf } from '../database/rows.js';
import { listLeaveTypes, readLedgers } from './ledger.js';
import { findOverdrawn, withEntitlement } from './rules/balance.js';
import { describeOverdraft } from './rules/wording.js';

const PEOPLE_PER_READ = 100;

const joinsLater = ({ before, after }) => before && (after.joinDate ?? '') > (before.joinDate ?? '');

function overdraftOf({ after, entitlements = [] }, ledger, types, year) {
  const changed = entitlements.reduce(
    (sum, { leaveType, entitledDays }) => withEntitlement(sum, leaveType.id, year, { entitledDays }),
    { ...ledger, joinDate: after.joinDate },
  );
  const overdrawn = types
    .map((type) => findOverdrawn({ before: ledger, after: changed, type, fromYear: FIRST_YEAR }))
    .find(Boolean);
  return overdrawn && `${describeOverdraft(after.fullName, overdrawn)} Set their own entitlement first.`;
}

/**
 * Default leave is pro-rated by join date, so a later one can leave someone with less than they hold. Answers, by
 * id, why each of `[{before, after}]` would, allowing for any `entitlements` of this year that come with it.
 */
export async function findOverdrafts(ctx, staffChanges) {
  const overdrafts = new Map();
  for (const chunk of chunksOf(staffChanges.filter(joinsLater), PEOPLE_PER_READ)) {
    const types = await listLeaveTypes(ctx);
    const ledgers = await readLedgers(
      ctx,
      chunk.map(({ before }) => before),
      FIRST_YEAR,
    );
    chunk.forEach((change, index) => {
      overdrafts.set(change.after.id, overdraftOf(change, ledgers[index].ledger, types, yearOf(ctx.today)));
    });
    await ctx.pause();
  }
  return overdrafts;
}
