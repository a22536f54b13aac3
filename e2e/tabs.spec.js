import { clockEvent } from '../sample/attendance.js';
import { setUpWorkplace } from './support/attendance.js';
import { shown } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';
import { expectTabReachesAll } from './support/keyboard.js';
import { tabsPrepared } from './support/screens.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Runs in the page. Notes each use of the position or the camera. */
function watchSensors() {
  window.sensed = [];
  const note = (name) => () => window.sensed.push(name);
  navigator.geolocation.watchPosition = note('position');
  navigator.geolocation.getCurrentPosition = note('position');
  navigator.mediaDevices.getUserMedia = note('camera');
}

test('tabs that are prepared unseen sense, write, tick and say nothing', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await employee.post('/clock-events', clockEvent('in'));
  await page.addInitScript(watchSensors);
  await signIn(page, employee);
  const asked = [];
  page.on('request', (request) => asked.push(`${request.method()} ${new URL(request.url()).pathname}`));
  await page.reload();
  await tabsPrepared(page);

  expect(asked).toContain('GET /leave/requests');
  expect(asked.filter((request) => !request.startsWith('GET') || request === 'GET /time')).toEqual([]);
  expect(await page.evaluate(() => window.sensed)).toEqual([]);
  expect(await page.evaluate(() => document.activeElement === document.body)).toBe(true);
  await expect(page).toHaveTitle('Home · Leave Claims');

  const unseenTimer = page.locator('[aria-hidden=true] [role=timer]');
  const stoppedAt = await unseenTimer.textContent();
  for (let tick = 0; tick < 2; tick += 1) {
    await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').textContent());
  }
  await expect(unseenTimer).toHaveText(stoppedAt);

  await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
  await expectTabReachesAll(page);

  await tab(page, 'Attendance').click();
  await expect.poll(() => page.evaluate(() => window.sensed)).toEqual(['position']);
  await expect(page.getByRole('timer')).not.toHaveText(stoppedAt);
});

test('a prepared tab opens with no connection', async ({ page, context, company }) => {
  await signIn(page, await company.hire());
  await tabsPrepared(page);
  await context.setOffline(true);
  await tab(page, 'Claims').click();
  await expect(shown(page, 'No claims yet')).toBeVisible();
});

test("a tab's failure is told only once the tab is opened", async ({ page, company }) => {
  const refusal = { status: 403, json: { error: { code: 'forbidden', message: 'Not yours.' } } };
  await page.route(
    ({ pathname }) => pathname === '/leave/requests',
    (route) => route.fulfill(refusal),
  );
  await signIn(page, await company.hire());
  await expect(page.getByText('No access')).toBeAttached();
  const toast = page.getByText('You do not have permission', { exact: true });
  expect(await toast.count()).toBe(0);

  await tab(page, 'Leave').click();
  await expect(toast).toBeVisible();
});
