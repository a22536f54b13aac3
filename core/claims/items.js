// A claim's items as they are shown, each with its flags.
import { canSeeItem } from '../approvals/index.js';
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
      anotherClaimAlikeIn(eb, ['companyId', 'receiptSha256']).as('sameReceiptIn'),
      anotherClaimAlikeIn(eb, ['employeeId', 'date', 'amount']).as('sameSpendIn'),
    ])
    .where('item.claimId', '=', p.id)
    .orderBy('item.position'),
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

/** Makes the function that answers another item of the same claim with a row's date and amount. */
function twinFinder(rows) {
  const spendOf = ({ date, amount }) => `${date} ${amount}`;
  const firsts = new Map([...rows].reverse().map((row) => [spendOf(row), row]));
  const lasts = new Map(rows.map((row) => [spendOf(row), row]));
  return (row) =>
    row.date &&
    row.amount &&
    [firsts, lasts].map((ends) => ends.get(spendOf(row))).find((twin) => twin !== row);
}

async function findClashes(ctx, claim, rows, currentTemplate) {
  const { currency } = ctx.company;
  const others = await nameOtherClaims(ctx, claim, rows);
  const twinOf = twinFinder(rows);
  const overLimit = {
    flag: 'over_current_limit',
    message: `Above today’s limit of ${currency} ${currentTemplate.maxPerItem} for one item.`,
    claimId: null,
  };
  return rows.map((row) => {
    const twin = twinOf(row);
    return [
      row.sameReceiptIn && duplicate('The same receipt is in', others.get(row.sameReceiptIn)),
      row.sameSpendIn && duplicate('The same date and amount are in', others.get(row.sameSpendIn)),
      twin && duplicate('The same date and amount as', { words: `item ${twin.position + 1} of this claim` }),
      claim.status !== 'approved' && isOverLimit(row.amount, currentTemplate, currency) && overLimit,
    ].filter(Boolean);
  });
}

/** `flags` holds the codes, and `clashes` says what each is about. */
export async function describeItems(ctx, claim, currentTemplate) {
  const rows = await selectItems(ctx, claim);
  const found = isClosed(claim) ? [] : await findClashes(ctx, claim, rows, currentTemplate);
  return rows.map((row, index) => {
    const clashes = found[index] ?? [];
    return {
      ...toItem(row, ctx.company.currency),
      flags: [...new Set(clashes.map(({ flag }) => flag))],
      clashes,
    };
  });
}
