import { createWorker } from '../worker/parent.js';

// One sheet at a time bounds the memory that they take together.
const worker = createWorker(new URL('../sheets/jobs.js', import.meta.url), { heapMegabytes: 768 });

/**
 * An uploaded CSV or XLSX. Its `rows` are `{line, cells}`: trimmed text, without the empty rows. A workbook has `sheets`,
 * of which `sheet` was read, if only as an example where it `needsSheet`. Text with no byte-order mark `takesEncoding`.
 */
export async function readSheet({ path }, { encoding, sheet }) {
  const rows = [];
  const facts = await worker.run(
    'readSheet',
    { path, encoding, sheet },
    { onNews: (some) => rows.push(...some) },
  );
  return { rows, sheets: [], sheet: null, needsSheet: false, takesEncoding: false, ...facts };
}
