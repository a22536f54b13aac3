import { tooLarge } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { HEADER_SEARCH_ROWS, headerScore, TOO_MANY_ROWS } from '../../core/staffImport/columns.js';

const MOST_COLUMNS = 500;

// Longer than any field may be, so that a cut cell is still refused as too long.
const LONGEST_CELL = 2 * LIMITS.noteLength;

const tidy = (cell) =>
  cell
    .slice(0, LONGEST_CELL)
    .toWellFormed()
    .normalize()
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/(?!\s)\p{Cc}/gu, '\uFFFD')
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

/** The first of `candidates` whose top rows, lists of text, name the most staff columns. */
export function bestByHeader(candidates, topRowsOf) {
  const scoreOf = (texts) => headerScore(texts.slice(0, MOST_COLUMNS).map(tidy));
  const scores = candidates.map((candidate) => Math.max(0, ...topRowsOf(candidate).map(scoreOf)));
  return candidates[scores.indexOf(Math.max(...scores))];
}
