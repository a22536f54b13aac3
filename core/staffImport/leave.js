// What an import does to leave: its figures, and join dates that pro-rate them.
import { describeDate } from '../common/dates.js';
import { chunksOf } from '../database/rows.js';
import { findOverdrafts, planBalanceChanges, saveBalanceChanges } from '../leave/index.js';
import { withTitles } from './fields.js';

const ROWS_BETWEEN_PAUSES = 500;
const NOT_OFFERED =
  'This type is not offered to them. Check their region and department, or move the days to their own type’s column.';

/** The days that were set for this person and year, or null where they follow from a policy or a yearly figure. */
export const ownDaysOf = ({ grantSource, granted }) => (grantSource === 'own' ? granted : null);

const FIGURES = {
  days: {
    toChange: (entitledDays) => ({ entitledDays }),
    describe: ({ before }) => ({ column: before.name, from: ownDaysOf(before) }),
  },
  yearly: {
    toChange: (entitledDays) => ({ entitledDays, continuing: true }),
    describe: ({ before, yearlyDaysBefore }) => ({
      column: `${before.name}, each year`,
      from: yearlyDaysBefore,
    }),
  },
  left: {
    toChange: (daysLeft, on) => ({ daysLeft, on }),
    describe: ({ before, change }) => ({
      column: `${before.name}, left on ${describeDate(change.on)}`,
      from: before.usable,
    }),
  },
};

export const balanceChangeOf = ({ leaveType, figure, days }, { daysLeftOn }) => ({
  leaveTypeId: leaveType.id,
  ...FIGURES[figure].toChange(days, daysLeftOn),
});

async function withPlans(ctx, asked) {
  const plans = await planBalanceChanges(
    ctx,
    asked.map(({ row, change }) => ({ employee: row.after, ...change })),
  );
  return asked.map((item, index) => {
    const plan = plans[index];
    const key = [item.figure, item.leaveType.id, item.change.on ?? plan.row.year].join(':');
    return { ...item, ...FIGURES[item.figure].describe(plan), plan, key };
  });
}

/** If the figure that was last imported would change anything now, someone has changed it since. */
function wasChangedSince({ row: { imported = {} }, key, plan, figure, days, from }) {
  return (
    plan.isChanged && key in imported && (figure === 'days' ? imported[key] !== from : imported[key] === days)
  );
}

async function planFigures(ctx, rows, query) {
  const asked = await withPlans(
    ctx,
    rows
      .flatMap((row) =>
        row.entitlements.map((item) => ({ ...item, row, change: balanceChangeOf(item, query) })),
      )
      // What is left depends on what was granted, so it is set last.
      .sort((one, other) => (one.figure === 'left') - (other.figure === 'left')),
  );
  const kept = query.overwrite ? [] : asked.filter(wasChangedSince);
  // A person's changes build on each other, so the rest are planned again.
  const taken =
    kept.length > 0
      ? await withPlans(
          ctx,
          asked.filter((item) => !wasChangedSince(item)),
        )
      : asked;
  return { kept, taken };
}

/** Gives each row its `leave`: the figures that are `taken`, each with its `plan`, and those `kept` as they are. */
export async function planLeave(ctx, rows, query) {
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    const { kept, taken } = await planFigures(ctx, some, query);
    for (const item of kept) item.row.leave.kept.push(item);
    for (const item of taken) {
      const { row, leaveType, plan } = item;
      if (plan.isChanged && !plan.isOffered) {
        // Sheets write 0 under the types that are not a person's.
        if (item.days !== 0) row.errors.push(`${leaveType.name}: ${NOT_OFFERED}`);
        continue;
      }
      row.leave.taken.push(item);
      if (plan.isChanged && plan.problem) row.errors.push(`${leaveType.name}: ${plan.problem}`);
    }
    const overdrafts = await findOverdrafts(
      ctx,
      some.map(({ before, after, leave }) => ({
        before,
        after,
        balanceChanges: leave.taken.map(({ change }) => change),
      })),
    );
    for (const { after, errors } of some) {
      if (overdrafts.get(after.id)) errors.push(...withTitles({ joinDate: overdrafts.get(after.id) }));
    }
    await ctx.pause();
  }
}

export const leaveChangesOf = ({ leave }) => leave.taken.filter(({ plan }) => plan.isChanged);

export async function storeLeave(ctx, rows) {
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    await saveBalanceChanges(
      ctx,
      some.flatMap(leaveChangesOf).map(({ plan }) => plan),
    );
    for (const row of some.filter(({ before }) => before)) {
      for (const { column, from, days: to, plan } of leaveChangesOf(row)) {
        const { employeeId, leaveTypeId, year } = plan.row;
        ctx.audit({
          kind: 'leave',
          action: 'entitlement_imported',
          subjectId: employeeId,
          recordId: leaveTypeId,
          details: { typeName: column, year, from, to },
        });
      }
    }
    await ctx.saveAudit({});
    await ctx.pause();
  }
}
