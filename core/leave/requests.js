import { openApproval, requireVisible, trailOf, withdrawApproval, withTrail } from '../approvals/index.js';
import { conflict, forbidden, invalid, notFound } from '../common/errors.js';
import { requireExpected } from '../common/expected.js';
import { can } from '../common/permissions.js';
import { announceChangedDates } from '../company/changedDays.js';
import { pagedList } from '../database/paging.js';
import { preparedOne } from '../database/prepared.js';
import { decoder, insertRow, updateRow } from '../database/rows.js';
import { holdFiles, requireOwnFile } from '../files/uses.js';
import { readCalendars } from '../people/calendars.js';
import { readLedgers } from './ledger.js';
import { listLeaveTypes, withStatus } from './records.js';
import { assessRequest } from './rules/assessment.js';
import { STATUSES, TAKEN_STATUSES } from './rules/slots.js';

// A list leaves out `dates`, which is most of a request's size.
const LISTED_COLUMNS = [
  'id',
  'employeeId',
  'leaveTypeId',
  'status',
  'startDate',
  'endDate',
  'startHalf',
  'endHalf',
  'eventDate',
  'days',
  'reason',
  'attachmentId',
  'decidedBy',
  'remark',
  'createdAt',
].map((column) => `leaveRequests.${column}`);

const listedRequests = (db) =>
  db
    .selectFrom('leaveRequests')
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .select([...LISTED_COLUMNS, 'leaveTypes.name as leaveTypeName']);

export const namedRequests = (db) => listedRequests(db).select(['dates', 'givenBack']);

export const toWholeRequest = decoder({ json: ['dates', 'givenBack'] });

const listWith = (filter) =>
  pagedList((db, p) => listedRequests(db).where('employeeId', '=', p.employeeId).$call(filter), {
    idColumn: 'leaveRequests.id',
  });

const listAll = listWith((query) => query);
const listByStatus = Object.fromEntries(STATUSES.map((status) => [status, listWith(withStatus([status]))]));

export const pageOfRequests = (ctx, employee, { status, limit, cursor }) =>
  (status ? listByStatus[status] : listAll)(ctx, { limit, cursor, employeeId: employee.id });

const selectRequest = preparedOne((db, p) =>
  namedRequests(db)
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select('fullName as employeeName')
    .where('leaveRequests.id', '=', p.id)
    .where('leaveRequests.companyId', '=', p.companyId),
);

export async function requireRequest(ctx, id) {
  const row = await selectRequest(ctx, { id, companyId: ctx.company.id });
  if (!row) throw notFound('leave request');
  return toWholeRequest(row);
}

export const requireVisibleRequest = async (ctx, id) =>
  requireVisible(ctx, await requireRequest(ctx, id), 'leave request');

export function summaryOf({ leaveTypeName, startDate, endDate, startHalf, endHalf, days }) {
  return { leaveTypeName, startDate, endDate, startHalf, endHalf, days };
}

const selectSummary = preparedOne((db, p) =>
  listedRequests(db)
    .clearSelect()
    .select(['status', 'name as leaveTypeName', 'startDate', 'endDate', 'startHalf', 'endHalf', 'days'])
    .where('leaveRequests.id', '=', p.id)
    .where('leaveRequests.companyId', '=', p.companyId),
);

/** The `status` and `summary` of the request that an approval names. Home reads several, so it reads no more. */
export async function readStanding(ctx, id) {
  const row = await selectSummary(ctx, { id, companyId: ctx.company.id });
  return { status: row.status, summary: summaryOf(row) };
}

export const approvalItemOf = (request, itemType = 'leave') => ({
  itemType,
  itemId: request.id,
  requesterId: request.employeeId,
  section: request.leaveTypeId,
  figure: request.days,
  summary: summaryOf(request),
});

/** A manager may know that a report is away, but not why, unless that request reached them. */
const asToldTo = (caller, employee, problem) =>
  problem?.code === 'overlapping_leave' && caller.id !== employee.id && !can(caller, 'admin')
    ? { ...problem, message: `${employee.fullName} already has leave on one of these dates.` }
    : problem;

