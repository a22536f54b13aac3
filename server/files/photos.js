// Shares out the work on photos. Each person has one in hand at a time, so a colleague waits for at most one of theirs.
import pLimit from 'p-limit';
import { LIMITS } from '../../core/common/limits.js';
import { HEIC_TYPES, JPEG, PNG } from '../../core/files/rules.js';
import { createTurns } from '../turns.js';
import { createWorker } from '../worker/parent.js';
import { openPhoto, preparePhoto, refuseDamaged, requireWithinPixels } from './photoJobs.js';

const JOBS = new URL('./photoJobs.js', import.meta.url);
// All that the app sends is this small.
const SMALL_PHOTO_PIXELS = 4_200_000;
const JPEG_END = Buffer.from('ffd9', 'hex');

const turns = createTurns(1);
const smallPhotos = pLimit(3);
const largePhotos = pLimit(1);

// Each gets a new process, because the decoders never hand their memory back.
const prepareLarge = (photo) =>
  largePhotos(() => createWorker(JOBS, { heapMegabytes: 128 }).run('prepareLargePhoto', photo));

async function prepare({ content, ...photo }) {
  if (HEIC_TYPES.includes(photo.mediaType)) return prepareLarge(photo);
  const header = await openPhoto(content ?? photo.path)
    .metadata()
    .catch(refuseDamaged);
  const { width, height, channels, depth, isProgressive, exif, xmp, iptc, comments } = header;
  // The limit is for three bytes a pixel. Transparency or deep colour lowers it, as memory is what it guards.
  // So does progressive or interlaced encoding, which cannot be read a few rows at a time.
  const weight = (Math.max(3, channels * (depth === 'uchar' ? 1 : 2)) / 3) * (isProgressive ? 2 : 1);
  requireWithinPixels(header, LIMITS.imagePixels / weight);
  // A PNG can keep its metadata after the pixels, where reading the header does not find it.
  const mayHaveMetadata = exif || xmp || iptc || comments || photo.mediaType === PNG;
  const job = { ...photo, canBeStoredAsIs: !mayHaveMetadata && width * height <= LIMITS.storedPixels };
  // Nothing is worked out from a selfie's pixels, so one that has its header and its end need not be decoded.
  const isWholeJpeg = photo.mediaType === JPEG && content?.subarray(-JPEG_END.length).equals(JPEG_END);
  if (photo.isSelfie && job.canBeStoredAsIs && isWholeJpeg) return { mediaType: JPEG };
  return width * height > SMALL_PHOTO_PIXELS ? prepareLarge(job) : smallPhotos(preparePhoto, job);
}

/** `photo` is `{path, mediaType, size}`, and may have its `content`. See `preparePhoto` for the result. */
export const preparePhotoFor = (personId, photo) => turns.run(personId, () => prepare(photo));
