import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

/** Runs `effect`, a `useCallback`, while this screen is in front, in an app that is not in the background. */
export default function useWhileInView(effect) {
  const isInFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  useFocusEffect(useCallback(() => (isInFront ? effect() : undefined), [isInFront, effect]));
}
