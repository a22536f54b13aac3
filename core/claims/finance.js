// Approved claims on their way to being paid. An export lists a fixed set of claims. A claim's `exportId` names
// the one export that pays it, so no claim is paid twice. A report lists claims, and pays none.
import { sql } from 'kysely';
import { describeDate, FIRST_YEAR, LAST_YEAR } from '../common/dates.js';
import { conflict, invalid } from '../common/errors.js';
import { fromMinor } from '../common/money.js';
import { DEFAULT_PAGE_SIZE, pagedList, rowLimit, toPage } from '../database/paging.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { insertRow, requireRow, updateRow } from '../database/rows.js';
import { CLAIMS_PAID, PAYMENTS_UNDONE } from './events.js';
import { toClaim } from './records.js';

const BILLION = 1_000_000_000;

const approved = (query, p) =>
  query.where('claims.companyId', '=', p.companyId).where('status', '=', 'approved');

const inPeriod = (query, p) =>
  approved(query, p).where('approvedOn', '>=', p.from).where('approvedOn', '<=', p.to);

const periodOf = (ctx, { from = `${FIRST_YEAR}`, to = `${LAST_YEAR + 1}` }) => ({
  companyId: ctx.company.id,
  from,
  to,
});

/** Prepares a query over a period's approved claims twice: over all, and over those that no export pays. */
function overPeriod(build) {
  const all = prepared((db, p) => build(inPeriod(db.selectFrom('claims'), p), p, db));
  const waiting = prepared((db, p) =>
    build(inPeriod(db.selectFrom('claims'), p).where('exportId', 'is', null), p, db),
  );
  return (ctx, values) => (values.includePaid ? all : waiting)(ctx, { ...values, ...periodOf(ctx, values) });
}

/** The claims that the export `p.id` pays. */
export const paidThrough = (query, p) => approved(query, p).where('claims.exportId', '=', p.id);

// A sum is taken in two parts, each of which stays an exact number in both databases.
export const PAYABLE_SUM = [
  sql`coalesce(sum(payable / ${sql.lit(BILLION)}), 0)`.as('billions'),
  sql`coalesce(sum(payable % ${sql.lit(BILLION)}), 0)`.as('remainder'),
];

export const payableOf = ({ billions, remainder }, currency) =>
  fromMinor(BigInt(billions) * BigInt(BILLION) + BigInt(remainder), currency);

const selectApproved = overPeriod((claims, p) =>
  claims
    .innerJoin('employees', 'employees.id', 'claims.employeeId')
    .selectAll('claims')
    .select('fullName')
    .where(sql`("approvedOn", claims.id) < (${p.beforeDate}, ${p.beforeId})`)
    .orderBy('approvedOn', 'desc')
    .orderBy('claims.id', 'desc')
    .limit(rowLimit(p.limit)),
);

const selectSums = overPeriod((claims) =>
  claims.select([
    sql`count(*)`.as('claimCount'),
    sql`coalesce(sum("itemCount"), 0)`.as('itemCount'),
    ...PAYABLE_SUM,
  ]),
);

const countExportedUnpaid = preparedOne((db, p) =>
  inPeriod(db.selectFrom('claims'), p)
    .select(sql`count("exportId")`.as('exportedUnpaid'))
    .where('paidOn', 'is', null),
);

const enterClaims = overPeriod((claims, p, db) =>
  db
    .insertInto('exportedClaims')
    .columns(['exportId', 'claimId'])
    .expression(claims.select([sql`cast(${p.id} as text)`.as('exportId'), 'id'])),
);

const takeClaims = prepared((db, p) =>
  inPeriod(db.updateTable('claims'), p).set({ exportId: p.id }).where('exportId', 'is', null),
);

const freeClaims = prepared((db, p) => paidThrough(db.updateTable('claims'), p).set({ exportId: null }));

const payClaims = prepared((db, p) =>
  paidThrough(db.updateTable('claims'), p).set({ paidOn: p.paidOn }).returning(['id', 'employeeId']),
);

const findLastApproval = preparedOne((db, p) =>
  paidThrough(db.selectFrom('claims'), p).select(({ fn }) => fn.max('approvedOn').as('approvedOn')),
);

// Exports that were stored before a claim was kept to one of them can overlap, and both be marked as paid.
const findOtherPayment = preparedOne((db, p) =>
  paidThrough(db.selectFrom('claims'), p)
    .innerJoin('exportedClaims as entry', 'entry.claimId', 'claims.id')
    .innerJoin('claimExports as other', 'other.id', 'entry.exportId')
    .select('other.paidOn')
    .where('other.id', '<>', p.id)
    .where('other.paidOn', 'is not', null)
    .limit(1),
);

