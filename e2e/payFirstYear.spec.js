import { findSetupToken } from '../core/accounts/setup.js';
import { PASSWORD } from '../sample/company.js';
import { csv } from '../sample/people.js';
import { drawPages, notesPage, unknownStatementOf } from '../test/support/payLayouts.js';
import { button, fill, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { upload } from './support/pay.js';
import { previewSheet, downloadCsv, fillSetupForm } from './support/people.js';

const STAFF = [
  { fullName: 'Eli Novak', employeeNumber: '4711', email: 'eli@example.com' },
  { fullName: 'Mei Tan', employeeNumber: '4712', email: 'mei@example.com' },
];
const STRANGER = { fullName: 'Lucas Ferrand', employeeNumber: '4713' };

test('from an empty server to a year of statements in a layout that has to be pointed at', async ({
  page,
  server,
}) => {
  const invites = await test.step('create the company and its staff', async () => {
    await page.goto(`/app/setup?token=${await findSetupToken(server.application.reading())}`);
    await fillSetupForm(page);
    await page.getByLabel('Currency').selectOption('USD');
    await button(page, 'Create company').click();
    await expect(shown(page, /steps done/)).toBeVisible();
    await page.goto('/app/admin/employees/import');
    const rows = STAFF.map(({ fullName, employeeNumber, email }) => [employeeNumber, fullName, email].join());
    await previewSheet(page, csv('Employee number,Full name,Email', ...rows));
    await button(page, 'Import 2 people').click();
    await button(page, 'Invite them').click();
    return (await downloadCsv(page, 'Export 2 codes')).data;
  });

  await test.step('point at the number and the name', async () => {
    const pages = [STAFF[0], STRANGER, STAFF[1]].flatMap((person) => [
      unknownStatementOf(person),
      notesPage(),
    ]);
    await page.goto('/app/admin/documents/batch');
    await page.getByRole('radio', { name: 'One combined PDF' }).click();
    await page.getByRole('switch', { name: /Unnamed pages follow/ }).click();
    await upload(page, 'Choose the PDF', { 'year.pdf': await drawPages(pages) });
    await expect(shown(page, 'year.pdf')).toBeVisible();
    await button(page, 'Match to employees').click();
    await expect(shown(page, /^0 documents ready/)).toBeVisible();
    await button(page, 'Point at the number and name').click();
    await button(page, 'Match again by these places').click();
    await expect(shown(page, /Tap the employee number or email/)).toBeVisible();
    for (const text of ['4711', 'Novak', 'Eli']) await button(page, text).click();
    await expectAccessible(page);
    await button(page, 'Match again by these places').click();
    await expect(shown(page, /^2 documents ready, 1 held back/)).toBeVisible();
    await expect(button(page, /^Pages 3–4.*which nobody has/)).toBeVisible();
  });

  await test.step('review by eye, take a page out and publish', async () => {
    await button(page, /^Matched/).click();
    await button(page, /^Mei Tan/).click();
    await expect(shown(page, 'Proof: “4712” where you pointed, and the name Mei Tan.')).toBeVisible();
    await expect(page.getByText('Lohn von Mei')).toBeAttached();
    await expectAccessible(page);
    await button(page, 'Take out page 6').click();
    await expect(page.getByRole('heading', { name: 'Page 5' })).toBeVisible();
    await button(page, 'Looks right').click();
    await button(page, 'Publish 2 documents').click();
    await button(page, 'Publish now').click();
    await expect(shown(page, '0 of 2 documents opened')).toBeVisible();
  });

  for (const { fullName, email } of STAFF) {
    await test.step(`${fullName} opens their own, and no other`, async () => {
      await page.goto('/app/account');
      await button(page, /^Sign out/).click();
      await expect(page.getByLabel('Company code')).toBeVisible();
      await page.goto(invites.find(({ Email }) => Email === email).Link);
      await fill(page, { 'New password': PASSWORD });
      await button(page, 'Activate').click();
      await expect(button(page, /^Tax statement/)).toHaveCount(1);
      await button(page, /^Tax statement/).click();
      await expect(page.getByText(/^Lohn von/)).toHaveText([`Lohn von ${fullName.split(' ')[0]}`]);
    });
  }
});
