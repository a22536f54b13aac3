// Writes a change to the record, in the transaction of its final decision or of an admin's entry.
import { conflict } from '../common/errors.js';
import { prepared } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { updateEmployee } from '../people/employees.js';
import { findEmployee, findEmployeeByEmail } from '../people/records.js';
import { describeChanges } from '../runtime/context.js';
import { SENSITIVE_FIELD_CHANGED } from './events.js';
import { followValues } from './expiries.js';
import { requireChange } from './records.js';
import { actionOf, everyFieldOf, fieldsOf, hasSensitive, listsRelatives, pickFields } from './rules.js';
import { findSection } from './sections.js';
import { readValues, saveValues } from './values.js';

const VERBS = { add: 'added', edit: 'changed', remove: 'removed' };
const NOUNS = { emergency: 'emergency_contact', family: 'family_member' };

const deleteRelative = prepared((db, p) => db.deleteFrom('relatives').where('id', '=', p.id));

async function applyToParticulars(ctx, { id, employeeId, after }) {
  const holder = after.email && (await findEmployeeByEmail(ctx, ctx.company.id, after.email));
  if (holder && holder.id !== employeeId) {
    throw conflict(
      'Someone else in the company now has this email, so the request can only be rejected.',
      'email_taken',
    );
  }
  const { nationalId, ...plain } = after;
  const fields = { ...plain, ...('nationalId' in after && { nationalIdMasked: nationalId }) };
  const audit = { action: 'particulars_changed', alsoKind: 'profile', recordId: id };
  await updateEmployee(ctx, await findEmployee(ctx, employeeId), fields, audit);
}

async function applyToRelative(ctx, change) {
  const { employeeId, companyId, section, before, after } = change;
  const action = actionOf(change);
  const id = after.id ?? ctx.newId();
  const values = pickFields(after, fieldsOf(change));
  if (action === 'add') await insertRow(ctx, 'relatives', { id, companyId, employeeId, section, ...values });
  else if (action === 'edit') await updateRow(ctx, 'relatives', id, values);
  else await deleteRelative(ctx, { id });
  ctx.audit({
    kind: 'profile',
    action: `${NOUNS[section]}_${VERBS[action]}`,
    subjectId: employeeId,
    recordId: change.id,
    changes: describeChanges(before, values),
  });
}

async function applyToOwnSection(ctx, { id, employeeId, section: sectionId, after }) {
  const [section, current] = await Promise.all([
    findSection(ctx, sectionId),
    readValues(ctx, employeeId, sectionId),
  ]);
  const filled = Object.entries({ ...current, ...after }).filter(([, value]) => value !== null);
  const record = { employeeId, sectionId, values: Object.fromEntries(filled) };
  await saveValues(ctx, record);
  await followValues(ctx, section, record);

  const fields = everyFieldOf(section).filter(({ key }) => Object.hasOwn(after, key));
  // The entry holds no values, since any field may be made sensitive later.
  const details = { name: section.name, labels: fields.map(({ label }) => label) };
  ctx.audit({
    kind: 'profile',
    action: 'section_values_changed',
    subjectId: employeeId,
    recordId: id,
    details,
  });
  if (hasSensitive(fields))
    await ctx.emit(SENSITIVE_FIELD_CHANGED, { employeeId, changeId: id, sectionName: section.name });
}

export function applyChange(ctx, change) {
  if (change.section === 'particulars') return applyToParticulars(ctx, change);
  return listsRelatives(change.section) ? applyToRelative(ctx, change) : applyToOwnSection(ctx, change);
}

export async function finishChange(ctx, { itemId, decision, remark }) {
  if (decision === 'approved') await applyChange(ctx, await requireChange(ctx, itemId));
  await updateRow(ctx, 'profileChanges', itemId, { status: decision, remark, decidedAt: ctx.instant });
}
