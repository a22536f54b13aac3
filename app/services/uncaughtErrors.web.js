import { reportError } from './errorReporting';

export default function watchUncaughtErrors() {
  window.addEventListener('error', ({ error }) => error && reportError(error, 'uncaught'));
  window.addEventListener('unhandledrejection', ({ reason }) => reportError(reason, 'rejection'));
}
