// A correction's life: submitted or entered, then decided or withdrawn.
import {
  openApproval,
  recordAdminAction,
  updateApprovalSummary,
  withdrawApproval,
} from '../approvals/index.js';
import { toInstant } from '../common/dates.js';
import { conflict, notFound } from '../common/errors.js';
import { can } from '../common/permissions.js';
import { prepared } from '../database/prepared.js';
import { insertRow, updateRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { findOverlapping, placeCorrection, requireNoOtherShift, requireSpan } from './correctionTimes.js';
import { describeInFull } from './correctionViews.js';
import { describeCorrection } from './descriptions.js';
import { requireCorrection } from './records.js';
import { keysOfShift } from './rules/shifts.js';
import { spanOfCorrection } from './rules/spans.js';

const ENTRY_NOTES = { admin: 'time_correction_entered', manager: 'time_correction_entered_by_manager' };

const selectOthersOfShift = prepared((db, p) =>
  db
    .selectFrom('timeCorrections')
    .select(['id', 'status'])
    .where('employeeId', '=', p.employeeId)
    .where('shiftDay', '=', p.shiftDay)
    .where('shiftId', '=', p.shiftId)
    .where('id', '<>', p.id),
);

const timesOf = ({ from, to }) => ({ inAt: toInstant(from), outAt: to && toInstant(to) });

function insertCorrection(ctx, request, source, status) {
  const { employeeId, span, timezone, reason, due, shiftKeys, removesShift = false } = request;
  const id = ctx.newId();
  return insertRow(ctx, 'timeCorrections', {
    id,
    companyId: ctx.company.id,
    employeeId,
    ...(shiftKeys ?? { shiftId: id, shiftDay: due.day, inEventId: null }),
    ...due,
    timezone,
    ...timesOf(span),
    removesShift,
    reason,
    source,
    status,
    remark: null,
    // Whether the shift counts nothing unless this is approved. Older rejected reviews left the recorded times.
    voidsShift: source === 'automatic',
    superseded: false,
    createdAt: ctx.instant,
  });
}

function summaryOf(correction) {
  const { inDate, inTime, outDate, outTime, minutes, source } = describeCorrection(correction);
  return { inDate, inTime, outDate, outTime, minutes, source, void: Boolean(correction.removesShift) };
}

const toApprovalItem = (correction) => ({
  itemType: 'time_correction',
  itemId: correction.id,
  requesterId: correction.employeeId,
  summary: summaryOf(correction),
});

export async function submitCorrection(ctx, request, source = 'employee') {
  const correction = await insertCorrection(ctx, request, source, 'pending');
  await openApproval(ctx, toApprovalItem(correction));
  return correction;
}

export function sendForReview(ctx, employeeId, { clockIn, approved }, review) {
  const { day, lateAfter } = approved ?? clockIn;
  const due = { day, graceMinutes: ctx.company.graceMinutes, lateAfter };
  const request = { ...review, employeeId, timezone: clockIn.timezone, due, shiftKeys: keysOfShift(clockIn) };
  return submitCorrection(ctx, request, 'automatic');
}

/** Gives a waiting correction of an open shift's start the end at which that shift has now been clocked out. */
export async function completeWaitingStart(ctx, correction, to) {
  const outAt = toInstant(Math.max(to, Date.parse(correction.inAt)));
  await updateRow(ctx, 'timeCorrections', correction.id, { outAt });
  await updateApprovalSummary(ctx, correction.id, summaryOf({ ...correction, outAt }));
}

async function withdraw(ctx, id) {
  await updateRow(ctx, 'timeCorrections', id, { status: 'withdrawn' });
  await withdrawApproval(ctx, id);
}

/** A shift has one set of times, so an approved correction ends the others. A review leaves a request waiting. */
async function supersedeOthers(ctx, correction) {
  for (const { id, status } of await selectOthersOfShift(ctx, correction)) {
    if (status === 'pending' && correction.source !== 'automatic') await withdraw(ctx, id);
    if (status === 'approved') await updateRow(ctx, 'timeCorrections', id, { superseded: true });
  }
}

/** A manager's or an admin's correction for someone else, which counts at once. */
export async function enterCorrection(ctx, request) {
  const source = can(ctx.caller, 'admin') ? 'admin' : 'manager';
  const correction = await insertCorrection(ctx, request, source, 'approved');
  await supersedeOthers(ctx, correction);
  await recordAdminAction(ctx, toApprovalItem(correction), {
    note: { code: ENTRY_NOTES[source] },
    remark: correction.reason,
  });
  ctx.audit({ action: 'time_correction_entered' });
  return correction;
}

export async function withdrawCorrection(ctx, id) {
  const correction = await requireCorrection(ctx, id);
  if (correction.employeeId !== ctx.caller.id) throw notFound('time correction');
  if (correction.status !== 'pending') throw conflict('This correction is no longer waiting.');
  if (correction.source === 'automatic') {
    throw conflict('This shift needs a review. If its times are wrong, ask for a correction.');
  }
  await withdraw(ctx, id);
  return describeCorrection({ ...correction, status: 'withdrawn' });
}

/** The approver's own times take the place of those asked for, which are kept beside them. */
async function approveOtherTimes(ctx, { itemId }, { times }) {
  const correction = await requireCorrection(ctx, itemId);
  const { employeeId, timezone, shiftId, day, inAt, outAt } = correction;
  const present = { ...spanOfCorrection(correction), day };
  const fields = { start: 'times.inTime', end: 'times.outTime' };
  const span = requireSpan(ctx, times, { timezone, present, fields });
  requireNoOtherShift(await findOverlapping(ctx, employeeId, span, timezone), shiftId, fields.end);
  const due = await placeCorrection(ctx, await findEmployee(ctx, employeeId), { span, timezone, present });
  const changes = { ...due, ...timesOf(span), removesShift: false, askedInAt: inAt, askedOutAt: outAt };
  await updateRow(ctx, 'timeCorrections', itemId, changes);
  return summaryOf({ ...correction, ...changes });
}

export const correctionApproval = {
  describe: async (ctx, { itemId }) => describeInFull(ctx, await requireCorrection(ctx, itemId)),
  async present(ctx, rows) {
    const standing = async (row) => {
      const { status, superseded } = await requireCorrection(ctx, row.itemId);
      return [row, { status: superseded ? 'superseded' : status }];
    };
    return Promise.all(
      rows.filter(({ status }) => status === 'approved' || status === 'recorded').map(standing),
    );
  },
  amendedBy: 'times',
  amend: approveOtherTimes,
  async finish(ctx, { itemId, decision, remark }) {
    await updateRow(ctx, 'timeCorrections', itemId, { status: decision, remark });
    if (decision === 'approved') await supersedeOthers(ctx, await requireCorrection(ctx, itemId));
  },
};
