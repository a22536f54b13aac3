import { addDays, startOfWeek, yearOf } from '../../core/common/dates.js';
import { serveWithCli } from '../../sample/cli.js';
import { PASSWORD } from '../../sample/company.js';
import { createStorage } from '../../sample/storage.js';
import { fill } from '../support/controls.js';
import { expect, test as base } from '../support/fixtures.js';
import { button, shown } from '../support/leave.js';
import { fillSetupForm } from '../support/people.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const storage = await createStorage();
    const server = await serveWithCli(storage);
    await use(server);
    await server.stop();
    await storage.remove();
  },
});

const MANAGER = { name: 'Mei Tan', email: 'mei@example.com' };
const EMPLOYEE = { name: 'Eli Novak', email: 'eli@example.com' };

async function createCompany(page, setupLink) {
  await page.goto(setupLink);
  await fillSetupForm(page);
  await page.getByLabel('Currency').selectOption('USD');
  await button(page, 'Create company').click();
  await expect(page).not.toHaveURL(/setup/);
}

/** Answers the one-time code that the screen shows. */
async function addEmployee(page, { name, email }, manager = undefined) {
  await page.goto('/app/admin/employees');
  await button(page, 'Add employee').click();
  await fill(page, { 'Full name': name, Email: email });
  if (manager) {
    await page.getByRole('button', { name: /^Manager/ }).click();
    await page.getByRole('dialog').getByRole('button', { name: manager.name }).click();
  }
  const answer = page.waitForResponse((response) => response.status() === 201);
  await button(page, 'Add employee').click();
  const { inviteCode } = await (await answer).json();
  await expect(shown(page, inviteCode)).toBeVisible();
  return inviteCode;
}

async function activate(page, { email }, code) {
  await page.goto(`/app/activate?${new URLSearchParams({ companyCode: 'acme', email, code })}`);
  await fill(page, { 'New password': PASSWORD });
  await button(page, 'Activate').click();
  await expect(page).not.toHaveURL(/activate/);
}

test('from an empty server to approved leave, all through the screens', async ({ page, server }) => {
  await createCompany(page, /http:\S+setup\?token=\S+/.exec(server.output())[0]);
  const managerCode = await addEmployee(page, MANAGER);
  const employeeCode = await addEmployee(page, EMPLOYEE, MANAGER);
  await page.goto('/app/admin/leave-types');
  await button(page, 'Add leave type').click();
  await fill(page, { Name: 'Annual', 'Default days a year': '10' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Leave type saved')).toBeVisible();

  // Next June is ahead, and within one year, whatever the date is.
  const year = yearOf(new Date().toISOString()) + 1;
  const monday = startOfWeek(`${year}-06-10`);
  const day = (offset) => addDays(monday, offset);

  await activate(page, EMPLOYEE, employeeCode);
  await page.getByRole('tab', { name: 'Leave' }).click();
  await button(page, 'Apply').click();
  await fill(page, { 'Start date': day(0), 'End date': day(2) });
  await expect(shown(page, '7 remaining')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Waiting for Mei Tan')).toBeVisible();
  const requestAddress = page.url();

  await page.goto('/app/leave/apply');
  await fill(page, { 'Start date': day(7), 'End date': day(16) });
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toHaveText(/Not enough balance.*1 day short/);

  await activate(page, MANAGER, managerCode);
  await page.goto('/app/approvals');
  await page.getByRole('button', { name: /Eli Novak/ }).click();
  await expect(shown(page, '7 days')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByText(/Approved Eli Novak/)).toBeVisible();
  await page.goto(requestAddress);
  await expect(shown(page, 'Approved by Mei Tan')).toBeVisible();
});
