// Records as the API answers them. Each moment comes with its time on the company's clock.
import { dateAtOffset, timeAtOffset, toInstant } from '../common/dates.js';
import { localTime, offsetMinutesAt } from '../runtime/zone.js';
import { eventFlags, pairFlags } from './rules/flags.js';
import { statusOf, totalOf } from './rules/pairs.js';
import { recordedSpan } from './rules/review.js';
import { standingOf, unclosedClockIn } from './rules/sequence.js';
import { lastClockedShift } from './rules/shifts.js';
import { minutesIn, spanBetween } from './rules/spans.js';

function onCompanyClock({ company }, ms) {
  const offset = offsetMinutesAt(company.timezone, ms);
  return { date: dateAtOffset(ms, offset), time: timeAtOffset(ms, offset) };
}

export function describeSpan(ctx, { from, to }) {
  const start = onCompanyClock(ctx, from);
  const end = to === null ? null : onCompanyClock(ctx, to);
  return {
    inAt: toInstant(from),
    inDate: start.date,
    inTime: start.time,
    outAt: end && toInstant(to),
    outDate: end && end.date,
    outTime: end && end.time,
  };
}

export function describeEvent(ctx, event, pair) {
  const happened = onCompanyClock(ctx, event.at);
  const recorded = event.offline ? onCompanyClock(ctx, Date.parse(event.serverTime)) : happened;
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

export function describeCorrection(ctx, correction) {
  const { id, employeeId, inEventId, reason, source, status, remark, createdAt } = correction;
  const span = spanBetween(correction.inAt, correction.outAt);
  const times = { ...describeSpan(ctx, span), minutes: minutesIn(span) };
  return { id, employeeId, inEventId, ...times, reason, source, status, remark, createdAt };
}

export function describePair(ctx, pair) {
  const { shift, pending, settled, proposed, worked } = pair;
  const { clockIn, clockOut, approved, automatic } = shift;
  const correction = pending ?? shift.pending ?? approved ?? automatic;
  const described = describeSpan(ctx, settled ?? proposed ?? worked);
  return Object.assign(described, {
    id: worked ? shift.id : pending.id,
    inEventId: clockIn?.id ?? null,
    outEventId: clockOut?.id ?? null,
    siteName: clockIn?.siteId ? clockIn.siteName : null,
    status: statusOf(pair),
    minutes: pair.minutes,
    proposedMinutes: pair.proposedMinutes,
    flags: pairFlags(pair),
    recorded: clockOut && correction ? describeSpan(ctx, recordedSpan(shift)) : null,
    correction: correction ? describeCorrection(ctx, correction) : null,
  });
}

/** Where a person stands now, from the shifts around today and their pairs. */
export function describeClock(ctx, shifts, pairs) {
  const { now, today, company } = ctx;
  const unclosed = unclosedClockIn(lastClockedShift(shifts));
  const standing = standingOf(unclosed, { now, today });
  const todays = pairs.filter(({ date }) => date === today);
  const timeOf = (ms) => (ms ? localTime(company.timezone, ms) : null);
  return {
    asOf: ctx.instant,
    today,
    standing,
    openShift: unclosed && {
      inEventId: unclosed.id,
      day: unclosed.day,
      inAt: toInstant(unclosed.at),
      inTime: timeOf(unclosed.at),
      siteName: unclosed.siteId ? unclosed.siteName : null,
    },
    firstInTime: timeOf(todays[0]?.start),
    lastOutTime: timeOf(todays.findLast(({ worked }) => worked?.to)?.worked.to),
    minutes: totalOf(todays, 'minutes'),
    proposedMinutes: totalOf(todays, 'proposedMinutes'),
  };
}
