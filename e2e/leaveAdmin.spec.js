import { readFile } from 'node:fs/promises';
import { leaveScene } from '../sample/leave.js';
import { fill } from './support/controls.js';
import { expect, expectAccessible } from './support/fixtures.js';
import { button, shown, test } from './support/leave.js';

test('an admin adds a leave type and retires it', async ({ page, scene, open }) => {
  await open(scene.admin, 'admin/leave-types');
  await button(page, 'Add leave type').click();
  await fill(page, { Name: 'Study', 'Default days a year': '7,25', 'Most days carried': '2' });
  await page.getByLabel('Carried days expire in').selectOption('June');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '7.25 days a year · carries up to 2 until 30 Jun · half days')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Study/ }).click();
  await page.getByRole('switch', { name: /Offered/ }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Retired')).toBeVisible();
});

test('an admin grants days to all, and sets and adjusts those of one', async ({ page, scene, open }) => {
  await scene.hire({ fullName: 'Noor Aziz', joinDate: '2027-07-01' });
  await scene.take('2027-03-01', '2027-03-05');
  await open(scene.admin, 'admin/entitlements');
  await button(page, 'Grant days').click();
  await fill(page, { 'Days for the full year': '21' });
  await expectAccessible(page);
  await button(page, 'Grant').click();
  await expect(shown(page, 'Annual · 10.5 left')).toBeVisible();
  await expectAccessible(page);

  await fill(page, { 'Search people': 'nov' });
  await expect(shown(page, 'Noor Aziz')).toBeHidden();
  await page.getByRole('button', { name: /16 left/ }).click();
  await fill(page, { 'Entitled days': '4' });
  await button(page, 'Save').click();
  await expect(page.getByText(/Eli Novak already holds 1 day more/)).toBeVisible();
  await fill(page, { 'Entitled days': '12' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Annual · 7 left')).toBeVisible();

  await page.getByRole('button', { name: /Eli Novak/ }).click();
  await page.getByRole('button', { name: /7 remaining/ }).click();
  await button(page, 'Adjust').click();
  await fill(page, { Days: '-0.5', Reason: 'Left early in January' });
  await button(page, 'Save').click();
  await expect(shown(page, '6.5 remaining')).toBeVisible();
  await expect(page.getByText(/Left early in January/)).toBeVisible();
});

test('an admin reads what the year end carried and lost, and what the next will', async ({
  page,
  server,
  open,
}) => {
  const { admin, take } = await leaveScene(server, {
    now: '2026-11-02T01:00:00Z',
    type: { defaultDays: 10, carryCapDays: 5, carryExpiresOn: '03-31' },
  });
  await take('2026-12-07', '2026-12-09');
  await server.setTime('2027-02-01T01:00:00Z');
  await open(admin, 'admin/year-end');
  await expect(
    shown(page, 'Annual 2027: 10 unused · 5 will carry until 31 Mar 2028 · 5 will be lost'),
  ).toBeVisible();
  await button(page, 'Previous year').click();
  await expect(shown(page, 'Annual 2026: 7 unused · 5 carried until 31 Mar 2027 · 2 lost')).toBeVisible();
  await expectAccessible(page);
});

test('an admin reviews public holidays, edits the list and confirms the recount', async ({
  page,
  scene,
  open,
}) => {
  const request = await scene.take('2027-03-22', '2027-03-26');
  await open(scene.admin, 'admin/holidays');
  await button(page, 'Load them for your country').click();
  await page.getByLabel('Country', { exact: true }).selectOption('DE');
  await page.getByLabel('State or province').selectOption('BY');
  await page.getByRole('checkbox', { name: /Epiphany/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Add \d+ holidays/ }).click();
  await expect(button(page, 'Remove Good Friday')).toBeVisible();
  await expect(shown(page, 'Epiphany')).toBeHidden();

  await button(page, 'Add holiday').click();
  await fill(page, { Name: 'Founding day', Date: '2027-03-22' });
  await button(page, 'Save').click();
  await button(page, 'Remove Easter Monday').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Easter Monday')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Review the recount').click();
  await expect(shown(page, '5 → 3 days')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Recount 1 request').click();
  await expect(shown(page, 'Nothing to recount')).toBeVisible();
  expect((await scene.read(request)).days).toBe(3);
});

test("an admin records, shortens and cancels someone's leave", async ({ page, scene, open }) => {
  await open(scene.admin, `admin/entitlements/${scene.employee.id}`);
  await button(page, 'Record leave').click();
  await fill(page, { 'Start date': '2027-01-25', 'End date': '2027-01-29', Reason: 'Phoned in' });
  await expect(shown(page, '5 remaining')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Record as approved').click();

  await button(page, 'Shorten').click();
  await fill(page, { 'End date': '2027-01-26', Reason: 'Back early' });
  await expect(shown(page, '3 days')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '25 – 26 Jan 2027')).toBeVisible();

  await button(page, 'Cancel leave').click();
  await fill(page, { Reason: 'Wrong person' });
  await button(page, 'Yes, cancel it').click();
  for (const text of ['Cancelled', 'Phoned in', 'Back early', 'Wrong person'])
    await expect(shown(page, text)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '10 remaining')).toBeVisible();
});

test('an admin exports balances and leave taken', async ({ page, scene, open }) => {
  await scene.take('2027-03-01', '2027-03-03');
  await open(scene.admin, 'admin/leave-exports');
  async function exported(title) {
    const download = page.waitForEvent('download');
    await button(page, title).click();
    return readFile(await (await download).path(), 'utf8');
  }
  expect(await exported('Export balances as CSV')).toContain(
    `${scene.employee.email},Annual,2027,10,0,0,0,3,0,7`,
  );
  await fill(page, { To: '2027-03-02' });
  expect(await exported('Export leave taken as CSV')).toContain('Annual,2027-03-01,2027-03-02,2');
  await expectAccessible(page);
});
