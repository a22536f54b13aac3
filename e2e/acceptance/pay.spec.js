import { samplePdf } from '../../sample/samples.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { choosePerson, upload } from '../support/pay.js';

test('acceptance 12: Pay slip access', async ({ page, company, openAs }) => {
  const a = await company.hire({ fullName: 'Eli Novak', employeeNumber: 'E12' });
  const b = await company.hire({ fullName: 'Noor Haddad' });

  await signIn(page, company.admin, 'admin/documents');
  await page.getByRole('button', { name: /Publish one document/ }).click();
  await choosePerson(page, /^Employee/, 'Eli Novak');
  await page.getByRole('tab', { name: 'Pay slips' }).click();
  await upload(page, 'Choose a PDF', { 'E12.pdf': await samplePdf('Eli Novak, net pay 3,200.00') });
  await expect(page.getByText('It is this person’s')).toBeVisible();
  await expect(page.getByText('Eli Novak, net pay 3,200.00')).toBeAttached();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish now' }).click();
  await expect(page.getByText('Published to Eli Novak')).toBeVisible();

  const pageOfA = await openAs(a, 'pay');
  await pageOfA.getByRole('button', { name: /Published .*New/ }).click();
  await expect(pageOfA.getByText('Eli Novak, net pay 3,200.00')).toBeVisible();

  const pageOfB = await openAs(b, 'pay');
  await expect(pageOfB.getByText('No pay slips yet')).toBeVisible();
  await pageOfB.goto(pageOfA.url());
  await expect(pageOfB.getByText('There is no such document.')).toBeVisible();
});
