import { useCallback, useId, useSyncExternalStore } from 'react';
import { questionFor, watchQuestions } from '../../utils/confirm';
import Button from './Button';
import Grid from './Grid';
import SheetFrame from './SheetFrame';
import Text from './Text';

export default function ConfirmHost({ coversParent }) {
  const host = useId();
  const subscribe = useCallback((listener) => watchQuestions(host, listener), [host]);
  const question = useSyncExternalStore(subscribe, () => questionFor(host));
  if (!question) return null;

  const { title, message, confirmLabel = 'Confirm', cancelLabel = 'Not now', tone, answer } = question;
  return (
    <SheetFrame
      title={title}
      coversParent={coversParent}
      onClose={() => answer(false)}
      footer={
        <Grid>
          <Button title={cancelLabel} variant="outline" onPress={() => answer(false)} />
          <Button title={confirmLabel} tone={tone} onPress={() => answer(true)} />
        </Grid>
      }
    >
      {!!message && <Text tone="secondary">{message}</Text>}
    </SheetFrame>
  );
}
