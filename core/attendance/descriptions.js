// Records as the API answers them. Each moment comes with its time on the clock that the record was made on.
import { dateAtOffset, timeAtOffset, toInstant } from '../common/dates.js';
import { distinct } from '../common/lists.js';
import { offsetMinutesAt } from '../runtime/zone.js';
import { eventFlags, pairFlags } from './rules/flags.js';
import { statusOf } from './rules/pairs.js';
import { recordedSpan } from './rules/review.js';
import { minutesIn, spanOfCorrection } from './rules/spans.js';

function onClock(timezone, ms) {
  const offset = offsetMinutesAt(timezone, ms);
  return { date: dateAtOffset(ms, offset), time: timeAtOffset(ms, offset) };
}

function describeSpan(timezone, { from, to }) {
  const start = onClock(timezone, from);
  const end = to === null ? null : onClock(timezone, to);
  return {
    inAt: toInstant(from),
    inDate: start.date,
    inTime: start.time,
    outAt: end && toInstant(to),
    outDate: end && end.date,
    outTime: end && end.time,
  };
}

export const describeLength = (timezone, span) => ({
  ...describeSpan(timezone, span),
  minutes: span.to === null ? 0 : minutesIn(span),
});

export function describeEvent(event, pair) {
  const happened = onClock(event.timezone, event.at);
  const recorded = event.offline ? onClock(event.timezone, Date.parse(event.serverTime)) : happened;
  return {
    id: event.id,
    employeeId: event.employeeId,
    type: event.type,
    deviceTime: event.deviceTime,
    clockOffsetMs: event.clockOffsetMs,
    serverTime: event.serverTime,
    lat: event.lat,
    lng: event.lng,
    accuracyM: event.accuracyM,
    siteId: event.siteId,
    siteName: event.siteName,
    distanceM: event.distanceM,
    insideGeofence: Boolean(event.siteId),
    photoFileId: event.photoFileId,
    syncState: 'synced',
    flags: eventFlags(event, pair),
    inEventId: event.inEventId,
    date: happened.date,
    time: happened.time,
    recordedDate: recorded.date,
    recordedTime: recorded.time,
  };
}

export function describeCorrection(correction) {
  const { id, employeeId, inEventId, reason, source, status, remark, createdAt } = correction;
  const times = describeLength(correction.timezone, spanOfCorrection(correction));
  const removes = Boolean(correction.removesShift);
  return { id, employeeId, inEventId, ...times, void: removes, reason, source, status, remark, createdAt };
}

function describePair(pair) {
  const { shift, pending, settled, proposed, worked } = pair;
  const { clockIn, clockOut, approved, automatic } = shift;
  const correction = pending ?? shift.pending ?? (statusOf(pair) === 'rejected' ? automatic : approved);
  const described = describeSpan(pair.timezone, settled ?? proposed ?? worked);
  return Object.assign(described, {
    id: worked ? shift.id : pending.id,
    inEventId: clockIn?.id ?? null,
    outEventId: clockOut?.id ?? null,
    siteName: clockIn?.siteId ? clockIn.siteName : null,
    status: statusOf(pair),
    minutes: pair.minutes,
    proposedMinutes: pair.proposedMinutes,
    flags: pairFlags(pair),
    recorded:
      clockOut && correction ? describeSpan(pair.timezone, recordedSpan({ clockIn, clockOut })) : null,
    correction: correction ? describeCorrection(correction) : null,
  });
}

export function describeDay({ work, leave, absent, pairs, ...figures }) {
  const described = pairs.map(describePair);
  return Object.assign(figures, {
    flags: distinct([...described.flatMap(({ flags }) => flags), ...(absent ? ['absent'] : [])]),
    pairs: described,
    employed: work.employed,
    workday: Boolean(work.scheduled),
    shift: work.shift,
    leave: leave && { am: leave.am, pm: leave.pm },
    holiday: work.holiday?.name ?? null,
  });
}
