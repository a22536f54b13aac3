import { daysBetween } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { distinct } from '../common/lists.js';
import { can } from '../common/permissions.js';
import { ANNIVERSARY } from '../common/years.js';
import { departments, regions } from '../company/groups.js';
import { requireFreeName } from '../company/names.js';
import { pagedList } from '../database/paging.js';
import { insertRow, updateRow } from '../database/rows.js';
import { findEmployee, findEmployees } from '../people/records.js';
import { describeChanges } from '../runtime/context.js';
import { readLedgers } from './ledger.js';
import { listLeaveTypes, namedPerson, requireTypeAmong, staffPages, toType } from './records.js';
import { balanceOf, isOnOffer } from './rules/balance.js';
import { hasYear, takesDays } from './rules/days.js';
import { withType } from './rules/ledger.js';
import { findOverdrawn } from './rules/overdraft.js';
import { changedPolicyFields, editType, inServiceOrder, newType } from './rules/policy.js';
import { describeOverdraft } from './rules/wording.js';
import { asSeenBy, isOfferedSince } from './typeViews.js';

const MOST_NAMED = 50;
const LONGEST_YEAR_DAYS = 731;

const selectPage = pagedList(
  (db, p) => db.selectFrom('leaveTypes').selectAll().where('companyId', '=', p.companyId),
  { toItem: toType },
);

async function withOfferedPeople(ctx, type) {
  const ids = type.offeredTo?.employeeIds;
  return ids ? { ...type, offeredPeople: (await findEmployees(ctx, ids)).map(namedPerson) } : type;
}

export async function pageOfTypes(ctx, query) {
  const page = await selectPage(ctx, { ...query, companyId: ctx.company.id });
  if (can(ctx.caller, 'admin'))
    return { ...page, items: await Promise.all(page.items.map((type) => withOfferedPeople(ctx, type))) };
  const person = { employeeId: ctx.caller.id, calendar: { terms: ctx.caller.terms } };
  // A manager who records leave needs the types of their reports too.
  const seesAll = query.forTeam && can(ctx.caller, 'approver');
  const offered = page.items.filter((type) => seesAll || isOfferedSince(person, type, ctx.today));
  return { ...page, items: offered.map((type) => asSeenBy(type, ctx.caller.id)) };
}

/** Steps are kept in order, and an offer that names nobody is no restriction. */
function toStoredFields({ serviceSteps, offeredTo, waitMonths, ...fields }) {
  const lists = Object.entries(offeredTo ?? {}).map(([key, ids]) => [key, distinct(ids)]);
  return {
    ...fields,
    ...(waitMonths !== undefined && { waitMonths: waitMonths ?? 0 }),
    ...(serviceSteps && {
      serviceSteps: inServiceOrder(serviceSteps),
    }),
    ...(offeredTo !== undefined && {
      offeredTo: lists.some(([, ids]) => ids.length > 0) ? Object.fromEntries(lists) : null,
    }),
  };
}

async function requireKnownOffer(ctx, before, after) {
  const added = (key) => (after?.[key] ?? []).filter((id) => !before?.[key]?.includes(id));
  await regions.requireInUse(ctx, 'offeredTo.regionIds', added('regionIds'));
  await departments.requireInUse(ctx, 'offeredTo.departmentIds', added('departmentIds'));
  for (const id of added('employeeIds')) {
    if (!(await findEmployee(ctx, id))) throw invalid({ 'offeredTo.employeeIds': 'Choose among the staff.' });
  }
}

/** Days count against one other type at most, which has a yearly balance of its own. */
function requireSoundLinks(types, type) {
  const others = types.filter(({ id }) => id !== type.id);
  const dependant = others.find(({ alsoCountsAgainstId }) => alsoCountsAgainstId === type.id);
  if (dependant && type.earning === 'per_event')
    throw invalid({ earning: `${dependant.name} counts against this type, so it needs a yearly balance.` });
  if (!type.alsoCountsAgainstId) return;
  const refuse = (message) => invalid({ alsoCountsAgainstId: message });
  const target = others.find(({ id }) => id === type.alsoCountsAgainstId);
  if (!target || target.earning === 'per_event')
    throw refuse('Choose another type that has a yearly balance.');
  if (target.alsoCountsAgainstId) throw refuse(`${target.name} already counts against another type.`);
  if (dependant)
    throw refuse(`${dependant.name} counts against this type, so it cannot count against another.`);
}

