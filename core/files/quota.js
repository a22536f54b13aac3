// Each person's files that nobody has been sent yet: unused uploads, and the receipts of their drafts.
import { MINUTE_MS, toInstant } from '../common/dates.js';
import { Refusal } from '../common/errors.js';
import { inMegabytes, LIMITS, MEGABYTE } from '../common/limits.js';
import { prepared, preparedOne } from '../database/prepared.js';
import { JPEG, publishesPay } from './rules.js';

// A new upload has this long to be attached before it can be dropped to make room.
const ATTACH_WITHIN_MS = 60 * MINUTE_MS;
const MOST_DROPPED_AT_ONCE = 500;
// A photo as small as a selfie may go a tenth over the quota, so that full drafts never stop a clock-in.
const SELFIE_BYTES = MEGABYTE / 2;
const SELFIE_ALLOWANCE = 1.1;

const totals = (db) =>
  db.selectFrom('files').select(({ fn }) => [fn.countAll().as('files'), fn.sum('size').as('bytes')]);

const unusedBy = (p) => (query) => query.where('uploaderId', '=', p.id).where('unusedSince', 'is not', null);

const totalUnused = preparedOne((db, p) => totals(db).$call(unusedBy(p)));

const totalInDrafts = preparedOne((db, p) =>
  totals(db).where(
    'id',
    'in',
    db
      .selectFrom('claims')
      .innerJoin('fileUses', 'fileUses.itemId', 'claims.id')
      .select('fileId')
      .where('employeeId', '=', p.id)
      .where('status', '=', 'draft'),
  ),
);

const dropSpareFiles = prepared((db, p) =>
  db
    .deleteFrom('files')
    .where(
      'id',
      'in',
      db
        .selectFrom('files')
        .select('id')
        .$call(unusedBy(p))
        .where((eb) => eb.or([eb('createdAt', '<', p.before), eb('unusedSince', '>', eb.ref('createdAt'))]))
        .orderBy('unusedSince')
        .limit(MOST_DROPPED_AT_ONCE),
    )
    .returning('id'),
);

const quotaOf = (person) => (publishesPay(person) ? LIMITS.unpublished : LIMITS.unsubmitted);

async function fits(ctx, { mediaType, size }) {
  const quota = quotaOf(ctx.caller);
  const parts = await Promise.all([totalUnused(ctx, ctx.caller), totalInDrafts(ctx, ctx.caller)]);
  const used = (unit) => parts.reduce((total, part) => total + Number(part[unit]), 0);
  const allowance = mediaType === JPEG && size <= SELFIE_BYTES ? SELFIE_ALLOWANCE : 1;
  return used('files') + 1 <= quota.files * allowance && used('bytes') + size <= quota.bytes * allowance;
}

/**
 * Refuses a file that would put the caller over their quota. Nobody can see or delete their unused uploads, so
 * those are dropped first: the ones that were let go, or never attached. Returns the ids of the dropped rows.
 */
export async function makeRoomFor(ctx, file) {
  if (await fits(ctx, file)) return [];
  const dropped = await dropSpareFiles(ctx, {
    id: ctx.caller.id,
    before: toInstant(ctx.now - ATTACH_WITHIN_MS),
  });
  if (await fits(ctx, file)) return dropped.map(({ id }) => id);
  const { bytes, files } = quotaOf(ctx.caller);
  throw new Refusal(
    413,
    'quota_reached',
    `You are at the limit of ${inMegabytes(bytes)} or ${files.toLocaleString('en')} files that are not yet submitted. ` +
      'Submit or delete a draft, or try again in an hour.',
  );
}
