import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { addDays, eachDate } from '../../core/common/dates.js';
import { absenceEvents } from '../../core/notices/rules/feeds.js';
import { assertRefused } from '../../sample/client.js';
import { leaveScene } from '../../sample/leave.js';
import { readEveryTable } from '../../sample/walk.js';
import { writeCalendar } from '../../server/tools/calendars.js';
import { describeOnEachDatabase } from '../support/suite.js';

const parse = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, startDate, endDate } = new ICAL.Event(component);
    return { uid, summary, from: startDate.toString(), to: addDays(endDate.toString(), -1) };
  });

const lines = (events) => events.map(({ from, to, summary }) => `${from} ${to} ${summary}`).sort();

describeOnEachDatabase('calendar feeds', (server) => {
  const subscribe = (person, scope) =>
    person.post('/calendar-feeds', { scope }, { 'idempotency-key': scope });
  const textOf = async ({ url }) => String(await server.anonymous.get(url));
  const eventsOf = async (feed) => parse(await textOf(feed));

  it('show approved leave, half days and holidays under lasting ids, and no type or reason', async () => {
    const { admin, employee, apply, take, cancel, decide } = await leaveScene(server);
    await admin.post('/holidays', { date: '2027-03-26', name: 'Good Friday' });
    await take('2027-03-04', '2027-03-09', { startHalf: 'pm', endHalf: 'am', reason: 'Surgery' });
    const single = await take('2027-04-01');
    await apply('2027-05-03');
    const feed = await subscribe(employee, 'me');
    const before = await eventsOf(feed);
    assert.deepEqual(lines(before), [
      '2027-03-04 2027-03-04 Eli Novak is away (afternoon)',
      '2027-03-05 2027-03-08 Eli Novak is away',
      '2027-03-09 2027-03-09 Eli Novak is away (morning)',
      '2027-03-26 2027-03-26 Good Friday',
      '2027-04-01 2027-04-01 Eli Novak is away',
    ]);
    assert.doesNotMatch(await textOf(feed), /Annual|Surgery/);

    await cancel(single);
    assert.deepEqual(await eventsOf(feed), before);
    await decide(single);
    assert.deepEqual(
      await eventsOf(feed),
      before.filter(({ from }) => from !== '2027-04-01'),
    );
  });

  it('show only whom their owner may still see, and their own region’s holidays', async () => {
    const { admin, manager, hire, take } = await leaveScene(server);
    const north = await admin.post('/regions', { name: 'North', timezone: 'Asia/Singapore' });
    await admin.post('/holidays', { date: '2027-03-26', name: 'Fair', regionIds: [north.id] });
    await take('2027-03-01');
    const peer = await hire({ approverId: manager.id });
    const feeds = [
      await subscribe(peer, 'me'),
      await subscribe(peer, 'team'),
      await subscribe(admin, 'company'),
    ];
    const shown = () =>
      Promise.all(feeds.map(async (feed) => (await eventsOf(feed)).map(({ summary }) => summary)));
    const everything = ['Fair – North', 'Eli Novak is away'];
    assert.deepEqual(await shown(), [[], ['Eli Novak is away'], everything]);
    await admin.patch(`/employees/${peer.id}`, { approverId: admin.id });
    assert.deepEqual(await shown(), [[], [], everything]);
    await assertRefused(manager.try.post('/calendar-feeds', { scope: 'company' }), 403);
  });

  it('are stored hashed, and end with revocation, the role or the last day', async () => {
    const { admin, employee, hire } = await leaveScene(server);
    const [second, leaver] = [await hire({ role: 'admin' }), await hire({ endDate: '2027-02-01' })];
    const feeds = [
      await subscribe(employee, 'me'),
      await subscribe(second, 'company'),
      await subscribe(leaver, 'team'),
    ];
    const statuses = () =>
      Promise.all(feeds.map(async ({ url }) => (await server.anonymous.try.get(url)).status));
    assert.deepEqual(await statuses(), [200, 200, 200]);
    assert.ok(!JSON.stringify(await readEveryTable(server.db)).includes(feeds[0].url.split('/').at(-2)));

    await assertRefused(admin.try.delete(`/calendar-feeds/${feeds[0].id}`), 404);
    await employee.delete(`/calendar-feeds/${feeds[0].id}`);
    for (const role of ['employee', 'admin']) await admin.patch(`/employees/${second.id}`, { role });
    await server.setTime('2027-02-02T00:01:00+08:00', { runJobs: false });
    assert.deepEqual(await statuses(), [404, 404, 404]);
  });
});

it('writes any name and any run of half days so that another library reads them back', async () => {
  const piece = fc.constantFrom('Ng, Zoë', ';', '\\', '"', '<b>', '\r\n', 'END:VEVENT', '陳大文', '😀', ':');
  const names = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));
  const partLists = fc.array(fc.constantFrom('full', 'am', 'pm'), { minLength: 1 });
  const HALVES = { full: '', am: ' (morning)', pm: ' (afternoon)' };
  const check = async (fullName, parts) => {
    const dates = parts.map((part, index) => ({ date: addDays('2027-12-28', index), part }));
    let text = '';
    for await (const chunk of writeCalendar({ title: fullName, now: 0 }, [
      absenceEvents({ id: 'a', fullName, dates }),
    ]))
      text += chunk;
    const events = parse(Buffer.from(text).toString());
    assert.equal(new Set(events.map(({ uid }) => uid)).size, events.length);
    assert.deepEqual(
      events.flatMap(({ from, to, summary }) => eachDate(from, to).map((date) => [date, summary])),
      dates.map(({ date, part }) => [date, `${fullName.replace(/(\r\n)+/g, ' ')} is away${HALVES[part]}`]),
    );
  };
  await fc.assert(fc.asyncProperty(names, partLists, check), { seed: 24 });
});
