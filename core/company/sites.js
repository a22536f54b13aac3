import { pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { decoder, insertRow, requireRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { requireFreeName } from './names.js';
import { isSiteOf } from './rules/sites.js';

const toSite = decoder({ flags: ['selfieRequired', 'active'] });

const ofCompany = (db, p) => db.selectFrom('sites').selectAll().where('companyId', '=', p.companyId);
const selectSites = prepared((db, p) => ofCompany(db, p).orderBy('id'));
const listPage = pagedList(ofCompany, { toItem: toSite });

/** Every site of the company, retired ones too. */
export const listSites = async (ctx) => (await selectSites(ctx, { companyId: ctx.company.id })).map(toSite);

export const pageOfSites = (ctx, query) => listPage(ctx, { ...query, companyId: ctx.company.id });

export const requireSite = async (ctx, id) => toSite(await requireRow(ctx, 'sites', id, 'site'));

export async function createSite(ctx, { name, lat, lng, radiusM, selfieRequired = false, active = true }) {
  requireFreeName(await listSites(ctx), name, 'site');
  const site = { name, lat, lng, radiusM, selfieRequired, active };
  ctx.audit({ details: { name }, changes: describeChanges({}, site) });
  return insertRow(ctx, 'sites', { id: ctx.newId(), companyId: ctx.company.id, ...site });
}

export async function updateSite(ctx, id, changes) {
  const site = await requireSite(ctx, id);
  requireFreeName(await listSites(ctx), changes.name, 'site', site);
  await updateRow(ctx, 'sites', id, changes);
  ctx.audit({ details: { name: site.name }, changes: describeChanges(site, changes) });
  return { ...site, ...changes };
}

const selectStaff = prepared((db, p) =>
  db
    .selectFrom('employees')
    .select(['id', 'fullName', 'siteIds'])
    .where('companyId', '=', p.companyId)
    .where('active', '=', 1),
);

/** The staff whom this change would leave with no site to clock at. */
export async function previewSiteChange(ctx, id, { active }) {
  const site = await requireSite(ctx, id);
  if (active !== false || !site.active) return { leftWithoutSite: [] };
  const others = (await listSites(ctx)).filter((other) => other.active && other.id !== id);
  const leftWithoutSite = (await selectStaff(ctx, { companyId: ctx.company.id }))
    .map((row) => ({ ...row, siteIds: JSON.parse(row.siteIds) }))
    .filter((person) => isSiteOf(person, site) && !others.some((other) => isSiteOf(person, other)))
    .map(({ siteIds, ...person }) => person);
  return { leftWithoutSite };
}
