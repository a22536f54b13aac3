import { PDF, ZIP } from '../../../core/files/rules';

export const JPEG = 'image/jpeg';
export const PNG = 'image/png';

export const isImage = (mediaType) => Boolean(mediaType?.startsWith('image/'));

/** What `pickDocuments` offers. Systems disagree on the names of ZIP and CSV, so each has several. */
export const FILE_TYPES = {
  attachment: [PDF, 'image/*'],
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
