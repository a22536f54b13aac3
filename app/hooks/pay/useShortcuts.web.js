import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export const HAS_SHORTCUTS = true;

/** `handlers` are by key, such as `ArrowLeft` or `Control+Enter`. They rest while a dialog or a field has the keys. */
export default function useShortcuts(handlers) {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event) => {
    const handler = handlers[event.ctrlKey || event.metaKey ? `Control+${event.key}` : event.key];
    const isTaken =
      document.querySelector('[aria-modal="true"]') || event.target.closest('input, textarea, select');
    if (!handler || isTaken || event.altKey || event.shiftKey || event.repeat) return;
    event.preventDefault();
    event.stopPropagation();
    handler();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    // Captured, so that a button with the focus does not take the Enter as well.
    const listener = (event) => onKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
