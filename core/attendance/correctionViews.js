// A correction as its owner and its approver see it.
import { requireVisible, withTrail } from '../approvals/index.js';
import { pagedList } from '../database/paging.js';
import { findEmployee } from '../people/records.js';
import { maySee } from '../people/visibility.js';
import { localDate } from '../runtime/zone.js';
import { readDays, withLateness } from './days.js';
import { describeCorrection, describeDay, describeEvent, describeLength } from './descriptions.js';
import { pairUp, readShiftsInFull, requireCorrection } from './records.js';
import { doubtsAbout } from './rules/doubts.js';
import { settledSpan } from './rules/pairs.js';
import { eventsOf, workedSpan } from './rules/shifts.js';
import { spanOfCorrection } from './rules/spans.js';

const listOfEmployee = pagedList((db, p) =>
  db.selectFrom('timeCorrections').selectAll().where('employeeId', '=', p.employeeId),
);

/** A correction beside what was clocked, the rest of its day, and what counts without it. */
export async function describeInFull(ctx, correction) {
  const { employeeId, shiftId, shiftDay, day: date, timezone, status, askedInAt, askedOutAt } = correction;
  const employee = await findEmployee(ctx, employeeId);
  const [shifts, [sheet]] = await Promise.all([
    readShiftsInFull(ctx, [employeeId], shiftDay, shiftDay),
    readDays(ctx, [employee], date, date),
  ]);
  const pairs = await withLateness(ctx, employee, pairUp(ctx, shifts.get(employeeId)));
  const pair = pairs.find(({ shift, worked }) => worked && shift.id === shiftId);
  const shift = pair?.shift ?? {};
  const day = describeDay(sheet.days[0]);
  const described = (span) => (span ? describeLength(timezone, span) : null);
  const madeOn = localDate(timezone, Date.parse(correction.createdAt));
  return {
    ...describeCorrection(correction),
    superseded: Boolean(correction.superseded),
    events: eventsOf(shift).map((event) => describeEvent(event, pair)),
    clocked: described(workedSpan({ ...shift, approved: null })),
    asked: described(askedInAt && spanOfCorrection({ inAt: askedInAt, outAt: askedOutAt })),
    ifRejected: described(status === 'pending' && settledSpan(shift)),
    otherShifts: day.pairs.filter(
      (other) => ![shiftId, correction.id].includes(other.id) && other.status !== 'voided',
    ),
    scheduled: day.shift,
    warnings: correction.removesShift ? [] : doubtsAbout(day, madeOn),
  };
}

export async function readCorrection(ctx, id) {
  const correction = await requireCorrection(ctx, id);
  const seesTheirHours = maySee(ctx.caller, await findEmployee(ctx, correction.employeeId));
  if (!seesTheirHours) await requireVisible(ctx, correction, 'time correction');
  return withTrail(ctx, { ...(await describeInFull(ctx, correction)), canCorrect: seesTheirHours });
}

export async function listCorrections(ctx, query) {
  const { items, nextCursor } = await listOfEmployee(ctx, { ...query, employeeId: ctx.caller.id });
  return { items: items.map((correction) => describeCorrection(correction)), nextCursor };
}
