// A draft's figures follow today's rates and what is left of its yearly limits. Submission fixes them.
import { readAllowances } from './allowances.js';
import { selectItems } from './items.js';
import { toItem } from './records.js';
import { checkItem } from './rules/checks.js';
import { isClosed, toItemInput } from './rules/claims.js';
import { fitToAllowances } from './rules/limits.js';
import { rateOn } from './rules/rates.js';

function reprice(row, template, currency) {
  const unitRate = rateOn(template, row.date);
  if (unitRate === row.unitRate) return row;
  const { minor, tax } = checkItem(toItemInput(toItem(row, currency)), template, { currency, isDraft: true });
  return { ...row, unitRate, amount: minor, taxAmount: tax };
}

/** A claim's item `rows` as they stand now, those of them that are `unsaved`, and the `allowances` of their years. */
export async function readFigures(ctx, claim, { own, current }) {
  const stored = await selectItems(ctx, claim);
  const dates = isClosed(claim) ? [] : stored.map(({ date }) => date);
  const allowances = await readAllowances(ctx, current, claim.employeeId, dates);
  if (claim.status !== 'draft') return { rows: stored, unsaved: [], allowances };

  const priced = stored.map((row) => reprice(row, own, ctx.company.currency));
  const payables = fitToAllowances(priced, allowances);
  const rows = priced.map((row, index) =>
    row.payable === payables[index] ? row : { ...row, payable: payables[index] },
  );
  return { rows, unsaved: rows.filter((row, index) => row !== stored[index]), allowances };
}
