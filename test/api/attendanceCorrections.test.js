import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, createWorkplace, hoursOf, MONDAY } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('time corrections', (server) => {
  test('a forgotten clock-out is mended through the manager, and its event is left as it was', async () => {
    const { manager, employee, hire, clock, correct, days, setTime } = await createWorkplace(server);
    const clockIn = await clock('in', 'Mon 09:30');
    await setTime('Tue 09:00');
    const { id, status } = await correct('Mon 09:00', 'Mon 17:00', { inEventId: clockIn.id });
    assert.equal(status, 'pending');
    const [waiting] = await days();
    assert.deepEqual(
      [hoursOf(waiting), waiting.flags],
      [
        [0, 480],
        ['late', 'missing_clock_out'],
      ],
    );

    await decideItem(manager, id);
    const [mended] = await days();
    assert.deepEqual([hoursOf(mended), mended.flags, mended.pairs[0].status], [[480, 0], [], 'corrected']);
    const { trail, events } = await employee.get(`/time-corrections/${id}`);
    assert.deepEqual([trail[0].decision, events[0].serverTime], ['approved', at('Mon 09:30')]);
    await assertRefused((await hire({ role: 'approver' })).try.get(`/time-corrections/${id}`), 404);
  });

  test('times that cover a forgotten clock-in mend it without naming it, but leave a running shift alone', async () => {
    const { clock, correct, days } = await createWorkplace(server);
    const forgotten = await clock('in', 'Mon 09:00');
    await clock('in', 'Tue 10:00');
    assert.equal((await correct('Mon 09:00', 'Mon 17:00')).inEventId, forgotten.id);
    assert.equal((await correct('Tue 08:00', 'Tue 10:01')).inEventId, null);
    await clock('out', 'Tue 17:00');
    assert.deepEqual(hoursOf((await days())[1]), [420, 120]);
  });

  test('no minute is counted twice, settled or proposed', async () => {
    const { manager, clock, correct, days } = await createWorkplace(server);
    await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 17:00');
    const corrections = [await correct('Mon 08:00', 'Mon 12:00'), await correct('Mon 07:00', 'Mon 10:00')];
    assert.deepEqual(hoursOf((await days())[0]), [480, 120]);
    for (const { id } of corrections) await decideItem(manager, id);
    assert.deepEqual(hoursOf((await days())[0]), [600, 0]);
  });

  test('nor is a minute that two weeks both claim', async () => {
    const { manager, clock, correct, days } = await createWorkplace(server);
    await clock('in', 'NextMon 05:00');
    await clock('out', 'NextMon 09:00');
    await decideItem(manager, (await correct('Sun 22:00', 'NextMon 06:00')).id);
    assert.deepEqual([(await days())[6].minutes, (await days('2027-03-08'))[0].minutes], [480, 180]);
  });

  test('the latest approved correction replaces a shift, wherever it moves it', async () => {
    const { manager, clock, correct, days, setTime } = await createWorkplace(server);
    const { id: inEventId } = await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 17:00');
    await setTime('NextTue 20:00');
    const totals = async () =>
      [...(await days()), ...(await days('2027-03-08'))].flatMap((day) =>
        day.minutes ? [day.date, day.minutes] : [],
      );

    const moved = await correct('NextTue 09:00', 'NextTue 12:00', { inEventId });
    assert.deepEqual(await totals(), [MONDAY, 480]);
    assert.equal((await days())[0].pairs[0].status, 'awaiting_review');
    assert.deepEqual(hoursOf((await days('2027-03-08'))[1]), [0, 180]);
    await decideItem(manager, moved.id);
    assert.deepEqual(await totals(), ['2027-03-09', 180]);
    await decideItem(manager, (await correct('Mon 10:00', 'Mon 16:00', { inEventId })).id);
    assert.deepEqual(await totals(), [MONDAY, 360]);
  });

  test('a shift that was never clocked can be corrected again', async () => {
    const { manager, correct, days, setTime } = await createWorkplace(server);
    await setTime('Wed 09:00');
    const first = await correct('Mon 09:00', 'Mon 19:00');
    await decideItem(manager, first.id);
    await decideItem(manager, (await correct('Mon 09:00', 'Mon 17:00', { replacesId: first.id })).id);
    const [monday] = await days();
    assert.deepEqual([hoursOf(monday), monday.pairs.length], [[480, 0], 1]);
  });

  test('correcting a running shift ends it; withdrawn or rejected, it runs on', async () => {
    const { manager, employee, clock, tryClock, correct, days, setTime } = await createWorkplace(server);
    const { id: inEventId } = await clock('in', 'Mon 08:00');
    await setTime('Mon 13:00');
    const { id } = await correct('Mon 08:00', 'Mon 12:00', { inEventId });
    await assertRefused(tryClock('out', 'Mon 13:00'), 422, { code: 'not_clocked_in' });
    const another = { inAt: at('Mon 08:00'), outAt: at('Mon 11:00'), reason: 'Again', inEventId };
    await assertRefused(employee.try.post('/time-corrections', another), 409);

    await assertRefused(manager.try.post(`/time-corrections/${id}/withdraw`), 404);
    await employee.post(`/time-corrections/${id}/withdraw`);
    await assertRefused(employee.try.post(`/time-corrections/${id}/withdraw`), 409);
    assert.deepEqual((await manager.get('/approvals')).items, []);
    await decideItem(manager, (await employee.post('/time-corrections', another)).id, 'rejected', 'No');
    await clock('out', 'Mon 17:00');
    assert.deepEqual(hoursOf((await days())[0]), [540, 0]);
    const { items } = await employee.get('/time-corrections');
    assert.deepEqual(
      items.map(({ status }) => status),
      ['rejected', 'withdrawn'],
    );
  });

  test('an automatic review cannot be withdrawn, but an approved correction takes its place', async () => {
    const { manager, employee, sync, correct, days } = await createWorkplace(server);
    const { id: inEventId } = await sync('in', 'Mon 08:00', 'Mon 19:00');
    await sync('out', 'Mon 17:00', 'Mon 19:00');
    const review = (await days())[0].pairs[0].correction;
    await assertRefused(employee.try.post(`/time-corrections/${review.id}/withdraw`), 409);
    const { id } = await correct('Mon 08:00', 'Mon 16:00', { inEventId });
    assert.deepEqual(hoursOf((await days())[0]), [0, 480]);
    await decideItem(manager, id);
    assert.deepEqual(hoursOf((await days())[0]), [480, 0]);
    assert.deepEqual((await manager.get('/approvals')).items, []);
  });

  test("an admin enters someone else's at once, and their own goes through the flow", async () => {
    const { admin, manager, employee, days, setTime } = await createWorkplace(server);
    await setTime('Wed 09:00');
    const night = { date: MONDAY, inTime: '22:00', outTime: '06:00', reason: 'Phone lost' };
    const entered = await admin.post('/time-corrections', { ...night, employeeId: employee.id });
    assert.deepEqual(
      [entered.status, entered.inAt, entered.outAt],
      ['approved', at('Mon 22:00'), at('Tue 06:00')],
    );
    assert.deepEqual(hoursOf((await days())[0]), [480, 0]);
    assert.equal((await employee.get(`/time-corrections/${entered.id}`)).trail[0].decidedBy, admin.id);

    assert.equal(
      (await admin.post('/time-corrections', { ...night, employeeId: admin.id })).status,
      'pending',
    );
    await assertRefused(manager.try.post('/time-corrections', { ...night, employeeId: employee.id }), 403);
  });

  test('times that cannot be a shift are refused at their field', async () => {
    const { manager, employee, clock } = await createWorkplace(server);
    const managers = await clock('in', 'Wed 09:00', {}, manager);
    const valid = { inAt: at('Mon 09:00'), outAt: at('Mon 17:00'), reason: 'Forgot' };
    for (const [field, change] of [
      ['outAt', { outAt: at('Mon 09:00') }],
      ['outAt', { outAt: at('Tue 09:01') }],
      ['outAt', { inAt: at('Wed 08:00'), outAt: at('Wed 10:00') }],
      ['inAt', { inAt: undefined }],
      ['inAt', { date: MONDAY, inTime: '09:00', outTime: '17:00' }],
      ['reason', { reason: ' ' }],
      ['inEventId', { inEventId: managers.id }],
    ]) {
      await assertRefused(employee.try.post('/time-corrections', { ...valid, ...change }), 422, { field });
    }
  });
});
