import { MINUTE_MS } from '../common/dates.js';
import { tooMany } from '../common/errors.js';
import { pagedList } from '../database/paging.js';
import { insertRow } from '../database/rows.js';

export const REPORTS_A_MINUTE = 30;
export const REPORTS_KEPT = 200;

const reportsOf = (db, companyId) => db.selectFrom('errorReports').where('companyId', '=', companyId);

const nthNewest = (ctx, n) =>
  reportsOf(ctx.db, ctx.company.id)
    .select(['id', 'createdAt'])
    .orderBy('id', 'desc')
    .limit(1)
    .offset(n - 1)
    .executeTakeFirst();

export async function storeReport(ctx, report) {
  const recent = await nthNewest(ctx, REPORTS_A_MINUTE);
  if (recent && ctx.now - Date.parse(recent.createdAt) < MINUTE_MS) {
    throw tooMany(`A company can send ${REPORTS_A_MINUTE} error reports a minute.`, 60);
  }

  const companyId = ctx.company.id;
  const oldest = await nthNewest(ctx, REPORTS_KEPT);
  if (oldest) await ctx.db.deleteFrom('errorReports').where('id', '=', oldest.id).execute();
  await insertRow(ctx, 'errorReports', { id: ctx.newId(), companyId, report, createdAt: ctx.instant });

  // An audit row would say whose report it was.
  ctx.unchanged();
  return {};
}

export const listReports = pagedList((db, p) => reportsOf(db, p.companyId).selectAll(), {
  toItem: ({ id, report, createdAt }) => ({ id, ...JSON.parse(report), createdAt }),
});
