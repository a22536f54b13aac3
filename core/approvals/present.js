import { groupBy } from '../common/lists.js';

/**
 * Rows of `{itemType, itemId, status, summary}` as their items stand now, since an approval keeps only what was
 * submitted and decided. A kind's `present(ctx, rows)` gives `[row, changes]` for each that may have moved on.
 */
export async function asTheyStand(ctx, rows) {
  const ofKinds = [...groupBy(rows, ({ itemType }) => itemType)].map(
    ([itemType, ofKind]) => ctx.services.approvalKinds[itemType].present?.(ctx, ofKind) ?? [],
  );
  const changes = new Map((await Promise.all(ofKinds)).flat());
  return rows.map((row) => ({ ...row, ...changes.get(row) }));
}
