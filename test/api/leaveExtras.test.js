import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SHORT = { code: 'insufficient_balance' };
const OVERLAP = { code: 'overlapping_leave' };

describeOnEachDatabase('leave that is given back, earned in lieu, or entered for others', (server) => {
  it('gives back approved days on which someone was sick, once that is approved', async () => {
    const scene = await leaveScene(server);
    const { admin, employee, addType, take, apply, tryToApply, decide, read, balance } = scene;
    const sick = await addType({ name: 'Sick', defaultDays: 14, displacesLeave: true });
    const asSick = { leaveTypeId: sick.id };
    const week = await take('2027-03-08', '2027-03-12');
    await decide(await apply('2027-03-09', '2027-03-09', asSick), 'rejected');
    const illness = await apply('2027-03-10', '2027-03-10', asSick);
    assert.equal((await balance()).taken, 5);
    assert.deepEqual((await scene.shownFor(illness)).warnings, ['Approving gives back 1 day of Annual.']);
    await decide(illness);
    assert.deepEqual([(await balance()).taken, (await balance(2027, employee, sick)).taken], [4, 1]);
    assert.equal((await read(week)).trail.at(-1).notes[0].text, 'Gave back 1 day, which leaves 4');
    assert.deepEqual((await admin.get('/leave/recount')).items, []);

    await assertRefused(tryToApply('2027-03-10', '2027-03-10', asSick), 422, OVERLAP);
    await apply('2027-03-15');
    await assertRefused(tryToApply('2027-03-15', '2027-03-15', asSick), 422, OVERLAP);

    const day = await take('2027-03-22');
    const recorded = { employeeId: employee.id, remark: 'Phoned in', ...asSick };
    await admin.post(
      '/leave/records',
      scene.asking('2027-03-22', '2027-03-22', { ...recorded, startHalf: 'am' }),
    );
    assertHas(await read(day), { dates: [{ date: '2027-03-22', part: 'pm' }] });
    await admin.post(
      '/leave/records',
      scene.asking('2027-03-22', '2027-03-23', { ...recorded, startHalf: 'pm' }),
    );
    assertHas(await read(day), { status: 'cancelled' });
  });

  async function inLieu(type, now) {
    const scene = await leaveScene(server, { type: { creditLastsMonths: 3, ...type }, now });
    const asking = (workedOn, days = 1) => ({
      leaveTypeId: scene.annual.id,
      workedOn,
      days,
      reason: 'Stock-take',
    });
    const ask = (...credit) => scene.employee.post('/leave/credits', asking(...credit));
    const tryToAsk = (...credit) => scene.employee.try.post('/leave/credits', asking(...credit));
    return { ...scene, ask, tryToAsk, earn: async (...credit) => scene.decide(await ask(...credit)) };
  }

  it('credits days in lieu once they are approved, and once for each date worked', async () => {
    const { employee, hire, ask, tryToAsk, decide, tryToApply, balance, shownFor } = await inLieu();
    const credit = await ask('2027-01-30');
    assertHas(await shownFor(credit), { expiresOn: '2027-04-30', warnings: [] });
    await assertRefused(tryToApply('2027-03-01'), 422, SHORT);
    for (const date of ['2027-01-30', '2027-02-02', '2019-01-05'])
      await assertRefused(tryToAsk(date), 422, { field: 'workedOn' });
    await assertRefused((await hire()).try.get(`/leave/credits/${credit.id}`), 404);
    await employee.post(`/leave/credits/${credit.id}/cancel`);
    await decide(await ask('2027-01-30'), 'rejected');
    await decide(await ask('2027-01-30', 0.5));
    assertHas(await balance(), { credited: 0.5, available: 0.5, expiring: 0.5, expiresOn: '2027-04-30' });
  });

  it('warns of days in lieu for a leaver, for a usual working day, and that have run out', async () => {
    const { employ, ask, shownFor } = await inLieu();
    await employ({ endDate: '2027-03-31' });
    assert.deepEqual((await shownFor(await ask('2026-10-09'))).warnings, [
      "Eli Novak's last day is 31 Mar 2027.",
      'This was one of their usual working days.',
      'The time for taking these days has passed.',
    ]);
  });

  it('spends the days that expire first, and keeps days in lieu over the year end', async () => {
    const { earn, take, tryToApply, balanceOn } = await inLieu({}, '2026-12-01T01:00:00Z');
    await earn('2026-11-28', 2);
    await earn('2026-10-10');
    await assertRefused(tryToApply('2026-10-09'), 422, SHORT);
    await take('2026-12-14');
    assertHas(await balanceOn('2027-02-28'), { available: 2, expiring: 2 });
    assertHas(await balanceOn('2027-03-01'), { available: 0, expired: 2 });
    await assertRefused(tryToApply('2027-03-01'), 422, SHORT);
    await take('2027-02-25', '2027-02-26');
    await assertRefused(tryToApply('2026-12-15'), 422, SHORT);
  });

  it('spends days that the year end would take before days in lieu that outlive it', async () => {
    const { earn, take, balance } = await inLieu(
      { defaultDays: 10, carryCapDays: 5 },
      '2026-12-01T01:00:00Z',
    );
    await earn('2026-11-28', 2);
    await take('2026-12-07', '2026-12-14');
    assertHas(await balance(), { carried: 5, credited: 1 });
  });

  it('warns the approver of a leaver, and of a cancellation whose dates have passed', async () => {
    const { employ, apply, decide, cancel, shownFor } = await leaveScene(server, {
      type: { defaultDays: 24 },
    });
    const [early, late] = [await apply('2027-02-08'), await apply('2027-04-05')];
    assert.deepEqual((await shownFor(early)).warnings, []);
    await employ({ endDate: '2027-03-31' });
    assert.deepEqual((await shownFor(early)).warnings, ["Eli Novak's last day is 31 Mar 2027."]);
    assert.match((await shownFor(late)).warnings[0], /runs past it/);
    await decide(early);
    await cancel(early);
    await server.setTime('2027-02-10T01:00:00Z');
    assert.match((await shownFor(early)).warnings[0], /have passed. Approving gives back 1 day/);
  });

  it('takes leave that is booked past a last day off no balance, unless that day is cleared', async () => {
    const { admin, employee, employ, take, apply, balance, addType, shownFor } = await leaveScene(server, {
      type: { defaultDays: 24 },
    });
    const birth = await addType({ name: 'Birth', defaultDays: 10, earning: 'per_event' });
    await take('2027-03-29', '2027-04-02');
    await apply('2027-05-03');
    const paternity = await apply('2027-06-01', '2027-06-02', {
      leaveTypeId: birth.id,
      eventDate: '2027-06-01',
    });
    await employ({ endDate: '2027-03-31' });
    const review = await admin.get(`/employees/${employee.id}/leaver-review?endDate=2027-03-31`);
    for (const figures of [await balance(), review.balances[0]])
      assertHas(figures, { entitled: 6, taken: 3, pending: 0, available: 3 });
    assertHas((await shownFor(paternity)).balances[0], { before: 10, after: 10 });
    await employ({ endDate: null });
    assertHas(await balance(), { taken: 5, pending: 1, available: 18 });
  });

  it('warns the approver of leave from before a starting balance', async () => {
    const { admin, employee, annual, apply, shownFor } = await leaveScene(server);
    await admin.post('/leave/openings', {
      leaveTypeId: annual.id,
      entries: [{ employeeId: employee.id, daysLeft: 8 }],
    });
    assert.match((await shownFor(await apply('2027-01-29'))).warnings[0], /starting balance of 1 Feb 2027/);
    assert.deepEqual((await shownFor(await apply('2027-02-01'))).warnings, []);
  });

  it("records a shutdown by each person's schedule, after a preview, and says who is left out", async () => {
    const { admin, manager, employee, hire, employ, asking, balance } = await leaveScene(server);
    await employ({ workdays: [1, 2, 3], effectiveFrom: 'always' });
    await hire({ fullName: 'Noor Aziz', joinDate: '2027-12-01' });
    const shutdown = asking('2027-12-27', '2027-12-31', { remark: 'Shutdown' });
    const preview = await admin.post('/leave/records/batch?dryRun=true', shutdown);
    assert.deepEqual(
      Object.fromEntries(
        preview.items.map(({ fullName, days, problem }) => [fullName, problem?.slice(0, 14) ?? days]),
      ),
      { 'Ada Lim': 'Your own leave', 'Eli Novak': 3, 'Mei Tan': 5, 'Noor Aziz': 'Not enough bal' },
    );
    assert.equal((await balance()).taken, 0);
    assert.deepEqual(await admin.post('/leave/records/batch', shutdown), preview);
    assert.deepEqual([(await balance(2027, employee)).taken, (await balance(2027, manager)).taken], [3, 5]);
    assertHas(await admin.post('/leave/records/batch', shutdown), { recorded: 0, leftOut: 4 });
  });

  it('lets a manager record leave for their reports, and nobody else', async () => {
    const { manager, employee, hire, asking } = await leaveScene(server);
    const other = await hire();
    const day = (date, more) => asking(date, date, { remark: 'Phoned in', ...more });
    const { id } = await manager.post('/leave/records', day('2027-02-01', { employeeId: employee.id }));
    assert.equal((await manager.get(`/leave/requests/${id}`)).trail[0].approverName, 'Mei Tan');
    await assertRefused(manager.try.post('/leave/records', day('2027-02-01', { employeeId: other.id })), 404);
    await assertRefused(
      manager.try.post('/leave/records', day('2027-02-01', { employeeId: manager.id })),
      403,
    );
    const { items } = await manager.post('/leave/records/batch?dryRun=true', day('2027-02-01'));
    assert.equal(items[0].problem, 'Eli Novak already has leave on one of these dates.');
    const withOther = day('2027-02-02', { employeeIds: [employee.id, other.id] });
    await assertRefused(manager.try.post('/leave/records/batch', withOther), 404);
    assertHas(await manager.post('/leave/records/batch', day('2027-02-02')), { recorded: 1, leftOut: 0 });
  });

  it('asks where people stood when a type starts mid-year, so that no figure is overstated', async () => {
    const type = { defaultDays: 20, carryCapDays: 5 };
    const scene = await leaveScene(server, { type, now: '2027-10-01T01:00:00Z' });
    const { admin, manager, employee, annual, take, employ, balance, addType } = scene;
    const isDone = async () => (await admin.get('/home')).setup.leaveOpenings;
    const give = (entries) =>
      admin.post('/leave/openings', { leaveTypeId: annual.id, entries, complete: true });
    assert.equal(await isDone(), false);
    await take('2027-09-27');
    await take('2027-11-01');
    await give([
      { employeeId: employee.id, daysLeft: 3 },
      { employeeId: manager.id, daysTaken: 16 },
      { employeeId: admin.id, daysLeft: 23 },
    ]);
    assertHas(await balance(), { entitled: 20, taken: 18, available: 2 });
    assert.deepEqual([(await balance(2028)).carried, (await balance(2028, manager)).carried], [2, 4]);
    assertHas(await balance(2027, admin), { adjusted: 3, available: 23 });
    await employ({ endDate: '2027-11-30' });
    assert.equal((await balance()).available, 0.5);

    await addType({ name: 'Unpaid', unlimited: true });
    await addType({ name: 'Study', defaultDays: 3, yearStartsOn: '10-01' });
    assert.equal(await isDone(), true);
  });

  it("holds each of an admin's changes to their own balance for another admin", async () => {
    const { admin, annual, hire, balance } = await leaveScene(server);
    const target = { leaveTypeId: annual.id, year: 2027 };
    const adjust = () =>
      admin.post('/leave/adjustments', { ...target, employeeId: admin.id, days: 2, reason: 'Audit' });
    assertHas(await adjust(), { status: 'approved' });

    const other = await hire({ role: 'admin' });
    assertHas(await adjust(), { status: 'pending' });
    await admin.put('/leave/entitlements', {
      ...target,
      employeeId: admin.id,
      entitledDays: 40,
      continuing: true,
    });
    assertHas(await admin.post('/leave/grants', { ...target, entitledDays: 30 }), { granted: 3, waiting: 1 });
    await admin.post('/leave/openings', {
      leaveTypeId: annual.id,
      entries: [{ employeeId: admin.id, daysLeft: 50 }],
    });
    assert.equal((await balance(2027, admin)).available, 12);
    assert.deepEqual((await admin.get('/approvals')).items, []);

    const [first, ...rest] = (await other.get('/approvals?order=oldest')).items;
    assertHas((await other.get(`/approvals/${first.id}`)).item, {
      change: 'Add 2 days',
      before: 12,
      after: 14,
    });
    assert.equal(rest.length, 3);
    await decideItem(other, first.itemId);
    for (const { itemId } of rest) await decideItem(other, itemId, 'rejected', 'No');
    assert.equal((await balance(2027, admin)).available, 14);
  });

  it('does not shorten a whole-day type to a half day', async () => {
    const { admin, take } = await leaveScene(server, { type: { defaultDays: 10, allowHalfDay: false } });
    const { id, startDate } = await take('2027-03-01', '2027-03-05');
    const shorter = { startDate, endDate: '2027-03-03', endHalf: 'am', remark: 'Back early' };
    await assertRefused(admin.try.post(`/leave/requests/${id}/shorten`, shorter), 422, { field: 'endHalf' });
  });

  it('exports a balance of exactly 0', async () => {
    const { admin, entitle } = await leaveScene(server);
    await entitle(2027, 0);
    assert.match(
      String(await admin.get('/leave/exports/balances')),
      /Eli Novak,[^,]+,Annual,2027,0,0,0,0,0,0,0/,
    );
  });
});
