// A pair is a shift as the timesheet shows it: on one date, with the time that counts and the time asked for.
import { MINUTE_MS } from '../../common/dates.js';
import { isOvernight, recordedSpan } from './review.js';
import { lastClockedShift } from './shifts.js';
import { minutesOutside, spanBetween } from './spans.js';

const REST_OF_SECOND_MS = 999;

/** The last moment at which a clock-in is on time for what `workOn` answered, or null on a day off. */
export function lateAfter({ date, shift }, graceMinutes, utcOffsetMinutes) {
  if (!shift) return null;
  const start = Date.parse(`${date}T${shift.start}Z`);
  return start + (graceMinutes - utcOffsetMinutes) * MINUTE_MS + REST_OF_SECOND_MS;
}

const spanOf = (correction) => correction && spanBetween(correction.inAt, correction.outAt);

/** The time that counts for a shift, or null. */
export function settledSpan(shift) {
  const { approved, clockOut, automatic } = shift;
  if (approved) return spanOf(approved);
  if (!clockOut || automatic?.status === 'pending' || automatic?.voidsShift) return null;
  return recordedSpan(shift);
}

function pairOf(shift, pending, date) {
  const { clockIn, clockOut, approved } = shift;
  const settled = settledSpan(shift);
  const proposed = spanOf(pending);
  const clocked = clockIn && { from: clockIn.at, to: clockOut?.at ?? null };
  const worked = spanOf(approved) ?? clocked;
  return {
    shift,
    pending,
    date,
    timezone: (clockIn ?? approved ?? pending).timezone,
    settled,
    proposed,
    worked,
    start: (worked ?? proposed).from,
    minutes: 0,
    proposedMinutes: 0,
    late: false,
    missing: false,
    overnight: false,
  };
}

function pairsOf(shift) {
  const { id, clockIn, approved, pending } = shift;
  const date = (approved ?? clockIn)?.day;
  const standsApart = pending && pending.day !== date;
  return [
    ...(date ? [pairOf(shift, standsApart ? null : pending, date)] : []),
    ...(standsApart ? [pairOf({ id }, pending, pending.day)] : []),
  ];
}

const byStart = (one, other) => one.from - other.from;

/** Gives each minute to one pair: settled time before proposed time, and the earlier start first. */
function shareOutMinutes(pairs) {
  const counted = [];
  for (const [kind, total] of [
    ['settled', 'minutes'],
    ['proposed', 'proposedMinutes'],
  ]) {
    const claimants = pairs.filter((pair) => pair[kind]).sort((a, b) => byStart(a[kind], b[kind]));
    for (const pair of claimants) {
      pair[total] = minutesOutside(pair[kind], counted);
      counted.splice(counted.findLastIndex(({ from }) => from <= pair[kind].from) + 1, 0, pair[kind]);
    }
  }
}

/** One person's pairs in order. `late` is before any allowance for leave and holidays. */
export function toPairs(shifts, { now, dateOf }) {
  const pairs = shifts.flatMap(pairsOf).sort((one, other) => one.start - other.start);
  shareOutMinutes(pairs);
  const last = lastClockedShift(shifts);
  const begunDates = new Set();
  for (const pair of pairs) {
    const { shift, date, timezone, worked, proposed } = pair;
    const shown = worked ?? proposed;
    pair.missing = shown.to === null && (date < dateOf(now, timezone) || shift !== last);
    pair.overnight = shown.to !== null && isOvernight(shown, (ms) => dateOf(ms, timezone));
    if (!worked) continue;
    const limit = shift.clockIn?.day === date ? shift.clockIn.lateAfter : null;
    pair.late = !begunDates.has(date) && limit !== null && worked.from > limit;
    begunDates.add(date);
  }
  return pairs;
}

export function statusOf({ shift, pending, missing, settled }) {
  if (pending ?? shift.pending) return 'awaiting_review';
  if (shift.approved) return shift.approved.source === 'automatic' ? 'approved' : 'corrected';
  if (shift.automatic) return 'rejected';
  if (settled) return 'settled';
  return missing ? 'missing_clock_out' : 'open';
}

export const totalOf = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);
