// Reads show an item as it stands now, and a write made from an older copy is refused.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createWorkplace } from '../../sample/attendance.js';
import {
  changeTemplate,
  claimBody,
  claimsCompany,
  draftClaim,
  item,
  submitClaim,
  templateBody,
} from '../../sample/claims.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { ADMIN, MANAGER } from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

const assertOvertaken = (answer) => assertRefused(answer, 409, 'changed_meanwhile');

const decisionsOf = async (person) => (await person.get('/home')).recentDecisions;

describeOnEachDatabase('an item as it stands', (server) => {
  it('shows on Home what an admin did to leave, however long ago it was approved', async () => {
    const { admin, employee, manager, take } = await leaveScene(server);
    const request = await take('2027-06-07', '2027-06-11');
    const { id: stepId } = (await employee.get(`/leave/requests/${request.id}`)).trail[0];
    const shown = async () =>
      (await decisionsOf(employee)).map(({ itemType, status, summary }) => [
        itemType,
        status,
        summary.endDate,
      ]);

    const period = { startDate: '2027-06-07', endDate: '2027-06-08' };
    await admin.post(`/leave/requests/${request.id}/shorten`, { ...period, remark: 'Busy' });
    assert.deepEqual(await shown(), [['leave', 'approved', '2027-06-08']]);

    await server.setTime('2027-05-01T01:00:00Z');
    assert.deepEqual(await shown(), []);
    await admin.post(`/leave/requests/${request.id}/revoke`, { remark: 'Busier' });
    assert.deepEqual(await shown(), [['leave', 'cancelled', '2027-06-08']]);
    assert.equal((await manager.get(`/approvals/${stepId}`)).status, 'cancelled');
  });

  it('marks a correction on Home once a later one replaces it', async () => {
    const { employee, manager, setTime, correct } = await createWorkplace(server);
    await setTime('Tue 09:00');
    const first = await correct('Mon 09:00', 'Mon 17:00');
    await decideItem(manager, first.id);
    await setTime('Tue 10:00');
    await decideItem(manager, (await correct('Mon 09:00', 'Mon 16:00', { replacesId: first.id })).id);
    assert.deepEqual(
      (await decisionsOf(employee)).map(({ status }) => status),
      ['approved', 'superseded'],
    );
  });

  it('flags a waiting claim as its items are flagged now', async () => {
    const { admin, employee, manager, template } = await claimsCompany(server);
    const claim = await submitClaim(employee, template);
    async function assertFlagged(expected) {
      const { items } = await manager.get(`/claims/${claim.id}`);
      const onHome = (await employee.get('/home')).pendingItems.find(({ itemId }) => itemId === claim.id);
      const inQueue = await findInQueue(manager, claim);
      assert.deepEqual(
        [items[0].flags.length > 0, inQueue.summary.flagged, onHome.summary.flagged],
        [expected, expected, expected],
      );
    }

    await assertFlagged(false);
    const twin = await submitClaim(employee, template);
    await assertFlagged(true);
    await employee.post(`/claims/${twin.id}/withdraw`);
    await assertFlagged(false);
    await changeTemplate(admin, template, { maxPerItem: '9.99' });
    await assertFlagged(true);
  });
});

describeOnEachDatabase('a write from an older copy', (server) => {
  it('does not ask to cancel leave that was expected to be pending', async () => {
    const { employee, take, read } = await leaveScene(server);
    const request = await take('2027-03-01');
    const cancel = (status) =>
      employee.try.post(`/leave/requests/${request.id}/cancel`, { expected: { status } });
    assertOvertaken(await cancel('pending'));
    assert.equal((await read(request)).status, 'approved');
    assert.equal((await cancel('approved')).body.status, 'cancel_pending');
  });

  it('neither replaces nor submits a draft that was saved since, within one millisecond too', async () => {
    await server.setTime('2027-02-01T01:00:00Z');
    const { employee, manager, template } = await claimsCompany(server);
    const { id, draftKey, savedAt } = await draftClaim(employee, template);
    const body = claimBody(template, [item('1.00'), item('2.00')]);
    const newer = await employee.put(`/claims/${id}`, { ...body, savedAt });

    assertOvertaken(await employee.try.put(`/claims/${id}`, { ...claimBody(template), savedAt }));
    assertOvertaken(await employee.try.put(`/claims/drafts/${draftKey}`, { ...body, savedAt: null }));
    assertOvertaken(await employee.try.post(`/claims/${id}/submit`, { savedAt }));
    assertHas((await employee.get(`/claims/drafts/${draftKey}`)).claim, {
      total: '3.00',
      savedAt: newer.savedAt,
    });
    assert.deepEqual(await manager.get(`/claims/drafts/${draftKey}`), { claim: null });

    await employee.delete(`/claims/${id}`);
    assertOvertaken(
      await employee.try.put(`/claims/drafts/${draftKey}`, { ...body, savedAt: newer.savedAt }),
    );
  });

  it('does not replace a colleague’s flow or template, but can be sent twice', async () => {
    const { admin, template } = await claimsCompany(server);
    const saveFlow = (...steps) =>
      admin.try.put('/approval-flows/claim', { steps, expected: { steps: [MANAGER] } });
    assert.equal((await saveFlow(ADMIN)).status, 200);
    assert.equal((await saveFlow(ADMIN)).status, 200);
    assertOvertaken(await saveFlow(MANAGER, ADMIN));

    const rename = (name) =>
      admin.try.put(`/claims/templates/${template.id}`, templateBody({ name, version: 1 }), {
        'Idempotency-Key': name,
      });
    assert.equal((await rename('Trips')).body.version, 2);
    assert.equal((await rename('Trips')).body.version, 2);
    assertRefused(await rename('Journeys'), 409, 'template_changed');
  });

  it('leaves the part of an entitlement that it does not name', async () => {
    const { admin, own, entitle, balance } = await leaveScene(server);
    await entitle(2027, 14);
    await admin.put('/leave/entitlements', { ...own, year: 2027, carriedDays: 3 });
    assertHas(await balance(), { entitled: 14, carried: 3 });
  });
});
