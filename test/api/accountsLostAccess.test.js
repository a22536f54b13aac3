import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, createClient } from '../../sample/client.js';
import { decideItem, staffedCompany } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('access that has lost its reason', (server) => {
  const signIn = ({ companyCode, email }, password) =>
    server.anonymous.try.post('/auth/sign-in', { companyCode, email, password });
  const useCode = ({ companyCode, email, password }, code) =>
    server.anonymous.try.post('/auth/activate', { companyCode, email, password, code });

  it('takes with it the codes that a former admin issued, and no others', async () => {
    const { admin, employee, hire } = await leaveScene(server);
    for (const change of [{ active: false }, { role: 'approver' }, { endDate: '2027-01-29' }]) {
      const issuer = await hire({ role: 'admin' });
      const dead = await issuer.post(`/employees/${admin.id}/invite`);
      const alive = await admin.post(`/employees/${employee.id}/invite`);
      await admin.patch(`/employees/${issuer.id}`, change);
      await assertRefused(useCode(admin, dead.inviteCode), 401);
      assert.equal((await useCode(employee, alive.inviteCode)).status, 200);
    }
  });

  it('closes a sick note to a deputy who no longer stands in, and to a demoted manager', async () => {
    const scene = await leaveScene(server);
    const { admin, manager, employee, hire } = scene;
    const deputy = await hire({ role: 'approver' });
    const standIn = () =>
      manager.put('/deputy', { deputyId: deputy.id, startDate: '2027-02-01', endDate: '2027-02-02' });
    const { fileId } = await employee.upload(await samplePdf('Unfit for work'));
    const { id } = await scene.apply('2027-02-01', '2027-02-01', { attachmentId: fileId });
    const statuses = (person) =>
      Promise.all(
        [`/files/${fileId}/link`, `/leave/requests/${id}`].map(
          async (path) => (await person.try.get(path)).status,
        ),
      );

    await standIn();
    await decideItem(deputy, id);
    assert.deepEqual(await statuses(deputy), [200, 200]);
    await manager.delete('/deputy');
    assert.deepEqual(await statuses(deputy), [404, 404]);
    await standIn();
    await server.setTime('2027-02-02T16:00:00Z');
    assert.deepEqual(await statuses(deputy), [404, 404]);
    assert.deepEqual(await statuses(manager), [200, 200]);
    await admin.patch(`/employees/${manager.id}`, { role: 'employee' });
    assert.deepEqual(await statuses(manager), [404, 404]);
  });

  it('ends a token by its sign-out key, which opens nothing', async () => {
    const { employee } = await staffedCompany(server);
    const { token, signOutKey } = (await signIn(employee, employee.password)).body;
    await assertRefused(createClient(server.url, signOutKey).try.get('/session'), 401);
    for (let time = 0; time < 2; time += 1) await server.anonymous.post('/auth/revoke', { signOutKey });
    await assertRefused(createClient(server.url, token).try.get('/session'), 401);
    await employee.get('/session');
  });

  it('audits each lock, and shows it to the company’s admins until its owner gets in', async () => {
    const { admin, manager, employee } = await leaveScene(server);
    const { admin: outsider } = await server.createCompany();
    for (const time of ['2027-02-01T01:00:00.000Z', '2027-02-01T01:15:00.000Z']) {
      await server.setTime(time);
      for (let tries = 0; tries < 6; tries += 1) await signIn(employee, 'a wrong password');
      assert.deepEqual((await admin.get('/home')).lockedOut, [
        { employeeId: employee.id, fullName: employee.fullName, lockedAt: time },
      ]);
    }
    const { items } = await admin.get(`/audit-log?personId=${employee.id}`);
    assert.equal(items.filter(({ action, actorId }) => action.startsWith('Locked') && !actorId).length, 2);
    assertHas(await manager.get('/home'), { lockedOut: undefined });
    assertHas(await outsider.get('/home'), { lockedOut: [] });

    await useCode(employee, (await admin.post(`/employees/${employee.id}/invite`)).inviteCode);
    assertHas(await admin.get('/home'), { lockedOut: [] });
  });

  it('leaves a code that is still open alone, when asked to', async () => {
    const { admin, employee } = await staffedCompany(server);
    const invite = () => admin.try.post(`/employees/${employee.id}/invite`, { keepOpenCode: true });
    const { inviteCode } = (await invite()).body;
    await assertRefused(invite(), 409, { code: 'code_open' });
    assert.equal((await useCode(employee, inviteCode)).status, 200);
  });
});
