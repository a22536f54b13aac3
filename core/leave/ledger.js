// Reads the ledgers of rules/ledger.js: one person's by prepared queries, or a page of the staff's.
import { groupBy } from '../common/lists.js';
import { schedules } from '../company/groups.js';
import { valuesWithin } from '../company/rules/terms.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { spellsOf } from '../people/rules.js';
import { localDate } from '../runtime/zone.js';
import { ENTITLEMENT_COLUMNS, listLeaveTypes, toEntitlement, toRequest, withStatus } from './records.js';
import { inferOpening, openingOf, periodBefore } from './rules/openings.js';
import { findPeriod } from './rules/policy.js';
import { monthsAfter } from './rules/service.js';
import { HOLDING_STATUSES } from './rules/slots.js';

const [BEFORE_ANY_DATE, AFTER_ANY_DATE] = ['0', '9'];

/** Makes `(ctx, employeeIds, since)`, which answers a function from a person's id to their records. */
function readerOf(build, toRecord = (row) => row) {
  const ofOne = prepared((db, p) => build(db, p).where('employeeId', '=', p.employeeId));
  return async (ctx, employeeIds, since) => {
    if (employeeIds.length === 1) {
      const records = (await ofOne(ctx, { employeeId: employeeIds[0], since })).map(toRecord);
      return () => records;
    }
    const rows = await forIds(ctx, employeeIds, (ids) =>
      build(ctx.db, { since }).select('employeeId').where('employeeId', 'in', ids),
    );
    const byPerson = groupBy(rows.map(toRecord), ({ employeeId }) => employeeId);
    return (id) => byPerson.get(id) ?? [];
  };
}

const holdingRequests = (db) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'leaveTypeId', 'status', 'startDate', 'endDate', 'eventDate', 'dates'])
    .$call(withStatus(HOLDING_STATUSES));

const readEntitlements = readerOf(
  (db) => db.selectFrom('leaveEntitlements').select(['leaveTypeId', 'year', ...ENTITLEMENT_COLUMNS]),
  toEntitlement,
);

const readRequests = readerOf((db, p) => holdingRequests(db).where('endDate', '>=', p.since), toRequest);

const readEarlierEvents = readerOf(
  (db, p) => holdingRequests(db).where('eventDate', 'is not', null).where('endDate', '<', p.since),
  toRequest,
);

const readCredits = readerOf((db, p) =>
  db
    .selectFrom('leaveCredits')
    .select(['id', 'leaveTypeId', 'workedOn', 'expiresOn', 'days'])
    .where('expiresOn', '>=', p.since)
    .where('status', '=', 'approved'),
);

const everHas = (types, test) => types.some((type) => test(type) || type.earlierTerms.some(test));

async function readSince(ctx, ledgers, since) {
  const [{ types }] = ledgers;
  const ids = ledgers.map(({ employeeId }) => employeeId);
  // A month of service that ends in a year is earned at the rate of its first day, which can be before the year.
  const ratesSince = since === BEFORE_ANY_DATE ? since : monthsAfter(since, -2);
  const [entitlementsOf, requestsOf, earlierEventsOf, creditsOf, scheduleTerms] = await Promise.all([
    readEntitlements(ctx, ids, since),
    readRequests(ctx, ids, since),
    everHas(types, ({ earning }) => earning === 'per_event') ? readEarlierEvents(ctx, ids, since) : () => [],
    readCredits(ctx, ids, since),
    schedules.readTerms(
      ctx,
      ledgers.flatMap(({ calendar }) =>
        valuesWithin(calendar.terms, 'scheduleId', ratesSince, AFTER_ANY_DATE),
      ),
    ),
  ]);
  return ledgers.map(({ employeeId, addedOn, calendar: { spells, terms, company } }) => ({
    employeeId,
    addedOn,
    types,
    calendar: { spells, terms, company, schedules: scheduleTerms },
    entitlements: entitlementsOf(employeeId),
    requests: earlierEventsOf(employeeId).concat(requestsOf(employeeId)),
    credits: creditsOf(employeeId),
    openings: {},
  }));
}

/** The part of a ledger that is known before any record is read. It is enough to find periods. */
const outlineOf = ({ company }, employee, types) => ({
  employeeId: employee.id,
  addedOn: employee.joinDate ? null : localDate(company.timezone, Date.parse(employee.createdAt)),
  types,
  calendar: { spells: spellsOf(employee), terms: employee.terms, company: company.terms },
});

const withOpenings = (ledger, periods, find) => ({
  ...ledger,
  openings: Object.fromEntries(
    periods.map(({ period, before }) => [period.type.id, find(ledger, period, before)]),
  ),
});

/** Reads the year before each period too, and someone's whole history only if that leaves their carried days open. */
async function readRecent(ctx, outlines, when) {
  const periodsOf = outlines.map((outline) =>
    outline.types.map((type) => {
      const period = findPeriod(outline, type, when);
      return { period, before: periodBefore(outline, period) };
    }),
  );
  const [since] = periodsOf.flatMap((periods) => periods.map(({ before }) => before.from)).sort();
  const ledgers = (await readSince(ctx, outlines, since)).map((ledger, index) =>
    withOpenings(ledger, periodsOf[index], inferOpening),
  );
  const open = [...ledgers.keys()].filter((index) =>
    Object.values(ledgers[index].openings).includes(undefined),
  );
  if (open.length === 0) return ledgers;
  const whole = await readSince(
    ctx,
    open.map((index) => outlines[index]),
    BEFORE_ANY_DATE,
  );
  open.forEach((index, place) => {
    ledgers[index] = withOpenings(whole[place], periodsOf[index], openingOf);
  });
  return ledgers;
}

/**
 * `[{employee, ledger}]` for up to a few hundred whole employee records, in their order. Each ledger is good for the
 * periods that `when` names (see `findPeriod`) and all later ones. With a `when` of null it is good for any.
 */
export async function readLedgers(ctx, employees, when, knownTypes = undefined) {
  const types = knownTypes ?? (await listLeaveTypes(ctx));
  let ledgers = employees.map((employee) => outlineOf(ctx, employee, types));
  if (ledgers.length === 0 || types.length === 0) {
    ledgers = ledgers.map((outline) => ({
      ...outline,
      entitlements: [],
      requests: [],
      credits: [],
      openings: {},
    }));
  } else {
    ledgers = await (when ? readRecent(ctx, ledgers, when) : readSince(ctx, ledgers, BEFORE_ANY_DATE));
  }
  return employees.map((employee, index) => ({ employee, ledger: ledgers[index] }));
}

export const readLedger = async (ctx, employee, when, knownTypes) =>
  (await readLedgers(ctx, [employee], when, knownTypes))[0].ledger;
