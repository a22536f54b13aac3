import { fireEvent, screen } from '@testing-library/react-native';
import client, { setToken } from '../services/api/client';
import { renderApp, SEED, startStandIn } from './support';

function submitSignIn(password) {
  fireEvent.changeText(screen.getByLabelText('Company code'), SEED.companyCode);
  fireEvent.changeText(screen.getByLabelText('Email'), SEED.employee.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

describe('the app on the stand-in', () => {
  test('signs in with the right password only, and stays signed in after a restart', async () => {
    const app = await renderApp({ as: null, path: '/account' });
    submitSignIn('not the password');
    expect(await screen.findByText(/Invalid credentials/)).toBeOnTheScreen();

    submitSignIn(SEED.password);
    expect(await screen.findByText(SEED.employee.fullName)).toBeOnTheScreen();

    await app.restart({ path: '/account' });
    expect(await screen.findByText(SEED.employee.fullName)).toBeOnTheScreen();
  });

  test('shows a failure, keeps what was typed, and saves once the stand-in recovers', async () => {
    const { admin, fail } = await renderApp({ as: 'admin', path: '/admin/settings' });
    fireEvent.changeText(await screen.findByLabelText('Company name'), 'Acme Group');

    fail(500, { route: 'PATCH /settings', times: 1 });
    fireEvent.press(screen.getByRole('button', { name: /^Save/ }));
    expect(await screen.findByText(/Something went wrong on the server/)).toBeOnTheScreen();
    expect((await admin.get('/settings')).name).toBe('Acme');

    fireEvent.press(screen.getByRole('button', { name: /^Save/ }));
    expect(await screen.findByText(/saved/i)).toBeOnTheScreen();
    expect((await admin.get('/settings')).name).toBe('Acme Group');
  });

  test('launches again as someone else', async () => {
    await renderApp({ path: '/account' });
    await renderApp({ as: 'admin', screen: 'Account' });
    expect(await screen.findByText(SEED.admin.fullName)).toBeOnTheScreen();
    expect(screen.queryByText(SEED.employee.fullName)).toBeNull();
  });
});

describe('the switches', () => {
  let standIn;
  beforeEach(async () => {
    standIn = await startStandIn({ now: '2031-03-03T09:00:00Z' });
    setToken(standIn.admin.session.token);
  });

  test('a delay holds the answer back, and past the timeout the call times out', async () => {
    standIn.delay(30);
    const delayed = client.get('/time').then(({ data }) => data.today);
    const direct = standIn.admin.get('/time').then(() => 'direct');
    expect(await Promise.race([delayed, direct])).toBe('direct');
    expect(await delayed).toBe('2031-03-03');

    await expect(client.get('/time', { timeout: 10 })).rejects.toMatchObject({ status: 0, code: 'timeout' });
  });

  test.each([
    ['offline', { status: 0, code: 'offline' }, 'Acme'],
    ['timeout', { status: 0, code: 'timeout' }, 'Acme'],
    ['lostReply', { status: 0, code: 'timeout' }, 'Renamed'],
    [401, { status: 401 }, 'Acme'],
    [403, { status: 403 }, 'Acme'],
  ])('failing with %s', async (kind, error, storedName) => {
    standIn.fail(kind);
    await expect(client.patch('/settings', { name: 'Renamed' })).rejects.toMatchObject(error);
    standIn.fail(null);
    expect((await client.get('/settings')).data.name).toBe(storedName);
  });

  test('the rules are the server’s own', async () => {
    await expect(standIn.employee.get('/employees')).rejects.toMatchObject({ status: 403 });
    await expect(client.patch('/settings', { graceMinutes: -1 })).rejects.toMatchObject({
      status: 422,
      fields: { graceMinutes: expect.any(String) },
    });
  });
});

test('the seed is two people, 10 Annual days, a site and a template', async () => {
  const { admin, employee } = await startStandIn();
  const listOf = async (person, path) => (await person.get(path)).items;

  expect(await listOf(admin, '/employees')).toHaveLength(2);
  expect(employee.approverId).toBe(admin.id);
  expect(await listOf(employee, '/leave/balances')).toMatchObject([{ available: 10 }]);
  expect(await listOf(employee, '/sites')).toMatchObject([{ radiusM: 100 }]);
  expect(await listOf(employee, '/claims/templates')).toHaveLength(1);
});
