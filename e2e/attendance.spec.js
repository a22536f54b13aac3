import { readFile } from 'node:fs/promises';
import { assignSchedule, at, clockEvent, HEAD_OFFICE, MONDAY, takeLeave } from '../sample/attendance.js';
import { NINE_TO_SIX, weekOf } from '../sample/terms.js';
import {
  eventRow,
  openAttendance,
  setUpWorkplace,
  standAt,
  storedEvents,
  travelTo,
} from './support/attendance.js';
import { button, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test.beforeEach(({ server, page }) => travelTo({ server, page }, 'Mon 08:00'));

test('a burst of taps is one clock-in and one request', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await openAttendance(page, employee);
  await expect(page.getByText('Inside Head Office')).toBeVisible();
  await expect(page.getByText(/^08:0\d:\d\d$/)).toBeVisible();
  await expectAccessible(page);

  const asked = [];
  page.on('request', (request) => asked.push(`${request.method()} ${new URL(request.url()).pathname}`));
  const before = await button(page, 'Clock In').boundingBox();
  await button(page, 'Clock In').click();
  await expect(eventRow(page, 'Clocked in')).toBeVisible();
  await expect(shown(page, 'Since 08:00 at Head Office')).toBeVisible();
  await expectAccessible(page);
  expect(asked).toEqual(['POST /clock-events']);

  await button(page, 'Clock Out').click();
  await expect(eventRow(page, 'Clocked out')).toBeVisible();
  for (let tap = 0; tap < 6; tap += 1) await page.mouse.click(before.x + before.width - 4, before.y + 20);
  await expect(eventRow(page, 'Clocked in')).toHaveCount(2);
  expect((await storedEvents(employee)).map(({ type }) => type)).toEqual(['in', 'out', 'in']);
});

test('the whole history scrolls to its first event, drawing only the rows in sight', async ({
  page,
  company,
  server,
}) => {
  const { employee } = await setUpWorkplace(company);
  const count = 120;
  for (let index = 0; index < count; index += 1) {
    await server.setTime(Date.parse(at('Mon 05:00')) + index * 60_000);
    await employee.post('/clock-events', clockEvent(index % 2 ? 'out' : 'in'));
  }
  await openAttendance(page, employee);
  await expect(eventRow(page, 'Clocked')).toHaveCount(10);
  await button(page, 'Show all').click();
  await expect(page).toHaveURL(/attendance\/history$/);

  await eventRow(page, 'Clocked out.*06:59').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(eventRow(page, 'Clocked in.*05:00')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await eventRow(page, 'Clocked').count()).toBeLessThan(count / 2);
});

