import { confirmDiscard } from '../../hooks/useUnsavedPrompt';
import Button from './Button';
import FormError from './FormError';
import Sheet from './Sheet';

// A sheet around a useForm form; render it while it should be open. It asks before edits are discarded,
// unless `holdsTyping` is false.
export default function FormSheet({ form, title, submitTitle, tone, holdsTyping = true, onClose, children }) {
  const close = async () => {
    if (!holdsTyping || !form.dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={
        <>
          <FormError error={form.error} />
          <Button title={submitTitle} tone={tone} loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
