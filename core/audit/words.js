// An entry is stored as codes and ids, and read as words and names.
import { distinct } from '../common/lists.js';
import { GROUPS } from '../company/groups.js';
import { listSites } from '../company/sites.js';
import { forIds } from '../database/idLists.js';
import { fullTitle } from '../pay/rules/periods.js';
import { findEmployee } from '../people/records.js';

/** People, sites and groups are stored as ids, and read as names. */
async function withNames(ctx, entry, sites) {
  if (!entry.changes) return entry;
  const changes = { ...entry.changes };
  const personName = async (id) => id && (await findEmployee(ctx, id)).fullName;
  const groupName = (field) => async (id) => id && (await GROUPS[field].require(ctx, id)).name;
  const names = {
    approverId: ['approver', personName],
    headId: ['head', personName],
    siteIds: ['sites', (ids) => ids.map((id) => sites.get(id))],
    regionIds: ['regions', (ids) => Promise.all(ids.map(groupName('regionId')))],
    ...Object.fromEntries(
      Object.keys(GROUPS).map((field) => [field, [field.slice(0, -2), groupName(field)]]),
    ),
  };
  for (const [field, [label, nameOf]] of Object.entries(names).filter(([key]) => changes[key])) {
    changes[label] = { from: await nameOf(changes[field].from), to: await nameOf(changes[field].to) };
    delete changes[field];
  }
  return { ...entry, changes };
}

/** The form and period of each pay document or batch that these entries are about, by its id. */
async function readPayTitles(ctx, entries) {
  const recordIds = distinct(entries.flatMap(({ kind, recordId }) => (kind === 'pay' && recordId) || []));
  const rowsOf = (table) =>
    forIds(ctx, recordIds, (ids) => ctx.db.selectFrom(table).selectAll().where('id', 'in', ids));
  const rows = await Promise.all(['payDocuments', 'payBatches'].map(rowsOf));
  return new Map(rows.flat().map((row) => [row.id, fullTitle(row)]));
}

/** An action's wording is its text, or `{text, changes?, remark?, onBehalfOf?}`. */
function withWording(ctx, { details, ...entry }, document = null) {
  const words = ctx.services.wording.auditActions.describe(entry.action, details);
  const {
    text,
    changes = entry.changes,
    remark = null,
    onBehalfOf = null,
  } = typeof words === 'string' ? { text: words } : words;
  return {
    ...entry,
    action: text,
    changes,
    document,
    remark,
    onBehalfOf,
  };
}

export async function inWords(ctx, entries) {
  const needsSites = entries.some(({ changes }) => changes?.siteIds);
  const sites = new Map(needsSites ? (await listSites(ctx)).map(({ id, name }) => [id, name]) : []);
  const payTitles = await readPayTitles(ctx, entries);
  return Promise.all(
    entries.map((entry) => withNames(ctx, withWording(ctx, entry, payTitles.get(entry.recordId)), sites)),
  );
}
