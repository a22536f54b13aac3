import { accuracyProblem } from '../../core/attendance/rules/geofence';
import createSignal from '../utils/createSignal';
import { watchPosition } from './locationWatch';

const FRESH_MS = 10_000;
const NO_FIX_AFTER_MS = 15_000;
// A receiver's first fixes are its worst.
const TIME_TO_IMPROVE_MS = 4000;
const SEARCHING = { fix: null, problem: null };

/** Follows the position between `start` and `stop`. Its state is `{fix, problem}`, and neither while searching. */
export default function createLocator() {
  const changed = createSignal();
  let state = SEARCHING;
  let fixedAt = -Infinity;
  let watch = null;

  function set(next) {
    state = next;
    changed.emit();
  }

  function stop() {
    clearTimeout(watch?.timer);
    watch?.stop();
    watch = null;
    fixedAt = -Infinity;
  }

  function start({ mayAsk = true } = {}) {
    stop();
    const own = {};
    const report = (next) => {
      if (watch !== own) return;
      clearTimeout(own.timer);
      if (next.fix) fixedAt = performance.now();
      set(next);
    };
    watch = own;
    // The last place stays on show for the moment that a new fix takes, and is never clocked with.
    if (state.problem) set(SEARCHING);
    own.timer = setTimeout(() => report({ fix: null, problem: 'no_fix' }), NO_FIX_AFTER_MS);
    own.stop = watchPosition({
      mayAsk,
      onFix: (fix) => report({ fix, problem: null }),
      onBlocked: (problem) => report({ fix: null, problem }),
    });
  }

  const isFresh = () => performance.now() - fixedAt <= FRESH_MS;
  const isUsable = () => isFresh() && !accuracyProblem(state.fix.accuracyM);

  /**
   * Resolves to the state once it holds a fresh fix, which may still be too vague, or a problem. With `anew`, no
   * fix from before the call will do.
   */
  function locate({ anew = false } = {}) {
    if (!anew && isUsable()) return Promise.resolve(state);
    return new Promise((resolve) => {
      const pending = { timer: null };
      const finish = (outcome) => {
        clearTimeout(pending.timer);
        pending.stopListening();
        resolve(outcome);
      };
      // Also ends the wait when the screen is left, which stops the watch.
      pending.timer = setTimeout(() => finish({ fix: null, problem: 'no_fix' }), NO_FIX_AFTER_MS);
      pending.stopListening = changed.listen(() => {
        if (state.problem || isUsable()) finish(state);
        else if (isFresh() && !pending.isImproving) {
          pending.isImproving = true;
          clearTimeout(pending.timer);
          pending.timer = setTimeout(() => finish(state), TIME_TO_IMPROVE_MS);
        }
      });
      start();
    });
  }

  return { start, stop, locate, getState: () => state, subscribe: changed.listen };
}
