import { yearOf } from '../../common/dates.js';
import { Refusal } from '../../common/errors.js';
import { chunksOf } from '../../database/rows.js';
import { setEntitledDays } from '../../leave/entitlements.js';
import { listLeaveTypes } from '../../leave/ledger.js';
import { describeChanges } from '../../runtime/context.js';
import { csvDownload } from '../../runtime/download.js';
import { storeStaffChanges } from '../store.js';
import { COLUMN_TITLES, templateHeader } from './columns.js';
import { readEntries } from './entries.js';
import { mapWithPauses } from './pauses.js';
import { planImport } from './plan.js';

const ERRORS_NAMED = 20;
const ENTITLEMENTS_AT_ONCE = 1000;

const SHOWN_FIELDS = Object.keys(COLUMN_TITLES).filter(
  (field) => field !== 'firstName' && field !== 'lastName',
);

const shownFieldsOf = (employee) => Object.fromEntries(SHOWN_FIELDS.map((field) => [field, employee[field]]));

const isChanged = ({ before, after }) =>
  !before || SHOWN_FIELDS.some((field) => before[field] !== after[field]);

function actionOf(row, entitlements) {
  if (row.errors.length > 0) return 'error';
  if (!row.before) return 'create';
  return isChanged(row) || entitlements.length > 0 ? 'update' : 'unchanged';
}

/** What a row changes about a known person, as `[{column, from, to}]` with names in place of ids. */
function changesOf({ before, after }, entitlements, { nameOf, sites }) {
  const siteNames = (ids) => ids.map((id) => sites.find((site) => site.id === id).name).join(', ') || null;
  const inWords = (field, value) => ({ approverId: nameOf, siteIds: siteNames })[field]?.(value) ?? value;
  return [
    ...Object.entries(describeChanges(before, shownFieldsOf(after))).map(([field, { from, to }]) => ({
      column: field === 'approverId' ? 'Manager' : COLUMN_TITLES[field],
      from: from?.length ? inWords(field, from) : null,
      to: inWords(field, to),
    })),
    ...entitlements.map(({ name, previousDays, entitledDays }) => ({
      column: name,
      from: previousDays,
      to: entitledDays,
    })),
  ];
}

async function describePlan(ctx, plan, { ignoredColumns, assumedEncoding }, { isStored }) {
  const rows = await mapWithPauses(ctx, plan.rows.entries(), ([index, row]) => {
    const { line, before, after, errors } = row;
    const entitlements = plan.entitlementsByRow[index];
    const action = actionOf(row, entitlements);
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
      changes: action === 'update' ? changesOf(row, entitlements, plan) : [],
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

export async function readUpload(ctx, { upload, query }) {
  const { readSheet } = await ctx.services.loadTool('sheets');
  return readEntries(ctx, await readSheet(upload, ctx.company.timezone), query.dateOrder);
}

export async function previewImport(ctx, input) {
  const sheet = await readUpload(ctx, input);
  return describePlan(ctx, await planImport(ctx, sheet.entries), sheet, { isStored: false });
}

function requireNoErrors(rows) {
  const faulty = rows.filter(({ errors }) => errors.length > 0);
  if (faulty.length === 0) return;
  const fields = faulty.slice(0, ERRORS_NAMED).map(({ line, errors }) => [`lines.${line}`, errors.join(' ')]);
  const count = faulty.length === 1 ? '1 row has' : `${faulty.length} rows have`;
  const message = `Nothing was imported: ${count} an error. Line ${faulty[0].line}: ${faulty[0].errors[0]}`;
  throw new Refusal(422, 'invalid', message, { fields: { file: message, ...Object.fromEntries(fields) } });
}

async function storeEntitlements(ctx, entitlements) {
  const year = yearOf(ctx.today);
  for (const chunk of chunksOf(entitlements, ENTITLEMENTS_AT_ONCE)) await setEntitledDays(ctx, year, chunk);
  for (const { row, employee, leaveTypeId, name, previousDays, entitledDays } of entitlements) {
    if (!row.before) continue;
    const changes = { [`${name} ${year}`]: { from: previousDays, to: entitledDays } };
    ctx.audit({
      kind: 'leave',
      action: 'Imported an entitlement',
      subjectId: employee.id,
      recordId: leaveTypeId,
      changes,
    });
  }
}

/** The plan is made again here, under the company's lock, so nothing that changed since the preview is missed. */
export async function commitImport(ctx, { prepared: sheet }) {
  const plan = await planImport(ctx, sheet.entries);
  requireNoErrors(plan.rows);
  await storeStaffChanges(ctx, [...plan.promotions, ...plan.rowsTopDown.filter(isChanged)]);
  await storeEntitlements(ctx, plan.entitlementsByRow.flat());
  ctx.audit({ changes: { rows: { from: null, to: plan.rows.length } } });
  return describePlan(ctx, plan, sheet, { isStored: true });
}

export const downloadTemplate = async (ctx) =>
  csvDownload('staff-template.csv', templateHeader(await listLeaveTypes(ctx)), []);
