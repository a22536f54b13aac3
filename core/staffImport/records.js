// What one import leaves for the next: the company's mapping, and each person's values as they were imported.
import { forIds } from '../database/idLists.js';
import { preparedOne } from '../database/prepared.js';
import { chunksOf } from '../database/rows.js';

const MOST_REMEMBERED_COLUMNS = 500;
const ROWS_PER_STATEMENT = 250;

const selectMapping = preparedOne((db, p) =>
  db.selectFrom('importMappings').select('content').where('companyId', '=', p.companyId),
);

const replaceContent = (ctx, table, key, rows) =>
  ctx.db
    .insertInto(table)
    .values(rows)
    .onConflict((clash) => clash.column(key).doUpdateSet(({ ref }) => ({ content: ref('excluded.content') })))
    .execute();

export const readMapping = async (ctx) =>
  new Map(JSON.parse((await selectMapping(ctx, { companyId: ctx.company.id }))?.content ?? '[]'));

export async function rememberMapping(ctx, mapping) {
  if (mapping.size === 0) return;
  const earlier = [...(await readMapping(ctx))].filter(([name]) => !mapping.has(name));
  const content = JSON.stringify([...earlier, ...mapping].slice(-MOST_REMEMBERED_COLUMNS));
  await replaceContent(ctx, 'importMappings', 'companyId', { companyId: ctx.company.id, content });
}

/** A map from the id of each of these people who has been imported to their values then. */
export async function readImportedValues(ctx, employeeIds) {
  const rows = await forIds(ctx, employeeIds, (ids) =>
    ctx.db.selectFrom('importedValues').selectAll().where('employeeId', 'in', ids),
  );
  return new Map(rows.map(({ employeeId, content }) => [employeeId, JSON.parse(content)]));
}

/** Takes `[{employeeId, content}]`, where `content` is the values as JSON. */
export async function saveImportedValues(ctx, rows) {
  for (const some of chunksOf(rows, ROWS_PER_STATEMENT)) {
    await replaceContent(ctx, 'importedValues', 'employeeId', some);
    await ctx.pause();
  }
}
