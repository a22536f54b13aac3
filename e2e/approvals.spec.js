import {
  ADMIN,
  askToChange,
  MANAGER,
  named,
  SAMPLE_CONTACT,
  setProfileFlow,
  whoHolds,
} from '../sample/profile.js';
import { press } from './support/controls.js';
import { DESKTOP, expect, expectAccessible, signIn, test } from './support/fixtures.js';

async function choosePerson(page, picker, fullName) {
  await picker.click();
  await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
}

test('at desktop width, decides one request beside the list and moves to the next', async ({
  page,
  company,
}) => {
  const { admin } = company;
  const { manager, employee } = await company.hireTeam();
  await askToChange(employee, { phone: '555 0103' });
  await askToChange(manager, SAMPLE_CONTACT, 'emergency');
  await admin.patch(`/employees/${employee.id}`, { phone: '555 0102' });

  await page.setViewportSize(DESKTOP);
  await signIn(page, admin, 'approvals');
  await expect(page.getByText('555 0103')).toBeVisible();
  await expect(page.getByText('555 0102')).toBeVisible();
  await expect(page.getByLabel('Approvals, 2 waiting')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Approve', exact: true }).dblclick({ delay: 100 });
  await expect(page.getByRole('heading', { name: 'Mei Tan' })).toBeVisible();
  await press(page, 'Reject');
  await press(page, 'Reject request');
  await expect(page.getByText('Say why you reject this.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Remark' }).fill('Give a mobile number.');
  await press(page, 'Reject request');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Mei Tan' })).toBeHidden();
  expect((await employee.get('/me')).phone).toBe('555 0103');
  expect((await manager.get('/profile-changes')).items[0].remark).toBe('Give a mobile number.');
});

test('filters by kind, approves several at once and reports each', async ({ page, company }) => {
  const { admin } = company;
  const { manager, employee } = await company.hireTeam();
  await setProfileFlow(admin, MANAGER);
  await employee.post('/time-corrections', {
    inAt: new Date(Date.now() - 50 * 3_600_000).toISOString(),
    outAt: new Date(Date.now() - 48 * 3_600_000).toISOString(),
    reason: 'No signal',
  });
  await askToChange(employee, { phone: '555 0103' });
  await askToChange(employee, { email: 'taken@example.com' });
  await company.hire({ email: 'taken@example.com' });

  await signIn(page, manager);
  await expect(page.getByRole('tab', { name: 'Me, 3 waiting' })).toBeVisible();
  await page.getByRole('button', { name: /3 requests to approve/ }).click();
  await press(page, 'Profile change · 2');
  await expect(page.getByRole('button', { name: /Eli Novak/ })).toHaveCount(2);
  await press(page, 'Select');
  await press(page, 'Select all');
  await expectAccessible(page);
  await press(page, 'Approve 2 selected');
  await expect(page.getByRole('dialog', { name: '1 of 2 approved' })).toContainText('now has this email');
  await expectAccessible(page);
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'All · 2' })).toBeVisible();
  expect((await employee.get('/me')).phone).toBe('555 0103');
});

test('says so when a request was withdrawn while it was being read', async ({ page, company }) => {
  const { employee } = await company.hireTeam();
  const { id } = await askToChange(employee, { phone: '555 0103' });
  await signIn(page, company.admin, 'approvals');
  await page.getByRole('button', { name: /Eli Novak/ }).click();
  await expect(page.getByText('Waiting for an admin')).toBeVisible();
  await expectAccessible(page);
  await employee.post(`/profile-changes/${id}/withdraw`);
  await press(page, 'Approve');
  await expect(page.getByText('This request has been withdrawn.')).toBeVisible();
  await expect(page.getByText('Withdrawn while with an admin')).toBeVisible();
});

