import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Refetches a query each time its screen is returned to. */
export default function useRefreshOnFocus(query) {
  const navigation = useContext(NavigationContext);
  const refresh = useEffectEvent(() => {
    if (!query.isUninitialized && !query.isFetching) query.refetch?.();
  });
  useEffect(() => navigation?.addListener('focus', () => refresh()), [navigation]);
}
