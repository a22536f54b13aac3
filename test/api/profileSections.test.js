import assert from 'node:assert/strict';
import { it } from 'node:test';
import Papa from 'papaparse';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue, staffedCompany } from '../../sample/company.js';
import {
  addSection,
  ADMIN,
  askToChange,
  askWithProof,
  BANK_SECTION,
  enterChange,
  MANAGER,
  PASS_SECTION,
  SAMPLE_CONTACT,
  setProfileFlow,
  trailOf,
} from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

const ACCOUNT = { bank: 'Harbour', account: '0012345678901234567' };

describeOnEachDatabase('own profile sections', (server) => {
  const valuesOf = async (person, { id }) =>
    (await person.get('/me')).sections.find((section) => section.id === id)?.values;
  const tryChange = (person, { id }, after) => person.try.post('/profile-changes', { section: id, after });

  it('demands proof and sound values, and changes the record at approval', async () => {
    const { admin, employee } = await staffedCompany(server);
    const bank = await addSection(admin, BANK_SECTION);
    const refusals = [
      [ACCOUNT, 'attachmentId'],
      [{ bank: 'Harbour' }, 'after.account'],
      [{ ...ACCOUNT, account: '••••4567' }, 'after.account'],
      [{ ...ACCOUNT, bank: 7 }, 'after.bank'],
      [{ ...ACCOUNT, role: 'admin' }, 'after.role'],
    ];
    for (const [after, field] of refusals)
      await assertRefused(tryChange(employee, bank, after), 422, { field });
    assert.deepEqual((await employee.get('/profile-changes')).items, []);

    const change = await askWithProof(employee, { section: bank.id, after: ACCOUNT });
    assert.deepEqual(await valuesOf(employee, bank), {});
    await assertRefused(tryChange(employee, bank, { bank: 'Other' }), 409, { code: 'change_pending' });
    await decideItem(admin, change.id);
    assert.deepEqual(await valuesOf(employee, bank), ACCOUNT);

    const endsAlike = await askWithProof(employee, {
      section: bank.id,
      after: { ...ACCOUNT, account: '99994567' },
    });
    assert.deepEqual([endsAlike.before, endsAlike.after], [{ account: '••••4567' }, { account: '••••4567' }]);
    await decideItem(admin, endsAlike.id, 'rejected', 'The letter is blurred.');
    const again = await askWithProof(employee, {
      section: bank.id,
      after: endsAlike.after,
      resendOfId: endsAlike.id,
    });
    await decideItem(admin, again.id);
    assert.equal((await valuesOf(employee, bank)).account, '99994567');
  });

  it('gives a section a flow of its own, and the others the profile’s', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const [bank, pass] = [await addSection(admin, BANK_SECTION), await addSection(admin, PASS_SECTION)];
    await admin.put('/approval-flows/profile', { section: bank.id, steps: [MANAGER, ADMIN] });
    const change = await askWithProof(employee, { section: bank.id, after: ACCOUNT });
    await decideItem(admin, (await askToChange(employee, { kind: 'Seasonal' }, pass.id)).id);
    await decideItem(manager, change.id);
    assert.deepEqual(
      [await valuesOf(employee, bank), await valuesOf(employee, pass)],
      [{}, { kind: 'Seasonal' }],
    );
    await decideItem(admin, change.id);
    assert.deepEqual(await valuesOf(employee, bank), ACCOUNT);
  });

  it('takes keys that mean something elsewhere', async () => {
    const { admin, employee } = await staffedCompany(server);
    const keys = ['id', 'remove', 'constructor', 'a.b', 'nationalId', 'dateOfBirth'];
    const section = await addSection(admin, {
      name: 'Odd',
      fields: keys.map((key) => ({ key, label: key, type: 'number' })),
    });
    const values = Object.fromEntries(keys.map((key, index) => [key, index]));
    await decideItem(admin, (await askToChange(employee, values, section.id)).id);
    assert.deepEqual(await valuesOf(employee, section), values);
    await assertRefused(tryChange(employee, section, { id: '0', nationalId: 4 }), 422, { code: 'no_change' });
  });

  it('lets an admin enter any section for someone else, but not for themselves beside another admin', async () => {
    const { admin, employee, hire } = await staffedCompany(server);
    const pass = await addSection(admin, { ...PASS_SECTION, adminOnly: true });
    await assertRefused(tryChange(employee, pass, { kind: 'Any' }), 403);
    const entry = await enterChange(admin, employee, { kind: 'Seasonal' }, pass.id);
    await enterChange(admin, employee, SAMPLE_CONTACT, 'emergency');
    assert.deepEqual(await valuesOf(employee, pass), { kind: 'Seasonal' });
    assert.equal((await employee.get('/me')).emergencyContacts[0].name, SAMPLE_CONTACT.name);
    assert.equal((await trailOf(employee, entry))[0].approverName, 'Ada Lim');
    assert.equal(await findInQueue(admin, entry), undefined);

    await enterChange(admin, admin, { kind: 'Own' }, pass.id);
    await hire({ role: 'admin' });
    const own = { section: pass.id, after: { kind: 'Again' } };
    await assertRefused(admin.try.post(`/employees/${admin.id}/profile-changes`, own), 403);
  });

  it('keeps values and history through edits of the section', async () => {
    const { admin, employee } = await staffedCompany(server);
    const section = await addSection(admin, BANK_SECTION);
    const [bank, account] = BANK_SECTION.fields;
    const path = `/profile-sections/${section.id}`;
    const entry = await enterChange(admin, employee, ACCOUNT, section.id);

    await assertRefused(admin.try.patch(path, { fields: [{ ...bank, type: 'date' }] }), 422, {
      field: 'fields.0.type',
    });
    await admin.patch(path, { fields: [{ ...bank, label: 'Lender' }], version: 1 });
    await assertRefused(admin.try.patch(path, { name: 'Late', version: 1 }), 409);
    assert.deepEqual(await valuesOf(employee, section), { bank: 'Harbour' });
    assert.equal((await admin.get(`/profile-changes/${entry.id}`)).after.account, '••••4567');
    await assertRefused(admin.try.patch(path, { fields: [{ ...account, sensitive: false }] }), 422, {
      field: 'fields.0.sensitive',
    });

    await admin.patch(path, { active: false });
    assert.equal(await valuesOf(employee, section), undefined);
    await assertRefused(tryChange(employee, section, { bank: 'Other' }), 422, { field: 'section' });
    await admin.patch(path, { active: true, fields: [bank, account] });
    assert.deepEqual(await valuesOf(employee, section), ACCOUNT);
  });

  it('shows an expiry to the person and the admins from 60 days before, until it is renewed or they leave', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const unmarked = PASS_SECTION.fields.map((field) => ({ ...field, expiry: false }));
    const pass = await addSection(admin, { ...PASS_SECTION, fields: unmarked });
    await enterChange(admin, employee, { until: '2031-03-02' }, pass.id);
    const shownTo = async (person) => {
      const { expiries, staffExpiries = [] } = await person.get('/home');
      return [...expiries, ...staffExpiries].map(({ fullName, date }) => `${fullName} ${date}`);
    };
    const shown = () => Promise.all([employee, admin, manager].map(shownTo));

    await server.setTime('2030-12-31T16:00:00Z');
    assert.deepEqual(await shown(), [[], [], []]);
    await admin.patch(`/profile-sections/${pass.id}`, { fields: PASS_SECTION.fields });
    assert.deepEqual(await shown(), [['Eli Novak 2031-03-02'], ['Eli Novak 2031-03-02'], []]);
    await enterChange(admin, employee, { until: '2031-03-03' }, pass.id);
    assert.deepEqual(await shown(), [[], [], []]);

    await server.setTime('2031-06-01T00:00:00Z');
    await admin.patch(`/employees/${employee.id}`, { active: false });
    assert.deepEqual(await shownTo(admin), []);
    await admin.patch(`/employees/${employee.id}`, { active: true });
    assert.deepEqual(await shownTo(admin), ['Eli Novak 2031-03-03']);
  });

  it('exports what was applied between two dates, old beside new, with who approved or entered it', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const bank = await addSection(admin, BANK_SECTION);
    await setProfileFlow(admin, MANAGER, ADMIN);
    await server.setTime('2031-01-31T15:59:00Z');
    await enterChange(admin, employee, { ...ACCOUNT, account: 'DE-11112222' }, bank.id);
    const change = await askWithProof(employee, { section: bank.id, after: { account: 'DE-33334444' } });
    await decideItem(manager, change.id);

    await server.setTime('2031-01-31T16:00:00Z');
    await decideItem(admin, change.id);
    await decideItem(manager, (await askToChange(employee, { phone: '1' })).id, 'rejected', 'No.');
    await server.setTime('2031-02-28T15:59:00Z');
    await admin.patch(`/employees/${employee.id}`, { address: 'Elm St', role: 'approver' });
    await server.setTime('2031-02-28T16:00:00Z');
    await admin.patch(`/employees/${employee.id}`, { address: 'Oak St' });

    const file = await admin.get('/profile-changes/export?from=2031-02-01&to=2031-02-28');
    const columns = ['Name', 'Applied on', 'Field', 'Old value', 'New value', 'Approved by', 'Entered by'];
    assert.deepEqual(
      Papa.parse(String(file).trim(), { header: true }).data.map((row) =>
        columns.map((column) => row[column]),
      ),
      [
        ['Eli Novak', '2031-02-01', 'Account number', 'DE-11112222', 'DE-33334444', 'Mei Tan; Ada Lim', ''],
        ['Eli Novak', '2031-02-28', 'Address', '', 'Elm St', '', 'Ada Lim'],
      ],
    );
    await assertRefused(admin.try.get('/profile-changes/export?from=2030-01-01&to=2031-02-28'), 422, {
      field: 'to',
    });
  });
});
