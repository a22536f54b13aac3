import { DAY_MS } from '../common/dates.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { endSessionsOf } from './sessions.js';

const CODE_LIFE_MS = 7 * DAY_MS;

// No 0, 1, I or O, which are misread. Twelve of these 32 are 60 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

const findById = preparedOne((db, p) => db.selectFrom('credentials').selectAll().where('id', '=', p.id));

const saving = (...columns) =>
  prepared((db, p) => {
    const values = Object.fromEntries(columns.map((column) => [column, p[column]]));
    return db
      .insertInto('credentials')
      .values({ id: p.id, ...values })
      .onConflict((clash) => clash.column('id').doUpdateSet(values));
  });

const saveCode = saving('codeDigest', 'codeExpiresAt');
const savePassword = saving('passwordHash', 'codeDigest', 'codeExpiresAt');

const digestOfCode = (ctx, code) => ctx.services.crypto.digest(code.toUpperCase().replace(/[\s-]/g, ''));

export const findCredentials = async (ctx, employeeId) => (await findById(ctx, { id: employeeId })) ?? {};

/** A new one-time code for a first or a forgotten password. It replaces any earlier one. */
export async function issueCode(ctx, employeeId) {
  const letters = Array.from(
    ctx.services.crypto.randomBytes(CODE_LENGTH),
    (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  );
  const code = letters.join('').match(/.{4}/g).join('-');
  await saveCode(ctx, {
    id: employeeId,
    codeDigest: digestOfCode(ctx, code),
    codeExpiresAt: ctx.now + CODE_LIFE_MS,
  });
  return code;
}

export const revokeCode = (ctx, employeeId) => saveCode(ctx, { id: employeeId });

export const acceptsCode = (ctx, credentials, code) =>
  credentials.codeDigest === digestOfCode(ctx, code) && ctx.now <= credentials.codeExpiresAt;

/** Uses up any open code, and ends the person's other sign-ins. */
export async function setPassword(ctx, employeeId, passwordHash) {
  await savePassword(ctx, { id: employeeId, passwordHash });
  await endSessionsOf(ctx, employeeId, ctx.sessionId ?? '');
}
