import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;
const DAYS_BEFORE_1970 = 25569;

export const csv = (...lines) => Buffer.from(`${lines.join('\n')}\n`);

const importPath = (query) => `/employees/import?${new URLSearchParams(query)}`;

export const tryImport = (admin, file, query = {}) => admin.try.upload(file, 'staff', importPath(query));

export const importStaff = (admin, file, query = {}) => admin.upload(file, 'staff', importPath(query));

export const previewStaff = (admin, file, query = {}) => importStaff(admin, file, { ...query, dryRun: true });

function cellXml(cell, place) {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${place}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (cell.date)
    return `<c r="${place}" s="1"><v>${Date.parse(cell.date) / 86_400_000 + DAYS_BEFORE_1970}</v></c>`;
  return `<c r="${place}" s="${cell.padded ? 2 : 0}"><v>${cell.padded ?? cell}</v></c>`;
}

function rowXml(cells, index) {
  const placed = cells.map((cell, column) =>
    cellXml(cell, `${String.fromCharCode(65 + column)}${index + 1}`),
  );
  return `<row r="${index + 1}">${placed.join('')}</row>`;
}

/** A workbook of these sheets. A cell is text, a number, null, `{date}`, or `{padded}`: a number shown as 00000. */
export function xlsx(...sheets) {
  const zip = new ZipFile();
  const add = (path, xml) =>
    zip.addBuffer(Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${xml}`), `xl/${path}`);
  const forEachSheet = (toXml) => sheets.map((_, index) => toXml(index + 1)).join('');
  const names = forEachSheet((n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="s${n}"/>`);
  const parts = forEachSheet(
    (n) => `<Relationship Id="s${n}" Type="${RELATION}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  );
  add('workbook.xml', `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${names}</sheets></workbook>`);
  add(
    '_rels/workbook.xml.rels',
    `<Relationships>${parts}<Relationship Id="f" Type="${RELATION}/styles" Target="styles.xml"/></Relationships>`,
  );
  add('styles.xml', STYLES);
  sheets.forEach((rows, index) =>
    add(
      `worksheets/sheet${index + 1}.xml`,
      `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ),
  );
  zip.end();
  return buffer(zip.outputStream);
}
