import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { findProblems } from '../../core/common/validation.js';
import { describeError } from '../../core/errorReports/rules.js';
import { errorReportSchema } from '../../core/errorReports/schemas.js';

const CHUNK = `index-${'0a'.repeat(16)}.js`;

it('reads places from the traces of V8, Firefox and Hermes, without their addresses', () => {
  const framesOf = (stack) => describeError({ message: 'x', stack }).frames;
  assert.deepEqual(framesOf(`Error: x\n    at f (https://hr.acme.test/app/${CHUNK}:3:14)`), [
    `${CHUNK}:3:14`,
  ]);
  assert.deepEqual(framesOf(`f@https://hr.acme.test/app/${CHUNK}:3:14`), [`${CHUNK}:3:14`]);
  assert.deepEqual(framesOf('Error: x\n    at f (address at /var/Ada/App.app/main.jsbundle:1:99)'), [
    'main.jsbundle:1:99',
  ]);
});

it('says the same whatever the message holds', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const message = `${before}Ada_Lim-${'1'.repeat(32)}.js:1:2${after}`;
      const stack = `AdaError: ${message}\n    at main.jsbundle:1:5`;
      assert.deepEqual(describeError({ name: 'AdaError', message, stack }), {
        errorName: 'Error',
        frames: ['main.jsbundle:1:5'],
      });
    }),
    { seed: 1 },
  );
});

it('makes an acceptable report of anything that can be thrown', () => {
  fc.assert(
    fc.property(fc.anything(), (thrown) => {
      assert.equal(
        findProblems(errorReportSchema, { kind: 'rejection', platform: 'web', ...describeError(thrown) }),
        null,
      );
    }),
    { seed: 1 },
  );
});
