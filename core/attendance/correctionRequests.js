// What a person asks to have corrected: which times, and of which shift.
import { addDays } from '../common/dates.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { localDate, momentAt } from '../runtime/zone.js';
import { findRow } from '../database/rows.js';
import { readTimezone } from '../people/calendars.js';
import { findEmployee } from '../people/records.js';
import { enterAsAdmin, submitCorrection } from './corrections.js';
import { describeCorrection } from './descriptions.js';
import { findEvent, readShifts } from './records.js';
import { LONGEST_CORRECTION_MINUTES } from './rules/review.js';
import { CLOCK_TOLERANCE_MS, standingOf } from './rules/sequence.js';
import { isEnded } from './rules/shifts.js';
import { minutesIn, spanBetween } from './rules/spans.js';

function spanOnClock(timezone, { date, inTime, outTime }) {
  const outDate = outTime < inTime ? addDays(date, 1) : date;
  return { from: momentAt(timezone, date, inTime), to: momentAt(timezone, outDate, outTime) };
}

function requireSpan(ctx, body, timezone) {
  const span = body.date ? spanOnClock(timezone, body) : spanBetween(body.inAt, body.outAt);
  const refuse = (message) => invalid({ [body.date ? 'outTime' : 'outAt']: message });
  if (span.to <= span.from) throw refuse('The end must be after the start.');
  if (minutesIn(span) > LONGEST_CORRECTION_MINUTES) throw refuse('A shift can be at most 24 hours long.');
  if (span.to > ctx.now + CLOCK_TOLERANCE_MS) throw refuse('This time has not come yet.');
  return span;
}

/** Times that cover a forgotten clock-in are that shift's, whether or not they name it. */
async function findForgottenClockIn(ctx, employeeId, span, timezone) {
  const shifts = await readShifts(ctx, employeeId, localDate(timezone, span.from));
  const isCovered = ({ at }) => at >= span.from - CLOCK_TOLERANCE_MS && at < span.to;
  return shifts.find(
    (shift) =>
      shift.clockIn &&
      !isEnded(shift) &&
      isCovered(shift.clockIn) &&
      standingOf(shift.clockIn, { now: ctx.now, today: localDate(shift.clockIn.timezone, ctx.now) }) ===
        'out',
  )?.clockIn;
}

const shiftOf = (record) =>
  record.shiftId
    ? { shiftId: record.shiftId, shiftDay: record.shiftDay, inEventId: record.inEventId }
    : { shiftId: record.id, shiftDay: record.day, inEventId: record.id };

/** The clock-in or the earlier correction that a request names, if any. */
async function findNamedRecord(ctx, employeeId, { inEventId, replacesId }) {
  if (inEventId) {
    const clockIn = await findEvent(ctx, { employeeId, id: inEventId });
    if (clockIn?.type !== 'in') throw invalid({ inEventId: 'There is no such clock-in.' });
    return clockIn;
  }
  if (!replacesId) return undefined;
  const earlier = await findRow(ctx, 'timeCorrections', replacesId);
  if (earlier?.employeeId !== employeeId) throw invalid({ replacesId: 'There is no such correction.' });
  return earlier;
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
  const employee = isOwn ? ctx.caller : await findEmployee(ctx, employeeId);
  if (!employee) throw invalid({ employeeId: 'There is no such employee.' });

  const named = await findNamedRecord(ctx, employeeId, body);
  const about = Date.parse(body.date ? `${body.date}T12:00Z` : body.inAt);
  const timezone = named?.timezone ?? (await readTimezone(ctx, employee, about));
  const span = requireSpan(ctx, body, timezone);
  const corrected = named ?? (await findForgottenClockIn(ctx, employeeId, span, timezone));
  const shift = corrected && shiftOf(corrected);
  if (isOwn && shift) await requireNoneWaiting(ctx, employeeId, shift);
  const save = isOwn ? submitCorrection : enterAsAdmin;
  return describeCorrection(await save(ctx, { employeeId, span, timezone, reason, shift }));
}
