// Who is away. Nothing here reads a leave type or a reason, so neither can reach a colleague.
import { sql } from 'kysely';
import { datesWithin, eachDate } from '../common/dates.js';
import { byText, groupBy } from '../common/lists.js';
import { workOn } from '../company/rules/calendar.js';
import { preparedForIds } from '../database/idLists.js';
import { pageOfList } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { readCalendar } from '../people/calendars.js';
import { blankEmployee } from '../people/records.js';
import { forScopes, requireScope, teamOf } from '../people/scopes.js';
import { searchableList } from '../people/search.js';
import { isSeen, viewerSlots } from '../people/visibility.js';
import { toRequest, withStatus } from './records.js';
import { countDays, HOLDING_STATUSES, overlapTest } from './rules/slots.js';

const NEAREST_NAMED = 5;

/** Leave that is not yet approved shows only to the person, their manager and admins. */
const shownWithin = (query, p, from = p.from, to = p.to) =>
  query
    .where('leaveRequests.endDate', '>=', from)
    .where('startDate', '<=', to)
    .where((where) => where('status', '<>', 'pending').or(isSeen(where, p)))
    .$call(withStatus(HOLDING_STATUSES));

// For a crowd, one range of the company's leave costs less than a search for each person. SQLite keeps the order of a
// cross join, and would otherwise start from the people.
const selectOfScope = forScopes((narrow, isCompanyWide) =>
  prepared((db, p) => {
    const tables = isCompanyWide
      ? db
          .selectFrom('leaveRequests')
          .crossJoin('employees')
          .where('leaveRequests.companyId', '=', p.companyId)
          .where('status', 'in', HOLDING_STATUSES)
      : db.selectFrom('employees').crossJoin('leaveRequests');
    return shownWithin(narrow(tables, p), p)
      .whereRef('leaveRequests.employeeId', '=', 'employees.id')
      .select(['employeeId', 'status', 'dates'])
      .$if(!isCompanyWide, (query) => query.select(['fullName', 'approverId']));
  }),
);

const selectOfPeople = preparedForIds((db, p, ids) =>
  shownWithin(db.selectFrom('employees'), p)
    .innerJoin('leaveRequests', 'employeeId', 'employees.id')
    .select(['employeeId', 'status', 'dates'])
    .where('employees.id', 'in', ids),
);

const countPeople = forScopes((narrow) =>
  preparedOne((db, p) => narrow(db.selectFrom('employees'), p).select(sql`count(*)`.as('count'))),
);

/** Pages of a scope's people, by name. The index of names would be read nearly whole to find a team. */
const listOfPeople = (filter) =>
  forScopes((narrow, isCompanyWide) => {
    const shape = (query, p) => filter(narrow(query, p), p).select(['employees.id', 'fullName']);
    if (isCompanyWide) return searchableList(shape);
    const selectAll = prepared((db, p) => shape(db.selectFrom('employees'), p).orderBy('employees.id'));
    return async (ctx, query) => pageOfList((await selectAll(ctx, query)).sort(byText('fullName')), query);
  });

const withLeave = (choose) => (query, p) =>
  query.where(({ exists, selectFrom }) =>
    exists(
      choose(selectFrom('leaveRequests').select('status').whereRef('employeeId', '=', 'employees.id'), p),
    ),
  );

const listEveryone = listOfPeople((query) => query);
const listAway = listOfPeople(withLeave(shownWithin));
// A request holds no days off, so its first and last dates do not say whether it holds one between them.
const listAwayOn = listOfPeople(
  withLeave((requests, p) => shownWithin(requests, p, p.awayOn, p.awayOn).where('dates', 'like', p.pattern)),
);

const datesOf = (rows, from, to) =>
  rows
    .map(toRequest)
    .flatMap(({ dates, status }) =>
      datesWithin(dates, from, to).map(({ date, part }) => ({ date, part, pending: status === 'pending' })),
    )
    .sort(byText('date'));

const byPerson = (rows) => groupBy(rows, ({ employeeId }) => employeeId);

/** A page of the grid's rows: `{employeeId, fullName, dates: [{date, part, pending}]}`. */
export async function pageOfAbsences(ctx, query) {
  const { from, to, awayOnly, awayOn, limit, cursor } = query;
  const slots = { from, to, ...viewerSlots(ctx.caller) };
  const list = (awayOn && listAwayOn) || (awayOnly ? listAway : listEveryone);
  const page = await list(ctx, await requireScope(ctx, query), {
    ...slots,
    awayOn,
    pattern: `%${awayOn}%`,
    limit,
    cursor,
  });
  const ids = page.items.map(({ id }) => id);
  const rowsOf = byPerson(await selectOfPeople(ctx, ids, slots));
  return {
    ...page,
    items: page.items.map(({ id, fullName }) => ({
      employeeId: id,
      fullName,
      dates: datesOf(rowsOf.get(id) ?? [], from, to),
    })),
  };
}

/** A team's grid marks the caller's own days off and holidays. A wider one marks those that its people share. */
function calendarOwnerOf(ctx, { scope = 'team', groupId }) {
  if (scope === 'team' || scope === 'reports') return ctx.caller;
  return { ...blankEmployee(ctx), terms: scope === 'region' ? [{ from: null, regionId: groupId }] : [] };
}

/** The grid's heading: whom it covers, and how many of them are `away` or have leave `pending` on each date. */
export async function countAbsences(ctx, query) {
  const { from, to } = query;
  const scope = await requireScope(ctx, query);
  const slots = { from, to, ...viewerSlots(ctx.caller) };
  const [{ count }, rows, calendar] = await Promise.all([
    countPeople(ctx, scope, slots),
    selectOfScope(ctx, scope, slots),
    readCalendar(ctx, calendarOwnerOf(ctx, query), from, to),
  ]);
  // A morning and an afternoon can be two requests of one person.
  const peopleOn = new Map(eachDate(from, to).map((date) => [date, { away: new Set(), pending: new Set() }]));
  for (const { employeeId, status, dates } of rows.map(toRequest)) {
    for (const { date } of dates)
      peopleOn.get(date)?.[status === 'pending' ? status : 'away'].add(employeeId);
  }
  const days = [...peopleOn].map(([date, { away, pending }]) => {
    const { shift, holiday } = workOn(calendar, date);
    return { date, away: away.size, pending: pending.size, dayOff: !shift, holiday: holiday?.name ?? null };
  });
  return { name: scope.name, peopleCount: count, days };
}

/**
 * How many of a person's team are away during a request, and the nearest few: their manager and their own reports,
 * and then the peers who share most of its days.
 */
export async function othersAwayDuring(ctx, employee, { startDate: from, endDate: to, dates }) {
  const rows = await selectOfScope(ctx, teamOf(employee), { from, to, ...viewerSlots(ctx.caller) });
  const coincides = overlapTest(dates);
  const others = [...byPerson(rows)]
    .map(([employeeId, own]) => ({
      employeeId,
      fullName: own[0].fullName,
      isPeer: employeeId !== employee.approverId && own[0].approverId !== employee.id,
      dates: datesOf(own, from, to).filter(coincides),
    }))
    .filter((other) => other.employeeId !== employee.id && other.dates.length > 0)
    .sort(byText('fullName'))
    .sort((one, other) => one.isPeer - other.isPeer || countDays(other.dates) - countDays(one.dates));
  return {
    managerId: employee.approverId,
    othersAwayCount: others.length,
    othersAway: others.slice(0, NEAREST_NAMED).map(({ isPeer, ...other }) => other),
  };
}
