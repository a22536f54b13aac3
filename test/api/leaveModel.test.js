import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../core/common/dates.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { isHolding, slotsOf, walkYears } from '../support/leaveModel.js';
import { describeOnEachDatabase } from '../support/suite.js';

const YEARS = [2025, 2026, 2027];
const HOLIDAYS = ['2026-01-01', '2026-03-30', '2027-01-01'];

const quarters = (min, max) => fc.integer({ min: min * 4, max: max * 4 }).map((count) => count / 4);
const year = fc.constantFrom(...YEARS);
const part = fc.constantFrom('full', 'full', 'am', 'pm');
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

// Requests crowd round New Year and the expiry date, where the rules meet.
const around = fc.constantFrom('2025-12-29', '2026-03-29', '2026-12-29', '2027-03-29');
const steps = fc.array(
  fc.oneof(
    step('apply', 6, {
      around,
      offset: fc.integer({ min: -6, max: 6 }),
      more: fc.nat(7),
      startHalf: part,
      endHalf: part,
    }),
    step('decide', 4, { pick: fc.nat(), decision: fc.constantFrom('approved', 'approved', 'rejected') }),
    step('cancel', 3, { pick: fc.nat() }),
    step('close', 2, { year: fc.constantFrom(2025, 2026) }),
    step('adjust', 1, { year, days: quarters(-2, 2).filter(Boolean) }),
    step('typeCarry', 1, { year, days: quarters(0, 4) }),
  ),
  { minLength: 15, maxLength: 30 },
);

const types = fc.record({
  defaultDays: quarters(3, 8),
  carryCapDays: quarters(0, 10),
  carryExpiresOn: fc.constantFrom(null, '03-31'),
});

/** Plays steps on the server and the model alike. Each asserts that the server accepts what the model does. */
function createPlayer(scene, type, today) {
  const { admin, employee, own } = scene;
  let model = { type, years: YEARS, requests: [], closed: [], typedCarry: {}, adjusted: {} };

  function settle(changes, { body }, earlierRefusal = undefined) {
    const next = { ...model, ...changes };
    const isShort = Object.values(walkYears(next, today)).some(({ left }) => left < 0);
    const expected = earlierRefusal ?? (isShort ? 'insufficient_balance' : undefined);
    assert.equal(body.error?.code, expected);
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
      const slots = slotsOf(period, HOLIDAYS);
      const held = model.requests.filter(isHolding).flatMap((request) => request.slots);
      const clash = slots.some((slot) => held.includes(slot)) ? 'overlapping_leave' : undefined;
      const answer = await scene.tryToApply(startDate, period.endDate, period);
      const request = { id: answer.body.id, startDate, slots, status: 'pending' };
      settle(
        { requests: [...model.requests, request] },
        answer,
        slots.length === 0 ? 'no_working_days' : clash,
      );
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
    close: async (asked) =>
      settle({ closed: [...model.closed, asked.year] }, { body: await scene.closeYear(asked.year) }),
    async adjust(asked) {
      const body = { ...own, year: asked.year, days: asked.days, reason: 'Chance' };
      const adjusted = { ...model.adjusted, [asked.year]: (model.adjusted[asked.year] ?? 0) + asked.days };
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
      const typedCarry = { ...model.typedCarry, [asked.year]: asked.days };
      settle({ typedCarry }, await admin.try.put('/leave/entitlements', body));
    },
  };
}

async function assertAgrees({ employee, annual, balance }, model, today) {
  for (const [each, { left, ...figures }] of Object.entries(walkYears(model, today))) {
    assertHas(await balance(each), { ...figures, lasting: left });
    const { lines } = await employee.get(`/leave/statement?leaveTypeId=${annual.id}&year=${each}`);
    assert.equal(
      lines.reduce((sum, { days }) => sum + days, 0),
      figures.available,
    );
  }
  const held = (await employee.get('/leave/planner')).ledger.requests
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
    const play = fc.asyncProperty(types, todays, steps, async (type, today, played) => {
      const scene = await leaveScene(server, { type, now: `${today}T01:00:00Z` });
      await scene.admin.post('/holidays/batch', {
        holidays: HOLIDAYS.map((date) => ({ date, name: 'Closed' })),
      });
      const player = createPlayer(scene, type, today);
      for (const [index, next] of played.entries()) {
        await player[next.kind](next);
        if (index % 5 === 4 || next === played.at(-1)) await assertAgrees(scene, player.model(), today);
      }
    });
    await fc.assert(play, { seed: 2027, numRuns: 20, endOnFailure: true });
  });
});
