import { DAY_MS } from '../common/dates.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { updateRow } from '../database/rows.js';
import { endSessionsOf } from './sessions.js';

/** `{employee, isReset, seenBy}`: a password was set with a code, which the admin `seenBy` saw, or null if none did. */
export const CODE_USED = 'codeUsed';

/** `{employee}` changed their password, knowing the old one. */
export const PASSWORD_CHANGED = 'passwordChanged';

const CODE_LIFE_MS = 7 * DAY_MS;
const RESET_NOTICE_MS = 30 * DAY_MS;
const CODE_USES_KEPT = 5;

// No 0, 1, I or O, which are misread. Twelve of these 32 are 60 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

const NO_CODE = { codeDigest: null, codeExpiresAt: null, codeIssuerId: null, mailedCodes: null };

const findById = preparedOne((db, p) => db.selectFrom('credentials').selectAll().where('id', '=', p.id));

export const saving = (...columns) =>
  prepared((db, p) => {
    const values = Object.fromEntries(columns.map((column) => [column, p[column]]));
    return db
      .insertInto('credentials')
      .values({ id: p.id, ...values })
      .onConflict((clash) => clash.column('id').doUpdateSet(values));
  });

const saveCode = saving(...Object.keys(NO_CODE));
const savePassword = saving('passwordHash', ...Object.keys(NO_CODE));

export const digestOfCode = (ctx, code) =>
  ctx.services.crypto.digest(code.toUpperCase().replace(/[\s-]/g, ''));

export const findCredentials = async (ctx, employeeId) => (await findById(ctx, { id: employeeId })) ?? {};

export function newCode(ctx) {
  const letters = Array.from(
    ctx.services.crypto.randomBytes(CODE_LENGTH),
    (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  );
  return letters.join('').match(/.{4}/g).join('-');
}

/**
 * A new one-time code for a first or a forgotten password. It replaces any earlier one.
 * `seenBy` is the admin who could use it. It is null for a code that reaches only the person or the server's operator.
 */
export async function issueCode(ctx, employeeId, { seenBy = ctx.caller?.id ?? null } = {}) {
  const code = newCode(ctx);
  await saveCode(ctx, {
    ...NO_CODE,
    id: employeeId,
    codeDigest: digestOfCode(ctx, code),
    codeExpiresAt: ctx.now + CODE_LIFE_MS,
    codeIssuerId: seenBy,
  });
  return code;
}

/** Ends the earlier codes, and starts the life of one that is yet to be mailed. */
export const reserveCode = (ctx, employeeId) =>
  saveCode(ctx, { id: employeeId, ...NO_CODE, codeExpiresAt: ctx.now + CODE_LIFE_MS });

export const revokeCode = (ctx, employeeId) => saveCode(ctx, { id: employeeId, ...NO_CODE });

export const revokeCodesIssuedBy = prepared((db, p) =>
  db.updateTable('credentials').set(NO_CODE).where('codeIssuerId', '=', p.id),
);

export const hasOpenCode = (ctx, credentials) => ctx.now <= credentials.codeExpiresAt;

export const openMailedCodes = (ctx, credentials) =>
  JSON.parse(credentials.mailedCodes ?? '[]').filter(({ expiresAt }) => ctx.now <= expiresAt);

/** Returns `{seenBy}` if this is one of the person's open codes. */
export function findOpenCode(ctx, credentials, code) {
  const digest = digestOfCode(ctx, code);
  if (credentials.codeDigest === digest && hasOpenCode(ctx, credentials))
    return { seenBy: credentials.codeIssuerId };
  return openMailedCodes(ctx, credentials).find((mailed) => mailed.digest === digest);
}

const codeUsesOf = (credentials) => JSON.parse(credentials.codeUses ?? '[]');

export const noteCodeUse = (ctx, credentials) =>
  updateRow(ctx, 'credentials', credentials.id, {
    codeUses: [ctx.instant, ...codeUsesOf(credentials)].slice(0, CODE_USES_KEPT),
  });

/**
 * When a password was set without the old one, newest first, for a month after a reset. The earlier ones matter most: someone whose
 * account was taken with a code can get back in only with another.
 */
export function codeUsesToShow(ctx, credentials) {
  const uses = codeUsesOf(credentials);
  return uses.length > 1 && ctx.now - Date.parse(uses[0]) < RESET_NOTICE_MS ? uses : [];
}

/** Uses up any open code, and ends the person's other sign-ins. */
export async function setPassword(ctx, employeeId, passwordHash) {
  await savePassword(ctx, { id: employeeId, passwordHash, ...NO_CODE });
  await endSessionsOf(ctx, employeeId, ctx.sessionId ?? '');
}

/** Ends every sign-in and removes the password, so that only a new code lets anyone in. */
export async function lockOut(ctx, employeeId) {
  await savePassword(ctx, { id: employeeId, passwordHash: null, ...NO_CODE });
  await endSessionsOf(ctx, employeeId);
}
