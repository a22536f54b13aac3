import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { paddedPdf, samplePdf } from '../../sample/samples.js';
import { BLOCK_BYTES } from '../../server/backup/format.js';
import { openDatabase } from '../../server/database/open.js';
import { filesFolderIn, storedPath } from '../../server/files/store.js';
import { runCli, serveWithCli } from '../../sample/cli.js';
import { createClient } from '../../sample/client.js';
import { DATABASES, storageFor } from '../../sample/storage.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SCHEMA = {
  sqlite: `select sql from sqlite_schema where name not like 'sqlite%' order by 1`,
  postgres: `select indexdef from pg_indexes where schemaname = 'public' union all
    select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace order by 1`,
};

async function readSchema(storage) {
  const { reader, close } = await openDatabase(storage);
  const { rows } = await reader.query(SCHEMA[reader.dialect]);
  await close();
  return rows;
}

describeOnEachDatabase('backup and restore', (server) => {
  async function backUp(test) {
    const file = join((await storageFor(test)).data, 'backup.tar.gz');
    return { file, ...(await runCli('backup', file, ...server.storage.flags)) };
  }

  for (const target of DATABASES) {
    it(`restores into ${target} all that was stored before a backup taken under load`, async (test) => {
      const { admin, hireTeam } = await server.createCompany();
      const { employee, manager } = await hireTeam();
      await admin.patch(`/employees/${admin.id}`, { approverId: manager.id, address: '12 Rue d’Été\n東京' });
      const pdf = await samplePdf('Certificate');
      const { fileId } = await employee.upload(pdf);

      let isBackingUp = true;
      const uploading = (async () => {
        while (isBackingUp) await employee.upload(pdf);
      })();
      const { file, exitCode, stderr } = await backUp(test);
      isBackingUp = false;
      await uploading;
      assert.equal(exitCode, 0, stderr);
      assert.equal((await stat(file)).mode.toString(8).slice(-3), '600');

      const storage = await storageFor(test, target);
      const restoring = await runCli('restore', file, ...storage.flags);
      assert.equal(restoring.exitCode, 0, restoring.stderr);
      const restored = await serveWithCli(storage);
      try {
        assert.deepEqual(
          await createClient(restored.url, admin.token).get('/employees'),
          await admin.get('/employees'),
        );
        const owner = createClient(restored.url, employee.token);
        assert.deepEqual(await owner.get((await owner.get(`/files/${fileId}/link`)).url), pdf);
      } finally {
        await restored.stop();
      }
    });
  }

  it('restores nothing from an archive that is altered, cut off or no backup', async (test) => {
    const { admin } = await server.createCompany();
    await admin.upload(Buffer.from('%PDF-1.4 original wording'));
    const { file } = await backUp(test);
    const whole = await readFile(file);
    const altered = gunzipSync(whole);
    altered.write('tampered', altered.indexOf('original wording'));

    for (const bytes of [gzipSync(altered), whole.subarray(0, -20), Buffer.from('hello'), gzipSync('')]) {
      await writeFile(file, bytes);
      const { data, flags } = await storageFor(test);
      const { exitCode, stderr } = await runCli('restore', file, ...flags);
      assert.equal(exitCode, 1);
      assert.match(stderr, /damaged, or is not a Leave Claims backup/);
      assert.deepEqual(await readdir(data), []);
    }
  });

  it('restores every index and reference, and a file of several blocks', async (test) => {
    const { admin } = await server.createCompany();
    const bytes = paddedPdf(3.5 * BLOCK_BYTES);
    const { fileId } = await admin.upload(bytes);
    const storage = await storageFor(test, server.storage.databaseUrl ? 'postgres' : 'sqlite');
    assert.equal((await runCli('restore', (await backUp(test)).file, ...storage.flags)).exitCode, 0);
    assert.ok(bytes.equals(await readFile(storedPath(filesFolderIn(storage.data), fileId))));
    assert.deepEqual(await readSchema(storage), await readSchema(server.storage));
  });

  it('overwrites neither data nor an earlier backup', async (test) => {
    const { file } = await backUp(test);
    assert.match((await runCli('backup', file, ...server.storage.flags)).stderr, /already exists/);
    assert.match((await runCli('restore', file, ...server.storage.flags)).stderr, /is not empty/);
    if (server.storage.databaseUrl) {
      const { flags } = await storageFor(test);
      const { stderr } = await runCli(
        'restore',
        file,
        ...flags,
        '--database-url',
        server.storage.databaseUrl,
      );
      assert.match(stderr, /database is not empty/);
    }
  });

  it('neither backs up nor invites from a folder without a database', async (test) => {
    const { data, flags } = await storageFor(test);
    assert.match((await runCli('backup', join(data, 'backup'), ...flags)).stderr, /no database/);
    assert.match(
      (await runCli('invite', '--company', 'acme', '--email', 'a@b.c', ...flags)).stderr,
      /no database/,
    );
    assert.deepEqual(await readdir(data), []);
  });

  it('saves the rest, and fails, when a stored file has been lost', async (test) => {
    const { admin } = await server.createCompany();
    await rm(
      server.application.services.fileStore.pathOf((await admin.upload(await samplePdf('Lost'))).fileId),
    );
    const { file, exitCode, stderr } = await backUp(test);
    assert.deepEqual([exitCode, existsSync(file)], [1, true]);
    assert.match(stderr, /1 files that the database names/);
  });
});
