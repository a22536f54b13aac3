import { setTimeout } from 'node:timers/promises';
import { Refusal } from '../../core/common/errors.js';
import { findRow } from '../../core/database/rows.js';
import { readFilesById } from '../../core/files/uses.js';
import { sourceIdsOf } from '../../core/pay/batchFiles.js';
import {
  finishPublishing,
  finishReading,
  giveUp,
  holdsLease,
  releaseLease,
  renewLease,
} from '../../core/pay/batchWork.js';
import { listEntries, listStaff } from '../../core/pay/records.js';
import { documentsOf } from '../../core/pay/rules/review.js';
import { createPdfWorker } from './worker.js';

const RENEW_EVERY_MS = 500;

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
    unnamedPagesFollow: Boolean(batch.unnamedPagesFollow),
  };
  return { job: batch.split ? 'splitPdf' : 'readFiles', input, finish: finishReading };
}

/** Works a claimed batch to its end, or until `stopping` aborts or its lease is lost. */
export async function runBatch(application, { company, batch, stopping, reportFault }) {
  const { fileStore } = application.services;
  const reading = () => application.reading({ company });
  const over = new AbortController();
  const storedIds = [];
  const progress = {};

  const underLease = (work, lock = {}) =>
    application.write({ company, ...lock }, async (ctx) =>
      (await holdsLease(ctx, batch)) ? work(ctx) : over.abort(),
    );

  async function keepLease() {
    while (await setTimeout(RENEW_EVERY_MS, true, { signal: over.signal }).catch(() => false)) {
      // It holds the batch alone, so that the company's other writes go on.
      await underLease((ctx) => renewLease(ctx, batch, progress), { personId: batch.id }).catch(reportFault);
    }
  }

  const renewing = keepLease();
  try {
    const { job, input, finish } = await planWork(reading(), batch);
    const result = await worker.run(
      job,
      { ...input, folder: fileStore.folder },
      {
        signal: AbortSignal.any([stopping, over.signal]),
        onNews: (news) =>
          news.storing ? storedIds.push(news.storing) : Object.assign(progress, news.progress),
      },
    );
    await underLease((ctx) => finish(ctx, batch, result));
  } catch (error) {
    const isFault = !(error instanceof Refusal) && error.name !== 'AbortError';
    if (isFault) reportFault(error);
    const problem = isFault
      ? 'The server could not read or store its files. Nothing was published.'
      : error.message;
    // A database that is away, like a server that is stopping, is no fault of the batch.
    const isInterrupted = stopping.aborted || error.status === 503;
    await underLease((ctx) => (isInterrupted ? releaseLease(ctx, batch) : giveUp(ctx, batch, problem)));
  } finally {
    over.abort();
    await renewing;
  }
  // The files are recorded all together or not at all, so the first one tells.
  if (storedIds.length > 0 && !(await findRow(reading(), 'files', storedIds[0]))) {
    for (const id of storedIds) await fileStore.remove(id);
  }
}
