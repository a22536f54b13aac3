import { findSetupToken } from '../core/accounts/setup.js';
import { button, fill } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { holdAnswer } from './support/forms.js';
import { fillSetupForm } from './support/people.js';

const NEW_PASSWORD = 'another long password';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tokenIn = (page) => page.evaluate(() => localStorage.getItem('leave-claims.token'));

async function reloadWithLapsedSession(page, server) {
  const token = await tokenIn(page);
  // The session and the company's code are stored a moment after they show.
  await page.waitForFunction(() => {
    const { session, preferences } = JSON.parse(localStorage.getItem('persist:cache'));
    return JSON.parse(session).employee && JSON.parse(preferences).companyCode;
  });
  // The app is closed meanwhile, or a request of its own could meet the refusal first.
  const address = page.url();
  await page.goto('/health');
  await server.anonymous.post('/auth/sign-out', undefined, { authorization: `Bearer ${token}` });
  await page.goto(address);
}

test("the setup link creates the company, in the device's zone, though its first answer is lost", async ({
  page,
  server,
}) => {
  await page.goto(`/app/setup?token=${await findSetupToken(server.application.reading())}`);
  await fillSetupForm(page, NEW_PASSWORD);
  await button(page, 'Create company').click();
  await expect(page.getByText('Choose a currency.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Currency').selectOption('SGD');
  const answer = await holdAnswer(page);
  await button(page, 'Create company').click();
  await answer.arrived;
  answer.lose();
  answer.reconnect();
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible();
  await button(page, 'Create company').click();
  await expect(page).not.toHaveURL(/setup/);
  await page.goto('/app/admin/settings');
  await expect(page.getByLabel('Time zone')).toHaveText(/America\/New York/);
  await expect(page.getByLabel('Currency')).toHaveValue('SGD');
});

test('wrong passwords are refused, and then locked out with the time left', async ({
  page,
  company,
  server,
}) => {
  await page.goto('/app/');
  await fill(page, { 'Company code': company.code, Email: company.admin.email, Password: 'wrong' });
  await page.keyboard.press('Enter');
  await expect(page.getByText('Invalid credentials')).toBeVisible();
  await expectAccessible(page);

  const now = Date.now();
  await server.setTime(now);
  const attempt = { companyCode: company.code, email: company.admin.email, password: 'wrong' };
  for (let tries = 1; tries < 5; tries += 1) await server.anonymous.try.post('/auth/sign-in', attempt);
  await server.setTime(now + 6 * 60_000);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Try again in 9 minutes.')).toBeVisible();
});

test('a one-time link sets a new password, and the person is told so', async ({ page, company }) => {
  const person = await company.hire();
  const { inviteCode: code } = await company.admin.post(`/employees/${person.id}/invite`);
  await page.goto(
    `/app/activate?${new URLSearchParams({ companyCode: company.code, email: person.email, code })}`,
  );
  await field(page, 'New password').fill(NEW_PASSWORD);
  await expectAccessible(page);
  await button(page, 'Activate').click();
  await expect(page).not.toHaveURL(/activate/);

  await page.goto('/app/account');
  await expect(page.getByText(/Your password was reset/).last()).toBeVisible();
  await expectAccessible(page);
});

test('a wrong current password is a field error, and the right one changes it', async ({ page, company }) => {
  const { admin } = company;
  await signIn(page, admin, 'account/password');
  await fill(page, { 'Current password': 'not my password', 'New password': NEW_PASSWORD });
  await button(page, 'Save password').click();
  await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await field(page, 'Current password').fill(admin.password);
  await button(page, 'Save password').click();
  await button(page, 'Sign out').click();
  await signIn(page, { ...admin, password: NEW_PASSWORD });
});

test('signing out ends the token and erases the cache, but keeps the theme', async ({
  page,
  company,
  server,
}) => {
  await signIn(page, company.admin, 'account');
  await page.getByRole('tab', { name: 'Dark' }).click();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Ada Lim');
  const headers = { authorization: `Bearer ${await tokenIn(page)}` };

  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/app/sign-in');
  await expect.poll(stored).not.toMatch(/Ada Lim|leave-claims\.token/);
  await expect
    .poll(async () => (await server.anonymous.try.get('/session', undefined, headers)).status)
    .toBe(401);

  await signIn(page, company.admin, 'account');
  await expect(page.getByRole('tab', { name: 'Dark' })).toHaveAttribute('aria-selected', 'true');
});

test('a refused token leads to sign-in, and then back to the same screen', async ({
  page,
  company,
  server,
}) => {
  await signIn(page, company.admin, 'admin/settings');
  await expect(field(page, 'Company name')).toBeVisible();
  await reloadWithLapsedSession(page, server);
  await expect(page.getByText('Your session has ended.')).toBeVisible();

  await signIn(page, company.admin, page.url());
  await expect(page).toHaveURL('/app/admin/settings');
});

test('someone else who signs in after a lapsed session starts at Home', async ({ page, company, server }) => {
  const { employee, manager } = await company.hireTeam();
  await signIn(page, employee, 'me/requests');
  await reloadWithLapsedSession(page, server);
  await field(page, 'Email').fill(manager.email);
  await field(page, 'Password').fill(manager.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Mei Tan' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('another browser tab follows a sign-out and a sign-in', async ({ page, context, company }) => {
  await signIn(page, company.admin, 'account');
  const other = await context.newPage();
  await other.goto('/app/account');
  await button(other, 'Sign out').click();
  await expect(field(page, 'Company code')).toBeVisible();

  const person = await company.hire();
  await signIn(other, person);
  await expect(page.getByText(person.email).last()).toBeVisible();
});

test('the privacy statement opens before sign-in', async ({ page }) => {
  await page.goto('/app/');
  await button(page, 'Privacy').click();
  await expect(page.getByText('No data is collected for tracking or third-party use')).toBeVisible();
  await expectAccessible(page);
});
