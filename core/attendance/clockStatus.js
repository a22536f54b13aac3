// Where a person stands now.
import { toInstant } from '../common/dates.js';
import { companyTime } from '../company/records.js';
import { workOn } from '../company/rules/calendar.js';
import { readCalendar } from '../people/calendars.js';
import { localDate, localTime } from '../runtime/zone.js';
import { listOwnSites } from './ownSites.js';
import { pairUp, readShifts } from './records.js';
import { mayOweBreak, workedOn } from './rules/days.js';
import { standingOf, unclosedClockIn } from './rules/sequence.js';
import { lastClockedShift, workedSpan } from './rules/shifts.js';

/** `{standing, openShift}`, from the shifts around today. An open shift whose standing is `out` was forgotten. */
export function describeStanding(now, shifts) {
  const shift = lastClockedShift(shifts);
  const clockIn = unclosedClockIn(shift);
  if (!clockIn) return { standing: 'out', openShift: null };
  const { id, day, openUntil, timezone, siteId, siteName } = clockIn;
  const { from } = workedSpan(shift);
  return {
    standing: standingOf(clockIn, { now, today: localDate(timezone, now) }),
    openShift: {
      inEventId: id,
      day,
      inAt: toInstant(from),
      inDate: localDate(timezone, from),
      inTime: localTime(timezone, from),
      openUntil: openUntil && toInstant(openUntil),
      siteName: siteId ? siteName : null,
    },
  };
}

const shownSpan = ({ settled, proposed, worked }) => settled ?? proposed ?? worked;

/** The day of the latest shift while that runs or if it ended today, so that a night's work shows in the morning. */
function dayToShow({ today }, pairs, standing) {
  const last = pairs.at(-1);
  if (!last) return today;
  const { to } = shownSpan(last);
  const isRecent = to === null ? standing !== 'out' : localDate(last.timezone, to) === today;
  return isRecent ? last.date : today;
}

/** The caller's standing, and the hours of the `day` that they are working or have just worked. */
export async function describeClock(ctx, shifts, allPairs) {
  const { standing, openShift } = describeStanding(ctx.now, shifts);
  const kept = allPairs.filter(({ removed, proposed }) => !removed || proposed);
  const day = dayToShow(ctx, kept, standing);
  const pairs = kept.filter(({ date }) => date === day);
  const work = mayOweBreak(pairs) ? workOn(await readCalendar(ctx, ctx.caller, day, day), day) : {};
  const lastEnded = pairs.findLast((pair) => shownSpan(pair).to);
  const timeOf = (pair, end) => (pair ? localTime(pair.timezone, shownSpan(pair)[end]) : null);
  return {
    asOf: ctx.instant,
    today: ctx.today,
    day,
    standing,
    openShift,
    firstInTime: timeOf(pairs[0], 'from'),
    lastOutTime: timeOf(lastEnded, 'to'),
    ...workedOn(work, pairs),
  };
}

export async function readClock(ctx) {
  const shifts = await readShifts(ctx, ctx.caller.id, ctx.today);
  return describeClock(ctx, shifts, pairUp(ctx, shifts));
}

/** All that the app needs to clock by, with or without a connection. */
export async function readClockStatus(ctx) {
  const { showServerTime, selfieRequired } = ctx.company;
  const { utcOffsetMinutes } = companyTime(ctx);
  const [clock, sites] = await Promise.all([readClock(ctx), listOwnSites(ctx)]);
  return { clock, sites, showServerTime, selfieRequired, utcOffsetMinutes };
}
