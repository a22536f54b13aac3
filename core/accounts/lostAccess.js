import { can } from '../common/permissions.js';
import { revokeCode, revokeCodesIssuedBy } from './credentials.js';
import { canSignIn, endSessionsOf } from './sessions.js';

export async function endLostAccess(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    if (can(before, 'admin') && !can(after, 'admin')) await revokeCodesIssuedBy(ctx, after);
    if (!before || canSignIn(after)) continue;
    await endSessionsOf(ctx, after.id);
    await revokeCode(ctx, after.id);
  }
}
