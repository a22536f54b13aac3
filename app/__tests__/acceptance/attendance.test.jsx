import { screen } from '@testing-library/react-native';
import { findEventRow, openAttendance, press, storedEvents } from '../attendance/helpers';
import { startStandIn } from '../support';

test('acceptance 4: Clock-in inside a site', async () => {
  const { employee, site } = await openAttendance({ metres: 40 });
  expect(await screen.findByText('Inside Head Office')).toBeOnTheScreen();
  await press('Clock In');

  expect(await findEventRow('Clocked in')).toHaveTextContent(/Inside Head Office/);
  const [event] = await storedEvents(employee);
  expect(event).toMatchObject({ insideGeofence: true, siteId: site.id, accuracyM: 10, flags: [] });
  expect(event.serverTime).toMatch(/^2031-03-03T08:0/);
});

test('acceptance 5: Clock-in outside all sites', async () => {
  const { employee } = await openAttendance({ metres: 500 });
  expect(await screen.findByText('Outside, 500 m from Head Office')).toBeOnTheScreen();
  await press('Clock In');

  expect(await screen.findByText('Outside')).toBeOnTheScreen();
  expect(await storedEvents(employee)).toMatchObject([{ insideGeofence: false, flags: ['outside'] }]);
});

test('acceptance 6: Duplicate clock-in', async () => {
  const { employee } = await openAttendance();
  await press('Clock In');
  await findEventRow('Clocked in');
  await press('Clock In');

  expect(await screen.findByText('Already clocked in')).toBeOnTheScreen();
  expect(await storedEvents(employee)).toHaveLength(1);
});

test('acceptance 7: Offline clocking', async () => {
  const { employee, setOnline } = await openAttendance();
  await setOnline(false);
  await press('Clock In');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(await storedEvents(employee)).toEqual([]);

  await setOnline(true);
  expect(await findEventRow('Clocked in')).toHaveTextContent(/Offline/);
  expect(await storedEvents(employee)).toMatchObject([{ type: 'in', flags: ['offline'] }]);
});

test('acceptance 8: Server time display', async () => {
  const { admin } = await startStandIn({ now: '2031-03-03T08:00:00Z' });
  await admin.patch('/settings', { showServerTime: false });
  const { navigate, requests } = await openAttendance({ isStarted: true });
  expect(screen.queryByText('Server time')).toBeNull();
  expect(requests).not.toContain('GET /time');

  await admin.patch('/settings', { showServerTime: true });
  await navigate('Me');
  await navigate('Attendance');
  expect(await screen.findByText(/^08:0\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Server time')).toBeOnTheScreen();
});
