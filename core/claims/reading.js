import { sql } from 'kysely';
import { canSeeItem, readTrail } from '../approvals/index.js';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { findEmployee } from '../people/records.js';
import { toAllowance } from './allowances.js';
import { describeItems } from './items.js';
import { readFigures } from './payable.js';
import { CLAIM_COLUMNS, findByKey, inStatus, keyOfCopy, sumOf, toClaim } from './records.js';
import { isClosed, referenceOf } from './rules/claims.js';
import { withCurrentRates } from './rules/rates.js';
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
  return { own: withCurrentRates(own, current), current };
}

/** The claim that a rejected or withdrawn one was copied into, if the caller may open it. */
async function findSuccessor(ctx, claim) {
  const { employeeId } = claim;
  const copy = isClosed(claim) && (await findByKey(ctx, { employeeId, draftKey: keyOfCopy(claim) }));
  if (!copy || !(await canSeeItem(ctx, copy.id, employeeId))) return null;
  return { id: copy.id, reference: referenceOf(copy.id), draftKey: copy.draftKey, status: copy.status };
}

/** A claim in full. A caller that has already read its `templates` or `figures` hands them in. */
export async function describeClaim(ctx, row, templates, figures) {
  const { caller, company } = ctx;
  const { own, current } = templates ?? (await templatesOf(ctx, row));
  const { rows, allowances } = figures ?? (await readFigures(ctx, row, { own, current }));
  const isDraft = row.status === 'draft';
  const claimant = row.employeeId === caller.id ? caller : await findEmployee(ctx, row.employeeId);
  return {
    ...toClaim({ ...row, total: sumOf(rows, 'amount'), payable: sumOf(rows, 'payable') }, company.currency),
    employeeName: claimant.fullName,
    template: isDraft ? withPass(ctx, own) : own,
    templateChanges: own === current ? [] : describeDifferences(own, current, company.currency),
    items: await describeItems(ctx, row, rows, current),
    allowances: allowances.map((allowance) => toAllowance(allowance, company.currency)),
    successor: await findSuccessor(ctx, row),
    trail: isDraft ? [] : await readTrail(ctx, row.id),
  };
}
