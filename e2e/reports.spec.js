import { addTemplate, approvedClaim, item } from '../sample/claims.js';
import { leaveScene } from '../sample/leave.js';
import { CATEGORY } from '../sample/reports.js';
import { button, shown } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, signIn, test } from './support/fixtures.js';

test('finance groups and sorts the spend, and opens a row down to its claim', async ({ page, server }) => {
  const scene = await leaveScene(server);
  const template = await addTemplate(scene.admin, { fields: [CATEGORY], asksTax: true });
  await approvedClaim(scene, template, [
    item('109.00', {
      date: '2027-01-05',
      description: 'Two nights',
      taxAmount: '9.00',
      values: { category: 'Hotel' },
    }),
    item('20.50', { date: '2027-01-06', values: { category: 'Fare' } }),
  ]);
  await signIn(page, await scene.hire({ permissions: ['finance'] }), 'reports');
  await expect(page.getByRole('button', { name: /^Spend/ })).toBeVisible();
  await expect(shown(page, 'Leave taken')).toBeHidden();
  await page.getByRole('button', { name: /^Spend/ }).click();
  await expect(shown(page, 'Nothing to report')).toBeVisible();

  await page.getByLabel('First day').fill('2025-01-01');
  await expect(shown(page, 'Choose at most 366 days at a time.')).toBeVisible();
  await button(page, 'Last month').click();
  await expect(shown(page, 'USD 129.50')).toBeVisible();
  await page.getByLabel('Group by').selectOption('Category');
  const rows = page.getByRole('button', { name: /Items 1/ });
  await expect(rows).toHaveText([/^Hotel/, /^Fare/]);
  await button(page, 'Category').click();
  await expect(rows).toHaveText([/^Fare/, /^Hotel/]);
  await page.reload();
  await expect(rows).toHaveText([/^Fare/, /^Hotel/]);
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Export for Excel').click();
  expect((await download).suggestedFilename()).toBe('spend-2027-01-01-to-2027-01-31.xlsx');

  await rows.last().click();
  await expect(shown(page, 'USD 109.00')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Two nights/ }).click();
  await expect(page).toHaveURL(/\/claims\//);
});

test('an admin sees the whole company’s month, and the leave behind it', async ({ page, server }) => {
  const scene = await leaveScene(server);
  await scene.take('2027-02-01', '2027-02-02');
  await page.setViewportSize(DESKTOP);
  await signIn(page, scene.admin, 'leave/team');
  await expect(shown(page, /^Covers 3 people: everyone at Acme/)).toBeVisible();
  await expect(page.getByRole('button', { name: /, 1 away, / })).toHaveCount(2);
  await expect(page.getByRole('img', { name: 'Eli Novak: away Mon 1 Feb – Tue 2 Feb' })).toBeVisible();

  await page.goto(`${server.url}/app/reports/leave-taken`);
  await button(page, 'Sort by Person').click();
  await expect(button(page, 'Person, sorted ascending')).toBeVisible();
  await page.getByRole('button', { name: 'Eli Novak · Annual · Days 1' }).click();
  await page.getByRole('button', { name: /^1 Feb 2027/ }).click();
  await expect(page.getByRole('heading', { name: 'Leave request' })).toBeVisible();
});
