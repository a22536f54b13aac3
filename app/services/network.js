import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own probe would call Google. We read only `isConnected`, and ask our server ourselves.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the listener whether the device has a network, now and on each change. */
export default function watchNetwork(listener) {
  const stopListening = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS reports no change that happened while the app was in the background.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());
  return () => {
    stopListening();
    returns?.remove();
  };
}
