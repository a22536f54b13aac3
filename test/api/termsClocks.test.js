import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createWorkplace, MONDAY } from '../../sample/attendance.js';
import { assertHas } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';
import { NINE_TO_SIX } from '../../sample/terms.js';

describeOnEachDatabase('dated terms and clocks', (server) => {
  async function workplaceIn(timezone) {
    await server.setTime('2027-02-26T01:00:00Z');
    const workplace = await createWorkplace(server);
    const { admin, employee } = workplace;
    const region = await admin.post('/regions', { name: 'Abroad', timezone });
    await admin.patch(`/employees/${employee.id}`, { regionId: region.id });
    return { ...workplace, region };
  }

  it("judges a Jakarta worker on Jakarta's clock", async () => {
    const { clock } = await workplaceIn('Asia/Jakarta');
    assertHas(await clock('in', '2027-03-01T08:55:00+07:00'), { time: '08:55', flags: [] });
    await clock('out', '2027-03-01T17:00:00+07:00');
    assertHas(await clock('in', '2027-03-02T09:11:00+07:00'), { flags: ['late'] });
  });

  it("keeps a London worker's day whole, though Singapore's has ended", async () => {
    const { clock, days, employee, manager } = await workplaceIn('Europe/London');
    await clock('in', '2027-03-01T08:55:00Z');
    await clock('out', '2027-03-01T17:00:00Z');
    assertHas((await days())[0], { minutes: 485, flags: [] });
    assertHas(await employee.get('/time'), { today: MONDAY, utcOffsetMinutes: 0 });
    assertHas(await manager.get('/time'), { today: '2027-03-02', utcOffsetMinutes: 480 });
    assertHas((await manager.get('/attendance/team')).items[0], { date: MONDAY, minutes: 485 });
    const asked = { date: '2027-02-26', inTime: '09:00', outTime: '17:00', reason: 'Forgot' };
    assertHas(await employee.post('/time-corrections', asked), { inAt: '2027-02-26T09:00:00.000Z' });
  });

  for (const timezone of ['America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati']) {
    it(`leaves past shifts alone when the company moves to ${timezone}`, async () => {
      const { admin, clock, days } = await createWorkplace(server);
      await clock('in', 'Mon 07:00');
      await clock('out', 'Mon 19:00');
      await clock('in', 'Tue 07:00');
      const [monday] = await days();
      assertHas(await admin.patch('/settings', { timezone }), { timezone });
      await clock('out', 'Tue 12:00');
      await clock('in', 'Tue 13:00');
      await clock('out', 'Tue 14:00');
      const after = await days();
      assert.deepEqual(after[0], monday);
      assertHas(after[1], { minutes: 360 });
      assertHas(after[1].pairs[0], { inTime: '07:00', outTime: '12:00', flags: [] });
      await admin.patch('/settings', { timezone: 'Asia/Tokyo', effectiveFrom: 'always' });
      assert.deepEqual((await days())[0], monday);
    });
  }

  it('takes lateness from the roster, holiday or not', async () => {
    const { admin, manager, employee, clock, days, setTime } = await createWorkplace(server);
    await setTime('Mon 06:00');
    await admin.post('/holidays', { date: MONDAY, name: 'Founding Day' });
    const entries = [MONDAY, '2027-03-02'].map((date, index) => ({
      employeeId: employee.id,
      date,
      shift: { ...NINE_TO_SIX, start: ['07:00', '13:00'][index] },
    }));
    await manager.put('/roster', { entries });
    await clock('in', 'Mon 08:00');
    await clock('out', 'Mon 16:00');
    await clock('in', 'Tue 12:55');
    assert.deepEqual(
      (await days()).slice(0, 2).map(({ flags }) => flags),
      [['late'], []],
    );
  });
});
