import { invalid } from '../common/errors.js';
import { onlyPage } from '../common/lists.js';
import { pagedList } from '../database/paging.js';
import { requireRow } from '../database/rows.js';
import { firstDayOf, lastDayOf } from './rules/days.js';

const selectPage = pagedList((db, p) =>
  db
    .selectFrom('holidays')
    .selectAll()
    .where('companyId', '=', p.companyId)
    .where('date', '>=', p.from)
    .where('date', '<=', p.to),
);

export const pageOfHolidays = (ctx, { year, ...page }) =>
  selectPage(ctx, {
    ...page,
    companyId: ctx.company.id,
    from: year ? firstDayOf(year) : '0',
    to: year ? lastDayOf(year) : '9',
  });

/** Stores those that are not there yet, and answers the stored record of each. */
export async function addHolidays(ctx, holidays) {
  const stored = new Map();
  for (const { date, name } of holidays) {
    const row = await ctx.db
      .insertInto('holidays')
      .values({ id: ctx.newId(), companyId: ctx.company.id, date, name })
      .onConflict((clash) => clash.columns(['companyId', 'date', 'name']).doUpdateSet({ name }))
      .returningAll()
      .executeTakeFirst();
    stored.set(row.id, row);
  }
  return [...stored.values()];
}

export async function removeHoliday(ctx, id) {
  const holiday = await requireRow(ctx, 'holidays', id, 'holiday');
  await ctx.db.deleteFrom('holidays').where('id', '=', id).execute();
  ctx.audit({ details: { date: holiday.date, name: holiday.name } });
  return holiday;
}

async function publicCalendar(ctx, { country, region }) {
  const tool = await ctx.services.loadTool('publicHolidays');
  const isListed = (places, wanted) => !wanted || places.some(({ code }) => code === wanted);
  if (!isListed(tool.listCountries(), country)) throw invalid({ country: 'Choose a listed country.' });
  if (region && !isListed(tool.listRegions(country), region))
    throw invalid({ region: 'Choose a listed region.' });
  return tool;
}

/** The countries that have a calendar or, given a country, its regions. */
export async function listPlaces(ctx, { country }) {
  const tool = await publicCalendar(ctx, { country });
  return onlyPage(country ? tool.listRegions(country) : tool.listCountries());
}

export const suggestHolidays = async (ctx, place) =>
  onlyPage((await publicCalendar(ctx, place)).listPublicHolidays(place));
