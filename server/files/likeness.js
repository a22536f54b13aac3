import sharp from 'sharp';
import perceptualHash from 'sharp-phash';
import { hasDetail, THUMBNAIL_SIDE } from '../../core/files/likeness.js';

const DRAFT_SIDE = 2 * THUMBNAIL_SIDE;

const greySquare = (side) => ({ raw: { width: side, height: side, channels: 1 } });

/**
 * Averages each row down to DRAFT_SIDE pixels, and returns the rows as columns. sharp's own resizing rounds its
 * steps to whole pixels, which shifts the print enough to make two sizes of one picture look different.
 */
function shrinkRows(pixels, width) {
  const height = pixels.length / width;
  const step = width / DRAFT_SIDE;
  const shrunk = new Uint8ClampedArray(DRAFT_SIDE * height);
  const sums = new Uint32Array(width + 1);
  const sumTo = (x) => sums[Math.floor(x)] + (x % 1) * (sums[Math.ceil(x)] - sums[Math.floor(x)]);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) sums[x + 1] = sums[x] + pixels[y * width + x];
    for (let cell = 0; cell < DRAFT_SIDE; cell += 1)
      shrunk[cell * height + y] = (sumTo(Math.min(width, (cell + 1) * step)) - sumTo(cell * step)) / step;
  }
  return shrunk;
}

/** A photo's `{hash, thumbnail}`, unless it is blank. Decoding every pixel also proves that the photo is whole. */
export async function likenessOf(photo) {
  const { data, info } = await photo
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const draft = shrinkRows(shrinkRows(data, info.width), info.height);
  const thumbnail = await sharp(draft, greySquare(DRAFT_SIDE))
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { kernel: 'linear' })
    .greyscale()
    .raw()
    .toBuffer();
  if (!hasDetail(thumbnail)) return undefined;
  return {
    hash: await perceptualHash(thumbnail, greySquare(THUMBNAIL_SIDE)),
    thumbnail: thumbnail.toString('base64'),
  };
}
