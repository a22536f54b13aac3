const ROWS_BETWEEN_PAUSES = 200;

/** `map` that lets other requests in while it works through a long sheet. */
export async function mapWithPauses(ctx, rows, toResult) {
  const results = [];
  for (const row of rows) {
    if (results.push(toResult(row)) % ROWS_BETWEEN_PAUSES === 0) await ctx.pause();
  }
  return results;
}
