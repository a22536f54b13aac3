// In a browser a file in hand also has its `blob`, and lives in memory until it is released.
import fileError from './fileError';

const liveUris = new Set();

export function fileFromBlob(blob, { name, mediaType }) {
  const uri = URL.createObjectURL(blob);
  liveUris.add(uri);
  return { uri, blob, size: blob.size, name, mediaType };
}

export function releaseFile({ uri }) {
  URL.revokeObjectURL(uri);
  liveUris.delete(uri);
}

export async function fileFromPicker(asset, details) {
  releaseFile(asset);
  return fileFromBlob(asset.file, details);
}

export const fileFromBytes = (bytes, details) =>
  fileFromBlob(new Blob([bytes], { type: details.mediaType }), details);

export const readBytes = async ({ blob }) => new Uint8Array(await blob.arrayBuffer());

/** A browser will not send a file that was saved again after it was picked, and reports that as a network failure. */
export async function requireUnchanged({ blob }) {
  try {
    await blob.slice(0, 1).arrayBuffer();
  } catch {
    throw fileError('file_changed');
  }
}

export function clearTemporaryFiles() {
  liveUris.forEach((uri) => releaseFile({ uri }));
}
