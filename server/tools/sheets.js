import { codePageIn } from '../sheets/codePages.js';
import { createWorker } from '../worker/parent.js';

// One sheet at a time bounds the memory that they take together.
const worker = createWorker(new URL('../sheets/jobs.js', import.meta.url), { heapMegabytes: 768 });

/**
 * An uploaded CSV or XLSX. Its `rows` are `{line, cells}`: trimmed text, without the empty rows. `codePage` is the one
 * that was assumed, or null for Unicode.
 */
export async function readSheet({ path }, timezone) {
  const rows = [];
  const { codePage } = await worker.run(
    'readSheet',
    { path, codePage: codePageIn(timezone) },
    { onNews: (some) => rows.push(...some) },
  );
  return { rows, codePage };
}
