// Records as the API answers them. Each moment comes with its time on the clock that the record was made on.
import { dateAtOffset, timeAtOffset, toInstant } from '../common/dates.js';
import { localDate, localTime, offsetMinutesAt } from '../runtime/zone.js';
import { eventFlags, pairFlags } from './rules/flags.js';
import { statusOf, totalOf } from './rules/pairs.js';
import { recordedSpan } from './rules/review.js';
import { standingOf, unclosedClockIn } from './rules/sequence.js';
import { lastClockedShift } from './rules/shifts.js';
import { minutesIn, spanBetween } from './rules/spans.js';

function onClock(timezone, ms) {
  const offset = offsetMinutesAt(timezone, ms);
  return { date: dateAtOffset(ms, offset), time: timeAtOffset(ms, offset) };
}

export function describeSpan(timezone, { from, to }) {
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
  const span = spanBetween(correction.inAt, correction.outAt);
  const times = { ...describeSpan(correction.timezone, span), minutes: minutesIn(span) };
  return { id, employeeId, inEventId, ...times, reason, source, status, remark, createdAt };
}

export function describePair(pair) {
  const { shift, pending, settled, proposed, worked } = pair;
  const { clockIn, clockOut, approved, automatic } = shift;
  const correction = pending ?? shift.pending ?? approved ?? automatic;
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
    recorded: clockOut && correction ? describeSpan(pair.timezone, recordedSpan(shift)) : null,
    correction: correction ? describeCorrection(correction) : null,
  });
}

/** Where a person stands now, from the shifts around today and their pairs. */
export function describeClock({ now, timezone }, shifts, pairs) {
  const today = localDate(timezone, now);
  const unclosed = unclosedClockIn(lastClockedShift(shifts));
  const standing = standingOf(unclosed, { now, today: localDate(unclosed?.timezone ?? timezone, now) });
  const todays = pairs.filter(({ date }) => date === today);
  const lastEnded = todays.findLast(({ worked }) => worked?.to);
  const timeOf = (record, ms) => (ms ? localTime(record.timezone, ms) : null);
  return {
    asOf: toInstant(now),
    today,
    standing,
    openShift: unclosed && {
      inEventId: unclosed.id,
      day: unclosed.day,
      inAt: toInstant(unclosed.at),
      inTime: timeOf(unclosed, unclosed.at),
      siteName: unclosed.siteId ? unclosed.siteName : null,
    },
    firstInTime: timeOf(todays[0], todays[0]?.start),
    lastOutTime: timeOf(lastEnded, lastEnded?.worked.to),
    minutes: totalOf(todays, 'minutes'),
    proposedMinutes: totalOf(todays, 'proposedMinutes'),
  };
}
