import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import {
  documentsOf,
  numberedCompany,
  P60,
  publishOne,
  readBatch,
  statementText,
  zipOf,
} from '../../sample/pay.js';
import { swellingPdf } from '../support/payPdfs.js';
import { samplePdf } from '../../sample/samples.js';
import { startTestServer } from '../support/server.js';

const LIMIT = /takes over 19\d MB of memory/;

describe('a small PDF that swells when it is read', async () => {
  const server = await startTestServer();
  after(() => server.stop());
  const { admin, eli } = await numberedCompany(server);
  const ordinary = await samplePdf(statementText(eli));
  const swelling = {
    'a page of spaces': await swellingPdf({ megabytes: 300 }),
    'one endless string': await swellingPdf({ megabytes: 60, opening: 'BT /F1 9 Tf (', filling: 'a' }),
  };

  for (const [kind, pdf] of Object.entries(swelling)) {
    it(`is refused by itself, as ${kind}, and the next one is published`, async () => {
      const { fileId } = await admin.upload(pdf, 'E12.pdf');
      const refused = admin.try.post('/pay-documents', { ...P60, employeeId: eli.id, fileId });
      assert.match((await assertRefused(refused, 413)).message, LIMIT);
      await publishOne(admin, eli, { bytes: ordinary, mode: 'add' });
    });

    it(`fails its batch by name, as ${kind}, and the next batch is read`, async () => {
      const published = await documentsOf(eli);
      for (const [files, split] of [
        [{ 'all.zip': await zipOf({ 'E12.pdf': ordinary, 'odd.pdf': pdf }) }, false],
        [{ 'odd.pdf': pdf }, true],
      ]) {
        const { status, problem } = await readBatch(admin, files, { split });
        assert.equal(status, 'failed');
        assert.match(problem, /“odd.pdf”/);
        assert.match(problem, LIMIT);
      }
      assert.deepEqual(await documentsOf(eli), published);
      assert.equal((await readBatch(admin, { 'E12.pdf': ordinary })).counts.matched, 1);
    });
  }

  it('is read where it stays within the limit', async () => {
    const opening = 'BT /F1 9 Tf 60 700 Td (Eli Novak, Employee No: E12) Tj ET';
    const pdf = await swellingPdf({ megabytes: 8, opening });
    for (const split of [false, true])
      assert.equal((await readBatch(admin, { 'E12.pdf': pdf }, { split })).entries[0].employeeId, eli.id);
  });
});
