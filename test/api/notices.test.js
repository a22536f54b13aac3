import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../core/common/dates.js';
import { clockEvent, createWorkplace } from '../../sample/attendance.js';
import { approvedClaim, approveLess, claimsCompany, submitClaim } from '../../sample/claims.js';
import { assertRefused, readAll } from '../../sample/client.js';
import { decideItem, findInQueue, staffedCompany } from '../../sample/company.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { openDocument, PAY_SLIP, publishOne } from '../../sample/pay.js';
import { ADMIN, askToChange, MANAGER, setProfileFlow } from '../../sample/profile.js';
import { describeOnEachDatabase } from '../support/suite.js';

const inboxOf = (person) => readAll(person, '/notifications');
const titlesOf = async (person, kind) =>
  (await inboxOf(person)).filter((notice) => !kind || notice.kind === kind).map(({ title }) => title);
const unreadOf = async (person) => (await person.get('/home')).unreadNotices;

describeOnEachDatabase('the inbox', (server) => {
  it('tells the approver and then the requester, and nobody of their own doing', async () => {
    const { apply, decide, employee, manager, admin } = await leaveScene(server);
    const request = await apply('2027-03-01');
    assertHas((await inboxOf(manager))[0], {
      kind: 'waiting',
      itemType: 'leave',
      itemId: request.id,
      stepId: (await findInQueue(manager, request)).id,
      title: 'A leave request from Eli Novak is waiting for you',
      readAt: null,
      needsAction: true,
    });
    assert.deepEqual([await unreadOf(manager), await unreadOf(employee), await unreadOf(admin)], [1, 0, 0]);

    await decide(request);
    assert.deepEqual(await titlesOf(employee), ['Your leave request was approved']);
    assert.equal((await inboxOf(manager))[0].needsAction, false);
    assert.equal(await unreadOf(manager), 0);

    await admin.post(`/leave/requests/${request.id}/revoke`, { remark: 'Needed that day' });
    assert.deepEqual(await titlesOf(employee, 'changed'), ['Your leave was cancelled']);
  });

  it('says that a withdrawn request needs no action, and lists all that is pending', async () => {
    const { apply, cancel, manager, employee } = await leaveScene(server);
    const requests = [];
    for (const day of [1, 2, 3, 4, 5]) requests.unshift(await apply(`2027-03-0${day}`));
    await cancel(requests[0]);
    assert.deepEqual(
      (await inboxOf(manager)).map(({ needsAction }) => needsAction),
      [false, true, true, true, true],
    );
    assert.deepEqual(
      (await readAll(employee, '/pending-items')).map(({ itemId }) => itemId),
      requests.slice(1).map(({ id }) => id),
    );
  });

  it('tells each step and each deputy once, when it is their turn', async () => {
    const { admin, manager, employee, hire } = await staffedCompany(server);
    const deputy = await hire({ role: 'approver' });
    await setProfileFlow(admin, MANAGER, ADMIN);
    const change = await askToChange(employee, { phone: '+65 6123 4567' });
    const counts = () =>
      Promise.all([manager, deputy, admin, employee].map(async (person) => (await inboxOf(person)).length));
    const { today } = await admin.get('/time');

    await manager.put('/deputy', { deputyId: deputy.id, startDate: '2100-01-01', endDate: '2100-01-02' });
    assert.deepEqual(await counts(), [1, 0, 0, 0]);
    await manager.put('/deputy', { deputyId: deputy.id, startDate: today, endDate: today });
    assert.deepEqual(await counts(), [1, 1, 0, 0]);
    await decideItem(deputy, change.id);
    assert.deepEqual(await counts(), [1, 1, 1, 0]);
    await decideItem(admin, change.id, 'rejected', 'No');
    assert.deepEqual(await titlesOf(employee), ['Your profile change was rejected']);
  });

  it('marks as read only what its owner saw', async () => {
    const { apply, manager, admin } = await leaveScene(server);
    for (const day of [1, 2, 3, 4]) await apply(`2027-03-0${day}`);
    const [, seen, older] = await inboxOf(manager);
    await assertRefused(admin.try.post(`/notifications/${older.id}/read`), 404);
    await manager.post(`/notifications/${older.id}/read`);
    assert.equal(await unreadOf(manager), 3);
    await manager.post(`/notifications/${seen.id}/read-through`);
    assert.deepEqual(
      (await inboxOf(manager)).map(({ readAt }) => Boolean(readAt)),
      [false, true, true, true],
    );
  });

  it('tells of a paid claim, and of a payment that is undone', async () => {
    const company = await claimsCompany(server);
    const claim = await approvedClaim(company, company.template);
    const { id } = await company.admin.post('/claims/exports', {});
    await company.admin.post(`/claims/exports/${id}/payment`, {
      paidOn: (await company.admin.get('/time')).today,
    });
    assertHas((await inboxOf(company.employee))[0], { title: 'Your claim was paid', itemId: claim.id });
    await company.admin.delete(`/claims/exports/${id}/payment`);
    assertHas((await inboxOf(company.employee))[0], {
      title: 'Your claim is no longer marked as paid',
      itemId: claim.id,
    });
  });

  it('says when less was approved than was claimed', async () => {
    const { manager, employee, template } = await claimsCompany(server);
    for (const amount of ['10.00', '7.50'])
      await approveLess(manager, await submitClaim(employee, template), [amount]);
    assert.deepEqual(await titlesOf(employee), [
      'Your claim was approved with changes',
      'Your claim was approved',
    ]);
  });

  it('shows a deputy what they were told only while they stand in', async () => {
    const { apply, manager, hire, admin } = await leaveScene(server);
    const deputy = await hire({ role: 'approver' });
    const report = await hire({ fullName: 'Own Report', approverId: deputy.id });
    const { today } = await admin.get('/time');
    await setProfileFlow(admin, MANAGER);
    await askToChange(report, { phone: '+65 6123 4567' });
    await manager.put('/deputy', { deputyId: deputy.id, startDate: today, endDate: today });
    await apply('2027-03-01');
    const [asDeputy] = await inboxOf(deputy);
    assert.equal(await unreadOf(deputy), 2);

    await manager.delete('/deputy');
    assert.deepEqual(await titlesOf(deputy), ['A profile change from Own Report is waiting for you']);
    assert.equal(await unreadOf(deputy), 1);
    await assertRefused(deputy.try.post(`/notifications/${asDeputy.id}/read`), 404);
  });

  it('tells of documents, and reminds those who have not opened theirs once a day', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    const unopened = await publishOne(admin, employee, PAY_SLIP);
    await openDocument(manager, await publishOne(admin, manager, PAY_SLIP));
    const remind = () => admin.post('/pay-deliveries/reminders', PAY_SLIP);
    assert.deepEqual(await remind(), { reminded: 1, alreadyReminded: 0 });
    assert.deepEqual(await remind(), { reminded: 0, alreadyReminded: 1 });
    assert.deepEqual(
      (await inboxOf(manager)).map(({ needsAction }) => needsAction),
      [false],
    );

    await admin.post(`/pay-documents/${unopened.id}/withdraw`, { reason: 'Wrong month' });
    assert.deepEqual(
      (await inboxOf(employee)).map(({ title, needsAction }) => [title, needsAction]),
      [
        ['A pay slip of yours was withdrawn', null],
        ['You have not yet opened your pay slip', false],
        ['You have a new pay slip', false],
      ],
    );
  });

  it('forgets a notice after a year', async () => {
    const { admin, employee } = await staffedCompany(server);
    await publishOne(admin, employee, PAY_SLIP);
    await server.setTime(Date.now() + 364 * DAY_MS);
    assert.equal(await unreadOf(employee), 1);
    await server.setTime(Date.now() + 366 * DAY_MS);
    assert.deepEqual(await inboxOf(employee), []);
  });
});

