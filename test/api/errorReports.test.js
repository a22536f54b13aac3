import assert from 'node:assert/strict';
import { it } from 'node:test';
import { REPORTS_A_MINUTE, REPORTS_KEPT } from '../../core/errorReports/reports.js';
import { assertRefused } from '../../sample/client.js';
import { SAMPLE_ERROR_REPORT as REPORT } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('error reports', (server) => {
  it("shows a report to the company's admins, and keeps no trace of who sent it", async () => {
    const [company, other] = [await server.createCompany(), await server.createCompany()];
    const person = await company.hire();
    const auditRows = () =>
      server.db.selectFrom('auditEntries').select('id').where('actorId', '=', person.id).execute();
    const before = await auditRows();
    await person.post('/error-reports', REPORT);

    const { items } = await company.admin.get('/error-reports');
    assert.deepEqual(items, [{ ...REPORT, id: items[0].id, createdAt: items[0].createdAt }]);
    assert.deepEqual(await auditRows(), before);
    assert.deepEqual((await other.admin.get('/error-reports')).items, []);
    await assertRefused(person.try.get('/error-reports'), 403);
  });

  it('refuses anything that could be personal', async () => {
    const { admin } = await server.createCompany();
    const extras = {
      message: { message: 'Ada is ill' },
      errorName: { errorName: 'Ada' },
      screen: { screen: '/leave/42' },
      'frames.0': { frames: ['https://hr.example.com/files/1?signature=2:1:1'] },
      frames: { frames: Array(13).fill(REPORT.frames[0]) },
    };
    for (const [field, extra] of Object.entries(extras)) {
      await assertRefused(admin.try.post('/error-reports', { ...REPORT, ...extra }), 422, { field });
    }
  });

  it('takes a limited number a minute, and keeps only the newest', async () => {
    const { admin } = await server.createCompany();
    const start = Date.now();
    let sent = 0;
    for (let minute = 0; sent <= REPORTS_KEPT; minute += 1) {
      await server.setTime(start + minute * 60_000);
      for (let count = 0; count < REPORTS_A_MINUTE; count += 1) {
        sent += 1;
        await admin.post('/error-reports', { ...REPORT, frames: [`main.jsbundle:1:${sent}`] });
      }
      await assertRefused(admin.try.post('/error-reports', REPORT), 429);
    }
    const { items, nextCursor } = await admin.get(`/error-reports?limit=${REPORTS_KEPT}`);
    assert.deepEqual(
      [items.length, items[0].frames, nextCursor],
      [REPORTS_KEPT, [`main.jsbundle:1:${sent}`], null],
    );
  });
});
