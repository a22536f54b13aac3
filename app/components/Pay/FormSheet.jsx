import { confirmDiscard } from '../../hooks/useUnsavedPrompt';
import { Button, FormError, Sheet } from '../common';

// A sheet around a useForm form. `action` is its button's props. Render it while it should be open.
export default function FormSheet({ title, form, action, holdsTyping = false, onClose, children }) {
  const close = async () => {
    if (!holdsTyping || !form.dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={<Button {...action} loading={form.submitting} onPress={form.submit} />}
    >
      {children}
      <FormError error={form.error} />
    </Sheet>
  );
}
