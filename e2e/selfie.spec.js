import sharp from 'sharp';
import {
  eventRow,
  openAttendance,
  setUpWorkplace,
  standAt,
  storedEvents,
  travelTo,
} from './support/attendance.js';
import { button, shown } from './support/controls.js';
import { WITH_CAMERA } from './support/engines.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test.use(WITH_CAMERA);

const SHUTTER = 'Take photo and clock in';

async function openWithSelfies({ server, page, company }) {
  await travelTo({ server, page }, 'Mon 08:00');
  const workplace = await setUpWorkplace(company);
  await company.admin.patch(`/sites/${workplace.site.id}`, { selfieRequired: true });
  await openAttendance(page, workplace.employee);
  await expect(page.getByText('Clocking in takes a selfie.')).toBeVisible();
  return workplace;
}

test('a live selfie taken offline is shrunk, outlasts a reload and reaches the manager', async ({
  server,
  page,
  context,
  company,
  openAs,
}) => {
  const { employee, manager } = await openWithSelfies({ server, page, company });
  await context.grantPermissions(['geolocation', 'camera']);
  await page.route('**/selfies', (route) => route.abort());
  await button(page, 'Clock In').click();
  await expect(button(page, SHUTTER)).toBeEnabled();
  await expectAccessible(page);
  const stream = await page.getByLabel('Camera preview').evaluateHandle((video) => video.srcObject);

  await standAt(page, 9000);
  await button(page, SHUTTER).click();
  await expect(page.getByText('1 clock event queued')).toBeVisible();
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  await page.reload();
  await expect(shown(page, /^Queued$/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(eventRow(page, 'Clocked in')).toBeVisible();

  const [{ photoFileId, distanceM }] = await storedEvents(employee);
  expect(distanceM).toBe(9000);
  const photo = sharp(await employee.get((await employee.get(`/files/${photoFileId}/link`)).url));
  expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 1024, height: 768 });
  // Chromium's fake camera films a green screen.
  const { r, g, b } = (await photo.stats()).dominant;
  expect(g).toBeGreaterThan(r + b);

  const managers = await openAs(manager, 'attendance/team');
  await expect(managers.getByRole('button', { name: 'Open Selfie of Eli Novak' })).toBeVisible();
  await expectAccessible(managers);
  await managers.getByRole('tab', { name: 'Flagged' }).click();
  await expect(managers.getByText(/^Clock-in at 08:0/)).toBeVisible();
  await expect(managers.getByRole('button', { name: 'Open Selfie of Eli Novak' })).toBeVisible();
  await expectAccessible(managers);
  await eventRow(managers, 'Eli Novak').click();
  await expect(managers.getByText('Recorded by the server')).toBeVisible();
  await expectAccessible(managers);
});

test('a denied camera blocks the clock-in until it is allowed', async ({
  server,
  page,
  context,
  company,
}) => {
  const { employee } = await openWithSelfies({ server, page, company });
  await button(page, 'Clock In').click();
  await expect(page.getByText(/not allowed to use the camera/)).toBeVisible();
  await expectAccessible(page);
  expect(await storedEvents(employee)).toEqual([]);

  await context.grantPermissions(['geolocation', 'camera']);
  await button(page, 'Try again').click();
  await button(page, SHUTTER).click();
  await expect(eventRow(page, 'Clocked in')).toBeVisible();
});
