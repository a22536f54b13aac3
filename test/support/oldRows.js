/** Inserts rows into a table of any version, with '0' in each required column that they leave out. */
export async function insertFilled(db, table, rows) {
  const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
  const required = columns.filter(({ isNullable }) => !isNullable);
  const filler = Object.fromEntries(required.map(({ name }) => [name, '0']));
  await db
    .insertInto(table)
    .values(rows.map((row) => ({ ...filler, ...row })))
    .execute();
}
