import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { PDF } from '../../../core/files/rules';
import fileError from './fileError';

async function pictureAsPage({ uri }) {
  const source = `data:image/*;base64,${await new File(uri).base64()}`;
  return { html: `<img src="${source}" style="max-width: 100%; max-height: 95vh">` };
}

export async function print(content) {
  try {
    await printAsync(content);
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export default async function printFile(file, password) {
  // Neither system's print service takes a password.
  if (password) throw fileError('print_protected');
  await print(file.mediaType === PDF ? { uri: file.uri } : await pictureAsPage(file));
}
