// What the viewers show: an `attachment`, a `fileId`, or `fetchLink`, which resolves to a fresh `{url}`.
import pLimit from 'p-limit';
import { ensureUploaded } from './attachments';
import { downloadLinked, fetchFileLink } from './downloads';
import fileError from './fileError';
import { readKeptFile } from './keptFiles';
import { isHeic, isImage } from './mediaTypes';

// A long claim must not fill the connection with its receipts.
const inTurn = pLimit(3);

export const sourceKey = ({ attachment, fileId }) => attachment?.localId ?? attachment?.fileId ?? fileId;

// A photo is kept as HEIC only where this device cannot read it, so the server's JPEG is shown.
const needsConverting = (attachment) => Boolean(attachment?.localId) && isHeic(attachment);

const keptCopy = (attachment) =>
  attachment?.localId && !needsConverting(attachment) ? readKeptFile(attachment) : null;

function linkFetcher({ attachment, fileId = attachment?.fileId, fetchLink }) {
  if (needsConverting(attachment)) return async () => fetchFileLink(await ensureUploaded(attachment));
  if (!fetchLink && !fileId) throw fileError('file_missing');
  return fetchLink ?? (() => fetchFileLink(fileId));
}

export async function loadSource(source, options) {
  return (await keptCopy(source.attachment)) ?? downloadLinked(linkFetcher(source), options);
}

/** A picture as a file in hand. Any other file is only described, without a `uri`. */
export async function loadThumbnail(source, options) {
  const { attachment } = source;
  if (attachment?.mediaType && !isImage(attachment.mediaType)) return attachment;
  return (
    (await keptCopy(attachment)) ??
    inTurn(async () => {
      if (options.signal.aborted) return null;
      const fetchLink = linkFetcher(source);
      const { name, mediaType, url } = await fetchLink();
      return isImage(mediaType) ? downloadLinked(fetchLink, options, url) : { name, mediaType };
    })
  );
}
