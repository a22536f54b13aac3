// Reads the ledgers of rules/ledger.js: one person's by prepared queries, or a page of the staff's.
import { groupBy } from '../common/lists.js';
import { schedules } from '../company/groups.js';
import { forIds } from '../database/idLists.js';
import { prepared } from '../database/prepared.js';
import { isWorking, spellsOf } from '../people/rules.js';
import { localDate } from '../runtime/zone.js';
import { ENTITLEMENT_COLUMNS, listLeaveTypes, toEntitlement, toRequest, withStatus } from './records.js';
import { inferOpening, openingOf, periodBefore } from './rules/openings.js';
import { findPeriod } from './rules/policy.js';
import { HOLDING_STATUSES } from './rules/slots.js';

const [BEFORE_ANY_DATE, AFTER_ANY_DATE] = ['0', '9'];

/** Makes `(ctx, employeeIds, since, until?)`, which answers a function from a person's id to their records. */
function readerOf(build, toRecord = (row) => row) {
  const ofOne = prepared((db, p) => build(db, p).where('employeeId', '=', p.employeeId));
  return async (ctx, employeeIds, since, until) => {
    if (employeeIds.length === 1) {
      const records = (await ofOne(ctx, { employeeId: employeeIds[0], since, until })).map(toRecord);
      return () => records;
    }
    const rows = await forIds(ctx, employeeIds, (ids) =>
      build(ctx.db, { since, until }).select('employeeId').where('employeeId', 'in', ids),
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

const readRequests = readerOf(
  (db, p) =>
    holdingRequests(db)
      .where('endDate', '>=', p.since)
      .where((where) => where('startDate', '<=', p.until).or('eventDate', 'is not', null)),
  toRequest,
);

const readEarlierEvents = readerOf(
  (db, p) => holdingRequests(db).where('eventDate', 'is not', null).where('endDate', '<', p.since),
  toRequest,
);

const readEarlierRequests = readerOf(
  (db, p) => holdingRequests(db).where('endDate', '<', p.since),
  toRequest,
);

const approvedCredits = (db) =>
  db
    .selectFrom('leaveCredits')
    .select(['id', 'leaveTypeId', 'workedOn', 'expiresOn', 'days'])
    .where('status', '=', 'approved');

const readCredits = readerOf((db, p) => approvedCredits(db).where('expiresOn', '>=', p.since));

const readEarlierCredits = readerOf((db, p) => approvedCredits(db).where('expiresOn', '<', p.since));

/** Every schedule that the people have had: a month of service or an event can take its rate from before the year. */
const readSchedules = (ctx, ledgers) =>
  schedules.readTerms(
    ctx,
    ledgers.flatMap(({ calendar }) => calendar.terms.flatMap(({ scheduleId }) => scheduleId ?? [])),
  );

const everHas = (types, test) => types.some((type) => test(type) || type.earlierTerms.some(test));

async function readSince(ctx, ledgers, since, until = AFTER_ANY_DATE) {
  const [{ types }] = ledgers;
  const ids = ledgers.map(({ employeeId }) => employeeId);
  const [entitlementsOf, requestsOf, earlierEventsOf, creditsOf, scheduleTerms] = await Promise.all([
    readEntitlements(ctx, ids, since),
    readRequests(ctx, ids, since, until),
    everHas(types, ({ earning }) => earning === 'per_event') ? readEarlierEvents(ctx, ids, since) : () => [],
    readCredits(ctx, ids, since),
    readSchedules(ctx, ledgers),
  ]);
  return ledgers.map(({ employeeId, addedOn, leavesOn, calendar: { spells, terms, company } }) => ({
    employeeId,
    addedOn,
    leavesOn,
    types,
    calendar: { spells, terms, company, schedules: scheduleTerms },
    entitlements: entitlementsOf(employeeId),
    requests: earlierEventsOf(employeeId).concat(requestsOf(employeeId)),
    credits: creditsOf(employeeId),
    openings: {},
  }));
}

/** Ledgers that were read since a date, with all that came before it. */
async function withHistory(ctx, ledgers, since) {
  const ids = ledgers.map(({ employeeId }) => employeeId);
  const [requestsOf, creditsOf] = await Promise.all([
    readEarlierRequests(ctx, ids, since),
    readEarlierCredits(ctx, ids, since),
  ]);
  return ledgers.map((ledger) => ({
    ...ledger,
    requests: requestsOf(ledger.employeeId).concat(ledger.requests.filter(({ endDate }) => endDate >= since)),
    credits: creditsOf(ledger.employeeId).concat(ledger.credits),
  }));
}

/** The part of a ledger that is known before any record is read. It is enough to find periods. */
const outlineOf = ({ company }, employee, types) => ({
  employeeId: employee.id,
  addedOn: employee.joinDate ? null : localDate(company.timezone, Date.parse(employee.createdAt)),
  leavesOn: isWorking(employee) ? employee.endDate : null,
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
  const until =
    when.withoutLater &&
    periodsOf
      .flatMap((periods) => periods.map(({ period }) => period.to))
      .sort()
      .at(-1);
  const ledgers = (await readSince(ctx, outlines, since, until)).map((ledger, index) =>
    withOpenings(ledger, periodsOf[index], inferOpening),
  );
  const open = [...ledgers.keys()].filter((index) =>
    Object.values(ledgers[index].openings).includes(undefined),
  );
  if (open.length === 0) return ledgers;
  const whole = await withHistory(
    ctx,
    open.map((index) => ledgers[index]),
    since,
  );
  open.forEach((index, place) => {
    ledgers[index] = withOpenings(ledgers[index], periodsOf[index], (_, period) =>
      openingOf(whole[place], period),
    );
  });
  return ledgers;
}

/**
 * `[{employee, ledger}]` for up to a few hundred whole employee records, in their order. Each ledger is good for the
 * periods that `when` names (see `findPeriod`) and, unless it says `withoutLater`, all later ones. With a `when` of
 * null it is good for any.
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
