import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { checkValues, valueOf } from '../../../core/common/customFields';
import {
  actionOf,
  findPendingOn,
  isMasked,
  PROOF_REQUIRED,
  SECTION_FIELDS,
} from '../../../core/profile/rules';
import { profileChangeSchema } from '../../../core/profile/schemas';
import { useEnterProfileChangeMutation, useRequestProfileChangeMutation } from '../../services/api/profile';
import { discardAttachment, ensureUploaded } from '../../services/files';
import { confirm } from '../../utils/confirm';
import { slotOf } from '../../utils/customFields';
import { asFields } from '../../utils/profile';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const repeatOf = (key) => `${slotOf(key)}Again`;

const textOf = (record, key) => String(valueOf(record ?? {}, key) ?? '');

function fieldOf(path) {
  if (path === 'attachmentId') return 'attachment';
  return path.startsWith('after.') ? slotOf(path.slice('after.'.length)) : path;
}

/**
 * The form of a change. `current` is absent for an addition, `ownSection` for a built-in section, `earlier` is a closed
 * request to send again, and `employeeId` makes it an admin's entry. Where the value on record is masked, the form holds
 * null for as long as that is to stay.
 */
export default function useChangeForm({
  section,
  ownSection,
  rowId,
  current,
  pendingChanges,
  earlier,
  employeeId,
}) {
  const navigation = useNavigation();
  const [request] = useRequestProfileChangeMutation();
  const [enter] = useEnterProfileChangeMutation();
  const fields = ownSection?.fields ?? asFields(SECTION_FIELDS[section]);
  // Only what differs from this is sent, so a value that someone else changes meanwhile is left alone.
  const [opened] = useState(current);

  const isHidden = ({ key, sensitive }) => sensitive || (!ownSection && key === 'nationalId');
  const untouched = (field) =>
    isHidden(field) && textOf(opened, field.key) ? null : textOf(opened, field.key);
  const isPending = ({ key }) =>
    Boolean(current && findPendingOn(pendingChanges, { section, rowId, field: key }));
  const wasAsked = ({ key }) => Boolean(earlier) && Object.hasOwn(earlier.after, key);
  // A field that was added to the section while the form was open has no value yet.
  const valueIn = (values, field) =>
    slotOf(field.key) in values ? values[slotOf(field.key)] : untouched(field);
  const typedIn = (values, field) => valueIn(values, field)?.trim() ?? null;

  const changedIn = (values) =>
    fields.filter((field) => !isPending(field) && typedIn(values, field) !== untouched(field));

  function toBody(values) {
    const entries = changedIn(values).map((field) => [field.key, typedIn(values, field) || null]);
    return { section, after: { id: rowId, ...Object.fromEntries(entries) } };
  }

  const isTypedTwice = (field, typed) =>
    field.sensitive && field.type !== 'select' && typed !== null && !isMasked(typed);

  function validate(values) {
    if (!ownSection) return {};
    const open = fields.filter((field) => !isPending(field));
    const typed = Object.fromEntries(open.map((field) => [field.key, typedIn(values, field)]));
    const readable = open.filter(({ key }) => typed[key] !== null && !isMasked(typed[key]));
    const problems = readable.flatMap((field) => checkValues({ [field.key]: typed[field.key] }, [field]));
    const mistyped = open.filter(
      (field) =>
        isTypedTwice(field, typed[field.key]) &&
        textOf(values, repeatOf(field.key)).trim() !== typed[field.key],
    );
    return {
      ...Object.fromEntries(problems.map(([key, message]) => [slotOf(key), message])),
      ...Object.fromEntries(mistyped.map(({ key }) => [repeatOf(key), 'The two do not match. Check both.'])),
      attachment: ownSection?.proofRequired && !employeeId && !values.attachment && PROOF_REQUIRED,
    };
  }

  const startingValues = fields.map((field) => [
    slotOf(field.key),
    wasAsked(field) ? textOf(earlier.after, field.key) : untouched(field),
  ]);
  const form = useForm({
    initialValues: {
      ...Object.fromEntries(startingValues),
      ...Object.fromEntries(
        fields.filter(({ sensitive }) => sensitive).map(({ key }) => [repeatOf(key), '']),
      ),
      attachment: earlier?.attachmentId ? { fileId: earlier.attachmentId } : null,
    },
    schema: profileChangeSchema,
    toBody,
    validate,
    fieldOf,
    async onSubmit(body, { idempotencyKey, values, intent }) {
      const after = intent === 'remove' ? { id: rowId, remove: true } : body.after;
      const change = {
        section,
        after,
        attachmentId: await ensureUploaded(values.attachment),
        idempotencyKey,
      };
      await (
        employeeId ? enter({ id: employeeId, ...change }) : request({ ...change, resendOfId: earlier?.id })
      ).unwrap();
      await discardAttachment(values.attachment);
      if (employeeId) {
        showToast({ title: 'Change saved' });
        navigation.navigate('Employee', { id: employeeId }, { pop: true });
      } else {
        showToast({ title: 'Request sent', message: 'Your record changes once it is approved.' });
        navigation.navigate('Me', undefined, { pop: true });
      }
    },
  });
  useUnsavedPrompt(form);

  async function remove() {
    const agreed = await confirm({
      title: `Remove ${current.name}?`,
      message: employeeId
        ? 'They are taken off the record at once.'
        : 'They stay on your record until the request is approved.',
      confirmLabel: employeeId ? 'Remove' : 'Ask to remove',
      tone: 'danger',
    });
    if (agreed) form.submit('remove');
  }

  /** The props of a field's `input`, those of any `repeat` of it, and what is `masked` on record. */
  function partsOf(field) {
    const onRecord = textOf(opened, field.key);
    const input = { ...form.field(slotOf(field.key)), value: valueIn(form.values, field) };
    if (isPending(field)) {
      const hint = `A change is pending. ${employeeId ? 'Decide it first.' : 'Withdraw it to ask for another.'}`;
      return { input: { ...input, disabled: true, value: onRecord, hint } };
    }
    return {
      input,
      masked: isHidden(field) ? onRecord : undefined,
      repeat: isTypedTwice(field, input.value) ? form.field(repeatOf(field.key)) : undefined,
    };
  }

  return {
    form,
    fields,
    partsOf,
    remove,
    canRemove: Boolean(rowId) && !fields.some(isPending),
    isRemovingAgain: Boolean(earlier) && actionOf(earlier) === 'remove',
  };
}
