// From rows of text to what each row asks for. Nothing here depends on who is already on the staff.
import { listSites } from '../company/sites.js';
import { invalid, tooLarge } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { findProblems } from '../common/validation.js';
import { listLeaveTypes } from '../leave/index.js';
import { toStoredFields } from '../people/rules.js';
import { employeeChangesSchema } from '../people/schemas.js';
import { isBlank, readDays, readDigits, readEmail, readRole, readText, sitesReader } from './cells.js';
import { COLUMN_TITLES, HEADER_SEARCH_ROWS, headerScore, readHeader, TOO_MANY_ROWS } from './columns.js';
import { dateReader } from './dates.js';
import { describeAssumption, GARBLED, isGarbled } from './garbling.js';
import { mapWithPauses } from './pauses.js';

const READERS = {
  employeeNumber: readDigits,
  phone: readDigits,
  email: readEmail,
  approverId: readEmail,
  role: readRole,
  address: (value) => ({ value }),
};

const YEARS_AHEAD = { dateOfBirth: 0, joinDate: 10 };

export const withTitles = (problems) =>
  Object.entries(problems ?? {}).map(([field, message]) => `${COLUMN_TITLES[field] ?? field}: ${message}`);

function splitAtHeader(rows) {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => headerScore(cells));
  const best = Math.max(0, ...scores);
  if (best === 0) {
    throw invalid({
      file: 'No row names the columns. Add one with Full name and Email, or start from the template.',
    });
  }
  const [header, ...rest] = rows.slice(scores.indexOf(best));
  // Reports repeat their header on each page.
  const body = rest.filter(
    ({ cells }) => !header.cells.every((title, index) => title === (cells[index] ?? '')),
  );
  if (body.length === 0) throw invalid({ file: 'There is nobody below the row that names the columns.' });
  if (body.length > LIMITS.sheetRows) throw tooLarge(TOO_MANY_ROWS);
  return { header, body };
}

function readerOf({ field, index, leaveType }, { body, sites, today, dateOrder }) {
  if (leaveType) return readDays;
  if (field === 'siteIds') return sitesReader(sites);
  if (!(field in YEARS_AHEAD)) return READERS[field] ?? readText;
  const texts = body.map(({ cells }) => cells[index]).filter((text) => !isBlank(text));
  return dateReader(texts, { today, yearsAhead: YEARS_AHEAD[field], chosenOrder: dateOrder });
}

function readEntry({ line, cells }, { columns, width, schema, codePage }) {
  const entry = { line, entitlements: [], errors: [], faultyFields: [] };
  const values = {};
  if (cells.slice(width).some(Boolean)) {
    entry.errors.push(
      'This row has more cells than the header. Put quotes around a cell that holds the separator.',
    );
  }
  for (const { field, index, leaveType, read } of columns) {
    if (isBlank(cells[index])) continue;
    const { value, problem, needsOrder } = isGarbled(field, cells[index], codePage)
      ? { problem: GARBLED }
      : read(cells[index]);
    entry.needsDateOrder ||= needsOrder;
    if (problem) {
      entry.errors.push(...withTitles({ [leaveType?.name ?? field]: problem }));
      entry.faultyFields.push(field);
    } else if (leaveType) entry.entitlements.push({ leaveType, entitledDays: value });
    else values[field] = value;
  }

  const { approverId: manager, firstName, lastName, ...fields } = values;
  const nameParts = [firstName, lastName].filter(Boolean);
  if (nameParts.length > 0) fields.fullName = nameParts.join(' ');
  const problems = findProblems(schema, fields) ?? {};
  entry.errors.push(...withTitles(problems));
  entry.faultyFields.push(...Object.keys(problems));
  for (const field of Object.keys(problems)) delete fields[field];
  return { ...entry, manager, hasHalfName: nameParts.length === 1, fields: toStoredFields(fields) };
}

/** `rows` are a sheet's `{line, cells}`. An entry has its `line`, `fields`, `manager`, `entitlements` and `errors`. */
export async function readEntries(ctx, { rows, codePage }, dateOrder) {
  const { header, body } = splitAtHeader(rows);
  const { columns, ignored } = readHeader(header.cells, await listLeaveTypes(ctx));
  const sheet = { body, sites: await listSites(ctx), today: ctx.today, dateOrder };
  const layout = {
    columns: columns.map((column) => ({ ...column, read: readerOf(column, sheet) })),
    codePage,
    width: header.cells.length,
    schema: employeeChangesSchema.pick(['fullName', ...columns.map(({ field }) => field)]),
  };
  const entries = await mapWithPauses(ctx, body, (row) => readEntry(row, layout));
  const assumedEncoding = codePage && (await describeAssumption(ctx, codePage, body, columns));
  return { entries, ignoredColumns: ignored, assumedEncoding };
}
