import { createHash } from 'node:crypto';

/** Passes chunks through, and tells `onEnd` their SHA-256. */
export async function* digesting(chunks, onEnd) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  await onEnd(hash.digest('hex'));
}
