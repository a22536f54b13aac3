import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { openApplication } from '../../server/services.js';
import { createCompanyWithCli, runCli, serveWithCli } from '../../sample/cli.js';
import { assertRefused, createClient } from '../../sample/client.js';
import { activate, PASSWORD } from '../../sample/company.js';
import { samplePhoto } from '../../sample/samples.js';
import { DATABASES, storageFor } from '../../sample/storage.js';

it('explains each command with --help', async () => {
  for (const command of [['serve'], ['company', 'create'], ['invite'], ['backup'], ['restore']]) {
    const { exitCode, stdout } = await runCli(...command, '--help');
    assert.equal(exitCode, 0);
    assert.match(stdout, /--data <dir>[^]*--database-url <url>/);
  }
});

it('names the option at fault', async (test) => {
  const { flags } = await storageFor(test);
  const details = [
    '--code',
    'acme',
    '--name',
    'Acme',
    '--admin-name',
    'Ada',
    '--admin-email',
    'ada@example.com',
    '--json',
    ...flags,
  ];
  const create = (timezone, currency) =>
    runCli('company', 'create', '--timezone', timezone, '--currency', currency, ...details);
  assert.deepEqual(await create('UTC', 'dollars'), {
    exitCode: 1,
    stdout: '',
    stderr: '--currency: Enter a currency code such as USD.\n',
  });
  assert.match((await create('Mars/Olympus', 'USD')).stderr, /^--timezone: /);
  assert.equal((await create('UTC', 'usd')).exitCode, 0);
  assert.match((await create('UTC', 'USD')).stderr, /^--code: Another company/);
});

for (const database of DATABASES) {
  describe(`the command line (${database})`, () => {
    it('lets only the holder of the printed link claim an empty server, once', async (test) => {
      const server = await serveWithCli(await storageFor(test, database));
      try {
        const [, setupToken] = /\/app\/setup\?token=(\S+)/.exec(server.output());
        const company = {
          name: 'Acme',
          timezone: 'Europe/London',
          currency: 'GBP',
          adminName: 'Ada',
          adminEmail: 'ada@example.com',
          password: PASSWORD,
        };
        const setUp = (fields) =>
          createClient(server.url).try.post('/setup', { ...company, setupToken, ...fields });
        await assertRefused(setUp({ code: 'guess', setupToken: 'a guess' }), 403);
        const answers = await Promise.all([setUp({ code: 'one' }), setUp({ code: 'two' })]);
        assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
      } finally {
        await server.stop();
      }
    });

    it('makes a company and a new code beside a running server, keeping all private and out of the log', async (test) => {
      const storage = await storageFor(test, database);
      const data = join(storage.data, 'made-by-the-server');
      const own = { flags: [...storage.flags, '--data', data] };
      const server = await serveWithCli(own);
      const startUp = server.output();
      try {
        const admin = await createCompanyWithCli(own, server.url);
        await admin.get(
          (await admin.get(`/files/${(await admin.upload(await samplePhoto())).fileId}/link`)).url,
        );
        await assertRefused(admin.try.get('/nowhere?name=Ada'), 404);
        await assertRefused(admin.try.get('/app/missing.js?token=secret'), 404);

        const { stdout } = await runCli(
          'invite',
          '--company',
          'ACME',
          '--email',
          admin.email,
          '--json',
          ...own.flags,
        );
        assert.equal(
          (await activate(server.url, 'acme', admin.email, JSON.parse(stdout).inviteCode)).id,
          admin.id,
        );
        for (const entry of ['.', ...(await readdir(data, { recursive: true }))]) {
          assert.match((await stat(join(data, entry))).mode.toString(8), /00$/, entry);
        }
      } finally {
        assert.equal(await server.stop(), 0);
      }
      assert.equal(server.output(), startUp);
    });

    it('refuses a database from a newer program and leaves it untouched', async (test) => {
      const storage = await storageFor(test, database);
      const application = await openApplication(storage);
      await application.write({}, ({ db }) =>
        db.insertInto('migrations').values({ version: 9999 }).execute(),
      );
      await application.close();
      const read = () => (database === 'sqlite' ? readFile(join(storage.data, 'leave-claims.db')) : null);
      const before = await read();
      await assert.rejects(serveWithCli(storage), /newer Leave Claims/);
      assert.deepEqual(await read(), before);
    });

    it('migrates once when several processes start together', async (test) => {
      const storage = await storageFor(test, database);
      const servers = await Promise.all([1, 2, 3].map(() => serveWithCli(storage)));
      const links = servers.map((server) => /token=(\S+)/.exec(server.output())[1]);
      await Promise.all(servers.map((server) => server.stop()));
      assert.equal(new Set(links).size, 1);
    });
  });
}
