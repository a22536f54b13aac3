// SQLite copies its log into the database inside a commit, which stops every request: for a second after a large
// import. So a thread copies the bulk, and the writer only what came meanwhile, which lets the log start over.
import { Worker } from 'node:worker_threads';

const THREAD = new URL('./checkpointThread.js', import.meta.url);

// A write touches about a dozen pages, and each checkpoint flushes the disk twice.
const PAGES_PER_CHECKPOINT = 4000;

export function createCheckpoints(writer) {
  writer.pragma('wal_autocheckpoint = 0');
  const measure = writer.prepare('pragma wal_checkpoint(NOOP)');
  const copyRest = writer.prepare('pragma wal_checkpoint(PASSIVE)');
  let handedOver = 0;
  let copying = null;

  function copyInThread() {
    // A page that the thread fails to copy stays in the log, and the writer then meets the same error.
    const thread = new Worker(THREAD, { workerData: writer.name, execArgv: [] }).on('error', () => {});
    copying = new Promise((resolve) => {
      thread.on('exit', () => {
        copying = null;
        resolve();
      });
    });
  }

  return {
    async beforeTransaction() {
      const { log } = measure.get();
      const newPages = log - handedOver;
      // Writes wait for a slow disk, or the log would grow without end.
      if (copying && newPages > PAGES_PER_CHECKPOINT / 2) await copying;
      if (copying) return;
      if (newPages >= PAGES_PER_CHECKPOINT) {
        handedOver = log;
        copyInThread();
      } else if (handedOver > 0) {
        const { busy, checkpointed } = copyRest.get();
        if (!busy && checkpointed >= log) handedOver = 0;
      }
    },
    settle: async () => copying,
  };
}
