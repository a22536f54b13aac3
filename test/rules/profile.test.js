import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { fieldsOf, maskValue, pickFields, toChange } from '../../core/profile/rules.js';

const SEEDED = { seed: 23 };
const KEYS = ['id', 'remove', 'constructor', 'bank'];
const values = fc.dictionary(fc.constantFrom(...KEYS), fc.constantFrom(null, '', 'a', 'b', 0, 7));

it('cuts a change down to what differs, and loses nothing by it', () => {
  fc.assert(
    fc.property(values, values, (current, sent) => {
      const change = toChange('own', current, sent);
      const applied = { ...current, ...change.after };
      assert.deepEqual(pickFields(applied, KEYS), pickFields({ ...current, ...sent }, KEYS));
      assert.deepEqual(pickFields({ ...applied, ...change.before }, KEYS), pickFields(current, KEYS));
      assert.deepEqual(fieldsOf(toChange('own', applied, sent)), []);
    }),
    SEEDED,
  );
});

it('masks all but the last four characters, and never shows a whole value', () => {
  assert.equal(maskValue({ type: 'text' }, 'GB29 NWBK 6016 1331 9268 19'), '••••6819');
  assert.equal(maskValue({ type: 'date' }, '2031-03-02'), '••••');
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{1,12}$/), (value) => {
      const shown = maskValue({ type: 'text' }, value).replaceAll('•', '');
      assert.ok(shown.length <= 4 && shown !== value && value.endsWith(shown));
    }),
    SEEDED,
  );
});
