import { Refusal } from '../common/errors.js';

/** Runs part of a write. If it is refused, that part alone is undone. Answers `{result}` or `{refusal}`. */
export async function attempt(ctx, work) {
  const auditedBefore = ctx.auditEntries.length;
  await ctx.connection.query('savepoint attempt');
  let outcome;
  try {
    outcome = { result: await work() };
  } catch (error) {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    await ctx.connection.query('rollback to savepoint attempt');
    ctx.auditEntries.splice(auditedBefore);
    outcome = { refusal: error };
  }
  await ctx.connection.query('release savepoint attempt');
  return outcome;
}
