import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function startClaim(page, templateName) {
  await button(page, 'New claim').click();
  await page.getByRole('button', { name: new RegExp(`^${templateName}.*Receipt`) }).click();
  await expect(button(page, 'Save draft')).toBeVisible();
}

export async function attachReceipt(page, buffer, name = 'taxi.jpg') {
  const isPdf = name.endsWith('.pdf');
  await button(page, 'Add receipt').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, isPdf ? /^Choose a file/ : /^Choose a photo/).click();
  await (await choosing).setFiles({ name, buffer, mimeType: isPdf ? 'application/pdf' : 'image/jpeg' });
  await expect(button(page, 'Remove Receipt')).toBeVisible();
}

export async function submitForm(page) {
  await button(page, 'Submit').click();
  await expect(button(page, 'Withdraw claim')).toBeVisible();
}
