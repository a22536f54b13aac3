// Entitlements for many people at once: grants, the year end and the staff import.
import { invalid } from '../common/errors.js';
import { forIds } from '../database/idLists.js';
import { chunksOf } from '../database/rows.js';
import { requireEmployee } from '../people/records.js';
import { ENTITLEMENT_COLUMNS, listLeaveTypes, readLedgers, staffPages } from './ledger.js';
import { findEntitlement, findOverdrawn, withEntitlement } from './rules/balance.js';
import { prorate } from './rules/days.js';
import { describeOverdraft } from './rules/wording.js';
import { requireType } from './types.js';

const ROWS_PER_STATEMENT = 200;

const incoming = ({ ref }) =>
  Object.fromEntries(ENTITLEMENT_COLUMNS.map((column) => [column, ref(`excluded.${column}`)]));

/** Stores whole rows of `leaveEntitlements`, and answers them with their ids. */
export async function saveEntitlements(ctx, entitlements) {
  const rows = entitlements.map((row) => ({ ...row, id: row.id ?? ctx.newId() }));
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    await ctx.db
      .insertInto('leaveEntitlements')
      .values(chunk)
      .onConflict((clash) => clash.columns(['employeeId', 'leaveTypeId', 'year']).doUpdateSet(incoming))
      .execute();
  }
  return rows;
}

export async function requireLimitedType(ctx, id) {
  const type = await requireType(ctx, id);
  if (type.unlimited)
    throw invalid({ leaveTypeId: `${type.name} is unlimited, so it needs no entitlement.` });
  return type;
}

/** The row that these changes make, and the `problem` that forbids it or null. */
export function planEntitlement({ employee, ledger }, type, year, changes) {
  const after = withEntitlement(ledger, type.id, year, changes);
  const overdrawn = findOverdrawn({ before: ledger, after, type, fromYear: year });
  return {
    after,
    row: { ...findEntitlement(after, type.id, year), employeeId: employee.id },
    problem: overdrawn ? describeOverdraft(employee.fullName, overdrawn) : null,
  };
}

export function requireNoProblem(plans, field) {
  const problem = plans.find((plan) => plan.problem)?.problem;
  if (problem) throw invalid({ [field]: problem }, 'insufficient_balance');
}

/** `planEntitlement` for each of `[{employee, leaveTypeId, entitledDays}]`. */
export async function planEntitledDays(ctx, year, entries) {
  const types = new Map((await listLeaveTypes(ctx)).map((type) => [type.id, type]));
  const plans = [];
  for (const chunk of chunksOf(entries, ROWS_PER_STATEMENT)) {
    const people = await readLedgers(
      ctx,
      chunk.map(({ employee }) => employee),
      year,
    );
    chunk.forEach(({ leaveTypeId, entitledDays }, index) => {
      plans.push(planEntitlement(people[index], types.get(leaveTypeId), year, { entitledDays }));
    });
    await ctx.pause();
  }
  return plans;
}

/** The days that these people were given for the year: `[{employeeId, leaveTypeId, entitledDays}]`. */
export const readEntitledDays = (ctx, year, employeeIds) =>
  forIds(ctx, employeeIds, (ids) =>
    ctx.db
      .selectFrom('leaveEntitlements')
      .select(['employeeId', 'leaveTypeId', 'entitledDays'])
      .where('employeeId', 'in', ids)
      .where('year', '=', year)
      .where('entitledDays', 'is not', null),
  );

/** Sets each of `[{employee, leaveTypeId, entitledDays}]`, or none. Carried days and adjustments stay. */
async function setEntitledDays(ctx, year, entries) {
  const plans = await planEntitledDays(ctx, year, entries);
  requireNoProblem(plans, 'entitledDays');
  await saveEntitlements(
    ctx,
    plans.map(({ row }) => row),
  );
}

async function listGrantees(ctx, employeeIds) {
  const people = [];
  if (employeeIds) for (const id of new Set(employeeIds)) people.push(await requireEmployee(ctx, id));
  else for await (const staff of staffPages(ctx)) people.push(...staff);
  return people;
}

/** Gives days to the named people, or to all the staff. Those with a figure of their own keep it unless `replace`. */
export async function grantDays(ctx, { leaveTypeId, year, entitledDays, employeeIds, ...options }) {
  const type = await requireLimitedType(ctx, leaveTypeId);
  const people = await listGrantees(ctx, employeeIds);
  const given = await readEntitledDays(ctx, year, options.replace ? [] : people.map(({ id }) => id));
  const keeping = new Set(given.filter((row) => row.leaveTypeId === type.id).map((row) => row.employeeId));
  const entries = people
    .filter(({ id }) => !keeping.has(id))
    .map((employee) => ({
      employee,
      leaveTypeId,
      entitledDays: options.prorate ? prorate(entitledDays, employee.joinDate, year) : entitledDays,
    }));
  await setEntitledDays(ctx, year, entries);
  ctx.audit({
    recordId: type.id,
    details: { typeName: type.name, year, days: entitledDays, people: entries.length },
  });
  return { granted: entries.length, kept: keeping.size };
}
