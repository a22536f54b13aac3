import stringify from 'safe-stable-stringify';
import { conflict, invalid } from '../common/errors.js';
import { LIMITS, MEGABYTE } from '../common/limits.js';
import { preparedOne } from '../database/prepared.js';

const findAnswer = preparedOne((db, p) =>
  db.selectFrom('idempotencyKeys').selectAll().where('id', '=', p.id),
);

const insertAnswer = preparedOne((db, p) =>
  db
    .insertInto('idempotencyKeys')
    .values({
      id: p.id,
      bodyDigest: p.bodyDigest,
      status: p.status,
      answer: p.answer,
      createdAt: p.createdAt,
    })
    .onConflict((clash) => clash.doNothing())
    .returning('id'),
);

const REPEATABLE = ['POST', 'PUT'];

const keyReused = () =>
  conflict('This Idempotency-Key was already used with another body.', 'idempotency_key_reused');

/** What identifies a repeat of this request, or null where it carries no key. Only digests are stored. */
export function repeatKeyOf(ctx, operation, key, { params, query, body, upload }) {
  if (key === undefined || !REPEATABLE.includes(operation.method) || !ctx.caller || operation.carriesPassword)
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

/** `secrets` names the keys, at any depth, that are stored as null, and so are null in a repeat's answer. */
export async function rememberAnswer(ctx, { id, bodyDigest }, { status, body }, secrets = []) {
  const answer = JSON.stringify(body, (key, value) => (secrets.includes(key) ? null : value));
  // Another body can mean another lock, so its write may have taken the key meanwhile.
  if (!(await insertAnswer(ctx, { id, bodyDigest, status, answer, createdAt: ctx.instant })))
    throw keyReused();
  // A large import's answer and its commit would otherwise be one long stretch.
  if (answer.length > MEGABYTE) await ctx.pause();
}
