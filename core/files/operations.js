import { findRow, insertRow } from '../database/rows.js';
import { lockCaller } from '../runtime/locks.js';
import { linkToFile, openLinkedFile } from './links.js';
import { requireAcceptedUpload, uploadLimitFor } from './rules.js';
import { newFileRow } from './uses.js';

async function keepUpload(ctx, { upload }) {
  const { fileStore } = ctx.services;
  const mediaType = await fileStore.mediaTypeOf(upload);
  requireAcceptedUpload({ mediaType, size: upload.size }, ctx.caller);
  const id = ctx.newId();
  const size = await fileStore.keep(id, upload, mediaType);
  // The digest is of the bytes as sent, so the same receipt is recognised whatever was stripped from it.
  return { id, name: upload.name, mediaType, size, sha256: upload.sha256 };
}

export const operations = [
  {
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
    async run(ctx, { prepared }) {
      const { id, name, mediaType, size } = await insertRow(ctx, 'files', newFileRow(ctx, prepared));
      ctx.audit({ recordId: id });
      return { fileId: id, name, mediaType, size };
    },
    async cleanUp(ctx, { prepared }) {
      if (!(await findRow(ctx, 'files', prepared.id))) await ctx.services.fileStore.remove(prepared.id);
    },
  },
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
