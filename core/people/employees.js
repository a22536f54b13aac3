import { revokeCode } from '../accounts/credentials.js';
import { canSignIn, endSessionsOf } from '../accounts/sessions.js';
import { rerouteOpenSteps } from '../approvals/index.js';
import { conflict, invalid } from '../common/errors.js';
import { insertRow, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { EMPLOYEE_COLUMNS, findEmployee, findEmployeeByEmail, isWorking, listAdminIds } from './records.js';
import { toStoredFields } from './rules.js';

const BLANK_EMPLOYEE = {
  ...Object.fromEntries(EMPLOYEE_COLUMNS.map((column) => [column, null])),
  role: 'employee',
  siteIds: [],
  active: true,
  documentsOnly: false,
};

/** `field` is the path that a refusal names. */
export async function requireFreeEmail(ctx, employeeId, email, field = 'email') {
  const holder = await findEmployeeByEmail(ctx, ctx.company.id, email);
  if (holder && holder.id !== employeeId)
    throw invalid({ [field]: 'Someone else in the company has this email.' });
}

async function appointApprover(ctx, employeeId, approverId) {
  const approver = await findEmployee(ctx, approverId);
  if (!isWorking(approver)) throw invalid({ approverId: 'Choose someone who is on the staff.' });
  for (let above = approver; above; above = above.approverId && (await findEmployee(ctx, above.approverId))) {
    if (above.id === employeeId)
      throw invalid({ approverId: 'Nobody can be their own approver, directly or round a loop.' });
  }
  if (approver.role === 'employee') await updateRow(ctx, 'employees', approverId, { role: 'approver' });
}

export async function createEmployee(ctx, fields) {
  const identity = { id: ctx.newId(), companyId: ctx.company.id, createdAt: ctx.instant };
  const employee = { ...BLANK_EMPLOYEE, ...toStoredFields(fields), ...identity };
  await requireFreeEmail(ctx, employee.id, employee.email);
  if (employee.approverId) await appointApprover(ctx, employee.id, employee.approverId);
  await insertRow(ctx, 'employees', employee);
  ctx.audit({ kind: 'people', action: 'Added an employee', subjectId: employee.id, recordId: employee.id });
  await rerouteOpenSteps(ctx, [{ before: null, after: employee }]);
  return { ...employee, authUserId: employee.id };
}

/** Every change to an employee's row goes through here. `fields` are as stored: see `toStoredFields`. */
export async function updateEmployee(ctx, before, fields) {
  const changes = fields.active === false ? { documentsOnly: false, ...fields } : fields;
  const after = { ...before, ...changes };
  if (after.email !== before.email) await requireFreeEmail(ctx, before.id, after.email);
  if (after.approverId && after.approverId !== before.approverId)
    await appointApprover(ctx, before.id, after.approverId);
  await updateRow(ctx, 'employees', before.id, changes);
  if (before.role === 'admin' && (await listAdminIds(ctx)).length === 0) {
    throw conflict('This is the last active admin. Make someone else an admin first.', 'last_admin');
  }
  if (!canSignIn(after)) {
    await endSessionsOf(ctx, before.id);
    await revokeCode(ctx, before.id);
  }
  const audited = describeChanges(before, changes);
  ctx.audit({
    kind: 'people',
    action: 'Changed an employee',
    subjectId: before.id,
    recordId: before.id,
    changes: audited,
  });
  await rerouteOpenSteps(ctx, [{ before, after }]);
  return after;
}
