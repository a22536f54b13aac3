import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { newTypeSchema } from '../../../core/leave/schemas';
import {
  useAddLeaveTypeMutation,
  useChangeLeaveTypeMutation,
  usePreviewLeaveTypeMutation,
} from '../../services/api/leave';
import { fieldOf, toBody, toValues } from '../../utils/leaveTypeForm';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const CONFIRMED = 'confirmed';

/** The editor of a `type`, or of a new one made from `starter`. An edit that changes balances stops at a `review`. */
export default function useTypeForm(type, starter) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [add] = useAddLeaveTypeMutation();
  const [change] = useChangeLeaveTypeMutation();
  const [preview] = usePreviewLeaveTypeMutation();
  const [effects, setEffects] = useState(null);

  async function edit({ changes, values, intent }) {
    const scalesNow = values.scaleByWorkdays && values.scalesThisYear;
    const request = { id: type.id, ...changes, ...(scalesNow && { scaleByWorkdays: true }) };
    const found = intent === CONFIRMED ? null : await preview(request).unwrap();
    // An edit with a problem is sent as it is, so that its refusal lands on the field at fault.
    if (found?.changed > 0 && !found.problem) {
      setEffects(found);
      // A failure without a message leaves the form unsaved, and shows nothing.
      throw new Error();
    }
    await change(request).unwrap();
  }

  const form = useForm({
    initialValues: toValues(type ?? starter, today),
    isEdit: Boolean(type),
    schema: newTypeSchema,
    toBody,
    fieldOf,
    async onSubmit(body, extras) {
      await (type ? edit(extras) : add({ ...body, idempotencyKey: extras.idempotencyKey }).unwrap());
      showToast({ tone: 'success', title: 'Leave type saved' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  const onClose = () => setEffects(null);
  function onConfirm() {
    onClose();
    form.submit(CONFIRMED);
  }
  return { form, review: effects && { effects, onClose, onConfirm } };
}
