// The figures of a whole company's days. They are those of `readHours`, with two savings: people who work alike share
// one reckoning of their calendar, and someone who only ever clocked in and out needs no pairing of corrections.
import { addDays, daysBetween, eachDate } from '../common/dates.js';
import { groupBy } from '../common/lists.js';
import { termsOn } from '../company/rules/terms.js';
import { chunksOf } from '../database/rows.js';
import { dayOf, excuseDaysBeforeClocking, factsOn, readPlans } from './days.js';
import { listCorrectedPeople, pairUp, readPunchTimes, readShiftsOfMany } from './records.js';
import { toPlainPairs } from './rules/plainPairs.js';

const PERSON_DAYS_PER_BATCH = 2300;

/** A map from each person's id to their pairs, which may reach beyond the dates. */
async function readPairs(ctx, people, from, to) {
  const ids = people.map(({ id }) => id);
  const corrected = await listCorrectedPeople(ctx, ids, from, to);
  const uncorrected = ids.filter((id) => !corrected.has(id));
  const punches = await readPunchTimes(ctx, uncorrected, addDays(from, -1), to);
  const pairs = new Map(uncorrected.map((id, index) => [id, toPlainPairs(punches[index])]));
  const others = ids.filter((id) => !pairs.get(id));
  for (const [id, shifts] of await readShiftsOfMany(ctx, others, from, to))
    pairs.set(id, pairUp(ctx, shifts));
  return pairs;
}

/** Those of some people who may have a shift with no end on these dates, and so are worth a closer look. */
export async function filterUnended(ctx, people, from, to) {
  const pairs = await readPairs(ctx, people, from, to);
  return people.filter(({ id }) => pairs.get(id).some(({ worked }) => worked?.to === null));
}

/** Calendars of one company with the same key give the same work on these dates. */
function keyOf({ spells, terms, roster }, from) {
  const since = (date) => (date > from ? date : null);
  return JSON.stringify([
    spells.map(({ joinDate, endDate }) => [since(joinDate), endDate]),
    termsOn(terms, from),
    terms.filter((entry) => since(entry.from)),
    roster,
  ]);
}

/** As `readHours`, in under half the time. A day's pairs are too bare to describe or flag. */
export async function* readDayFigures(ctx, people, from, to) {
  const dates = eachDate(from, to);
  for (const batch of chunksOf(people, Math.ceil(PERSON_DAYS_PER_BATCH / (daysBetween(from, to) + 6)))) {
    const [pairs, plans] = await Promise.all([
      readPairs(ctx, batch, from, to),
      readPlans(ctx, batch, from, to),
    ]);
    const shared = new Map();
    const sheets = batch.map((person) => {
      const { calendar, leave } = plans.get(person.id);
      const key = keyOf(calendar, from);
      if (!shared.has(key))
        shared.set(
          key,
          dates.map((date) => factsOn({ calendar, leave: [] }, date)),
        );
      const pairsOn = groupBy(pairs.get(person.id), ({ date }) => date);
      const days = shared.get(key).map((facts, index) => {
        const taken = leave.find(({ date }) => date === dates[index]);
        return dayOf(ctx, taken ? { ...facts, leave: taken } : facts, pairsOn.get(dates[index]));
      });
      return { person, days };
    });
    await excuseDaysBeforeClocking(ctx, sheets);
    yield sheets;
    await ctx.pause();
  }
}
