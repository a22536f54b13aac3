import pLimit from 'p-limit';
import sharp from 'sharp';
import { invalid, tooLarge } from '../../core/common/errors.js';
import { LIMITS } from '../../core/common/limits.js';

const SMALL_PHOTO_PIXELS = 4_000_000;
const ENCODINGS = { jpeg: { quality: 90 }, webp: { quality: 90, effort: 1 }, png: {} };

sharp.cache(false);
sharp.concurrency(1);

// Decoding a large photo can take hundreds of megabytes, so those go one at a time.
const smallPhotos = pLimit(3);
const largePhotos = pLimit(1);

function refuseDamaged() {
  throw invalid({ file: 'This photo is damaged or cut off. Take or save it again.' }, 'unsupported_file');
}

/** Answers the photo without its metadata, where a position may be, or null if it has none. */
export async function stripPhoto(path) {
  const photo = sharp(path, { limitInputPixels: false, failOn: 'error' });
  const { width, height, channels, depth, format, exif, xmp, iptc, comments } = await photo
    .metadata()
    .catch(refuseDamaged);
  // The limit is for three bytes a pixel. Transparency or deep colour lowers it, as memory is what it guards.
  const pixelLimit = (LIMITS.imagePixels * 3) / Math.max(3, channels * (depth === 'uchar' ? 1 : 2));
  if (width * height > pixelLimit) {
    throw tooLarge(`This photo is over the limit of ${Math.floor(pixelLimit / 1e6)} megapixels.`);
  }
  const inTurn = width * height > SMALL_PHOTO_PIXELS ? largePhotos : smallPhotos;
  // A PNG can keep its metadata after the pixels, where reading the header does not find it.
  if (exif || xmp || iptc || comments || format === 'png') {
    return inTurn(() =>
      photo.autoOrient().toFormat(format, ENCODINGS[format]).toBuffer().catch(refuseDamaged),
    );
  }
  // Decoding to a thumbnail is the cheapest proof that the photo is whole.
  await inTurn(() =>
    photo.resize(32, 32, { fit: 'fill', kernel: 'nearest' }).raw().toBuffer().catch(refuseDamaged),
  );
  return null;
}
