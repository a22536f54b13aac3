// Approved claims on their way to being paid. An export fixes a set of claims; its files and its payment use that set.
import { sql } from 'kysely';
import { FIRST_YEAR, LAST_YEAR } from '../common/dates.js';
import { conflict, invalid } from '../common/errors.js';
import { fromMinor } from '../common/money.js';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, requireRow, updateRow } from '../database/rows.js';
import { toClaim } from './records.js';

const BILLION = 1_000_000_000;

/** Prepares a query over a period's approved claims twice: each of its forms has its own index. */
function overPeriod(build) {
  const inPeriod = (db, p) =>
    db
      .selectFrom('claims')
      .where('claims.companyId', '=', p.companyId)
      .where('status', '=', 'approved')
      .where('approvedOn', '>=', p.from)
      .where('approvedOn', '<=', p.to);
  const all = prepared((db, p) => build(inPeriod(db, p), p, db));
  const unpaid = prepared((db, p) => build(inPeriod(db, p).where('paidOn', 'is', null), p, db));
  return (ctx, { includePaid, from = `${FIRST_YEAR}`, to = `${LAST_YEAR + 1}`, ...values }) =>
    (includePaid ? all : unpaid)(ctx, { ...values, from, to, companyId: ctx.company.id });
}

const wasExported = sql`case when exists (select 1 from "exportedClaims" where "claimId" = claims.id) then 1 else 0 end`;

const selectApproved = overPeriod((claims, p) =>
  claims
    .innerJoin('employees', 'employees.id', 'claims.employeeId')
    .selectAll('claims')
    .select(['fullName', wasExported.as('exported')])
    .where(sql`("approvedOn", claims.id) < (${p.beforeDate}, ${p.beforeId})`)
    .orderBy('approvedOn', 'desc')
    .orderBy('claims.id', 'desc')
    .limit(rowLimit(p.limit)),
);

// Totals are summed in two parts, each of which stays an exact number in both databases.
const selectSums = overPeriod((claims) =>
  claims.select([
    sql`count(*)`.as('claimCount'),
    sql`coalesce(sum("itemCount"), 0)`.as('itemCount'),
    sql`coalesce(sum(total / ${sql.lit(BILLION)}), 0)`.as('billions'),
    sql`coalesce(sum(total % ${sql.lit(BILLION)}), 0)`.as('remainder'),
    sql`coalesce(sum(case when "paidOn" is null then ${wasExported} else 0 end), 0)`.as('exportedUnpaid'),
  ]),
);

const enterClaims = overPeriod((claims, p, db) =>
  db
    .insertInto('exportedClaims')
    .columns(['exportId', 'claimId'])
    .expression(claims.select([sql`cast(${p.exportId} as text)`.as('exportId'), 'id'])),
);

const inExport = (db, p) => db.selectFrom('exportedClaims').select('claimId').where('exportId', '=', p.id);

const payClaims = prepared((db, p) =>
  db
    .updateTable('claims')
    .set({ paidOn: p.paidOn, paidByExportId: p.id })
    .where('id', 'in', inExport(db, p))
    .where('paidOn', 'is', null),
);

const otherPayment = (eb, p, column) =>
  eb
    .selectFrom('exportedClaims as entry')
    .innerJoin('claimExports as other', 'other.id', 'entry.exportId')
    .select(`other.${column}`)
    .whereRef('entry.claimId', '=', 'claims.id')
    .where('other.id', '<>', p.id)
    .where('other.paidOn', 'is not', null)
    .orderBy('entry.exportId')
    .limit(1);

// A claim that another paid export also holds stays paid, now by that one.
const unpayClaims = prepared((db, p) =>
  db
    .updateTable('claims')
    .set((eb) => ({ paidOn: otherPayment(eb, p, 'paidOn'), paidByExportId: otherPayment(eb, p, 'id') }))
    .where('id', 'in', inExport(db, p))
    .where('paidByExportId', '=', p.id),
);

const countPaidElsewhere = preparedOne((db, p) =>
  db
    .selectFrom('claims')
    .select(sql`count(*)`.as('paidElsewhere'))
    .where('id', 'in', inExport(db, p))
    .where('paidByExportId', '<>', p.id),
);

const selectExports = pagedList((db, p) =>
  db.selectFrom('claimExports').selectAll().where('companyId', '=', p.companyId),
);

const toExport = ({ company: { currency } }, row) => ({
  ...row,
  includePaid: Boolean(row.includePaid),
  currency,
});

export async function listApproved(ctx, { limit = DEFAULT_PAGE_SIZE, cursor = '', ...period }) {
  const [beforeDate, beforeId = ''] = (cursor || `${LAST_YEAR + 1}`).split(':');
  return toPage(
    await selectApproved(ctx, { ...period, beforeDate, beforeId, limit: limit + 1 }),
    limit,
    (row) => ({
      ...toClaim(row, ctx.company.currency),
      employeeName: row.fullName,
      exported: Boolean(row.exported),
    }),
    ({ approvedOn, id }) => `${approvedOn}:${id}`,
  );
}

export async function summarizeApproved(ctx, period) {
  const { currency } = ctx.company;
  const [{ billions, remainder, ...counts }] = await selectSums(ctx, period);
  return {
    ...counts,
    total: fromMinor(BigInt(billions) * BigInt(BILLION) + BigInt(remainder), currency),
    currency,
  };
}

export async function createExport(ctx, period) {
  const { claimCount, itemCount, total } = await summarizeApproved(ctx, period);
  if (claimCount === 0)
    throw invalid({ from: 'No claims in this period wait to be exported.' }, 'nothing_to_export');
  const row = await insertRow(ctx, 'claimExports', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    from: period.from ?? null,
    to: period.to ?? null,
    includePaid: period.includePaid ?? false,
    claimCount,
    itemCount,
    total,
    createdBy: ctx.caller.id,
    createdAt: ctx.instant,
    paidOn: null,
  });
  await enterClaims(ctx, { ...period, exportId: row.id });
  return toExport(ctx, row);
}

export async function listExports(ctx, query) {
  const page = await selectExports(ctx, { ...query, companyId: ctx.company.id });
  return { ...page, items: page.items.map((row) => toExport(ctx, row)) };
}

export const requireExport = (ctx, id) => requireRow(ctx, 'claimExports', id, 'export');

/** `paidElsewhere` counts its claims that another export paid, which must not be paid again. */
export const describeExport = async (ctx, row) => ({
  ...toExport(ctx, row),
  ...(await countPaidElsewhere(ctx, row)),
});

async function recordPayment(ctx, row, paidOn) {
  await (paidOn ? payClaims : unpayClaims)(ctx, { id: row.id, paidOn });
  await updateRow(ctx, 'claimExports', row.id, { paidOn });
  ctx.audit({ changes: { paidOn: { from: row.paidOn, to: paidOn } } });
  return describeExport(ctx, { ...row, paidOn });
}

export async function markPaid(ctx, id, paidOn) {
  const row = await requireExport(ctx, id);
  if (row.paidOn) throw conflict(`This export is already marked as paid on ${row.paidOn}.`);
  return recordPayment(ctx, row, paidOn);
}

export async function unmarkPaid(ctx, id) {
  const row = await requireExport(ctx, id);
  if (!row.paidOn) throw conflict('This export is not marked as paid.');
  return recordPayment(ctx, row, null);
}
