import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, readAll } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

const address = (path, query) => `/leave/away${path}?${new URLSearchParams({ ...MARCH, ...query })}`;
const rowsFor = (person, query) => readAll(person, address('', query));
const namesFor = async (person, query) => (await rowsFor(person, query)).map(({ fullName }) => fullName);
const countsFor = (person, query) => person.get(address('/counts', query));

describeOnEachDatabase('who is away', (server) => {
  async function awayScene() {
    const scene = await leaveScene(server);
    const record = ({ id: employeeId }, ...dates) =>
      scene.admin.post('/leave/records', { ...scene.asking(...dates), employeeId, remark: 'Surgery' });
    return { ...scene, record };
  }

  it('shows a team who is away, never why, and pending leave only to the person, their manager and admins', async () => {
    const { admin, employee, manager, annual, hire, apply, record } = await awayScene();
    const colleague = await hire({ fullName: 'Priya Raman', approverId: manager.id });
    const outsider = await hire({ approverId: admin.id });
    await record(colleague, '2027-03-03', '2027-03-04');
    await apply('2027-03-31', '2027-04-01');

    assert.deepEqual(await namesFor(colleague), ['Eli Novak', 'Mei Tan', 'Priya Raman']);
    for (const [person, query, names, pending] of [
      [employee, {}, ['Eli Novak', 'Priya Raman'], 1],
      [manager, { scope: 'reports' }, ['Eli Novak', 'Priya Raman'], 1],
      [admin, { scope: 'company' }, ['Eli Novak', 'Priya Raman'], 1],
      [admin, { employeeId: colleague.id }, ['Eli Novak', 'Priya Raman'], 1],
      [colleague, {}, ['Priya Raman'], 0],
      [outsider, {}, [], 0],
    ]) {
      assert.deepEqual(await namesFor(person, { ...query, awayOnly: true }), names);
      const [rows, counts] = [await rowsFor(person, query), await countsFor(person, query)];
      assertHas(counts.days[30], { away: 0, pending });
      assert.equal(rows.flatMap(({ dates }) => dates).filter((day) => day.pending).length, pending);
      assert.doesNotMatch(JSON.stringify([rows, counts]), new RegExp(`Surgery|Annual|${annual.id}`));
    }
  });

  it('counts a person once a day, and only on the dates that their leave holds', async () => {
    const { admin, employee, manager, record } = await awayScene();
    await admin.post('/holidays', { date: '2027-03-08', name: 'Founders' });
    await record(employee, '2027-03-05', '2027-03-05', { startHalf: 'am' });
    await record(employee, '2027-03-05', '2027-03-05', { startHalf: 'pm' });
    await record(manager, '2027-03-05', '2027-03-09');
    const scope = 'company';
    const { name, peopleCount, days } = await countsFor(admin, { scope });
    assert.deepEqual([name, peopleCount], ['Acme', 3]);
    assert.deepEqual(
      days.slice(3, 10).map(({ away }) => away),
      [0, 2, 0, 0, 0, 1, 0],
    );
    assertHas(days[7], { dayOff: true, holiday: 'Founders' });
    assert.deepEqual(await namesFor(admin, { scope, awayOn: '2027-03-09' }), ['Mei Tan']);
    assert.deepEqual(await namesFor(admin, { scope, awayOn: '2027-03-06' }), []);
  });

  it('opens a department to its head, and any scope to admins', async () => {
    const { admin, employee, manager, hire, employ, record, apply } = await awayScene();
    const head = await hire();
    const department = await admin.post('/departments', { name: 'Stores', headId: head.id });
    const region = await admin.post('/regions', { name: 'North', timezone: 'Asia/Singapore' });
    await admin.post('/holidays', { date: '2027-03-01', name: 'Northern', regionIds: [region.id] });
    await employ({ departmentId: department.id, regionId: region.id, effectiveFrom: '2027-03-20' });
    await record(employee, '2027-03-25');
    await record(manager, '2027-03-25');
    await apply('2027-03-26');
    const stores = { scope: 'department', groupId: department.id };
    const north = { scope: 'region', groupId: region.id };

    assert.deepEqual(await rowsFor(head, stores), [
      {
        employeeId: employee.id,
        fullName: 'Eli Novak',
        dates: [{ date: '2027-03-25', part: 'full', pending: false }],
      },
    ]);
    assert.deepEqual(await namesFor(head, { ...stores, to: '2027-03-19' }), []);
    const { days, ...covered } = await countsFor(admin, north);
    assert.deepEqual(
      [covered, days[0].holiday, days[24].away],
      [{ name: 'North', peopleCount: 1 }, 'Northern', 1],
    );
    for (const path of ['', '/counts']) {
      for (const query of [stores, north, { scope: 'company' }, { employeeId: head.id }])
        await assertRefused(manager.try.get(address(path, query)), 403);
      await assertRefused(admin.try.get(address(path, { scope: 'region' })), 422, { field: 'groupId' });
      await assertRefused(admin.try.get(address(path, { to: '2027-05-01' })), 422, { field: 'to' });
    }
  });

  it('leaves nobody out of a large team, and gives its approver a count and the nearest few', async () => {
    const { admin, employee, manager, hire, asking, apply, record, shownFor } = await awayScene();
    const peers = [];
    for (let index = 10; index < 70; index += 1) {
      const fields = { fullName: `Peer ${index}`, employeeNumber: `P${index}`, approverId: manager.id };
      peers.push(await admin.post('/employees', { ...fields, joinDate: '2020-01-06' }));
    }
    const report = await hire({ fullName: 'Zed Ito', approverId: employee.id });
    const employeeIds = [...peers, report].map(({ id }) => id);
    await admin.post('/leave/records/batch', { ...asking('2027-03-01'), employeeIds, remark: 'Closed' });
    await record(peers.at(-1), '2027-03-02');

    const first = await employee.get(address('', { awayOnly: true }));
    const second = await employee.get(address('', { awayOnly: true, cursor: first.nextCursor }));
    assert.deepEqual(
      [...first.items, ...second.items].map(({ employeeId }) => employeeId),
      employeeIds,
    );
    const { peopleCount, days } = await countsFor(employee);
    assert.deepEqual([peopleCount, days[0].away], [63, 61]);
    const { url } = await employee.post('/calendar-feeds', { scope: 'team' });
    assert.match(String(await server.anonymous.get(url)), /Peer 69/);

    const { othersAwayCount, othersAway } = await shownFor(await apply('2027-03-01', '2027-03-02'));
    assert.equal(othersAwayCount, 61);
    assert.deepEqual(
      othersAway.map(({ fullName }) => fullName),
      ['Zed Ito', 'Peer 69', 'Peer 10', 'Peer 11', 'Peer 12'],
    );
  });

  it('takes people with no manager for one team, and leaves out those who have left', async () => {
    const { admin, manager, hire } = await awayScene();
    const leaver = await hire({ fullName: 'Olu Ade' });
    assert.deepEqual(await namesFor(leaver), ['Ada Lim', 'Mei Tan', 'Olu Ade']);
    await admin.patch(`/employees/${leaver.id}`, { active: false });
    assert.deepEqual(await namesFor(manager), ['Ada Lim', 'Eli Novak', 'Mei Tan']);
  });
});
