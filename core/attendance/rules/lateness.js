import { MINUTE_MS } from '../../common/dates.js';
import { CLOCK_TOLERANCE_MS } from './sequence.js';
import { predatesSchedules } from './shifts.js';
import { minutesIn } from './spans.js';

const REST_OF_SECOND_MS = 999;
const LATEST_ARRIVAL_MINUTES = 8 * 60;

const leewayOf = (graceMinutes) => graceMinutes * MINUTE_MS + REST_OF_SECOND_MS;

/** The last moment at which someone who is due at `dueAt` is on time. */
export const lateAfter = (dueAt, graceMinutes) => dueAt + leewayOf(graceMinutes);

/** When a pair says that its person arrived, and when the server heard so. `isClaim` if nobody has vouched for it. */
function arrivalOf(pair) {
  const { clockIn, approved, automatic } = pair.shift;
  const heardAt = Date.parse(clockIn?.serverTime ?? approved.createdAt);
  const at = pair.worked.from;
  if (approved || heardAt - at <= CLOCK_TOLERANCE_MS) return { pair, at, heardAt, isClaim: false };
  // Where the phone's time will never be approved, a sync during the shift is the first sure sign of the person.
  const isDisproved = pair.missing || automatic?.status === 'rejected';
  const isSeen = minutesIn({ from: at, to: heardAt }) < LATEST_ARRIVAL_MINUTES;
  if (isDisproved && isSeen) return { pair, at: heardAt, heardAt, isClaim: false };
  return { pair, at, heardAt: isDisproved ? Infinity : heardAt, isClaim: true };
}

/** A claimed time counts only if it came before every sure one, so that it can clear no flag. */
function firstArrival(pairs) {
  const arrivals = pairs.map(arrivalOf);
  const firstSure = Math.min(...arrivals.filter(({ isClaim }) => !isClaim).map(({ heardAt }) => heardAt));
  return arrivals
    .filter(({ isClaim, heardAt }) => !isClaim || heardAt <= firstSure)
    .reduce((first, next) => (next.at < first.at ? next : first));
}

/**
 * `{pair, at, due}` if a day's first arrival was late by the start and grace that held when it was recorded. The
 * pairs are the day's worked ones.
 */
export function findLateArrival(pairs) {
  const { pair, at } = firstArrival(pairs);
  const due = pair.shift.clockIn?.day === pair.date ? pair.shift.clockIn : pair.shift.approved;
  return due.lateAfter !== null && at > due.lateAfter ? { pair, at, due } : null;
}

/**
 * The minutes of a late arrival. Leave, a holiday or a later start that was entered afterwards excuses it, but
 * nothing entered afterwards makes anyone late. `dueAt` is the start of `work.shift`, or null.
 */
export function lateMinutesOf({ at, due }, { work, leave, dueAt }) {
  const isOff = work.partOff && work.part !== 'am';
  if (isOff || leave?.[work.part === 'pm' ? 'pm' : 'am']) return 0;
  // Start times had no dates then, so the calendar may not know the one that held.
  if (predatesSchedules(due)) {
    return Math.max(1, minutesIn({ from: Math.min(dueAt ?? Infinity, due.lateAfter), to: at }));
  }
  if (dueAt === null || at <= lateAfter(dueAt, due.graceMinutes)) return 0;
  return Math.max(
    1,
    minutesIn({ from: Math.max(dueAt, due.lateAfter - leewayOf(due.graceMinutes)), to: at }),
  );
}
