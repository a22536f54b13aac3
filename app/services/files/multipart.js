import { AxiosError } from 'axios';
import { File, UploadType } from 'expo-file-system';
import client from '../api/client';

// Streams from disk, where React Native's own requests would hold the whole file in memory.
async function sendFromDisk(config) {
  const { file, signal, onUploadProgress } = config;
  const { status, headers, body } = await new File(file.uri).upload(client.getUri(config), {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mediaType,
    headers: config.headers.concat({ 'Content-Type': false }).toJSON(true),
    // A background session waits for a network without failing, so being offline would look like a stall.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onUploadProgress({ loaded: bytesSent, total: totalBytes }),
  });
  const response = { status, headers, data: body, config };
  if (!config.validateStatus(status)) throw new AxiosError('Upload refused', null, config, null, response);
  return response;
}

/** The axios options that send a file as the multipart field `file`. */
export default function multipart() {
  const hasOwnAdapter = typeof client.defaults.adapter === 'function';
  return hasOwnAdapter ? {} : { adapter: sendFromDisk };
}
