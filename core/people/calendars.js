// Reads what company/rules/calendar.js works on. The people must be whole employee records.
import { dateAtOffset, DAY_MS, monthOf } from '../common/dates.js';
import { groupBy } from '../common/lists.js';
import { termsDateAt } from '../company/clock.js';
import { regions, schedules } from '../company/groups.js';
import { listHolidays } from '../company/holidays.js';
import { ownHolidays, timezoneOn } from '../company/rules/calendar.js';
import { termsOn, valuesWithin } from '../company/rules/terms.js';
import { preparedForIds } from '../database/idLists.js';
import { localDate } from '../runtime/zone.js';
import { NO_TERMS, spellsOf } from './rules.js';

const selectRosters = preparedForIds((db, p, ids) =>
  db
    .selectFrom('rosterMonths')
    .select(['employeeId', 'month', 'content'])
    .where('employeeId', 'in', ids)
    .where('month', '>=', p.from)
    .where('month', '<=', p.to),
);

/** A map from each person's id to their roster for the months of these dates. */
export async function readRosters(ctx, employeeIds, from, to) {
  const rows = await selectRosters(ctx, employeeIds, { from: monthOf(from), to: monthOf(to) });
  const rowsOf = groupBy(rows, ({ employeeId }) => employeeId);
  const toEntry = ({ month, content }) => [month, JSON.parse(content)];
  return new Map(employeeIds.map((id) => [id, Object.fromEntries(rowsOf.get(id)?.map(toEntry) ?? [])]));
}

const namedBy = (people, field, from, to) =>
  people.flatMap(({ terms }) => valuesWithin(terms, field, from, to));

/**
 * A map from each person's id to their calendar, which is good for the dates `from` to `to` and no others. Without
 * them it is good for any. It takes two queries, and one for each region and schedule that the dates touch.
 */
export async function readCalendars(ctx, people, from = '0', to = '9') {
  const ids = people.map(({ id }) => id);
  const [holidays, rosters, regionTerms, scheduleTerms] = await Promise.all([
    listHolidays(ctx, from, to),
    readRosters(ctx, ids, from, to),
    regions.readTerms(ctx, namedBy(people, 'regionId', from, to)),
    schedules.readTerms(ctx, namedBy(people, 'scheduleId', from, to)),
  ]);
  const calendarOf = (person) => ({
    spells: spellsOf(person),
    terms: person.terms,
    company: ctx.company.terms,
    regions: regionTerms,
    schedules: scheduleTerms,
    holidays: ownHolidays(holidays, person.terms),
    roster: rosters.get(person.id),
  });
  return new Map(people.map((person) => [person.id, calendarOf(person)]));
}

export const readCalendar = async (ctx, employee, from, to) =>
  (await readCalendars(ctx, [employee], from, to)).get(employee.id);

/**
 * The people with the terms that hold at a moment: `regionId`, `departmentId`, `scheduleId`, `workdays`, `workStart`,
 * their `timezone`, and the `termsDate` whose terms those are. It reads only the regions that they are in.
 */
export async function withTermsAt(ctx, people, ms = ctx.now, company = ctx.company) {
  const regionIds = namedBy(people, 'regionId', dateAtOffset(ms - DAY_MS, 0), dateAtOffset(ms + DAY_MS, 0));
  const regionTerms = await regions.readTerms(ctx, regionIds);
  return people.map((person) => {
    const calendar = { terms: person.terms, company: company.terms, regions: regionTerms };
    const termsDate = termsDateAt((date) => timezoneOn(calendar, date), ms);
    const timezone = timezoneOn(calendar, termsDate);
    return { ...person, ...NO_TERMS, ...termsOn(person.terms, termsDate), timezone, termsDate };
  });
}

/** An employee as the API answers them. `ctx.caller` is one already. */
export const withPresentTerms = async (ctx, employee, company = ctx.company) =>
  (await withTermsAt(ctx, [employee], ctx.now, company))[0];

/** The zone of a person's clock at a moment. */
export const readTimezone = async (ctx, employee, ms = ctx.now) =>
  (await withTermsAt(ctx, [employee], ms))[0].timezone;

/** Today on a person's own clock. For the caller it is `ctx.today`. */
export const readToday = async (ctx, employee) => localDate(await readTimezone(ctx, employee), ctx.now);
