import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import Papa from 'papaparse';
import { createWorkplace, fixNear, HEAD_OFFICE } from '../../sample/attendance.js';
import { addTemplate, approveLess, draftClaim, item, submitClaim } from '../../sample/claims.js';
import { assertRefused, readAll } from '../../sample/client.js';
import { decideItem, findInQueue } from '../../sample/company.js';
import { publishBatch, publishOne, readBatch, resetPassword, statementText } from '../../sample/pay.js';
import { csv, importStaff } from '../../sample/people.js';
import {
  addRelative,
  addSection,
  askToChange,
  BANK_SECTION,
  enterChange,
  PASS_SECTION,
} from '../../sample/profile.js';
import { samplePdf, samplePhoto } from '../../sample/samples.js';
import { readEveryTable } from '../../sample/walk.js';
import { describeOnEachDatabase } from '../support/suite.js';
import { readZip } from '../support/zip.js';

const LEAVER = {
  fullName: 'Ulla Zqmaiden',
  email: 'zqfirst@example.com',
  employeeNumber: 'ZQNUM77',
  jobTitle: 'Zqtitle',
  phone: '+65 6777 7001',
  address: '7 Zqstreet',
  dateOfBirth: '1977-07-17',
  nationalId: 'S000ZQ7X',
  joinDate: '2020-01-06',
  role: 'admin',
};
const MARRIED_NAME = 'Ulla Zqmarried';
const POSITION = fixNear(HEAD_OFFICE, 77);
const TRACES = new RegExp(
  `zq(maiden|married|first|second|num|title|street|text|file|account)|•ZQ7X|6777 700|1977-07-17|${POSITION.lat}`,
  'i',
);

const tableIn = (files, name) =>
  Papa.parse(new TextDecoder().decode(files[`${name}.csv`]), { header: true, skipEmptyLines: true }).data;

