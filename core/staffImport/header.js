import { invalid, tooLarge } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { meaningOf } from './fields.js';

/** A header is looked for among this many rows that are not empty. */
export const HEADER_SEARCH_ROWS = 30;

export const TOO_MANY_ROWS = `This sheet is over the limit of ${LIMITS.sheetRows.toLocaleString('en')} rows.`;

const NAMING_FIELDS = ['email', 'employeeNumber', 'fullName', 'lastName'];

/** How many fields these cells name, or 0 if none of them could say who a row is. */
export function headerScore(cells) {
  const fields = new Set(cells.map((cell) => meaningOf(cell)?.field).filter(Boolean));
  return NAMING_FIELDS.some((field) => fields.has(field)) ? fields.size : 0;
}

/** Headers in words that are not known here are the first row that is about as wide as the table. */
function findUnknownHeader(rows) {
  const widths = rows.map(({ cells }) => cells.filter(Boolean).length);
  const index = widths.findIndex((width) => width > Math.max(2, ...widths) / 2);
  if (index === -1 || rows[index].cells.some((cell) => /\S@\S|^\d+$/.test(cell) && !/^20\d\d$/.test(cell))) {
    throw invalid({
      file: 'No row names the columns. Add one with Full name and Email, or start from the template.',
    });
  }
  return index;
}

export function splitAtHeader(rows) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const scores = top.map(({ cells }) => headerScore(cells));
  const best = Math.max(0, ...scores);
  const [header, ...rest] = rows.slice(best > 0 ? scores.indexOf(best) : findUnknownHeader(top));
  // Reports repeat their header on each page.
  const body = rest.filter(
    ({ cells }) => !header.cells.every((title, index) => title === (cells[index] ?? '')),
  );
  if (body.length === 0) throw invalid({ file: 'There is nobody below the row that names the columns.' });
  if (body.length > LIMITS.sheetRows) throw tooLarge(TOO_MANY_ROWS);
  return { header, body };
}
