// A correction's life: submitted or entered, then decided or withdrawn.
import {
  openApproval,
  recordAdminAction,
  requireVisible,
  withdrawApproval,
  withTrail,
} from '../approvals/index.js';
import { toInstant } from '../common/dates.js';
import { conflict, notFound } from '../common/errors.js';
import { pagedList } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { insertRow, requireRow, updateRow } from '../database/rows.js';
import { findEmployee } from '../people/records.js';
import { localDate } from '../runtime/zone.js';
import { describeCorrection, describeEvent, describeSpan } from './descriptions.js';
import { findPairOfShift, pairUp, readShiftsOfMany } from './records.js';
import { settledSpan } from './rules/pairs.js';
import { eventsOf } from './rules/shifts.js';
import { minutesIn } from './rules/spans.js';

const requireCorrection = (ctx, id) => requireRow(ctx, 'timeCorrections', id, 'time correction');

const selectEarlierOfShift = prepared((db, p) =>
  db
    .selectFrom('timeCorrections')
    .select(['id', 'status'])
    .where('employeeId', '=', p.employeeId)
    .where('shiftDay', '=', p.shiftDay)
    .where('shiftId', '=', p.shiftId)
    .where('id', '<', p.id),
);

const listOfEmployee = pagedList((db, p) =>
  db.selectFrom('timeCorrections').selectAll().where('employeeId', '=', p.employeeId),
);

function insertCorrection(
  ctx,
  { employeeId, span, timezone, reason, shift, voidsShift = false },
  source,
  status,
) {
  const id = ctx.newId();
  const day = localDate(timezone, span.from);
  return insertRow(ctx, 'timeCorrections', {
    id,
    companyId: ctx.company.id,
    employeeId,
    ...(shift ?? { shiftId: id, shiftDay: day, inEventId: null }),
    day,
    timezone,
    inAt: toInstant(span.from),
    outAt: toInstant(span.to),
    reason,
    source,
    status,
    remark: null,
    voidsShift,
    superseded: false,
    createdAt: ctx.instant,
  });
}

function toApprovalItem(correction) {
  const { inDate, inTime, outDate, outTime, minutes, source } = describeCorrection(correction);
  return {
    itemType: 'time_correction',
    itemId: correction.id,
    requesterId: correction.employeeId,
    summary: { inDate, inTime, outDate, outTime, minutes, source },
  };
}

export async function submitCorrection(ctx, request, source = 'employee') {
  const correction = await insertCorrection(ctx, request, source, 'pending');
  await openApproval(ctx, toApprovalItem(correction));
  return correction;
}

export function sendForReview(ctx, employeeId, { id, day, timezone }, review) {
  const shift = { shiftId: id, shiftDay: day, inEventId: id };
  return submitCorrection(ctx, { ...review, employeeId, timezone, shift }, 'automatic');
}

async function withdraw(ctx, id) {
  await updateRow(ctx, 'timeCorrections', id, { status: 'withdrawn' });
  await withdrawApproval(ctx, id);
}

/** A shift has one set of times: an approved correction ends every earlier one. */
async function supersedeEarlier(ctx, correction) {
  for (const { id, status } of await selectEarlierOfShift(ctx, correction)) {
    if (status === 'pending') await withdraw(ctx, id);
    if (status === 'approved') await updateRow(ctx, 'timeCorrections', id, { superseded: true });
  }
}

export async function enterAsAdmin(ctx, request) {
  const correction = await insertCorrection(ctx, request, 'admin', 'approved');
  await supersedeEarlier(ctx, correction);
  await recordAdminAction(ctx, toApprovalItem(correction), {
    note: { code: 'time_correction_entered' },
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

/** A correction beside what was clocked, and what counts without it. */
async function describeInFull(ctx, correction) {
  const { employeeId, shiftId, shiftDay, status, source } = correction;
  const shifts = await readShiftsOfMany(ctx, [employeeId], shiftDay, shiftDay, { inFull: true });
  const employee = await findEmployee(ctx, employeeId);
  const pair = await findPairOfShift(ctx, employee, pairUp(ctx, shifts.get(employeeId)), shiftId);
  const events = pair ? eventsOf(pair.shift) : [];
  const asRejected = source === 'automatic' && { automatic: { ...correction, status: 'rejected' } };
  const otherwise = status === 'pending' && pair && settledSpan({ ...pair.shift, ...asRejected });
  return {
    ...describeCorrection(correction),
    superseded: Boolean(correction.superseded),
    events: events.map((event) => describeEvent(event, pair)),
    ifRejected: otherwise
      ? { ...describeSpan(pair.timezone, otherwise), minutes: minutesIn(otherwise) }
      : null,
  };
}

export async function readCorrection(ctx, id) {
  const correction = await requireVisible(ctx, await requireCorrection(ctx, id), 'time correction');
  return withTrail(ctx, await describeInFull(ctx, correction));
}

export async function listCorrections(ctx, query) {
  const { items, nextCursor } = await listOfEmployee(ctx, { ...query, employeeId: ctx.caller.id });
  return { items: items.map((correction) => describeCorrection(correction)), nextCursor };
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
  async finish(ctx, { itemId, decision, remark }) {
    await updateRow(ctx, 'timeCorrections', itemId, { status: decision, remark });
    if (decision === 'approved') await supersedeEarlier(ctx, await requireCorrection(ctx, itemId));
  },
};
