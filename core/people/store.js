import { describeTermsChange } from '../company/rules/terms.js';
import { chunksOf, insertRows, updateRow } from '../database/rows.js';
import { describeChanges } from '../runtime/context.js';
import { STAFF_CHANGED } from './events.js';
import { updateMemberships } from './memberships.js';
import { reserveNumbers } from './numbers.js';
import { updateWords } from './search.js';

const PEOPLE_BETWEEN_PAUSES = 100;

const auditOn = (ctx, { id }, entry) => ctx.audit({ kind: 'people', subjectId: id, recordId: id, ...entry });

async function storeChange(ctx, { before, after, action = 'employee_changed', audit }) {
  const changes = describeChanges(before, after);
  const columns = Object.keys(changes).map((column) => [column, after[column]]);
  await updateRow(ctx, 'employees', after.id, Object.fromEntries(columns));
  const { terms, earlierSpells, ...undated } = changes;
  auditOn(ctx, after, {
    action,
    changes: { ...undated, ...(terms && describeTermsChange(terms.from, terms.to)) },
    ...audit,
  });
}

/**
 * The only writer of `employees`. It takes checked `[{before, after}]`, where `before` is null for a new hire,
 * and a new hire comes after their approver.
 */
export async function storeStaffChanges(ctx, staffChanges) {
  for (const chunk of chunksOf(staffChanges, PEOPLE_BETWEEN_PAUSES)) {
    const hired = chunk.filter(({ before }) => !before).map(({ after }) => after);
    await insertRows(ctx, 'employees', hired);
    for (const employee of hired) auditOn(ctx, employee, { action: 'employee_added' });
    for (const change of chunk.filter(({ before }) => before)) await storeChange(ctx, change);
    await reserveNumbers(ctx, chunk);
    await updateWords(ctx, chunk);
    await updateMemberships(ctx, chunk);
    if (staffChanges.length > PEOPLE_BETWEEN_PAUSES) {
      // Left for the end, the audit rows of a large import would be one long stretch of work.
      await ctx.saveAudit({});
      await ctx.pause();
    }
  }
  await ctx.emit(STAFF_CHANGED, staffChanges);
}
