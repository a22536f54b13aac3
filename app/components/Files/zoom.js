export const MAX_ZOOM = 5;

/** 1 is the whole picture, or a page's whole width. */
export function clampZoom(zoom) {
  'worklet';

  return Math.min(MAX_ZOOM, Math.max(1, zoom));
}
