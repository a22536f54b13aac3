import { useCachedClockStatus } from '../../services/api/attendance';
import { CLOCK_QUEUE } from '../../services/offline/clockQueue';
import { clockNow, toLocalEvent } from '../../utils/attendance';
import { useStoredEntries } from '../useEmployeeStore';
import useSession from '../useSession';
import useTicker from './useTicker';

const TICK_MS = 10_000;

/** Where the person stands, queued events included. `otherClock` is used where it is the newer word. */
export default function useClock(otherClock) {
  const { company } = useSession();
  const status = useCachedClockStatus();
  const queue = useStoredEntries(CLOCK_QUEUE);
  useTicker(TICK_MS);

  const { clockOffsetMs = 0, utcOffsetMinutes } = status ?? company;
  const clock = !status || otherClock?.asOf > status.clock.asOf ? otherClock : status.clock;
  const localEvents = queue.entries.map((entry) => toLocalEvent(entry, utcOffsetMinutes));
  const queued = localEvents.filter(({ failure }) => !failure);
  const now = () => Date.now() + clockOffsetMs;
  const current = () => clockNow(clock, queued, now(), utcOffsetMinutes);
  return {
    ...current(),
    current,
    now,
    status,
    localEvents,
    queued,
    failed: localEvents.filter(({ failure }) => failure),
    isKnown: Boolean(clock) || queued.length > 0,
    isQueueUnreadable: Boolean(queue.error),
  };
}
