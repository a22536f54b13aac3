const SELFIE_LONG_SIDE = 1024;
// A budget of pixels, not a long side, keeps the print on a long till roll legible.
const DOCUMENT_PIXELS = 4_000_000;

function shrink({ width, height }, factor) {
  const scale = Math.min(1, factor);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** How each kind of photo is taken and stored. `fit` gives the size to store, and never enlarges. */
export default {
  selfie: {
    camera: 'front',
    quality: 0.7,
    fit: (size) => shrink(size, SELFIE_LONG_SIDE / Math.max(size.width, size.height)),
  },
  document: {
    camera: 'back',
    quality: 0.8,
    keepsPng: true,
    fit: (size) => shrink(size, Math.sqrt(DOCUMENT_PIXELS / (size.width * size.height))),
  },
};
