import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { decideItem, staffedCompany } from '../../sample/company.js';
import {
  ADMIN,
  askToChange,
  MANAGER,
  named,
  notesOf,
  SAMPLE_CONTACT,
  setProfileFlow,
  trailOf,
  whoHolds,
} from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('approval flows', (server) => {
  const statusOf = async (person, { id }) => (await person.get(`/profile-changes/${id}`)).status;

  it('takes one step by default, and lists only flows that were set', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    assert.deepEqual(await admin.get('/approval-flows'), { items: [], nextCursor: null });
    const type = await admin.post('/leave/types', {
      name: 'Unpaid',
      allowHalfDay: false,
      requiresAttachment: false,
      unlimited: true,
    });
    const leave = await employee.post('/leave/requests', {
      leaveTypeId: type.id,
      startDate: '2150-01-05',
      endDate: '2150-01-11',
    });
    assert.deepEqual(await whoHolds(leave, admin, manager), ['Mei Tan']);
    assert.deepEqual(await whoHolds(await askToChange(employee, { phone: '1' }), admin, manager), [
      'Ada Lim',
    ]);

    await decideItem(manager, leave.id);
    await admin.put('/approval-flows/leave', { steps: [ADMIN] });
    await employee.post(`/leave/requests/${leave.id}/cancel`);
    assert.deepEqual(await whoHolds(leave, admin, manager), ['Ada Lim']);
    const { items } = await admin.get('/approval-flows');
    assert.deepEqual(
      items.map(({ module, section, steps }) => [module, section, steps]),
      [['leave', null, [ADMIN]]],
    );
  });

  it('refuses a flow that could not work', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const stranger = (await server.createCompany()).admin;
    const refusals = [
      [{ steps: [] }, 'steps'],
      [{ steps: Array(11).fill(ADMIN) }, 'steps'],
      [{ steps: [ADMIN, { approverRule: 'person' }] }, 'steps.1.approverId'],
      [{ steps: [{ ...ADMIN, approverId: manager.id }] }, 'steps.0.approverId'],
      [{ steps: [named(employee)] }, 'steps.0.approverId'],
      [{ steps: [named(stranger)] }, 'steps.0.approverId'],
      [{ steps: [ADMIN], section: 'salary' }, 'section'],
    ];
    for (const [body, field] of refusals) {
      await assertRefused(admin.try.put('/approval-flows/profile', body), 422, { field });
    }
    await assertRefused(admin.try.put('/approval-flows/constructor', { steps: [ADMIN] }), 404);
  });

  it('routes three steps in order, and leaves an open request on its route when the flow changes', async () => {
    const { admin, manager, employee, hire } = await staffedCompany(server);
    const officer = await hire({ fullName: 'Ola Berg', role: 'approver' });
    await setProfileFlow(admin, MANAGER, named(officer), ADMIN);
    const change = await askToChange(employee, { phone: '1' });
    await setProfileFlow(admin, named(officer));

    for (const approver of [manager, officer, admin]) {
      assert.deepEqual(await whoHolds(change, manager, officer, admin), [approver.fullName]);
      assert.equal((await employee.get('/me')).phone, null);
      await decideItem(approver, change.id);
    }
    assert.equal((await employee.get('/me')).phone, '1');
    assert.deepEqual(
      (await trailOf(employee, change)).map(({ approverName }) => approverName),
      ['Mei Tan', 'Ola Berg', 'Ada Lim'],
    );
    assert.deepEqual(await whoHolds(await askToChange(employee, { phone: '2' }), manager, officer), [
      'Ola Berg',
    ]);
  });

  it("prefers a section's flow, and falls back to the module's", async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await setProfileFlow(admin, MANAGER);
    await admin.put('/approval-flows/profile', { section: 'emergency', steps: [ADMIN] });
    const holdersOfContact = async () =>
      whoHolds(await askToChange(employee, SAMPLE_CONTACT, 'emergency'), admin, manager);
    assert.deepEqual(await holdersOfContact(), ['Ada Lim']);
    assert.deepEqual(await whoHolds(await askToChange(employee, { phone: '1' }), admin, manager), [
      'Mei Tan',
    ]);
    await admin.delete('/approval-flows/profile/emergency');
    assert.deepEqual(await holdersOfContact(), ['Mei Tan']);
  });

  it('sends a step to the admins when its approver is missing or the requester', async () => {
    const { admin, manager, employee, hire } = await staffedCompany(server);
    const other = await hire({ fullName: 'Bo Admin', role: 'admin' });
    await setProfileFlow(admin, MANAGER);
    const unmanaged = await askToChange(manager, { phone: '1' });
    assert.deepEqual(await whoHolds(unmanaged, admin, other, manager, employee), ['Ada Lim', 'Bo Admin']);
    assert.deepEqual(await notesOf(manager, unmanaged), ['No manager is set, so this goes to the admins.']);

    await setProfileFlow(admin, named(admin));
    const own = await askToChange(admin, { phone: '1' });
    assert.deepEqual(await whoHolds(own, admin, other), ['Bo Admin']);
    assert.deepEqual(await notesOf(admin, own), [
      'Ada Lim cannot decide their own request, so this goes to the admins.',
    ]);
  });

  it('lets only a sole admin decide their own item, and says so', async () => {
    const { admin, hire } = await staffedCompany(server);
    const first = await askToChange(admin, { phone: '1' });
    const second = await askToChange(admin, { address: 'Elm St' });
    assert.equal(await statusOf(admin, first), 'pending');
    await decideItem(admin, first.id);
    assert.deepEqual(await notesOf(admin, first), [
      'Ada Lim is the only active admin, so may decide their own request.',
    ]);
    const other = await hire({ fullName: 'Bo Admin', role: 'admin' });
    assert.deepEqual(await whoHolds(second, admin, other), ['Bo Admin']);
  });

  it('has two people decide two steps where there are two, and otherwise passes the second', async () => {
    const { admin, employee, hire } = await staffedCompany(server);
    await setProfileFlow(admin, ADMIN, ADMIN);
    const alone = await askToChange(employee, { phone: '1' });
    assert.equal((await decideItem(admin, alone.id)).status, 'approved');
    const [, passed] = await trailOf(employee, alone);
    assert.deepEqual([passed.decision, passed.decidedBy], ['approved', admin.id]);
    assert.match(passed.notes[0].text, /^Counts as approved by Ada Lim/);

    const other = await hire({ fullName: 'Bo Admin', role: 'admin' });
    const shared = await askToChange(employee, { phone: '2' });
    await decideItem(admin, shared.id);
    assert.deepEqual(await whoHolds(shared, admin, other), ['Bo Admin']);
  });

  it('shows the route that unsaved steps would give one employee', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const preview = async ({ id }) => {
      const { route } = await admin.put(`/approval-flows/claim?dryRun=true&employeeId=${id}`, {
        steps: [MANAGER, ADMIN],
      });
      return route.map(({ approvers, passes, notes }) => [
        approvers.map(({ fullName }) => fullName),
        passes,
        notes.length,
      ]);
    };
    assert.deepEqual(await preview(employee), [
      [['Mei Tan'], false, 0],
      [['Ada Lim'], false, 0],
    ]);
    assert.deepEqual(await preview(manager), [
      [['Ada Lim'], false, 1],
      [['Ada Lim'], true, 1],
    ]);
    assert.deepEqual((await admin.get('/approval-flows')).items, []);
  });
});
