// What managers see of those who report to them, and admins of everyone. Each list is paged by person.
import { addDays, datesWithin, startOfWeek } from '../common/dates.js';
import { groupBy } from '../common/lists.js';
import { listApprovedLeaveOn } from '../leave/index.js';
import { readCalendars, withTermsAt } from '../people/calendars.js';
import { isWorking } from '../people/rules.js';
import { listVisibleEmployees } from '../people/visibility.js';
import { localDate } from '../runtime/zone.js';
import { describeClock, describeEvent } from './descriptions.js';
import { excuseLateness, pairUp, readShiftsOfMany, withLatenessExcused } from './records.js';
import { eventsOf } from './rules/shifts.js';
import { describeDay } from './timesheet.js';

export const isOnStaff = (person, from, to) =>
  isWorking(person) && (person.joinDate ?? to) <= to && (person.endDate ?? from) >= from;

const idsOf = (people) => people.map(({ id }) => id);
const nameOf = ({ id, fullName, employeeNumber }) => ({ employeeId: id, fullName, employeeNumber });

function presenceOf(day, openShift) {
  if (openShift) return 'in';
  if (day.pairs.length > 0) return 'out';
  if (!day.shift) return 'day_off';
  return day.leave ? 'on_leave' : 'not_in';
}

async function readPresence(ctx, people, date) {
  const [shiftsById, calendars, away] = await Promise.all([
    readShiftsOfMany(ctx, idsOf(people), date, date),
    readCalendars(ctx, people, date, date),
    listApprovedLeaveOn(ctx, idsOf(people), date),
  ]);
  return people.flatMap((person) => {
    const shifts = shiftsById.get(person.id);
    const leave = away.filter(({ employeeId }) => employeeId === person.id).map((day) => ({ ...day, date }));
    const daysOff = { leave, calendar: calendars.get(person.id) };
    const pairs = pairUp(ctx, shifts);
    const day = describeDay(date, excuseLateness(datesWithin(pairs, date, date), daysOff), daysOff);
    if (day.pairs.length === 0 && !isOnStaff(person, date, date)) return [];
    const { today, standing, openShift } = describeClock(
      { now: ctx.now, timezone: person.timezone },
      shifts,
      pairs,
    );
    const atWork = date === today && standing !== 'out' ? openShift : null;
    const selfies = shifts.flatMap(({ clockIn }) => (clockIn?.day === date && clockIn.photoFileId) || []);
    return [{ ...nameOf(person), presence: presenceOf(day, atWork), openShift: atWork, selfies, ...day }];
  });
}

/** Without a date, each person is shown on their own today. */
export async function listPresence(ctx, { date, ...query }) {
  const { items, nextCursor } = await listVisibleEmployees(ctx, query);
  const people = await withTermsAt(ctx, items);
  const rows = new Map();
  for (const [day, onDay] of groupBy(people, ({ timezone }) => date ?? localDate(timezone, ctx.now))) {
    for (const row of await readPresence(ctx, onDay, day)) rows.set(row.employeeId, row);
  }
  return { items: people.flatMap(({ id }) => rows.get(id) ?? []), nextCursor };
}

export async function listFlagged(ctx, { week = ctx.today, ...query }) {
  const from = startOfWeek(week);
  const to = addDays(from, 6);
  const { items: people, nextCursor } = await listVisibleEmployees(ctx, query);
  const shiftsById = await readShiftsOfMany(ctx, idsOf(people), from, to, { inFull: true });

  const items = [];
  for (const person of people) {
    for (const pair of await withLatenessExcused(ctx, person, pairUp(ctx, shiftsById.get(person.id)))) {
      const flagged = eventsOf(pair.shift)
        .map((event) => describeEvent(event, pair))
        .filter(({ flags }) => flags.length);
      items.push(...flagged.map((event) => ({ ...event, ...nameOf(person) })));
    }
  }
  return { items, nextCursor };
}
