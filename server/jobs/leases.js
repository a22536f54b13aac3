// A process holds a job by a lease, which it keeps renewing. A lease is a `runAt` a little way ahead, so the job of
// a process that dies falls due again by itself.
import { prepared, preparedOne } from '../../core/database/prepared.js';
import { updateRow } from '../../core/database/rows.js';
import { AT_ONCE } from '../../core/runtime/jobs.js';

export const LEASE_MS = 10_000;

const selectFirst = preparedOne((db, p) =>
  db.selectFrom('jobs').selectAll().where('name', '=', p.name).orderBy('runAt').orderBy('id').limit(1),
);

const held = (query, p) => query.where('id', '=', p.id).where('leaseId', '=', p.leaseId);

const selectHeld = preparedOne((db, p) => held(db.selectFrom('jobs').select('id'), p));

const renew = preparedOne((db, p) => held(db.updateTable('jobs').set({ runAt: p.runAt }), p).returning('id'));

export const releaseJob = prepared((db, p) =>
  held(
    db.updateTable('jobs').set({ runAt: p.runAt, attempts: p.attempts, input: p.input, leaseId: null }),
    p,
  ),
);

export const deleteJob = prepared((db, p) => held(db.deleteFrom('jobs'), p));

/** A repeating job has one row. It is due whenever a server starts, unless another is at it. */
export const enrolRepeatingJob = prepared((db, p) =>
  db
    .insertInto('jobs')
    .values({ id: p.name, name: p.name, input: 'null', runAt: AT_ONCE, attempts: 0 })
    .onConflict((clash) =>
      clash.column('id').doUpdateSet({ runAt: AT_ONCE }).where('jobs.leaseId', 'is', null),
    ),
);

/** A repeating job that waits longer than its interval was put off by a clock that has since been set back. */
export async function findDueJob(ctx, { name, everyMs = Infinity, hasWork }) {
  const job = await selectFirst(ctx, { name });
  if (!job) return undefined;
  const waitMs = job.runAt - ctx.now;
  if (waitMs <= 0 || waitMs > everyMs + LEASE_MS) return job;
  const isIdle = job.leaseId === null && job.attempts === 0;
  return isIdle && (await hasWork?.(ctx, JSON.parse(job.input))) ? job : undefined;
}

export async function claimJob(ctx, kind) {
  const job = await findDueJob(ctx, kind);
  if (!job) return undefined;
  const lease = { leaseId: ctx.newId(), runAt: ctx.now + LEASE_MS, attempts: job.attempts + 1 };
  await updateRow(ctx, 'jobs', job.id, lease);
  return { ...job, ...lease };
}

/** False once the job has been scheduled anew, or taken over by another process. */
export const holdsLease = async (ctx, job) => Boolean(await selectHeld(ctx, job));

export const renewLease = async (ctx, job) =>
  Boolean(await renew(ctx, { ...job, runAt: ctx.now + LEASE_MS }));
