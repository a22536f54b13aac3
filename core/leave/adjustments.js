// An admin's changes to one person's entitlement.
import { requireEmployee } from '../people/records.js';
import { describeChanges } from '../runtime/context.js';
import { planEntitlement, requireLimitedType, requireNoProblem, saveEntitlements } from './entitlements.js';
import { readLedger } from './ledger.js';
import { balanceOf, findEntitlement, isClosed } from './rules/balance.js';
import { requireType } from './types.js';

const figuresOf = ({ name, year, entitled, carried }) => ({
  [`${name} ${year} entitled`]: entitled,
  [`${name} ${year} carried`]: carried,
});

async function changeEntitlement(ctx, { employeeId, year }, type, { field, changesFor }) {
  const employee = await requireEmployee(ctx, employeeId);
  const ledger = await readLedger(ctx, employee, year);
  const before = balanceOf(ledger, type, year, ctx.today);
  const changes = changesFor(before, findEntitlement(ledger, type.id, year));
  const plan = planEntitlement({ employee, ledger }, type, year, changes);
  requireNoProblem([plan], field);
  const [{ id }] = await saveEntitlements(ctx, [plan.row]);
  const balance = balanceOf(plan.after, type, year, ctx.today);
  ctx.audit({ recordId: id, changes: describeChanges(figuresOf(before), figuresOf(balance)) });
  const entitledDays = plan.row.entitledDays ?? balance.granted;
  const carriedDays = plan.row.carriedDays ?? balance.carried;
  return { id, employeeId, leaveTypeId: type.id, year, entitledDays, carriedDays, balance };
}

export async function setEntitlement(ctx, body) {
  const type = await requireType(ctx, body.leaveTypeId);
  return changeEntitlement(ctx, body, type, {
    field: 'entitledDays',
    changesFor(before, current) {
      const { entitledDays: typed = current?.entitledDays, carriedDays = before.carried } = body;
      // Sending back the figure that stands, such as 0 before the year end, is not typing one.
      const isFixed = body.carriedFixed ?? (before.carriedFixed || carriedDays !== before.carried);
      const entitledDays = typed ?? (isClosed(current) ? before.granted : null);
      return { entitledDays, carriedDays: isFixed ? carriedDays : null };
    },
  });
}

export async function adjustEntitlement(ctx, body) {
  const adjustment = { days: body.days, reason: body.reason, date: ctx.today, byName: ctx.caller.fullName };
  return changeEntitlement(ctx, body, await requireLimitedType(ctx, body.leaveTypeId), {
    field: 'days',
    changesFor: (_, current) => ({ adjustments: [...(current?.adjustments ?? []), adjustment] }),
  });
}
