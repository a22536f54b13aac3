import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS } from '../../core/common/dates.js';
import { LIMITS } from '../../core/common/limits.js';
import { assertRefused } from '../../sample/client.js';
import {
  documentsOf,
  numberedCompany,
  openDocument,
  P60,
  pagesOf,
  publishBatch,
  publishOne,
  readBatch,
  settledBatch,
  statementText,
  uploadAll,
  zipOf,
} from '../../sample/pay.js';
import { lockedPdf, signedPdf } from '../support/payPdfs.js';
import { samplePdf, samplePhoto } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

const statement = (person) => samplePdf(statementText(person));
const verdicts = ({ entries }) => entries.map(({ employeeId, problemCode }) => problemCode ?? employeeId);
const entryPath = (batch, index) => `/pay-batches/${batch.id}/entries/${batch.entries[index].id}`;

describeOnEachDatabase('pay batches', (server) => {
  const tryStarting = async (admin, files, options) =>
    admin.try.post('/pay-batches', { ...P60, fileIds: await uploadAll(admin, files), ...options });

  it('matches a ZIP and loose PDFs, and shows nothing before the admin confirms', async () => {
    const { admin, manager, eli, noor, tom } = await numberedCompany(server);
    const own = await statement(eli);
    const batch = await readBatch(admin, {
      'export.zip': await zipOf({
        'London/': '',
        'London/P60_2026_E12.pdf': own,
        '__MACOSX/London/._P60_2026_E12.pdf': 'fork',
        'London/.DS_Store': 'view',
        'Thumbs.db': 'view',
        'P60 2026.PDF': await statement(tom),
        'scan (1).pdf': await samplePdf(''),
        'notes.txt': 'Sent on Friday',
      }),
      'MEI.TAN@example.com.pdf': await lockedPdf('Pay', '0403'),
    });
    assert.deepEqual(
      batch.entries.map(({ name }) => name),
      ['P60_2026_E12.pdf', 'P60 2026.PDF', 'scan (1).pdf', 'notes.txt', 'MEI.TAN@example.com.pdf'],
    );
    assert.deepEqual(verdicts(batch), [eli.id, tom.id, 'no_text', 'not_pdf', 'unchecked']);
    assert.deepEqual(batch.counts, {
      matched: 2,
      unmatched: 3,
      doubled: 0,
      dropped: 0,
      documents: 2,
      missing: 3,
      suggested: 0,
      unchecked: 1,
      alreadyFilled: 0,
      replaceable: 0,
    });
    assert.equal(batch.entries[0].proof, '“E12” at “Employee No”, and the name Eli Novak');
    const accepting = `/pay-batches/${batch.id}/accept-suggestions`;
    assert.equal((await admin.post(accepting)).entries[4].employeeId, null);
    assert.equal((await admin.post(`${accepting}?unchecked=true`)).entries[4].employeeId, manager.id);
    assert.deepEqual(
      (await admin.get(`/pay-batches/${batch.id}/missing`)).items.map(({ id }) => id),
      [noor.id, admin.id],
    );
    assert.deepEqual(await documentsOf(eli), []);
    await assertRefused(admin.try.put(entryPath(batch, 3), { employeeId: noor.id }), 409);

    await publishBatch(admin, batch);
    assert.deepEqual(await openDocument(eli, (await documentsOf(eli))[0]), own);
    assert.deepEqual(await documentsOf(noor), []);
    await assertRefused(admin.try.post(`/pay-batches/${batch.id}/publish`, { mode: 'add' }), 409);
  });

  it('splits a combined PDF, and joins a page that the admin assigns to its neighbour', async () => {
    const { admin, eli, noor, tom } = await numberedCompany(server);
    const pages = [
      statementText(eli),
      statementText(eli, '2.00'),
      statementText(noor),
      'Notes, Box 12',
      `${statementText(tom)}\n${statementText(eli)}`,
    ];
    const batch = await readBatch(admin, { 'all.pdf': await samplePdf(...pages) }, { split: true });
    assert.deepEqual(verdicts(batch), [eli.id, noor.id, 'unnamed_page', 'several_statements']);
    assert.deepEqual(await pagesOf(await admin.get((await admin.get(`${entryPath(batch, 2)}/link`)).url)), [
      pages[3],
    ]);
    assert.equal((await admin.put(entryPath(batch, 2), { employeeId: noor.id })).group, 'matched');
    assert.equal((await admin.put(entryPath(batch, 3), { dropped: true })).group, 'dropped');

    await publishBatch(admin, batch);
    for (const [person, own] of [
      [eli, pages.slice(0, 2)],
      [noor, pages.slice(2, 4)],
    ]) {
      const [document, ...more] = await documentsOf(person);
      assert.deepEqual([await pagesOf(await openDocument(person, document)), more], [own, []]);
    }
    assert.deepEqual(await documentsOf(tom), []);
  });

  it('holds back a page or file that also holds the signatory’s own statement, and no other that they sign', async () => {
    const { admin, manager, eli, noor, tom } = await numberedCompany(server);
    const signed = (text) => `${text}\nCertified correct\n${manager.fullName}, Director`;
    const own = `End of year certificate\n${manager.fullName}\nPay 98,000.00`;
    const pages = [eli, noor, tom].map((person) => signed(statementText(person)));
    pages[2] += `\n${signed(own)}`;

    const split = await readBatch(admin, { 'all.pdf': await samplePdf(...pages) }, { split: true });
    const loose = await readBatch(admin, {
      'E12.pdf': await samplePdf(pages[0]),
      'E123.pdf': await samplePdf(pages[1]),
      '2026.pdf': await samplePdf(pages[2]),
    });
    for (const batch of [split, loose]) {
      assert.deepEqual(verdicts(batch), [eli.id, noor.id, 'several_people']);
      assert.match(batch.entries[2].problem, /Tom Okafor and Mei Tan/);
      await publishBatch(admin, batch, { mode: 'add' });
    }
    assert.deepEqual(await documentsOf(tom), []);
  });

  it('reads again with the admin’s own label, and with unnamed pages following', async () => {
    const { admin, eli, tom } = await numberedCompany(server);
    const pdf = await samplePdf(
      'Eli Novak\nWorks ref. (HR): E12',
      'Notes',
      'Tom Okafor\nWorks ref. (HR): 2026',
      'Notes',
    );
    const batch = await readBatch(admin, { 'all.pdf': pdf }, { split: true });
    assert.deepEqual(verdicts(batch), ['suggested', 'unnamed_page', 'suggested', 'unnamed_page']);
    await assertRefused(admin.try.post(`/pay-batches/${batch.id}/publish`, {}), 409, {
      code: 'nothing_matched',
    });
    await admin.post(`/pay-batches/${batch.id}/reread`, {
      numberLabel: 'works ref. (HR)',
      unnamedPagesFollow: true,
    });
    const { entries } = await settledBatch(admin, batch.id);
    assert.deepEqual(
      entries.map(({ employeeId, lastPage }) => [employeeId, lastPage]),
      [
        [eli.id, 2],
        [tom.id, 4],
      ],
    );
  });

  it('publishes a suggestion only once it is accepted', async () => {
    const { admin, eli } = await numberedCompany(server);
    const batch = await readBatch(admin, {
      'a.pdf': await samplePdf(eli.fullName),
      'scan (2026).pdf': await samplePdf('Pay'),
    });
    assert.deepEqual(
      batch.entries.map(({ employeeId }) => employeeId),
      [null, null],
    );
    assert.deepEqual(verdicts(await admin.post(`/pay-batches/${batch.id}/accept-suggestions`)), [
      eli.id,
      'unnamed_file',
    ]);
  });

  for (const source of ['ZIP', 'combined PDF', 'loose PDFs']) {
    it(`puts the ${source}, previews and held-back pages out of reach once published`, async () => {
      const { admin, manager, eli, noor } = await numberedCompany(server);
      const stranger = (await server.createCompany()).admin;
      const loose = { 'E12.pdf': await statement(eli), 'other.pdf': await samplePdf('Totals') };
      const files = {
        ZIP: { 'all.zip': await zipOf(loose) },
        'combined PDF': { 'all.pdf': await samplePdf(statementText(eli), 'Totals') },
        'loose PDFs': loose,
      }[source];
      const split = source === 'combined PDF';
      const batch = await readBatch(admin, files, { split });
      const twin = await settledBatch(
        admin,
        (await admin.post('/pay-batches', { ...P60, split, fileIds: batch.fileIds })).id,
      );
      const linkPaths = [
        ...batch.fileIds.map((id) => `/files/${id}/link`),
        ...[batch, twin].flatMap((one) => [0, 1].map((index) => `${entryPath(one, index)}/link`)),
      ];
      const urls = [];
      for (const path of linkPaths) {
        urls.push((await admin.get(path)).url);
        await server.anonymous.get(urls.at(-1));
        for (const other of [eli, noor, manager, stranger])
          assert.ok([403, 404].includes((await other.try.get(path)).status));
      }

      await publishBatch(admin, batch);
      for (const path of linkPaths) await assertRefused(admin.try.get(path), 404);
      for (const url of urls) {
        await assertRefused(server.anonymous.try.get(url), 404);
        const fileId = url.split('/')[2];
        await assertRefused(admin.try.get(`/files/${fileId}/link`), 404);
        await assertRefused(admin.try.post('/pay-documents', { ...P60, employeeId: admin.id, fileId }), 422);
        await assertRefused(admin.try.post('/pay-batches', { ...P60, fileIds: [fileId] }), 422);
      }
      const awaitingSweep = await server.db
        .selectFrom('files')
        .select('id')
        .where('companyId', '=', admin.companyId)
        .where('unusedSince', '<', '1971')
        .execute();
      assert.equal(awaitingSweep.length, source === 'loose PDFs' ? 1 : 4);
      for (const { id } of [batch, twin]) {
        await assertRefused(admin.try.post(`/pay-batches/${id}/reread`, {}), 409);
        await assertRefused(admin.try.post(`/pay-batches/${id}/publish`, { mode: 'add' }), 409);
      }
      await assertRefused(admin.try.put(entryPath(batch, 1), { employeeId: admin.id }), 409);
      await assertRefused(admin.try.delete(`/pay-batches/${batch.id}`), 409);
      assert.match((await pagesOf(await openDocument(eli, (await documentsOf(eli))[0])))[0], /Eli Novak/);
    });
  }

  it('publishes all or none into a filled period, and withdraws a whole batch', async () => {
    const { admin, eli, noor } = await numberedCompany(server);
    const old = await publishOne(admin, noor, P60);
    const batch = await readBatch(admin, {
      'E12.pdf': await statement(eli),
      'E123.pdf': await statement(noor),
    });
    assert.equal(batch.counts.alreadyFilled, 1);
    await assertRefused(admin.try.post(`/pay-batches/${batch.id}/publish`, {}), 409, { field: 'mode' });
    assert.deepEqual(await documentsOf(eli), []);
    await publishBatch(admin, batch, { mode: 'replace' });
    assert.deepEqual(
      (await documentsOf(noor)).map(({ corrected, superseded }) => [corrected, superseded]),
      [
        [true, false],
        [false, true],
      ],
    );

    const { url } = await eli.get(`/pay-documents/${(await documentsOf(eli))[0].id}/link`);
    assert.deepEqual(await admin.get(`/pay-batches/${batch.id}/withdrawal`), {
      documents: 2,
      opened: 1,
      replaced: 1,
    });
    await admin.post(`/pay-batches/${batch.id}/withdraw`, { reason: 'Draft figures', restoreReplaced: true });
    assert.equal((await admin.get(`/pay-batches/${batch.id}/withdrawal`)).documents, 0);
    assert.deepEqual(
      (await admin.get(`/pay-batches/${batch.id}/documents?opened=true`)).items.map(
        ({ fullName }) => fullName,
      ),
      ['Eli Novak'],
    );
    await assertRefused(server.anonymous.try.get(url), 404);
    assert.deepEqual(await documentsOf(eli), []);
    assert.deepEqual(
      (await documentsOf(noor)).map(({ id, superseded }) => [id, superseded]),
      [[old.id, false]],
    );
  });

  it('shows a doubled person, and publishes both only when told to', async () => {
    const { admin, eli } = await numberedCompany(server);
    const batch = await readBatch(admin, {
      'E12_A.pdf': await statement(eli),
      'E12_B.pdf': await statement(eli),
    });
    assert.deepEqual(verdicts(batch), ['doubled', 'doubled']);
    await assertRefused(admin.try.post(`/pay-batches/${batch.id}/publish`, {}), 409, { field: 'mode' });
    await publishBatch(admin, batch, { mode: 'add' });
    assert.equal((await documentsOf(eli)).length, 2);
  });

  it('names the cause of each file that it cannot use, and publishes nothing', async () => {
    const { admin, eli } = await numberedCompany(server);
    const pdf = await statement(eli);
    const zip = await zipOf({ 'E12.pdf': pdf });
    const flipped = Buffer.from(zip).fill(0, 200, 210);
    const cases = [
      [{ 'E12.pdf': pdf.subarray(0, -100) }, false, /cut off/],
      [{ 'all.pdf': pdf.subarray(0, -100) }, true, /cut off/],
      [{ 'all.pdf': '%PDF-1.7\nnothing\n%%EOF' }, true, /damaged/],
      [{ 'all.pdf': await samplePdf('', '') }, true, /no text/],
      [{ 'all.pdf': await signedPdf([statementText(eli)]) }, true, /signed/],
      [{ 'all.pdf': await lockedPdf(statementText(eli), '') }, true, /password/],
      [{ 'all.zip': await zipOf({ 'E12.pdf': await samplePhoto() }) }, false, /not a PDF/],
      [{ 'all.zip': flipped }, false, /damaged in the ZIP/],
      [{ 'all.zip': await zipOf({ '.DS_Store': 'view' }) }, false, /holds no PDF/],
    ];
    for (const [files, split, cause] of cases) {
      const batch = await readBatch(admin, files, { split });
      assert.match(batch.problem ?? batch.entries[0].problem, cause);
      await assertRefused(admin.try.post(`/pay-batches/${batch.id}/publish`, {}), 409);
    }
    await assertRefused(tryStarting(admin, { 'E12.pdf': await samplePhoto() }), 422, { code: 'not_pdf' });
    await assertRefused(tryStarting(admin, { 'all.zip': zip.subarray(0, -30) }), 422, {
      code: 'damaged_zip',
    });
    await assertRefused(tryStarting(admin, { 'all.zip': zip }, { split: true }), 422, { field: 'fileIds' });
    assert.deepEqual(await documentsOf(eli), []);
  });

  it('refuses a ZIP or a combined PDF past a limit, naming it', async () => {
    const { admin } = await server.createCompany();
    const folders = Array.from({ length: LIMITS.zipEntries + 1 }, (_, index) => [`${index}/`, '']);
    const swollen = await zipOf({ 'E12.pdf': 'small' });
    const listed = swollen.indexOf('PK\x01\x02');
    swollen.writeUInt16LE(8, listed + 10);
    swollen.writeUInt32LE(LIMITS.zipUnpackedBytes + 1, listed + 24);
    const long = Buffer.concat([await samplePdf('Pay'), Buffer.alloc(LIMITS.pdfToSplitBytes)]);
    const cases = [
      [{ 'many.zip': await zipOf(Object.fromEntries(folders)) }, false, /10,000 entries/],
      [{ 'big.zip': swollen }, false, /1 GB unpacked/],
      [{ 'all.pdf': long }, true, /50 MB/],
    ];
    for (const [files, split, limit] of cases) {
      assert.match((await assertRefused(tryStarting(admin, files, { split }), 413)).message, limit);
    }
    assert.deepEqual((await admin.get('/pay-batches')).items, []);
  });

  it('closes the previews of a batch that is discarded, or left for a week', async () => {
    const { admin, eli } = await numberedCompany(server);
    const files = { 'all.pdf': await statement(eli) };
    const discarded = await readBatch(admin, files, { split: true });
    const { url } = await admin.get(`${entryPath(discarded, 0)}/link`);
    await admin.delete(`/pay-batches/${discarded.id}`);
    await assertRefused(server.anonymous.try.get(url), 404);
    await assertRefused(admin.try.get(`/pay-batches/${discarded.id}`), 404);

    const left = await readBatch(admin, files, { split: true });
    await server.setTime(Date.now() + 8 * DAY_MS);
    const batch = await admin.get(`/pay-batches/${left.id}`);
    assert.match(batch.problem, /within 7 days/);
    await assertRefused(admin.try.get(`${entryPath(left, 0)}/link`), 404);
  });
});
