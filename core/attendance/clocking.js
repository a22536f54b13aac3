import { DAY_MS, toInstant } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { workOn } from '../company/rules/calendar.js';
import { shiftMinutes } from '../company/rules/shifts.js';
import { insertRow } from '../database/rows.js';
import { holdFiles, requireOwnFile } from '../files/uses.js';
import { readTimezone } from '../people/calendars.js';
import { announceOfflinePunch } from './changedHours.js';
import { describeClock, readClock } from './clockStatus.js';
import { completeWaitingStart, sendForReview } from './corrections.js';
import { withLateness } from './days.js';
import { describeEvent } from './descriptions.js';
import { dueOn, openUntilOn, readCalendarAround, workDayOf } from './dueTimes.js';
import { listOwnSites } from './ownSites.js';
import { dateReader, findEvent, pairUp, readShifts, sortKeyOf } from './records.js';
import { accuracyProblem, needsSelfie, placeAmong } from './rules/geofence.js';
import { isTooLong, recordedSpan, reviewFor } from './rules/review.js';
import {
  DAYS_TO_SEND_PUNCHES,
  fitIntoSequence,
  phoneTimeOf,
  recordingTime,
  SEQUENCE_PROBLEMS,
} from './rules/sequence.js';
import { withNewest } from './rules/shifts.js';

const NO_POSITION = { lat: null, lng: null, accuracyM: null };

/** The event, with the caller's `clock` after it, so that the app need ask nothing more. */
async function answerWith(ctx, event, shiftsAroundToday) {
  const shifts = shiftsAroundToday ?? (await readShifts(ctx, event.employeeId, event.day));
  const pairs = pairUp(ctx, shifts);
  const own = pairs.filter(({ shift, worked }) => worked && shift.id === (event.inEventId ?? event.id));
  const answer = describeEvent(event, (await withLateness(ctx, ctx.caller, own))[0]);
  answer.clock = await (shiftsAroundToday ? describeClock(ctx, shifts, pairs) : readClock(ctx));
  return answer;
}

async function requireFreshSelfie(ctx, fileId) {
  const { unusedSince } = await requireOwnFile(ctx, fileId, 'photoFileId', { photoOnly: true });
  if (!unusedSince)
    throw invalid({ photoFileId: 'This photo has been used before. Take a new selfie.' }, 'selfie_required');
}

async function judgePlace(ctx, body) {
  const sites = await listOwnSites(ctx);
  const place = placeAmong(body.withoutPosition ? [] : sites, body);
  if (body.photoFileId) await requireFreshSelfie(ctx, body.photoFileId);
  else if (body.type === 'in' && needsSelfie(ctx.company, sites, place)) {
    throw invalid({ photoFileId: 'Take a selfie to clock in here.' }, 'selfie_required');
  }
  return place;
}

function requireUsable(ctx, body) {
  const poorAccuracy = !body.withoutPosition && accuracyProblem(body.accuracyM);
  if (poorAccuracy) throw invalid({ accuracyM: poorAccuracy }, 'poor_accuracy');
  if (body.offline && ctx.now - phoneTimeOf(body) > DAYS_TO_SEND_PUNCHES * DAY_MS) {
    const message = `This is over ${DAYS_TO_SEND_PUNCHES} days old. Send it as a time correction.`;
    throw invalid({ deviceTime: message }, 'too_old');
  }
}

/** These are fixed now, as the site is, so that a later change of settings does not rewrite the past. */
async function clockOf(ctx, { at, closes, lastDay }, timezone) {
  if (closes) {
    const { clockIn } = closes;
    const { graceMinutes } = ctx.company;
    return { day: clockIn.day, graceMinutes, lateAfter: null, timezone: clockIn.timezone, openUntil: null };
  }
  const calendar = await readCalendarAround(ctx, ctx.caller, at);
  // After a move to the west the date goes back, but events are kept in the order of their days.
  const day = [workDayOf(calendar, timezone, at), lastDay ?? ''].sort().at(-1);
  return { ...dueOn(ctx, calendar, day), timezone, openUntil: openUntilOn(calendar, timezone, day) };
}

