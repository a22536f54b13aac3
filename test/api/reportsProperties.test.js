// Random leave, claims and shifts in two teams. Every report is then checked against its sources, in every role.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../core/common/dates.js';
import { REPORTS } from '../../core/reports/rules/catalogue.js';
import { createWorkplace, MONDAY } from '../../sample/attendance.js';
import { addTemplate, approveLess, item, submitClaim } from '../../sample/claims.js';
import { readAll } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { CATEGORY, recordsOf, reportPath } from '../../sample/reports.js';
import { NINE_TO_SIX, weekOf } from '../../sample/terms.js';
import { describeOnEachDatabase } from '../support/suite.js';

const QUERIES = {
  'leave-taken': { from: '2027-01-01', to: '2027-12-31' },
  'leave-earned': { asOf: '2027-02-28' },
  spend: { from: '2027-01-01', to: '2027-12-31' },
  attendance: { from: MONDAY, to: addDays(MONDAY, 6) },
};
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const listOf = (length, arbitrary) => fc.array(arbitrary, { minLength: length, maxLength: length });
const dateWithin = (days) => fc.nat(days).map((day) => addDays('2027-01-04', day));
// Route 0 goes to the manager and route 1 to the admins.
const decided = {
  who: fc.nat(2),
  route: fc.nat(1),
  outcome: fc.constantFrom('approved', 'approved', 'changed', 'rejected', null),
};
const histories = fc.record({
  leave: listOf(
    14,
    fc.record({
      ...decided,
      startDate: dateWithin(80),
      length: fc.nat(3),
      startHalf: fc.constantFrom(undefined, 'pm'),
    }),
  ),
  claims: listOf(
    8,
    fc.record({
      ...decided,
      items: listOf(
        2,
        fc.record({
          cents: fc.integer({ min: 500, max: 99_999 }),
          date: dateWithin(50),
          category: fc.constantFrom(undefined, ...CATEGORY.options),
          taxAmount: fc.constantFrom(undefined, '0.37', '4.99'),
        }),
      ),
    }),
  ),
  shifts: listOf(
    WEEKDAYS.length * 3,
    fc.option(
      fc.tuple(fc.constantFrom('08:55', '09:20', '10:07'), fc.constantFrom('17:00', '18:00', '19:45')),
      { freq: 4 },
    ),
  ),
});

/** In thousandths, which is exact for days, minutes and money alike. */
const sumOf = (rows, key) => rows.reduce((sum, row) => sum + Math.round(Number(row[key] ?? 0) * 1000), 0);
const sumsOf = (rows, keys) => Object.fromEntries(keys.map((key) => [key, sumOf(rows, key)]));

const balancesOf = async (person, query) => (await person.get(`/leave/balances?${query}`)).items;

/** What each person's own screens say, under the names of a report's figures. */
const SOURCES = {
  'leave-taken': async (person) =>
    (await balancesOf(person, 'year=2027')).map(({ taken }) => ({ days: taken })),
  'leave-earned': async (person) =>
    (await balancesOf(person, 'asOf=2027-02-28')).map((one) => ({ ...one, taken: one.earned - one.accrued })),
  async spend(person) {
    const claims = await readAll(person, '/claims?status=approved');
    const whole = await Promise.all(claims.map(({ id }) => person.get(`/claims/${id}`)));
    return whole.flatMap(({ items }) =>
      items.map(({ payable, taxPaid }) => ({
        itemCount: 1,
        amount: payable,
        tax: taxPaid,
        net: payable - taxPaid,
      })),
    );
  },
  attendance: async (person) =>
    (await person.get(`/timesheet?week=${MONDAY}`)).days.map((day) => ({
      ...day,
      lateDays: day.flags.includes('late'),
      absentDays: day.flags.includes('absent'),
    })),
};

const pathOfRecord = ({ requestId, claimId, employeeId, date }) =>
  (requestId && `/leave/requests/${requestId}`) ||
  (claimId && `/claims/${claimId}`) ||
  (employeeId && `/timesheet?employeeId=${employeeId}&week=${date}`);