test('a denied or vague position blocks clocking, and says what to do', async ({
  page,
  context,
  company,
}) => {
  const { employee } = await setUpWorkplace(company);
  await context.grantPermissions([]);
  await signIn(page, employee, 'attendance');
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await expect(page.getByText(/site settings beside your browser’s address bar/)).toBeVisible();
  await button(page, 'Clock In').click();
  await expect(page.getByText('Not clocked in', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await context.grantPermissions(['geolocation']);
  await standAt(page, 40, 201);
  await button(page, 'Try again').click();
  await expect(page.getByText('Your position is too vague')).toBeVisible();
  await button(page, 'Clock In').click();
  await expect(page.getByText(/accurate only to 201 m/)).toHaveCount(2, { timeout: 20_000 });
  await expect(button(page, 'Ask for a time correction')).toBeVisible();
  expect(await storedEvents(employee)).toEqual([]);

  await standAt(page, 420, 200);
  await expect(page.getByText('Outside, 420 m from Head Office')).toBeVisible();
});

test('with no camera, a clock-in that needs a selfie is blocked and says why', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await company.admin.patch('/settings', { selfieRequired: true });
  // What a browser answers on a machine without one, which the machine that runs this may not be.
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError'));
  });
  await openAttendance(page, employee);
  await button(page, 'Clock In').click();
  await expect(page.getByText(/No camera was found/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('A selfie is needed to clock in here.')).toBeVisible();
  await expect(button(page, 'Clock In')).toBeEnabled();
  expect(await storedEvents(employee)).toEqual([]);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens and clocks a whole day with no network', async ({ server, page, context, company }) => {
    const { employee } = await setUpWorkplace(company);
    await openAttendance(page, employee);
    await expect(page.getByText('Inside Head Office')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Head Office');

    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('Inside Head Office')).toBeVisible();
    await button(page, 'Clock In').click();
    await expect(page.getByText('1 clock event queued')).toBeVisible();

    await travelTo({ server, page }, 'Mon 17:00');
    await page.reload();
    await expect(page.getByRole('timer')).toContainText(/^(8h 5\d|9h 0\d)m/);
    await button(page, 'Clock Out').click();
    await expect(page.getByText('2 clock events queued')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Timesheet/ }).click();
    await expect(page.getByText(/^(8h 5\d|9h 0\d)m awaiting review$/)).toBeVisible();
    await page.goBack();

    await travelTo({ server, page }, 'Mon 19:00');
    await context.setOffline(false);
    await expect(eventRow(page, 'Clocked out')).toContainText('Offline');
    await page.getByRole('button', { name: /^Timesheet/ }).click();
    await expect(page.getByText(/^(8h 5\d|9h 0\d)m awaiting review$/)).toBeVisible();
    await expect(page.getByText(/Recorded 19:00 – 19:00/)).toBeVisible();
    await expectAccessible(page);
  });
});