function newEvent(ctx, body, { at, tied, closes, now }, clock, { inside, site, distanceM }) {
  const { lat, lng, accuracyM } = body.withoutPosition ? NO_POSITION : body;
  return {
    employeeId: ctx.caller.id,
    sortKey: sortKeyOf(clock.day, at, tied),
    id: body.id,
    type: body.type,
    inEventId: closes?.id ?? null,
    ...clock,
    at,
    serverTime: toInstant(now),
    deviceTime: toInstant(Date.parse(body.deviceTime)),
    clockOffsetMs: Math.round(body.clockOffsetMs ?? 0),
    lat,
    lng,
    accuracyM,
    withoutPosition: Boolean(body.withoutPosition),
    siteId: inside ? site.id : null,
    siteName: site?.name ?? null,
    distanceM: site && Math.round(distanceM),
    photoFileId: body.photoFileId ?? null,
    offline: Boolean(body.offline),
    mocked: Boolean(body.mocked),
  };
}

async function readScheduledMinutes(ctx, { at, day }) {
  const { scheduled } = workOn(await readCalendarAround(ctx, ctx.caller, at), day);
  return (scheduled && shiftMinutes(scheduled)) ?? 0;
}

/** Returns whether the shift that this event closes now waits for the manager. */
async function reviewIfNeeded(ctx, open, clockOut) {
  const { employeeId } = clockOut;
  // Only an offline pair needs the phone's own times, which pairing does not read.
  const clockIn = open.clockIn.offline ? await findEvent(ctx, { employeeId, id: open.id }) : open.clockIn;
  const shift = { ...open, clockIn, clockOut };
  const scheduledMinutes = isTooLong(recordedSpan(shift)) ? await readScheduledMinutes(ctx, clockIn) : 0;
  const review = reviewFor(shift, { now: ctx.now, scheduledMinutes });
  if (shift.pending) await completeWaitingStart(ctx, shift.pending, (review?.span ?? recordedSpan(shift)).to);
  if (review) await sendForReview(ctx, employeeId, shift, review);
  return Boolean(review ?? shift.pending);
}

export async function recordEvent(ctx, body) {
  const employeeId = ctx.caller.id;
  const claimed = (now) => (body.offline ? Math.min(Math.round(phoneTimeOf(body)), now) : now);
  const timezone = body.offline ? await readTimezone(ctx, ctx.caller, claimed(ctx.now)) : ctx.timezone;
  const dateOf = dateReader(timezone);
  const [stored, shifts] = await Promise.all([
    findEvent(ctx, { employeeId, id: body.id }),
    readShifts(ctx, employeeId, dateOf(claimed(ctx.now))),
  ]);
  if (stored) {
    ctx.unchanged();
    return answerWith(ctx, stored);
  }

  requireUsable(ctx, body);

  const now = recordingTime(shifts, ctx.now);
  const fit = { ...fitIntoSequence(shifts, { type: body.type, at: claimed(now) }, dateOf), now };
  if (fit.problem) throw invalid({ type: SEQUENCE_PROBLEMS[fit.problem] }, fit.problem);

  const [clock, place] = [await clockOf(ctx, fit, timezone), await judgePlace(ctx, body)];
  const event = await insertRow(ctx, 'clockEvents', newEvent(ctx, body, fit, clock, place));
  if (event.offline) await announceOfflinePunch(ctx, event);
  ctx.audit({ action: `clocked_${event.type}` });
  if (event.photoFileId) {
    await holdFiles(ctx, { itemId: `${employeeId}/${event.id}`, ownerId: employeeId, purpose: 'selfie' }, [
      event.photoFileId,
    ]);
  }
  const isReviewed = fit.closes && (await reviewIfNeeded(ctx, fit.closes, event));
  return answerWith(ctx, event, event.offline || isReviewed ? null : withNewest(shifts, event));
}
