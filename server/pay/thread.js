import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { tooLarge } from '../../core/common/errors.js';
import { MEGABYTE } from '../../core/common/limits.js';

const IDLE_MS = 5000;
const SILENCE_MS = 120_000;
const WATCH_EVERY_MS = 100;
const HEAP = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 16 };
// Unpacked streams live outside the heap, where no limit of V8's reaches, so the process is watched too.
const MOST_GROWTH_BYTES = 1024 * MEGABYTE;

const tooHeavy = () =>
  tooLarge('A PDF takes too much memory or time to read. Export it again, in smaller parts.');

/** Aborts when the job has swollen or has been silent for too long. */
function watchJob() {
  const controller = new AbortController();
  const ceiling = process.memoryUsage.rss() + MOST_GROWTH_BYTES;
  const silence = setTimeout(() => controller.abort(tooHeavy()), SILENCE_MS);
  const growth = setInterval(
    () => process.memoryUsage.rss() > ceiling && controller.abort(tooHeavy()),
    WATCH_EVERY_MS,
  );
  return {
    signal: controller.signal,
    heard: () => silence.refresh(),
    end() {
      clearTimeout(silence);
      clearInterval(growth);
    },
  };
}

/** A worker thread that starts with its first job, runs one at a time, and ends when idle or after a failure. */
export function createThread() {
  const inTurn = pLimit(1);
  let worker;
  let idleTimer;

  async function end() {
    clearTimeout(idleTimer);
    const ending = worker;
    worker = undefined;
    await ending?.terminate();
  }

  function start() {
    const started = new Worker(new URL('./worker.js', import.meta.url), {
      resourceLimits: HEAP,
      execArgv: [],
    });
    started.on('error', () => worker === started && end());
    return started;
  }

  async function run(job, input, { fileStore, onProgress, onStoring, signal }) {
    clearTimeout(idleTimer);
    worker ??= start();
    const watch = watchJob();
    try {
      const messages = on(worker, 'message', {
        signal: AbortSignal.any([watch.signal, signal].filter(Boolean)),
      });
      worker.postMessage({ job, input, folder: fileStore.folder });
      for await (const [{ progress, storing, refusal, fault, result }] of messages) {
        watch.heard();
        if (progress) onProgress(progress);
        if (storing) onStoring(storing);
        if (refusal) throw tooLarge(refusal);
        if (fault) throw Object.assign(new Error(), fault);
        if (result) return result;
      }
      return undefined;
    } catch (error) {
      await end();
      if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw tooHeavy();
      throw watch.signal.reason ?? error;
    } finally {
      watch.end();
      worker?.unref();
      idleTimer = setTimeout(end, IDLE_MS).unref();
    }
  }

  return { run: (...job) => inTurn(run, ...job), end };
}
