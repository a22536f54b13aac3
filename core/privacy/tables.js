// The tables of one person's data. Each has `columns` (a title, and how to read its cell from a row), `read(ctx, copy)`,
// which yields lists of rows, and perhaps `fileOf(row)`. `copy` is `{employee, isOwn}`.
import { trailOf } from '../approvals/index.js';
import { toApproval } from '../approvals/store.js';
import { selectItems } from '../claims/items.js';
import { toItem } from '../claims/records.js';
import { referenceOf } from '../claims/rules/claims.js';
import { findTemplate } from '../claims/templates.js';
import { isBlank, valueOf } from '../common/customFields.js';
import { capitalised } from '../common/wording.js';
import { GROUPS } from '../company/groups.js';
import { everyPage, pagedList } from '../database/paging.js';
import { listLeaveTypes } from '../leave/index.js';
import { findHold } from '../pay/holds.js';
import { fullTitle } from '../pay/rules/periods.js';
import { withPresentTerms } from '../people/calendars.js';
import { findEmployee } from '../people/records.js';
import { listChanges } from '../profile/records.js';
import {
  compareFields,
  everyFieldOf,
  FIELD_LABELS,
  hasSensitive,
  labelIn,
  particularsOf,
  SECTION_NAMES,
  sectionNameOf,
  shownValues,
} from '../profile/rules.js';
import { listSections } from '../profile/index.js';
import { readValues } from '../profile/values.js';
import { showChanges } from '../profile/views.js';
import { numberColumn } from '../runtime/exports.js';
import { localDate, localTime } from '../runtime/zone.js';

const ROWS_PER_READ = 200;

const answersTo = (fields, values) =>
  fields.map(({ key, label }) => [label, valueOf(values, key)]).filter(([, value]) => !isBlank(value));

function onClock(ctx, instant, timezone) {
  if (!instant) return null;
  const reading = [timezone ?? ctx.company.timezone, new Date(instant).getTime()];
  return `${localDate(...reading)} ${localTime(...reading)}`;
}

const text = (title, key) => [title, (row) => row[key]];
const figure = (title, key) => text(numberColumn(title), key);
const word = (title, key) => [title, (row) => capitalised(row[key].replaceAll('_', ' '))];
const moment = (title, key) => [title, (row, ctx) => onClock(ctx, row[key], row.timezone)];

/** Reads a person's rows of a table, oldest first. `expand(ctx, rows, copy)` turns a page into the rows shown. */
function rowsOf(table, { owner = 'employeeId', idColumn = 'id', expand = (_, rows) => rows } = {}) {
  const list = pagedList(
    (db, p) => db.selectFrom(table).selectAll().select(`${idColumn} as id`).where(owner, '=', p.id),
    { idColumn: `${table}.${idColumn}`, oldestFirst: true },
  );
  return async function* read(ctx, copy) {
    for await (const rows of everyPage(ctx, list, { id: copy.employee.id }, ROWS_PER_READ))
      yield expand(ctx, rows, copy);
  };
}

async function* readRecord(ctx, { employee, isOwn }) {
  const rowsIn = (section, pairs) => pairs.map(([field, value]) => ({ section, field, value }));
  yield rowsIn(
    SECTION_NAMES.particulars,
    Object.entries(particularsOf(employee)).map(([key, value]) => [FIELD_LABELS[key], value]),
  );

  const present = await withPresentTerms(ctx, employee);
  const groupName = async (field) =>
    present[field] && (await GROUPS[field].require(ctx, present[field])).name;
  yield rowsIn('Employment', [
    ['Employee number', employee.employeeNumber],
    ['Job title', employee.jobTitle],
    ['Role', capitalised(employee.role)],
    ['Manager', employee.approverId && (await findEmployee(ctx, employee.approverId)).fullName],
    ['Department', await groupName('departmentId')],
    ['Region', await groupName('regionId')],
    ['Schedule', await groupName('scheduleId')],
    ...[...employee.earlierSpells, employee].flatMap(({ joinDate, endDate }) => [
      ['Join date', joinDate],
      ['End date', endDate],
    ]),
  ]);

  // Retired sections and removed fields are still held, so they are listed too.
  for (const section of await listSections(ctx)) {
    const fields = everyFieldOf(section);
    const values = shownValues(fields, await readValues(ctx, employee.id, section.id), { whole: isOwn });
    yield rowsIn(section.name, answersTo(fields, values));
  }
}

async function* readProfileChanges(ctx, { employee, isOwn }) {
  const guarded = isOwn
    ? []
    : (await listSections(ctx)).filter((section) => hasSensitive(everyFieldOf(section)));
  for await (const page of everyPage(ctx, listChanges, { employeeId: employee.id })) {
    yield (await showChanges(ctx, page, { whole: isOwn })).flatMap((change) =>
      compareFields(change).map((line) => ({
        ...change,
        ...line,
        sectionName: sectionNameOf(change),
        label: labelIn(change, line.field),
        attachmentId: guarded.some(({ id }) => id === change.section) ? null : change.attachmentId,
      })),
    );
  }
}

async function withTypeNames(ctx, rows) {
  const names = new Map((await listLeaveTypes(ctx)).map(({ id, name }) => [id, name]));
  return rows.map((row) => ({ ...row, typeName: names.get(row.leaveTypeId) }));
}

