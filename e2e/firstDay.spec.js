import { findSetupToken } from '../core/accounts/setup.js';
import { HEAD_OFFICE } from '../sample/attendance.js';
import { PASSWORD } from '../sample/company.js';
import { csv } from '../sample/people.js';
import { samplePhoto } from '../sample/samples.js';
import { standAt } from './support/attendance.js';
import { attachReceipt, submitForm } from './support/claims.js';
import { button, field, fill, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { previewSheet, downloadCsv, fillSetupForm } from './support/people.js';

// A Monday, before work starts in New York, which the company takes from the browser.
const NOW = '2027-02-01T13:30:00Z';

const STAFF = csv(
  'Employee number;Full name;Email;Join date;Manager email;Sites;Annual',
  '00123;Eli Novak;eli@example.com;15/03/2021;mei@example.com;Head Office;14',
  '00124;Mei Tan;mei@example.com;01/02/2019;ada@example.com;;20',
);

const goHome = (page) => page.goto('/app/');

test('from an empty server to an employee’s first leave request, claim and clock-in', async ({
  page,
  server,
}) => {
  await server.setTime(NOW);
  await page.clock.setSystemTime(NOW);

  await test.step('create the company', async () => {
    await page.goto(`/app/setup?token=${await findSetupToken(server.application.reading())}`);
    await fillSetupForm(page);
    await page.getByLabel('Currency').selectOption('USD');
    await button(page, 'Create company').click();
    await expect(shown(page, '0 of 7 steps done')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('work through the checklist', async () => {
    await button(page, /^Set up your company/).click();
    await expect(shown(page, '0 of 7 done')).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Add a leave type/).click();
    await fill(page, { Name: 'Annual' });
    await button(page, 'Save').click();
    await button(page, /^Add a work site/).click();
    await fill(page, { Name: 'Head Office', Latitude: HEAD_OFFICE.lat, Longitude: HEAD_OFFICE.lng });
    await button(page, 'Save site').click();
    await button(page, /^Add a claim template/).click();
    await fill(page, { 'Template name': 'Travel' });
    await button(page, 'Save template').click();
    await button(page, /^Enter leave already taken/).click();
    await button(page, 'Nobody has taken any').click();

    await expect(shown(page, '4 of 8 done')).toBeVisible();
    await button(page, 'Keep the standard approvers').click();
    await expect(button(page, /^Import staff/)).toBeVisible();
    await expect(page.getByText('Setup checklist')).toHaveCount(0);
  });

  const invites = await test.step('import and invite the staff', async () => {
    await button(page, /^Import staff/).click();
    await previewSheet(page, STAFF);
    await expect(
      shown(page, 'Reports to Mei Tan · Joined 15 Mar 2021 · Annual 14 days this year'),
    ).toBeVisible();
    await button(page, 'Import 2 people').click();
    await button(page, 'Invite them').click();
    return (await downloadCsv(page, 'Export 2 codes')).data;
  });

  await test.step('activate from the link', async () => {
    await page.goto('/app/account');
    await button(page, /^Sign out/).click();
    await expect(field(page, 'Company code')).toBeVisible();
    await page.goto(invites.find(({ Email }) => Email === 'eli@example.com').Link);
    await fill(page, { 'New password': PASSWORD });
    await button(page, 'Activate').click();
    await expect(page.getByRole('heading', { name: 'Eli Novak' })).toBeVisible();
    await expect(shown(page, '14 remaining')).toBeVisible();
  });

  await test.step('ask for leave', async () => {
    await button(page, 'Take leave').click();
    await fill(page, { 'Start date': '2027-02-08', 'End date': '2027-02-10' });
    await button(page, 'Submit').click();
    await expect(shown(page, 'Waiting for Mei Tan')).toBeVisible();
  });

  await test.step('claim an expense', async () => {
    await goHome(page);
    await button(page, 'Make a claim').click();
    await button(page, /^Travel/).click();
    await fill(page, { Amount: '12.50' });
    await attachReceipt(page, await samplePhoto());
    await submitForm(page);
  });

  await test.step('clock in', async () => {
    await page.context().grantPermissions(['geolocation']);
    await standAt(page, 40);
    await goHome(page);
    await page.getByRole('tab', { name: 'Attendance' }).click();
    await expect(shown(page, 'Inside Head Office')).toBeVisible();
    await button(page, 'Clock In').click();
    await expect(button(page, /^Clocked in/)).toBeVisible();
  });

  await test.step('see all of it on Home', async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(shown(page, '11 remaining')).toBeVisible();
    await expect(shown(page, '2 requests awaiting a decision')).toBeVisible();
    await expect(button(page, /Clock Out/i)).toBeVisible();
    await expectAccessible(page);
  });
});
