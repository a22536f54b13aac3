// In a browser a file in hand also has its `blob`, and lives in memory until it is released.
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

export function clearTemporaryFiles() {
  liveUris.forEach((uri) => releaseFile({ uri }));
}
