// What the final decision does. It runs in that decision's transaction.
import { conflict } from '../common/errors.js';
import { prepared } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { updateEmployee } from '../people/employees.js';
import { findEmployee, findEmployeeByEmail } from '../people/records.js';
import { describeChanges } from '../runtime/context.js';
import { requireChange } from './records.js';
import { actionOf, fieldsOf, pickFields } from './rules.js';

const VERBS = { add: 'added', edit: 'changed', remove: 'removed' };
const NOUNS = { emergency: 'emergency_contact', family: 'family_member' };

const deleteRelative = prepared((db, p) => db.deleteFrom('relatives').where('id', '=', p.id));

async function applyToParticulars(ctx, { employeeId, after }, employee) {
  const holder = after.email && (await findEmployeeByEmail(ctx, ctx.company.id, after.email));
  if (holder && holder.id !== employeeId) {
    throw conflict(
      'Someone else in the company now has this email, so the request can only be rejected.',
      'email_taken',
    );
  }
  const { nationalId, ...plain } = after;
  const fields = { ...plain, ...('nationalId' in after && { nationalIdMasked: nationalId }) };
  await updateEmployee(ctx, employee, fields);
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
    recordId: id,
    changes: describeChanges(before, values),
  });
}

export async function finishChange(ctx, { itemId, requesterId, summary, decision, remark }) {
  if (decision === 'approved') {
    const isParticulars = summary.section === 'particulars';
    const [change, employee] = await Promise.all([
      requireChange(ctx, itemId),
      isParticulars && findEmployee(ctx, requesterId),
    ]);
    await (isParticulars ? applyToParticulars : applyToRelative)(ctx, change, employee);
  }
  await updateRow(ctx, 'profileChanges', itemId, { status: decision, remark, decidedAt: ctx.instant });
}
