import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import Database from 'better-sqlite3';
import { MEGABYTE } from '../../core/common/limits.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { createStorage } from '../../sample/storage.js';

async function openBlobs(test) {
  const storage = await createStorage('sqlite');
  const path = join(storage.data, 'blobs.db');
  const database = await openSqlite(path);
  test.after(() => database.close().then(storage.remove));
  const run = (sql) => database.write(null, ({ query }) => query(sql));
  await run('create table blobs (content blob)');
  return {
    path,
    async addMegabytes(count) {
      for (let added = 0; added < count; added += 1)
        await run(`insert into blobs values (zeroblob(${MEGABYTE}))`);
    },
    count: async () => (await database.reader.query('select count(*) as count from blobs')).rows[0].count,
    megabytesOf: (suffix) => statSync(path + suffix).size / MEGABYTE,
  };
}

describe("SQLite's log", () => {
  it('stays short under writes that never pause', async (test) => {
    const { addMegabytes, count, megabytesOf } = await openBlobs(test);
    await addMegabytes(100);
    assert.equal(await count(), 100);
    assert.ok(megabytesOf('-wal') < 32, `${megabytesOf('-wal')} MB`);
  });

  it('takes writes while a backup reads, and is cut back afterwards', async (test) => {
    const { path, addMegabytes, count, megabytesOf } = await openBlobs(test);
    const backup = new Database(path, { readonly: true });
    backup.exec('begin; select count(*) from blobs');
    await addMegabytes(80);
    assert.ok(megabytesOf('-wal') > 80);
    backup.close();
    await addMegabytes(30);
    assert.equal(await count(), 110);
    assert.ok(megabytesOf('-wal') <= 64, `${megabytesOf('-wal')} MB`);
  });
});
