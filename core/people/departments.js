import { invalid } from '../common/errors.js';
import { departments } from '../company/groups.js';
import { findRow } from '../database/rows.js';
import { withPresentTerms } from './calendars.js';
import { promotionOf } from './employees.js';
import { DEPARTMENT_HEAD_CHANGED } from './events.js';
import { findEmployee } from './records.js';
import { isWorking } from './rules.js';
import { storeStaffChanges } from './store.js';

/** The head of the department that a person is in today, or null. The head may have left, or be that person. */
export async function findDepartmentHeadId(ctx, employee) {
  const { departmentId } = await withPresentTerms(ctx, employee);
  return departmentId && (await findRow(ctx, 'departments', departmentId)).headId;
}

export async function describeDepartment(ctx, department) {
  const head = department.headId && (await findEmployee(ctx, department.headId));
  return { ...department, headName: head?.fullName ?? null, headHasLeft: Boolean(head) && !isWorking(head) };
}

/** Approval steps can go to a head, so naming an employee as one makes them an approver. */
async function appoint(ctx, headId) {
  const head = await findEmployee(ctx, headId);
  if (!isWorking(head)) throw invalid({ headId: 'Choose someone who is on the staff.' });
  await storeStaffChanges(ctx, promotionOf(head));
}

export async function createDepartment(ctx, { headId = null, ...fields }) {
  if (headId) await appoint(ctx, headId);
  return describeDepartment(ctx, await departments.create(ctx, { ...fields, headId }));
}

export async function updateDepartment(ctx, id, fields) {
  const before = await departments.require(ctx, id);
  if (fields.headId && fields.headId !== before.headId) await appoint(ctx, fields.headId);
  const after = await departments.update(ctx, before, fields);
  if (after.headId !== before.headId) await ctx.emit(DEPARTMENT_HEAD_CHANGED, { id });
  return describeDepartment(ctx, after);
}
