import { HOUR_MS, MINUTE_MS } from '../../common/dates.js';
import { eventsOf, isEnded, lastClockedShift } from './shifts.js';

/** Two clocks that agree this closely tell the same time. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
export const DAYS_TO_SEND_PUNCHES = 31;
const CLOSING_WINDOW_MS = 16 * HOUR_MS;
const LONGEST_WITHIN_A_DATE_MS = 18 * HOUR_MS;

export const SEQUENCE_PROBLEMS = {
  already_clocked_in: 'Already clocked in',
  not_clocked_in: 'Not clocked in',
};

/** The device's clock, allowing for how far the app last found it to be from the server's. */
export const phoneTimeOf = ({ deviceTime, clockOffsetMs }) => Date.parse(deviceTime) + (clockOffsetMs ?? 0);

/**
 * Where a person stands, given their unclosed clock-in `{day, at, openUntil}`, if any. Its day ends at midnight
 * or, for a night shift, at `openUntil`. `overnight` is the window after that in which they may be still working or
 * may have forgotten, so either button is right.
 */
export function standingOf(unclosed, { now, today }) {
  if (!unclosed) return 'out';
  const { day, at, openUntil } = unclosed;
  if (openUntil ? now < openUntil : day >= today && now - at <= LONGEST_WITHIN_A_DATE_MS) return 'in';
  return now - at <= CLOSING_WINDOW_MS ? 'overnight' : 'out';
}

/** The code with which an event of this type is refused, or null. */
export function sequenceProblem(type, standing) {
  if (type === 'in') return standing === 'in' ? 'already_clocked_in' : null;
  return standing === 'out' ? 'not_clocked_in' : null;
}

export const unclosedClockIn = (shift) => (shift && !isEnded(shift) ? shift.clockIn : null);

/**
 * The moment at which a new event is recorded. Where the server's clock has been set back, time stands still at
 * the person's last event until it catches up. An event further ahead than a shift lasts is not waited for.
 */
export function recordingTime(shifts, now) {
  const recorded = shifts.flatMap(eventsOf).map(({ serverTime }) => Date.parse(serverTime));
  return Math.max(now, ...recorded.filter((moment) => moment - now <= CLOSING_WINDOW_MS));
}

function fitAt(shifts, type, at, dateOf) {
  const shift = lastClockedShift(shifts, at);
  if (shift?.clockOut?.at > at) return { problem: type === 'in' ? 'already_clocked_in' : 'not_clocked_in' };
  const today = dateOf(at, shift?.clockIn.timezone);
  const problem = sequenceProblem(type, standingOf(unclosedClockIn(shift), { now: at, today }));
  return { problem, at, closes: type === 'out' ? shift : null, lastDay: shift?.clockIn.day };
}

/**
 * Finds an event's place among the shifts around it, which for an offline event need not be the end.
 * Answers `{problem}`, or the moment `at` which it stands, how many are `tied` there, the shift that it `closes`,
 * and the `lastDay` on which a shift began before it.
 */
export function fitIntoSequence(shifts, { type, at }, dateOf) {
  const moments = shifts.flatMap(({ clockIn, clockOut }) => [clockIn?.at, clockOut?.at]);
  const exact = fitAt(shifts, type, at, dateOf);
  // A phone a little behind the server must not slip in before the event that it followed, or repeat it.
  const justAfter = moments.filter((moment) => moment > at && moment - at <= CLOCK_TOLERANCE_MS);
  const isExact = justAfter.length === 0 || (type === 'out' && !exact.problem);
  const fit = isExact ? exact : fitAt(shifts, type, Math.max(...justAfter), dateOf);
  return { ...fit, tied: moments.filter((moment) => moment === fit.at).length };
}
