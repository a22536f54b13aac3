import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/**
 * Yields a ZIP of stored files, given as `{fileId, path}`, with one of them open at a time.
 * Photos and PDFs are compressed already, so they are only copied.
 */
export async function* zipStoredFiles(fileStore, entries) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  let open;
  // yazl keeps whatever it is given for an entry until the end, so it is not given the stream itself.
  const handOver = (receive) => receive(null, open);

  async function addEntries() {
    for await (const { fileId, path } of entries) {
      open = await fileStore.read(fileId);
      if (zip.outputStream.destroyed) open.destroy();
      else zip.addReadStreamLazy(path, { compress: false }, handOver);
      await finished(open);
    }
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
