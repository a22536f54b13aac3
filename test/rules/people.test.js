import assert from 'node:assert/strict';
import { it } from 'node:test';
import { format, parseISO } from 'date-fns';
import fc from 'fast-check';
import { addDays } from '../../core/common/dates.js';
import { dateReader } from '../../core/staffImport/dates.js';
import { climb } from '../../core/staffImport/hierarchy.js';
import { termsOf, wordsOf } from '../../core/people/words.js';

const SEEDED = { seed: 8, numRuns: 200 };

const readColumn = (texts, chosenOrder) =>
  texts.map(dateReader(texts, { today: '2027-01-06', yearsAhead: 0, chosenOrder }));

const anyDate = fc.integer({ min: 0, max: 30_000 }).map((days) => addDays('1940-01-01', days));
const spell = (date, pattern) => format(parseISO(date), pattern);

it('reads every spelling of a date that has one meaning', () => {
  const patterns = fc.constantFrom(
    'yyyy-MM-dd',
    'yyyy/M/d',
    'yyyyMMdd',
    "yyyy-MM-dd'T'00:00:00.000'Z'",
    'yyyy-MM-dd h:mm a',
    'd MMM yyyy',
    'dd-MMM-yy',
    'ddMMMyyyy',
    "do 'of' MMMM yyyy",
    'MMMM do, yyyy',
    'EEEE, MMM d, yyyy',
  );
  fc.assert(
    fc.property(anyDate, patterns, (date, pattern) => {
      assert.deepEqual(readColumn([spell(date, pattern)]), [{ value: date }]);
    }),
    SEEDED,
  );
  assert.deepEqual(readColumn(['43861']), [{ value: '2020-01-31' }]);
});

it('reads a column of day and month rightly or asks, and never guesses', () => {
  const spellings = fc.constantFrom(
    ['dd/MM/yyyy', 'dmy'],
    ['d.M.yy', 'dmy'],
    ['M/d/yyyy', 'mdy'],
    ['MM-dd-yy H:mm', 'mdy'],
  );
  fc.assert(
    fc.property(fc.array(anyDate, { minLength: 1, maxLength: 3 }), spellings, (dates, [pattern, order]) => {
      const texts = dates.map((date) => spell(date, pattern));
      const unequal = [...new Set(dates)].filter((date) => date.slice(5, 7) !== date.slice(8));
      const isSettled = unequal.filter((date) => date.slice(8) > '12').length >= unequal.length / 2;
      assert.deepEqual(
        readColumn(texts).map(({ value, need }) => (need ? 'asks' : value)),
        dates.map((date) =>
          isSettled || date.slice(8) > '12' || date.slice(5, 7) === date.slice(8) ? date : 'asks',
        ),
      );
      assert.deepEqual(
        readColumn(texts, order),
        dates.map((value) => ({ value })),
      );
    }),
    SEEDED,
  );
});

it('asks where the dates of a column disagree, and refuses what is no date', () => {
  assert.equal(readColumn(['13/01/2020', '01/13/2020', '01/02/2020'])[2].need, 'dateOrder');
  for (const { problem } of readColumn([
    '31/02/2020',
    '13/13/2020',
    'March 2020',
    '2020',
    'soon',
    '1 Foo 2020',
    '1/2/202',
  ])) {
    assert.match(problem, /is not a date/);
  }
});

it('finds exactly those in a loop of approvers, and lists the rest below their approver', () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(null, ...ids), { minLength: 6, maxLength: 6 }), (approvers) => {
      const approverOf = (id) => approvers[ids.indexOf(id)];
      const above = (id, steps) => (steps === 0 ? id : above(approverOf(id), steps - 1));
      const { inLoops, topDown } = climb(ids, approverOf);
      assert.deepEqual(
        [...inLoops].sort(),
        ids.filter((id) => ids.some((_, steps) => above(id, steps + 1) === id)),
      );
      for (const id of ids.filter((one) => !inLoops.has(one)))
        assert.ok(topDown.indexOf(approverOf(id)) < topDown.indexOf(id));
    }),
    SEEDED,
  );
});

it('finds anyone by their own name, typed in full', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (name) => {
      const fullName = `A${name}`;
      const words = wordsOf({ fullName, email: 'a@example.com', employeeNumber: null });
      for (const term of termsOf(fullName))
        assert.ok(
          words.some((word) => word.startsWith(term)),
          term,
        );
    }),
    SEEDED,
  );
});
