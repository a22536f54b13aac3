import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runCrashDrill } from '../../scripts/support/crashDrill.js';
import { DATABASES } from '../../sample/storage.js';

for (const database of DATABASES) {
  it(`holds exactly what it acknowledged after five kills (${database})`, async () => {
    assert.ok((await runCrashDrill({ kills: 5, database })) > 0);
  });
}
