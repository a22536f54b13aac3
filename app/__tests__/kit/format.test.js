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
  [formatMinutes, [1_582_050], '26,367h 30m'],
  [formatMoney, ['-1234.500', 'KWD'], 'KWD -1,234.500'],
  [formatMoney, ['90071992547409.93', 'USD'], 'USD 90,071,992,547,409.93'],
])('%p of %j is %j', (format, args, expected) => {
  expect(format(...args)).toBe(expected);
});