async function* readEntitlements(ctx, { employee }) {
  const query = ctx.db.selectFrom('leaveEntitlements').selectAll().where('employeeId', '=', employee.id);
  yield withTypeNames(ctx, await query.orderBy('year').execute());
}

const describeAdjustments = ({ adjustments }) =>
  JSON.parse(adjustments)
    .map(({ date, days, reason, byName }) => `${date}: ${days} by ${byName}. ${reason}`)
    .join('\n');

/** A draft has reached nobody, so it is its owner's alone. */
async function toClaimItems(ctx, claims, { isOwn }) {
  const rows = [];
  for (const claim of claims.filter(({ status }) => isOwn || status !== 'draft')) {
    const { fields } = await findTemplate(ctx, claim.templateId, claim.templateVersion);
    for (const item of (await selectItems(ctx, claim)).map((row) => toItem(row, ctx.company.currency))) {
      const answers = answersTo(fields, { ...JSON.parse(claim.values), ...item.values });
      rows.push({ ...claim, ...item, answers: answers.map((pair) => pair.join(': ')).join('\n') });
    }
  }
  return rows;
}

/** A withdrawn document may be someone else's, and one published since the link was made is not marked as opened. */
async function withOpenableFiles(ctx, documents, { employee, isOwn }) {
  const mayOpen = isOwn && !(await findHold(ctx, employee.id));
  return documents.map((row) => ({
    ...row,
    fileId: mayOpen && row.openedAt && !row.withdrawnAt ? row.fileId : null,
  }));
}

const LEAVE_TYPE = text('Leave type', 'typeName');
const STATUS = word('Status', 'status');
const REASON = text('Reason', 'reason');
const REMARK = text('Remark', 'remark');
const ASKED = moment('Asked', 'createdAt');

export const TABLES = {
  Record: {
    read: readRecord,
    columns: [text('Section', 'section'), text('Field', 'field'), text('Value', 'value')],
  },
  'Contacts and family': {
    read: rowsOf('relatives'),
    columns: [
      ['Section', sectionNameOf],
      ...['name', 'relationship', 'phone', 'dateOfBirth'].map((key) => text(FIELD_LABELS[key], key)),
    ],
  },
  'Profile changes': {
    read: readProfileChanges,
    columns: [
      ASKED,
      text('Section', 'sectionName'),
      text('Relative', 'relativeName'),
      text('Field', 'label'),
      text('Old value', 'before'),
      text('New value', 'after'),
      STATUS,
      REMARK,
    ],
    fileOf: (row) => row.attachmentId,
  },
  Leave: {
    read: rowsOf('leaveRequests', { expand: withTypeNames }),
    columns: [
      ASKED,
      LEAVE_TYPE,
      text('First day', 'startDate'),
      text('Last day', 'endDate'),
      figure('Days', 'days'),
      REASON,
      STATUS,
      REMARK,
    ],
    fileOf: (row) => row.attachmentId,
  },
  'Own leave entitlements': {
    read: readEntitlements,
    columns: [
      LEAVE_TYPE,
      figure('Year', 'year'),
      figure('Granted', 'entitledDays'),
      figure('Carried', 'carriedDays'),
      ['Adjustments', describeAdjustments],
    ],
  },
  'Days in lieu': {
    read: rowsOf('leaveCredits', { expand: withTypeNames }),
    columns: [ASKED, LEAVE_TYPE, text('Worked on', 'workedOn'), figure('Days', 'days'), REASON, STATUS],
  },
  Claims: {
    read: rowsOf('claims', { expand: toClaimItems }),
    columns: [
      ['Claim', ({ claimId }) => referenceOf(claimId)],
      text('Template', 'templateName'),
      text('Date', 'date'),
      text('Description', 'description'),
      figure('Claimed', 'amount'),
      figure('Payable', 'payable'),
      ['Currency', (_, ctx) => ctx.company.currency],
      text('Details', 'answers'),
      STATUS,
      REMARK,
      text('Paid on', 'paidOn'),
    ],
    fileOf: (row) => row.receiptFileId,
  },
  Clocking: {
    read: rowsOf('clockEvents', { idColumn: 'sortKey' }),
    columns: [
      moment('Time', 'at'),
      word('In or out', 'type'),
      text('Nearest site', 'siteName'),
      figure('Metres from it', 'distanceM'),
      figure('Latitude', 'lat'),
      figure('Longitude', 'lng'),
      figure('Accuracy in metres', 'accuracyM'),
    ],
    fileOf: (row) => row.photoFileId,
  },
  'Time corrections': {
    read: rowsOf('timeCorrections'),
    columns: [ASKED, moment('In', 'inAt'), moment('Out', 'outAt'), REASON, STATUS, REMARK],
  },
  'Pay documents': {
    read: rowsOf('payDocuments', { expand: withOpenableFiles }),
    columns: [
      ['Document', (row) => fullTitle(row)],
      moment('Published', 'publishedAt'),
      moment('Opened', 'openedAt'),
      moment('Withdrawn', 'withdrawnAt'),
    ],
    fileOf: (row) => row.fileId,
  },
  'Approval steps': {
    read: rowsOf('approvals', {
      owner: 'requesterId',
      expand: (ctx, rows) => trailOf(ctx, rows.map(toApproval)),
    }),
    columns: [
      moment('Asked', 'submittedAt'),
      word('Request', 'itemType'),
      text('Approver', 'approverName'),
      word('Decision', 'decision'),
      moment('Decided', 'decidedAt'),
      REMARK,
    ],
  },
};
