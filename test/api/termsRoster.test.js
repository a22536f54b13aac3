import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { describeOnEachDatabase } from '../support/suite.js';

const WEEK = '2027-03-01';

describeOnEachDatabase('a pasted roster', (server) => {
  async function rosterScene() {
    const scene = await leaveScene(server);
    const { admin, manager, employee } = scene;
    await admin.patch(`/employees/${employee.id}`, { employeeNumber: 'W1' });
    const paste = (cells, query = '') =>
      manager.try.put(`/roster/cells${query}`, {
        week: WEEK,
        breakMinutes: 60,
        text: cells.replaceAll('|', '\t'),
      });
    const daysIn = async (week) =>
      (await manager.get(`/roster?week=${week}`)).items.find(({ employeeId }) => employeeId === employee.id)
        .days;
    return { ...scene, paste, daysIn };
  }

  it('sets Monday to Sunday, with empty cells off, and only after the dry run', async () => {
    const { paste, daysIn } = await rosterScene();
    const cells = 'eli  NOVÁK|9-17|"10pm -\n6am (30)"|OFF||9-13 half||\r\n';
    assert.equal((await paste(cells, '?dryRun=true')).body.entries.length, 7);
    assert.ok((await daysIn(WEEK)).every(({ rostered }) => !rostered));
    await paste(cells);
    assert.deepEqual(
      (await daysIn(WEEK)).map(({ shift }) => shift && Object.values(shift)),
      [
        ['09:00', '17:00', 60, 1],
        ['22:00', '06:00', 30, 1],
        null,
        null,
        ['09:00', '13:00', 0, 0.5],
        null,
        null,
      ],
    );
  });

  it('takes its dates from the headings', async () => {
    const { paste } = await rosterScene();
    const datesOf = async (cells) => (await paste(cells)).body.entries.map(({ date }) => date);
    assert.deepEqual(await datesOf('|Mon|Tue\nW1|9-17|9-17'), [WEEK, '2027-03-02']);
    assert.deepEqual(await datesOf('No.|Name|1/3/2027|2/3/2027\nW1|Eli Novak|9-17'), [WEEK, '2027-03-02']);
    assert.deepEqual(await datesOf('Name|Sunday|Monday\nW1|9-17|9-17'), ['2027-02-28', WEEK]);
    assert.deepEqual(await datesOf('Name|3/3/2027|4/3/2027\nW1|9-17|RD'), ['2027-03-03', '2027-03-04']);
    assert.deepEqual(await datesOf('Name|Sun 7|Mon 8\nW1|Rest day|9-17'), ['2027-03-07', '2027-03-08']);
  });

  it('saves nothing where a person, a date or a time is in doubt', async () => {
    const { admin, manager, paste, daysIn } = await rosterScene();
    for (const employeeNumber of ['W2', 'W3'])
      await admin.post('/employees', { fullName: 'Budi', employeeNumber, approverId: manager.id });
    const refusals = {
      'W1|9-17\nBudi|9-17': /“Budi” could be more than one person/,
      'W1|9-17\nAda Lim|9-17': /“Ada Lim” is not the name, number or email of one of your people/,
      'W1|9-17\nEli Novak|9-18': /more than one row/,
      'W1|9-17|9-5': /2 Mar 2027: “9-5” could be morning or evening/,
      'W1|9-29': /has a wrong end/,
      'W1|Early': /“Early” is not a shift/,
      'W1||||||||9-17': /more than 7 days/,
      'Name|Mon 1 Feb|Tue 2 Feb\nW1|9-17': /“Mon 1 Feb” would fall on 1 Mar 2027/,
      'Name|Mon|Wed\nW1|9-17': /“Wed” would fall on 2 Mar 2027/,
      'W1, 9-17': /Copy the cells from a spreadsheet/,
    };
    for (const [cells, message] of Object.entries(refusals)) {
      const answer = await paste(cells);
      await assertRefused(answer, 422, { field: 'text' });
      assert.match(answer.body.error.fields.text, message);
    }
    assertHas((await daysIn(WEEK))[0], { rostered: false });
  });
});
