// The app's own dates, which only Hermes gets wrong: it applies today's UTC offset to past dates.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { formatDate, formatInstant, formatLongDate, formatMonth } from '../../app/utils/format.js';
import { fromPickerDate, toPickerDate } from '../../app/utils/pickerDates.js';
import { describeDate, eachDate } from '../../core/common/dates.js';

// Years in which one of the tested zones changed its offset or skipped a day, and an ordinary one.
const DAYS = [1969, 1970, 1981, 2011, 2016, 2027].flatMap((year) =>
  eachDate(`${year}-01-01`, `${year}-12-31`),
);

it('shows every date as itself', () => {
  DAYS.forEach((date) => assert.equal(formatDate(date), describeDate(date)));
  assert.equal(formatLongDate('1969-12-15'), 'Monday 15 December 1969');
  assert.equal(formatMonth('1982-01'), 'January 1982');
});

it('shows an instant at the offset that the server gave', () => {
  assert.equal(formatInstant('2001-01-10T07:00:00.000Z', 120), '10 Jan 2001, 09:00');
});

it('gives a picker in UTC each date, and reads back the one picked', () => {
  for (const date of DAYS) {
    assert.equal(toPickerDate('date', date).toISOString().slice(0, 10), date);
    assert.equal(fromPickerDate('date', new Date(`${date}T00:00:00Z`)), date);
  }
});

it('gives a picker in UTC each time, and reads back the one picked', () => {
  for (const time of ['00:00', '02:30', '09:00', '23:59']) {
    assert.equal(toPickerDate('time', time).toISOString().slice(11, 16), time);
    assert.equal(fromPickerDate('time', new Date(`2001-01-10T${time}:00Z`)), time);
  }
});
