// Which statements travel together.
import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { unavailable } from '../../core/common/errors.js';
import { runBatch } from './postgresBatch.js';

// Connection lost, out of resources, shutting down, I/O failure, read-only after a failover.
const OUTAGE_STATES = /^(08|53|57|58|25006|3D000|55000)/;

const MOST_HELD_BACK = 40;

const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE_STATES.test(error.code);

const explain = (error) =>
  isOutage(error)
    ? Object.assign(unavailable('The database cannot be reached. Try again shortly.'), { cause: error })
    : error;

export const connectTo = (pool) => pool.connect().catch((error) => Promise.reject(explain(error)));

async function readTogether(pool, reads) {
  const client = await connectTo(pool).catch((error) => reads.forEach(({ reject }) => reject(error)));
  if (!client) return;
  const { answers, error } = await runBatch(client, reads);
  client.release(error && isOutage(error));
  answers.forEach((answer, index) => reads[index].resolve(answer));
  // The reads are different requests', so one's failure must not be another's.
  const [failed, ...skipped] = reads.slice(answers.length);
  failed?.reject(explain(error));
  if (skipped.length > 0) await readTogether(pool, skipped);
}

/** Prepared reads are short, so those of one turn of the event loop share a batch. Any other goes alone. */
export function readerOver({ prepared, others }) {
  const waiting = [];
  return (sql, parameters, { isReused } = {}) =>
    new Promise((resolve, reject) => {
      const read = { sql, parameters, isReused, resolve, reject };
      if (!isReused) readTogether(others, [read]);
      else if (waiting.push(read) === 1) setImmediate().then(() => readTogether(prepared, waiting.splice(0)));
    });
}

/**
 * A statement that answers nothing is held back until one is waited for, at the latest the commit.
 * After a failure, every statement fails with that error until `rollBack`.
 */
export function transactionOver(client) {
  let waiting = [];
  let sending = Promise.resolve();
  let isDue = false;
  let failure;

  async function sendWaiting() {
    isDue = false;
    const statements = waiting.splice(0);
    const { answers, error } = failure ? {} : await runBatch(client, statements);
    if (error) failure = explain(error);
    statements.forEach(({ resolve, reject }, index) =>
      failure ? reject?.(failure) : resolve?.(answers[index]),
    );
  }

  function execute(sql, parameters, { isReused, answersNothing } = {}) {
    if (answersNothing && waiting.length < MOST_HELD_BACK) {
      waiting.push({ sql, parameters, isReused });
      return { rows: [] };
    }
    // The next tick comes once all that is asked for side by side has been asked.
    if (!isDue) {
      process.nextTick(() => {
        sending = sending.then(sendWaiting);
      });
    }
    isDue = true;
    return new Promise((resolve, reject) => {
      waiting.push({ sql, parameters, isReused, resolve, reject });
    });
  }

  async function rollBack() {
    await sending;
    failure = undefined;
    waiting = waiting.filter(({ resolve }) => resolve);
    await execute('rollback', []);
  }

  return { execute, rollBack };
}
