import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays, eachDate } from '../../core/common/dates.js';
import { assessRequest, effectOf } from '../../core/leave/rules/assessment.js';
import { balanceOf } from '../../core/leave/rules/balance.js';
import { roundDays, total, totalDays } from '../../core/leave/rules/days.js';
import { exampleLedger } from '../../core/leave/rules/example.js';
import { withEntitlement } from '../../core/leave/rules/ledger.js';
import { inferOpening, openingOf, periodBefore } from '../../core/leave/rules/openings.js';
import { editType, newType, periodOn } from '../../core/leave/rules/policy.js';
import {
  endOfMonths,
  monthsAfter,
  monthsBegunBefore,
  monthsServedBefore,
  monthsServedBy,
} from '../../core/leave/rules/service.js';
import { statementOf } from '../../core/leave/rules/statement.js';

const WEEK = [1, 2, 3, 4, 5];

const typeWith = (fields) =>
  newType({ id: 'annual', name: 'Annual', defaultDays: 10, ...fields }, '2023-06-01');

const ledgerWith = (type, person) =>
  exampleLedger(type, { joinDate: '2020-01-06', workdays: WEEK, companyWorkdays: WEEK, ...person });

it('adds days without drift', () => {
  assert.equal(total(0.1, 0.2), 0.3);
  const sumsExactly = (thousandths) =>
    total(...thousandths.map((count) => count / 1000)) ===
    thousandths.reduce((sum, count) => sum + count, 0) / 1000;
  fc.assert(fc.property(fc.array(fc.integer({ min: -1e6, max: 1e6 })), sumsExactly), { seed: 1 });
});

it('rounds a tie up', () => {
  assert.deepEqual(
    [roundDays(7.25, 'half'), roundDays(3.5, 'whole'), roundDays(1.005, 'none')],
    [7.5, 4, 1.01],
  );
});

it('counts months of service without a gap, from any join date', () => {
  for (const joinDate of eachDate('2024-01-01', '2024-12-31')) {
    for (let count = 1; count <= 14; count += 1) {
      const [from, to] = [monthsAfter(joinDate, count - 1), endOfMonths(joinDate, count)];
      assert.equal(addDays(to, 1), monthsAfter(joinDate, count));
      const counted = [monthsServedBefore, monthsServedBy, monthsBegunBefore].map((countOn) =>
        [from, addDays(from, 1), addDays(to, -1), to]
          .map((date) => countOn(joinDate, date) - count + 1)
          .join(''),
      );
      assert.deepEqual(counted, ['0000', '0001', '0111'], `${joinDate}, month ${count}`);
    }
  }
});

it("shows what remains on the request's own dates", () => {
  const type = typeWith({ carryCapDays: 5, carryExpiresOn: '03-31' });
  const ledger = ledgerWith(type);
  const remainingAfter = (startDate, endDate, today) =>
    effectOf(ledger, assessRequest(ledger, type, { startDate, endDate }).request, today)[0].with;
  assert.equal(remainingAfter('2027-03-01', '2027-03-03', '2027-02-01'), 12);
  assert.equal(remainingAfter('2027-06-07', '2027-06-09', '2027-02-01'), 7);
  assert.equal(remainingAfter('2027-06-01', '2027-06-16', '2027-02-01'), -2);
  assert.equal(remainingAfter('2027-03-01', '2027-03-03', '2027-06-01'), 10);
});

it('expires carried days on the first such date of their year, or on 28 February without a 29th', () => {
  const expiryOf = (fields) => {
    const type = typeWith({ carryCapDays: 5, ...fields });
    return balanceOf(ledgerWith(type), type, { year: 2027, asOf: '2027-01-01' }).expiresOn;
  };
  assert.equal(expiryOf({ carryExpiresOn: '02-29' }), '2027-02-28');
  assert.equal(expiryOf({ carryExpiresOn: '02-29', yearStartsOn: '10-01' }), '2028-02-29');
});

