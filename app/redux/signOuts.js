// A sign-out that the server has not heard of is kept, and sent until it has. Its key ends the token and opens nothing.
import client, { serverUrl } from '../services/api/client';
import { preferencesChanged, selectPreferences } from './preferences';

const selectUnsent = (state) => selectPreferences(state).unsentSignOuts ?? [];

export const sendSignOuts = () => async (dispatch, getState) => {
  for (const { signOutKey, server } of selectUnsent(getState())) {
    if (server !== serverUrl()) continue;
    const answer = await client.post('/auth/revoke', { signOutKey }).catch(() => null);
    // A Wi-Fi sign-in page answers 200 to anything.
    if (typeof answer?.data !== 'object') return;
    const unsentSignOuts = selectUnsent(getState()).filter((other) => other.signOutKey !== signOutKey);
    dispatch(preferencesChanged({ unsentSignOuts }));
  }
};

export const queueSignOut = (signOutKey) => (dispatch, getState) => {
  const unsentSignOuts = [...selectUnsent(getState()), { signOutKey, server: serverUrl() }];
  dispatch(preferencesChanged({ unsentSignOuts }));
  dispatch(sendSignOuts());
};
