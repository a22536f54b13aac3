import { DAY_MS, toInstant } from '../common/dates.js';
import { distinct } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { listUnopened } from '../pay/index.js';
import { tellOfDocuments } from './listeners.js';

/** Reminds those who have not opened their document of a period, at most once a day whoever asks. */
export async function remindOfDocuments(ctx, period) {
  const unopened = await listUnopened(ctx, period);
  const ownerIds = distinct(unopened.map(({ employeeId }) => employeeId));
  const recent = await forIds(ctx, ownerIds, (ids) =>
    ctx.db
      .selectFrom('notices')
      .select('details')
      .where('employeeId', 'in', ids)
      .where('kind', '=', 'document_unopened')
      .where('createdAt', '>', toInstant(ctx.now - DAY_MS)),
  );
  const remindedIds = new Set(recent.flatMap(({ details }) => JSON.parse(details).documentIds));
  const due = unopened.filter(({ id }) => !remindedIds.has(id));
  const reminded = await tellOfDocuments(ctx, 'document_unopened', due);
  if (reminded === 0) ctx.unchanged();
  return { reminded, alreadyReminded: ownerIds.length - reminded };
}
