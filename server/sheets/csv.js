import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { invalid } from '../../core/common/errors.js';
import { addRow, bestHeaderScore, TOP_ROWS } from './rows.js';

const SAMPLE_LENGTH = 64 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];

/** The one that gives the best header, or else the most cells. Papa Parse's own guess is misled by a title. */
function delimiterOf(text) {
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: TOP_ROWS,
    });
    return { delimiter, score: bestHeaderScore(data), cells: data.flat().length };
  });
  return trials.sort((one, other) => other.score - one.score || other.cells - one.cells)[0].delimiter;
}

export function readCsv(bytes, label = 'utf-8') {
  const encoding = normalizeEncoding(label);
  if (!encoding) throw invalid({ encoding: 'Name an encoding such as windows-1252.' });
  // The WHATWG "decode": a byte-order mark overrules the encoding, and bytes that do not fit become U+FFFD.
  const text = legacyHookDecode(bytes, encoding).replace(/\r+\n?/g, (breaks) =>
    breaks.endsWith('\n') ? '\n' : '\n'.repeat(breaks.length),
  );
  const delimiter = delimiterOf(text);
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
  return { rows, takesEncoding: !getBOMEncoding(bytes) };
}
