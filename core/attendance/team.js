// What managers see of those who report to them, and admins of everyone. Each list is paged by person.
import { addDays, startOfWeek } from '../common/dates.js';
import { listApprovedLeaveOn, listHolidays } from '../leave/presence.js';
import { isWorking } from '../people/rules.js';
import { listVisibleEmployees } from '../people/visibility.js';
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
  if (!day.workday || day.holiday) return 'day_off';
  return day.leave ? 'on_leave' : 'not_in';
}

export async function listPresence(ctx, { date = ctx.today, ...query }) {
  const { items: people, nextCursor } = await listVisibleEmployees(ctx, query);
  const shiftsById = await readShiftsOfMany(ctx, idsOf(people), date, date);
  const holidays = await listHolidays(ctx, date, date);
  const away = await listApprovedLeaveOn(ctx, idsOf(people), date);

  const items = people.flatMap((person) => {
    const shifts = shiftsById.get(person.id);
    const leave = away.filter(({ employeeId }) => employeeId === person.id).map((day) => ({ ...day, date }));
    const pairs = excuseLateness(pairUp(ctx, shifts), { leave, holidays });
    const day = describeDay(ctx, person, date, pairs, { leave, holidays });
    if (day.pairs.length === 0 && !isOnStaff(person, date, date)) return [];
    const { standing, openShift } = describeClock(ctx, shifts, pairs);
    const atWork = date === ctx.today && standing !== 'out' ? openShift : null;
    const selfies = shifts.flatMap(({ clockIn }) => (clockIn?.day === date && clockIn.photoFileId) || []);
    return [{ ...nameOf(person), presence: presenceOf(day, atWork), openShift: atWork, selfies, ...day }];
  });
  return { items, nextCursor };
}

export async function listFlagged(ctx, { week = ctx.today, ...query }) {
  const from = startOfWeek(week);
  const to = addDays(from, 6);
  const { items: people, nextCursor } = await listVisibleEmployees(ctx, query);
  const shiftsById = await readShiftsOfMany(ctx, idsOf(people), from, to, { inFull: true });

  const items = [];
  for (const person of people) {
    for (const pair of await withLatenessExcused(ctx, person.id, pairUp(ctx, shiftsById.get(person.id)))) {
      const flagged = eventsOf(pair.shift)
        .map((event) => describeEvent(ctx, event, pair))
        .filter(({ flags }) => flags.length);
      items.push(...flagged.map((event) => ({ ...event, ...nameOf(person) })));
    }
  }
  return { items, nextCursor };
}
