import { button } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, signIn, test } from './support/fixtures.js';

const selfieSwitch = (page) => page.getByRole('switch', { name: 'Require a selfie' });

test('a deep link survives sign-in and a reload, and has a way back', async ({ page, company }) => {
  await signIn(page, company.admin, 'admin/settings');
  await page.reload();
  await expect(page).toHaveTitle('Settings · Leave Claims');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/admin');

  await page.getByRole('button', { name: /^Error reports/ }).click();
  await expect(page).toHaveURL('/app/admin/error-reports');
  await page.goBack();
  await expect(page).toHaveTitle('Admin console · Leave Claims');
  await expectAccessible(page);
});

test("an employee's link to an admin screen is not available", async ({ page, company }) => {
  await signIn(page, await company.hire(), 'admin/settings');
  await expect(page.getByText('This page is not available')).toBeVisible();
});

test('settings are saved from the desktop rail', async ({ openAs, company }) => {
  const page = await openAs(company.admin, '', { viewport: DESKTOP });
  await page.getByRole('navigation').getByRole('button', { name: 'Admin console' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await selfieSwitch(page).click();
  await page.getByLabel('Grace before late').fill('5');
  await expectAccessible(page);
  await button(page, 'Save settings').click();
  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await company.admin.get('/settings')).toMatchObject({ selfieRequired: true, graceMinutes: 5 });
});

test('a save that times out offers a retry', async ({ page, company }) => {
  await signIn(page, company.admin, 'admin/settings');
  await selfieSwitch(page).click();
  await page.route('/settings', (route) => (route.request().method() === 'PATCH' ? null : route.fallback()));
  await button(page, 'Save settings').click();
  await expect(button(page, 'Retry')).toBeVisible({ timeout: 60_000 });

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByText('Settings saved')).toBeVisible();
});

test('a lost role gives the permission message, and closes its screens', async ({ page, company }) => {
  const second = await company.hire({ role: 'admin' });
  await signIn(page, second, 'admin/settings');
  await selfieSwitch(page).waitFor();
  // The role goes while the save is on its way, so that the app cannot have heard of it earlier.
  await page.route('/settings', async (route) => {
    if (route.request().method() === 'PATCH') {
      await company.admin.patch(`/employees/${second.id}`, { role: 'employee' });
    }
    await route.fallback();
  });
  await button(page, 'Save settings').click();
  await expect(page.getByText('You do not have permission', { exact: true })).toBeVisible();
  await expect(selfieSwitch(page)).toBeHidden();
});

test('a server that stops answering shows as offline until it is back', async ({ page, company }) => {
  await signIn(page, company.admin, 'admin');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await page.unrouteAll();
  await expect(selfieSwitch(page)).toBeVisible();
});

test('a screen that fails can be left, and is reported without its message', async ({ page, company }) => {
  await signIn(page, company.admin, 'admin');
  await page.route('/settings', (route) => route.fulfill({ json: { name: 'Acme', workdays: 5 } }));
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByText('This screen could not be shown')).toBeVisible();

  const reports = async () => (await company.admin.get('/error-reports')).items;
  await expect.poll(reports).toMatchObject([{ kind: 'render', errorName: 'TypeError', screen: 'Settings' }]);
  expect(JSON.stringify(await reports())).not.toMatch(/function|127\.0\.0\.1/);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Error reports/ }).click();
  await expect(page.getByText('TypeError on Settings')).toBeVisible();
  await expectAccessible(page);
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens offline on cached data, and the worker holds only its files', async ({
    page,
    context,
    company,
  }) => {
    await signIn(page, company.admin, 'admin/settings');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.waitForFunction(() => localStorage.getItem('persist:cache').includes('getSettings'));

    await context.setOffline(true);
    await page.reload();
    await expect(page.getByLabel('Company name')).toHaveValue('Acme');
    await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();

    await company.admin.patch('/settings', { name: 'Acme Group' });
    await context.setOffline(false);
    await expect(page.getByLabel('Company name')).toHaveValue('Acme Group');

    const kept = await page.evaluate(async () => {
      const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(opened.map((cache) => cache.keys())))
        .flat()
        .map(({ url }) => new URL(url).pathname);
    });
    expect(kept).toContain('/app/index.html');
    expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  });
});

test("the browser's Back retraces a jump by the rail", async ({ openAs, company }) => {
  const page = await openAs(company.admin, 'admin', { viewport: DESKTOP });
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page).toHaveURL('/app/admin/settings');
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab').first().click();
  await expect(page).not.toHaveURL(/admin/);

  await page.goBack();
  await expect(selfieSwitch(page)).toBeVisible();
  await page.goBack();
  await expect(page).toHaveTitle('Admin console · Leave Claims');
});
