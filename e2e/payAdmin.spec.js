import { readFile } from 'node:fs/promises';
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
  statementText,
  zipOf,
} from '../sample/pay.js';
import { samplePdf } from '../sample/samples.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { choosePerson, upload } from './support/pay.js';

const press = (page, name) => page.getByRole('button', { name }).click();
const textFor = async (person) =>
  (await pagesOf(await openDocument(person, (await documentsOf(person))[0]))).join('\n');

test('an admin publishes a year from one PDF, assigning and dropping what is held back', async ({
  page,
  server,
}) => {
  const { admin, eli, noor, tom } = await numberedCompany(server);
  const pdf = await samplePdf(
    statementText(eli),
    statementText(noor),
    'Benefits in kind 812.00',
    `${statementText(tom)}\n${statementText(eli)}`,
  );
  await signIn(page, admin, 'admin/documents');
  await expect(page.getByText('No batches yet')).toBeVisible();
  await expectAccessible(page);
  await press(page, /Publish for everyone/);
  await press(page, 'P60');
  await page.getByRole('radio', { name: 'One combined PDF' }).click();
  await upload(page, 'Choose the PDF', { 'payroll.pdf': pdf });
  await expect(page.getByText('payroll.pdf')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Match to employees');

  await expect(page.getByText('2 documents ready, 2 held back for you')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Review one by one');
  await expect(page.getByText('Unmatched 1 of 2')).toBeVisible();
  await expect(page.getByText('Benefits in kind 812.00')).toBeAttached();
  await expectAccessible(page);
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Unmatched 2 of 2')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('Unmatched 1 of 2')).toBeVisible();
  await choosePerson(page, /^Whose is it/, 'Noor Haddad');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('Control+Enter');
  await expect(page.getByText(/second statement.*Whoever gets it/)).toBeVisible();
  await page.keyboard.press('Delete');
  await expect(page.getByText('None unmatched')).toBeVisible();
  await press(page, /^Missing/);
  await expect(page.getByText('Tom Okafor')).toBeVisible();
  expect(await documentsOf(eli)).toEqual([]);

  await press(page, 'Publish 2 documents');
  await expectAccessible(page);
  await press(page, 'Publish now');
  await expect(page.getByText('0 of 2 documents opened')).toBeVisible();
  await expectAccessible(page);
  expect(await textFor(noor)).toBe(`${statementText(noor)}\nBenefits in kind 812.00`);
  expect(await documentsOf(noor)).toMatchObject([{ formName: 'P60', spansTwoYears: true }]);

  await press(page, 'Withdraw batch');
  await expect(page.getByRole('dialog').getByText('Withdraw 2 documents')).toBeVisible();
  await expect(page.getByText(/1 has been opened/)).toBeVisible();
  await page.getByLabel('Reason').fill('Draft figures');
  await press(page, 'Withdraw now');
  await expect(page.getByText('Withdrawn from everyone')).toBeVisible();
  await expect(page.getByText('Noor Haddad (E123)')).toBeVisible();
  await expect(page.getByText('Eli Novak (E12)')).toHaveCount(0);
  expect(await documentsOf(noor)).toEqual([]);
});

test('a ZIP’s bad files are explained, and suggestions wait to be accepted', async ({ page, server }) => {
  const { admin, eli, noor } = await numberedCompany(server);
  const [first, second] = [await samplePdf(eli.fullName), await samplePdf(noor.fullName)];
  await signIn(page, admin, 'admin/documents/batch');
  await press(page, 'Match to employees');
  await expect(page.getByText('Add a PDF or a ZIP.')).toBeVisible();
  await upload(page, 'Choose PDFs or a ZIP', {
    'export.zip': await zipOf({ 'a.pdf': first, 'b.pdf': second, '2026.pdf': first.subarray(0, -99) }),
    'letter.pdf': Buffer.from('Dear all'),
  });
  await expect(page.getByText(/letter\.pdf: This file is not/)).toBeVisible();
  await press(page, 'Match to employees');
  await expect(page.getByText(/This PDF is cut off/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish 0 documents' })).toBeDisabled();
  await press(page, 'Accept 2 suggestions');
  await press(page, /^Accept$/);
  await expect(page.getByRole('button', { name: 'Publish 2 documents' })).toBeEnabled();

  await press(page, 'Match again');
  await press(page, 'Start again');
  await expect(page.getByRole('button', { name: 'Accept 2 suggestions' })).toBeVisible();
  await press(page, 'Discard');
  await press(page, 'Discard batch');
  await expect(page.getByText('No batches yet')).toBeVisible();
});

test('the delivery report exports, withdraws, and leads to a correction that is checked', async ({
  page,
  server,
}) => {
  const { admin, eli, noor } = await numberedCompany(server);
  await openDocument(eli, await publishOne(admin, eli, P60));
  await openDocument(noor, await publishOne(admin, noor, P60));
  await signIn(page, admin, 'admin/documents/delivery?kind=tax_statement&period=2026');
  await expect(page.getByText('Tax year 2026–27')).toBeVisible();
  await expect(page.getByText('2 of 5 delivered, 2 opened')).toBeVisible();
  await expectAccessible(page);

  await press(page, /Noor Haddad/);
  await press(page, 'Withdraw P60');
  await expect(page.getByText(/Noor Haddad opened it on/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Reason').fill('Wrong figures');
  await press(page, 'Withdraw now');
  await expect(page.getByText(/Withdrawn .*: Wrong figures/)).toBeVisible();
  await press(page, 'Close');
  const saving = page.waitForEvent('download');
  await press(page, 'Export as CSV');
  expect(await readFile(await (await saving).path(), 'utf8')).toMatch(/Noor Haddad.*Withdrawn/);

  await choosePerson(page, /^Find a person/, 'Eli Novak');
  await expect(page.getByText('Noor Haddad')).toHaveCount(0);
  await press(page, /Eli Novak.*Opened/);
  await press(page, 'Replace or add');
  await upload(page, 'Choose a PDF', { 'new.pdf': await samplePdf(statementText(noor)) });
  await expect(page.getByText('It points to Noor Haddad.')).toBeVisible();
  await page.getByRole('radio', { name: 'Replace' }).click();
  await press(page, /^Publish$/);
  await expect(page.getByText('Confirm this, or choose another person or PDF.')).toBeVisible();
  await expectAccessible(page);
  await upload(page, 'Choose another PDF', { 'new.pdf': await samplePdf(statementText(eli, '42,000.00')) });
  await expect(page.getByText(/Proof: “E12” at “Employee No”/)).toBeVisible();
  await page.getByRole('radio', { name: 'Replace' }).click();
  await press(page, /^Publish$/);
  await press(page, 'Publish now');
  await expect(page.getByRole('button', { name: /Eli Novak.*Not opened/ })).toBeVisible();
  expect(await textFor(eli)).toContain('42,000.00');

  // Reading the text opened it, which the row shows at its next refresh.
  await press(page, /Eli Novak.*(Not opened|Opened)/);
  await page.getByRole('button', { name: 'Withdraw P60' }).first().click();
  await page.getByLabel('Reason').fill('Sent too early');
  await expect(page.getByText(/It replaced 1 earlier document/)).toBeVisible();
  await press(page, 'Withdraw now');
  await expect(page.getByText('Choose which is meant.')).toBeVisible();
  await page.getByRole('radio', { name: 'Is current again' }).click();
  await press(page, 'Withdraw now');
  await expect(page.getByText(/Withdrawn .*: Sent too early/)).toBeVisible();
  expect(await documentsOf(eli)).toMatchObject([{ superseded: false }]);
});

test('one document without proof is asked about, and so is a period that filled meanwhile', async ({
  page,
  server,
}) => {
  const { admin, eli } = await numberedCompany(server);
  await signIn(page, admin, `admin/documents/one?employeeId=${eli.id}&kind=payslip&period=2026-11`);
  await page.getByLabel('Title').fill('Bonus');
  await upload(page, 'Choose a PDF', { 'slip.pdf': await samplePdf('Bonus 500.00') });
  await expect(page.getByText('Nothing proves whose it is')).toBeVisible();
  await page.getByRole('checkbox', { name: /I have read it/ }).click();
  await publishOne(admin, eli);
  await press(page, /^Publish$/);
  await press(page, 'Publish now');
  await page.getByRole('radio', { name: 'Add beside' }).click();
  await press(page, /^Publish$/);
  await press(page, 'Publish now');
  await expect(page.getByText('Published to Eli Novak')).toBeVisible();
  expect(await documentsOf(eli)).toMatchObject([{ title: 'Bonus' }, { title: null, superseded: false }]);
});

test('a PDF that Chromium printed is split, with nothing of the other pages', async ({ page, server }) => {
  const { admin, eli, noor, tom } = await numberedCompany(server);
  const people = [eli, noor, tom];
  const sheet = ({ fullName, employeeNumber }, index) => `
    <section id="s${index}" style="break-after: page"><h1>Form 16</h1><a href="#s${(index + 1) % 3}">Next</a>
      <table cellpadding="12"><tr><th>Box</th><th>Employee No</th><th>Name</th></tr>
      <tr><td>12</td><td>${employeeNumber}</td><td>${fullName}</td></tr></table>
      <p style="opacity: 0.6" aria-label="Pay of ${fullName}">Pay ${index + 1}7,531.00</p><p>Signed: Ada Lim</p></section>`;
  await page.setContent(people.map(sheet).join(''));
  const batch = await readBatch(
    admin,
    { 'all.pdf': await page.pdf({ tagged: true, outline: true }) },
    { split: true },
  );
  expect(batch.entries.map(({ employeeId }) => employeeId)).toEqual(people.map(({ id }) => id));
  await publishBatch(admin, batch);

  const bytes = await openDocument(noor, (await documentsOf(noor))[0]);
  expect(await pagesOf(bytes)).toEqual([expect.stringMatching(/Noor Haddad[^]*27,531\.00/)]);
  const content = await everythingIn(bytes);
  expect(content).not.toMatch(/Eli Novak|Tom Okafor/);
  // The see-through pay line is a form of its own on each page.
  expect(content.match(/\/Subtype \/Form/g)).toHaveLength(1);
});
