// Who is off, and when: what attendance asks of leave.
import { datesWithin } from '../common/dates.js';
import { byText } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { toRequest, withStatus } from './records.js';
import { dayShare, TAKEN_STATUSES } from './rules/slots.js';

const takenWithin = (db, from, to) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'employeeId', 'leaveTypeId', 'dates'])
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .$call(withStatus(TAKEN_STATUSES));

const selectTaken = prepared((db, p) => takenWithin(db, p.from, p.to).where('employeeId', '=', p.employeeId));

/** Joins the halves that share a `key`, since a morning and an afternoon can be two requests. */
function joinHalves(rows, from, to, key) {
  const joined = new Map();
  for (const { employeeId, dates } of rows.map(toRequest)) {
    for (const { date, part } of datesWithin(dates, from, to)) {
      const value = { date, employeeId }[key];
      const { am = false, pm = false } = joined.get(value) ?? {};
      joined.set(value, { [key]: value, am: am || part !== 'pm', pm: pm || part !== 'am' });
    }
  }
  return [...joined.values()];
}

/** `[{date, am, pm}]` for one person. */
export const listApprovedLeave = async (ctx, employeeId, from, to) =>
  joinHalves(await selectTaken(ctx, { employeeId, from, to }), from, to, 'date');

const readTakenBy = (ctx, employeeIds, from, to) =>
  forIds(ctx, employeeIds, (ids) => takenWithin(ctx.db, from, to).where('employeeId', 'in', ids));

/** `[{employeeId, am, pm}]` for those of these people who are off on the date. */
export const listApprovedLeaveOn = async (ctx, employeeIds, date) =>
  joinHalves(await readTakenBy(ctx, employeeIds, date, date), date, date, 'employeeId');

/** `[{employeeId, leaveTypeId, requestId, date, part, days}]` for each date of approved leave, earliest first. */
export async function listLeaveTaken(ctx, employeeIds, from, to) {
  return (await readTakenBy(ctx, employeeIds, from, to))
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
