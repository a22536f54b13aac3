import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../core/common/dates.js';
import { at, createWorkplace, hoursOf } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { describeOnEachDatabase } from '../support/suite.js';

const reviewOf = (day) => day.pairs[0].correction.id;

describeOnEachDatabase('events clocked offline', (server) => {
  test('08:00 to 17:00, synced at 19:00, is 9 hours awaiting review, and counts once approved', async () => {
    const { manager, sync, days } = await createWorkplace(server);
    const clockIn = await sync('in', 'Mon 08:00', 'Mon 19:00');
    assert.deepEqual([clockIn.serverTime, clockIn.flags], [at('Mon 19:00'), ['offline']]);
    await sync('out', 'Mon 17:00', 'Mon 19:00');

    const [monday] = await days();
    assert.deepEqual(hoursOf(monday), [0, 540]);
    const [pair] = monday.pairs;
    assert.deepEqual([pair.status, pair.inTime, pair.outTime], ['awaiting_review', '08:00', '17:00']);
    assert.deepEqual([pair.recorded.inTime, pair.recorded.outTime], ['19:00', '19:00']);
    const { items } = await manager.get('/approvals');
    assert.deepEqual(
      items.map(({ itemType }) => itemType),
      ['time_correction'],
    );
    await decideItem(manager, reviewOf(monday));
    assert.deepEqual(hoursOf((await days())[0]), [540, 0]);
  });

  test('within 2 minutes of its sync, an event needs no review', async () => {
    const { manager, sync, days } = await createWorkplace(server);
    await sync('in', 'Mon 08:00', 'Mon 08:02');
    await sync('out', 'Mon 17:00', 'Mon 17:00');
    assert.deepEqual(hoursOf((await days())[0]), [538, 0]);
    assert.deepEqual((await manager.get('/approvals')).items, []);
    await sync('in', 'Tue 08:00', 'Tue 08:02:01');
    await sync('out', 'Tue 17:00', 'Tue 17:00');
    assert.deepEqual(hoursOf((await days())[1]), [0, 540]);
  });

  test('a pair that is half offline is reviewed; rejected, it counts nothing', async () => {
    const { manager, clock, sync, days } = await createWorkplace(server);
    await sync('in', 'Mon 08:00', 'Mon 10:00');
    await clock('out', 'Mon 17:00');
    await clock('in', 'Tue 08:00');
    await sync('out', 'Tue 17:00', 'Tue 17:30');
    const [monday, tuesday] = await days();
    assert.deepEqual([...hoursOf(monday), ...hoursOf(tuesday)], [0, 540, 0, 540]);
    assert.deepEqual(monday.flags, ['offline']);
    assert.equal((await manager.get(`/time-corrections/${reviewOf(monday)}`)).ifRejected, null);

    for (const day of [monday, tuesday]) await decideItem(manager, reviewOf(day), 'rejected', 'No');
    assert.deepEqual((await days()).slice(0, 2).flatMap(hoursOf), [0, 0, 0, 0]);
  });

  test('a rejection never turns a late sync into a shift of days', async () => {
    const { manager, clock, sync, days } = await createWorkplace(server);
    await clock('in', 'Mon 08:00');
    await sync('out', 'Mon 17:00', 'Thu 09:00');
    const [monday] = await days();
    assert.deepEqual([hoursOf(monday), monday.flags], [[0, 540], ['offline']]);
    assert.equal((await manager.get(`/time-corrections/${reviewOf(monday)}`)).ifRejected, null);
    await decideItem(manager, reviewOf(monday), 'rejected', 'No');
    assert.deepEqual(hoursOf((await days())[0]), [0, 0]);
  });

  test("days synced at once each stand on the phone's day, with lateness by the phone", async () => {
    const { manager, sync, days } = await createWorkplace(server);
    for (const [type, onPhone] of [
      ['in', 'Mon 08:00'],
      ['out', 'Mon 12:00'],
      ['in', 'Mon 13:00'],
      ['out', 'Mon 17:00'],
      ['in', 'Tue 09:30'],
      ['in', 'Wed 22:00'],
      ['out', 'Thu 06:00'],
    ]) {
      await sync(type, onPhone, 'NextTue 10:00');
    }
    const week = await days();
    assert.deepEqual(week.slice(0, 4).flatMap(hoursOf), [0, 480, 0, 0, 0, 480, 0, 0]);
    assert.deepEqual(
      week.slice(0, 3).map(({ flags }) => flags),
      [['offline'], ['offline', 'late', 'missing_clock_out'], ['offline', 'late', 'overnight']],
    );
    assert.equal((await manager.get('/approvals')).items.length, 3);
    assert.ok((await days('2027-03-08')).every(({ pairs }) => pairs.length === 0));
  });

  test('a morning that syncs after an afternoon on another device takes its place before it', async () => {
    const { employee, clock, sync, days } = await createWorkplace(server);
    assert.deepEqual((await clock('in', 'Mon 13:00')).flags, ['late']);
    await sync('in', 'Mon 08:00', 'Mon 14:00');
    const { clock: after } = await sync('out', 'Mon 12:59', 'Mon 14:00');
    assert.equal(after.openShift.inTime, '13:00');
    await clock('out', 'Mon 17:00');
    const [monday] = await days();
    assert.deepEqual(
      [hoursOf(monday), monday.flags],
      [
        [240, 299],
        ['offline', 'late'],
      ],
    );
    const { items } = await employee.get('/clock-events');
    assert.deepEqual(
      items.map(({ time }) => time),
      ['17:00', '13:00', '12:59', '08:00'],
    );
  });

  test('a rejected shift counts nothing until it is corrected', async () => {
    const { manager, clock, sync, correct, days } = await createWorkplace(server);
    await clock('in', 'Mon 09:00');
    await sync('out', 'Mon 17:00', 'Mon 23:30');
    await decideItem(manager, reviewOf((await days())[0]), 'rejected', 'No');
    assert.deepEqual(hoursOf((await days())[0]), [0, 0]);
    await decideItem(manager, (await correct('Mon 09:00', 'Mon 16:00')).id);
    const [monday] = await days();
    assert.deepEqual([hoursOf(monday), monday.pairs.length], [[420, 0], 1]);
  });

  test('an earlier time that is sent afterwards clears lateness only once it is approved', async () => {
    const { manager, clock, sync, days, setTime } = await createWorkplace(server);
    for (const day of ['Mon', 'Tue', 'Wed']) {
      await clock('in', `${day} 10:30`);
      await sync('in', `${day} 08:55`, `${day} 10:40`);
      if (day !== 'Wed') await sync('out', `${day} 10:20`, `${day} 10:40`);
      await clock('out', `${day} 17:00`);
    }
    await sync('in', 'Thu 08:55', 'Thu 10:30');
    await clock('out', 'Thu 17:00');
    await sync('in', 'Fri 08:55', 'Fri 10:30');
    await setTime('Sat 09:00');
    const lateness = async () => (await days()).slice(0, 5).map(({ lateMinutes }) => lateMinutes);
    assert.deepEqual(await lateness(), [90, 90, 90, 0, 90]);

    const [monday, tuesday, , thursday] = await days();
    await decideItem(manager, reviewOf(monday));
    for (const day of [tuesday, thursday]) await decideItem(manager, reviewOf(day), 'rejected', 'No');
    assert.deepEqual(await lateness(), [0, 90, 90, 90, 90]);
  });

  test('an event over 31 days old is refused', async () => {
    const { tryClock } = await createWorkplace(server);
    const from = (deviceTime) => tryClock('in', 'Mon 09:00', { offline: true, deviceTime });
    for (const deviceTime of ['1999-03-01T09:00:00Z', '2027-01-29T08:59:00+08:00']) {
      await assertRefused(from(deviceTime), 422, { code: 'too_old' });
    }
    assert.equal((await from('2027-01-29T09:00:00+08:00')).status, 201);
  });

  test("sequence is judged on the phone's time", async () => {
    const { clock, tryClock } = await createWorkplace(server);
    await clock('in', 'Mon 08:00');
    await clock('out', 'Mon 17:00');
    const late = (type, onPhone) => tryClock(type, 'Tue 09:00', { offline: true, deviceTime: at(onPhone) });
    await assertRefused(late('in', 'Mon 12:00'), 422, { code: 'already_clocked_in' });
    await assertRefused(late('in', 'Mon 07:59'), 422, { code: 'already_clocked_in' });
    await assertRefused(late('out', 'Mon 12:00'), 422, { code: 'not_clocked_in' });
    await assertRefused(late('out', 'Mon 07:00'), 422, { code: 'not_clocked_in' });
  });

  test('a phone that is seconds behind still follows the event before it', async () => {
    const { clock, sync, days } = await createWorkplace(server);
    await clock('in', 'Mon 08:00');
    await sync('out', 'Mon 07:59:50', 'Mon 08:00:30');
    await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 12:00');
    await sync('in', 'Mon 11:59:40', 'Mon 12:00:10');
    await clock('out', 'Mon 13:00');
    assert.deepEqual(hoursOf((await days())[0]), [240, 0]);
  });

  test("the measured offset corrects the phone's time, and the device's is stored raw", async () => {
    const { sync, days } = await createWorkplace(server);
    const slow = { clockOffsetMs: 3 * HOUR_MS };
    const clockIn = await sync('in', 'Mon 06:30', 'Mon 09:31', slow);
    assert.deepEqual([clockIn.deviceTime, clockIn.flags], [at('Mon 06:30'), ['offline', 'late']]);
    await sync('out', 'Mon 14:30', 'Mon 17:31', slow);
    assert.deepEqual(hoursOf((await days())[0]), [480, 0]);
  });

  test('a phone that is a day ahead keeps each of its shifts, and does not block the next', async () => {
    const { clock, sync, days } = await createWorkplace(server);
    for (const [index, time] of ['08:00', '12:00', '13:00', '17:00'].entries()) {
      await sync(index % 2 ? 'out' : 'in', `Tue ${time}`, 'Mon 19:00');
    }
    assert.deepEqual((await days()).slice(0, 2).flatMap(hoursOf), [0, 480, 0, 0]);
    await clock('in', 'Tue 09:00');
  });

  test('a phone that is ahead is reviewed like one that is behind', async () => {
    const { clock, sync, days } = await createWorkplace(server);
    await clock('in', 'Mon 08:00');
    await sync('out', 'Tue 17:00', 'Mon 22:00');
    await sync('in', 'Wed 08:00', 'Tue 12:00');
    await clock('out', 'Tue 17:00');
    await clock('in', 'Wed 08:00');
    await sync('out', 'Wed 17:10', 'Wed 17:00');
    await sync('in', 'Thu 18:00', 'Thu 08:00');
    await clock('out', 'Thu 17:00');
    const week = (await days()).slice(0, 4);
    assert.deepEqual(week.flatMap(hoursOf), [0, 540, 0, 540, 0, 550, 0, 540]);
    assert.match(week[0].pairs[0].correction.reason, /clock was ahead/);
  });
});
