import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isPhotoUpload, PDF } from '../../core/files/rules.js';
import { digesting } from './digesting.js';
import { guardDiskReserve } from './diskReserve.js';
import { isCutOffPdf } from './pdfEnd.js';

const PRIVATE_FILE = { mode: 0o600 };
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
// An upload as small as a selfie also stays in memory, which spares reading it back for each check.
const HELD_BYTES = 256 * 1024;

// sharp is loaded with the first photo.
const preparePhotoFor = async (...job) => (await import('./photos.js')).preparePhotoFor(...job);

export const filesFolderIn = (data) => join(data, 'files');

// An id starts with its time and ends at random, so the end spreads files evenly.
export const storedPath = (folder, id) => join(folder, id.slice(-2), id);

export async function flush(path) {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Files by id in a private folder. Whatever stores one answers only once it is on disk. */
export async function openFileStore(folder, { diskReserve } = {}) {
  const incoming = join(folder, 'incoming');
  await mkdir(incoming, PRIVATE_FOLDER);

  const pathOf = (id) => storedPath(folder, id);
  const remove = (id) => rm(pathOf(id), { force: true });

  async function place(id, write) {
    const path = pathOf(id);
    try {
      if (await mkdir(dirname(path), PRIVATE_FOLDER)) await flush(folder);
      await write(path);
      await Promise.all([flush(path), flush(dirname(path))]);
    } catch (error) {
      await remove(id);
      throw error;
    }
  }

  const put = (id, bytes) => place(id, (path) => writeFile(path, bytes, PRIVATE_FILE));

  return {
    folder,
    incoming,
    pathOf,
    put,
    diskReserve,
    withRoomFor: guardDiskReserve(folder, diskReserve),
    remove,
    read: async (id) => (await open(pathOf(id))).createReadStream(),

    /** Lends `use` an upload as `{path, size, sha256}`, with the `content` of a small one. Removes what it does not `keep`. */
    async receive(stream, use) {
      const path = join(incoming, randomUUID());
      const output = createWriteStream(path, PRIVATE_FILE);
      const held = [];
      let size = 0;
      let sha256;
      async function* holding() {
        for await (const chunk of stream) {
          size += chunk.length;
          if (size <= HELD_BYTES) held.push(chunk);
          yield chunk;
        }
      }
      try {
        await pipeline(
          digesting(holding(), (digest) => {
            sha256 = digest;
          }),
          output,
        );
        return await use({
          path,
          size,
          sha256,
          content: size <= HELD_BYTES ? Buffer.concat(held) : undefined,
        });
      } finally {
        await rm(path, { force: true });
      }
    },

    mediaTypeOf: async (upload) => (await import('./mediaType.js')).readMediaType(upload),

    likenessOf: async ({ id, mediaType, size }) =>
      (await preparePhotoFor(null, { path: pathOf(id), mediaType, size })).likeness,

    /**
     * Stores an upload, a photo without its metadata, and returns the stored `{mediaType, size}`, with a photo's
     * `likeness` and whether a PDF `isCutOff`.
     */
    async keep(id, { path, size, content, isSelfie }, mediaType, uploaderId) {
      const { bytes, ...details } = isPhotoUpload(mediaType)
        ? await preparePhotoFor(uploaderId, { path, size, content, mediaType, isSelfie })
        : { mediaType, isCutOff: mediaType === PDF && (await isCutOffPdf({ path, size })) };
      await (bytes ? put(id, bytes) : place(id, (target) => rename(path, target)));
      return { ...details, size: bytes?.length ?? size };
    },
  };
}
