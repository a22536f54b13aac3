import Database from 'better-sqlite3';
import { createConnection } from '../../core/database/connection.js';
import { applyMigrations, readVersion } from '../../core/migrations/index.js';
import { SCHEMA_LOCK } from '../../core/runtime/locks.js';
import { requireExistingDatabase, sqlitePathIn } from '../database/open.js';
import { openPostgres } from '../database/postgres.js';
import { executorOf } from '../database/sqlite.js';
import {
  listTables,
  readPostgresTable,
  readSqliteTable,
  withoutIndexes,
  writePostgresTable,
  writeSqliteTable,
} from './copyTables.js';

async function withSqlite(path, options, use) {
  const handle = new Database(path, options);
  try {
    return await use(handle, createConnection('sqlite', executorOf(handle)));
  } finally {
    handle.close();
  }
}

async function withPostgres(databaseUrl, use) {
  const database = openPostgres(databaseUrl);
  try {
    return await use(database);
  } finally {
    await database.close();
  }
}

const copyFromPostgres = (source, path, signal) =>
  withSqlite(path, {}, async (handle, copy) => {
    // The copy is scratch until it is in the archive, and its references were checked where they came from.
    handle.exec('pragma journal_mode = OFF; pragma synchronous = OFF; pragma foreign_keys = OFF; begin');
    await applyMigrations(copy, await readVersion(source));
    await withoutIndexes(copy, async () => {
      for (const table of listTables(handle))
        await writeSqliteTable(handle, table, readPostgresTable(source, table), signal);
    });
    handle.exec('commit');
  });

/** Writes the database as it is at one moment to a SQLite file, without migrating it or stopping a server. */
export async function takeSnapshot({ data, databaseUrl, signal }, path) {
  if (databaseUrl)
    return withPostgres(databaseUrl, (database) =>
      database.snapshot((source) => copyFromPostgres(source, path, signal)),
    );
  requireExistingDatabase({ data });
  return withSqlite(sqlitePathIn(data), { fileMustExist: true }, (handle) =>
    handle.prepare('vacuum into ?').run(path),
  );
}

export const readSnapshot = (path, use) => withSqlite(path, { readonly: true }, use);

async function requireNoTables(connection) {
  const { rows } = await connection.query(
    'select 1 from pg_tables where schemaname = current_schema() limit 1',
  );
  if (rows.length > 0) throw new Error('The PostgreSQL database is not empty. Restore into a new one.');
}

export const requireEmptyPostgres = (databaseUrl) =>
  withPostgres(databaseUrl, ({ reader }) => requireNoTables(reader));

/** Fills an empty PostgreSQL database from a snapshot, all or nothing. */
export const loadIntoPostgres = (path, databaseUrl, signal) =>
  withPostgres(databaseUrl, (database) =>
    readSnapshot(path, (handle, source) =>
      database.write(SCHEMA_LOCK, async (target) => {
        await requireNoTables(target);
        await applyMigrations(target, await readVersion(source));
        await withoutIndexes(target, async () => {
          for (const table of listTables(handle))
            await writePostgresTable(target, table, readSqliteTable(handle, table), signal);
        });
        await target.query('analyze');
      }),
    ),
  );
