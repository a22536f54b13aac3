import { Refusal } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { preparedOne } from '../database/prepared.js';

const totalDrafts = preparedOne((db, p) =>
  db
    .selectFrom('claims')
    .select(({ fn }) => [fn.countAll().as('drafts'), fn.sum('itemCount').as('items')])
    .where('employeeId', '=', p.id)
    .where('status', '=', 'draft'),
);

/** Refuses a new draft, or more items in `draft`, past the caller's quota. A draft that does not grow is always saved. */
export async function requireRoomForDraft(ctx, itemCount, draft) {
  const addedItems = itemCount - (draft?.itemCount ?? 0);
  if (draft && addedItems <= 0) return;
  const { drafts, items } = await totalDrafts(ctx, ctx.caller);
  if ((draft || drafts < LIMITS.drafts) && Number(items) + addedItems <= LIMITS.draftItems) return;
  throw new Refusal(
    413,
    'quota_reached',
    `You are at the limit of ${LIMITS.drafts} drafts, with ${LIMITS.draftItems.toLocaleString('en')} items in all. ` +
      'Submit or delete a draft first.',
  );
}
