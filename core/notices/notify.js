import { chunksOf, insertRows } from '../database/rows.js';
import { queueMail } from './outbox.js';

const NOTICES_BETWEEN_PAUSES = 200;

/**
 * Tells people, in their inbox and by mail. A notice is `{employeeId, kind, itemType, itemId?, subjectId?, forId?}`
 * and whatever else its title needs. With `address`, its mail goes there and not to the person's present email.
 */
export async function notify(ctx, notices) {
  for (const chunk of chunksOf(notices, NOTICES_BETWEEN_PAUSES)) {
    const identified = chunk.map((notice) => ({ id: ctx.newId(), ...notice }));
    const rows = identified.map(
      ({ employeeId, id, kind, itemType, itemId, subjectId, forId, address, ...details }) => ({
        employeeId,
        id,
        kind,
        itemType,
        itemId,
        subjectId,
        forId,
        details,
        createdAt: ctx.instant,
      }),
    );
    await insertRows(ctx, 'notices', rows);
    await queueMail(ctx, identified, { isBulk: notices.length > NOTICES_BETWEEN_PAUSES });
    if (notices.length > NOTICES_BETWEEN_PAUSES) await ctx.pause();
  }
}
