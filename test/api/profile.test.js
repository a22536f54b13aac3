import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MOST_RELATIVES_IN_SECTION } from '../../core/profile/rules.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue, PASSWORD, staffedCompany } from '../../sample/company.js';
import {
  addRelative,
  ADMIN,
  askToChange,
  MANAGER,
  SAMPLE_CONTACT,
  setProfileFlow,
  tryToDecide,
} from '../../sample/profile.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('profile changes', (server) => {
  const tryChange = (person, after, section = 'particulars') =>
    person.try.post('/profile-changes', { section, after });

  it('shows the old value until the final approval, and holds only what changes', async () => {
    const { admin, employee } = await staffedCompany(server);
    const contact = await addRelative(employee, admin);
    assert.deepEqual(contact, { id: contact.id, employeeId: employee.id, ...SAMPLE_CONTACT });

    const change = await askToChange(
      employee,
      { ...SAMPLE_CONTACT, id: contact.id, phone: '999' },
      'emergency',
    );
    assert.deepEqual(change.before, { id: contact.id, phone: SAMPLE_CONTACT.phone });
    assert.deepEqual(change.after, { id: contact.id, phone: '999' });
    const waiting = await employee.get('/me');
    assert.deepEqual(waiting.emergencyContacts, [contact]);
    assert.deepEqual(
      waiting.pendingChanges.map(({ id, status }) => [id, status]),
      [[change.id, 'pending']],
    );

    await decideItem(admin, change.id);
    const me = await employee.get('/me');
    assert.deepEqual([me.emergencyContacts, me.pendingChanges], [[{ ...contact, phone: '999' }], []]);
    assert.deepEqual(
      (await admin.get(`/employees/${employee.id}/relatives`)).emergencyContacts,
      me.emergencyContacts,
    );
  });

  it('adds and removes family members, and takes names and numbers as people type them', async () => {
    const { admin, employee } = await staffedCompany(server);
    const child = { name: '陈 小明', relationship: 'child', dateOfBirth: '2019-02-28' };
    const { id } = await addRelative(employee, admin, child, 'family');
    for (const phone of ['(020) 7946-0958 ext. 12', '٠٥٠ ١٢٣ ٤٥٦٧', '+1.415.555.0100']) {
      const contact = await addRelative(employee, admin, {
        name: 'فاطمة O’Néill',
        relationship: '母',
        phone,
      });
      assert.equal(contact.phone, phone);
    }
    const removal = await askToChange(employee, { id, remove: true }, 'family');
    assert.deepEqual(removal.before, { id, ...child });
    assert.equal((await employee.get('/me')).familyMembers.length, 1);
    await decideItem(admin, removal.id);
    assert.deepEqual((await employee.get('/me')).familyMembers, []);
  });

  it('names the field at fault', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await admin.patch(`/employees/${employee.id}`, { joinDate: '2020-01-06' });
    const refusals = [
      ['particulars', { dateOfBirth: '2021-01-01' }, 'after.dateOfBirth'],
      ['family', { name: 'Bo', relationship: 'cousin' }, 'after.relationship'],
      ['family', { name: 'Bo', relationship: 'child', dateOfBirth: '2199-01-01' }, 'after.dateOfBirth'],
      ['family', { remove: true }, 'after.id'],
      ['emergency', { name: 'Bo', relationship: 'Friend' }, 'after.phone'],
      ['emergency', { ...SAMPLE_CONTACT, phone: 'none' }, 'after.phone'],
      ['particulars', { phone: 'abc' }, 'after.phone'],
      ['particulars', { fullName: ' ' }, 'after.fullName'],
      ['particulars', { email: manager.email.toUpperCase() }, 'after.email'],
      ['particulars', { fullName: employee.fullName, phone: '' }, 'after'],
      ['constructor', {}, 'section'],
    ];
    for (const [section, after, field] of refusals) {
      await assertRefused(tryChange(employee, after, section), 422, { field });
    }
    await assertRefused(admin.try.patch(`/employees/${employee.id}`, { phone: 'abc' }), 422, {
      field: 'phone',
    });
    const { id } = await addRelative(manager, admin);
    await assertRefused(tryChange(employee, { id, phone: '1' }, 'emergency'), 404);
    await assertRefused(tryChange(manager, { id, name: 'Bo' }, 'family'), 404);
  });

  it("never takes what is the admin's to set", async () => {
    const { admin, employee } = await staffedCompany(server);
    const reserved = {
      role: 'admin',
      approverId: admin.id,
      siteIds: [],
      employeeNumber: 'E1',
      active: false,
    };
    for (const [field, value] of Object.entries(reserved)) {
      await assertRefused(tryChange(employee, { phone: '1', [field]: value }), 422, {
        field: `after.${field}`,
      });
    }
    assert.deepEqual((await admin.get('/approvals')).items, []);
    assert.equal((await employee.get('/me')).role, 'employee');
  });

  it('keeps a pending field out of a second request until the first is withdrawn', async () => {
    const { admin, employee } = await staffedCompany(server);
    const first = await askToChange(employee, { phone: '1' });
    await assertRefused(tryChange(employee, { phone: '2', address: 'Elm St' }), 409, {
      field: 'after.phone',
    });
    await assertRefused(admin.try.post(`/profile-changes/${first.id}/withdraw`), 404);
    assert.equal((await employee.post(`/profile-changes/${first.id}/withdraw`)).status, 'withdrawn');
    await assertRefused(employee.try.post(`/profile-changes/${first.id}/withdraw`), 409);

    const tries = await Promise.all(['2', '3', '4'].map((phone) => tryChange(employee, { phone })));
    assert.deepEqual(tries.map(({ status }) => status).sort(), [201, 409, 409]);

    const { id } = await addRelative(employee, admin);
    await askToChange(employee, { id, phone: '5' }, 'emergency');
    await askToChange(employee, { id, name: 'Ana Berg' }, 'emergency');
    await assertRefused(tryChange(employee, { id, remove: true }, 'emergency'), 409);
  });

  for (const order of ['in order', 'in reverse']) {
    it(`applies two requests on different fields ${order}`, async () => {
      const { admin, employee } = await staffedCompany(server);
      const changes = [
        await askToChange(employee, { phone: '1' }),
        await askToChange(employee, { address: 'Elm St' }),
      ];
      for (const { id } of order === 'in order' ? changes : changes.reverse()) await decideItem(admin, id);
      const { phone, address, fullName } = await employee.get('/me');
      assert.deepEqual([phone, address, fullName], ['1', 'Elm St', employee.fullName]);
    });
  }

  it('changes nothing when step two rejects', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await setProfileFlow(admin, MANAGER, ADMIN, MANAGER);
    const before = await employee.get('/me');
    const { id } = await askToChange(employee, { fullName: 'Eli Berg' });
    await decideItem(manager, id);
    await decideItem(admin, id, 'rejected', 'Attach the certificate.');
    assert.deepEqual(await employee.get('/me'), before);
    const { status, remark, trail } = await employee.get(`/profile-changes/${id}`);
    assert.deepEqual([status, remark], ['rejected', 'Attach the certificate.']);
    assert.deepEqual(
      trail.map(({ decision }) => decision),
      ['approved', 'rejected', 'skipped'],
    );
  });

  it('shows the approver the old, the current and the asked-for value', async () => {
    const { admin, employee } = await staffedCompany(server);
    await admin.patch(`/employees/${employee.id}`, { phone: '1', address: 'Elm St' });
    const change = await askToChange(employee, { phone: '3' });
    await admin.patch(`/employees/${employee.id}`, { phone: '2' });
    const { item } = await admin.get(`/approvals/${(await findInQueue(admin, change)).id}`);
    assert.deepEqual(
      [item.before, item.current, item.after],
      [{ phone: '1' }, { phone: '2' }, { phone: '3' }],
    );
  });

  it('makes a new email the sign-in, and gives it to only one of two who ask', async () => {
    const { code, admin, manager, employee } = await staffedCompany(server);
    const steps = [];
    for (const person of [employee, manager]) {
      steps.push(await findInQueue(admin, await askToChange(person, { email: 'New@Example.com' })));
    }
    const answers = await Promise.all(steps.map((step) => tryToDecide(admin, step)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);

    const [winner, loser] = answers[0].status === 200 ? steps : steps.reverse();
    const signIn = { companyCode: code, email: 'new@example.com', password: PASSWORD };
    assert.equal((await server.anonymous.post('/auth/sign-in', signIn)).employee.id, winner.requesterId);
    await decideItem(admin, loser.itemId, 'rejected', 'That address is taken.');
  });

  it('never stores a full national ID', async () => {
    const { admin, employee } = await staffedCompany(server);
    const body = { section: 'particulars', after: { nationalId: 'S7654321-Q' } };
    const change = await employee.post('/profile-changes', body, { 'idempotency-key': 'once' });
    assert.deepEqual(change.after, { nationalId: '••••321Q' });
    await decideItem(admin, change.id);
    assert.equal((await employee.get('/me')).nationalIdMasked, '••••321Q');
    for (const table of ['employees', 'profileChanges', 'approvals', 'auditEntries', 'idempotencyKeys']) {
      assert.doesNotMatch(JSON.stringify(await server.db.selectFrom(table).selectAll().execute()), /S7654/);
    }
  });

  it('takes a new national ID that ends like the old one', async () => {
    const { admin, employee } = await staffedCompany(server);
    await admin.patch(`/employees/${employee.id}`, { nationalId: 'S7654321Q' });
    assert.deepEqual((await askToChange(employee, { nationalId: 'T1114321Q' })).after, {
      nationalId: '••••321Q',
    });
  });

  it('lets a closed request be sent again once, even from two devices', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const canResend = async ({ id }) => (await employee.get(`/profile-changes/${id}`)).canResend;
    const child = { name: 'Bo', relationship: 'child' };
    const first = await askToChange(employee, child, 'family');
    assert.equal(await canResend(first), false);
    await decideItem(admin, first.id, 'rejected', 'Give the full name.');
    assert.equal(await canResend(first), true);

    const again = { section: 'family', after: { ...child, name: 'Bo Novak' }, resendOfId: first.id };
    await assertRefused(manager.try.post('/profile-changes', again), 404);
    const tries = await Promise.all([1, 2].map(() => employee.try.post('/profile-changes', again)));
    assert.deepEqual(tries.map(({ status }) => status).sort(), [201, 409]);
    assert.equal(await canResend(first), false);

    const both = await askToChange(employee, { phone: '1', address: 'Elm St' });
    await employee.post(`/profile-changes/${both.id}/withdraw`);
    await askToChange(employee, { phone: '2' });
    assert.equal(await canResend(both), true);
    await askToChange(employee, { address: 'Oak St' });
    assert.equal(await canResend(both), false);
  });

  it('opens a request and its document to an approver only once it has reached them', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await setProfileFlow(admin, ADMIN, MANAGER);
    const { fileId } = await employee.upload(await samplePdf('Deed poll'));
    const body = { section: 'particulars', after: { fullName: 'Eli Berg' }, attachmentId: fileId };
    await assertRefused(manager.try.post('/profile-changes', body), 422, { field: 'attachmentId' });
    const change = await employee.post('/profile-changes', body);
    const step = await findInQueue(admin, change);
    const paths = [`/profile-changes/${change.id}`, `/files/${fileId}/link`, `/approvals/${step.id}`];
    for (const path of paths) await assertRefused(manager.try.get(path), 404);
    await decideItem(admin, change.id);
    for (const path of paths) await manager.get(path);
  });

  it('limits how many people a section lists, counting those that wait', async () => {
    const { employee } = await staffedCompany(server);
    for (let count = 0; count < MOST_RELATIVES_IN_SECTION; count += 1) {
      await askToChange(employee, SAMPLE_CONTACT, 'emergency');
    }
    await assertRefused(tryChange(employee, SAMPLE_CONTACT, 'emergency'), 422, { field: 'after' });
  });
});
