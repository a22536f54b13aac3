import assert from 'node:assert/strict';
import { it } from 'node:test';
import Papa from 'papaparse';
import { insertRows } from '../../core/database/rows.js';
import { operations } from '../../core/operations.js';
import { HEAD_OFFICE } from '../../sample/attendance.js';
import { assertRefused, readAll } from '../../sample/client.js';
import { decideItem, findInQueue, staffedCompany } from '../../sample/company.js';
import { numberedCompany, publishBatch, readBatch, statementText } from '../../sample/pay.js';
import { addRelative, ADMIN, askToChange, MANAGER, setProfileFlow } from '../../sample/profile.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('the audit log', (server) => {
  it("records who changed what, through a request or an admin's direct edit", async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await server.setTime('2031-02-03T04:05:06Z');
    await admin.patch(`/employees/${employee.id}`, { phone: '1', approverId: admin.id });
    await admin.patch(`/employees/${employee.id}`, { approverId: manager.id });
    await setProfileFlow(admin, MANAGER);
    await decideItem(manager, (await askToChange(employee, { phone: '2' })).id);

    const { items } = await admin.get(`/audit-log?personId=${employee.id}&kind=people&limit=3`);
    assert.deepEqual(
      items.map(({ actorName, subjectName, changes }) => [actorName, subjectName, changes]),
      [
        ['Mei Tan', 'Eli Novak', { phone: { from: '1', to: '2' } }],
        ['Ada Lim', 'Eli Novak', { approver: { from: 'Ada Lim', to: 'Mei Tan' } }],
        [
          'Ada Lim',
          'Eli Novak',
          { phone: { from: null, to: '1' }, approver: { from: 'Mei Tan', to: 'Ada Lim' } },
        ],
      ],
    );
    assert.equal(items[0].at, '2031-02-03T04:05:06.000Z');
    const flowEntry = (await admin.get('/audit-log?kind=approvals')).items.at(-1);
    assert.deepEqual(flowEntry.changes, { profileFlow: { from: 'Any admin', to: 'Direct manager' } });
  });

  it('names sites, rather than giving their ids', async () => {
    const { admin, employee } = await staffedCompany(server);
    const site = await admin.post('/sites', HEAD_OFFICE);
    await admin.patch(`/employees/${employee.id}`, { siteIds: [site.id] });
    const [assigned, added] = (await admin.get('/audit-log')).items;
    assert.deepEqual(assigned.changes, { sites: { from: [], to: ['Head Office'] } });
    assert.equal(added.action, 'Added the site Head Office');
  });

  it('pages through what a person did and what was done to them, each once', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await setProfileFlow(admin, MANAGER);
    await addRelative(employee, manager);
    await addRelative(manager, admin);
    const everything = (await admin.get('/audit-log')).items;
    const expected = everything.filter(({ actorId, subjectId }) => [actorId, subjectId].includes(manager.id));
    assert.ok(expected.length > 5 && expected.length < everything.length);

    const paged = [];
    let cursor = '';
    do {
      const page = await admin.get(`/audit-log?personId=${manager.id}&limit=2&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(paged, expected);
  });

  const latest = async (admin, query = '') => (await admin.get(`/audit-log?${query}`)).items;

  it('opens a rejection to its remark, for whom a deputy acted, and what was asked', async () => {
    const { admin, manager, employee, hire } = await staffedCompany(server);
    const { today } = await admin.get('/time');
    const deputy = await hire({ fullName: 'Dev Rao', role: 'approver' });
    await manager.put('/deputy', { deputyId: deputy.id, startDate: today, endDate: today });
    await setProfileFlow(admin, MANAGER);
    await decideItem(deputy, (await askToChange(employee, { phone: '2' })).id, 'rejected', 'Too short.');

    for (const query of ['kind=profile', 'kind=approvals', `kind=profile&personId=${employee.id}`]) {
      const [{ action, actorName, onBehalfOf, remark }] = await latest(admin, query);
      assert.deepEqual(
        [action, actorName, onBehalfOf, remark],
        ['Rejected a profile request', 'Dev Rao', 'Mei Tan', 'Too short.'],
      );
    }
    const { request } = await admin.get(`/audit-log/${(await latest(admin))[0].id}`);
    assert.deepEqual([request.item.after, request.trail[0].remark], [{ phone: '2' }, 'Too short.']);
  });

  it('tells a reassignment from a new manager, and lists a step that passed by itself', async () => {
    const { admin, manager, employee } = await staffedCompany(server);
    await setProfileFlow(admin, ADMIN, MANAGER);
    const change = await askToChange(employee, { phone: '2' });
    await admin.post(`/approvals/${(await findInQueue(admin, change)).id}/reassign`, {
      approverId: manager.id,
    });
    await decideItem(manager, change.id);
    assert.deepEqual(
      (await latest(admin, 'kind=approvals&limit=3')).map(({ action, actorName, changes }) => [
        action,
        actorName,
        changes,
      ]),
      [
        ['Passed step 2 of a profile request, since Mei Tan approved an earlier one', null, null],
        ['Approved a profile request', 'Mei Tan', null],
        ['Reassigned a profile request', 'Ada Lim', { waitingFor: { from: 'the admins', to: 'Mei Tan' } }],
      ],
    );
  });

  it('lists a document of a batch under its person, with its form and period', async () => {
    const { admin, eli: employee } = await numberedCompany(server);
    const batch = await readBatch(admin, { 'one.pdf': await samplePdf(statementText(employee)) });
    await publishBatch(admin, batch);
    await admin.post(`/pay-batches/${batch.id}/withdraw`, { reason: 'Wrong year' });
    assert.deepEqual(
      (await latest(admin, `kind=pay&personId=${employee.id}`)).map(({ action, document }) => [
        action,
        document,
      ]),
      [
        ['Withdrew a pay document', 'P60 2026–27'],
        ['Published a pay document', 'P60 2026–27'],
      ],
    );
  });

  it('filters by local dates and by words, in the list and the export alike', async () => {
    const { admin, employee } = await staffedCompany(server);
    const moves = {
      '2031-02-04T16:00:00Z': 'After',
      '2031-02-02T16:00:00Z': 'Côte St',
      '2031-02-02T15:59:59Z': 'Before',
      '2031-02-04T15:59:59Z': '=Elm St',
    };
    for (const [instant, address] of Object.entries(moves)) {
      await server.setTime(instant);
      await admin.patch(`/employees/${employee.id}`, { address });
    }
    const found = async (query) =>
      (await readAll(admin, `/audit-log?${query}`)).map(({ changes }) => changes.address.to);
    assert.deepEqual(await found('from=2031-02-03&to=2031-02-04'), ['=Elm St', 'Côte St']);
    assert.deepEqual(await found('from=2031-02-06'), []);
    assert.deepEqual(await found('search=novak+COTE'), ['Before', 'Côte St']);
    const first = await admin.get('/audit-log?search=cote&limit=1');
    assert.deepEqual(await found(`search=cote&cursor=${first.nextCursor}`), ['Côte St']);

    const file = await admin.get('/audit-log/export?from=2031-02-03&to=2031-02-04&search=elm');
    assert.deepEqual(Papa.parse(String(file).trim()).data.slice(1), [
      [
        '2031-02-04',
        '23:59',
        'Employees',
        'Changed an employee',
        'Ada Lim',
        '',
        'Eli Novak',
        '',
        '',
        'Address: Before → =Elm St',
      ],
    ]);
  });

  it('stops a long search, says how far it got, and goes on from there', async () => {
    const { admin } = await staffedCompany(server);
    const { companyId } = admin;
    const entry = { companyId, at: '2031-02-03T00:00:00.000Z', kind: 'accounts', action: 'signed_in' };
    await server.application.write({ company: { id: companyId } }, (ctx) =>
      insertRows(
        ctx,
        'auditEntries',
        Array.from({ length: 20_000 }, () => ({ id: ctx.newId(), ...entry })),
      ),
    );
    const { items, searchedTo, nextCursor } = await admin.get('/audit-log?search=created+company');
    assert.deepEqual([items, searchedTo], [[], entry.at]);
    assert.equal((await latest(admin, `search=created+company&cursor=${nextCursor}`)).length, 1);
  });

  it('keeps to its company, and offers no way to write', async () => {
    const { employee } = await staffedCompany(server);
    const { admin: stranger } = await server.createCompany();
    await assertRefused(stranger.try.get(`/audit-log?personId=${employee.id}`), 404);
    assert.doesNotMatch(JSON.stringify(await stranger.get('/audit-log')), /Eli Novak/);
    assert.deepEqual(
      operations.filter(({ feature, method }) => feature === 'audit' && method !== 'GET'),
      [],
    );
  });
});
