// What an admin sets by hand: one person's figures, a grant to many, and where people stood at the start.
import { invalid } from '../common/errors.js';
import { updateRow } from '../database/rows.js';
import { requireEmployee } from '../people/records.js';
import { describeChanges } from '../runtime/context.js';
import { planBalanceChanges, requireNoProblem, saveBalanceChanges } from './balanceChanges.js';
import { pageOfLedgers } from './balances.js';
import { requireType, staffPages } from './records.js';
import { balanceOf, isOnOffer } from './rules/balance.js';
import { entitlementOf } from './rules/ledger.js';
import { periodOn } from './rules/policy.js';

async function requireYearlyType(ctx, id) {
  const type = await requireType(ctx, id);
  if (type.unlimited)
    throw invalid({ leaveTypeId: `${type.name} is unlimited, so it needs no entitlement.` });
  if (type.earning === 'per_event')
    throw invalid({ leaveTypeId: `${type.name} is given for each event, so it has no yearly balance.` });
  return type;
}

const figuresOf = ({ name, yearName, entitled, carried }) => ({
  [`${name} ${yearName} entitled`]: entitled,
  [`${name} ${yearName} carried`]: carried,
});

async function changeBalance(ctx, { employeeId, ...change }, field) {
  const plans = await planBalanceChanges(ctx, [
    { employee: await requireEmployee(ctx, employeeId), ...change },
  ]);
  requireNoProblem(plans, field);
  const [{ row, before, after }] = plans;
  const isWaiting = (await saveBalanceChanges(ctx, plans)).length > 0;
  ctx.audit({
    recordId: row.id,
    changes: describeChanges(figuresOf(before), figuresOf(after)),
    ...(isWaiting && { action: 'own_balance_change_requested' }),
  });
  const balance = isWaiting ? before : after;
  return {
    id: row.id,
    employeeId,
    leaveTypeId: row.leaveTypeId,
    year: row.year,
    entitledDays: (!isWaiting && change.entitledDays) || balance.granted,
    carriedDays: balance.carried,
    continuing: balance.grantSource === 'continuing',
    status: isWaiting ? 'pending' : 'approved',
    balance,
  };
}

export const setEntitlement = (ctx, body) => changeBalance(ctx, body, 'entitledDays');

export async function adjustBalance(ctx, { days, reason, ...target }) {
  await requireYearlyType(ctx, target.leaveTypeId);
  const adjustment = { days, reason, date: ctx.today, byName: ctx.caller.fullName };
  return changeBalance(ctx, { ...target, adjustment }, 'days');
}

async function listGrantees(ctx, employeeIds) {
  const people = [];
  if (employeeIds) for (const id of new Set(employeeIds)) people.push(await requireEmployee(ctx, id));
  else for await (const staff of staffPages(ctx)) people.push(...staff);
  return people;
}

/**
 * Gives days to the named people, or to all the staff, where the type is offered to them. Those with a figure of
 * their own keep it unless `replace`.
 */
export async function grantDays(ctx, { employeeIds, replace, ...change }) {
  const type = await requireYearlyType(ctx, change.leaveTypeId);
  const people = await listGrantees(ctx, employeeIds);
  const offered = (
    await planBalanceChanges(
      ctx,
      people.map((employee) => ({ employee, ...change })),
    )
  ).filter(({ isOffered }) => isOffered);
  const plans = offered.filter(
    ({ before }) => replace || !['own', 'continuing'].includes(before.grantSource),
  );
  requireNoProblem(plans, 'entitledDays');
  const waiting = (await saveBalanceChanges(ctx, plans)).length;
  const granted = plans.length - waiting;
  ctx.audit({
    recordId: type.id,
    details: { typeName: type.name, year: change.year, days: change.entitledDays, people: granted },
  });
  return { granted, kept: offered.length - plans.length, ...(waiting > 0 && { waiting }) };
}

/** A page of the staff, each with what they have left of a type today, and what was `given` for its start. */
export async function pageOfOpenings(ctx, { leaveTypeId, ...page }) {
  const type = await requireYearlyType(ctx, leaveTypeId);
  const { items, nextCursor } = await pageOfLedgers(ctx, page, (ledger, when) => {
    const balance = balanceOf(ledger, type, when);
    return {
      isOffered: isOnOffer(ledger, type, balance, when.asOf),
      daysLeft: balance.usable,
      given: entitlementOf(ledger, periodOn(ledger, type, when.asOf)).takenBefore,
    };
  });
  return { items: items.filter(({ isOffered }) => isOffered), nextCursor };
}

/** `complete`, or a list with no entries, says that nobody without a figure had taken any. */
export async function giveOpenings(ctx, { leaveTypeId, on = ctx.today, entries, complete }) {
  const type = await requireYearlyType(ctx, leaveTypeId);
  const changes = [];
  for (const { employeeId, ...figure } of entries)
    changes.push({ employee: await requireEmployee(ctx, employeeId), leaveTypeId, on, ...figure });
  const plans = await planBalanceChanges(ctx, changes);
  const waiting = await saveBalanceChanges(ctx, plans);
  if (complete ?? entries.length === 0) await updateRow(ctx, 'leaveTypes', type.id, { needsOpening: false });

  const entry = { recordId: type.id, details: { typeName: type.name } };
  const saved = plans.filter((plan) => plan.isChanged && !waiting.includes(plan));
  for (const { row, before, after } of saved) {
    const remaining = { from: before.available, to: after.available };
    ctx.audit({ ...entry, subjectId: row.employeeId, changes: { remaining } });
  }
  if (saved.length === 0) ctx.audit(entry);
  return { saved: saved.length, waiting: waiting.length };
}
