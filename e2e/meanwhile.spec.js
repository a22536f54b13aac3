// What a screen does when its record changes elsewhere: on another device, in another tab, or by a colleague.
import { clockEvent, fixNear, HEAD_OFFICE } from '../sample/attendance.js';
import { addTemplate, claimBody, draftClaim, item } from '../sample/claims.js';
import { samplePhoto } from '../sample/samples.js';
import { openAttendance, setUpWorkplace, storedEvents } from './support/attendance.js';
import { attachReceipt, startClaim } from './support/claims.js';
import { button, field, fill, press, shown } from './support/controls.js';
import { DESKTOP, expect, expectAccessible } from './support/fixtures.js';
import { holdAnswer } from './support/forms.js';
import { test } from './support/leave.js';

const claimsOf = async (person) => (await person.get('/claims')).items;

test('an idle Home shows leave as an admin has left it', async ({ page, scene, open }) => {
  const { id } = await scene.take('2027-03-01', '2027-03-05');
  await page.clock.install({ time: '2027-02-01T01:00:00Z' });
  await open(scene.employee);
  await expect(button(page, /1 – 5 Mar.*Approved/)).toBeVisible();

  await scene.admin.post(`/leave/requests/${id}/shorten`, {
    startDate: '2027-03-01',
    endDate: '2027-03-02',
    remark: 'Busy',
  });
  await page.clock.fastForward(30_000);
  await expect(button(page, /1 – 2 Mar.*Approved/)).toBeVisible({ timeout: 10_000 });
});

test('cancelling a request that was approved meanwhile changes nothing, and says so', async ({
  page,
  scene,
  open,
}) => {
  const request = await scene.apply('2027-03-01');
  await open(scene.employee, `leave/requests/${request.id}`);
  await press(page, 'Cancel request');
  await scene.decide(request);
  await press(page, 'Yes, cancel it');
  await expect(shown(page, 'This request is now approved, and was left as it is.')).toBeVisible();
  expect((await scene.read(request)).status).toBe('approved');

  await press(page, 'Ask to cancel');
  await press(page, 'Yes, ask');
  await expect(shown(page, 'Cancellation requested')).toBeVisible();
});

test('the approvals pane opens on what is waiting now', async ({ page, scene, open }) => {
  const first = await scene.apply('2027-03-01');
  const second = await scene.apply('2027-03-08', '2027-03-09');
  await page.setViewportSize(DESKTOP);
  await open(scene.manager, 'approvals');
  await expect(shown(page, 'After approval')).toBeVisible();
  await scene.decide(first);
  await page.reload();
  await expect(button(page, /Annual, 2 days/)).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Approve')).toBeVisible();

  await scene.cancel(second);
  await press(page, 'Approve');
  await expect(shown(page, 'Your decision was not recorded')).toBeVisible();
  await expect(shown(page, 'After approval')).toBeHidden();
});

test('a shift begun on another device is ended here', async ({ page, company }) => {
  const { employee } = await setUpWorkplace(company);
  await openAttendance(page, employee);
  await expect(shown(page, /Head Office/)).toBeVisible();
  await employee.post(
    '/clock-events',
    clockEvent('in', { ...fixNear(HEAD_OFFICE, 10), deviceTime: new Date().toISOString() }),
  );
  await press(page, 'Clock Out');
  await expect(shown(page, /^Clocked out at/)).toBeVisible();
  expect(await storedEvents(employee)).toMatchObject([{ type: 'out' }, { type: 'in' }]);
});

