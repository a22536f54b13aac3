import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays } from '../../core/common/dates.js';
import { createCompanyWithCli, runCli, serveWithCli } from '../../sample/cli.js';
import { createClient } from '../../sample/client.js';
import { DATABASES, createStorage } from '../../sample/storage.js';

const A_MONDAY = '2031-03-03';

for (const database of DATABASES) {
  it(`holds exactly 2 days of 20 parallel requests, while the command line writes (${database})`, async (test) => {
    const storage = await createStorage(database);
    const servers = [await serveWithCli(storage), await serveWithCli(storage)];
    test.after(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await storage.remove();
    });
    const admin = await createCompanyWithCli(storage, servers[0].url);
    await admin.post('/employees', { fullName: 'Eli Novak', email: 'eli@example.com', role: 'employee' });
    const { id: leaveTypeId } = await admin.post('/leave/types', { name: 'Annual', defaultDays: 2 });
    const clients = servers.map(({ url }) => createClient(url, admin.token));

    async function race() {
      const answers = await Promise.all(
        Array.from({ length: 20 }, (_, week) => {
          const date = addDays(A_MONDAY, 7 * week);
          return clients[week % 2].try.post('/leave/requests', {
            leaveTypeId,
            startDate: date,
            endDate: date,
          });
        }),
      );
      const outcomes = answers.map(({ body }) => body.error?.code ?? body.status).sort();
      assert.deepEqual(outcomes, [...Array(18).fill('insufficient_balance'), 'pending', 'pending']);
      const [{ pending, available }] = (await admin.get('/leave/balances?year=2031')).items;
      assert.deepEqual({ pending, available }, { pending: 2, available: 0 });
      for (const { body } of answers) if (body.id) await admin.post(`/leave/requests/${body.id}/cancel`);
    }

    // The race is run again and again until the commands end, so their writes land in the midst of it.
    let isWriting = true;
    const invite = () =>
      runCli('invite', '--company', 'acme', '--email', 'eli@example.com', ...storage.flags);
    const commands = Promise.all([invite(), invite(), invite()]).finally(() => {
      isWriting = false;
    });
    do await race();
    while (isWriting);
    assert.deepEqual(
      (await commands).map(({ exitCode }) => exitCode),
      [0, 0, 0],
    );
  });
}
