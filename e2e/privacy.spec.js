import { readFile } from 'node:fs/promises';
import { readZip } from '../test/support/zip.js';
import { button, field, press, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test('Privacy states the period that an admin set, and hands over the person’s data', async ({
  page,
  company,
  openAs,
}) => {
  const { employee } = await company.hireTeam();
  const admin = await openAs(company.admin, 'admin/settings');
  await expect(shown(admin, 'Receipts and attachments')).toBeVisible();
  await field(admin, 'Keep selfies for').selectOption('90 days');
  await press(admin, 'Save settings');
  await expect(shown(admin, /All selfies older than 90 days will be deleted/)).toBeVisible();
  await press(admin, 'Save and delete');
  await expect(shown(admin, 'Settings saved')).toBeVisible();

  await signIn(page, employee, 'account');
  await press(page, 'Privacy');
  await expect(shown(page, '90 days')).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Download my data/).click(),
  ]);
  const files = await readZip(await readFile(await download.path()));
  expect(String(files.get('Record.csv'))).toContain('Full name,Eli Novak');
});
