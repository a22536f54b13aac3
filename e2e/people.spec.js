import { HEAD_OFFICE } from '../sample/attendance.js';
import { PASSWORD } from '../sample/company.js';
import { leaveScene } from '../sample/leave.js';
import { csv, importStaff } from '../sample/people.js';
import { button, field, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test('an admin adds a person, whose invite link opens activation filled in', async ({
  page,
  context,
  company,
}) => {
  const { admin } = company;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const site = await admin.post('/sites', HEAD_OFFICE);
  await signIn(page, admin, 'admin/employees');
  await expect(shown(page, 'It is only you so far')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add employee').click();
  await field(page, 'Full name').fill('Zoë Berg');
  await field(page, 'Email').fill(admin.email);
  await button(page, /^Manager/).click();
  await button(page, /^Ada Lim/).click();
  await page.getByRole('checkbox', { name: 'Head Office' }).click();
  await page.getByRole('switch', { name: 'Own working days' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await button(page, 'Add employee').click();
  await expect(shown(page, 'Someone else in the company has this email.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Email').fill('zoe+hr@example.com');
  await button(page, 'Add employee').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await expectAccessible(page);
  const [stored] = (await admin.get('/employees')).items;
  expect(stored).toMatchObject({ approverId: admin.id, siteIds: [site.id], workdays: [1, 2, 3, 4] });

  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(field(page, 'Email')).toHaveValue('zoe+hr@example.com');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Activate').click();
  await expect(page.getByRole('heading', { name: 'Zoë Berg' })).toBeVisible();
});

test('an admin finds a person, edits only what they touched, and invites them', async ({ page, company }) => {
  const { admin } = company;
  const others = Array.from({ length: 60 }, (_, index) => `Person ${index},p${index}@example.com`);
  const { rows } = await importStaff(admin, csv('Full name,Email', 'José Núñez,jn@example.com', ...others));
  const path = `/employees/${rows[0].employee.id}`;
  await signIn(page, admin, 'admin/employees');
  await field(page, 'Search employees').fill('nunez');
  await button(page, /^José Núñez/).click();
  await expect(shown(page, 'Not activated')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await field(page, 'Employee number').fill('E7');
  await admin.patch(path, { phone: '555 0100' });
  await button(page, 'Save changes').click();
  await expect(shown(page, 'E7')).toBeVisible();
  await expect(shown(page, '555 0100')).toBeVisible();

  await button(page, /^Invite/).click();
  await expect(shown(page, /^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  await expectAccessible(page);
});

test('an admin reviews a leaver, deactivates them, and takes them back', async ({ page, server }) => {
  const scene = await leaveScene(server);
  const { admin, employee } = scene;
  const request = await scene.apply('2027-03-01', '2027-03-02');
  await signIn(page, admin, `admin/employees/${employee.id}`);
  await button(page, /^End employment/).click();
  await field(page, 'Last day').fill('2027-03-01');
  await expect(shown(page, /^1 day$/)).toBeVisible();
  await field(page, 'Last day').fill('2027-02-01');
  // Both days are cancelled, and a month has earned one of the year's ten.
  await expect(page.getByText(/^\d+ days?$/).filter({ visible: true })).toHaveText(['2 days', '1 day']);
  await expectAccessible(page);

  await page.getByRole('radio', { name: /^Only pay documents/ }).click();
  await button(page, 'End employment').click();
  await expect(shown(page, /1 leave request will be cancelled/)).toBeVisible();
  await button(page, 'Deactivate').click();
  await expect(shown(page, 'Documents only')).toBeVisible();
  expect((await admin.get(`/leave/requests/${request.id}`)).status).toBe('cancelled');
  await page.getByRole('switch', { name: 'Access to pay documents' }).click();
  await expect(shown(page, 'Deactivated')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Reactivate/).click();
  await button(page, 'Reactivate').click();
  await expect(button(page, /^End employment/)).toBeVisible();
  expect(await admin.get(`/employees/${employee.id}`)).toMatchObject({ active: true, endDate: null });
});
