import { reportError } from './errorReporting';

const LONGEST_WAIT_MS = 1000;

export default function watchUncaughtErrors() {
  const { ErrorUtils, HermesInternal } = globalThis;
  const standardHandler = ErrorUtils.getGlobalHandler();

  // The standard handler ends the app, so the report gets a moment to reach the disk first.
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const timeUp = new Promise((resolve) => {
      setTimeout(resolve, LONGEST_WAIT_MS);
    });
    await Promise.race([reportError(error, 'uncaught'), timeUp]);
    standardHandler(error, isFatal);
  });

  // In development React Native has its own tracker here, which shows the rejection on screen.
  if (__DEV__) return;
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (id, error) => reportError(error, 'rejection'),
    onHandled: () => {},
  });
}
