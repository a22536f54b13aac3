// Tables that people download, as CSV or as a workbook.
import Papa from 'papaparse';
import { choice, queryOf } from '../common/fields.js';
import { Download } from './download.js';

// A column is its title, for text, or one of these. The type matters only to a workbook.
/** Cells are numbers or decimal strings. Without `decimals` each shows as many as it has. */
export const numberColumn = (title, { decimals } = {}) => ({ title, type: 'number', decimals });
/** Cells are YYYY-MM-DD. */
export const dateColumn = (title) => ({ title, type: 'date' });
/** Cells are YYYY-MM-DD HH:MM, in local time. */
export const dateTimeColumn = (title) => ({ title, type: 'dateTime' });

const described = (column) => (typeof column === 'string' ? { title: column, type: 'text' } : column);

// A spreadsheet would run a cell that starts with one of these. Papa Parse puts an apostrophe before it.
const FORMULA_START = /^[=+\-@\t\r]/;

const toLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

async function* writeCsv([{ columns, batches }]) {
  // As text, the minus sign of a figure would be guarded like the start of a formula.
  const toCell = (cell, index) => (columns[index].type === 'number' && cell < 0 ? Number(cell) : cell);
  // Without the mark, Excel does not read the file as UTF-8.
  yield Papa.BYTE_ORDER_MARK + toLines([columns.map(({ title }) => title)]);
  for await (const rows of batches) {
    if (rows.length > 0) yield toLines(rows.map((row) => row.map(toCell)));
  }
}

const FORMATS = {
  csv: { mediaType: 'text/csv; charset=utf-8', loadWriter: () => writeCsv },
  xlsx: {
    mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    loadWriter: async (ctx) => (await ctx.services.loadTool('workbookWriter')).writeWorkbook,
  },
};

export const exportQuery = (shape = {}) => queryOf({ ...shape, format: choice(Object.keys(FORMATS)) });

/**
 * Each of `sheets` is `{name, columns, batches}`, where `batches` yields lists of rows and is read only as the file
 * is sent. CSV holds the first sheet alone. `name` has no extension.
 */
export async function exportDownload(ctx, { name, format = 'csv', sheets }) {
  const { mediaType, loadWriter } = FORMATS[format];
  const write = await loadWriter(ctx);
  const content = write(sheets.map((sheet) => ({ ...sheet, columns: sheet.columns.map(described) })));
  return new Download({ name: `${name}.${format}`, mediaType, content });
}
