import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid } from '../../core/common/errors.js';
import { addRow, bestByHeader } from './rows.js';

const SAMPLE_BYTES = 64 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const TOP_ROWS = 200;

// On a few accents chardet cannot tell Windows-1252 from other one-byte sets, so only its Unicode answers count.
const isUnicode = ({ name, confidence }) => name.startsWith('UTF') && confidence >= 25;

function toText(bytes) {
  // chardet is slow and learns nothing from ASCII, so its sample starts where that ends.
  const start = Math.max(
    bytes.findIndex((byte) => byte === 0 || byte > 127),
    0,
  );
  const sample = bytes.subarray(start < SAMPLE_BYTES / 2 ? 0 : start, start + SAMPLE_BYTES);
  return iconv.decode(bytes, chardet.analyse(sample).find(isUnicode)?.name ?? 'windows-1252');
}

export function readCsv(bytes) {
  const text = toText(bytes).replace(/\r+\n?/g, (breaks) =>
    breaks.endsWith('\n') ? '\n' : '\n'.repeat(breaks.length),
  );
  // Papa Parse's own guess is misled by a title above the header.
  const delimiter = bestByHeader(
    DELIMITERS,
    (candidate) =>
      Papa.parse(text.slice(0, SAMPLE_BYTES), { delimiter: candidate, newline: '\n', preview: TOP_ROWS })
        .data,
  );
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole file before the first row is seen.
    fastMode: false,
    step({ data, errors }) {
      line += 1;
      if (errors.length > 0)
        throw invalid({ file: `Line ${line} has a quotation mark that is not closed or doubled.` });
      addRow(rows, line, data);
    },
  });
  return rows;
}