describeOnEachDatabase('reports against their sources', (server) => {
  async function createTeams() {
    await server.setTime('2027-03-01T00:00:00Z');
    const place = await createWorkplace(server);
    const { admin, manager, employee, hire } = place;
    const otherManager = await hire({ role: 'approver' });
    const staff = [
      employee,
      await hire({ approverId: manager.id }),
      await hire({ approverId: otherManager.id }),
    ];
    const { id: scheduleId } = await admin.post('/schedules', { name: 'Days', days: weekOf(NINE_TO_SIX) });
    const { id: departmentId } = await admin.post('/departments', { name: 'Stores' });
    for (const { id } of staff)
      await admin.patch(`/employees/${id}`, { joinDate: '2020-01-06', scheduleId, effectiveFrom: 'always' });
    await admin.patch(`/employees/${employee.id}`, { departmentId, effectiveFrom: '2027-02-03' });
    const addType = (fields) =>
      admin.post('/leave/types', { allowHalfDay: true, requiresAttachment: false, ...fields });
    const types = [
      await addType({ name: 'Annual', defaultDays: 100, earning: 'monthly', rounding: 'none' }),
      await addType({ name: 'Sick', defaultDays: 30 }),
    ];
    const templates = [
      await addTemplate(admin, { fields: [CATEGORY], asksTax: true }),
      await addTemplate(admin, { name: 'Medical', fields: [CATEGORY], asksTax: true }),
    ];
    for (const [module, [, { id: section }]] of Object.entries({ leave: types, claim: templates }))
      await admin.put(`/approval-flows/${module}`, { section, steps: [{ approverRule: 'admin' }] });
    const deciderOf = ({ who, route }) => (route ? admin : [manager, manager, otherManager][who]);
    return {
      ...place,
      otherManager,
      finance: await hire({ permissions: ['finance'] }),
      staff,
      types,
      templates,
      deciderOf,
    };
  }

  async function live({ staff, types, templates, deciderOf, clock, setTime }, { leave, claims, shifts }) {
    for (const one of leave) {
      const { who, route, outcome, startDate, length, startHalf } = one;
      const asked = {
        leaveTypeId: types[route].id,
        startDate,
        endDate: addDays(startDate, length),
        startHalf,
      };
      const { status, body } = await staff[who].try.post('/leave/requests', asked);
      if (status !== 201 || !outcome) continue;
      await decideItem(deciderOf(one), body.id, outcome === 'changed' ? 'approved' : outcome, 'Noted');
      if (outcome === 'changed') await staff[who].try.post(`/leave/requests/${body.id}/cancel`);
    }
    for (const one of claims) {
      const items = one.items.map(({ cents, category, ...rest }) =>
        item((cents / 100).toFixed(2), { ...rest, values: { category } }),
      );
      const claim = await submitClaim(staff[one.who], templates[one.route], items);
      if (one.outcome === 'changed') await approveLess(deciderOf(one), claim, ['3.33', '1.00']);
      else if (one.outcome) await decideItem(deciderOf(one), claim.id, one.outcome, 'Noted');
    }
    for (const [index, times] of shifts.entries()) {
      if (!times) continue;
      const [weekday, person] = [WEEKDAYS[Math.floor(index / 3)], staff[index % 3]];
      await clock('in', `${weekday} ${times[0]}`, {}, person);
      await clock('out', `${weekday} ${times[1]}`, {}, person);
    }
    await setTime('NextMon 08:00');
  }

  async function check(name, viewer, covered, stranger) {
    const { figures, groupings } = REPORTS[name];
    const keys = Object.keys(figures);
    const truth = sumsOf((await Promise.all(covered.map(SOURCES[name]))).flat(), keys);
    for (const by of groupings) {
      const query = { ...QUERIES[name], by };
      const { totals, items } = await viewer.get(reportPath(name, query));
      assert.deepEqual([sumsOf([totals], keys), sumsOf(items, keys)], [truth, truth], `${name} by ${by}`);
      for (const row of items) {
        const records = await recordsOf(viewer, name, query, row);
        const sums = name === 'leave-earned' ? { days: row.taken } : row;
        const shared = ['days', 'amount', 'tax', 'lateMinutes', 'absentDays', 'extraMinutes'];
        assert.deepEqual(sumsOf(records, shared), sumsOf([sums], shared));
        for (const path of records.map(pathOfRecord).filter(Boolean)) await viewer.get(path);
      }
    }
    if (!stranger) return truth;
    const aboutStranger = { ...QUERIES[name], by: 'person' };
    assert.deepEqual(
      await readAll(viewer, reportPath(name, { ...aboutStranger, employeeId: stranger.id })),
      [],
    );
    assert.deepEqual(await recordsOf(viewer, name, aboutStranger, { key: stranger.id }), []);
    return truth;
  }

  /** A person as their manager knows them: without the type that goes to the admins, or claims closed to them. */
  const seenBy = (manager) => (person) => ({
    async get(path) {
      if (path.includes('asOf'))
        return { items: (await person.get(path)).items.filter(({ name }) => name !== 'Sick') };
      if (!path.startsWith('/claims/')) return person.get(path);
      const { status, body } = await manager.try.get(path);
      return status === 200 ? body : { items: [] };
    },
  });

  it('equals the balances, claims and timesheets, and shows each role only what it can open', async () => {
    const nonZero = new Set();
    const property = fc.asyncProperty(histories, async (history) => {
      const teams = await createTeams();
      await live(teams, history);
      const { admin, manager, otherManager, finance, staff } = teams;
      const everyone = [admin, manager, otherManager, finance, ...staff];
      await check('spend', finance, everyone);
      for (const name of Object.keys(REPORTS)) {
        const sums = await check(name, admin, everyone);
        Object.keys(sums).forEach((key) => sums[key] && nonZero.add(key));
        await check(name, manager, staff.slice(0, 2).map(seenBy(manager)), staff[2]);
      }
    });
    await fc.assert(property, { seed: 25, numRuns: 3, endOnFailure: true });
    for (const key of ['days', 'taken', 'accrued', 'tax', 'lateMinutes', 'absentDays', 'extraMinutes'])
      assert.ok(nonZero.has(key), key);
  });
});
