import { confirmDiscard } from '../../hooks/useUnsavedPrompt';
import { Button, FormError, Sheet } from '../common';

export default function FormSheet({ form, title, submitTitle, tone, onClose, children }) {
  const close = async () => {
    if (!form.dirty || (await confirmDiscard())) onClose();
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
