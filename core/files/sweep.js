import { DAY_MS, toInstant } from '../common/dates.js';
import { forIds } from '../database/idLists.js';
import { isHeldByNothing } from './uses.js';

const UNUSED_LIFE_MS = 7 * DAY_MS;
const FILES_PER_PASS = 200;

/** A file that is unused since then goes at the next sweep. */
export const LONG_AGO = toInstant(0);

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

/** Puts a person's files out of reach at once, for the next sweep. One that someone else's item holds stays. */
export async function discardFiles(ctx, ownerId, fileIds) {
  const { db } = ctx;
  await forIds(ctx, fileIds, (ids) =>
    db.deleteFrom('fileUses').where('fileId', 'in', ids).where('ownerId', '=', ownerId),
  );
  await forIds(ctx, fileIds, (ids) =>
    db
      .updateTable('files')
      .set({ sealed: true, unusedSince: LONG_AGO })
      .where('id', 'in', ids)
      .where(isHeldByNothing),
  );
}
