import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignSchedule, createWorkplace, hoursOf, MONDAY, takeLeave } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { NINE_TO_SIX, weekOf } from '../../sample/terms.js';
import { exportedHours } from '../support/hours.js';
import { describeOnEachDatabase } from '../support/suite.js';

const NIGHT = { start: '22:00', end: '07:00', breakMinutes: 60 };

const each = (days, figure) => days.map((day) => day[figure]);

describeOnEachDatabase('days by shift', (server) => {
  async function workplaceOn(shift, settings) {
    const workplace = await createWorkplace(server, settings);
    if (shift) await assignSchedule(workplace, weekOf(shift));
    async function work(...moments) {
      for (const [index, moment] of moments.entries())
        await workplace.clock(index % 2 ? 'out' : 'in', moment);
    }
    return { ...workplace, work };
  }

  test('the break comes off above 6 hours, less the time clocked out, and never below 6', async () => {
    const { employee, work, days } = await workplaceOn(NINE_TO_SIX);
    await work('Mon 09:00', 'Mon 18:00');
    assert.equal((await employee.get('/home')).clock.minutes, 480);
    await work('Tue 09:00', 'Tue 12:00', 'Tue 12:30', 'Tue 18:00');
    await work('Wed 09:00', 'Wed 13:00', 'Thu 09:00', 'Thu 15:20', 'Fri 09:11', 'Fri 19:11');
    const week = (await days()).slice(0, 5);
    assert.deepEqual(each(week, 'minutes'), [480, 480, 240, 360, 540]);
    assert.deepEqual(each(week, 'breakMinutes'), [60, 30, 0, 20, 60]);
    assert.deepEqual(each(week, 'extraMinutes'), [0, 0, 0, 0, 60]);
    assert.deepEqual(each(week, 'lateMinutes'), [0, 0, 0, 0, 11]);
  });

  test('a clock-in after midnight belongs to the night shift, which the card shows in the morning', async () => {
    const { employee, work, tryClock, clock, days } = await workplaceOn(NIGHT);
    await work('Tue 00:30');
    await assertRefused(tryClock('in', 'Tue 06:00'), 422, { code: 'already_clocked_in' });
    await clock('out', 'Tue 07:00');
    const [monday, tuesday] = await days();
    assert.deepEqual([monday.minutes, monday.lateMinutes, tuesday.pairs], [360, 150, []]);
    const { day, minutes, lastOutTime } = (await employee.get('/clock-status')).clock;
    assert.deepEqual([day, minutes, lastOutTime], [MONDAY, 360, '07:00']);
  });

  test('with a start of 22:00 and no end, the day runs from noon to noon', async () => {
    const { admin, work, days } = await workplaceOn(null);
    await admin.patch('/settings', { workStart: '22:00' });
    await work('Mon 22:00', 'Tue 02:00', 'Tue 02:30', 'Tue 06:00', 'Tue 23:15', 'Wed 06:00');
    const nights = (await days()).slice(0, 3);
    assert.deepEqual(each(nights, 'minutes'), [450, 405, 0]);
    assert.deepEqual(each(nights, 'lateMinutes'), [0, 75, 0]);
    assert.deepEqual([nights[0].scheduledMinutes, nights[0].extraMinutes], [null, null]);
  });

  test('someone who is early for a shift at midnight works on its day', async () => {
    const { work, days } = await workplaceOn({ start: '00:00', end: '08:00' });
    await work('Mon 23:50', 'Tue 08:00');
    assert.deepEqual(each((await days()).slice(0, 2), 'minutes'), [0, 490]);
  });

  test('a clock-in at 00:15 that is forgotten neither blocks the evening nor settles 21 hours', async () => {
    for (const workStart of ['09:00', '22:00']) {
      const { admin, employee, clock, tryClock, days } = await workplaceOn(null);
      await admin.patch('/settings', { workStart });
      await clock('in', 'Tue 00:15');
      await assertRefused(tryClock('out', 'Tue 21:55'), 422, { code: 'not_clocked_in' });
      const { standing, openShift } = (await employee.get('/clock-status')).clock;
      assert.deepEqual([standing, openShift.inTime], ['out', '00:15']);
      await clock('in', 'Tue 21:55');
      assert.deepEqual(each(each(await days(), 'pairs').flat(), 'status'), ['missing_clock_out', 'open']);
    }
  });

  test('over 12 hours await review within one date too, unless the shift is scheduled so long', async () => {
    const { work, days } = await workplaceOn({ start: '07:00', end: '20:00' });
    await work('Mon 06:55', 'Mon 20:05', 'Tue 07:00', 'Tue 22:00', 'Sat 07:00', 'Sat 19:01');
    const [monday, tuesday, , , , saturday] = await days();
    assert.deepEqual([monday, tuesday, saturday].flatMap(hoursOf), [790, 0, 0, 900, 0, 721]);
  });

  test('leave, holidays, rest days and absence reach the timesheet and the export', async () => {
    const workplace = await workplaceOn(NINE_TO_SIX);
    const { admin, manager, work, days, setTime } = workplace;
    await takeLeave(workplace, { startDate: '2027-03-02', endDate: '2027-03-03', startHalf: 'pm' });
    await admin.post('/holidays', { date: '2027-03-04', name: 'Founders Day' });
    const absences = async () => (await days()).filter(({ flags }) => flags.includes('absent'));
    await setTime('NextMon 09:00');
    assert.deepEqual(await absences(), []);

    await work('Mon 09:20', 'Mon 18:00', 'Thu 09:00', 'Thu 12:00');
    await setTime('Fri 23:59');
    assert.deepEqual(await absences(), []);
    await work('Sat 10:00', 'Sat 12:00');
    assert.deepEqual(each(await absences(), 'date'), ['2027-03-05']);
    assert.deepEqual(each(await days(), 'scheduledMinutes'), [480, 240, 0, 0, 480, 0, 0]);
    const [row] = await exportedHours(manager, 'from=2027-02-26&to=2027-03-07');
    const minutes = ['Settled', 'Scheduled', 'Break', 'Extra', 'Rest-day', 'Holiday', 'Late'].map((name) =>
      Number(row[`${name} minutes`]),
    );
    assert.deepEqual([...minutes, row['Absent days']], [760, 1680, 60, 300, 120, 180, 20, '1']);
  });

  test('a roster that is entered afterwards excuses lateness, and makes nobody late', async () => {
    const { manager, employee, work, days } = await workplaceOn(NINE_TO_SIX);
    await work('Mon 13:55', 'Mon 22:00', 'Tue 09:00', 'Tue 18:00');
    const entry = (date, start) => ({ employeeId: employee.id, date, shift: { start, end: '22:00' } });
    await manager.put('/roster', { entries: [entry(MONDAY, '14:00'), entry('2027-03-02', '06:00')] });
    assert.deepEqual(each((await days()).slice(0, 2), 'lateMinutes'), [0, 0]);
  });

  test('an arrival without a position is clocked out as usual, and counts once approved', async () => {
    const { manager, clock, tryClock, days } = await workplaceOn(null);
    const unplaced = { withoutPosition: true, lat: undefined, lng: undefined, accuracyM: undefined };
    const arrival = await clock('in', 'Mon 09:00', unplaced);
    assert.deepEqual([arrival.flags, arrival.lat, arrival.clock.standing], [['no_position'], null, 'in']);
    await assertRefused(tryClock('out', 'Mon 17:00', unplaced), 422, { field: 'withoutPosition' });
    await clock('out', 'Mon 17:00');
    const [monday] = await days();
    assert.deepEqual(hoursOf(monday), [0, 480]);
    await decideItem(manager, monday.pairs[0].correction.id);
    assert.deepEqual(hoursOf((await days())[0]), [480, 0]);
  });

  test('shifts that a release without schedules settled keep their minutes', async () => {
    const workplace = await workplaceOn(null);
    const { manager, employee, work, sync, days } = workplace;
    await work('Mon 09:00', 'Mon 18:00', 'Tue 09:00');
    await sync('out', 'Tue 17:00', 'Tue 18:00');
    await decideItem(manager, (await days())[1].pairs[0].correction.id, 'rejected', 'No');
    const storeAsThen = (table, columns) =>
      server.application.write({}, ({ db }) =>
        db.updateTable(table).set(columns).where('employeeId', '=', employee.id).execute(),
      );
    await storeAsThen('clockEvents', { graceMinutes: null });
    await storeAsThen('timeCorrections', { graceMinutes: null, voidsShift: 0 });

    await assignSchedule(workplace, weekOf(NINE_TO_SIX));
    await work('Wed 09:00', 'Wed 18:00');
    assert.deepEqual(each((await days()).slice(0, 3), 'minutes'), [540, 540, 480]);
  });
});
