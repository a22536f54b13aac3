// From rows of text to what each row asks for. Nothing here depends on who is already on the staff.
import { name, record } from '../common/fields.js';
import { findProblems } from '../common/validation.js';
import { listSites } from '../company/sites.js';
import { listLeaveTypes } from '../leave/index.js';
import { toStoredFields } from '../people/rules.js';
import { employeeChangesSchema } from '../people/schemas.js';
import {
  CONTROL_MARK,
  isBlank,
  quote,
  readDays,
  readDaysLeft,
  readDigits,
  readEmail,
  readManager,
  readRole,
  readStatus,
  readText,
  shorten,
  sitesReader,
} from './cells.js';
import { dateReader, usualOrderIn } from './dates.js';
import { leaveFieldsOf, withTitles } from './fields.js';
import { listGroups } from './groups.js';
import { splitAtHeader } from './header.js';
import { describeColumn, mapColumns } from './mapping.js';
import { mapWithPauses } from './pauses.js';
import { readMapping } from './records.js';
import { readTime, readWorkdays } from './weeks.js';

const ACCENTED_SAMPLES = 8;
const YEARS_AHEAD = { dateOfBirth: 0, joinDate: 10, endDate: 10 };
const FORMULA_ERROR = /^(#[A-Z/0]+[!?]|#N\/A|Err:\d+)$/;

const READERS = {
  employeeNumber: readDigits,
  phone: readDigits,
  emergencyPhone: readDigits,
  email: readEmail,
  approverId: readManager,
  role: readRole,
  status: readStatus,
  workdays: readWorkdays,
  workStart: readTime,
  address: (value) => ({ value }),
};

// A department, region or schedule is still a name here.
const VALUES_SCHEMA = record({
  ...employeeChangesSchema.fields,
  emergencyName: name(),
  emergencyRelationship: name(),
  emergencyPhone: employeeChangesSchema.fields.phone,
});

const isUndecoded = (text) => text.includes('\uFFFD');

const undecoded = (takesEncoding) =>
  takesEncoding
    ? { problem: 'Some letters cannot be read. Choose the file’s encoding.', need: 'encoding' }
    : { problem: 'A letter was lost before this file was saved. Type it again.' };

function readerOf({ field, texts, leaveType, isOpen }, { ctx, query, sites }) {
  if (isOpen) return () => ({ problem: 'Choose what this column holds.', need: 'mapping' });
  if (field.startsWith('left:'))
    return query.daysLeftOn
      ? readDaysLeft
      : () => ({ problem: 'Choose the date on which these days were left.' });
  if (leaveType) return readDays;
  if (field === 'siteIds') return sitesReader(sites);
  if (!(field in YEARS_AHEAD)) return READERS[field] ?? readText;
  return dateReader(texts, {
    today: ctx.today,
    yearsAhead: YEARS_AHEAD[field],
    usualOrder: usualOrderIn(ctx.company),
    chosenOrder: query.dateOrder,
  });
}

function readCell(text, read, takesEncoding) {
  if (isUndecoded(text)) return undecoded(takesEncoding);
  if (text.includes(CONTROL_MARK))
    return { problem: 'This holds a hidden control character. Type it again.' };
  return FORMULA_ERROR.test(text) ? { problem: `A formula gave the error ${text}` } : read(text);
}

function readEntry({ line, cells }, { columns, width, schema, takesEncoding }) {
  const entry = { line, entitlements: [], errors: [], faultyFields: [], needs: [] };
  const values = {};
  if (cells.slice(width).some(Boolean)) {
    entry.errors.push(
      'This row has more cells than the header. Put quotes around a cell that holds the separator.',
    );
  }
  for (const column of columns) {
    const { field, index, leaveType, figure } = column;
    if (isBlank(cells[index])) continue;
    const { value, problem, need } = readCell(cells[index], column.read, takesEncoding);
    if (need) entry.needs.push(need);
    if (problem) {
      entry.errors.push(`${leaveType?.name ?? column.title ?? column.name}: ${problem}`);
      entry.faultyFields.push(field);
    } else if (leaveType) entry.entitlements.push({ leaveType, figure, days: value });
    else if (value !== undefined) values[field] = value;
  }

  const { approverId: manager, status, firstName, middleName, lastName, ...fields } = values;
  const hasHalfName = !fields.fullName && !firstName !== !lastName;
  if (firstName || lastName) fields.fullName ??= [firstName, middleName, lastName].filter(Boolean).join(' ');
  const problems = findProblems(schema, fields) ?? {};
  entry.errors.push(...withTitles(problems));
  entry.faultyFields.push(...Object.keys(problems));
  for (const field of Object.keys(problems)) delete fields[field];
  return { ...entry, manager, status, hasHalfName, fields: toStoredFields(fields) };
}

/** The question, if any, that stands before every row. */
function questionAboutFile({ needsSheet, sheets, takesEncoding }, header, columns) {
  if (needsSheet)
    return {
      problem: `Choose the sheet to read: ${sheets
        .slice(0, 10)
        .map((sheet) => quote(sheet.name))
        .join(', ')}.`,
    };
  // UTF-16 that is read as UTF-8 has a control character beside each letter.
  if (takesEncoding && header.cells.some((text) => isUndecoded(text) || text.includes(CONTROL_MARK)))
    return undecoded(true);
  if (columns.some(({ field }) => field === 'email' || field === 'employeeNumber')) return undefined;
  return { problem: 'Choose the column that holds the email or the employee number.', need: 'mapping' };
}

/** A few cells that between them have each letter that depends on the encoding. */
function accentedSamplesOf(columns) {
  const letters = new Set();
  const samples = [];
  for (const text of columns.flatMap(({ header, field, texts }) => (field ? [header, ...texts] : header))) {
    const known = letters.size;
    for (const letter of text.match(/\P{ASCII}/gu) ?? []) letters.add(letter);
    if (letters.size > known && samples.push(shorten(text)) === ACCENTED_SAMPLES) break;
  }
  return samples;
}

/**
 * The `entries` of a file, each with its `line`, `fields`, `manager`, `status`, `entitlements` and `errors`, and
 * its `reading`: how it was read, and what is still to be asked.
 */
export async function readEntries(ctx, file, query) {
  const { takesEncoding } = file;
  const table = splitAtHeader(file.rows);
  const given = new Map(Object.entries(JSON.parse(query.mapping ?? '{}')));
  const { fields, columns } = mapColumns(table, {
    given,
    remembered: await readMapping(ctx),
    leaveFields: leaveFieldsOf(await listLeaveTypes(ctx)),
    groups: await listGroups(ctx),
  });
  const sites = await listSites(ctx);
  const layout = {
    columns: columns
      .filter(({ field, isOpen }) => field || isOpen)
      .map((column) => ({ ...column, ...fields.get(column.field) }))
      .map((column) => ({ ...column, read: readerOf(column, { ctx, query, sites }) })),
    takesEncoding,
    width: table.header.cells.length,
    schema: VALUES_SCHEMA.pick(['fullName', ...columns.map(({ field }) => field)]),
  };
  const question = questionAboutFile(file, table.header, columns);
  const entries = await mapWithPauses(ctx, table.body, (row) => {
    const entry = readEntry(row, layout);
    return question
      ? { ...entry, errors: [question.problem], needs: [...entry.needs, question.need] }
      : entry;
  });
  const isNeeded = (need) => entries.some(({ needs }) => needs.includes(need));
  const reading = {
    sheets: file.sheets,
    sheet: file.needsSheet ? null : file.sheet,
    columns: columns.map(describeColumn),
    fields: [...fields.values()].map(({ field, title, slot }) => ({ field, title, slot })),
    ignoredColumns: columns.filter(({ field }) => !field).map((column) => column.name),
    accentedSamples: takesEncoding && query.encoding ? accentedSamplesOf(columns) : [],
    needsSheet: file.needsSheet,
    needsEncoding: isNeeded('encoding'),
    needsMapping: isNeeded('mapping'),
    needsDateOrder: isNeeded('dateOrder'),
  };
  return { entries, reading, mapping: given };
}
