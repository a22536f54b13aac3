import { forbidden } from '../common/errors.js';

/** Who may call an operation. `anyone` needs no token; `signedIn` also admits documents-only leavers. */
export const ACCESS = {
  anyone: () => true,
  signedIn: () => true,
  employee: (caller) => !caller.documentsOnly,
  approver: (caller) => !caller.documentsOnly && caller.role !== 'employee',
  admin: (caller) => !caller.documentsOnly && caller.role === 'admin',
};

export function requireAccess(access, caller) {
  if (ACCESS[access](caller)) return;
  throw forbidden(caller.documentsOnly ? 'Your account can open pay documents only.' : undefined);
}
