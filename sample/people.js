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
  if (cell.error) return `<c r="${place}" t="e"><v>${cell.error}</v></c>`;
  if (cell.serial) return `<c r="${place}" s="1"><v>${cell.serial}</v></c>`;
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

/**
 * A workbook of these sheets, each its rows or `{rows, name, state, date1904}`. A cell is text, a number, null, `{date}`,
 * `{serial}` (a number shown as a date), `{error}`, or `{padded}` (a number shown as 00000).
 */
export function xlsx(...given) {
  const sheets = given.map((sheet) => (Array.isArray(sheet) ? { rows: sheet } : sheet));
  const zip = new ZipFile();
  const addPart = (path, xml) =>
    zip.addBuffer(Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${xml}`), path);
  const add = (path, xml) => addPart(`xl/${path}`, xml);
  addPart('[Content_Types].xml', '<Types><Default Extension="xml" ContentType="application/xml"/></Types>');
  addPart(
    '_rels/.rels',
    `<Relationships><Relationship Id="w" Type="${RELATION}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
  );
  const forEachSheet = (toXml) => sheets.map((sheet, index) => toXml(index + 1, sheet)).join('');
  const names = forEachSheet(
    (n, { name = `Sheet${n}`, state = 'visible' }) =>
      `<sheet name="${name}" state="${state}" sheetId="${n}" r:id="s${n}"/>`,
  );
  const calendar = `<workbookPr date1904="${sheets[0].date1904 ?? false}"/>`;
  const parts = forEachSheet(
    (n) => `<Relationship Id="s${n}" Type="${RELATION}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  );
  add(
    'workbook.xml',
    `<workbook ${MAIN} xmlns:r="${RELATION}">${calendar}<sheets>${names}</sheets></workbook>`,
  );
  add(
    '_rels/workbook.xml.rels',
    `<Relationships>${parts}<Relationship Id="f" Type="${RELATION}/styles" Target="styles.xml"/></Relationships>`,
  );
  add('styles.xml', STYLES);
  sheets.forEach(({ rows }, index) =>
    add(
      `worksheets/sheet${index + 1}.xml`,
      `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ),
  );
  zip.end();
  return buffer(zip.outputStream);
}
