import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { it } from 'node:test';
import { createCompanyWithCli, serveWithCli } from '../../sample/cli.js';
import { assertRefused, createClient } from '../../sample/client.js';
import { eventually } from '../../sample/eventually.js';
import { administer, createStorage, DATABASES } from '../../sample/storage.js';

const BIG_PDF = Buffer.concat([Buffer.from('%PDF-1.4\n')], 200_000);

async function startCompany(test, database) {
  const storage = await createStorage(database);
  const server = await serveWithCli(storage);
  test.after(() => server.stop().then(storage.remove));
  const filesKept = async () =>
    (await readdir(join(storage.data, 'files'), { recursive: true })).filter((name) =>
      /[0-9a-f-]{36}$/.test(name),
    );
  return { storage, server, filesKept, admin: await createCompanyWithCli(storage, server.url) };
}

/** Sends the first half of an upload, and waits until the server is writing it. */
async function startUpload({ server, admin, filesKept }) {
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const upload = request(`${server.url}/files`, { method: 'POST', headers });
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(BIG_PDF);
  await eventually(async () => assert.equal((await filesKept()).length, 1));
  return upload;
}

it(
  'answers 503 while the disk takes nothing, keeps nothing half-written, and recovers',
  { skip: process.platform !== 'linux' },
  async (test) => {
    const { server, admin, filesKept } = await startCompany(test, 'sqlite');
    const limitFileSize = (bytes) =>
      execFileSync('prlimit', ['--pid', String(server.pid), `--fsize=${bytes}:`]);
    const hire = () =>
      admin.try.post('/employees', { fullName: 'Eli Novak', email: 'eli@example.com', role: 'employee' });

    limitFileSize(1000);
    await assertRefused(hire(), 503);
    await assertRefused(admin.try.upload(BIG_PDF), 503);
    await assertRefused(admin.try.upload(BIG_PDF.subarray(0, 100)), 503);
    assert.equal((await admin.get('/employees')).items.length, 1);
    assert.deepEqual(await filesKept(), []);
    assert.doesNotMatch(server.output(), /Eli|eli@/);

    limitFileSize('unlimited');
    assert.equal((await hire()).status, 201);
    assert.equal((await admin.try.upload(BIG_PDF)).status, 201);
  },
);

it(
  'answers 503 while PostgreSQL is away, and recovers',
  { skip: !DATABASES.includes('postgres') },
  async (test) => {
    const { storage, admin } = await startCompany(test, 'postgres');
    await administer(`alter database ${storage.name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${storage.name}'`,
    );
    await assertRefused(admin.try.get('/health'), 503);
    await assertRefused(admin.try.patch('/settings', { name: 'Lost' }), 503);

    await administer(`alter database ${storage.name} allow_connections true`);
    assert.equal((await admin.patch('/settings', { graceMinutes: 5 })).name, 'Acme');
  },
);

it('finishes a request in flight after SIGTERM, and waits for no unused connection', async (test) => {
  const company = await startCompany(test, 'sqlite');
  const unused = connect(new URL(company.server.url).port, '127.0.0.1').resume();
  const upload = await startUpload(company);
  const exited = company.server.stop('SIGTERM');
  await once(unused, 'close');
  await eventually(() => assert.rejects(createClient(company.server.url).get('/health')));
  upload.end('\r\n--edge--\r\n');
  const [response] = await once(upload, 'response');
  assert.deepEqual([response.statusCode, (await json(response)).size], [201, BIG_PDF.length]);
  assert.equal(await exited, 0);
});

it('keeps nothing of an upload that is dropped, or that ends before its last boundary', async (test) => {
  const company = await startCompany(test, 'sqlite');
  (await startUpload(company)).on('error', () => {}).destroy();
  await eventually(async () => assert.deepEqual(await company.filesKept(), []));

  const [response] = await once((await startUpload(company)).end(), 'response');
  assert.equal(response.resume().statusCode, 422);
  assert.deepEqual(await company.filesKept(), []);
});
