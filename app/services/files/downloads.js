import contentDisposition from 'content-disposition';
import client from '../api/client';
import { fileFromBytes, releaseFile } from './deviceFiles';
import saveFile from './saveFile';
import { downloadBytes } from './transfers';

// The browser, or the app that was chosen on Android, reads the file after we have handed it over.
const HANDOVER_MS = 60_000;
const DEAD_LINK_STATUSES = [403, 404, 410];

async function downloadFile(request, options) {
  const { bytes, headers } = await downloadBytes(request, options);
  const disposition = headers.get('content-disposition');
  return fileFromBytes(bytes, {
    name: (disposition && contentDisposition.parse(disposition).parameters.filename) || 'Document',
    mediaType: headers.getContentType().split(';')[0],
  });
}

export const fetchFileLink = async (fileId, signal) =>
  (await client.get(`/files/${fileId}/link`, { signal })).data;

/** Downloads through a fresh signed link, and asks for one more if that ran out on the way. */
export async function downloadLinked(fetchLink, options, urlInHand) {
  const url = urlInHand ?? (await fetchLink()).url;
  try {
    return await downloadFile({ url }, options);
  } catch (error) {
    if (!DEAD_LINK_STATUSES.includes(error.status)) throw error;
    return downloadFile({ url: (await fetchLink()).url }, options);
  }
}

/** Fetches an export as the signed-in person: a download on the web, the share sheet on a phone. */
export async function saveDownload({ url, params, method = 'get', data }) {
  const file = await downloadFile({ url, params, method, data });
  try {
    await saveFile(file);
  } finally {
    setTimeout(() => releaseFile(file), HANDOVER_MS);
  }
}
