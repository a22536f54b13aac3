import { invalid, tooLarge } from '../common/errors.js';
import { inMegabytes, LIMITS } from '../common/limits.js';

export const PDF = 'application/pdf';
export const ZIP = 'application/zip';
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const ATTACHMENT_TYPES = [...PHOTO_TYPES, PDF];

export const uploadLimitFor = ({ role }) =>
  role === 'admin' ? LIMITS.adminFileBytes : LIMITS.attachmentBytes;

export const fileTooLarge = (limit) => tooLarge(`This file is over the limit of ${inMegabytes(limit)}.`);

/** `mediaType` is what the content is, whatever the file's name says. */
export function requireAcceptedUpload({ mediaType, size }, uploader) {
  const isAdmin = uploader.role === 'admin';
  if (!ATTACHMENT_TYPES.includes(mediaType) && !(isAdmin && mediaType === ZIP)) {
    const accepted = isAdmin ? 'a JPEG, PNG, WebP, PDF or ZIP' : 'a JPEG, PNG, WebP or PDF';
    throw invalid(
      { file: size === 0 ? 'This file is empty.' : `This file is not ${accepted}.` },
      'unsupported_file',
    );
  }
  if (PHOTO_TYPES.includes(mediaType) && size > LIMITS.attachmentBytes)
    throw fileTooLarge(LIMITS.attachmentBytes);
}
