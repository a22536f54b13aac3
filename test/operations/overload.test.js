import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, statfs } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { MEGABYTE } from '../../core/common/limits.js';
import { createHttpServer } from '../../server/http/server.js';
import { createCompanyWithCli, serveWithCli } from '../../sample/cli.js';
import { assertRefused, createClient } from '../../sample/client.js';
import { eventually } from '../../sample/eventually.js';
import { settledBatch } from '../../sample/pay.js';
import { paddedPdf, samplePdf } from '../../sample/samples.js';
import { startTestServer } from '../support/server.js';
import { createStorage } from '../../sample/storage.js';

const PART = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

/** A request whose body is still open. `response` resolves to `{status, body}`. */
function begin(url, headers, firstPart) {
  const sending = request(url, { method: 'POST', headers }).on('error', () => {});
  sending.write(firstPart);
  const response = once(sending, 'response').then(
    async ([incoming]) => ({ status: incoming.statusCode, body: await json(incoming) }),
    () => null,
  );
  return { sending, response };
}

const beginUpload = (url, { token }) =>
  begin(
    `${url}/files`,
    { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge' },
    Buffer.concat([Buffer.from(PART), paddedPdf(1000)]),
  );

async function start(test, options) {
  const server = await startTestServer();
  const logged = [];
  const logStream = { write: (line) => logged.push(line) };
  const http = await createHttpServer(server.application, { ...options, logStream });
  const url = await http.listen({ port: 0, host: '127.0.0.1' });
  test.after(() => http.close().then(server.stop));
  const arriving = async () => (await readdir(server.application.services.fileStore.incoming)).length;
  return { url, logged, arriving, ...(await server.createCompany()) };
}

it('ends a body that has stalled, and keeps nothing of it', async (test) => {
  const { url, admin, logged, arriving } = await start(test, { progressMs: 200 });
  const signIn = begin(`${url}/auth/sign-in`, { 'content-type': 'application/json' }, '{"email":');
  for (const { response } of [signIn, beginUpload(url, admin)])
    await assertRefused(response, 408, { code: 'request_timeout' });
  await eventually(async () => assert.equal(await arriving(), 0));
  assert.doesNotMatch(logged.join(), /reqId/);
});

it('lets a slow upload go on while it moves', async (test) => {
  const { url, admin } = await start(test, { progressMs: 500 });
  const { sending, response } = beginUpload(url, admin);
  for (let step = 0; step < 24; step += 1) {
    sending.write(Buffer.alloc(40_000));
    await setTimeout(50);
  }
  sending.end('\r\n--edge--\r\n');
  assert.equal((await response).status, 201);
});

it('holds few large bodies of those who are not signed in, while others sign in', async (test) => {
  const { url, admin } = await start(test);
  const headers = { 'content-type': 'application/json', 'content-length': MEGABYTE };
  const unfinished = Array.from({ length: 30 }, () => begin(`${url}/auth/sign-in`, headers, '{'));
  const statuses = [];
  for (const { response } of unfinished) response.then((refusal) => statuses.push(refusal?.status));
  await eventually(() => assert.deepEqual(statuses, Array(18).fill(429)));
  const { companyCode, email, password } = admin;
  await createClient(url).post('/auth/sign-in', { companyCode, email, password });
  for (const { sending } of unfinished) sending.destroy();
});

it('reads six of one person’s uploads at once, and frees the turns of dropped ones', async (test) => {
  const { url, admin, hire, arriving } = await start(test);
  const uploads = Array.from({ length: 20 }, () => beginUpload(url, admin));
  await eventually(async () => assert.equal(await arriving(), 6));
  await createClient(url, (await hire()).token).upload(paddedPdf(100_000));
  assert.equal(await arriving(), 6);

  for (const { sending } of uploads.reverse()) sending.destroy();
  await createClient(url, admin.token).upload(paddedPdf(100_000));
  await eventually(async () => assert.equal(await arriving(), 0));
});

it('refuses files at the disk’s reserve, and does everything else', async (test) => {
  const storage = await createStorage();
  let server = await serveWithCli(storage);
  test.after(() => server.stop().then(storage.remove));
  const { companyCode, email, password, upload } = await createCompanyWithCli(storage, server.url);
  const { fileId } = await upload(await samplePdf('One pay slip', 'Another'));
  await server.stop();
  const { blocks, bsize } = await statfs(storage.data);
  server = await serveWithCli(storage, '--disk-reserve', String(Math.ceil((blocks * bsize) / MEGABYTE)));

  const { token } = await createClient(server.url).post('/auth/sign-in', { companyCode, email, password });
  const admin = createClient(server.url, token);
  await assertRefused(admin.try.upload(paddedPdf(100)), 503, { code: 'storage_full' });
  assert.equal((await admin.patch('/settings', { graceMinutes: 5 })).graceMinutes, 5);
  const batch = await admin.post('/pay-batches', {
    kind: 'payslip',
    period: '2026-01',
    fileIds: [fileId],
    split: true,
  });
  assert.match((await settledBatch(admin, batch.id)).problem, /no room for more files/);
});
