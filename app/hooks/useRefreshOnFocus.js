import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

// Long enough for the screen to be drawn first.
const REFRESH_DELAY_MS = 150;

/** Refetches a query each time its screen is returned to. */
export default function useRefreshOnFocus(query) {
  const navigation = useContext(NavigationContext);
  const refresh = useEffectEvent(() => {
    if (!query.isUninitialized && !query.isFetching) query.refetch?.();
  });
  useEffect(() => {
    let timer;
    const stopListening = navigation?.addListener('focus', () => {
      timer = setTimeout(() => refresh(), REFRESH_DELAY_MS);
    });
    return () => {
      stopListening?.();
      clearTimeout(timer);
    };
  }, [navigation]);
}
