import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { hushRead } from '../redux/failureToasts';
import { isOnline } from '../services/connectivity';

// Long enough for the screen to be drawn first.
const RETURN_DELAY_MS = 150;
// Together these keep an answer under 30 seconds old.
const LOOK_EVERY_MS = 25_000;
const FRESH_FOR_MS = 4_000;
// A costly answer, such as a long list's many pages, rests for this many times as long as it took.
const REST_FACTOR = 10;

function isDue({ startedTimeStamp: askedAt = 0, fulfilledTimeStamp: answeredAt = 0 }) {
  const age = Date.now() - askedAt;
  return age < 0 || age >= Math.max(FRESH_FOR_MS, REST_FACTOR * (answeredAt - askedAt));
}

/** Refetches a query when its screen is returned to, and every 25 seconds while that screen is in view. */
export default function useRefreshInView(query) {
  const navigation = useContext(NavigationContext);
  const refetch = () => !query.isUninitialized && !query.isFetching && query.refetch?.();
  const onReturn = useEffectEvent(() => refetch());
  const onLook = useEffectEvent(() => {
    const isInView = AppState.currentState !== 'background' && (navigation?.isFocused() ?? true);
    if (isInView && isOnline() && isDue(query)) hushRead(refetch());
  });

  useEffect(() => {
    let returning;
    const looking = setInterval(() => onLook(), LOOK_EVERY_MS);
    const stopListening = navigation?.addListener('focus', () => {
      returning = setTimeout(() => onReturn(), RETURN_DELAY_MS);
    });
    return () => {
      stopListening?.();
      clearTimeout(returning);
      clearInterval(looking);
    };
  }, [navigation]);
}
