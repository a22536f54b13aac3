import { tooLarge } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { CONTROL_MARK, INVISIBLE } from '../../core/staffImport/cells.js';
import { HEADER_SEARCH_ROWS, headerScore, TOO_MANY_ROWS } from '../../core/staffImport/header.js';

const MOST_COLUMNS = 500;

/** The rows, empty ones too, that show how a file is laid out. */
export const TOP_ROWS = 200;

// Longer than any field may be, so that a cut cell is still refused as too long.
const LONGEST_CELL = 2 * LIMITS.noteLength;

const tidy = (cell) =>
  cell
    .slice(0, LONGEST_CELL)
    .toWellFormed()
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/(?!\s)\p{Cc}/gu, CONTROL_MARK)
    .trim()
    // How exports keep a spreadsheet from dropping zeros or running a cell: ="00123", '00123 and '+65.
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');

/** Adds a row to `rows` unless it is empty, and refuses a sheet that has outgrown the limit. */
export function addRow(rows, line, texts) {
  if (texts.slice(MOST_COLUMNS).some(Boolean))
    throw tooLarge(`This sheet is over the limit of ${MOST_COLUMNS} columns.`);
  const cells = texts.slice(0, MOST_COLUMNS).map(tidy);
  if (cells.some(Boolean)) rows.push({ line, cells });
  if (rows.length > LIMITS.sheetRows + HEADER_SEARCH_ROWS) throw tooLarge(TOO_MANY_ROWS);
}

/** The most staff fields that any of these rows, lists of text, names. */
export const bestHeaderScore = (rows) =>
  Math.max(0, ...rows.map((texts) => headerScore(texts.slice(0, MOST_COLUMNS).map(tidy))));
