import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { LIMITS } from '../../core/common/limits.js';

const UTF8_NAME_FLAG = 0x800;

// What macOS, Windows and Office leave beside the files that were meant.
const STRAY = /(^|\/)(__MACOSX\/|(\.[^/]*|~\$[^/]*|thumbs\.db|desktop\.ini)?$)/i;

const tidy = (name) => [...name.replace(/\p{Cc}/gu, '')].slice(-LIMITS.nameLength).join('');

// Names are only ever shown and matched, never used as paths, so none is refused.
export const openZip = (path) => yauzl.openPromise(path, { decodeStrings: false, autoClose: false });

async function unpack(zip, entry) {
  if (entry.isEncrypted()) return { problemCode: 'locked_zip' };
  if (entry.uncompressedSize > LIMITS.adminFileBytes) return { problemCode: 'too_large' };
  // yauzl fails an entry that outgrows its stated size, so the stated sizes can be trusted.
  const bytes = await zip
    .openReadStreamPromise(entry)
    .then(buffer)
    .catch(() => null);
  return bytes && crc32(bytes) === entry.crc32 ? { bytes } : { problemCode: 'damaged_in_zip' };
}

/** Yields `{name, folder, size, read}` for each real file. `read` answers `{bytes}` or `{problemCode}`. */
export async function* filesIn(zip) {
  for await (const entry of zip.eachEntry()) {
    // macOS writes UTF-8 names without saying so.
    const flags = isUtf8(entry.fileNameRaw) ? UTF8_NAME_FLAG : 0;
    const path = yauzl.getFileNameLowLevel(flags, entry.fileNameRaw, entry.extraFields, false);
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
}