describeOnEachDatabase('personal data', (server) => {
  const isStored = (fileId) => existsSync(server.application.services.fileStore.pathOf(fileId));
  const download = async (person, path) =>
    Object.fromEntries(await readZip(await server.anonymous.get((await person.get(path)).url)));
  const selfieOf = async (person) => (await person.upload(await samplePhoto(), 'zqfile.jpg')).fileId;

  /** Someone who has used every part of the product, for themselves and as an admin and manager. */
  async function companyWithHistory() {
    await server.setTime('2027-03-01T00:00:00Z');
    const place = await createWorkplace(server);
    const { admin, manager, employee, clock } = place;
    const person = await place.hire({ ...LEAVER, approverId: manager.id });
    const fileIds = [];
    async function upload() {
      const key = { 'idempotency-key': `file ${fileIds.length}` };
      fileIds.push(
        (await person.upload(await samplePdf(`Page ${fileIds.length}`), 'zqfile.pdf', '/files', key)).fileId,
      );
      return fileIds.at(-1);
    }
    const once = { 'idempotency-key': 'once' };
    await importStaff(admin, csv('Name,Email,Phone', `${LEAVER.fullName},${LEAVER.email},+65 6777 7002`));

    const type = { name: 'Annual', allowHalfDay: true, requiresAttachment: false, defaultDays: 10 };
    const leaveTypeId = (await admin.post('/leave/types', type)).id;
    const days = { leaveTypeId, startDate: '2027-03-02', endDate: '2027-03-03' };
    const adjustment = { leaveTypeId, year: 2027, days: 1 };
    await admin.patch(`/employees/${employee.id}`, { approverId: person.id });
    const colleaguesLeave = await employee.post('/leave/requests', { ...days, reason: 'Wedding' });
    const step = await findInQueue(person, colleaguesLeave);
    await person.post(`/approvals/${step.id}/reassign`, { approverId: manager.id }, once);
    await person.post('/leave/adjustments', { ...adjustment, employeeId: employee.id, reason: 'Weekend' });

    const particulars = { fullName: MARRIED_NAME, email: 'zqsecond@example.com' };
    await decideItem(admin, (await askToChange(person, particulars)).id);
    Object.assign(person, particulars);
    await addRelative(person, admin, { name: 'Zqtext', relationship: 'Sister', phone: '+65 6777 7003' });
    const bank = { section: (await addSection(admin, BANK_SECTION)).id, attachmentId: await upload() };
    const after = { bank: 'Zqtext', account: 'ZQACCOUNT1234' };
    await decideItem(admin, (await person.post('/profile-changes', { ...bank, after }, once)).id);
    await enterChange(admin, person, { until: '1977-07-17' }, (await addSection(admin, PASS_SECTION)).id);

    const leave = await person.post(
      '/leave/requests',
      { ...days, reason: 'Zqtext', attachmentId: await upload() },
      once,
    );
    await decideItem(manager, leave.id, 'approved', 'Zqtext');
    await admin.post('/leave/adjustments', { ...adjustment, employeeId: person.id, reason: 'Zqtext' }, once);

    const template = await addTemplate(admin, { fields: [{ key: 'why', label: 'Purpose', type: 'text' }] });
    const claiming = async () => [
      template,
      [item('40.00', { date: '2027-03-01', description: 'Zqtext', receiptFileId: await upload() })],
      { why: 'Zqtext' },
    ];
    await approveLess(manager, await submitClaim(person, ...(await claiming())), ['30.00'], 'Zqtext');
    await draftClaim(person, ...(await claiming()));
    await upload();

    fileIds.push(await selfieOf(person));
    await clock('in', 'Mon 09:00', { ...POSITION, photoFileId: fileIds.at(-1) }, person);
    await clock('out', 'Mon 17:00', POSITION, person);
    const times = { inAt: '2027-02-26T01:00:00Z', outAt: '2027-02-26T09:00:00Z' };
    const correction = await person.post('/time-corrections', { ...times, reason: 'Zqtext' });
    await decideItem(manager, correction.id, 'rejected', 'Zqtext');

    await publishBatch(
      admin,
      await readBatch(admin, { [`${MARRIED_NAME}.pdf`]: await samplePdf(statementText(person)) }),
    );
    await admin.post(`/pay-documents/${(await publishOne(admin, person)).id}/withdraw`, { reason: 'Zqtext' });
    const documents = await server.db
      .selectFrom('payDocuments')
      .select('fileId')
      .where('employeeId', '=', person.id)
      .execute();
    fileIds.push(...documents.map(({ fileId }) => fileId));
    return { ...place, person, fileIds, colleaguesLeave };
  }

  // This comes first, since it searches the whole database for details that the next test plants again.
  it('erases a leaver from every row and file, and keeps their totals', async () => {
    const { admin, employee, person, fileIds, colleaguesLeave, setTime } = await companyWithHistory();
    const path = `/employees/${person.id}`;
    const erase = (fullName = MARRIED_NAME) => admin.try.post(`${path}/erase`, { fullName });
    const waiting = await askToChange(person, { address: '8 Zqstreet' });
    assert.match((await assertRefused(erase(), 409)).message, /has left/);
    await setTime('Fri 09:00');
    await admin.patch(path, { documentsOnly: true });
    assert.match((await assertRefused(erase(), 409)).message, /still waiting/);
    await decideItem(admin, waiting.id, 'rejected', 'Zqtext');
    assert.match((await assertRefused(erase(), 409)).message, /not marked as paid/);
    const made = await admin.post('/claims/exports', { from: '2027-03-01', to: '2027-03-05' });
    await admin.post(`/claims/exports/${made.id}/payment`, { paidOn: '2027-03-05' });
    await assertRefused(erase('Eli Novak'), 422, { field: 'fullName' });
    const period = await admin.post('/periods', { from: '2027-03-01', to: '2027-03-04' });

    async function totals() {
      const closed = (await admin.get(`/periods/${period.id}`)).rows.map(({ minutes, leave }) => [
        minutes,
        leave,
      ]);
      const { days } = await admin.get(`/timesheet?week=2027-03-01&employeeId=${person.id}`);
      const [{ taken, available }] = (await admin.get(`/leave/balances?year=2027&employeeId=${person.id}`))
        .items;
      const [{ Amount }] = tableIn(
        { 'owed.csv': await admin.get(`/claims/exports/${made.id}/owed`) },
        'owed',
      );
      return { hours: days.map(({ minutes, flags }) => [minutes, flags]), taken, available, Amount, closed };
    }
    const tablesWithTraces = async () =>
      Object.entries(await readEveryTable(server.db)).flatMap(([table, rows]) =>
        rows.map((row) => `${table} ${JSON.stringify(row)}`).filter((row) => TRACES.test(row)),
      );
    const before = await totals();
    assert.deepEqual([before.hours[0][0], before.taken, before.Amount], [480, 2, '30.00']);
    assert.ok((await tablesWithTraces()).length > 30 && fileIds.every(isStored));

    const { status, body: erased } = await erase();
    assert.equal(status, 200, JSON.stringify(erased));
    await assertRefused(person.try.get('/pay-documents'), 401);
    await setTime('Fri 09:10');
    assert.deepEqual(await tablesWithTraces(), []);
    assert.deepEqual(fileIds.filter(isStored), []);
    await server.restart();
    for (const entry of await readdir(server.storage.data, { recursive: true, withFileTypes: true })) {
      if (entry.isFile())
        assert.equal(
          TRACES.exec(await readFile(join(entry.parentPath, entry.name), 'utf8'))?.[0],
          undefined,
          entry.name,
        );
    }

    assert.deepEqual(await totals(), before);
    const { reason, trail } = await employee.get(`/leave/requests/${colleaguesLeave.id}`);
    assert.equal(reason, 'Wedding');
    assert.ok(trail[0].notes[0].text.startsWith(`${erased.fullName} reassigned`));
    for (const { id } of await readAll(admin, `/audit-log?personId=${person.id}`))
      await admin.get(`/audit-log/${id}`);
    assert.equal(tableIn(await download(admin, `${path}/data/link`), 'Leave')[0].Days, '2');
    await assertRefused(admin.try.patch(path, { active: true }), 409, { code: 'erased' });
    await assertRefused(admin.try.post(`${path}/rehire`, { joinDate: '2027-04-01' }), 409, {
      code: 'erased',
    });
    const missing = await admin.get('/pay-deliveries?kind=tax_statement&period=2026&show=missing');
    assert.deepEqual(missing.items.map(({ fullName }) => fullName).sort(), [
      'Ada Lim',
      'Eli Novak',
      'Mei Tan',
    ]);
    await admin.post('/employees', LEAVER);
  });

  it('gives a person their tables and files, and an admin the same without what is the person’s alone', async () => {
    const { admin, person } = await companyWithHistory();
    const own = await download(person, '/me/data/link');
    const forAdmin = await download(admin, `/employees/${person.id}/data/link`);
    const foldersOf = (files) => Object.keys(files).filter((path) => path.includes('/'));
    const accountIn = (files) =>
      tableIn(files, 'Record').find(({ Field }) => Field === 'Account number').Value;

    assert.deepEqual(foldersOf(own), [
      'Profile changes/1.pdf',
      'Leave/1.pdf',
      'Claims/1.pdf',
      'Claims/2.pdf',
      'Clocking/1.jpg',
      'Pay documents/1.pdf',
    ]);
    assert.deepEqual(foldersOf(forAdmin), ['Leave/1.pdf', 'Claims/1.pdf', 'Clocking/1.jpg']);
    assert.deepEqual([own, forAdmin].map(accountIn), ['ZQACCOUNT1234', '••••1234']);
    assert.ok(!Object.values(forAdmin).join().includes('ZQACCOUNT'));
    assert.ok(!Object.values(own).join().includes('Eli Novak'));

    const [{ Claimed, Payable, Details, File }] = tableIn(own, 'Claims');
    assert.deepEqual(
      [Claimed, Payable, Details, File],
      ['40.00', '30.00', 'Purpose: Zqtext', 'Claims/1.pdf'],
    );
    assert.deepEqual(
      tableIn(own, 'Clocking').map(({ Time }) => Time),
      ['2027-03-01 09:00', '2027-03-01 17:00'],
    );
    assert.deepEqual(
      tableIn(own, 'Pay documents').map(({ Opened }) => Opened),
      ['2027-03-01 17:00', ''],
    );
    const downloads = tableIn(forAdmin, 'Audit log').filter(
      ({ Action }) => Action === 'Downloaded personal data',
    );
    assert.deepEqual(
      downloads.map(({ By }) => By),
      ['Ada Lim', MARRIED_NAME],
    );

    const { url } = await admin.get(`/employees/${person.id}/data/link`);
    await assertRefused(admin.try.get(url.replace('/admin?', '/own?')), 404);
    const afterReset = await download(await resetPassword(server, admin, person), '/me/data/link');
    assert.ok(!foldersOf(afterReset).includes('Pay documents/1.pdf'));
  });

  it('removes selfies and positions only once periods are set, each after its own, and changes no hours', async () => {
    const { admin, employee, clock, days, setTime } = await createWorkplace(server);
    await setTime('Mon 08:00');
    const photoFileId = await selfieOf(employee);
    await clock('in', 'Mon 09:00', { photoFileId });
    await clock('out', 'Mon 17:00');
    await publishOne(admin, employee);
    const space = await admin.get('/settings/space');
    assert.deepEqual(
      Object.values(space).map(({ count }) => count),
      [1, 0, 1],
    );
    assert.equal(
      space.selfies.bytes,
      (await employee.get((await employee.get(`/files/${photoFileId}/link`)).url)).length,
    );

    async function keptOn(date) {
      for (const time of ['00:00', '00:10']) await server.setTime(`${date}T${time}:00Z`);
      const event = (await employee.get('/clock-events')).items.at(-1);
      return [Boolean(event.photoFileId), isStored(photoFileId), event.lat !== null];
    }
    assert.deepEqual(await keptOn('2027-05-01'), [true, true, true]);
    const before = await days();
    await assertRefused(admin.try.patch('/settings', { selfiesKeptDays: 1 }), 422);
    await admin.patch('/settings', { selfiesKeptDays: 90, positionsKeptDays: 92 });
    assert.deepEqual(await keptOn('2027-05-30'), [true, true, true]);
    assert.deepEqual(await keptOn('2027-05-31'), [false, false, true]);
    assert.deepEqual(await keptOn('2027-06-02'), [false, false, false]);
    assert.deepEqual(await days(), before);
    assert.equal((await admin.get('/settings/space')).selfies.bytes, 0);
  });
});
