import { expect } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };

/** Signs in through the form. With `path`, such as 'leave/apply', the app opens on that screen. */
export async function signIn(page, { companyCode, email, password }, path = '') {
  await page.goto(/^http/.test(path) ? path : `/app/${path}`);
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Company code')).toBeHidden();
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
