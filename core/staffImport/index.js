import { Refusal } from '../common/errors.js';
import { EMPLOYEE_CHANGING } from '../people/events.js';
import { searchWordsOf } from '../people/search.js';
import { storeStaffChanges } from '../people/store.js';
import { saveEmergencyContacts } from '../profile/emergencyContacts.js';
import { describePlan } from './describe.js';
import { readEntries } from './entries.js';
import { storeDepartments } from './groups.js';
import { storeLeave } from './leave.js';
import { mapWithPauses } from './pauses.js';
import { completeDraft, draftImport, isDraftCurrent } from './plan.js';
import { rememberMapping, saveImportedValues } from './records.js';
import { nextImportedValues } from './values.js';

const ERRORS_NAMED = 20;

async function readUpload(ctx, { upload, query }) {
  const { readSheet } = await ctx.services.loadTool('sheets');
  return readEntries(ctx, await readSheet(upload, query), query);
}

export async function previewImport(ctx, input) {
  const { query } = input;
  const { entries, reading } = await readUpload(ctx, input);
  const plan = await draftImport(ctx, entries, query);
  await completeDraft(ctx, plan, query);
  return { ...(await describePlan(ctx, plan, { isStored: false, query })), ...reading };
}

function requireNoErrors(rows) {
  const faulty = rows.filter(({ errors }) => errors.length > 0);
  if (faulty.length === 0) return;
  const fields = faulty.slice(0, ERRORS_NAMED).map(({ line, errors }) => [`lines.${line}`, errors.join(' ')]);
  const count = faulty.length === 1 ? '1 row has' : `${faulty.length} rows have`;
  const message = `Nothing was imported: ${count} an error. Line ${faulty[0].line}: ${faulty[0].errors[0]}`;
  throw new Refusal(422, 'invalid', message, { fields: { file: message, ...Object.fromEntries(fields) } });
}

const isChanged = ({ before, after }) =>
  !before || Object.keys(after).some((key) => before[key] !== after[key]);

async function draftWrites(ctx, entries, query) {
  const plan = await draftImport(ctx, entries, query);
  const sound = plan.rowsTopDown.filter((row) => row.errors.length === 0);
  const changed = await mapWithPauses(ctx, sound.filter(isChanged), ({ before, after }) => ({
    before,
    after,
    searchWords: searchWordsOf(after),
  }));
  return { plan, staffChanges: [...plan.promotions, ...changed] };
}

/** All that can be done before the transaction, which other people's writes wait for. */
export async function prepareImport(ctx, input) {
  const sheet = await readUpload(ctx, input);
  return { sheet, draft: await draftWrites(ctx, sheet.entries, input.query) };
}

async function store(ctx, { plan, staffChanges }) {
  await storeDepartments(ctx, plan.groups.newDepartments);
  for (const { before, after } of staffChanges) {
    if (before && before.endDate !== after.endDate) await ctx.emit(EMPLOYEE_CHANGING, { before, after });
  }
  await storeStaffChanges(ctx, staffChanges);
  await saveEmergencyContacts(
    ctx,
    plan.rows
      .filter(({ newContact }) => newContact)
      .map(({ after, contact, newContact }) => ({
        employeeId: after.id,
        before: contact,
        values: newContact,
      })),
  );
  await storeLeave(ctx, plan.rows);
  const importedValues = await mapWithPauses(ctx, plan.rowsTopDown, (row) => {
    const content = JSON.stringify(nextImportedValues(row));
    return content === JSON.stringify(row.imported) ? [] : { employeeId: row.after.id, content };
  });
  await saveImportedValues(ctx, importedValues.flat());
}

/** Under the company's lock, a draft that anything has overtaken is made again. */
export async function commitImport(ctx, { query, prepared: { sheet, draft } }) {
  const writes = (await isDraftCurrent(ctx, draft.plan, query))
    ? draft
    : await draftWrites(ctx, sheet.entries, query);
  const { plan } = writes;
  await completeDraft(ctx, plan, query);
  requireNoErrors(plan.rows);
  await store(ctx, writes);
  await rememberMapping(ctx, sheet.mapping);
  ctx.audit({ changes: { rows: { from: null, to: plan.rows.length } } });
  return { ...(await describePlan(ctx, plan, { isStored: true, query })), ...sheet.reading };
}
