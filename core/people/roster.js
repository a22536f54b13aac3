import { addDays, eachDate, monthOf, startOfWeek } from '../common/dates.js';
import { forbidden } from '../common/errors.js';
import { groupBy } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { announceChangedDates } from '../company/changedDays.js';
import { workOn } from '../company/rules/calendar.js';
import { changeMonth } from '../company/rules/roster.js';
import { toShift } from '../company/rules/shifts.js';
import { prepared } from '../database/prepared.js';
import { readCalendar, readCalendars, readRosters } from './calendars.js';
import { listEmployees } from './lists.js';
import { isWorking } from './rules.js';
import { listVisibleEmployees, requireVisibleEmployee } from './visibility.js';

const COMING_DAYS = 14;

const saveMonth = prepared((db, p) =>
  db
    .insertInto('rosterMonths')
    .values({ employeeId: p.employeeId, month: p.month, content: p.content })
    .onConflict((clash) => clash.columns(['employeeId', 'month']).doUpdateSet({ content: p.content })),
);

async function storeEntries(ctx, employeeId, entries) {
  const dates = entries.map(({ date }) => date).sort();
  const roster = (await readRosters(ctx, [employeeId], dates[0], dates.at(-1))).get(employeeId);
  for (const [month, ofMonth] of groupBy(entries, ({ date }) => monthOf(date))) {
    await saveMonth(ctx, { employeeId, month, content: changeMonth(roster[month], ofMonth) });
  }
  await announceChangedDates(ctx, employeeId, dates);
  ctx.audit({ subjectId: employeeId, recordId: employeeId, details: { from: dates[0], to: dates.at(-1) } });
}

/** An entry with `reset` has no shift, and so gives its date back to the schedule. */
export async function setRoster(ctx, body) {
  const entries = body.entries.map(({ employeeId, date, shift }) => ({
    employeeId,
    date,
    shift: toShift(shift),
  }));
  for (const [employeeId, own] of groupBy(entries, (entry) => entry.employeeId)) {
    if (employeeId === ctx.caller.id && !can(ctx.caller, 'admin'))
      throw forbidden('Your own shifts are set by your manager or an admin.');
    await requireVisibleEmployee(ctx, employeeId);
    await storeEntries(ctx, employeeId, own);
    await ctx.pause();
  }
  return { entries };
}

const daysOf = (calendar, from, to) => eachDate(from, to).map((date) => workOn(calendar, date));

/** A week of the caller's people, paged by person. An admin's are everyone, so only they can narrow them. */
export async function readRosterWeek(ctx, { week = ctx.today, ...query }) {
  const from = startOfWeek(week);
  const to = addDays(from, 6);
  const { items: people, nextCursor } = await (can(ctx.caller, 'admin')
    ? listEmployees(ctx, { ...query, status: 'current', order: 'name' })
    : listVisibleEmployees(ctx, query));
  const calendars = await readCalendars(ctx, people.filter(isWorking), from, to);
  const items = people
    .filter(isWorking)
    .map(({ id, fullName, employeeNumber }) => ({
      employeeId: id,
      fullName,
      employeeNumber,
      days: daysOf(calendars.get(id), from, to),
    }))
    .filter(({ days }) => days.some(({ employed }) => employed));
  return { items, nextCursor };
}

export async function listComingDays(ctx) {
  const to = addDays(ctx.today, COMING_DAYS - 1);
  return daysOf(await readCalendar(ctx, ctx.caller, ctx.today, to), ctx.today, to);
}
