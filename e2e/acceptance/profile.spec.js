import { addRelative, ADMIN, MANAGER, named, SAMPLE_CONTACT, setProfileFlow } from '../../sample/profile.js';
import { expect, signIn, test } from '../support/fixtures.js';

const NEW_PHONE = '+65 9876 5432';

async function changePhoneThrough(approvers, { page, openAs, employee }) {
  const contact = page.getByText(`${SAMPLE_CONTACT.relationship} · `);
  await signIn(page, employee, 'me');
  await page.getByRole('button', { name: `Edit ${SAMPLE_CONTACT.name}` }).click();
  await page.getByLabel('Phone').fill(NEW_PHONE);
  await page.getByRole('button', { name: 'Send for approval' }).click();

  for (const { approver, holder } of approvers) {
    await expect(page.getByRole('button', { name: `Pending · with ${holder}` })).toContainText(NEW_PHONE);
    await expect(contact).toContainText(SAMPLE_CONTACT.phone);

    const queue = await openAs(approver, 'approvals');
    await queue.getByRole('button', { name: /Eli Novak/ }).click();
    await expect(queue.getByText(SAMPLE_CONTACT.phone)).toBeVisible();
    await expect(queue.getByText(NEW_PHONE)).toBeVisible();
    await queue.getByRole('button', { name: 'Approve', exact: true }).click();
    await expect(queue.getByText('Nothing is waiting')).toBeVisible();

    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
  }
  await expect(contact).toContainText(NEW_PHONE);
  await expect(page.getByRole('button', { name: /Pending · with/ })).toBeHidden();
}

test('acceptance 11: Profile change approval', async ({ page, openAs, company }) => {
  const { admin } = company;
  const { employee } = await company.hireTeam();
  await addRelative(employee, admin);
  await changePhoneThrough([{ approver: admin, holder: 'an admin' }], { page, openAs, employee });
});

test('acceptance 11: Profile change approval, through three steps', async ({ page, openAs, company }) => {
  const { admin } = company;
  const { manager, employee } = await company.hireTeam();
  const officer = await company.hire({ fullName: 'Ola Berg', role: 'approver' });
  await addRelative(employee, admin);
  await setProfileFlow(admin, MANAGER, named(officer), ADMIN);
  const approvers = [
    { approver: manager, holder: 'Mei Tan' },
    { approver: officer, holder: 'Ola Berg' },
    { approver: admin, holder: 'an admin' },
  ];
  await changePhoneThrough(approvers, { page, openAs, employee });
});
