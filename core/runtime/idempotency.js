import stringify from 'safe-stable-stringify';
import { conflict, invalid } from '../common/errors.js';
import { LIMITS, MEGABYTE } from '../common/limits.js';
import { preparedOne } from '../database/prepared.js';
import { insertRow } from '../database/rows.js';

const findAnswer = preparedOne((db, p) =>
  db.selectFrom('idempotencyKeys').selectAll().where('id', '=', p.id),
);

const keyReused = () =>
  conflict('This Idempotency-Key was already used with another body.', 'idempotency_key_reused');

/** What identifies a repeat of this request, or null where it carries no key. Only digests are stored. */
export function repeatKeyOf(ctx, operation, key, { params, query, body, upload }) {
  if (key === undefined || operation.method !== 'POST' || !ctx.caller || operation.carriesPassword)
    return null;
  if (key.length < 1 || key.length > LIMITS.nameLength) {
    throw invalid({ 'Idempotency-Key': `Use 1 to ${LIMITS.nameLength} characters.` });
  }
  const { digest } = ctx.services.crypto;
  return {
    id: digest(stringify([ctx.caller.id, operation.path, params, query, key])),
    // The key is not stored, so it salts this digest: a national ID in the body cannot be guessed back.
    bodyDigest: digest(stringify([key, upload?.sha256 ?? body])),
  };
}

export async function findEarlierAnswer(ctx, repeatKey) {
  const earlier = repeatKey && (await findAnswer(ctx, repeatKey));
  if (!earlier) return null;
  if (earlier.bodyDigest !== repeatKey.bodyDigest) throw keyReused();
  return { status: earlier.status, body: JSON.parse(earlier.answer) };
}

const withoutCodes = (key, value) => (key === 'inviteCode' ? null : value);

/** If the key is taken, the database refuses the row, which undoes the write. */
export async function rememberAnswer(ctx, { id, bodyDigest }, { status, body }) {
  const answer = JSON.stringify(body, withoutCodes);
  await insertRow(ctx, 'idempotencyKeys', { id, bodyDigest, status, answer, createdAt: ctx.instant });
  // A large import's answer and its commit would otherwise be one long stretch.
  if (answer.length > MEGABYTE) await ctx.pause();
}
