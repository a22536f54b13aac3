import readWorkbook, { readSheet } from 'read-excel-file/universal';
import { invalid, Refusal } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { filesInZip } from '../files/zipReader.js';
import { addRow, bestByHeader } from './rows.js';

const TOP_ROWS = 200;
const MOST_PADDED_FORMATS = 4;

/** Refuses a workbook that unpacks past the limits, and answers its number formats of zeros, such as 00000. */
async function inspect(path) {
  let styles = '';
  for await (const { name, read } of filesInZip(path, 'This workbook', LIMITS.adminFileBytes)) {
    if (name === 'styles.xml') styles = String((await read()).bytes ?? '');
  }
  const formats = [...styles.matchAll(/formatCode="(0{2,20})"/g)].map(([, format]) => format);
  return [...new Set(formats)].slice(0, MOST_PADDED_FORMATS);
}

function toText(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '#VALUE!';
  // A spreadsheet shows 15 digits; the rest is the noise of binary fractions.
  return String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''));
}

/**
 * The number 123 in the format 00000 is shown, and meant, as 00123. The reader tells a cell's format in one
 * way only: asked to take that format for a date, it answers those cells as dates.
 */
async function withZeros(file, { sheet, data }, format) {
  const marked = await readSheet(file, sheet, { dateFormat: format });
  const isPadded = (value, line, column) =>
    Number.isInteger(value) && value >= 0 && marked[line][column] instanceof Date;
  const pad = (values, line) =>
    values.map((value, column) =>
      isPadded(value, line, column) ? String(value).padStart(format.length, '0') : value,
    );
  return { sheet, data: data.map(pad) };
}

async function readStaffSheet(path, bytes) {
  const paddedFormats = await inspect(path);
  const file = new Blob([bytes]);
  let sheet = bestByHeader(await readWorkbook(file), ({ data }) =>
    data.slice(0, TOP_ROWS).map((values) => values.map(toText)),
  );
  for (const format of paddedFormats) sheet = await withZeros(file, sheet, format);
  return sheet.data;
}

export async function readXlsx(path, bytes) {
  const data = await readStaffSheet(path, bytes).catch((error) => {
    if (error instanceof Refusal) throw error;
    throw invalid({ file: 'This file is damaged, or not an Excel workbook. Save it again as XLSX or CSV.' });
  });
  const rows = [];
  data.forEach((values, index) => addRow(rows, index + 1, values.map(toText)));
  return { rows, codePage: null };
}
