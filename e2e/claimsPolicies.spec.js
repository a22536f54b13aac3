import { readFile } from 'node:fs/promises';
import { approvedClaim, claimsCompany, item } from '../sample/claims.js';
import { staffedCompany } from '../sample/company.js';
import { samplePhoto } from '../sample/samples.js';
import { button, chooseFiles, field, fill, press, shown } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, signIn, test } from './support/fixtures.js';

test('a benefit with a limit, tax and categories is built, claimed, cut, exported and voided', async ({
  page,
  server,
  openAs,
}) => {
  test.slow();
  const now = '2026-05-06T04:00:00Z';
  await server.setTime(now);
  await page.clock.setSystemTime(now);
  const team = await staffedCompany(server);
  const admin = await openAs(team.admin, 'admin/claim-templates/builder', { viewport: DESKTOP });
  await field(admin, 'Template name').fill('Medical');
  await press(admin, 'Add field');
  await field(admin, 'Label').fill('Patient');
  await admin.getByRole('switch', { name: 'Ask for each item' }).click();
  await admin.getByRole('switch', { name: 'Ask for tax' }).click();
  await fill(admin, { 'Tax rates, in percent': '9%\n5,5', 'Yearly limit': '500' });
  await field(admin, 'Year starts').selectOption('04');
  await expectAccessible(admin);
  await press(admin, 'Save template');
  await expect(shown(admin, /Version 1/)).toBeVisible();
  const [template] = (await team.admin.get('/claims/templates')).items;
  expect(template).toMatchObject({ yearStartsOn: '04-01', taxRates: ['9', '5.5'] });
  await approvedClaim(team, template, [item('300', { date: '2026-04-02' })]);

  await signIn(page, team.employee, 'claims/new');
  await expect(shown(page, 'USD 200.00 of USD 500.00 left for 2026–27')).toBeVisible();
  await press(page, /^Medical/);
  const photo = { buffer: await samplePhoto(), mimeType: 'image/jpeg' };
  await chooseFiles(
    page,
    button(page, 'Add several photos'),
    ['a.jpg', 'b.jpg'].map((name) => ({ ...photo, name })),
  );
  await expect(shown(page, 'Total · 2 items')).toBeVisible();
  await fill(page, { Amount: '109', Patient: 'Myself' });
  await field(page, 'Tax rate').selectOption('9');
  await expect(field(page, 'Tax included')).toHaveValue('9.00');
  await press(page, /^Item 2/);
  await field(page, 'Currency').selectOption('JPY');
  await fill(page, { Amount: '25.000', 'Or charged': '171' });
  await expect(shown(page, /Do you mean 25000 or/)).toBeVisible();
  await fill(page, { Amount: '25000' });
  await expect(shown(page, 'Only USD 200.00 is within your yearly limit')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Submit');
  await expect(shown(page, /The same receipt as item 2/)).toBeVisible();
  await press(page, 'Submit anyway');
  await press(page, 'Claim USD 200.00');
  await expect(shown(page, 'USD 91.00 of USD 171.00 was within it.')).toBeVisible();

  const manager = await openAs(team.manager, 'approvals');
  await press(manager, /Medical · USD 200.00/);
  await expect(shown(manager, 'USD 0.00 of USD 500.00 left')).toBeVisible();
  await press(manager, 'Approve less');
  await fill(manager, { 'Item 1': '54.50', Reason: 'Vitamins are not covered' });
  await expectAccessible(manager);
  await press(manager, 'Approve USD 145.50');
  await expect(shown(manager, /Approved Eli Novak/)).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Mei Tan approved USD 54.50 of USD 109.00')).toBeVisible();
  await expectAccessible(page);

  const clerk = await openAs(await team.hire({ permissions: ['finance'] }), 'admin');
  await expect(button(clerk, /^Claim payments/)).toBeVisible();
  await expect(button(clerk, /^(Employees|Claim templates|Publish documents)/)).toHaveCount(0);
  await press(clerk, /^Claim payments/);
  await press(clerk, 'Export 2 claims');
  const downloading = clerk.waitForEvent('download');
  await press(clerk, 'Amounts owed as CSV');
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain(',2,445.50,USD');
  await press(clerk, 'Void this export');
  await press(clerk, 'Void it');
  await expect(shown(clerk, /Do not pay this export/)).toBeVisible();
  await press(clerk, 'Back');
  await expect(button(clerk, 'Export 2 claims')).toBeVisible();
});

test('a template gets its own flow, with a step above an amount that is tried first', async ({
  page,
  server,
}) => {
  const { admin, manager, employee, hire, template } = await claimsCompany(server);
  await admin.patch(`/employees/${manager.id}`, { approverId: (await hire({ fullName: 'Dara Singh' })).id });
  await signIn(page, admin, 'admin/flows');
  await press(page, /^Travel/);
  await press(page, 'Add a step');
  await field(page, 'Decided by').last().selectOption('managers_manager');
  for (const input of await field(page, 'Only above').all()) await input.fill('500');
  await press(page, 'Save flow');
  await expect(shown(page, 'One step must apply to every request.')).toBeVisible();
  await field(page, 'Only above').first().fill('');

  await press(page, /^Employee/);
  await page.getByRole('dialog').getByText(employee.fullName).click();
  const route = page.getByRole('list', { name: 'Route' });
  await field(page, 'Total of the claim').fill('500');
  await expect(route).toContainText('Not needed');
  await field(page, 'Total of the claim').fill('500.01');
  await expect(route).toContainText('Dara Singh');
  await expectAccessible(page);
  await press(page, 'Save flow');
  await expect(shown(page, 'Manager’s manager above USD 500.00')).toBeVisible();
  await expectAccessible(page);
  expect((await admin.get('/approval-flows')).items).toMatchObject([{ section: template.id }]);
});
