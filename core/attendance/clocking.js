import { toInstant } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { localDate, offsetMinutesAt } from '../runtime/zone.js';
import { workOn } from '../company/rules/calendar.js';
import { insertRow } from '../database/rows.js';
import { holdFiles, requireOwnFile } from '../files/uses.js';
import { readCalendar, readTimezone } from '../people/calendars.js';
import { sendForReview } from './corrections.js';
import { describeClock, describeEvent } from './descriptions.js';
import { readClock } from './history.js';
import { listOwnSites } from './ownSites.js';
import { dateReader, findEvent, findPairOfShift, pairUp, readShifts, sortKeyOf } from './records.js';
import { accuracyProblem, needsSelfie, placeAmong } from './rules/geofence.js';
import { lateAfter } from './rules/pairs.js';
import { reviewFor } from './rules/review.js';
import { fitIntoSequence, phoneTimeOf, recordingTime, SEQUENCE_PROBLEMS } from './rules/sequence.js';
import { withNewest } from './rules/shifts.js';

/** The event, with the caller's `clock` after it, so that the app need ask nothing more. */
async function answerWith(ctx, event, knownShifts) {
  const shifts = knownShifts ?? (await readShifts(ctx, event.employeeId, event.day));
  const pairs = pairUp(ctx, shifts);
  const pair = await findPairOfShift(ctx, ctx.caller, pairs, event.inEventId ?? event.id);
  const answer = describeEvent(event, pair);
  answer.clock = event.day === ctx.today ? describeClock(ctx, shifts, pairs) : await readClock(ctx);
  return answer;
}

async function judgePlace(ctx, body) {
  const sites = await listOwnSites(ctx);
  const place = placeAmong(sites, body);
  if (body.photoFileId) await requireOwnFile(ctx, body.photoFileId, 'photoFileId', { photoOnly: true });
  else if (body.type === 'in' && needsSelfie(ctx.company, sites, place)) {
    throw invalid({ photoFileId: 'Take a selfie to clock in here.' }, 'selfie_required');
  }
  return place;
}

/** These are fixed now, as the site is, so that a later change of settings does not rewrite the past. */
async function clockOf(ctx, { at, clockIn, lastDay }, timezone) {
  if (clockIn) return { day: clockIn.day, timezone: clockIn.timezone, lateAfter: null };
  // After a move to the west the date goes back, but events are kept in the order of their days.
  const day = [localDate(timezone, at), lastDay ?? ''].sort().at(-1);
  const work = workOn(await readCalendar(ctx, ctx.caller, day, day), day);
  return {
    day,
    timezone,
    lateAfter: lateAfter(work, ctx.company.graceMinutes, offsetMinutesAt(timezone, at)),
  };
}

function newEvent(ctx, body, { at, tied, clockIn, now }, clock, { inside, site, distanceM }) {
  return {
    employeeId: ctx.caller.id,
    sortKey: sortKeyOf(clock.day, at, tied),
    id: body.id,
    type: body.type,
    inEventId: clockIn?.id ?? null,
    ...clock,
    at,
    serverTime: toInstant(now),
    deviceTime: toInstant(Date.parse(body.deviceTime)),
    clockOffsetMs: Math.round(body.clockOffsetMs ?? 0),
    lat: body.lat,
    lng: body.lng,
    accuracyM: body.accuracyM,
    siteId: inside ? site.id : null,
    siteName: site?.name ?? null,
    distanceM: site && Math.round(distanceM),
    photoFileId: body.photoFileId ?? null,
    offline: Boolean(body.offline),
    mocked: Boolean(body.mocked),
  };
}

/** Answers whether the pair that this event closes was sent to the manager. */
async function reviewIfNeeded(ctx, paired, clockOut) {
  const { employeeId } = clockOut;
  // Only an offline pair needs the phone's own times, which pairing does not read.
  const clockIn = paired.offline ? await findEvent(ctx, { employeeId, id: paired.id }) : paired;
  const review = reviewFor({ clockIn, clockOut }, dateReader(clockIn.timezone), ctx.now);
  if (review) await sendForReview(ctx, employeeId, clockIn, review);
  return Boolean(review);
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

  const poorAccuracy = accuracyProblem(body.accuracyM);
  if (poorAccuracy) throw invalid({ accuracyM: poorAccuracy }, 'poor_accuracy');

  const now = recordingTime(shifts, ctx.now);
  const fit = { ...fitIntoSequence(shifts, { type: body.type, at: claimed(now) }, dateOf), now };
  if (fit.problem) throw invalid({ type: SEQUENCE_PROBLEMS[fit.problem] }, fit.problem);

  const [clock, place] = [await clockOf(ctx, fit, timezone), await judgePlace(ctx, body)];
  const event = await insertRow(ctx, 'clockEvents', newEvent(ctx, body, fit, clock, place));
  ctx.audit({ action: `clocked_${event.type}` });
  if (event.photoFileId) {
    await holdFiles(ctx, { itemId: `${employeeId}/${event.id}`, ownerId: employeeId, purpose: 'selfie' }, [
      event.photoFileId,
    ]);
  }
  const isReviewed = fit.clockIn && (await reviewIfNeeded(ctx, fit.clockIn, event));
  return answerWith(ctx, event, event.offline || isReviewed ? null : withNewest(shifts, event));
}
