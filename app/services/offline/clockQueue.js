// Every punch is written here first, then sent: oldest first, one at a time, until the server has answered it.
// An entry is `{event, photo, failure}`. One with a `failure` was refused, and stays until the person deals with it.
import { isOnline } from '../connectivity';
import { discardAttachment } from '../files';
import { deliver, isRefusal } from './clockDelivery';

export const CLOCK_QUEUE = 'clock-queue';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;
// How long a person is kept waiting for the server before hearing that the punch is safe in the queue.
const PATIENCE_MS = 5000;
const QUEUED = { state: 'queued' };

// Randomised, so that a building's phones do not all come back at the same instant.
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** The queue over one employee's durable `store`. It sends only between `start` and `stop`. */
export default function createClockQueue(store) {
  let session = null;
  let lastPosition = 0;
  let failures = 0;
  let retryTimer;
  let turn = Promise.resolve();
  // The punch just made: its first try counts as online, and `tell` reports to the person while they wait.
  let fresh = null;

  async function readWaiting() {
    const entries = await store.list();
    lastPosition = Math.max(lastPosition, ...entries.map(({ name }) => Number.parseInt(name, 10)));
    return entries.filter(({ value }) => !value.failure);
  }

  async function discard({ name, value }) {
    await store.remove(name);
    await discardAttachment(value.photo);
  }

  async function send(entry, { signal, onDelivered }) {
    const first = fresh?.name === entry.name ? fresh : null;
    try {
      const event = await deliver(entry.value, { madeAt: first?.madeAt, signal });
      if (!signal.aborted) onDelivered(event);
      first?.tell?.({ state: 'synced', event });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // Only a person who is still waiting to hear has not been promised that the punch is kept.
      if (!first?.tell) {
        const failure = { code: error.code, message: error.message };
        await store.update(entry.name, (value) => value && { ...value, failure });
        return;
      }
      first.tell({ state: 'refused', error });
    }
    await discard(entry);
  }

  async function drain(current) {
    if (!current || current.signal.aborted) return;
    clearTimeout(retryTimer);
    try {
      for (const entry of await readWaiting()) {
        if (!isOnline()) throw new Error('Offline');
        await send(entry, current);
      }
      failures = 0;
    } catch {
      fresh?.tell?.(QUEUED);
      fresh = null;
      if (current.signal.aborted) return;
      retryTimer = setTimeout(() => {
        turn = turn.then(() => drain(current));
      }, retryDelay(failures));
      failures += 1;
    }
  }

  function sync() {
    const current = session;
    turn = turn.then(() => drain(current));
    return turn;
  }

  function awaitFirstTry(name) {
    return new Promise((resolve) => {
      const punch = { name, madeAt: Date.now() };
      const patience = setTimeout(() => punch.tell(QUEUED), PATIENCE_MS);
      punch.tell = (outcome) => {
        punch.tell = null;
        clearTimeout(patience);
        resolve(outcome);
      };
      fresh = punch;
      sync();
    });
  }

  /** With no room on the device, a punch can still go straight to the server if none is ahead of it. */
  async function sendUnsaved(value) {
    const { signal, onDelivered } = session;
    try {
      const event = await deliver(value, { madeAt: Date.now(), signal });
      if (!signal.aborted) onDelivered(event);
      return { state: 'synced', event };
    } catch (error) {
      return isRefusal(error) ? { state: 'refused', error } : { state: 'unsaved' };
    }
  }

  return {
    /** `onDelivered(event)` hears each event that the server has stored. */
    start(onDelivered) {
      const stopping = new AbortController();
      session = { signal: stopping.signal, stopping, onDelivered };
      return sync();
    },

    stop() {
      session?.stopping.abort();
      session = null;
      clearTimeout(retryTimer);
      fresh?.tell?.(QUEUED);
      fresh = null;
    },

    sync,
    discard,

    /** Resolves to `{state}`: `synced` with its `event`, `queued`, `refused` with its `error`, or `unsaved`. */
    async add(event, photo = null) {
      const isFirstInLine = (await readWaiting().catch(() => null))?.length === 0;
      // Names keep their order even when the device's clock is put back.
      lastPosition = Math.max(Date.now(), lastPosition + 1);
      const name = `${String(lastPosition).padStart(15, '0')}-${event.id}`;
      const value = { event, photo };
      try {
        await store.write(name, value);
      } catch {
        const outcome = isFirstInLine && session ? await sendUnsaved(value) : { state: 'unsaved' };
        await discardAttachment(photo).catch(() => {});
        return outcome;
      }
      return session ? awaitFirstTry(name) : QUEUED;
    },
  };
}
