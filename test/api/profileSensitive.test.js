import assert from 'node:assert/strict';
import { it } from 'node:test';
import { operations } from '../../core/operations.js';
import { assertRefused } from '../../sample/client.js';
import { decideItem, findInQueue, staffedCompany } from '../../sample/company.js';
import {
  addSection,
  ADMIN,
  askWithProof,
  BANK_SECTION,
  MANAGER,
  setProfileFlow,
} from '../../sample/profile.js';
import { createFullCompany, readEveryTable, routeOf, send } from '../../sample/walk.js';
import { describeOnEachDatabase } from '../support/suite.js';

const SECRET = 'ZQ77PLANTED';
const account = (end) => ({ bank: 'Harbour', account: SECRET + end });

describeOnEachDatabase('sensitive fields', (server) => {
  it('shows a planted value whole only to its owner, a deciding admin and the payroll export', async (test) => {
    const logs = [process.stdout, process.stderr].map((stream) => test.mock.method(stream, 'write'));
    const { admin, manager, employee, hire, examples } = await createFullCompany(server);
    const callers = {
      admin,
      manager,
      employee,
      colleague: await hire(),
      finance: await hire({ permissions: ['finance'] }),
      payroll: await hire({ permissions: ['payroll'] }),
    };
    const section = (await addSection(admin, BANK_SECTION)).id;
    await setProfileFlow(admin, MANAGER, ADMIN);
    const once = { 'idempotency-key': 'once' };
    const entry = await admin.post(
      `/employees/${employee.id}/profile-changes`,
      { section, after: account('1111') },
      once,
    );
    const withdrawn = await askWithProof(employee, { section, after: account('2222') });
    const answer = await employee.post(`/profile-changes/${withdrawn.id}/withdraw`, {}, once);
    const change = await askWithProof(employee, { section, after: account('3333') }, once);
    assert.ok(!JSON.stringify([entry, answer, change]).includes(SECRET));
    const step = await findInQueue(manager, change);

    async function routesShowingIt() {
      const entries = (await admin.get('/audit-log?kind=profile&limit=3')).items;
      const ids = [employee, entry, change, step, ...entries].map(({ id }) => id);
      const found = {};
      for (const [role, caller] of Object.entries(callers)) {
        const paths = new Set();
        for (const operation of operations.filter(({ method }) => method === 'GET')) {
          const example = examples[routeOf(operation)];
          const others = operation.path.includes(':id') ? ids : [];
          for (const params of [example?.params, ...others.map((id) => ({ ...example?.params, id }))]) {
            const { body } = await send(caller, operation, { ...example, params });
            if ((Buffer.isBuffer(body) ? body : JSON.stringify(body)).includes(SECRET))
              paths.add(operation.path);
          }
        }
        if ((await caller.try.get(`/files/${change.attachmentId}/link`)).status === 200)
          paths.add('the proof');
        if (paths.size > 0) found[role] = [...paths].sort();
      }
      return found;
    }

    const always = {
      admin: ['/profile-changes/export'],
      payroll: ['/profile-changes/export'],
      employee: ['/me', '/profile-changes/:id/whole', 'the proof'],
    };
    assert.deepEqual(await routesShowingIt(), always);
    await decideItem(manager, change.id);
    assert.deepEqual(await routesShowingIt(), {
      ...always,
      admin: ['/profile-changes/:id/whole', '/profile-changes/export', 'the proof'],
    });
    await admin.post(
      `/approvals/${(await findInQueue(admin, change)).id}/decision`,
      { decision: 'approved' },
      once,
    );
    assert.deepEqual(await routesShowingIt(), always);
    assert.ok(!JSON.stringify(await employee.get('/me?masked=true')).includes(SECRET));

    const tables = Object.entries(await readEveryTable(server.db));
    assert.deepEqual(
      tables.filter(([, rows]) => JSON.stringify(rows).includes(SECRET)).map(([table]) => table),
      ['profileChanges', 'sectionValues'],
    );
    const logged = logs.flatMap(({ mock }) => mock.calls.map((call) => String(call.arguments[0])));
    assert.ok(!logged.join().includes(SECRET));
  });

  it('audits each look by someone else, and none by the owner', async () => {
    const { admin, employee } = await staffedCompany(server);
    const { today } = await admin.get('/time');
    const section = (await addSection(admin, BANK_SECTION)).id;
    const change = await askWithProof(employee, { section, after: account('1111') });
    for (const person of [employee, admin]) {
      await person.get(`/profile-changes/${change.id}/whole`);
      await person.get(`/files/${change.attachmentId}/link`);
    }
    await decideItem(admin, change.id);
    await admin.get(`/profile-changes/export?from=${today}&to=${today}`);
    const { items } = await admin.get(`/audit-log?personId=${employee.id}&search=sensitive`);
    assert.deepEqual(
      items.map(({ actorName, action }) => `${actorName}: ${action.split(' ')[0]}`),
      ['Ada Lim: Exported', 'Ada Lim: Opened', 'Ada Lim: Looked'],
    );
  });

  it('hides the earlier values and proofs of a field that is made sensitive later', async () => {
    const { admin, employee } = await staffedCompany(server);
    const open = BANK_SECTION.fields.map((field) => ({ ...field, sensitive: false }));
    const section = (await addSection(admin, { ...BANK_SECTION, fields: open })).id;
    const change = await askWithProof(employee, { section, after: account('1111') });
    await decideItem(admin, change.id);
    await admin.get(`/files/${change.attachmentId}/link`);

    await admin.patch(`/profile-sections/${section}`, { fields: BANK_SECTION.fields });
    await assertRefused(admin.try.get(`/files/${change.attachmentId}/link`), 404);
    for (const path of [`/profile-changes/${change.id}`, '/audit-log', `/employees/${employee.id}/profile`])
      assert.ok(!JSON.stringify(await admin.get(path)).includes(SECRET), path);
  });
});
