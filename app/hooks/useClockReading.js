import { useCallback, useState, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../core/common/dates';
import createSignal from '../utils/createSignal';
import useWhileInView from './useWhileInView';

const LOOKS_PER_STEP = 4;

/**
 * The text or number that `read()` takes from a clock, kept current to within `stepMs` while the screen is in view.
 * It must round what it reads, since each new answer draws the component again.
 */
export default function useClockReading(read, stepMs = MINUTE_MS) {
  const [look] = useState(createSignal);
  useWhileInView(
    useCallback(() => {
      look.emit();
      const timer = setInterval(look.emit, stepMs / LOOKS_PER_STEP);
      return () => clearInterval(timer);
    }, [look, stepMs]),
  );
  return useSyncExternalStore(look.listen, read);
}
