import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue, staffedCompany } from '../../sample/company.js';
import {
  ADMIN,
  askToChange,
  MANAGER,
  notesOf,
  setProfileFlow,
  trailOf,
  tryToDecide,
  whoHolds,
} from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('open steps never stall', (server) => {
  /** A request that waits with Mei Tan, and a second approver. */
  async function withOpenRequest(after = { phone: '1' }, laterSteps = []) {
    const company = await staffedCompany(server);
    const other = await company.hire({ fullName: 'Ola Berg', role: 'approver' });
    await setProfileFlow(company.admin, MANAGER, ...laterSteps);
    const change = await askToChange(company.employee, after);
    return { ...company, other, change, step: await findInQueue(company.manager, change) };
  }

  it("moves a step at once when the requester's manager changes", async () => {
    const { admin, manager, employee, other, change, step } = await withOpenRequest();
    await admin.patch(`/employees/${employee.id}`, { approverId: other.id });
    assert.deepEqual(await whoHolds(change, admin, manager, other), ['Ola Berg']);
    assert.deepEqual(await notesOf(employee, change), ['Moved from Mei Tan to Ola Berg.']);
    await assertRefused(tryToDecide(manager, step), 409);
  });

  for (const [how, fields, reason] of [
    ['deactivated', { active: false }, 'on the staff'],
    ['made documents-only', { documentsOnly: true }, 'on the staff'],
    ['demoted', { role: 'employee' }, 'an approver'],
  ]) {
    it(`gives the admins the steps of a manager who is ${how}`, async () => {
      const { admin, manager, employee, change } = await withOpenRequest();
      await admin.patch(`/employees/${manager.id}`, fields);
      assert.deepEqual(await notesOf(employee, change), [
        'Moved from Mei Tan to the admins.',
        `Mei Tan is no longer ${reason}, so this goes to the admins.`,
      ]);
      assert.equal((await decideItem(admin, change.id)).status, 'approved');
    });
  }

  it('gives a step back to a manager who is an approver again', async () => {
    const { admin, manager, change } = await withOpenRequest();
    await admin.patch(`/employees/${manager.id}`, { role: 'employee' });
    await admin.patch(`/employees/${manager.id}`, { role: 'approver' });
    assert.deepEqual(await whoHolds(change, admin, manager), ['Mei Tan']);
  });

  /** Ada approved step one. Step two is Bo's, and passes as hers when he leaves. */
  async function withLastStepAtRisk() {
    const company = await staffedCompany(server);
    const leaver = await company.hire({ fullName: 'Bo Admin', role: 'admin' });
    await setProfileFlow(company.admin, ADMIN, ADMIN);
    const change = await askToChange(company.employee, { email: 'new@example.com' });
    await decideItem(company.admin, change.id);
    return {
      ...company,
      change,
      leave: () => company.admin.patch(`/employees/${leaver.id}`, { active: false }),
    };
  }

  it('finishes an item whose last step passes when someone leaves', async () => {
    const { employee, leave } = await withLastStepAtRisk();
    await leave();
    assert.equal((await employee.get('/me')).email, 'new@example.com');
  });

  it('lets someone leave even if that item cannot be finished, and keeps it decidable', async () => {
    const { admin, manager, employee, change, leave } = await withLastStepAtRisk();
    await admin.patch(`/employees/${manager.id}`, { email: 'new@example.com' });
    assert.equal((await leave()).active, false);
    assert.equal((await employee.get('/me')).email, employee.email);
    assert.match((await notesOf(employee, change)).at(-1), /^Back with Ada Lim.*has this email/);
    assert.equal((await decideItem(admin, change.id, 'rejected', 'Taken.')).status, 'rejected');
  });

  it('shares the queue with a deputy on their dates only, by the company’s calendar', async () => {
    const { manager, employee, other, change, step } = await withOpenRequest();
    await server.setTime('2030-06-09T15:59:00Z');
    await manager.put('/deputy', { deputyId: other.id, startDate: '2030-06-10', endDate: '2030-06-11' });
    const later = await askToChange(employee, { address: 'Elm St' });
    assert.deepEqual(await whoHolds(change, manager, other), ['Mei Tan']);
    await assertRefused(other.try.get(`/profile-changes/${change.id}`), 404);
    await assertRefused(tryToDecide(other, step), 404);

    await server.setTime('2030-06-09T16:00:00Z');
    assert.deepEqual(await whoHolds(later, manager, other), ['Mei Tan', 'Ola Berg']);
    assert.equal((await other.get('/home')).approvalsWaiting, 2);
    await decideItem(other, later.id);
    const [{ approverName, notes }] = await trailOf(employee, later);
    assert.deepEqual(
      [approverName, notes[0].text],
      ['Ola Berg', 'Ola Berg stands in for Mei Tan from 10 Jun 2030 to 11 Jun 2030.'],
    );

    await server.setTime('2030-06-11T16:00:00Z');
    assert.deepEqual(await whoHolds(change, manager, other), ['Mei Tan']);
    await assertRefused(tryToDecide(other, step), 409);
    assert.deepEqual(await manager.get('/deputy'), { deputy: null });
  });

  it('takes steps back from a deputy who is removed, and never gives them their own', async () => {
    const { admin, manager, employee, other, change } = await withOpenRequest();
    const dates = { startDate: '2020-01-01', endDate: '2199-01-01' };
    for (const { id } of [manager, employee]) {
      await assertRefused(manager.try.put('/deputy', { deputyId: id, ...dates }), 422, { field: 'deputyId' });
    }
    const backwards = { deputyId: other.id, startDate: '2199-01-02', endDate: '2199-01-01' };
    await assertRefused(manager.try.put('/deputy', backwards), 422, { field: 'endDate' });

    await manager.put('/deputy', { deputyId: other.id, ...dates });
    await admin.patch(`/employees/${other.id}`, { approverId: manager.id });
    assert.deepEqual(await whoHolds(await askToChange(other, { phone: '2' }), manager, other), ['Mei Tan']);
    assert.deepEqual(await whoHolds(change, manager, other), ['Mei Tan', 'Ola Berg']);
    await manager.delete('/deputy');
    assert.deepEqual(await whoHolds(change, manager, other), ['Mei Tan']);
    assert.equal((await notesOf(employee, change)).at(-1), 'This is no longer with Ola Berg.');
  });

  it('lists everything open by age, and lets an admin reassign it', async () => {
    const { admin, manager, employee, other, change, step } = await withOpenRequest({ phone: '1' }, [ADMIN]);
    const newer = await askToChange(manager, { phone: '2' });
    const { items } = await admin.get('/open-approvals');
    assert.deepEqual(
      items.map(({ itemId, approverName }) => [itemId, approverName]),
      [
        [change.id, 'Mei Tan'],
        [newer.id, null],
      ],
    );

    const reassign = ({ id }, person) =>
      admin.try.post(`/approvals/${id}/reassign`, { approverId: person.id });
    await assertRefused(reassign(items[1], manager), 422, { field: 'approverId' });
    await assertRefused(reassign(step, employee), 422, { field: 'approverId' });
    assert.equal((await reassign(step, other)).status, 200);
    await admin.patch(`/employees/${employee.id}`, { approverId: admin.id });
    assert.deepEqual(await whoHolds(change, admin, manager, other), ['Ola Berg']);
    assert.deepEqual(await notesOf(employee, change), ['Ada Lim reassigned this from Mei Tan to Ola Berg.']);

    await decideItem(other, change.id);
    await assertRefused(reassign(step, manager), 409);
    await assertRefused(reassign(await findInQueue(admin, change), other), 422, { field: 'approverId' });
  });
});
