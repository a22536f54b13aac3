// What was spent: the items of approved claims, at what is payable for each.
import { valueOf } from '../common/customFields.js';
import { groupBy } from '../common/lists.js';
import { preparedForIds } from '../database/idLists.js';
import { taxPaid } from './rules/tax.js';
import { findTemplate } from './templates.js';

const selectApproved = preparedForIds((db, p, ids) =>
  db
    .selectFrom('claimItems as item')
    .innerJoin('claims', 'claims.id', 'item.claimId')
    .select(['claimId', 'item.employeeId', 'date', 'amount', 'item.payable', 'taxAmount', 'item.description'])
    .select(['templateId', 'templateVersion', 'item.values as itemValues', 'claims.values as claimValues'])
    .where('item.employeeId', 'in', ids)
    .where('live', '=', 1)
    .where('date', '>=', p.from)
    .where('date', '<=', p.to)
    .where('status', '=', 'approved'),
);

/** The list that is named a category, or else the first list that is asked for each item. */
function categoryFieldOf({ fields }) {
  const lists = fields.filter(({ type }) => type === 'select');
  return lists.find(({ label }) => /category/i.test(label)) ?? lists.find(({ perItem }) => perItem);
}

const categoryIn = (field, { itemValues, claimValues }) =>
  (field && valueOf(JSON.parse((field.perItem ? itemValues : claimValues) ?? '{}'), field.key)) || null;

/**
 * `[{employeeId, claimId, date, description, template, category, payable, tax}]` for these people's items of a period,
 * in minor units. `template` is today's version, and `category` is read by the claim's own.
 */
export async function listSpend(ctx, employeeIds, from, to) {
  const rows = await selectApproved(ctx, employeeIds, { from, to });
  const spend = [];
  for (const items of groupBy(rows, (row) => `${row.templateId} ${row.templateVersion}`).values()) {
    const [{ templateId, templateVersion }] = items;
    const template = await findTemplate(ctx, templateId);
    const field = categoryFieldOf(await findTemplate(ctx, templateId, templateVersion));
    for (const item of items) {
      const { employeeId, claimId, date, description, payable } = item;
      const [category, tax] = [categoryIn(field, item), taxPaid(item) ?? 0];
      spend.push({ employeeId, claimId, date, description, template, category, payable, tax });
    }
  }
  return spend;
}
