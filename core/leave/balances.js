import { startOfMonth } from '../common/dates.js';
import { chunksOf } from '../database/rows.js';
import { readCalendar } from '../people/calendars.js';
import { readLedger, readLedgers } from './ledger.js';
import { listStaff, namedPerson, PEOPLE_PER_PAGE, requireTypeAmong } from './records.js';
import { balancesOf } from './rules/balance.js';
import { periodOn } from './rules/policy.js';
import { statementOf } from './rules/statement.js';
import { yearEndOf } from './rules/yearEnd.js';
import { typesSeenBy } from './typeViews.js';

/** The year that a query asks about, as `findPeriod` takes it. */
export const whenOf = (ctx, { asOf = ctx.today, year, yearOffset } = {}) => ({ asOf, year, yearOffset });

export async function readBalances(ctx, employee, query) {
  const when = whenOf(ctx, query);
  return balancesOf(await readLedger(ctx, employee, when), when);
}

/** `[{employee, balances}]` for any number of whole employee records. `query` is `{asOf?, year?}`. */
export async function readBalancesOf(ctx, employees, query) {
  const when = whenOf(ctx, query);
  const rows = [];
  for (const people of chunksOf(employees, PEOPLE_PER_PAGE)) {
    for (const { employee, ledger } of await readLedgers(ctx, people, { ...when, withoutLater: true }))
      rows.push({ employee, balances: balancesOf(ledger, when) });
    await ctx.pause();
  }
  return rows;
}

export async function readStatement(ctx, employee, query) {
  const when = whenOf(ctx, query);
  const ledger = await readLedger(ctx, employee, when);
  const statement = statementOf(ledger, requireTypeAmong(ledger.types, query.leaveTypeId), when);
  return Object.assign(statement, { employeeId: employee.id, employeeName: employee.fullName });
}

/** All that `assessRequest` needs for a request that starts on the date `since` or later, which `from` does. */
export async function readPlanner(ctx, employee, { from = ctx.today }) {
  const whole = await readLedger(ctx, employee, { asOf: from });
  const periods = whole.types.map((type) => periodOn(whole, type, from));
  const starts = periods
    .map((period) => (period.spell > 0 && period.joinDate > period.from ? period.joinDate : period.from))
    .sort();
  const [earliest] = [...starts, startOfMonth(from)].sort();
  const calendar = await readCalendar(ctx, employee, earliest);
  const { employeeId, addedOn, leavesOn, entitlements, credits, openings } = whole;
  const requests = whole.requests.filter(({ endDate, eventDate }) => eventDate || endDate >= earliest);
  return {
    employeeName: employee.fullName,
    since: starts.at(-1) ?? from,
    types: typesSeenBy(whole, earliest),
    ledger: { employeeId, addedOn, leavesOn, entitlements, requests, credits, openings },
    calendar: { ...calendar, ...whole.calendar },
  };
}

/** A page of the staff, each with what `describe(ledger, when)` says of them. */
export async function pageOfLedgers(ctx, { limit, cursor, search, ...query }, describe) {
  const when = whenOf(ctx, query);
  const { items, nextCursor } = await listStaff(ctx, { limit, cursor, search });
  const rows = await readLedgers(ctx, items, when);
  return {
    items: rows.map(({ employee, ledger }) => ({ ...namedPerson(employee), ...describe(ledger, when) })),
    nextCursor,
  };
}

export const readGrid = (ctx, query) =>
  pageOfLedgers(ctx, query, (ledger, when) => ({ balances: balancesOf(ledger, when) }));

export const readYearEnd = (ctx, query) =>
  pageOfLedgers(ctx, query, (ledger, when) => ({
    types: ledger.types.map((type) => yearEndOf(ledger, type, when)).filter(Boolean),
  }));
