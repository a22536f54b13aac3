import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startStandIn } from '../support';

const CONTACT = { name: 'Ana Haddad', relationship: 'Sister', phone: '+65 6123 4567' };
const NEW_PHONE = '+65 9876 5432';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function startWithContact() {
  const standIn = await startStandIn();
  const { admin, employee } = standIn;
  await employee.post('/profile-changes', { section: 'emergency', after: CONTACT });
  const [step] = (await admin.get('/approvals')).items;
  await admin.post(`/approvals/${step.id}/decision`, { decision: 'approved' });
  return standIn;
}

async function changePhoneThrough(approvers) {
  await renderApp({ path: '/me' });
  await press(`Edit ${CONTACT.name}`);
  fireEvent.changeText(await screen.findByLabelText('Phone'), NEW_PHONE);
  await press('Send for approval');

  for (const { approver, holder } of approvers) {
    expect(await screen.findByText(`Pending · with ${holder}`)).toBeOnTheScreen();
    expect(screen.getByText(`Sister · ${CONTACT.phone}`)).toBeOnTheScreen();

    await renderApp({ as: approver, path: '/approvals' });
    await press(/Emergency contact change/);
    expect(await screen.findByText(NEW_PHONE)).toBeOnTheScreen();
    await press('Approve');
    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    await renderApp({ path: '/me' });
  }
  expect(await screen.findByText(`Sister · ${NEW_PHONE}`)).toBeOnTheScreen();
  expect(screen.queryByText(/Pending · with/)).toBeNull();
}

test('acceptance 11: Profile change approval', async () => {
  await startWithContact();
  await changePhoneThrough([{ approver: 'admin', holder: 'an admin' }]);
});

test('acceptance 11: Profile change approval, through three steps', async () => {
  const { admin, employee, addPerson } = await startWithContact();
  const manager = await addPerson({ fullName: 'Mei Lim', email: 'mei@example.com', role: 'approver' });
  const officer = await addPerson({ fullName: 'Ola Berg', email: 'ola@example.com', role: 'approver' });
  await admin.patch(`/employees/${employee.id}`, { approverId: manager.id });
  await admin.put('/approval-flows/profile', {
    steps: [
      { approverRule: 'direct_manager' },
      { approverRule: 'person', approverId: officer.id },
      { approverRule: 'admin' },
    ],
  });
  await changePhoneThrough([
    { approver: manager, holder: 'Mei Lim' },
    { approver: officer, holder: 'Ola Berg' },
    { approver: 'admin', holder: 'an admin' },
  ]);
});
