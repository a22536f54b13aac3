import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverUrl } from '../services/api/client';
import { readInviteLink } from '../utils/serverLinks';
import { renderApp } from './support';

const PATH = '/app/activate?companyCode=acme&email=eli%2Bhr%40example.com&code=ABCD-2345';
const LINK = `https://hr.example.com${PATH}`;

const paste = async (text) => fireEvent.changeText(await screen.findByLabelText('Company code'), text);
const expectActivation = async () =>
  expect(await screen.findByLabelText('One-time code')).toHaveDisplayValue('ABCD-2345');

test.each([LINK, ` ${LINK}\n`, `Welcome! Open ${LINK}. It works once.`, `<${LINK}>`])(
  '%j holds an invite',
  (text) => {
    expect(readInviteLink(text)).toEqual({
      server: 'https://hr.example.com',
      params: { companyCode: 'acme', email: 'eli+hr@example.com', code: 'ABCD-2345' },
    });
  },
);

test.each(['acme', 'https://hr.example.com/app/', 'https://hr.example.com/app/activate?email=a'])(
  '%j holds none',
  (text) => {
    expect(readInviteLink(text)).toBeNull();
  },
);

test('a pasted link of the server in use goes straight to activation', async () => {
  await renderApp({ as: null });
  await paste(serverUrl() + PATH);
  await expectActivation();
});

test('a link of another server is followed only once the person has agreed to that server', async () => {
  const app = await renderApp({ as: null, url: LINK });
  await paste(LINK);
  expect(screen.queryByLabelText('One-time code')).toBeNull();
  expect(serverUrl()).toBe('http://localhost');

  const agree = await screen.findByRole('button', { name: 'Use this server' });
  await act(async () => fireEvent.press(agree));
  await expectActivation();
  expect(serverUrl()).toBe('https://hr.example.com');

  await waitFor(async () => expect(await AsyncStorage.getItem('persist:cache')).toContain('hr.example.com'));
  await app.restart({ url: LINK });
  await expectActivation();
});
