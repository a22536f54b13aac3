// Work that must not run inside a transaction is stored with it, and server/jobRunner.js does it afterwards.
import { prepared } from '../database/prepared.js';

/** Due whatever any clock says. */
export const AT_ONCE = 0;

const saveJob = prepared((db, p) => {
  const values = { input: p.input, runAt: p.runAt, attempts: 0, leaseId: null };
  return db
    .insertInto('jobs')
    .values({ id: p.id, name: p.name, companyId: p.companyId, ...values })
    .onConflict((clash) => clash.column('id').doUpdateSet(values));
});

/**
 * Stores a job, to run after this transaction commits or `at` a time in milliseconds. It replaces an earlier job
 * with the same name and `key`, even one that is running.
 */
export async function scheduleJob(ctx, name, input, { at = AT_ONCE, key = ctx.newId() } = {}) {
  if (!Object.hasOwn(ctx.services.jobs, name)) throw new Error(`There is no job "${name}".`);
  await saveJob(ctx, {
    id: `${name} ${key}`,
    name,
    companyId: ctx.company?.id ?? null,
    input: JSON.stringify(input),
    runAt: at,
  });
  ctx.scheduledJobs.add(name);
}
