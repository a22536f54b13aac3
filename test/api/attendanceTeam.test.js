import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignSchedule, createWorkplace, fixNear, HEAD_OFFICE, MONDAY } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { exportedHours } from '../support/hours.js';
import { describeOnEachDatabase } from '../support/suite.js';

const byName = (items, read) => Object.fromEntries(items.map((item) => [item.fullName, read(item)]));

describeOnEachDatabase("a team's attendance", (server) => {
  test('a manager sees their own people today, and an admin everyone', async () => {
    const { admin, manager, employee, hire, clock } = await createWorkplace(server);
    const report = (fullName, fields) => hire({ fullName, approverId: manager.id, ...fields });
    const [gone, away, night] = [await report('Gone'), await report('Away'), await report('Night')];
    await report('Absent');
    await report('Weekender', { workdays: [6, 7] });
    await report('Starts later', { joinDate: '2027-04-01' });

    await clock('in', 'Mon 23:00', {}, night);
    const type = { name: 'Unpaid', allowHalfDay: true, requiresAttachment: false, unlimited: true };
    const { id: leaveTypeId } = await admin.post('/leave/types', type);
    const leave = await away.post('/leave/requests', {
      leaveTypeId,
      startDate: MONDAY,
      endDate: '2027-03-02',
    });
    await decideItem(manager, leave.id);
    await clock('in', 'Tue 06:00', {}, gone);
    await clock('out', 'Tue 09:00', {}, gone);
    await clock('in', 'Tue 09:30');

    const { items } = await manager.get('/attendance/team');
    assert.deepEqual(
      byName(items, ({ presence, flags }) => [presence, ...flags].join(' ')),
      {
        'Eli Novak': 'in late',
        Gone: 'out',
        Away: 'on_leave',
        Night: 'in',
        Absent: 'not_in',
        Weekender: 'day_off',
      },
    );
    assert.equal((await admin.get('/attendance/team')).items.length, items.length + 2);
    await assertRefused(employee.try.get('/attendance/team'), 403);
  });

  test('flagged events come with their distance, for the right people only', async () => {
    const { admin, manager, employee, hire, clock } = await createWorkplace(server);
    await clock('in', 'Mon 08:00', fixNear(HEAD_OFFICE, 420));
    await clock('out', 'Mon 17:00');
    await clock('in', 'Tue 10:00', {}, manager);
    const flagged = async (viewer) =>
      byName((await viewer.get(`/attendance/flagged?week=${MONDAY}`)).items, (event) => [
        event.flags,
        event.distanceM,
      ]);
    assert.deepEqual(await flagged(manager), { 'Eli Novak': [['outside'], 420] });
    assert.deepEqual(await flagged(admin), { 'Eli Novak': [['outside'], 420], 'Mei Tan': [['late'], 40] });

    const stranger = await hire({ role: 'approver' });
    assert.deepEqual(await flagged(stranger), {});
    const timesheet = `/timesheet?week=${MONDAY}&employeeId=${employee.id}`;
    assert.equal((await manager.get(timesheet)).minutes, 540);
    await assertRefused(stranger.try.get(timesheet), 404);
    await assertRefused((await server.createCompany()).admin.try.get(timesheet), 404);
  });

  test('a night that is worked as scheduled is not among the flagged events', async () => {
    const workplace = await createWorkplace(server);
    const { admin, manager, clock } = workplace;
    await assignSchedule(workplace, Array(7).fill({ start: '22:00', end: '07:00' }));
    await clock('in', 'Mon 22:00');
    await clock('out', 'Tue 07:00');
    await clock('in', 'Tue 23:00');
    await clock('out', 'Wed 07:00');
    await clock('in', 'Sat 22:00', {}, manager);
    await clock('out', 'Sun 07:00', {}, manager);
    const { items } = await admin.get(`/attendance/flagged?week=${MONDAY}`);
    assert.deepEqual(
      items.map(({ fullName, flags }) => `${fullName}: ${flags}`),
      ['Eli Novak: late', 'Mei Tan: overnight', 'Mei Tan: overnight'],
    );
  });

  test("the export keeps settled and unsettled hours apart, and includes a leaver's", async () => {
    const { admin, manager, employee, clock, sync } = await createWorkplace(server);
    await admin.patch(`/employees/${employee.id}`, { fullName: '=Eli', employeeNumber: 'E7' });
    await clock('in', 'Mon 09:20');
    await clock('out', 'Mon 17:00');
    await sync('in', 'Tue 08:00', 'Tue 19:00');
    await sync('out', 'Tue 17:00', 'Tue 19:00');
    await clock('in', 'Wed 08:00');
    await clock('in', 'Thu 08:00');
    await clock('out', 'Thu 09:00');
    await admin.patch(`/employees/${employee.id}`, { active: false, endDate: '2027-03-04' });

    const period = `from=${MONDAY}&to=2027-03-03`;
    assert.deepEqual(await exportedHours(manager, period), [
      {
        'Employee number': 'E7',
        Name: "'=Eli",
        Email: employee.email,
        From: MONDAY,
        To: '2027-03-03',
        'Settled hours': '7.67',
        'Unsettled hours': '9.00',
        'Settled minutes': '460',
        'Unsettled minutes': '540',
        'Settled days': '1',
        'Late days': '1',
        'Missing clock-outs': '1',
        'Scheduled minutes': '',
        'Break minutes': '0',
        'Extra minutes': '',
        'Rest-day minutes': '0',
        'Holiday minutes': '0',
        'Late minutes': '20',
        'Absent days': '0',
      },
    ]);
    assert.equal((await exportedHours(admin, period)).length, 3);
    const daily = await exportedHours(admin, `${period}&by=day`);
    assert.deepEqual(
      daily.map((row) => `${row.Date} ${row['Settled minutes']} ${row['Unsettled minutes']}`),
      ['2027-03-01 460 0', '2027-03-02 0 540', '2027-03-03 0 0'],
    );
    for (const wrong of ['from=2027-03-02&to=2027-03-01', 'from=2026-01-01&to=2027-01-02']) {
      await assertRefused(admin.try.get(`/attendance/export?${wrong}`), 422, { field: 'to' });
    }
  });
});
