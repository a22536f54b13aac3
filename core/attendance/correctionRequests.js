// What a person asks to have corrected: which shift, and how.
import { conflict, forbidden, invalid } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { findRow } from '../database/rows.js';
import { readTimezone } from '../people/calendars.js';
import { findEmployee } from '../people/records.js';
import { maySee } from '../people/visibility.js';
import { enterCorrection, submitCorrection } from './corrections.js';
import {
  fieldsOf,
  findOverlapping,
  holdsTime,
  placeCorrection,
  requireNoOtherShift,
  requireSpan,
} from './correctionTimes.js';
import { describeCorrection } from './descriptions.js';
import { findEvent, readShifts } from './records.js';
import { keysOfShift, workedSpan } from './rules/shifts.js';
import { spanOfCorrection } from './rules/spans.js';

async function requireEmployeeToCorrect(ctx, id) {
  if (id === ctx.caller.id) return ctx.caller;
  const employee = await findEmployee(ctx, id);
  if (employee && maySee(ctx.caller, employee)) return employee;
  if (can(ctx.caller, 'admin')) throw invalid({ employeeId: 'There is no such employee.' });
  throw forbidden("Only their manager or an admin can correct someone else's time.");
}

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

/** The shift of a clock-in or a correction: its `keys`, its `present` span and day, and its `pending` correction. */
async function readShiftOf(ctx, employeeId, record) {
  const keys = keysOfShift(record);
  const shift =
    (await readShifts(ctx, employeeId, keys.shiftDay)).find(({ id }) => id === keys.shiftId) ?? {};
  const { pending, approved, clockIn } = shift;
  // An end that is left out never comes from the employee's own request, which nobody has approved.
  const review = pending?.source === 'automatic' ? pending : null;
  const span = review ? spanOfCorrection(review) : (workedSpan(shift) ?? spanOfCorrection(record));
  return { keys, pending, present: { ...span, day: (review ?? approved ?? clockIn ?? record).day } };
}

/** Times that name no shift correct the one that they overlap, so that they never stand beside it. */
async function planTimes(ctx, employeeId, body, { named, timezone }) {
  const span = requireSpan(ctx, body, { timezone, present: named?.present });
  const overlapping = await findOverlapping(ctx, employeeId, span, timezone);
  const pair = overlapping.find(holdsTime) ?? overlapping.find(({ removed }) => !removed) ?? overlapping[0];
  const record = pair && (pair.shift.clockIn ?? pair.shift.approved ?? pair.pending);
  const shift = named ?? (record && (await readShiftOf(ctx, employeeId, record)));
  requireNoOtherShift(overlapping, shift?.keys.shiftId, fieldsOf(body).end);
  return { span, shift };
}

export async function requestCorrection(ctx, body) {
  const { employeeId = ctx.caller.id, reason, void: removesShift = false } = body;
  const employee = await requireEmployeeToCorrect(ctx, employeeId);
  const record = await findNamedRecord(ctx, employeeId, body);
  const named = record && (await readShiftOf(ctx, employeeId, record));
  const timezone =
    record?.timezone ?? (await readTimezone(ctx, employee, Date.parse(body.inAt ?? `${body.date}T12:00Z`)));
  const { span, shift } = removesShift
    ? { span: named.present, shift: named }
    : await planTimes(ctx, employeeId, body, { named, timezone });

  const isOwn = employee === ctx.caller;
  if (isOwn && shift?.pending?.source === 'employee') {
    throw conflict('A correction of this shift is already waiting. Withdraw it to ask for other times.');
  }
  const due = await placeCorrection(ctx, employee, { span, timezone, present: shift?.present });
  const request = { employeeId, span, timezone, reason, removesShift, due, shiftKeys: shift?.keys };
  return describeCorrection(await (isOwn ? submitCorrection : enterCorrection)(ctx, request));
}
