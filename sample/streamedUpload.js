import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

const HEAD = '--part\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
const TAIL = '\r\n--part--\r\n';

/**
 * Uploads `bytes` and answers `{status, body}` as soon as the server does, where `fetch` would first copy them all.
 * With `sentBytes` it declares the whole file, but sends only so much of it.
 */
export async function streamUpload(url, token, bytes, { sentBytes = bytes.length } = {}) {
  const sending = request(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=part',
      'content-length': HEAD.length + bytes.length + TAIL.length,
    },
  });
  try {
    sending.write(HEAD);
    sending.write(bytes.subarray(0, sentBytes));
    if (sentBytes === bytes.length) sending.end(TAIL);
    const [response] = await once(sending, 'response');
    return { status: response.statusCode, body: await json(response) };
  } finally {
    sending.destroy();
  }
}
