// Writes one workbook. Each message names a step, and the reply holds the bytes that are ready.
import { PassThrough } from 'node:stream';
import { parentPort } from 'node:worker_threads';
import ExcelJS from 'exceljs';

const NARROWEST = { text: 22, number: 10, date: 12, dateTime: 17 };
const WIDEST = 40;
const FILTER_BUTTON_WIDTH = 4;

// A spreadsheet keeps 15 digits and no leading zero, so any other figure stays text.
const isExactNumber = (text) => /^-?(0|[1-9]\d*)(\.\d+)?$/.test(text) && text.replace(/\D/g, '').length <= 15;

// Only "rich" text is written in place with its spaces. In it _x0041_ stands for "A", unless the underscore is itself
// written that way. ExcelJS lets through two characters that XML forbids, and they would cut the sheet short.
function toText(value) {
  const text = String(value).replace(/[\uFFFE\uFFFF]/g, '\uFFFD');
  return { richText: [{ text: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') }] };
}

// Excel has no dates before 1900, and miscounts the first two months of that year.
const toDate = (text, suffix) => (text < '1900-03' ? text : new Date(text.replace(' ', 'T') + suffix));

const TYPES = {
  text: { toValue: toText, formatOf: () => '@' },
  number: {
    toValue: (value) => (typeof value === 'number' || isExactNumber(value) ? Number(value) : toText(value)),
    formatOf: ({ decimals }) => (decimals === undefined ? 'General' : (0).toFixed(decimals)),
  },
  date: { toValue: (text) => toDate(text, ''), formatOf: () => 'yyyy-mm-dd' },
  dateTime: { toValue: (text) => toDate(text, 'Z'), formatOf: () => 'yyyy-mm-dd hh:mm' },
};

const ready = [];
const stream = new PassThrough().on('data', (bytes) => ready.push(bytes));
const author = { creator: 'Leave Claims', lastModifiedBy: 'Leave Claims' };
const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, ...author });
let sheet;
let cellKinds;

const STEPS = {
  addSheet({ name, columns }) {
    sheet?.commit();
    sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map(({ title, type }) => ({
      width: Math.min(WIDEST, Math.max(NARROWEST[type], title.length + FILTER_BUTTON_WIDTH)),
    }));
    sheet.autoFilter = { from: 'A1', to: { row: 1, column: columns.length } };
    const header = sheet.addRow(columns.map(({ title }) => toText(title)));
    header.font = { bold: true };
    header.commit();
    cellKinds = columns.map((column) => {
      const { toValue, formatOf } = TYPES[column.type];
      return { toValue, style: { numFmt: formatOf(column) } };
    });
  },

  addRows(rows) {
    for (const values of rows) {
      const row = sheet.addRow([]);
      for (const [index, value] of values.entries()) {
        if ((value ?? '') === '') continue;
        // ExcelJS recognises a style by identity, so a column's cells share one object.
        const { toValue, style } = cellKinds[index];
        Object.assign(row.getCell(index + 1), { value: toValue(value), style });
      }
      row.commit();
    }
  },

  finish: () => workbook.commit(),
};

parentPort.on('message', async ([step, input]) => {
  await STEPS[step](input);
  parentPort.postMessage(Buffer.concat(ready.splice(0)));
});
