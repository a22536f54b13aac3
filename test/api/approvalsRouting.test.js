import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addTemplate, claimsCompany, item, submitClaim } from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { ADMIN, MANAGER, whoHolds } from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SECOND_MANAGER = { approverRule: 'managers_manager' };
const HEAD = { approverRule: 'department_head' };

const rulesOf = ({ trail }) => trail.map(({ approverRule }) => approverRule);

describeOnEachDatabase('routing by section, figure and reporting line', (server) => {
  it('skips a step at 500.00 and takes it at 500.01, in that template’s flow alone', async () => {
    const { admin, employee, template } = await claimsCompany(server);
    const flow = { section: template.id, steps: [MANAGER, { ...ADMIN, above: '500' }] };
    assert.equal((await admin.put('/approval-flows/claim', flow)).steps[1].above, '500.00');
    const routeOf = async (chosen, ...amounts) =>
      rulesOf(
        await submitClaim(
          employee,
          chosen,
          amounts.map((amount) => item(amount)),
        ),
      );
    assert.deepEqual(await routeOf(template, '500.00'), ['direct_manager']);
    assert.deepEqual(await routeOf(template, '500.00', '0.01'), ['direct_manager', 'admin']);
    assert.deepEqual(await routeOf(await addTemplate(admin, { name: 'Meals' }), '900'), ['direct_manager']);

    const preview = async (figure) =>
      (
        await admin.put(`/approval-flows/claim?dryRun=true&employeeId=${employee.id}&figure=${figure}`, flow)
      ).route.map(({ applies }) => applies);
    assert.deepEqual(
      [await preview('500'), await preview('500.01')],
      [
        [true, false],
        [true, true],
      ],
    );

    await admin.delete(`/approval-flows/claim/${template.id}`);
    assert.deepEqual(await routeOf(template, '900'), ['direct_manager']);
  });

  it('routes leave, and its cancellation, by its type and days', async () => {
    const { admin, manager, employee } = await claimsCompany(server);
    const addType = (name) =>
      admin.post('/leave/types', { name, allowHalfDay: true, requiresAttachment: false, unlimited: true });
    const [unpaid, study] = [await addType('Unpaid'), await addType('Study')];
    await admin.put('/approval-flows/leave', {
      section: unpaid.id,
      steps: [{ ...ADMIN, above: 2 }, MANAGER],
    });
    const apply = ({ id }, startDate, endDate, rest) =>
      employee.post('/leave/requests', { leaveTypeId: id, startDate, endDate, ...rest });
    assert.deepEqual(rulesOf(await apply(unpaid, '2150-01-05', '2150-01-06')), ['direct_manager']);
    assert.deepEqual(rulesOf(await apply(study, '2150-01-12', '2150-01-16')), ['direct_manager']);

    const long = await apply(unpaid, '2150-01-19', '2150-01-21', { endHalf: 'am' });
    await decideItem(admin, long.id);
    await decideItem(manager, long.id);
    await employee.post(`/leave/requests/${long.id}/cancel`);
    assert.deepEqual(await whoHolds(long, admin, manager), [admin.fullName]);
    assert.deepEqual(
      (await admin.get('/approval-flows/sections')).items
        .map(({ module, name }) => `${module} ${name}`)
        .sort(),
      ['claim Travel', 'leave Study', 'leave Unpaid'],
    );
  });

  it('refuses a flow that could leave a request unseen, or whose figure or section cannot be', async () => {
    const { admin, template } = await claimsCompany(server);
    const { template: foreign } = await claimsCompany(server);
    const withAbove = (above) => ({ steps: [MANAGER, { ...ADMIN, above }] });
    for (const [module, body, field] of [
      ['claim', { steps: [{ ...ADMIN, above: '5' }] }, 'steps'],
      ...['0', '-1', '5.001', 'many', ''].map((above) => ['claim', withAbove(above), 'steps.1.above']),
      ['profile', withAbove(5), 'steps.1.above'],
      ['claim', { section: foreign.id, steps: [ADMIN] }, 'section'],
      ['leave', { section: template.id, steps: [ADMIN] }, 'section'],
    ]) {
      await assertRefused(admin.try.put(`/approval-flows/${module}`, body), 422, { field });
    }
  });

  it('follows the manager’s manager and the department’s head as they change', async () => {
    const { admin, manager, employee, hire, template } = await claimsCompany(server);
    const [director, head] = [await hire({ fullName: 'Dara' }), await hire({ fullName: 'Hugo' })];
    await admin.put('/approval-flows/claim', { steps: [SECOND_MANAGER, HEAD] });
    const claim = await submitClaim(employee, template);
    const assertWith = async ({ fullName }) =>
      assert.deepEqual(await whoHolds(claim, admin, manager, employee, director, head), [fullName]);
    await assertWith(admin);
    assert.match(claim.trail[0].notes[0].text, /No manager's manager/);
    await admin.patch(`/employees/${manager.id}`, { approverId: director.id });
    await assertWith(director);

    await decideItem(director, claim.id);
    await assertWith(admin);
    const sales = await admin.post('/departments', { name: 'Sales', headId: manager.id });
    await admin.patch(`/employees/${employee.id}`, { departmentId: sales.id });
    await assertWith(manager);
    await admin.patch(`/departments/${sales.id}`, { headId: employee.id });
    await assertWith(admin);
    await admin.patch(`/departments/${sales.id}`, { headId: head.id });
    assert.equal((await decideItem(head, claim.id)).status, 'approved');
  });

  it('moves a waiting step at the person’s own midnight when a transfer was set ahead', async () => {
    await server.setTime('2027-03-01T04:00:00Z');
    const { admin, manager, employee, hire, template } = await claimsCompany(server);
    const head = await hire({ fullName: 'Hugo' });
    const sales = await admin.post('/departments', { name: 'Sales', headId: manager.id });
    const stores = await admin.post('/departments', { name: 'Stores', headId: head.id });
    const london = await admin.post('/regions', { name: 'London', timezone: 'Europe/London' });
    await admin.put('/approval-flows/claim', { steps: [HEAD] });
    await admin.patch(`/employees/${employee.id}`, { departmentId: sales.id, regionId: london.id });
    await admin.patch(`/employees/${employee.id}`, { departmentId: stores.id, effectiveFrom: '2027-03-08' });
    const claim = await submitClaim(employee, template);

    await server.setTime('2027-03-07T23:59:00Z');
    assert.deepEqual(await whoHolds(claim, manager, head), [manager.fullName]);
    await server.setTime('2027-03-08T00:00:00Z');
    assert.deepEqual(await whoHolds(claim, manager, head), ['Hugo']);
  });
});
