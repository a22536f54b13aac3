// Plays random shifts, reviews and corrections against a model that holds each minute by itself.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, MINUTE_MS, toInstant } from '../../core/common/dates.js';
import { assignSchedule, createWorkplace, hoursOf } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { exportedHours } from '../support/hours.js';
import { describeOnEachDatabase } from '../support/suite.js';

const ZONE = 'Europe/Berlin';
// The clocks change on the Sunday of each of these weeks.
const MONDAYS = ['2027-03-22', '2027-10-25'];

/** `dayStarts` is the time before which work is the previous day's. */
const SCHEDULES = [
  { shift: { start: '09:00', end: '18:00', breakMinutes: 60 }, dayStarts: '00:00' },
  { shift: { start: '22:00', end: '07:00', breakMinutes: 45 }, dayStarts: '07:00' },
  { shift: { start: '22:00', breakMinutes: 0 }, dayStarts: '12:00' },
];

const between = (min, max) => fc.integer({ min, max });
const decision = fc.constantFrom('approved', 'rejected', null);

const stint = fc.record({
  rest: fc.oneof(between(10, 70), between(70, 900)),
  length: fc.oneof(between(10, 400), between(400, 900)),
  clocking: fc.constantFrom('online', 'online', 'online', 'offline', 'offline out', 'forgotten'),
  review: decision,
  correction: fc.option(
    fc.record({
      kind: fc.constantFrom('both', 'start', 'end', 'void'),
      startBy: between(-200, 4),
      endBy: between(-4, 200),
      cutBy: fc.constantFrom(0, 0.5),
      isByManager: fc.boolean(),
      outcome: decision,
    }),
    { freq: 2 },
  ),
});

const wallClock = new Intl.DateTimeFormat('sv', { timeZone: ZONE, dateStyle: 'short', timeStyle: 'short' });
const instantOf = (minute) => toInstant(minute * MINUTE_MS);
const minutesFrom = (first, end) => Array.from({ length: end - first }, (_, index) => first + index);

function dayOf(minute, { dayStarts }) {
  const [date, time] = wallClock.format(minute * MINUTE_MS).split(' ');
  return time < dayStarts ? addDays(date, -1) : date;
}

function paidOf(minutes, { shift }) {
  const worked = new Set(minutes);
  assert.equal(worked.size, minutes.length);
  if (worked.size <= 360) return worked.size;
  const away = minutesFrom(Math.min(...worked), Math.max(...worked)).filter((minute) => !worked.has(minute));
  return Math.max(360, worked.size - Math.max(0, shift.breakMinutes - away.length));
}

// A shift of the model has the minutes that `count`, those `inReview` and those `asked` for. The last two may be null.
const waitingOf = ({ asked, inReview }) => asked ?? inReview;
const shownOf = (shift) => waitingOf(shift) ?? shift.count;

function expectedOn(date, shifts, schedule) {
  const ofDay = shifts.filter(
    (shift) => shownOf(shift).length > 0 && dayOf(shownOf(shift)[0], schedule) === date,
  );
  const settled = paidOf(ofDay.filter((shift) => !waitingOf(shift)).flatMap(shownOf), schedule);
  return [settled, paidOf(ofDay.flatMap(shownOf), schedule) - settled];
}

async function playShift({ employee, manager, clock }, first, { length, clocking, review }) {
  const end = first + length;
  const punch = (type, minute, isOffline) =>
    clock(type, instantOf(isOffline ? end + 5 : minute), {
      offline: isOffline,
      deviceTime: instantOf(minute),
    });
  const { id } = await punch('in', first, clocking === 'offline');
  const shift = { id, first, end, count: [], inReview: null, asked: null, isOpen: clocking === 'forgotten' };
  if (shift.isOpen) return shift;
  await punch('out', end, clocking !== 'online');

  const minutes = minutesFrom(first, end);
  if (clocking === 'online' && length <= 720) return { ...shift, count: minutes };
  if (!review) return { ...shift, inReview: minutes };
  await decideItem(manager, (await employee.get('/time-corrections')).items[0].id, review, 'Checked');
  return { ...shift, count: review === 'approved' ? minutes : [] };
}

