import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { invalid } from '../../core/common/errors.js';
import { addRow, bestByHeader } from './rows.js';

const SAMPLE_BYTES = 64 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const TOP_ROWS = 200;
const BIG_ENDIAN_MARK = 0xfe;

const UNICODE = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'];

// In a code page, an accented capital before ’, Š, Ž or a no-break space is also valid UTF-8: "ANDRÉ’S" is "ANDRɒS".
const CAPITAL_PAIR = '[\\xC9-\\xCB\\xCD-\\xDF][\\x8A\\x8E\\x92\\x9A\\x9E\\xA0]';
const PAIR_IN_A_WORD = new RegExp(`(?<=[A-Za-z])${CAPITAL_PAIR}|${CAPITAL_PAIR}(?=[A-Za-z])`, 'g');

function onlyLooksLikeUtf8(bytes) {
  const text = bytes.toString('latin1');
  const rest = text.replace(PAIR_IN_A_WORD, '');
  return rest !== text && !/[\x80-\xFF]/.test(rest);
}

// Offered several Latin code pages, the detector takes sound Spanish or Czech names for another one. So it is
// offered one, and the preview shows what that made of the accents.
function encodingOf(bytes, codePage) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [...UNICODE, codePage],
    maxBytes: bytes.length,
  });
  if (!encoding)
    throw invalid({ file: 'This file is not text that can be read. Save it as "CSV UTF-8" or XLSX.' });
  if (encoding === 'utf-8' && onlyLooksLikeUtf8(bytes)) return codePage;
  // The detector calls both byte orders "UTF-16", which iconv-lite always reads as little-endian.
  return encoding === 'UTF-16' && bytes[0] === BIG_ENDIAN_MARK ? 'UTF-16BE' : encoding;
}

export function readCsv(bytes, codePage) {
  const encoding = encodingOf(bytes, codePage);
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r+\n?/g, (breaks) => (breaks.endsWith('\n') ? '\n' : '\n'.repeat(breaks.length)));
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
  return { rows, codePage: /^utf/i.test(encoding) ? null : codePage };
}
