import { readXlsx as readWorkbook } from 'hucre/xlsx';
import { invalid, Refusal } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { filesInZip } from '../files/zipReader.js';
import { addRow, bestHeaderScore, TOP_ROWS } from './rows.js';

// A time of day is a fraction of day zero, in either of a workbook's two calendars.
const TIME_ALONE = /^(?:1899-12-3[01]|1904-01-01)T(\d\d:\d\d)/;

function toText(value, cell) {
  // A program wrote this formula, and no spreadsheet has worked it out yet.
  if (value === null) return cell?.formula ? '#VALUE!' : '';
  if (value instanceof Date) {
    const instant = value.toJSON() ?? '#VALUE!';
    return TIME_ALONE.exec(instant)?.[1] ?? instant.split('T')[0];
  }
  if (typeof value !== 'number') return String(value ?? '');
  // The number 123 in the format 00000 is shown, and meant, as 00123.
  const format = cell?.style?.numFmt;
  if (/^0{2,20}$/.test(format) && Number.isInteger(value) && value >= 0)
    return String(value).padStart(format.length, '0');
  // A spreadsheet keeps 15 digits. Past them a whole number has lost its end, and a fraction has only noise.
  return value >= 1e15 ? value.toExponential() : String(Number(value.toPrecision(15)));
}

const textsOf = ({ cells }, values, row) =>
  values.map((value, column) => toText(value, cells?.get(`${row},${column}`)));

async function readSheets(path, bytes) {
  try {
    // The walk refuses a workbook that would unpack past the limits.
    const parts = filesInZip(path, 'This workbook', LIMITS.adminFileBytes);
    while (!(await parts.next()).done);
    const { sheets } = await readWorkbook(bytes, { readStyles: true });
    return sheets
      .filter(({ rows }) => rows.some((values) => values.some((value) => value !== null)))
      .map((sheet) => ({
        ...sheet,
        name: sheet.name.trim(),
        hidden: Boolean(sheet.hidden || sheet.veryHidden),
      }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid({ file: 'This file is damaged, or not an Excel workbook. Save it again as XLSX or CSV.' });
  }
}

/** A sheet is read unasked only where it is in view and no other could be a list of staff. */
function chooseSheet(sheets, name) {
  if (name) {
    const chosen = sheets.find((sheet) => sheet.name === name);
    if (!chosen) throw invalid({ sheet: `Choose one of: ${sheets.map((sheet) => sheet.name).join(', ')}.` });
    return { chosen, needsSheet: false };
  }
  const ofStaff = sheets.filter(
    (sheet) =>
      bestHeaderScore(sheet.rows.slice(0, TOP_ROWS).map((values, row) => textsOf(sheet, values, row))) > 0,
  );
  const candidates = ofStaff.length > 0 ? ofStaff : sheets;
  const [chosen] = candidates.toSorted((one, other) => other.rows.length - one.rows.length);
  return { chosen, needsSheet: candidates.length > 1 || chosen.hidden };
}

export async function readXlsx(path, bytes, sheetName) {
  const sheets = await readSheets(path, bytes);
  if (sheets.length === 0) throw invalid({ file: 'This workbook is empty.' });
  const { chosen, needsSheet } = chooseSheet(sheets, sheetName);
  const rows = [];
  chosen.rows.forEach((values, row) => addRow(rows, row + 1, textsOf(chosen, values, row)));
  return {
    rows,
    sheets: sheets.map(({ name, hidden }) => ({ name, hidden })),
    sheet: chosen.name,
    needsSheet,
  };
}
