// The database's side of background work. A process holds a batch by a lease, which it keeps renewing.
// Should the process die, the lease runs out and any process starts the work again.
import { DAY_MS, toInstant } from '../common/dates.js';
import { preparedOne } from '../database/prepared.js';
import { findRow, insertRows, updateRow } from '../database/rows.js';
import { commitBatch } from './batches.js';
import { addMadeFiles, failBatch, NO_WORK_DUE } from './batchFiles.js';

const LEASE_MS = 10_000;
const MOST_ATTEMPTS = 5;
const DAYS_IN_REVIEW = 7;

const anyBatch = (db) => db.selectFrom('payBatches').select(['id', 'companyId']).limit(1);

const selectDue = preparedOne((db, p) => anyBatch(db).where('leaseUntil', '<=', p.now).orderBy('leaseUntil'));

const selectAbandoned = preparedOne((db, p) =>
  anyBatch(db).where('status', '=', 'ready').where('createdAt', '<', p.before),
);

/** The `{id, companyId}` of a batch, in any company, that needs work or has been left in review too long. */
export const findDueBatch = async (ctx) =>
  (await selectDue(ctx, { now: ctx.now })) ??
  selectAbandoned(ctx, { before: toInstant(ctx.now - DAYS_IN_REVIEW * DAY_MS) });

/** Reading that fails ends the batch. Publishing that fails returns it to review, with nothing published. */
export async function giveUp(ctx, batch, problem) {
  if (batch.status === 'reading') await failBatch(ctx, batch, problem);
  else await updateRow(ctx, 'payBatches', batch.id, { status: 'ready', problem, ...NO_WORK_DUE });
}

/** Answers the batch with its new lease, or nothing if there is no work in it for this process. */
export async function claimBatch(ctx, id) {
  const batch = await findRow(ctx, 'payBatches', id);
  if (batch?.status === 'ready' && Date.parse(batch.createdAt) < ctx.now - DAYS_IN_REVIEW * DAY_MS) {
    return failBatch(ctx, batch, `It was not published within ${DAYS_IN_REVIEW} days. Upload it again.`);
  }
  if (!batch || batch.leaseUntil === null || batch.leaseUntil > ctx.now) return undefined;
  if (batch.attempts >= MOST_ATTEMPTS) {
    return giveUp(
      ctx,
      batch,
      `The server stopped ${MOST_ATTEMPTS} times while working on it. Try it in smaller parts.`,
    );
  }
  const lease = { leaseId: ctx.newId(), leaseUntil: ctx.now + LEASE_MS, attempts: batch.attempts + 1 };
  await updateRow(ctx, 'payBatches', id, lease);
  return { ...batch, ...lease };
}

/** False once the batch has been discarded, or taken over by another process. */
export const holdsLease = async (ctx, batch) =>
  (await findRow(ctx, 'payBatches', batch.id))?.leaseId === batch.leaseId;

export const renewLease = (ctx, batch, progress) =>
  updateRow(ctx, 'payBatches', batch.id, { ...progress, leaseUntil: ctx.now + LEASE_MS });

export const releaseLease = (ctx, batch) =>
  updateRow(ctx, 'payBatches', batch.id, { leaseId: null, leaseUntil: 0, attempts: batch.attempts - 1 });

export async function finishReading(ctx, batch, { entries, files }) {
  await addMadeFiles(ctx, batch, files);
  await insertRows(
    ctx,
    'payBatchEntries',
    entries.map((entry, position) => ({
      id: ctx.newId(),
      companyId: batch.companyId,
      batchId: batch.id,
      position,
      name: entry.name,
      folder: entry.folder,
      firstPage: entry.firstPage,
      lastPage: entry.lastPage,
      fileId: entry.fileId,
      employeeId: entry.employeeId,
      suggestedEmployeeId: entry.suggestedEmployeeId,
      problemCode: entry.problemCode,
      problem: entry.problem,
      dropped: false,
    })),
  );
  if (entries.some(({ fileId }) => fileId)) {
    const total = entries.length;
    await updateRow(ctx, 'payBatches', batch.id, { status: 'ready', done: total, total, ...NO_WORK_DUE });
  } else {
    await failBatch(ctx, batch, entries[0]?.problem ?? 'The ZIP holds no PDF.');
  }
}

export async function finishPublishing(ctx, batch, { deliveries, files }) {
  await addMadeFiles(ctx, batch, files);
  await commitBatch(ctx, batch, deliveries);
}
