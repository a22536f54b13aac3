import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readXlsx } from 'hucre/xlsx';
import {
  addTemplate,
  approvedClaim,
  approveLess,
  draftClaim,
  item,
  submitClaim,
} from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { CATEGORY, recordsOf, reportPath } from '../../sample/reports.js';
import { describeOnEachDatabase } from '../support/suite.js';

const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const TO_ADMINS = [{ approverRule: 'admin' }];

const read = (person, name, query) => person.get(reportPath(name, { ...YEAR, asOf: '2027-03-31', ...query }));
const cellsOf = ({ items }, ...keys) => items.map((row) => keys.map((key) => row[key]));

describeOnEachDatabase('reports', (server) => {
  it('gives 1.5 days on 31 March for 14 a year with 2 taken, whatever is pending or later', async () => {
    const { admin, manager, employee, take, apply } = await leaveScene(server, { type: { defaultDays: 14 } });
    const { id: requestId } = await take('2027-02-08', '2027-02-09');
    await take('2027-04-01');
    await apply('2027-03-01');
    const report = await read(manager, 'leave-earned');
    assert.deepEqual(report.totals, { earned: 3.5, carried: 0, expired: 0, taken: 2, accrued: 1.5 });
    const [record, ...others] = await recordsOf(
      manager,
      'leave-earned',
      { asOf: '2027-03-31' },
      report.items[0],
    );
    assertHas({ ...record, others }, { requestId, days: 2, others: [] });

    await admin.patch(`/employees/${employee.id}`, { endDate: '2027-03-15' });
    assert.equal((await read(manager, 'leave-earned', { asOf: '2027-03-15' })).rowCount, 1);
    assert.equal((await read(manager, 'leave-earned', { asOf: '2027-03-16' })).rowCount, 0);
  });

  it('gives no figure for a date before leave was kept here', async () => {
    const { admin, manager, employee, addType } = await leaveScene(server);
    const { id: leaveTypeId } = await addType({
      name: 'Holiday',
      defaultDays: 25,
      yearStartsOn: '04-01',
      rounding: 'none',
    });
    const accruedOn = async (asOf) =>
      cellsOf(await read(manager, 'leave-earned', { asOf, leaveTypeId }), 'accrued');
    for (const figure of [{ daysLeft: 8 }, { daysTaken: 17 }]) {
      const entries = [{ employeeId: employee.id, ...figure }];
      await admin.post('/leave/openings', { leaveTypeId, on: '2027-02-01', entries });
      assert.deepEqual(await accruedOn('2027-02-01'), [[4.03]]);
      assert.deepEqual(await accruedOn('2027-01-31'), []);
      assert.deepEqual(await accruedOn('2026-03-31'), []);
    }
  });

  it('counts a fixed allowance as earned only when its type is chosen', async () => {
    const { manager, annual } = await leaveScene(server, { type: { defaultDays: 14, earning: 'fixed' } });
    assert.equal((await read(manager, 'leave-earned')).rowCount, 0);
    assert.equal((await read(manager, 'leave-earned', { leaveTypeId: annual.id })).totals.accrued, 14);
  });

  it('puts each day of leave in the department of its date, and keeps a leaver’s', async () => {
    const { admin, employ, take } = await leaveScene(server);
    const { id: departmentId } = await admin.post('/departments', { name: 'Stores' });
    await take('2027-01-11', '2027-01-15', { endHalf: 'am' });
    await employ({ departmentId, effectiveFrom: '2027-01-14' });
    await employ({ active: false });
    assert.deepEqual(cellsOf(await read(admin, 'leave-taken', { by: 'department' }), 'name', 'days'), [
      ['No department', 3],
      ['Stores', 1.5],
    ]);
    assert.deepEqual((await read(admin, 'leave-taken', { departmentId })).totals, { days: 1.5 });
    assert.deepEqual((await read(admin, 'leave-taken', { to: '2027-01-12' })).totals, { days: 2 });
    assert.deepEqual((await read(admin, 'leave-taken', { approverId: admin.id })).totals, { days: 0 });
  });

  it('keeps from a manager the type of leave that did not reach them', async () => {
    const { admin, manager, employee, addType, apply, take } = await leaveScene(server);
    const { id: leaveTypeId } = await addType({ name: 'Treatment', defaultDays: 10 });
    await admin.put('/approval-flows/leave', { section: leaveTypeId, steps: TO_ADMINS });
    await take('2027-02-08', '2027-02-09');
    const secret = await apply('2027-02-10', '2027-02-10', { leaveTypeId });
    await decideItem(admin, secret.id);

    const taken = await read(manager, 'leave-taken');
    assert.deepEqual(cellsOf(taken, 'leaveTypeName', 'days'), [
      ['Annual', 2],
      ['Type not shown', 1],
    ]);
    const answers = [
      taken,
      await recordsOf(manager, 'leave-taken', YEAR, taken.items[1]),
      await read(manager, 'leave-earned'),
      String(await manager.get(reportPath('leave-taken/export', YEAR))),
    ];
    assert.doesNotMatch(JSON.stringify(answers), new RegExp(`Treatment|${leaveTypeId}|${secret.id}`));
    for (const name of ['leave-taken', 'leave-earned']) {
      const chosen = { leaveTypeId, employeeId: employee.id };
      assert.equal((await read(manager, name, chosen)).rowCount, 0);
      assert.equal((await read(admin, name, chosen)).rowCount, 1);
    }
  });

  it('sums what is payable of approved claims, with the tax within it', async () => {
    const scene = await leaveScene(server);
    const { admin, manager, employee } = scene;
    const template = await addTemplate(admin, { fields: [CATEGORY], asksTax: true });
    const spent = (amount, date, category, taxAmount) =>
      item(amount, { date, values: { category }, taxAmount });
    await approvedClaim(scene, template, [spent('0.10', '2027-01-31', 'Fare'), spent('0.20', '2027-02-01')]);
    await approveLess(
      manager,
      await submitClaim(employee, template, [spent('109.00', '2027-01-05', 'Hotel', '9.00')]),
      ['54.50'],
    );
    await submitClaim(employee, template, [spent('7.00', '2027-01-06', 'Fare')]);
    await draftClaim(employee, template, [spent('8.00', '2027-01-07', 'Fare')]);

    const report = await read(admin, 'spend', { by: 'category' });
    assert.deepEqual(report.totals, { itemCount: 3, net: '50.30', tax: '4.50', amount: '54.80' });
    assert.deepEqual(cellsOf(report, 'name', 'amount'), [
      ['Hotel', '54.50'],
      ['No category', '0.20'],
      ['Fare', '0.10'],
    ]);
    const pageOfItems = (cursor = '') => read(admin, 'spend/records', { row: template.id, limit: 2, cursor });
    const first = await pageOfItems();
    const second = await pageOfItems(first.nextCursor);
    assert.deepEqual(
      [first, second].flatMap((page) => cellsOf(page, 'amount').flat()),
      ['0.20', '0.10', '54.50'],
    );
    assert.deepEqual([first.row.amount, second.nextCursor], ['54.80', null]);
    const { chart, ...months } = await read(admin, 'spend', { by: 'month', direction: 'asc' });
    assert.deepEqual(cellsOf(months, 'name').flat(), ['February 2027', 'January 2027']);
    assert.deepEqual(cellsOf({ items: chart.bars }, 'name', 'value'), [
      ['January 2027', '54.60'],
      ['February 2027', '0.20'],
    ]);
  });

  it('pages a sorted table whose totals are those of every page, and exports it whole', async () => {
    const { admin, manager, employ, asking, take } = await leaveScene(server);
    await employ({ fullName: '=Eli', employeeNumber: '00123' });
    await take('2027-02-08', '2027-02-09');
    await admin.post('/leave/records', { ...asking('2027-02-08'), employeeId: manager.id, remark: 'Agreed' });
    const first = await read(admin, 'leave-taken', { limit: 1 });
    const second = await read(admin, 'leave-taken', { limit: 1, cursor: first.nextCursor });
    assert.deepEqual(
      [first, second].flatMap((page) => cellsOf(page, 'days').flat()),
      [2, 1],
    );
    assertHas(second, { totals: { days: 3 }, rowCount: 2, nextCursor: null });
    const [{ rows }] = (
      await readXlsx(await admin.get(reportPath('leave-taken/export', { ...YEAR, format: 'xlsx' })))
    ).sheets;
    assert.deepEqual(rows[1], ['00123', '=Eli', 'Annual', new Date(YEAR.from), new Date(YEAR.to), 2]);
    assert.equal(rows.length, 3);
  });

  it('refuses a period that is backwards or too long, and a filter that names nothing', async () => {
    const { admin } = await leaveScene(server);
    const asking = (query) => admin.try.get(reportPath('leave-taken', { ...YEAR, ...query }));
    for (const to of ['2026-12-31', '2028-01-02']) await assertRefused(asking({ to }), 422, { field: 'to' });
    for (const filter of ['departmentId', 'regionId', 'approverId', 'leaveTypeId'])
      await assertRefused(asking({ [filter]: 'missing' }), 404);
  });
});
