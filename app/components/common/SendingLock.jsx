import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '../../utils/toast';
import { LockedContext, WhileLockedContext } from './contexts';

// A form that leaves its own screen has finished well within this.
const EXPLAIN_AFTER_MS = 400;

const explainWait = () =>
  showToast({
    tone: 'info',
    title: 'Still sending',
    message: 'This screen stays open until the answer comes.',
  });

// Around every screen. While it sends, its controls are off and leaving waits: after a success the last way out
// that was asked for is taken, and after a failure the screen stays to show it.
export default function SendingLock({ children }) {
  const navigation = useNavigation();
  const [running, setRunning] = useState(0);
  const wayOut = useRef(null);

  usePreventRemove(running > 0, ({ data }) => {
    clearTimeout(wayOut.current?.timer);
    wayOut.current = { action: data.action, timer: setTimeout(explainWait, EXPLAIN_AFTER_MS) };
  });

  const whileLocked = useCallback(
    async (work) => {
      setRunning((count) => count + 1);
      const [outcome] = await Promise.allSettled([Promise.resolve().then(work)]);
      const { action, timer } = wayOut.current ?? {};
      wayOut.current = null;
      clearTimeout(timer);
      setRunning((count) => count - 1);
      if (outcome.status === 'rejected') throw outcome.reason;
      if (action) navigation.dispatch(action);
      return outcome.value;
    },
    [navigation],
  );

  return (
    <WhileLockedContext value={whileLocked}>
      <LockedContext value={running > 0}>{children}</LockedContext>
    </WhileLockedContext>
  );
}
