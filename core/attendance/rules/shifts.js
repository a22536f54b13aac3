import { spanOfCorrection } from './spans.js';

const newShift = (id, clockIn = null) => ({
  id,
  clockIn,
  clockOut: null,
  approved: null,
  pending: null,
  automatic: null,
});

/** The shifts after an event that is newer than all of theirs. */
export const withNewest = (shifts, event) =>
  event.type === 'in'
    ? [...shifts, newShift(event.id, event)]
    : shifts.map((shift) => (shift.id === event.inEventId ? { ...shift, clockOut: event } : shift));

/**
 * Joins events, given in order, and corrections, given oldest first, into shifts:
 * `{id, clockIn, clockOut, approved, pending, automatic}`. A shift that was never clocked has no events.
 */
export function toShifts({ events, corrections }) {
  const shifts = new Map();
  const shiftFor = (id) => {
    if (!shifts.has(id)) shifts.set(id, newShift(id));
    return shifts.get(id);
  };
  for (const event of events) {
    shiftFor(event.inEventId ?? event.id)[event.type === 'in' ? 'clockIn' : 'clockOut'] = event;
  }
  for (const correction of corrections) {
    const shift = shiftFor(correction.shiftId);
    if (correction.status === 'approved') shift.approved = correction;
    // What the employee asks for is shown in place of a review that waits beside it.
    if (correction.status === 'pending' && shift.pending?.source !== 'employee') shift.pending = correction;
    if (correction.source === 'automatic') shift.automatic = correction;
  }
  return [...shifts.values()];
}

const endsShift = (correction) => Boolean(correction?.outAt ?? correction?.removesShift);

/** A correction that gives an end closes its shift as a clock-out would, even while it waits. */
export const isEnded = ({ clockOut, approved, pending }) =>
  Boolean(clockOut) || endsShift(approved) || endsShift(pending);

/** A shift's approved times, or else its clocked ones; null if it has neither. `to` is null while it is open. */
export function workedSpan({ clockIn, clockOut, approved }) {
  if (!approved) return clockIn ? { from: clockIn.at, to: clockOut?.at ?? null } : null;
  const { from, to } = spanOfCorrection(approved);
  return { from, to: to ?? clockOut?.at ?? null };
}

/** The columns by which a correction names the shift of this clock-in or earlier correction. */
export const keysOfShift = (record) =>
  record.shiftId
    ? { shiftId: record.shiftId, shiftDay: record.shiftDay, inEventId: record.inEventId }
    : { shiftId: record.id, shiftDay: record.day, inEventId: record.id };

/** Whether an event or a correction was stored by a release that had no schedules. */
export const predatesSchedules = (record) => record.graceMinutes === null;

export const lastClockedShift = (shifts, until = Infinity) =>
  shifts.findLast(({ clockIn }) => clockIn && clockIn.at <= until);

export const eventsOf = ({ clockIn, clockOut }) => [clockIn, clockOut].filter(Boolean);
