import { useCallback, useState, useSyncExternalStore } from 'react';
import createSignal from '../../utils/createSignal';
import useWhileInView from './useWhileInView';

const LOOKS_PER_STEP = 4;

/** What `readClock()` says, in whole steps of `stepMs`. It is followed only while the screen is in view. */
export default function useTicking(readClock, stepMs) {
  const [look] = useState(createSignal);
  useWhileInView(
    useCallback(() => {
      look.emit();
      const timer = setInterval(look.emit, stepMs / LOOKS_PER_STEP);
      return () => clearInterval(timer);
    }, [look, stepMs]),
  );
  return useSyncExternalStore(look.listen, () => Math.floor(readClock() / stepMs) * stepMs);
}
