import { findSetupToken } from '../core/accounts/setup.js';
import { PASSWORD } from '../sample/company.js';
import { leaveScene } from '../sample/leave.js';
import { linksIn, PUBLIC_URL } from '../sample/mailServer.js';
import { PAY_SLIP, publishOne } from '../sample/pay.js';
import { button, fill, press, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';
import { holdAnswer } from './support/forms.js';

const NEW_PASSWORD = 'a much better password';

test.use({ sendsMail: true });

test('mail leads from an invite through a decision to a forgotten password', async ({ server, page }) => {
  const { admin, manager, code } = await leaveScene(server);
  const email = 'noor@example.com';
  const signOut = async () => {
    await page.goto('/app/account');
    await press(page, 'Sign out');
    await expect(button(page, 'Sign in')).toBeVisible();
  };
  // The test server stands where a proxy would send the public URL.
  const follow = async (address, subject) =>
    page.goto(linksIn(await server.mail.waitFor(address, subject))[0].replace(PUBLIC_URL, server.url));
  const signInAs = async (address) => {
    await fill(page, { 'Company code': code, Email: address, Password: PASSWORD });
    await press(page, 'Sign in');
  };

  await admin.post('/employees', { fullName: 'Noor Aziz', email, role: 'employee', approverId: manager.id });
  await follow(email, /Choose your password/);
  await fill(page, { 'New password': PASSWORD });
  await press(page, 'Activate');
  await expect(button(page, 'Inbox')).toBeVisible();
  await page.goto('/app/leave/apply');
  await fill(page, { 'Start date': '2027-02-08', 'End date': '2027-02-09' });
  await press(page, 'Submit');
  await expect(shown(page, 'Waiting for Mei Tan')).toBeVisible();
  await signOut();

  await follow(manager.email, /A leave request from Noor Aziz/);
  await signInAs(manager.email);
  await press(page, 'Approve');
  await server.mail.waitFor(email, /was approved/);
  await signOut();

  await follow(email, /Your leave request was approved/);
  await signInAs(email);
  await expect(page).toHaveURL(/leave\/requests\//);
  await expect(shown(page, 'Approved')).toBeVisible();
  await signOut();

  await press(page, 'Forgot password?');
  await expect(button(page, 'Mail me a link')).toBeVisible();
  await fill(page, { 'Company code': code, Email: email });
  await expectAccessible(page);
  await press(page, 'Mail me a link');
  await expect(shown(page, 'Check your mail')).toBeVisible();
  await follow(email, /Reset your password/);
  await fill(page, { 'New password': NEW_PASSWORD });
  await press(page, 'Activate');
  await press(page, 'Inbox: 1 unread');
  await expect(shown(page, 'Your password was changed')).toBeVisible();
});

test('the bell counts what is new, and each notice opens its item', async ({ server, page, openAs }) => {
  const { apply, cancel, manager, employee } = await leaveScene(server);
  await cancel(await apply('2027-03-08'));
  for (const day of [1, 2, 3, 4]) await apply(`2027-03-0${day}`);

  await signIn(page, manager);
  await press(page, 'Inbox: 5 unread');
  await expect(page.getByText('No longer needs action')).toHaveCount(1);
  await expectAccessible(page);
  await shown(page, 'A leave request from Eli Novak').click();
  await expect(button(page, 'Approve')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('New', { exact: true })).toHaveCount(4);
  await press(page, 'Mark all as read');
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
  await press(page, 'Inbox settings');
  await page.getByRole('switch', { name: 'Also tell me by mail' }).click();
  await expect.poll(() => manager.get('/mail-preferences')).toMatchObject({ wantsMail: false });

  const own = await openAs(employee, '');
  await press(own, 'See all');
  await expect(own.getByText('Pending', { exact: true }).filter({ visible: true })).toHaveCount(4);
});

test('a feed whose address was lost on the way is replaced, and a revoked one stops', async ({
  server,
  page,
}) => {
  const { employee } = await leaveScene(server);
  await signIn(page, employee, 'calendar-feeds');
  const answer = await holdAnswer(page);
  await shown(page, 'My team').click();
  await answer.arrived;
  answer.lose();
  await expect(shown(page, 'This may not have gone through')).toBeVisible();
  answer.reconnect();
  await shown(page, 'My team').click();
  const { pathname } = new URL(await shown(page, '/calendars/').textContent());
  await expectAccessible(page);
  expect(String(await server.anonymous.get(pathname))).toContain('BEGIN:VCALENDAR');

  await page.keyboard.press('Escape');
  await press(page, 'Revoke My team');
  await press(page, 'Revoke feed');
  await expect(shown(page, 'No feeds yet')).toBeVisible();
  expect((await server.anonymous.try.get(pathname)).status).toBe(404);
});

test('an admin tests mail, mails codes and reminds of documents', async ({ server, page }) => {
  const { admin, employee } = await leaveScene(server);
  await server.takeMail();
  await signIn(page, admin, 'admin/mail');
  Object.assign(server.mail, { behaviour: { refuseRecipient: 550 } });
  await press(page, 'Send me a test');
  await expect(shown(page, '1 given up')).toBeVisible();
  await expectAccessible(page);
  Object.assign(server.mail, { behaviour: {} });
  await press(page, 'Send me a test');
  await expect(shown(page, 'The mail server took your last test')).toBeVisible();

  await page.goto(`/app/admin/employees/${employee.id}`);
  await shown(page, 'Reset password').click();
  await server.mail.waitFor(employee.email, /Choose your password/);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await admin.post('/employees', { fullName: 'Noor Aziz', email: 'noor@example.com', role: 'employee' });
  await server.takeMail();
  await page.goto('/app/admin/employees/invites');
  await page.getByRole('switch', { name: 'Replace unused codes too' }).click();
  await press(page, 'Mail 1 invite');
  await press(page, 'Mail invites');
  await server.mail.waitFor('noor@example.com', /Choose your password/);

  await publishOne(admin, employee, PAY_SLIP);
  await page.goto(`/app/admin/documents/delivery?${new URLSearchParams(PAY_SLIP)}`);
  await press(page, 'Remind those yet to open');
  await press(page, 'Send reminder');
  await expect(shown(page, '1 person reminded')).toBeVisible();
});

test('an empty server says how to set it up, and a used link says that it is used', async ({
  server,
  page,
}) => {
  await page.goto('/');
  await expect(shown(page, 'This server has no company yet')).toBeVisible();
  const token = await findSetupToken(server.application.reading());
  await server.createCompany();
  await page.goto(`/app/setup?token=${token}`);
  await expect(shown(page, 'This setup link has been used')).toBeVisible();
  await press(page, 'Open the app');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('This server has no company yet')).toHaveCount(0);
});
