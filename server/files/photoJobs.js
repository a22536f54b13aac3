// The work on one photo, in the server or, for a large one, in a worker process.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { invalid, Refusal, tooLarge } from '../../core/common/errors.js';
import { LIMITS, MEGABYTE } from '../../core/common/limits.js';
import { HEIC_TYPES, JPEG, PNG, WEBP } from '../../core/files/rules.js';
import { likenessOf } from './likeness.js';

const MOST_MEGABYTES = 240;
const ENCODINGS = {
  [JPEG]: (photo) => photo.flatten({ background: 'white' }).jpeg({ quality: 90, optimiseCoding: false }),
  [PNG]: (photo) => photo.png({ adaptiveFiltering: true }),
  [WEBP]: (photo) => photo.webp({ quality: 90, effort: 1 }),
};
// Below this size a PNG stays one even if it has grown, since JPEG blurs a screenshot's print.
const HARMLESS_BYTES = 2 * MEGABYTE;

sharp.cache(false);
sharp.concurrency(1);

export function refuseDamaged(error) {
  if (error instanceof Refusal || error.syscall) throw error;
  throw invalid({ file: 'This photo is damaged or cut off. Take or save it again.' }, 'unsupported_file');
}

export function requireWithinPixels({ width, height }, limit) {
  if (width * height > limit)
    throw tooLarge(`This photo is over the limit of ${Math.floor(limit / 1e6)} megapixels.`);
}

export const openPhoto = (input, options) =>
  sharp(input, { limitInputPixels: false, failOn: 'error', autoOrient: true, ...options });

/** The library's `display` would copy the pixels out with a fourth channel, which nearly doubles the memory. */
async function decodeHeic(path) {
  const { default: heif } = await import('libheif-js/wasm-bundle.js');
  const image = new heif.HeifDecoder().decode(await readFile(path)).find((one) => one.is_primary());
  requireWithinPixels({ width: image.get_width(), height: image.get_height() }, LIMITS.heicPixels);
  const { channels } = await heif.heif_js_decode_image2(
    image.handle,
    heif.heif_colorspace.heif_colorspace_RGB,
    heif.heif_chroma.heif_chroma_interleaved_RGB,
  );
  const [{ data, stride, width, height }] = channels;
  // Its rows are padded, and sharp takes them end to end.
  for (let y = 1; y < height; y += 1) data.copyWithin(y * width * 3, y * stride, y * stride + width * 3);
  return openPhoto(data.subarray(0, width * height * 3), { raw: { width, height, channels: 3 } });
}

/** Encoding drops the metadata, where a position may be. */
async function encode(photo, mediaType) {
  const { width, height } = (await photo.metadata()).autoOrient;
  const scale = Math.sqrt(LIMITS.storedPixels / (width * height));
  if (scale < 1) photo.resize({ width: Math.max(1, Math.floor(width * scale)) });
  return { mediaType, bytes: await ENCODINGS[mediaType](photo).toBuffer() };
}

async function toStoredForm({ path, mediaType, size, canBeStoredAsIs }) {
  if (HEIC_TYPES.includes(mediaType)) return encode(await decodeHeic(path), JPEG);
  if (canBeStoredAsIs) return { mediaType };
  const encoded = await encode(openPhoto(path), mediaType);
  const hasSwollen = mediaType !== JPEG && encoded.bytes.length > Math.max(size, HARMLESS_BYTES);
  return hasSwollen ? encode(openPhoto(path), JPEG) : encoded;
}

/** Returns `{mediaType, likeness}`, and the `bytes` to store unless the upload can be stored as it is. */
export async function preparePhoto(photo) {
  try {
    const stored = await toStoredForm(photo);
    const picture = openPhoto(stored.bytes ?? photo.path);
    if (!photo.isSelfie) return { ...stored, likeness: await likenessOf(picture) };
    // Decoding it small is the quickest proof that it is whole.
    await picture.resize(16).raw().toBuffer();
    return stored;
  } catch (error) {
    return refuseDamaged(error);
  }
}

export async function prepareLargePhoto(photo, { limitGrowth }) {
  await limitGrowth(
    MOST_MEGABYTES,
    `This photo takes over ${MOST_MEGABYTES} MB of memory to read. Save it at a smaller size.`,
  );
  return preparePhoto(photo);
}
