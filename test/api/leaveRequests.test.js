import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import { assertHas, leaveScene } from '../../sample/leave.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('leave requests', (server) => {
  it('counts half-day slots', async () => {
    const { apply, tryToApply } = await leaveScene(server);
    assertHas(await apply('2027-04-09', '2027-04-12', { startHalf: 'pm', endHalf: 'am' }), {
      days: 1,
      dates: [
        { date: '2027-04-09', part: 'pm' },
        { date: '2027-04-12', part: 'am' },
      ],
    });
    assertHas(await apply('2027-04-14', '2027-04-14', { startHalf: 'am' }), { days: 0.5, endHalf: 'am' });
    assertHas(await apply('2027-04-14', '2027-04-14', { endHalf: 'pm' }), { days: 0.5, startHalf: 'pm' });
    assertHas(await apply('2027-04-18', '2027-04-19', { startHalf: 'pm' }), { days: 1, endHalf: 'full' });
    assertHas(await apply('2027-04-09', '2027-04-09', { startHalf: 'am', endHalf: 'am' }), { days: 0.5 });
    const twoHalves = tryToApply('2027-04-21', '2027-04-21', { startHalf: 'am', endHalf: 'pm' });
    await assertRefused(twoHalves, 422, { field: 'endHalf' });
  });

  it("counts the company's or the person's weekdays, less holidays", async () => {
    const { admin, employee, apply } = await leaveScene(server, { type: { defaultDays: 40 } });
    assert.equal((await apply('2027-03-01', '2027-03-07')).days, 5);
    await admin.post('/holidays', { date: '2027-03-10', name: 'Hari Raya Puasa' });
    await admin.patch('/settings', { workdays: [1, 2, 3, 4, 5, 6] });
    assert.equal((await apply('2027-03-08', '2027-03-14')).days, 5);
    await admin.patch(`/employees/${employee.id}`, { workdays: [2, 7] });
    assert.equal((await apply('2027-03-15', '2027-03-21')).days, 2);
  });

  it('refuses dates that make no request', async () => {
    const { admin, employee, addType, tryToApply, apply } = await leaveScene(server);
    await assertRefused(tryToApply('2027-03-06', '2027-03-07'), 422, { code: 'no_working_days' });
    await assertRefused(tryToApply('2027-03-02', '2027-03-01'), 422, { field: 'endDate' });
    await assertRefused(tryToApply('2027-02-29'), 422, { field: 'startDate' });
    const { id: leaveTypeId } = await addType({ name: 'Unpaid', unlimited: true, allowHalfDay: false });
    await assertRefused(tryToApply('2027-03-01', '2027-03-02', { leaveTypeId, endHalf: 'am' }), 422, {
      field: 'endHalf',
    });
    const tooLong = await assertRefused(tryToApply('2028-01-01', '2030-01-01', { leaveTypeId }), 422);
    assert.match(tooLong.message, /731/);
    await apply('2028-01-01', '2029-12-31', { leaveTypeId });
    await admin.patch(`/leave/types/${leaveTypeId}`, { active: false });
    await assertRefused(tryToApply('2027-03-01', '2027-03-01', { leaveTypeId }), 422, {
      field: 'leaveTypeId',
    });
    await admin.patch(`/employees/${employee.id}`, { joinDate: '2027-01-12', endDate: '2027-03-31' });
    await assertRefused(tryToApply('2027-01-11', '2027-01-12'), 422, { field: 'startDate' });
    await assertRefused(tryToApply('2027-03-31', '2027-04-01'), 422, { field: 'endDate' });
  });

  it('names the request that a new one overlaps, whatever its type', async () => {
    const { addType, apply, tryToApply, decide } = await leaveScene(server);
    const { id: leaveTypeId } = await addType({ name: 'Unpaid', unlimited: true });
    const first = await apply('2027-03-01', '2027-03-03');
    const clash = tryToApply('2027-03-03', '2027-03-03', { leaveTypeId, startHalf: 'pm' });
    const { message } = await assertRefused(clash, 422, { code: 'overlapping_leave' });
    assert.equal(message, 'This overlaps the pending Annual request for 1 Mar 2027 to 3 Mar 2027.');
    await decide(first, 'rejected');
    await apply('2027-03-03');
  });

  it('shows 7 remaining and 10 before pending, and then 7 and 7', async () => {
    const { employee, manager, apply, decide, read, balance } = await leaveScene(server);
    const request = await apply('2027-03-01', '2027-03-03');
    assertHas(request, { status: 'pending', days: 3, employeeId: employee.id });
    const figures = { entitled: 10, carried: 0, expired: 0, available: 7 };
    assertHas(await balance(), { ...figures, taken: 0, pending: 3, beforePending: 10 });
    await decide(request);
    assertHas(await balance(), { ...figures, taken: 3, pending: 0, beforePending: 7 });
    const approved = await read(request);
    assertHas(approved, { status: 'approved', decidedBy: manager.id });
    assertHas(approved.trail[0], { decision: 'approved', approverId: manager.id });
    assert.deepEqual((await employee.get('/home')).balances, [await balance()]);
  });

  it('draws on each year over New Year, and both must suffice', async () => {
    const scene = await leaveScene(server, { type: {}, now: '2026-12-01T01:00:00Z' });
    const { admin, entitle, tryToApply, apply, decide, balance } = scene;
    await admin.post('/holidays', { date: '2027-01-01', name: "New Year's Day" });
    await entitle(2026, 10);
    const refusal = () =>
      assertRefused(tryToApply('2026-12-30', '2027-01-05'), 422, { code: 'insufficient_balance' });
    assert.match(
      (await refusal()).message,
      /no Annual entitlement for 2027, and the type has no default days/,
    );
    await entitle(2027, 1.5);
    assert.match((await refusal()).message, /Annual for 2027 is 0.5 days short/);
    await entitle(2027, 10);
    const request = await apply('2026-12-30', '2027-01-05');
    assert.equal(request.days, 4);

    await server.setTime('2027-01-08T01:00:00Z');
    await decide(request);
    assertHas(await balance(2026), { taken: 2, available: 8 });
    assertHas(await balance(2027), { taken: 2, available: 8 });
  });

  it('takes past dates, and charges December leave approved in January to December', async () => {
    const { take, balance } = await leaveScene(server, { now: '2027-01-08T01:00:00Z' });
    await take('2026-12-14', '2026-12-15');
    assertHas(await balance(2026), { taken: 2, available: 8 });
    assertHas(await balance(2027), { taken: 0, available: 10 });
  });

  it('cancels a pending request at once', async () => {
    const { employee, manager, apply, cancel, balance } = await leaveScene(server);
    const request = await apply('2027-03-01');
    assert.equal((await cancel(request)).status, 'cancelled');
    assert.equal((await balance()).available, 10);
    assert.deepEqual((await manager.get('/approvals')).items, []);
    await assertRefused(employee.try.post(`/leave/requests/${request.id}/cancel`), 409);
  });

  it('frees nothing until a cancellation is approved', async () => {
    const { employee, manager, take, cancel, decide, read, tryToApply, apply, balance } =
      await leaveScene(server);
    const request = await take('2027-03-01', '2027-03-03');
    assert.equal((await cancel(request)).status, 'cancel_pending');
    assertHas(await balance(), { taken: 3, pending: 0, available: 7 });
    await assertRefused(tryToApply('2027-03-02'), 422, { code: 'overlapping_leave' });
    await assertRefused(employee.try.post(`/leave/requests/${request.id}/cancel`), 409);
    assertHas((await manager.get('/approvals')).items[0], {
      itemType: 'leave_cancellation',
      itemId: request.id,
    });

    await decide(request, 'rejected');
    assert.equal((await read(request)).status, 'approved');
    assert.equal((await balance()).available, 7);

    await cancel(request);
    await decide(request);
    assert.equal((await read(request)).status, 'cancelled');
    assert.equal((await balance()).available, 10);
    await apply('2027-03-02');
  });

  it("judges that leave has started by the company's date", async () => {
    const { employee, take, cancel } = await leaveScene(server);
    const [monday, tuesday] = [await take('2027-03-01'), await take('2027-03-02')];
    await server.setTime('2027-02-28T16:00:00Z');
    await assertRefused(employee.try.post(`/leave/requests/${monday.id}/cancel`), 409);
    assert.equal((await cancel(tuesday)).status, 'cancel_pending');
  });

  it('wants an attachment where the type says so, and shows it to the approver only', async () => {
    const scene = await leaveScene(server, { type: { defaultDays: 10, requiresAttachment: true } });
    const { employee, manager, hire, apply, tryToApply } = scene;
    const colleague = await hire({ approverId: manager.id });
    await assertRefused(tryToApply('2027-03-01'), 422, { field: 'attachmentId' });
    const note = await samplePdf('Medical certificate');
    const borrowed = { attachmentId: (await colleague.upload(note)).fileId };
    await assertRefused(tryToApply('2027-03-01', '2027-03-01', borrowed), 422, { field: 'attachmentId' });

    const { fileId } = await employee.upload(note);
    const { id } = await apply('2027-03-01', '2027-03-01', { attachmentId: fileId });
    for (const path of [`/files/${fileId}/link`, `/leave/requests/${id}`]) {
      await manager.get(path);
      await assertRefused(colleague.try.get(path), 404);
    }
    await assertRefused(colleague.try.post(`/leave/requests/${id}/cancel`), 404);
    await assertRefused(manager.try.post(`/leave/requests/${id}/cancel`), 403);
    for (const path of ['balances', 'requests', 'planner']) {
      await assertRefused(manager.try.get(`/leave/${path}?employeeId=${employee.id}`), 403);
    }
  });

  it('lists requests newest first, by status and by page', async () => {
    const { employee, apply, take } = await leaveScene(server);
    const [first, second, third] = [
      await apply('2027-03-01'),
      await take('2027-03-02'),
      await apply('2027-03-03'),
    ];
    const idsOf = ({ items }) => items.map(({ id }) => id);
    const page = await employee.get('/leave/requests?limit=2');
    assert.deepEqual(idsOf(page), [third.id, second.id]);
    assert.deepEqual(idsOf(await employee.get(`/leave/requests?cursor=${page.nextCursor}`)), [first.id]);
    assert.deepEqual(idsOf(await employee.get('/leave/requests?status=pending')), [third.id, first.id]);
  });
});
