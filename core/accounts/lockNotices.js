// Anyone can lock a colleague out with wrong passwords, so admins are told of locks.
import { DAY_MS, toInstant } from '../common/dates.js';
import { can } from '../common/permissions.js';
import { prepared } from '../database/prepared.js';
import { updateRow } from '../database/rows.js';

const MOST_SHOWN = 10;

export async function noteLock(ctx, { company, employee }) {
  if (!employee) return;
  await updateRow(ctx, 'credentials', employee.id, { lockedAt: ctx.now });
  ctx.actAs({ company });
  // Saved here, since the refusal that follows leaves no audit row of its own.
  ctx.audit({ kind: 'accounts', action: 'account_locked', subjectId: employee.id, recordId: employee.id });
  await ctx.saveAudit({});
}

export async function forgetLock(ctx, { id, lockedAt }) {
  if (lockedAt) await updateRow(ctx, 'credentials', id, { lockedAt: null });
}

// As a subquery, the company cannot lead the planner to walk the whole staff in place of the few locks.
const selectLocked = prepared((db, p) => {
  const ofHolder = (column) => (eb) =>
    eb.selectFrom('employees').select(column).whereRef('employees.id', '=', 'credentials.id');
  return db
    .selectFrom('credentials')
    .select((eb) => ['id as employeeId', ofHolder('fullName')(eb).as('fullName'), 'lockedAt'])
    .where('lockedAt', '>', p.since)
    .where(ofHolder('companyId'), '=', p.companyId)
    .orderBy('lockedAt', 'desc')
    .limit(MOST_SHOWN);
});

/** For an admin, who was locked out in the last day and has not got in since. */
export async function homeSection(ctx) {
  if (!can(ctx.caller, 'admin')) return {};
  const rows = await selectLocked(ctx, { companyId: ctx.company.id, since: ctx.now - DAY_MS });
  return { lockedOut: rows.map((row) => ({ ...row, lockedAt: toInstant(row.lockedAt) })) };
}
