// Changes closed dates in every way that the product allows, and compares the periods with timesheets and requests.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, datesWithin } from '../../core/common/dates.js';
import { adjustmentOf, TIME_FIGURES } from '../../core/periods/rules/figures.js';
import { clockEvent, createWorkplace, MONDAY } from '../../sample/attendance.js';
import { NINE_TO_SIX, weekOf } from '../../sample/terms.js';
import { describeOnEachDatabase } from '../support/suite.js';

const PERIOD_DAYS = 14;
const SHIFTS = [
  NINE_TO_SIX,
  { start: '10:00', end: '16:00' },
  { start: '22:00', end: '06:00', breakMinutes: 30 },
];

const sum = (list, figureOf) => list.reduce((total, item) => total + figureOf(item), 0);
const instantOn = (date, hour) =>
  new Date(Date.parse(`${date}T00:00+08:00`) + hour * 3_600_000).toISOString();
const timesOn = (date, pick) => ({
  inAt: instantOn(date, 8 + (pick % 3)),
  outAt: instantOn(date, 15 + (pick % 5)),
});

async function withOneOf(person, path, pick, act, isWanted = () => true) {
  const items = (await person.get(path)).items.filter(isWanted);
  return items.length > 0 ? act(items[pick % items.length]) : { status: 404 };
}

const isApproved = ({ status }) => status === 'approved';
const leaveOn = ({ types }, date, pick) => ({
  leaveTypeId: types[pick % 2].id,
  startDate: date,
  endDate: addDays(date, pick % 5),
});

/** Each takes the scene, a date in the past and a number to choose by. Any of them may be refused. */
const CHANGES = {
  askForHours: ({ employee }, date, pick) =>
    employee.try.post('/time-corrections', { ...timesOn(date, pick), reason: 'Forgot' }),
  enterHours: ({ manager, employee }, date, pick) =>
    manager.try.post('/time-corrections', {
      ...timesOn(date, pick),
      employeeId: employee.id,
      reason: 'Seen',
    }),
  mendShift: ({ employee }, _, pick) =>
    withOneOf(employee, '/clock-events', pick, ({ id, inEventId, date }) =>
      employee.try.post('/time-corrections', {
        inEventId: inEventId ?? id,
        reason: 'Wrong',
        ...(pick % 4 ? timesOn(date, pick) : { void: true }),
      }),
    ),
  withdrawHours: ({ employee }, _, pick) =>
    withOneOf(
      employee,
      '/time-corrections',
      pick,
      ({ id }) => employee.try.post(`/time-corrections/${id}/withdraw`),
      ({ status }) => status === 'pending',
    ),
  async syncPunches({ employee }, date, pick) {
    const punch = (type, deviceTime) =>
      employee.try.post('/clock-events', clockEvent(type, { offline: true, deviceTime }));
    const first = await punch('in', timesOn(date, pick).inAt);
    return pick % 2 ? first : punch('out', timesOn(date, pick).outAt);
  },
  askForLeave: (scene, date, pick) => scene.employee.try.post('/leave/requests', leaveOn(scene, date, pick)),
  recordLeave: (scene, date, pick) =>
    scene.admin.try.post('/leave/records', {
      ...leaveOn(scene, date, pick),
      employeeId: scene.employee.id,
      remark: 'Rang in',
    }),
  // Only the newest can still lie ahead.
  cancelLeave: ({ employee }) =>
    withOneOf(
      employee,
      '/leave/requests',
      0,
      ({ id }) => employee.try.post(`/leave/requests/${id}/cancel`),
      isApproved,
    ),
  revokeLeave: ({ admin, employee }, _, pick) =>
    withOneOf(
      employee,
      '/leave/requests',
      pick,
      ({ id }) => admin.try.post(`/leave/requests/${id}/revoke`, { remark: 'Worked' }),
      isApproved,
    ),
  shortenLeave: ({ admin, employee }, _, pick) =>
    withOneOf(
      employee,
      '/leave/requests',
      pick,
      ({ id, startDate }) =>
        admin.try.post(`/leave/requests/${id}/shorten`, {
          startDate,
          endDate: startDate,
          remark: 'Came back',
        }),
      isApproved,
    ),
  addHoliday: ({ admin }, date) => admin.try.post('/holidays', { date, name: 'Polling day' }),
  moveHoliday: ({ admin }, date, pick) =>
    withOneOf(admin, '/holidays', pick, ({ id }) => admin.try.patch(`/holidays/${id}`, { date })),
  removeHoliday: ({ admin }, _, pick) =>
    withOneOf(admin, '/holidays', pick, ({ id }) => admin.try.delete(`/holidays/${id}`)),
  setRoster: ({ admin, employee }, date, pick) =>
    admin.try.put('/roster', {
      entries: [{ employeeId: employee.id, date, shift: SHIFTS[pick % 4] ?? null }],
    }),
  changeSchedule: ({ admin, schedule }, effectiveFrom, pick) =>
    admin.try.patch(`/schedules/${schedule.id}`, { days: weekOf(SHIFTS[pick % 3]), effectiveFrom }),
  changeTerms: ({ admin, employee, schedule }, effectiveFrom, pick) =>
    admin.try.patch(`/employees/${employee.id}`, {
      scheduleId: pick % 2 ? schedule.id : null,
      effectiveFrom,
    }),
  changeWeek: ({ admin }, effectiveFrom, pick) =>
    admin.try.patch('/settings', { workdays: [1 + (pick % 7)], effectiveFrom }),
  hireLate: ({ admin, schedule }, joinDate, pick) =>
    admin.try.post('/employees', {
      fullName: 'New Hand',
      employeeNumber: `N${pick}`,
      role: 'employee',
      joinDate,
      scheduleId: schedule.id,
    }),
  moveJoinDate: ({ admin, other }, joinDate) => admin.try.patch(`/employees/${other.id}`, { joinDate }),
  moveEndDate: ({ admin, other }, endDate) => admin.try.patch(`/employees/${other.id}`, { endDate }),
};