test('a draft takes another device’s work, and keeps both where both changed', async ({
  page,
  scene,
  open,
}) => {
  const { employee } = scene;
  const template = await addTemplate(scene.admin);
  const { id, draftKey } = await draftClaim(employee, template);
  // The other device saves just ahead of this one, so that no refresh can come between them.
  async function submitAfterSavingElsewhere(...amounts) {
    let isSaved = false;
    await page.route('**/claims/drafts/*', async (route) => {
      if (route.request().method() === 'PUT' && !isSaved) {
        isSaved = true;
        await employee.put(
          `/claims/${id}`,
          claimBody(
            template,
            amounts.map((amount) => item(amount)),
          ),
        );
      }
      await route.fallback();
    });
    await press(page, 'Submit');
  }
  await open(employee, `claims/drafts/${draftKey}`);
  await expect(field(page, 'Amount')).toHaveValue('10.00');

  await submitAfterSavingElsewhere('10', '20');
  await expect(field(page, 'Amount')).toHaveValue('20.00');
  expect(await claimsOf(employee)).toMatchObject([{ status: 'draft', total: '30.00' }]);

  await fill(page, { Amount: '25' });
  await submitAfterSavingElsewhere('10', '20', '40');
  await expect(shown(page, /The other has 3 items, for USD.70.00/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'The other one');
  await expect(field(page, 'Amount')).toHaveValue('40.00');
  await press(page, 'Submit');
  await expect(button(page, 'Withdraw claim')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /USD 35.00.*Draft/)).toBeVisible();
  expect(await claimsOf(employee)).toMatchObject([{ status: 'pending', total: '70.00' }]);

  await page.goto(`/app/claims/drafts/${draftKey}?templateId=${template.id}`);
  await expect(button(page, 'Withdraw claim')).toBeVisible();
});

test('a draft follows another tab, and goes once it is deleted elsewhere', async ({
  page,
  context,
  scene,
  open,
}) => {
  await addTemplate(scene.admin);
  await open(scene.employee, 'claims');
  await startClaim(page, 'Travel');
  await fill(page, { Amount: '8' });
  await expect(shown(page, 'Saved on this device')).toBeVisible();

  const other = await context.newPage();
  await other.goto(page.url());
  await fill(other, { Description: 'Ferry' });
  await attachReceipt(other, await samplePhoto());
  await press(other, 'Remove Receipt');
  await expectAccessible(other);
  await press(other, 'Undo removing Receipt');
  await expect(field(page, 'Description')).toHaveValue('Ferry');
  await expect(button(page, 'Remove Receipt')).toBeVisible();
  await other.close();

  await press(page, 'Save draft');
  await expect(button(page, /^Travel.*Ferry/)).toBeVisible();
  const [saved] = await claimsOf(scene.employee);
  expect((await scene.employee.get(`/claims/${saved.id}`)).items[0].receiptFileId).toBeTruthy();
  await scene.employee.delete(`/claims/${saved.id}`);
  await page.reload();
  await expect(shown(page, 'No claims yet')).toBeVisible();
});

test('a slow Submit cannot be added to, deleted or left by the browser’s Back', async ({
  page,
  scene,
  open,
}) => {
  await addTemplate(scene.admin);
  await open(scene.employee, 'claims');
  await startClaim(page, 'Travel');
  await fill(page, { Amount: '8' });
  await expect(button(page, 'Delete draft')).toBeEnabled();
  const answer = await holdAnswer(page, /submit$/);
  await press(page, 'Submit');
  await answer.arrived;
  await expect(button(page, 'Add item')).toBeDisabled();
  await expect(button(page, 'Delete draft')).toBeDisabled();
  await page.evaluate(() => window.history.back());
  await expect(shown(page, 'Still sending')).toBeVisible();
  answer.deliver();
  await expect(button(page, 'Withdraw claim')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /^Travel.*Pending/)).toBeVisible();
});

test('what was typed outlasts an expired sign-in', async ({ page, scene, open, server }) => {
  const { employee } = scene;
  await open(employee, 'me/edit/particulars');
  await fill(page, { Phone: '+65 6123 4567' });
  await server.setTime('2028-06-01T00:00:00Z', { keepSessions: false });
  await press(page, 'Send for approval');
  await expect(field(page, 'Company code')).toBeVisible();
  await fill(page, { Email: employee.email, Password: employee.password });
  await press(page, 'Sign in');
  await expect(field(page, 'Phone')).toHaveValue('+65 6123 4567');
  await press(page, 'Send for approval');
  await expect(shown(page, 'Request sent')).toBeVisible();
});
