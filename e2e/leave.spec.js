import { addDays } from '../core/common/dates.js';
import { decideItem } from '../sample/company.js';
import { samplePdf } from '../sample/samples.js';
import { fill } from './support/controls.js';
import { expect, expectAccessible } from './support/fixtures.js';
import { button, shown, test } from './support/leave.js';

test('the statement explains a balance, and leads to its requests', async ({ page, scene, open }) => {
  await scene.entitle(2027, null, 5);
  await scene.admin.post('/leave/adjustments', {
    ...scene.own,
    year: 2027,
    days: 1.25,
    reason: 'Weekend work',
  });
  await scene.take('2027-02-08', '2027-02-10');
  await scene.apply('2027-06-07');
  await open(scene.employee, 'leave');
  await expect(shown(page, '2 days expire after 31 Mar')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pending').click();
  await expect(shown(page, '8 – 10 Feb 2027')).toBeHidden();
  await expect(shown(page, '7 Jun 2027')).toBeVisible();

  await page.getByRole('button', { name: /12.25 remaining/ }).click();
  for (const text of ['Carried, as set by an admin', '+1.25', '−3', '12.25 days'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /8 – 10 Feb 2027/ }).click();
  await expect(shown(page, 'Approved by Mei Tan')).toBeVisible();
});

test('all requests open on their own screen, which draws only the rows in sight', async ({
  page,
  scene,
  open,
}) => {
  const count = 110;
  await scene.entitle(2027, count);
  const mondays = Array.from({ length: count / 5 }, (_, week) => addDays('2027-02-08', week * 7));
  for (const monday of mondays) {
    for (let day = 0; day < 5; day += 1) await scene.apply(addDays(monday, day));
  }
  const rows = page.getByRole('button', { name: /^Annual.*Pending$/ });
  await open(scene.employee, 'leave');
  await button(page, 'Pending').click();
  await expect(rows).toHaveCount(8);
  await button(page, 'Show all').click();
  await expect(page).toHaveURL('/app/leave/requests?status=pending');

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, '8 Feb 2027')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(count / 2);
  await button(page, 'Approved').click();
  await expect(shown(page, 'Nothing with this status')).toBeVisible();
});

test('the form counts days and names a clash without asking the server', async ({
  page,
  context,
  scene,
  open,
}) => {
  await scene.admin.post('/holidays', { date: '2027-02-08', name: 'Lunar New Year' });
  await scene.take('2027-02-11');
  await open(scene.employee, 'leave/apply');
  await expect(page.getByRole('button', { name: /8 February 2027, Lunar New Year/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /11 February 2027, approved/ })).toBeVisible();
  await context.setOffline(true);

  await fill(page, { 'Start date': '2027-02-05', 'End date': '2027-02-10' });
  await page.getByLabel('On the first day').selectOption('pm');
  for (const text of [
    '2.5 days',
    '6.5 remaining',
    'Fri 5 Feb (afternoon)',
    'Mon 8 Feb, Lunar New Year',
    '2 days off',
  ])
    await expect(shown(page, text)).toBeVisible();
  await fill(page, { 'End date': '2027-02-11' });
  await expect(page.getByRole('alert')).toHaveText(/overlaps the approved Annual request for 11 Feb 2027/);

  await fill(page, { 'Start date': '2027-12-30', 'End date': '2028-01-03' });
  for (const text of ['2 days in 2027', '7 remaining', '1 day in 2028', '14 remaining'])
    await expect(shown(page, text)).toBeVisible();
});

test('a draft with its attachment outlasts going offline and a restart', async ({
  page,
  context,
  scene,
  open,
}) => {
  await scene.addType({ name: 'Sick', defaultDays: 14, requiresAttachment: true });
  await open(scene.employee, 'leave/apply');
  await page.getByRole('radio', { name: 'Sick' }).click();
  await context.setOffline(true);
  await fill(page, { 'Start date': '2027-01-28', Reason: 'Fever' });
  await page.getByRole('radio', { name: 'Morning' }).click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Sick needs a photo or a PDF attached.')).toBeVisible();

  await button(page, 'Add attachment').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a file/ }).click();
  await (
    await chooser
  ).setFiles({ name: 'note.pdf', mimeType: 'application/pdf', buffer: await samplePdf('Note') });
  await expect(shown(page, 'note.pdf')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page.getByText(/You are offline.*draft is saved/)).toBeVisible();

  await context.setOffline(false);
  await page.goto('/app/leave');
  await page.getByRole('button', { name: /Continue your request/ }).click();
  await expect(page.getByLabel('Reason')).toHaveValue('Fever');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Waiting for Mei Tan')).toBeVisible();
  const [request] = (await scene.employee.get('/leave/requests')).items;
  expect(request).toMatchObject({ leaveTypeName: 'Sick', days: 0.5, attachmentId: expect.any(String) });

  await button(page, 'Back').click();
  await expect(shown(page, '28 Jan 2027 (morning)')).toBeVisible();
  await expect(page.getByText('Continue your request')).toBeHidden();
});

test('pending leave is cancelled at once, and approved leave on request', async ({ page, scene, open }) => {
  const [pending, approved] = [await scene.apply('2027-03-01'), await scene.take('2027-03-02')];
  await open(scene.employee, `leave/requests/${pending.id}`);
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();

  await page.goto(`/app/leave/requests/${approved.id}`);
  await button(page, 'Ask to cancel').click();
  await button(page, 'Yes, ask').click();
  await expect(shown(page, 'Cancellation asked for')).toBeVisible();
  await expectAccessible(page);
  expect((await scene.balance()).available).toBe(9);
});

test('the approver and the team see who is away, but not why', async ({ page, scene, open, openAs }) => {
  const colleague = await scene.hire({ fullName: 'Priya Raman', approverId: scene.manager.id });
  const away = await colleague.post(
    '/leave/requests',
    scene.asking('2027-02-10', '2027-02-12', { reason: 'Surgery' }),
  );
  await decideItem(scene.manager, away.id);
  await scene.apply('2027-02-08', '2027-02-10');

  const manager = await openAs(scene.manager, 'approvals');
  await manager.getByRole('button', { name: /Eli Novak/ }).click();
  for (const text of ['10 days', '7 days', 'Priya Raman', 'Wed 10 Feb'])
    await expect(shown(manager, text)).toBeVisible();
  await expectAccessible(manager);

  await open(scene.employee, 'leave/team?date=2027-02-08');
  await expect(page.getByRole('img', { name: 'Priya Raman: away Wed 10 Feb – Fri 12 Feb' })).toBeVisible();
  await expect(shown(page, /^Covers 3 people/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /1 away, Thursday 11 February 2027/ }).click();
  await expect(page.getByRole('img', { name: /: away/ })).toHaveCount(1);
  await expect(page.getByText(/Surgery/)).toHaveCount(0);
  await button(page, 'Next week').click();
  await expect(page.getByRole('img', { name: 'Priya Raman: no leave' })).toBeVisible();
});
