import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  addTemplate,
  claimBody,
  claimsCompany,
  draftClaim,
  item,
  PROJECT,
  submitClaim,
  trySubmitting,
} from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { samplePdf, samplePhoto } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

const amountsOf = ({ items }) => items.map(({ amount }) => amount);

const foreign = (originalAmount, originalCurrency, rate) =>
  item(undefined, { originalAmount, originalCurrency, rate });

describeOnEachDatabase('claim amounts', (server) => {
  it('adds 0.10 and 0.20 to 0.30, and takes no total from the caller', async () => {
    const { employee, template } = await claimsCompany(server);
    const claim = await submitClaim(employee, template, [item('0.10'), item(' 0.2 ')]);
    assert.deepEqual(
      [claim.status, claim.total, claim.currency, amountsOf(claim)],
      ['pending', '0.30', 'USD', ['0.10', '0.20']],
    );
    await assertRefused(employee.try.post('/claims', { ...claimBody(template), total: '99' }), 422, {
      field: 'total',
    });
  });

  it("refuses what is no amount at the item's field, and keeps nothing", async () => {
    const { employee, template } = await claimsCompany(server);
    for (const amount of ['3.456', '0', '0.00', '-1', '−1', '1e3', '1,234', 'ten', '100000000000', 12.5]) {
      await assertRefused(trySubmitting(employee, template, [item('1'), item(amount)]), 422, {
        field: 'items.1.amount',
      });
    }
    assert.deepEqual((await employee.get('/claims')).items, []);
  });

  for (const [currency, fine, tooFine] of [
    ['JPY', '1200', '1200.5'],
    ['KWD', '1.234', '1.2345'],
  ]) {
    it(`knows the decimals of ${currency}`, async () => {
      const { employee, template } = await claimsCompany(server, { currency });
      assert.equal((await submitClaim(employee, template, [item(fine)])).total, fine);
      await assertRefused(trySubmitting(employee, template, [item(tooFine)]), 422, {
        field: 'items.0.amount',
      });
    });
  }

  it('passes an amount equal to the limit and refuses a cent more, also after conversion', async () => {
    const { employee, template } = await claimsCompany(server, { template: { maxPerItem: '50' } });
    assert.equal(
      (await submitClaim(employee, template, [item('50.00'), foreign('100', 'EUR', '0.5')])).total,
      '100.00',
    );
    for (const over of [item('50.01'), foreign('100', 'EUR', '0.50005')]) {
      await assertRefused(trySubmitting(employee, template, [over]), 422, { field: 'items.0.amount' });
    }
  });

  it('keeps a foreign amount with its currency and rate, rounding half up once per item', async () => {
    const { employee, template } = await claimsCompany(server);
    const claim = await submitClaim(employee, template, [
      foreign('1', 'EUR', '1.005'),
      foreign('1', 'EUR', 1.005),
      foreign('1000', 'JPY', '0.006704'),
    ]);
    assert.deepEqual([amountsOf(claim), claim.total], [['1.01', '1.01', '6.70'], '8.72']);
    const { originalAmount, originalCurrency, rate } = claim.items[2];
    assert.deepEqual([originalAmount, originalCurrency, rate], ['1000', 'JPY', '0.006704']);

    const refusals = [
      [foreign('10.5', 'JPY', '1'), 'originalAmount'],
      [foreign('10', undefined, '1'), 'originalAmount'],
      [foreign('10', 'XYZ', '1'), 'originalCurrency'],
      [foreign('10', 'USD', '2'), 'originalCurrency'],
      [foreign('10', 'EUR', '0'), 'rate'],
      [foreign('10', 'EUR', undefined), 'rate'],
      [foreign('1', 'JPY', '0.001'), 'amount'],
      [{ ...foreign('10', 'EUR', '1.1'), amount: '99.00' }, 'amount'],
    ];
    for (const [faulty, part] of refusals) {
      await assertRefused(trySubmitting(employee, template, [faulty]), 422, { field: `items.0.${part}` });
    }
  });

  it('prices a quantity by the rate per unit, which a typed amount cannot get round', async () => {
    const { admin, employee, template } = await claimsCompany(server);
    const mileage = await addTemplate(admin, { name: 'Mileage', unitName: 'mile', unitRate: '0.655' });
    const claim = await submitClaim(employee, mileage, [
      item(undefined, { quantity: 3 }),
      item(undefined, { quantity: '10.5' }),
    ]);
    assert.deepEqual(amountsOf(claim), ['1.97', '6.88']);
    await assertRefused(trySubmitting(employee, mileage, [item('500')]), 422, { field: 'items.0.amount' });
    await assertRefused(trySubmitting(employee, template, [item(undefined, { quantity: 3 })]), 422, {
      field: 'items.0.quantity',
    });
  });

  it("fixes the company's currency with the first stored amount, limit or rate", async () => {
    const stores = [
      ({ employee, template }) => draftClaim(employee, template),
      ({ admin }) => addTemplate(admin, { name: 'Meals', maxPerItem: '5' }),
      ({ admin }) => addTemplate(admin, { name: 'Mileage', unitName: 'km', unitRate: '1' }),
    ];
    for (const store of stores) {
      const company = await claimsCompany(server);
      await company.admin.patch('/settings', { currency: 'EUR' });
      await store(company);
      await assertRefused(company.admin.try.patch('/settings', { currency: 'JPY' }), 409);
    }
  });
});

