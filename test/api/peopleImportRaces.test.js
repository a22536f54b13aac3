import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { HEAD_OFFICE } from '../../sample/attendance.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { csv } from '../../sample/people.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('a change between the reading of a staff file and its transaction', (server) => {
  async function importDespite(admin, lines, change) {
    const { application, storage } = server;
    const upload = { path: join(storage.data, randomUUID()) };
    await writeFile(upload.path, csv(...lines));
    const importing = application.operations.find(({ path }) => path === '/employees/import');
    async function prepare(...call) {
      const prepared = await importing.prepare(...call);
      await change();
      return prepared;
    }
    const identity = await application.admit(importing, admin.token);
    return (await application.perform({ ...importing, prepare }, identity, { upload })).body;
  }

  it('updates a person who was hired meanwhile', async () => {
    const { admin } = await leaveScene(server);
    let bo;
    const { rows } = await importDespite(admin, ['Name,Email,Annual', 'Bo Li,bo@example.com,9'], async () => {
      bo = await admin.post('/employees', { fullName: 'Bo', email: 'bo@example.com' });
    });
    assert.deepEqual([rows[0].action, rows[0].employee.id], ['update', bo.id]);
    assert.equal((await admin.get('/employees?search=bo li')).items[0].id, bo.id);
    assertHas((await admin.get(`/leave/balances?employeeId=${bo.id}`)).items[0], { entitled: 9 });
  });

  it('sets a field that was changed meanwhile, and keeps one that it does not name', async () => {
    const { admin, hire } = await server.createCompany();
    const { id, email } = await hire({ phone: '1' });
    const { rows } = await importDespite(admin, ['Email,Phone', `${email},1`], () =>
      admin.patch(`/employees/${id}`, { phone: '2', address: 'Quay' }),
    );
    assert.deepEqual(rows[0].changes, [{ column: 'Phone', from: '2', to: '1' }]);
    assertHas(await admin.get(`/employees/${id}`), { phone: '1', address: 'Quay' });
  });

  it('refuses a number that was given and taken back meanwhile', async () => {
    const { admin, hire } = await server.createCompany();
    const { id } = await hire({ employeeNumber: 'E1' });
    const attempt = importDespite(admin, ['Staff no,Name,Email', 'E2,New,new@example.com'], async () => {
      for (const employeeNumber of ['E2', 'E1']) await admin.patch(`/employees/${id}`, { employeeNumber });
    });
    await assert.rejects(attempt, /never reused/);
  });

  it('refuses a site that was retired meanwhile', async () => {
    const { admin } = await server.createCompany();
    const { id } = await admin.post('/sites', { ...HEAD_OFFICE, name: 'Depot' });
    const attempt = importDespite(admin, ['Name,Email,Site', 'Bo,bo@example.com,Depot'], () =>
      admin.patch(`/sites/${id}`, { active: false }),
    );
    await assert.rejects(attempt, /sites that are in use/);
  });

  it('refuses fewer days than were taken meanwhile', async () => {
    const { admin, employee, take } = await leaveScene(server);
    const attempt = importDespite(admin, ['Email,Annual', `${employee.email},2`], () =>
      take('2027-03-01', '2027-03-03'),
    );
    await assert.rejects(attempt, /Annual: .*Eli Novak/);
  });

  it('sets the days of the year that began meanwhile', async () => {
    const { admin } = await leaveScene(server);
    await server.setTime('2027-12-30T00:00:00Z');
    const { rows } = await importDespite(admin, ['Name,Email,Annual', 'Bo,bo@example.com,9'], () =>
      server.setTime('2028-01-02T00:00:00Z'),
    );
    const { items } = await admin.get(`/leave/balances?year=2028&employeeId=${rows[0].employee.id}`);
    assertHas(items[0], { entitled: 9 });
  });
});
