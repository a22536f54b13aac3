import { closeSync, openSync } from 'node:fs';
import { setImmediate, setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { createSqliteDatabase } from '../../core/database/sqlite.js';

const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 5;

/** The driver is slow to build objects, so it answers lists. A copy of `blank` keeps V8's fast object layout. */
function rowReaderFor(columns) {
  const names = columns.map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  };
}

function runnerOf(statement) {
  if (!statement.reader) return (parameters) => ({ rows: [], changed: statement.run(parameters).changes });
  const toRow = rowReaderFor(statement.raw().columns());
  return (parameters) => {
    const rows = statement.all(parameters).map(toRow);
    return { rows, changed: rows.length };
  };
}

export function executorOf(handle) {
  const runners = new LRUCache({ max: 1000 });
  return (sql, parameters) =>
    (runners.get(sql) ?? runners.set(sql, runnerOf(handle.prepare(sql))).get(sql))(parameters);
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
  // Without this, what was erased would stay readable in the file's free pages.
  writer.pragma('secure_delete = ON');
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
