import { can } from '../common/permissions.js';
import { listSites } from '../company/sites.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { readToday } from './calendars.js';
import { EMPLOYEE_CHANGING, END_DATE_PROPOSED } from './events.js';
import { findNumberHolder } from './numbers.js';
import {
  blankEmployee,
  findEmployee,
  findEmployeeByEmail,
  listAdminIds,
  listAdmins,
  requireEmployee,
} from './records.js';
import {
  changesParticulars,
  EMAIL_TAKEN,
  findEmployeeProblems,
  isWorking,
  LAST_ADMIN,
  OWN_PARTICULARS,
  staysAdmin,
  toStoredFields,
  withImpliedChanges,
} from './rules.js';
import { storeStaffChanges } from './store.js';

/** `field` is the path that a refusal names. */
export async function requireFreeEmail(ctx, employeeId, email, field = 'email') {
  const holder = await findEmployeeByEmail(ctx, ctx.company.id, email);
  if (holder && holder.id !== employeeId) throw invalid({ [field]: EMAIL_TAKEN });
}

export async function reportsTo(ctx, person, employeeId) {
  let above = person;
  while (above && above.id !== employeeId)
    above = above.approverId && (await findEmployee(ctx, above.approverId));
  return Boolean(above);
}

/** The staff changes, one or none, that let a person decide the steps that will now go to them. */
export const promotionOf = (person) =>
  isWorking(person) && !can(person, 'approver')
    ? [{ before: person, after: { ...person, role: 'approver' } }]
    : [];

/** Refuses a change that breaks a rule. Answers the change that it brings to a named approver, if any. */
async function checkChange(ctx, before, after, approverId) {
  const isSet = (field) => after[field] && after[field] !== before[field];
  const approver = approverId && (await findEmployee(ctx, approverId));
  const problems = findEmployeeProblems(before, after, {
    today: ctx.today,
    callerId: ctx.caller?.id,
    emailHolder: isSet('email') && (await findEmployeeByEmail(ctx, ctx.company.id, after.email)),
    numberHolder: isSet('employeeNumber') && (await findNumberHolder(ctx, after.employeeNumber)),
    approver,
    closesLoop: await reportsTo(ctx, approver, after.id),
    sites: isSet('siteIds') && after.siteIds.length > 0 ? await listSites(ctx) : [],
  });
  if (Object.keys(problems).length > 0) throw invalid(problems);
  return promotionOf(approver);
}

export async function createEmployee(ctx, fields) {
  const blank = blankEmployee(ctx);
  const employee = { ...blank, ...withImpliedChanges(blank, toStoredFields(fields), ctx.today) };
  const promotion = await checkChange(ctx, blank, employee, fields.approverId);
  await storeStaffChanges(ctx, [...promotion, { before: null, after: employee }]);
  return { ...employee, authUserId: employee.id };
}

/** `fields` are as stored: see `toStoredFields`. */
export async function updateEmployee(ctx, before, fields) {
  const today = await readToday(ctx, { ...before, ...fields });
  const after = { ...before, ...withImpliedChanges(before, fields, today) };
  if (staysAdmin(before) && !staysAdmin(after) && (await listAdmins(ctx)).filter(staysAdmin).length === 1) {
    throw conflict(LAST_ADMIN, 'last_admin');
  }
  const promotion = await checkChange(ctx, before, after, fields.approverId);
  if (after.endDate && after.endDate !== before.endDate) {
    await ctx.emit(END_DATE_PROPOSED, { employee: before, endDate: after.endDate });
  }
  await ctx.emit(EMPLOYEE_CHANGING, { before, after });
  await storeStaffChanges(ctx, [...promotion, { before, after }]);
  return after;
}

/** An admin's own edit. Only a sole admin, whom nobody could check, may change their own particulars by it. */
export async function editEmployee(ctx, id, body) {
  const before = await requireEmployee(ctx, id);
  const fields = toStoredFields(body);
  const isOwn = id === ctx.caller.id && changesParticulars(before, { ...before, ...fields });
  if (isOwn && (await listAdminIds(ctx)).length > 1) throw forbidden(OWN_PARTICULARS);
  return updateEmployee(ctx, before, fields);
}
