import { readFile } from 'node:fs/promises';
import { addDays } from '../core/common/dates.js';
import { addSection, ADMIN, enterChange, MANAGER, PASS_SECTION } from '../sample/profile.js';
import { samplePdf } from '../sample/samples.js';
import { button, chooseFiles, fill, press, shown } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, signIn, test } from './support/fixtures.js';

const ACCOUNT = 'GB29NWBK60161331926819';

const storedBy = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a bank account goes from a new section, through two steps, to payroll', async ({
  page,
  company,
  openAs,
}) => {
  const { manager, employee } = await company.hireTeam();
  const admin = await openAs(company.admin, 'admin/profile-sections', { viewport: DESKTOP });
  await admin.getByRole('button', { name: /^Bank account/ }).click();
  await expectAccessible(admin);
  await press(admin, 'Save section');
  await shown(admin, '4 fields · Proof required').click();
  await button(admin, /^Approval flow/).click();
  await press(admin, 'Add a step');
  await press(admin, 'Move step 2 up');
  await press(admin, 'Save flow');
  const [section] = (await company.admin.get('/profile-sections')).items;
  await expect
    .poll(() => company.admin.get('/approval-flows'))
    .toMatchObject({ items: [{ section: section.id, steps: [MANAGER, ADMIN] }] });

  await signIn(page, employee, 'me');
  await press(page, `Add ${section.name}`);
  await fill(page, {
    Bank: 'Harbour Bank',
    'Account holder': 'Eli Novak',
    'Account number': ACCOUNT,
    'Account number again': `${ACCOUNT}0`,
  });
  await press(page, 'Send for approval');
  await expect(shown(page, 'The two do not match.')).toBeVisible();
  await expect(shown(page, 'Attach a document that shows this.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Account number again': ACCOUNT });
  await press(page, 'Add supporting document');
  const letter = { name: 'Letter.pdf', mimeType: 'application/pdf', buffer: await samplePdf('Harbour Bank') };
  await chooseFiles(page, page.getByText('Choose a file'), letter);
  await expect(shown(page, 'Letter.pdf')).toBeVisible();
  await press(page, 'Send for approval');
  await expect(shown(page, '••••6819')).toBeVisible();

  const managers = await openAs(manager, 'approvals');
  await managers.getByRole('button', { name: /Bank account change/ }).click();
  await expect(shown(managers, '••••6819')).toBeVisible();
  await expect(button(managers, 'Show details')).toHaveCount(0);
  await expectAccessible(managers);
  await press(managers, 'Approve');
  await expect(shown(managers, 'Nothing is waiting')).toBeVisible();

  await admin.goto('/app/approvals');
  await admin.getByRole('button', { name: /Bank account change/ }).click();
  await press(admin, 'Show details');
  await expect(shown(admin, ACCOUNT)).toBeVisible();
  await expect(button(admin, 'Open Supporting document')).toBeVisible();
  await expectAccessible(admin);
  await press(admin, 'Approve');
  await expect(shown(admin, 'Nothing is waiting')).toBeVisible();

  await admin.goto('/app/admin/profile-changes');
  await expectAccessible(admin);
  const [download] = await Promise.all([
    admin.waitForEvent('download'),
    press(admin, 'Export changes as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Account number,,${ACCOUNT},Mei Tan; Ada Lim`,
  );

  await page.reload();
  await press(page, 'Show Bank account');
  await expect(shown(page, ACCOUNT)).toBeVisible();
  await expectAccessible(page);
  for (const device of [page, managers, admin]) {
    await expect.poll(() => storedBy(device)).toContain('••••6819');
    expect(await storedBy(device)).not.toContain(ACCOUNT);
  }
});

test('an admin sees a pass run out on Home, and enters its renewal', async ({ page, company }) => {
  const { admin } = company;
  const { employee } = await company.hireTeam();
  const { today } = await admin.get('/time');
  const pass = await addSection(admin, { ...PASS_SECTION, adminOnly: true });
  await enterChange(admin, employee, { kind: 'Employment Pass', until: addDays(today, 12) }, pass.id);

  await signIn(page, admin);
  const row = page.getByRole('button', { name: /Eli Novak.*12 days left/ });
  await row.scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await row.click();
  await press(page, 'Edit Work pass');
  await fill(page, { 'Expiry date': addDays(today, 700) });
  await press(page, 'Save change');
  await expect(shown(page, 'Change saved')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(row).toHaveCount(0);
});
