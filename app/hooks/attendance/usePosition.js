import { useCallback, useDeferredValue, useRef, useState, useSyncExternalStore } from 'react';
import createLocator from '../../services/location';
import useWhileInView from './useWhileInView';

/** The live `fix` or `problem`, read only while this screen is in view. */
export default function usePosition() {
  const [locator] = useState(createLocator);
  const hasAsked = useRef(false);

  useWhileInView(
    useCallback(() => {
      // Android's own prompt puts the app in the background, so asking on each return would never end.
      locator.start({ mayAsk: !hasAsked.current });
      hasAsked.current = true;
      return locator.stop;
    }, [locator]),
  );

  // Only for show: clocking asks `locate`.
  const state = useDeferredValue(useSyncExternalStore(locator.subscribe, locator.getState));
  return { ...state, locate: locator.locate, retry: () => locator.start() };
}
