import fc from 'fast-check';
import {
  formatAge,
  formatDate,
  formatDateRange,
  formatDay,
  formatDays,
  formatInstant,
  formatMinutes,
  formatMoney,
  formatMonth,
  formatTime,
} from '../../utils/format';
import { hasAmbiguousComma, toDecimalText, toNumber } from '../../utils/numberText';

test.each([
  [formatDate, ['2027-01-04'], '4 Jan 2027'],
  [formatDate, [null], ''],
  [formatDay, ['2027-01-04'], 'Mon 4 Jan'],
  [formatMonth, ['2027-01'], 'January 2027'],
  [formatDateRange, ['2027-01-04', '2027-01-04'], '4 Jan 2027'],
  [formatDateRange, ['2027-01-04', '2027-01-06'], '4 – 6 Jan 2027'],
  [formatDateRange, ['2027-01-29', '2027-02-02'], '29 Jan – 2 Feb 2027'],
  [formatDateRange, ['2026-12-30', '2027-01-04'], '30 Dec 2026 – 4 Jan 2027'],
  [formatInstant, ['2027-01-04T20:00:00Z', 330], '5 Jan 2027, 01:30'],
  [formatTime, ['2027-01-04T20:00:00Z', 0], '20:00'],
  [formatAge, ['2027-01-01T00:00:00Z', Date.parse('2027-01-04T23:00:00Z')], '3 days'],
  [formatDays, [1], '1 day'],
  [formatDays, [1.5], '1.5 days'],
  [formatMinutes, [485], '8h 05m'],
  [formatMoney, ['-1234.500', 'KWD'], 'KWD -1,234.500'],
  [formatMoney, ['90071992547409.93', 'USD'], 'USD 90,071,992,547,409.93'],
])('%p of %j is %j', (format, args, expected) => {
  expect(format(...args)).toBe(expected);
});

test.each([
  ['12,5', '12.5'],
  [' 12. ', '12'],
  ['-,5', '-0.5'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1 234,50', '1234.50'],
  ['1 2', '1 2'],
  ['1,2,3', '1,2,3'],
])('typing %j gives %j', (typed, expected) => {
  expect(toDecimalText(typed)).toBe(expected);
});

test('an amount typed as it is shown reads back the same', () => {
  const amounts = fc.stringMatching(/^[1-9]\d{0,14}\.\d{1,3}$/);
  fc.assert(
    fc.property(amounts, (amount) => expect(toDecimalText(formatMoney(amount))).toBe(amount)),
    { seed: 1 },
  );
});

test('only a comma that could group thousands is ambiguous', () => {
  expect(['1,200', '0,200', '1,20', '1200,000'].filter(hasAmbiguousComma)).toEqual(['1,200']);
});

test('an empty or mistyped number never becomes zero', () => {
  expect(['', '0', '1.5', '0x10'].map((text) => toNumber(text))).toEqual([undefined, 0, 1.5, '0x10']);
});
