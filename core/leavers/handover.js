import { handOverSteps } from '../approvals/index.js';
import { invalid } from '../common/errors.js';
import { prepared } from '../database/prepared.js';
import { promotionOf, reportsTo, updateEmployee } from '../people/employees.js';
import { findEmployee, requireEmployee, working } from '../people/records.js';
import { isWorking } from '../people/rules.js';
import { storeStaffChanges } from '../people/store.js';

const selectReports = prepared((db, p) =>
  db
    .selectFrom('employees')
    .select(['id', 'fullName'])
    .where('approverId', '=', p.id)
    .$call(working)
    .orderBy('fullName'),
);

export const listReports = (ctx, id) => selectReports(ctx, { id });

async function setManager(ctx, id, approverId) {
  await updateEmployee(ctx, await findEmployee(ctx, id), { approverId });
  await ctx.pause();
}

/** Gives someone's reports, and the steps that wait for them, to a successor. One from below takes their place. */
export async function handOver(ctx, id, { successorId }) {
  const leaver = await requireEmployee(ctx, id);
  const successor = await findEmployee(ctx, successorId);
  if (!isWorking(successor) || successorId === id) {
    throw invalid({ successorId: 'Choose someone else who is on the staff.' });
  }
  ctx.audit({ subjectId: id, details: { name: successor.fullName } });
  await storeStaffChanges(ctx, promotionOf(successor));
  if (await reportsTo(ctx, successor, id)) {
    const above = leaver.approverId && (await findEmployee(ctx, leaver.approverId));
    await setManager(ctx, successorId, isWorking(above) ? above.id : null);
  }
  for (const report of await listReports(ctx, id)) await setManager(ctx, report.id, successorId);
  await handOverSteps(ctx, id, successorId);
  return { id, successorId, successorName: successor.fullName };
}
