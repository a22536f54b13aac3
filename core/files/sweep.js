import { DAY_MS, toInstant } from '../common/dates.js';

const UNUSED_LIFE_MS = 7 * DAY_MS;
const FILES_PER_PASS = 200;

const isStale = (ctx) => (query) => query.where('unusedSince', '<', toInstant(ctx.now - UNUSED_LIFE_MS));

export const findStaleFiles = (ctx) =>
  ctx.db.selectFrom('files').select(['id', 'companyId']).$call(isStale(ctx)).limit(FILES_PER_PASS).execute();

/** Asks again under the lock, since a file may have been attached meanwhile. Answers the ids that went. */
export async function forgetStaleFiles(ctx, ids) {
  const gone = await ctx.db
    .deleteFrom('files')
    .where('id', 'in', ids)
    .where('companyId', '=', ctx.company.id)
    .$call(isStale(ctx))
    .returning('id')
    .execute();
  return gone.map(({ id }) => id);
}
