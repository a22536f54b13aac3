import { toInstant } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { offsetMinutesAt } from '../runtime/zone.js';
import { insertRow } from '../database/rows.js';
import { holdFiles, requireOwnFile } from '../files/uses.js';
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
  const pair = await findPairOfShift(ctx, event.employeeId, pairs, event.inEventId ?? event.id);
  const answer = describeEvent(ctx, event, pair);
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

function newEvent(ctx, body, { at, tied, clockIn, now }, { inside, site, distanceM }) {
  const { caller, company } = ctx;
  const day = clockIn?.day ?? dateReader(ctx)(at);
  return {
    employeeId: caller.id,
    sortKey: sortKeyOf(day, at, tied),
    id: body.id,
    type: body.type,
    inEventId: clockIn?.id ?? null,
    day,
    at,
    // Fixed now, as the site is, so that a later change of settings does not rewrite the past.
    lateAfter: clockIn ? null : lateAfter(caller, company, day, offsetMinutesAt(company.timezone, at)),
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
  const review = reviewFor({ clockIn, clockOut }, dateReader(ctx), ctx.now);
  if (review) await sendForReview(ctx, employeeId, clockIn, review);
  return Boolean(review);
}

export async function recordEvent(ctx, body) {
  const employeeId = ctx.caller.id;
  const dateOf = dateReader(ctx);
  const claimed = (now) => (body.offline ? Math.min(Math.round(phoneTimeOf(body)), now) : now);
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

  const event = await insertRow(ctx, 'clockEvents', newEvent(ctx, body, fit, await judgePlace(ctx, body)));
  ctx.audit({ action: `clocked_${event.type}` });
  if (event.photoFileId) {
    await holdFiles(ctx, { itemId: `${employeeId}/${event.id}`, ownerId: employeeId, purpose: 'selfie' }, [
      event.photoFileId,
    ]);
  }
  const isReviewed = fit.clockIn && (await reviewIfNeeded(ctx, fit.clockIn, event));
  return answerWith(ctx, event, event.offline || isReviewed ? null : withNewest(shifts, event));
}
