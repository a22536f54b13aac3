import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { it } from 'node:test';
import sharp from 'sharp';
import { LIMITS, MEGABYTE } from '../../core/common/limits.js';
import { assertRefused } from '../../sample/client.js';
import { paddedPdf, samplePdf, samplePhoto, sampleReceipt } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('what one person can store', (server) => {
  const isStored = ({ fileId }) => existsSync(server.application.services.fileStore.pathOf(fileId));

  async function startClaiming() {
    await server.setTime('2027-03-01T09:00:00Z');
    const company = await server.createCompany();
    const { manager, employee } = await company.hireTeam();
    const template = await company.admin.post('/claims/templates', {
      name: 'Meals',
      fields: [],
      receiptRequired: true,
    });
    const claimOf = (...files) => ({
      templateId: template.id,
      values: {},
      items: files.map(({ fileId }) => ({
        date: '2027-02-26',
        amount: '9.00',
        description: 'Lunch',
        receiptFileId: fileId,
      })),
    });
    return { ...company, manager, employee, claimOf };
  }

  /** Twelve files that count as 240 MB of the 250, without filling the disk that the tests run on. */
  async function fillQuota(person) {
    const files = await Promise.all(Array.from({ length: 12 }, () => person.upload(paddedPdf(100))));
    const ids = files.map(({ fileId }) => fileId);
    await server.application.write({}, ({ db }) =>
      db.updateTable('files').set({ size: LIMITS.attachmentBytes }).where('id', 'in', ids).execute(),
    );
    return files;
  }

  it('stops parallel uploads at the quota, but neither a selfie nor a colleague', async () => {
    const { manager, employee } = await startClaiming();
    await fillQuota(employee);
    const attempts = await Promise.all([1, 2, 3, 4].map(() => employee.try.upload(paddedPdf(5 * MEGABYTE))));
    assert.deepEqual(attempts.map(({ status }) => status).sort(), [201, 201, 413, 413]);
    const refusal = await assertRefused(employee.try.upload(paddedPdf(100)), 413, { code: 'quota_reached' });
    assert.match(refusal.message, /250 MB/);
    await employee.upload(await samplePhoto());
    await manager.upload(paddedPdf(100));
  });

  it('counts a draft’s receipts until it is submitted or deleted', async () => {
    const { employee, claimOf } = await startClaiming();
    const big = paddedPdf(11 * MEGABYTE);
    const submitted = await fillQuota(employee);
    const first = await employee.post('/claims', claimOf(...submitted));
    await server.setTime('2027-03-02T09:00:00Z');
    await assertRefused(employee.try.upload(big), 413, { code: 'quota_reached' });
    await employee.post(`/claims/${first.id}/submit`);

    const deleted = await fillQuota(employee);
    const second = await employee.post('/claims', claimOf(...deleted));
    await server.setTime('2027-03-02T09:01:00Z');
    await employee.delete(`/claims/${second.id}`);
    await employee.upload(big);
    assert.deepEqual([submitted.every(isStored), deleted.some(isStored)], [true, false]);
  });

  it('drops uploads that were never attached to make room, after an hour', async () => {
    const { employee } = await startClaiming();
    const unused = await fillQuota(employee);
    await server.setTime('2027-03-01T10:00:01Z');
    await employee.upload(paddedPdf(11 * MEGABYTE));
    assert.equal(unused.some(isStored), false);
  });

  it('stops drafts and their items at the quota, and still saves one that does not grow', async () => {
    const { manager, employee, claimOf } = await startClaiming();
    const withItems = (count) => claimOf(...Array(count).fill({}));
    const drafts = await Promise.all(
      Array.from({ length: LIMITS.drafts + 2 }, () => employee.try.post('/claims', withItems(1))),
    );
    assert.equal(drafts.filter(({ body }) => body.error?.code === 'quota_reached').length, 2);
    const { id } = drafts.find(({ status }) => status === 201).body;
    await employee.put(`/claims/${id}`, withItems(2));
    await employee.delete(`/claims/${id}`);
    await employee.post('/claims', withItems(1));

    for (let count = 0; count < 24; count += 1) await manager.post('/claims', withItems(200));
    await manager.post('/claims', withItems(1));
    const path = `/claims/${(await manager.post('/claims', withItems(199))).id}`;
    assert.match((await assertRefused(manager.try.put(path, withItems(200)), 413)).message, /5,000 items/);
    await manager.put(path, withItems(199));
  });

  it('flags a receipt that was saved from the app, compressed and attached again', async () => {
    const { manager, employee, claimOf } = await startClaiming();
    const file = await employee.upload(await sampleReceipt([40, 25, 52]));
    await employee.post(`/claims/${(await employee.post('/claims', claimOf(file))).id}/submit`);
    const saved = await manager.get((await manager.get(`/files/${file.fileId}/link`)).url);
    const flagsOf = async (bytes) =>
      (await manager.post('/claims', claimOf(await manager.upload(bytes)))).items[0].flags;
    assert.deepEqual(await flagsOf(await sharp(saved).jpeg({ quality: 50 }).toBuffer()), [
      'possible_duplicate',
    ]);
    assert.deepEqual(await flagsOf(await sampleReceipt([40, 25, 54])), []);
  });

  it('sweeps a leaver’s drafts and their receipts after 30 days, and nothing else', async () => {
    const { admin, manager, employee, claimOf } = await startClaiming();
    async function draftOf(person) {
      const file = await person.upload(await samplePdf('Receipt'));
      return { file, ...(await person.post('/claims', claimOf(file))) };
    }
    const claims = [await draftOf(employee), await draftOf(employee), await draftOf(manager)];
    await employee.post(`/claims/${claims[1].id}/submit`);
    const exists = ({ id }) =>
      server.db.selectFrom('claims').select('id').where('id', '=', id).executeTakeFirst();
    const remaining = async () => (await Promise.all(claims.map(exists))).map(Boolean);

    await server.setTime('2027-04-01T09:00:00Z');
    await admin.patch(`/employees/${employee.id}`, { active: false });
    await server.setTime('2027-04-30T09:00:00Z');
    assert.deepEqual(await remaining(), [true, true, true]);
    await server.setTime('2027-05-03T09:00:00Z');
    assert.deepEqual(await remaining(), [false, true, true]);
    await server.setTime('2027-05-11T09:00:00Z');
    assert.deepEqual(
      claims.map(({ file }) => isStored(file)),
      [false, true, true],
    );
  });

  it('takes no cut-off PDF as a receipt, from anyone', async () => {
    const { admin, employee, claimOf } = await startClaiming();
    const pdf = await samplePdf('Receipt');
    // A PDF laid out for the web has an end marker near its start too.
    for (const cutOff of [pdf.subarray(0, -200), Buffer.concat([pdf, Buffer.from('\n9 0 obj')], 200_000)]) {
      await assertRefused(employee.try.upload(cutOff), 422, { code: 'cut_off', field: 'file' });
      await assertRefused(admin.try.post('/claims', claimOf(await admin.upload(cutOff))), 422, {
        field: 'items.0.receiptFileId',
      });
    }
  });

  it('hands a file to its approver under the extension of its content', async () => {
    const { manager, employee, claimOf } = await startClaiming();
    const names = {
      'receipt.bat': 'receipt.pdf',
      'receipt.pdf.exe': 'receipt.pdf.pdf',
      'receipt.bat.': 'receipt.bat..pdf',
      '\u202efdp.bat': 'fdp.pdf',
      'Taxi 12.03': 'Taxi 12.03.pdf',
      'Scan.PDF': 'Scan.PDF',
    };
    const pdf = await samplePdf('Receipt');
    const files = await Promise.all(Object.keys(names).map((name) => employee.upload(pdf, name)));
    await employee.post(`/claims/${(await employee.post('/claims', claimOf(...files))).id}/submit`);
    for (const [index, expected] of Object.values(names).entries()) {
      const { name, url } = await manager.get(`/files/${files[index].fileId}/link`);
      const { headers } = await manager.try.get(url);
      assert.deepEqual(
        [name, headers.get('content-disposition')],
        [expected, `inline; filename="${expected}"`],
      );
    }
  });
});
