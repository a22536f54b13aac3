// What managers see of those who report to them, and admins of everyone. Each list is paged by person.
import { addDays, startOfWeek } from '../common/dates.js';
import { distinct, groupBy } from '../common/lists.js';
import { termOn } from '../company/rules/terms.js';
import { withTermsAt } from '../people/calendars.js';
import { isWorking } from '../people/rules.js';
import { listVisibleEmployees } from '../people/visibility.js';
import { localDate } from '../runtime/zone.js';
import { describeStanding } from './clockStatus.js';
import { readDays, withLatenessOfMany } from './days.js';
import { describeDay, describeEvent } from './descriptions.js';
import { pairUp, readShiftsInFull } from './records.js';
import { isUnplannedOvernight } from './rules/flags.js';
import { eventsOf } from './rules/shifts.js';

export const isOnStaff = (person, from, to) =>
  isWorking(person) && (person.joinDate ?? to) <= to && (person.endDate ?? from) >= from;

const idsOf = (people) => people.map(({ id }) => id);
const nameOf = ({ id, fullName, employeeNumber }) => ({ employeeId: id, fullName, employeeNumber });

function presenceOf(day, isAtWork) {
  if (isAtWork || day.pairs.some(({ status }) => status === 'open')) return 'in';
  if (day.flags.includes('absent')) return 'not_in';
  if (day.pairs.some(({ status }) => status !== 'voided')) return 'out';
  if (!day.shift) return 'day_off';
  return day.leave ? 'on_leave' : 'not_in';
}

async function readPresence(ctx, people, date) {
  return (await readDays(ctx, people, date, date)).flatMap(({ person, days: [ownDay], shifts }) => {
    if (ownDay.pairs.length === 0 && !ownDay.absent && !isOnStaff(person, date, date)) return [];
    const day = describeDay(ownDay);
    const { standing, openShift } = describeStanding(ctx.now, shifts);
    const isAtWork = standing !== 'out' && date === localDate(ownDay.work.timezone, ctx.now);
    const clockIns = ownDay.pairs.flatMap(({ shift }) => shift.clockIn ?? []);
    return Object.assign(day, nameOf(person), {
      presence: presenceOf(day, isAtWork),
      openShift: isAtWork ? openShift : null,
      selfies: clockIns.flatMap(({ photoFileId }) => photoFileId ?? []),
      departmentId: termOn(person.terms, 'departmentId', date),
      siteIds: person.siteIds,
      clockedSiteIds: distinct(clockIns.flatMap(({ siteId }) => siteId ?? [])),
    });
  });
}

/** Without a date, each person is shown on their own today. */
export async function listPresence(ctx, { date, ...query }) {
  const { items, nextCursor } = await listVisibleEmployees(ctx, query);
  if (date) return { items: await readPresence(ctx, items, date), nextCursor };
  const people = await withTermsAt(ctx, items);
  const rows = new Map();
  for (const [today, onDay] of groupBy(people, ({ timezone }) => localDate(timezone, ctx.now))) {
    for (const row of await readPresence(ctx, onDay, today)) rows.set(row.employeeId, row);
  }
  return { items: people.flatMap(({ id }) => rows.get(id) ?? []), nextCursor };
}

export async function listFlagged(ctx, { week = ctx.today, ...query }) {
  const from = startOfWeek(week);
  const to = addDays(from, 6);
  const { items: people, nextCursor } = await listVisibleEmployees(ctx, query);
  const shiftsById = await readShiftsInFull(ctx, idsOf(people), from, to);

  const entries = people.map((person) => ({ person, pairs: pairUp(ctx, shiftsById.get(person.id)) }));
  const items = [];
  for (const { person, pairs } of await withLatenessOfMany(ctx, entries)) {
    for (const pair of pairs) {
      const overnight = isUnplannedOvernight(pair);
      const flagged = eventsOf(pair.shift)
        .map((event) => describeEvent(event, { ...pair, overnight }))
        .filter(({ flags }) => flags.length);
      items.push(...flagged.map((event) => ({ ...event, ...nameOf(person) })));
    }
  }
  return { items, nextCursor };
}
