import { useSyncExternalStore } from 'react';
import { isOnline, onConnectivityChange } from '../services/connectivity';

export default function useOnline() {
  return useSyncExternalStore(onConnectivityChange, isOnline);
}
