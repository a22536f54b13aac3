import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { createIds } from '../../server/ids.js';
import { at, clockEvent, createWorkplace, hoursOf } from '../../sample/attendance.js';
import { decideItem } from '../../sample/company.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('a restart with the clock an hour back', (server) => {
  async function start(test) {
    let now = Date.parse(at('Tue 08:00'));
    test.mock.method(Date, 'now', () => now);
    const restartAt = (moment) => {
      now = Date.parse(at(moment));
      return server.restart();
    };
    await restartAt('Tue 08:00');
    return { ...(await createWorkplace(server)), restartAt };
  }

  it('lets the later correction replace the earlier, and lists it first', async (test) => {
    const { manager, employee, correct, days, restartAt } = await start(test);
    const { id: inEventId } = await employee.post('/clock-events', clockEvent('in'));
    await restartAt('Tue 19:00');
    const earlier = await correct('Tue 08:00', 'Tue 17:00', { inEventId });
    await decideItem(manager, earlier.id);

    await restartAt('Tue 18:00');
    const later = await correct('Tue 08:00', 'Tue 12:00', { inEventId });
    await decideItem(manager, later.id);
    assert.deepEqual(hoursOf((await days())[1]), [240, 0]);
    const { items } = await employee.get('/time-corrections');
    assert.deepEqual(
      items.map(({ id }) => id),
      [later.id, earlier.id],
    );
  });

  it('takes a clock-out after its clock-in, and sends the times for review', async (test) => {
    const { manager, employee, days, restartAt } = await start(test);
    const punch = (type) => employee.post('/clock-events', clockEvent(type));
    await restartAt('Tue 10:00');
    await punch('in');
    await restartAt('Tue 09:00');
    assert.equal((await punch('out')).serverTime, at('Tue 10:00'));
    assert.equal((await manager.get('/approvals')).items.length, 1);

    await punch('in');
    await restartAt('Tue 12:00');
    await punch('out');
    const { items } = await employee.get('/clock-events');
    assert.deepEqual(
      items.map(({ type }) => type),
      ['out', 'in', 'out', 'in'],
    );
    assert.deepEqual(hoursOf((await days())[1]), [120, 0]);
  });
});

it('makes ids that rise across processes, whatever their clocks say', (test) => {
  let now;
  test.mock.method(Date, 'now', () => now);
  const property = fc.property(fc.array(fc.tuple(fc.nat(2), fc.nat(20))), (writes) => {
    const processes = [createIds(), createIds(), createIds()];
    let latest = '';
    for (const [index, milliseconds] of writes) {
      now = Date.UTC(2027, 0) + milliseconds;
      const ids = [latest, processes[index](latest), processes[index](latest)];
      assert.ok(ids[0] < ids[1] && ids[1] < ids[2], ids.join(' '));
      latest = ids.at(-1);
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 200 });
});
