import { isUtf8 } from 'node:buffer';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { tooLarge } from '../../core/common/errors.js';
import { inMegabytes, LIMITS, MEGABYTE } from '../../core/common/limits.js';

const UTF8_NAME_FLAG = 0x800;
const GIGABYTE = 1024 * MEGABYTE;

// What macOS, Windows and Office leave beside the files that were meant.
const STRAY = /(^|\/)(__MACOSX\/|(\.[^/]*|~\$[^/]*|thumbs\.db|desktop\.ini)?$)/i;

const tidy = (name) => [...name.replace(/\p{Cc}/gu, '')].slice(-LIMITS.nameLength).join('');

const inWords = (bytes) => (bytes < GIGABYTE ? inMegabytes(bytes) : `${bytes / GIGABYTE} GB`);

export const tooManyEntries = (what) =>
  tooLarge(`${what} is over the limit of ${LIMITS.zipEntries.toLocaleString('en')} entries.`);

async function readEntry(zip, entry) {
  // yauzl fails an entry that is not of its stated size, so the stated sizes can be trusted.
  const bytes = Buffer.alloc(entry.uncompressedSize);
  let filled = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) filled += chunk.copy(bytes, filled);
  return bytes;
}

async function unpack(zip, entry) {
  if (entry.isEncrypted()) return { problemCode: 'locked_zip' };
  if (entry.uncompressedSize > LIMITS.adminFileBytes) return { problemCode: 'too_large' };
  const bytes = await readEntry(zip, entry).catch(() => null);
  return bytes && crc32(bytes) === entry.crc32 ? { bytes } : { problemCode: 'damaged_in_zip' };
}

function pathOf({ fileNameRaw, extraFields }) {
  // macOS writes UTF-8 names without saying so.
  const flags = isUtf8(fileNameRaw) ? UTF8_NAME_FLAG : 0;
  return yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
}

/**
 * Yields `{name, folder, size, read}` for each real file. `read` answers `{bytes}` or `{problemCode}`.
 * A ZIP past a limit is refused, under the words `what`.
 */
export async function* filesInZip(zipPath, what, mostUnpackedBytes = LIMITS.zipUnpackedBytes) {
  // Names are only ever shown and matched, never used as paths, so none is refused.
  const zip = await yauzl.openPromise(zipPath, { decodeStrings: false, autoClose: false });
  try {
    if (zip.entryCount > LIMITS.zipEntries) throw tooManyEntries(what);
    let unpackedBytes = 0;
    for await (const entry of zip.eachEntry()) {
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > mostUnpackedBytes)
        throw tooLarge(`${what} is over the limit of ${inWords(mostUnpackedBytes)} unpacked.`);
      const path = pathOf(entry);
      if (STRAY.test(path)) continue;
      const folders = path.split('/');
      const name = tidy(folders.pop());
      yield {
        name,
        folder: tidy(folders.join('/')) || null,
        size: entry.uncompressedSize,
        read: () => unpack(zip, entry),
      };
    }
  } finally {
    zip.close();
  }
}
