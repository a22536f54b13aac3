import stringify from 'safe-stable-stringify';
import { conflict, invalid } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { preparedOne } from '../database/prepared.js';

const findAnswer = preparedOne((db, p) =>
  db.selectFrom('idempotencyKeys').selectAll().where('id', '=', p.id),
);

const saveAnswer = preparedOne((db, p) =>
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
    .returning('status'),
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

/** Throws if the key is taken, which undoes the write. */
export async function rememberAnswer(ctx, repeatKey, { status, body }) {
  const answer = JSON.stringify(body, withoutCodes);
  if (!(await saveAnswer(ctx, { ...repeatKey, status, answer, createdAt: ctx.instant }))) throw keyReused();
}
