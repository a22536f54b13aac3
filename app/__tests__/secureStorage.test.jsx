import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import employeeStore from '../services/offline/employeeStore';
import { device, phone, renderApp, SEED } from './support';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a sign-in that the keychain cannot hold says so, and works on the next try', async () => {
  await renderApp({ as: null, path: '/account' });
  fireEvent.changeText(await screen.findByLabelText('Company code'), SEED.companyCode);
  fireEvent.changeText(screen.getByLabelText(/^Email/), SEED.employee.email);
  fireEvent.changeText(screen.getByLabelText('Password'), SEED.password);
  device.failNext('setItemAsync');
  await press('Sign in');
  expect(await screen.findByText(/could not store your sign-in/)).toBeOnTheScreen();

  await press('Sign in');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a token that cannot be decrypted leads to sign-in, and drafts stay', async () => {
  const app = await renderApp({ path: '/account' });
  const drafts = employeeStore(app.employee.id, 'drafts');
  await drafts.write('note', { values: 'kept', savedAt: '2027-01-04T00:00:00Z' });
  device.failNext('getItemAsync');
  await app.restart();
  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
  expect(await drafts.read('note')).toMatchObject({ values: 'kept' });
});

test('a token that cannot be deleted does not undo the sign-out', async () => {
  const app = await renderApp({ path: '/account' });
  device.failNext('deleteItemAsync');
  await press('Sign out');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:cache')).not.toContain(SEED.employee.email),
  );
  expect(phone.keychain.size).toBe(1);
  await app.restart();
  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
});

test('a token that iOS kept from an earlier install signs nobody in', async () => {
  const { employee, restart } = await renderApp({ as: null });
  phone.keychain.set('leave-claims.token', employee.session.token);
  await restart();
  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
});
