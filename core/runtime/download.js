import Papa from 'papaparse';

/** An answer that is a file: a stored one by `fileId`, or `content`, an async iterable of text or bytes. */
export class Download {
  constructor({ name, mediaType, fileId, content, inline = false }) {
    Object.assign(this, { name, mediaType, fileId, content, inline });
  }
}

// A spreadsheet would run a cell that starts with one of these. Papa Parse puts an apostrophe before it.
const FORMULA_START = /^[=+\-@\t\r]/;

const toLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

/** CSV that Excel reads as UTF-8. `batches` yields lists of rows; give figures that can be negative as numbers. */
async function* csvContent(header, batches) {
  yield Papa.BYTE_ORDER_MARK + toLines([header]);
  for await (const rows of batches) {
    if (rows.length > 0) yield toLines(rows);
  }
}

export const csvDownload = (name, header, batches) =>
  new Download({ name, mediaType: 'text/csv; charset=utf-8', content: csvContent(header, batches) });
