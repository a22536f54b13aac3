import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { addDays, eachDate, monthOf } from '../../core/common/dates.js';
import { ownHolidays, workOn } from '../../core/company/rules/calendar.js';
import { changeMonth, rosteredShift } from '../../core/company/rules/roster.js';
import { toShift } from '../../core/company/rules/shifts.js';
import { readShift } from '../../core/company/rules/shiftText.js';
import { changeEachTerm, changeTerms, termsOn } from '../../core/company/rules/terms.js';
import { withDatedTerms } from '../../core/people/rules.js';

const FIRST = '2027-03-01';
const DATES = eachDate(FIRST, addDays(FIRST, 44));
const RUNS = { seed: 18, numRuns: 200 };

const date = fc.constantFrom(...DATES);
const time = fc.constantFrom('06:00', '09:00', '14:00', '22:00');
const timezone = fc.constantFrom('Asia/Singapore', 'Europe/London', 'America/Lima');
const workdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const shift = fc.option(fc.record({ start: time, leaveDays: fc.constantFrom(1, 0.5) }).map(toShift));
const pattern = fc.record({
  days: fc.array(shift, { minLength: 1, maxLength: 10 }),
  startsOn: date,
  worksHolidays: fc.boolean(),
});
const ownFields = fc.oneof(
  fc.record({ regionId: fc.constantFrom('north', 'south', null) }),
  fc.record({ departmentId: fc.constantFrom('sales', null) }),
  fc.record({ scheduleId: fc.constantFrom('cycle', null) }),
  fc.record({ workdays: fc.option(workdays) }),
  fc.record({ workStart: fc.option(time) }),
);
const change = fc.tuple(
  date,
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ own: ownFields }) },
    fc.record({ company: fc.record({ timezone, workdays, workStart: time }, { requiredKeys: [] }) }),
    fc.record({ north: fc.record({ timezone }) }),
    fc.record({ cycle: pattern }),
  ),
);

const HOLIDAYS = [
  { date: '2027-03-10', name: 'North day', regionIds: ['north'], part: null },
  { date: '2027-03-26', name: 'Eve', regionIds: [], part: 'pm' },
  { date: '2027-04-05', name: 'South day', regionIds: ['south'], part: 'am' },
];

const START = {
  spells: [{ joinDate: null, endDate: null }],
  terms: [],
  company: [{ from: null, timezone: 'Asia/Singapore', workdays: [1, 2, 3, 4, 5], workStart: '09:00' }],
  regions: {
    north: [{ from: null, timezone: 'Europe/Oslo' }],
    south: [{ from: null, timezone: 'Asia/Jakarta' }],
  },
  schedules: { cycle: [{ from: null, days: [toShift({ start: '07:00' }), null], startsOn: FIRST }] },
  holidays: ownHolidays(HOLIDAYS, []),
  roster: {},
};

function applyChange(calendar, from, { own, company, north, cycle }) {
  const { regions, schedules } = calendar;
  if (company) return { ...calendar, company: changeEachTerm(calendar.company, company, from) };
  if (north) return { ...calendar, regions: { ...regions, north: changeTerms(regions.north, north, from) } };
  if (cycle) return { ...calendar, schedules: { cycle: changeTerms(schedules.cycle, cycle, from) } };
  const { terms = calendar.terms } = withDatedTerms(calendar, own, from, FIRST);
  return { ...calendar, terms, holidays: ownHolidays(HOLIDAYS, terms) };
}

describe('dated terms', () => {
  it("move nothing before a change's date, and hold from it", () => {
    let moved = 0;
    const holds = fc.property(fc.array(change, { minLength: 1, maxLength: 12 }), (changes) => {
      let calendar = START;
      for (const [from, what] of changes) {
        const changed = applyChange(calendar, from, what);
        for (const day of DATES.filter((each) => each < from))
          assert.deepEqual(workOn(changed, day), workOn(calendar, day));
        for (const [field, value] of Object.entries(what.own ?? {}))
          assert.deepEqual(termsOn(changed.terms, from)[field] ?? null, value);
        if (JSON.stringify(workOn(changed, from)) !== JSON.stringify(workOn(calendar, from))) moved += 1;
        calendar = changed;
      }
    });
    fc.assert(holds, RUNS);
    assert.ok(moved > 200, `Only ${moved} changes had an effect.`);
  });

  it('keep a back-dated change of one field past a later change of another', () => {
    const later = changeTerms([], { regionId: 'north' }, '2027-06-01');
    const terms = changeTerms(later, { departmentId: 'sales' }, '2027-03-01');
    assert.deepEqual(termsOn(terms, '2027-07-01'), { departmentId: 'sales', regionId: 'north' });
    assert.deepEqual(changeTerms(terms, { regionId: 'south' }, 'always'), [
      { from: null, regionId: 'south' },
      { from: '2027-03-01', departmentId: 'sales' },
    ]);
  });
});

describe('a roster', () => {
  it('reads times as people type them, and guesses no half of the day', () => {
    const timesOf = (cell) => {
      const { start, end } = readShift(cell).shift;
      return `${start} ${end}`;
    };
    for (const cell of ['9-17', '0900-1700', '9.00 – 17.00', '9h-17h', '9:00 AM to 5:00 PM', '900-1700'])
      assert.equal(timesOf(cell), '09:00 17:00', cell);
    assert.deepEqual(['12am-12pm', '16-24', '9-12'].map(timesOf), [
      '00:00 12:00',
      '16:00 00:00',
      '09:00 12:00',
    ]);
    for (const cell of ['9-5', '2-10', '6-10pm', '12-8'])
      assert.match(readShift(cell).problem, /morning or evening/);
  });

  it('gives each date the last shift that was put there, through JSON', () => {
    const entry = fc.record({ date, shift: fc.oneof(shift, fc.constant(undefined)) });
    const holds = fc.property(fc.array(entry, { maxLength: 60 }), (entries) => {
      const roster = {};
      for (const each of entries) {
        const month = monthOf(each.date);
        roster[month] = JSON.parse(JSON.stringify(changeMonth(roster[month], [each])));
      }
      for (const day of DATES)
        assert.deepEqual(rosteredShift(roster, day), entries.findLast((each) => each.date === day)?.shift);
    });
    fc.assert(holds, RUNS);
  });
});
