import { findInQueue } from '../sample/company.js';
import { field, fill } from './support/controls.js';
import { expect, expectAccessible } from './support/fixtures.js';
import { button, shown, test } from './support/leave.js';

const row = (page, name) => page.getByRole('button', { name }).last();

test('an admin moves the year to April, seeing an example and whose balance changes', async ({
  page,
  scene,
  open,
}) => {
  await scene.employ({ workdays: [1, 2, 3], effectiveFrom: 'always' });
  await open(scene.admin, `admin/leave-types/edit?id=${scene.annual.id}`);
  await fill(page, { 'Default days a year': '25' });
  await button(page, 'More rules').click();
  await field(page, 'Year starts').selectOption('April');
  await button(page, 'Try someone else').click();
  await fill(page, { 'Joins on': '2027-10-01' });
  await field(page, 'Works').selectOption('3 days a week');
  await expect(
    page.getByText(/gets 7.5 days up to 31 Mar 2028, and 15 days in the year after/),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(shown(page, '6 → 15')).toBeVisible();
  await expectAccessible(page);
  expect((await scene.balance()).entitled).toBe(6);
  await button(page, 'Save changes').click();
  await expect(page.getByText(/25 days a year · from 1 Apr/)).toBeVisible();
});

test('a part-timer in an April year reads their share, and books across its end', async ({
  page,
  scene,
  open,
}) => {
  await scene.admin.patch(`/leave/types/${scene.annual.id}`, {
    defaultDays: 25,
    yearStartsOn: '04-01',
    carryCapDays: null,
  });
  await scene.employ({ workdays: [1, 2, 3], effectiveFrom: '2026-09-01' });
  await open(scene.employee, 'leave');
  await row(page, /19 remaining/).click();
  for (const text of [
    '2026–27',
    '25 days a year from 1 Apr to 31 Aug',
    '3 days a week from 1 Sep to 31 Mar',
    '+8.71',
  ])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Apply').click();
  await fill(page, { 'Start date': '2026-03-02' });
  await expect(shown(page, '1 day in 2025–26')).toBeVisible();
  await fill(page, { 'Start date': '2027-03-29' });
  await page.getByRole('radio', { name: 'Morning' }).click();
  await fill(page, { 'End date': '2027-04-06' });
  for (const text of ['3 days in 2026–27', '16 remaining', '2 days in 2027–28', '13 remaining'])
    await expect(shown(page, text)).toBeVisible();
  await button(page, 'Submit').click();
  await expect(shown(page, '5 days')).toBeVisible();
});

test('a monthly earner in their waiting time is told from when their leave fits', async ({
  page,
  scene,
  open,
}) => {
  await scene.admin.patch(`/leave/types/${scene.annual.id}`, {
    earning: 'monthly',
    defaultDays: 12,
    waitMonths: 3,
  });
  await scene.employ({ joinDate: '2027-01-01' });
  await open(scene.employee, 'leave');
  await row(page, /1 of 12 earned so far · Can be taken from 1 Apr 2027/).click();
  await fill(page, { 'Balance on a later date': '2027-06-01' });
  await expect(shown(page, '5 of 12 days')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Apply').click();
  await fill(page, { 'Start date': '2027-03-01' });
  await expect(page.getByText(/first 3 months of service. It can be taken from 1 Apr 2027/)).toBeVisible();
  await fill(page, { 'Start date': '2027-04-05', 'End date': '2027-04-09' });
  await expect(page.getByText(/It would fit from 31 May 2027/)).toBeVisible();
  await expect(shown(page, '2 short')).toBeVisible();
  await fill(page, { 'Start date': '2027-05-31', 'End date': '2027-06-04' });
  await button(page, 'Submit').click();
  await expect(button(page, 'Cancel request')).toBeVisible();
});

test("a leaver's approver is told of their last day, and sees the balance that it leaves", async ({
  page,
  scene,
  open,
}) => {
  await scene.admin.patch(`/leave/types/${scene.annual.id}`, { defaultDays: 24 });
  const request = await scene.apply('2027-03-01', '2027-03-10');
  await scene.employ({ endDate: '2027-03-31' });
  await open(scene.manager, 'approvals');
  await row(page, /Annual, 8 days/).click();
  for (const text of ["Eli Novak's last day is 31 Mar 2027.", '6 days', '-2 days'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Approve').click();
  await expect.poll(() => findInQueue(scene.manager, request)).toBeUndefined();
  expect((await scene.balance()).available).toBe(-2);
});

test('an admin adds linked types from the Singapore starters', async ({ page, scene, open }) => {
  await open(scene.admin, 'admin/leave-types/edit');
  await button(page, 'Start from a ready-made type').click();
  await expect(page.getByText(/Add Hospitalisation first/)).toBeVisible();
  await expectAccessible(page);
  for (const name of [/^Hospitalisation/, /^Outpatient sick/]) {
    await row(page, name).click();
    await button(page, 'Save').click();
  }
  await expect(row(page, /^Childcare/)).toBeVisible();
  const [sick, hospitalisation] = (await scene.admin.get('/leave/types')).items;
  expect(sick).toMatchObject({
    earning: 'fixed',
    scaleByWorkdays: false,
    alsoCountsAgainstId: hospitalisation.id,
  });
});
