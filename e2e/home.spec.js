import { leaveScene } from '../sample/leave.js';
import { publishOne } from '../sample/pay.js';
import { shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test('Home refreshes when it is returned to, and opens on what it last knew', async ({ page, server }) => {
  const scene = await leaveScene(server);
  const request = await scene.apply('2027-02-08', '2027-02-10');
  await signIn(page, scene.employee);
  await expect(shown(page, '1 request awaiting a decision')).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await scene.decide(request);
  await publishOne(scene.admin, scene.employee);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shown(page, 'Recent decisions')).toBeVisible();
  await expect(shown(page, 'New pay documents')).toBeVisible();
  await expectAccessible(page);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('approved');
  await page.route('**/home', () => {});
  await page.reload();
  await expect(shown(page, '7 remaining')).toBeVisible();
  await expect(shown(page, 'Recent decisions')).toBeVisible();
});
