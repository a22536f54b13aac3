import { closeSync, openSync } from 'node:fs';
import { setImmediate, setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { createSqliteDatabase } from '../../core/database/sqlite.js';

const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 5;

export function executorOf(handle) {
  const statements = new LRUCache({ max: 1000, memoMethod: (sql) => handle.prepare(sql) });
  return (sql, parameters) => {
    const statement = statements.memo(sql);
    if (!statement.reader) return { rows: [], changed: statement.run(parameters).changes };
    const rows = statement.all(parameters);
    return { rows, changed: rows.length };
  };
}

/** SQLite's own wait for a lock would stop the whole process, reads included. */
async function whenUnlocked(attempt) {
  for (let waited = 0; ; waited += LOCK_RETRY_MS) {
    try {
      return attempt();
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || waited > LOCK_WAIT_MS) throw error;
      await setTimeout(LOCK_RETRY_MS);
    }
  }
}

export async function openSqlite(path) {
  // SQLite gives its journal files the mode of the database.
  closeSync(openSync(path, 'a', 0o600));
  const writer = new Database(path, { timeout: 0 });
  await whenUnlocked(() => writer.pragma('journal_mode = WAL'));
  await whenUnlocked(() =>
    writer.exec(
      'pragma synchronous = FULL; pragma temp_store = MEMORY; pragma journal_size_limit = 67108864',
    ),
  );
  const reader = new Database(path, { readonly: true });
  const executeWrite = executorOf(writer);

  const database = createSqliteDatabase({
    executeRead: executorOf(reader),
    executeWrite,
    begin: () => whenUnlocked(() => executeWrite('begin immediate', [])),
    inTransaction: () => writer.inTransaction,
    defer: setImmediate,
  });

  return {
    ...database,
    async close() {
      await database.settle();
      reader.close();
      writer.close();
    },
  };
}
