import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { describeDifferences, moveToVersion } from '../../core/claims/rules/versions.js';
import { CURRENCIES } from '../../core/common/currencies.js';
import { LIMITS } from '../../core/common/limits.js';
import {
  findAmountProblem,
  fromMinor,
  MAX_MINOR_UNITS,
  multiplyToMinor,
  sumMinor,
  toMinor,
} from '../../core/common/money.js';
import { PROJECT } from '../../sample/claims.js';

const SEEDED = { seed: 4, numRuns: 500 };
const minorUnits = fc.integer({ min: 1, max: MAX_MINOR_UNITS });

describe('money', () => {
  it('reads back every amount that it writes', () => {
    const property = fc.property(minorUnits, fc.constantFrom('JPY', 'USD', 'KWD'), (minor, currency) => {
      const text = fromMinor(minor, currency);
      assert.equal(findAmountProblem(text, currency), undefined);
      assert.equal(toMinor(text, currency), minor);
    });
    fc.assert(property, SEEDED);
  });

  it('rounds a product to the nearest unit, and a half up', () => {
    const property = fc.property(minorUnits, fc.integer({ min: 1, max: 9999 }), (cents, thousandths) => {
      const rounded = multiplyToMinor(fromMinor(cents, 'USD'), fromMinor(thousandths, 'KWD'), 'USD');
      const excess = BigInt(rounded) * 1000n - BigInt(cents) * BigInt(thousandths);
      assert.ok(excess > -500n && excess <= 500n);
    });
    fc.assert(property, SEEDED);
    assert.deepEqual(
      ['1.005', '1.00499', '2.675'].map((rate) => multiplyToMinor('1', rate, 'USD')),
      [101, 100, 268],
    );
  });

  it("keeps a full claim's total a safe number, and any sum exact", () => {
    assert.ok(Number.isSafeInteger(MAX_MINOR_UNITS * LIMITS.claimItems));
    assert.equal(fromMinor(sumMinor(Array(10_001).fill(MAX_MINOR_UNITS)), 'USD'), '1000099999999899.99');
  });

  it('offers the currencies that people pay in', () => {
    const offered = (code) => CURRENCIES.some((currency) => currency.code === code);
    assert.deepEqual(['XCG', 'XOF', 'CHF', 'XXX', 'XTS', 'XAU', 'USN'].filter(offered), [
      'XCG',
      'XOF',
      'CHF',
    ]);
  });

  it('counts no zeros at the end as decimals', () => {
    assert.deepEqual([toMinor('1200.00', 'JPY'), findAmountProblem('1200.00', 'JPY')], [1200, undefined]);
  });
});

describe('moving a draft to another version', () => {
  const version = (settings) => ({
    name: 'Travel',
    active: true,
    fields: [],
    unitName: null,
    unitRate: null,
    ...settings,
  });
  const field = (key, type) => ({ key, label: key.toUpperCase(), type, required: false });

  it('keeps each value that still fits, and names the rest', () => {
    const from = version({
      fields: [
        PROJECT,
        field('a', 'text'),
        field('b', 'text'),
        field('c', 'text'),
        field('constructor', 'text'),
      ],
    });
    const to = version({
      fields: [{ ...PROJECT, options: ['Borealis'] }, field('a', 'number'), field('b', 'date')],
    });
    const items = [{ amount: '5' }];
    assert.deepEqual(
      moveToVersion({ values: { project: 'Apollo', a: '12', b: 'soon', c: 'x' }, items }, from, to, 'USD'),
      { values: { a: '12' }, items, lost: ['Project', 'B', 'C'] },
    );
  });

  it('keeps a quantity only while its unit stays', () => {
    const perKm = version({ unitName: 'km', unitRate: '0.5' });
    const move = (to) => {
      const {
        items: [{ amount, quantity }],
        lost,
      } = moveToVersion({ values: {}, items: [{ quantity: '10' }] }, perKm, version(to), 'USD');
      return [amount, quantity, lost];
    };
    assert.deepEqual(move({ unitName: 'km', unitRate: '0.6' }), [null, '10', []]);
    assert.deepEqual(move({ unitName: 'KM', unitRate: '0.5' }), [null, '10', []]);
    assert.deepEqual(move({ unitName: 'mile', unitRate: '0.8' }), [null, null, ['Item amounts']]);
    assert.deepEqual(move({}), ['5.00', null, []]);
  });

  it('keeps the fields of items, and tax at a rate that is no longer offered', () => {
    const [a, b] = ['a', 'b'].map((key) => ({ ...field(key, 'text'), perItem: true }));
    const items = [{ amount: '109', taxRate: '9', values: { a: 'x', b: 'y' } }];
    const [from, to] = [version({ fields: [a, b], taxRates: ['9'] }), version({ fields: [a] })];
    assert.deepEqual(moveToVersion({ values: {}, items }, from, to, 'USD'), {
      values: {},
      items: [{ amount: '109', taxRate: null, taxAmount: '9.00', values: { a: 'x' } }],
      lost: ['B'],
    });
  });

  it('says what differs', () => {
    const before = version({ fields: [field('a', 'text'), PROJECT, field('gone', 'date')] });
    const after = version({
      active: false,
      fields: [
        { ...PROJECT, options: ['Borealis', 'Cygnus'] },
        { ...field('a', 'number'), required: true },
      ],
    });
    assert.deepEqual(describeDifferences(before, before, 'USD'), []);
    assert.deepEqual(describeDifferences(before, after, 'USD'), [
      'Retired',
      'Added “Cygnus” to the options of “Project”',
      'Removed “Apollo” from the options of “Project”',
      'Changed “A” from text to number',
      'Made “A” required',
      'Removed the field “GONE”',
      'Reordered the fields',
    ]);
  });
});
