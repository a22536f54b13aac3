// The space that a company's files take, added up a slice at a time so that other requests get in between.
import { DAY_MS, toInstant } from '../common/dates.js';
import { prepared } from '../database/prepared.js';

const FILES_PER_READ = 2000;
const GROWTH_DAYS = 28;

const selectSlice = prepared((db, p) => {
  const slice = db
    .selectFrom('files')
    .select(['id', 'size', 'sealed', 'createdAt', 'unusedSince'])
    .select((eb) =>
      eb.selectFrom('fileUses').select('purpose').whereRef('fileId', '=', 'files.id').limit(1).as('purpose'),
    )
    .where('companyId', '=', p.companyId)
    .where('id', '>', p.afterId)
    .orderBy('id')
    .limit(FILES_PER_READ);
  return db
    .selectFrom(slice.as('slice'))
    .select((eb) => [
      eb
        .case()
        .when('purpose', '=', 'selfie')
        .then('selfies')
        .when(eb('sealed', '=', 1).and('unusedSince', 'is', null))
        .then('payDocuments')
        .else('attachments')
        .end()
        .as('kind'),
      eb.fn.countAll().as('count'),
      eb.fn.sum('size').as('bytes'),
      eb.fn.sum('size').filterWhere('createdAt', '>=', p.since).as('recentBytes'),
      eb.fn.max('id').as('lastId'),
    ])
    .groupBy('kind')
    .orderBy('lastId');
});

/** `{count, bytes, bytesAYear}` for each kind of file, where `bytesAYear` is at the pace of the last four weeks. */
export async function measureSpace(ctx) {
  const space = Object.fromEntries(
    ['selfies', 'attachments', 'payDocuments'].map((kind) => [kind, { count: 0, bytes: 0, bytesAYear: 0 }]),
  );
  const since = toInstant(ctx.now - GROWTH_DAYS * DAY_MS);
  let afterId = '';
  do {
    const totals = await selectSlice(ctx, { companyId: ctx.company.id, afterId, since });
    for (const { kind, count, bytes, recentBytes } of totals) {
      space[kind].count += Number(count);
      space[kind].bytes += Number(bytes);
      space[kind].bytesAYear += Math.round((Number(recentBytes) * 365) / GROWTH_DAYS);
    }
    afterId = totals.at(-1)?.lastId;
    await ctx.pause();
  } while (afterId);
  return space;
}
