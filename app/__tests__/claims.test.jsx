import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone, photo, renderApp, startStandIn } from './support';
import { attachPhoto, press, startClaim, type } from './support/claims';

const TEMPLATE = 'General expenses';

async function fillClaim() {
  const app = await renderApp({ path: '/claims' });
  await startClaim(TEMPLATE);
  await type('Amount', '12,50');
  return app;
}

const claimsOf = async ({ employee }) => (await employee.get('/claims')).items;

describe('a claim draft', () => {
  test('is not made by merely opening the form', async () => {
    const app = await renderApp({ path: '/claims' });
    await startClaim(TEMPLATE);
    await app.restart({ path: '/claims' });
    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });

  test("is made offline, survives a restart with its photo, and is nobody else's", async () => {
    const app = await fillClaim();
    await app.setOnline(false);
    await attachPhoto(app, photo());
    await press('Submit');
    expect(await screen.findByText(/Submitting needs a connection/)).toBeOnTheScreen();

    await app.setOnline(true);
    await renderApp({ as: 'admin', path: '/claims' });
    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
    await renderApp({ path: '/claims' });
    await press(new RegExp(TEMPLATE));
    await press('Submit');
    await screen.findByText('Withdraw claim');
    const [{ id }] = await claimsOf(app);
    expect((await app.employee.get(`/claims/${id}`)).items).toMatchObject([
      { amount: '12.50', receiptFileId: expect.any(String) },
    ]);
  });

  test('survives a kill while the camera is open, and on Android gets its photo', async () => {
    const app = await fillClaim();
    phone.picks.push(new Promise(() => {}));
    await press('Add receipt');
    await press(/Take a photo/);
    await waitFor(() => expect(phone.cameraShots).toHaveLength(1));

    phone.pendingPhoto = photo();
    await app.restart({ path: '/claims' });
    await press(new RegExp(TEMPLATE));
    expect(await screen.findByDisplayValue(/^12[.,]50$/)).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(Platform.OS === 'android' ? 'Remove Receipt' : 'Add receipt'),
    ).toBeOnTheScreen();
  });

  test('uploads its photo again after a failure, also from a collapsed item', async () => {
    const app = await fillClaim();
    app.fail(500, { route: 'POST /files' });
    await attachPhoto(app, photo());
    await press('Add item');
    await screen.findByText('The receipt is not uploaded yet.');
    app.fail(null);
    await press('Retry uploading receipt of item 1');
    await press('Collapse item 2');
    await press('Save draft');
    await screen.findByText('Draft saved');
    const [{ id }] = await claimsOf(app);
    expect((await app.employee.get(`/claims/${id}`)).items[0].receiptFileId).toEqual(expect.any(String));
  });

  test('begun before the template changed is submitted on its own version', async () => {
    const app = await fillClaim();
    await app.admin.put(`/claims/templates/${app.template.id}`, {
      name: TEMPLATE,
      fields: [],
      receiptRequired: true,
    });
    await press('Submit');
    await screen.findByText('Withdraw claim');
    expect(await claimsOf(app)).toMatchObject([{ status: 'pending', templateVersion: 1 }]);
  });

  test('gives way to a later copy saved from another device', async () => {
    const app = await fillClaim();
    await press('Save draft');
    await screen.findByText('Draft saved');
    const [{ id, templateId }] = await claimsOf(app);
    await app.employee.put(`/claims/${id}`, { templateId, items: [{ amount: '99' }] });
    await app.restart({ path: '/claims' });
    fireEvent.press(await screen.findByText('USD 99.00'));
    expect(await screen.findByDisplayValue(/^99[.,]00$/)).toBeOnTheScreen();
  });
});

describe('a submission whose answer is lost', () => {
  async function submitUnheard() {
    await startStandIn();
    const app = await fillClaim();
    await press('Save draft');
    await screen.findByText('Draft saved');
    const [{ id }] = await claimsOf(app);
    await press(new RegExp(TEMPLATE));
    app.fail('lostReply', { route: `POST /claims/${id}/submit`, times: 1 });
    await press('Submit');
    await screen.findByText('The server took too long to answer.');
    return app;
  }

  test('makes one claim when it is sent again', async () => {
    const app = await submitUnheard();
    await press('Submit');
    await screen.findByText('Withdraw claim');
    expect(await claimsOf(app)).toMatchObject([{ status: 'pending', total: '12.50' }]);
  });

  test('says so when later changes are not in the claim', async () => {
    const app = await submitUnheard();
    await type('Amount', '15');
    await press('Submit');
    expect(await screen.findByText(/already submitted, without your latest changes/)).toBeOnTheScreen();
    await press('Stay here');
    expect(await screen.findByDisplayValue('15')).toBeOnTheScreen();
    expect(await claimsOf(app)).toMatchObject([{ total: '12.50' }]);
  });
});
