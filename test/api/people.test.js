import assert from 'node:assert/strict';
import { it } from 'node:test';
import Papa from 'papaparse';
import { HEAD_OFFICE } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { activate, PASSWORD } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { csv, importStaff, tryImport } from '../../sample/people.js';
import { describeOnEachDatabase } from '../support/suite.js';
import { readEveryTable } from '../../sample/walk.js';

const person = (name, more) => ({ fullName: name, email: `${name}@example.com`, ...more });

describeOnEachDatabase('employees', (server) => {
  it('keeps every field, and of a national ID only the last four characters', async () => {
    const { admin } = await server.createCompany();
    const site = await admin.post('/sites', HEAD_OFFICE);
    const fields = {
      ...person('bo'),
      role: 'approver',
      employeeNumber: '007',
      phone: '+65 8123 4567',
      address: '1 Quay St',
      dateOfBirth: '1990-02-28',
      joinDate: '2020-01-06',
      approverId: admin.id,
      siteIds: [site.id],
      workdays: [1, 2, 6],
      workStart: '07:30',
    };
    const { id } = await admin.post('/employees', { ...fields, nationalId: 'S9876543Z' });
    const expected = { ...fields, nationalIdMasked: '••••543Z', approverName: 'Ada Lim', activated: false };
    assertHas(await admin.get(`/employees/${id}`), expected);
    const { items } = await admin.get('/employees');
    assertHas(items[0], expected);
    assertHas(items[1], { id: admin.id, activated: true, approverName: null });
    assert.doesNotMatch(JSON.stringify(await readEveryTable(server.db)), /9876543/);
  });

  it('keeps an email unique in its company, whatever its case, even in a race', async () => {
    const [{ admin }, other] = [await server.createCompany(), await server.createCompany()];
    const tries = await Promise.all(
      ['bo', 'Bo', 'BO'].map((name) => admin.try.post('/employees', person(name))),
    );
    assert.deepEqual(tries.map(({ status }) => status).sort(), [201, 422, 422]);
    await assertRefused(admin.try.patch(`/employees/${admin.id}`, { email: ' BO@example.com' }), 422, {
      field: 'email',
    });
    await other.admin.post('/employees', person('bo'));
  });

  it('never gives an employee number to a second person', async () => {
    const [{ admin }, other] = [await server.createCompany(), await server.createCompany()];
    const { id } = await admin.post('/employees', person('bo', { employeeNumber: 'E1' }));
    const refuseReuse = () =>
      assertRefused(admin.try.post('/employees', person('cy', { employeeNumber: 'e1' })), 422, {
        field: 'employeeNumber',
      });
    await refuseReuse();
    for (const change of [
      { employeeNumber: 'E2' },
      { employeeNumber: null },
      { employeeNumber: 'e1' },
      { active: false },
    ]) {
      assertHas(await admin.patch(`/employees/${id}`, change), change);
      await refuseReuse();
    }
    await assertRefused(admin.try.patch(`/employees/${admin.id}`, { employeeNumber: 'E2' }), 422, {
      field: 'employeeNumber',
    });
    await other.admin.post('/employees', person('bo', { employeeNumber: 'E1' }));
  });

  it("refuses sites that are unknown, retired or another company's", async () => {
    const [{ admin }, other] = [await server.createCompany(), await server.createCompany()];
    const [own, foreign] = [
      await admin.post('/sites', HEAD_OFFICE),
      await other.admin.post('/sites', HEAD_OFFICE),
    ];
    const { id, siteIds } = await admin.post('/employees', person('bo', { siteIds: [own.id, own.id] }));
    assert.deepEqual(siteIds, [own.id]);
    await admin.patch(`/sites/${own.id}`, { active: false });
    await admin.patch(`/employees/${id}`, { siteIds, phone: '1' });
    for (const siteId of ['nowhere', foreign.id, own.id]) {
      await assertRefused(admin.try.post('/employees', person('cy', { siteIds: [siteId] })), 422, {
        field: 'siteIds',
      });
    }
  });

  it('refuses dates that cannot be, naming the one that was sent', async () => {
    const { admin } = await server.createCompany();
    const dates = { dateOfBirth: '1990-01-01', joinDate: '2020-01-06', endDate: '2150-01-01' };
    const { id } = await admin.post('/employees', person('bo', dates));
    for (const [field, date] of [
      ['dateOfBirth', '2021-01-01'],
      ['joinDate', '1989-01-01'],
      ['joinDate', '2151-01-01'],
      ['endDate', '2020-01-05'],
    ]) {
      await assertRefused(admin.try.patch(`/employees/${id}`, { [field]: date }), 422, { field });
    }
    await assertRefused(admin.try.post('/employees', person('cy', { dateOfBirth: '2190-01-01' })), 422, {
      field: 'dateOfBirth',
    });
  });

  it('makes a named approver an approver, and lets nobody be their own', async () => {
    const { admin, hire } = await server.createCompany();
    const top = await hire();
    const middle = await hire({ approverId: top.id });
    const bottom = await hire({ approverId: middle.id });
    assert.equal((await top.get('/session')).employee.role, 'approver');
    for (const { id } of [top, middle, bottom]) {
      await assertRefused(admin.try.patch(`/employees/${top.id}`, { approverId: id }), 422, {
        field: 'approverId',
      });
    }
    assert.equal((await admin.get(`/employees/${bottom.id}`)).role, 'employee');

    await admin.patch(`/employees/${top.id}`, { approverId: admin.id });
    assert.equal((await admin.get(`/employees/${admin.id}`)).role, 'admin');
    await admin.patch(`/employees/${bottom.id}`, { active: false });
    await assertRefused(admin.try.post('/employees', person('cy', { approverId: bottom.id })), 422, {
      field: 'approverId',
    });
  });

  it('makes a demoted approver an approver when they are named again', async () => {
    const { admin, hireTeam } = await server.createCompany();
    const { manager, employee } = await hireTeam();
    await admin.patch(`/employees/${manager.id}`, { role: 'employee' });
    await admin.patch(`/employees/${employee.id}`, { approverId: manager.id });
    assert.equal((await admin.get(`/employees/${manager.id}`)).role, 'approver');
  });

  it('refuses a join date that would pro-rate leave to less than is held', async () => {
    const scene = await leaveScene(server);
    const { admin, employee } = scene;
    await scene.take('2027-08-02', '2027-08-11');
    await assertRefused(admin.try.patch(`/employees/${employee.id}`, { joinDate: '2027-07-01' }), 422, {
      field: 'joinDate',
    });
    const withDays = (days) => csv('Email,Join date,Annual', `${employee.email},2027-07-01,${days}`);
    await assertRefused(tryImport(admin, withDays('')), 422, { field: 'lines.2' });
    await importStaff(admin, withDays(8));
    assert.equal((await scene.balance()).available, 0);
  });

  it('lets an admin change their own particulars only while nobody else could approve them', async () => {
    const { admin, hire } = await server.createCompany();
    const path = `/employees/${admin.id}`;
    await admin.patch(path, { phone: '1' });
    const second = await hire({ role: 'admin' });
    await assertRefused(admin.try.patch(path, { phone: '2' }), 403);
    await assertRefused(tryImport(admin, csv('Email,Phone', `${admin.email},2`)), 422, { field: 'lines.2' });
    await admin.patch(path, { phone: '1', employeeNumber: 'A1' });
    assert.equal((await second.patch(path, { phone: '2' })).phone, '2');
  });

  it('always keeps an active admin', async () => {
    const { admin, hire } = await server.createCompany();
    for (const change of [{ role: 'approver' }, { active: false }, { documentsOnly: true }]) {
      await assertRefused(admin.try.patch(`/employees/${admin.id}`, change), 409, { code: 'last_admin' });
    }
    const second = await hire({ role: 'admin' });
    const tries = await Promise.all(
      [admin, second].map((one) => one.try.patch(`/employees/${one.id}`, { role: 'employee' })),
    );
    assert.deepEqual(tries.map(({ status }) => status).sort(), [200, 409]);
  });

  it('issues codes in one file to those without a password, and spares open codes unless told', async () => {
    const { admin, code: companyCode } = await server.createCompany();
    const { inviteCode } = await admin.post('/employees', person('bo'));
    await admin.post('/employees', person('gone', { active: false }));
    await importStaff(admin, csv('Full name,Email', '=Cy,cy+hr@example.com', 'Di,di@example.com'));
    assert.deepEqual(await admin.get('/employees/invites'), { notActivated: 3, withOpenCode: 1 });
    const exportCodes = async (body) =>
      Papa.parse(String(await admin.post('/employees/invites', body, { 'idempotency-key': 'one' })), {
        header: true,
        skipEmptyLines: true,
      }).data;

    const [cy, di, ...rest] = await exportCodes({ serverUrl: 'https://hr.example.com/' });
    assert.deepEqual([cy['Full name'], di.Email, rest], ["'=Cy", 'di@example.com', []]);
    const link = new URL(cy.Link);
    assert.equal(link.origin + link.pathname, 'https://hr.example.com/app/activate');
    await server.anonymous.post('/auth/activate', {
      ...Object.fromEntries(link.searchParams),
      password: PASSWORD,
    });
    assert.doesNotMatch(JSON.stringify(await readEveryTable(server.db)), new RegExp(di['One-time code']));

    const again = await exportCodes({ replaceOpenCodes: true });
    assert.deepEqual(
      again.map(({ Email }) => Email),
      ['bo@example.com', 'di@example.com'],
    );
    await assert.rejects(activate(server.url, companyCode, 'bo@example.com', inviteCode), /401/);
    await activate(server.url, companyCode, 'bo@example.com', again[0]['One-time code']);
  });

  it('tells an admin, on Home, which steps of the setup are done', async () => {
    const { admin, hire } = await server.createCompany();
    const doneSteps = async () =>
      Object.entries((await admin.get('/home')).setup).flatMap(([step, done]) => (done ? step : []));
    assert.deepEqual(await doneSteps(), []);
    await admin.post('/sites', HEAD_OFFICE);
    await admin.put('/approval-flows/claim', { steps: [{ approverRule: 'admin' }] });
    const employee = await hire();
    assert.deepEqual(await doneSteps(), ['site', 'claimFlow', 'staff']);
    assert.equal((await employee.get('/home')).setup, undefined);
  });
});
