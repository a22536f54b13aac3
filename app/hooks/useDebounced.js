import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The value once it has stopped changing, such as a search while it is typed. */
export default function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
