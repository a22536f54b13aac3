import { createWorker } from '../worker/parent.js';

export const createPdfWorker = () =>
  createWorker(new URL('./jobs.js', import.meta.url), { heapMegabytes: 512, idleMs: 5000 });
