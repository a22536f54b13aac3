import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HEAD_OFFICE } from '../../sample/attendance.js';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { csv, importStaff, previewStaff, tryImport } from '../../sample/people.js';
import { describeOnEachDatabase } from '../support/suite.js';
import { fingerprintTables } from '../../sample/walk.js';

const actionsOf = ({ rows }) => rows.map(({ action }) => action);

/** Previews `[line, pattern or null]` under `header`, and checks which rows are errors and why. */
async function assertRowErrors(admin, header, cases) {
  const { rows } = await previewStaff(admin, csv(header, ...cases.map(([line]) => line)));
  cases.forEach(([line, pattern], index) => {
    assert.match(rows[index].errors.join(' '), pattern ?? /^$/, line);
    assert.equal(rows[index].action === 'error', Boolean(pattern), line);
  });
}

describeOnEachDatabase('staff import', (server) => {
  it('previews without writing, then creates everyone, and a second run changes nothing', async () => {
    const { admin, annual } = await leaveScene(server);
    const sites = [
      await admin.post('/sites', { ...HEAD_OFFICE, name: 'Quay, North' }),
      await admin.post('/sites', { ...HEAD_OFFICE, name: 'Depot' }),
    ];
    const file = csv(
      'Employee number,Full name,Email,Phone,Date of birth,Join date,Role,Manager email,Sites,Annual,Shoe size',
      '00123,Bo Li,BO@example.com,+65 8123 4567,1990-02-28,2020-01-06,,cy@example.com,"depot; Quay, North",12.5,40',
      '00124,Cy Eze,cy@example.com,,,,employee,,,,',
    );
    const untouched = await fingerprintTables(server.db);
    const preview = await previewStaff(admin, file);
    assert.deepEqual(await fingerprintTables(server.db), untouched);
    assert.deepEqual(
      preview.rows.map(({ line, action, errors }) => [line, action, errors]),
      [
        [2, 'create', []],
        [3, 'create', []],
      ],
    );
    assert.deepEqual(preview.ignoredColumns, ['Shoe size']);

    const [bo, cy] = (await importStaff(admin, file)).rows.map(({ employee }) => employee);
    assertHas(await admin.get(`/employees/${bo.id}`), {
      employeeNumber: '00123',
      email: 'bo@example.com',
      phone: '+65 8123 4567',
      dateOfBirth: '1990-02-28',
      joinDate: '2020-01-06',
      role: 'employee',
      approverId: cy.id,
      siteIds: [sites[1].id, sites[0].id],
    });
    assert.equal((await admin.get(`/employees/${cy.id}`)).role, 'approver');
    const { items } = await admin.get(`/leave/balances?employeeId=${bo.id}`);
    assertHas(items[0], { leaveTypeId: annual.id, entitled: 12.5 });
    assert.deepEqual(actionsOf(await importStaff(admin, file)), ['unchanged', 'unchanged']);
    assert.equal((await admin.get('/employees')).items.length, 5);
  });

  it('updates by number, else by email, and an empty cell erases nothing', async () => {
    const { admin, hire } = await server.createCompany();
    const bo = await hire({ fullName: 'Bo', employeeNumber: 'E1', phone: '1', role: 'admin' });
    const cy = await hire({ fullName: 'Cy', phone: '2' });
    const answer = await importStaff(
      admin,
      csv('Employee number,Full name,Email,Phone,Role', 'e1,,new@example.com,N/A,', 'E2,,CY@example.com,3,'),
    );
    assert.deepEqual(actionsOf(answer), ['update', 'update']);
    assert.deepEqual(answer.rows[0].changes, [
      { column: 'Email', from: 'bo@example.com', to: 'new@example.com' },
    ]);
    assertHas(await admin.get(`/employees/${bo.id}`), {
      employeeNumber: 'E1',
      fullName: 'Bo',
      email: 'new@example.com',
      phone: '1',
      role: 'admin',
    });
    assertHas(await admin.get(`/employees/${cy.id}`), { employeeNumber: 'E2', fullName: 'Cy', phone: '3' });
    assert.equal((await admin.get('/employees?search=new@')).items[0].id, bo.id);
    await assertRefused(admin.try.patch(`/employees/${bo.id}`, { employeeNumber: 'e2' }), 422);
  });

  it("never lets a new hire inherit someone's record", async () => {
    const { admin, hire } = await server.createCompany();
    const bo = await hire({ fullName: 'Bo', employeeNumber: 'OLD' });
    await admin.patch(`/employees/${bo.id}`, { employeeNumber: 'E1' });
    await hire({ fullName: 'Cy', employeeNumber: 'E2' });
    await admin.patch(`/employees/${(await hire({ fullName: 'Di', employeeNumber: 'E3' })).id}`, {
      active: false,
    });
    await admin.patch(`/employees/${(await hire({ fullName: 'Ed' })).id}`, { documentsOnly: true });
    await assertRowErrors(admin, 'Employee number,Full name,Email', [
      ['E1,New,cy@example.com', /belongs to Bo, but the email belongs to Cy/],
      ['E9,New,cy@example.com', /whose number is "E2"/],
      ['E3,New,n1@example.com', /Di, who has left/],
      ['E10,New,ed@example.com', /Ed, who has left/],
      ['old,New,n2@example.com', /never reused/],
      ['E11,New,n3@example.com', null],
      ['e11,New,n4@example.com', /Line 7 has the same/],
      ['E12,New,N3@example.com', /Line 7 has the same/],
      ['E2,,', null],
      [',Cy,cy@example.com', /Line 10 has the same/],
    ]);
  });

  it('refuses a known number with both another name and another email, but takes either alone', async () => {
    const { admin, hire } = await server.createCompany();
    const people = [];
    for (const [index, fullName] of ['Bo Li', 'Cy Eze', 'Di Roy', 'Zoë Berg', 'Ed Fox'].entries())
      people.push(await hire({ fullName, employeeNumber: `E${index + 1}` }));
    const header = 'Employee number,First name,Last name,Email';
    await assertRowErrors(admin, header, [
      ['E1,Bo,Park,park@example.com', /belongs to Bo Li, but the name and the email are both different/],
      [`E2,Cy,Park,${people[1].email}`, null],
      ['E3,,Roy,roy@example.com', null],
      ['E4,BERG,Zoe,berg@example.com', null],
      ['E5,Flo,,flo@example.com', /belongs to Ed Fox/],
    ]);
    await assertRefused(tryImport(admin, csv(header, 'E1,New,Hire,new@example.com')), 422);
    assertHas(await admin.get(`/employees/${people[0].id}`), { fullName: 'Bo Li', email: people[0].email });
  });

  it('finds the same people in an export that a spreadsheet has saved without its leading zeros', async () => {
    const { admin, hire } = await leaveScene(server);
    const bo = await hire({ fullName: 'Bo', employeeNumber: '00123', phone: '0412345678' });
    const cy = await hire({ fullName: 'Cy', employeeNumber: '007', phone: '+6581234567' });
    const exported = String(await admin.get('/leave/exports/balances'));
    const [header, ...lines] = exported.split('\r\n').map((line) => line.split(',').slice(0, 3).join());
    const saved = [
      [bo, '412345678'],
      [cy, '6581234567'],
    ].map(([{ employeeNumber }, phone]) => {
      const line = lines.find((text) => text.startsWith(`${employeeNumber},`));
      return `${line.replace(/^0+/, '')},${phone},9`;
    });
    const { rows } = await importStaff(admin, csv(`${header},Phone,Annual`, ...saved));
    assert.deepEqual(
      rows.map(({ employee, changes }) => [employee.id, employee.employeeNumber, employee.phone, changes]),
      [
        [bo.id, '00123', '0412345678', [{ column: 'Annual', from: null, to: 9 }]],
        [cy.id, '007', '+6581234567', [{ column: 'Annual', from: null, to: 9 }]],
      ],
    );
  });

  it('neither doubles nor confuses people whose numbers differ only in leading zeros', async () => {
    const { admin, hire } = await server.createCompany();
    const numbers = { Bo: '00123', Cy: '045', Di: '45', Ed: '6', Flo: '0' };
    for (const [fullName, employeeNumber] of Object.entries(numbers))
      await hire({ fullName, employeeNumber });
    for (const testCase of [
      ['123,Bo,new@example.com', /"123" differs only in leading zeros from "00123", which was given to Bo\./],
      ['0123,Bo,new@example.com', /leading zeros from "00123"/],
      ['123,,', /leading zeros from "00123"/],
      ['45,,', /leading zeros from "045", which was given to Cy/],
      ['45,,cy@example.com', /leading zeros from "045"/],
      ['006,Ed,new@example.com', /leading zeros from "6"/],
      ['000,Flo,new@example.com', /leading zeros from "0"/],
      ['7,Gil,gil@example.com,45', /^Manager: "45" differs only in leading zeros.*by email/],
      ['7,Gil,gil@example.com,123', /^Manager: "123" differs only in leading zeros/],
      ['7,Gil,gil@example.com,045', null],
      ['045,,', null],
      ['45,,di@example.com', null],
      ['1230,Gil,gil@example.com,6', null],
    ]) {
      await assertRowErrors(admin, 'Employee number,Full name,Email,Manager', [testCase]);
    }
  });

  it('holds each row to the rules of a single employee', async () => {
    const scene = await leaveScene(server);
    await scene.take('2027-03-01', '2027-03-03');
    await scene.admin.post('/employees', { fullName: 'Gone', email: 'gone@example.com', active: false });
    await assertRowErrors(
      scene.admin,
      'Full name,Email,Role,Manager email,Date of birth,Join date,Sites,Annual leave',
      [
        [',a@example.com', /^Full name: A new employee needs one/],
        ['B,not an email', /^Email: Enter an email address such as name@company\.com\.$/],
        [`${'x'.repeat(201)},c@example.com`, /at most 200/],
        ['D,d@example.com,boss', /Role: "boss"/],
        ['E,e@example.com,,nobody@example.com', /Nobody in the company or in this file/],
        ['F,f@example.com,,gone@example.com', /on the staff/],
        ['G,g@example.com,,g@example.com', /own approver/],
        ['H,h@example.com,,i@example.com', /round a loop/],
        ['I,i@example.com,,h@example.com', /round a loop/],
        ['J,j@example.com,,i@example.com', null],
        [',mei.tan@example.com,,eli.novak@example.com', /round a loop/],
        ['K,k@example.com,,,2030-01-01', /Date of birth: Cannot be in the future/],
        ['L,l@example.com,,,,2021-02-30', /Join date: "2021-02-30" is not a date/],
        ['M,m@example.com,,,,,Mars', /No site is named "Mars"/],
        ['N,n@example.com,,,,,,-1', /Annual: Must be 0 or more/],
        [',eli.novak@example.com,,,,,,2', /^Annual: .*Eli Novak/],
        [',ada.lim@example.com,employee', /last active admin/],
        ['O,o@example.com,,,,,,1,5', /more cells than the header/],
      ],
    );
  });

  it('writes all or nothing', async () => {
    const { admin } = await server.createCompany();
    const untouched = await fingerprintTables(server.db);
    await assertRefused(tryImport(admin, csv('Full name,Email', 'Bo,bo@example.com', 'Cy,')), 422, {
      field: 'lines.3',
    });
    assert.deepEqual(await fingerprintTables(server.db), untouched);
  });

  it('adds nobody twice when one file is sent twice at once, each manager far below their reports', async () => {
    const { admin } = await server.createCompany();
    const lines = Array.from(
      { length: 250 },
      (_, n) => `P${n},p${n}@example.com,${n < 249 ? `p${n + 1}@example.com` : ''}`,
    );
    const file = csv('Full name,Email,Manager email', ...lines);
    const answers = await Promise.all([importStaff(admin, file), importStaff(admin, file)]);
    assert.deepEqual(answers.map((answer) => [...new Set(actionsOf(answer))].join()).sort(), [
      'create',
      'unchanged',
    ]);
  });

  it('promotes a manager who has no row, and moves open steps to them', async () => {
    const scene = await leaveScene(server);
    const successor = await scene.hire();
    const { id } = await scene.apply('2027-03-01');
    await importStaff(scene.admin, csv('Email,Manager email', `${scene.employee.email},${successor.email}`));
    assert.equal((await successor.get('/approvals')).items[0].itemId, id);
  });

  it('asks for the order of day and month only where no date in the column settles it', async () => {
    const { admin } = await server.createCompany();
    const file = csv(
      'Full name,Email,Date of birth,Join date',
      'Bo,bo@example.com,03/04/1990,01/02/2020',
      'Cy,cy@example.com,12/25/1991,05/05/2021',
    );
    const unsettled = await previewStaff(admin, file);
    assert.deepEqual([actionsOf(unsettled), unsettled.needsDateOrder], [['error', 'create'], true]);
    assert.match(
      unsettled.rows[0].errors.join(),
      /^Join date: "01\/02\/2020" could be day first or month first/,
    );
    await assertRefused(tryImport(admin, file), 422);
    const { rows } = await importStaff(admin, file, { dateOrder: 'dmy' });
    assertHas(rows[0].employee, { dateOfBirth: '1990-03-04', joinDate: '2020-02-01' });
  });

  it('gives a template whose every column is read', async () => {
    const { admin, addType } = await leaveScene(server);
    await addType({ name: 'Unpaid', unlimited: true });
    const template = await admin.get('/employees/import/template');
    assert.match(
      String(template),
      /Employee number,Full name,Email,Phone,Date of birth,Join date,Role,Manager,Sites,.*,Annual\r\n$/,
    );
    const answer = await previewStaff(
      admin,
      Buffer.concat([template, csv(`E1,Bo,bo@example.com${','.repeat(18)}14`)]),
    );
    assert.deepEqual(
      [answer.ignoredColumns, answer.rows[0].entitlements],
      [[], [{ name: 'Annual', entitledDays: 14 }]],
    );
  });
});
