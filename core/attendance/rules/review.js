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

const offlineEventsOf = ({ clockIn, clockOut }) => [clockIn, clockOut].filter(({ offline }) => offline);

const aheadOfSync = (event) => phoneTimeOf(event) - Date.parse(event.serverTime);

function phoneSpan(pair) {
  // Nothing happens after its own sync. A phone that says so by days has the wrong date, and those are taken off.
  const daysAhead = Math.max(
    0,
    ...offlineEventsOf(pair).map((event) => Math.round(aheadOfSync(event) / DAY_MS)),
  );
  const [from, to] = [pair.clockIn, pair.clockOut].map((event) =>
    event.offline ? phoneTimeOf(event) - daysAhead * DAY_MS : event.at,
  );
  // Where the clock was reset in between, only the order of the two events is left to go by.
  return from <= to && to - from <= DAY_MS ? { from, to } : { from: pair.clockIn.at, to: pair.clockOut.at };
}

/**
 * The correction that a pair sends to the manager by itself, or null where its recorded times simply count.
 * `voidsShift` says that a rejection leaves no hours, since the recorded times are no credible shift either.
 */
export function reviewFor(pair, dateOf, now) {
  const recorded = recordedSpan(pair);
  const voidsShift = isLongNight(recorded, dateOf) || recorded.to - pair.clockIn.at > LATEST_CREDIBLE_SYNC_MS;
  const gaps = offlineEventsOf(pair).map(aheadOfSync);
  if (gaps.some((gap) => Math.abs(gap) > CLOCK_TOLERANCE_MS)) {
    const reason = gaps.some((gap) => gap > CLOCK_TOLERANCE_MS)
      ? 'Clocked offline, on a phone whose clock was ahead. Check these times.'
      : 'Clocked offline. These are the times on the phone.';
    return { span: phoneSpan(pair), voidsShift, reason };
  }
  if (recorded.to - now > CLOCK_TOLERANCE_MS) {
    return { span: recorded, voidsShift, reason: "The server's clock was set back. Check these times." };
  }
  return voidsShift ? { span: recorded, voidsShift, reason: 'An overnight shift of over 12 hours.' } : null;
}
