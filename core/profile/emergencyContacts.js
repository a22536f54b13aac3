// Emergency contacts of many people at once, for the staff import and export.
import { groupBy } from '../common/lists.js';
import { forIds } from '../database/idLists.js';
import { insertRows, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';

/** A map from the id of each of these people who has contacts to those, oldest first. */
export async function readEmergencyContacts(ctx, employeeIds) {
  const rows = await forIds(ctx, employeeIds, (ids) =>
    ctx.db
      .selectFrom('relatives')
      .select(['id', 'employeeId', 'name', 'relationship', 'phone'])
      .where('employeeId', 'in', ids)
      .where('section', '=', 'emergency')
      .orderBy('employeeId')
      .orderBy('id'),
  );
  return groupBy(rows, ({ employeeId }) => employeeId);
}

/** Takes `[{employeeId, before, values}]`, where `before` is the contact that the values replace, if any. */
export async function saveEmergencyContacts(ctx, changes) {
  const added = [];
  for (const { employeeId, before, values } of changes) {
    const id = before?.id ?? ctx.newId();
    if (before) await updateRow(ctx, 'relatives', id, values);
    else added.push({ id, companyId: ctx.company.id, employeeId, section: 'emergency', ...values });
    ctx.audit({
      kind: 'profile',
      action: before ? 'emergency_contact_changed' : 'emergency_contact_added',
      subjectId: employeeId,
      recordId: id,
      changes: describeChanges(before ?? {}, values),
    });
  }
  await insertRows(ctx, 'relatives', added);
}
