import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../core/common/dates';

function everyMinute(listener) {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The text or number that `read()` takes from the device's clock, kept current to the minute. */
export default function useClockReading(read) {
  return useSyncExternalStore(everyMinute, read);
}
