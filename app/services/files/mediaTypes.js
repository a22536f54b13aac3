import { Platform } from 'react-native';
import { HEIC_TYPES, PDF, ZIP } from '../../../core/files/rules';

// Browsers on Windows and Linux may have no type for HEIC, and leave it out of `image/*`.
const HEIC_EXTENSIONS = ['.heic', '.heif'];

export const isHeic = ({ name = '', mediaType }) =>
  HEIC_TYPES.includes(mediaType) ||
  (!mediaType && HEIC_EXTENSIONS.some((extension) => name.toLowerCase().endsWith(extension)));

export const isImage = (mediaType) => Boolean(mediaType?.startsWith('image/'));

/** What `pickDocuments` offers. Systems disagree on the names of ZIP and CSV, so each has several. */
export const FILE_TYPES = {
  attachment: [PDF, 'image/*', ...(Platform.OS === 'web' ? HEIC_EXTENSIONS : [])],
  pdf: [PDF],
  pdfOrZip: [PDF, ZIP, 'application/x-zip-compressed'],
  sheet: [
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
};
