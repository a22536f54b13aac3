// The database's side of the jobs that read and publish a batch.
import { DAY_MS } from '../common/dates.js';
import { findRow, insertRows, updateRow } from '../database/rows.js';
import { scheduleJob } from '../runtime/jobs.js';
import { commitBatch } from './batches.js';
import { addMadeFiles, failBatch } from './batchFiles.js';

const MOST_ATTEMPTS = 5;
const DAYS_IN_REVIEW = 7;

/** The batch, unless it has been discarded or has no work left in it. */
export async function findBatchAtWork(ctx, id) {
  const batch = await findRow(ctx, 'payBatches', id);
  return ['reading', 'publishing'].includes(batch?.status) ? batch : undefined;
}

async function openReview(ctx, { id, createdAt }, changes) {
  await updateRow(ctx, 'payBatches', id, { status: 'ready', ...changes });
  const at = Date.parse(createdAt) + DAYS_IN_REVIEW * DAY_MS;
  await scheduleJob(ctx, 'endPayBatchReview', { batchId: id }, { at, key: id });
}

async function endReview(ctx, batchId) {
  const batch = await findRow(ctx, 'payBatches', batchId);
  if (batch?.status !== 'ready') return;
  await failBatch(ctx, batch, `It was not published within ${DAYS_IN_REVIEW} days. Upload it again.`);
}

/** Reading that fails ends the batch. Publishing that fails returns it to review, with nothing published. */
export const giveUp = (ctx, batch, problem) =>
  batch.status === 'reading' ? failBatch(ctx, batch, problem) : openReview(ctx, batch, { problem });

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
      pages: entry.pages,
      employeeId: entry.employeeId,
      proof: entry.proof,
      suggestedEmployeeId: entry.suggestedEmployeeId,
      problemCode: entry.problemCode,
      problem: entry.problem,
      dropped: false,
    })),
  );
  if (entries.some(({ fileId }) => fileId)) {
    const total = entries.length;
    await openReview(ctx, batch, { done: total, total });
  } else {
    await failBatch(ctx, batch, entries[0]?.problem ?? 'The ZIP holds no PDF.');
  }
}

export async function finishPublishing(ctx, batch, { deliveries, files }) {
  await addMadeFiles(ctx, batch, files);
  await commitBatch(ctx, batch, deliveries);
}

export const jobs = {
  workOnPayBatch: {
    run: async (job) => (await job.services.loadTool('payFiles')).runBatch(job),
    mostAttempts: MOST_ATTEMPTS,
    async giveUp(ctx, { batchId }) {
      const batch = await findBatchAtWork(ctx, batchId);
      const problem = `The server stopped ${MOST_ATTEMPTS} times while working on it. Try it in smaller parts.`;
      if (batch) await giveUp(ctx, batch, problem);
    },
  },
  endPayBatchReview: { run: ({ input, write }) => write((ctx) => endReview(ctx, input.batchId)) },
};
