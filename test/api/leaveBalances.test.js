import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SHORT = { code: 'insufficient_balance' };

describeOnEachDatabase('leave balances', (server) => {
  it('keeps fractions of a day exact', async () => {
    const { admin, own, entitle, apply, balance } = await leaveScene(server);
    assertHas(await entitle(2027, 7.25, 0.1), { ...own, year: 2027, entitledDays: 7.25, carriedDays: 0.1 });
    await admin.post('/leave/adjustments', { ...own, year: 2027, days: 0.2, reason: 'Rounding' });
    await apply('2027-03-01', '2027-03-09');
    assertHas(await balance(), { entitled: 7.45, available: 0.55 });
    const tooFine = admin.try.put('/leave/entitlements', { ...own, year: 2027, entitledDays: 7.2501 });
    await assertRefused(tooFine, 422, { field: 'entitledDays' });
  });

  it('uses the default days, pro-rated by join date, until a year has its own', async () => {
    const { hire, entitle, apply, balance } = await leaveScene(server, { type: { defaultDays: 21 } });
    await apply('2028-01-03');
    assertHas(await balance(2028), { entitled: 21, available: 20 });
    await entitle(2028, 5);
    assertHas(await balance(2028), { entitled: 5, available: 4 });
    await entitle(2028, null);
    assert.equal((await balance(2028)).entitled, 21);

    const newHire = await hire({ joinDate: '2027-07-01' });
    const entitled = async (year) => (await balance(year, newHire)).entitled;
    assert.deepEqual([await entitled(2026), await entitled(2027), await entitled(2028)], [0, 10.5, 21]);
  });

  it('needs no entitlement for an unlimited type', async () => {
    const { take, balance } = await leaveScene(server, { type: { unlimited: true } });
    await take('2027-03-01', '2027-03-31');
    assertHas(await balance(), { taken: 23, available: null });
  });

  it('spends carried days first, and expires only the rest', async () => {
    const { entitle, take, tryToApply, apply, balance } = await leaveScene(server, {
      type: { carryExpiresOn: '03-31' },
    });
    await entitle(2027, 10, 5);
    await take('2027-02-08', '2027-02-10');
    await server.setTime('2027-03-31T15:59:00Z');
    assertHas(await balance(), { expired: 0, expiring: 2, expiresOn: '2027-03-31', available: 12 });
    await server.setTime('2027-03-31T16:00:00Z');
    assertHas(await balance(), { entitled: 10, carried: 5, expired: 2, taken: 3, available: 10 });

    await assertRefused(tryToApply('2027-04-05', '2027-04-19'), 422, SHORT);
    await apply('2027-04-05', '2027-04-16');
    await apply('2027-03-30', '2027-03-31');
    assertHas(await balance(), { expired: 0, available: 0 });
  });

  it('judges a request by its own dates', async () => {
    const { entitle, tryToApply, apply, balance } = await leaveScene(server, {
      type: { carryExpiresOn: '03-31' },
    });
    await entitle(2027, 10, 5);
    assert.equal((await balance()).available, 15);
    const { message } = await assertRefused(tryToApply('2027-06-01', '2027-06-16'), 422, SHORT);
    assert.match(message, /2 days short. Carried days can be used only until 31 Mar 2027/);
    assert.equal((await apply('2027-03-30', '2027-04-14')).days, 12);
  });

  it('refuses every way of lowering an entitlement below what is held', async () => {
    const { admin, own, annual, entitle, apply, balance } = await leaveScene(server);
    await apply('2027-06-07', '2027-06-11');
    const changeType = (changes) => admin.try.patch(`/leave/types/${annual.id}`, changes);
    const year = 2027;
    for (const attempt of [
      () => admin.try.put('/leave/entitlements', { ...own, year, entitledDays: 4.5, carriedDays: 0 }),
      () => admin.try.post('/leave/adjustments', { ...own, year, days: -5.5, reason: 'Too many' }),
      () => admin.try.post('/leave/grants', { leaveTypeId: annual.id, year, entitledDays: 4.5 }),
      () => changeType({ defaultDays: 4.5 }),
    ]) {
      assert.match(
        (await assertRefused(attempt(), 422, SHORT)).message,
        /Eli Novak already holds 0.5 days more/,
      );
    }
    assert.equal((await balance(2027, admin)).entitled, 10);
    await entitle(2027, 2, 3);
    await assertRefused(changeType({ carryExpiresOn: '03-31' }), 422, { field: 'carryExpiresOn' });
    assert.equal((await balance()).available, 0);
  });

  it('lets a year that a returning leaver has overdrawn improve, but not worsen', async () => {
    const { admin, employee, annual, asking, entitle, take } = await leaveScene(server);
    await take('2027-01-11', '2027-01-15');
    await admin.patch(`/employees/${employee.id}`, { active: false });
    await admin.patch(`/leave/types/${annual.id}`, { defaultDays: 2.5 });
    await admin.patch(`/employees/${employee.id}`, { active: true });
    const available = async () =>
      (await admin.get(`/leave/balances?employeeId=${employee.id}`)).items[0].available;
    const record = (date) =>
      admin.try.post('/leave/records', { ...asking(date), employeeId: employee.id, remark: 'Agreed' });
    assert.equal(await available(), -2.5);
    await assertRefused(record('2027-11-08'), 422, SHORT);
    assert.equal((await record('2028-01-03')).status, 201);
    await entitle(2027, 4);
    assert.equal(await available(), -1);
  });

  it('grants days to many, keeping their own figures unless told', async () => {
    const { admin, employee, manager, annual, hire, entitle, balance } = await leaveScene(server, {
      type: {},
    });
    const newHire = await hire({ joinDate: '2027-04-01' });
    await entitle(2027, 25, 2);
    const grant = (more) =>
      admin.post('/leave/grants', { leaveTypeId: annual.id, year: 2027, entitledDays: 20, ...more });
    assert.deepEqual(await grant({ prorate: true }), { granted: 3, kept: 1 });
    const { items } = await admin.get('/leave/entitlements?year=2027');
    assert.deepEqual(Object.fromEntries(items.map(({ id, balances }) => [id, balances[0].entitled])), {
      [admin.id]: 20,
      [manager.id]: 20,
      [employee.id]: 25,
      [newHire.id]: 15,
    });
    await grant({ employeeIds: [employee.id], replace: true });
    assertHas(await balance(), { entitled: 20, carried: 2 });
  });

  it('grants days only to those who are offered the type', async () => {
    const { admin, employee, annual } = await leaveScene(server);
    await admin.patch(`/leave/types/${annual.id}`, { offeredTo: { employeeIds: [employee.id] } });
    const grant = { leaveTypeId: annual.id, year: 2027, entitledDays: 20 };
    assert.deepEqual(await admin.post('/leave/grants', grant), { granted: 1, kept: 0 });
  });

  it('explains a balance line by line', async () => {
    const { admin, employee, own, entitle, take, apply } = await leaveScene(server, {
      type: { carryExpiresOn: '03-31' },
    });
    await entitle(2027, 10, 5);
    await admin.post('/leave/adjustments', { ...own, year: 2027, days: 1.5, reason: 'Weekend work' });
    await apply('2027-05-03');
    await take('2027-02-08', '2027-02-10');
    await server.setTime('2027-04-10T01:00:00Z');
    const { lines, available } = await employee.get(`/leave/statement?leaveTypeId=${own.leaveTypeId}`);
    assert.deepEqual(
      lines.map(({ kind, days, balance }) => [kind, days, balance]),
      [
        ['granted', 10, 10],
        ['carried', 5, 15],
        ['adjusted', 1.5, 16.5],
        ['request', -3, 13.5],
        ['expired', -2, 11.5],
        ['request', -1, 10.5],
      ],
    );
    assertHas(lines[2], { reason: 'Weekend work', byName: 'Ada Lim' });
    assert.equal(available, 10.5);
  });
});
