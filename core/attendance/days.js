// People's days: what was scheduled beside what was worked. The timesheet, the team's day and exports all read these.
import { addDays, datesWithin, daysBetween, eachDate } from '../common/dates.js';
import { groupBy } from '../common/lists.js';
import { scheduleOn, workOn } from '../company/rules/calendar.js';
import { chunksOf } from '../database/rows.js';
import { readApprovedLeave } from '../leave/index.js';
import { readCalendars } from '../people/calendars.js';
import { localDate, localTime, momentAt } from '../runtime/zone.js';
import { scheduledSpan } from './dueTimes.js';
import { pairUp, readFirstClockedDays, readShiftsOfMany } from './records.js';
import { figuresOf, isUnattended } from './rules/days.js';
import { lateMinutesOf } from './rules/lateness.js';
import { isEnded } from './rules/shifts.js';

// A batch of people is sized to this, so that a long period holds up other requests no more than a short one.
const PERSON_DAYS_PER_BATCH = 1500;

const idsOf = (people) => people.map(({ id }) => id);

/** A map from each person's id to their `{calendar, leave}`, where `leave` is `[{date, am, pm}]`. */
export async function readPlans(ctx, people, from, to) {
  const [calendars, leave] = await Promise.all([
    readCalendars(ctx, people, from, to),
    readApprovedLeave(ctx, idsOf(people), from, to),
  ]);
  return new Map(people.map(({ id }) => [id, { calendar: calendars.get(id), leave: leave.get(id) }]));
}

export function factsOn({ calendar, leave }, date) {
  const work = workOn(calendar, date);
  return {
    work,
    leave: leave.find((day) => day.date === date) ?? null,
    span: work.shift?.end ? scheduledSpan(work) : null,
    hasEnds: !work.shift && scheduleOn(calendar, date).days.some((shift) => shift?.end),
  };
}

const withLateMinutes = (pair, { work, leave }) =>
  pair.lateArrival
    ? {
        ...pair,
        lateMinutes: lateMinutesOf(pair.lateArrival, {
          work,
          leave,
          dueAt: scheduledSpan(work)?.from ?? null,
        }),
      }
    : pair;

/** `[{person, pairs}]` with each pair's `lateMinutes`, for callers that show flags and no days. */
export async function withLatenessOfMany(ctx, entries) {
  const lateDatesOf = ({ pairs }) => pairs.filter(({ lateArrival }) => lateArrival).map(({ date }) => date);
  const late = entries.filter((entry) => lateDatesOf(entry).length > 0);
  if (late.length === 0) return entries;
  const dates = late.flatMap(lateDatesOf).sort();
  const plans = await readPlans(
    ctx,
    late.map(({ person }) => person),
    dates[0],
    dates.at(-1),
  );
  return entries.map(({ person, pairs }) => ({
    person,
    pairs: pairs.map((pair) =>
      pair.lateArrival ? withLateMinutes(pair, factsOn(plans.get(person.id), pair.date)) : pair,
    ),
  }));
}

export const withLateness = async (ctx, person, pairs) =>
  (await withLatenessOfMany(ctx, [{ person, pairs }]))[0].pairs;

export function dayOf(ctx, facts, pairsOfDay = []) {
  const { work, leave, span } = facts;
  const { date } = work;
  const pairs = pairsOfDay.map((pair) => withLateMinutes(pair, facts));
  const absent =
    isUnattended(facts, pairs) && ctx.now >= Math.max(span.to, momentAt(work.timezone, addDays(date, 1)));
  return Object.assign(figuresOf(facts, pairs), { date, absent, work, leave, pairs });
}

/** Nobody is absent before their first clock-in: they, or their company, were not using the clock yet. */
export async function excuseDaysBeforeClocking(ctx, sheets) {
  const absentees = sheets.filter(({ days }) => days.some(({ absent }) => absent));
  const firstDays = await readFirstClockedDays(ctx, idsOf(absentees.map(({ person }) => person)));
  for (const { person, days } of absentees) {
    const firstDay = firstDays.get(person.id);
    for (const day of days) day.absent &&= firstDay !== undefined && firstDay <= day.date;
  }
}

/** `[{person, days, shifts}]` for a page of people. `shifts` also has those of the day before. */
export async function readDays(ctx, people, from, to) {
  const [shiftsById, plans] = await Promise.all([
    readShiftsOfMany(ctx, idsOf(people), from, to),
    readPlans(ctx, people, from, to),
  ]);
  const dates = eachDate(from, to);
  const sheets = people.map((person) => {
    const shifts = shiftsById.get(person.id);
    const pairsOn = groupBy(datesWithin(pairUp(ctx, shifts), from, to), ({ date }) => date);
    const days = dates.map((date) => dayOf(ctx, factsOn(plans.get(person.id), date), pairsOn.get(date)));
    return { person, days, shifts };
  });
  await excuseDaysBeforeClocking(ctx, sheets);
  return sheets;
}

/**
 * The hours of any number of people, who must be whole employee records. It yields batches of `[{person, days}]` in
 * their order, holds one batch at a time, and lets other requests in between. There is a day for every date:
 *
 *   the FIGURES of rules/days.js, which `totalsOf` sums
 *   date, absent
 *   work    what `workOn` answers
 *   leave   `{am, pm}` or null
 *   pairs   the day's shifts, each with `missing` (its clock-out) and `shift.pending` or `pending` (its correction)
 */
export async function* readHours(ctx, people, from, to) {
  const batchSize = Math.ceil(PERSON_DAYS_PER_BATCH / (daysBetween(from, to) + 5));
  for (const batch of chunksOf(people, batchSize)) {
    yield await readDays(ctx, batch, from, to);
    await ctx.pause();
  }
}

/** The `employeeId`, `date` and start of each shift on these dates that has no clock-out, and no correction waiting. */
export async function listMissingClockOuts(ctx, people, from, to) {
  const shiftsById = await readShiftsOfMany(ctx, idsOf(people), from, to);
  return people.flatMap(({ id: employeeId }) =>
    datesWithin(pairUp(ctx, shiftsById.get(employeeId)), from, to)
      .filter(({ missing, shift }) => missing && !isEnded(shift))
      .map(({ date, shift, timezone, start }) => ({
        employeeId,
        date,
        inEventId: shift.id,
        inDate: localDate(timezone, start),
        inTime: localTime(timezone, start),
      })),
  );
}
