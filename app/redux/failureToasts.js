import { isRejectedWithValue } from '@reduxjs/toolkit';
import { api } from '../services/api/api';
import offerRetry from '../utils/offerRetry';
import { showToast } from '../utils/toast';
import { selectSession } from './session';

async function retry(dispatch, { type, endpointName, originalArgs }) {
  const isWrite = type === 'mutation';
  const options = isWrite ? { track: false } : { subscribe: false, forceRefetch: true };
  const { error } = await dispatch(api.endpoints[endpointName].initiate(originalArgs, options));
  if (!isWrite || error?.code === 'timeout') return;
  showToast(
    error
      ? { tone: 'danger', title: 'Not saved', message: error.message }
      : { tone: 'success', title: 'Saved' },
  );
}

const hushed = new Set();

/** Keeps one read from raising a toast, given what `refetch()` returned. */
export function hushRead(read) {
  if (!read?.requestId) return;
  hushed.add(read.requestId);
  read.then(() => hushed.delete(read.requestId));
}

/** Tells the person about the two failures that any call can meet: a timeout and a missing permission. */
const failureToasts =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const error = isRejectedWithValue(action) ? action.payload : null;
    const isHushed = hushed.has(action.meta?.requestId);
    if (error?.code === 'timeout' && !isHushed) offerRetry(() => retry(dispatch, action.meta.arg));
    if (error?.status === 403 && selectSession(getState()).employee) {
      if (!isHushed)
        showToast({ tone: 'danger', title: 'You do not have permission', message: error.message });
      // The person's role may have changed since it was last read.
      if (action.meta.arg.endpointName !== 'getSession') dispatch(api.util.invalidateTags(['Session']));
    }
    return next(action);
  };

export default failureToasts;
