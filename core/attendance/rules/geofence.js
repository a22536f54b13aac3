import { isSiteOf } from '../../company/rules/sites.js';

const EARTH_RADIUS_M = 6_371_000;
const MOST_FORGIVEN_M = 50;
const WORST_ACCURACY_M = 200;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

export function distanceBetween(from, to) {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const chord = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  // Rounding can push opposite points of the globe just past 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(chord, 1)));
}

/** The direction in which to set off, in radians clockwise from north. */
export function bearingBetween(from, to) {
  const [start, end, across] = [from.lat, to.lat, to.lng - from.lng].map(radians);
  return Math.atan2(
    Math.sin(across) * Math.cos(end),
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across),
  );
}

/** Why a fix cannot be clocked with, or null. */
export function accuracyProblem(accuracyM) {
  if (typeof accuracyM !== 'number') return 'Your device did not say how accurate this position is.';
  if (accuracyM <= WORST_ACCURACY_M) return null;
  return `This position is accurate only to ${Math.ceil(accuracyM)} m, and clocking needs ${WORST_ACCURACY_M} m or better.`;
}

export const sitesOf = (employee, companySites) =>
  companySites.filter((site) => site.active && isSiteOf(employee, site));

const nearestOf = (candidates) =>
  candidates.reduce((nearest, next) => (next.distanceM < nearest.distanceM ? next : nearest));

/** `{inside, site, distanceM}`: the nearest site whose fence holds the fix or, outside them all, the nearest. */
export function placeAmong(sites, fix) {
  if (sites.length === 0) return { inside: false, site: null, distanceM: null };
  const forgiven = Math.min(fix.accuracyM, MOST_FORGIVEN_M);
  const measured = sites.map((site) => {
    const distanceM = distanceBetween(site, fix);
    return { inside: distanceM <= site.radiusM + forgiven, site, distanceM };
  });
  const matching = measured.filter(({ inside }) => inside);
  return nearestOf(matching.length > 0 ? matching : measured);
}

/** Whether a clock-in at this place needs a selfie. */
export const needsSelfie = (company, sites, place) =>
  company.selfieRequired || (place.inside ? [place.site] : sites).some((site) => site.selfieRequired);
