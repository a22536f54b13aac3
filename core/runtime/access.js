import { forbidden } from '../common/errors.js';
import { can } from '../common/permissions.js';

export function requireAccess(permission, caller) {
  if (can(caller, permission)) return;
  throw forbidden(caller.documentsOnly ? 'Your account can open pay documents only.' : undefined);
}
