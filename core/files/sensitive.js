// Who sees an item's sensitive values whole, and the documents that prove them.
import { isDeciding } from '../approvals/index.js';
import { can } from '../common/permissions.js';

export const maySeeSensitive = async (ctx, { itemId, ownerId }) =>
  ownerId === ctx.caller.id || (can(ctx.caller, 'admin') && isDeciding(ctx, itemId));

/** As `maySeeSensitive`, for an answer that shows them. A look by anyone but the owner is audited as `action`. */
export async function admitToSensitive(ctx, item, action = 'sensitive_values_seen') {
  if (!(await maySeeSensitive(ctx, item))) return false;
  const { itemId, ownerId } = item;
  if (ownerId !== ctx.caller.id) ctx.audit({ kind: 'profile', action, subjectId: ownerId, recordId: itemId });
  return true;
}
