import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { hushRunningReads } from '../redux/failureToasts';
import { api } from '../services/api/api';

const PAUSE_MS = 200;

/** Resolves once the screen in view has been drawn and has its answers. Safari cannot say when it is idle. */
async function quietMoment(dispatch) {
  await new Promise((resolve) => {
    setTimeout(window.requestIdleCallback ? () => requestIdleCallback(resolve) : resolve, PAUSE_MS);
  });
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}

/**
 * The keys of the tabs that were `visited`, and of those `prepared` unseen so that a first visit finds them ready.
 * One is prepared at a time, in slices that let a press in, and is given up if the person moves on meanwhile.
 */
export default function useDrawnTabs({ routes, index }) {
  const dispatch = useDispatch();
  const areTabsInView = useIsFocused();
  const focused = routes[index].key;
  const [visited, setVisited] = useState([focused]);
  const [prepared, setPrepared] = useState([]);
  const [preparing, setPreparing] = useState(null);
  if (!visited.includes(focused)) setVisited([...visited, focused]);
  if (preparing && !prepared.includes(preparing)) setPrepared([...prepared, preparing]);

  const next = routes.find(({ key }) => !visited.includes(key) && !prepared.includes(key))?.key;
  useEffect(() => {
    if (!next || !areTabsInView) return undefined;
    let isWanted = true;
    quietMoment(dispatch).then(() => isWanted && startTransition(() => setPreparing(next)));
    return () => {
      isWanted = false;
      setPreparing(null);
    };
  }, [dispatch, next, focused, areTabsInView]);

  const newest = prepared.at(-1);
  const unseen = visited.includes(newest) ? undefined : newest;
  useEffect(() => unseen && dispatch(hushRunningReads()), [dispatch, unseen]);

  return { visited, prepared };
}
