// Rewrites values at any depth of the columns that hold JSON. `revise(key, value)` is a reviver of `JSON.parse`.
const TABLES = {
  approvals: { keys: ['id'], columns: ['summary', 'steps'] },
  auditEntries: { keys: ['id'], columns: ['changes', 'details'] },
  claimItems: { keys: ['claimId', 'position'], columns: ['cuts'] },
  idempotencyKeys: { keys: ['id'], columns: ['answer'] },
  leaveBalanceChanges: { keys: ['id'], columns: ['change'] },
  leaveEntitlements: { keys: ['employeeId', 'leaveTypeId', 'year'], columns: ['adjustments'] },
};

/** What would change in the rows that `filter` keeps. */
export async function planRewrites(ctx, table, filter, revise) {
  const { keys, columns } = TABLES[table];
  const rows = await ctx.db
    .selectFrom(table)
    .select([...keys, ...columns])
    .where(filter)
    .execute();
  await ctx.pause();
  return rows.flatMap((row) =>
    columns
      .filter((column) => row[column])
      .map((column) => ({ row, column, text: JSON.stringify(JSON.parse(row[column], revise)) }))
      .filter(({ column, text }) => text !== row[column]),
  );
}

export async function rewriteJson(ctx, table, filter, revise) {
  for (const { row, column, text } of await planRewrites(ctx, table, filter, revise)) {
    const isRow = ({ and, eb }) => and(TABLES[table].keys.map((key) => eb(key, '=', row[key])));
    await ctx.db.updateTable(table).set(column, text).where(isRow).execute();
  }
}
