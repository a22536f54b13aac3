import { lockCaller } from '../runtime/locks.js';
import { linkToFile, openLinkedFile } from './links.js';
import { uploadLimitFor } from './rules.js';
import { keepUpload, recordUpload, removeUnrecorded } from './uploads.js';

export { jobs } from './earlierPhotos.js';

export const uploadOperation = {
  method: 'POST',
  path: '/files',
  summary: 'Upload a file',
  action: 'file_uploaded',
  access: 'employee',
  status: 201,
  rateLimit: 'upload',
  uploadLimit: uploadLimitFor,
  prepare: keepUpload,
  lock: lockCaller,
  run: recordUpload,
  cleanUp: removeUnrecorded,
};

export const operations = [
  uploadOperation,
  {
    method: 'GET',
    path: '/files/:id/link',
    summary: 'A link to a file, which lives 60 seconds',
    access: 'employee',
    run: (ctx, { params }) => linkToFile(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/files/:id/content',
    summary: 'A file, by its signed link',
    access: 'anyone',
    signedLink: true,
    run: (ctx, { params }) => openLinkedFile(ctx, params.id),
  },
];

export const auditActions = {
  file_uploaded: 'Uploaded a file',
};
