import { useEffect, useState } from 'react';
import useIsInView from './useIsInView';

/** Draws its component again every `everyMs` while the screen is in view, and on coming back into view. */
export default function useTicker(everyMs) {
  const isInView = useIsInView();
  const [, setTicks] = useState(0);
  useEffect(() => {
    if (!isInView) return undefined;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [isInView, everyMs]);
}
