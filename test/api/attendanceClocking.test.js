import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assignSchedule,
  at,
  clockEvent,
  createWorkplace,
  fixNear,
  HEAD_OFFICE,
  hoursOf,
  MONDAY,
} from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { samplePhoto, sampleReceipt } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('clocking', (server) => {
  test("an event is recorded at the server's time, and the device's is kept", async () => {
    const { clock, site, employee } = await createWorkplace(server);
    const event = await clock('in', 'Mon 08:55', { deviceTime: at('Mon 06:00') });
    assert.equal(event.serverTime, at('Mon 08:55'));
    assert.equal(event.deviceTime, at('Mon 06:00'));
    assert.deepEqual([event.insideGeofence, event.siteId, event.distanceM], [true, site.id, 40]);
    assert.deepEqual([event.flags, event.syncState, event.time], [[], 'synced', '08:55']);
    assert.equal(event.clock.standing, 'in');
    assert.deepEqual((await employee.get('/home')).clock, event.clock);
  });

  test('outside every site, and a mocked position, are saved and flagged', async () => {
    const { clock } = await createWorkplace(server);
    const outside = await clock('in', 'Mon 08:00', fixNear(HEAD_OFFICE, 500));
    assert.deepEqual([outside.flags, outside.insideGeofence, outside.siteId], [['outside'], false, null]);
    assert.deepEqual([outside.siteName, outside.distanceM], ['Head Office', 500]);
    assert.deepEqual((await clock('out', 'Mon 17:00', { mocked: true })).flags, ['mock_location']);
  });

  test('an accuracy of 200 m is accepted; 201 m or none is refused', async () => {
    const { clock, tryClock } = await createWorkplace(server);
    for (const accuracyM of [201, 200.1, null, undefined]) {
      await assertRefused(tryClock('in', 'Mon 08:00', { accuracyM }), 422, { code: 'poor_accuracy' });
    }
    assert.equal((await clock('in', 'Mon 08:00', { accuracyM: 200 })).insideGeofence, true);
  });

  test('only assigned, active sites count, and changing one leaves past events alone', async () => {
    const { admin, employee, site, clock } = await createWorkplace(server);
    const depot = await admin.post('/sites', { ...HEAD_OFFICE, name: 'Depot', lat: 2 });
    await clock('in', 'Mon 08:00');
    await admin.patch(`/employees/${employee.id}`, { siteIds: [depot.id] });
    assert.deepEqual((await clock('out', 'Mon 12:00')).flags, ['outside']);

    await admin.patch(`/employees/${employee.id}`, { siteIds: [] });
    await admin.patch(`/sites/${site.id}`, { active: false, name: 'Old office', lat: 3 });
    assert.deepEqual((await clock('in', 'Mon 13:00')).flags, ['outside']);
    const first = (await employee.get('/clock-events')).items.at(-1);
    assert.deepEqual([first.siteName, first.insideGeofence, first.flags], ['Head Office', true, []]);
    assert.deepEqual((await employee.get('/clock-status')).sites, [depot]);
  });

  test('a selfie serves one clock-in, and opens for its owner, their manager, a deputy and admins', async () => {
    const { admin, manager, employee, hire, site, clock, tryClock } = await createWorkplace(server);
    await admin.patch(`/sites/${site.id}`, { selfieRequired: true });
    await assertRefused(tryClock('in', 'Mon 08:00'), 422, { code: 'selfie_required' });
    await assertRefused(tryClock('in', 'Mon 08:00', fixNear(site, 900)), 422, { code: 'selfie_required' });

    const someoneElses = (await manager.upload(await samplePhoto())).fileId;
    await assertRefused(tryClock('in', 'Mon 08:00', { photoFileId: someoneElses }), 422, {
      field: 'photoFileId',
    });
    const { fileId } = await employee.upload(await samplePhoto());
    assert.equal((await clock('in', 'Mon 08:00', { photoFileId: fileId })).photoFileId, fileId);
    await clock('out', 'Mon 17:00');

    for (const viewer of [employee, manager, admin]) await viewer.get(`/files/${fileId}/link`);
    const deputy = await hire({ role: 'approver' });
    await assertRefused(deputy.try.get(`/files/${fileId}/link`), 404);
    await manager.put('/deputy', { deputyId: deputy.id, startDate: MONDAY, endDate: MONDAY });
    await deputy.get(`/files/${fileId}/link`);

    await assertRefused(tryClock('in', 'Tue 08:00', { photoFileId: fileId }), 422, {
      code: 'selfie_required',
    });
    await assertRefused(deputy.try.get(`/files/${fileId}/link`), 404);
  });

  test('a selfie leaves no likeness of the face in the database, and one that is cut off is refused', async () => {
    const { employee } = await createWorkplace(server);
    const photo = await sampleReceipt([300, 500, 200]);
    const likenessesAfter = async (path) => {
      const { fileId } = await employee.upload(photo, 'Photo.jpg', path);
      return (
        await server.db.selectFrom('photoLikenesses').select('fileId').where('fileId', '=', fileId).execute()
      ).length;
    };
    assert.deepEqual([await likenessesAfter('/selfies'), await likenessesAfter('/files')], [0, 1]);
    await assertRefused(
      employee.try.upload(photo.subarray(0, photo.length / 2), 'Selfie.jpg', '/selfies'),
      422,
    );
  });

  test("a leaver's queued clock-in arrives with its selfie, for 31 days", async () => {
    const { admin, employee, sync, setTime } = await createWorkplace(server);
    await admin.patch('/settings', { selfieRequired: true });
    await setTime('Tue 09:00');
    await admin.patch(`/employees/${employee.id}`, { documentsOnly: true, endDate: MONDAY });
    const upload = async () => employee.try.upload(await samplePhoto(), 'Selfie.jpg', '/selfies');
    const { fileId } = (await upload()).body;
    await sync('in', 'Mon 09:00', 'Tue 10:00', { photoFileId: fileId });
    await sync('out', 'Mon 17:00', 'Tue 10:00');
    assert.equal((await admin.get(`/timesheet?employeeId=${employee.id}`)).proposedMinutes, 480);
    await admin.get(`/files/${fileId}/link`);

    await setTime('2027-04-02T09:00:00+08:00');
    await assertRefused(upload(), 403, { code: 'employment_ended' });
  });

  test("a leaver's queued clock-in after midnight counts for the night shift of their last day", async () => {
    await server.setTime(at('Mon 08:00'));
    const workplace = await createWorkplace(server);
    const { admin, employee, sync, tryClock } = workplace;
    await assignSchedule(workplace, Array(7).fill({ start: '22:00', end: '06:00' }));
    await admin.patch(`/employees/${employee.id}`, { endDate: MONDAY });
    await sync('in', 'Tue 00:30', 'Tue 10:00');
    await sync('out', 'Tue 06:00', 'Tue 10:00');
    const { days } = await admin.get(`/timesheet?employeeId=${employee.id}`);
    assert.deepEqual(hoursOf(days[0]), [0, 330]);
    const afterwards = tryClock('in', 'Tue 10:00', { offline: true, deviceTime: at('Tue 06:30') });
    await assertRefused(afterwards, 403, { code: 'employment_ended' });
  });

  test('in and out alternate, even when sent at once', async () => {
    const { employee, tryClock } = await createWorkplace(server);
    await assertRefused(tryClock('out', 'Mon 07:00'), 422, { code: 'not_clocked_in' });
    const race = (type) =>
      Promise.all(Array.from({ length: 8 }, () => employee.try.post('/clock-events', clockEvent(type))));
    const accepted = (answers) => answers.filter(({ status }) => status === 201).length;
    assert.equal(accepted(await race('in')), 1);
    const error = await assertRefused(tryClock('in', 'Mon 23:59'), 422, { code: 'already_clocked_in' });
    assert.equal(error.message, 'Already clocked in');
    assert.equal(accepted(await race('out')), 1);
    assert.equal((await employee.get('/clock-events')).items.length, 2);
  });

  test("the same id answers the stored event, and never another person's", async () => {
    const { admin, employee, manager, clock, tryClock } = await createWorkplace(server);
    const first = await clock('in', 'Mon 08:00');
    const audited = async () =>
      (
        await server.db
          .selectFrom('auditEntries')
          .select('id')
          .where('companyId', '=', admin.companyId)
          .execute()
      ).length;
    const before = await audited();
    const again = await tryClock('in', 'Mon 08:30', { id: first.id, offline: true, accuracyM: 999 });
    assert.equal(again.status, 200);
    assert.deepEqual({ ...again.body, clock: null }, { ...first, clock: null });
    assert.equal(await audited(), before);

    const other = await tryClock('in', 'Mon 08:40', { id: first.id, ...fixNear(HEAD_OFFICE, 70) }, manager);
    assert.deepEqual([other.status, other.body.employeeId, other.body.distanceM], [201, manager.id, 70]);
    assert.equal((await employee.get('/clock-events')).items.length, 1);
  });

  test('the history is newest first, in pages that keep their flags', async () => {
    const { employee, clock } = await createWorkplace(server);
    await clock('in', 'Mon 09:30');
    await clock('in', 'Tue 22:00');
    await clock('out', 'Wed 06:00');
    const flags = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await employee.get(`/clock-events?limit=1&cursor=${encodeURIComponent(cursor)}`);
      flags.push(page.items[0].flags);
      cursor = page.nextCursor;
    }
    assert.deepEqual(flags, [['overnight'], ['late', 'overnight'], ['late', 'missing_clock_out']]);
  });

  test("late is a working day's first clock-in after the start and the grace", async () => {
    const { admin, employee, clock, days } = await createWorkplace(server);
    const flagsAt = async (moment) => {
      const { flags } = await clock('in', moment);
      await clock('out', moment);
      return flags;
    };
    assert.deepEqual(await flagsAt('Mon 09:10'), []);
    assert.deepEqual(await flagsAt('Mon 13:00'), []);
    assert.deepEqual(await flagsAt('Tue 09:10:01'), ['late']);
    await admin.patch('/settings', { workStart: '08:00', graceMinutes: 0 });
    assert.deepEqual(await flagsAt('Wed 08:01'), ['late']);
    await admin.patch(`/employees/${employee.id}`, {
      workStart: '14:00',
      workdays: [4, 6],
      effectiveFrom: '2027-03-04',
    });
    assert.deepEqual(await flagsAt('Thu 14:00'), []);
    assert.deepEqual(await flagsAt('Fri 16:00'), []);
    assert.deepEqual(await flagsAt('Sat 14:01'), ['late']);
    const lateDays = (await days()).map(({ flags }) => flags.includes('late'));
    assert.deepEqual(lateDays, [false, true, true, false, false, true, false]);
  });

  test('leave that morning or a holiday excuses lateness, even when entered afterwards', async () => {
    const { admin, manager, employee, clock, days } = await createWorkplace(server);
    for (const day of ['Mon', 'Tue', 'Wed']) await clock('in', `${day} 13:00`);
    const type = { name: 'Unpaid', allowHalfDay: true, requiresAttachment: false, unlimited: true };
    const { id: leaveTypeId } = await admin.post('/leave/types', type);
    for (const [date, startHalf] of [
      ['2027-03-01', 'am'],
      ['2027-03-02', 'pm'],
    ]) {
      const leave = { leaveTypeId, startDate: date, endDate: date, startHalf };
      await decideItem(manager, (await employee.post('/leave/requests', leave)).id);
    }
    await admin.post('/holidays', { date: '2027-03-03', name: 'Founders Day' });

    const [monday, tuesday, wednesday] = await days();
    assert.deepEqual([monday.flags, monday.leave], [['missing_clock_out'], { am: true, pm: false }]);
    assert.deepEqual(tuesday.flags, ['late', 'missing_clock_out']);
    assert.deepEqual([wednesday.flags, wednesday.holiday], [[], 'Founders Day']);
    const events = (await employee.get('/clock-events')).items;
    assert.deepEqual(
      events.map(({ flags }) => flags.includes('late')),
      [false, true, false],
    );
  });

  test("a forgotten clock-out counts no hours and does not block Tuesday's clock-in", async () => {
    const { clock, tryClock, days, setTime } = await createWorkplace(server);
    await clock('in', 'Mon 09:00');
    await setTime('Mon 23:59:59');
    assert.deepEqual((await days())[0].flags, []);
    await setTime('Tue 00:00');
    assert.deepEqual((await days())[0].flags, ['missing_clock_out']);
    await assertRefused(tryClock('out', 'Tue 01:01'), 422, { code: 'not_clocked_in' });
    await clock('in', 'Tue 09:00');
    await clock('out', 'Tue 17:00');
    const [monday, tuesday] = await days();
    assert.deepEqual([monday.flags, hoursOf(monday)], [['missing_clock_out'], [0, 0]]);
    assert.deepEqual([tuesday.flags, hoursOf(tuesday)], [[], [480, 0]]);
  });

  test('22:00 to 06:00 is 8 hours on the day it began, also over the end of a week', async () => {
    const { employee, clock, days, setTime } = await createWorkplace(server);
    await clock('in', 'Mon 22:00');
    await setTime('Tue 05:00');
    assert.equal((await employee.get('/clock-status')).clock.standing, 'overnight');
    assert.deepEqual((await clock('out', 'Tue 06:00')).flags, ['overnight']);
    await clock('in', 'Sun 22:00');
    await clock('out', 'NextMon 06:00');
    const week = await days('2027-03-07');
    assert.deepEqual(
      week.map(({ minutes }) => minutes),
      [480, 0, 0, 0, 0, 0, 480],
    );
    assert.deepEqual(week[0].flags, ['late', 'overnight']);
    assert.deepEqual((await days('2027-03-08'))[0].pairs, []);
  });

  test('an overnight pair of over 12 hours awaits review, and rejected counts nothing', async () => {
    const { manager, clock, days } = await createWorkplace(server);
    for (const [from, to] of [
      ['Mon 18:00', 'Tue 06:00'],
      ['Wed 18:00', 'Thu 06:01'],
      ['Fri 18:00', 'Sat 10:00'],
    ]) {
      await clock('in', from);
      await clock('out', to);
    }
    const [monday, , wednesday, , friday] = await days();
    assert.deepEqual([monday, wednesday, friday].map(hoursOf), [
      [720, 0],
      [0, 721],
      [0, 960],
    ]);
    await decideItem(manager, wednesday.pairs[0].correction.id);
    await decideItem(manager, friday.pairs[0].correction.id, 'rejected', 'You left at nine');
    const decided = await days();
    assert.deepEqual([...hoursOf(decided[2]), ...hoursOf(decided[4])], [721, 0, 0, 0]);
    assert.equal(decided[4].pairs[0].status, 'rejected');
  });

  test('hours are elapsed time over a clock change, and lateness follows the wall clock', async () => {
    const { employee, clock, days } = await createWorkplace(server, { timezone: 'Europe/London' });
    await clock('in', '2027-03-27T22:00:00Z');
    await clock('out', '2027-03-28T06:00:00+01:00');
    assert.deepEqual((await clock('in', '2027-03-29T09:11:00+01:00')).flags, ['late']);
    await clock('in', '2027-10-30T22:00:00+01:00');
    await clock('out', '2027-10-31T06:00:00Z');
    assert.deepEqual((await clock('in', '2027-11-01T09:10:00Z')).flags, []);

    const spring = (await days('2027-03-27'))[5];
    assert.deepEqual(
      [spring.minutes, spring.pairs[0].inTime, spring.pairs[0].outTime],
      [420, '22:00', '06:00'],
    );
    assert.equal((await days('2027-10-30'))[5].minutes, 540);
    const typed = { date: '2027-10-30', inTime: '23:00', outTime: '05:00', reason: 'Night' };
    assert.equal((await employee.post('/time-corrections', typed)).minutes, 420);
  });
});
