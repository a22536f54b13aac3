import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../utils/confirm';

// Also for closing a Sheet that holds a form.
export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    tone: 'danger',
  });

// `useUnsavedPrompt(form)` asks before the screen is left with unsaved typing. onSubmit itself may leave freely.
export default function useUnsavedPrompt({ dirty, submitting }) {
  const navigation = useNavigation();
  const isAtRisk = dirty && !submitting;

  usePreventRemove(isAtRisk, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isAtRisk || Platform.OS !== 'web') return undefined;
    const askFirst = (event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [isAtRisk]);
}
