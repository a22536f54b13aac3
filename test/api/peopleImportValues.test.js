import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HEAD_OFFICE } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { csv, importStaff, previewStaff, tryImport } from '../../sample/people.js';
import { addRelative, askToChange } from '../../sample/profile.js';
import { NINE_TO_SIX, weekOf } from '../../sample/terms.js';
import { describeOnEachDatabase } from '../support/suite.js';

const actionsOf = ({ rows }) => rows.map(({ action }) => action);
const firstError = async (admin, ...lines) =>
  (await previewStaff(admin, csv(...lines))).rows[0].errors.join(' ');

describeOnEachDatabase('what a staff import stores', (server) => {
  it('adds a past leaver as a leaver, skips one with no date, and is held up by neither', async () => {
    const { admin } = await server.createCompany();
    const header = 'Staff no,Name,DateofTermination,Status,Manager';
    const file = csv(header, '1,Bo Li,2016/06/16,Terminated,Long Gone', '2,Cy Eze,,Left', '3,Di Roy,,Active');
    const answer = await importStaff(admin, file);
    assert.deepEqual(actionsOf(answer), ['create', 'unchanged', 'create']);
    assertHas(await admin.get(`/employees/${answer.rows[0].employee.id}`), {
      active: false,
      endDate: '2016-06-16',
    });
    assert.deepEqual((await admin.get('/employees?search=cy')).items, []);
    assert.equal((await admin.get('/employees/invites')).notActivated, 1);

    await admin.patch(`/employees/${answer.rows[2].employee.id}`, { active: false });
    assert.deepEqual(actionsOf(await importStaff(admin, file)), ['unchanged', 'unchanged', 'unchanged']);
    assert.match(await firstError(admin, header, '4,Ed Fox,2016/06/16,Active'), /status says/);
  });

  it('ends someone’s employment by the rules of their own page', async () => {
    const { admin, employee, take } = await leaveScene(server);
    await take('2027-03-01');
    const later = await take('2027-06-01');
    await server.setTime('2027-04-06T09:00:00Z');
    const header = 'Email,End date,Status';
    assert.match(await firstError(admin, header, `${employee.email},,Left`), /Give their last day/);
    assert.match(
      await firstError(admin, header, `${employee.email},2027-02-26`),
      /took leave after this day/,
    );
    assert.match(await firstError(admin, header, `${admin.email},2027-12-31`), /their own end date/);
    await importStaff(admin, csv(header, `${employee.email},2027-03-31`));
    assertHas(await admin.get(`/employees/${employee.id}`), { active: false, documentsOnly: true });
    assert.equal((await admin.get(`/leave/requests/${later.id}`)).status, 'cancelled');
  });

  for (const number of ['E1', '']) {
    it(`keeps an approved change of email from last month’s sheet, ${number ? 'with' : 'without'} numbers`, async () => {
      const { admin, employee } = await leaveScene(server);
      const file = csv(
        'Staff no,Name,Email,Manager',
        `${number},Eli Novak,${employee.email}`,
        `,Bo,bo@example.com,${employee.email}`,
      );
      await importStaff(admin, file);
      await decideItem(
        admin,
        (await askToChange(employee, { email: 'roth@example.com', fullName: 'Eli Roth' })).id,
      );
      for (const answer of [await importStaff(admin, file), await importStaff(admin, file)]) {
        assert.deepEqual(actionsOf(answer), ['unchanged', 'unchanged']);
        assert.deepEqual(answer.rows[0].kept.at(-1), {
          column: 'Email',
          value: 'roth@example.com',
          inFile: employee.email,
        });
      }
      assert.deepEqual(
        actionsOf(await previewStaff(admin, csv('Name,Email', `New Hire,${employee.email}`))),
        ['create'],
      );
      await importStaff(admin, file, { overwrite: true });
      assertHas(await admin.get(`/employees/${employee.id}`), {
        email: employee.email,
        fullName: 'Eli Novak',
      });
    });
  }

  it('keeps a change through a file that lacks its column, and follows the file again once they agree', async () => {
    const { admin, manager } = await leaveScene(server);
    const send = async (cells) =>
      (await importStaff(admin, csv('Staff no,Name,Phone,Manager', `1,Bo,${cells}`))).rows[0].employee;
    const { id } = await send(`11,${admin.email}`);
    await admin.patch(`/employees/${id}`, { phone: '22', approverId: manager.id });
    await send('');
    assertHas(await send(`11,${admin.email}`), { phone: '22', approverId: manager.id });
    await send('22');
    assertHas(await send('33'), { phone: '33' });
  });

  it('sets terms by name, offers new departments, and dates a known person’s change', async () => {
    const { admin, employee, take } = await leaveScene(server);
    await take('2027-03-01');
    const region = await admin.post('/regions', { name: 'North', timezone: 'Europe/London' });
    const schedule = await admin.post('/schedules', { name: 'Office', days: weekOf(NINE_TO_SIX) });
    const header = 'Email,Name,Department,Region,Schedule,Working days,Start time';
    const file = csv(
      header,
      'bo@example.com,Bo,Stores,north,Office',
      'cy@example.com,Cy,STORES,,,"Sat to Mon, Thurs",1:30 PM',
      `${employee.email},,Stores`,
    );
    const offered = await previewStaff(admin, file);
    assert.deepEqual([offered.newDepartments, actionsOf(offered)], [['Stores'], ['error', 'error', 'error']]);

    const { rows } = await importStaff(admin, file, { createDepartments: true, effectiveFrom: '2027-07-01' });
    const [{ id: departmentId }] = (await admin.get('/departments')).items;
    const [bo, cy, eli] = await Promise.all(rows.map((row) => admin.get(`/employees/${row.employee.id}`)));
    assertHas(bo, { departmentId, regionId: region.id, scheduleId: schedule.id });
    assertHas(cy, { departmentId, workdays: [1, 4, 6, 7], workStart: '13:30' });
    assert.deepEqual(eli.terms, [{ from: '2027-07-01', departmentId }]);
    for (const [cells, reason] of [
      ['South', /^Region: None is named/],
      [',Office,Mon', /^Working days: A schedule has its own/],
      [',,,25:00', /^Start time:/],
    ])
      assert.match(await firstError(admin, header, `di@example.com,Di,,${cells}`), reason);
  });

  it('changes the emergency contact that a row names, and refuses half of a new one', async () => {
    const { admin, employee } = await leaveScene(server);
    const ana = await addRelative(employee, admin);
    const ivo = await addRelative(employee, admin, { name: 'Ivo', relationship: 'Son', phone: '1' });
    const header = 'Email,Emergency contact name,Emergency phone';
    await importStaff(admin, csv(header, `${employee.email},Ivo,2`));
    assert.deepEqual((await employee.get('/me')).emergencyContacts, [ana, { ...ivo, phone: '2' }]);
    assert.match(await firstError(admin, header, `${employee.email},Uma`), /needs a name and a phone/);
  });

  it('reads a leave column as this year’s days, the yearly figure, or the days left on a date', async () => {
    const { admin } = await leaveScene(server);
    const file = csv('Staff no,Name,Annual balance,Annual (days per year)', '1,Bo,6.5,20');
    assert.match((await assertRefused(tryImport(admin, file), 422)).message, /Choose the date/);
    const query = { daysLeftOn: '2027-01-04' };
    const [bo] = (await importStaff(admin, file, query)).rows;
    const [cy] = (await importStaff(admin, csv('Staff no,Name,Annual', '2,Cy,20'))).rows;
    const available = async ({ employee }, year) =>
      (await admin.get(`/leave/balances?employeeId=${employee.id}&year=${year}`)).items[0];
    assertHas(await available(bo, 2027), { entitled: 20, available: 6.5 });
    assertHas(await available(bo, 2028), { entitled: 20 });
    assertHas(await available(cy, 2027), { entitled: 20 });
    assertHas(await available(cy, 2028), { entitled: 10 });
    assert.deepEqual(actionsOf(await importStaff(admin, file, query)), ['unchanged']);
  });

  it('takes an overdrawn balance, also with a later join date, and still asks for the others’', async () => {
    const { admin, employee, balance } = await leaveScene(server);
    const file = csv('Email,Join date,Annual balance', `${employee.email},2027-01-11,-1.5`);
    await importStaff(admin, file, { daysLeftOn: '2027-02-01', overwrite: true });
    assert.equal((await balance()).available, -1.5);
    assert.equal((await admin.get('/home')).setup.leaveOpenings, false);
  });

  it('gives nobody a balance of a type that is not offered to them', async () => {
    const { admin, annual } = await leaveScene(server);
    const { id } = await admin.post('/regions', { name: 'Singapore', timezone: 'Asia/Singapore' });
    await admin.post('/regions', { name: 'Jakarta', timezone: 'Asia/Jakarta' });
    await admin.patch(`/leave/types/${annual.id}`, { offeredTo: { regionIds: [id] } });
    const withDays = (days) =>
      csv('Staff no,Name,Region,Annual balance', '1,Bo,Singapore,6', `2,Dewi,Jakarta,${days}`);
    const query = { daysLeftOn: '2027-01-04' };
    const [bo, dewi] = (await previewStaff(admin, withDays(4), query)).rows;
    assert.deepEqual(bo.errors, []);
    assert.match(dewi.errors[0], /^Annual: This type is not offered to them/);

    const daysLeftOf = async ({ employee }) =>
      (await admin.get(`/leave/balances?employeeId=${employee.id}`)).items.map(({ available }) => available);
    const { rows } = await importStaff(admin, withDays(0), query);
    assert.deepEqual(await Promise.all(rows.map(daysLeftOf)), [[6], []]);
  });

  it('reads a Singapore sheet’s headers, and its ways to say that there is no email', async () => {
    const { admin } = await server.createCompany();
    const header = 'Emp No.,Name (as per NRIC),Email,HP No.';
    await importStaff(admin, csv(header, '3,Siti,siti@example.com,93'));
    const { rows } = await importStaff(admin, csv(header, '1,Na,NIL,91', '2,Nil,N.A.,92', '3,Siti,nil,93'));
    const records = await Promise.all(rows.map(({ employee }) => admin.get(`/employees/${employee.id}`)));
    assert.deepEqual(
      records.map(({ fullName, email, phone }) => [fullName, email, phone]),
      [
        ['Na', null, '91'],
        ['Nil', null, '92'],
        ['Siti', 'siti@example.com', '93'],
      ],
    );
  });

  it('keeps leave figures that were changed since the last import', async () => {
    const { admin, annual } = await leaveScene(server);
    const file = csv('Staff no,Name,Annual', '1,Bo,12');
    const yearly = { mapping: JSON.stringify({ Annual: `yearly:${annual.id}` }) };
    for (const [query, continuing] of [
      [{}, false],
      [yearly, true],
    ]) {
      const [{ employee }] = (await importStaff(admin, file, query)).rows;
      await admin.put('/leave/entitlements', {
        employeeId: employee.id,
        leaveTypeId: annual.id,
        year: 2027,
        entitledDays: 15,
        continuing,
      });
      const entitled = async () =>
        (await admin.get(`/leave/balances?employeeId=${employee.id}`)).items[0].entitled;
      assertHas((await importStaff(admin, file, query)).rows[0].kept[0], { value: 15, inFile: 12 });
      assert.equal(await entitled(), 15);
      await importStaff(admin, file, { ...query, overwrite: true });
      assert.equal(await entitled(), 12);
    }
  });

  it('exports the staff so that importing the file changes nothing, and so that another company can take it', async () => {
    const [{ admin, hire }, other] = [await leaveScene(server), await leaveScene(server)];
    for (const owner of [admin, other.admin]) {
      for (const name of ['Quay, North', 'Depot']) await owner.post('/sites', { ...HEAD_OFFICE, name });
      await owner.post('/regions', { name: 'North', timezone: 'Europe/London' });
      await owner.post('/schedules', { name: 'Office', days: weekOf(NINE_TO_SIX) });
    }
    const query = { createDepartments: true };
    const file = csv(
      'Staff no,Name,Phone,DOB,Join date,End date,Manager,Sites,Address,Position,Dept,Region,Schedule,Workdays,Start time,Next of kin,Next of kin phone,Annual',
      '00123,=Zoë Berg,+65 8123,1990-03-04,2020-01-02,,007,"Depot; Quay, North","1 Quay\nLeeds",@Large,R&D,North,Office,,,Al,0411,12.5',
      '007,陈伟,0412,,,2031-01-02,,,,,,,,Tue-Thu,07:30,,,0',
      '8,Old Hand,,,,2016-06-16',
    );
    await importStaff(admin, file, query);
    await importStaff(other.admin, await admin.get('/employees/export?format=xlsx'), query);
    const again = await previewStaff(other.admin, file);
    assert.deepEqual(actionsOf(again), ['unchanged', 'unchanged', 'unchanged']);

    await hire({ fullName: 'Jose\u0301  Li', email: 'jose@intranet', employeeNumber: '12.0' });
    for (const format of ['csv', 'xlsx']) {
      const { rows, ignoredColumns } = await importStaff(
        admin,
        await admin.get(`/employees/export?format=${format}`),
      );
      assert.deepEqual([actionsOf({ rows }), ignoredColumns], [Array(7).fill('unchanged'), []]);
      assert.deepEqual(
        rows.flatMap(({ kept }) => kept),
        [],
      );
    }
  });
});
