// `memberships` is an index of the staff's terms, as `employeeWords` is of their names: a row for each stretch of
// time that a person spends in a region, a department or a schedule, up to but not including `untilDate`.
import { GROUPS } from '../company/groups.js';
import { prepared } from '../database/prepared.js';
import { insertRows } from '../database/rows.js';

const [BEFORE_ANY_DATE, AFTER_ANY_DATE] = ['0', '9'];

const deleteRow = prepared((db, p) =>
  db
    .deleteFrom('memberships')
    .where('groupId', '=', p.groupId)
    .where('employeeId', '=', p.employeeId)
    .where('fromDate', '=', p.fromDate),
);

const rowsOf = ({ id, terms }) =>
  Object.keys(GROUPS).flatMap((field) =>
    terms
      .filter((entry) => entry[field] !== undefined)
      .map((entry, index, entries) => ({
        groupId: entry[field],
        employeeId: id,
        fromDate: entry.from ?? BEFORE_ANY_DATE,
        untilDate: entries[index + 1]?.from ?? AFTER_ANY_DATE,
      }))
      .filter(({ groupId }) => groupId),
  );

/** Follows `[{before, after}]`, where `before` is null for a new hire. */
export async function updateMemberships(ctx, staffChanges) {
  const changed = staffChanges.filter(({ before, after }) => before?.terms !== after.terms);
  for (const row of changed.flatMap(({ before }) => (before ? rowsOf(before) : [])))
    await deleteRow(ctx, row);
  await insertRows(
    ctx,
    'memberships',
    changed.flatMap(({ after }) => rowsOf(after)),
  );
}

/** Narrows a query over `employees` to those in a region, a department or a schedule on any of some dates. */
export const memberOf = (query, groupId, from, to = from) =>
  query.where(({ exists, selectFrom }) =>
    exists(
      selectFrom('memberships')
        .select('groupId')
        .where('groupId', '=', groupId)
        .whereRef('memberships.employeeId', '=', 'employees.id')
        .where('fromDate', '<=', to)
        .where('untilDate', '>', from),
    ),
  );
