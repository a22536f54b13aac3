import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addDays } from '../../core/common/dates.js';
import { assertRefused } from '../../sample/client.js';
import {
  documentsOf,
  numberedCompany,
  openDocument,
  P60,
  pagesOf,
  PAY_SLIP,
  publishOne,
  statementText,
} from '../../sample/pay.js';
import { chineseFontPdf, lockedPdf, signedPdf } from '../support/payPdfs.js';
import { samplePdf, samplePhoto } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('pay documents', (server) => {
  const tryPublishing = async (admin, employee, bytes, fields = {}, query = '') =>
    admin.try.post(`/pay-documents${query}`, {
      ...PAY_SLIP,
      employeeId: employee.id,
      fileId: (await admin.upload(bytes)).fileId,
      ...fields,
    });

  it('opens for its employee alone, by list, link and file id', async () => {
    const { admin, manager, eli, noor } = await numberedCompany(server);
    const stranger = (await server.createCompany()).admin;
    const bytes = await samplePdf('Net pay 3,200.00');
    const { fileId } = await admin.upload(bytes, 'S1234567D.pdf');
    const { url: earlierLink } = await admin.get(`/files/${fileId}/link`);
    assert.deepEqual(await server.anonymous.get(earlierLink), bytes);

    const document = await admin.post('/pay-documents', { ...P60, employeeId: eli.id, fileId });
    assert.deepEqual(
      (await documentsOf(eli)).map(({ id }) => id),
      [document.id],
    );
    const { body, headers } = await server.anonymous.try.get(
      (await eli.get(`/pay-documents/${document.id}/link`)).url,
    );
    assert.deepEqual(body, bytes);
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.match(headers.get('content-disposition'), /"P60 2026-27\.pdf"/);

    for (const other of [noor, manager, admin, stranger]) {
      assert.deepEqual(await documentsOf(other), []);
      await assertRefused(other.try.get(`/pay-documents/${document.id}/link`), 404);
      await assertRefused(other.try.get(`/pay-documents/${document.id}/content`), 404);
    }
    for (const anyone of [eli, noor, manager, admin, stranger]) {
      await assertRefused(anyone.try.get(`/files/${fileId}/link`), 404);
    }
    await assertRefused(server.anonymous.try.get(earlierLink), 404);
    await assertRefused(stranger.try.post(`/pay-documents/${document.id}/withdraw`, { reason: 'No' }), 404);
    await assertRefused(tryPublishing(stranger, eli, bytes), 422, { field: 'employeeId' });
  });

  it('uses the file up for good, even after withdrawal', async () => {
    const { admin, eli } = await numberedCompany(server);
    const { id, fileId } = await publishOne(admin, eli);
    await admin.post(`/pay-documents/${id}/withdraw`, { reason: 'Wrong month' });
    await assertRefused(
      admin.try.post('/pay-documents', { ...PAY_SLIP, employeeId: admin.id, fileId }),
      422,
      { field: 'fileId' },
    );
    await assertRefused(admin.try.post('/pay-batches', { ...PAY_SLIP, fileIds: [fileId] }), 422, {
      field: 'fileIds.0',
    });
    await assertRefused(admin.try.get(`/files/${fileId}/link`), 404);
    const type = await admin.post('/leave/types', {
      name: 'Unpaid',
      allowHalfDay: false,
      requiresAttachment: false,
      unlimited: true,
    });
    const leave = { leaveTypeId: type.id, startDate: '2031-03-03', endDate: '2031-03-03' };
    await assertRefused(admin.try.post('/leave/requests', { ...leave, attachmentId: fileId }), 422, {
      field: 'attachmentId',
    });

    const attachmentId = (await admin.upload(await samplePdf('Doctor’s note'))).fileId;
    await admin.post('/leave/requests', { ...leave, attachmentId });
    await assertRefused(
      admin.try.post('/pay-documents', { ...PAY_SLIP, employeeId: eli.id, fileId: attachmentId }),
      422,
      { field: 'fileId' },
    );
  });

  it('gives a link that opens one document for 60 seconds, and dies on withdrawal', async () => {
    const { admin, eli, noor } = await numberedCompany(server);
    const [document, other] = [await publishOne(admin, eli), await publishOne(admin, noor)];
    const start = Date.now();
    await server.setTime(start);
    const { url, expiresAt } = await eli.get(`/pay-documents/${document.id}/link`);
    assert.equal(Date.parse(expiresAt), start + 60_000);
    const changed = [url.replace(document.id, other.id), url.replace('expires=', 'expires=9'), `${url}x`];
    for (const link of changed) await assertRefused(server.anonymous.try.get(link), 404);
    await server.setTime(start + 60_001);
    await assertRefused(server.anonymous.try.get(url), 404);
    await server.setTime(start + 59_000);
    await server.anonymous.get(url);

    await assertRefused(admin.try.post(`/pay-documents/${document.id}/withdraw`, { reason: ' ' }), 422, {
      field: 'reason',
    });
    const withdrawn = await admin.post(`/pay-documents/${document.id}/withdraw`, { reason: 'Wrong person' });
    assert.equal(Date.parse(withdrawn.openedAt), start);
    await assertRefused(server.anonymous.try.get(url), 404);
    await assertRefused(eli.try.get(`/pay-documents/${document.id}/link`), 404);
    assert.deepEqual(await documentsOf(eli), []);
    await assertRefused(admin.try.post(`/pay-documents/${document.id}/withdraw`, { reason: 'Again' }), 409);
  });

  it('asks whether to replace or add, and keeps what is replaced', async () => {
    const { admin, eli } = await numberedCompany(server);
    const marks = async () =>
      (await documentsOf(eli)).map(({ formName, superseded, corrected }) => [
        formName,
        superseded,
        corrected,
      ]);
    const form = (formName, mode) => publishOne(admin, eli, { ...P60, formName, mode });
    const partA = await form('Part A');
    await assertRefused(tryPublishing(admin, eli, await samplePdf('B'), P60), 409, { field: 'mode' });
    await form('Part B', 'add');
    const correction = await form('part a', 'replace');
    assert.deepEqual(await marks(), [
      ['part a', false, true],
      ['Part B', false, false],
      ['Part A', true, false],
    ]);
    assert.match((await pagesOf(await openDocument(eli, partA)))[0], /Net pay/);

    await admin.post(`/pay-documents/${correction.id}/withdraw`, {
      reason: 'Sent too early',
      restoreReplaced: true,
    });
    assert.deepEqual(await marks(), [
      ['Part B', false, false],
      ['Part A', false, false],
    ]);
    await publishOne(admin, eli, { ...P60, mode: 'replace', replacesId: partA.id });
    assert.deepEqual(await marks(), [
      ['P60', false, true],
      ['Part B', false, false],
      ['Part A', true, false],
    ]);
  });

  it('lets only one of two simultaneous publications fill a period', async () => {
    const { admin, eli } = await numberedCompany(server);
    const answers = await Promise.all(
      ['A', 'B'].map(async (text) => tryPublishing(admin, eli, await samplePdf(text))),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  });

  it('names the cause of a bad file or period, and publishes nothing', async () => {
    const { admin, eli } = await numberedCompany(server);
    const pdf = await samplePdf('Pay');
    await assertRefused(tryPublishing(admin, eli, await samplePhoto()), 422, { code: 'not_pdf' });
    await assertRefused(tryPublishing(admin, eli, pdf.subarray(0, -200)), 422, { code: 'cut_off' });
    await assertRefused(tryPublishing(admin, eli, '%PDF-1.7\nnothing\n%%EOF'), 422, { code: 'damaged' });
    for (const what of [
      { period: '2026' },
      { period: '2026-13' },
      { kind: 'tax_statement', period: '2026-27' },
    ]) {
      await assertRefused(tryPublishing(admin, eli, pdf, what), 422, { field: 'period' });
    }
    assert.deepEqual(await documentsOf(eli), []);
  });

  it('stops a PDF that points to someone else until the admin insists, and says what is proved', async () => {
    const { admin, manager, eli, noor, tom } = await numberedCompany(server);
    const listed = [eli, noor, tom, manager].map(({ fullName, email }) => `${fullName} ${email}`).join('\n');
    const check = async (bytes) => (await tryPublishing(admin, eli, bytes, {}, '?dryRun=true')).body;
    const others = [
      [await samplePdf(statementText(eli), statementText(noor)), /second statement/],
      [await samplePdf(listed), /more than one person/],
      [await samplePdf('Pay slip of Noor Haddad\nReports to: Eli Novak'), /points to Noor Haddad/],
      [await samplePdf('Name: Lucas Ferrand\nReports to: Eli Novak'), /name on it is someone else’s/],
      [await chineseFontPdf('工资单 Employee No: E123'), /points to Noor Haddad/],
    ];
    for (const [bytes, problem] of others) {
      await assertRefused(tryPublishing(admin, eli, bytes), 422, { code: 'names_someone_else' });
      const found = await check(bytes);
      assert.deepEqual([found.proof, found.namesEmployee, found.isSomeoneElses], [null, false, true]);
      assert.match(found.problem, problem);
    }
    assert.match((await check(await samplePdf(statementText(eli)))).proof, /“E12”.*Eli Novak/);
    const nameOnly = await check(await samplePdf(eli.fullName));
    assert.deepEqual([nameOnly.proof, nameOnly.isSomeoneElses], [null, false]);
    assert.deepEqual(await documentsOf(eli), []);
    assert.equal((await tryPublishing(admin, eli, others[0][0], { despiteOtherNumber: true })).status, 201);
  });

  it('leaves the original superseded when its correction is withdrawn, unless told otherwise', async () => {
    const { admin, eli } = await numberedCompany(server);
    const withdraw = ({ id }, body) =>
      admin.post(`/pay-documents/${id}/withdraw`, { reason: 'Wrong', ...body });
    const superseded = async () => (await documentsOf(eli)).map((one) => one.superseded);
    await publishOne(admin, eli);
    const [second, third] = [
      await publishOne(admin, eli, { mode: 'replace' }),
      await publishOne(admin, eli, { mode: 'replace' }),
    ];
    assert.equal((await admin.get(`/pay-documents/${second.id}/withdrawal`)).replaced, 0);
    await withdraw(second, { restoreReplaced: true });
    assert.deepEqual(await superseded(), [false, true]);
    assert.equal((await admin.get(`/pay-documents/${third.id}/withdrawal`)).replaced, 1);
    await withdraw(third);
    assert.deepEqual(await superseded(), [true]);
  });

  it('tells a bonus slip from the salary by its title, and replaces only its like', async () => {
    const { admin, eli } = await numberedCompany(server);
    await publishOne(admin, eli);
    const asBonus = { title: 'Bonus', mode: 'replace' };
    await assertRefused(tryPublishing(admin, eli, await samplePdf('Pay'), asBonus), 422, {
      field: 'replacesId',
    });
    await publishOne(admin, eli, { ...asBonus, mode: 'add' });
    const { id } = await publishOne(admin, eli, asBonus);
    assert.deepEqual(
      (await documentsOf(eli)).map(({ title, superseded }) => [title, superseded]),
      [
        ['Bonus', false],
        ['Bonus', true],
        [null, false],
      ],
    );
    assert.equal((await eli.get(`/pay-documents/${id}/link`)).name, 'Pay slip 2026-11, Bonus.pdf');
  });

  it('does not count someone who never activated as delivered, and asks consent only for tax statements', async () => {
    const { admin, eli } = await numberedCompany(server);
    const invited = await admin.post('/employees', {
      fullName: 'Ivy Chen',
      email: 'ivy@example.com',
      role: 'employee',
    });
    for (const person of [eli, invited]) await publishOne(admin, person);
    await admin.patch('/settings', { requireDeliveryConsent: true });
    const period = 'kind=payslip&period=2026-11';
    const { items } = await admin.get(`/pay-deliveries?${period}&show=paper`);
    assert.deepEqual(
      items.map(({ id, activated }) => [id, activated]),
      [[invited.id, false]],
    );
    assert.equal((await admin.get(`/pay-deliveries/counts?${period}`)).delivered, 1);
  });

  for (const [what, firstDay, lastDay] of [
    [{ formName: 'P60' }, '2025-04-06', '2026-04-05'],
    [{ formName: 'Form 16 Part A' }, '2025-04-01', '2026-03-31'],
    [{ formName: 'PAYG', taxYearStart: '07-01' }, '2025-07-01', '2026-06-30'],
  ]) {
    it(`expects a ${what.formName} only for those employed from ${firstDay} to ${lastDay}`, async () => {
      const { admin, hire } = await server.createCompany();
      const leave = async (fullName, endDate) =>
        admin.patch(`/employees/${(await hire({ fullName, joinDate: '2020-01-01' })).id}`, { endDate });
      await leave('Left Before', addDays(firstDay, -1));
      await leave('Left Within', firstDay);
      await hire({ fullName: 'Joined Within', joinDate: lastDay });
      await hire({ fullName: 'Joined After', joinDate: addDays(lastDay, 1) });
      await publishOne(admin, admin, { ...P60, period: '2025', ...what });
      const { items } = await admin.get('/pay-deliveries?kind=tax_statement&period=2025&show=missing');
      assert.deepEqual(
        items.map(({ fullName }) => fullName),
        ['Joined Within', 'Left Within'],
      );
    });
  }

  it('delivers signed and password-protected files byte for byte', async () => {
    const { admin, eli } = await numberedCompany(server);
    const locked = await lockedPdf('Net pay 99.00', '0403');
    assert.deepEqual(await pagesOf(locked, '0403'), ['Net pay 99.00']);
    for (const bytes of [locked, await signedPdf(['Form 16'])]) {
      assert.deepEqual(await openDocument(eli, await publishOne(admin, eli, { bytes, mode: 'add' })), bytes);
    }
  });

  it('lists one kind by period, and shows unopened documents on Home', async () => {
    const { admin, eli } = await numberedCompany(server);
    const statement = await publishOne(admin, eli, P60);
    for (const period of ['2026-10', '2026-12', '2026-11']) await publishOne(admin, eli, { period });
    const first = await eli.get('/pay-documents?kind=payslip&limit=2');
    const rest = await eli.get(`/pay-documents?kind=payslip&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...rest.items].map(({ period }) => period),
      ['2026-12', '2026-11', '2026-10'],
    );
    for (const slip of [...first.items, ...rest.items]) await openDocument(eli, slip);
    assert.deepEqual(
      (await eli.get('/home')).newDocuments.map(({ id }) => id),
      [statement.id],
    );
  });

  it('lets a documents-only leaver open documents and nothing else', async () => {
    const { admin, eli, noor, code } = await numberedCompany(server);
    await admin.patch(`/employees/${eli.id}`, { documentsOnly: true, endDate: '2026-06-30' });
    const document = await publishOne(admin, eli, P60);
    const { token } = await server.anonymous.post('/auth/sign-in', {
      companyCode: code,
      email: eli.email,
      password: eli.password,
    });
    const asLeaver = (path) =>
      server.anonymous.try.get(path, undefined, { authorization: `Bearer ${token}` });
    assert.equal((await asLeaver('/pay-documents')).body.items[0].id, document.id);
    assert.equal((await asLeaver(`/pay-documents/${document.id}/link`)).status, 200);
    await assertRefused(asLeaver('/home'), 403);

    await admin.patch(`/employees/${noor.id}`, { active: false, endDate: '2026-06-30' });
    const { items } = await admin.get('/pay-deliveries?kind=tax_statement&period=2026&show=paper');
    assert.deepEqual(
      items.map(({ id }) => id),
      [noor.id],
    );
  });

  it('reports who has a statement, who opened it, who is missing and who needs paper', async () => {
    const { admin, eli, noor, tom, hire } = await numberedCompany(server);
    await hire({ fullName: 'Late Joiner', joinDate: '2028-01-03' });
    const period = 'kind=tax_statement&period=2026';
    const shown = async (group) =>
      (await admin.get(`/pay-deliveries?${period}&show=${group}`)).items
        .map(({ fullName }) => fullName)
        .sort();
    const document = await publishOne(admin, eli, P60);
    await publishOne(admin, noor, P60);
    await admin.post(`/pay-documents/${(await publishOne(admin, tom, P60)).id}/withdraw`, {
      reason: '=Wrong',
    });
    await server.setTime('2031-05-30T17:15:00Z');
    await openDocument(eli, document);

    assert.deepEqual(await shown('opened'), ['Eli Novak']);
    assert.deepEqual(await shown('unopened'), ['Noor Haddad']);
    assert.deepEqual(await shown('missing'), ['Ada Lim', 'Mei Tan', 'Tom Okafor']);
    assert.deepEqual(await shown('paper'), []);
    assert.deepEqual(await eli.get('/pay-consent'), { required: false, given: false, changedAt: null });

    await admin.patch('/settings', { requireDeliveryConsent: true });
    for (const person of [eli, noor]) await person.put('/pay-consent', { given: true });
    await noor.put('/pay-consent', { given: false });
    assert.deepEqual(await shown('paper'), ['Ada Lim', 'Mei Tan', 'Noor Haddad', 'Tom Okafor']);
    assert.deepEqual(await admin.get(`/pay-deliveries/counts?${period}`), {
      everyone: 5,
      delivered: 2,
      missing: 3,
      unopened: 1,
      opened: 1,
      paper: 4,
      spansTwoYears: true,
    });

    const csv = String(await admin.get(`/pay-deliveries/export?${period}`));
    assert.match(csv, /E12,Eli Novak,[^,]+,P60,2026–27,Opened,[^,]+,2031-05-31 01:15,Yes,No/);
    assert.match(csv, /Tom Okafor.*Missing[^]*Tom Okafor.*Withdrawn.*"'=Wrong"/);
    assert.doesNotMatch(csv, /Net pay|signature=|Late Joiner/);
    await assertRefused(eli.try.get(`/pay-deliveries/export?${period}`), 403);
  });
});