describeOnEachDatabase('reminders', (server) => {
  /** How many reminders of a kind a person has after each of these times in Singapore. */
  async function countsAt(person, kind, times) {
    const counts = [];
    for (const time of times) {
      await server.setTime(`2027-${time}:00+08:00`);
      counts.push((await titlesOf(person, kind)).length);
    }
    return counts;
  }

  it('come once on a working morning, for what has waited over two working days', async () => {
    const { apply, decide, admin, manager } = await leaveScene(server);
    await admin.post('/holidays', { date: '2027-02-02', name: 'Founders’ Day' });
    const requests = [await apply('2027-03-01'), await apply('2027-03-02')];
    const times = ['02-04T08:00', '02-05T07:00', '02-05T08:00', '02-05T09:00', '02-06T08:00'];
    assert.deepEqual(await countsAt(manager, 'overdue', times), [0, 0, 1, 1, 1]);
    assert.deepEqual(await titlesOf(manager, 'overdue'), [
      '2 requests have waited for you over two working days',
    ]);

    await decide(requests[0]);
    assert.deepEqual(
      await countsAt(manager, 'overdue', ['02-08T08:00', '02-07T20:00', '02-08T10:00']),
      [2, 2, 2],
    );
    await decide(requests[1]);
    assert.deepEqual(await countsAt(manager, 'overdue', ['02-09T08:00']), [2]);
    assert.equal((await inboxOf(manager))[0].needsAction, false);
  });

  it('tell a deputy once, on their first morning, of what already waits', async () => {
    const { apply, manager, hire } = await leaveScene(server);
    const deputy = await hire({ role: 'approver' });
    await manager.put('/deputy', { deputyId: deputy.id, startDate: '2027-02-03', endDate: '2027-02-04' });
    await apply('2027-03-01');
    const mornings = ['02-02T08:00', '02-03T08:00', '02-04T08:00', '02-05T08:00'];
    assert.deepEqual(await countsAt(deputy, 'waiting', mornings), [0, 1, 1, 0]);
  });

  it('follow the clock of the person’s region', async () => {
    const { apply, admin, manager } = await leaveScene(server);
    const london = await admin.post('/regions', { name: 'London', timezone: 'Europe/London' });
    await admin.patch(`/employees/${manager.id}`, { regionId: london.id });
    await apply('2027-03-01');
    assert.deepEqual(await countsAt(manager, 'overdue', ['02-04T09:00', '02-04T16:00']), [0, 1]);
  });

  it('tell once of a missing clock-out, on the next working morning', async () => {
    const { employee, manager, correct, days } = await createWorkplace(server);
    await server.setTime('2027-03-01T09:00:00+08:00');
    for (const person of [employee, manager]) await person.post('/clock-events', clockEvent('in'));
    await server.setTime('2027-03-01T18:00:00+08:00');
    await manager.post('/clock-events', clockEvent('out'));
    assert.deepEqual(await countsAt(employee, 'clock_out_missing', ['03-02T08:00', '03-03T08:00']), [1, 1]);
    assert.deepEqual(await titlesOf(employee), ['You did not clock out on 1 Mar 2027']);
    assert.deepEqual(await titlesOf(manager, 'clock_out_missing'), []);
    assert.equal((await inboxOf(employee))[0].needsAction, true);
    await correct('Mon 09:00', 'Mon 18:00', { inEventId: (await days())[0].pairs[0].inEventId });
    assert.equal((await inboxOf(employee))[0].needsAction, false);
  });

  it('warn once before carried days expire, unless they are booked', async () => {
    const type = { defaultDays: 10, carryCapDays: 5, carryExpiresOn: '03-31' };
    const [idle, planner] = [await leaveScene(server, { type }), await leaveScene(server, { type })];
    for (const scene of [idle, planner]) await scene.entitle(2027, 10, 2);
    await planner.take('2027-03-22', '2027-03-23');
    assert.deepEqual(
      await countsAt(idle.employee, 'days_expiring', ['02-26T08:00', '03-01T08:00', '03-02T08:00']),
      [0, 1, 1],
    );
    assert.deepEqual(await titlesOf(idle.employee, 'days_expiring'), [
      'Some of your leave days expire on 31 Mar 2027',
    ]);
    assert.deepEqual(await titlesOf(planner.employee, 'days_expiring'), []);
  });
});
