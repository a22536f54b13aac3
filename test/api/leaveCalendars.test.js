import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays } from '../../core/common/dates.js';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('holidays and the recount', (server) => {
  it('adds a holiday once, lists by year and removes', async () => {
    const { admin, employee } = await leaveScene(server);
    const labourDay = { date: '2027-05-01', name: 'Labour Day' };
    const { id } = await admin.post('/holidays', labourDay);
    await admin.post('/holidays/batch', { holidays: [labourDay, { date: '2028-01-01', name: 'New Year' }] });
    assert.equal((await employee.get('/holidays')).items.length, 2);
    assertHas((await employee.get('/holidays?year=2027')).items[0], { id, ...labourDay });
    await admin.delete(`/holidays/${id}`);
    assert.deepEqual((await employee.get('/holidays?year=2027')).items, []);
  });

  it("suggests a region's public holidays without saving them", async () => {
    const { admin } = await leaveScene(server);
    const datesIn = async (place) =>
      (await admin.get(`/holidays/suggestions?year=2027&${place}`)).items
        .filter(({ suggested }) => suggested)
        .map(({ date }) => date);
    const [germany, bavaria] = [await datesIn('country=DE'), await datesIn('country=DE&region=BY')];
    assert.ok(
      germany.includes('2027-03-26') && germany.includes('2027-10-03') && !germany.includes('2027-12-24'),
    );
    assert.deepEqual([germany.includes('2027-01-06'), bavaria.includes('2027-01-06')], [false, true]);
    const korea = await datesIn('country=KR');
    assert.ok(
      ['2027-09-14', '2027-09-15', '2027-09-16'].every((date) => korea.includes(date)),
      korea.join(),
    );

    assert.ok((await admin.get('/holidays/places?country=DE')).items.some(({ code }) => code === 'BY'));
    await assertRefused(admin.try.get('/holidays/suggestions?year=2027&country=ZZ'), 422, {
      field: 'country',
    });
    await assertRefused(admin.try.get('/holidays/suggestions?year=2027&country=DE&region=ZZ'), 422, {
      field: 'region',
    });
    assert.deepEqual((await admin.get('/holidays')).items, []);
  });

  it('recounts open and future requests, and only on confirmation', async () => {
    const { admin, manager, take, apply, read, balance } = await leaveScene(server, {
      type: { defaultDays: 20 },
    });
    const past = await take('2027-01-11', '2027-01-12');
    const open = await apply('2027-01-18', '2027-01-19');
    const running = await take('2027-01-28', '2027-02-02');
    const emptied = await take('2027-03-01');
    await take('2027-03-08');
    const dates = ['2027-01-11', '2027-01-18', '2027-01-28', '2027-02-02', '2027-03-01'];
    await admin.post('/holidays/batch', { holidays: dates.map((date) => ({ date, name: 'Closed' })) });

    const { items } = await admin.get('/leave/recount');
    assert.deepEqual(Object.fromEntries(items.map(({ id, days, newDays }) => [id, [days, newDays]])), {
      [open.id]: [2, 1],
      [running.id]: [4, 3],
      [emptied.id]: [1, 0],
    });
    assert.equal((await balance()).available, 10);

    assert.equal((await admin.post('/leave/recount', { requestIds: [open.id] })).recounted, 1);
    assert.equal((await manager.get('/approvals')).items[0].summary.days, 1);
    assert.equal((await admin.post('/leave/recount', {})).recounted, 2);
    assert.equal((await balance()).available, 13);
    assert.equal((await read(past)).days, 2);
    assert.equal((await read(emptied)).status, 'cancelled');
    assert.match((await read(running)).trail.at(-1).notes[0].text, /Recounted from 4 days/);
    assert.deepEqual((await admin.get('/leave/recount')).items, []);
  });

  it('finds every touched request, past one page and for one person', async () => {
    const { admin, employee, manager, apply } = await leaveScene(server, { type: { unlimited: true } });
    for (let week = 0; week < 260; week += 1)
      await apply(addDays('2027-02-04', 7 * week), addDays('2027-02-05', 7 * week));
    await admin.patch('/settings', { workdays: [1, 2, 3, 4] });
    const countFor = async (id) => (await admin.get(`/leave/recount?employeeId=${id}`)).items.length;
    assert.deepEqual(
      [await countFor(''), await countFor(employee.id), await countFor(manager.id)],
      [260, 260, 0],
    );
  });

  it('holds back a recount that would overdraw', async () => {
    const { admin, employee, entitle, take, balance } = await leaveScene(server, {
      type: { defaultDays: 2 },
    });
    await take('2027-03-05', '2027-03-08');
    await admin.patch(`/employees/${employee.id}`, { workdays: [1, 2, 3, 4, 5, 6] });
    const { recounted, heldBack } = await admin.post('/leave/recount', {});
    assert.equal(recounted, 0);
    assert.match(heldBack[0].problem, /1 day short/);
    await entitle(2027, 3);
    await admin.post('/leave/recount', {});
    assertHas(await balance(), { taken: 3, available: 0 });
  });

  it('gives a day that two requests would gain to only one', async () => {
    const { admin, take, balance } = await leaveScene(server);
    await take('2027-03-05', '2027-03-06');
    await take('2027-03-06', '2027-03-08');
    await admin.patch('/settings', { workdays: [1, 2, 3, 4, 5, 6] });
    const { recounted, heldBack } = await admin.post('/leave/recount', {});
    assert.equal(recounted, 1);
    assert.match(heldBack[0].problem, /overlaps/);
    assert.equal((await balance()).taken, 3);
  });
});
