import { useCallback, useSyncExternalStore } from 'react';
import useIsInView from './useIsInView';

const LOOKS_PER_STEP = 4;

/** What `readClock()` says, in whole steps of `stepMs`. It is followed only while the screen is in view. */
export default function useTicking(readClock, stepMs) {
  const isInView = useIsInView();
  const subscribe = useCallback(
    (listener) => {
      const timer = isInView ? setInterval(listener, stepMs / LOOKS_PER_STEP) : undefined;
      return () => clearInterval(timer);
    },
    [isInView, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(readClock() / stepMs) * stepMs);
}
