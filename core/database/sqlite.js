import { createConnection, withConnection } from './connection.js';

const MOST_WRITES_PER_COMMIT = 128;

/**
 * A database over SQLite. It has one writer, so writes queue and need no finer lock. Those that wait
 * together share one commit, and so one flush of the disk; each is answered only after that commit.
 *
 * `begin` takes the write lock, `inTransaction` says whether it is still held, and `defer` runs a
 * function once the requests that have already arrived have been read.
 */
export function createSqliteDatabase({ executeRead, executeWrite, begin, inTransaction, defer }) {
  const command = (sql) => executeWrite(sql, []);
  const waiting = [];
  let draining = null;

  async function attempt({ work, resolve, reject }) {
    command('savepoint work');
    try {
      const result = await withConnection('sqlite', executeWrite, work);
      command('release work');
      return () => resolve(result);
    } catch (error) {
      // A full disk rolls back the whole transaction, and with it the writes before this one.
      if (!inTransaction()) throw error;
      command('rollback to work');
      command('release work');
      return () => reject(error);
    }
  }

  async function commitTogether(writes) {
    try {
      await begin();
      const answers = [];
      for (const write of writes) answers.push(await attempt(write));
      command('commit');
      answers.forEach((answer) => answer());
    } catch (error) {
      writes.forEach(({ reject }) => reject(error));
      if (inTransaction()) command('rollback');
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await defer();
      await commitTogether(waiting.splice(0, MOST_WRITES_PER_COMMIT));
    }
    draining = null;
  }

  return {
    reader: createConnection('sqlite', executeRead),
    write: (_lock, work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    settle: async () => draining,
  };
}
