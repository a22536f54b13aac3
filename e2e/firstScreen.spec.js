import { button, field, fill } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';

const FIRST_LOAD_KB = 600;

/** Opens the app with its scripts held back. Answers the function that lets them through. */
async function openWithoutScripts(page, path = '') {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route('**/*.js', (route) => released.then(() => route.continue()));
  await page.goto(`/app/${path}`, { waitUntil: 'commit' });
  return release;
}

const nameField = (page) => page.locator('[autocomplete=username]');
const copyOf = (page) => page.locator('#first-screen');

async function typeDetails(page, { companyCode, email, password }) {
  await nameField(page).fill(email);
  await fill(page, { 'Company code': companyCode, Password: password });
}

for (const [way, submit] of Object.entries({
  'the button': (page) => button(page, 'Sign in').click(),
  Enter: (page) => page.keyboard.press('Enter'),
})) {
  test(`a sign-in sent with ${way} before the script arrives goes through, and into no address`, async ({
    page,
    company,
  }) => {
    const addresses = [];
    page.on('request', (request) => addresses.push(decodeURIComponent(request.url())));
    const release = await openWithoutScripts(page, 'account');
    await typeDetails(page, company.admin);
    await submit(page);
    await expect(copyOf(page)).toHaveAttribute('aria-busy', 'true');
    release();

    await expect(button(page, 'Sign out')).toBeVisible();
    expect(addresses.filter((address) => address.endsWith('/auth/sign-in'))).toHaveLength(1);
    expect(addresses.join()).not.toContain(company.admin.email);
  });
}

test('typing goes on at the caret when the script arrives, and calls off an earlier press', async ({
  page,
  company,
}) => {
  const release = await openWithoutScripts(page);
  await typeDetails(page, { ...company.admin, password: 'ab' });
  await page.keyboard.press('Enter');
  await page.keyboard.type('d');
  await page.keyboard.press('ArrowLeft');
  release();
  await expect(copyOf(page)).toHaveCount(0);

  await page.keyboard.type('c');
  await expect(field(page, 'Password')).toHaveValue('abcd');
  await expect(nameField(page)).toHaveValue(company.admin.email);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a press that is under way as the script arrives still counts', async ({ page }) => {
  const release = await openWithoutScripts(page);
  await field(page, 'Company code').fill('acme');
  await button(page, 'Use a one-time code').hover();
  await page.mouse.down();
  release();
  await expect(page.locator('#root input').first()).toBeAttached();
  await page.mouse.up();
  await expect(field(page, 'One-time code')).toBeVisible();
  await expect(field(page, 'Company code')).toHaveValue('acme');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the rendered form is the app's own, in ${colorScheme}`, async ({ page, company }) => {
    const look = (control) =>
      control.evaluate((element) => {
        const { color, backgroundColor, font, borderRadius } = getComputedStyle(element);
        return { color, backgroundColor, font, borderRadius, ...element.getBoundingClientRect().toJSON() };
      });
    const looks = () =>
      Promise.all([page.getByRole('heading'), field(page, 'Password'), button(page, 'Sign in')].map(look));
    await page.emulateMedia({ colorScheme });
    const release = await openWithoutScripts(page);
    await field(page, 'Company code').fill(company.admin.companyCode);
    const rendered = await looks();
    release();
    await expect(copyOf(page)).toHaveCount(0);
    expect(await looks()).toEqual(rendered);
  });
}

test('an invite link and a signed-in person get no sign-in form', async ({ page, company }) => {
  for (const path of ['activate?code=1', '']) {
    const release = await openWithoutScripts(page, path);
    await expect(page.locator('script[src]').last()).toBeAttached();
    await expect(page.locator('input')).toHaveCount(0);
    release();
    await page.unrouteAll({ behavior: 'wait' });
    if (path) await signIn(page, company.admin);
  }
});

test('the first load holds no code of the screens that load on demand', async ({ page, company }) => {
  const { employee } = await company.hireTeam();
  await signIn(page, employee);
  const scripts = await page.locator('body > script[src]').evaluateAll((elements) =>
    elements.map(({ src }) => ({
      name: /(\w+)-\w+\.js$/.exec(src)[1],
      kilobytes: performance.getEntriesByName(src)[0].encodedBodySize / 1024,
    })),
  );
  expect(scripts.map(({ name }) => name)).toEqual(['runtime', 'index']);
  expect(scripts[1].kilobytes).toBeLessThan(FIRST_LOAD_KB);
});
