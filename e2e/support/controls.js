// Screens underneath the top one stay in the page, hidden.
import { button } from '../../sample/browser.js';

export { button };
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const press = (page, name) => button(page, name).click();

/** Types `values` into the fields with these labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
}

/** Presses a button that opens the file picker, and picks `files`: `{name, buffer, mimeType}`, or a list of them. */
export async function chooseFiles(page, opener, files) {
  const choosing = page.waitForEvent('filechooser');
  await opener.click();
  await (await choosing).setFiles(files);
}
