import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../core/common/dates.js';
import { scheduleJob } from '../../core/runtime/jobs.js';
import { LEASE_MS } from '../../server/jobs/leases.js';
import { startJobRunner } from '../../server/jobs/runner.js';
import { openApplication } from '../../server/services.js';
import { eventually } from '../../sample/eventually.js';
import { DATABASES, storageFor } from '../../sample/storage.js';

/** Servers that share a database and a clock, and know one kind of job. */
async function openSite(test, database) {
  const stops = [];
  test.after(() => Promise.all(stops.map((stop) => stop())));
  const { data, databaseUrl } = await storageFor(test, database);
  const site = {
    now: Date.parse('2027-03-01T09:00:00Z'),
    faults: [],
    async start(kind) {
      const application = await openApplication({ data, databaseUrl, clock: () => site.now });
      application.services.jobs = { chore: kind };
      const runner = await startJobRunner(application, { chore: kind }, ({ message }) =>
        site.faults.push(message),
      );
      stops.push(() => runner.stop().then(application.close));
      const write = (work) => application.write({}, work);
      const schedule = (input, options) => write((ctx) => scheduleJob(ctx, 'chore', input, options));
      return { ...runner, write, schedule };
    },
  };
  return site;
}

for (const database of DATABASES) {
  describe(`stored jobs (${database})`, () => {
    it('run after their commit or at their time, once each between two servers, and never after a rollback', async (test) => {
      const site = await openSite(test, database);
      const done = [];
      const kind = { run: ({ input }) => done.push(input) };
      const [one, other] = [await site.start(kind), await site.start(kind)];
      await assert.rejects(one.write((ctx) => scheduleJob(ctx, 'chore', 'undone').then(() => assert.fail())));
      await assert.rejects(
        one.write((ctx) => scheduleJob(ctx, 'misspelt', null)),
        /no job "misspelt"/,
      );
      await one.schedule('now');
      await eventually(() => assert.deepEqual(done.splice(0), ['now']));

      const numbers = Array.from({ length: 30 }, (_, index) => index);
      for (const input of ['replaced', 'kept'])
        await one.schedule(input, { at: site.now + DAY_MS, key: 'one' });
      for (const number of numbers) await one.schedule(number, { at: site.now + HOUR_MS });
      await one.runDue();
      assert.deepEqual(done, []);
      site.now += HOUR_MS;
      await Promise.all([one.runDue(), other.runDue()]);
      assert.deepEqual(
        done.splice(0).sort((a, b) => a - b),
        numbers,
      );
      site.now += DAY_MS;
      await other.runDue();
      assert.deepEqual(done, ['kept']);
    });

    it('are tried again after longer and longer waits, and then given up', async (test) => {
      const site = await openSite(test, database);
      const givenUp = [];
      const server = await site.start({
        run: () => Promise.reject(new Error('No answer')),
        mostAttempts: 3,
        giveUp: (_, input) => givenUp.push(input),
      });
      await server.schedule('letter');
      const tries = [];
      for (const seconds of [0, 29, 1, 59, 1, 120, 9999]) {
        site.now += seconds * 1000;
        await server.runDue();
        tries.push(site.faults.length);
      }
      assert.deepEqual([tries, givenUp], [[1, 1, 2, 2, 3, 3, 3], ['letter']]);
    });

    it('repeat daily with the last run’s answer, also after the clock was set back', async (test) => {
      const site = await openSite(test, database);
      let runs = 0;
      const server = await site.start({
        everyMs: DAY_MS,
        run({ input }) {
          runs = input + 1;
          return runs;
        },
      });
      const counts = [];
      for (const hours of [0, 14, 1, 23, 1, -24 * 365, 1]) {
        site.now += hours * HOUR_MS;
        await server.runDue();
        counts.push(runs);
      }
      assert.deepEqual(counts, [1, 1, 2, 2, 3, 4, 4]);
    });

    it('pass from a server that stalls or stops to another, and the first can then write nothing', async (test) => {
      const site = await openSite(test, database);
      const log = [];
      const first = await site.start({
        async run({ input, signal, write }) {
          log.push(`began ${input}`);
          await once(signal, 'abort');
          if (input === 'stopped') signal.throwIfAborted();
          await write(() => log.push('wrote late')).catch(() => log.push('refused'));
        },
      });
      await first.schedule('stalled');
      await eventually(() => assert.deepEqual(log, ['began stalled']));
      const second = await site.start({ run: ({ input }) => log.push(`took over ${input}`) });
      await eventually(async () => {
        site.now += LEASE_MS;
        await second.runDue();
        assert.deepEqual(log.slice(1), ['took over stalled', 'refused']);
      });
      await second.stop();

      await first.schedule('stopped');
      await eventually(() => assert.equal(log.at(-1), 'began stopped'));
      await first.stop();
      await (await site.start({ run: ({ input }) => log.push(`took over ${input}`) })).runDue();
      assert.deepEqual([log.at(-1), site.faults], ['took over stopped', []]);
    });
  });
}