const date = fc.constantFrom(...eachDate('2023-06-01', '2028-06-01'));
const policy = fc.record({
  defaultDays: fc.nat(40).map((count) => count / 4),
  earning: fc.constantFrom('upfront', 'upfront', 'monthly', 'monthly', 'fixed', 'per_event'),
  yearStartsOn: fc.constantFrom('01-01', '04-01', 'anniversary'),
  rounding: fc.constantFrom('half', 'whole', 'none'),
  carryCapDays: fc.constantFrom(null, 3, 30),
  carryExpiresOn: fc.constantFrom(null, '06-30'),
  serviceSteps: fc.constantFrom([], [{ afterMonths: 14, days: 12.3 }]),
});

const toRequest = (day, id) => ({
  id,
  leaveTypeId: 'annual',
  status: id % 3 ? 'approved' : 'pending',
  startDate: day,
  endDate: day,
  dates: [{ date: day, part: 'full' }],
});

const toCredit = (workedOn, index) => ({
  id: index + 1,
  leaveTypeId: 'annual',
  workedOn,
  expiresOn: addDays(workedOn, 200),
  days: 1.5,
});

const ledgers = fc
  .record({
    type: policy.map(typeWith),
    joinDate: fc.constantFrom('2020-02-29', '2023-01-31', '2025-05-14'),
    workdays: fc.subarray(WEEK, { minLength: 1 }),
    taken: fc.uniqueArray(date, { maxLength: 40, size: 'max' }),
    worked: fc.uniqueArray(date, { maxLength: 3 }),
    startedOn: date,
    takenBefore: fc.integer({ min: -3, max: 3 }),
  })
  .map(({ type, taken, worked, startedOn: on, takenBefore: days, ...person }) => {
    const ledger = {
      ...ledgerWith(type, person),
      requests: taken.map(toRequest),
      credits: worked.map(toCredit),
    };
    return withEntitlement(ledger, periodOn(ledger, type, on), {
      takenBefore: { on, date: on, days, daysLeft: 1 },
    });
  });

const RUNS = { seed: 19, numRuns: 600 };

it('makes statements whose lines add up to the balance', () => {
  const addsUp = (ledger, asOf) => {
    const { lines, available } = statementOf(ledger, ledger.types[0], { asOf });
    assert.equal(totalDays(lines), available);
  };
  fc.assert(fc.property(ledgers, date, addsUp), RUNS);
});

it('infers from last year alone only what the whole history gives', () => {
  const outcomes = new Set();
  const agrees = (whole, asOf) => {
    const period = periodOn(whole, whole.types[0], asOf);
    const before = periodBefore(whole, period);
    const recent = {
      ...whole,
      requests: whole.requests.filter(({ endDate }) => endDate >= before.from),
      credits: whole.credits.filter(({ expiresOn }) => expiresOn >= before.from),
    };
    const inferred = inferOpening(recent, period, before);
    outcomes.add(inferred && inferred.days > 0);
    if (inferred) assert.deepEqual(inferred, openingOf(whole, period));
  };
  fc.assert(fc.property(ledgers, date, agrees), RUNS);
  assert.equal(outcomes.size, 3);
});

it('changes no year that has ended when a policy is edited, and leaves no date out of a year', () => {
  const keepsThePast = (ledger, changes, today) => {
    const [type] = ledger.types;
    const ended = periodBefore(ledger, periodOn(ledger, type, today));
    fc.pre(ended.to >= type.madeOn);
    const edited = editType(type, changes, today);
    const after = { ...ledger, types: [edited] };
    const when = (year) => ({ year, asOf: today });
    const [last, next, later] = [0, 1, 2].map((more) => balanceOf(after, edited, when(ended.year + more)));
    assert.deepEqual(last, balanceOf(ledger, type, when(ended.year)));
    assert.deepEqual([next.from, later.from], [addDays(last.to, 1), addDays(next.to, 1)]);
  };
  fc.assert(fc.property(ledgers, policy, date, keepsThePast), RUNS);
});
