import { readItemAsOf } from '../approvals/index.js';
import { notFound } from '../common/errors.js';
import { onlyPage } from '../common/lists.js';
import { DEFAULT_PAGE_SIZE, everyPage } from '../database/paging.js';
import { requireEmployee } from '../people/records.js';
import { fold } from '../people/words.js';
import { dateColumn, exportDownload } from '../runtime/exports.js';
import { localDate, localTime } from '../runtime/zone.js';
import { findEntry, findSpan, listEntries } from './entries.js';
import { describeMove, KIND_LABELS, labelOf, THE_SERVER } from './rules.js';
import { inWords } from './words.js';

// Words are made as entries are read, so no index holds them. One request searches only so many.
const SEARCHED_AT_ONCE = 500;
const MOST_SEARCHED = 20_000;

const changeLines = ({ changes }) =>
  Object.entries(changes ?? {}).map(([field, change]) => `${labelOf(field)}: ${describeMove(field, change)}`);

const textOf = (entry) =>
  [
    entry.action,
    entry.actorName,
    entry.subjectName,
    entry.onBehalfOf,
    entry.document,
    entry.remark,
    ...changeLines(entry),
  ].join(' ');

/** The log under the query's filters, as a list whose pages may come short. `readBackTo` is how far one got. */
async function openLog(ctx, { from, to, search, kind, personId, subjectId }) {
  if (personId) await requireEmployee(ctx, personId);
  const span = (from || to) && (await findSpan(ctx, { from, to }));
  if (span?.count === 0) return async () => onlyPage([]);

  const words = search ? fold(search).split(/\s+/) : [];
  const isWithin = ({ at }) => !span || (at >= span.start && at < span.end);
  function hasWords(entry) {
    const text = words.length > 0 && fold(textOf(entry));
    return words.every((word) => text.includes(word));
  }
  const justAfterSpan = span ? `${span.lastId}0` : undefined;
  return async (_, { limit, cursor = justAfterSpan }) => {
    const { items, nextCursor } = await listEntries(ctx, {
      kind,
      personId,
      subjectId,
      limit,
      cursor,
      firstId: span?.firstId,
    });
    const found = (await inWords(ctx, items.filter(isWithin))).filter(hasWords);
    return { items: found, nextCursor, readBackTo: items.at(-1)?.at };
  };
}

/** A search that stops before its page is full says in `searchedTo` how far back it got. */
export async function listAuditLog(ctx, { limit = DEFAULT_PAGE_SIZE, cursor, ...filters }) {
  const list = await openLog(ctx, filters);
  const step = filters.search ? SEARCHED_AT_ONCE : limit;
  const items = [];
  let page = { nextCursor: cursor };
  for (let read = 0; read < MOST_SEARCHED; read += step) {
    page = await list(ctx, { limit: step, cursor: page.nextCursor });
    items.push(...page.items);
    if (items.length > limit) return { items: items.slice(0, limit), nextCursor: items[limit - 1].id };
    if (items.length === limit || !page.nextCursor) return { items, nextCursor: page.nextCursor };
    await ctx.pause();
  }
  return { items, nextCursor: page.nextCursor, searchedTo: page.readBackTo };
}

/** An entry with the `request` that it is about, if that was sent for approval: what was asked, and its trail. */
export async function readAuditEntry(ctx, id) {
  const stored = await findEntry(ctx, id);
  if (!stored) throw notFound('entry');
  const [entry] = await inWords(ctx, [stored]);
  return { ...entry, request: entry.recordId && (await readItemAsOf(ctx, entry.recordId, id)) };
}

const COLUMNS = [
  dateColumn('Date'),
  'Time',
  'Kind',
  'Action',
  'By',
  'On behalf of',
  'About',
  'Document',
  'Remark',
  'Changes',
];

async function* rowsOf(ctx, list) {
  for await (const entries of everyPage(ctx, list, {})) {
    yield entries.map((entry) => [
      localDate(ctx.timezone, Date.parse(entry.at)),
      localTime(ctx.timezone, Date.parse(entry.at)),
      KIND_LABELS[entry.kind] ?? entry.kind,
      entry.action,
      entry.actorName ?? THE_SERVER,
      entry.onBehalfOf,
      entry.subjectName,
      entry.document,
      entry.remark,
      changeLines(entry).join('\n'),
    ]);
  }
}

export const auditSheet = async (ctx, filters) => ({
  name: 'Audit log',
  columns: COLUMNS,
  batches: rowsOf(ctx, await openLog(ctx, filters)),
});

export const exportAuditLog = async (ctx, { format, ...filters }) =>
  exportDownload(ctx, { name: `Audit log ${ctx.today}`, format, sheets: [await auditSheet(ctx, filters)] });
