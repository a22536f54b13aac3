import { codePageIn } from '../sheets/codePages.js';
import { createWorker } from '../worker/parent.js';

// One sheet at a time bounds the memory that they take together.
const worker = createWorker(new URL('../sheets/jobs.js', import.meta.url), { heapMegabytes: 768 });

/** An uploaded CSV or XLSX as `[{line, cells, isEncodingAssumed}]`: trimmed text, without the empty rows. */
export async function readSheet({ path }, timezone) {
  const rows = [];
  await worker.run(
    'readSheet',
    { path, codePage: codePageIn(timezone) },
    { onNews: (some) => rows.push(...some) },
  );
  return rows;
}
