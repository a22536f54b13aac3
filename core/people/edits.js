// An admin's edits of the staff, whose changes of terms have a date.
import { describeDate } from '../common/dates.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { distinct, onlyPage } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { previewRecounts, recountIfAsked } from '../company/calendarChanges.js';
import { readToday, withPresentTerms } from './calendars.js';
import { requireGroupsInUse, updateEmployee } from './employees.js';
import { findEmployee, listAdminIds, requireUnerased } from './records.js';
import { changesParticulars, OWN_PARTICULARS, toStoredFields, withDatedTerms } from './rules.js';
import { storeStaffChanges } from './store.js';

const CALENDAR_FIELDS = ['regionId', 'scheduleId', 'workdays', 'workStart'];

/** A change of terms holds from the person's own today, unless it says otherwise. */
async function planEdit(ctx, id, { effectiveFrom, recount, ...body }) {
  const before = await requireUnerased(ctx, id);
  const { termsDate: today } = await withPresentTerms(ctx, before);
  const fields = withDatedTerms(before, toStoredFields(body), effectiveFrom ?? today, today);
  return { before, fields, effectiveFrom: effectiveFrom ?? today };
}

function calendarChangeOf(plans, body) {
  const changed = plans.filter(({ fields }) => fields.terms);
  if (changed.length === 0 || !CALENDAR_FIELDS.some((field) => field in body)) return null;
  return {
    people: changed.map(({ before, fields }) => ({ ...before, ...fields })),
    effectiveFrom: changed.map((plan) => plan.effectiveFrom).sort()[0],
  };
}

export async function previewEdit(ctx, ids, body) {
  const plans = [];
  for (const id of distinct(ids)) {
    const plan = await planEdit(ctx, id, body);
    await requireGroupsInUse(ctx, plan.before, { ...plan.before, ...plan.fields });
    plans.push(plan);
    await ctx.pause();
  }
  return previewRecounts(ctx, calendarChangeOf(plans, body));
}

/** Only a sole admin, whom nobody could check, may change their own particulars by an edit. */
async function applyEdit(ctx, { before, fields }) {
  const isOwn = before.id === ctx.caller.id && changesParticulars(before, { ...before, ...fields });
  if (isOwn && (await listAdminIds(ctx)).length > 1) throw forbidden(OWN_PARTICULARS);
  return withPresentTerms(ctx, await updateEmployee(ctx, before, fields));
}

export async function editEmployee(ctx, id, body) {
  const plan = await planEdit(ctx, id, body);
  const employee = await applyEdit(ctx, plan);
  await recountIfAsked(ctx, calendarChangeOf([plan], body), body);
  return employee;
}

export async function editMany(ctx, ids, body) {
  const [plans, employees] = [[], []];
  for (const id of distinct(ids)) {
    const plan = await planEdit(ctx, id, body);
    plans.push(plan);
    employees.push(await applyEdit(ctx, plan));
    await ctx.pause();
  }
  await recountIfAsked(ctx, calendarChangeOf(plans, body), body);
  return onlyPage(employees);
}

/** The old spell is kept as it was. A role is not: whoever comes back is an employee until an admin says more. */
export async function rehire(ctx, id, { joinDate }) {
  const before = await requireUnerased(ctx, id);
  const { endDate, active } = before;
  if (!endDate || (active && endDate >= (await readToday(ctx, before))))
    throw conflict('This person has not left, so cannot be rehired.');
  if (joinDate <= endDate)
    throw invalid({ joinDate: `Must be after their last day, ${describeDate(endDate)}.` });
  const manager = before.approverId && (await findEmployee(ctx, before.approverId));
  const after = {
    ...before,
    approverId: manager && can(manager, 'approver') ? manager.id : null,
    earlierSpells: [...before.earlierSpells, { joinDate: before.joinDate, endDate }],
    joinDate,
    endDate: null,
    active: true,
    documentsOnly: false,
    role: 'employee',
    permissions: [],
  };
  await storeStaffChanges(ctx, [{ before, after, action: 'employee_rehired' }]);
  return withPresentTerms(ctx, after);
}
