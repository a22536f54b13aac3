import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { PASSWORD } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';
import { MORNING, NINE_TO_SIX, weekOf } from '../../sample/terms.js';

const MON_TO_THU = [1, 2, 3, 4];

describeOnEachDatabase('dated terms and leave', (server) => {
  async function termsScene(options) {
    const scene = await leaveScene(server, { type: { defaultDays: 40 }, ...options });
    const { admin, employee } = scene;
    return {
      ...scene,
      edit: (body, query = '') => admin.patch(`/employees/${employee.id}${query}`, body),
      addRegion: (name, timezone = 'Europe/Berlin') => admin.post('/regions', { name, timezone }),
      daysOf: async (...request) => (await scene.apply(...request)).days,
    };
  }

  it('counts leave by the week that held on its dates', async () => {
    const { edit, daysOf, employee } = await termsScene({ now: '2027-07-01T01:00:00Z' });
    await edit({ workdays: MON_TO_THU });
    await server.setTime('2027-07-12T01:00:00Z');
    assert.equal(await daysOf('2027-06-21', '2027-06-25'), 5);
    assert.equal(await daysOf('2027-06-18'), 1);
    assert.equal(await daysOf('2027-06-28', '2027-07-09'), 8);
    assertHas(await employee.get('/me'), { workdays: MON_TO_THU, scheduleId: null });
  });

  it('holds a change that is set ahead from its date, and takes it back', async () => {
    const { edit, daysOf } = await termsScene();
    assertHas(await edit({ workdays: MON_TO_THU, effectiveFrom: '2027-07-01' }), { workdays: null });
    assert.equal(await daysOf('2027-07-05', '2027-07-09'), 4);
    assertHas(await edit({ workdays: null, effectiveFrom: '2027-07-01' }), { terms: [] });
  });

  it('charges half a day for a Saturday morning, also in a type of whole days', async () => {
    const { admin, edit, daysOf, addType, tryToApply } = await termsScene();
    const schedule = await admin.post('/schedules', { name: 'Shop', days: weekOf(NINE_TO_SIX, MORNING) });
    await edit({ scheduleId: schedule.id });
    assert.equal(await daysOf('2027-03-15', '2027-03-22'), 6.5);
    const whole = await addType({ name: 'Study', allowHalfDay: false, defaultDays: 5 });
    assert.equal(await daysOf('2027-04-02', '2027-04-03', { leaveTypeId: whole.id }), 1.5);
    await assertRefused(tryToApply('2027-04-10', '2027-04-10', { startHalf: 'pm' }), 422, {
      code: 'no_working_days',
    });
  });

  it('charges half a day beside an afternoon holiday', async () => {
    const { admin, daysOf } = await termsScene();
    await admin.post('/holidays', { date: '2027-12-24', name: 'Christmas Eve', part: 'pm' });
    assert.equal(await daysOf('2027-12-24'), 0.5);
  });

  it("keeps a region's holiday to that region", async () => {
    const { admin, manager, edit, addRegion, asking, daysOf } = await termsScene();
    const [bavaria, saxony] = [await addRegion('Bavaria'), await addRegion('Saxony-Anhalt')];
    await edit({ regionId: bavaria.id, effectiveFrom: 'always' });
    const epiphany = { date: '2027-01-06', name: 'Epiphany' };
    const { id } = await admin.post('/holidays', { ...epiphany, regionIds: [bavaria.id] });
    assert.equal(await daysOf('2027-01-04', '2027-01-08'), 4);
    await admin.patch(`/employees/${manager.id}`, { joinDate: '2020-01-06' });
    assert.equal((await manager.post('/leave/requests', asking('2027-01-04', '2027-01-08'))).days, 5);
    assertHas(await admin.post('/holidays', { ...epiphany, regionIds: [saxony.id] }), {
      id,
      regionIds: [bavaria.id, saxony.id],
    });
  });

  it('counts leave on a rostered Sunday or holiday, and none on a rostered day off', async () => {
    const { admin, manager, employee, daysOf, tryToApply } = await termsScene();
    await admin.post('/holidays', { date: '2027-03-26', name: 'Good Friday' });
    const roster = (...entries) =>
      manager.put('/roster', { entries: entries.map((entry) => ({ employeeId: employee.id, ...entry })) });
    await roster(
      { date: '2027-03-26', shift: NINE_TO_SIX },
      { date: '2027-03-28', shift: NINE_TO_SIX },
      { date: '2027-04-01', shift: null },
    );
    assert.equal(await daysOf('2027-03-26', '2027-03-28'), 2);
    await assertRefused(tryToApply('2027-04-01'), 422, { code: 'no_working_days' });
    await roster({ date: '2027-04-01', reset: true });
    assert.equal(await daysOf('2027-04-01'), 1);
  });

  it('lets a manager roster their reports, and nobody else', async () => {
    const { admin, manager, employee } = await termsScene();
    const roster = ({ id }) =>
      manager.try.put('/roster', { entries: [{ employeeId: id, date: '2027-02-07', shift: MORNING }] });
    await assertRefused(roster(manager), 403);
    await assertRefused(roster(admin), 404);
    await roster(employee);
    const [sunday] = (await manager.get('/roster')).items.map(({ days }) => days[6]);
    assertHas(sunday, { rostered: true, leaveDays: 0.5, shift: { ...MORNING, breakMinutes: 0 } });
    assert.deepEqual((await employee.get('/shifts')).items[6], sunday);
  });

  it('follows a cycle before and after its first date, over holidays if it works them', async () => {
    const { admin, edit, daysOf } = await termsScene();
    await admin.post('/holidays', { date: '2027-03-02', name: 'Founding Day' });
    const days = [...Array(4).fill(NINE_TO_SIX), ...Array(4).fill(null)];
    await assertRefused(admin.try.post('/schedules', { name: 'Four on', days }), 422, { field: 'days' });
    const cycle = { name: 'Four on', days, startsOn: '2027-03-01', worksHolidays: true };
    await edit({ scheduleId: (await admin.post('/schedules', cycle)).id });
    assert.equal(await daysOf('2027-03-01', '2027-03-09'), 5);
    assert.equal(await daysOf('2027-02-21', '2027-02-26'), 4);
  });

  it('shows what a back-dated change recounts, and recounts only from its date when asked', async () => {
    const { edit, take, read, employee } = await termsScene();
    const [earlier, later] = [await take('2027-01-04', '2027-01-08'), await take('2027-01-11', '2027-01-22')];
    const change = { workdays: MON_TO_THU, effectiveFrom: '2027-01-18' };
    const { recounts } = await edit(change, '?dryRun=true');
    assert.deepEqual(
      recounts.map(({ id, days, newDays }) => [id, days, newDays]),
      [[later.id, 10, 9]],
    );
    assert.deepEqual((await employee.get('/me')).terms, []);
    await edit({ ...change, recount: true });
    assert.deepEqual([(await read(earlier)).days, (await read(later)).days], [5, 9]);
  });

  it("dates a change of a schedule or of the company's week, once there is any leave", async () => {
    const { admin, edit, take, read, daysOf } = await termsScene();
    await admin.patch('/settings', { workdays: [1, 2, 3, 4, 5, 6] });
    const taken = await take('2027-01-04', '2027-01-09');
    const coming = await take('2027-03-01', '2027-03-06');
    assert.equal(taken.days, 6);
    const { recounts } = await admin.patch('/settings?dryRun=true', { workdays: MON_TO_THU });
    assertHas(recounts[0], { id: coming.id, newDays: 4 });
    await admin.patch('/settings', { workdays: MON_TO_THU, recount: true });
    assert.deepEqual([(await read(taken)).days, (await read(coming)).days], [6, 4]);
    assert.equal(await daysOf('2027-01-16'), 1);

    const { id } = await admin.post('/schedules', { name: 'Shop', days: weekOf(NINE_TO_SIX, MORNING) });
    await edit({ scheduleId: id, effectiveFrom: '2027-01-18' });
    await admin.patch(`/schedules/${id}`, { days: weekOf(NINE_TO_SIX), recount: true });
    assert.equal((await read(coming)).days, 5);
    assert.equal(await daysOf('2027-01-23'), 0.5);
  });

  it('starts a rehire afresh, and leaves the old year as it was', async () => {
    const type = { defaultDays: 20, carryCapDays: 10 };
    const scene = await termsScene({ type, now: '2026-03-31T01:00:00Z' });
    const { admin, employee, edit, take, annual } = scene;
    const rehire = (joinDate) => admin.try.post(`/employees/${employee.id}/rehire`, { joinDate });
    const balanceIn = async (year) =>
      (await admin.get(`/leave/balances?year=${year}&employeeId=${employee.id}`)).items[0];
    await take('2026-03-02', '2026-03-03');
    await assertRefused(rehire('2027-07-01'), 409);
    await edit({ active: false });
    await server.setTime('2027-07-01T01:00:00Z');
    const before = await balanceIn(2026);
    await assertRefused(rehire('2026-03-31'), 422, { field: 'joinDate' });
    assertHas((await rehire('2027-07-01')).body, {
      active: true,
      endDate: null,
      earlierSpells: [{ joinDate: '2020-01-06', endDate: '2026-03-31' }],
    });
    assertHas(await balanceIn(2027), { entitled: 10, carried: 0, available: 10 });
    assert.deepEqual(await balanceIn(2026), before);
    const inGap = { leaveTypeId: annual.id, startDate: '2027-02-01', endDate: '2027-02-01' };
    await assertRefused(
      admin.try.post('/leave/records', { ...inGap, employeeId: employee.id, remark: 'Late' }),
      422,
      { field: 'startDate' },
    );
    await assertRefused(admin.try.patch(`/employees/${employee.id}`, { joinDate: '2026-03-01' }), 422, {
      field: 'joinDate',
    });
  });

  it('sets many people at once, and lists them by what holds today', async () => {
    const { admin, manager, employee, hire, addRegion } = await termsScene();
    const other = await hire();
    const region = await addRegion('Bavaria');
    const sales = await admin.post('/departments', { name: 'Sales', headId: other.id });
    assertHas(await other.get('/me'), { role: 'approver' });
    const listed = async (filter) =>
      (await admin.get(`/employees?order=name&${filter}`)).items.map(({ id }) => id);
    const employeeIds = [employee.id, other.id];
    await admin.post('/employees/terms', { employeeIds, departmentId: sales.id, approverId: manager.id });
    await admin.post('/employees/terms', { employeeIds, regionId: region.id, effectiveFrom: '2027-03-01' });
    assert.deepEqual(await listed(`departmentId=${sales.id}&approverId=${manager.id}`), employeeIds);
    assert.deepEqual(await listed(`regionId=${region.id}`), []);
    await server.setTime('2027-03-01T12:00:00Z');
    assert.deepEqual(await listed(`regionId=${region.id}&search=eli`), [employee.id]);

    const loop = { employeeIds: [other.id, manager.id], approverId: employee.id, departmentId: null };
    await assertRefused(admin.try.post('/employees/terms', loop), 422, { field: 'approverId' });
    assert.deepEqual(await listed(`departmentId=${sales.id}`), employeeIds);
  });

  it('refuses a name that is taken, and a group that is retired', async () => {
    const { admin, employee, addRegion } = await termsScene();
    const records = {
      '/leave/types': {},
      '/claims/templates': { fields: [], receiptRequired: false },
      '/sites': { lat: 1, lng: 1, radiusM: 50 },
      '/schedules': { days: weekOf(NINE_TO_SIX) },
      '/regions': { timezone: 'Europe/Rome' },
      '/departments': {},
    };
    for (const [path, fields] of Object.entries(records)) {
      await admin.post(path, { name: 'Night duty', ...fields });
      await assertRefused(admin.try.post(path, { name: 'night  DUTY', ...fields }), 422, { field: 'name' });
      const { id } = await admin.post(path, { name: 'Day duty', ...fields });
      const change = admin.try[path === '/claims/templates' ? 'put' : 'patch'];
      await assertRefused(change(`${path}/${id}`, { ...fields, name: 'Night duty' }), 422, { field: 'name' });
      assert.equal((await change(`${path}/${id}`, { ...fields, name: 'Day Duty' })).status, 200);
    }
    const { id } = await addRegion('Bavaria');
    await admin.patch(`/regions/${id}`, { active: false });
    await assertRefused(admin.try.patch(`/employees/${employee.id}`, { regionId: id }), 422, {
      field: 'regionId',
    });
  });

  it('signs someone with no email in by their number, and locks every spelling of it', async () => {
    const { admin, code: companyCode } = await termsScene();
    await assertRefused(admin.try.post('/employees', { fullName: 'Budi' }), 422, { field: 'email' });
    await admin.post('/employees', { fullName: 'Sari', employeeNumber: 'W8' });
    const budi = await admin.post('/employees', { fullName: 'Budi', employeeNumber: 'W7' });
    await assertRefused(admin.try.patch(`/employees/${budi.id}`, { employeeNumber: null }), 422, {
      field: 'employeeNumber',
    });
    const account = { companyCode, employeeNumber: 'w7', password: PASSWORD };
    const signIn = (body) => server.anonymous.try.post('/auth/sign-in', body);
    await server.anonymous.post('/auth/activate', { ...account, code: budi.inviteCode });
    const { body } = await signIn({ companyCode, email: 'W7', password: PASSWORD });
    assertHas(body.employee, { id: budi.id, email: null });
    for (const employeeNumber of ['w7', 'W7', 'Ｗ7', 'w７', 'ｗ７'])
      await assertRefused(signIn({ ...account, employeeNumber, password: 'wrong' }), 401);
    await assertRefused(signIn(account), 423);
  });

  it('issues slips only to those with no email, when asked to', async () => {
    const { admin, code: companyCode } = await termsScene();
    await admin.post('/employees', { fullName: 'Sari', email: 'sari@example.com' });
    await admin.post('/employees', { fullName: 'Budi', employeeNumber: 'W/7' });
    assertHas(await admin.get('/employees/invites?withoutEmail=true'), { notActivated: 1 });
    const { items } = await admin.post('/employees/invites/slips', {
      withoutEmail: true,
      replaceOpenCodes: true,
    });
    assert.deepEqual(
      items.map(({ fullName }) => fullName),
      ['Budi'],
    );
    const inLink = Object.fromEntries(new URL(items[0].link, server.url).searchParams);
    assertHas(inLink, { companyCode, email: 'W/7' });
    await server.anonymous.post('/auth/activate', { ...inLink, password: PASSWORD });
  });

  it('says whom retiring a site leaves with none', async () => {
    const { admin, manager, employee, edit } = await termsScene();
    const addSite = (name) => admin.post('/sites', { name, lat: 1, lng: 1, radiusM: 50 });
    const [depot, office] = [await addSite('Depot'), await addSite('Office')];
    await edit({ siteIds: [depot.id] });
    await admin.patch(`/employees/${manager.id}`, { siteIds: [depot.id, office.id] });
    assert.deepEqual(await admin.patch(`/sites/${depot.id}?dryRun=true`, { active: false }), {
      leftWithoutSite: [{ id: employee.id, fullName: employee.fullName }],
    });
    assertHas(await admin.get(`/sites/${depot.id}`), { active: true });
  });

  it('says which holidays its data lacks, and names countries as people do', async () => {
    const { admin } = await termsScene();
    const suggest = (country) => admin.get(`/holidays/suggestions?country=${country}&year=2027`);
    assert.deepEqual((await suggest('SG')).missing, ['Vesak Day']);
    assert.ok((await suggest('IN')).missing.includes('Diwali'));
    assert.deepEqual((await suggest('GB')).missing, ['Summer bank holiday']);
    for (const nation of ['ENG', 'NIR', 'SCT', 'WLS'])
      assert.deepEqual((await suggest(`GB&region=${nation}`)).missing, []);
    const ireland = await suggest('IE');
    assert.deepEqual(ireland.missing, []);
    assert.ok(ireland.items.find(({ date }) => date === '2027-03-17').suggested);
    const countries = (await admin.get('/holidays/places')).items.map(({ name }) => name);
    assert.ok(['Morocco', 'Italy'].every((name) => countries.includes(name)));
  });
});
