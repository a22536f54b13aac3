import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, createWorkplace, hoursOf, MONDAY, takeLeave } from '../../sample/attendance.js';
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

  test('times that overlap a forgotten clock-in mend it without naming it', async () => {
    const { manager, clock, correct, days } = await createWorkplace(server);
    await clock('in', 'Mon 08:55');
    await clock('in', 'Tue 10:00:30');
    await decideItem(manager, (await correct('Mon 09:00', 'Mon 17:00')).id);
    assert.equal((await correct('Tue 08:00', 'Tue 10:00')).inEventId, null);
    await clock('out', 'Tue 17:00');
    const [monday, tuesday] = await days();
    assert.deepEqual([monday.pairs.length, monday.flags, hoursOf(monday)], [1, [], [480, 0]]);
    assert.deepEqual(hoursOf(tuesday), [420, 120]);
  });

  test('a correction that waits unsettles its shift, whether it moves, cuts or adds', async () => {
    const { manager, employee, clock, correct, days, setTime } = await createWorkplace(server);
    await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 17:00');
    await setTime('Mon 20:00');
    for (const [from, to, minutes] of [
      ['Mon 07:00', 'Mon 15:00', 480],
      ['Mon 09:00', 'Mon 15:00', 360],
      ['Mon 09:00', 'Mon 19:00', 600],
    ]) {
      const { id } = await correct(from, to);
      assert.deepEqual(hoursOf((await days())[0]), [0, minutes]);
      const { clocked, ifRejected } = await manager.get(`/time-corrections/${id}`);
      assert.deepEqual([clocked.inTime, clocked.outTime, ifRejected.minutes], ['09:00', '17:00', 480]);
      await employee.post(`/time-corrections/${id}/withdraw`);
      assert.deepEqual(hoursOf((await days())[0]), [480, 0]);
    }
  });

  test('times that overlap a second shift are refused until that one is removed', async () => {
    const { manager, employee, clock, days } = await createWorkplace(server);
    await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 12:00');
    const { id: inEventId } = await clock('in', 'Mon 13:00');
    await clock('out', 'Mon 17:00');
    const wholeDay = { inAt: at('Mon 09:00'), outAt: at('Mon 17:00'), reason: 'No lunch' };
    await assertRefused(employee.try.post('/time-corrections', wholeDay), 422, { code: 'overlapping_shift' });

    const removal = await employee.post('/time-corrections', { inEventId, void: true, reason: 'Twice' });
    assert.deepEqual(hoursOf((await days())[0]), [180, 240]);
    await decideItem(manager, removal.id);
    const [monday] = await days();
    assert.deepEqual([hoursOf(monday), monday.pairs[1].status], [[180, 0], 'voided']);
    await decideItem(manager, (await employee.post('/time-corrections', wholeDay)).id);
    assert.deepEqual(hoursOf((await days())[0]), [480, 0]);
  });

  test('a minute that two weeks both claim counts once', async () => {
    const { manager, sync, correct, days, setTime } = await createWorkplace(server);
    await setTime('NextMon 10:00');
    await decideItem(manager, (await correct('Sun 22:00', 'NextMon 06:00')).id);
    await sync('in', 'NextMon 05:00', 'NextMon 11:00');
    await sync('out', 'NextMon 09:00', 'NextMon 11:00');
    assert.deepEqual([(await days())[6], (await days('2027-03-08'))[0]].flatMap(hoursOf), [480, 0, 0, 180]);
  });

  test('giving only the end closes a running shift', async () => {
    const { manager, employee, clock, tryClock, days, setTime } = await createWorkplace(server);
    const { id: inEventId } = await clock('in', 'Mon 08:55');
    await setTime('Mon 17:00');
    const { id } = await employee.post('/time-corrections', {
      inEventId,
      outAt: at('Mon 17:00'),
      reason: 'No fix',
    });
    await decideItem(manager, id);
    const { standing, minutes, lastOutTime } = (await employee.get('/clock-status')).clock;
    assert.deepEqual([standing, minutes, lastOutTime], ['out', 485, '17:00']);
    await assertRefused(tryClock('out', 'Mon 19:55'), 422, { code: 'not_clocked_in' });
    assert.deepEqual(hoursOf((await days())[0]), [485, 0]);
  });

  test('giving only the start leaves a shift running, whether that is approved before the clock-out or after', async () => {
    const { admin, manager, employee, clock, days } = await createWorkplace(server);
    const moveStart = async (by, day) => {
      const { id: inEventId } = await clock('in', `${day} 09:30`);
      return by.post('/time-corrections', {
        employeeId: employee.id,
        inEventId,
        inAt: at(`${day} 08:30`),
        reason: 'Gate',
      });
    };
    await moveStart(admin, 'Mon');
    const { standing, openShift } = (await employee.get('/clock-status')).clock;
    assert.deepEqual([standing, openShift.inTime], ['in', '08:30']);
    await clock('out', 'Mon 17:00');

    const { id } = await moveStart(employee, 'Tue');
    await clock('out', 'Tue 17:00');
    const [monday, tuesday] = await days();
    assert.deepEqual([hoursOf(monday), monday.flags], [[510, 0], []]);
    assert.deepEqual([hoursOf(tuesday), tuesday.flags], [[0, 510], ['late']]);
    await decideItem(manager, id);
    assert.deepEqual(hoursOf((await days())[1]), [510, 0]);
  });

  test("a manager's new start does not settle the end that the employee has only asked for", async () => {
    const { manager, employee, clock, correct, days, setTime } = await createWorkplace(server);
    const { id: inEventId } = await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 17:00');
    await setTime('Tue 09:00');
    await correct('Mon 09:00', 'Mon 21:00');
    await manager.post('/time-corrections', {
      employeeId: employee.id,
      inEventId,
      inAt: at('Mon 08:00'),
      reason: 'Gate',
    });
    assert.deepEqual(hoursOf((await days())[0]), [540, 0]);
  });

  test('a start in the hour that repeats keeps its moment when only the end is corrected', async () => {
    for (const [offset, minutes] of [
      ['+02:00', 235],
      ['+01:00', 175],
    ]) {
      const { employee, clock, setTime } = await createWorkplace(server, { timezone: 'Europe/Berlin' });
      const { id: inEventId } = await clock('in', `2027-10-31T02:05:00${offset}`);
      await setTime('2027-10-31T09:00:00+01:00');
      for (const start of [{ inTime: '02:05' }, {}]) {
        const times = { inEventId, date: '2027-10-31', ...start, outTime: '05:00', reason: 'Forgot' };
        const correction = await employee.post('/time-corrections', times);
        assert.equal(correction.minutes, minutes);
        await employee.post(`/time-corrections/${correction.id}/withdraw`);
      }
    }
  });

  test('an approver can approve other times, and what was asked is kept', async () => {
    const { manager, employee, correct, days, setTime } = await createWorkplace(server);
    await setTime('Tue 09:00');
    const { id } = await correct('Mon 07:00', 'Mon 19:00');
    const [step] = (await manager.get('/approvals')).items;
    const decide = (fields) =>
      manager.try.post(`/approvals/${step.id}/decision`, {
        decision: 'approved',
        remark: 'By the gate log',
        ...fields,
      });
    const times = { date: MONDAY, inTime: '09:30', outTime: '17:00' };
    await assertRefused(decide({ times: { ...times, outTime: '09:15' } }), 422, { field: 'times.outTime' });
    await assertRefused(decide({ times, decision: 'rejected' }), 422, { field: 'times' });
    await assertRefused(decide({ amounts: { [id]: '1.00' } }), 422, { field: 'amounts' });
    await decide({ times });

    const [monday] = await days();
    assert.deepEqual([hoursOf(monday), monday.lateMinutes], [[450, 0], 30]);
    const { asked, minutes } = await employee.get(`/time-corrections/${id}`);
    assert.deepEqual([asked.minutes, minutes], [720, 450]);
  });

  test('a shift on a day of leave, or long ago, reaches its approver with a warning', async () => {
    const { admin, manager, employee, setTime } = await createWorkplace(server);
    await takeLeave({ admin, manager, employee }, { startDate: MONDAY, endDate: MONDAY });
    await setTime('Wed 09:00');
    const warningsOn = async (date) => {
      const { id } = await employee.post('/time-corrections', {
        date,
        inTime: '09:00',
        outTime: '17:00',
        reason: 'Worked',
      });
      return (await manager.get(`/time-corrections/${id}`)).warnings.join(' ');
    };
    assert.match(await warningsOn(MONDAY), /approved leave/);
    assert.match(await warningsOn('2021-03-01'), /two months ago/);
    assert.equal(await warningsOn('2027-03-02'), '');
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
    assert.deepEqual(await totals(), []);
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

  test('asking for the end of a running shift ends it; withdrawn or rejected, it runs on', async () => {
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

  test("an admin or a manager enters someone else's at once, and their own goes through the flow", async () => {
    const { admin, manager, employee, hire, days, setTime } = await createWorkplace(server);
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
    const shorter = { ...night, outTime: '05:00', employeeId: employee.id };
    await assertRefused((await hire({ role: 'approver' })).try.post('/time-corrections', shorter), 403);
    const { id } = await manager.post('/time-corrections', shorter);
    assert.deepEqual(hoursOf((await days())[0]), [420, 0]);
    assert.equal((await manager.get(`/time-corrections/${id}`)).trail[0].decidedBy, manager.id);
    assert.equal((await manager.post('/time-corrections', night)).status, 'pending');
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
