// What an import does to leave: its figures, and join dates that pro-rate them.
import { describeDate } from '../common/dates.js';
import { chunksOf } from '../database/rows.js';
import { findOverdrafts, planBalanceChanges, saveBalanceChanges } from '../leave/index.js';
import { withTitles } from './fields.js';

const ROWS_BETWEEN_PAUSES = 500;

/** The days that were set for this person and year, or null where they follow from a policy or a yearly figure. */
export const ownDaysOf = ({ grantSource, granted }) => (grantSource === 'own' ? granted : null);

const FIGURES = {
  days: {
    toChange: (entitledDays) => ({ entitledDays }),
    describe: ({ before }) => ({ column: before.name, from: ownDaysOf(before) }),
  },
  yearly: {
    toChange: (entitledDays) => ({ entitledDays, continuing: true }),
    describe: ({ before }) => ({ column: `${before.name}, each year`, from: null }),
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

// What is left depends on what was granted, so it is set last.
const inOrder = (entitlements) =>
  entitlements.toSorted((one, other) => (one.figure === 'left') - (other.figure === 'left'));

/** Adds to each row its `leaveChanges`, with the `plan` to store for each, and the errors that forbid them. */
export async function planLeave(ctx, rows, query) {
  const changesOf = (row) =>
    inOrder(row.entitlements).map((entitlement) => balanceChangeOf(entitlement, query));
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    const staffChanges = some.map((row) => ({
      before: row.before,
      after: row.after,
      balanceChanges: changesOf(row),
    }));
    const overdrafts = await findOverdrafts(ctx, staffChanges);
    for (const { after, errors } of some) {
      if (overdrafts.get(after.id)) errors.push(...withTitles({ joinDate: overdrafts.get(after.id) }));
    }
    const asked = some.flatMap((row) =>
      inOrder(row.entitlements).map((entitlement) => ({ row, ...entitlement })),
    );
    const changes = staffChanges.flatMap(({ after, balanceChanges }) =>
      balanceChanges.map((change) => ({ employee: after, ...change })),
    );
    (await planBalanceChanges(ctx, changes)).forEach((plan, index) => {
      if (!plan.isChanged) return;
      const { row, figure, days } = asked[index];
      row.leaveChanges.push({ ...FIGURES[figure].describe(plan), to: days, plan });
      if (plan.problem) row.errors.push(`${plan.after.name}: ${plan.problem}`);
    });
    await ctx.pause();
  }
}

export async function storeLeave(ctx, rows) {
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    await saveBalanceChanges(
      ctx,
      some.flatMap(({ leaveChanges }) => leaveChanges.map(({ plan }) => plan)),
    );
    for (const { leaveChanges } of some.filter(({ before }) => before)) {
      for (const { column, from, to, plan } of leaveChanges) {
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
