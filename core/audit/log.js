import { DEFAULT_PAGE_SIZE, pagedList } from '../database/paging.js';
import { findEmployee, requireEmployee } from '../people/records.js';

const entries = (db) =>
  db
    .selectFrom('auditEntries as log')
    .leftJoin('employees as actor', 'actor.id', 'log.actorId')
    .leftJoin('employees as subject', 'subject.id', 'log.subjectId')
    .select(['log.id', 'at', 'kind', 'action', 'recordId', 'changes', 'actorId', 'subjectId'])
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

/** A change of approver is stored as two ids, and read as two names. */
async function withApproverNames(ctx, entry) {
  if (!entry.changes?.approverId) return entry;
  const { approverId, ...others } = entry.changes;
  const nameOf = async (id) => id && (await findEmployee(ctx, id)).fullName;
  const approver = { from: await nameOf(approverId.from), to: await nameOf(approverId.to) };
  return { ...entry, changes: { ...others, approver } };
}

export async function listAuditLog(ctx, query) {
  if (query.personId) await requireEmployee(ctx, query.personId);
  const list = query.personId ? listOfPerson : listOfCompany;
  const page = await list(ctx, { ...query, companyId: ctx.company.id });
  return { ...page, items: await Promise.all(page.items.map((entry) => withApproverNames(ctx, entry))) };
}
