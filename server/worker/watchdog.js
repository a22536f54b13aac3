// A thread of the worker process, since a job can swell without ever yielding.
import { workerData as ceilingMegabytes } from 'node:worker_threads';
import { MEGABYTE } from '../../core/common/limits.js';

const WATCH_EVERY_MS = 10;
const serverPid = process.ppid;

setInterval(() => {
  // It is 0 until a job sets it.
  const ceiling = Atomics.load(ceilingMegabytes, 0) || Infinity;
  const isOrphan = process.ppid !== serverPid;
  if (isOrphan || process.memoryUsage.rss() > ceiling * MEGABYTE) process.kill(process.pid, 'SIGKILL');
}, WATCH_EVERY_MS);
