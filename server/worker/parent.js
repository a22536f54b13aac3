// Uploaded PDFs and sheets are read in a process of their own. A thread would not do: what it unpacks is outside any
// limit on its heap, and one large allocation past that limit aborts the whole server.
import { fork } from 'node:child_process';
import { on } from 'node:events';
import pLimit from 'p-limit';
import { Refusal, tooLarge } from '../../core/common/errors.js';

const ENTRY = new URL('./child.js', import.meta.url);
const SILENCE_MINUTES = 2;
const YOUNG_HEAP = '--max-semi-space-size=8';

const tooSlow = () =>
  tooLarge(`A file takes over ${SILENCE_MINUTES} minutes to read. Export it again, in smaller parts.`);

/**
 * A process that runs the exports of the module at `jobsUrl`, one at a time. It starts with its first job, and ends
 * after `idleMs` without one or after a failure. `onNews` hears what a job sends before its result.
 */
export function createWorker(jobsUrl, { heapMegabytes, idleMs = 0 }) {
  const inTurn = pLimit(1);
  let child;
  let exited;
  let idleTimer;

  function start() {
    // The libraries' warnings can quote a document, so they are kept out of the log.
    child = fork(ENTRY, [jobsUrl.href], {
      execArgv: [`--max-old-space-size=${heapMegabytes}`, YOUNG_HEAP],
      serialization: 'advanced',
      stdio: 'ignore',
    });
    exited = new Promise((resolve) => {
      child.on('close', resolve).on('error', resolve);
    });
  }

  async function end() {
    const ending = child;
    child = undefined;
    ending?.kill('SIGKILL');
    await exited;
  }

  async function answerTo(request, { onNews, signal, silence }) {
    const messages = on(child, 'message', { signal, close: ['close'] });
    child.send(request);
    let cause = new Error('The worker process ended before it began to read.');
    for await (const [{ news, tooHeavy, refusal, fault, result }] of messages) {
      silence.refresh();
      if (news) onNews(news);
      if (tooHeavy) cause = tooLarge(tooHeavy);
      if (refusal) throw new Refusal(...refusal);
      if (fault) throw Object.assign(new Error(), fault);
      if (result) return result;
    }
    throw cause;
  }

  async function run(job, input, { onNews, signal } = {}) {
    clearTimeout(idleTimer);
    if (!child?.connected) start();
    child.ref();
    const patience = new AbortController();
    const silence = setTimeout(() => patience.abort(tooSlow()), SILENCE_MINUTES * 60_000);
    try {
      const either = AbortSignal.any([patience.signal, signal].filter(Boolean));
      const result = await answerTo({ job, input }, { onNews, signal: either, silence });
      child.unref();
      child.channel?.unref();
      idleTimer = setTimeout(end, idleMs).unref();
      return result;
    } catch (error) {
      await end();
      throw patience.signal.reason ?? error;
    } finally {
      clearTimeout(silence);
    }
  }

  return { run: (...job) => inTurn(run, ...job) };
}
