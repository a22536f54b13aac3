import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { findPendingOn, SECTION_FIELDS } from '../../../core/profile/rules';
import { profileChangeSchema } from '../../../core/profile/schemas';
import { useRequestProfileChangeMutation } from '../../services/api/profile';
import { discardAttachment, ensureUploaded } from '../../services/files';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

// Only its last characters are known, so the national ID's field starts empty.
const typedValues = (fields, record) =>
  Object.fromEntries(fields.map((field) => [field, (field !== 'nationalId' && record[field]) || '']));

/** The form of a request. `current` is absent for an addition, and `earlier` is a closed request to start from. */
export default function useChangeForm({ section, current, pendingChanges, earlier }) {
  const navigation = useNavigation();
  const [request] = useRequestProfileChangeMutation();
  const fields = SECTION_FIELDS[section];
  const rowId = current?.id;
  const pendingOn = (field) => current && findPendingOn(pendingChanges, { section, rowId, field });
  // Only what differs from this is sent, so a value that someone else changes meanwhile is left alone.
  const [opened] = useState(() => typedValues(fields, current ?? {}));

  function toBody(values) {
    const changed = fields.filter((field) => !pendingOn(field) && values[field].trim() !== opened[field]);
    const entries = changed.map((field) => [field, values[field].trim() || null]);
    return { section, after: { id: rowId, ...Object.fromEntries(entries) } };
  }

  const form = useForm({
    initialValues: {
      ...typedValues(fields, { ...current, ...earlier?.after }),
      attachment: earlier?.attachmentId ? { fileId: earlier.attachmentId } : null,
    },
    schema: profileChangeSchema,
    toBody,
    fieldOf: (path) => (path === 'attachmentId' ? 'attachment' : path.replace('after.', '')),
    async onSubmit(body, { idempotencyKey, values, intent }) {
      const after = intent === 'remove' ? { id: rowId, remove: true } : body.after;
      const attachmentId = await ensureUploaded(values.attachment);
      await request({ section, after, attachmentId, idempotencyKey }).unwrap();
      await discardAttachment(values.attachment);
      showToast({ title: 'Request sent', message: 'Your record changes once it is approved.' });
      navigation.navigate('Me', undefined, { pop: true });
    },
  });
  useUnsavedPrompt(form);

  async function remove() {
    const agreed = await confirm({
      title: `Remove ${current.name}?`,
      message: 'They stay on your record until the request is approved.',
      confirmLabel: 'Ask to remove',
      tone: 'danger',
    });
    if (agreed) form.submit('remove');
  }

  function propsOf(field) {
    const known = field === 'nationalId' && current.nationalId && { placeholder: current.nationalId };
    const held = pendingOn(field) && {
      disabled: true,
      value: opened[field],
      hint: 'A change is pending. Withdraw it to ask for another.',
    };
    return { ...form.field(field), ...known, ...held };
  }

  return { form, fields, propsOf, remove, canRemove: Boolean(rowId) && !fields.some(pendingOn) };
}
