import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderApp } from './support';

it('fills Home from one request', async () => {
  const app = await renderApp({ as: 'employee' });
  expect(await screen.findByText('Annual')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Omar Haddad' })).toBeOnTheScreen();
  const reads = JSON.stringify(app.requests);
  expect(reads).toContain('/home');
  expect(reads).not.toMatch(/\/leave|\/pay-documents|\/approvals/);
});

it('hands a new employee’s invite link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp({ as: 'admin', screen: 'EmployeeForm' });
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Zoë Berg');
  fireEvent.changeText(screen.getByLabelText('Email'), 'zoe+hr@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Add employee' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Share link' }));
  const code = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`&email=zoe%2Bhr%40example.com&code=${code}`),
  });
});
