import { sql } from 'kysely';
import { prepared } from './prepared.js';

export const DEFAULT_PAGE_SIZE = 50;

// Ids are time-ordered hexadecimal, so this sorts after every one of them.
const BEFORE_NEWEST = 'g';

/** SQLite plans a query anew whenever a bare LIMIT parameter is bound; the cast hides it. */
export const rowLimit = (slot) => sql`cast(${slot} as integer)`;

/** `rows` was fetched with one more than `limit`, which tells whether another page follows. */
export function toPage(rows, limit, toItem = (row) => row, cursorOf = (row) => row.id) {
  const shown = rows.slice(0, limit);
  return {
    items: shown.map((row) => toItem(row)),
    nextCursor: rows.length > limit ? cursorOf(shown.at(-1)) : null,
  };
}

/** A page of a list that was sorted in memory. Its cursor is a position in that list. */
export function pageOfList(list, { limit = DEFAULT_PAGE_SIZE, cursor = 0 }) {
  const end = Number(cursor) + limit;
  return { items: list.slice(Number(cursor), end), nextCursor: list.length > end ? String(end) : null };
}

const NEWEST_FIRST = { comparison: '<', direction: 'desc', start: BEFORE_NEWEST };
const OLDEST_FIRST = { comparison: '>', direction: 'asc', start: '' };

/**
 * A prepared list, newest first unless told otherwise. Call it as `list(ctx, { ...query, ...slots })`.
 * `idColumn` must be selected as `id`, and come last in the index that serves the filter.
 */
export function pagedList(build, { toItem, idColumn = 'id', oldestFirst = false } = {}) {
  const { comparison, direction, start } = oldestFirst ? OLDEST_FIRST : NEWEST_FIRST;
  const fetch = prepared((db, p) =>
    build(db, p).where(idColumn, comparison, p.cursor).orderBy(idColumn, direction).limit(rowLimit(p.limit)),
  );
  return async (ctx, { limit = DEFAULT_PAGE_SIZE, cursor = start, ...values }) =>
    toPage(await fetch(ctx, { ...values, cursor, limit: limit + 1 }), limit, toItem);
}

/** Walks a list to its end, a page's items at a time, letting other requests in between. */
export async function* everyPage(ctx, list, values, limit = 500) {
  let cursor;
  do {
    const page = await list(ctx, { ...values, limit, cursor });
    yield page.items;
    await ctx.pause();
    cursor = page.nextCursor;
  } while (cursor);
}
