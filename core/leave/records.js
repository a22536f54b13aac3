// Leave's stored rows, and the staff lists that its reads page through.
import { sql } from 'kysely';
import { notFound } from '../common/errors.js';
import { everyPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { toEmployee, working } from '../people/records.js';
import { searchableList } from '../people/search.js';

export const PEOPLE_PER_PAGE = 100;

export const ENTITLEMENT_COLUMNS = [
  'id',
  'spell',
  'entitledDays',
  'carriedDays',
  'adjustments',
  'rate',
  'takenBefore',
  'closedCapDays',
  'closedExpiresOn',
];

export const toType = decoder({
  flags: [
    'allowHalfDay',
    'requiresAttachment',
    'active',
    'unlimited',
    'scaleByWorkdays',
    'countsCalendarDays',
    'displacesLeave',
    'needsOpening',
  ],
  json: ['earlierTerms', 'serviceSteps', 'offeredTo'],
});
export const toRequest = decoder({ json: ['dates'] });
export const toEntitlement = decoder({ json: ['adjustments', 'rate', 'takenBefore'] });

/** Filters by status. As an expression, it cannot draw the planner to the company-wide index. */
export const withStatus = (statuses) => (query) =>
  query.where(sql`("leaveRequests"."status" || '')`, 'in', statuses);

const selectTypes = prepared((db, p) =>
  db.selectFrom('leaveTypes').selectAll().where('companyId', '=', p.companyId).orderBy('id'),
);

/** All of the company's types, retired ones too, oldest first. */
export const listLeaveTypes = async (ctx) =>
  (await selectTypes(ctx, { companyId: ctx.company.id })).map(toType);

export function requireTypeAmong(types, id) {
  const type = types.find((each) => each.id === id);
  if (!type) throw notFound('leave type');
  return type;
}

export const requireType = async (ctx, id) => requireTypeAmong(await listLeaveTypes(ctx), id);

const listEveryone = searchableList((query) => query.selectAll('employees'), toEmployee);

export const listStaff = searchableList((query) => query.selectAll('employees').$call(working), toEmployee);

/** The whole staff, a page at a time. */
export const staffPages = (ctx, { includeLeavers = false } = {}) =>
  everyPage(ctx, includeLeavers ? listEveryone : listStaff, {}, PEOPLE_PER_PAGE);

export const namedPerson = ({ id, fullName, employeeNumber }) => ({ id, fullName, employeeNumber });
