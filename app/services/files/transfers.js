import { LIMITS } from '../../../core/common/limits';
import { fileTooLarge } from '../../../core/files/rules';
import client from '../api/client';
import { errorFromAxios } from '../api/errors';
import { requireUnchanged } from './deviceFiles';
import multipart from './multipart';

const STALL_MS = 15_000;
// Once the last byte has left, buffers still drain and the server still reads: a second for each 100 kB.
const BYTES_PER_GRACE_MS = 100;

/** A request that may take as long as it needs, and times out only when nothing moves. */
async function requestUntilStalled(config, { onProgress, signal, graceMs = 0 }) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  let timer = setTimeout(cancel, STALL_MS);

  function noteProgress({ loaded, total }) {
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(cancel, STALL_MS + (loaded === total ? graceMs : 0));
    if (total) onProgress?.(loaded / total);
  }

  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) cancel();
  try {
    return await client.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      [config.file ? 'onUploadProgress' : 'onDownloadProgress']: noteProgress,
    });
  } catch (error) {
    throw error.code === 'cancelled' && !signal?.aborted ? errorFromAxios({ code: 'ETIMEDOUT' }) : error;
  } finally {
    clearTimeout(timer);
    timer = null;
    signal?.removeEventListener('abort', cancel);
  }
}

/** Posts a file in hand and resolves to the server's answer. `onProgress` gets a fraction from 0 to 1. */
export async function uploadFile(file, { url = '/files', params, idempotencyKey, onProgress, signal } = {}) {
  // A browser would send every byte before it read the server's refusal.
  if (file.size > LIMITS.adminFileBytes) throw fileTooLarge(LIMITS.adminFileBytes);
  await requireUnchanged(file);
  const { data } = await requestUntilStalled(
    {
      method: 'post',
      url,
      params,
      file,
      ...multipart(file),
      headers: { 'Idempotency-Key': idempotencyKey },
    },
    { onProgress, signal, graceMs: file.size / BYTES_PER_GRACE_MS },
  );
  return data;
}

// A refusal is JSON even where a file was asked for.
function readRefusal(data, headers, status) {
  const isRefusal = status >= 400 && headers.getContentType()?.includes('json');
  return isRefusal ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export async function downloadBytes(request, { onProgress, signal } = {}) {
  const { data, headers } = await requestUntilStalled(
    { ...request, responseType: 'arraybuffer', transformResponse: readRefusal },
    { onProgress, signal },
  );
  return { bytes: new Uint8Array(data), headers };
}
