import { sql } from 'kysely';
import { insertRows } from '../../core/database/rows.js';

const ROWS_PER_BATCH = 2000;

/** The product's tables in a SQLite file, each after those that it was created after. */
export const listTables = (handle) =>
  handle
    .prepare(`select name from sqlite_schema where type = 'table' and name <> 'migrations' order by rowid`)
    .pluck()
    .all();

export async function* readSqliteTable(handle, table) {
  let batch = [];
  for (const row of handle.prepare(`select * from "${table.replaceAll('"', '""')}"`).iterate()) {
    batch.push(row);
    if (batch.length === ROWS_PER_BATCH) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Must run inside a transaction, to which the cursor belongs. */
export async function* readPostgresTable({ db, query }, table) {
  await sql`declare copying no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await query(`fetch ${ROWS_PER_BATCH} from copying`);
    if (rows.length === 0) break;
    yield rows;
  }
  await query('close copying');
}

export async function writeTable(connection, table, batches, signal) {
  const pause = async () => signal?.throwIfAborted();
  for await (const rows of batches) await insertRows({ connection, pause }, table, rows);
}
