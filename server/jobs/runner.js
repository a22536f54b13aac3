import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '../../core/common/dates.js';
import { findCompanyById } from '../../core/company/records.js';
import { AT_ONCE } from '../../core/runtime/jobs.js';
import {
  claimJob,
  deleteJob,
  enrolRepeatingJob,
  findDueJob,
  holdsLease,
  LEASE_MS,
  releaseJob,
  renewLease,
} from './leases.js';

// Finds jobs whose time has come, and those that another process left. This process's own are announced at once.
const LOOK_EVERY_MS = 2000;
const RENEW_EVERY_MS = LEASE_MS / 5;
const FIRST_RETRY_MS = 30_000;

const retryDelay = (attempts) => Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), HOUR_MS);

const nextTurn = (now, everyMs) => (Math.floor(now / everyMs) + 1) * everyMs;

/** Works through the jobs of one kind, one at a time, so that a slow kind holds up no other. */
function openLane(application, kind, { stopping, reportFault }) {
  const { name, everyMs, mostAttempts = Infinity } = kind;
  const writeJobs = (work) => application.write({ personId: `jobs ${name}` }, work);
  let working = null;
  let shouldLook = false;

  async function keepLease(job, over) {
    while (await setTimeout(RENEW_EVERY_MS, true, { signal: over.signal }).catch(() => false)) {
      // A renewal that fails is tried again; one that finds another holder ends the work.
      if (!(await writeJobs((ctx) => renewLease(ctx, job)).catch(() => true))) over.abort();
    }
  }

  async function perform(job, over) {
    const company = job.companyId && (await findCompanyById(application.reading(), job.companyId));
    const input = JSON.parse(job.input);
    const write = (work, options) =>
      application.write({ company, ...options }, async (ctx) => {
        if (!(await holdsLease(ctx, job))) over.abort();
        over.signal.throwIfAborted();
        return work(ctx);
      });
    if (job.attempts > mostAttempts) return write((ctx) => kind.giveUp?.(ctx, input));
    return kind.run({
      input,
      write,
      reportFault,
      services: application.services,
      reading: (identity = { company }) => application.reading(identity),
      signal: AbortSignal.any([stopping, over.signal]),
    });
  }

  function settle(ctx, job, { result = null, error }) {
    if (!error && !everyMs) return deleteJob(ctx, job);
    if (!error) {
      const input = JSON.stringify(result);
      return releaseJob(ctx, { ...job, input, attempts: 0, runAt: nextTurn(ctx.now, everyMs) });
    }
    // A database that is away, like a server that is stopping, is no fault of the job.
    if (error.name === 'AbortError' || error.status === 503) {
      const runAt = stopping.aborted ? AT_ONCE : ctx.now + LOOK_EVERY_MS;
      return releaseJob(ctx, { ...job, attempts: job.attempts - 1, runAt });
    }
    return releaseJob(ctx, {
      ...job,
      runAt: ctx.now + Math.min(retryDelay(job.attempts), everyMs ?? Infinity),
    });
  }

  async function runJob(job) {
    const over = new AbortController();
    const renewing = keepLease(job, over);
    const outcome = await perform(job, over).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    if (outcome.error && outcome.error.name !== 'AbortError') reportFault(outcome.error);
    over.abort();
    await renewing;
    await writeJobs((ctx) => settle(ctx, job, outcome));
  }

  async function workWhileDue() {
    try {
      while (shouldLook && !stopping.aborted) {
        shouldLook = false;
        if (!(await findDueJob(application.reading(), kind))) continue;
        shouldLook = true;
        const job = await writeJobs((ctx) => claimJob(ctx, kind));
        if (job) await runJob(job);
      }
    } catch (error) {
      reportFault(error);
    }
    working = null;
  }

  return {
    enrol: () => everyMs && writeJobs((ctx) => enrolRepeatingJob(ctx, { name })),
    look() {
      shouldLook = true;
      if (!stopping.aborted) working ??= workWhileDue();
      return working;
    },
  };
}

/**
 * Runs stored jobs beside requests, in every process; docs/architecture.md describes a kind of job.
 * `runDue` answers when all that is due is done, and `stop` when the running jobs have been handed back.
 */
export async function startJobRunner(application, kinds, reportFault) {
  const controller = new AbortController();
  const lanes = new Map(
    Object.entries(kinds).map(([name, kind]) => [
      name,
      openLane(application, { name, ...kind }, { stopping: controller.signal, reportFault }),
    ]),
  );
  const runDue = () => Promise.all([...lanes.values()].map((lane) => lane.look()));

  for (const lane of lanes.values()) await lane.enrol();
  application.onJobScheduled((name) => lanes.get(name).look());
  const timer = setInterval(runDue, LOOK_EVERY_MS).unref();
  runDue();

  return {
    runDue,
    stop() {
      clearInterval(timer);
      controller.abort();
      return runDue();
    },
  };
}