test('a refused event stays on the device until it is turned into a correction', async ({
  server,
  page,
  context,
  company,
}) => {
  const { employee, site } = await setUpWorkplace(company);
  await openAttendance(page, employee);
  await expect(page.getByText('Inside Head Office')).toBeVisible();
  await context.setOffline(true);
  await company.admin.patch(`/sites/${site.id}`, { selfieRequired: true });
  await button(page, 'Clock In').click();
  await expect(page.getByText('1 clock event queued')).toBeVisible();
  await travelTo({ server, page }, 'Mon 17:00');
  await button(page, 'Clock Out').click();
  await expect(page.getByText('2 clock events queued')).toBeVisible();

  await travelTo({ server, page }, 'Mon 19:00');
  await context.setOffline(false);
  await expect(page.getByText('2 clock events not accepted')).toBeVisible();
  await expect(page.getByText('Take a selfie to clock in here.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send as a correction').click();
  await expect(page.getByLabel('Started')).toHaveValue(/^0[78]:/);
  await expect(page.getByLabel('Ended')).toHaveValue(/^1[67]:/);
  await page.getByLabel('Reason').fill('No signal all day');
  await expectAccessible(page);
  await button(page, 'Send for approval').click();

  await expect(page.getByText('Nothing clocked yet')).toBeVisible();
  expect((await employee.get('/time-corrections')).items).toMatchObject([{ status: 'pending' }]);
});

test('a forgotten clock-out is asked about, corrected, approved and exported', async ({
  server,
  page,
  company,
  openAs,
}) => {
  const { employee, manager } = await setUpWorkplace(company);
  await server.setTime(at('Mon 14:00'));
  await employee.post('/clock-events', clockEvent('in'));
  await travelTo({ server, page }, 'Tue 05:00');
  await openAttendance(page, employee);
  await expect(page.getByText('Still working, or forgot to clock out?')).toBeVisible();
  await button(page, 'Still working').click();
  await button(page, 'Clock In').click();
  await expect(page.getByText(/Your shift from 14:00 is still open/)).toBeVisible();
  await button(page, 'Go back').click();

  await travelTo({ server, page }, 'Tue 09:00');
  await page.reload();
  await expect(page.getByText('Forgot to clock out on Mon 1 Mar?')).toBeVisible();
  await button(page, 'Clock In').click();
  await expect(shown(page, 'Since 09:00 at Head Office')).toBeVisible();

  await page.getByRole('button', { name: /^Timesheet/ }).click();
  await page.getByRole('button', { name: /^From 14:00.*Missing clock-out/ }).click();
  await page.getByLabel('Ended').fill('22:30');
  await page.getByLabel('Reason').fill('Battery died');
  await button(page, 'Send for approval').click();
  await page.getByRole('button', { name: /^14:00 – 22:30/ }).click();
  await expect(page.getByText('Waiting for Mei Tan')).toBeVisible();
  await expectAccessible(page);

  const managers = await openAs(manager, 'approvals');
  await managers.getByRole('button', { name: /Eli Novak/ }).click();
  await expect(managers.getByText('Battery died')).toBeVisible();
  await expectAccessible(managers);
  await button(managers, 'Approve').click();
  await expect.poll(async () => (await employee.get('/timesheet')).minutes).toBe(510);

  await page.goto('/app/attendance/corrections');
  await expect(page.getByText('Approved').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await managers.goto('/app/attendance/team');
  await managers.getByRole('tab', { name: 'Export' }).click();
  await managers.getByLabel('First day').fill('2027-03-01');
  await managers.getByLabel('Last day').fill('2027-03-02');
  await expectAccessible(managers);
  const download = managers.waitForEvent('download');
  await button(managers, 'Export hours as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('2027-03-02,8.50,0.00');
});

test("an admin adds and retires a site, and enters someone's shift", async ({
  server,
  page,
  context,
  company,
}) => {
  const { admin } = company;
  const { employee } = await company.hireTeam();
  await travelTo({ server, page }, 'Mon 20:00');
  await context.grantPermissions(['geolocation']);
  await standAt(page, 0);
  await signIn(page, admin, 'admin/sites');
  await expect(page.getByText('No sites yet')).toBeVisible();
  await button(page, 'Add a site').click();
  await page.getByLabel('Name', { exact: true }).fill('Head Office');
  await page.getByLabel('Paste coordinates').fill('33.8688° S, 151.2093° E');
  await expect(page.getByLabel('Latitude')).toHaveValue('-33.8688');
  await button(page, 'Use my position').click();
  await expect(page.getByLabel('Longitude')).toHaveValue('103.852000');
  await expectAccessible(page);
  await button(page, 'Save site').click();

  await expect(page.getByText('100 m around 1.2903, 103.852')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Head Office/ }).click();
  await page.getByRole('switch', { name: /In use/ }).click();
  await button(page, 'Save site').click();
  await button(page, 'Retire site').click();
  await expect(page.getByRole('heading', { name: 'Retired' })).toBeVisible();
  expect((await admin.get('/sites')).items).toMatchObject([{ ...HEAD_OFFICE, active: false }]);

  await page.goto('/app/attendance/team');
  await eventRow(page, 'Eli Novak').click();
  await page.getByRole('button', { name: /^Add a missing shift/ }).click();
  await page.getByLabel('Started').fill('09:00');
  await page.getByLabel('Ended').fill('17:00');
  await page.getByLabel('Reason').fill('Phone lost');
  await button(page, 'Enter correction').click();
  await expect(page.getByText('Corrected')).toBeVisible();
  expect((await employee.get('/timesheet')).minutes).toBe(480);
});

test('with no usable fix, an arrival is recorded and the shift ended, and the manager approves other times', async ({
  server,
  page,
  company,
  openAs,
}) => {
  const { employee, manager } = await setUpWorkplace(company);
  await openAttendance(page, employee);
  await standAt(page, 40, 900);
  await button(page, 'Record my arrival for review').click();
  await eventRow(page, 'Clocked in').click();
  await expect(page.getByText('Recorded by the server')).toBeVisible();

  await travelTo({ server, page }, 'Mon 17:00:10');
  await page.reload();
  await button(page, 'End the shift with a correction').click();
  await expect(page.getByLabel('Started')).toHaveValue('08:00');
  await expect(page.getByLabel('Ended')).toHaveValue('17:00');
  await page.getByLabel('Reason').fill('In the basement');
  await expectAccessible(page);
  await button(page, 'Send for approval').click();
  await expect(shown(page, 'Worked today. You clocked out at 17:00.')).toBeVisible();

  const managers = await openAs(manager, 'approvals');
  await managers.getByRole('button', { name: /Eli Novak/ }).click();
  await expect(managers.getByText('No clock-out')).toBeVisible();
  await button(managers, 'Approve other times').click();
  await managers.getByLabel('Ended').fill('16:30');
  await managers.getByLabel('Reason').fill('By the gate log');
  await expectAccessible(managers);
  await button(managers, 'Approve these times').click();
  await expect.poll(async () => (await employee.get('/timesheet')).minutes).toBe(510);
});

test("a manager filters the team's day, moves a start, removes a shift and is asked about a day of leave", async ({
  server,
  page,
  company,
}) => {
  const { admin } = company;
  const { employee, manager } = await setUpWorkplace(company);
  await assignSchedule({ admin, employee }, weekOf(NINE_TO_SIX));
  await takeLeave({ admin, manager, employee }, { startDate: '2027-03-02', endDate: '2027-03-02' });
  const { id: departmentId } = await admin.post('/departments', { name: 'Stores' });
  const depot = await admin.post('/sites', { ...HEAD_OFFICE, name: 'Depot', lat: 2 });
  await company.hire({ fullName: 'Noor Haddad', approverId: manager.id, departmentId, siteIds: [depot.id] });
  for (const [type, moment] of [
    ['in', 'Mon 09:00'],
    ['out', 'Mon 18:30'],
    ['in', 'Wed 09:40'],
  ]) {
    await travelTo({ server, page }, moment);
    await employee.post('/clock-events', clockEvent(type));
  }
  await signIn(page, manager, 'attendance/team');
  await page.getByLabel('Department').selectOption('Stores');
  await expect(eventRow(page, 'Noor Haddad')).toBeVisible();
  await expect(eventRow(page, 'Eli Novak')).toBeHidden();
  await page.getByLabel('Department').selectOption('All');
  await page.getByLabel('Site').selectOption('Head Office');
  await expect(eventRow(page, 'Noor Haddad')).toBeHidden();
  await expect(eventRow(page, 'Eli Novak')).toContainText(
    'Since 09:40 · Head Office · Scheduled 09:00 – 18:00',
  );
  await expectAccessible(page);

  await eventRow(page, 'Eli Novak').click();
  await expect(page.getByText('Unpaid break 1h 00m · Extra 0h 30m')).toBeVisible();
  await expectAccessible(page);
  const enter = async (reason) => {
    await page.getByLabel('Reason').fill(reason);
    await button(page, 'Enter correction').click();
  };
  await eventRow(page, 'From 09:40').click();
  await page.getByLabel('Started').fill('09:00');
  await enter('Held at the gate');
  await expect(eventRow(page, 'From 09:00')).toContainText('In progress');

  await eventRow(page, '09:00 – 18:30').click();
  await page.getByRole('switch', { name: /Remove this shift/ }).click();
  await enter('Clocked by a colleague');
  await expect(eventRow(page, '09:00 – 18:30')).toContainText('Removed');

  await eventRow(page, 'Add a missing shift').click();
  await page.getByLabel('Day', { exact: true }).fill('2027-03-02');
  await page.getByLabel('Started').fill('10:00');
  await page.getByLabel('Ended').fill('12:00');
  await enter('Called in');
  await expect(page.getByText('This is a day of approved leave.')).toBeVisible();
  await button(page, 'Yes, that day').click();
  await expect(eventRow(page, '10:00 – 12:00')).toBeVisible();
  expect((await employee.get(`/timesheet?week=${MONDAY}`)).minutes).toBe(120);
});
