import { yearOf } from '../common/dates.js';
import { updateRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { readLedger } from './ledger.js';
import { requireRequest, summaryOf } from './requests.js';
import { effectOf } from './rules/assessment.js';
import { LEAVE_FLOW } from './rules/flow.js';
import { overlapTest } from './rules/slots.js';
import { readAbsences } from './team.js';
import { requireType } from './types.js';

async function othersAwayDuring(ctx, employee, request) {
  const coincides = overlapTest(request.dates);
  const { people, withoutPeers } = await readAbsences(ctx, employee, request.startDate, request.endDate);
  const othersAway = people
    .map((person) => ({ ...person, dates: person.dates.filter(coincides) }))
    .filter(({ employeeId, dates }) => employeeId !== employee.id && dates.length > 0);
  return { othersAway, withoutPeers };
}

/** The request, each year's balance `before` and `after` an approval, and who else is away then. */
async function describe(ctx, { itemId, itemType }) {
  const request = await requireRequest(ctx, itemId);
  const employee = await findEmployee(ctx, request.employeeId);
  const type = await requireType(ctx, request.leaveTypeId);
  const ledger = await readLedger(ctx, employee, yearOf(request.startDate));
  const [before, after] = itemType === 'leave' ? ['without', 'with'] : ['with', 'without'];
  return {
    ...request,
    balances: effectOf(ledger, type, request, ctx.today).map((effect) => ({
      year: effect.year,
      days: effect.days,
      before: effect[before],
      after: effect[after],
    })),
    ...(await othersAwayDuring(ctx, employee, request)),
  };
}

/** An admin can shorten or cancel leave after it was decided. A decided cancellation keeps its own outcome. */
function present(ctx, rows) {
  const changesOf = async (row) => {
    const request = await requireRequest(ctx, row.itemId);
    const isOfRequest = row.itemType === 'leave' || row.status === 'recorded';
    return [
      row,
      { summary: summaryOf(request), ...(isOfRequest && { itemType: 'leave', status: request.status }) },
    ];
  };
  return Promise.all(rows.filter(({ status }) => status !== 'pending').map(changesOf));
}

const kindWith = (statusAfter) => ({
  flow: LEAVE_FLOW,
  describe,
  present,
  finish: (ctx, { itemId, decision, decidedBy, remark }) =>
    updateRow(ctx, 'leaveRequests', itemId, { status: statusAfter[decision], decidedBy, remark }),
});

export const approvalKinds = {
  leave: kindWith({ approved: 'approved', rejected: 'rejected' }),
  leave_cancellation: kindWith({ approved: 'cancelled', rejected: 'approved' }),
};
