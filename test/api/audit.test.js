import assert from 'node:assert/strict';
import { it } from 'node:test';
import { operations } from '../../core/operations.js';
import { HEAD_OFFICE } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem, staffedCompany } from '../../sample/company.js';
import { addRelative, askToChange, MANAGER, setProfileFlow } from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('the audit log', (server) => {
  it("records who changed what, through a request or an admin's direct edit", async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await server.setTime('2031-02-03T04:05:06Z');
    await admin.patch(`/employees/${employee.id}`, { phone: '1', approverId: admin.id });
    await admin.patch(`/employees/${employee.id}`, { approverId: manager.id });
    await setProfileFlow(admin, MANAGER);
    await decideItem(manager, (await askToChange(employee, { phone: '2' })).id);

    const { items } = await admin.get(`/audit-log?personId=${employee.id}&kind=people&limit=3`);
    assert.deepEqual(
      items.map(({ actorName, subjectName, changes }) => [actorName, subjectName, changes]),
      [
        ['Mei Tan', 'Eli Novak', { phone: { from: '1', to: '2' } }],
        ['Ada Lim', 'Eli Novak', { approver: { from: 'Ada Lim', to: 'Mei Tan' } }],
        [
          'Ada Lim',
          'Eli Novak',
          { phone: { from: null, to: '1' }, approver: { from: 'Mei Tan', to: 'Ada Lim' } },
        ],
      ],
    );
    assert.equal(items[0].at, '2031-02-03T04:05:06.000Z');
    const flowEntry = (await admin.get('/audit-log?kind=approvals')).items.at(-1);
    assert.deepEqual(flowEntry.changes, { profileFlow: { from: 'Any admin', to: 'Direct manager' } });
  });

  it('names sites, rather than giving their ids', async () => {
    const { admin, employee } = await staffedCompany(server);
    const site = await admin.post('/sites', HEAD_OFFICE);
    await admin.patch(`/employees/${employee.id}`, { siteIds: [site.id] });
    const [assigned, added] = (await admin.get('/audit-log')).items;
    assert.deepEqual(assigned.changes, { sites: { from: [], to: ['Head Office'] } });
    assert.equal(added.action, 'Added the site Head Office');
  });

  it('pages through what a person did and what was done to them, each once', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await setProfileFlow(admin, MANAGER);
    await addRelative(employee, manager);
    await addRelative(manager, admin);
    const everything = (await admin.get('/audit-log')).items;
    const expected = everything.filter(({ actorId, subjectId }) => [actorId, subjectId].includes(manager.id));
    assert.ok(expected.length > 5 && expected.length < everything.length);

    const paged = [];
    let cursor = '';
    do {
      const page = await admin.get(`/audit-log?personId=${manager.id}&limit=2&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(paged, expected);
  });

  it('keeps to its company, and offers no way to write', async () => {
    const { employee } = await staffedCompany(server);
    const { admin: stranger } = await server.createCompany();
    await assertRefused(stranger.try.get(`/audit-log?personId=${employee.id}`), 404);
    assert.doesNotMatch(JSON.stringify(await stranger.get('/audit-log')), /Eli Novak/);
    assert.deepEqual(
      operations.filter(({ feature }) => feature === 'audit').map(({ method }) => method),
      ['GET'],
    );
  });
});
