import { setTimeout } from 'node:timers/promises';
import { Refusal } from '../../core/common/errors.js';
import { findRow, updateRow } from '../../core/database/rows.js';
import { readFilesById } from '../../core/files/uses.js';
import { sourceIdsOf } from '../../core/pay/batchFiles.js';
import { findBatchAtWork, finishPublishing, finishReading, giveUp } from '../../core/pay/batchWork.js';
import { parseLayout } from '../../core/pay/layouts.js';
import { listEntries, listStaff } from '../../core/pay/records.js';
import { documentsOf } from '../../core/pay/rules/review.js';
import { createPdfWorker } from './worker.js';

const REPORT_EVERY_MS = 500;

const worker = createPdfWorker();

async function planWork(ctx, batch) {
  if (batch.status === 'publishing') {
    const documents = documentsOf(await listEntries(ctx, batch.id)).map((parts) => ({
      employeeId: parts[0].employeeId,
      fileIds: parts.map(({ fileId }) => fileId),
    }));
    return { job: 'joinPages', input: { documents }, finish: finishPublishing };
  }
  const sourceIds = sourceIdsOf(batch);
  const files = await readFilesById(ctx, sourceIds);
  const input = {
    sources: sourceIds.map((id) => files.get(id)),
    staff: await listStaff(ctx),
    numberLabel: batch.numberLabel,
    layout: parseLayout(batch.layout),
    unnamedPagesFollow: Boolean(batch.unnamedPagesFollow),
  };
  return { job: batch.split ? 'splitPdf' : 'readFiles', input, finish: finishReading };
}

/** Works a batch to its end, or until the job is stopped or the batch discarded. */
export async function runBatch({ input: { batchId }, reading, write, services, signal, reportFault }) {
  const batch = await findBatchAtWork(reading(), batchId);
  if (!batch) return;
  const { fileStore } = services;
  const over = new AbortController();
  const storedIds = [];
  const progress = {};

  const whileAtWork = (work, lock) =>
    write(async (ctx) => ((await findBatchAtWork(ctx, batchId)) ? work(ctx) : over.abort()), lock);

  async function reportProgress() {
    while (await setTimeout(REPORT_EVERY_MS, true, { signal: over.signal }).catch(() => false)) {
      // It holds the batch alone, so that the company's other writes go on. A missed report costs nothing.
      await whileAtWork((ctx) => updateRow(ctx, 'payBatches', batchId, progress), {
        personId: batchId,
      }).catch(() => {});
    }
  }

  const reporting = reportProgress();
  try {
    const { job, input, finish } = await planWork(reading(), batch);
    const result = await worker.run(
      job,
      { ...input, folder: fileStore.folder, diskReserve: fileStore.diskReserve },
      {
        signal: AbortSignal.any([signal, over.signal]),
        onNews: (news) =>
          news.storing ? storedIds.push(news.storing) : Object.assign(progress, news.progress),
      },
    );
    await whileAtWork((ctx) => finish(ctx, batch, result));
  } catch (error) {
    // An interrupted job is run again.
    signal.throwIfAborted();
    if (error.code === 'unavailable') throw error;
    if (over.signal.aborted) return;
    const isFault = !(error instanceof Refusal);
    if (isFault) reportFault(error);
    const problem = isFault
      ? 'The server could not read or store its files. Nothing was published.'
      : error.message;
    await whileAtWork((ctx) => giveUp(ctx, batch, problem));
  } finally {
    over.abort();
    await reporting;
    // The files are recorded all together or not at all, so the first one tells.
    if (storedIds.length > 0 && !(await findRow(reading(), 'files', storedIds[0]))) {
      for (const id of storedIds) await fileStore.remove(id);
    }
  }
}
