import { decideItem } from '../sample/company.js';
import { addRelative, askToChange } from '../sample/profile.js';
import { samplePdf } from '../sample/samples.js';
import { press } from './support/controls.js';
import { expect, expectAccessible, signIn, test } from './support/fixtures.js';

test('asks for new particulars with a document, and withdraws the request', async ({ page, company }) => {
  const { manager, employee } = await company.hireTeam();
  await signIn(page, employee, 'me');
  await expect(page.getByText('No emergency contacts')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Edit particulars');
  await press(page, 'Send for approval');
  await expect(page.getByText('Nothing here differs from what is on record.')).toBeVisible();
  await page.getByLabel('Email').fill(manager.email);
  await page.getByLabel('National ID').fill('S7654321Q');
  await press(page, 'Send for approval');
  await expect(page.getByText('Someone else in the company has this email.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Email').fill(employee.email);
  await press(page, 'Add supporting document');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByText('Choose a file').click(),
  ]);
  await chooser.setFiles({
    name: 'ID.pdf',
    mimeType: 'application/pdf',
    buffer: await samplePdf('Identity card'),
  });
  await expect(page.getByText('ID.pdf')).toBeVisible();
  await press(page, 'Send for approval');
  const pending = page.getByRole('button', { name: /Pending · with an admin/ });
  await expect(pending).toContainText('••••321Q');

  await press(page, 'Edit particulars');
  await expect(page.getByLabel('National ID')).not.toBeEditable();
  await press(page, 'Back');
  await pending.click();
  await expect(page.getByRole('button', { name: 'Open Supporting document' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Withdraw request');
  await press(page, 'Withdraw');
  await expect(page.getByText('Withdrawn while with an admin')).toBeVisible();
  expect((await employee.get('/me')).pendingChanges).toEqual([]);
});

test('reopens a rejected request with what was asked for', async ({ page, company }) => {
  const { employee } = await company.hireTeam();
  const { id } = await askToChange(
    employee,
    { name: '陈小明', relationship: 'child', dateOfBirth: '2019-02-28' },
    'family',
  );
  await decideItem(company.admin, id, 'rejected', 'Check the date of birth.');

  await signIn(page, employee, 'me/requests');
  const row = page.getByRole('button', { name: /New family member/ });
  await expect(row).toContainText('Check the date of birth.');
  await expectAccessible(page);
  await row.click();
  await expect(page.getByText('Rejected by Ada Lim')).toBeVisible();
  await press(page, 'Edit and send again');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('陈小明');
  await page.getByLabel('Date of birth').fill('2019-03-28');
  await press(page, 'Send for approval');
  await expect(page.getByRole('button', { name: /Pending · with/ })).toContainText(
    'Add 陈小明 · Child · 28 Mar 2019',
  );
});

test('asks to remove a contact, who stays until it is approved', async ({ page, company }) => {
  const { employee } = await company.hireTeam();
  const { id, name } = await addRelative(employee, company.admin);
  await signIn(page, employee, `me/edit/emergency?rowId=${id}`);
  await press(page, 'Remove emergency contact');
  await press(page, 'Ask to remove');
  await expect(page.getByRole('button', { name: /Pending · with/ })).toContainText('To be removed');
  await expect(page.getByText(name, { exact: true }).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
});

test('sends a national ID and a removal again, each once', async ({ page, company }) => {
  const { admin } = company;
  const { employee } = await company.hireTeam();
  await admin.patch(`/employees/${employee.id}`, { nationalId: 'S7654321Q' });
  const { id } = await addRelative(employee, admin);
  const rejected = [
    await askToChange(employee, { phone: '555 0101', nationalId: 'T1114321Q' }),
    await askToChange(employee, { id, remove: true }, 'emergency'),
  ];
  await signIn(page, employee, 'me');
  for (const change of rejected) {
    await decideItem(admin, change.id, 'rejected', 'Ask me first.');
    await page.goto(`/app/me/requests/${change.id}`);
    await press(page, 'Edit and send again');
    await expectAccessible(page);
    await press(page, 'Send for approval');
    await expect(page.getByText('Request sent')).toBeVisible();
    expect((await employee.get('/profile-changes')).items[0].after).toEqual(change.after);
    await page.goto(`/app/me/requests/${change.id}`);
    await expect(page.getByText('Rejected by Ada Lim')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Edit and send again' })).toHaveCount(0);
  }
});
