// What an import does to leave: this year's entitlements, and join dates that pro-rate them.
import { yearOf } from '../common/dates.js';
import { chunksOf } from '../database/rows.js';
import { planEntitledDays, readEntitledDays, saveEntitlements } from '../leave/entitlements.js';
import { findOverdrafts } from '../leave/joinDates.js';
import { withTitles } from './entries.js';

const ROWS_BETWEEN_PAUSES = 500;

/** The entitlements of these rows that differ from those stored, each with its `row` and its `previousDays`. */
async function findChanged(ctx, year, rows) {
  const known = rows.filter(({ before, entitlements }) => before && entitlements.length > 0);
  const given = await readEntitledDays(
    ctx,
    year,
    known.map(({ before }) => before.id),
  );
  const stored = new Map(given.map((row) => [row.employeeId + row.leaveTypeId, row.entitledDays]));
  return rows
    .flatMap((row) =>
      row.entitlements.map(({ leaveType, entitledDays }) => ({
        row,
        employee: row.after,
        leaveTypeId: leaveType.id,
        name: leaveType.name,
        entitledDays,
        previousDays: stored.get(row.after.id + leaveType.id) ?? null,
      })),
    )
    .filter(({ entitledDays, previousDays }) => entitledDays !== previousDays);
}

/** Adds to each row its `leaveChanges`, with the `record` to store for each, and the errors that forbid them. */
export async function planLeave(ctx, rows) {
  const year = yearOf(ctx.today);
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    const overdrafts = await findOverdrafts(ctx, some);
    for (const { after, errors } of some) {
      if (overdrafts.get(after.id)) errors.push(...withTitles({ joinDate: overdrafts.get(after.id) }));
    }
    const changed = await findChanged(ctx, year, some);
    (await planEntitledDays(ctx, year, changed)).forEach(({ row: record, problem }, index) => {
      const { row, name, previousDays, entitledDays } = changed[index];
      row.leaveChanges.push({ name, previousDays, entitledDays, record });
      if (problem) row.errors.push(`${name}: ${problem}`);
    });
    await ctx.pause();
  }
}

export async function storeLeave(ctx, rows) {
  for (const some of chunksOf(rows, ROWS_BETWEEN_PAUSES)) {
    await saveEntitlements(
      ctx,
      some.flatMap(({ leaveChanges }) => leaveChanges.map(({ record }) => record)),
    );
    for (const { leaveChanges } of some.filter(({ before }) => before)) {
      for (const { name, previousDays, entitledDays, record } of leaveChanges) {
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
