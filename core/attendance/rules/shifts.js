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
    if (correction.status === 'pending') shift.pending = correction;
    if (correction.source === 'automatic') shift.automatic = correction;
  }
  return [...shifts.values()];
}

/** A correction says when the shift ended, so asking for one ends it as a clock-out would. */
export const isEnded = (shift) => Boolean(shift.clockOut ?? shift.approved ?? shift.pending);

export const lastClockedShift = (shifts, until = Infinity) =>
  shifts.findLast(({ clockIn }) => clockIn && clockIn.at <= until);

export const eventsOf = ({ clockIn, clockOut }) => [clockIn, clockOut].filter(Boolean);
