import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  addTemplate,
  approvedClaim,
  approveLess,
  changeTemplate,
  claimsCompany,
  draftClaim,
  item,
  PROJECT,
  readCsv,
  submitClaim,
} from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';
import { readZip } from '../support/zip.js';

const idsOf = ({ items }) => items.map(({ id }) => id);

describeOnEachDatabase('claims for finance', (server) => {
  it("lists approved claims by the company's day of approval, a page at a time", async () => {
    const team = await claimsCompany(server);
    const { admin, employee, template } = team;
    await server.setTime('2026-01-31T15:59:00Z');
    const january = await approvedClaim(team, template, [item('0.10')]);
    await server.setTime('2026-01-31T16:00:00Z');
    const first = await approvedClaim(team, template, [item('0.20')]);
    const second = await approvedClaim(team, template, [item('5'), item('6')]);
    await submitClaim(employee, template);
    await draftClaim(employee, template);

    assert.deepEqual(idsOf(await admin.get('/claims/approved?from=2026-01-01&to=2026-01-31')), [january.id]);
    const page = await admin.get('/claims/approved?limit=1');
    assert.deepEqual(idsOf(page), [second.id]);
    assert.deepEqual(idsOf(await admin.get(`/claims/approved?cursor=${page.nextCursor}`)), [
      first.id,
      january.id,
    ]);
    assert.deepEqual(await admin.get('/claims/approved/summary'), {
      claimCount: 3,
      itemCount: 4,
      exportedUnpaid: 0,
      total: '11.30',
      currency: 'USD',
    });
    await assertRefused(admin.try.get('/claims/approved?from=2026-02-02&to=2026-02-01'), 422, {
      field: 'to',
    });
  });

  it('adds up exactly past the largest safe number', async () => {
    const team = await claimsCompany(server);
    const largest = Array(199).fill(item('99999999999.99'));
    for (let count = 0; count < 5; count += 1) await approvedClaim(team, team.template, largest);
    assert.equal((await team.admin.post('/claims/exports', {})).total, '99499999999990.05');
  });

  it('marks exactly the exported claims paid, and leaves them out of the next export', async () => {
    const team = await claimsCompany(server);
    const { admin, employee, template } = team;
    await server.setTime('2026-02-25T04:00:00Z');
    const exported = await approvedClaim(team, template, [item('1')]);
    const made = await admin.post('/claims/exports', {});
    const later = await approvedClaim(team, template, [item('2')]);
    await admin.post(`/claims/exports/${made.id}/payment`, { paidOn: '2026-02-25' });

    const { status, paidOn } = await employee.get(`/claims/${exported.id}`);
    assert.deepEqual({ status, paidOn }, { status: 'approved', paidOn: '2026-02-25' });
    assert.equal((await employee.get(`/claims/${later.id}`)).paidOn, null);
    assert.deepEqual(
      (await readCsv(admin, made)).map((row) => row['Claim ID']),
      [exported.id],
    );
    assert.deepEqual(
      (await readCsv(admin, await admin.post('/claims/exports', {}))).map((row) => row['Claim ID']),
      [later.id],
    );
    assert.equal((await admin.post('/claims/exports', { includePaid: true })).claimCount, 2);
    await assertRefused(admin.try.post(`/claims/exports/${made.id}/payment`, { paidOn: '2026-03-01' }), 409);
  });

  it('keeps a claim to one export, until that is voided unpaid', async () => {
    const team = await claimsCompany(server);
    const { admin, template } = team;
    await server.setTime('2026-03-01T04:00:00Z');
    const pay = ({ id }) => admin.try.post(`/claims/exports/${id}/payment`, { paidOn: '2026-03-01' });
    const voidIt = ({ id }) => admin.try.post(`/claims/exports/${id}/void`);
    await approvedClaim(team, template, [item('1')]);
    const first = await admin.post('/claims/exports', {});
    await assertRefused(admin.try.post('/claims/exports', {}), 422, { code: 'nothing_to_export' });
    await approvedClaim(team, template, [item('2')]);
    const { total, exportedUnpaid } = await admin.get('/claims/approved/summary');
    assert.deepEqual([total, exportedUnpaid], ['2.00', 1]);
    const second = await admin.post('/claims/exports', {});
    assert.equal(second.total, '2.00');

    const report = await admin.post('/claims/exports', { includePaid: true });
    assert.deepEqual([report.status, report.total], ['report', '3.00']);
    await assertRefused(pay(report), 409);
    await pay(second);
    await assertRefused(voidIt(second), 409);
    assert.equal((await voidIt(first)).body.status, 'voided');
    await assertRefused(pay(first), 409);
    await assertRefused(admin.try.get(`/claims/exports/${first.id}/csv`), 409);
    await admin.delete(`/claims/exports/${second.id}/payment`);
    assert.equal((await admin.post('/claims/exports', {})).total, '1.00');
  });

  it('refuses a payment date in the future, or before the approval', async () => {
    const team = await claimsCompany(server);
    await server.setTime('2026-03-01T04:00:00Z');
    await approvedClaim(team, team.template);
    await server.setTime('2026-03-05T04:00:00Z');
    const path = `/claims/exports/${(await team.admin.post('/claims/exports', {})).id}/payment`;
    for (const paidOn of ['2072-01-06', '2026-03-06', '2026-02-28']) {
      await assertRefused(team.admin.try.post(path, { paidOn }), 422, { field: 'paidOn' });
    }
    assert.equal((await team.admin.post(path, { paidOn: '2026-03-01' })).status, 'paid');
  });

  it('exports tax once, with each item’s own fields, and what each person is owed', async () => {
    const fields = [
      { key: 'vat', label: 'Tax', type: 'number' },
      { key: 'kind', label: 'Category', type: 'select', options: ['Fare', 'Meal'], perItem: true },
    ];
    const team = await claimsCompany(server, { template: { fields, taxRates: [9, '0'] } });
    const { admin, employee, manager, template } = team;
    const items = [
      item('109.00', { taxRate: 9, values: { kind: 'Fare' } }),
      item('218.00', { taxAmount: '18.00', values: { kind: 'Meal' } }),
      item('5.00', { taxRate: '0' }),
    ];
    await approvedClaim(team, template, items, { vat: '27.00' });
    const cut = await submitClaim(employee, template, [item('109.00', { taxRate: '9' })]);
    await approveLess(manager, cut, ['54.50']);
    await approvedClaim({ employee: manager, manager: admin }, template, [item('7')]);

    const made = await admin.post('/claims/exports', {});
    const columns = ['Amount', 'Amount claimed', 'Tax included', 'Tax', 'Category'];
    assert.deepEqual(
      (await readCsv(admin, made)).slice(1).map((row) => columns.map((heading) => row[heading])),
      [
        ['54.50', '109.00', '4.50', '', ''],
        ['109.00', '109.00', '9.00', '27.00', 'Fare'],
        ['218.00', '218.00', '18.00', '', 'Meal'],
        ['5.00', '5.00', '0.00', '', ''],
      ],
    );
    assert.deepEqual(
      (await readCsv(admin, made, 'owed')).map((row) => [row.Employee, row.Claims, row.Amount]),
      [
        ['Eli Novak', '2', '386.50'],
        ['Mei Tan', '1', '7.00'],
      ],
    );
    assert.equal(made.total, '393.50');
  });

  it('writes a row an item, custom fields as columns, and formulas as text', async () => {
    const fields = [
      PROJECT,
      { key: 'constructor', label: 'Amount', type: 'number' },
      { key: 'a.b', label: '=Note', type: 'text' },
    ];
    const team = await claimsCompany(server, { template: { fields } });
    const { admin, template } = team;
    const foreign = item(undefined, { originalAmount: '1000', originalCurrency: 'JPY', rate: '0.0067' });
    const values = { project: 'Apollo', constructor: '-5', 'a.b': '@SUM(A1),\n"x"' };
    await approvedClaim(team, template, [item('1.5', { description: '=1+1' }), foreign], values);
    await changeTemplate(admin, template, { fields: [] });
    const mileage = await addTemplate(admin, {
      name: 'Mileage',
      fields: [PROJECT],
      unitName: 'km',
      unitRate: '0.45',
    });
    await approvedClaim(team, mileage, [item(undefined, { quantity: 10 })], { project: 'Borealis' });

    const rows = await readCsv(admin, await admin.post('/claims/exports', {}));
    const shown = ['Amount', 'Description', 'Original amount', 'Quantity', 'Project', 'Amount (2)', "'=Note"];
    assert.deepEqual(
      rows.map((row) => shown.map((heading) => row[heading])),
      [
        ['4.50', 'Taxi', '', '10', 'Borealis', '', ''],
        ['1.50', "'=1+1", '', '', 'Apollo', '-5', `'@SUM(A1),\n"x"`],
        ['6.70', 'Taxi', '1000', '', 'Apollo', '', `'@SUM(A1),\n"x"`],
      ],
    );
  });

  it('lets a finance clerk open and pay approved claims alone, until the permission is taken away', async () => {
    const { admin, manager, employee, hire, template } = await claimsCompany(server);
    const clerk = await hire({ permissions: ['finance'] });
    const { fileId } = await employee.upload(await samplePdf('Receipt'));
    const { id } = await submitClaim(employee, template, [item('5', { receiptFileId: fileId })]);
    const statuses = () =>
      Promise.all(
        [`/claims/${id}`, `/files/${fileId}/link`, `/employees/${employee.id}`].map(
          async (path) => (await clerk.try.get(path)).status,
        ),
      );
    assert.deepEqual(await statuses(), [404, 404, 403]);
    await decideItem(manager, id);
    assert.deepEqual(await statuses(), [200, 200, 403]);

    const { today } = await clerk.get('/time');
    await clerk.post(`/claims/exports/${(await clerk.post('/claims/exports', {})).id}/payment`, {
      paidOn: today,
    });
    assert.equal((await employee.get(`/claims/${id}`)).paidOn, today);
    await admin.patch(`/employees/${clerk.id}`, { permissions: [] });
    assert.deepEqual(await statuses(), [404, 404, 403]);
  });

  it('zips each receipt once, under the path that the CSV names', async () => {
    const team = await claimsCompany(server);
    const { admin, template } = team;
    const employee = await team.hire({
      fullName: '../Zoë O’Neil',
      email: 'zoe@example.com',
      approverId: team.manager.id,
    });
    const pdfs = await Promise.all(Array.from({ length: 30 }, (_, index) => samplePdf(`Receipt ${index}`)));
    for (const [index, pdf] of pdfs.entries()) {
      const details = { description: String(index), receiptFileId: (await employee.upload(pdf)).fileId };
      await approvedClaim({ ...team, employee }, template, [
        item('1', details),
        item('2', details),
        item('3'),
      ]);
    }
    const made = await admin.post('/claims/exports', {});
    const { url } = await admin.get(`/claims/exports/${made.id}/receipts/link`);
    const files = await readZip(await server.anonymous.get(url));
    await assertRefused(admin.try.get(`/claims/exports/${made.id}/receipts`), 404);
    const rows = (await readCsv(admin, made)).filter(({ Receipt }) => Receipt);
    assert.deepEqual([files.size, rows.length], [30, 60]);
    for (const row of rows) {
      assert.match(row.Receipt, /^Zoë O Neil\/2025-03-03 C-\w{8} item 1\.pdf$/);
      assert.deepEqual(files.get(row.Receipt), pdfs[row.Description]);
    }

    const [lost] = (await admin.get(`/claims/${rows[0]['Claim ID']}`)).items;
    await server.application.services.fileStore.remove(lost.receiptFileId);
    const others = await readZip(await server.anonymous.get(url));
    assert.deepEqual([others.size, others.has(rows[0].Receipt)], [30, false]);
    assert.equal(String(others.get('Missing files.txt')).split('\r\n').at(-1), rows[0].Receipt);
  });
});
