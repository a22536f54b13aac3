import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

/** Whether this screen is in front, in an app that is not in the background. */
export default function useIsInView() {
  const isInFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
