import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCompanyWithCli, serveWithCli } from '../../sample/cli.js';
import { createClient } from '../../sample/client.js';
import { eventually } from '../../sample/eventually.js';
import {
  documentsOf,
  openDocument,
  P60,
  pagesOf,
  publishBatch,
  settledBatch,
  uploadAll,
} from '../../sample/pay.js';
import { samplePdf } from '../../sample/samples.js';
import { DATABASES, storageFor } from '../../sample/storage.js';

// Long enough that the server is stopped in the middle of it.
const PAGES = 1000;

for (const database of DATABASES) {
  describe(`a batch whose server stops (${database})`, { concurrency: true }, () => {
    for (const signal of ['SIGKILL', 'SIGTERM']) {
      it(`is finished once by two other processes after ${signal}`, async (test) => {
        const servers = [];
        test.after(() => Promise.all(servers.map((server) => server.stop())));
        const storage = await storageFor(test, database);
        const first = await serveWithCli(storage);
        servers.push(first);
        const admin = await createCompanyWithCli(storage, first.url);
        await admin.patch(`/employees/${admin.id}`, { employeeNumber: 'A1' });
        const pages = Array.from(
          { length: PAGES },
          (_, index) => `Ada Lim\nEmployee No A1\nPage ${index + 1}`,
        );
        const fileIds = await uploadAll(admin, { 'all.pdf': await samplePdf(...pages) });
        const { id } = await admin.post('/pay-batches', { ...P60, fileIds, split: true });
        await eventually(async () =>
          assert.notEqual((await admin.get(`/pay-batches/${id}`)).progress.total, 0),
        );
        await first.stop(signal);

        const others = await Promise.all([serveWithCli(storage), serveWithCli(storage)]);
        servers.push(...others);
        const [one, other] = others.map(({ url }) => createClient(url, admin.token));
        const batch = await settledBatch(one, id);
        assert.deepEqual(
          batch.entries.map(({ employeeId, lastPage }) => [employeeId, lastPage]),
          [[admin.id, PAGES]],
        );
        await publishBatch(other, batch);
        const [document, ...more] = await documentsOf(one);
        assert.deepEqual([await pagesOf(await openDocument(one, document)), more], [pages, []]);
        assert.doesNotMatch(
          servers.map((server) => server.output()).join(),
          /background_work_failed|all\.pdf/,
        );
      });
    }
  });
}
