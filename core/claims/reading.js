import { readTrail } from '../approvals/index.js';
import { DEFAULT_PAGE_SIZE, pagedList, toPage } from '../database/paging.js';
import { describeItems } from './items.js';
import { toClaim } from './records.js';
import { CLAIM_STATUSES } from './rules/claims.js';
import { describeDifferences } from './rules/versions.js';
import { findTemplate, withPass } from './templates.js';

const ofEmployee = (db, p) => db.selectFrom('claims').selectAll().where('employeeId', '=', p.employeeId);

const selectAll = pagedList(ofEmployee);

const selectByStatus = pagedList((db, p) => ofEmployee(db, p).where('status', '=', p.status));

/** One status after another, newest first within each. The cursor is `status:id`. */
async function selectGrouped(ctx, { employeeId, limit = DEFAULT_PAGE_SIZE, cursor = '' }) {
  const [resumedStatus, resumedId] = cursor.split(':');
  const rows = [];
  for (const status of CLAIM_STATUSES.slice(Math.max(CLAIM_STATUSES.indexOf(resumedStatus), 0))) {
    if (rows.length > limit) break;
    const after = status === resumedStatus ? resumedId : undefined;
    rows.push(
      ...(await selectByStatus(ctx, { employeeId, status, cursor: after, limit: limit + 1 - rows.length }))
        .items,
    );
  }
  return toPage(rows, limit, undefined, ({ status, id }) => `${status}:${id}`);
}

export async function listOwnClaims(ctx, query) {
  const unfiltered = query.grouped ? selectGrouped : selectAll;
  const page = await (query.status ? selectByStatus : unfiltered)(ctx, {
    ...query,
    employeeId: ctx.caller.id,
  });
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
  return {
    ...toClaim(row, currency),
    template: isDraft ? withPass(ctx, own) : own,
    templateChanges: own === current ? [] : describeDifferences(own, current, currency),
    items: await describeItems(ctx, row, current),
    trail: isDraft ? [] : await readTrail(ctx, row.id),
  };
}
