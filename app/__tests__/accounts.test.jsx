import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { serverUrl } from '../services/api/client';
import employeeStore from '../services/offline/employeeStore';
import { SEED } from '../services/standIn/seed';
import tokenStore from '../services/tokenStore';
import { toServerUrl } from '../utils/serverLinks';
import { renderApp } from './support';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test.each([
  ['hr.example.com', 'https://hr.example.com'],
  [' HTTPS://HR.example.com/app/activate?code=1 ', 'https://hr.example.com'],
  ['http://192.168.1.5:8080/', 'http://192.168.1.5:8080'],
  ['ada@example.com', undefined],
  ['ftp://example.com', undefined],
  ['https://', undefined],
  ['', undefined],
])('the server address %j is %j', (typed, url) => {
  expect(toServerUrl(typed)).toBe(url);
});

test('signs in to a chosen server, opens the link, and resumes offline after a restart', async () => {
  const app = await renderApp({ as: null, path: '/account' });
  await press(/Server/);
  await type('Server address', 'hr.example.com');
  await press('Use this server');
  await screen.findByText('https://hr.example.com');

  await type('Company code', SEED.companyCode);
  await type('Email', SEED.employee.email);
  await type('Password', SEED.password);
  await press('Sign in');
  await screen.findByRole('button', { name: 'Sign out' });
  await waitFor(async () => expect(await everythingStored()).toContain(SEED.employee.email));
  expect(await everythingStored()).not.toContain(await tokenStore.read());

  await app.setOnline(false);
  await app.restart({ path: '/account' });
  await screen.findByRole('button', { name: 'Sign out' });
  expect(serverUrl()).toBe('https://hr.example.com');
});

test('signing out erases the cache and keeps drafts', async () => {
  const { employee } = await renderApp({ path: '/account' });
  const drafts = employeeStore(employee.id, 'drafts');
  await drafts.write('note', { values: 'kept', savedAt: '2027-01-04T00:00:00Z' });

  await press('Sign out');
  await screen.findByLabelText('Company code');
  await waitFor(async () => expect(await everythingStored()).not.toContain(employee.email));
  expect(await tokenStore.read()).toBeNull();
  expect(await drafts.read('note')).toMatchObject({ values: 'kept' });
});
