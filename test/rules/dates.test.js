import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { dateAtOffset, MINUTE_MS, timeAtOffset, toInstant } from '../../core/common/dates.js';

const anyMoment = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) });

it('writes an instant, and its date and time at an offset, as Date does', () => {
  fc.assert(
    fc.property(anyMoment, fc.integer({ min: -12 * 60, max: 14 * 60 }), (ms, offset) => {
      assert.equal(toInstant(ms), new Date(ms).toISOString());
      const onTheClock = new Date(ms + offset * MINUTE_MS).toISOString().slice(0, 16);
      assert.equal(`${dateAtOffset(ms, offset)}T${timeAtOffset(ms, offset)}`, onTheClock);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
