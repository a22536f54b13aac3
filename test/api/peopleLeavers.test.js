import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

async function submitClaim({ admin, employee }) {
  const template = await admin.post('/claims/templates', {
    name: 'Travel',
    fields: [],
    receiptRequired: false,
  });
  const items = [{ date: '2027-01-29', amount: '12.50', description: 'Taxi' }];
  const { id } = await employee.post('/claims', { templateId: template.id, values: {}, items });
  return employee.post(`/claims/${id}/submit`);
}

describeOnEachDatabase('leavers', (server) => {
  const signIn = ({ companyCode, email, password }) =>
    server.anonymous.try.post('/auth/sign-in', { companyCode, email, password });

  it('shows open items, future leave and the final balance, then cancels that leave and keeps the claims', async () => {
    const scene = await leaveScene(server);
    const { admin, manager, employee } = scene;
    const path = `/employees/${employee.id}`;
    const past = await scene.take('2027-01-11');
    const straddling = await scene.take('2027-02-11', '2027-02-16');
    const later = await scene.apply('2027-03-01', '2027-03-02');
    const claim = await submitClaim(scene);

    const review = await admin.get(`${path}/leaver-review?endDate=2027-02-12`);
    assert.deepEqual(review.openItems.map(({ itemId }) => itemId).sort(), [later.id, claim.id].sort());
    assert.deepEqual(
      review.futureLeave.map(({ id, daysAfter }) => [id, daysAfter]),
      [
        [straddling.id, 2],
        [later.id, 2],
      ],
    );
    assertHas(review.balances[0], { entitled: 1, taken: 3, available: -2 });
    assert.equal((await scene.balance()).available, 3);
    assert.equal((await admin.get(`/employees/${manager.id}/leaver-review`)).reportCount, 1);

    await admin.patch(path, { active: false, endDate: '2027-02-12' });
    const read = ({ id }) => admin.get(`/leave/requests/${id}`);
    assertHas(await read(past), { status: 'approved', days: 1 });
    assertHas(await read(straddling), { status: 'approved', days: 2, endDate: '2027-02-12' });
    assertHas(await read(later), { status: 'cancelled' });
    assert.deepEqual(
      (await manager.get('/approvals')).items.map(({ itemId }) => itemId),
      [claim.id],
    );
    await decideItem(manager, claim.id);

    await admin.patch(path, { endDate: '2027-02-05' });
    assertHas(await read(straddling), { status: 'cancelled' });
  });

  it('gives a leaver an end date, and ends their sign-ins and their code', async () => {
    const { admin, employee } = await leaveScene(server);
    const path = `/employees/${employee.id}`;
    const { inviteCode: code } = await admin.post(`${path}/invite`);
    assertHas(await admin.patch(path, { active: false }), { endDate: '2027-02-01', documentsOnly: false });
    await assertRefused(employee.try.get('/session'), 401);
    await assertRefused(signIn(employee), 401, { code: 'invalid_credentials' });
    await assertRefused(admin.try.post(`${path}/invite`), 409);
    await assertRefused(admin.try.patch(path, { endDate: null }), 422, { field: 'endDate' });

    assertHas(await admin.patch(path, { active: true }), { endDate: null, active: true });
    const { companyCode, email, password } = employee;
    await assertRefused(
      server.anonymous.try.post('/auth/activate', { companyCode, email, code, password }),
      401,
    );
    await assertRefused(employee.try.get('/session'), 401);
    assert.equal((await signIn(employee)).status, 200);
  });

  it('leaves pay documents and nothing else to someone with documents only', async () => {
    const scene = await leaveScene(server);
    const { admin, employee } = scene;
    const path = `/employees/${employee.id}`;
    const { id } = await scene.take('2027-03-01');
    assertHas(await admin.patch(path, { documentsOnly: true }), { active: false, endDate: '2027-02-01' });
    assertHas(await admin.get(`/leave/requests/${id}`), { status: 'cancelled' });
    assert.deepEqual((await employee.get('/pay-documents')).items, []);
    await assertRefused(employee.try.get('/home'), 403);

    assertHas(await admin.patch(path, { active: true }), { documentsOnly: false, endDate: null });
    await employee.get('/home');
    await admin.patch(path, { documentsOnly: true });
    await admin.patch(path, { documentsOnly: false });
    await assertRefused(employee.try.get('/pay-documents'), 401);
  });

  it('changes nothing before an end date that is set ahead', async () => {
    const scene = await leaveScene(server);
    const path = `/employees/${scene.employee.id}`;
    const request = await scene.take('2027-03-01');
    await scene.admin.patch(path, { endDate: '2027-02-26' });
    assertHas(await scene.read(request), { status: 'approved' });
    assertHas(await scene.admin.patch(path, { active: false }), { endDate: '2027-02-26' });
  });
});