const round = fc.record({
  changes: fc.array(fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat(999), fc.nat(999)), {
    minLength: 3,
    maxLength: 7,
  }),
  closedOnDay: fc.constantFrom(10, 13, 14, 14),
  decisions: fc.array(fc.constantFrom('approved', 'approved', 'rejected', null), {
    minLength: 3,
    maxLength: 3,
  }),
});

// One change can cover for another that failed to announce itself, so each is also made alone, on closed dates.
const EACH_ALONE = [null, ...Object.keys(CHANGES)].map((name, index) => ({
  changes: name ? [[name, (index - 1) * PERIOD_DAYS + 2, 2]] : [],
  closedOnDay: PERIOD_DAYS,
  decisions: ['approved'],
}));

describeOnEachDatabase('periods against the present truth', (server) => {
  const succeeded = new Set();

  async function createScene() {
    await server.setTime(instantOn(MONDAY, 0));
    const workplace = await createWorkplace(server);
    const { admin, employee } = workplace;
    const schedule = await admin.post('/schedules', { name: 'Shifts', days: weekOf(NINE_TO_SIX) });
    await admin.patch(`/employees/${employee.id}`, { scheduleId: schedule.id, effectiveFrom: 'always' });
    const other = await admin.post('/employees', {
      fullName: 'Omar',
      employeeNumber: '7',
      role: 'employee',
      scheduleId: schedule.id,
    });
    const addType = (fields) =>
      admin.post('/leave/types', {
        allowHalfDay: true,
        requiresAttachment: false,
        unlimited: true,
        ...fields,
      });
    const types = [await addType({ name: 'Unpaid' }), await addType({ name: 'Sick', displacesLeave: true })];
    return { ...workplace, schedule, other, types };
  }

  async function decideWaiting({ manager }, decisions) {
    for (const [index, { id }] of (await manager.get('/approvals')).items.entries()) {
      const decision = decisions[index % decisions.length];
      if (decision) await manager.try.post(`/approvals/${id}/decision`, { decision, remark: 'Checked' });
    }
  }

  async function assertSumsToTruth({ admin, employee, types }, periods) {
    const rowsOf = ({ id }) =>
      periods.flatMap(({ rows }) => rows).filter(({ employeeId }) => employeeId === id);
    const weeks = periods.flatMap(({ from }) => [from, addDays(from, 7)]);
    for (const person of (await admin.get('/employees')).items) {
      const sheets = await Promise.all(
        weeks.map((week) => admin.get(`/timesheet?week=${week}&employeeId=${person.id}`)),
      );
      const days = sheets
        .flatMap((sheet) => sheet.days)
        .map((day) => ({ ...day, absentDays: day.flags.includes('absent') }));
      // A closed day with a waiting correction has no true hours yet. The last round leaves none.
      const waits = ({ date, pairs }) =>
        date < periods.at(-1).from && pairs.some(({ status }) => status === 'awaiting_review');
      for (const name of days.some(waits) ? [] : TIME_FIGURES) {
        assert.equal(
          sum(rowsOf(person), (row) => row[name] + row[adjustmentOf(name)]),
          sum(days, (day) => day[name]),
          `${name} of ${person.fullName}`,
        );
      }
    }
    const taken = (await employee.get('/leave/requests?limit=200')).items.filter(({ status }) =>
      ['approved', 'cancel_pending'].includes(status),
    );
    const requests = await Promise.all(taken.map(({ id }) => employee.get(`/leave/requests/${id}`)));
    for (const type of types) {
      const ofType = (list) => list.filter(({ leaveTypeId }) => leaveTypeId === type.id);
      assert.equal(
        sum(
          ofType(rowsOf(employee).flatMap(({ leave }) => leave)),
          ({ days, adjustmentDays }) => days + adjustmentDays,
        ),
        sum(ofType(requests), ({ dates }) => datesWithin(dates, MONDAY, periods.at(-1).to).length),
        type.name,
      );
    }
  }

  async function play(rounds) {
    const scene = await createScene();
    const { admin, employee, manager } = scene;
    const [periods, files] = [[], []];
    const lastRound = { changes: [], closedOnDay: 14, decisions: ['approved'] };
    for (const [index, { changes, closedOnDay, decisions }] of [...rounds, lastRound].entries()) {
      const from = addDays(MONDAY, index * PERIOD_DAYS);
      for (const [day, person] of [
        [1, employee],
        [3, manager],
        [8, employee],
      ]) {
        await scene.tryClock('in', instantOn(addDays(from, day), 8.5 + (index % 2)), {}, person);
        await scene.tryClock('out', instantOn(addDays(from, day), 19), {}, person);
      }
      await CHANGES.recordLeave(scene, addDays(from, 11), 4);
      // This shift runs through the close.
      await scene.tryClock('in', instantOn(addDays(from, closedOnDay), 9));
      for (const [name, day, pick] of changes) {
        const { status } = await CHANGES[name](
          scene,
          addDays(MONDAY, day % (index * PERIOD_DAYS + closedOnDay)),
          pick,
        );
        assert.ok(status < 500, name);
        if (status < 300) succeeded.add(name);
      }
      await decideWaiting(scene, decisions);
      if (index === rounds.length) await decideWaiting(scene, ['rejected']);

      const close = () => admin.post('/periods', { from, to: addDays(from, PERIOD_DAYS - 1) });
      if (changes.length === 4)
        await admin.post(`/periods/${(await close()).id}/reopen`, { reason: 'Too soon' });
      periods.push(await close());
      files.push(await admin.get(`/periods/${periods.at(-1).id}/export?by=day`));
      await assertSumsToTruth(scene, periods);
      await scene.tryClock('out', instantOn(addDays(from, closedOnDay), 17));
    }
    for (const [index, period] of periods.entries()) {
      assert.deepEqual(await admin.get(`/periods/${period.id}`), period);
      assert.deepEqual(await admin.get(`/periods/${period.id}/export?by=day`), files[index]);
    }
  }

  test('the periods always sum to the timesheets and the approved leave, and a closed one never changes', async () => {
    await fc.assert(fc.asyncProperty(fc.array(round, { minLength: 4, maxLength: 5 }), play), {
      seed: 25,
      numRuns: 9,
      examples: [[EACH_ALONE]],
      unbiased: true,
      endOnFailure: true,
    });
    assert.deepEqual(
      Object.keys(CHANGES).filter((name) => !succeeded.has(name)),
      [],
    );
  });
});
