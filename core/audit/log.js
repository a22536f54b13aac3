import { GROUPS } from '../company/groups.js';
import { listSites } from '../company/sites.js';
import { DEFAULT_PAGE_SIZE, pagedList } from '../database/paging.js';
import { findEmployee, requireEmployee } from '../people/records.js';

const entries = (db) =>
  db
    .selectFrom('auditEntries as log')
    .leftJoin('employees as actor', 'actor.id', 'log.actorId')
    .leftJoin('employees as subject', 'subject.id', 'log.subjectId')
    .select(['log.id', 'at', 'kind', 'action', 'recordId', 'changes', 'details', 'actorId', 'subjectId'])
    .select(['actor.fullName as actorName', 'subject.fullName as subjectName']);

const PAGING = { idColumn: 'log.id', toItem: (row) => ({ ...row, changes: JSON.parse(row.changes) }) };

/** A list of the entries that `narrow` selects, of one kind if the query names it. */
function entryList(narrow) {
  const ofAnyKind = (db, p) => narrow(entries(db), p);
  const all = pagedList(ofAnyKind, PAGING);
  const ofKind = pagedList((db, p) => ofAnyKind(db, p).where('kind', '=', p.kind), PAGING);
  return (ctx, query) => (query.kind ? ofKind : all)(ctx, query);
}

const listOfCompany = entryList((query, p) => query.where('log.companyId', '=', p.companyId));

const listAbout = entryList((query, p) => query.where('subjectId', '=', p.personId));

// The second condition is that of the index, which leaves out what people did to their own records.
const listDoneToOthers = entryList((query, p) =>
  query
    .where('actorId', '=', p.personId)
    .where(({ or, eb, ref }) => or([eb('subjectId', 'is', null), eb('subjectId', '<>', ref('actorId'))])),
);

/** What a person did and what was done to their records, merged from an index for each. */
async function listOfPerson(ctx, { limit = DEFAULT_PAGE_SIZE, ...query }) {
  const pages = await Promise.all(
    [listAbout, listDoneToOthers].map((list) => list(ctx, { ...query, limit })),
  );
  const merged = pages.flatMap(({ items }) => items).sort((one, other) => (one.id < other.id ? 1 : -1));
  const items = merged.slice(0, limit);
  const hasMore = merged.length > limit || pages.some(({ nextCursor }) => nextCursor);
  return { items, nextCursor: hasMore ? items.at(-1).id : null };
}

/** An action's wording is its text, or `{text, changes}` where the names of the changes are words too. */
function inWords(ctx, { details, ...entry }) {
  const words = ctx.services.wording.auditActions.describe(entry.action, JSON.parse(details));
  const { text, changes = entry.changes } = typeof words === 'string' ? { text: words } : words;
  return { ...entry, action: text, changes };
}

/** People, sites and groups are stored as ids, and read as names. */
async function withNames(ctx, entry, sites) {
  if (!entry.changes) return entry;
  const changes = { ...entry.changes };
  const personName = async (id) => id && (await findEmployee(ctx, id)).fullName;
  const groupName = (field) => async (id) => id && (await GROUPS[field].require(ctx, id)).name;
  const names = {
    approverId: ['approver', personName],
    headId: ['head', personName],
    siteIds: ['sites', (ids) => ids.map((id) => sites.get(id))],
    regionIds: ['regions', (ids) => Promise.all(ids.map(groupName('regionId')))],
    ...Object.fromEntries(
      Object.keys(GROUPS).map((field) => [field, [field.slice(0, -2), groupName(field)]]),
    ),
  };
  for (const [field, [label, nameOf]] of Object.entries(names).filter(([key]) => changes[key])) {
    changes[label] = { from: await nameOf(changes[field].from), to: await nameOf(changes[field].to) };
    delete changes[field];
  }
  return { ...entry, changes };
}

export async function listAuditLog(ctx, query) {
  if (query.personId) await requireEmployee(ctx, query.personId);
  const list = query.personId ? listOfPerson : listOfCompany;
  const page = await list(ctx, { ...query, companyId: ctx.company.id });
  const needsSites = page.items.some(({ changes }) => changes?.siteIds);
  const sites = new Map(needsSites ? (await listSites(ctx)).map(({ id, name }) => [id, name]) : []);
  return {
    ...page,
    items: await Promise.all(page.items.map((entry) => withNames(ctx, inWords(ctx, entry), sites))),
  };
}
