// Recognises a picture that was saved, compressed or resized again. A perceptual hash finds the candidates, but it is
// alike for any two receipts of one shop, so each candidate's thumbnail is then compared pixel by pixel.
/* global atob -- Node, Hermes and browsers all have it. */
import { prepared } from '../database/prepared.js';
import { insertRow } from '../database/rows.js';

export const THUMBNAIL_SIDE = 96;

// The 64 bits are indexed in four bands. Two hashes that differ in up to three bits have a band in common.
const BANDS = ['band0', 'band1', 'band2', 'band3'];
const BAND_BITS = 16;
const CANDIDATES_PER_BAND = 50;
// In grey levels out of 255.
const MOST_DIFFERENCE = 7;
const LEAST_CONTRAST = 24;

const selectCandidates = BANDS.map((band) =>
  prepared((db, p) =>
    db
      .selectFrom('photoLikenesses')
      .select(['contentKey', 'thumbnail'])
      .where('companyId', '=', p.companyId)
      .where(band, '=', p[band])
      .orderBy('fileId', 'desc')
      .limit(CANDIDATES_PER_BAND),
  ),
);

export const forgetLikeness = prepared((db, p) =>
  db.deleteFrom('photoLikenesses').where('fileId', '=', p.fileId),
);

/** A blank picture is like every other blank one, which says nothing. */
export const hasDetail = (pixels) => Math.max(...pixels) - Math.min(...pixels) >= LEAST_CONTRAST;

const bandsOf = (hash) =>
  Object.fromEntries(
    BANDS.map((band, index) => [band, parseInt(hash.slice(index * BAND_BITS, (index + 1) * BAND_BITS), 2)]),
  );

/** Each thumbnail is a string with one character for a pixel. */
function areAlike(one, other) {
  for (let pixel = 0; pixel < one.length; pixel += 1) {
    if (Math.abs(one.charCodeAt(pixel) - other.charCodeAt(pixel)) > MOST_DIFFERENCE) return false;
  }
  return true;
}

/** The `contentKey` of a stored photo of the same picture, if the company has one. */
export async function findSamePicture(ctx, { hash, thumbnail }) {
  const keys = { companyId: ctx.company.id, ...bandsOf(hash) };
  const pixels = atob(thumbnail);
  for (const select of selectCandidates) {
    const match = (await select(ctx, keys)).find((candidate) => areAlike(pixels, atob(candidate.thumbnail)));
    if (match) return match.contentKey;
  }
  return undefined;
}

/** `hash` is 64 binary digits, and `thumbnail` the grey pixels in Base64. */
export const recordLikeness = (ctx, { id, companyId, contentKey }, { hash, thumbnail }) =>
  insertRow(ctx, 'photoLikenesses', { fileId: id, companyId, contentKey, ...bandsOf(hash), thumbnail });
