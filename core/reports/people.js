// Whom a report covers. Leavers are among them, since what they took and spent is part of the past.
import { departments, regions } from '../company/groups.js';
import { termOn, valuesWithin } from '../company/rules/terms.js';
import { everyPage } from '../database/paging.js';
import { findEmployee, requireEmployee } from '../people/records.js';
import { listVisibleEmployees, maySee } from '../people/visibility.js';

const PEOPLE_PER_BATCH = 250;

const GROUP_FILTERS = { departmentId: departments, regionId: regions };

const filteredFields = (query) => Object.keys(GROUP_FILTERS).filter((field) => query[field]);

/** A filter that names nothing is refused, since an empty report would pass for a quiet month. */
export async function requireFilters(ctx, query) {
  for (const field of filteredFields(query)) await GROUP_FILTERS[field].require(ctx, query[field]);
  if (query.approverId) await requireEmployee(ctx, query.approverId);
}

async function* onePerson(ctx, id, seesAll) {
  const person = await findEmployee(ctx, id);
  if (person && maySee(ctx.caller, person, seesAll)) yield [person];
}

/** Batches of the caller's people who match the filters on some date of the period. */
export async function* coveredPeople(ctx, { seesAll }, query) {
  const { from, to, approverId, employeeId } = query;
  const fields = filteredFields(query);
  const matches = (person) =>
    (!approverId || person.approverId === approverId) &&
    fields.every((field) => valuesWithin(person.terms, field, from, to).includes(query[field]));
  const pages = employeeId
    ? onePerson(ctx, employeeId, seesAll)
    : everyPage(ctx, (_, page) => listVisibleEmployees(ctx, page, seesAll), {}, PEOPLE_PER_BATCH);
  for await (const people of pages) yield people.filter(matches);
}

/** An entry belongs to the department and the region that its person was in on its date. */
export const withinFilters = (entries, query) =>
  filteredFields(query).reduce(
    (kept, field) => kept.filter(({ person, date }) => termOn(person.terms, field, date) === query[field]),
    entries,
  );
