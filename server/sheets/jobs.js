// What the worker process does for the staff import.
import { readFile } from 'node:fs/promises';
import { invalid } from '../../core/common/errors.js';
import { chunksOf } from '../../core/database/rows.js';

const MOST_MEGABYTES = 768;
// A few at a time, since receiving a message holds up the server.
const ROWS_PER_MESSAGE = 1000;

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

async function readRows({ path, encoding, sheet }) {
  const bytes = await readFile(path);
  if (bytes.length === 0) throw invalid({ file: 'This file is empty.' });
  if (startsWith(bytes, 'd0cf11e0')) {
    throw invalid({
      file: 'This is an old or password-protected Excel file. Save it as a plain XLSX or CSV.',
    });
  }
  return startsWith(bytes, '504b0304')
    ? (await import('./xlsx.js')).readXlsx(path, bytes, sheet)
    : (await import('./csv.js')).readCsv(bytes, encoding);
}

export async function readSheet(sheet, { tell, limitGrowth }) {
  await limitGrowth(
    MOST_MEGABYTES,
    `This sheet takes over ${MOST_MEGABYTES} MB of memory to read. Remove its other sheets and unused columns.`,
  );
  const { rows, ...facts } = await readRows(sheet);
  for (const some of chunksOf(rows, ROWS_PER_MESSAGE)) await tell(some);
  return facts;
}
