import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { operations } from '../../core/operations.js';
import { clockEvent } from '../../sample/attendance.js';
import { createClient } from '../../sample/client.js';
import { createCompany, decideItem } from '../../sample/company.js';
import { eventually } from '../../sample/eventually.js';
import { PAY_SLIP, readBatch, resetPassword } from '../../sample/pay.js';
import { csv, importStaff } from '../../sample/people.js';
import { addRelative, SAMPLE_CONTACT } from '../../sample/profile.js';
import { samplePdf, samplePhoto, sampleReceipt } from '../../sample/samples.js';
import { createFullCompany, readEveryTable, routeOf, send } from '../../sample/walk.js';

/** What the walk's examples leave out. */
async function addTheRest({ admin, manager, employee, code, hire }, anonymous, url) {
  const particulars = { address: '12 Rue d’Été\n東京', dateOfBirth: '1991-08-14', nationalId: 'S0000417D' };
  await admin.patch(`/employees/${employee.id}`, { ...particulars, employeeNumber: 'E1' });
  await admin.patch(`/employees/${employee.id}`, { employeeNumber: 'E101' });
  await addRelative(employee, manager, SAMPLE_CONTACT);
  await decideItem(manager, (await employee.get('/leave/requests?status=pending')).items[0].id);
  const { fileId } = await manager.upload(await samplePhoto());
  await manager.post('/clock-events', clockEvent('in', { photoFileId: fileId }));
  await admin.post(
    '/holidays',
    { date: '2030-01-01', name: 'New Year' },
    { 'idempotency-key': randomUUID() },
  );
  const batch = await readBatch(
    admin,
    { 'slip.pdf': await samplePdf(`Karte E101\n${employee.fullName}`) },
    PAY_SLIP,
  );
  await admin.post(`/pay-batches/${batch.id}/reread`, {
    pointed: { entryId: batch.entries[0].id, number: 0, name: [1] },
  });
  await resetPassword(
    { url, anonymous },
    admin,
    await hire({ fullName: 'Rosa Diaz', approverId: manager.id }),
  );
  await employee.upload(await sampleReceipt([40, 25, 52]));
  await importStaff(admin, csv('Nr;Mitarbeiter', '7;Jan Roth'), {
    mapping: JSON.stringify({ Nr: 'employeeNumber', Mitarbeiter: 'fullName' }),
  });
  const otherAdmin = await hire({ fullName: 'Omar Haddad', role: 'admin' });
  const [{ leaveTypeId, year }] = (await otherAdmin.get('/leave/balances')).items;
  await otherAdmin.post('/leave/adjustments', {
    employeeId: otherAdmin.id,
    leaveTypeId,
    year,
    days: 2,
    reason: 'Audit',
  });
  await anonymous.try.post('/auth/sign-in', {
    companyCode: code,
    email: 'nobody@example.com',
    password: 'wrong',
  });
}

/** Writes through the API until every table has a row. Answers the company, with the walk's examples. */
export async function fillEveryTable(running) {
  const anonymous = createClient(running.url);
  const company = await createFullCompany({
    anonymous,
    createCompany: () => createCompany(running, { code: 'acme' }),
  });
  for (const operation of operations.filter(({ method }) => !['GET', 'DELETE'].includes(method))) {
    const example = company.examples[routeOf(operation)];
    if (!example) continue;
    const { status } = await send(example.as, operation, example);
    if (status >= 300) throw new Error(`${routeOf(operation)} gave ${status}.`);
  }
  await addTheRest(company, anonymous, running.url);
  await eventually(async () =>
    assert.ok((await company.admin.get('/pay-batches')).items.every(({ status }) => status !== 'reading')),
  );

  const tables = await readEveryTable(running.application.reading().db);
  const empty = Object.keys(tables).filter((table) => tables[table].length === 0);
  if (empty.length > 0)
    throw new Error(`Add a row to these tables in scripts/formats/fill.js: ${empty.join(', ')}.`);
  return { ...company, fileIds: tables.files.map(({ id }) => id) };
}
