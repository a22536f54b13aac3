// An admin who issues a reset code could use it. So the person's pay documents stay closed until a second person
// confirms who signed in.
import { lockOut } from '../accounts/index.js';
import { openApproval, withdrawApproval } from '../approvals/index.js';
import { conflict } from '../common/errors.js';
import { preparedOne } from '../database/prepared.js';
import { insertRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';

const selectHold = preparedOne((db, p) => db.selectFrom('payHolds').select('resetId').where('id', '=', p.id));

export const findHold = (ctx, employeeId) => selectHold(ctx, { id: employeeId });

const release = (ctx, employeeId) => ctx.db.deleteFrom('payHolds').where('id', '=', employeeId).execute();

export async function holdAfterReset(ctx, { employee, isReset, seenBy }) {
  // A rejected reset leaves a hold and no password, so the next code is a reset too.
  const earlier = await findHold(ctx, employee.id);
  if (earlier) {
    await withdrawApproval(ctx, earlier.resetId);
    await release(ctx, employee.id);
  }
  if (!(isReset || earlier) || !seenBy || seenBy === employee.id) return;

  const resetId = ctx.newId();
  const { status } = await openApproval(ctx, {
    itemType: 'password_reset',
    itemId: resetId,
    requesterId: employee.id,
    summary: { resetAt: ctx.instant, issuerName: (await findEmployee(ctx, seenBy))?.fullName ?? null },
    barredIds: [seenBy],
  });
  if (status === 'pending')
    await insertRow(ctx, 'payHolds', { id: employee.id, companyId: ctx.company.id, resetId });
}

export const resetApproval = {
  describe: (ctx, { summary }) => summary,

  async finish(ctx, { requesterId, decision, decidedBy }) {
    if (decision === 'rejected') {
      await lockOut(ctx, requesterId);
      return;
    }
    // Otherwise one admin could reset both the person and their manager.
    if (decidedBy && (await findHold(ctx, decidedBy)))
      throw conflict('Your own password reset must be confirmed first.', 'reset_unconfirmed');
    await release(ctx, requesterId);
  },
};
