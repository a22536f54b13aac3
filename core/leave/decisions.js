import { findEmployee } from '../people/records.js';
import { othersAwayDuring } from './away.js';
import { ownBalanceKind } from './balanceChanges.js';
import { creditKind } from './credits.js';
import { giveBackDisplaced } from './displacement.js';
import { readLedger } from './ledger.js';
import { changeRequest, readStanding, requireRequest } from './requests.js';
import { effectOf } from './rules/assessment.js';
import { listLeaveTypes } from './records.js';
import { LEAVE_FLOW } from './rules/flow.js';
import { warningsOf } from './rules/warnings.js';

/** The request, each year's balance `before` and `after` an approval, what to beware of, and who else is away then. */
async function describe(ctx, { itemId, itemType }) {
  const request = await requireRequest(ctx, itemId);
  const employee = await findEmployee(ctx, request.employeeId);
  const ledger = await readLedger(ctx, employee, { asOf: request.startDate });
  const [before, after] = itemType === 'leave' ? ['without', 'with'] : ['with', 'without'];
  return {
    ...request,
    balances: effectOf(ledger, request, ctx.today).map((effect) => ({
      name: effect.name,
      year: effect.year,
      yearName: effect.yearName,
      days: effect.days,
      before: effect[before],
      after: effect[after],
    })),
    warnings: warningsOf(employee, ledger, request, ctx.today),
    ...(await othersAwayDuring(ctx, employee, request)),
  };
}

/** An admin can shorten or cancel leave after it was decided. A decided cancellation keeps its own outcome. */
function present(ctx, rows) {
  const changesOf = async (row) => {
    const { status, summary } = await readStanding(ctx, row.itemId);
    const isOfRequest = row.itemType === 'leave' || row.status === 'recorded';
    return [row, isOfRequest ? { summary, itemType: 'leave', status } : { summary }];
  };
  return Promise.all(rows.filter(({ status }) => status !== 'pending').map(changesOf));
}

const kindWith = (statusAfter, afterApproval = () => {}) => ({
  flow: LEAVE_FLOW,
  listSections: listLeaveTypes,
  describe,
  present,
  async finish(ctx, { itemId, decision, decidedBy, remark }) {
    await changeRequest(ctx, await requireRequest(ctx, itemId), {
      status: statusAfter[decision],
      decidedBy,
      remark,
    });
    if (decision === 'approved') await afterApproval(ctx, itemId);
  },
});

export const approvalKinds = {
  leave: kindWith({ approved: 'approved', rejected: 'rejected' }, async (ctx, id) =>
    giveBackDisplaced(ctx, await requireRequest(ctx, id)),
  ),
  leave_cancellation: kindWith({ approved: 'cancelled', rejected: 'approved' }),
  leave_credit: creditKind,
  leave_balance: ownBalanceKind,
};
