import client from '../api/client';
import { uploadKept } from '../files';

// A punch held up longer than this, as by a slow upload, is late enough for the phone's time to matter.
const STILL_LIVE_MS = 60_000;

/** Only the server's own verdict on a punch ends it. A swept photo, or any other failure, is worth another try. */
export const isRefusal = ({ status, code }) =>
  code === 'employment_ended' ||
  ([413, 422].includes(status) && !['unexpected_answer', 'unknown_file', 'quota_reached'].includes(code));

async function uploaded(photo, signal) {
  try {
    return photo ? await uploadKept(photo, { url: '/selfies', signal }) : undefined;
  } catch (error) {
    // The server may hold the event already; if not, it says whether the selfie was needed.
    if (error.code === 'file_missing') return undefined;
    throw error;
  }
}

/** Sends one punch and resolves to the stored event. Without `madeAt` it has waited, and goes as offline. */
export async function deliver({ event, photo }, { madeAt, signal }) {
  // Once its owner has signed out, nothing of theirs may go out under the next person's token.
  if (signal.aborted) throw new Error('Signed out');
  const photoFileId = await uploaded(photo, signal);
  const offline = !madeAt || Date.now() - madeAt > STILL_LIVE_MS;
  const { data } = await client.post('/clock-events', { ...event, photoFileId, offline }, { signal });
  // A Wi-Fi sign-in page answers 200 to anything.
  if (data?.id !== event.id) throw new Error('The answer is not from the server.');
  return data;
}
