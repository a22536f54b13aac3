import { fileURLToPath } from 'node:url';
import { claimsCompany } from '../sample/claims.js';
import { samplePdf } from '../sample/samples.js';
import { attachReceipt, startClaim, submitForm } from './support/claims.js';
import { button, chooseFiles, field, shown } from './support/controls.js';
import { expect, signIn, test } from './support/fixtures.js';

const HEIC = fileURLToPath(new URL('../test/fixtures/red-blue.heic', import.meta.url));

test('a cut-off PDF is refused beside its field, and a HEIC photo becomes the receipt', async ({
  page,
  server,
}) => {
  const { employee } = await claimsCompany(server, { template: { receiptRequired: true } });
  await signIn(page, employee, 'claims');
  await startClaim(page, 'Travel');
  await field(page, 'Amount').fill('8.40');
  await attachReceipt(page, (await samplePdf('Taxi')).subarray(0, -200), 'taxi.pdf');
  await expect(shown(page, /Not uploaded. This PDF is cut off/)).toBeVisible();
  await button(page, 'Remove Receipt').click();

  await button(page, 'Add receipt').click();
  await chooseFiles(page, button(page, /^Choose a file/), HEIC);
  await expect(button(page, 'Open Receipt').locator('img')).toHaveJSProperty('naturalWidth', 98, {
    timeout: 30_000,
  });
  await submitForm(page);
  const [{ id }] = (await employee.get('/claims')).items;
  const [{ receiptFileId }] = (await employee.get(`/claims/${id}`)).items;
  expect(await employee.get(`/files/${receiptFileId}/link`)).toMatchObject({
    name: 'red-blue.jpg',
    mediaType: 'image/jpeg',
  });
});
