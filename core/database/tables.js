import { sql } from 'kysely';

// Byte order in both databases, and references that a restore can check at its end.
function definitionFor(dialect, definition) {
  const portable = definition.replace(/references (\w+)/, 'references "$1" (id) deferrable');
  return dialect === 'postgres' ? portable.replace(/^text/, 'text collate "C"') : portable;
}

const columnList = (columns) => sql.join(columns.map((column) => sql.id(column)));

/**
 * What migrations build with. A column is `text`, `integer`, `bigint` or `double precision`, then its
 * constraints, with `references TABLE` last. Flags are integers; dates, instants and JSON are text.
 */
export const tableBuilder = ({ dialect, db }) => ({
  db,

  async createTable(table, columns, { primaryKey } = {}) {
    const parts = Object.entries(columns).map(
      ([column, definition]) => sql`${sql.id(column)} ${sql.raw(definitionFor(dialect, definition))}`,
    );
    if (primaryKey) parts.push(sql`primary key (${columnList(primaryKey)})`);
    // Rows with a compound key are small and read by its first part, so they are stored in its order.
    const storage = sql.raw(dialect === 'sqlite' && primaryKey ? 'without rowid' : '');
    await sql`create table ${sql.id(table)} (${sql.join(parts)}) ${storage}`.execute(db);
  },

  /** `where` is SQL, with camel-case names in double quotes. */
  async createIndex(name, table, columns, { unique = false, where } = {}) {
    const kind = sql.raw(unique ? 'unique index' : 'index');
    const condition = sql.raw(where ? `where ${where}` : '');
    await sql`create ${kind} ${sql.id(name)} on ${sql.id(table)} (${columnList(columns)}) ${condition}`.execute(
      db,
    );
  },

  /** A column that is `not null` needs a `default`, which the rows that exist then take. */
  async addColumns(table, columns) {
    for (const [column, definition] of Object.entries(columns)) {
      const typed = sql.raw(definitionFor(dialect, definition));
      await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${typed}`.execute(db);
    }
  },

  /** Drop the indexes that name it first. */
  dropColumn: (table, column) => db.schema.alterTable(table).dropColumn(column).execute(),

  allowNull: (table, column) =>
    db.schema
      .alterTable(table)
      .alterColumn(column, (change) => change.dropNotNull())
      .execute(),

  dropIndex: (name) => db.schema.dropIndex(name).execute(),

  dropTable: (table) => db.schema.dropTable(table).execute(),
});
