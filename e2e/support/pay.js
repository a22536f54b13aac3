import { chooseFiles } from './controls.js';

/** Presses the button that opens the file picker, and picks `files`, by name. */
export async function upload(page, buttonName, files) {
  const mimeTypeOf = (name) => `application/${name.split('.').at(-1)}`;
  await chooseFiles(
    page,
    page.getByRole('button', { name: buttonName }),
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: mimeTypeOf(name) })),
  );
}

export async function choosePerson(page, pickerName, fullName) {
  await page.getByRole('button', { name: pickerName }).click();
  await page.getByRole('dialog').last().getByRole('button', { name: fullName }).click();
}
