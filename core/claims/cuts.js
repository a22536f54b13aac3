// An approver approves less for some items. Each item keeps its cuts, with who made them and why.
import { invalid } from '../common/errors.js';
import { fromMinor, toMinor } from '../common/money.js';
import { updateRow } from '../database/rows.js';
import { selectItems, updateItem } from './items.js';
import { sumOf } from './records.js';
import { findCutProblem } from './rules/checks.js';

/** `amounts` maps an item's id to what is approved for it. Answers the approval's new summary. */
export async function cutItems(ctx, { itemId, summary }, { amounts, remark }) {
  const { currency } = ctx.company;
  const rows = new Map((await selectItems(ctx, { id: itemId })).map((row) => [row.id, row]));
  for (const [id, text] of Object.entries(amounts)) {
    const row = rows.get(id);
    const problem = row ? findCutProblem(text, row.payable, currency) : 'This claim has no such item.';
    if (problem) throw invalid({ [`amounts.${id}`]: problem });
    const payable = toMinor(text, currency);
    if (payable === row.payable) continue;
    if (!remark) throw invalid({ remark: 'Say why you approve less.' });
    const cut = { approverId: ctx.caller.id, from: row.payable, to: payable, remark };
    rows.set(id, { ...row, payable, cuts: JSON.stringify([...JSON.parse(row.cuts ?? '[]'), cut]) });
    await updateItem(ctx, rows.get(id));
  }
  const payable = sumOf([...rows.values()], 'payable');
  await updateRow(ctx, 'claims', itemId, { payable });
  return { ...summary, payable: fromMinor(payable, currency) };
}
