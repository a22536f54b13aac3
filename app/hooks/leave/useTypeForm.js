import { useNavigation } from '@react-navigation/native';
import { newTypeSchema } from '../../../core/leave/schemas';
import { useAddLeaveTypeMutation, useChangeLeaveTypeMutation } from '../../services/api/leave';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

function toValues(type) {
  const [expiryMonth = '', expiryDay = ''] = type?.carryExpiresOn?.split('-') ?? [];
  return {
    name: type?.name ?? '',
    allowHalfDay: type?.allowHalfDay ?? true,
    requiresAttachment: type?.requiresAttachment ?? false,
    unlimited: type?.unlimited ?? false,
    active: type?.active ?? true,
    defaultDays: String(type?.defaultDays ?? ''),
    carryCapDays: String(type?.carryCapDays ?? ''),
    expiryMonth,
    expiryDay,
  };
}

function toBody({ defaultDays, carryCapDays, expiryMonth, expiryDay, ...rest }) {
  if (rest.unlimited) return rest;
  return {
    ...rest,
    defaultDays: toNumber(defaultDays, null),
    carryCapDays: toNumber(carryCapDays, null),
    carryExpiresOn: expiryMonth ? `${expiryMonth}-${expiryDay}` : null,
  };
}

export default function useTypeForm(type) {
  const navigation = useNavigation();
  const [add] = useAddLeaveTypeMutation();
  const [change] = useChangeLeaveTypeMutation();
  const form = useForm({
    initialValues: toValues(type),
    isEdit: Boolean(type),
    schema: newTypeSchema,
    toBody,
    fieldOf: (path) => (path === 'carryExpiresOn' ? 'expiryMonth' : path),
    async onSubmit(body, { idempotencyKey, changes }) {
      await (type ? change({ id: type.id, ...changes }) : add({ ...body, idempotencyKey })).unwrap();
      showToast({ tone: 'success', title: 'Leave type saved' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);
  return form;
}
