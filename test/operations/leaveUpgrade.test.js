// The recorded formats hold a company in its first year. This one has kept leave since 2024, and upgrades in 2027.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findCompanyById } from '../../core/company/records.js';
import { readBalances } from '../../core/leave/balances.js';
import { updateType } from '../../core/leave/types.js';
import { applyMigrations } from '../../core/migrations/index.js';
import { findEmployee } from '../../core/people/records.js';
import { DATABASES, storageFor } from '../../sample/storage.js';
import { serveAt } from '../../scripts/support/storedFormats.js';
import { openDatabase } from '../../server/database/open.js';
import { insertFilled } from '../support/oldRows.js';

const LAST_VERSION_WITH_CLOSING = 10;

const PEOPLE = {
  partTimer: { workdays: '[1,2,3]' },
  closed: {},
  joiner: { joinDate: '2027-01-02' },
  leaver: { endDate: '2027-03-31' },
};

async function storeOldRows(connection) {
  const { db } = connection;
  await applyMigrations(connection, LAST_VERSION_WITH_CLOSING);
  await insertFilled(db, 'companies', [
    { id: '0', timezone: 'Asia/Singapore', workdays: '[1,2,3,4,5]', workStart: '09:00' },
  ]);
  for (const [id, fields] of Object.entries(PEOPLE)) {
    const usual = { active: 1, siteIds: '[]', joinDate: '2020-01-06', createdAt: '2024-01-08T00:00:00.000Z' };
    await insertFilled(db, 'employees', [{ id, email: id, ...usual, ...fields }]);
  }
  const earlierTerms = JSON.stringify([{ until: 2024, defaultDays: 8, carryExpiresOn: null }]);
  await insertFilled(db, 'leaveTypes', [
    { id: '0', active: 1, defaultDays: 10.25, carryCapDays: 30, termsSince: 2025, earlierTerms },
  ]);
  await insertFilled(db, 'leaveEntitlements', [
    { employeeId: 'closed', year: 2024, entitledDays: 8, adjustments: '[]', closedCapDays: 3 },
  ]);
}

for (const kind of DATABASES) {
  it(`an upgrade keeps the years that have begun, carries the last, and scales from the next (${kind})`, async (test) => {
    const storage = await storageFor(test, kind);
    const database = await openDatabase(storage);
    await database.write({ exclusive: 'migrations' }, storeOldRows).finally(() => database.close());

    // It is 2027 in Singapore only.
    const { application, stop } = await serveAt('2026-12-31T17:00:00Z', storage);
    try {
      const company = await findCompanyById(application.reading(), '0');
      const ctx = application.reading({ company });
      const yearsOf = async (id) => {
        const employee = await findEmployee(ctx, id);
        const years = await Promise.all(
          [2024, 2025, 2026, 2027, 2028].map((year) => readBalances(ctx, employee, { year })),
        );
        return years.map(([{ entitled, carried }]) => `${entitled}+${carried}`).join(' ');
      };
      assert.equal(await yearsOf('partTimer'), '8+0 10.25+0 10.25+0 10.25+10.25 6.15+20.5');
      assert.equal(await yearsOf('closed'), '8+0 10.25+3 10.25+0 10.25+10.25 10.25+20.5');
      assert.equal(await yearsOf('joiner'), '0+0 0+0 0+0 10+0 10.25+10');
      assert.equal(await yearsOf('leaver'), '8+0 10.25+0 10.25+0 2.5+10.25 0+0');

      const edit = (fields) =>
        application.write({ company, kind: 'leave', action: 'leave_type_changed' }, (writing) =>
          updateType(writing, '0', fields),
        );
      await edit({ defaultDays: 20 });
      assert.equal(await yearsOf('partTimer'), '8+0 10.25+0 10.25+0 20+10.25 12+30');
      await edit({ scaleByWorkdays: true });
      assert.equal(await yearsOf('partTimer'), '8+0 10.25+0 10.25+0 12+10.25 12+22.25');
    } finally {
      await stop();
    }
  });
}
