import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays } from '../../core/common/dates.js';
import { runServer } from '../../server/runServer.js';
import { createClient } from '../support/client.js';
import { describeOnEachDatabase } from '../support/suite.js';

const TODAY = '2027-03-01';
const SITE = { name: 'Depot', lat: 1.3, lng: 103.8, radiusM: 100 };
const TEMPLATE = { name: 'Travel', fields: [], receiptRequired: false };
const names = ({ items }) => items.map(({ name }) => name);

describeOnEachDatabase('the set-up that a process keeps', (server) => {
  /** `follows` reads from a second server before and after a change that the first one makes. */
  async function start(test) {
    await server.setTime(`${TODAY}T02:00:00Z`);
    const { data, databaseUrl } = server.storage;
    const { clock } = server.application.services;
    const second = await runServer({ data, databaseUrl, host: '127.0.0.1', port: 0, clock });
    test.after(() => second.stop());
    const company = await server.createCompany();
    const people = { admin: company.admin, ...(await company.hireTeam()) };
    async function follows(reader, read, change, expected) {
      const there = createClient(second.url, reader.token);
      assert.notDeepEqual(await read(there), expected);
      const changed = await change();
      assert.deepEqual(await read(there), expected);
      return changed;
    }
    return { ...people, hire: company.hire, follows };
  }

  it('follows settings, leave types, holidays and sites', async (test) => {
    const { admin, employee, follows } = await start(test);
    const grace = async (there) => (await there.get('/session')).company.graceMinutes;
    await follows(employee, grace, () => admin.patch('/settings', { graceMinutes: 25 }), 25);

    const types = async (there) => names(await there.get('/leave/balances'));
    const annual = { name: 'Annual', allowHalfDay: true, requiresAttachment: false };
    const type = await follows(employee, types, () => admin.post('/leave/types', annual), ['Annual']);
    await follows(employee, types, () => admin.patch(`/leave/types/${type.id}`, { name: 'Paid' }), ['Paid']);

    const holidays = async (there) => (await there.get('/leave/planner')).holidays;
    const day = { date: '2027-05-01', name: 'Labour Day' };
    const holiday = await follows(employee, holidays, () => admin.post('/holidays', day), [day]);
    await follows(employee, holidays, () => admin.delete(`/holidays/${holiday.id}`), []);

    const radii = async (there) => (await there.get('/clock-status')).sites.map(({ radiusM }) => radiusM);
    const site = await follows(employee, radii, () => admin.post('/sites', SITE), [100]);
    await follows(employee, radii, () => admin.patch(`/sites/${site.id}`, { radiusM: 250 }), [250]);
  });

  it('follows templates, and a currency that an employee fixes', async (test) => {
    const { admin, employee, follows } = await start(test);
    const { id } = await admin.post('/claims/templates', TEMPLATE);
    const name = async (there) => (await there.get(`/claims/templates/${id}`)).name;
    const rename = () => admin.put(`/claims/templates/${id}`, { ...TEMPLATE, name: 'Taxis' });
    await follows(admin, name, rename, 'Taxis');

    const isFixed = async (there) => (await there.get('/settings')).currencyFixed;
    const items = [{ date: TODAY, amount: '12.00', description: 'Taxi' }];
    await follows(admin, isFixed, () => employee.post('/claims', { templateId: id, items }), true);
  });

  it('follows flows, names, managers, roles, deputies and new admins', async (test) => {
    const { admin, manager, employee, hire, follows } = await start(test);
    const flows = async (there) => (await there.get('/approval-flows')).items.map(({ module }) => module);
    const steps = [{ approverRule: 'direct_manager' }];
    await follows(admin, flows, () => admin.put('/approval-flows/leave', { steps }), ['leave']);

    const approvers = async (there) => {
      const { route } = await there.put(`/approval-flows/leave?dryRun=true&employeeId=${employee.id}`, {
        steps,
      });
      return route[0].approvers.map(({ fullName }) => fullName);
    };
    const afterChanging = ({ id }, changes, expected) =>
      follows(admin, approvers, () => admin.patch(`/employees/${id}`, changes), expected);
    await afterChanging(manager, { fullName: 'Mei Koh' }, ['Mei Koh']);

    const deputy = await hire({ role: 'approver', fullName: 'Dev Rao' });
    const cover = { deputyId: deputy.id, startDate: TODAY, endDate: addDays(TODAY, 5) };
    const deputyName = async (there) => (await there.get('/deputy')).deputy?.deputyName;
    await follows(manager, deputyName, () => manager.put('/deputy', cover), 'Dev Rao');

    await afterChanging(employee, { approverId: deputy.id }, ['Dev Rao']);
    await afterChanging(deputy, { role: 'employee' }, [admin.fullName]);
    const hireAdmin = () => hire({ role: 'admin', fullName: 'Noor Aziz' });
    await follows(admin, approvers, hireAdmin, [admin.fullName, 'Noor Aziz']);
  });

  it('ends a deputy with their dates, though nothing was changed', async (test) => {
    const { admin, manager } = await start(test);
    await manager.put('/deputy', { deputyId: admin.id, startDate: TODAY, endDate: TODAY });
    assert.equal((await manager.get('/deputy')).deputy.deputyId, admin.id);
    await server.setTime(`${addDays(TODAY, 1)}T02:00:00Z`);
    assert.deepEqual(await manager.get('/deputy'), { deputy: null });
  });
});