test("builds a section's flow, reorders it and tries it for someone", async ({ page, company }) => {
  const { admin } = company;
  const { manager } = await company.hireTeam();
  await signIn(page, admin, 'admin/flows');
  await expect(page.getByRole('heading', { name: 'Profile sections' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Personal particulars/ }).click();
  await expect(page.getByRole('button', { name: 'Remove step 1' })).toBeDisabled();

  await press(page, 'Add a step');
  await press(page, 'Add a step');
  await press(page, 'Save flow');
  await expect(page.getByText('Choose who decides this step.')).toBeVisible();
  await choosePerson(
    page,
    page.getByRole('group', { name: 'Step 3' }).getByRole('button', { name: /^Person/ }),
    'Mei Tan',
  );
  await press(page, 'Move step 3 up');
  await press(page, 'Move step 2 up');
  await press(page, 'Remove step 3');
  await choosePerson(page, page.getByRole('button', { name: /^Employee/ }), 'Mei Tan');
  await expect(page.getByRole('list', { name: 'Route' })).toContainText(
    'Mei Tan cannot decide their own request',
  );
  await expectAccessible(page);

  await press(page, 'Save flow');
  await expect(page.getByRole('button', { name: /Personal particulars/ })).toContainText('Has its own flow');
  expect((await admin.get('/approval-flows')).items).toMatchObject([
    { module: 'profile', section: 'particulars', steps: [named(manager), ADMIN] },
  ]);

  await page.getByRole('button', { name: /Personal particulars/ }).click();
  await press(page, 'Follow the profile flow instead');
  await expect(page.getByRole('button', { name: /Personal particulars/ })).toContainText(
    'Follows the profile flow',
  );
});

test('a manager names a deputy, and an admin reassigns what is open', async ({ page, openAs, company }) => {
  const { admin } = company;
  const { manager, employee } = await company.hireTeam();
  const deputy = await company.hire({ fullName: 'Ola Berg', role: 'approver' });
  await setProfileFlow(admin, MANAGER);
  const change = await askToChange(employee, { phone: '555 0103' });

  await signIn(page, manager, 'approvals');
  await press(page, 'Deputy');
  await choosePerson(page, page.getByRole('button', { name: /^Deputy: / }), 'Ola Berg');
  await page.getByLabel('Last day').fill('2199-01-01');
  await expectAccessible(page);
  await press(page, 'Save deputy');
  await expect(page.getByText(/Ola Berg stands in for you/)).toBeVisible();
  expect(await whoHolds(change, admin, manager, deputy)).toEqual(['Mei Tan', 'Ola Berg']);

  const overview = await openAs(admin, 'admin/open-requests');
  const row = overview.getByRole('button', { name: /Eli Novak/ });
  await expect(row).toContainText('With Mei Tan');
  await expectAccessible(overview);
  await row.click();
  await choosePerson(overview, overview.getByRole('button', { name: 'Reassign' }), 'Ada Lim');
  await expect(overview.getByText('Ada Lim reassigned this from Mei Tan to Ada Lim.')).toBeVisible();
  expect(await whoHolds(change, admin, manager, deputy)).toEqual(['Ada Lim']);
});

test('an admin reads the audit log by person, kind and words, and opens an entry', async ({
  page,
  company,
}) => {
  const { admin } = company;
  const { manager, employee } = await company.hireTeam();
  await admin.patch(`/employees/${employee.id}`, { phone: '555 0103' });
  await admin.patch(`/employees/${manager.id}`, { phone: '555 0104' });
  await askToChange(employee, { address: 'Elm St' });

  await signIn(page, admin, 'admin/audit-log');
  await expect(page.getByText('Phone: 555 0104')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Filters' }).click();
  await choosePerson(page, page.getByRole('button', { name: /^Person/ }), 'Eli Novak');
  await expect(page.getByText('Phone: 555 0103')).toBeVisible();
  await expect(page.getByText('Phone: 555 0104')).toBeHidden();
  await page.getByLabel('Kind').selectOption({ label: 'Profile' });
  await expect(page.getByText('Asked for a profile change')).toBeVisible();
  await expect(page.getByText('Phone: 555 0103')).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Show entries' }).click();
  await page.getByLabel('Search the log').fill('asked');
  await expect(page.getByText('Phone: 555 0104')).toBeHidden();
  await page.getByRole('button', { name: /Asked for a profile change/ }).click();
  await expect(page.getByText('Elm St')).toBeVisible();
  await expectAccessible(page);
});

test('a toast shows above an open sheet, and outlasts it', async ({ page, company }) => {
  const { employee } = await company.hireTeam();
  await employee.post('/profile-changes', { section: 'particulars', after: { phone: '+65 5550 0100' } });
  await signIn(page, company.admin, 'approvals');
  await page.getByRole('button', { name: /Eli Novak/ }).click();
  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByLabel('Remark', { exact: true }).fill('Not your number');
  await page.route('**/decision', () => {});
  await page.getByRole('button', { name: 'Reject request' }).click();
  const retry = { name: /^(Retry|Try again)$/ };
  await expect(page.getByRole('dialog').getByRole('alert').getByRole('button', retry)).toBeVisible({
    timeout: 40_000,
  });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Reject request' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('alert')).toContainText('Rejected');
});
