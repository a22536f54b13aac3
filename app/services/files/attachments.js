// An attachment is plain JSON that fits in a draft or a queue: `{ownerId, localId, name, mediaType, fileId}`.
// `localId` names the copy on this device and `fileId` the one on the server. Either may be absent.
import pLimit from 'p-limit';
import newId from '../../utils/newId';
import { onSignOut } from '../session';
import { releaseFile } from './deviceFiles';
import { fetchFileLink } from './downloads';
import fileError from './fileError';
import { deleteKeptFile, readKeptFile, writeKeptFile } from './keptFiles';
import { uploadFile } from './transfers';

// A request that waited in the browser's own line would look stalled.
const inTurn = pLimit(3);
const running = new Map();
// A resent form must name the same file, even if its draft has not heard of the upload.
const uploadedIds = new Map();

// An upload still waiting its turn must not go out as whoever signs in next.
let signIn = new AbortController();
onSignOut(() => {
  signIn.abort();
  signIn = new AbortController();
});

/** Moves a file in hand to durable storage. Once this resolves, the attachment survives a restart. */
export async function keepAttachment(file, ownerId) {
  const attachment = { ownerId, localId: newId(), name: file.name, mediaType: file.mediaType };
  try {
    await writeKeptFile(attachment, file);
    return attachment;
  } catch {
    throw fileError('not_kept');
  } finally {
    releaseFile(file);
  }
}

async function isOnServer(fileId, signal) {
  try {
    await fetchFileLink(fileId, signal);
    return true;
  } catch (error) {
    if (error.status === 404) return false;
    throw error;
  }
}

/** Uploads the device's copy and resolves to its fileId. The options are `uploadFile`'s. */
export async function uploadKept(attachment, options) {
  const file = await readKeptFile(attachment);
  if (!file) throw fileError('file_missing');
  try {
    const { fileId } = await uploadFile(file, options);
    uploadedIds.set(attachment.localId, fileId);
    return fileId;
  } finally {
    releaseFile(file);
  }
}

async function upload(attachment, onProgress, signal) {
  const earlierId = uploadedIds.get(attachment.localId) ?? attachment.fileId;
  if (earlierId && (await isOnServer(earlierId, signal))) return earlierId;
  return uploadKept(attachment, { onProgress, signal });
}

/** Resolves to a fileId that the server holds now, uploading again if it has swept an earlier upload. */
export async function ensureUploaded(attachment, { onProgress } = {}) {
  if (!attachment?.localId) return attachment?.fileId;
  const { localId } = attachment;
  if (!running.has(localId)) {
    const listeners = new Set();
    const report = (fraction) => listeners.forEach((listener) => listener(fraction));
    const done = inTurn(upload, attachment, report, signIn.signal).finally(() => running.delete(localId));
    running.set(localId, { listeners, done });
  }
  const { listeners, done } = running.get(localId);
  if (onProgress) listeners.add(onProgress);
  return done;
}

/** Deletes the device's copy, once a record on the server refers to the file or the draft is given up. */
export async function discardAttachment(attachment) {
  if (!attachment?.localId) return;
  uploadedIds.delete(attachment.localId);
  await deleteKeptFile(attachment);
}
