import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { unavailable } from '../../core/common/errors.js';
import { createConnection, withConnection } from '../../core/database/connection.js';
import { LOCK_NOT_AVAILABLE, openPool } from './postgresPool.js';

// Writes leave connections for reads, and one company's writes leave some for the others'.
const MOST_WRITES = 14;
const MOST_WRITES_PER_COMPANY = 8;

const LOCK_WAIT_MS = 10_000;

// A write waits for its lock in short turns, so that waiters cannot keep the connections. The database ends
// the transaction of a process that has stopped or been cut off, which frees its locks.
const BEGIN = `begin isolation level read committed;
  set local lock_timeout = '250ms'; set local idle_in_transaction_session_timeout = '20s'`;

const lockCall = (name, parameter) => `${name}(hashtextextended(${parameter}, 0))`;

// From here on the wait is for rows, which other writes hold only briefly.
const LOCK = `select set_config('lock_timeout', '5s', true) from ${lockCall('pg_advisory_xact_lock', '$1')}`;
const SHARE = `select ${lockCall('pg_advisory_xact_lock_shared', '$1')}`;

const REUSED = { isReused: true };

/** Answers false where the lock was not free within one turn. */
const beginWithLock = (execute, { shared, exclusive, unhurried }) =>
  Promise.all([
    execute(unhurried ? 'begin' : BEGIN),
    shared && execute(SHARE, [shared], REUSED),
    execute(LOCK, [exclusive], REUSED),
  ]).then(
    () => true,
    (error) => (error.cause?.code === LOCK_NOT_AVAILABLE ? false : Promise.reject(error)),
  );

async function runAndCommit(execute, work) {
  let result;
  try {
    result = await withConnection('postgres', execute, work);
  } catch (error) {
    // A connection that has failed, or cannot roll back, is closed, which undoes as much.
    if (error.status !== 503) await execute('rollback').catch(() => {});
    throw error;
  }
  const { command } = await execute('commit');
  if (command !== 'COMMIT') throw new Error('A statement failed unnoticed, so the write was undone.');
  return result;
}

/** Prepared reads are short, so those of one turn of the event loop are pipelined on one connection. */
function readerOver(pool) {
  let waiting;

  async function readTogether(reads) {
    await setImmediate();
    waiting = undefined;
    return pool.borrow((execute) => Promise.allSettled(reads.map((read) => execute(...read))));
  }

  return async (...read) => {
    if (!read[2].isReused) return pool.borrow((execute) => execute(...read));
    const reads = waiting?.reads ?? [];
    waiting ??= { reads, outcomes: readTogether(reads) };
    const place = reads.push(read) - 1;
    const { value, reason } = (await waiting.outcomes)[place];
    if (reason) throw reason;
    return value;
  };
}

export function openPostgres(connectionString) {
  const pool = openPool(connectionString);
  const amongAll = pLimit(MOST_WRITES);
  const queues = new Map();

  async function inTurn(company, task) {
    const queue = queues.get(company) ?? { limit: pLimit(MOST_WRITES_PER_COMPANY), size: 0 };
    queues.set(company, queue);
    queue.size += 1;
    try {
      return await queue.limit(amongAll, task);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queues.delete(company);
    }
  }

  /** Only the wait for the lock is repeated. `work` runs once. */
  async function write(lock, work) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    function attempt() {
      if (performance.now() > deadline) {
        throw unavailable('Another change is taking a long time. Nothing was saved; try again shortly.');
      }
      return pool.borrow(async (execute) => {
        if (await beginWithLock(execute, lock)) return { result: await runAndCommit(execute, work) };
        await execute('rollback');
        return null;
      }, lock);
    }
    let outcome;
    while (!outcome) outcome = await inTurn(lock.shared ?? lock.exclusive, attempt);
    return outcome.result;
  }

  return {
    reader: createConnection('postgres', readerOver(pool)),
    write,
    snapshot: (work) =>
      pool.borrow(
        async (execute) => {
          await execute('begin isolation level repeatable read read only');
          return runAndCommit(execute, work);
        },
        { unhurried: true },
      ),
    close: pool.close,
  };
}
