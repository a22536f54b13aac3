import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue, staffedCompany } from '../../sample/company.js';
import { askToChange, MANAGER, setProfileFlow, tryToDecide } from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('the queue and its decisions', (server) => {
  const correction = { inAt: '2024-03-04T01:00:00Z', outAt: '2024-03-04T09:00:00Z', reason: 'No signal' };

  it('lists what waits in either order, by kind and in pages', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await server.setTime('2024-03-05T04:00:00Z');
    await setProfileFlow(admin, MANAGER);
    const first = await askToChange(employee, { phone: '1' });
    const second = await employee.post('/time-corrections', correction);
    const third = await askToChange(employee, { address: 'Elm St' });
    const listed = async (query) =>
      (await manager.get(`/approvals?${query}`)).items.map(({ itemId }) => itemId);

    assert.deepEqual(await listed(''), [third.id, second.id, first.id]);
    assert.deepEqual(await listed('itemType=profile&order=oldest'), [first.id, third.id]);
    const { nextCursor } = await manager.get('/approvals?order=oldest&limit=2');
    assert.deepEqual(await listed(`order=oldest&cursor=${nextCursor}`), [third.id]);
    const counts = await manager.get('/approval-counts');
    assert.deepEqual([counts.profile, counts.time_correction, counts.leave], [2, 1, 0]);

    const { id, ...row } = await findInQueue(manager, first);
    assert.deepEqual(row, {
      itemType: 'profile',
      itemId: first.id,
      stepIndex: 0,
      stepCount: 1,
      approverId: manager.id,
      decision: 'pending',
      status: 'pending',
      requesterId: employee.id,
      requesterName: 'Eli Novak',
      submittedAt: '2024-03-05T04:00:00.000Z',
      summary: { section: 'particulars', action: 'edit', fields: ['phone'], relativeName: null },
    });
    assert.equal((await manager.get(`/approvals/${id}`)).canDecide, true);
    assert.equal((await admin.get(`/approvals/${id}`)).canDecide, false);
  });

  it('wants a remark with a rejection', async () => {
    const { admin, employee } = await staffedCompany(server);
    const step = await findInQueue(admin, await askToChange(employee, { phone: '1' }));
    for (const remark of [undefined, null, '  ']) {
      await assertRefused(tryToDecide(admin, step, { decision: 'rejected', remark }), 422, {
        field: 'remark',
      });
    }
  });

  it('gives one decision and one 409 when two admins decide at once', async () => {
    const { admin, employee, hire } = await staffedCompany(server);
    const other = await hire({ role: 'admin' });
    for (const phone of ['1', '2', '3', '4', '5']) {
      const before = (await employee.get('/me')).phone;
      const step = await findInQueue(admin, await askToChange(employee, { phone }));
      const [approval, rejection] = await Promise.all([
        tryToDecide(admin, step),
        tryToDecide(other, step, { decision: 'rejected', remark: 'No' }),
      ]);
      assert.deepEqual([approval.status, rejection.status].sort(), [200, 409]);
      assert.equal((await employee.get('/me')).phone, approval.status === 200 ? phone : before);
    }
  });

  it('refuses a decision on a withdrawn item, and from anyone whom it has not reached', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const change = await askToChange(employee, { phone: '1' });
    const step = await findInQueue(admin, change);
    for (const outsider of [manager, employee]) await assertRefused(tryToDecide(outsider, step), 404);
    await employee.post(`/profile-changes/${change.id}/withdraw`);
    await assertRefused(tryToDecide(admin, step), 409);
    assert.equal((await employee.get('/me')).phone, null);
    assert.deepEqual((await admin.get('/approvals')).items, []);
  });

  it('decides several at once, each standing or falling alone', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const changes = [
      await askToChange(employee, { phone: '1' }),
      await askToChange(employee, { email: 'taken@example.com', address: 'Elm St' }),
      await askToChange(employee, { fullName: 'Eli Berg' }),
      await askToChange(manager, { phone: '2' }),
    ];
    const steps = await Promise.all(changes.map((change) => findInQueue(admin, change)));
    await admin.patch(`/employees/${manager.id}`, { email: 'taken@example.com' });
    await employee.post(`/profile-changes/${changes[2].id}/withdraw`);

    const ids = [...steps.map(({ id }) => id), 'unknown'];
    const { items } = await admin.post('/approval-decisions', { ids, decision: 'approved' });
    assert.deepEqual(
      items.map(({ id, status, error }) => [id, status, error?.code]),
      [
        [ids[0], 200, undefined],
        [ids[1], 409, 'email_taken'],
        [ids[2], 409, 'step_closed'],
        [ids[3], 200, undefined],
        [ids[4], 404, 'not_found'],
      ],
    );
    const { phone, address, fullName } = await employee.get('/me');
    assert.deepEqual([phone, address, fullName], ['1', null, 'Eli Novak']);
    assert.deepEqual((await admin.get('/approvals')).items, [steps[1]]);
    assert.equal((await admin.get('/audit-log?kind=approvals')).items.length, 2);
  });

  it('puts on Home what waits, what is pending and what was decided lately', async () => {
    const { admin, employee } = await staffedCompany(server);
    const changes = [];
    for (const field of ['phone', 'address', 'fullName'])
      changes.push(await askToChange(employee, { [field]: 'X 1' }));
    await decideItem(admin, changes[0].id, 'rejected', 'No');
    await employee.post(`/profile-changes/${changes[1].id}/withdraw`);

    const home = await employee.get('/home');
    const brief = (items) => items.map(({ itemId, status }) => [itemId, status]);
    assert.deepEqual([home.pendingCount, home.approvalsWaiting], [1, 0]);
    assert.deepEqual(brief(home.pendingItems), [[changes[2].id, 'pending']]);
    assert.deepEqual(brief(home.recentDecisions), [[changes[0].id, 'rejected']]);
    assert.equal((await admin.get('/home')).approvalsWaiting, 1);

    await server.setTime(Date.now() + 15 * 86_400_000);
    assert.deepEqual((await employee.get('/home')).recentDecisions, []);
  });
});
