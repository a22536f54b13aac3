// What an admin does to someone else's leave. Each act goes in the request's trail, with its reason.
import { recordAdminAction, updateApprovalSummary, withdrawApproval, withTrail } from '../approvals/index.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { describeChanges } from '../runtime/context.js';
import { requireType } from './records.js';
import { approvalItemOf, changeRequest, requireRequest, summaryOf } from './requests.js';
import { countDays, HOLDING_STATUSES, isSameDates, narrowRequest, toPeriod } from './rules/slots.js';
import { describePeriod } from './rules/wording.js';

export const OWN_LEAVE = "Your own leave goes through approval like anyone's. Use the Leave tab.";

export function requireSomeoneElse(ctx, employeeId) {
  if (employeeId === ctx.caller.id) throw forbidden(OWN_LEAVE);
}

function auditChange(ctx, request, action, changes) {
  const { id, employeeId } = request;
  ctx.audit({
    kind: 'leave',
    action,
    subjectId: employeeId,
    recordId: id,
    changes: describeChanges(request, changes),
  });
}

export async function cancelByAdmin(ctx, request, remark) {
  await withdrawApproval(ctx, request.id);
  const changed = await changeRequest(ctx, request, {
    status: 'cancelled',
    decidedBy: ctx.caller?.id ?? null,
    remark,
  });
  await recordAdminAction(ctx, approvalItemOf(changed, 'leave_cancellation'), {
    note: { code: 'leave_revoked' },
    remark,
  });
  auditChange(ctx, request, 'leave_revoked', { status: 'cancelled' });
  return changed;
}

const extentOf = ({ days, startDate, endDate }) => ({ days, startDate, endDate });

/** Gives a request other `dates`, and perhaps another `period`. `code` names both the audit action and the trail note. */
export async function redateByAdmin(ctx, request, { period = {}, dates }, { code, remark }) {
  const days = countDays(dates);
  const changed = await changeRequest(ctx, request, { ...period, days, dates });
  const note = { code, from: extentOf(request), to: extentOf(changed) };
  await updateApprovalSummary(ctx, request.id, summaryOf(changed));
  await recordAdminAction(ctx, approvalItemOf(changed), { note, remark });
  auditChange(ctx, request, code, { ...period, days });
  return changed;
}

async function requireChangeable(ctx, id) {
  const request = await requireRequest(ctx, id);
  requireSomeoneElse(ctx, request.employeeId);
  if (!HOLDING_STATUSES.includes(request.status))
    throw conflict(`This request is already ${request.status}.`);
  return request;
}

export const revokeLeave = async (ctx, id, { remark }) =>
  withTrail(ctx, await cancelByAdmin(ctx, await requireChangeable(ctx, id), remark));

export async function shortenLeave(ctx, id, { remark, ...asked }) {
  const request = await requireChangeable(ctx, id);
  if (asked.startDate < request.startDate || asked.endDate > request.endDate) {
    const field = asked.startDate < request.startDate ? 'startDate' : 'endDate';
    throw invalid({ [field]: `Stay within ${describePeriod(request)}.` });
  }
  const { period, dates } = narrowRequest(request, toPeriod(asked));
  if (dates.length === 0)
    throw invalid({ endDate: 'That would leave no day. Cancel the leave instead.' }, 'no_working_days');
  const split = dates.find(({ date, part }) =>
    request.dates.some((day) => day.date === date && day.part !== part),
  );
  if (split && !(await requireType(ctx, request.leaveTypeId)).allowHalfDay) {
    const field = split.date === asked.startDate ? 'startHalf' : 'endHalf';
    throw invalid({ [field]: `${request.leaveTypeName} is taken in whole days.` });
  }
  if (isSameDates(dates, request.dates)) throw invalid({ endDate: 'These dates give back no days.' });
  return withTrail(
    ctx,
    await redateByAdmin(ctx, request, { period, dates }, { code: 'leave_shortened', remark }),
  );
}
