import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { addDays } from '../../core/common/dates.js';
import { serveWithCli } from '../../sample/cli.js';
import { createClient } from '../../sample/client.js';
import { samplePdf } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

describeOnEachDatabase('two processes on one database', (server) => {
  async function startSecond(test) {
    const second = await serveWithCli(server.storage);
    test.after(() => second.stop());
    const via = (person, index) => createClient(index % 2 ? second.url : server.url, person.token);
    const race = (count, people, send) =>
      Promise.all(
        Array.from({ length: count }, (_, index) =>
          send(via(people[Math.floor(index / 2) % people.length], index).try, index),
        ),
      );
    return { via, race };
  }

  it('hold one balance, one clock sequence and one decision', async (test) => {
    const { race } = await startSecond(test);
    const { admin, hire } = await server.createCompany();
    const [employee, otherAdmin] = [await hire(), await hire({ role: 'admin' })];
    const { id: leaveTypeId } = await admin.post('/leave/types', {
      name: 'Annual',
      allowHalfDay: true,
      requiresAttachment: false,
      defaultDays: 2,
    });

    const applications = await race(20, [employee], (client, index) => {
      const monday = addDays('2040-01-02', index * 7);
      return client.post('/leave/requests', { leaveTypeId, startDate: monday, endDate: monday });
    });
    assert.deepEqual(tally(applications), { 201: 2, 422: 18 });

    const punch = { type: 'in', deviceTime: new Date().toISOString(), lat: 1, lng: 103, accuracyM: 5 };
    const punches = await race(20, [employee], (client) =>
      client.post('/clock-events', { ...punch, id: randomUUID() }),
    );
    assert.deepEqual(tally(punches), { 201: 1, 422: 19 });

    const [step] = (await admin.get('/approvals')).items;
    const decisions = await race(12, [admin, otherAdmin], (client) =>
      client.post(`/approvals/${step.id}/decision`, { decision: 'approved' }),
    );
    assert.deepEqual(tally(decisions), { 200: 1, 409: 11 });
    const [{ taken, pending, available }] = (await employee.get('/leave/balances?year=2040')).items;
    assert.deepEqual({ taken, pending, available }, { taken: 1, pending: 1, available: 0 });
  });

  it('do not take a company’s id, sent as a person’s, for the company’s lock', async (test) => {
    const { race } = await startSecond(test);
    const { admin } = await server.createCompany();
    const answers = await race(12, [admin], (client) =>
      client.patch(`/employees/${admin.companyId}`, { phone: '555 0100' }),
    );
    assert.deepEqual(tally(answers), { 404: 12 });
  });

  it('share the lockout, idempotency keys and signed links', async (test) => {
    const { race, via } = await startSecond(test);
    const { code, admin } = await server.createCompany();
    const tries = await race(12, [{}], (client) =>
      client.post('/auth/sign-in', { companyCode: code, email: admin.email, password: 'wrong' }),
    );
    assert.deepEqual(tally(tries), { 401: 5, 423: 7 });

    const pdf = await samplePdf('Shared');
    const uploads = await race(8, [admin], (client) =>
      client.upload(pdf, 'a.pdf', '/files', { 'idempotency-key': 'once' }),
    );
    const fileIds = [...new Set(uploads.map(({ body }) => body.fileId))];
    assert.equal(fileIds.length, 1);
    assert.deepEqual(await via({}, 1).get((await admin.get(`/files/${fileIds[0]}/link`)).url), pdf);
  });
});