/** `[{employee, type, request, problem}]`: the same request, judged by each person's calendar and balance. */
export async function assessForEach(ctx, employees, asked) {
  const { leaveTypeId, startDate, endDate } = asked;
  const [types, calendars] = await Promise.all([
    listLeaveTypes(ctx),
    readCalendars(ctx, employees, startDate, endDate),
  ]);
  const type = types.find(({ id }) => id === leaveTypeId);
  if (!type) throw invalid({ leaveTypeId: 'Choose one of the leave types.' });
  if (!type.active) throw invalid({ leaveTypeId: `${type.name} is no longer offered. Choose another type.` });

  return (await readLedgers(ctx, employees, { asOf: startDate }, types)).map(({ employee, ledger }) => {
    // The calendar has the schedules of the request's dates only, and the balance needs those of its years.
    const calendar = { ...calendars.get(employee.id), schedules: ledger.calendar.schedules };
    const { request, problem } = assessRequest({ ...ledger, calendar }, type, asked);
    return { employee, type, request, problem: asToldTo(ctx.caller, employee, problem) };
  });
}

export async function requireAssessed(ctx, employee, asked) {
  const [assessed] = await assessForEach(ctx, [employee], asked);
  const { problem } = assessed;
  if (!problem) return assessed;
  const refusal = invalid({ [problem.field]: problem.message }, problem.code);
  if (problem.fitsFrom) refusal.details.fitsFrom = problem.fitsFrom;
  throw refusal;
}

async function announceIfTaken(ctx, ...versions) {
  const dates = versions
    .filter(({ status }) => TAKEN_STATUSES.includes(status))
    .flatMap(({ startDate, endDate }) => [startDate, endDate]);
  if (dates.length > 0) await announceChangedDates(ctx, versions[0].employeeId, dates);
}

/** Stores an assessed request, with its `decision` if it has one. */
export async function insertRequest(ctx, { employee, type, request }, asked, decision = null) {
  const { attachmentId = null } = asked;
  if (attachmentId) await requireOwnFile(ctx, attachmentId, 'attachmentId');
  const row = await insertRow(ctx, 'leaveRequests', {
    id: ctx.newId(),
    companyId: ctx.company.id,
    employeeId: employee.id,
    ...request,
    givenBack: [],
    reason: asked.reason ?? '',
    attachmentId,
    decidedBy: null,
    remark: null,
    createdAt: ctx.instant,
    ...decision,
  });
  await announceIfTaken(ctx, row);
  if (attachmentId) await holdFiles(ctx, { itemId: row.id, ownerId: employee.id }, [attachmentId]);
  return { ...row, leaveTypeName: type.name, employeeName: employee.fullName };
}

export async function applyForLeave(ctx, asked) {
  const assessed = await requireAssessed(ctx, ctx.caller, asked);
  if (assessed.type.requiresAttachment && !asked.attachmentId)
    throw invalid({ attachmentId: `${assessed.type.name} needs a photo or a PDF attached.` });
  const request = await insertRequest(ctx, assessed, asked);
  const approval = await openApproval(ctx, approvalItemOf(request));
  return Object.assign(request, { trail: await trailOf(ctx, [approval]) });
}

export async function changeRequest(ctx, request, changes) {
  await updateRow(ctx, 'leaveRequests', request.id, changes);
  const changed = { ...request, ...changes };
  await announceIfTaken(ctx, request, changed);
  return changed;
}

const CANNOT_CANCEL = {
  rejected: 'This request was rejected, so there is nothing to cancel.',
  cancelled: 'This request is already cancelled.',
  cancel_pending: 'You have already asked to cancel this leave.',
};

/** Cancels a pending request at once. Approved leave keeps its days until the cancellation is approved. */
export async function cancelOwnRequest(ctx, id, expected) {
  const request = await requireVisibleRequest(ctx, id);
  if (request.employeeId !== ctx.caller.id)
    throw forbidden('Only the person who asked for leave can cancel it.');
  if (CANNOT_CANCEL[request.status]) throw conflict(CANNOT_CANCEL[request.status]);
  requireExpected(request, expected, `This request is now ${request.status}, and was left as it is.`);
  if (request.status === 'pending') {
    await withdrawApproval(ctx, id);
    return withTrail(ctx, await changeRequest(ctx, request, { status: 'cancelled' }));
  }
  if (request.startDate <= ctx.today) {
    throw conflict('This leave has already started. An admin can shorten or cancel it.');
  }
  const changed = await changeRequest(ctx, request, { status: 'cancel_pending' });
  await openApproval(ctx, approvalItemOf(changed, 'leave_cancellation'));
  ctx.audit({ action: 'leave_cancellation_requested' });
  return withTrail(ctx, changed);
}
