import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call Google. We read only `isConnected`, and ask our server ourselves.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the listener whether the device has a network, now and on each change. */
export default function watchNetwork(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
