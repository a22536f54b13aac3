import { readFile } from 'node:fs/promises';
import {
  numberedCompany,
  openDocument,
  P60,
  publishOne,
  resetPassword,
  statementText,
} from '../sample/pay.js';
import { lockedPdf } from '../test/support/payPdfs.js';
import { samplePdf } from '../sample/samples.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

const press = (page, name) => page.getByRole('button', { name }).click();

test('after a reset, pay documents stay closed until the manager confirms it', async ({
  page,
  server,
  openAs,
}) => {
  const { admin, manager, eli } = await numberedCompany(server);
  await publishOne(admin, eli, { ...P60, text: statementText(eli) });
  await resetPassword(server, admin, eli);
  await signIn(page, eli, 'pay');
  await expect(page.getByText('Closed until your password reset is confirmed')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^P60/ }).click();
  await expect(page.getByText(/Your pay documents open once your manager/)).toBeVisible();

  const asManager = await openAs(manager, 'approvals');
  await asManager.getByRole('button', { name: /Eli Novak.*Password reset/ }).click();
  await expect(asManager.getByText('Ask them, in person or by phone')).toBeVisible();
  await expectAccessible(asManager);
  await asManager.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect.poll(() => manager.get('/approvals').then(({ items }) => items)).toEqual([]);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Employee No: E12')).toBeAttached();
});

test('an employee finds a corrected statement from Home, and pages, zooms, saves and prints it', async ({
  page,
  server,
}) => {
  const { admin, eli } = await numberedCompany(server);
  await publishOne(admin, eli, { ...P60, text: 'First figures' });
  const bytes = await samplePdf('Corrected figures', 'Notes for the employee');
  await publishOne(admin, eli, { ...P60, bytes, mode: 'replace' });
  await openDocument(eli, await publishOne(admin, eli));

  await signIn(page, eli);
  await expect(page.getByRole('button', { name: /P60 2026–27.*New.*Corrected/ })).toBeVisible();
  await press(page, 'See all pay documents');
  await expect(page.getByRole('button', { name: /November 2026/ })).not.toContainText('New');
  await expectAccessible(page);
  await press(page, /P60 2026–27.*Corrected/);

  const text = page.getByText('Corrected figures');
  await expect(text).toBeVisible();
  await expectAccessible(page);
  const widthOfText = async () => (await text.boundingBox())?.width ?? 0;
  const fitted = await widthOfText();
  await press(page, 'Zoom in');
  await expect.poll(widthOfText).toBeGreaterThan(fitted * 1.3);
  await press(page, 'Next page');
  await expect(page.getByText('2 of 2')).toBeVisible();

  const saving = page.waitForEvent('download');
  await press(page, 'Save');
  const download = await saving;
  expect(download.suggestedFilename()).toBe('P60 2026-27.pdf');
  expect(await readFile(await download.path())).toEqual(bytes);

  await page.evaluate(() => {
    window.print = () => {
      window.printedPages = document.querySelectorAll('#printout canvas').length;
    };
  });
  await press(page, 'Print');
  await expect.poll(() => page.evaluate(() => window.printedPages)).toBe(2);

  await page.goBack();
  await expect(page.getByRole('button', { name: /P60 2026–27.*Corrected/ })).not.toContainText('New');
  await press(page, /P60 2026–27.*Superseded/);
  await expect(page.getByText('First figures')).toBeVisible();
  await expect(page.getByText(/This document is superseded/)).toBeVisible();
});

test('the viewer renews a link that expired on the way, and asks for the password', async ({
  page,
  server,
}) => {
  const { admin, eli } = await numberedCompany(server);
  const { id } = await publishOne(admin, eli, { bytes: await lockedPdf('Net pay 99.00', '0403') });
  const statuses = [];
  page.on('response', (response) => response.url().includes('/content?') && statuses.push(response.status()));
  await page.route(
    '**/content?*',
    async (route) => {
      await server.setTime(Date.now() + 61_000);
      await route.continue();
    },
    { times: 1 },
  );

  await signIn(page, eli, `pay/${id}`);
  await page.getByLabel('Document password').fill('wrong');
  await press(page, /^Open$/);
  await expect(page.getByText('That password did not open it')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Document password').fill('0403');
  await press(page, /^Open$/);
  await expect(page.getByText('Net pay 99.00')).toBeVisible();
  expect(statuses).toEqual([404, 200]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a closed document leaves no copy in the browser', async ({ page, server }) => {
    const { admin, eli } = await numberedCompany(server);
    await publishOne(admin, eli, { ...P60, text: statementText(eli) });
    await page.addInitScript(() => {
      const create = URL.createObjectURL;
      window.blobUrls = [];
      URL.createObjectURL = (blob) => {
        const url = create(blob);
        if (blob.type === 'application/pdf') window.blobUrls.push(url);
        return url;
      };
    });
    await signIn(page, eli, 'pay');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.reload();
    await press(page, /P60/);
    await expect(page.getByText('Pay 41,250.00')).toBeVisible();
    await page.goBack();

    const leftovers = () =>
      page.evaluate(async () => {
        const cached = await Promise.all(
          (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
        );
        const live = await Promise.all(
          window.blobUrls.map((url) =>
            fetch(url).then(
              () => url,
              () => [],
            ),
          ),
        );
        return [
          ...cached
            .flat()
            .map(({ url }) => url)
            .filter((url) => !new URL(url).pathname.startsWith('/app/')),
          ...live.flat(),
          ...Object.values(localStorage).filter((value) => /signature=|%PDF|JVBER/.test(value)),
        ];
      });
    expect(
      await page.evaluate(() => [Boolean(navigator.serviceWorker.controller), window.blobUrls.length]),
    ).toEqual([true, 1]);
    await expect.poll(leftovers).toEqual([]);
    await expect(page.getByText('Pay 41,250.00')).toHaveCount(0);
  });
});

test('a leaver sees only their documents, and gives and withdraws consent', async ({ page, server }) => {
  const { admin, eli } = await numberedCompany(server);
  await admin.patch('/settings', { requireDeliveryConsent: true });
  await admin.patch(`/employees/${eli.id}`, { documentsOnly: true, endDate: '2026-06-30' });
  await publishOne(admin, eli, { ...P60, text: statementText(eli) });
  const needPaper = async () =>
    (await admin.get('/pay-deliveries?kind=tax_statement&period=2026&show=paper')).items.map(({ id }) => id);

  await signIn(page, eli);
  await expect(page.getByText('Get your tax statements here?')).toBeVisible();
  await expect(page.getByText(/^(Leave|Claims|Attendance)$/)).toHaveCount(0);
  await expectAccessible(page);
  await press(page, 'I agree to electronic delivery');
  await expect.poll(needPaper).not.toContain(eli.id);
  await press(page, 'Withdraw consent');
  await press(page, /^Withdraw$/);
  await expect.poll(needPaper).toContain(eli.id);
  await press(page, /P60/);
  await expect(page.getByText('Pay 41,250.00')).toBeVisible();
});