/** Returns the shift as it is afterwards. */
async function playCorrection({ employee, manager }, shift, others, correction) {
  const { startBy, endBy, cutBy, isByManager } = correction;
  const kind = shift.isOpen && correction.kind === 'start' ? 'both' : correction.kind;
  const [movesStart, movesEnd] = ['start', 'end'].map((one) => kind === one || kind === 'both');
  const first = shift.first + (movesStart ? startBy : 0);
  const end = movesEnd ? shift.end + endBy - Math.floor((shift.end - shift.first - 9) * cutBy) : shift.end;
  const attempt = (isByManager ? manager : employee).try.post('/time-corrections', {
    employeeId: employee.id,
    inEventId: shift.id,
    reason: 'Mended',
    void: kind === 'void',
    ...(movesStart && { inAt: instantOf(first) }),
    ...(movesEnd && { outAt: instantOf(end) }),
  });
  const holds = (other) =>
    shownOf(other).length === 0
      ? []
      : [...shownOf(other), ...(other.isOpen ? [] : minutesFrom(other.first, other.end))];
  if (kind !== 'void' && others.flatMap(holds).some((minute) => minute >= first && minute < end)) {
    await assertRefused(attempt, 422, { code: 'overlapping_shift' });
    return shift;
  }

  const { status, body } = await attempt;
  assert.equal(status, 201, JSON.stringify(body));
  const outcome = isByManager ? 'approved' : correction.outcome;
  if (outcome && !isByManager) await decideItem(manager, body.id, outcome, 'Checked');
  const minutes = minutesFrom(first, end);
  if (outcome === 'rejected') return shift;
  if (!outcome) return { ...shift, asked: kind === 'void' ? shownOf(shift) : minutes };
  return { ...shift, first, end, isOpen: false, inReview: null, count: kind === 'void' ? [] : minutes };
}

describeOnEachDatabase('hours against a minute-by-minute model', (server) => {
  async function agrees(monday, schedule, stints) {
    const workplace = await createWorkplace(server, { timezone: ZONE });
    const { manager, days, setTime } = workplace;
    await assignSchedule(workplace, Array(7).fill(schedule.shift));

    const shifts = [];
    let minute = Date.parse(`${addDays(monday, 4)}T16:00Z`) / MINUTE_MS;
    for (const one of stints) {
      shifts.push(await playShift(workplace, minute + one.rest, one));
      minute += one.rest + (one.clocking === 'forgotten' ? 30 * 60 : one.length);
    }
    await setTime(instantOf(minute + 300));
    for (const [index, { correction }] of stints.entries()) {
      const others = shifts.filter((_, other) => other !== index);
      if (correction) shifts[index] = await playCorrection(workplace, shifts[index], others, correction);
    }

    const sheet = (await Promise.all([0, 7, 14].map((offset) => days(addDays(monday, offset))))).flat();
    const rows = await exportedHours(manager, `from=${monday}&to=${sheet.at(-1).date}&by=day`);
    for (const day of sheet) {
      assert.deepEqual(hoursOf(day), expectedOn(day.date, shifts, schedule), day.date);
      if (day.pairs.length === 0) continue;
      const [inTeam] = (await manager.get(`/attendance/team?date=${day.date}`)).items;
      assert.deepEqual({ ...inTeam, ...day }, { ...inTeam, closed: false });
      const row = rows.find(({ Date: date }) => date === day.date);
      assert.deepEqual(
        ['Settled', 'Unsettled', 'Break', 'Late'].map((name) => Number(row[`${name} minutes`])),
        [...hoursOf(day), day.breakMinutes, day.lateMinutes],
      );
    }
  }

  test("the timesheet, the team's day and the export hold what was clocked online or approved, once", () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...MONDAYS),
        fc.constantFrom(...SCHEDULES),
        fc.array(stint, { minLength: 5, maxLength: 9 }),
        agrees,
      ),
      { seed: 21, numRuns: 30, unbiased: true, endOnFailure: true },
    ));
});
