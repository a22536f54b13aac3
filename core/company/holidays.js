import { conflict, invalid } from '../common/errors.js';
import { distinct, onlyPage } from '../common/lists.js';
import { pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder, insertRow, requireRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { announceChangedDates } from './changedDays.js';
import { regions } from './groups.js';

const toHoliday = decoder({ json: ['regionIds'] });

const within = (db, p) =>
  db
    .selectFrom('holidays')
    .where('companyId', '=', p.companyId)
    .where('date', '>=', p.from)
    .where('date', '<=', p.to);

const selectPage = pagedList((db, p) => within(db, p).selectAll(), { toItem: toHoliday });

const selectWithin = prepared((db, p) =>
  within(db, p).select(['date', 'name', 'regionIds', 'part']).orderBy('date').orderBy('name'),
);

const selectNamed = prepared((db, p) => within(db, p).selectAll().where('name', '=', p.name));

/** Every region's holidays from one date to another, earliest first. */
export const listHolidays = async (ctx, from, to) =>
  (await selectWithin(ctx, { companyId: ctx.company.id, from, to })).map(toHoliday);

export const pageOfHolidays = (ctx, { year, ...page }) =>
  selectPage(ctx, {
    ...page,
    companyId: ctx.company.id,
    from: year ? `${year}-01-01` : '0',
    to: year ? `${year}-12-31` : '9',
  });

async function findTwin(ctx, { date, name, part }) {
  const named = await selectNamed(ctx, { companyId: ctx.company.id, from: date, to: date, name });
  return named.map(toHoliday).find((holiday) => holiday.part === part);
}

/** A holiday that is there already is not doubled: it becomes that of the new regions too. */
async function addHoliday(ctx, { date, name, regionIds: given, part = null }) {
  const regionIds = distinct(given ?? []);
  const twin = await findTwin(ctx, { date, name, part });
  await announceChangedDates(ctx, ctx.company.id, [date]);
  if (!twin) {
    const holiday = { id: ctx.newId(), companyId: ctx.company.id, date, name, regionIds, part };
    return insertRow(ctx, 'holidays', holiday);
  }
  const isEveryones = regionIds.length === 0 || twin.regionIds.length === 0;
  const joined = { regionIds: isEveryones ? [] : distinct([...twin.regionIds, ...regionIds]) };
  await updateRow(ctx, 'holidays', twin.id, joined);
  return { ...twin, ...joined };
}

/** Answers the stored record of each. */
export async function addHolidays(ctx, holidays) {
  const named = holidays.flatMap(({ regionIds }) => regionIds ?? []);
  await regions.requireInUse(ctx, 'regionIds', named);
  const stored = new Map();
  for (const holiday of holidays) {
    const record = await addHoliday(ctx, holiday);
    stored.set(record.id, record);
  }
  return [...stored.values()];
}

const requireHoliday = async (ctx, id) => toHoliday(await requireRow(ctx, 'holidays', id, 'holiday'));

export async function updateHoliday(ctx, id, body) {
  const before = await requireHoliday(ctx, id);
  const fields = { ...body, ...('regionIds' in body && { regionIds: distinct(body.regionIds ?? []) }) };
  const after = { ...before, ...fields };
  const added = after.regionIds.filter((regionId) => !before.regionIds.includes(regionId));
  await regions.requireInUse(ctx, 'regionIds', added);
  const twin = await findTwin(ctx, after);
  if (twin && twin.id !== id) throw conflict(`${after.name} is already a holiday on that date.`);
  await updateRow(ctx, 'holidays', id, fields);
  for (const { date } of [before, after]) await announceChangedDates(ctx, ctx.company.id, [date]);
  ctx.audit({ details: { name: before.name }, changes: describeChanges(before, fields) });
  return after;
}

export async function removeHoliday(ctx, id) {
  const holiday = await requireHoliday(ctx, id);
  await ctx.db.deleteFrom('holidays').where('id', '=', id).execute();
  await announceChangedDates(ctx, ctx.company.id, [holiday.date]);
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

export async function suggestHolidays(ctx, place) {
  const { holidays, missing } = (await publicCalendar(ctx, place)).listPublicHolidays(place);
  return { ...onlyPage(holidays), missing };
}
