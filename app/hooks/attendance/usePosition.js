import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import createLocator from '../../services/location';
import useIsInView from './useIsInView';

/** The live `fix` or `problem`, read only while this screen is in view. */
export default function usePosition() {
  const [locator] = useState(createLocator);
  const isInView = useIsInView();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isInView) return undefined;
    // Android's own prompt puts the app in the background, so asking on each return would never end.
    locator.start({ mayAsk: !hasAsked.current });
    hasAsked.current = true;
    return locator.stop;
  }, [locator, isInView]);

  const state = useSyncExternalStore(locator.subscribe, locator.getState);
  return { ...state, locate: locator.locate, retry: () => locator.start() };
}
