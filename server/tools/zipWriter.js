import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

const MISSING_LIST = 'Missing files.txt';
const MISSING_INTRO = 'These files are no longer on the server. A backup may still hold them.';

/**
 * Yields a ZIP of stored files, given as `{fileId, path}`, and of text as `{content, path}`, with one open at a time.
 * Photos and PDFs are compressed already, so they are only copied. Files that are gone are named in a list.
 */
export async function* zipStoredFiles(fileStore, entries) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  let open;
  // yazl keeps whatever it is given for an entry until the end, so it is not given the stream itself.
  const handOver = (receive) => receive(null, open);

  async function addEntries() {
    const missing = [];
    const readStored = (fileId, path) =>
      fileStore.read(fileId).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
        missing.push(path);
      });
    for await (const { fileId, content, path } of entries) {
      open = content ? Readable.from(content, { objectMode: false }) : await readStored(fileId, path);
      if (!open) continue;
      if (zip.outputStream.destroyed) open.destroy();
      else zip.addReadStreamLazy(path, { compress: Boolean(content) }, handOver);
      await finished(open);
    }
    if (missing.length > 0)
      zip.addBuffer(Buffer.from([MISSING_INTRO, ...missing].join('\r\n')), MISSING_LIST);
    zip.end();
  }

  zip.on('error', fail);
  addEntries().catch(fail);
  try {
    yield* zip.outputStream;
  } finally {
    // A download that is abandoned must not leave its file open.
    open?.destroy();
  }
}
