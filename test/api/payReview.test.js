import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../sample/client.js';
import {
  documentsOf,
  everythingIn,
  numberedCompany,
  openDocument,
  P60,
  pagesOf,
  publishBatch,
  publishOne,
  readBatch,
  settledBatch,
  statementText,
} from '../../sample/pay.js';
import { samplePdf } from '../../sample/samples.js';
import { drawPages, unknownStatementOf } from '../support/payLayouts.js';
import { signedPdf } from '../support/payPdfs.js';
import { describeOnEachDatabase } from '../support/suite.js';

const verdicts = ({ entries }) => entries.map(({ employeeId, problemCode }) => employeeId ?? problemCode);
const entryPath = (batch, index) => `/pay-batches/${batch.id}/entries/${batch.entries[index].id}`;
const ownPages = async (person) => pagesOf(await openDocument(person, (await documentsOf(person))[0]));

describeOnEachDatabase('reviewing a batch of pay documents', (server) => {
  it('holds back a stranger’s two pages, whatever stands at their number', async () => {
    const { admin, eli, noor } = await numberedCompany(server);
    const statement = (name, email, more = '') => [
      `Name: ${name}\nEmail: ${email}\n${more}Gross pay: 9.00`,
      'Notes',
    ];
    for (const number of [null, '', 'N/A', 'TEMP']) {
      const stranger = statement(
        'Lucas Ferrand',
        'lucas@agency.com',
        number === null ? '' : `Employee No: ${number}\n`,
      );
      const pdf = await samplePdf(
        ...statement(eli.fullName, eli.email),
        ...stranger,
        ...statement(noor.fullName, noor.email),
        'Totals',
      );
      const { entries } = await readBatch(
        admin,
        { 'all.pdf': pdf },
        { split: true, unnamedPagesFollow: true },
      );
      assert.deepEqual(
        entries.map(({ employeeId, pages }) => [employeeId, pages]),
        [
          [eli.id, [1, 2]],
          [null, [3, 4]],
          [noor.id, [5, 6]],
          [null, [7]],
        ],
      );
    }
  });

  it('matches by the places pointed to, remembers them for that form, and forgets them when told', async () => {
    const { admin, eli, noor, tom } = await numberedCompany(server);
    const stranger = { fullName: 'Lucas Ferrand', employeeNumber: 'E12' };
    const files = { 'all.pdf': await drawPages([eli, noor, stranger, tom].map(unknownStatementOf)) };
    const batch = await readBatch(admin, files, { split: true });
    assert.deepEqual(verdicts(batch), Array(4).fill('unnamed_page'));
    const reread = async ({ id }, body) => {
      await admin.post(`/pay-batches/${id}/reread`, body);
      return settledBatch(admin, id);
    };

    const cells = (await admin.get(`${entryPath(batch, 1)}/text`)).rows.flat();
    const [number, ...name] = ['E123', 'Noor', 'Haddad'].map(
      (word) => cells.find(({ text }) => text === word).index,
    );
    const pointed = { entryId: batch.entries[1].id, number, name };
    await assertRefused(
      admin.try.post(`/pay-batches/${batch.id}/reread`, { pointed: { ...pointed, number: 99 } }),
      422,
      { field: 'pointed' },
    );
    const expected = [eli.id, noor.id, 'name_and_text_differ', tom.id];
    assert.deepEqual(verdicts(await reread(batch, { pointed })), expected);

    const nextYear = await readBatch(admin, files, { split: true, period: '2027' });
    assert.deepEqual([verdicts(nextYear), nextYear.hasLayout], [expected, true]);
    await assertRefused(
      admin.try.post('/pay-documents', {
        ...P60,
        employeeId: eli.id,
        fileId: (await admin.upload(await drawPages([unknownStatementOf(tom)]))).fileId,
      }),
      422,
      { code: 'names_someone_else' },
    );
    assert.equal((await readBatch(admin, files, { split: true, formName: 'P11D' })).counts.matched, 0);
    const elsewhere = await numberedCompany(server);
    assert.equal((await readBatch(elsewhere.admin, files, { split: true })).counts.matched, 0);
    assert.equal((await reread(nextYear, { forgetLayout: true })).counts.matched, 0);
  });

  for (const split of [true, false]) {
    it(`takes any page out of ${split ? 'an entry' : 'a file'}, and leaves nothing of it behind`, async () => {
      const { admin, eli } = await numberedCompany(server);
      const pages = [statementText(eli), 'Employer totals 987,654.00', 'Notes'];
      const batch = await readBatch(
        admin,
        { 'E12.pdf': await samplePdf(...pages) },
        { split, unnamedPagesFollow: true },
      );
      const takeOut = (page, index = 0, from = batch) =>
        admin.try.post(`${entryPath(from, index)}/take-out`, { page });
      await assertRefused(takeOut(4), 422, { field: 'page' });
      assert.deepEqual((await takeOut(2)).body.pages, [1, 3]);
      const after = await settledBatch(admin, batch.id);
      assert.deepEqual(verdicts(after), [eli.id, 'taken_out']);
      await assertRefused(takeOut(2, 1, after), 422, { field: 'page' });

      await publishBatch(admin, batch);
      assert.deepEqual(await ownPages(eli), [pages[0], pages[2]]);
      assert.doesNotMatch(
        await everythingIn(await openDocument(eli, (await documentsOf(eli))[0])),
        /987,654/,
      );
      await assertRefused(takeOut(3), 409);
      await assertRefused(admin.try.get(`${entryPath(after, 1)}/text`), 409);
      await assertRefused(admin.try.get(`/files/${batch.fileIds[0]}/link`), 404);
    });
  }

  it('takes no page out of a signed file', async () => {
    const { admin, eli } = await numberedCompany(server);
    const batch = await readBatch(admin, { 'E12.pdf': await signedPdf([statementText(eli), 'Notes']) });
    await assertRefused(admin.try.post(`${entryPath(batch, 0)}/take-out`, { page: 2 }), 409, {
      code: 'signed',
    });
  });

  it('leads from one held-back entry to the next, also once it is decided', async () => {
    const { admin, eli, noor } = await numberedCompany(server);
    const pdf = await samplePdf('Cover', statementText(eli), 'Name: Lucas', 'Name: Rosa');
    const batch = await readBatch(admin, { 'all.pdf': pdf }, { split: true });
    await admin.put(entryPath(batch, 2), { employeeId: noor.id });
    const { walk, proof } = await admin.get(`${entryPath(batch, 2)}?show=unmatched`);
    assert.deepEqual(
      [walk, proof],
      [{ previousId: batch.entries[0].id, nextId: batch.entries[3].id, place: 2, count: 3 }, null],
    );
  });

  it('publishes a batch that an earlier release matched only once it is matched again', async () => {
    const { admin, eli } = await numberedCompany(server);
    const batch = await readBatch(admin, { 'E12.pdf': await samplePdf(statementText(eli)) });
    await server.application.write({}, ({ db }) =>
      db
        .updateTable('payBatchEntries')
        .set({ pages: null, proof: null })
        .where('batchId', '=', batch.id)
        .execute(),
    );
    await assertRefused(admin.try.post(`/pay-batches/${batch.id}/publish`, {}), 409, { code: 'match_again' });
    await admin.post(`/pay-batches/${batch.id}/reread`, {});
    await publishBatch(admin, await settledBatch(admin, batch.id));
  });

  it('replaces Part B without touching a colleague’s Part A', async () => {
    const { admin, eli, noor } = await numberedCompany(server);
    const part = (letter) => ({ ...P60, formName: `Form 16 Part ${letter}` });
    await publishOne(admin, eli, part('B'));
    await publishOne(admin, noor, part('A'));
    const pdf = await samplePdf(statementText(eli), statementText(noor));
    const batch = await readBatch(admin, { 'all.pdf': pdf }, { ...part('B'), split: true });
    assert.deepEqual([batch.counts.alreadyFilled, batch.counts.replaceable], [2, 1]);
    await publishBatch(admin, batch, { mode: 'replace' });
    const superseded = async (person) => (await documentsOf(person)).map((one) => one.superseded);
    assert.deepEqual(
      [await superseded(eli), await superseded(noor)],
      [
        [false, true],
        [false, false],
      ],
    );
  });
});
