import { invalid, tooLarge } from '../common/errors.js';
import { inMegabytes, LIMITS } from '../common/limits.js';
import { can } from '../common/permissions.js';

export const JPEG = 'image/jpeg';
export const PNG = 'image/png';
export const WEBP = 'image/webp';
export const PDF = 'application/pdf';
export const ZIP = 'application/zip';
export const PHOTO_TYPES = [JPEG, PNG, WEBP];
export const ATTACHMENT_TYPES = [...PHOTO_TYPES, PDF];
/** Few browsers can show these, so they are stored as JPEG. */
export const HEIC_TYPES = ['image/heic', 'image/heif'];

const EXTENSIONS = {
  [JPEG]: ['jpg', 'jpeg'],
  [PNG]: ['png'],
  [WEBP]: ['webp'],
  [PDF]: ['pdf'],
  [ZIP]: ['zip'],
};

export const CUT_OFF_PDF = 'This PDF is cut off. Download or save it again.';

export const isPhotoUpload = (mediaType) => PHOTO_TYPES.includes(mediaType) || HEIC_TYPES.includes(mediaType);

/** Those who publish pay documents upload ZIPs, larger files and more of them. */
export const publishesPay = (person) => can(person, 'payroll');

export const uploadLimitFor = (uploader) =>
  publishesPay(uploader) ? LIMITS.adminFileBytes : LIMITS.attachmentBytes;

export const fileTooLarge = (limit) => tooLarge(`This file is over the limit of ${inMegabytes(limit)}.`);

/** The name under which a file is handed out. Its extension says what the content is, so it opens as nothing else. */
export function safeNameOf({ name, mediaType }) {
  // A mark that turns the writing direction can make "fdp.bat" read as "tab.pdf".
  const plain = name.replace(/[\u202a-\u202e\u2066-\u2069]/g, '');
  const [, stem = plain, extension] = /^(.*)\.([a-z][a-z\d]{0,4})$/is.exec(plain) ?? [];
  const fitting = EXTENSIONS[mediaType];
  return fitting.includes(extension?.toLowerCase()) ? plain : `${stem}.${fitting[0]}`;
}

/** `mediaType` is what the content is, whatever the file's name says. */
export function requireAcceptedUpload({ mediaType, size }, uploader) {
  const takesZip = publishesPay(uploader);
  if (!isPhotoUpload(mediaType) && mediaType !== PDF && !(takesZip && mediaType === ZIP)) {
    const accepted = takesZip ? 'a JPEG, PNG, WebP, HEIC, PDF or ZIP' : 'a JPEG, PNG, WebP, HEIC or PDF';
    throw invalid(
      { file: size === 0 ? 'This file is empty.' : `This file is not ${accepted}.` },
      'unsupported_file',
    );
  }
  if (isPhotoUpload(mediaType) && size > LIMITS.attachmentBytes) throw fileTooLarge(LIMITS.attachmentBytes);
}