const countPaidElsewhere = preparedOne((db, p) =>
  db
    .selectFrom('exportedClaims as entry')
    .innerJoin('claims', 'claims.id', 'entry.claimId')
    .select(sql`count(*)`.as('paidElsewhere'))
    .where('entry.exportId', '=', p.id)
    .where('claims.exportId', '<>', p.id)
    .where('paidOn', 'is not', null),
);

const selectExports = pagedList((db, p) =>
  db.selectFrom('claimExports').selectAll().where('companyId', '=', p.companyId),
);

function statusOf({ voidedAt, paidOn, owedCount }) {
  if (voidedAt) return 'voided';
  if (paidOn) return 'paid';
  return owedCount > 0 ? 'unpaid' : 'report';
}

const toExport = ({ company: { currency } }, row) => ({
  ...row,
  includePaid: Boolean(row.includePaid),
  status: statusOf(row),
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
      exported: Boolean(row.exportId),
    }),
    ({ approvedOn, id }) => `${approvedOn}:${id}`,
  );
}

async function sumApproved(ctx, period) {
  const [{ claimCount, itemCount, ...sum }] = await selectSums(ctx, period);
  return { claimCount, itemCount, total: payableOf(sum, ctx.company.currency) };
}

export const summarizeApproved = async (ctx, period) => ({
  ...(await sumApproved(ctx, period)),
  ...(await countExportedUnpaid(ctx, periodOf(ctx, period))),
  currency: ctx.company.currency,
});

export async function createExport(ctx, period) {
  const { from = null, to = null, includePaid = false } = period;
  const sums = await sumApproved(ctx, period);
  if (sums.claimCount === 0)
    throw invalid({ from: 'No claims in this period wait to be exported.' }, 'nothing_to_export');
  const row = await insertRow(ctx, 'claimExports', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    from,
    to,
    includePaid,
    ...sums,
    owedCount: includePaid ? 0 : sums.claimCount,
    createdBy: ctx.caller.id,
    createdAt: ctx.instant,
    paidOn: null,
    voidedAt: null,
  });
  await enterClaims(ctx, { ...period, id: row.id });
  if (!includePaid) await takeClaims(ctx, { ...periodOf(ctx, period), id: row.id });
  return toExport(ctx, row);
}

export async function listExports(ctx, query) {
  const page = await selectExports(ctx, { ...query, companyId: ctx.company.id });
  return { ...page, items: page.items.map((row) => toExport(ctx, row)) };
}

const WHY_NOT = {
  unpaid: 'This export is not marked as paid.',
  paid: 'This export is already marked as paid.',
  voided: 'This export has been voided.',
  report: 'This is a report. Each of its claims is paid through its own export.',
};

/** The export, which must have one of `statuses` where they are given. */
export async function requireExport(ctx, id, statuses) {
  const row = await requireRow(ctx, 'claimExports', id, 'export');
  if (statuses && !statuses.includes(statusOf(row))) throw conflict(WHY_NOT[statusOf(row)]);
  return row;
}

/** `paidElsewhere` counts the claims that it lists and another export paid. */
export const describeExport = async (ctx, row) => ({
  ...toExport(ctx, row),
  ...(await countPaidElsewhere(ctx, row)),
});

async function changeExport(ctx, row, changes) {
  await updateRow(ctx, 'claimExports', row.id, changes);
  return describeExport(ctx, { ...row, ...changes });
}

async function recordPayment(ctx, row, paidOn) {
  const claims = await payClaims(ctx, { ...row, paidOn });
  await ctx.emit(paidOn ? CLAIMS_PAID : PAYMENTS_UNDONE, claims);
  ctx.audit({ changes: { paidOn: { from: row.paidOn, to: paidOn } } });
  return changeExport(ctx, row, { paidOn });
}

export async function markPaid(ctx, id, paidOn) {
  const row = await requireExport(ctx, id, ['unpaid']);
  if (paidOn > ctx.today) throw invalid({ paidOn: 'The date cannot be in the future.' });
  const { approvedOn } = await findLastApproval(ctx, row);
  // Approvals have the company's date, which can be a day ahead of the payer's.
  if (paidOn < approvedOn && paidOn < ctx.today) {
    throw invalid({
      paidOn: `The date cannot be before ${describeDate(approvedOn)}, when its last claim was approved.`,
    });
  }
  return recordPayment(ctx, row, paidOn);
}

export async function unmarkPaid(ctx, id) {
  const row = await requireExport(ctx, id, ['paid']);
  const other = await findOtherPayment(ctx, row);
  if (other) {
    throw conflict(
      `The export paid on ${describeDate(other.paidOn)} holds some of these claims too. Undo that one first.`,
    );
  }
  return recordPayment(ctx, row, null);
}

export async function voidExport(ctx, id) {
  const row = await requireExport(ctx, id, ['unpaid']);
  await freeClaims(ctx, row);
  return changeExport(ctx, row, { voidedAt: ctx.instant, owedCount: 0 });
}
