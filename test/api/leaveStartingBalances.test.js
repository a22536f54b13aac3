import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('starting balances', (server) => {
  async function startInOctober(type) {
    const scene = await leaveScene(server, {
      type: { defaultDays: 20, ...type },
      now: '2027-10-01T01:00:00Z',
    });
    const { admin, employee, annual, asking } = scene;
    const [employeeId, leaveTypeId] = [employee.id, annual.id];
    return {
      ...scene,
      give: (figure, more) =>
        admin.post('/leave/openings', { leaveTypeId, entries: [{ employeeId, ...figure }], ...more }),
      record: (from, to) => admin.post('/leave/records', asking(from, to, { employeeId, remark: 'History' })),
      lines: async () =>
        (await employee.get(`/leave/statement?leaveTypeId=${leaveTypeId}`)).lines.map(({ days }) => days),
    };
  }

  it('keeps the days left however much earlier leave is recorded afterwards', async () => {
    const { give, record, balance, lines } = await startInOctober();
    await record('2027-02-01', '2027-02-01');
    await give({ daysLeft: 12 });
    await record('2027-03-01', '2027-03-05');
    assertHas(await balance(), { taken: 8, available: 12 });
    assert.deepEqual(await lines(), [20, -1, -5, -2]);
    await record('2027-04-05', '2027-04-09');
    assertHas(await balance(), { adjusted: 3, taken: 11, available: 12 });
    await record('2027-09-30', '2027-10-04');
    assert.equal((await balance()).available, 10);
  });

  it('keeps the days left when the earlier leave spends carried days that have since expired', async () => {
    const { admin, employee, annual, give, record, balance } = await startInOctober({
      carryCapDays: 5,
      carryExpiresOn: '03-31',
    });
    await admin.put('/leave/entitlements', {
      employeeId: employee.id,
      leaveTypeId: annual.id,
      year: 2027,
      carriedDays: 5,
    });
    await give({ daysLeft: 12 });
    await record('2027-03-29', '2027-04-02');
    assertHas(await balance(), { expired: 2, available: 12 });
  });

  it('counts earlier leave among the days taken, whichever is entered first', async () => {
    const { give, record, balance } = await startInOctober();
    await record('2027-02-01', '2027-02-01');
    await give({ daysTaken: 8 });
    await record('2027-03-01', '2027-03-05');
    assertHas(await balance(), { taken: 8, available: 12 });
    await record('2027-04-05', '2027-04-09');
    assertHas(await balance(), { taken: 11, available: 9 });
  });

  it('gives back cancelled leave that the figure had allowed for', async () => {
    const { admin, give, record, balance } = await startInOctober();
    const { id } = await record('2027-09-27', '2027-09-28');
    await give({ daysLeft: 12 });
    await admin.post(`/leave/requests/${id}/revoke`, { remark: 'Worked after all' });
    assert.equal((await balance()).available, 14);
  });

  it('takes an overdrawn figure, which no later leave can worsen', async () => {
    const { give, record, take, tryToApply, balance } = await startInOctober();
    await take('2027-11-01');
    for (const figure of [{ daysTaken: 22.5 }, { daysLeft: -2.5 }]) {
      await give(figure);
      assertHas(await balance(), { usable: -2.5, available: -3.5 });
    }
    await assertRefused(tryToApply('2027-12-01'), 422, { code: 'insufficient_balance' });
    await record('2027-03-01', '2027-03-05');
    assert.equal((await balance()).available, -3.5);
  });

  it('stays on the setup checklist until an admin says that nobody else has taken any', async () => {
    const { admin, give } = await startInOctober();
    const isDone = async () => (await admin.get('/home')).setup.leaveOpenings;
    await give({ daysLeft: 12 });
    assert.equal(await isDone(), false);
    await give({}, { entries: [] });
    assert.equal(await isDone(), true);
  });
});
