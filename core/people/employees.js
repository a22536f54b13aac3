import { can } from '../common/permissions.js';
import { listSites } from '../company/sites.js';
import { conflict, invalid } from '../common/errors.js';
import { GROUPS } from '../company/groups.js';
import { ALWAYS } from '../company/rules/terms.js';
import { readToday, withPresentTerms } from './calendars.js';
import { EMPLOYEE_CHANGING, END_DATE_PROPOSED } from './events.js';
import { findNumberHolder } from './numbers.js';
import { blankEmployee, findEmployee, findEmployeeByEmail, listAdmins } from './records.js';
import {
  EMAIL_TAKEN,
  findEmployeeProblems,
  isWorking,
  LAST_ADMIN,
  staysAdmin,
  toStoredFields,
  withDatedTerms,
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

/** A region, department or schedule that the person has had may stay, though it is retired. */
export async function requireGroupsInUse(ctx, before, after) {
  for (const [field, group] of Object.entries(GROUPS)) {
    const idsOf = ({ terms }) => terms.flatMap((entry) => entry[field] ?? []);
    const added = idsOf(after).filter((id) => !idsOf(before).includes(id));
    await group.requireInUse(ctx, field, added);
  }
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
  await requireGroupsInUse(ctx, before, after);
  return promotionOf(approver);
}

export async function createEmployee(ctx, fields) {
  const blank = blankEmployee(ctx);
  const stored = withDatedTerms(blank, toStoredFields(fields), ALWAYS, ctx.today);
  const employee = { ...blank, ...withImpliedChanges(blank, stored, ctx.today) };
  const promotion = await checkChange(ctx, blank, employee, fields.approverId);
  await storeStaffChanges(ctx, [...promotion, { before: null, after: employee }]);
  return withPresentTerms(ctx, { ...employee, authUserId: employee.id });
}

/** `fields` are as stored: see `toStoredFields` and `withDatedTerms`. `audit` overrides parts of its entry. */
export async function updateEmployee(ctx, before, fields, audit = {}) {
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
  await storeStaffChanges(ctx, [...promotion, { before, after, audit }]);
  return after;
}
