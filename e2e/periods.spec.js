import { readFile } from 'node:fs/promises';
import { readXlsx } from 'hucre/xlsx';
import { createWorkplace } from '../sample/attendance.js';
import { button, fill, press, shown } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';

const NOW = '2027-05-03T02:00:00Z';

test('a month is settled and closed, and what is approved late goes into the next', async ({
  page,
  server,
}) => {
  const { admin, manager, employee, clock, correct, setTime } = await createWorkplace(server);
  await admin.patch(`/employees/${manager.id}`, { permissions: ['payroll'] });
  await clock('in', 'Mon 09:00');
  await setTime(NOW);
  await correct('Wed 09:00', 'Wed 18:00');
  await page.clock.setSystemTime(NOW);
  await signIn(page, manager, 'admin/periods');

  await press(page, 'Review and close');
  await fill(page, { 'First day': '2027-03-01', 'Last day': '2027-03-31' });
  await press(page, /in at 09:00/);
  await fill(page, { Ended: '17:00', Reason: 'By the gate log' });
  await press(page, 'Enter correction');
  await expect(shown(page, 'Undecided hours (1)')).toBeVisible();
  await expect(shown(page, 'Missing clock-outs')).toBeHidden();
  await press(page, 'Close period');
  await expect(shown(page, '1 item is still open')).toBeVisible();
  await press(page, 'Yes, close it');
  await expect(shown(page, '8h 00m')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Review and close');
  await press(page, /With Mei Tan/);
  await press(page, 'Approve');
  await expect(shown(page, 'Nothing is open')).toBeVisible();
  await press(page, 'Close period');
  await press(page, 'Yes, close it');
  await expect(shown(page, 'Worked +9h 00m')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download for Excel').click(),
  ]);
  expect(download.suggestedFilename()).toBe('period-2027-04-01-to-2027-04-30.xlsx');
  const { sheets } = await readXlsx(await readFile(await download.path()));
  expect(sheets[1].rows[1]).toEqual(
    expect.arrayContaining(['Eli Novak', new Date('2027-03-03'), 'Adjustment', 540]),
  );

  await page.goto(`/app/attendance/timesheet?week=2027-04-26&employeeId=${employee.id}`);
  await expect(page.getByText('Closed', { exact: true })).toHaveCount(5);
});
