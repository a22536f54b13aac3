import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  addTemplate,
  approvedClaim,
  approveLess,
  changeTemplate,
  claimBody,
  claimsCompany,
  draftClaim,
  item,
  submitClaim,
  trySubmitting,
} from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue } from '../../sample/company.js';
import { describeOnEachDatabase } from '../support/suite.js';

const MEDICAL = { name: 'Medical', yearlyLimit: '500' };
const MILEAGE = { unitName: 'km', unitRate: '0.60' };

const payablesOf = ({ items }) => items.map(({ payable }) => payable);

const drive = (date) => item(undefined, { quantity: 100, date });

async function allowanceOf(person, date = '2025-03-03') {
  const [{ limit, used, remaining }] = (await person.get(`/claims/allowances?date=${date}`)).items;
  return [limit, used, remaining];
}

describeOnEachDatabase('yearly limits', (server) => {
  it('pays what is left, says so beforehand, and refuses when nothing is', async () => {
    const team = await claimsCompany(server, { template: MEDICAL });
    const { admin, employee, manager, template } = team;
    await approvedClaim(team, await addTemplate(admin), [item('999')]);
    await approvedClaim(team, template, [item('300')]);
    const draft = await draftClaim(employee, template, [item('150'), item('100'), item('30')]);
    assert.deepEqual(
      [draft.total, draft.payable, payablesOf(draft)],
      ['280.00', '200.00', ['150.00', '50.00', '0.00']],
    );
    assert.deepEqual(await allowanceOf(employee), ['500.00', '300.00', '200.00']);

    await employee.post(`/claims/${draft.id}/submit`);
    const { item: seen, summary } = await manager.get(`/approvals/${(await findInQueue(manager, draft)).id}`);
    assert.deepEqual(
      [seen.payable, summary.payable, seen.allowances[0].remaining],
      ['200.00', '200.00', '0.00'],
    );
    await assertRefused(trySubmitting(employee, template, [item('450')]), 422, { code: 'limit_reached' });
    assert.equal((await submitClaim(manager, template, [item('450')])).payable, '450.00');

    await decideItem(manager, draft.id, 'rejected', 'No');
    await employee.post(`/claims/${(await submitClaim(employee, template, [item('450')])).id}/withdraw`);
    assert.deepEqual(await allowanceOf(employee), ['500.00', '300.00', '200.00']);
  });

  it('counts each item in the year of its date, from a month and day or an anniversary', async () => {
    const { admin, hire, template } = await claimsCompany(server, {
      template: { ...MEDICAL, yearStartsOn: '04-01' },
    });
    const person = await hire({ joinDate: '2020-02-29' });
    const payables = async (one, dates) =>
      payablesOf(
        await submitClaim(
          person,
          one,
          dates.map((date) => item('400', { date })),
        ),
      );
    const expected = ['400.00', '400.00', '100.00'];
    assert.deepEqual(await payables(template, ['2025-03-31', '2025-04-01', '2024-04-01']), expected);
    const byAnniversary = await addTemplate(admin, {
      ...MEDICAL,
      name: 'Dental',
      yearStartsOn: 'anniversary',
    });
    assert.deepEqual(await payables(byAnniversary, ['2025-02-28', '2025-03-01', '2024-02-29']), expected);
  });

  it('leaves a year that has ended with its own limit, and holds an older draft to today’s', async () => {
    await server.setTime('2025-06-01T04:00:00Z');
    const { admin, employee, template } = await claimsCompany(server, { template: MEDICAL });
    await server.setTime('2026-01-06T04:00:00Z');
    const { id } = await draftClaim(employee, template, [item('900'), item('900', { date: '2026-01-05' })]);
    await changeTemplate(admin, template, { yearlyLimit: '100' });
    assert.deepEqual(payablesOf(await employee.post(`/claims/${id}/submit`)), ['500.00', '100.00']);
  });

  it('never passes a limit with parallel claims', async () => {
    const { employee, template } = await claimsCompany(server, { template: MEDICAL });
    const drafts = await Promise.all(
      Array.from({ length: 12 }, () => draftClaim(employee, template, [item('120')])),
    );
    const answers = await Promise.all(drafts.map(({ id }) => employee.try.post(`/claims/${id}/submit`)));
    assert.deepEqual(answers.map(({ body }) => body.payable ?? body.error.code).sort(), [
      ...Array(4).fill('120.00'),
      '20.00',
      ...Array(7).fill('limit_reached'),
    ]);
  });
});

describeOnEachDatabase('approving less', (server) => {
  it('lowers items step by step with reasons, never raises them, and frees the limit', async () => {
    const { admin, employee, manager, template } = await claimsCompany(server, { template: MEDICAL });
    await admin.put('/approval-flows/claim', {
      steps: [{ approverRule: 'direct_manager' }, { approverRule: 'admin' }],
    });
    const claim = await submitClaim(employee, template, [item('100'), item('50')]);
    const field = `amounts.${claim.items[1].id}`;
    for (const amount of ['50.01', '0', '-1', '1.001', 'abc']) {
      await assertRefused(approveLess(manager, claim, ['80', amount]), 422, { field });
    }
    await assertRefused(approveLess(manager, claim, ['80'], ''), 422, { field: 'remark' });
    await assertRefused(approveLess(manager, { ...claim, items: [{ id: 'other' }] }, ['1']), 422);
    assert.equal((await employee.get(`/claims/${claim.id}`)).payable, '150.00');

    await approveLess(manager, claim, ['80', '50'], 'No wine');
    assert.equal((await findInQueue(admin, claim)).summary.payable, '130.00');
    await assertRefused(approveLess(admin, claim, ['90']), 422);
    await approveLess(admin, claim, ['70'], 'No tip');
    const { status, total, payable, items } = await employee.get(`/claims/${claim.id}`);
    assert.deepEqual([status, total, payable], ['approved', '150.00', '120.00']);
    assert.deepEqual(
      items.map(({ cuts }) => cuts.map(({ approverName, to, remark }) => `${approverName} ${to} ${remark}`)),
      [['Mei Tan 80.00 No wine', 'Ada Lim 70.00 No tip'], []],
    );
    assert.deepEqual(await allowanceOf(employee), ['500.00', '120.00', '380.00']);
  });
});

