import { DAY_MS, HOUR_MS } from '../../common/dates.js';
import { CLOCK_TOLERANCE_MS, phoneTimeOf } from './sequence.js';
import { minutesIn, spanBetween } from './spans.js';

export const LONGEST_CORRECTION_MINUTES = 24 * 60;
const LONGEST_UNREVIEWED_NIGHT_MINUTES = 12 * 60;
const LATEST_CREDIBLE_SYNC_MS = 36 * HOUR_MS;

/** No shift counts time further than this from its own day, so a reader need look no further for overlaps. */
export const SHIFT_REACH_DAYS = 2;

export const recordedSpan = ({ clockIn, clockOut }) => spanBetween(clockIn.serverTime, clockOut.serverTime);

export const isOvernight = ({ from, to }, dateOf) => dateOf(from) !== dateOf(to);

const isLongNight = (span, dateOf) =>
  minutesIn(span) > LONGEST_UNREVIEWED_NIGHT_MINUTES && isOvernight(span, dateOf);

function phoneSpan({ clockIn, clockOut }) {
  // Nothing happens after its own sync. Where a fast clock says so, the shift still keeps its length.
  const ranAhead = clockIn.offline && clockOut.offline && phoneTimeOf(clockOut) > clockOut.at;
  if (!ranAhead) return { from: clockIn.at, to: clockOut.at };
  const length = Math.min(phoneTimeOf(clockOut) - phoneTimeOf(clockIn), DAY_MS);
  return { from: Math.min(clockIn.at, clockOut.at - length), to: clockOut.at };
}

/**
 * The correction that a pair sends to the manager by itself, or null where its recorded times simply count.
 * `voidsShift` says that a rejection leaves no hours, since the recorded times are no credible shift either.
 */
export function reviewFor(pair, dateOf) {
  const recorded = recordedSpan(pair);
  const onPhone = phoneSpan(pair);
  const voidsShift = isLongNight(recorded, dateOf) || recorded.to - pair.clockIn.at > LATEST_CREDIBLE_SYNC_MS;
  if (Math.max(recorded.from - onPhone.from, recorded.to - onPhone.to) > CLOCK_TOLERANCE_MS) {
    return { span: onPhone, voidsShift, reason: 'Clocked offline. These are the times on the phone.' };
  }
  return voidsShift ? { span: recorded, voidsShift, reason: 'An overnight shift of over 12 hours.' } : null;
}
