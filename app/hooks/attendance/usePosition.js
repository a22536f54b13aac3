import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import createLocator from '../../services/location';
import useWhileInView from '../useWhileInView';

/** The live `fix` or `problem`, read only while this screen is in view. */
export default function usePosition() {
  const [locator] = useState(createLocator);
  const [state, setState] = useState(locator.getState);
  const hasAsked = useRef(false);

  // This copy is only for show, so it can wait for a press to be answered. Clocking asks `locate`.
  useEffect(() => locator.subscribe(() => startTransition(() => setState(locator.getState()))), [locator]);

  useWhileInView(
    useCallback(() => {
      // Android's own prompt puts the app in the background, so asking on each return would never end.
      locator.start({ mayAsk: !hasAsked.current });
      hasAsked.current = true;
      return locator.stop;
    }, [locator]),
  );

  return { ...state, locate: locator.locate, retry: () => locator.start() };
}
