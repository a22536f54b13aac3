import { MINUTE_MS } from '../common/dates.js';
import { Refusal, tooMany } from '../common/errors.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { numberKey } from '../people/rules.js';
import { forgetLock, noteLock } from './lockNotices.js';

const FAILURES_BEFORE_LOCK = 5;
const LOCK_MS = 15 * MINUTE_MS;

const findFailures = preparedOne((db, p) =>
  db.selectFrom('signInFailures').selectAll().where('id', '=', p.id),
);

const saveFailures = prepared((db, p) =>
  db
    .insertInto('signInFailures')
    .values({ id: p.id, count: p.count, lastFailedAt: p.now })
    .onConflict((clash) => clash.column('id').doUpdateSet({ count: p.count, lastFailedAt: p.now })),
);

const deleteFailures = prepared((db, p) => db.deleteFrom('signInFailures').where('id', '=', p.id));

/** Failures count against what was typed, so an unknown account locks like a real one. */
export const lockoutKey = (ctx, companyCode, signInName) =>
  ctx.services.crypto.digest(JSON.stringify([companyCode.toLowerCase(), numberKey(signInName)]));

/** Answers the failures in a row so far, or throws 423 while the account is locked. */
export async function requireUnlocked(ctx, id) {
  const failures = await findFailures(ctx, { id });
  if (!failures || failures.count < FAILURES_BEFORE_LOCK) return failures?.count ?? 0;
  const leftMs = failures.lastFailedAt + LOCK_MS - ctx.now;
  if (leftMs <= 0) return 0;
  const minutes = Math.ceil(leftMs / MINUTE_MS);
  throw new Refusal(423, 'account_locked', `Too many failed tries. Try again in ${minutes} min.`, {
    retryAfterSeconds: Math.ceil(leftMs / 1000),
  });
}

export async function clearFailures(ctx, { key, credentials }) {
  await deleteFailures(ctx, { id: key });
  await forgetLock(ctx, credentials);
}

/** Counts one try under the lock, so that tries made in parallel count like tries made in turn. */
export async function settleTry(ctx, account, succeeded) {
  const count = (await requireUnlocked(ctx, account.key)) + 1;
  if (succeeded) await clearFailures(ctx, account);
  else await saveFailures(ctx, { id: account.key, count, now: ctx.now });
  if (!succeeded && count === FAILURES_BEFORE_LOCK) await noteLock(ctx, account);
  return succeeded;
}

/** Allows `most` requests under a key, and then none until `quietMs` after the last. */
export async function limitRequests(ctx, id, { most, quietMs }) {
  const earlier = await findFailures(ctx, { id });
  const leftMs = earlier ? earlier.lastFailedAt + quietMs - ctx.now : 0;
  const count = leftMs > 0 ? earlier.count : 0;
  if (count >= most)
    throw tooMany(
      `Too many requests. Try again in ${Math.ceil(leftMs / MINUTE_MS)} min.`,
      Math.ceil(leftMs / 1000),
    );
  await saveFailures(ctx, { id, count: count + 1, now: ctx.now });
}
