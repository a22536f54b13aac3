import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, createWorkplace, hoursOf } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { findInQueue } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const pathOf = ({ id }) => `/employees/${id}`;

describeOnEachDatabase('end dates', (server) => {
  it('end access at midnight, before any job has run, and then cancel later leave and move waiting steps', async () => {
    const scene = await leaveScene(server);
    const { admin, manager } = scene;
    const waiting = await scene.apply('2027-03-01');
    const own = await manager.post('/leave/requests', scene.asking('2027-02-08'));
    await admin.patch(pathOf(manager), { endDate: '2027-02-05' });

    await server.setTime('2027-02-05T15:59:59Z');
    const step = await findInQueue(manager, waiting);
    await server.setTime('2027-02-05T16:00:00Z', { runJobs: false });
    await assertRefused(manager.try.post(`/approvals/${step.id}/decision`, { decision: 'approved' }), 403);
    const { companyCode, email, password } = manager;
    const { employee } = await server.anonymous.post('/auth/sign-in', { companyCode, email, password });
    assertHas(employee, { active: false, documentsOnly: true });

    await server.setTime('2027-02-17T01:00:00Z');
    assertHas(await admin.get(pathOf(manager)), {
      active: false,
      documentsOnly: true,
      endDate: '2027-02-05',
    });
    assertHas(await admin.get(`/leave/requests/${own.id}`), { status: 'cancelled' });
    assert.ok(await findInQueue(admin, waiting));
    assert.ok(await findInQueue(admin, await scene.apply('2027-03-02')));
    assert.deepEqual((await manager.get('/pay-documents')).items, []);
    const { items } = await admin.get(`/audit-log?personId=${manager.id}&kind=people`);
    assertHas(items[0], { action: 'Employment ended after the last day', actorId: null });
  });

  it('make leavers, on upgrade, of those who worked on past theirs, and keep the leave that they took', async () => {
    const scene = await leaveScene(server);
    const { admin, employee } = scene;
    const [taken, later] = [await scene.take('2027-01-25'), await scene.take('2027-03-01')];
    await server.application.write({}, async ({ db }) => {
      await db
        .updateTable('employees')
        .set({ endDate: '2027-01-20' })
        .where('id', '=', employee.id)
        .execute();
      await db.deleteFrom('jobs').where('name', '=', 'endEmployments').execute();
    });
    await server.restart();
    await server.runDueJobs();
    assertHas(await admin.get(pathOf(employee)), { documentsOnly: true, endDate: '2027-01-20' });
    assertHas(await admin.get(`/leave/requests/${taken.id}`), { status: 'approved' });
    assertHas(await admin.get(`/leave/requests/${later.id}`), { status: 'cancelled' });
  });

  it('are nobody’s own to set or clear, and never leave a company without an admin', async () => {
    const { admin, hire } = await leaveScene(server);
    const ending = { endDate: '2027-06-30' };
    const other = await hire({ role: 'admin' });
    await assertRefused(admin.try.patch(pathOf(admin), ending), 422, { field: 'endDate' });
    await admin.patch(pathOf(other), ending);
    await assertRefused(other.try.patch(pathOf(other), { endDate: null }), 422, { field: 'endDate' });
    for (const change of [ending, { role: 'employee' }, { active: false }]) {
      await assertRefused(other.try.patch(pathOf(admin), change), 409, { code: 'last_admin' });
    }
  });

  it('are refused before leave already taken, naming it; one that has passed takes effect at once', async () => {
    const scene = await leaveScene(server);
    const { admin, employee } = scene;
    const taken = await scene.take('2027-01-11', '2027-01-15');
    const review = admin.try.get(`${pathOf(employee)}/leaver-review?endDate=2026-01-29`);
    const { fields } = await assertRefused(review, 422, { field: 'endDate' });
    assert.match(fields.endDate, /11 Jan 2027, 12 Jan 2027, 13 Jan 2027 and 2 more/);
    const mistyped = () => admin.try.patch(pathOf(employee), { active: false, endDate: '2026-01-29' });
    await assertRefused(mistyped(), 422, { field: 'endDate' });
    assertHas(await admin.patch(pathOf(employee), { endDate: '2027-01-15' }), { documentsOnly: true });
    await assertRefused(mistyped(), 422, { field: 'endDate' });
    assertHas(await admin.get(`/leave/requests/${taken.id}`), { status: 'approved', days: 5 });
  });

  it('are refused before hours worked, and let the last night’s shift be ended', async () => {
    await server.setTime(at('Mon 08:00'));
    const { admin, employee, clock, tryClock } = await createWorkplace(server);
    await clock('in', 'Mon 22:00');
    const { fields } = await assertRefused(admin.try.patch(pathOf(employee), { endDate: '2027-02-26' }), 422);
    assert.match(fields.endDate, /worked after this day: 1 Mar 2027/);
    await admin.patch(pathOf(employee), { endDate: '2027-03-01' });
    assert.ok((await admin.get(`${pathOf(employee)}/leaver-review`)).openShift);

    await assertRefused(tryClock('in', 'Tue 05:00'), 403, { code: 'employment_ended' });
    assert.ok((await employee.get('/open-shift')).openShift);
    await clock('out', 'Tue 06:00');
    assert.equal((await employee.get('/open-shift')).openShift, null);
    const { days } = await admin.get(`/timesheet?employeeId=${employee.id}&week=2027-03-01`);
    assert.deepEqual(hoursOf(days[0]), [480, 0]);
  });

  it('let punches made before leaving be sent for 31 days, and none made after', async () => {
    await server.setTime(at('Mon 08:00'));
    const { admin, manager, employee, sync, tryClock, setTime } = await createWorkplace(server);
    await setTime('Tue 18:00');
    await admin.patch(pathOf(employee), { documentsOnly: true });
    const trySync = (onPhone, syncedAt) =>
      tryClock('in', syncedAt, { offline: true, deviceTime: at(onPhone) });

    await sync('in', 'Tue 09:00', 'Wed 10:00');
    await sync('out', 'Tue 17:00', 'Wed 10:00');
    assert.equal((await manager.get('/approvals')).items[0].summary.minutes, 480);
    await assertRefused(trySync('Tue 19:00', 'Wed 10:00'), 403, { code: 'employment_ended' });
    await assertRefused(trySync('Mon 09:00', '2027-04-03T01:00:00Z'), 403, { code: 'employment_ended' });
  });

  it('come with a review that names reports and waiting requests, and a handover of both', async () => {
    const scene = await leaveScene(server);
    const { admin, manager, employee, hire } = scene;
    const heir = await hire({ fullName: 'Ola Berg', approverId: employee.id });
    const fromReport = await scene.apply('2027-03-01');
    await admin.put('/approval-flows/leave', { steps: [{ approverRule: 'person', approverId: manager.id }] });
    const named = await scene.apply('2027-03-02');
    const review = () => admin.get(`${pathOf(manager)}/leaver-review`);
    const { reports, waitingSteps } = await review();
    assert.deepEqual(reports, [{ id: employee.id, fullName: 'Eli Novak' }]);
    assert.deepEqual(
      waitingSteps.map(({ itemId }) => itemId),
      [fromReport.id, named.id],
    );

    const handover = `${pathOf(manager)}/handover`;
    await assertRefused(admin.try.post(handover, { successorId: manager.id }), 422, { field: 'successorId' });
    await admin.post(handover, { successorId: heir.id });
    assertHas(await review(), { reports: [], waitingSteps: [] });
    assertHas(await admin.get(pathOf(heir)), { role: 'approver', approverId: null });
    assertHas(await admin.get(pathOf(employee)), { approverId: heir.id });
    assert.equal((await heir.get('/approvals')).items.length, 2);
  });
});
