// Plans and stores the changes of rules/changes.js, for one person or many.
import { openApproval } from '../approvals/index.js';
import { invalid } from '../common/errors.js';
import { byText, groupBy } from '../common/lists.js';
import { chunksOf, insertRow, requireRow } from '../database/rows.js';
import { findEmployee, listAdminIds } from '../people/records.js';
import { readLedgers } from './ledger.js';
import { ENTITLEMENT_COLUMNS, listLeaveTypes, PEOPLE_PER_PAGE, requireTypeAmong } from './records.js';
import { balanceOf } from './rules/balance.js';
import { withChange } from './rules/changes.js';
import { continuingDaysOf } from './rules/earning.js';
import { entitlementOf } from './rules/ledger.js';
import { findOverdrawn } from './rules/overdraft.js';
import { findPeriod } from './rules/policy.js';
import { describeChange, describeOverdraft } from './rules/wording.js';
import { isOfferedSince } from './typeViews.js';

const ROWS_PER_STATEMENT = 150;

const contentOf = ({ entitledDays, carriedDays, adjustments, rate, takenBefore }) =>
  JSON.stringify([entitledDays, carriedDays, adjustments, rate, takenBefore]);

function planChange(ctx, ledger, { employee, ...change }) {
  const type = requireTypeAmong(ledger.types, change.leaveTypeId);
  const when = { year: change.year, asOf: change.on ?? ctx.today };
  const period = findPeriod(ledger, type, when);
  const changed = withChange(ledger, period, change);
  const entitlement = entitlementOf(changed, period);
  // A starting balance states a fact, so it may be overdrawn.
  const overdrawn = !change.on && findOverdrawn(ledger, changed, type.id);
  const plan = {
    change,
    row: { ...entitlement, employeeId: employee.id, id: entitlement.id ?? ctx.newId() },
    isChanged: contentOf(entitlement) !== contentOf(entitlementOf(ledger, period)),
    isOffered: isOfferedSince(ledger, type, period.from),
    yearlyDaysBefore: continuingDaysOf(ledger, period),
    before: balanceOf(ledger, type, when),
    after: balanceOf(changed, type, when),
    problem: overdrawn ? describeOverdraft(employee.fullName, overdrawn) : null,
  };
  return { plan, changed };
}

/** Changes that name no year or date, or all the same one, need no more of a ledger than that period's. */
function whenCovering(ctx, changes) {
  const whens = changes.map(({ year, on = ctx.today }) => ({ year, asOf: on })).sort(byText('asOf'));
  return whens.every(({ year }) => year === whens[0].year) ? whens[0] : null;
}

/**
 * For each of `[{employee, ...change}]`, in order: whether it `isChanged`, the balance `before` and `after` it, and
 * the `problem` that forbids it or null. A person's changes build on each other. The employee need not be stored yet.
 */
export async function planBalanceChanges(ctx, changes) {
  const types = await listLeaveTypes(ctx);
  const plans = new Map();
  const byPerson = [...groupBy(changes, ({ employee }) => employee.id).values()];
  for (const chunk of chunksOf(byPerson, PEOPLE_PER_PAGE)) {
    const people = chunk.map(([{ employee }]) => employee);
    const read = await readLedgers(ctx, people, whenCovering(ctx, chunk.flat()), types);
    chunk.forEach((own, index) => {
      let { ledger } = read[index];
      for (const change of own) {
        const { plan, changed } = planChange(ctx, ledger, change);
        plans.set(change, plan);
        ledger = changed;
      }
    });
    await ctx.pause();
  }
  return changes.map((change) => plans.get(change));
}

export function requireNoProblem(plans, field) {
  const problem = plans.find((plan) => plan.problem)?.problem;
  if (problem) throw invalid({ [field]: problem }, 'insufficient_balance');
}

const incoming = ({ ref }) =>
  Object.fromEntries(ENTITLEMENT_COLUMNS.map((column) => [column, ref(`excluded.${column}`)]));

async function storeRows(ctx, plans) {
  const latest = new Map(plans.map(({ row }) => [`${row.employeeId} ${row.leaveTypeId} ${row.year}`, row]));
  for (const rows of chunksOf([...latest.values()], ROWS_PER_STATEMENT)) {
    await ctx.db
      .insertInto('leaveEntitlements')
      .values(rows)
      .onConflict((clash) => clash.columns(['employeeId', 'leaveTypeId', 'year']).doUpdateSet(incoming))
      .execute();
  }
}

const summaryOf = ({ change, after }) => ({
  leaveTypeName: after.name,
  yearName: after.yearName,
  change: describeChange(change),
});

async function askAnotherAdmin(ctx, plan) {
  const { id } = await insertRow(ctx, 'leaveBalanceChanges', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId: ctx.caller.id,
    change: { ...plan.change, year: plan.after.year },
  });
  await openApproval(ctx, {
    itemType: 'leave_balance',
    itemId: id,
    requesterId: ctx.caller.id,
    summary: summaryOf(plan),
  });
}

/** Stores plans, and answers those that wait: an admin's change to their own balance goes to another, if there is one. */
export async function saveBalanceChanges(ctx, plans) {
  const changed = plans.filter(({ isChanged }) => isChanged);
  const own = changed.filter(({ row }) => row.employeeId === ctx.caller?.id);
  const waiting = own.length > 0 && (await listAdminIds(ctx)).length > 1 ? own : [];
  await storeRows(
    ctx,
    changed.filter((plan) => !waiting.includes(plan)),
  );
  for (const plan of waiting) await askAnotherAdmin(ctx, plan);
  return waiting;
}

async function replan(ctx, { itemId }) {
  const { employeeId, change } = await requireRow(ctx, 'leaveBalanceChanges', itemId, 'change');
  const employee = await findEmployee(ctx, employeeId);
  return (await planBalanceChanges(ctx, [{ employee, ...JSON.parse(change) }]))[0];
}

export const ownBalanceKind = {
  flow: { defaultRule: 'admin' },
  async describe(ctx, approval) {
    const plan = await replan(ctx, approval);
    const effect = { before: plan.before.available, after: plan.after.available };
    return {
      ...summaryOf(plan),
      reason: plan.change.adjustment?.reason ?? null,
      ...(approval.status === 'pending' && effect),
    };
  },
  async finish(ctx, approval) {
    if (approval.decision !== 'approved') return;
    const plans = [await replan(ctx, approval)];
    requireNoProblem(plans, 'decision');
    await storeRows(ctx, plans);
  },
};
