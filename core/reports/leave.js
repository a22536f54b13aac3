// The entries and records of the two leave reports.
import { filterVisibleIds, stepsFor } from '../approvals/index.js';
import { groupBy } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { spellOn } from '../company/rules/calendar.js';
import { listLeaveTaken, listLeaveTypes, readBalancesOf, requireTypeAmong } from '../leave/index.js';
import { hasFigures, isAllowance } from '../leave/rules/balance.js';
import { total, totalDays } from '../leave/rules/days.js';
import { LEAVE_FLOW } from '../leave/rules/flow.js';
import { spellsOf } from '../people/rules.js';

const WITHHELD_TYPE = { id: null, name: 'Type not shown' };

async function readTypes(ctx, { leaveTypeId }) {
  const types = await listLeaveTypes(ctx);
  if (leaveTypeId) requireTypeAmong(types, leaveTypeId);
  return types;
}

const isChosen = ({ leaveTypeId }, type) => !leaveTypeId || type.id === leaveTypeId;

/** A manager knows that a report was away, but not why unless the request reached them. */
async function readTaken(ctx, people, query) {
  const types = new Map((await readTypes(ctx, query)).map((type) => [type.id, type]));
  const byId = new Map(people.map((person) => [person.id, person]));
  const taken = await listLeaveTaken(ctx, [...byId.keys()], query.from, query.to);
  const reached = can(ctx.caller, 'admin')
    ? null
    : await filterVisibleIds(
        ctx,
        taken.map(({ requestId }) => requestId),
      );
  return taken
    .map(({ employeeId, leaveTypeId, requestId, date, days }) => ({
      person: byId.get(employeeId),
      date,
      leaveType: reached?.has(requestId) === false ? WITHHELD_TYPE : types.get(leaveTypeId),
      requestId,
      days,
    }))
    .filter(({ leaveType }) => isChosen(query, leaveType));
}

/** Each request, with only those of its days that are among the entries. */
const toRequests = (entries) =>
  [...groupBy(entries, ({ requestId }) => requestId)].map(([requestId, days]) => ({
    requestId: days[0].leaveType.id && requestId,
    employeeName: days[0].person.fullName,
    leaveTypeName: days[0].leaveType.name,
    date: days[0].date,
    endDate: days.at(-1).date,
    days: totalDays(days),
  }));

export const leaveTaken = { readEntries: readTaken, toRecords: (_, entries) => toRequests(entries) };

/** A manager is shown a balance with each request that they decide, and so sees those of the types that come to them. */
async function listTypesWithBalances(ctx, query) {
  const types = [];
  for (const type of (await readTypes(ctx, query)).filter((one) => isChosen(query, one))) {
    const isShown =
      can(ctx.caller, 'admin') ||
      (await stepsFor(ctx, LEAVE_FLOW, type.id)).some(
        ({ approverRule, above }) => approverRule === 'direct_manager' && above === undefined,
      );
    if (isShown) types.push(type);
  }
  return types;
}

async function readEarned(ctx, people, query) {
  const { to: date } = query;
  const types = new Map((await listTypesWithBalances(ctx, query)).map((type) => [type.id, type]));
  const employed = people.filter((person) => spellOn(spellsOf(person), date));
  return (await readBalancesOf(ctx, employed, { asOf: date })).flatMap(({ employee: person, balances }) =>
    balances
      .filter((balance) => types.has(balance.leaveTypeId) && balance.accrued !== null && hasFigures(balance))
      .filter((balance) => query.leaveTypeId || !isAllowance(balance))
      .map(({ leaveTypeId, year, from, earned, carried, expired, accrued }) => ({
        person,
        date,
        leaveType: types.get(leaveTypeId),
        year,
        yearStart: from,
        earned,
        carried,
        expired,
        taken: total(earned, carried, -expired, -accrued),
        accrued,
      })),
  );
}

/** The requests behind a balance, and then one line for whatever else was taken from it. */
async function readSpendings(ctx, [entry]) {
  if (!entry) return [];
  const { person, leaveType, yearStart, date, taken } = entry;
  const { joinDate } = spellOn(spellsOf(person), date);
  const period = { from: joinDate > yearStart ? joinDate : yearStart, to: date };
  const requests = toRequests(await readTaken(ctx, [person], { ...period, leaveTypeId: leaveType.id }));
  const days = total(taken, -totalDays(requests));
  const rest = { requestId: null, leaveTypeName: 'Other leave', date: period.from, endDate: date, days };
  return days === 0 ? requests : [...requests, { ...rest, employeeName: person.fullName }];
}

export const leaveEarned = { readEntries: readEarned, toRecords: readSpendings };
