// Audit entries in the database. Each filter is served by one or two indexes, whose pages are merged.
import { addDays, toInstant } from '../common/dates.js';
import { pagedList, toPage } from '../database/paging.js';
import { preparedOne } from '../database/prepared.js';
import { decoder } from '../database/rows.js';
import { momentAt } from '../runtime/zone.js';

const toEntry = decoder({ json: ['changes', 'details'] });

const entries = (db) =>
  db
    .selectFrom('auditEntries as log')
    .leftJoin('employees as actor', 'actor.id', 'log.actorId')
    .leftJoin('employees as subject', 'subject.id', 'log.subjectId')
    .select(['log.id', 'at', 'kind', 'action', 'recordId', 'changes', 'details', 'actorId', 'subjectId'])
    .select(['actor.fullName as actorName', 'subject.fullName as subjectName']);

const ofCompany = (query, p) => query.where('log.companyId', '=', p.companyId);

const about = (query, p) => query.where('subjectId', '=', p.personId);

// The second condition is that of the index, which leaves out what people did to their own records.
const doneToOthers = (query, p) =>
  query
    .where('actorId', '=', p.personId)
    .where(({ or, eb, ref }) => or([eb('subjectId', 'is', null), eb('subjectId', '<>', ref('actorId'))]));

const ofKind = (query, p) => query.where('kind', '=', p.kind);
const alsoOfKind = (query, p) => query.where('alsoKind', '=', p.kind);
const ofEitherKind = (query, p) => query.where((eb) => eb('kind', '=', p.kind).or('alsoKind', '=', p.kind));

const listOf = (...filters) =>
  pagedList(
    (db, p) =>
      filters.reduce((query, filter) => filter(query, p), entries(db)).where('log.id', '>=', p.firstId),
    { idColumn: 'log.id', toItem: toEntry },
  );

const LISTS = {
  company: { all: [listOf(ofCompany)], kind: [listOf(ofCompany, ofKind), listOf(ofCompany, alsoOfKind)] },
  person: {
    all: [listOf(about), listOf(doneToOthers)],
    kind: [listOf(about, ofEitherKind), listOf(doneToOthers, ofEitherKind)],
  },
};

const OF_SUBJECT = [listOf((query, p) => about(query, { personId: p.subjectId }))];

/**
 * A page of stored entries, newest first, for a `kind` or `personId` if given, and back to `firstId`.
 * `subjectId` takes the place of both, and leaves out what that person did to others.
 */
export async function listEntries(ctx, { firstId = '', ...query }) {
  const lists = query.subjectId
    ? OF_SUBJECT
    : LISTS[query.personId ? 'person' : 'company'][query.kind ? 'kind' : 'all'];
  const pages = await Promise.all(
    lists.map((list) => list(ctx, { ...query, firstId, companyId: ctx.company.id })),
  );
  const merged = pages.flatMap(({ items }) => items).sort((one, other) => (one.id < other.id ? 1 : -1));
  const page = toPage(merged, query.limit);
  return pages.some(({ nextCursor }) => nextCursor) ? { ...page, nextCursor: page.items.at(-1).id } : page;
}

const selectEntry = preparedOne((db, p) => ofCompany(entries(db), p).where('log.id', '=', p.id));

export async function findEntry(ctx, id) {
  const row = await selectEntry(ctx, { id, companyId: ctx.company.id });
  return row && toEntry(row);
}

const selectIdsWithin = preparedOne((db, p) =>
  db
    .selectFrom('auditEntries')
    .select(({ fn }) => [fn.min('id').as('firstId'), fn.max('id').as('lastId'), fn.countAll().as('count')])
    .where('companyId', '=', p.companyId)
    .where('at', '>=', p.start)
    .where('at', '<', p.end),
);

/** The instants that bound these dates on the caller's clock, and the `count` and outermost ids of their entries. */
export async function findSpan(ctx, { from, to }) {
  const midnight = (date) => toInstant(momentAt(ctx.timezone, date));
  const span = { start: from ? midnight(from) : '0', end: to ? midnight(addDays(to, 1)) : '9' };
  return { ...span, ...(await selectIdsWithin(ctx, { ...span, companyId: ctx.company.id })) };
}
