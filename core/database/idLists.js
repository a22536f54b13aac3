import { prepared } from './prepared.js';
import { chunksOf } from './rows.js';

const IDS_PER_STATEMENT = 500;

/** Runs the query that `build` makes for each slice of a long list of ids, and answers all their rows. */
export async function forIds(ctx, ids, build) {
  const rows = [];
  const chunks = chunksOf(ids, IDS_PER_STATEMENT);
  for (const chunk of chunks) {
    rows.push(...(await build(chunk).execute()));
    if (chunks.length > 1) await ctx.pause();
  }
  return rows;
}

/**
 * As `prepared`, for a query over a list of ids: `build(db, slots, ids)`, called as `(ctx, ids, values)`. A list is
 * padded to a power of two by repeating an id, so that a few statements serve every length.
 */
export function preparedForIds(build) {
  const statements = new Map();
  return async (ctx, ids, values) => {
    const rows = [];
    for (const chunk of chunksOf(ids, IDS_PER_STATEMENT)) {
      const length = 2 ** Math.ceil(Math.log2(chunk.length));
      const padded = Array.from({ length }, (_, index) => chunk[index] ?? chunk[0]);
      if (!statements.has(length)) {
        statements.set(
          length,
          prepared((db, p) =>
            build(
              db,
              p,
              padded.map((_, index) => p[index]),
            ),
          ),
        );
      }
      rows.push(await statements.get(length)(ctx, Object.assign(padded, values)));
    }
    return [].concat(...rows);
  };
}
