import { eventRow, openAttendance, setUpWorkplace, storedEvents } from '../support/attendance.js';
import { button, shown } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';

// Noon in the company's zone, so that no check straddles its midnight.
const NOON = '2027-03-01T04:00:00.000Z';

test.beforeEach(({ server }) => server.setTime(NOON));

test('acceptance 4: Clock-in inside a site', async ({ page, company }) => {
  const { employee, site } = await setUpWorkplace(company);
  await openAttendance(page, employee, 40);
  await expect(page.getByText('Inside Head Office')).toBeVisible();
  await expect(page.getByText('Accurate to 10 m')).toBeVisible();
  await button(page, 'Clock In').click();

  await expect(eventRow(page, 'Clocked in')).toContainText('12:00');
  expect(await storedEvents(employee)).toMatchObject([
    { type: 'in', insideGeofence: true, siteId: site.id, accuracyM: 10, serverTime: NOON, flags: [] },
  ]);
});

test('acceptance 5: Clock-in outside all sites', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await openAttendance(page, employee, 500);
  await expect(page.getByText('Outside, 500 m from Head Office')).toBeVisible();
  await button(page, 'Clock In').click();

  await expect(eventRow(page, 'Clocked in').getByText('Outside', { exact: true })).toBeVisible();
  expect(await storedEvents(employee)).toMatchObject([{ insideGeofence: false, flags: ['outside'] }]);
});

test('acceptance 6: Duplicate clock-in', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await openAttendance(page, employee);
  await button(page, 'Clock In').click();
  await expect(eventRow(page, 'Clocked in')).toBeVisible();

  await button(page, 'Clock In').click();
  await expect(page.getByText('Already clocked in')).toBeVisible();
  expect(await storedEvents(employee)).toHaveLength(1);
});

test('acceptance 7: Offline clocking', async ({ page, context, company }) => {
  const { employee } = await setUpWorkplace(company);
  await openAttendance(page, employee);
  await expect(page.getByText('Inside Head Office')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Clock In').click();
  await expect(shown(page, /^Queued$/)).toBeVisible();
  expect(await storedEvents(employee)).toEqual([]);

  await context.setOffline(false);
  await expect(eventRow(page, 'Clocked in').getByText('Offline')).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(0);
  expect(await storedEvents(employee)).toMatchObject([{ type: 'in', flags: ['offline'] }]);
});

test('acceptance 8: Server time display', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await company.admin.patch('/settings', { showServerTime: false });
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await openAttendance(page, employee);
  await expect(page.getByText('Inside Head Office')).toBeVisible();
  await expect(page.getByText('Server time')).toBeHidden();
  expect(asked).not.toContain('/time');

  await company.admin.patch('/settings', { showServerTime: true });
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('tab', { name: 'Attendance' }).click();
  await expect(page.getByText('Server time')).toBeVisible();
  const time = page.getByText(/^12:0\d:\d\d$/);
  await expect(time).not.toHaveText(await time.textContent());
});
