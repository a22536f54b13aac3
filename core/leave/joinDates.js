import { chunksOf } from '../database/rows.js';
import { readLedgers } from './ledger.js';
import { PEOPLE_PER_PAGE } from './records.js';
import { withChange } from './rules/changes.js';
import { typeIn, withSpell } from './rules/ledger.js';
import { findOverdrawn } from './rules/overdraft.js';
import { periodOn } from './rules/policy.js';
import { describeOverdraft } from './rules/wording.js';

const joinsLater = ({ before, after }) =>
  before &&
  (after.joinDate ?? '') > (before.joinDate ?? '') &&
  after.earlierSpells.length === before.earlierSpells.length;

function overdraftOf({ after, balanceChanges = [] }, ledger, today) {
  const changed = balanceChanges.reduce(
    (sum, change) =>
      withChange(sum, periodOn(sum, typeIn(sum, change.leaveTypeId), change.on ?? today), change),
    withSpell(ledger, { joinDate: after.joinDate }),
  );
  const isStarted = (id) => balanceChanges.some(({ leaveTypeId, on }) => on && leaveTypeId === id);
  const overdrawn = ledger.types
    .map(({ id }) => !isStarted(id) && findOverdrawn(ledger, changed, id))
    .find(Boolean);
  return overdrawn && `${describeOverdraft(after.fullName, overdrawn)} Set their own entitlement first.`;
}

/**
 * Leave is earned from the join date, so a later one can leave someone with less than they hold. Answers, by id, why
 * each of `[{before, after}]` would, allowing for any `balanceChanges` (see rules/changes.js) that come with it.
 */
export async function findOverdrafts(ctx, staffChanges) {
  const overdrafts = new Map();
  for (const chunk of chunksOf(staffChanges.filter(joinsLater), PEOPLE_PER_PAGE)) {
    const ledgers = await readLedgers(
      ctx,
      chunk.map(({ before }) => before),
      null,
    );
    chunk.forEach((change, index) => {
      overdrafts.set(change.after.id, overdraftOf(change, ledgers[index].ledger, ctx.today));
    });
    await ctx.pause();
  }
  return overdrafts;
}
