// A mailed code is made as its mail is sent, and only its digest is kept. A mail can be sent twice, and anyone can ask
// for a reset, so a mailed code leaves the person's other codes working.
import { DAY_MS, HOUR_MS } from '../common/dates.js';
import { can } from '../common/permissions.js';
import {
  digestOfCode,
  findCredentials,
  hasOpenCode,
  newCode,
  openMailedCodes,
  reserveCode,
  saving,
} from './credentials.js';

/** `{employeeIds, purpose}`: these people are to be mailed a code, for an `invite` or a `reset`. */
export const CODES_REQUESTED = 'codesRequested';

const RESET_LIFE_MS = HOUR_MS;
const NEW_ADDRESS_MS = 7 * DAY_MS;

const saveMailedCodes = saving('mailedCodes');
const saveEmailChange = saving('emailChangedAt', 'emailChangedBy');

export const canBeMailed = (ctx, person) => ctx.services.sendsMail && Boolean(person.email);

/** Replaces these people's codes with one that only they will see. */
export async function mailInvites(ctx, employeeIds) {
  for (const id of employeeIds) await reserveCode(ctx, id);
  await ctx.emit(CODES_REQUESTED, { employeeIds, purpose: 'invite' });
}

/** Returns null for an invite that was used or revoked while its mail waited. */
export async function issueMailedCode(ctx, id, purpose) {
  const credentials = await findCredentials(ctx, id);
  if (purpose === 'invite' && !hasOpenCode(ctx, credentials)) return null;
  const code = newCode(ctx);
  const issued = {
    digest: digestOfCode(ctx, code),
    expiresAt: purpose === 'invite' ? credentials.codeExpiresAt : ctx.now + RESET_LIFE_MS,
    // An admin who has just changed the address may be the one who reads its mail.
    seenBy: ctx.now - credentials.emailChangedAt < NEW_ADDRESS_MS ? credentials.emailChangedBy : null,
  };
  await saveMailedCodes(ctx, {
    id,
    mailedCodes: JSON.stringify([...openMailedCodes(ctx, credentials), issued]),
  });
  return code;
}

/** Codes that went to an old address stop working. */
export async function noteEmailChanges(ctx, staffChanges) {
  for (const { before, after } of staffChanges) {
    if (!before || before.email === after.email) continue;
    await saveMailedCodes(ctx, { id: after.id, mailedCodes: null });
    if (after.email && can(ctx.caller, 'admin'))
      await saveEmailChange(ctx, { id: after.id, emailChangedAt: ctx.now, emailChangedBy: ctx.caller.id });
  }
}
