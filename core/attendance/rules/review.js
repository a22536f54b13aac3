import { DAY_MS } from '../../common/dates.js';
import { CLOCK_TOLERANCE_MS, phoneTimeOf } from './sequence.js';
import { minutesIn } from './spans.js';

export const LONGEST_CORRECTION_MINUTES = 24 * 60;
const LONGEST_UNREVIEWED_MINUTES = 12 * 60;
// People come a little early and leave a little late, also for a shift of 12 hours.
const HANDOVER_MINUTES = 60;

/** No shift counts time further than this from its own day, so a reader need look no further for overlaps. */
export const SHIFT_REACH_DAYS = 2;

/** From when the server received one event to when it received the other, unless another start was approved. */
export const recordedSpan = ({ clockIn, clockOut, approved }) => ({
  from: Date.parse(approved?.inAt ?? clockIn.serverTime),
  to: Date.parse(clockOut.serverTime),
});

export const isOvernight = ({ from, to }, dateOf) => dateOf(from) !== dateOf(to);

/** Whether a span is too long to count unreviewed, on a day whose shift is scheduled for so many minutes. */
export const isTooLong = (span, scheduledMinutes = 0) =>
  minutesIn(span) >
  (scheduledMinutes >= LONGEST_UNREVIEWED_MINUTES
    ? scheduledMinutes + HANDOVER_MINUTES
    : LONGEST_UNREVIEWED_MINUTES);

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

/** An approved start takes the place of the clock-in, and of any doubt about it. */
const eventsToJudge = ({ clockIn, clockOut, approved }) => ({
  clockIn: approved ? { at: Date.parse(approved.inAt), serverTime: approved.inAt } : clockIn,
  clockOut,
});

/** The `{span, reason}` that a shift sends to the manager by itself, or null where its recorded times simply count. */
export function reviewFor(shift, { now, scheduledMinutes }) {
  const pair = eventsToJudge(shift);
  const gaps = offlineEventsOf(pair).map(aheadOfSync);
  if (gaps.some((gap) => Math.abs(gap) > CLOCK_TOLERANCE_MS)) {
    const reason = gaps.some((gap) => gap > CLOCK_TOLERANCE_MS)
      ? 'Clocked offline, on a phone whose clock was ahead. Check these times.'
      : 'Clocked offline. These are the times on the phone.';
    return { span: phoneSpan(pair), reason };
  }
  const span = recordedSpan(pair);
  if (span.to - now > CLOCK_TOLERANCE_MS)
    return { span, reason: "The server's clock was set back. Check these times." };
  if (pair.clockIn.withoutPosition) return { span, reason: 'Clocked in where no position could be found.' };
  return isTooLong(span, scheduledMinutes) ? { span, reason: 'A shift of over 12 hours.' } : null;
}
