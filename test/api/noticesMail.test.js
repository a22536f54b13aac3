import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../core/common/dates.js';
import { notify } from '../../core/notices/notify.js';
import { assertRefused, createClient } from '../../sample/client.js';
import { decideItem, findInQueue, PASSWORD, staffedCompany } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { linksIn, PUBLIC_URL } from '../../sample/mailServer.js';
import { publishBatch, readBatch, statementText } from '../../sample/pay.js';
import { addSection, askWithProof, BANK_SECTION } from '../../sample/profile.js';
import { samplePdf } from '../../sample/samples.js';
import { readEveryTable } from '../../sample/walk.js';
import { startMailingServer } from '../support/mail.js';
import { describeOnEachDatabase } from '../support/suite.js';

const NEW_PASSWORD = 'a much better password';

const codeIn = (mail) => new URL(linksIn(mail)[0]).searchParams.get('code');
const summarize = (mails) => mails.map(({ recipients, subject }) => `${recipients}: ${subject}`);

function declareTests(server) {
  const { anonymous, takeMail } = server;
  const quiet = async (making) => {
    const made = await making;
    await takeMail();
    return made;
  };
  const forget = ({ companyCode, email }, headers = {}) =>
    anonymous.try.post('/auth/forgot', { companyCode, email }, headers);
  const tryCode = ({ companyCode, email }, code) =>
    anonymous.try.post('/auth/activate', { companyCode, email, code, password: NEW_PASSWORD });
  async function askForCode(person) {
    await forget(person);
    return codeIn((await takeMail()).find(({ subject }) => subject.startsWith('Reset')));
  }

  it('says whose request it is, and nothing of its type, dates, reason or remark', async () => {
    const { apply, decide, manager, employee } = await quiet(leaveScene(server));
    await decide(await apply('2027-03-01', '2027-03-01', { reason: 'Surgery' }), 'rejected');
    const mails = await takeMail();
    assert.deepEqual(summarize(mails), [
      `${manager.email}: A leave request from Eli Novak is waiting for you`,
      `${employee.email}: Your leave request was rejected`,
    ]);
    for (const { text, html, attachments } of mails) {
      assert.doesNotMatch(text + html, /Annual|Surgery|Not then|Mar|<img/);
      assert.deepEqual(attachments, []);
    }
    const [notice] = (await manager.get('/notifications')).items;
    assert.deepEqual(linksIn(mails[0]), [`${PUBLIC_URL}/app/inbox/${notice.id}`]);
  });

  it('sends one mail for decisions made together', async () => {
    const { apply, manager, employee } = await leaveScene(server);
    const ids = [];
    for (const day of [1, 2, 3]) ids.push((await findInQueue(manager, await apply(`2027-03-0${day}`))).id);
    await takeMail();
    await manager.post('/approval-decisions', { ids, decision: 'approved' });
    const mails = await takeMail();
    assert.deepEqual(summarize(mails), [`${employee.email}: 3 of your requests were decided`]);
    assert.equal(new Set(linksIn(mails[0])).size, 3);
  });

  it('tells each person once of a batch', async () => {
    const { admin, hire } = await server.createCompany();
    const person = await quiet(hire({ fullName: 'Noor Aziz', employeeNumber: 'E1001' }));
    const files = {
      'first.pdf': await samplePdf(statementText(person)),
      'second.pdf': await samplePdf(statementText(person, '900.00')),
    };
    await publishBatch(admin, await readBatch(admin, files), { mode: 'add' });
    assert.deepEqual(summarize(await takeMail()), [`${person.email}: You have 2 new tax statements`]);
  });

  it('sends nothing for a write that is rolled back', async () => {
    const { admin } = await quiet(server.createCompany());
    const failing = server.application.write({ company: { id: admin.companyId } }, async (ctx) => {
      await notify(ctx, [{ employeeId: admin.id, kind: 'password_changed', itemType: 'account' }]);
      throw new Error('Undone');
    });
    await assert.rejects(failing, /Undone/);
    assert.deepEqual([await takeMail(), (await admin.get('/notifications')).items], [[], []]);
  });

  it('sends only security mail to someone who turned mail off', async () => {
    const { apply, manager } = await quiet(leaveScene(server));
    assertHas(await manager.put('/mail-preferences', { wantsMail: false }), { wantsMail: false });
    await apply('2027-03-01');
    await manager.post('/auth/change-password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
    assert.deepEqual(summarize(await takeMail()), [`${manager.email}: Your password was changed`]);
    assert.equal((await manager.get('/home')).unreadNotices, 2);
  });

  it('always tells of a change to a sensitive field, without its value', async () => {
    const { admin, employee } = await staffedCompany(server);
    const { id: section } = await addSection(admin, BANK_SECTION);
    await employee.put('/mail-preferences', { wantsMail: false });
    const change = await quiet(
      askWithProof(employee, { section, after: { bank: 'Harbour Bank', account: 'ZZ99-WXYZ' } }),
    );
    await decideItem(admin, change.id);
    const mails = await takeMail();
    assert.deepEqual(summarize(mails), [`${employee.email}: A sensitive detail of your profile was changed`]);
    assert.doesNotMatch(mails[0].text + mails[0].html, /Harbour|WXYZ/);
  });

  it('keeps a name as text in headers and HTML', async () => {
    const { admin, apply, employee, manager } = await quiet(leaveScene(server));
    const fullName = 'Ng, "Zoë" <b>x</b>\r\nBcc: other@example.com';
    const shown = fullName.replace('\r\n', ' ');
    for (const { id } of [employee, manager]) await admin.patch(`/employees/${id}`, { fullName });
    await apply('2027-03-01');
    const [mail] = await takeMail();
    assert.deepEqual([mail.recipients, mail.bcc], [[manager.email], undefined]);
    assert.deepEqual(mail.to.value, [{ name: shown, address: manager.email }]);
    assert.equal(mail.subject, `A leave request from ${shown} is waiting for you`);
    assert.doesNotMatch(mail.html, /<b>/);
    assert.match(mail.html, /&lt;b&gt;x/);
  });

  it('mails an invite, and stores no code readable', async () => {
    const { admin, code: companyCode } = await quiet(server.createCompany());
    const noor = await admin.post('/employees', {
      fullName: 'Noor Aziz',
      email: 'noor+hr@example.com',
      role: 'employee',
    });
    const [mail] = await takeMail();
    const link = Object.fromEntries(new URL(linksIn(mail)[0]).searchParams);
    assert.deepEqual(link, { companyCode, email: noor.email, code: link.code });
    const stored = JSON.stringify(await readEveryTable(server.db));
    for (const form of [link.code, link.code.replaceAll('-', '')]) assert.ok(!stored.includes(form));
    assert.equal((await tryCode(link, link.code)).status, 200);
    for (const used of [link.code, noor.inviteCode]) await assertRefused(tryCode(link, used), 401);
  });

  it('mails invites to all who have an email and no code', async () => {
    const { admin, code: companyCode } = await quiet(server.createCompany());
    await admin.post('/employees', { fullName: 'Noor Aziz', email: 'noor@example.com', role: 'employee' });
    await admin.post('/employees', { fullName: 'Ivo Berg', employeeNumber: 'E7', role: 'employee' });
    const [first] = await takeMail();
    assert.deepEqual(await admin.post('/employees/invites/mail', {}), { mailed: 0, notMailed: 0 });
    assert.deepEqual(await admin.post('/employees/invites/mail', { replaceOpenCodes: true }), {
      mailed: 1,
      notMailed: 1,
    });
    const [second] = await takeMail();
    const noor = { companyCode, email: 'noor@example.com' };
    await assertRefused(tryCode(noor, codeIn(first)), 401);
    assert.equal((await tryCode(noor, codeIn(second))).status, 200);
  });

  it('shows an admin a reset code only to hand over, and only then asks for a second person', async () => {
    const { admin, manager, employee } = await quiet(staffedCompany(server));
    const invite = (body) => admin.post(`/employees/${employee.id}/invite`, body);
    const checks = async () => (await manager.get('/approvals')).items.length;
    assert.deepEqual(await invite({}), { inviteCode: null, mailed: true });
    assert.equal((await tryCode(employee, codeIn((await takeMail())[0]))).status, 200);
    assert.equal(await checks(), 0);
    await tryCode(employee, (await invite({ handOver: true })).inviteCode);
    assert.equal(await checks(), 1);
  });

  it('tells the old address of a new one, ends its codes, and distrusts the new one for 7 days', async () => {
    const { admin, manager, employee } = await quiet(staffedCompany(server));
    const early = await askForCode(employee);
    const moved = { ...employee, email: 'elsewhere@example.com' };
    await admin.patch(`/employees/${employee.id}`, { email: moved.email });
    const mails = await takeMail();
    assert.deepEqual(summarize(mails), [`${employee.email}: The email of your account was changed`]);
    assert.ok(!mails[0].text.includes(moved.email));
    await assertRefused(tryCode(moved, early), 401);

    await tryCode(moved, await askForCode(moved));
    assertHas((await manager.get('/approvals')).items[0], { itemType: 'password_reset' });
    await server.setTime(Date.now() + 8 * DAY_MS);
    const { body } = await tryCode(moved, await askForCode(moved));
    assert.equal((await createClient(server.url, body.token).get('/home')).pendingCount, 0);
  });

  it('gives a reset code an hour, and leaves the old password and other codes working', async () => {
    const { admin, employee } = await quiet(staffedCompany(server));
    const { companyCode, email } = employee;
    const signIn = async () =>
      (await anonymous.try.post('/auth/sign-in', { companyCode, email, password: PASSWORD })).status;
    const start = Date.now();
    await server.setTime(start);
    const late = await askForCode(employee);
    await server.setTime(start + 2 * MINUTE_MS);
    const timely = await askForCode(employee);
    await server.setTime(start + 61 * MINUTE_MS);
    assert.equal(await signIn(), 200);
    await assertRefused(tryCode(employee, late), 401);
    assert.equal((await tryCode(employee, timely)).status, 200);
    assert.equal(await signIn(), 401);

    const { inviteCode } = await admin.post(`/employees/${employee.id}/invite`, { handOver: true });
    await askForCode(employee);
    assert.equal((await tryCode(employee, inviteCode)).status, 200);
  });

  it('answers and limits alike whether or not an account exists, and ignores the request’s host', async () => {
    const { admin, employee, hire } = await staffedCompany(server);
    const leaver = await hire();
    await quiet(admin.patch(`/employees/${leaver.id}`, { active: false }));
    await server.setTime(Date.now());
    const outcomes = [];
    for (const person of [
      employee,
      leaver,
      { ...employee, email: 'nobody@example.com' },
      { ...employee, companyCode: 'none' },
    ]) {
      const answers = [];
      for (let count = 0; count < 4; count += 1) {
        const { status, body } = await forget(person, { 'x-forwarded-host': 'other.example' });
        answers.push([status, body]);
      }
      outcomes.push(answers);
    }
    assert.deepEqual(
      outcomes[0].map(([status]) => status),
      [200, 200, 200, 429],
    );
    assert.deepEqual(outcomes, Array(4).fill(outcomes[0]));
    const mails = await takeMail();
    assert.deepEqual(
      mails.map((mail) => [...mail.recipients, new URL(linksIn(mail)[0]).origin]),
      Array(3).fill([employee.email, PUBLIC_URL]),
    );
  });
}

describeOnEachDatabase('what is mailed', declareTests, startMailingServer);
