export const ERROR_KINDS = ['render', 'uncaught', 'rejection'];
export const ERROR_NAMES = [
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'URIError',
  'AsyncRequireError',
];
export const PLATFORMS = ['web', 'ios', 'android'];
export const MAX_FRAMES = 12;

// A place in one of the app's own scripts: a web chunk, named by its hash, or a phone's bundle.
const FRAME = String.raw`(?:[A-Za-z_]{1,60}-[0-9a-f]{32}\.js|main\.jsbundle|index\.android\.bundle):\d{1,9}:\d{1,9}`;

export const FRAME_PATTERN = new RegExp(`^${FRAME}$`);

/** All that a report may say of an error: its class and where it arose. Its message may quote a record. */
export function describeError(error) {
  const trace = String(error?.stack ?? '').replace(`: ${error?.message}`, '');
  return {
    errorName: ERROR_NAMES.includes(error?.name) ? error.name : 'Error',
    frames: (trace.match(new RegExp(FRAME, 'g')) ?? []).slice(0, MAX_FRAMES),
  };
}
