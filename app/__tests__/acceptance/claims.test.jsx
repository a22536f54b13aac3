import { fireEvent, screen } from '@testing-library/react-native';
import { photo, renderApp, startStandIn } from '../support';
import { attachPhoto, press, startClaim, type } from '../support/claims';

test('acceptance 9: Claim template versions', async () => {
  const { employee } = await startStandIn();
  await renderApp({ as: 'admin', path: '/admin/claim-templates' });
  await press('New template');
  await type('Template name', 'Site visit');
  await press('Add field');
  await type('Label', 'Project');
  fireEvent(screen.getByLabelText('Type'), 'change', 'select');
  await type('Options', 'Apollo\nBorealis');
  fireEvent.press(screen.getByRole('switch', { name: 'Required' }));
  await press('Save template');
  await screen.findByText('Template saved');

  await renderApp({ path: '/claims' });
  await startClaim('Site visit');
  await type('Amount', '12.50');
  await press('Submit');
  expect(await screen.findByText('Check Project.')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Project'), 'change', 'Apollo');
  await press('Submit');
  await screen.findByText('Withdraw claim');

  await renderApp({ as: 'admin', path: '/admin/claim-templates' });
  await press(/Site visit/);
  await press(/^Project/);
  await type('Label', 'Cost centre');
  await type('Options', 'Sales\nSupport');
  await press('Save as version 2');
  await screen.findByText('Saved as version 2');

  await renderApp({ path: `/claims/${(await employee.get('/claims')).items[0].id}` });
  expect(await screen.findByText('Project')).toBeOnTheScreen();
  expect(screen.getByText('Apollo')).toBeOnTheScreen();
  expect(screen.queryByText('Cost centre')).toBeNull();
});

test('acceptance 10: Receipt required', async () => {
  const { admin, employee } = await startStandIn();
  await admin.post('/claims/templates', { name: 'Travel', fields: [], receiptRequired: true });
  const app = await renderApp({ path: '/claims' });
  await startClaim('Travel');
  await type('Amount', '12.50');
  await press('Submit');
  expect(await screen.findByText('Attach a receipt for this item.')).toBeOnTheScreen();
  expect((await employee.get('/claims')).items).toEqual([]);

  await attachPhoto(app, photo());
  await press('Submit');
  await screen.findByText('Withdraw claim');
  expect((await employee.get('/claims')).items).toMatchObject([{ status: 'pending', total: '12.50' }]);
});
