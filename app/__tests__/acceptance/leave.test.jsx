import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, startStandIn } from '../support';

const MONDAY = '2031-03-10';
const start = () => startStandIn({ now: '2031-03-03T08:00:00Z' });

async function chooseDates(startDate, endDate) {
  fireEvent(await screen.findByLabelText('Start date'), 'change', startDate);
  fireEvent(screen.getByLabelText('End date'), 'change', endDate);
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('acceptance 1: Leave balance shown', async () => {
  const { employee } = await start();
  await renderApp({ path: '/leave' });
  expect(await screen.findByText('10 remaining')).toBeOnTheScreen();
  await press('Apply');
  await chooseDates(MONDAY, '2031-03-12');
  expect(await screen.findByText('7 remaining')).toBeOnTheScreen();

  await press('Submit');
  expect(await screen.findByText(/^Waiting for/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect((await employee.get('/leave/requests')).items).toMatchObject([{ status: 'pending', days: 3 }]);
});

test('acceptance 2: Leave over balance refused', async () => {
  const { admin, employee, leaveType } = await start();
  const entitlement = { employeeId: employee.id, leaveTypeId: leaveType.id, year: 2031 };
  await admin.put('/leave/entitlements', { ...entitlement, entitledDays: 1, carriedDays: 0 });
  const app = await renderApp({ path: '/leave/apply' });
  await chooseDates(MONDAY, '2031-03-11');
  await press('Submit');
  await waitFor(() => expect(app.requests).toContain('POST /leave/requests'));
  expect(await screen.findByText(/Not enough balance: Annual for 2031 is 1 day short/)).toBeOnTheScreen();
  expect((await employee.get('/leave/requests')).items).toEqual([]);
});

test('acceptance 3: Leave approval', async () => {
  const { employee, leaveType } = await start();
  await employee.post('/leave/requests', {
    leaveTypeId: leaveType.id,
    startDate: MONDAY,
    endDate: '2031-03-12',
  });
  await renderApp({ path: '/leave' });
  expect(await screen.findByText('10 before pending')).toBeOnTheScreen();

  await renderApp({ as: 'admin', path: '/approvals' });
  await press(/Annual, 3 days/);
  await press('Approve');
  expect(await screen.findByText(/^Approved .*request/)).toBeOnTheScreen();

  await renderApp({ path: '/leave' });
  expect(await screen.findByRole('button', { name: /10 – 12 Mar 2031/ })).toHaveTextContent(/Approved/);
  expect(await screen.findByText('3 taken')).toBeOnTheScreen();
  expect(screen.getByText('7 remaining')).toBeOnTheScreen();
  expect(screen.queryByText(/before pending/)).toBeNull();
});
