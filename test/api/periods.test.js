import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readXlsx } from 'hucre/xlsx';
import { suggestPeriod } from '../../core/periods/rules/dates.js';
import { assignSchedule, at, createWorkplace, takeLeave } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { NINE_TO_SIX, weekOf } from '../../sample/terms.js';
import { describeOnEachDatabase } from '../support/suite.js';

const MARCH = { from: '2027-02-26', to: '2027-03-25' };
const APRIL = { from: '2027-03-26', to: '2027-04-25' };
const MAY = { from: '2027-04-26', to: '2027-05-25' };
const UNPAID = { name: 'Unpaid', allowHalfDay: true, requiresAttachment: false, unlimited: true };

const assertHas = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

test('the next period is offered in the rhythm of the latest', () => {
  assert.deepEqual(suggestPeriod(undefined, '2027-03-04'), { from: '2027-02-01', to: '2027-02-28' });
  for (const [from, to, next] of [
    ['01-01', '01-31', '02-28'],
    ['02-01', '02-28', '03-31'],
    ['02-26', '03-25', '04-25'],
    ['03-01', '03-14', '03-28'],
    ['03-01', '03-15', '03-31'],
    ['03-16', '03-31', '04-15'],
    ['03-20', '03-31', '04-30'],
  ]) {
    assert.equal(suggestPeriod({ from: `2027-${from}`, to: `2027-${to}` }).to, `2027-${next}`);
  }
});

