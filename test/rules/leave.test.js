import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../core/common/dates.js';
import { assessRequest, effectOf } from '../../core/leave/rules/assessment.js';
import { balanceOf, withEntitlement } from '../../core/leave/rules/balance.js';
import { prorate, total } from '../../core/leave/rules/days.js';

const type = {
  id: 'annual',
  name: 'Annual',
  unlimited: false,
  defaultDays: 10,
  carryExpiresOn: '03-31',
  earlierTerms: [],
};
const ledger = withEntitlement({ entitlements: [], requests: [] }, type.id, 2027, { carriedDays: 5 });

it('adds days without drift', () => {
  assert.equal(total(0.1, 0.2), 0.3);
  const sumsExactly = (thousandths) =>
    total(...thousandths.map((count) => count / 1000)) ===
    thousandths.reduce((sum, count) => sum + count, 0) / 1000;
  fc.assert(fc.property(fc.array(fc.integer({ min: -1e6, max: 1e6 })), sumsExactly), { seed: 1 });
});

it('pro-rates to the nearest half day, and never above the full year', () => {
  assert.equal(prorate(14, '2027-07-01', 2027), 7);
  assert.equal(prorate(20, '2028-12-25', 2028), 0.5);
  assert.equal(prorate(7.25, '2027-01-01', 2027), 7.25);
  assert.equal(prorate(7.3, '2027-01-02', 2027), 7.3);
  const laterIsNoMore = (days, offset) =>
    prorate(days, addDays('2026-12-01', offset + 1), 2027) <=
    prorate(days, addDays('2026-12-01', offset), 2027);
  fc.assert(
    fc.property(
      fc.nat(160).map((count) => count / 4),
      fc.nat(420),
      laterIsNoMore,
    ),
    { seed: 1 },
  );
});

it("shows what remains on the request's own dates", () => {
  const remainingAfter = (startDate, endDate, today) => {
    const planner = { ledger, types: [type], workdays: [1, 2, 3, 4, 5], holidays: [] };
    return effectOf(ledger, type, assessRequest(planner, type, { startDate, endDate }).request, today)[0]
      .with;
  };
  assert.equal(remainingAfter('2027-03-01', '2027-03-03', '2027-02-01'), 12);
  assert.equal(remainingAfter('2027-06-07', '2027-06-09', '2027-02-01'), 7);
  assert.equal(remainingAfter('2027-06-01', '2027-06-16', '2027-02-01'), -2);
  assert.equal(remainingAfter('2027-03-01', '2027-03-03', '2027-06-01'), 10);
});

it('expires on 28 February in a year without a 29th', () => {
  assert.equal(balanceOf(ledger, { ...type, carryExpiresOn: '02-29' }, 2027).expiresOn, '2027-02-28');
});
