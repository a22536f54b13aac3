import assert from 'node:assert/strict';
import { it } from 'node:test';
import { issueCode } from '../../core/accounts/credentials.js';
import { assertRefused } from '../../sample/client.js';
import { numberedCompany, openDocument, publishOne, resetPassword } from '../../sample/pay.js';
import { describeOnEachDatabase } from '../support/suite.js';

const queueOf = async (person) => (await person.get('/approvals')).items;
const tryDeciding = async (person, decision) =>
  person.try.post(`/approvals/${(await queueOf(person))[0].id}/decision`, { decision, remark: 'Asked them' });

async function assertClosed(person, { id }) {
  await assertRefused(person.try.get(`/pay-documents/${id}/link`), 403, { code: 'reset_unconfirmed' });
  assert.deepEqual(await person.get('/pay-hold'), { isClosed: true });
}

describeOnEachDatabase('pay documents after a password reset', (server) => {
  const reset = (admin, person) => resetPassword(server, admin, person);

  it('stay closed, and unopened, until the manager confirms', async () => {
    const { admin, manager, eli } = await numberedCompany(server);
    const document = await publishOne(admin, eli);
    const asEli = await reset(admin, eli);
    await assertClosed(asEli, document);
    assert.equal((await asEli.get(`/pay-documents/${document.id}`)).openedAt, null);

    const [{ id, itemType }] = await queueOf(manager);
    assert.deepEqual(
      [itemType, (await manager.get(`/approvals/${id}`)).item.issuerName],
      ['password_reset', 'Ada Lim'],
    );
    await assertRefused(admin.try.post(`/approvals/${id}/decision`, { decision: 'approved' }), 404);
    await assertRefused(admin.try.post(`/approvals/${id}/reassign`, { approverId: admin.id }), 422);
    await tryDeciding(manager, 'approved');
    await openDocument(asEli, document);
  });

  it('go to another admin where the manager issued the code, even if that admin’s deputy is the issuer', async () => {
    const { admin, hire } = await server.createCompany();
    const second = await hire({ fullName: 'Bo Berg', role: 'admin' });
    const eli = await hire({ fullName: 'Eli Novak', approverId: admin.id });
    const document = await publishOne(admin, eli);
    await second.put('/deputy', { deputyId: admin.id, startDate: '2020-01-01', endDate: '2099-01-01' });
    const asEli = await reset(admin, eli);
    await assertClosed(asEli, document);
    assert.deepEqual(await queueOf(admin), []);
    await tryDeciding(second, 'approved');
    await openDocument(asEli, document);
  });

  it('open where there is no second person, or where no admin saw the code', async () => {
    const { admin, hire, manager, eli } = await numberedCompany(server);
    const alone = await hire({ fullName: 'Ivy Chen', approverId: admin.id });
    await openDocument(await reset(admin, alone), await publishOne(admin, alone));
    const document = await publishOne(admin, eli);
    await assertClosed(await reset(admin, eli), document);

    const unseen = await server.application.write({}, (ctx) => issueCode(ctx, eli.id, { seenBy: null }));
    await openDocument(await resetPassword(server, admin, eli, unseen), document);
    assert.deepEqual(await queueOf(manager), []);
  });

  it('sign the account out on rejection, and ask again after the next code', async () => {
    const { admin, manager, eli } = await numberedCompany(server);
    const document = await publishOne(admin, eli);
    const intruder = await reset(admin, eli);
    await tryDeciding(manager, 'rejected');
    await assertRefused(intruder.try.get('/pay-documents'), 401);
    const { companyCode, email, password } = eli;
    await assertRefused(server.anonymous.try.post('/auth/sign-in', { companyCode, email, password }), 401);
    await assertClosed(await reset(admin, eli), document);
    assert.equal((await queueOf(manager)).length, 1);
  });

  it('cannot be confirmed from an account whose own reset is unconfirmed', async () => {
    const { admin, hire, manager, eli } = await numberedCompany(server);
    await hire({ fullName: 'Bo Berg', role: 'admin' });
    const document = await publishOne(admin, eli);
    const [asEli, asManager] = [await reset(admin, eli), await reset(admin, manager)];
    await assertRefused(tryDeciding(asManager, 'approved'), 409, { code: 'reset_unconfirmed' });
    await assertClosed(asEli, document);
  });
});
