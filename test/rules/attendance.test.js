import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceBetween, needsSelfie, placeAmong } from '../../core/attendance/rules/geofence.js';
import { toPairs, totalOf } from '../../core/attendance/rules/pairs.js';
import { toShifts } from '../../core/attendance/rules/shifts.js';
import { dateAtOffset, MINUTE_MS, toInstant } from '../../core/common/dates.js';
import { fixNear, HEAD_OFFICE } from '../../sample/attendance.js';

const SEEDED = { seed: 5, numRuns: 300 };

test('a 100 m fence forgives the accuracy, up to 50 m', () => {
  const isInside = (metres, accuracyM) =>
    placeAmong([HEAD_OFFICE], fixNear(HEAD_OFFICE, metres, accuracyM)).inside;
  assert.deepEqual([isInside(145, 80), isInside(155, 80)], [true, false]);
  assert.deepEqual([isInside(109, 10), isInside(111, 10)], [true, false]);
});

test('a fence reaches over the date line', () => {
  const site = { lat: 0, lng: 179.9999, radiusM: 100 };
  const place = placeAmong([site], { lat: 0, lng: -179.9999, accuracyM: 5 });
  assert.deepEqual([place.inside, Math.round(place.distanceM)], [true, 22]);
});

test('distances agree with the straight line through the globe', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const inSpace = (place) => {
    const [lat, lng] = [place.lat, place.lng].map((angle) => (angle * Math.PI) / 180);
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  };
  const agrees = (from, to) => {
    const straight = Math.hypot(...inSpace(from).map((value, axis) => value - inSpace(to)[axis]));
    return Math.abs(2 * Math.sin(distanceBetween(from, to) / 6_371_000 / 2) - straight) < 1e-9;
  };
  fc.assert(fc.property(point, point, agrees), SEEDED);
});

test('the nearest matching site wins, even where a nearer one does not match', () => {
  const site = (name, metres, radiusM) => ({ name, ...fixNear(HEAD_OFFICE, metres), radiusM });
  const sites = [site('Campus', 400, 1000), site('Kiosk', 60, 10), site('Yard', 200, 300)];
  assert.equal(placeAmong(sites, fixNear(HEAD_OFFICE, 0)).site.name, 'Yard');
  assert.deepEqual(placeAmong([], fixNear(HEAD_OFFICE, 0)), { inside: false, site: null, distanceM: null });
});

test('a selfie is needed by the company, the matched site, or any site when outside', () => {
  const [relaxed, strict] = [{ selfieRequired: false }, { selfieRequired: true }];
  const sites = [relaxed, strict];
  assert.equal(needsSelfie(relaxed, sites, { inside: true, site: relaxed }), false);
  assert.equal(needsSelfie(relaxed, sites, { inside: true, site: strict }), true);
  assert.equal(needsSelfie(relaxed, sites, { inside: false, site: relaxed }), true);
  assert.equal(needsSelfie(relaxed, [relaxed], { inside: false, site: relaxed }), false);
  assert.equal(needsSelfie(strict, [], { inside: false, site: null }), true);
});

test('however shifts overlap, each minute counts once, as settled if any settled shift holds it', () => {
  const start = Date.parse('2027-03-01T00:00Z');
  const dateOf = (ms) => dateAtOffset(ms, 0);
  const shift = fc.record({
    kind: fc.constantFrom('clocked', 'approved', 'pending', 'rejected'),
    first: fc.nat(3000),
    length: fc.integer({ min: 1, max: 900 }),
    second: fc.nat(59),
  });
  const countsOnce = (shifts) => {
    const records = { events: [], corrections: [] };
    shifts.forEach(({ kind, first, length, second }, index) => {
      const [from, to] = [first, first + length].map((minute) => start + minute * MINUTE_MS + second * 1000);
      const [id, day, inAt, outAt] = [`shift ${index}`, dateOf(from), toInstant(from), toInstant(to)];
      if (kind === 'clocked') {
        records.events.push({ id, type: 'in', day, at: from, serverTime: inAt, lateAfter: null });
        records.events.push({ inEventId: id, type: 'out', day, at: to, serverTime: outAt });
      } else records.corrections.push({ shiftId: id, status: kind, day, inAt, outAt });
    });
    const minutesOf = (...kinds) =>
      new Set(
        shifts
          .filter(({ kind }) => kinds.includes(kind))
          .flatMap(({ first, length }) => Array.from({ length }, (_, index) => first + index)),
      ).size;
    const pairs = toPairs(toShifts(records), { now: Date.parse('2027-04-01'), dateOf });
    const settled = minutesOf('clocked', 'approved');
    assert.equal(totalOf(pairs, 'minutes'), settled);
    assert.equal(totalOf(pairs, 'proposedMinutes'), minutesOf('clocked', 'approved', 'pending') - settled);
  };
  fc.assert(fc.property(fc.array(shift, { maxLength: 8 }), countsOnce), SEEDED);
});
