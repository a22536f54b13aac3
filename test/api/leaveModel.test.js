import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../core/common/dates.js';
import { balanceOf } from '../../core/leave/rules/balance.js';
import { ledgerOf } from '../../core/leave/rules/ledger.js';
import { createClient } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { NINE_TO_SIX } from '../../sample/terms.js';
import { earningsOf, isHolding, isInSpell, monthsServed, slotsOf, walkYears } from '../support/leaveModel.js';
import { describeOnEachDatabase } from '../support/suite.js';

const MADE_ON = '2025-06-02';
const YEARS = [2024, 2025, 2026, 2027, 2028];
const HOLIDAYS = ['2026-01-01', '2026-03-30', '2027-01-01'];

const quarters = (min, max) => fc.integer({ min: min * 4, max: max * 4 }).map((count) => count / 4);
const year = fc.constantFrom(2025, 2026, 2027);
const part = fc.constantFrom('full', 'full', 'am', 'pm');
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

// Requests crowd round the years' ends and the expiry date, where the rules meet.
const around = fc.constantFrom(
  '2025-12-29',
  '2026-03-29',
  '2026-08-12',
  '2026-12-29',
  '2027-03-29',
  '2027-08-12',
);
const steps = fc.array(
  fc.oneof(
    step('apply', 6, {
      around,
      offset: fc.integer({ min: -6, max: 6 }),
      more: fc.nat(5),
      startHalf: part,
      endHalf: part,
    }),
    step('decide', 4, { pick: fc.nat(), decision: fc.constantFrom('approved', 'approved', 'rejected') }),
    step('cancel', 3, { pick: fc.nat() }),
    step('adjust', 1, { year, days: quarters(-2, 2).filter(Boolean) }),
    step('typeCarry', 1, { year, days: quarters(0, 4) }),
  ),
  { minLength: 15, maxLength: 30 },
);

const types = fc.record({
  defaultDays: quarters(5, 14),
  carryCapDays: quarters(0, 10),
  carryExpiresOn: fc.constantFrom(null, '03-31', '08-12'),
  yearStartsOn: fc.constantFrom('01-01', '04-01', 'anniversary'),
  earning: fc.constantFrom('upfront', 'monthly', 'fixed'),
  serviceSteps: fc.subarray([
    { afterMonths: 3, days: 9 },
    { afterMonths: 14, days: 16.5 },
  ]),
  scaleByWorkdays: fc.boolean(),
  rounding: fc.constantFrom('half', 'whole', 'none'),
  waitMonths: fc.constantFrom(0, 0, 3),
});

const spellsFrom = (...dates) =>
  dates.flatMap((joinDate, index) => (index % 2 ? [] : { joinDate, endDate: dates[index + 1] ?? null }));

const people = fc.record({
  spells: fc.constantFrom(
    spellsFrom('2023-01-01'),
    spellsFrom('2025-08-14'),
    spellsFrom('2025-10-28', '2027-08-13'),
    spellsFrom('2024-03-28', '2025-12-30', '2026-01-28'),
  ),
  weeks: fc
    .tuple(
      ...['2025-09-01', '2026-04-01', '2027-01-02'].map((from) =>
        fc.option(
          fc.record({
            from: fc.constant(from),
            workdays: fc.subarray([1, 2, 3, 4, 5, 6], { minLength: 2 }),
            isNamed: fc.boolean(),
          }),
        ),
      ),
    )
    .map((weeks) => weeks.filter(Boolean)),
});

async function termsOf({ admin }, { from, workdays, isNamed }) {
  if (!isNamed) return { workdays };
  const days = [1, 2, 3, 4, 5, 6, 7].map((weekday) => (workdays.includes(weekday) ? NINE_TO_SIX : null));
  return { scheduleId: (await admin.post('/schedules', { name: `From ${from}`, days })).id };
}

/** A scene on the day `today`, whose employee has these spells and weeks. */
async function sceneOf(server, type, { spells: [first, second], weeks }, today) {
  const scene = await leaveScene(server, { type, now: `${MADE_ON}T01:00:00Z`, joinDate: first.joinDate });
  const { id, companyCode, email, password } = scene.employee;
  await server.setTime(`${today}T01:00:00Z`);
  await scene.admin.post('/holidays/batch', { holidays: HOLIDAYS.map((date) => ({ date, name: 'Closed' })) });
  for (const week of weeks) await scene.employ({ ...(await termsOf(scene, week)), effectiveFrom: week.from });
  await scene.employ({ endDate: first.endDate });
  if (!second) return scene;
  await scene.admin.post(`/employees/${id}/rehire`, { joinDate: second.joinDate });
  const { token } = await server.anonymous.post('/auth/sign-in', { companyCode, email, password });
  Object.assign(scene.employee, createClient(server.url, token));
  return scene;
}

/** Of two spells, the API shows a year of the last that has begun by its end. */
const shownYear = (walked, wanted) =>
  walked.findLast((each) => each.year === wanted && (each.isBegun || each.spell === 0));

function refusalOf({ type, spells, requests }, { startDate, endDate }, slots) {
  const spell = spells.find((each) => isInSpell(each, startDate) && isInSpell(each, endDate));
  if (!spell) return 'invalid';
  if (monthsServed(spell, startDate) < type.waitMonths) return 'not_yet_eligible';
  if (slots.length === 0) return 'no_working_days';
  const held = requests.filter(isHolding).flatMap((request) => request.slots);
  return slots.some((slot) => held.includes(slot)) ? 'overlapping_leave' : undefined;
}

