import { devices } from '@playwright/test';
import { openAttendance, setUpWorkplace, standAt } from './support/attendance.js';
import { button, field, press, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('Home offers Safari’s steps until that is declined, and Account keeps them', async ({
    page,
    company,
  }) => {
    await signIn(page, await company.hire());
    await expect(shown(page, /erases your drafts and queued clock events after 7 days/)).toBeVisible();
    await press(page, 'Add it');
    await expect(page.getByRole('listitem')).toHaveText([/Tap Share/, /Add to Home Screen/]);
    await expectAccessible(page);
    await press(page, 'Done');
    await expectAccessible(page);

    await press(page, 'Not now');
    await expect(button(page, 'Add it')).toBeHidden();
    await page.goto('/app/account');
    await expect(button(page, /^Add to your Home Screen/)).toBeVisible();
  });

  test('a queued punch asks for lasting storage, and says how long Safari keeps it', async ({
    page,
    context,
    company,
  }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => sessionStorage.setItem('asked', true);
    });
    await openAttendance(page, (await setUpWorkplace(company)).employee);
    await expect(shown(page, 'Inside Head Office')).toBeVisible();
    await context.setOffline(true);
    await press(page, 'Clock In');
    await expect(shown(page, /Saved in this browser for 7 days/)).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.asked)).toBe('true');
  });

  test('once installed, it offers nothing, and its advice leads to Settings', async ({
    page,
    context,
    company,
  }) => {
    await page.addInitScript(() => Object.assign(navigator, { standalone: true }));
    await signIn(page, (await setUpWorkplace(company)).employee);
    await expect(button(page, 'Go to Clock In')).toBeVisible();
    await expect(button(page, 'Add it')).toBeHidden();

    await context.grantPermissions([]);
    await press(page, 'Go to Clock In');
    await expect(
      shown(page, /Safari Websites, choose While Using the App. Then close this app/),
    ).toBeVisible();
    await context.grantPermissions(['geolocation']);
    await standAt(page, 40, 5000);
    await press(page, 'Try again');
    await expect(shown(page, /Turn on Precise Location/)).toBeVisible();
  });
});

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('the offer opens the browser’s own dialog', async ({ page, company }) => {
    await signIn(page, await company.hire());
    await page.evaluate(() => {
      const prompt = () => sessionStorage.setItem('prompted', true);
      window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
    await press(page, 'Add it');
    await expect(button(page, 'Add it')).toBeHidden();
    expect(await page.evaluate(() => sessionStorage.prompted)).toBe('true');
  });
});

test('an installed app, which no link opens, takes a pasted invite', async ({ page, server }) => {
  const invite = '/app/activate?companyCode=acme&email=E12&code=ABCD-2345';
  await page.goto('/app/');
  await field(page, 'Company code').fill(`https://hr.example.com${invite}`);
  await expect(page.getByRole('alert')).toHaveText(/This link is for https:\/\/hr.example.com/);
  await field(page, 'Company code').fill(server.url + invite);
  await expect(field(page, 'One-time code')).toHaveValue('ABCD-2345');
});
