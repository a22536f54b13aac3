import { requireVisible, withTrail } from '../approvals/index.js';
import { findRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { listPendingChanges, readRelatives, requireChange } from './records.js';
import { actionOf, fieldsOf, particularsOf, pickFields } from './rules.js';

export async function listRelatives(ctx, employeeId) {
  const { emergency, family } = await readRelatives(ctx, employeeId);
  return { emergencyContacts: emergency, familyMembers: family };
}

export async function readMe(ctx) {
  const { caller } = ctx;
  const [relatives, pending] = await Promise.all([
    listRelatives(ctx, caller.id),
    listPendingChanges(ctx, caller.id),
  ]);
  const pendingChanges = await Promise.all(pending.map((change) => withTrail(ctx, change)));
  return { ...caller, ...relatives, pendingChanges };
}

/** While a request waits, `current` has today's values of its fields, and of no others. */
export async function withCurrent(ctx, change) {
  if (change.status !== 'pending' || actionOf(change) === 'add') return { ...change, current: null };
  const record =
    change.section === 'particulars'
      ? particularsOf(await findEmployee(ctx, change.employeeId))
      : await findRow(ctx, 'relatives', change.after.id);
  return { ...change, current: pickFields(record, fieldsOf(change)) };
}

export async function readChange(ctx, id) {
  const change = await requireVisible(ctx, await requireChange(ctx, id), 'request');
  return withTrail(ctx, await withCurrent(ctx, change));
}
