import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { renderApp, startStandIn } from './support';
import { press } from './support/claims';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('a notice behind the bell opens its request, and is then read', async () => {
  const { admin, employee } = await startStandIn();
  await employee.post('/profile-changes', { section: 'particulars', after: { phone: '+65 6123 4567' } });
  await renderApp({ as: 'admin' });
  await press('Inbox: 1 unread');
  await press(/A profile change from Omar Haddad/);
  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  await waitFor(async () => expect((await admin.get('/home')).unreadNotices).toBe(0));
});

test("a new feed's address can be copied", async () => {
  await renderApp({ path: '/calendar-feeds' });
  await press(/^My team/);
  await press('Copy address');
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/\/calendars\/.+\/leave\.ics$/));
});
