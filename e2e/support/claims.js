import { expect } from '@playwright/test';
import { button, chooseFiles } from './controls.js';

export async function startClaim(page, templateName) {
  await button(page, 'New claim').click();
  await page.getByRole('button', { name: new RegExp(`^${templateName}.*Receipt`) }).click();
  await expect(button(page, 'Save draft')).toBeVisible();
}

export async function attachReceipt(page, buffer, name = 'taxi.jpg') {
  const isPdf = name.endsWith('.pdf');
  await button(page, 'Add receipt').click();
  const source = button(page, isPdf ? /^Choose a file/ : /^Choose a photo/);
  await chooseFiles(page, source, { name, buffer, mimeType: isPdf ? 'application/pdf' : 'image/jpeg' });
  await expect(button(page, 'Remove Receipt')).toBeVisible();
}

export async function submitForm(page) {
  await button(page, 'Submit').click();
  await expect(button(page, 'Withdraw claim')).toBeVisible();
}
