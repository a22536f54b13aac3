import { invalid } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';
import { fileTooLarge } from '../../core/files/rules.js';
import { declaredBytes } from './bodies.js';

// Room for the multipart boundaries and headers around the file.
const ENVELOPE_BYTES = 16 * 1024;

const noFile = () => invalid({ file: 'Send one whole file as multipart form data, in the field "file".' });

const cleanName = (name) =>
  [
    ...(name ?? '')
      .replace(/\p{Cc}/gu, '')
      .toWellFormed()
      .trim(),
  ]
    .slice(-LIMITS.nameLength)
    .join('') || 'file';

async function* contentOf(part, limit) {
  part.file.once('limit', () => part.file.destroy());
  try {
    if (!part.file.truncated) yield* part.file;
  } catch {
    if (!part.file.truncated) throw noFile();
  }
  if (part.file.truncated) throw fileTooLarge(limit);
}

/** Streams the request's file to disk and lends it to `use` as `{name, path, size, sha256}`. */
export async function withUpload(request, { limit, fileStore }, use) {
  try {
    if (Number(request.headers['content-length']) > limit + ENVELOPE_BYTES) throw fileTooLarge(limit);
    return await fileStore.withRoomFor(Math.min(declaredBytes(request), limit), async () => {
      // The parser would wait for ever on a request that was dropped before it began.
      if (request.raw.destroyed) throw noFile();
      const part = await request
        .file({ limits: { fileSize: limit, files: 1, fields: 10, fieldSize: 1024 } })
        .catch(() => null);
      if (part?.fieldname !== 'file') throw noFile();
      return fileStore.receive(contentOf(part, limit), (upload) =>
        use({ ...upload, name: cleanName(part.filename) }),
      );
    });
  } finally {
    // Whatever is left is read and dropped; a client that is still sending could not read the answer.
    request.raw.unpipe().resume();
  }
}
