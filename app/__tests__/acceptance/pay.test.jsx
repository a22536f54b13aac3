import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { pdf, renderApp, startStandIn } from '../support';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

const filesIn = (folder) => folder.list().flatMap((item) => (item instanceof File ? item : filesIn(item)));
const filesOnPhone = () => filesIn(new Directory(Paths.cache));

test('acceptance 12: Pay slip access', async () => {
  const { employee: a, addPerson } = await startStandIn({ now: '2031-03-03T08:00:00Z' });
  const b = await addPerson({ fullName: 'Noor Rahman', email: 'noor@example.com' });

  const app = await renderApp({ as: 'admin', path: '/admin/documents/one' });
  await press(/^Employee/);
  await press(new RegExp(a.fullName));
  fireEvent.press(screen.getByRole('tab', { name: 'Pay slips' }));
  app.pickNext(pdf({ text: 'Net pay 3,200.00' }));
  await press('Choose a PDF');
  expect(await screen.findByText('Net pay 3,200.00')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('checkbox', { name: /I have read it/ }));
  await press('Publish');
  await press('Publish now');
  expect(await screen.findByText(`Published to ${a.fullName}`)).toBeOnTheScreen();

  const appOfA = await renderApp({ as: a, path: '/pay' });
  await press(/February 2031/);
  expect(await screen.findByText('Net pay 3,200.00')).toBeOnTheScreen();
  expect(filesOnPhone()).toHaveLength(1);
  await appOfA.navigate('Home');
  await waitFor(() => expect(filesOnPhone()).toEqual([]));

  await renderApp({ as: b, path: '/pay' });
  expect(await screen.findByText('No pay slips yet')).toBeOnTheScreen();
  expect(screen.queryByText('February 2031')).toBeNull();
});
