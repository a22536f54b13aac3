import { describeDate } from '../common/dates.js';
import { prepared } from '../database/prepared.js';
import { cancelByAdmin, redateByAdmin } from './corrections.js';
import { readLedger } from './ledger.js';
import { withStatus } from './records.js';
import { namedRequests, toWholeRequest } from './requests.js';
import { balancesOf } from './rules/balance.js';
import { countDays, HOLDING_STATUSES, narrowRequest } from './rules/slots.js';

const selectAfter = prepared((db, p) =>
  namedRequests(db)
    .where('employeeId', '=', p.employeeId)
    .where('endDate', '>', p.endDate)
    .$call(withStatus(HOLDING_STATUSES))
    .orderBy('endDate'),
);

const listLeaveAfter = async (ctx, employee, endDate) =>
  (await selectAfter(ctx, { employeeId: employee.id, endDate })).map(toWholeRequest);

const keptUntil = (request, endDate) =>
  narrowRequest(request, { startDate: request.startDate, endDate, startHalf: 'full', endHalf: 'full' });

/** The requests that run past the last day, each with its `daysAfter`, and that day's balances without them. */
export async function reviewLeave(ctx, employee, endDate) {
  const ledger = await readLedger(ctx, { ...employee, endDate }, { asOf: endDate });
  return {
    futureLeave: (await listLeaveAfter(ctx, employee, endDate)).map((request) => ({
      ...request,
      daysAfter: request.days - countDays(keptUntil(request, endDate).dates),
    })),
    balances: balancesOf({ ...ledger, leavesOn: endDate }, { asOf: endDate }).filter(
      ({ earning }) => earning !== 'per_event',
    ),
  };
}

/** Cancels a leaver's leave after a date. A request that straddles it keeps its days up to then. */
export async function cancelLeaveAfter(ctx, employee, endDate) {
  const remark = `Employment ends on ${describeDate(employee.endDate)}.`;
  for (const request of await listLeaveAfter(ctx, employee, endDate)) {
    const kept = keptUntil(request, endDate);
    if (kept.dates.length === 0) await cancelByAdmin(ctx, request, remark);
    else await redateByAdmin(ctx, request, kept, { code: 'leave_shortened', remark });
  }
}
