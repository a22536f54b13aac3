import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { describeError } from '../../core/errorReports/rules';
import navigationRef from '../navigation/navigationRef';
import client, { authHeaders } from './api/client';

const KEY = 'error-reports';
const MAX_REPORTS = 10;

const reportedThisRun = new Set();
let lastTurn = Promise.resolve();

// Reporting must never be the cause of another error.
function quietly(step) {
  lastTurn = lastTurn.then(step).catch(() => {});
  return lastTurn;
}

const readWaiting = async () => JSON.parse(await AsyncStorage.getItem(KEY)) ?? [];

/** Sends what waits on the device, such as the report of a crash or of an error before sign-in. */
export const sendErrorReports = () =>
  quietly(async () => {
    const waiting = authHeaders().Authorization ? await readWaiting() : [];
    while (waiting.length) {
      await client.post('/error-reports', waiting.shift()).catch((error) => {
        if (error.status === 0) throw error;
      });
      await AsyncStorage.setItem(KEY, JSON.stringify(waiting));
    }
  });

/** Reports each distinct error once, and only a few in one run. Resolves once the report is on the device. */
export function reportError(error, kind) {
  const report = {
    kind,
    ...describeError(error),
    screen: navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined,
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version,
  };
  const identity = JSON.stringify(report);
  if (reportedThisRun.has(identity) || reportedThisRun.size >= MAX_REPORTS) return Promise.resolve();
  reportedThisRun.add(identity);

  const stored = quietly(async () =>
    AsyncStorage.setItem(KEY, JSON.stringify([...(await readWaiting()), report].slice(-MAX_REPORTS))),
  );
  sendErrorReports();
  return stored;
}
