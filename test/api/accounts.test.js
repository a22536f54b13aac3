import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, createClient } from '../../sample/client.js';
import { PASSWORD } from '../../sample/company.js';
import { describeOnEachDatabase } from '../support/suite.js';

const WRONG = { code: 'invalid_credentials' };
const LOCKED = { code: 'account_locked' };

describeOnEachDatabase('accounts', (server) => {
  const signIn = (companyCode, email, password = PASSWORD) =>
    server.anonymous.try.post('/auth/sign-in', { companyCode, email, password });
  const activate = ({ companyCode, email }, code, password = 'a brand new password') =>
    server.anonymous.try.post('/auth/activate', { companyCode, email, code, password });

  it('ignores letter case and outer spaces in the company code and email', async () => {
    const { code, admin } = await server.createCompany();
    const { status, body } = await signIn(` ${code.toUpperCase()} `, ' Ada.Lim@Example.com ');
    assert.equal(status, 200);
    assert.equal(body.employee.id, admin.id);
    assert.equal((await createClient(server.url, body.token).get('/session')).company.code, code);
  });

  it('gives one answer for a wrong company, email or password and for a deactivated account', async () => {
    const { code, admin, hire } = await server.createCompany();
    const leaver = await hire();
    await admin.patch(`/employees/${leaver.id}`, { active: false });
    const answers = await Promise.all([
      signIn('nowhere', admin.email),
      signIn(code, 'nobody@example.com'),
      signIn(code, admin.email, ` ${PASSWORD}`),
      signIn(code, leaver.email),
    ]);
    for (const { status, body } of answers) {
      assert.deepEqual([status, body], [401, { error: { ...WRONG, message: 'Invalid credentials' } }]);
    }
    await assertRefused(leaver.try.get('/session'), 401);
  });

  it('locks for 15 minutes after five failures, counting parallel tries, across a restart', async () => {
    await server.setTime('2027-03-01T09:00:00Z');
    const { code, admin } = await server.createCompany();
    for (const email of [admin.email, 'nobody@example.com']) {
      const tries = await Promise.all(
        Array.from({ length: 12 }, () => signIn(code, email, 'not the password')),
      );
      assert.deepEqual(tries.map(({ status }) => status).sort(), [
        ...Array(5).fill(401),
        ...Array(7).fill(423),
      ]);
    }
    await server.restart();
    await server.setTime('2027-03-01T09:14:00Z');
    assert.equal((await assertRefused(signIn(code, admin.email), 423, LOCKED)).retryAfterSeconds, 60);
    await server.setTime('2027-03-01T09:15:00Z');
    assert.equal((await signIn(code, admin.email)).status, 200);
  });

  it('counts only failures in a row', async () => {
    const { code, admin } = await server.createCompany();
    for (let round = 0; round < 2; round += 1) {
      for (let miss = 0; miss < 4; miss += 1) await assertRefused(signIn(code, admin.email, 'wrong'), 401);
      assert.equal((await signIn(code, admin.email)).status, 200);
    }
  });

  it('resets a password with a code once, ends other sign-ins and tells the person', async () => {
    const { admin, hire } = await server.createCompany();
    const person = await hire();
    assert.deepEqual((await person.get('/session')).codeUses, []);
    const { inviteCode } = await admin.post(`/employees/${person.id}/invite`);
    await assertRefused(activate(person, inviteCode, 'too short'), 422, { field: 'password' });

    const { body } = await activate(person, inviteCode.toLowerCase().replaceAll('-', ' '));
    assert.equal((await createClient(server.url, body.token).get('/session')).codeUses.length, 2);
    await assertRefused(person.try.get('/session'), 401);
    await assertRefused(activate(person, inviteCode), 401, WRONG);
    await assertRefused(signIn(person.companyCode, person.email), 401);
  });

  it('shows a reset by someone else after the person has reset again', async () => {
    const days = ['2027-03-01', '2027-03-02', '2027-03-05'].map((date) => `${date}T09:00:00.000Z`);
    await server.setTime(days[0]);
    const { admin, hire } = await server.createCompany();
    const person = await hire();
    let token;
    for (const day of days.slice(1)) {
      await server.setTime(day);
      ({ token } = (
        await activate(person, (await admin.post(`/employees/${person.id}/invite`)).inviteCode)
      ).body);
    }
    assert.deepEqual((await createClient(server.url, token).get('/session')).codeUses, days.toReversed());
  });

  it('lets a code expire after 7 days', async () => {
    await server.setTime('2027-03-01T09:00:00Z');
    const { admin } = await server.createCompany();
    const { inviteCode } = await admin.post(`/employees/${admin.id}/invite`);
    await server.setTime('2027-03-08T09:00:01Z');
    await assertRefused(activate(admin, inviteCode), 401, WRONG);
  });

  it('keeps a token for 30 days from its last use', async () => {
    await server.setTime('2027-03-01T09:00:00Z');
    const { admin, hire } = await server.createCompany();
    const idle = await hire();
    await server.setTime('2027-03-25T09:00:00Z', { keepSessions: false });
    await admin.patch('/settings', {});
    await server.setTime('2027-04-20T09:00:00Z', { keepSessions: false });
    assert.equal((await admin.get('/time')).now, '2027-04-20T09:00:00.000Z');
    await assertRefused(idle.try.get('/time'), 401);

    await server.setTime('2027-04-20T17:00:00Z', { keepSessions: false });
    await admin.patch('/settings', {});
    await server.setTime('2027-05-20T16:00:00Z', { keepSessions: false });
    assert.equal((await admin.get('/time')).now, '2027-05-20T16:00:00.000Z');
  });

  it('changes a password, keeping only this sign-in, and signs out', async () => {
    const { code, admin } = await server.createCompany();
    const other = createClient(server.url, (await signIn(code, admin.email)).body.token);
    const change = (currentPassword) =>
      admin.try.post('/auth/change-password', { currentPassword, newPassword: 'another long one' });
    await assertRefused(change('a wrong guess'), 422, { field: 'currentPassword' });
    assert.equal((await change(PASSWORD)).status, 200);
    await assertRefused(other.try.get('/time'), 401);
    assert.equal((await signIn(code, admin.email, 'another long one')).status, 200);
    await admin.post('/auth/sign-out');
    await assertRefused(admin.try.get('/time'), 401);
  });

  it('stores passwords as Argon2id, and neither tokens nor codes as sent', async () => {
    const { admin } = await server.createCompany();
    const { inviteCode } = await admin.post(
      `/employees/${admin.id}/invite`,
      {},
      { 'idempotency-key': 'invite' },
    );
    const tables = ['credentials', 'sessions', 'idempotencyKeys', 'auditEntries'];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
    );
    assert.match(stored, /\$argon2id\$/);
    for (const secret of [PASSWORD, admin.token, inviteCode]) assert.ok(!stored.includes(secret));
  });
});
