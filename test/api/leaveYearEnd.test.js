import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SHORT = { code: 'insufficient_balance' };

describeOnEachDatabase('the leave year end', (server) => {
  const inDecember = (type = {}) =>
    leaveScene(server, { type: { defaultDays: 10, carryCapDays: 5, ...type }, now: '2026-12-01T01:00:00Z' });

  it('reports what will be carried and lost, and carries it by itself with pending days held', async () => {
    const { admin, employee, manager, take, apply, balance } = await inDecember({ carryExpiresOn: '03-31' });
    await take('2026-12-07', '2026-12-11');
    await apply('2026-12-14', '2026-12-15');
    const report = async (person) =>
      (await admin.get('/leave/year-end?year=2026')).items.find(({ id }) => id === person.id).types[0];
    const carrying = { available: 3, pending: 2, carried: 3, lost: 0, expiresOn: '2027-03-31' };
    assertHas(await report(employee), { ...carrying, hasEnded: false });
    assertHas(await report(manager), { available: 10, carried: 5, lost: 5 });

    await server.setTime('2026-12-31T16:00:00Z');
    assertHas(await report(employee), { ...carrying, hasEnded: true });
    assertHas((await employee.get('/home')).balances[0], { year: 2027, carried: 3, available: 13 });
    assert.equal((await balance(2027, manager)).carried, 5);
  });

  it('does not raise or lower last year with a default changed in January', async () => {
    const { admin, annual, take, balance } = await inDecember();
    await take('2026-12-07', '2026-12-18');
    await server.setTime('2027-01-04T01:00:00Z');
    for (const defaultDays of [8, 14]) await admin.patch(`/leave/types/${annual.id}`, { defaultDays });
    assertHas(await balance(2026), { entitled: 10, available: 0 });
    assertHas(await balance(), { carried: 0, available: 14 });
  });

  it('carries nothing for someone added after the year with no join date', async () => {
    const { hire, balance } = await inDecember();
    await server.setTime('2026-12-31T17:00:00Z');
    const [newHire, oldHand] = [await hire(), await hire({ joinDate: '2026-01-01' })];
    assert.equal((await balance(2027, newHire)).carried, 0);
    assert.equal((await balance(2027, oldHand)).carried, 5);
  });

  it('carries nothing for a type without a cap', async () => {
    const { balance } = await inDecember({ carryCapDays: null });
    assert.equal((await balance()).carried, 0);
  });

  it('follows later changes to the old year, and refuses one that overdraws the new', async () => {
    const { take, apply, tryToApply, decide, cancel, balance } = await inDecember();
    await take('2026-12-07', '2026-12-11');
    const [approved, pending] = [await take('2026-12-14'), await apply('2026-12-15')];
    assert.equal((await balance()).carried, 3);
    await decide(pending, 'rejected');
    await cancel(approved);
    assert.equal((await balance()).carried, 4);
    await decide(approved);
    assert.equal((await balance()).carried, 5);

    await server.setTime('2027-01-20T01:00:00Z');
    await take('2027-03-01', '2027-03-18');
    const { message } = await assertRefused(tryToApply('2026-12-21', '2026-12-22'), 422, SHORT);
    assert.match(message, /carried into 2027 and used there. Annual for 2027 would be 1 day short/);
    await apply('2026-12-21');
    assertHas(await balance(), { carried: 4, available: 0 });
  });

  it('does not spend a carried day twice in a request over New Year', async () => {
    const { entitle, take, tryToApply } = await inDecember();
    await entitle(2027, 0, 5);
    await take('2026-12-07', '2026-12-15');
    await assertRefused(tryToApply('2026-12-30', '2027-01-04'), 422, SHORT);
    await take('2026-12-30', '2027-01-01');
  });

  it('follows a chain of years, and never carries expired days', async () => {
    const since2025 = async (type) => {
      const scene = await leaveScene(server, {
        type: { defaultDays: 10, ...type },
        now: '2025-12-01T01:00:00Z',
      });
      await server.setTime('2027-02-01T01:00:00Z');
      return scene;
    };
    const { admin, own, take, balance } = await since2025({ carryCapDays: 30 });
    assert.equal((await balance()).carried, 20);
    await take('2025-06-02', '2025-06-04');
    await admin.post('/leave/adjustments', { ...own, year: 2025, days: 0.25, reason: 'Late correction' });
    assert.equal((await balance()).carried, 17.25);

    const expiring = await since2025({ carryCapDays: 30, carryExpiresOn: '03-31' });
    assert.equal((await expiring.balance()).carried, 10);
  });

  it('keeps a typed figure, but does not take the figure that stands for one', async () => {
    const { admin, own, entitle, take, balance } = await inDecember();
    await entitle(2027, 14, 5);
    assertHas(await balance(), { carried: 5, carriedFixed: false });

    await entitle(2027, 14, 8);
    await take('2026-12-07', '2026-12-16');
    assertHas(await balance(), { carried: 8, carriedFixed: true });

    await admin.put('/leave/entitlements', { ...own, year: 2027, entitledDays: 14, carriedFixed: false });
    assert.equal((await balance()).carried, 2);
    await entitle(2027, 14, 0);
    assertHas(await balance(), { carried: 0, carriedFixed: true });
  });

  it('carries by the cap that held on the last day, and nothing from before a type was made', async () => {
    const { admin, employee, annual, addType, entitle, balance } = await inDecember();
    await server.setTime('2027-01-04T01:00:00Z');
    await admin.patch(`/leave/types/${annual.id}`, { defaultDays: 12, carryCapDays: 1 });
    assertHas(await balance(), { entitled: 12, carried: 5 });
    assert.equal((await balance(2028)).carried, 1);
    await entitle(2026, 4);
    assert.equal((await balance()).carried, 4);

    const study = await addType({ name: 'Study', defaultDays: 5, carryCapDays: 5 });
    assert.equal((await balance(2027, employee, study)).carried, 0);
  });

  it('lengthens the present year when its start moves, and leaves last year alone', async () => {
    const { admin, annual, balance } = await inDecember({ defaultDays: 20 });
    await server.setTime('2027-02-01T01:00:00Z');
    await admin.patch(`/leave/types/${annual.id}`, { yearStartsOn: '04-01' });
    assertHas(await balance(2026), { from: '2026-01-01', to: '2026-12-31', entitled: 20 });
    assertHas(await balance(), { from: '2027-01-01', to: '2028-03-31', entitled: 25, carried: 5 });
    assertHas(await balance(2028), { from: '2028-04-01', entitled: 20 });
  });
});
