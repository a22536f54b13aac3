import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assessRequest, effectOf } from '../../core/leave/rules/assessment.js';
import { ledgerOf } from '../../core/leave/rules/ledger.js';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { MORNING, NINE_TO_SIX } from '../../sample/terms.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SHORT = { code: 'insufficient_balance' };
const APRIL_MONTHLY = { earning: 'monthly', defaultDays: 25, yearStartsOn: '04-01', rounding: 'none' };

describeOnEachDatabase('earning leave', (server) => {
  const withType = (type, more) => leaveScene(server, { type, ...more });

  it('pro-rates by the last day, for a leaver and for a fixed-term contract', async () => {
    const { admin, employee, employ, balance, apply, tryToApply } = await withType({ defaultDays: 24 });
    const review = await admin.get(`/employees/${employee.id}/leaver-review?endDate=2027-03-31`);
    assert.equal(review.balances[0].available, 6);
    await employ({ endDate: '2027-03-31' });
    assertHas(await balance(), { entitled: 6, earned: 2 });
    await assertRefused(tryToApply('2027-03-01', '2027-03-09'), 422, SHORT);
    await employ({ joinDate: '2027-04-01', endDate: '2027-06-30' });
    await apply('2027-05-03', '2027-05-10');
    assertHas(await balance(), { entitled: 6, available: 0 });
  });

  it('lets a leaver end below 0, and then takes no more leave from them', async () => {
    const { employ, take, balance, tryToApply } = await withType({ defaultDays: 24, carryCapDays: 5 });
    await take('2027-02-08', '2027-02-19');
    await employ({ endDate: '2027-03-31' });
    assert.equal((await balance()).available, -4);
    await assertRefused(tryToApply('2027-03-01'), 422, SHORT);
    assertHas(await balance(2028), { entitled: 0, carried: 0 });
  });

  it('scales by the working week from its date, and never above full time', async () => {
    const { admin, employ, balance, addType, employee } = await withType({ defaultDays: 30 });
    const sick = await addType({ name: 'Sick', earning: 'fixed', defaultDays: 14 });
    await employ({ workdays: [1, 2, 3, 4], effectiveFrom: '2027-07-01' });
    assert.equal((await balance()).entitled, 27);
    assert.equal((await balance(2028, employee, sick)).entitled, 14);

    const days = [NINE_TO_SIX, NINE_TO_SIX, MORNING, ...Array(11).fill(null)];
    const fortnight = await admin.post('/schedules', { name: 'Fortnight', days, startsOn: '2027-01-04' });
    await employ({ scheduleId: fortnight.id, effectiveFrom: '2028-01-01' });
    await employ({ workdays: [1, 2, 3, 4, 5, 6], effectiveFrom: '2029-01-01' });
    assert.deepEqual([(await balance(2028)).entitled, (await balance(2029)).entitled], [7.5, 30]);
  });

  it('keeps one balance for a year from April', async () => {
    const { take, tryToApply, balanceOn } = await withType({ defaultDays: 10, yearStartsOn: '04-01' });
    await take('2027-08-02', '2027-08-13');
    const refusal = await assertRefused(tryToApply('2028-02-07'), 422, SHORT);
    assert.match(refusal.message, /Annual for 2027–28 is 1 day short. It would fit from 1 Apr 2028/);
    assertHas(await balanceOn('2027-02-01'), { year: 2026, yearName: '2026–27', available: 10 });
    assertHas(await balanceOn('2028-03-31'), { from: '2027-04-01', to: '2028-03-31', available: 0 });
  });

  it("starts a year on each person's anniversary, and rises with service", async () => {
    const serviceSteps = [
      { afterMonths: 24, days: 9 },
      { afterMonths: 12, days: 8 },
    ];
    const type = { defaultDays: 7, yearStartsOn: 'anniversary', earning: 'monthly', serviceSteps };
    const { balanceOn } = await withType(type, { joinDate: '2026-03-14' });
    assertHas(await balanceOn('2027-03-13'), { from: '2026-03-14', entitled: 7, earned: 7 });
    assertHas(await balanceOn('2027-04-12'), { from: '2027-03-14', entitled: 8, earned: 0 });
    assertHas(await balanceOn('2027-04-13'), { earned: 0.5 });
    assertHas(await balanceOn('2030-01-01'), { entitled: 9 });
  });

  it("gives a monthly earner's final balance", async () => {
    const { admin, employee, take } = await withType(APRIL_MONTHLY, { joinDate: '2020-01-01' });
    await take('2027-07-05', '2027-07-09');
    const review = await admin.get(`/employees/${employee.id}/leaver-review?endDate=2027-07-31`);
    assertHas(review.balances[0], { available: 3.33, accrued: 3.33 });
  });

  it("explains a part-timer's months in lines that add up", async () => {
    const { employ, employee, annual } = await withType(APRIL_MONTHLY, { joinDate: '2020-01-01' });
    await employ({ workdays: [1, 2, 3], effectiveFrom: 'always' });
    await employ({ workdays: [1, 2, 3, 4], effectiveFrom: '2027-09-01' });
    const { lines, available } = await employee.get(`/leave/statement?leaveTypeId=${annual.id}&year=2027`);
    assert.equal(available, 17.92);
    assert.deepEqual(
      lines.map(({ text, days }) => `${text}: ${days}`),
      ['3 days a week from 1 Apr to 31 Aug: 6.25', '4 days a week from 1 Sep to 31 Mar: 11.67'],
    );
  });

  it('takes no date in the waiting time, nor days before they are earned, and says from when it would', async () => {
    const type = { earning: 'monthly', defaultDays: 7, rounding: 'whole', waitMonths: 3 };
    const { apply, tryToApply, balanceOn } = await withType(type, {
      joinDate: '2027-03-01',
      now: '2027-03-02T01:00:00Z',
    });
    const early = await assertRefused(tryToApply('2027-05-31'), 422, { code: 'not_yet_eligible' });
    assert.equal(early.fitsFrom, '2027-06-01');
    assertHas(await balanceOn('2027-03-02'), { earned: 0, eligibleFrom: '2027-06-01' });
    assertHas(await balanceOn('2027-06-01'), { earned: 2, entitled: 6, eligibleFrom: null });
    assert.equal(
      (await assertRefused(tryToApply('2027-06-01', '2027-06-03'), 422, SHORT)).fitsFrom,
      '2027-07-31',
    );
    await apply('2027-08-02', '2027-08-04');
    await assertRefused(tryToApply('2027-06-01'), 422, SHORT);
  });

  it('gives a fixed type the step reached on each date', async () => {
    const serviceSteps = [5, 8, 11, 14].map((days, index) => ({ afterMonths: 3 + index, days }));
    const type = { earning: 'fixed', defaultDays: 0, serviceSteps };
    const { balanceOn, apply, tryToApply } = await withType(type, { joinDate: '2027-03-01' });
    for (const [date, entitled] of Object.entries({ '2027-05-31': 0, '2027-06-01': 5, '2027-09-01': 14 }))
      assertHas(await balanceOn(date), { entitled, earned: entitled });
    assert.equal(
      (await assertRefused(tryToApply('2027-06-07', '2027-06-14'), 422, SHORT)).fitsFrom,
      '2027-07-01',
    );
    await apply('2027-06-24', '2027-07-05');
  });

  it('counts sick days against hospitalisation too, and needs both', async () => {
    const { admin, annual, employee, addType, take, tryToApply, balance } = await withType({
      name: 'Hospitalisation',
      earning: 'fixed',
      defaultDays: 60,
    });
    const sick = await addType({
      name: 'Sick',
      earning: 'fixed',
      defaultDays: 14,
      alsoCountsAgainstId: annual.id,
    });
    const asSick = { leaveTypeId: sick.id };
    await take('2027-03-01', '2027-03-18', asSick);
    assertHas(await balance(), { taken: 14, available: 46 });
    await assertRefused(tryToApply('2027-04-05', '2027-06-08'), 422, SHORT);

    await take('2028-01-03', '2028-03-24');
    const refusal = await assertRefused(tryToApply('2028-05-01', '2028-05-01', asSick), 422, SHORT);
    assert.match(refusal.message, /Hospitalisation for 2028/);
    assert.equal((await balance(2028, employee, sick)).available, 14);
    const loop = admin.try.patch(`/leave/types/${annual.id}`, { alsoCountsAgainstId: sick.id });
    await assertRefused(loop, 422, { field: 'alsoCountsAgainstId' });
  });

  it('gives the whole of an event once, in calendar days, whatever the year', async () => {
    const type = { name: 'Maternity', earning: 'per_event', defaultDays: 112, countsCalendarDays: true };
    const { apply, tryToApply, balance, shownFor } = await withType(type, { joinDate: '2027-04-01' });
    const birth = { eventDate: '2027-04-20' };
    await assertRefused(tryToApply('2027-04-05'), 422, { field: 'eventDate' });
    assert.equal((await apply('2027-04-05', '2027-07-25', birth)).days, 112);
    for (const date of ['2027-07-26', '2028-01-03', '2031-01-06'])
      await assertRefused(tryToApply(date, date, birth), 422, SHORT);
    assertHas(await balance(), { entitled: 112, available: 0 });
    const second = await apply('2028-01-03', '2028-02-16', { eventDate: '2027-04-21' });
    assert.deepEqual((await shownFor(second)).warnings, [
      'They also have this leave for an event on 20 Apr 2027.',
    ]);
  });

  async function movedToFullTime(type, effectiveFrom) {
    const scene = await withType(type);
    const days = [NINE_TO_SIX, NINE_TO_SIX, ...Array(5).fill(null)];
    const { id } = await scene.admin.post('/schedules', { name: 'Two days', days });
    await scene.employ({ scheduleId: id, effectiveFrom: 'always' });
    await scene.employ({ workdays: [1, 2, 3, 4, 5], effectiveFrom });
    return scene;
  }

  it("gives the form last year's schedule, at whose rate the first month is earned", async () => {
    const type = { earning: 'monthly', defaultDays: 24, rounding: 'none' };
    const { employee, asking } = await movedToFullTime(type, '2027-01-01');
    const ledger = ledgerOf(await employee.get('/leave/planner'));
    const { request } = assessRequest(ledger, ledger.types[0], asking('2027-06-07'));
    assert.equal(effectOf(ledger, request, '2027-02-01')[0].with, 21.8);
  });

  it('scales an event of years ago by the schedule of its date', async () => {
    const type = { earning: 'per_event', defaultDays: 5, scaleByWorkdays: true };
    const { apply, tryToApply } = await movedToFullTime(type, '2024-01-01');
    await apply('2023-03-06', '2023-03-07', { eventDate: '2023-03-05' });
    await assertRefused(tryToApply('2027-03-01', '2027-03-01', { eventDate: '2023-03-05' }), 422, SHORT);
    await apply('2027-03-01', '2027-03-05', { eventDate: '2027-02-28' });
  });

  it("keeps a person's own yearly figure until it is ended, under any figure for one year", async () => {
    const { admin, own, entitle, employ, balance } = await withType({ defaultDays: 7 });
    const from = (year, entitledDays) =>
      admin.put('/leave/entitlements', { ...own, year, entitledDays, continuing: true });
    await employ({ workdays: [1, 2, 3, 4], effectiveFrom: '2028-01-01' });
    assertHas(await from(2027, 14), { entitledDays: 14, continuing: true });
    await entitle(2029, 20);
    await from(2031, null);
    const entitled = [];
    for (let year = 2026; year <= 2031; year += 1) entitled.push((await balance(year)).entitled);
    assert.deepEqual(entitled, [7, 14, 14, 20, 14, 5.5]);
    await employ({ endDate: '2027-07-01' });
    assert.equal((await balance()).entitled, 7);
  });

  it('starts a rehire afresh, even in the year in which they left', async () => {
    for (const endDate of ['2026-03-31', '2027-03-31']) {
      const type = { defaultDays: 20, carryCapDays: 5 };
      const { admin, employee, employ, entitle } = await withType(type, { now: '2026-03-02T01:00:00Z' });
      await entitle(2027, 30);
      await server.setTime('2027-07-01T01:00:00Z');
      await employ({ endDate });
      await admin.post(`/employees/${employee.id}/rehire`, { joinDate: '2027-07-01' });
      const { items } = await admin.get(`/leave/balances?employeeId=${employee.id}`);
      assertHas(items[0], { entitled: 10, carried: 0, available: 10 });
    }
  });

  it('shows a type only to those it is offered to, and names no one else to them', async () => {
    const { admin, manager, employee, addType, employ, apply, tryToApply } = await leaveScene(server);
    const region = await admin.post('/regions', { name: 'London', timezone: 'Europe/London' });
    const offeredTo = { regionIds: [region.id], employeeIds: [manager.id] };
    const study = { leaveTypeId: (await addType({ name: 'Study', defaultDays: 5, offeredTo })).id };
    const seenBy = async (person) =>
      JSON.stringify(
        await Promise.all(['types', 'balances', 'planner'].map((path) => person.get(`/leave/${path}`))),
      );
    assert.doesNotMatch(await seenBy(employee), /Study/);
    assert.match(await seenBy(manager), /Study.*Study.*Study/);
    await assertRefused(tryToApply('2027-03-01', '2027-03-01', study), 422, { field: 'leaveTypeId' });

    await employ({ regionId: region.id, effectiveFrom: '2027-01-01' });
    await apply('2027-03-01', '2027-03-01', study);
    assert.ok(!(await seenBy(employee)).includes(manager.id));
    const stranger = admin.try.post('/leave/types', {
      name: 'Other',
      offeredTo: { employeeIds: [region.id] },
    });
    await assertRefused(stranger, 422, { field: 'offeredTo.employeeIds' });
  });

  it('shows whose balance an edit would change, and changes none', async () => {
    const { admin, annual, employ, take, balance } = await withType({
      defaultDays: 25,
      scaleByWorkdays: false,
    });
    await employ({ workdays: [1, 2, 3], effectiveFrom: 'always' });
    await take('2027-03-01', '2027-03-03');
    const preview = (changes) => admin.patch(`/leave/types/${annual.id}?dryRun=true`, changes);
    const { changed, items, problem } = await preview({ scaleByWorkdays: true });
    assert.deepEqual([changed, problem], [1, null]);
    assert.deepEqual(
      [items[0].fullName, items[0].before.available, items[0].after.available],
      ['Eli Novak', 22, 12],
    );
    assert.match((await preview({ defaultDays: 2 })).problem, /Eli Novak already holds 1 day more/);
    assert.equal((await balance()).available, 22);
  });
});
