import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SHORT = { code: 'insufficient_balance' };

describeOnEachDatabase('the leave year end', (server) => {
  const inDecember = (type = {}) =>
    leaveScene(server, { type: { defaultDays: 10, carryCapDays: 5, ...type }, now: '2026-12-01T01:00:00Z' });

  it('previews, carries up to the cap with pending days held, and changes nothing the second time', async () => {
    const { admin, employee, manager, take, apply, closeYear, balance } = await inDecember({
      carryExpiresOn: '03-31',
    });
    await take('2026-12-07', '2026-12-11');
    await apply('2026-12-14', '2026-12-15');
    const preview = async () =>
      (await admin.get('/leave/year-end?year=2026')).items.find(({ id }) => id === employee.id).types[0];
    assertHas(await preview(), {
      available: 3,
      pending: 2,
      carried: 3,
      expiresOn: '2027-03-31',
      isDone: false,
    });
    assert.equal((await balance()).carried, 0);

    assert.equal((await closeYear(2026)).closed, 3);
    assertHas(await balance(), { carried: 3, available: 13 });
    assert.equal((await balance(2027, manager)).carried, 5);

    const stored = () => server.db.selectFrom('leaveEntitlements').selectAll().orderBy('id').execute();
    const before = await stored();
    assert.equal((await closeYear(2026)).closed, 0);
    assert.deepEqual(await stored(), before);
    assert.equal((await preview()).isDone, true);
    await assertRefused(admin.try.post('/leave/year-end', { year: 2027 }), 422, { field: 'year' });
  });

  it('does not raise or lower last year with a default changed in January', async () => {
    const { admin, annual, take, closeYear, balance } = await inDecember();
    await take('2026-12-07', '2026-12-18');
    await server.setTime('2027-01-04T01:00:00Z');
    for (const defaultDays of [8, 14]) await admin.patch(`/leave/types/${annual.id}`, { defaultDays });
    await closeYear(2026);
    assertHas(await balance(2026), { entitled: 10, available: 0 });
    assertHas(await balance(), { carried: 0, available: 14 });
  });

  it('carries nothing for someone added after the year with no join date', async () => {
    const { hire, closeYear, balance } = await inDecember();
    await server.setTime('2026-12-31T17:00:00Z');
    const [newHire, oldHand] = [await hire(), await hire({ joinDate: '2026-01-01' })];
    await closeYear(2026);
    assert.equal((await balance(2027, newHire)).carried, 0);
    assert.equal((await balance(2027, oldHand)).carried, 5);
  });

  it('carries nothing for a type without a cap', async () => {
    const { closeYear, balance } = await inDecember({ carryCapDays: null });
    await closeYear(2026);
    assert.equal((await balance()).carried, 0);
  });

  it('follows later changes to the old year, and refuses one that overdraws the new', async () => {
    const { take, apply, tryToApply, decide, cancel, closeYear, balance } = await inDecember();
    await take('2026-12-07', '2026-12-11');
    const [approved, pending] = [await take('2026-12-14'), await apply('2026-12-15')];
    await closeYear(2026);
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
    const { entitle, take, tryToApply, closeYear } = await inDecember();
    await entitle(2027, 0);
    await take('2026-12-07', '2026-12-15');
    await closeYear(2026);
    await assertRefused(tryToApply('2026-12-30', '2027-01-04'), 422, SHORT);
    await take('2026-12-30', '2027-01-01');
  });

  it('follows a chain of years, and never carries expired days', async () => {
    const { admin, own, take, closeYear, balance } = await inDecember({ carryCapDays: 30 });
    await closeYear(2025);
    await closeYear(2026);
    assert.equal((await balance()).carried, 20);
    await take('2025-06-02', '2025-06-04');
    await admin.post('/leave/adjustments', { ...own, year: 2025, days: 0.25, reason: 'Late correction' });
    assert.equal((await balance()).carried, 17.25);

    const expiring = await inDecember({ carryCapDays: 30, carryExpiresOn: '03-31' });
    await expiring.closeYear(2025);
    await expiring.closeYear(2026);
    assert.equal((await expiring.balance()).carried, 10);
  });

  it('keeps a typed figure, but does not take an untouched 0 for one', async () => {
    const { admin, own, entitle, take, closeYear, balance } = await inDecember();
    await entitle(2027, 12, 0);
    await closeYear(2026);
    await entitle(2027, 14, 5);
    assertHas(await balance(), { carried: 5, carriedFixed: false });

    await entitle(2027, 14, 8);
    await take('2026-12-07', '2026-12-16');
    await closeYear(2026);
    assertHas(await balance(), { carried: 8, carriedFixed: true });

    await admin.put('/leave/entitlements', { ...own, year: 2027, entitledDays: 14, carriedFixed: false });
    assert.equal((await balance()).carried, 2);
    await entitle(2027, 14, 0);
    assertHas(await balance(), { carried: 0, carriedFixed: true });
  });

  it('leaves a closed year alone when the type changes, until it is run again', async () => {
    const { admin, manager, annual, take, closeYear, balance } = await inDecember();
    await closeYear(2026);
    await admin.patch(`/leave/types/${annual.id}`, { defaultDays: 12, carryCapDays: 1 });
    assert.equal((await balance(2026)).entitled, 10);
    assertHas(await balance(), { entitled: 12, carried: 5 });

    await take('2027-03-01', '2027-03-19');
    assertHas(await closeYear(2026), { closed: 2, heldBack: 1 });
    assert.equal((await balance(2027, manager)).carried, 1);
    assertHas(await balance(), { carried: 5, available: 2 });
  });
});
