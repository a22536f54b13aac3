import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('leave seen by others', (server) => {
  async function withColleague() {
    const scene = await leaveScene(server);
    const colleague = await scene.hire({ fullName: 'Priya Raman', approverId: scene.manager.id });
    const away = await colleague.post(
      '/leave/requests',
      scene.asking('2027-03-03', '2027-03-04', { reason: 'Surgery' }),
    );
    await decideItem(scene.manager, away.id);
    return { ...scene, colleague };
  }

  it('shows the approver the balance before and after, and who else is away', async () => {
    const { manager, apply, decide, cancel } = await withColleague();
    const waiting = async () =>
      (await manager.get(`/approvals/${(await manager.get('/approvals')).items[0].id}`)).item;
    const request = await apply('2027-03-01', '2027-03-03');
    const { balances, othersAway } = await waiting();
    assert.deepEqual(balances, [
      { name: 'Annual', year: 2027, yearName: '2027', days: 3, before: 10, after: 7 },
    ]);
    assert.deepEqual(
      othersAway.map(({ fullName, dates }) => [fullName, dates]),
      [['Priya Raman', [{ date: '2027-03-03', part: 'full', pending: false }]]],
    );
    await decide(request);
    await cancel(request);
    assertHas((await waiting()).balances[0], { before: 7, after: 10 });
  });

  it("gives back a leaver's days after their last, and keeps those before", async () => {
    const { admin, employee, manager, take, apply } = await leaveScene(server);
    await take('2027-01-28', '2027-02-03', { startHalf: 'pm' });
    await apply('2027-03-01');
    await admin.patch(`/employees/${employee.id}`, { active: false, endDate: '2027-02-01' });
    const [later, straddling] = (await admin.get(`/leave/requests?employeeId=${employee.id}`)).items;
    assertHas(straddling, { status: 'approved', startHalf: 'pm', endDate: '2027-02-01', days: 2.5 });
    assert.equal(later.status, 'cancelled');
    assert.deepEqual((await manager.get('/approvals')).items, []);
  });

  it('lets an admin record, shorten and cancel leave, each with a reason in the trail', async () => {
    const { admin, employee, asking, read, apply, balance } = await leaveScene(server);
    const record = { ...asking('2027-01-11', '2027-01-15'), employeeId: employee.id, remark: 'Phoned in' };
    await assertRefused(admin.try.post('/leave/records', { ...record, remark: ' ' }), 422, {
      field: 'remark',
    });
    const request = await admin.post('/leave/records', record);
    assertHas(request, { status: 'approved', days: 5, decidedBy: admin.id });
    await assertRefused(admin.try.post('/leave/records', record), 422, { code: 'overlapping_leave' });

    const shorten = (period) =>
      admin.try.post(`/leave/requests/${request.id}/shorten`, {
        startDate: '2027-01-11',
        remark: 'Back early',
        ...period,
      });
    assertHas((await shorten({ endDate: '2027-01-13', endHalf: 'am' })).body, {
      days: 2.5,
      endDate: '2027-01-13',
    });
    await assertRefused(shorten({ endDate: '2027-01-14' }), 422, { field: 'endDate' });
    await assertRefused(shorten({ endDate: '2027-01-13', endHalf: 'full' }), 422, { field: 'endDate' });
    await apply('2027-01-13', '2027-01-13', { startHalf: 'pm' });
    assert.equal((await balance()).available, 7);

    const revoke = () => admin.try.post(`/leave/requests/${request.id}/revoke`, { remark: 'Wrong person' });
    assert.equal((await revoke()).body.status, 'cancelled');
    await assertRefused(revoke(), 409);
    assert.deepEqual(
      (await read(request)).trail.map(({ remark }) => remark),
      ['Phoned in', 'Back early', 'Wrong person'],
    );
    assert.equal((await balance()).available, 9.5);
  });

  it('takes a request that an admin cancels out of the queue', async () => {
    const { admin, manager, apply } = await leaveScene(server);
    await admin.post(`/leave/requests/${(await apply('2027-03-01')).id}/revoke`, { remark: 'Duplicate' });
    assert.deepEqual((await manager.get('/approvals')).items, []);
  });

  it("sends an admin's own leave through the flow", async () => {
    const { admin, asking } = await leaveScene(server);
    const remark = 'Mine';
    await assertRefused(
      admin.try.post('/leave/records', { ...asking('2027-03-01'), employeeId: admin.id, remark }),
      403,
    );
    const { id, status } = await admin.post('/leave/requests', asking('2027-03-01'));
    assert.equal(status, 'pending');
    await assertRefused(admin.try.post(`/leave/requests/${id}/revoke`, { remark }), 403);
  });

  it('exports balances and leave taken as CSV whose cells stay text', async () => {
    const { admin, employee, own, entitle, take, apply } = await leaveScene(server, {
      type: { name: '=Année, "1"' },
    });
    await admin.patch(`/employees/${employee.id}`, { employeeNumber: 'E7' });
    await entitle(2027, 7.25, 2);
    await admin.post('/leave/adjustments', { ...own, year: 2027, days: -1, reason: 'Correction' });
    await take('2027-03-30', '2027-04-02', { endHalf: 'am' });
    await apply('2027-04-05');
    const person = `E7,Eli Novak,${employee.email},"'=Année, ""1"""`;
    const linesOf = async (path) => (await admin.get(`/leave/exports/${path}`)).toString().split('\r\n');
    assert.deepEqual(await linesOf('balances?year=2027'), [
      '\uFEFFEmployee number,Name,Email,Leave type,Year,Granted,Adjusted,Carried,Expired,Taken,Pending,Remaining,In lieu,Earned so far,Year starts,Year ends',
      `${person},2027,7.25,-1,2,0,3.5,1,3.75,0,-0.5,2027-01-01,2027-12-31`,
      '',
    ]);
    assert.deepEqual((await linesOf('taken?from=2027-04-01&to=2027-04-30')).slice(1), [
      `${person},2027-04-01,2027-04-02,1.5`,
      '',
    ]);
  });
});
