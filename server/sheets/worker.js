import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { invalid, Refusal } from '../../core/common/errors.js';

const ROWS_PER_MESSAGE = 1000;

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

async function readRows(path) {
  const bytes = await readFile(path);
  if (bytes.length === 0) throw invalid({ file: 'This file is empty.' });
  if (startsWith(bytes, 'd0cf11e0')) {
    throw invalid({
      file: 'This is an old or password-protected Excel file. Save it as a plain XLSX or CSV.',
    });
  }
  return startsWith(bytes, '504b0304')
    ? (await import('./xlsx.js')).readXlsx(bytes)
    : (await import('./csv.js')).readCsv(bytes);
}

try {
  const rows = await readRows(workerData);
  // A batch at a time, since receiving a message holds up the main thread.
  for (let start = 0; start < rows.length; start += ROWS_PER_MESSAGE) {
    parentPort.postMessage({ batch: rows.slice(start, start + ROWS_PER_MESSAGE) });
    await once(parentPort, 'message');
  }
  parentPort.postMessage({});
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: [error.status, error.code, error.message, error.details] });
}
