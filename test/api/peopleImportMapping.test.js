import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas } from '../../sample/leave.js';
import { csv, importStaff, previewStaff, tryImport } from '../../sample/people.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('what the columns of a staff file mean', async (server) => {
  const { admin } = await server.createCompany({ timezone: 'Europe/London' });

  async function read(...lines) {
    const { rows } = await previewStaff(admin, csv(...lines));
    assert.deepEqual(
      rows.flatMap(({ errors }) => errors),
      [],
    );
    return rows.map(({ employee }) => employee);
  }

  async function assertAsks(name, ...lines) {
    const { columns, needsMapping } = await previewStaff(admin, csv(...lines));
    assert.deepEqual([needsMapping, columns.find(({ needsField }) => needsField)?.name], [true, name]);
    await assertRefused(tryImport(admin, csv(...lines)), 422);
  }

  it('takes Name beside a surname for the first name, unless it holds the surname too', async () => {
    for (const lines of [
      ['email,lastname,name', 'mei@example.test,Tan,Mei'],
      ['Name,Surname,Email', 'Mei,Tan,mei@example.test'],
      ['Name,Surname,Email', 'Mei Tan,Tan,mei@example.test'],
      ['Name,First name,Email', 'Tan,Mei,mei@example.test'],
    ])
      assert.equal((await read(...lines))[0].fullName, 'Mei Tan');
    await assertAsks('Name', 'Name,Surname,Staff no', 'Mei Tan,Tan,1', 'Bo,Li,2');
  });

  it('tells the employee’s columns from their next of kin’s, and the work address from the personal one', async () => {
    const [mei] = await read(
      'First name,Surname,Email (personal),Work email,Mobile,Name (next of kin),Phone (next of kin)',
      'Mei,Tan,mei@home.test,mei@example.test,0411,Wei Tan,0422',
    );
    assertHas(mei, { fullName: 'Mei Tan', email: 'mei@example.test', phone: '0411' });
    assert.deepEqual(mei.emergencyContact, { name: 'Wei Tan', relationship: 'Not stated', phone: '0422' });
  });

  it('knows the headers of other systems', async () => {
    for (const header of [
      'Badge ID,Name,EMAIL ID,Date Joining,Supervisor',
      'employee_id,Name,Company Email,joined_date,Manager ID',
      'employee_id,Name,user_email,hired_on,reporting_to',
    ]) {
      const [bo] = await read(header, '1,Bo,bo@example.test,2020-01-06,2.0', '2,Cy,,,NO_MANAGER');
      assertHas(bo, {
        employeeNumber: '1',
        email: 'bo@example.test',
        joinDate: '2020-01-06',
        approverName: 'Cy',
      });
    }
  });

  it('finds a manager by a name that only one person has', async () => {
    const header = 'Staff no,Name,Line Manager';
    const people = await read(header, '1,Bo Li,"EZE, Zoe"', '2,Zoë Eze,ada lim');
    assert.deepEqual(
      people.map(({ approverName }) => approverName),
      ['Zoë Eze', 'Ada Lim'],
    );
    const { rows } = await previewStaff(admin, csv(header, '1,Bo Li,Ada Lim', '2,Ada Lim'));
    assert.match(rows[0].errors[0], /2 people are named "Ada Lim"/);
  });

  it('makes no administrator of a clerk whose Role is Admin', async () => {
    const header = 'Staff no,Name,Role';
    assertHas((await read(header, '1,Bo,Admin', '2,Cy,Driver'))[0], { role: 'employee', jobTitle: 'Admin' });
    await assertAsks('Role', header, '1,Bo,Admin', '2,Cy,Manager');
    assert.deepEqual((await previewStaff(admin, csv(header, '1,Bo,admin', '2,Cy,employee'))).newAdmins, [
      'Bo',
    ]);
  });

  it('asks about twin columns, and about one that may or may not mark leavers', async () => {
    await assertAsks('Phone', 'Staff no,Name,Phone,Phone', '1,Bo,0411,0422');
    await assertAsks('Contract End Date', 'Staff no,Name,Contract End Date', '1,Bo,2020-01-31');
    await assertAsks('Status', 'Staff no,Name,Status', '1,Bo,T');
  });

  it('asks about dates under any header that speaks of leaving, unless another column is the end date', async () => {
    const headers = ['Terminated on', 'Date of resignation', 'Last day of employment', 'Employment end date'];
    const openColumns = async (more) => {
      const file = csv(
        ['Staff no', 'Name', 'Reason for leaving', ...headers, ...more].join(),
        '1,Bo,Moved away,2020-01-31,31/1/20,31 Jan 20,43861',
      );
      const { columns } = await previewStaff(admin, file);
      return columns.filter(({ needsField }) => needsField).map(({ name }) => name);
    };
    assert.deepEqual(await openColumns([]), headers);
    assert.deepEqual(await openColumns(['End date']), []);
  });

  it('lets no stray date turn a column round', async () => {
    const fileWith = (date) =>
      csv('Staff no,Name,Join date', '1,A,03/04/2020', '2,B,01/09/2021', `3,C,${date}`);
    const { needsDateOrder, rows } = await previewStaff(admin, fileWith('05/13/2021'));
    assert.deepEqual([needsDateOrder, rows[0].action, rows[1].action], [true, 'error', 'error']);
    assert.equal((await previewStaff(admin, fileWith('13/05/2021'))).rows[0].employee.joinDate, '2020-04-03');
  });

  it('takes a mapping, and remembers it for the company once it is imported', async () => {
    const berlin = (await server.createCompany()).admin;
    const file = csv('Belegschaft', 'Nr;Mitarbeiter;Phone;;constructor', '7;Jan Roth;0411;Fahrer;x');
    const asked = await previewStaff(berlin, file);
    assert.deepEqual([asked.needsMapping, asked.rows[0].action], [true, 'error']);
    assert.deepEqual(asked.columns[1], {
      name: 'Mitarbeiter',
      field: null,
      needsField: false,
      samples: ['Jan Roth'],
    });

    const mapping = JSON.stringify({
      Nr: 'employeeNumber',
      Mitarbeiter: 'fullName',
      Phone: null,
      'Column 4': 'jobTitle',
    });
    const { rows } = await importStaff(berlin, file, { mapping });
    assertHas(await berlin.get(`/employees/${rows[0].employee.id}`), {
      fullName: 'Jan Roth',
      email: null,
      phone: null,
      jobTitle: 'Fahrer',
    });
    assert.equal((await previewStaff(berlin, file)).rows[0].action, 'unchanged');
    assert.equal((await previewStaff(admin, file)).needsMapping, true);
    for (const bad of ['[]', 'null', '{', '{"Nr":1}', '{"Nr":"permissions"}', '{"No":"email"}'])
      await assertRefused(tryImport(berlin, file, { mapping: bad }), 422, { field: 'mapping' });
  });
});
