import { sql } from 'kysely';
import { readTrail } from '../approvals/index.js';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { describeItems } from './items.js';
import { CLAIM_COLUMNS, inStatus, toClaim } from './records.js';
import { describeDifferences } from './rules/versions.js';
import { findTemplate, withPass } from './templates.js';

const ofEmployee = (db, p) =>
  db.selectFrom('claims').select(CLAIM_COLUMNS).where('employeeId', '=', p.employeeId);

const selectAll = pagedList(ofEmployee);

const selectByStatus = pagedList((db, p) => ofEmployee(db, p).where('statusRank', '=', p.statusRank));

const selectRanked = prepared((db, p) =>
  ofEmployee(db, p)
    .where(sql`("statusRank", id) < (${p.beforeRank}, ${p.beforeId})`)
    .orderBy('statusRank', 'desc')
    .orderBy('id', 'desc')
    .limit(rowLimit(p.limit)),
);

/** One status after another, newest first within each. The cursor is `status:id`; no status outranks all. */
async function selectGrouped(ctx, { employeeId, limit = DEFAULT_PAGE_SIZE, cursor = '' }) {
  const [lastStatus, beforeId = ''] = cursor.split(':');
  const beforeRank = inStatus(lastStatus).statusRank;
  const rows = await selectRanked(ctx, { employeeId, beforeRank, beforeId, limit: limit + 1 });
  return toPage(rows, limit, undefined, ({ status, id }) => `${status}:${id}`);
}

export async function listOwnClaims(ctx, { status, grouped, limit, cursor }) {
  const query = { employeeId: ctx.caller.id, limit, cursor };
  const unfiltered = grouped ? selectGrouped : selectAll;
  const page = await (status
    ? selectByStatus(ctx, { ...query, ...inStatus(status) })
    : unfiltered(ctx, query));
  return { ...page, items: page.items.map((row) => toClaim(row, ctx.company.currency)) };
}

/** The claim's own version of its template, and today's. */
export async function templatesOf(ctx, { templateId, templateVersion }) {
  const current = await findTemplate(ctx, templateId);
  const own =
    current.version === templateVersion ? current : await findTemplate(ctx, templateId, templateVersion);
  return { own, current };
}

/** A claim in full. A caller that has already read its `templates` hands them in. */
export async function describeClaim(ctx, row, templates) {
  const { currency } = ctx.company;
  const { own, current } = templates ?? (await templatesOf(ctx, row));
  const isDraft = row.status === 'draft';
  const [items, trail] = await Promise.all([
    describeItems(ctx, row, current),
    isDraft ? [] : readTrail(ctx, row.id),
  ]);
  return {
    ...toClaim(row, currency),
    template: isDraft ? withPass(ctx, own) : own,
    templateChanges: own === current ? [] : describeDifferences(own, current, currency),
    items,
    trail,
  };
}