describeOnEachDatabase('payroll periods', (server) => {
  async function createScene() {
    await server.setTime(at('Mon 08:00'));
    const workplace = await createWorkplace(server);
    const { admin, employee } = workplace;
    async function close(dates) {
      await server.setTime(`${dates.to}T12:00:00Z`);
      const period = await admin.post('/periods', dates);
      return { ...period, row: period.rows.find(({ employeeId }) => employeeId === employee.id) };
    }
    async function readFile({ id }) {
      const { sheets } = await readXlsx(await admin.get(`/periods/${id}/export?format=xlsx`));
      return sheets.map(({ rows: [titles, ...rows] }) =>
        rows
          .map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])))
          .filter(({ Email }) => Email === employee.email),
      );
    }
    return { ...workplace, close, readFile };
  }

  test('nine hours and two unpaid days approved after the close are in the next period, once', async () => {
    const { admin, manager, employee, close, readFile } = await createScene();
    const { id: leaveTypeId } = await admin.post('/leave/types', UNPAID);
    await server.setTime('2027-03-20T04:00:00Z');
    const waiting = [
      await employee.post('/time-corrections', {
        date: '2027-03-10',
        inTime: '09:00',
        outTime: '18:00',
        reason: 'Forgot',
      }),
      await employee.post('/leave/requests', { leaveTypeId, startDate: '2027-03-11', endDate: '2027-03-12' }),
    ];
    const march = await close(MARCH);
    assertHas(march.row, { minutes: 0, adjustmentMinutes: 0, scheduledMinutes: null, leave: [] });
    const file = await readFile(march);

    for (const { id } of waiting) await decideItem(manager, id);
    const april = await close(APRIL);
    assertHas(april.row, {
      minutes: 0,
      adjustmentMinutes: 540,
      leave: [{ leaveTypeId, name: 'Unpaid', days: 0, adjustmentDays: 2 }],
    });
    const [[person], days] = await readFile(april);
    assertHas(person, {
      'Worked hours (adjustment)': 9,
      'Leave days: Unpaid (adjustment)': 2,
      'Adjusted dates': '2027-03-10, 2027-03-11, 2027-03-12',
    });
    assertHas(days[0], { Date: new Date('2027-03-10'), Entry: 'Adjustment', 'Worked minutes': 540 });
    assertHas((await close(MAY)).row, { adjustmentMinutes: 0, leave: [], adjustedDates: [] });

    await admin.patch(`/employees/${employee.id}`, { fullName: 'Eli Berg', employeeNumber: '9' });
    await admin.patch(`/leave/types/${leaveTypeId}`, { name: 'No pay' });
    await admin.post('/leave/types', UNPAID);
    assert.deepEqual(await readFile(march), file);
  });

  test('the file has each figure, and the timesheet marks the closed days', async () => {
    const scene = await createScene();
    const { admin, employee, clock, close, readFile } = scene;
    await assignSchedule(scene, weekOf(NINE_TO_SIX));
    await admin.patch(`/employees/${employee.id}`, { employeeNumber: '00123' });
    await admin.post('/holidays', { date: '2027-03-03', name: 'Polling day' });
    await takeLeave(scene, { startDate: '2027-03-04', endDate: '2027-03-04' });
    for (const [day, start, end] of [
      ['Tue', '09:30', '20:00'],
      ['Wed', '09:00', '12:00'],
      ['Sat', '09:00', '11:00'],
    ]) {
      await clock('in', `${day} ${start}`);
      await clock('out', `${day} ${end}`);
    }
    const [[person], days] = await readFile(await close({ from: '2027-03-02', to: '2027-03-06' }));
    assertHas(person, {
      'Employee number': '00123',
      'Scheduled hours': 16,
      'Worked hours': 14.5,
      'Extra hours': 6.5,
      'Rest-day hours': 2,
      'Holiday hours': 3,
      'Late minutes': 30,
      'Absent days': 1,
      'Leave days: Unpaid 2027-03-04': 1,
    });
    assert.deepEqual(
      days.map((day) => day['Worked minutes'] ?? 0),
      [570, 180, 0, 0, 120],
    );
    assert.deepEqual(
      (await scene.days()).map(({ closed }) => closed),
      [false, true, true, true, true, true, false],
    );
  });

  test('paid hours are not taken back while their correction waits, and a leaver is still adjusted', async () => {
    const { admin, manager, employee, clock, correct, close } = await createScene();
    const { id: inEventId } = await clock('in', 'Mon 09:00');
    await clock('out', 'Mon 17:00');
    assert.equal((await close(MARCH)).row.minutes, 480);
    const { id } = await correct('Mon 09:00', 'Mon 16:00', { inEventId });
    assert.deepEqual((await close(APRIL)).row.adjustedDates, []);
    await decideItem(manager, id);
    await admin.patch(`/employees/${employee.id}`, { endDate: '2027-04-20' });
    assert.equal((await close(MAY)).row.adjustmentMinutes, -60);
    assert.equal((await close({ from: '2027-05-26', to: '2027-06-25' })).row, undefined);
  });

  test('periods leave no gap, and two closes at once make one', async () => {
    const { admin, close } = await createScene();
    await assertRefused(admin.try.post('/periods', { ...MARCH, from: '2026-03-01' }), 422, { field: 'to' });
    await close(MARCH);
    await assertRefused(admin.try.post('/periods', APRIL), 422, { field: 'from' });
    await server.setTime('2027-05-01T00:00:00Z');
    for (const from of ['2027-03-25', '2027-03-27'])
      await assertRefused(admin.try.post('/periods', { ...APRIL, from }), 422, { field: 'from' });
    const answers = await Promise.all([1, 2, 3].map(() => admin.try.post('/periods', APRIL)));
    assert.equal(answers.filter(({ status }) => status === 201).length, 1);
    assert.equal((await admin.get('/periods')).items.length, 2);
  });

  test('hours approved while a close is counting are not lost', async (context) => {
    const { manager, correct, close, setTime } = await createScene();
    await setTime('Fri 09:00');
    const { id } = await correct('Mon 09:00', 'Mon 18:00');
    const closing = server.application.operations.find(({ action }) => action === 'period_closed');
    const { prepare } = closing;
    const slowed = context.mock.method(closing, 'prepare', async (...input) => {
      const counted = await prepare(...input);
      await decideItem(manager, id);
      return counted;
    });
    assert.equal((await close(MARCH)).row.minutes, 0);
    slowed.mock.restore();
    assert.equal((await close(APRIL)).row.adjustmentMinutes, 540);
  });

  test('only the latest period is reopened, with a reason, and its adjustments come again', async () => {
    const { admin, manager, correct, close, days } = await createScene();
    const march = await close(MARCH);
    await decideItem(manager, (await correct('Mon 09:00', 'Mon 18:00')).id);
    const april = await close(APRIL);
    const reopen = ({ id }, reason = 'A shift was missing') =>
      admin.try.post(`/periods/${id}/reopen`, { reason });
    await assertRefused(reopen(march), 409);
    await assertRefused(reopen(april, ' '), 422, { field: 'reason' });
    assert.equal((await reopen(april)).status, 200);
    await assertRefused(reopen(april), 409);
    assertHas(await admin.get(`/periods/${april.id}`), {
      status: 'reopened',
      reopenReason: 'A shift was missing',
      rows: april.rows,
    });
    assert.deepEqual(
      (await admin.get('/periods')).items.map(({ id }) => id),
      [march.id],
    );

    const again = await close(APRIL);
    assert.equal(again.row.adjustmentMinutes, 540);
    for (const period of [again, march]) await reopen(period);
    assert.equal((await days())[0].closed, false);
    assertHas((await close(MARCH)).row, { minutes: 540, adjustmentMinutes: 0 });
  });

  test('what is still open is listed, and leads on only for those who may open it', async () => {
    const { admin, manager, employee, hire, clock, correct, setTime } = await createScene();
    const clerk = await hire({ permissions: ['payroll'] });
    const { id: leaveTypeId } = await admin.post('/leave/types', UNPAID);
    const { id: inEventId } = await clock('in', 'Tue 08:55');
    await setTime('Fri 09:00');
    const hours = await correct('Mon 09:00', 'Mon 18:00');
    for (const date of ['2027-03-25', '2027-03-26'])
      await employee.post('/leave/requests', { leaveTypeId, startDate: date, endDate: date });
    const path = `/periods/open-items?${new URLSearchParams(MARCH)}`;

    for (const [caller, canOpen] of [
      [admin, true],
      [clerk, false],
    ]) {
      for (const { count, items } of Object.values(await caller.get(path))) {
        assert.equal(count, 1);
        assertHas(items[0], { fullName: 'Eli Novak', approverName: 'Mei Tan', canOpen });
      }
    }
    const open = await admin.get(path);
    assertHas(open.clockOuts.items[0], { inEventId, date: '2027-03-02', inTime: '08:55' });
    assert.equal((await admin.get(`/approvals/${open.hours.items[0].id}`)).itemId, hours.id);
    await decideItem(manager, hours.id);
    await decideItem(manager, (await correct('Tue 08:55', 'Tue 17:00', { inEventId })).id);
    assert.deepEqual(
      Object.values(await admin.get(path)).map(({ count }) => count),
      [0, 1, 0],
    );
  });
});
