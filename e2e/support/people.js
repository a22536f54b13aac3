import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { button } from './claims.js';

export async function chooseSheet(page, buffer, buttonName = 'Choose a file') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
}

/** Presses a button that saves a CSV file, and answers it as Papa Parse does. */
export async function downloadCsv(page, buttonName) {
  const downloading = page.waitForEvent('download');
  await button(page, buttonName).click();
  return Papa.parse(await readFile(await (await downloading).path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
}
