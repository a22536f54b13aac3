import { on } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** The bytes of each file in a ZIP, by its path. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const entries = on(zip, 'entry', { close: ['end'] });
  const files = {};
  zip.readEntry();
  for await (const [entry] of entries) {
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream).call(zip, entry));
    zip.readEntry();
  }
  return files;
}
