import assert from 'node:assert/strict';
import { it } from 'node:test';
import Database from 'better-sqlite3';
import { operations } from '../../core/operations.js';
import { sqlitePathIn } from '../../server/database/open.js';
import { startMailingServer } from '../support/mail.js';
import { createFullCompany, routeOf, send } from '../../sample/walk.js';

// A query that asks only whether any row exists stops at the first.
const ASKS_FOR_ANY_ROW = /^select "id" from "\w+" limit/;

it('serves every route without scanning a table', async (test) => {
  const server = await startMailingServer('sqlite');
  test.after(server.stop);
  // Migrations, which have run by now, may scan.
  const prepare = test.mock.method(Database.prototype, 'prepare');
  const { admin, examples } = await createFullCompany(server);
  for (const operation of operations) {
    const example = examples[routeOf(operation)];
    await send(example?.as ?? admin, operation, example);
  }
  await server.takeMail();
  const queries = new Set(
    prepare.mock.calls
      .map((call) => call.arguments[0])
      .filter((sql) => /^(select|update|delete|with)/i.test(sql)),
  );
  assert.ok(queries.size > 50);

  const handle = new Database(sqlitePathIn(server.storage.data), { readonly: true });
  const tables = handle.prepare(`select name from sqlite_schema where type = 'table'`).pluck().all();
  const scans = [...queries]
    .filter((sql) => !ASKS_FOR_ANY_ROW.test(sql))
    .flatMap((sql) => {
      const plan = handle
        .prepare(`explain query plan ${sql}`)
        .all(Array(sql.split('?').length - 1).fill(null));
      const isTable = (name) =>
        tables.includes(name) || tables.some((table) => sql.includes(`"${table}" as "${name}"`));
      return plan
        .filter(({ detail }) => isTable(/^SCAN (\w+)/.exec(detail)?.[1]))
        .map(({ detail }) => `${detail} in ${sql}`);
    });
  handle.close();
  assert.deepEqual(scans, []);
});
