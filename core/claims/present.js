// Whether a waiting claim is flagged, which changes as other claims come and go, and with its template's limit.
import { preparedOne } from '../database/prepared.js';
import { isOverLimit } from './rules/checks.js';
import { findTemplate } from './templates.js';

const hasAnotherAlikeIn = (eb, columns) =>
  eb.exists(
    columns
      .reduce(
        (query, column) => query.whereRef(`other.${column}`, '=', `item.${column}`),
        eb.selectFrom('claimItems as other').select('other.claimId'),
      )
      .where('other.live', '=', 1)
      .whereRef('other.id', '<>', 'item.id'),
  );

const isDuplicate = (eb) =>
  eb.or([
    hasAnotherAlikeIn(eb, ['companyId', 'receiptKey']),
    hasAnotherAlikeIn(eb, ['employeeId', 'date', 'amount']),
  ]);

const selectSigns = preparedOne((db, p) => {
  const items = db.selectFrom('claimItems as item').where('item.claimId', '=', p.id);
  return db
    .selectFrom('claims')
    .select([
      'templateId',
      items.select(({ fn }) => fn.max('item.amount').as('largest')).as('largest'),
      items.select('item.id').where(isDuplicate).limit(1).as('duplicateId'),
    ])
    .where('id', '=', p.id);
});

export function presentClaims(ctx, rows) {
  const templates = new Map();
  async function changesOf(row) {
    const { templateId, largest, duplicateId } = await selectSigns(ctx, { id: row.itemId });
    if (!templates.has(templateId)) templates.set(templateId, findTemplate(ctx, templateId));
    const isTooLarge = isOverLimit(largest, await templates.get(templateId), ctx.company.currency);
    return [row, { summary: { ...row.summary, flagged: Boolean(duplicateId || isTooLarge) } }];
  }
  return Promise.all(rows.filter(({ status }) => status === 'pending').map(changesOf));
}
