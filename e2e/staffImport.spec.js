import { readFile, utimes, writeFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { leaveScene } from '../sample/leave.js';
import { csv, importStaff, xlsx } from '../sample/people.js';
import { button, chooseFiles, field, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { chooseSheet, previewSheet } from './support/people.js';

const PATH = 'admin/employees/import';
const pick = (page, name, label) => field(page, name).selectOption({ label });

test('an office’s workbook: its sheet, columns, dates, departments and admin are settled', async ({
  page,
  server,
}) => {
  const { admin } = await leaveScene(server);
  const { today } = await admin.get('/home');
  const header = ['Name', 'Surname', 'Clock card', 'Hire date', 'Role', 'Dept', 'Holiday', 'Shoe size'];
  const file = await xlsx(
    { name: 'Leavers', state: 'hidden', rows: [header, ['Old', 'Hand', '7']] },
    { name: 'Leeds', rows: [header, ['Bo', 'Li', '0042', '03/04/2020', 'Admin', 'Stores', 6.5, 40]] },
  );
  await signIn(page, admin, PATH);
  await chooseSheet(page, csv('Nothing here'));
  await expect(shown(page, /No row names the columns/)).toBeVisible();
  await expectAccessible(page);

  await chooseSheet(page, file);
  await expect(shown(page, 'Hidden in the workbook')).toBeVisible();
  await page.getByRole('radio', { name: 'Leeds' }).click();
  await expect(shown(page, 'Choose what “Role” holds.')).toBeVisible();
  await expect(button(page, 'Preview')).toBeDisabled();
  await expectAccessible(page);
  await pick(page, 'Role', 'Role');
  await pick(page, 'Clock card', 'Employee number');
  await pick(page, 'Holiday', 'Annual: days left on a date');
  await button(page, 'Preview').click();

  await expect(shown(page, 'Not imported: Shoe size')).toBeVisible();
  await expect(shown(page, /could be day first or month first/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: /^Month first/ }).click();
  await page.getByRole('checkbox', { name: /^Create 1 department/ }).click();
  await field(page, 'The days left are as of').fill(today);
  await button(page, 'Update the preview').click();
  await expect(shown(page, /Joined 4 Mar 2020 · Annual 6.5 days left on/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1 person').click();
  await expect(shown(page, /^Bo Li. An admin can/)).toBeVisible();
  await button(page, 'Yes, import').click();
  await expect(shown(page, /^1 added/)).toBeVisible();
  expect((await admin.get('/employees')).items[0]).toMatchObject({
    employeeNumber: '0042',
    joinDate: '2020-03-04',
    role: 'admin',
  });
  await button(page, 'Invite them').click();
  await expect(button(page, 'Export 1 code for Excel')).toBeVisible();
});

test('a file that is not Unicode shows its names under the chosen encoding', async ({ page, company }) => {
  await signIn(page, company.admin, PATH);
  await chooseSheet(page, iconv.encode('Full name,Email\nJiří Dvořák,jiri@example.com', 'windows-1250'));
  await expect(field(page, 'Encoding')).toHaveValue('windows-1252');
  await expect(shown(page, 'Jiøí Dvoøák').first()).toBeVisible();
  await expectAccessible(page);
  await pick(page, 'Encoding', 'Central European');
  await expect(shown(page, 'Jiří Dvořák').first()).toBeVisible();
  await button(page, 'Preview').click();
  await button(page, 'Import 1 person').click();
  await expect(shown(page, /^1 added/)).toBeVisible();
  expect((await company.admin.get('/employees')).items[0].fullName).toBe('Jiří Dvořák');
});

test('an exported workbook comes back unchanged, and a file that was saved again says so', async ({
  page,
  company,
}, testInfo) => {
  const { admin } = company;
  const sheet = csv('Name,Email,Phone', 'Bo Li,bo@example.com,0411');
  const [{ employee }] = (await importStaff(admin, sheet)).rows;
  await admin.patch(`/employees/${employee.id}`, { phone: '0422' });
  await signIn(page, admin, PATH);
  const downloading = page.waitForEvent('download');
  await button(page, 'Export staff for Excel').click();
  await previewSheet(page, await readFile(await (await downloading).path()));
  await expect(shown(page, 'There is nothing to change.')).toBeVisible();

  const path = testInfo.outputPath('staff.csv');
  await writeFile(path, sheet);
  await utimes(path, 1e9, 1e9);
  await chooseFiles(page, button(page, 'Replace the file'), path);
  await button(page, 'Preview').click();
  await expect(shown(page, 'Phone stays 0422. The file has 0411.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Use the file’s values' }).click();
  await expect(shown(page, 'Phone: 0422 → 0411')).toBeVisible();
  await writeFile(path, csv('Name,Email,Phone', 'Bo Li,bo@example.com,0433'));
  await button(page, 'Import 1 person').click();
  await expect(shown(page, /This file was saved again/)).toBeVisible();
  expect((await admin.get(`/employees/${employee.id}`)).phone).toBe('0422');
});
