import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { holdFiles } from '../../core/files/uses.js';
import { assertRefused } from '../../sample/client.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

// At this moment the sweeper looks through the subfolder 00.
const TURN_OF_00 = 256 * 600_000 * 11_750;

describeOnEachDatabase('the sweeper', (server) => {
  const store = () => server.application.services.fileStore;

  it('removes an upload that nothing has used for a week, and no other', async () => {
    await server.setTime('2027-03-01T09:00:00Z');
    const { admin } = await server.createCompany();
    const upload = async () => (await admin.upload(await samplePdf('A page'))).fileId;
    const [unused, held] = [await upload(), await upload()];
    await server.application.write({}, (ctx) =>
      holdFiles(ctx, { itemId: 'item', ownerId: admin.id }, [held]),
    );
    await server.setTime('2027-03-02T09:00:00Z');
    const recent = await upload();

    await server.setTime('2027-03-08T09:00:01Z');
    assert.equal(existsSync(store().pathOf(unused)), false);
    await assertRefused(admin.try.get(`/files/${unused}/link`), 404);
    for (const kept of [held, recent]) await admin.get((await admin.get(`/files/${kept}/link`)).url);
  });

  it('removes an old file without a row, unless the folder is another database’s', async () => {
    await server.setTime(TURN_OF_00);
    await (await server.createCompany()).admin.upload(await samplePdf('A page'));
    const [old, fresh] = ['a', 'b'].map((digit) => `${digit.repeat(34)}00`);
    const plant = async () => {
      await Promise.all([old, fresh].map((id) => store().put(id, 'stray')));
      await utimes(store().pathOf(old), 0, 0);
    };
    const sweep = () => server.restart().then(server.runDueJobs);

    await sweep();
    await plant();
    await sweep();
    assert.deepEqual(
      [old, fresh].map((id) => existsSync(store().pathOf(id))),
      [false, true],
    );

    await writeFile(join(store().folder, 'database-id'), 'another');
    await server.restart();
    await plant();
    await sweep();
    assert.ok(existsSync(store().pathOf(old)));
  });
});
