const ROWS_PER_BATCH = 2000;

const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** The product's tables in a SQLite file, each after those that it was created after. */
export const listTables = (handle) =>
  handle
    .prepare(`select name from sqlite_schema where type = 'table' and name <> 'migrations' order by rowid`)
    .pluck()
    .all();

export async function* readSqliteTable(handle, table) {
  let batch = [];
  for (const row of handle.prepare(`select * from ${quoted(table)}`).iterate()) {
    batch.push(row);
    if (batch.length === ROWS_PER_BATCH) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Must run inside a transaction, to which the cursor belongs. */
export async function* readPostgresTable({ query }, table) {
  await query(`declare copying no scroll cursor for select * from ${quoted(table)}`);
  for (;;) {
    const { rows } = await query(`fetch ${ROWS_PER_BATCH} from copying`);
    if (rows.length === 0) break;
    yield rows;
  }
  await query('close copying');
}

export async function writeSqliteTable(handle, table, batches, signal) {
  let insert;
  for await (const rows of batches) {
    signal?.throwIfAborted();
    const columns = Object.keys(rows[0]);
    insert ??= handle.prepare(
      `insert into ${quoted(table)} (${columns.map(quoted)}) values (${columns.map(() => '?')})`,
    );
    for (const row of rows) insert.run(Object.values(row));
  }
}

export async function writePostgresTable({ query }, table, batches, signal) {
  const insert = `insert into ${quoted(table)} select * from json_populate_recordset(null::${quoted(table)}, $1)`;
  for await (const rows of batches) {
    signal?.throwIfAborted();
    await query(insert, [rows]);
  }
}

const INDEXES_AND_REFERENCES = {
  sqlite: `select 'drop index "' || name || '"' as removal, sql as creation
    from sqlite_schema where type = 'index' and sql is not null`,
  postgres: `select format('drop index %I', indexname) as removal, indexdef as creation
    from pg_indexes where schemaname = current_schema() and indexname not in (select conname from pg_constraint)
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`,
};

/** Building an index or checking a reference once, after `fill`, is far quicker than doing so row by row. */
export async function withoutIndexes({ dialect, query }, fill) {
  const { rows } = await query(INDEXES_AND_REFERENCES[dialect]);
  for (const { removal } of rows) await query(removal);
  await fill();
  for (const { creation } of rows) await query(creation);
}
