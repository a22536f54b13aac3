import { at, clockEvent } from '../sample/attendance.js';
import { assertRefused, createClient } from '../sample/client.js';
import { eventually } from '../sample/eventually.js';
import { leaveScene } from '../sample/leave.js';
import { setUpWorkplace, standAt } from './support/attendance.js';
import { button, field, press, shown } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('an admin hands over a manager’s work and sets their last day, after which their device forgets the team', async ({
  page,
  server,
  openAs,
}) => {
  const scene = await leaveScene(server);
  const { admin, manager, employee, hire } = scene;
  const heir = await hire({ fullName: 'Ola Berg' });
  await scene.addType({ name: 'Sick', earning: 'fixed', defaultDays: 10 });
  await scene.apply('2027-03-01');
  await admin.post('/leave/records', {
    ...scene.asking('2027-01-11'),
    employeeId: manager.id,
    remark: 'Taken',
  });
  const managers = await openAs(manager, 'approvals');
  await expect.poll(() => storedText(managers)).toContain(employee.fullName);

  await signIn(page, admin, `admin/employees/${manager.id}`);
  await press(page, /^End employment/);
  await field(page, 'Last day').fill('2026-02-05');
  await expect(shown(page, /They took leave after this day: 11 Jan 2027/)).toBeVisible();
  await expect(button(page, 'End employment')).toBeDisabled();
  await field(page, 'Last day').fill('2027-02-05');
  await expect(shown(page, 'Eli Novak is waiting for them')).toBeVisible();
  await expect(shown(page, 'Sick (a fixed allowance, not earned)')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Who takes over/);
  await press(page, /^Ola Berg ola/);
  await press(page, 'Hand over');
  await expect(shown(page, 'Handed over to Ola Berg')).toBeVisible();
  expect((await heir.get('/approvals')).items).toHaveLength(1);
  await press(page, 'End employment');
  await press(page, 'Set last day');
  await expect(shown(page, /^Leaves 5 Feb 2027/)).toBeVisible();

  await server.setTime('2027-02-06T01:00:00Z');
  await managers.reload();
  await expect(shown(managers, 'No pay slips yet').or(shown(managers, 'Not found')).first()).toBeVisible();
  await expect.poll(() => storedText(managers)).not.toContain(employee.fullName);
});

test('a leaver clocks out of their last night, and a sign-out made offline still ends the token', async ({
  page,
  context,
  server,
  company,
}) => {
  await server.setTime(at('Mon 22:00'));
  const { employee } = await setUpWorkplace(company);
  await employee.post('/clock-events', clockEvent('in'));
  await company.admin.patch(`/employees/${employee.id}`, { endDate: '2027-03-01' });
  await server.setTime(at('Tue 06:00'));
  await page.clock.setSystemTime(at('Tue 06:00'));
  await context.grantPermissions(['geolocation']);
  await standAt(page, 40);
  const signingIn = page.waitForResponse('**/auth/sign-in');
  await signIn(page, employee, 'pay');
  const device = createClient(server.url, (await (await signingIn).json()).token);
  await expect(shown(page, 'You are still clocked in')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Clock Out');
  await expect(page.getByText('You are still clocked in')).toBeHidden();
  await expect
    .poll(async () => (await company.admin.get(`/timesheet?employeeId=${employee.id}`)).minutes)
    .toBe(480);

  await page.goto('/app/account');
  await expect(button(page, 'Sign out')).toBeVisible();
  await context.setOffline(true);
  await press(page, 'Sign out');
  await expect(field(page, 'Company code')).toBeVisible();
  await device.get('/session');
  await context.setOffline(false);
  await eventually(() => assertRefused(device.try.get('/session'), 401));
});

test('an admin sees who is locked out, and is asked before an open code is replaced', async ({
  page,
  server,
  company,
}) => {
  const { id, companyCode, email } = await company.hire({ fullName: 'Eli Novak' });
  for (let tries = 0; tries < 5; tries += 1) {
    await server.anonymous.try.post('/auth/sign-in', { companyCode, email, password: 'a wrong password' });
  }
  await company.admin.post(`/employees/${id}/invite`);
  await signIn(page, company.admin);
  await expect(shown(page, 'Locked out')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Eli Novak/);
  await press(page, /^Reset password/);
  await press(page, 'Issue code');
  await press(page, 'Replace code');
  await expect(shown(page, /^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
});
