import { useState } from 'react';

/**
 * The answer that a form starts from: one fetched since the screen opened or, failing that, the cached one.
 * It then stays as it is, so that a refresh cannot replace what is being typed.
 */
export default function useFreshAnswer({ currentData, fulfilledTimeStamp, isFetching, error }) {
  const [cachedAt] = useState(fulfilledTimeStamp);
  const [answer, setAnswer] = useState();
  const isSettled = !isFetching && (fulfilledTimeStamp !== cachedAt || error?.status === 0);
  if (!answer && currentData && isSettled) setAnswer(currentData);
  return answer;
}
