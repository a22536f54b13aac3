import { addTemplate } from '../../sample/claims.js';
import { samplePhoto } from '../../sample/samples.js';
import { attachReceipt, startClaim, submitForm } from '../support/claims.js';
import { button, field, shown } from '../support/controls.js';
import { expect, signIn, test } from '../support/fixtures.js';

test('acceptance 9: Claim template versions', async ({ page, company, openAs }) => {
  const { employee } = await company.hireTeam();
  const admin = await openAs(company.admin, 'admin/claim-templates');
  await button(admin, 'New template').click();
  await field(admin, 'Template name').fill('Site visit');
  await button(admin, 'Add field').click();
  await field(admin, 'Label').fill('Project');
  await field(admin, 'Type').selectOption('Select');
  await field(admin, 'Options').fill('Apollo\nBorealis');
  await admin.getByRole('switch', { name: 'Required', exact: true }).click();
  await button(admin, 'Save template').click();
  await expect(shown(admin, /Version 1/)).toBeVisible();

  await signIn(page, employee, 'claims');
  await startClaim(page, 'Site visit');
  await field(page, 'Amount').fill('12.50');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Check Project.')).toBeVisible();
  await field(page, 'Project').selectOption('Apollo');
  await submitForm(page);

  await button(admin, /^Site visit/).click();
  await button(admin, /^Project/).click();
  await field(admin, 'Label').fill('Cost centre');
  await field(admin, 'Options').fill('Sales\nSupport');
  await button(admin, 'Save as version 2').click();
  await expect(shown(admin, /Version 2/)).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Project')).toBeVisible();
  await expect(shown(page, 'Apollo')).toBeVisible();
  await expect(page.getByText('Cost centre')).toHaveCount(0);
  await button(page, 'Back').click();
  await startClaim(page, 'Site visit');
  await expect(field(page, 'Cost centre')).toBeVisible();
});

test('acceptance 10: Receipt required', async ({ page, company }) => {
  const { employee } = await company.hireTeam();
  await addTemplate(company.admin, { receiptRequired: true });
  await signIn(page, employee, 'claims');
  await startClaim(page, 'Travel');
  await field(page, 'Amount').fill('12.50');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Attach a receipt for this item.')).toBeVisible();
  expect((await employee.get('/claims')).items).toEqual([]);

  await attachReceipt(page, await samplePhoto());
  await submitForm(page);
  expect((await employee.get('/claims')).items).toMatchObject([{ status: 'pending', total: '12.50' }]);
});
