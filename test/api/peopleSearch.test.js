import assert from 'node:assert/strict';
import { it } from 'node:test';
import { csv, importStaff } from '../../sample/people.js';
import { describeOnEachDatabase } from '../support/suite.js';

const STAFF = csv(
  'Employee number,Full name,Email',
  'E00123,José Núñez,jn@north.example',
  "E12,Anne-Marie O'Brien,am.ob@south.example",
  'X_1,Søren Straße,soren@north.example',
  'X21,Anna Andersson Anand,anna@south.example',
  '77,王小明,xm@north.example',
);

async function find(caller, search, more = {}, path = '/employees') {
  const { items } = await caller.get(`${path}?${new URLSearchParams({ search, ...more })}`);
  return items.map(({ employeeNumber }) => employeeNumber).sort();
}

describeOnEachDatabase('finding people', (server) => {
  it('matches the start of any word of a name, email or number, ignoring case and accents', async () => {
    const [{ admin }, other] = [await server.createCompany(), await server.createCompany()];
    await importStaff(admin, STAFF);
    for (const [numbers, searches] of [
      [['E00123'], ['jose', 'NÚÑ', 'Nunez, José', 'jn@north.example', 'e001', '00123', '123', 'j. nunez']],
      [['E12'], ['marie', 'anne-m', 'o’brien', 'obrien', 'brien', 'ob@south', 'E12', 'an mar']],
      [['X_1'], ['søren', 'SOREN strasse', 'x_']],
      [['77'], ['王', '小明']],
      [
        ['E12', 'X21'],
        ['an', 'south'],
      ],
      [[], ['ose', 'jose anna', '%', 'x%1', '_', "'"]],
    ]) {
      for (const search of searches) assert.deepEqual(await find(admin, search), numbers, search);
    }
    assert.deepEqual(await find(admin, 'nunez', {}, '/people'), ['E00123']);
    assert.deepEqual(await find(other.admin, 'nunez'), []);
  });

  it('lists people in name order across pages, and approvers alone for a picker', async () => {
    const { admin, hire } = await server.createCompany();
    for (const fullName of ['Zoe Ray', 'élan Roy', 'Eli Novak', 'Al Bo', 'Alba Li']) await hire({ fullName });
    const { id } = await hire({ fullName: 'Bo Chen', role: 'approver' });
    await admin.patch(`/employees/${id}`, { fullName: 'Wen Chen' });
    const namesOf = ({ items }) => items.map(({ fullName }) => fullName);
    const first = await admin.get('/employees?order=name&limit=3');
    const rest = await admin.get(
      `/employees?${new URLSearchParams({ order: 'name', cursor: first.nextCursor })}`,
    );
    assert.deepEqual(namesOf(first), ['Ada Lim', 'Al Bo', 'Alba Li']);
    assert.deepEqual(namesOf(rest), ['élan Roy', 'Eli Novak', 'Wen Chen', 'Zoe Ray']);
    assert.deepEqual(namesOf(await admin.get('/people?approversOnly=true')), ['Ada Lim', 'Wen Chen']);
  });

  it('pages through matches, each person once', async () => {
    const { admin } = await server.createCompany();
    const lines = Array.from(
      { length: 7 },
      (_, index) => `N${index},Ann${index % 2} Anand,anna${index}@x.example`,
    );
    await importStaff(admin, csv('Employee number,Full name,Email', ...lines));
    const seen = [];
    let cursor = '';
    do {
      const page = await admin.get(`/employees?${new URLSearchParams({ search: 'an', limit: 3, cursor })}`);
      seen.push(...page.items.map(({ employeeNumber }) => employeeNumber));
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(seen.sort(), ['N0', 'N1', 'N2', 'N3', 'N4', 'N5', 'N6']);
  });

  it('follows a change of name, and shows leavers only to admins who ask', async () => {
    const { admin, hire } = await server.createCompany();
    const approver = await hire({ role: 'approver' });
    const { id } = await hire({ fullName: 'Lena Berg', email: 'l@example.com', employeeNumber: 'L1' });
    await admin.patch(`/employees/${id}`, { fullName: 'Lena Costa' });
    assert.deepEqual([await find(admin, 'berg'), await find(admin, 'costa lena')], [[], ['L1']]);

    await admin.patch(`/employees/${id}`, { documentsOnly: true });
    assert.deepEqual(await find(admin, '', { status: 'left' }), ['L1']);
    assert.deepEqual(await find(admin, 'lena', { status: 'left' }), ['L1']);
    assert.deepEqual(await find(admin, 'lena', { status: 'current' }), []);
    assert.deepEqual(await find(admin, 'lena', {}, '/people'), []);
    assert.deepEqual(await find(admin, 'lena', { includeLeavers: true }, '/people'), ['L1']);
    assert.deepEqual(await find(approver, 'lena', { includeLeavers: true }, '/people'), []);
  });
});
