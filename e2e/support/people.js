import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { PASSWORD } from '../../sample/company.js';
import { button, chooseFiles, fill } from './controls.js';

/** The first-run form, but for its currency. */
export const fillSetupForm = (page, password = PASSWORD) =>
  fill(page, {
    'Company name': 'Acme',
    'Company code': 'acme',
    'Your name': 'Ada Lim',
    Email: 'ada@example.com',
    Password: password,
  });

export const chooseSheet = (page, buffer, buttonName = 'Choose a file') =>
  chooseFiles(page, button(page, buttonName), {
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer,
  });

export async function previewSheet(page, ...choice) {
  await chooseSheet(page, ...choice);
  await button(page, 'Preview').click();
}

/** Presses a button that saves a CSV file, and answers it as Papa Parse does. */
export async function downloadCsv(page, buttonName) {
  const downloading = page.waitForEvent('download');
  await button(page, `${buttonName} as CSV`).click();
  return Papa.parse(await readFile(await (await downloading).path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
}
