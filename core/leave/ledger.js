// Reads what rules/balance.js works on: for one person by prepared queries, or for a page of the staff.
import { sql } from 'kysely';
import { FIRST_YEAR } from '../common/dates.js';
import { forbidden } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { everyPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { requireEmployee, toEmployee, working } from '../people/records.js';
import { searchableList } from '../people/search.js';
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
export const listLeaveTypes = async (ctx) =>
  (await selectTypes(ctx, { companyId: ctx.company.id })).map(toType);

const entitlementRows = (db) =>
  db.selectFrom('leaveEntitlements').select(['leaveTypeId', 'year', ...ENTITLEMENT_COLUMNS]);

/** The requests from `year` on, and those of earlier years that carry days forward. */
function holdingRequests(db, narrow, { year, firstDay }) {
  const earliestCarrying = db
    .selectFrom('leaveEntitlements')
    .select((eb) => eb.cast(eb.fn.min('year'), 'text').as('year'))
    .where('year', '<', year)
    .where('closedCapDays', '>', 0)
    .$call(narrow);
  return db
    .selectFrom('leaveRequests')
    .select(['id', 'leaveTypeId', 'status', 'startDate', 'endDate', 'dates'])
    .where('endDate', '>=', (eb) => eb.fn.coalesce(earliestCarrying, eb.val(firstDay)))
    .$call(withStatus(HOLDING_STATUSES))
    .$call(narrow);
}

const emptyLedger = ({ joinDate, endDate, earlierSpells }) => ({
  joinDate,
  endDate,
  earlierSpells,
  entitlements: [],
  requests: [],
});

function ledgerReader(narrow) {
  const selectEntitlements = prepared((db, p) => narrow(entitlementRows(db), p));
  const selectRequests = prepared((db, p) => holdingRequests(db, (query) => narrow(query, p), p));
  return async (ctx, employee, year = FIRST_YEAR, leaveTypeId = undefined) => {
    const values = { employeeId: employee.id, leaveTypeId, year, firstDay: firstDayOf(year) };
    const [entitlements, requests] = await Promise.all([
      selectEntitlements(ctx, values),
      selectRequests(ctx, values),
    ]);
    const ledger = emptyLedger(employee);
    ledger.entitlements = entitlements.map(toEntitlement);
    ledger.requests = requests.map(toRequest);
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
export async function readLedgers(ctx, employees, year) {
  if (employees.length === 0) return [];
  const ledgers = new Map(employees.map((employee) => [employee.id, emptyLedger(employee)]));
  const ofThem = (query) => query.where('employeeId', 'in', [...ledgers.keys()]);
  const rowsOf = (query) => query.select('employeeId').execute();
  for (const row of await rowsOf(ofThem(entitlementRows(ctx.db)))) {
    ledgers.get(row.employeeId).entitlements.push(toEntitlement(row));
  }
  for (const row of await rowsOf(holdingRequests(ctx.db, ofThem, { year, firstDay: firstDayOf(year) }))) {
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
  if (!can(ctx.caller, 'admin')) throw forbidden("Only an admin can see someone else's leave.");
  return requireEmployee(ctx, employeeId);
}
