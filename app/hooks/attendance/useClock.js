import { useMemo } from 'react';
import { MINUTE_MS } from '../../../core/common/dates';
import { useCachedClockStatus } from '../../services/api/attendance';
import { CLOCK_QUEUE } from '../../services/offline/clockQueue';
import { clockNow, toLocalEvent } from '../../utils/attendance';
import useClockReading from '../useClockReading';
import { useStoredEntries } from '../useEmployeeStore';
import useSession from '../useSession';

/** Where the person stands, queued events included. `otherClock` is used where it is the newer word. */
export default function useClock(otherClock) {
  const { company } = useSession();
  const status = useCachedClockStatus();
  const queue = useStoredEntries(CLOCK_QUEUE);

  const { clockOffsetMs = 0, utcOffsetMinutes } = status ?? company;
  const now = useClockReading(() => Math.floor((Date.now() + clockOffsetMs) / MINUTE_MS)) * MINUTE_MS;
  const clock = !status || otherClock?.asOf > status.clock.asOf ? otherClock : status.clock;
  const localEvents = useMemo(
    () => queue.entries.map((entry) => toLocalEvent(entry, utcOffsetMinutes)),
    [queue.entries, utcOffsetMinutes],
  );
  const queued = localEvents.filter(({ failure }) => !failure);
  return {
    ...clockNow(clock, queued, now, utcOffsetMinutes),
    now,
    clockOffsetMs,
    status,
    localEvents,
    queued,
    failed: localEvents.filter(({ failure }) => failure),
    isKnown: Boolean(clock) || queued.length > 0,
    isQueueUnreadable: Boolean(queue.error),
  };
}
