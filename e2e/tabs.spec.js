import { clockEvent } from '../sample/attendance.js';
import { setUpWorkplace, standAt } from './support/attendance.js';
import { button, shown } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';
import { expectTabReachesAll } from './support/keyboard.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Runs in the page. Notes each use of the position or the camera. */
function watchSensors() {
  window.sensed = [];
  const note = (name) => () => window.sensed.push(name);
  navigator.geolocation.watchPosition = note('position');
  navigator.geolocation.getCurrentPosition = note('position');
  navigator.mediaDevices.getUserMedia = note('camera');
}

test('a tab starts at its first visit, and once left is still and out of reach', async ({
  page,
  company,
}) => {
  const { employee } = await setUpWorkplace(company);
  await employee.post('/clock-events', clockEvent('in'));
  await page.addInitScript(watchSensors);
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await signIn(page, employee);
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await page.evaluate(() => window.sensed)).toEqual([]);

  await tab(page, 'Attendance').click();
  await expect.poll(() => page.evaluate(() => window.sensed)).toEqual(['position']);
  await tab(page, 'Home').click();
  await expect(page).toHaveTitle('Home · Leave Claims');
  // There is one, and a click on it starts the keyboard at the top.
  await page.getByRole('heading', { level: 1 }).click();
  await expectTabReachesAll(page);

  const coveredTimer = page.locator('[aria-hidden=true] [role=timer]');
  const stoppedAt = await coveredTimer.textContent();
  for (let tick = 0; tick < 2; tick += 1) {
    await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').textContent());
  }
  await expect(coveredTimer).toHaveText(stoppedAt);
  expect(asked).not.toContain('/leave/requests');
});

test('a tab that is returned to is scrolled as it was left', async ({ page, company }) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await signIn(page, await company.hire(), 'me');
  await expect(shown(page, 'Personal particulars')).toBeVisible();
  const row = button(page, /^Account/);
  await expect(row).not.toBeInViewport();
  await row.scrollIntoViewIfNeeded();

  await tab(page, 'Home').click();
  await expect(row).toBeHidden();
  await tab(page, 'Me').click();
  await expect(row).toBeInViewport();
  await row.click();
  await button(page, 'Back').click();
  await expect(row).toBeInViewport();
});

test('someone who has only seen Home can clock in with no connection', async ({ page, context, company }) => {
  const { employee } = await setUpWorkplace(company);
  await context.grantPermissions(['geolocation']);
  await standAt(page, 0);
  await signIn(page, employee);
  await expect(shown(page, /clocked in/i)).toBeVisible();
  await context.setOffline(true);
  await tab(page, 'Attendance').click();
  await button(page, 'Clock In').click();
  await expect(shown(page, /^Queued$/)).toBeVisible();
});
