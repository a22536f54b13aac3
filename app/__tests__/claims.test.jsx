import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { marksOf, readFigure } from '../utils/claimsFigures';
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

describe('typed figures', () => {
  test.each([
    ['en-US', '12,50', '12.50'],
    ['de-DE', '1,234.50', '1234.50'],
    ['en-US', '1.234,50', '1234.50'],
    ['fr-FR', ' 12.5 ', '12.5'],
    ['fr-FR', '1 234,5', '1234.5'],
    ['en-IN', '1,23,456.50', '123456.50'],
    ['de-DE', '1.234.567', '1234567'],
    ['en-US', '1,234', '1234'],
    ['de-DE', '1,234', '1.234'],
    ['de-DE', '1.200', '1200'],
    ['en-US', '1.200', '1.200'],
    ['en-US', '0,125', '0.125'],
  ])('in %s, "%s" is %s', (locale, typed, text) => {
    expect(readFigure(typed, marksOf(locale)).text).toBe(text);
  });

  test('asks about "1,234" where the locale does not settle it, and never takes a rate as grouped', () => {
    const asked = { text: '1,234', question: 'Is this 1234 or 1.234? Type it without the comma.' };
    expect(readFigure('1,234', marksOf('de-CH'))).toEqual(asked);
    expect(readFigure('1,234', marksOf('en-US'), { isRate: true })).toEqual(asked);
    expect(readFigure('1.085', marksOf('de-DE'), { isRate: true }).text).toBe('1.085');
  });
});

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
    expect(await claimsOf(app)).toMatchObject([{ total: '12.50' }]);
  });
});
