import { createSlice } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { api } from '../services/api/api';
import { forgetUnansweredPosts } from '../services/api/baseQuery';
import client, { setServerUrl, setToken } from '../services/api/client';
import { sessionApi } from '../services/api/session';
import { forgetInterruptedForms, keepOpenForms } from '../services/offline/interruptedForms';
import { announceSignOut } from '../services/session';
import tokenStore from '../services/tokenStore';
import { preferencesChanged, selectPreferences } from './preferences';
import { queueSignOut } from './signOuts';

const SIGNED_OUT = {
  signInId: null,
  signOutKey: null,
  employee: null,
  company: null,
  codeUses: [],
  expired: false,
  lastEmployeeId: null,
};

// Too little of the token to be of use, but enough to tell whether the stored cache is this token's.
const signInIdOf = (token) => token.slice(-6);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    started: ({ lastEmployeeId }, { payload }) => ({ ...SIGNED_OUT, ...payload, lastEmployeeId }),
    // Who was cut off is remembered, since only they should resume at their screen.
    ended: ({ employee, lastEmployeeId }, { payload }) => ({
      ...SIGNED_OUT,
      ...payload,
      lastEmployeeId: payload?.expired ? (employee?.id ?? lastEmployeeId) : null,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(sessionApi.endpoints.getSession.matchFulfilled, (state, { payload }) => {
      const changed = Object.entries(payload).filter(
        ([name, value]) => JSON.stringify(state[name]) !== JSON.stringify(value),
      );
      if (payload.employee.id === state.employee?.id) Object.assign(state, Object.fromEntries(changed));
    }),
  selectors: { selectSession: (state) => state },
});

export const { selectSession } = sessionSlice.selectors;
const { started, ended } = sessionSlice.actions;

const forgetSession = (details) => (dispatch) => {
  setToken(null);
  forgetUnansweredPosts();
  dispatch(ended(details));
  dispatch(api.util.resetApiState());
  announceSignOut();
};

/** Ends the session on this device. What the employee's own store holds (drafts, queued punches) stays. */
export const endSession =
  ({ expired = false } = {}) =>
  async (dispatch) => {
    if (expired) keepOpenForms();
    dispatch(forgetSession({ expired }));
    await tokenStore.clear();
  };

function revokeToken(dispatch, getState) {
  const { signOutKey } = selectSession(getState());
  // A session stored by an earlier version has no key until it is next read.
  if (signOutKey) dispatch(queueSignOut(signOutKey));
  else client.post('/auth/sign-out').catch(() => {});
}

export const signOut = () => (dispatch) => {
  dispatch(revokeToken);
  return dispatch(endSession());
};

/** Takes the answer of a sign-in, an activation or the first-run setup. */
export const startSession =
  ({ token, signOutKey, employee, company }) =>
  async (dispatch, getState) => {
    await tokenStore.write(token);
    if (selectSession(getState()).lastEmployeeId !== employee.id) forgetInterruptedForms();
    if (selectSession(getState()).employee) {
      dispatch(revokeToken);
      dispatch(forgetSession());
    }
    setToken(token);
    dispatch(preferencesChanged({ companyCode: company.code }));
    dispatch(started({ signInId: signInIdOf(token), signOutKey, employee, company }));
  };

/** At launch, once the stored state is read: resumes the session from its cached copy, with no network. */
export const resumeSession = () => async (dispatch, getState) => {
  setServerUrl(selectPreferences(getState()).serverUrl);
  const { signInId } = selectSession(getState());
  const token = await tokenStore.read().catch(() => null);
  if (token && signInIdOf(token) === signInId) {
    setToken(token);
    return;
  }
  dispatch(forgetSession());
  // On a phone such a token is left from an earlier install, and may be another server's.
  if (!token || Platform.OS !== 'web') return;

  // The page was left, or another tab opened, before the new session was stored.
  setToken(token);
  await client.get('/session').then(
    ({ data }) => dispatch(started({ ...data, signInId: signInIdOf(token) })),
    () => setToken(null),
  );
};
