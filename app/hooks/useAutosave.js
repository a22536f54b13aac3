import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

const WRITE_EVERY_MS = 250;

/**
 * Calls `save()` soon after `content` changes, or at once when the form or the app is left, if `isWorthSaving()`.
 * `failure` is why it last failed. `saveNow()` neither waits nor asks, and rejects on failure.
 */
export default function useAutosave(content, save, isWorthSaving) {
  const [failure, setFailure] = useState(null);
  const timer = useRef(null);

  function stopTimer() {
    clearTimeout(timer.current);
    timer.current = null;
  }

  async function saveNow() {
    stopTimer();
    await save();
    setFailure(null);
  }

  const saveIfWaiting = useEffectEvent(() => {
    if (!timer.current) return;
    stopTimer();
    if (isWorthSaving()) saveNow().catch(setFailure);
  });

  useEffect(() => {
    timer.current ??= setTimeout(() => saveIfWaiting(), WRITE_EVERY_MS);
  }, [content]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveIfWaiting());
    return () => {
      subscription.remove();
      saveIfWaiting();
    };
  }, []);

  return { failure, setFailure, saveNow };
}
