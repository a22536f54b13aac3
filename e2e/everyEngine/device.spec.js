import sharp from 'sharp';
import { addTemplate } from '../../sample/claims.js';
import { samplePhoto } from '../../sample/samples.js';
import { eventRow, openAttendance, setUpWorkplace, storedEvents } from '../support/attendance.js';
import { startClaim, submitForm } from '../support/claims.js';
import { button, chooseFiles, field, press } from '../support/controls.js';
import { WITH_CAMERA } from '../support/engines.js';
import { expect, signIn, test } from '../support/fixtures.js';

test.use(WITH_CAMERA);

async function storedPicture(person, fileId) {
  const { url } = await person.get(`/files/${fileId}/link`);
  return sharp(await person.get(url));
}

async function openClaim(page, company) {
  const { employee } = await company.hireTeam();
  await addTemplate(company.admin);
  await signIn(page, employee, 'claims');
  await startClaim(page, 'Travel');
  return employee;
}

test('the camera opens on every try, and its photo arrives upright and shrunk', async ({ page, company }) => {
  const employee = await openClaim(page, company);
  await field(page, 'Amount').fill('12.50');
  const sideways = sharp(await samplePhoto({ width: 4000, height: 3000 })).withMetadata({ orientation: 6 });
  const photo = { name: 'image.jpg', mimeType: 'image/jpeg', buffer: await sideways.toBuffer() };

  for (let tries = 0; tries < 3; tries += 1) {
    if (tries > 0) await press(page, 'Remove Receipt');
    await press(page, 'Add receipt');
    await chooseFiles(page, button(page, /^Take a photo/), photo);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await submitForm(page);

  const [{ id }] = (await employee.get('/claims')).items;
  const [{ receiptFileId }] = (await employee.get(`/claims/${id}`)).items;
  const stored = await storedPicture(employee, receiptFileId);
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 1732, height: 2309 });
});

test('a selfie from the live camera goes with the clock-in', async ({ page, context, company }) => {
  const { employee, site } = await setUpWorkplace(company);
  await company.admin.patch(`/sites/${site.id}`, { selfieRequired: true });
  await openAttendance(page, employee);
  await context.grantPermissions(['geolocation', 'camera']);
  await expect(page.getByText('Clocking in takes a selfie.')).toBeVisible();
  await press(page, 'Clock In');
  await press(page, 'Take photo and clock in');
  await expect(eventRow(page, 'Clocked in')).toBeVisible();

  await expect.poll(async () => (await storedEvents(employee))[0].photoFileId).toBeTruthy();
  const [{ photoFileId }] = await storedEvents(employee);
  const { channels } = await (await storedPicture(employee, photoFileId)).stats();
  expect(Math.max(...channels.map(({ max }) => max)), 'a picture that is not black').toBeGreaterThan(50);
});

/** A desktop has no keyboard on its screen, so this reports the view that a phone's leaves, as Safari does. */
const showOnly = (page, height, pageTop = 0) =>
  page.evaluate(
    (view) => {
      for (const [name, value] of Object.entries(view)) {
        Object.defineProperty(window.visualViewport, name, { value, configurable: true });
      }
      window.visualViewport.dispatchEvent(new Event('resize'));
    },
    { height, pageTop },
  );

async function expectWithin(control, top, bottom) {
  await expect(async () => {
    const { y, height } = await control.boundingBox();
    expect(y).toBeGreaterThanOrEqual(top);
    expect(y + height).toBeLessThanOrEqual(bottom);
  }).toPass({ timeout: 20_000 });
}

test('a screen’s button, its focused field and a sheet stay above the keyboard', async ({
  page,
  company,
  viewport,
}) => {
  await openClaim(page, company);
  await field(page, 'Amount').click();
  await showOnly(page, 420, 60);
  await expectWithin(button(page, 'Submit'), 60, 480);
  await expectWithin(field(page, 'Amount'), 60, 480);

  await press(page, 'Add receipt');
  await expectWithin(button(page, /^Choose a file/), 60, 480);
  await showOnly(page, viewport.height);
  await expectWithin(button(page, /^Choose a file/), 480, viewport.height);
});
