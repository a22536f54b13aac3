// What a person asks to have corrected: which times, and of which shift.
import { addDays } from '../common/dates.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { momentAt } from '../runtime/zone.js';
import { findRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { enterAsAdmin, submitCorrection } from './corrections.js';
import { describeCorrection } from './descriptions.js';
import { dateReader, findEvent, readShifts } from './records.js';
import { LONGEST_CORRECTION_MINUTES } from './rules/review.js';
import { CLOCK_TOLERANCE_MS, standingOf } from './rules/sequence.js';
import { isEnded } from './rules/shifts.js';
import { minutesIn, spanBetween } from './rules/spans.js';

function spanOnCompanyClock({ timezone }, { date, inTime, outTime }) {
  const outDate = outTime < inTime ? addDays(date, 1) : date;
  return { from: momentAt(timezone, date, inTime), to: momentAt(timezone, outDate, outTime) };
}

function requireSpan(ctx, body) {
  const span = body.date ? spanOnCompanyClock(ctx.company, body) : spanBetween(body.inAt, body.outAt);
  const refuse = (message) => invalid({ [body.date ? 'outTime' : 'outAt']: message });
  if (span.to <= span.from) throw refuse('The end must be after the start.');
  if (minutesIn(span) > LONGEST_CORRECTION_MINUTES) throw refuse('A shift can be at most 24 hours long.');
  if (span.to > ctx.now + CLOCK_TOLERANCE_MS) throw refuse('This time has not come yet.');
  return span;
}

/** Times that cover a forgotten clock-in are that shift's, whether or not they name it. */
async function findForgottenClockIn(ctx, employeeId, span) {
  const shifts = await readShifts(ctx, employeeId, dateReader(ctx)(span.from));
  const isCovered = ({ at }) => at >= span.from - CLOCK_TOLERANCE_MS && at < span.to;
  return shifts.find(
    (shift) =>
      shift.clockIn &&
      !isEnded(shift) &&
      isCovered(shift.clockIn) &&
      standingOf(shift.clockIn, ctx) === 'out',
  )?.clockIn;
}

async function findCorrectedShift(ctx, employeeId, span, { inEventId, replacesId }) {
  if (replacesId && !inEventId) {
    const earlier = await findRow(ctx, 'timeCorrections', replacesId);
    if (earlier?.employeeId !== employeeId) throw invalid({ replacesId: 'There is no such correction.' });
    return { shiftId: earlier.shiftId, shiftDay: earlier.shiftDay, inEventId: earlier.inEventId };
  }
  const clockIn = inEventId
    ? await findEvent(ctx, { employeeId, id: inEventId })
    : await findForgottenClockIn(ctx, employeeId, span);
  if (inEventId && clockIn?.type !== 'in') throw invalid({ inEventId: 'There is no such clock-in.' });
  return clockIn && { shiftId: clockIn.id, shiftDay: clockIn.day, inEventId: clockIn.id };
}

async function requireNoneWaiting(ctx, employeeId, { shiftId, shiftDay }) {
  const shifts = await readShifts(ctx, employeeId, shiftDay);
  if (shifts.find(({ id }) => id === shiftId)?.pending?.source === 'employee') {
    throw conflict('A correction of this shift is already waiting. Withdraw it to ask for other times.');
  }
}

export async function requestCorrection(ctx, body) {
  const { employeeId = ctx.caller.id, reason } = body;
  const isOwn = employeeId === ctx.caller.id;
  if (!isOwn && !can(ctx.caller, 'admin')) throw forbidden("Only an admin can correct someone else's time.");
  if (!isOwn && !(await findEmployee(ctx, employeeId)))
    throw invalid({ employeeId: 'There is no such employee.' });

  const span = requireSpan(ctx, body);
  const shift = await findCorrectedShift(ctx, employeeId, span, body);
  if (isOwn && shift) await requireNoneWaiting(ctx, employeeId, shift);
  const save = isOwn ? submitCorrection : enterAsAdmin;
  return describeCorrection(ctx, await save(ctx, { employeeId, span, reason, shift }));
}
