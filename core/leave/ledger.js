// Reads what rules/balance.js works on: for one person by prepared queries, or for a page of the staff.
import { sql } from 'kysely';
import { FIRST_YEAR } from '../common/dates.js';
import { forbidden } from '../common/errors.js';
import { everyPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { fromSetup } from '../database/setup.js';
import { requireEmployee, toEmployee, working } from '../people/records.js';
import { searchableList } from '../people/search.js';
import { chainStart } from './rules/balance.js';
import { firstDayOf } from './rules/days.js';
import { HOLDING_STATUSES } from './rules/slots.js';

const PEOPLE_PER_PAGE = 100;

export const ENTITLEMENT_COLUMNS = [
  'id',
  'entitledDays',
  'carriedDays',
  'adjustments',
  'closedCapDays',
  'closedExpiresOn',
];

export const toType = decoder({
  flags: ['allowHalfDay', 'requiresAttachment', 'active', 'unlimited'],
  json: ['earlierTerms'],
});
export const toRequest = decoder({ json: ['dates'] });
const toEntitlement = decoder({ json: ['adjustments'] });

/** Filters by status. As an expression, it cannot draw the planner to the company-wide index. */
export const withStatus = (statuses) => (query) =>
  query.where(sql`("leaveRequests"."status" || '')`, 'in', statuses);

const selectTypes = prepared((db, p) =>
  db.selectFrom('leaveTypes').selectAll().where('companyId', '=', p.companyId).orderBy('id'),
);

/** All of the company's types, retired ones too, oldest first. */
export const listLeaveTypes = fromSetup(async (ctx) =>
  (await selectTypes(ctx, { companyId: ctx.company.id })).map(toType),
);

const entitlementRows = (db) =>
  db.selectFrom('leaveEntitlements').select(['leaveTypeId', 'year', ...ENTITLEMENT_COLUMNS]);

const holdingRequests = (db, since) =>
  db
    .selectFrom('leaveRequests')
    .select(['id', 'leaveTypeId', 'status', 'startDate', 'endDate', 'dates'])
    .where('endDate', '>=', since)
    .$call(withStatus(HOLDING_STATUSES));

const emptyLedger = ({ joinDate, endDate }) => ({ joinDate, endDate, entitlements: [], requests: [] });

function ledgerReader(narrow) {
  const selectEntitlements = prepared((db, p) => narrow(entitlementRows(db), p));
  const selectRequests = prepared((db, p) => narrow(holdingRequests(db, p.since), p));
  return async (ctx, employee, fromYear = FIRST_YEAR, leaveTypeId = undefined) => {
    const ledger = emptyLedger(employee);
    const employeeId = employee.id;
    ledger.entitlements = (await selectEntitlements(ctx, { employeeId, leaveTypeId })).map(toEntitlement);
    const since = firstDayOf(chainStart(ledger, fromYear));
    ledger.requests = (await selectRequests(ctx, { employeeId, leaveTypeId, since })).map(toRequest);
    return ledger;
  };
}

const ofPerson = (query, p) => query.where('employeeId', '=', p.employeeId);

/** `(ctx, employee, fromYear)`: enough of a person's ledger for the balances of that and every later year. */
export const readLedger = ledgerReader(ofPerson);

/** As `readLedger`, with a last argument that names the only type to read. */
export const readLedgerOfType = ledgerReader((query, p) =>
  ofPerson(query, p).where('leaveTypeId', '=', p.leaveTypeId),
);

/** As `readLedger` for up to a few hundred people. Answers `[{employee, ledger}]` in their order. */
export async function readLedgers(ctx, employees, fromYear) {
  if (employees.length === 0) return [];
  const ledgers = new Map(employees.map((employee) => [employee.id, emptyLedger(employee)]));
  const rowsOf = (query) =>
    query
      .select('employeeId')
      .where('employeeId', 'in', [...ledgers.keys()])
      .execute();
  for (const row of await rowsOf(entitlementRows(ctx.db))) {
    ledgers.get(row.employeeId).entitlements.push(toEntitlement(row));
  }
  const since = firstDayOf(Math.min(...[...ledgers.values()].map((ledger) => chainStart(ledger, fromYear))));
  for (const row of await rowsOf(holdingRequests(ctx.db, since))) {
    ledgers.get(row.employeeId).requests.push(toRequest(row));
  }
  return employees.map((employee) => ({ employee, ledger: ledgers.get(employee.id) }));
}

const listEveryone = searchableList((query) => query.selectAll('employees'), toEmployee);

export const listStaff = searchableList((query) => query.selectAll('employees').$call(working), toEmployee);

/** The whole staff, a page at a time. */
export const staffPages = (ctx, { includeLeavers = false } = {}) =>
  everyPage(ctx, includeLeavers ? listEveryone : listStaff, {}, PEOPLE_PER_PAGE);

/** Whose leave a read is about: the caller's, or for an admin anyone's. */
export function subjectOf(ctx, { employeeId }) {
  if (!employeeId || employeeId === ctx.caller.id) return ctx.caller;
  if (!ctx.isAdmin) throw forbidden("Only an admin can see someone else's leave.");
  return requireEmployee(ctx, employeeId);
}
