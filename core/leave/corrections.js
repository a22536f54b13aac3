// What an admin does to someone else's leave. Each act goes in the request's trail, with its reason.
import { recordAdminAction, updateApprovalSummary, withdrawApproval, withTrail } from '../approvals/index.js';
import { conflict, forbidden, invalid } from '../common/errors.js';
import { requireEmployee } from '../people/records.js';
import { describeChanges } from '../runtime/context.js';
import { approvalItemOf, changeRequest, requireRequest, storeRequest, summaryOf } from './requests.js';
import { describeDays } from './rules/days.js';
import { countDays, HOLDING_STATUSES, isSameDates, narrowRequest, toPeriod } from './rules/slots.js';
import { describePeriod } from './rules/wording.js';

function requireSomeoneElse(ctx, employeeId) {
  if (employeeId === ctx.caller.id)
    throw forbidden("Your own leave goes through approval like anyone's. Use the Leave tab.");
}

export async function recordLeave(ctx, { employeeId, remark, ...asked }) {
  requireSomeoneElse(ctx, employeeId);
  const decision = { status: 'approved', decidedBy: ctx.caller.id, remark };
  const request = await storeRequest(ctx, await requireEmployee(ctx, employeeId), asked, decision);
  await recordAdminAction(ctx, approvalItemOf(request), { note: 'Recorded this leave', remark });
  return withTrail(ctx, request);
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
    decidedBy: ctx.caller.id,
    remark,
  });
  await recordAdminAction(ctx, approvalItemOf(changed, 'leave_cancellation'), {
    note: 'Cancelled this leave',
    remark,
  });
  auditChange(ctx, request, "Cancelled someone's leave", { status: 'cancelled' });
  return changed;
}

/** Gives a request other `dates`, and perhaps another `period`. `verb` is Shortened or Recounted. */
export async function redateByAdmin(ctx, request, { period = {}, dates }, { verb, remark }) {
  const days = countDays(dates);
  const changed = await changeRequest(ctx, request, { ...period, days, dates });
  const describe = (version) => `${describeDays(version.days)} (${describePeriod(version)})`;
  const note = `${verb} from ${describe(request)} to ${describe(changed)}`;
  await updateApprovalSummary(ctx, request.id, summaryOf(changed));
  await recordAdminAction(ctx, approvalItemOf(changed), { note, remark });
  auditChange(ctx, request, `${verb} someone's leave`, { ...period, days });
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
  if (isSameDates(dates, request.dates)) throw invalid({ endDate: 'These dates give back no days.' });
  return withTrail(ctx, await redateByAdmin(ctx, request, { period, dates }, { verb: 'Shortened', remark }));
}