describeOnEachDatabase('pricing items', (server) => {
  it('prices by the rate on the item’s date, on any version, and in a copy', async () => {
    const { admin, employee, manager, template } = await claimsCompany(server, { template: MILEAGE });
    const both = [drive('2025-12-18'), drive('2026-01-01')];
    const older = await draftClaim(employee, template, both);
    await changeTemplate(admin, template, { unitName: 'km', unitRate: '0.70', rateFrom: '2026-01-01' });
    const renamed = await changeTemplate(admin, template, { unitName: 'KM', unitRate: '0.7' });
    assert.equal(renamed.rateFrom, '2026-01-01');

    const fresh = await submitClaim(employee, template, both);
    await decideItem(manager, fresh.id, 'rejected', 'No');
    await employee.post(`/claims/${older.id}/submit`);
    for (const claim of [
      fresh,
      await employee.get(`/claims/${older.id}`),
      await employee.post(`/claims/${fresh.id}/copy`),
    ]) {
      assert.deepEqual(
        claim.items.map(({ amount, unitRate }) => [amount, unitRate]),
        [
          ['60.00', '0.60'],
          ['70.00', '0.70'],
        ],
      );
    }
  });

  it('holds a new rate from today, and mends a mistake for all days', async () => {
    await server.setTime('2026-01-06T04:00:00Z');
    const { admin, employee, template } = await claimsCompany(server, { template: MILEAGE });
    const totalAfter = async (change) => {
      await changeTemplate(admin, template, { ...MILEAGE, ...change });
      return (await draftClaim(employee, template, [drive('2026-01-05'), drive('2026-01-06')])).total;
    };
    assert.equal(await totalAfter({ unitRate: '0.70' }), '130.00');
    assert.equal(await totalAfter({ unitRate: '0.70', rateFrom: '2026-02-01' }), '120.00');
    assert.equal(await totalAfter({ unitRate: '1', rateFrom: '1900-01-01' }), '200.00');
  });

  it('takes what the card was charged for a foreign item', async () => {
    const { employee, template } = await claimsCompany(server);
    const yen = { originalAmount: '1000', originalCurrency: 'JPY' };
    const [charged] = (await submitClaim(employee, template, [item('6.93', yen)])).items;
    assert.deepEqual([charged.amount, charged.originalAmount, charged.rate], ['6.93', '1000', null]);
    await assertRefused(trySubmitting(employee, template, [item(undefined, yen)]), 422, {
      field: 'items.0.rate',
    });
  });

  it('checks each item’s own fields and tax', async () => {
    const kind = {
      key: 'kind',
      label: 'Kind',
      type: 'select',
      options: ['Fare'],
      required: true,
      perItem: true,
    };
    const { employee, template } = await claimsCompany(server, {
      template: { fields: [kind], taxRates: ['9'] },
    });
    const values = { kind: 'Fare' };
    for (const [details, part] of [
      [{}, 'values.kind'],
      [{ values: { kind: 'Wine' } }, 'values.kind'],
      [{ values, taxAmount: '10.00' }, 'taxAmount'],
      [{ values, taxAmount: '-1' }, 'taxAmount'],
      [{ values, taxRate: '20' }, 'taxRate'],
      [{ values, taxRate: '9', taxAmount: '0.90' }, 'taxAmount'],
    ]) {
      await assertRefused(trySubmitting(employee, template, [item('10', details)]), 422, {
        field: `items.0.${part}`,
      });
    }
    await assertRefused(employee.try.post('/claims', claimBody(template, [], values)), 422, {
      field: 'values.kind',
    });
    const [taxed] = (await submitClaim(employee, template, [item('10', { values, taxRate: 9 })])).items;
    assert.deepEqual([taxed.values, taxed.taxAmount], [values, '0.83']);
  });

  it('makes one copy of a rejected claim, which then points to it, and names the claimant', async () => {
    const { employee, manager, template } = await claimsCompany(server);
    const { id } = await submitClaim(employee, template);
    await decideItem(manager, id, 'rejected', 'No');
    const copies = await Promise.all([1, 2].map(() => employee.post(`/claims/${id}/copy`)));
    assert.equal(copies[0].id, copies[1].id);
    assert.equal((await employee.get(`/claims/${id}`)).successor.id, copies[0].id);
    assert.equal((await manager.get(`/claims/${id}`)).successor, null);
    await employee.post(`/claims/${copies[0].id}/submit`);
    const { successor, employeeName } = await manager.get(`/claims/${id}`);
    assert.deepEqual([successor.status, employeeName], ['pending', 'Eli Novak']);
  });
});
