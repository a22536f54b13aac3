// What an import does to leave: this year's entitlements, and join dates that pro-rate them.
import { chunksOf } from '../database/rows.js';
import { findOverdrafts, planBalanceChanges, saveBalanceChanges } from '../leave/index.js';
import { withTitles } from './entries.js';

const ROWS_BETWEEN_PAUSES = 500;

const changesOf = ({ entitlements }) =>
  entitlements.map(({ leaveType, entitledDays }) => ({ leaveTypeId: leaveType.id, entitledDays }));

/** Adds to each row its `leaveChanges`, with the `plan` to store for each, and the errors that forbid them. */
export async function planLeave(ctx, rows) {
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    const overdrafts = await findOverdrafts(
      ctx,
      some.map((row) => ({ ...row, balanceChanges: changesOf(row) })),
    );
    for (const { after, errors } of some) {
      if (overdrafts.get(after.id)) errors.push(...withTitles({ joinDate: overdrafts.get(after.id) }));
    }
    const owners = some.flatMap((row) => row.entitlements.map(() => row));
    const changes = some.flatMap((row) =>
      changesOf(row).map((change) => ({ employee: row.after, ...change })),
    );
    (await planBalanceChanges(ctx, changes)).forEach((plan, index) => {
      const [row, { isChanged, before, after, problem }] = [owners[index], plan];
      if (!isChanged) return;
      const previousDays = before.grantSource === 'own' ? before.granted : null;
      row.leaveChanges.push({ name: after.name, previousDays, entitledDays: after.granted, plan });
      if (problem) row.errors.push(`${after.name}: ${problem}`);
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
      for (const { name, previousDays, entitledDays, plan } of leaveChanges) {
        const record = plan.row;
        ctx.audit({
          kind: 'leave',
          action: 'entitlement_imported',
          subjectId: record.employeeId,
          recordId: record.leaveTypeId,
          details: { typeName: name, year: record.year, from: previousDays, to: entitledDays },
        });
      }
    }
    await ctx.saveAudit({});
    await ctx.pause();
  }
}
