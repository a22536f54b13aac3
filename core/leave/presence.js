// Who is off, and when: what attendance asks of leave.
import { datesWithin } from '../common/dates.js';
import { byText, groupBy } from '../common/lists.js';
import { preparedForIds } from '../database/idLists.js';
import { toRequest, withStatus } from './records.js';
import { dayShare, TAKEN_STATUSES } from './rules/slots.js';

const selectTaken = preparedForIds((db, p, ids) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'employeeId', 'leaveTypeId', 'dates'])
    .where('employeeId', 'in', ids)
    .where('endDate', '>=', p.from)
    .where('startDate', '<=', p.to)
    .$call(withStatus(TAKEN_STATUSES)),
);

/** Joins the halves of each date, since a morning and an afternoon can be two requests. */
function joinHalves(rows, from, to) {
  const joined = new Map();
  for (const { dates } of rows.map(toRequest)) {
    for (const { date, part } of datesWithin(dates, from, to)) {
      const { am = false, pm = false } = joined.get(date) ?? {};
      joined.set(date, { date, am: am || part !== 'pm', pm: pm || part !== 'am' });
    }
  }
  return [...joined.values()];
}

/** A map from each person's id to their `[{date, am, pm}]`. */
export async function readApprovedLeave(ctx, employeeIds, from, to) {
  const rowsOf = groupBy(await selectTaken(ctx, employeeIds, { from, to }), ({ employeeId }) => employeeId);
  return new Map(employeeIds.map((id) => [id, joinHalves(rowsOf.get(id) ?? [], from, to)]));
}

export const listApprovedLeave = async (ctx, employeeId, from, to) =>
  (await readApprovedLeave(ctx, [employeeId], from, to)).get(employeeId);

/** `[{employeeId, leaveTypeId, requestId, date, part, days}]` for each date of approved leave, earliest first. */
export async function listLeaveTaken(ctx, employeeIds, from, to) {
  return (await selectTaken(ctx, employeeIds, { from, to }))
    .map(toRequest)
    .flatMap(({ id: requestId, employeeId, leaveTypeId, dates }) =>
      datesWithin(dates, from, to).map(({ date, part }) => ({
        employeeId,
        leaveTypeId,
        requestId,
        date,
        part,
        days: dayShare(part),
      })),
    )
    .sort(byText('date'));
}
