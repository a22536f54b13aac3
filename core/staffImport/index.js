import { Refusal } from '../common/errors.js';
import { listLeaveTypes } from '../leave/index.js';
import { describeChanges } from '../runtime/context.js';
import { exportDownload } from '../runtime/exports.js';
import { searchWordsOf } from '../people/search.js';
import { storeStaffChanges } from '../people/store.js';
import { COLUMN_TITLES, templateHeader } from './columns.js';
import { readEntries } from './entries.js';
import { storeLeave } from './leave.js';
import { mapWithPauses } from './pauses.js';
import { completeDraft, draftImport, isDraftCurrent } from './plan.js';

const ERRORS_NAMED = 20;

const SHOWN_FIELDS = Object.keys(COLUMN_TITLES).filter(
  (field) => field !== 'firstName' && field !== 'lastName',
);

const shownFieldsOf = (employee) => Object.fromEntries(SHOWN_FIELDS.map((field) => [field, employee[field]]));

const isChanged = ({ before, after }) =>
  !before || SHOWN_FIELDS.some((field) => before[field] !== after[field]);

function actionOf(row) {
  if (row.errors.length > 0) return 'error';
  if (!row.before) return 'create';
  return isChanged(row) || row.leaveChanges.length > 0 ? 'update' : 'unchanged';
}

/** What a row changes about a known person, as `[{column, from, to}]` with names in place of ids. */
function changesOf({ before, after, leaveChanges }, { nameOf, sites }) {
  const siteNames = (ids) => ids.map((id) => sites.find((site) => site.id === id).name).join(', ') || null;
  const inWords = (field, value) => ({ approverId: nameOf, siteIds: siteNames })[field]?.(value) ?? value;
  return [
    ...Object.entries(describeChanges(before, shownFieldsOf(after))).map(([field, { from, to }]) => ({
      column: field === 'approverId' ? 'Manager' : COLUMN_TITLES[field],
      from: from?.length ? inWords(field, from) : null,
      to: inWords(field, to),
    })),
    ...leaveChanges.map(({ name, previousDays, entitledDays }) => ({
      column: name,
      from: previousDays,
      to: entitledDays,
    })),
  ];
}

async function describePlan(ctx, plan, { ignoredColumns, assumedEncoding }, { isStored }) {
  const rows = await mapWithPauses(ctx, plan.rows, (row) => {
    const { line, before, after, errors } = row;
    const action = actionOf(row);
    return {
      line,
      action,
      employee: {
        id: before || isStored ? after.id : null,
        ...shownFieldsOf(after),
        approverName: plan.nameOf(after.approverId),
      },
      entitlements: row.entitlements.map(({ leaveType, entitledDays }) => ({
        name: leaveType.name,
        entitledDays,
      })),
      changes: action === 'update' ? changesOf(row, plan) : [],
      errors,
    };
  });
  return {
    rows,
    ignoredColumns,
    assumedEncoding,
    needsDateOrder: plan.rows.some((row) => row.needsDateOrder),
  };
}

async function readUpload(ctx, { upload, query }) {
  const { readSheet } = await ctx.services.loadTool('sheets');
  return readEntries(ctx, await readSheet(upload, ctx.company.timezone), query.dateOrder);
}

export async function previewImport(ctx, input) {
  const sheet = await readUpload(ctx, input);
  const plan = await draftImport(ctx, sheet.entries);
  await completeDraft(ctx, plan);
  return describePlan(ctx, plan, sheet, { isStored: false });
}

function requireNoErrors(rows) {
  const faulty = rows.filter(({ errors }) => errors.length > 0);
  if (faulty.length === 0) return;
  const fields = faulty.slice(0, ERRORS_NAMED).map(({ line, errors }) => [`lines.${line}`, errors.join(' ')]);
  const count = faulty.length === 1 ? '1 row has' : `${faulty.length} rows have`;
  const message = `Nothing was imported: ${count} an error. Line ${faulty[0].line}: ${faulty[0].errors[0]}`;
  throw new Refusal(422, 'invalid', message, { fields: { file: message, ...Object.fromEntries(fields) } });
}

async function draftWrites(ctx, sheet) {
  const plan = await draftImport(ctx, sheet.entries);
  const sound = plan.rowsTopDown.filter((row) => row.errors.length === 0 && isChanged(row));
  const changed = await mapWithPauses(ctx, sound, ({ before, after }) => ({
    before,
    after,
    searchWords: searchWordsOf(after),
  }));
  return { plan, staffChanges: [...plan.promotions, ...changed] };
}

/** All that can be done before the transaction, which other people's writes wait for. */
export async function prepareImport(ctx, input) {
  const sheet = await readUpload(ctx, input);
  return { sheet, draft: await draftWrites(ctx, sheet) };
}

/** Under the company's lock, a draft that anything has overtaken is made again. */
export async function commitImport(ctx, { prepared: { sheet, draft } }) {
  const isCurrent = await isDraftCurrent(ctx, draft.plan);
  const { plan, staffChanges } = isCurrent ? draft : await draftWrites(ctx, sheet);
  await completeDraft(ctx, plan);
  requireNoErrors(plan.rows);
  await storeStaffChanges(ctx, staffChanges);
  await storeLeave(ctx, plan.rows);
  ctx.audit({ changes: { rows: { from: null, to: plan.rows.length } } });
  return describePlan(ctx, plan, sheet, { isStored: true });
}

export const downloadTemplate = async (ctx, { format }) =>
  exportDownload(ctx, {
    name: 'staff-template',
    format,
    sheets: [{ name: 'Staff', columns: templateHeader(await listLeaveTypes(ctx)), batches: [] }],
  });
