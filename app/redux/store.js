import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../services/api/api';
import { onTokenRefused } from '../services/api/client';
import { onConnectivityChange, watchConnectivity } from '../services/connectivity';
import failureToasts from './failureToasts';
import forgetOnLostAccess from './lostAccess';
import { preferencesSlice } from './preferences';
import { endSession, resumeSession, sessionSlice } from './session';
import { sendSignOuts } from './signOuts';
import { storedCache } from './storedCache';

export function createAppStore() {
  return configureStore({
    // All of this can be fetched again. What cannot is in services/offline/, since redux-persist
    // hides failed writes and overwrites what it could not read.
    reducer: persistReducer(
      { key: 'cache', storage: AsyncStorage, transforms: [storedCache], timeout: 0 },
      combineSlices(api, sessionSlice, preferencesSlice),
    ),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        api.middleware,
        failureToasts,
        forgetOnLostAccess,
      ),
  });
}

/** Reads the stored state and resumes the session. */
export async function restore(store) {
  await new Promise((resolve) => {
    persistStore(store, null, resolve);
  });
  await store.dispatch(resumeSession());
  store.dispatch(sendSignOuts());
}

/** Feeds the store what happens outside it, until the returned function is called. */
export function connect({ dispatch }) {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  const appState = AppState.addEventListener('change', (state) => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
    if (state === 'active') dispatch(sendSignOuts());
  });
  const stops = [
    () => appState?.remove(),
    onConnectivityChange((online) => dispatch(online ? onOnline() : onOffline())),
    onConnectivityChange((online) => online && dispatch(sendSignOuts())),
    onTokenRefused(() => dispatch(endSession({ expired: true }))),
    watchConnectivity(),
  ];
  return () => stops.forEach((stop) => stop());
}
