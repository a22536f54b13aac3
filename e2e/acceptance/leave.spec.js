import { fill } from '../support/controls.js';
import { expect, expectAccessible } from '../support/fixtures.js';
import { button, shown, test } from '../support/leave.js';

test('acceptance 1: Leave balance shown', async ({ page, scene, open }) => {
  await scene.entitle(2027, 10);
  await open(scene.employee, 'leave');
  await expect(shown(page, '10 remaining')).toBeVisible();
  await button(page, 'Apply').click();
  await page.getByRole('button', { name: /^Monday 8 February/ }).click();
  await page.getByRole('button', { name: /^Wednesday 10 February/ }).click();
  await expect(shown(page, '3 days')).toBeVisible();
  await expect(shown(page, '7 remaining')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Submit').click();
  await expect(shown(page, 'Waiting for Mei Tan')).toBeVisible();
  await expect(shown(page, 'Pending')).toBeVisible();
  const { items } = await scene.employee.get('/leave/requests');
  expect(items).toMatchObject([{ status: 'pending', days: 3, startDate: '2027-02-08' }]);
});

test('acceptance 2: Leave over balance refused', async ({ page, scene, open }) => {
  await scene.entitle(2027, 1);
  await open(scene.employee, 'leave/apply');
  await fill(page, { 'Start date': '2027-02-08', 'End date': '2027-02-09' });
  const answer = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, 'Submit').click();
  expect((await (await answer).json()).error.code).toBe('insufficient_balance');
  await expect(page.getByRole('alert')).toHaveText(/Not enough balance: Annual for 2027 is 1 day short/);
  await expectAccessible(page);
  expect((await scene.employee.get('/leave/requests')).items).toEqual([]);
});

test('acceptance 3: Leave approval', async ({ page, scene, open, openAs }) => {
  await scene.apply('2027-02-08', '2027-02-10');
  await open(scene.employee, 'leave');
  await expect(shown(page, '10 before pending')).toBeVisible();

  const manager = await openAs(scene.manager, 'approvals');
  await manager.getByRole('button', { name: /Eli Novak/ }).click();
  await button(manager, 'Approve').click();
  await expect(manager.getByText(/Approved Eli Novak/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /8 – 10 Feb 2027.*Approved/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Annual 7 remaining 3 taken/ })).toBeVisible();
  await expect(page.getByText(/before pending/)).toBeHidden();
});