describeOnEachDatabase('submitting a claim', (server) => {
  it('keeps an incomplete draft, and names all that it lacks at submission', async () => {
    const { employee, template } = await claimsCompany(server, {
      template: { fields: [PROJECT], receiptRequired: true },
    });
    const { id } = await employee.post('/claims', { templateId: template.id });
    const submit = () => employee.try.post(`/claims/${id}/submit`);
    await assertRefused(submit(), 422, { field: 'items' });
    await employee.put(`/claims/${id}`, claimBody(template, [{}]));
    const { fields } = await assertRefused(submit(), 422, { code: 'receipt_required' });
    assert.deepEqual(Object.keys(fields).sort(), [
      'items.0.amount',
      'items.0.date',
      'items.0.receiptFileId',
      'values.project',
    ]);
    assert.equal((await employee.get(`/claims/${id}`)).status, 'draft');
  });

  it('checks each type of field under any key, and accepts 0 for a required number', async () => {
    const fields = [
      { key: 'constructor', label: 'constructor', type: 'number', required: true },
      { key: 'a.b', label: 'a.b', type: 'date', required: true },
      { key: 'toString', label: 'Note', type: 'text' },
      PROJECT,
    ];
    const { employee, template } = await claimsCompany(server, { template: { fields } });
    const values = { constructor: 0, 'a.b': '2024-02-29', project: 'Apollo' };
    const { id } = await submitClaim(employee, template, undefined, values);
    assert.deepEqual((await employee.get(`/claims/${id}`)).values, values);

    const faults = [
      ['constructor', undefined],
      ['constructor', 'many'],
      ['a.b', '2025-02-29'],
      ['toString', 5],
      ['project', 'apollo'],
      ['project', ' '],
      ['other', 'x'],
    ];
    for (const [key, value] of faults) {
      await assertRefused(trySubmitting(employee, template, undefined, { ...values, [key]: value }), 422, {
        field: `values.${key}`,
      });
    }
  });

  it("judges a future date by the company's day", async () => {
    const { employee, template } = await claimsCompany(server);
    const items = [item('5', { date: '2026-06-02' })];
    await server.setTime('2026-06-01T15:59:00Z');
    await assertRefused(trySubmitting(employee, template, items), 422, { field: 'items.0.date' });
    await server.setTime('2026-06-01T16:00:00Z');
    assert.equal((await submitClaim(employee, template, items)).items[0].date, '2026-06-02');
  });

  it("takes the claimant's photo or PDF as a receipt, and nobody else's", async () => {
    const { employee, manager, template } = await claimsCompany(server, {
      template: { receiptRequired: true },
    });
    const withReceipt = async (uploader, bytes) =>
      item('5', { receiptFileId: (await uploader.upload(bytes)).fileId });
    const own = [
      await withReceipt(employee, await samplePhoto()),
      await withReceipt(employee, await samplePdf('Hotel')),
    ];
    assert.equal((await submitClaim(employee, template, own)).status, 'pending');
    const others = [await withReceipt(manager, await samplePhoto())];
    await assertRefused(trySubmitting(employee, template, others), 422, { field: 'items.0.receiptFileId' });
  });

  it('takes 200 items and refuses 201', async () => {
    const { employee, template } = await claimsCompany(server);
    assert.equal((await submitClaim(employee, template, Array(200).fill(item('0.01')))).total, '2.00');
    await assertRefused(trySubmitting(employee, template, Array(201).fill(item('0.01'))), 422, {
      field: 'items',
    });
  });

  it('makes one claim of a draft that is sent again, also in parallel', async () => {
    const { employee, manager, template } = await claimsCompany(server);
    const save = () => employee.try.put('/claims/drafts/on-my-phone', claimBody(template));
    const [{ body: draft }, { body: again }] = await Promise.all([save(), save()]);
    assert.equal(again.id, draft.id);
    const answers = await Promise.all([1, 2, 3].map(() => employee.try.post(`/claims/${draft.id}/submit`)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
    assert.equal((await assertRefused(save(), 409, { code: 'already_submitted' })).claimId, draft.id);
    assert.equal((await manager.get('/approvals')).items.length, 1);
  });
});

describeOnEachDatabase("a claim's life", (server) => {
  it("is its owner's alone as a draft, and then also the admins' and its approver's", async () => {
    const { admin, employee, manager, hire, template } = await claimsCompany(server);
    const bystander = await hire({ role: 'approver' });
    const { fileId } = await employee.upload(await samplePhoto());
    const { id } = await draftClaim(employee, template, [item('5', { receiptFileId: fileId })]);
    const answersTo = (path) =>
      Promise.all(
        [employee, manager, admin, bystander].map(async (person) => (await person.try.get(path)).status),
      );

    for (const path of [`/claims/${id}`, `/files/${fileId}/link`])
      assert.deepEqual(await answersTo(path), [200, 404, 404, 404]);
    await assertRefused(admin.try.put(`/claims/${id}`, claimBody(template)), 404);
    await assertRefused(admin.try.post(`/claims/${id}/submit`), 404);
    await assertRefused(admin.try.delete(`/claims/${id}`), 404);
    await employee.post(`/claims/${id}/submit`);
    for (const path of [`/claims/${id}`, `/files/${fileId}/link`])
      assert.deepEqual(await answersTo(path), [200, 200, 200, 404]);
    await assertRefused(manager.try.post(`/claims/${id}/withdraw`), 404);
    assert.deepEqual((await admin.get('/claims')).items, []);
  });

  it('holds the receipts of a draft until it lets go of them', async () => {
    const { employee, template } = await claimsCompany(server);
    const { fileId } = await employee.upload(await samplePhoto());
    const isHeld = async () =>
      !(await server.db.selectFrom('files').select('unusedSince').where('id', '=', fileId).executeTakeFirst())
        .unusedSince;
    const body = claimBody(template, [item('5', { receiptFileId: fileId })]);
    const { id } = await employee.post('/claims', body);
    await employee.put(`/claims/${id}`, body);
    assert.equal(await isHeld(), true);
    await employee.delete(`/claims/${id}`);
    assert.equal(await isHeld(), false);
    await assertRefused(employee.try.get(`/claims/${id}`), 404);
  });

  it('cannot change once submitted, and can be withdrawn only while pending', async () => {
    const { employee, manager, template } = await claimsCompany(server);
    const [withdrawn, approved] = [
      await submitClaim(employee, template),
      await submitClaim(employee, template),
    ];
    await assertRefused(employee.try.put(`/claims/${approved.id}`, claimBody(template)), 409);
    await assertRefused(employee.try.delete(`/claims/${approved.id}`), 409);
    const step = (await manager.get('/approvals')).items.find(({ itemId }) => itemId === withdrawn.id);
    assert.equal((await employee.post(`/claims/${withdrawn.id}/withdraw`)).status, 'withdrawn');
    await assertRefused(manager.try.post(`/approvals/${step.id}/decision`, { decision: 'approved' }), 409);

    await decideItem(manager, approved.id);
    await assertRefused(employee.try.post(`/claims/${approved.id}/withdraw`), 409);
    await assertRefused(employee.try.post(`/claims/${approved.id}/copy`), 409);
    const { status, trail } = await employee.get(`/claims/${approved.id}`);
    assert.deepEqual([status, trail.map(({ decision }) => decision)], ['approved', ['approved']]);
  });

  it('is copied into a new draft once rejected, receipts and all', async () => {
    const { employee, manager, template } = await claimsCompany(server, { template: { fields: [PROJECT] } });
    const { fileId } = await employee.upload(await samplePhoto());
    const original = await submitClaim(
      employee,
      template,
      [item('5', { receiptFileId: fileId }), foreign('10', 'EUR', '1.1')],
      { project: 'Apollo' },
    );
    await decideItem(manager, original.id, 'rejected', 'Wrong project');
    const copy = await employee.post(`/claims/${original.id}/copy`);
    const contentsOf = ({ values, total, items }) => ({
      values,
      total,
      items: items.map(({ id, claimId, ...parts }) => parts),
    });
    assert.deepEqual([copy.status, contentsOf(copy)], ['draft', contentsOf(original)]);
    const { status, remark } = await employee.get(`/claims/${original.id}`);
    assert.deepEqual([status, remark], ['rejected', 'Wrong project']);
  });

  it('is listed newest first, by status, or grouped across pages', async () => {
    const { employee, manager, template } = await claimsCompany(server);
    const ids = [];
    for (const make of [draftClaim, submitClaim, submitClaim, submitClaim, draftClaim])
      ids.push((await make(employee, template)).id);
    await decideItem(manager, ids[3]);
    async function listed(query, cursor = '') {
      const { items, nextCursor } = await employee.get(`/claims?${query}&cursor=${cursor}`);
      return [
        ...items.map(({ id }) => ids.indexOf(id)),
        ...(nextCursor ? await listed(query, nextCursor) : []),
      ];
    }
    assert.deepEqual(await listed('limit=2'), [4, 3, 2, 1, 0]);
    assert.deepEqual(await listed('status=pending'), [2, 1]);
    for (const limit of [1, 2, 3, 5])
      assert.deepEqual(await listed(`grouped=true&limit=${limit}`), [4, 0, 2, 1, 3]);
  });
});
