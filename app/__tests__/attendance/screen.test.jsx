import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { fixNear, HEAD_OFFICE } from '../../../sample/attendance';
import { device, phone, photo, renderApp, startStandIn } from '../support';
import { positionChanged } from '../support/device';
import { findEventRow, openAttendance, press, storedEvents } from './helpers';

const MORNING = '2031-03-03T08:00:00Z';

async function requireSelfies() {
  const standIn = await startStandIn({ now: MORNING });
  await standIn.admin.patch('/settings', { selfieRequired: true });
  return openAttendance({ isStarted: true });
}

test.each([
  [{ location: false }, 'Location is not allowed'],
  [{ preciseLocation: false }, 'Only your approximate location is allowed'],
  [{ locationServices: false }, 'Location is switched off'],
])('%o blocks clocking, and offers Settings', async (permissions, explanation) => {
  device.setPermissions(permissions);
  const { employee } = await openAttendance();
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  await press('Clock In');
  expect(await screen.findByText('Not clocked in')).toBeOnTheScreen();
  expect(await storedEvents(employee)).toEqual([]);

  const opensLocationSwitch = Platform.OS === 'android' && 'locationServices' in permissions;
  const opener = jest.spyOn(Linking, opensLocationSwitch ? 'sendIntent' : 'openSettings').mockClear();
  await press('Open Settings');
  expect(opener).toHaveBeenCalledTimes(1);
});

test('the position is read only while the screen is in front, and a mocked one is flagged', async () => {
  const { employee, navigate, setPosition } = await openAttendance();
  await setPosition({ ...fixNear(HEAD_OFFICE, 10), mocked: true });
  await press('Clock In');
  await findEventRow('Clocked in');
  expect(await storedEvents(employee)).toMatchObject([{ distanceM: 10, flags: ['mock_location'] }]);

  await navigate('Timesheet');
  await waitFor(() => expect(positionChanged.emit()).toEqual([]));
});

test('a selfie is taken with the front camera and shrunk; with the camera denied, clocking is blocked', async () => {
  const { employee, setPermissions, pickNext } = await requireSelfies();
  setPermissions({ camera: false });
  await press('Clock In');
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(await storedEvents(employee)).toEqual([]);

  setPermissions({ camera: true });
  pickNext(photo({ width: 3000, height: 4000 }));
  await press('Clock In');
  await findEventRow('Clocked in');
  expect(phone.cameraShots).toMatchObject([{ cameraType: 'front' }]);
  expect(phone.savedPhotos).toMatchObject([{ width: 768, height: 1024, compress: 0.7 }]);
  expect(await storedEvents(employee)).toMatchObject([{ photoFileId: expect.any(String) }]);
});

test('a queued punch outlasts a 401 and a restart, and nobody else sees or sends it', async () => {
  const { admin, employee, fail } = await openAttendance();
  fail(401, { route: 'POST /clock-events', times: 1 });
  await press('Clock In');
  await screen.findByLabelText('Company code');

  const { requests } = await openAttendance({ isStarted: true, as: 'admin' });
  expect(await screen.findByText('Nothing clocked yet')).toBeOnTheScreen();
  expect(requests.filter((request) => request === 'POST /clock-events')).toHaveLength(1);

  await renderApp({ as: 'employee', path: '/account' });
  await waitFor(async () => expect(await storedEvents(employee)).toMatchObject([{ flags: ['offline'] }]));
  expect(await storedEvents(admin)).toEqual([]);
});

test("a leaver's queued clock-in of their last day arrives with its selfie, and they can clock out", async () => {
  const { admin, employee, pickNext, restart, setNow, setOnline } = await requireSelfies();
  await screen.findByText('Clocking in takes a selfie.');
  await setOnline(false);
  pickNext(photo());
  await press('Clock In');
  await screen.findByText('1 clock event queued');

  setNow('2031-03-03T16:00:00Z');
  await admin.patch(`/employees/${employee.id}`, {
    active: false,
    documentsOnly: true,
    endDate: '2031-03-03',
  });
  await restart();
  await setOnline(true);
  await screen.findByText('You are still clocked in');
  await press('Clock Out');
  await screen.findByText(/^Clocked out at/);

  const { items } = await admin.get('/attendance/team?date=2031-03-03');
  expect(items.find(({ employeeId }) => employeeId === employee.id)).toMatchObject({
    pairs: [{ status: 'awaiting_review' }],
    selfies: [expect.any(String)],
  });
});

test('a punch whose reply is lost is queued, and stored once', async () => {
  const { employee, fail } = await openAttendance();
  fail('lostReply', { route: 'POST /clock-events', times: 1 });
  await press('Clock In');
  expect(await screen.findByText('Clock-in queued')).toBeOnTheScreen();
  await findEventRow('Clocked in');
  await waitFor(() => expect(screen.queryByText('1 clock event queued')).toBeNull());
  expect(await storedEvents(employee)).toMatchObject([{ flags: [] }]);
});

test('a punch that can be neither written nor sent is never called queued', async () => {
  const { setOnline } = await openAttendance();
  await setOnline(false);
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (key.includes('clock-queue')) throw new Error('The disk is full');
    return write(key, value);
  });
  await press('Clock In');
  AsyncStorage.setItem.mockImplementation(write);

  expect(await screen.findByText(/could not save it/)).toBeOnTheScreen();
  expect(screen.queryByText(/queued/i)).toBeNull();
});

test('offline, a person whom the phone believes to be out can still clock out', async () => {
  const { employee, setOnline } = await openAttendance();
  await setOnline(false);
  const onAnotherDevice = { id: '3f0e0c1e-7d0b-4a55-9c53-0d1a5a7c2b10', type: 'in', deviceTime: MORNING };
  await employee.post('/clock-events', { ...onAnotherDevice, ...fixNear(HEAD_OFFICE, 0) });
  await press('Clock Out');
  expect(await screen.findByText('Not clocked in')).toBeOnTheScreen();
  await press('Clock Out anyway');
  await screen.findByText('Queued');

  await setOnline(true);
  await findEventRow('Clocked out');
  expect(await storedEvents(employee)).toMatchObject([{ type: 'out' }, { type: 'in' }]);
});

if (Platform.OS === 'android') {
  test('a clock-in carries on after Android has killed the app behind the camera', async () => {
    const { employee, restart } = await requireSelfies();
    const remove = AsyncStorage.removeItem.getMockImplementation();
    // A killed app never gets to tidy up after the camera.
    AsyncStorage.removeItem.mockImplementation(async () => {});
    await press('Clock In');
    await screen.findByText('A selfie is needed to clock in here.');
    AsyncStorage.removeItem.mockImplementation(remove);

    phone.pendingPhoto = photo();
    await restart({ path: '/attendance' });
    await findEventRow('Clocked in');
    expect(await storedEvents(employee)).toMatchObject([{ photoFileId: expect.any(String) }]);
  });
}
