import { useEffect, useEffectEvent, useState } from 'react';
import { releaseFile } from '../../services/files';

/**
 * Holds a file in hand for as long as a component shows it, and leaves no copy afterwards.
 * `load({signal})` runs again when `key` changes.
 */
export default function useLoadedFile(load, key) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const start = useEffectEvent(load);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const loading = start({ signal }).then(
      (file) => ({ file }),
      (error) => ({ error }),
    );
    loading.then((result) => signal.aborted || setOutcome({ ...result, key, attempt, signal }));
    return () => {
      controller.abort();
      loading.then(({ file }) => file?.uri && releaseFile(file));
    };
  }, [key, attempt]);

  const isCurrent = outcome.key === key && outcome.attempt === attempt && !outcome.signal.aborted;
  const { file, error } = isCurrent ? outcome : {};
  return { file, error, retry: () => setAttempt(attempt + 1) };
}