/** Plays steps on the server and the model alike. Each asserts that the server accepts what the model does. */
function createPlayer(scene, given, today, outcomes) {
  const { admin, employee, own } = scene;
  const facts = { ...given, madeOn: MADE_ON, holidays: HOLIDAYS, years: YEARS };
  let model = { ...facts, earnings: earningsOf(facts), requests: [], typedCarry: {}, adjusted: {} };
  const keyOf = (asked) => `${shownYear(walkYears(model, today), asked.year).spell} ${asked.year}`;

  function settle(changes, { body }, earlierRefusal = undefined) {
    const next = { ...model, ...changes };
    const isShort = walkYears(next, today).some(({ short }) => short > 0);
    const expected = earlierRefusal ?? (isShort ? 'insufficient_balance' : undefined);
    assert.equal(body.error?.code, expected, body.error?.message);
    outcomes.add(expected ?? 'accepted');
    if (!expected) model = next;
  }

  const pickFrom = (statuses, pick) => {
    const candidates = model.requests.filter(({ status }) => statuses.includes(status));
    return candidates[pick % candidates.length];
  };
  const moved = (request, status) => ({
    requests: model.requests.map((other) => (other === request ? { ...other, status } : other)),
  });

  return {
    model: () => model,
    async apply({ around: date, offset, more, startHalf, endHalf }) {
      const startDate = addDays(date, offset);
      const period = {
        startDate,
        endDate: addDays(startDate, more),
        startHalf,
        endHalf: more ? endHalf : startHalf,
      };
      const slots = slotsOf(model, period);
      const answer = await scene.tryToApply(startDate, period.endDate, period);
      const request = { id: answer.body.id, startDate, slots, status: 'pending' };
      settle({ requests: [...model.requests, request] }, answer, refusalOf(model, period, slots));
    },
    async decide({ pick, decision }) {
      const request = pickFrom(['pending', 'cancel_pending'], pick);
      if (!request) return;
      const afterCancelling = { approved: 'cancelled', rejected: 'approved' };
      const status = request.status === 'pending' ? decision : afterCancelling[decision];
      settle(moved(request, status), { body: await scene.decide(request, decision) });
    },
    async cancel({ pick }) {
      const request = pickFrom(['pending', 'approved'], pick);
      if (!request) return;
      const isApproved = request.status === 'approved';
      const answer = await employee.try.post(`/leave/requests/${request.id}/cancel`);
      const tooLate = isApproved && request.startDate <= today ? 'conflict' : undefined;
      settle(moved(request, isApproved ? 'cancel_pending' : 'cancelled'), answer, tooLate);
    },
    async adjust(asked) {
      const body = { ...own, year: asked.year, days: asked.days, reason: 'Chance' };
      const adjusted = {
        ...model.adjusted,
        [keyOf(asked)]: (model.adjusted[keyOf(asked)] ?? 0) + asked.days,
      };
      settle({ adjusted }, await admin.try.post('/leave/adjustments', body));
    },
    async typeCarry(asked) {
      const body = {
        ...own,
        year: asked.year,
        entitledDays: null,
        carriedDays: asked.days,
        carriedFixed: true,
      };
      const typedCarry = { ...model.typedCarry, [keyOf(asked)]: asked.days };
      settle({ typedCarry }, await admin.try.put('/leave/entitlements', body));
    },
  };
}

async function assertAgrees({ employee, annual, balance, balanceOn }, model, today) {
  const walked = walkYears(model, today);
  for (const each of YEARS.slice(1)) {
    const { figures } = shownYear(walked, each);
    assertHas(await balance(each), { year: each, ...figures });
    const { lines } = await employee.get(`/leave/statement?leaveTypeId=${annual.id}&year=${each}`);
    assert.equal(lines.reduce((sum, { days }) => sum + Math.round(days * 100), 0) / 100, figures.available);
  }
  const onForm = ledgerOf(await employee.get('/leave/planner'));
  assert.deepEqual(balanceOf(onForm, onForm.types[0], { asOf: today }), await balanceOn(today));
  const held = (await employee.get('/leave/planner?from=2025-01-01')).ledger.requests
    .flatMap(({ dates }) => dates)
    .flatMap((day) => (day.part === 'full' ? ['am', 'pm'] : [day.part]).map((half) => `${day.date} ${half}`));
  assert.equal(new Set(held).size, held.length);
  assert.deepEqual(
    held.sort(),
    model.requests
      .filter(isHolding)
      .flatMap(({ slots }) => slots)
      .sort(),
  );
}

describeOnEachDatabase('leave against a day-by-day model', (server) => {
  it('agrees on every refusal, balance and statement, and never holds a slot twice', async () => {
    const todays = fc.constantFrom('2026-02-02', '2026-12-21', '2027-04-01');
    const outcomes = new Set();
    const play = fc.asyncProperty(types, people, todays, steps, async (type, person, today, played) => {
      const scene = await sceneOf(server, type, person, today);
      const player = createPlayer(scene, { type, ...person }, today, outcomes);
      for (const [index, next] of played.entries()) {
        await player[next.kind](next);
        if (index % 10 === 9 || next === played.at(-1)) await assertAgrees(scene, player.model(), today);
      }
    });
    await fc.assert(play, { seed: 2027, numRuns: 24, endOnFailure: true });
    for (const outcome of [
      'accepted',
      'insufficient_balance',
      'not_yet_eligible',
      'overlapping_leave',
      'invalid',
    ])
      assert.ok(outcomes.has(outcome), `No step was ${outcome}.`);
  });
});
