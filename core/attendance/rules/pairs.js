// A pair is a shift as the timesheet shows it: on one date, with the time that is settled or the time that waits.
import { groupBy } from '../../common/lists.js';
import { findLateArrival } from './lateness.js';
import { isOvernight, recordedSpan } from './review.js';
import { standingOf } from './sequence.js';
import { lastClockedShift, workedSpan } from './shifts.js';
import { minutesOutside, spanOfCorrection } from './spans.js';

/** The time that counts for a shift while no correction of it waits, or null. */
export function settledSpan(shift) {
  const { approved, clockOut, automatic } = shift;
  if (approved?.removesShift) return null;
  if (approved?.outAt) return spanOfCorrection(approved);
  if (!clockOut || automatic?.voidsShift) return null;
  return recordedSpan(shift);
}

/** The time that waits on a correction. For a removal it is what a rejection would leave. */
function proposedSpan(shift, pending) {
  if (!pending?.outAt) return null;
  if (!pending.removesShift) return spanOfCorrection(pending);
  return shift.automatic?.status === 'pending' ? spanOfCorrection(shift.automatic) : settledSpan(shift);
}

/** A waiting correction unsettles its whole shift. */
function pairOf(shift, pending, date) {
  const { clockIn, approved } = shift;
  const worked = workedSpan(shift);
  return {
    shift,
    pending,
    date,
    timezone: (clockIn ?? approved ?? pending).timezone,
    settled: shift.pending ? null : settledSpan(shift),
    proposed: proposedSpan(shift, pending),
    worked,
    removed: Boolean(approved?.removesShift),
    start: worked?.from ?? Date.parse(pending.inAt),
    minutes: 0,
    proposedMinutes: 0,
    lateArrival: null,
    lateMinutes: 0,
    missing: false,
    overnight: false,
  };
}

function pairsOf(shift) {
  const { id, clockIn, approved, pending } = shift;
  const date = (approved ?? clockIn)?.day;
  const standsApart = pending?.outAt && !pending.removesShift && pending.day !== date;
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

/** One person's pairs in order. `lateMinutes` is left for those who know the person's calendar and leave. */
export function toPairs(shifts, { now, dateOf }) {
  const pairs = shifts.flatMap(pairsOf).sort((one, other) => one.start - other.start);
  shareOutMinutes(pairs);
  const last = lastClockedShift(shifts);
  const standing = pairs.filter(({ removed }) => !removed);
  for (const pair of standing) {
    const { shift, timezone, worked, proposed } = pair;
    const shown = worked ?? proposed;
    if (shown.to !== null) pair.overnight = isOvernight(shown, (ms) => dateOf(ms, timezone));
    else
      pair.missing =
        shift !== last || standingOf(shift.clockIn, { now, today: dateOf(now, timezone) }) !== 'in';
  }
  const worked = standing.filter((pair) => pair.worked);
  for (const ofDay of groupBy(worked, ({ date }) => date).values()) {
    const arrival = findLateArrival(ofDay);
    if (arrival) arrival.pair.lateArrival = { at: arrival.at, due: arrival.due };
  }
  return pairs;
}

export function statusOf({ shift, pending, missing, settled, removed }) {
  if (pending ?? shift.pending) return 'awaiting_review';
  if (removed) return 'voided';
  if (shift.approved && settled) return shift.approved.source === 'automatic' ? 'approved' : 'corrected';
  if (shift.automatic) return 'rejected';
  if (settled) return 'settled';
  return missing ? 'missing_clock_out' : 'open';
}

export const totalOf = (rows, key) => rows.reduce((sum, row) => sum + row[key], 0);