async function requireSoundType(ctx, types, before, after) {
  requireFreeName(types, after.name, 'leave type', before);
  requireSoundLinks(types, after);
  if (after.creditLastsMonths && !hasYear(after))
    throw invalid({ creditLastsMonths: 'Days in lieu need a type with a yearly balance.' });
  await requireKnownOffer(ctx, before?.offeredTo, after.offeredTo);
}

/** A type that is made after its year began gives days of which some may have been taken already. */
const startsMidYear = (type) =>
  takesDays(type) &&
  (type.defaultDays !== null || !type.creditLastsMonths) &&
  (type.yearStartsOn === ANNIVERSARY || type.yearStartsOn !== type.madeOn.slice(5));

export async function createType(ctx, body) {
  const type = { id: ctx.newId(), companyId: ctx.company.id, ...newType(toStoredFields(body), ctx.today) };
  await requireSoundType(ctx, await listLeaveTypes(ctx), undefined, type);
  ctx.audit({ details: { name: type.name } });
  return insertRow(ctx, 'leaveTypes', { ...type, needsOpening: startsMidYear(type) });
}

async function planEdit(ctx, id, body) {
  const types = await listLeaveTypes(ctx);
  const before = requireTypeAmong(types, id);
  const fields = toStoredFields(body);
  const after = editType(before, fields, ctx.today);
  await requireSoundType(ctx, types, before, after);
  return { types, before, after, fields, policyField: changedPolicyFields(before, fields, ctx.today)[0] };
}

/** Each of the staff with their ledger before and after an edit, and the `problem` if it overdraws them. */
async function* tryOnStaff(ctx, { types, before, after, policyField }) {
  if (!policyField) return;
  // An edit in a type's first year reaches the years before it too, and a new start of the year can move today's.
  const reachesBack =
    daysBetween(before.madeOn, ctx.today) <= LONGEST_YEAR_DAYS || before.yearStartsOn !== after.yearStartsOn;
  for await (const staff of staffPages(ctx)) {
    for (const { employee, ledger } of await readLedgers(
      ctx,
      staff,
      reachesBack ? null : { asOf: ctx.today },
      types,
    )) {
      const edited = withType(ledger, after);
      const overdrawn = distinct([after.id, after.alsoCountsAgainstId ?? after.id])
        .map((id) => findOverdrawn(ledger, edited, id))
        .find(Boolean);
      yield {
        employee,
        ledger,
        edited,
        problem: overdrawn && describeOverdraft(employee.fullName, overdrawn),
      };
    }
  }
}

function figuresOf(ledger, type, asOf) {
  const balance = balanceOf(ledger, type, { asOf });
  const { yearName, entitled, available } = balance;
  return isOnOffer(ledger, type, balance, asOf) ? { yearName, entitled, available } : null;
}

/** How many people's present balance an edit changes, the first of them, and why it would be refused. */
export async function previewTypeEdit(ctx, id, body) {
  const edit = await planEdit(ctx, id, body);
  const preview = { changed: 0, items: [], problem: null };
  for await (const { employee, ledger, edited, problem } of tryOnStaff(ctx, edit)) {
    preview.problem ??= problem ?? null;
    const [before, after] = [
      figuresOf(ledger, edit.before, ctx.today),
      figuresOf(edited, edit.after, ctx.today),
    ];
    if (JSON.stringify(before) === JSON.stringify(after)) continue;
    preview.changed += 1;
    if (preview.changed <= MOST_NAMED) preview.items.push({ ...namedPerson(employee), before, after });
  }
  return preview;
}

export async function updateType(ctx, id, body) {
  const edit = await planEdit(ctx, id, body);
  const { before, after, fields, policyField } = edit;
  for await (const { problem } of tryOnStaff(ctx, edit)) {
    if (problem) throw invalid({ [policyField]: problem }, 'insufficient_balance');
  }
  await updateRow(ctx, 'leaveTypes', id, { ...fields, earlierTerms: after.earlierTerms });
  ctx.audit({ details: { name: before.name }, changes: describeChanges(before, fields) });
  return after;
}
