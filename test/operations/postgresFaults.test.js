import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pg from 'pg';
import { serveWithCli } from '../../sample/cli.js';
import { assertRefused, createClient } from '../../sample/client.js';
import { eventually } from '../../sample/eventually.js';
import { hasPgBouncer, startPgBouncer, startRelay } from '../support/middlemen.js';
import { startTestServer } from '../support/server.js';
import { administer, DATABASES } from '../../sample/storage.js';

const times = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));

async function startCompany(test) {
  const server = await startTestServer('postgres');
  test.after(() => server.stop());
  const { admin } = await server.createCompany();
  async function startProcess(storage) {
    const running = await serveWithCli(storage);
    test.after(() => running.stop('SIGKILL'));
    return { ...running, admin: createClient(running.url, admin.token) };
  }
  return { server, admin, startProcess };
}

// They spend their time waiting, so they run side by side.
const options = { skip: !DATABASES.includes('postgres'), concurrency: true, timeout: 120_000 };

describe('PostgreSQL in trouble', options, () => {
  async function silenceConnections(test) {
    const { server, startProcess } = await startCompany(test);
    const relay = await startRelay(test, server.storage);
    const running = await startProcess(relay.storage);
    await times(40, () => running.admin.get('/settings'));
    relay.silence();
    return running;
  }

  it('answers 503 on connections that have gone silent, and then replaces them all', async (test) => {
    const { admin } = await silenceConnections(test);
    await Promise.all([
      assertRefused(admin.try.get('/health'), 503),
      assertRefused(admin.try.patch('/settings', { name: 'Lost' }), 503),
    ]);
    await times(40, () => admin.get('/health'));
    assert.equal((await admin.patch('/settings', { graceMinutes: 5 })).name, 'Acme');
  });

  it('ends on SIGTERM while its connections are silent', async (test) => {
    const running = await silenceConnections(test);
    assert.equal(await running.stop('SIGTERM'), 0);
  });

  it('holds up only one company, and only for a time, when a process stops inside a write', async (test) => {
    const { server, admin, startProcess } = await startCompany(test);
    const other = (await server.createCompany()).admin;
    const stopped = await startProcess(server.storage);
    const untilWaitingFor = (event) =>
      eventually(async () => {
        const waiting = `select 1 from pg_stat_activity where datname = '${server.storage.name}' and wait_event = '${event}'`;
        assert.notEqual((await administer(waiting)).length, 0);
      });

    // A locked row keeps the write open until its process has been stopped.
    const holder = new pg.Client(server.storage.databaseUrl);
    await holder.connect();
    await holder.query('begin; select 1 from companies for no key update');
    const cutOff = stopped.admin.try.patch('/settings', { name: 'Lost' });
    await untilWaitingFor('transactionid');
    process.kill(stopped.pid, 'SIGSTOP');
    await holder.end();

    let answered = 0;
    const waiters = times(40, async () => {
      await assertRefused(admin.try.patch('/settings', { graceMinutes: 9 }), 503);
      answered += 1;
    });
    await untilWaitingFor('advisory');
    const { companyCode, email, password } = other;
    await server.anonymous.post('/auth/sign-in', { companyCode, email, password });
    await other.patch('/settings', { graceMinutes: 7 });
    await admin.get('/settings');
    assert.equal(answered, 0);
    await waiters;

    await eventually(() => admin.patch('/settings', { graceMinutes: 5 }), 3);
    process.kill(stopped.pid, 'SIGCONT');
    await assertRefused(cutOff, 503);
    const { name, graceMinutes } = await eventually(() => stopped.admin.get('/settings'));
    assert.deepEqual([name, graceMinutes], ['Acme', 5]);
  });

  it(
    'works with two processes behind PgBouncer in transaction mode',
    { skip: !hasPgBouncer },
    async (test) => {
      const { server, admin, startProcess } = await startCompany(test);
      const pooled = await startPgBouncer(test, server.storage);
      const clients = (await times(2, () => startProcess(pooled))).map((running) => running.admin);

      const site = { lat: 1.3, lng: 103.8, radiusM: 100 };
      await times(20, (index) =>
        clients[index % 2].post(
          '/sites',
          { ...site, name: `Site ${Math.floor(index / 2)}` },
          { 'idempotency-key': `${Math.floor(index / 2)}` },
        ),
      );
      assert.equal((await admin.get('/sites')).items.length, 10);

      const paths = ['/sites', '/error-reports', '/employees', '/audit-log', '/holidays'];
      const expected = await Promise.all(paths.map((path) => admin.get(path)));
      await times(100, async (index) => {
        const at = index % paths.length;
        assert.deepEqual(await clients[index % 2].get(paths[at]), expected[at]);
      });
    },
  );
});
