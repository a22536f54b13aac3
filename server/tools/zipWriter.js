import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

const MISSING_LIST = 'Missing files.txt';
const MISSING_INTRO = 'These files are no longer on the server. A backup may still hold them.';

function unlessGone(error) {
  if (error.code !== 'ENOENT') throw error;
}

const streamOf = (content) => Readable.from(content, { objectMode: false });

async function* openEach(fileStore, entries) {
  const readWhole = async ({ fileId, path }) => ({
    path,
    stream: await readFile(fileStore.pathOf(fileId)).then(streamOf, unlessGone),
  });
  for await (const { fileId, content, smallFiles, path } of entries) {
    if (smallFiles) yield* await Promise.all(smallFiles.map(readWhole));
    else if (content) yield { path, stream: streamOf(content), compress: true };
    else yield { path, stream: await fileStore.read(fileId).catch(unlessGone) };
  }
}

/**
 * Yields a ZIP. An entry is a stored file `{fileId, path}`, text `{content, path}`, or `{smallFiles}`: stored files that
 * are read into memory together, since waiting for thousands in turn is slow. One entry is open at a time.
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
    for await (const { stream, path, compress = false } of openEach(fileStore, entries)) {
      open = stream;
      if (!open) {
        missing.push(path);
        continue;
      }
      if (zip.outputStream.destroyed) open.destroy();
      else zip.addReadStreamLazy(path, { compress }, handOver);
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
