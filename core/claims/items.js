// A claim's items as they are shown, each with its flags.
import { canSeeItem } from '../approvals/index.js';
import { distinct, groupBy } from '../common/lists.js';
import { fromMinor } from '../common/money.js';
import { prepared } from '../database/prepared.js';
import { findRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { toItem } from './records.js';
import { isOverLimit } from './rules/checks.js';
import { isClosed, referenceOf } from './rules/claims.js';

/** One live claim, other than the item's own, that has an item alike in these columns. */
const anotherClaimAlikeIn = (eb, columns) =>
  columns
    .reduce(
      (query, column) => query.whereRef(`other.${column}`, '=', `item.${column}`),
      eb.selectFrom('claimItems as other').select('other.claimId'),
    )
    .where('other.live', '=', 1)
    .whereRef('other.claimId', '<>', 'item.claimId')
    .limit(1);

export const selectItems = prepared((db, p) =>
  db
    .selectFrom('claimItems as item')
    .selectAll('item')
    .select((eb) => [
      anotherClaimAlikeIn(eb, ['companyId', 'receiptKey']).as('sameReceiptIn'),
      anotherClaimAlikeIn(eb, ['employeeId', 'date', 'amount']).as('sameSpendIn'),
    ])
    .where('item.claimId', '=', p.id)
    .orderBy('item.position'),
);

/** Stores the figures of an item that can change after its draft was saved. */
export const updateItem = prepared((db, p) =>
  db
    .updateTable('claimItems')
    .set({ amount: p.amount, payable: p.payable, unitRate: p.unitRate, taxAmount: p.taxAmount, cuts: p.cuts })
    .where('claimId', '=', p.claimId)
    .where('position', '=', p.position),
);

/** A claimant is never told of a colleague's claim, and an approver only of one that they may open. */
async function nameOtherClaim(ctx, claim, otherId) {
  const other = await findRow(ctx, 'claims', otherId);
  const isSamePerson = other.employeeId === claim.employeeId;
  const isClaimant = ctx.caller.id === claim.employeeId;
  if (isClaimant ? !isSamePerson : !(await canSeeItem(ctx, otherId, other.employeeId))) {
    return { words: isSamePerson ? 'another claim by the same person' : 'another claim' };
  }
  const whose = isSamePerson ? '' : ` by ${(await findEmployee(ctx, other.employeeId)).fullName}`;
  return {
    claimId: otherId,
    words: `the ${other.status} claim ${referenceOf(otherId)} (${other.templateName})${whose}`,
  };
}

async function nameOtherClaims(ctx, claim, rows) {
  const names = new Map();
  for (const id of rows.flatMap((row) => [row.sameReceiptIn, row.sameSpendIn])) {
    if (id && !names.has(id)) names.set(id, await nameOtherClaim(ctx, claim, id));
  }
  return names;
}

const duplicate = (start, { words, claimId = null }) => ({
  flag: 'possible_duplicate',
  message: `${start} ${words}.`,
  claimId,
});

/** Makes the function that names another item of the same claim with a row's key, if it has one. */
function twinFinder(rows, keyOf) {
  const groups = groupBy(rows, keyOf);
  return (row) => {
    const twin = keyOf(row) && groups.get(keyOf(row)).find((other) => other !== row);
    return twin && { words: `item ${twin.position + 1} of this claim` };
  };
}

async function findClashes(ctx, claim, rows, currentTemplate) {
  const { currency } = ctx.company;
  const others = await nameOtherClaims(ctx, claim, rows);
  const receiptTwinOf = twinFinder(rows, ({ receiptKey }) => receiptKey);
  const spendTwinOf = twinFinder(rows, ({ date, amount }) => date && amount && `${date} ${amount}`);
  const overLimit = {
    flag: 'over_current_limit',
    message: `Above today’s limit of ${currency} ${currentTemplate.maxPerItem} for one item.`,
    claimId: null,
  };
  return rows.map((row) => {
    const [receiptTwin, spendTwin] = [receiptTwinOf(row), spendTwinOf(row)];
    return [
      row.sameReceiptIn && duplicate('The same receipt is in', others.get(row.sameReceiptIn)),
      row.sameSpendIn && duplicate('The same date and amount are in', others.get(row.sameSpendIn)),
      receiptTwin && duplicate('The same receipt as', receiptTwin),
      spendTwin && duplicate('The same date and amount as', spendTwin),
      claim.status !== 'approved' && isOverLimit(row.amount, currentTemplate, currency) && overLimit,
    ].filter(Boolean);
  });
}

async function describeCuts(ctx, cuts) {
  const { currency } = ctx.company;
  const described = [];
  for (const { approverId, from, to, remark } of JSON.parse(cuts)) {
    const approverName = (await findEmployee(ctx, approverId)).fullName;
    described.push({
      approverId,
      approverName,
      from: fromMinor(from, currency),
      to: fromMinor(to, currency),
      remark,
    });
  }
  return described;
}

/** `flags` holds the codes, and `clashes` says what each is about. */
export async function describeItems(ctx, claim, rows, currentTemplate) {
  const found = isClosed(claim) ? [] : await findClashes(ctx, claim, rows, currentTemplate);
  const items = [];
  for (const [index, row] of rows.entries()) {
    const item = toItem(row, ctx.company.currency);
    item.cuts = row.cuts ? await describeCuts(ctx, row.cuts) : [];
    item.clashes = found[index] ?? [];
    item.flags = distinct(item.clashes.map(({ flag }) => flag));
    items.push(item);
  }
  return items;
}
