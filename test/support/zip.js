import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** The bytes of each file in a ZIP, by its path. */
export async function readZip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) => {
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject);
  });
  const open = promisify(zip.openReadStream.bind(zip));
  return new Map(
    await Promise.all(entries.map(async (entry) => [entry.fileName, await buffer(await open(entry))])),
  );
}
