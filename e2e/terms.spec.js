import { PDFDocument } from 'pdf-lib';
import { PASSWORD } from '../sample/company.js';
import { button, field, fill, press, shown } from './support/controls.js';
import { expect, expectAccessible } from './support/fixtures.js';
import { test } from './support/leave.js';

const choose = (page, role, name) => page.getByRole(role, { name }).click();

test('a new cycle is given to several people from a date, recounts their leave, and is taken back', async ({
  page,
  scene,
  open,
}) => {
  const leave = await scene.take('2027-03-01', '2027-03-05');
  await open(scene.admin, 'admin/schedules');
  await press(page, 'Add a schedule');
  await choose(page, 'tab', 'In a cycle');
  await fill(page, { Name: 'Four on, four off', 'Date of day 1': '2027-03-01' });
  await field(page, 'Length').selectOption('8 days');
  await press(page, /^Day 1/);
  await fill(page, { Start: '19:00', End: '07:00', 'Unpaid break': 45 });
  await field(page, 'Apply to').selectOption('Day 1 to Day 4');
  await press(page, 'Done');
  await press(page, /^Day 5/);
  await choose(page, 'tab', 'Off');
  await press(page, 'Done');
  await press(page, 'Save schedule');
  await expect(shown(page, '4 days in every 8 · 19:00 – 07:00')).toBeVisible();

  await page.goto('/app/admin/employees');
  await press(page, 'Select');
  await press(page, 'Select all');
  await choose(page, 'checkbox', /^Ada Lim/);
  await expectAccessible(page);
  await press(page, 'Change 2 people');
  await field(page, 'Schedule').selectOption('Four on, four off');
  await choose(page, 'radio', 'From another date');
  await fill(page, { 'First day': '2027-03-01' });
  await press(page, 'Save change');
  await expect(shown(page, 'Eli Novak, Annual, 1 – 5 Mar 2027: 5 → 4 days')).toBeVisible();
  expect((await scene.employee.get('/me')).terms).toEqual([]);
  await press(page, 'Save and recount');
  await expect(shown(page, 'Saved for 2 people')).toBeVisible();
  expect((await scene.read(leave)).days).toBe(4);

  await press(page, /Eli Novak/);
  await expect(shown(page, 'From 1 Mar 2027 · Still to come')).toBeVisible();
  await press(page, 'Remove the change of 1 Mar 2027');
  await press(page, 'Remove');
  await expect(shown(page, 'Change removed')).toBeVisible();
  expect((await scene.read(leave)).days).toBe(5);
});

test('a region finds its zone by a city, and loads holidays that say what they lack', async ({
  page,
  scene,
  open,
}) => {
  await open(scene.admin, 'admin/regions');
  await press(page, 'Add a region');
  await fill(page, { Name: 'Bengal' });
  await press(page, /^Time zone/);
  for (const [search, zone] of [
    ['Kyiv', 'Europe/Kyiv'],
    ['Morocco', 'Africa/Casablanca'],
    ['kolkata', 'Asia/Kolkata'],
  ]) {
    await fill(page, { 'Search zones': search });
    await expect(shown(page, zone)).toBeVisible();
  }
  await press(page, /Asia\/Kolkata/);
  await press(page, 'Save region');
  await expect(shown(page, 'Region added')).toBeVisible();

  await page.goto('/app/admin/holidays');
  await press(page, 'Public holidays');
  await field(page, 'Country').selectOption('India');
  await field(page, 'Add them for').selectOption('Bengal');
  await expect(shown(page, /It has no date for Diwali/)).toBeVisible();
  await press(page, /^Add \d+ holidays/);
  await press(page, /Republic Day.*Bengal/);
  await field(page, 'Time off').selectOption('Afternoon only');
  await press(page, 'Save');
  await expect(shown(page, '26 January 2027 · Afternoon only · Bengal')).toBeVisible();
});

test('a manager pastes a roster and mends a day, and the employee sees it', async ({
  page,
  scene,
  open,
  openAs,
}) => {
  await open(scene.manager, 'attendance');
  await press(page, /^Roster/);
  await press(page, 'Paste from a spreadsheet');
  await fill(page, { Cells: 'Eli Novak\t9-5' });
  await press(page, 'Continue');
  await expect(shown(page, /“9-5” could be morning or evening/)).toBeVisible();
  await fill(page, { Cells: 'Eli Novak\t9am-5pm\t22-06\tOff\t\t7-15\t7-15\t8-16' });
  await press(page, 'Continue');
  await expect(shown(page, '5 shifts and 2 days off')).toBeVisible();
  await press(page, 'Save roster');
  await press(page, /We 3 · Off · Rostered/);
  await choose(page, 'tab', 'As scheduled');
  await press(page, 'Save');
  await expect(button(page, 'Eli Novak · We 3 · 09:00')).toBeVisible();
  await expectAccessible(page);

  const own = await openAs(scene.employee, 'attendance');
  await own.clock.setSystemTime((await scene.employee.get('/time')).now);
  await own.reload();
  await expect(own.getByRole('img', { name: 'Su 7 · 08:00 – 16:00' })).toBeVisible();
});

test('someone with no email gets a printed slip, and signs in with their number', async ({
  page,
  scene,
  open,
}) => {
  await page.addInitScript(() => {
    window.print = () => {};
  });
  await open(scene.admin, 'admin/employees/form');
  await fill(page, { 'Full name': 'Budi <b>Santoso</b>', 'Employee number': 'W7' });
  await press(page, 'Add employee');
  await expect(button(page, 'Print slip')).toBeVisible();
  for (let number = 1; number <= 15; number += 1)
    await scene.admin.post('/employees', { fullName: 'Sari Dewi', employeeNumber: `X${number}` });

  await page.goto('/app/admin/employees/invites');
  await choose(page, 'switch', 'Replace unused codes too');
  await press(page, 'Print 16 slips');
  const slip = page.locator('.slip', { hasText: 'Budi <b>Santoso</b>' });
  const code = await slip.locator('b').last().textContent();
  const printed = await PDFDocument.load(await page.pdf({ format: 'Letter' }));
  expect(printed.getPageCount()).toBe(2);

  await page.goto('/app/activate');
  await fill(page, {
    'Company code': scene.code,
    Email: 'w7',
    'One-time code': code,
    'New password': PASSWORD,
  });
  await press(page, 'Activate');
  await expect(shown(page, /Budi/)).toBeVisible();
});

test('retiring a site names those who have no other', async ({ page, scene, open }) => {
  const { admin, employee } = scene;
  const { id } = await admin.post('/sites', { name: 'Depot', lat: 1, lng: 1, radiusM: 50 });
  await admin.post('/sites', { name: 'Office', lat: 2, lng: 2, radiusM: 50 });
  await admin.patch(`/employees/${employee.id}`, { siteIds: [id] });
  await open(admin, 'admin/sites');
  await press(page, /^Depot/);
  await choose(page, 'switch', 'In use');
  await press(page, 'Save site');
  await expect(shown(page, /^Eli Novak will have no site/)).toBeVisible();
  await press(page, 'Keep editing');
  expect((await admin.get(`/sites/${id}`)).active).toBe(true);
});
