import assert from 'node:assert/strict';
import { it } from 'node:test';
import { homeOperation } from '../../core/home/operations.js';

it('throws where two sections of Home give the same key', async () => {
  const ctx = { today: '2027-01-06', caller: { role: 'employee', active: true } };
  const read = (...sections) => homeOperation(sections.map((section) => () => section)).run(ctx);
  assert.deepEqual(await read({ leave: 1 }, { claims: 2 }), { today: '2027-01-06', leave: 1, claims: 2 });
  await assert.rejects(read({ pending: 1 }, { pending: 2 }), /Two Home sections give "pending"/);
});
