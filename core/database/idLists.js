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
