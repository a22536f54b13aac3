import { readdirSync, readFileSync } from 'node:fs';
import { REPORTS } from '../core/reports/rules/catalogue.js';
import { seedSampleCompany } from '../scripts/demo/run.js';
import { startTestServer } from '../test/support/server.js';
import { button } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, PHONE, signIn, test } from './support/fixtures.js';
import { expectTabReachesAll, tabTo } from './support/keyboard.js';
import { doubleTextSize, expectNothingClipped } from './support/layout.js';

const ROUTES = new URL('../app/navigation/routes/', import.meta.url);
const NARROWEST = { width: 320, height: 640 };
const NEEDS_ID = /:(id|\w+Id|draftKey|report)\b/;
const SIGNED_OUT = ['sign-in', 'activate', 'forgot-password', 'setup'];

// The route files import screens, which Node cannot load, so their paths are read as text.
const PATHS = readdirSync(ROUTES)
  .flatMap((file) => [...readFileSync(new URL(file, ROUTES), 'utf8').matchAll(/\bpath: '(.*?)'/g)])
  .map(([, path]) => path.replace(':section', 'particulars').replace(':module', 'profile'))
  .filter((path) => !NEEDS_ID.test(path))
  .concat(Object.keys(REPORTS).map((name) => `reports/${name}`));

async function expectLoaded(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByText('This screen could not be shown')).toHaveCount(0);
}

/** `open` loads the screen afresh. */
async function checkScreen(page, open) {
  await open();
  await expectLoaded(page);
  await expectAccessible(page);
  await test.step('by keyboard', () => expectTabReachesAll(page));
  await page.setViewportSize(NARROWEST);
  await test.step('at 320 px', () => expectNothingClipped(page));

  await doubleTextSize(page);
  await page.setViewportSize(PHONE);
  await open();
  await expectLoaded(page);
  await test.step('at 200% text on a phone', () => expectNothingClipped(page));
  await page.setViewportSize(DESKTOP);
  await test.step('at 200% text on a desktop', () => expectNothingClipped(page));
}

// These tests only read, so they share one sample company.
const sampled = test.extend({
  sample: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      const setTime = (instant) => server.setTime(instant, { keepSessions: false });
      const people = await seedSampleCompany({ application: server.application, url: server.url, setTime });
      await setTime(null);
      await use({ server, ...people });
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  server: ({ sample }, use) => use(sample.server),
});

function visitorOf(path, { admin, manager, employee }) {
  if (path.startsWith('admin')) return admin;
  return /^(approvals|deputy|reports|attendance\/(team|roster)|leave\/record)/.test(path)
    ? manager
    : employee;
}

sampled.describe('every screen', () => {
  sampled('is listed', () => expect(PATHS).toEqual(expect.arrayContaining(['', 'sign-in', 'admin/sites'])));

  for (const path of PATHS) {
    sampled(`/${path}`, async ({ page, sample }) => {
      if (!SIGNED_OUT.includes(path)) await signIn(page, visitorOf(path, sample));
      await checkScreen(page, () => page.goto(`/app/${path}`));
      // Someone who may not open a screen is shown another, which would pass in its place.
      expect(new URL(page.url()).pathname.replace(/\/$/, '')).toBe(`/app/${path}`.replace(/\/$/, ''));
    });
  }
});

sampled.describe('a record', () => {
  const RECORDS = [
    ['a balance', 'leave', /^Annual.*remaining/],
    ['a leave request', 'leave', /Annual.*Pending$/],
    ['a claim', 'claims', /^Travel.*Pending/],
    ['a claim form', 'claims/new', /^Travel/],
    ['a time correction', 'attendance/corrections', /Approved|Pending/],
    ['a change request', 'me/requests', /Rejected/],
    ['a payroll period', 'admin/periods', /1 person adjusted/],
    ['leave to approve', 'approvals', /Annual/],
    ['a claim to approve', 'approvals', /Travel/],
    ['a change to approve', 'approvals', /Change of particulars/],
  ];
  for (const [title, list, row] of RECORDS) {
    sampled(title, async ({ page, sample }) => {
      await signIn(page, visitorOf(list, sample), list);
      await button(page, row).last().click();
      await expect(page).not.toHaveURL(`/app/${list}`);
      const address = page.url();
      await checkScreen(page, () => page.goto(address));
    });
  }
});

test("the browser's font size doubles text and what is typed", async ({ page }) => {
  const sizes = () =>
    Promise.all(
      [page.getByText('Company code'), page.getByLabel('Company code')].map((part) =>
        part.evaluate((element) => parseFloat(getComputedStyle(element).fontSize)),
      ),
    );
  await page.goto('/app/');
  const usual = await sizes();
  await doubleTextSize(page);
  await page.reload();
  expect(await sizes()).toEqual(usual.map((size) => size * 2));
});

test('leave is asked for and rejected by keyboard alone', async ({ page, company }) => {
  const { employee, manager } = await company.hireTeam();
  await company.admin.post('/leave/types', { name: 'Annual', defaultDays: 10 });
  const press = async (control, key = 'Enter') => {
    await tabTo(page, control);
    await page.keyboard.press(key);
  };
  const typeSignIn = async ({ companyCode, email, password }) => {
    for (const [label, text] of Object.entries({
      'Company code': companyCode,
      Email: email,
      Password: password,
    })) {
      await press(page.getByLabel(label, { exact: true }), 'ControlOrMeta+A');
      await page.keyboard.type(text);
    }
    await page.keyboard.press('Enter');
  };

  await page.goto('/app/');
  await typeSignIn(employee);
  await press(button(page, 'Take leave'));
  await press(button(page, 'Next month'));
  const monday = button(page, /^Monday/).first();
  await press(monday, 'Space');
  await press(button(page, 'Submit'));
  await expect(page.getByText('Waiting for Mei Tan')).toBeVisible();
  await press(button(page, 'Back'));
  await press(page.getByRole('tab', { name: 'Me', exact: true }));
  await press(button(page, /^Account/));
  await press(button(page, /^Sign out/));

  await typeSignIn(manager);
  await press(button(page, /^1 request to approve/));
  await press(button(page, /Eli Novak/));
  const reject = button(page, 'Reject');
  await press(reject);
  await expect(page.getByLabel('Remark', { exact: true })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(reject).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Remark', { exact: true })).toBeFocused();
  await page.keyboard.type('We are short that day');
  await press(button(page, 'Reject request'));
  await expect.poll(async () => (await employee.get('/leave/requests')).items[0].status).toBe('rejected');
});

sampled("the browser's Back closes the file viewer, and then leaves the screen", async ({ page, sample }) => {
  await signIn(page, sample.employee, 'claims');
  await button(page, /^Travel.*Pending/).click();
  for (const close of [() => page.goBack(), () => button(page, 'Close').click()]) {
    await button(page, /^Open Receipt/i)
      .first()
      .click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await close();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(button(page, 'Withdraw claim')).toBeVisible();
  }
  await page.goBack();
  await expect(page).toHaveURL('/app/claims');
  await expect(button(page, 'New claim')).toBeVisible();
});
