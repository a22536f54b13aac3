import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal, tooLarge } from '../../core/common/errors.js';

const WORKER = new URL('../sheets/worker.js', import.meta.url);
const HEAP = { maxOldGenerationSizeMb: 768 };

// One sheet at a time bounds the memory that they take together.
const inTurn = pLimit(1);

async function readInThread({ path }) {
  const worker = new Worker(WORKER, { workerData: path, resourceLimits: HEAP, execArgv: [] });
  const rows = [];
  try {
    for await (const [{ batch, refusal }] of on(worker, 'message')) {
      if (refusal) throw new Refusal(...refusal);
      if (!batch) break;
      rows.push(...batch);
      worker.postMessage('next');
    }
    return rows;
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw tooLarge('This sheet takes too much memory to read. Remove its other sheets and unused columns.');
  } finally {
    await worker.terminate();
  }
}

/** An uploaded CSV or XLSX as `[{line, cells}]`: trimmed text, without the empty rows. */
export const readSheet = (upload) => inTurn(readInThread, upload);
