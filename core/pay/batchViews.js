import { notFound } from '../common/errors.js';
import { forIds } from '../database/idLists.js';
import { DEFAULT_PAGE_SIZE, pagedList, toPage } from '../database/paging.js';
import { preparedOne } from '../database/prepared.js';
import { expectedIn } from './deliveries.js';
import { currentDocuments } from './documents.js';
import {
  describeWhat,
  listEntries,
  pagesOf,
  PERSON_COLUMNS,
  requireBatch,
  toAdminDocument,
} from './records.js';
import { periodBounds } from './rules/periods.js';
import { documentsOf, replacedBy, REVIEW_GROUPS, reviewEntries } from './rules/review.js';

const toBatch = (row) => ({
  id: row.id,
  ...describeWhat(row),
  name: row.name,
  split: Boolean(row.split),
  unnamedPagesFollow: Boolean(row.unnamedPagesFollow),
  numberLabel: row.numberLabel,
  hasLayout: row.layout !== null,
  status: row.status,
  problem: row.problem,
  progress: { done: row.done, total: row.total },
  createdAt: row.createdAt,
  publishedAt: row.publishedAt,
  withdrawnAt: row.withdrawnAt,
  withdrawalReason: row.withdrawalReason,
});

const toEntry = (row) => ({
  id: row.id,
  name: row.name,
  folder: row.folder,
  firstPage: row.firstPage,
  lastPage: row.lastPage,
  pages: pagesOf(row),
  employeeId: row.employeeId,
  proof: row.proof,
  suggestedEmployeeId: row.employeeId ? null : row.suggestedEmployeeId,
  group: row.group,
  problem: row.problem,
  problemCode: row.problemCode,
  isUsable: row.fileId !== null,
});

export const listBatches = pagedList(
  (db, p) => db.selectFrom('payBatches').selectAll().where('companyId', '=', p.companyId),
  { toItem: toBatch },
);

/** Employed in the period, with no document for it and none in this batch. */
const missingFrom = (db, p) =>
  expectedIn(db, p).where('id', 'not in', (eb) =>
    eb
      .selectFrom('payBatchEntries')
      .select('employeeId')
      .where('batchId', '=', p.batchId)
      .where('employeeId', 'is not', null),
  );

const slotsOf = (batch) => ({ ...batch, ...periodBounds(batch), batchId: batch.id });

const selectMissing = pagedList((db, p) => missingFrom(db, p).select(PERSON_COLUMNS));

export const listMissing = async (ctx, id, query) =>
  selectMissing(ctx, { ...slotsOf(await requireBatch(ctx, id)), ...query });

const countMissing = preparedOne((db, p) => missingFrom(db, p).select(db.fn.countAll().as('missing')));

const countOpened = preparedOne((db, p) =>
  db.selectFrom('payDocuments').select(db.fn.count('openedAt').as('opened')).where('batchId', '=', p.id),
);

async function countsOf(ctx, batch, entries) {
  const count = (isCounted) => entries.filter(isCounted).length;
  const recipients = documentsOf(entries).map(([{ employeeId }]) => employeeId);
  const counts = {
    ...Object.fromEntries(REVIEW_GROUPS.map((name) => [name, count(({ group }) => group === name)])),
    documents: recipients.length,
  };
  if (batch.status === 'published') return { ...counts, ...(await countOpened(ctx, batch)) };
  if (batch.status !== 'ready') return counts;
  const heldAs = (code) => count(({ group, problemCode }) => group === 'unmatched' && problemCode === code);
  const existing = [...(await currentDocuments(ctx, batch, recipients)).values()];
  return {
    ...counts,
    ...(await countMissing(ctx, slotsOf(batch))),
    suggested: heldAs('suggested'),
    unchecked: heldAs('unchecked'),
    alreadyFilled: existing.length,
    replaceable: existing.flatMap((documents) => replacedBy(batch, documents)).length,
  };
}

export async function readBatch(ctx, id, { entries: withEntries = true } = {}) {
  const batch = await requireBatch(ctx, id);
  const entries = batch.status === 'reading' ? [] : reviewEntries(await listEntries(ctx, id));
  return {
    ...toBatch(batch),
    counts: await countsOf(ctx, batch, entries),
    ...(withEntries && { entries: entries.map(toEntry) }),
  };
}

async function withPeople(ctx, entries) {
  const ids = entries.flatMap((entry) => entry.employeeId ?? entry.suggestedEmployeeId ?? []);
  const rows = await forIds(ctx, ids, (some) =>
    ctx.db.selectFrom('employees').select(PERSON_COLUMNS).where('id', 'in', some),
  );
  const people = new Map(rows.map((person) => [person.id, person]));
  return entries.map((entry) => ({
    ...entry,
    employee: people.get(entry.employeeId) ?? null,
    suggestedEmployee: people.get(entry.suggestedEmployeeId) ?? null,
  }));
}

export async function listBatchEntries(ctx, id, { show, limit = DEFAULT_PAGE_SIZE, cursor = '-1' }) {
  await requireBatch(ctx, id);
  const rows = reviewEntries(await listEntries(ctx, id)).filter(
    ({ group, position }) => (!show || group === show) && position > Number(cursor),
  );
  const page = toPage(rows, limit, toEntry, ({ position }) => String(position));
  return { ...page, items: await withPeople(ctx, page.items) };
}

/** `walk` leads to its neighbours in the group `show`, which is its own unless given. */
export async function readEntry(ctx, { id, entryId }, { show } = {}) {
  await requireBatch(ctx, id);
  const entries = reviewEntries(await listEntries(ctx, id));
  const row = entries.find((entry) => entry.id === entryId);
  if (!row) throw notFound('entry');
  const walked = entries.filter((entry) => entry.fileId && entry.group === (show ?? row.group));
  const before = walked.filter(({ position }) => position < row.position);
  const after = walked.filter(({ position }) => position > row.position);
  const walk = {
    previousId: before.at(-1)?.id ?? null,
    nextId: after[0]?.id ?? null,
    place: before.length + 1,
    count: before.length + 1 + after.length,
  };
  return { ...(await withPeople(ctx, [toEntry(row)]))[0], walk };
}

const documentList = (narrow) =>
  pagedList(
    (db, p) =>
      db
        .selectFrom('payDocuments')
        .innerJoin('employees', 'employees.id', 'payDocuments.employeeId')
        .selectAll('payDocuments')
        .select(['fullName', 'employeeNumber'])
        .where('batchId', '=', p.batchId)
        .$call(narrow),
    {
      idColumn: 'payDocuments.id',
      toItem: (row) => ({
        ...toAdminDocument(row),
        fullName: row.fullName,
        employeeNumber: row.employeeNumber,
      }),
    },
  );

const listAll = documentList((query) => query);
const listOpened = documentList((query) => query.where('openedAt', 'is not', null));

export async function listBatchDocuments(ctx, id, query) {
  await requireBatch(ctx, id);
  return (query.opened ? listOpened : listAll)(ctx, { ...query, batchId: id });
}
