import { useContext, useState } from 'react';
import { WhileLockedContext } from '../components/common/contexts';
import { confirm } from '../utils/confirm';
import offerRetry from '../utils/offerRetry';
import { showToast } from '../utils/toast';

/**
 * A button's write, which has no form. `run(argument)` asks any `question` (or `question(argument)`), and calls `send(argument)`
 * with the screen locked. `done(answer, argument)` may give the toast to show. A failure is a toast titled `failure`, since
 * the refreshed record may take the button away.
 */
export default function useAction({ question, send, done, failure }) {
  const whileLocked = useContext(WhileLockedContext);
  const [isRunning, setRunning] = useState(false);

  async function attempt(argument) {
    setRunning(true);
    await whileLocked(async () => {
      const answer = await send(argument);
      const toast = await done?.(answer, argument);
      if (toast) showToast(toast);
    }).catch((error) => {
      if (error.code === 'timeout') offerRetry(() => attempt(argument));
      else
        showToast({
          tone: 'danger',
          title: error.status === 0 ? 'This may not have gone through' : failure,
          message: error.message,
        });
    });
    setRunning(false);
  }

  async function run(argument) {
    const asked = typeof question === 'function' ? question(argument) : question;
    if (!asked || (await confirm(asked))) await attempt(argument);
  }

  return { run, isRunning };
}
