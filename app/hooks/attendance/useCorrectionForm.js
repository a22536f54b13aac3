import { useNavigation } from '@react-navigation/native';
import { correctionSchema } from '../../../core/attendance/schemas';
import { useCorrectTimeMutation } from '../../services/api/attendance';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';
import useClock from './useClock';
import useClockQueue from './useClockQueue';

/** `params` may give the first times, the shift to correct, and the `failedIds` of refused events it replaces. */
export default function useCorrectionForm(params = {}) {
  const navigation = useNavigation();
  const { employee } = useSession();
  const { today, failed, running } = useClock();
  const queue = useClockQueue();
  const [correctTime] = useCorrectTimeMutation();
  const {
    date = today,
    inTime = '',
    outTime = '',
    inEventId,
    replacesId,
    employeeId,
    failedIds = '',
  } = params;
  const isOwn = !employeeId || employeeId === employee.id;

  const form = useForm({
    initialValues: { date, inTime, outTime, reason: '' },
    schema: correctionSchema,
    toBody: (values) => ({ ...values, inEventId, replacesId, employeeId }),
    async onSubmit(body, { idempotencyKey }) {
      await correctTime({ ...body, idempotencyKey }).unwrap();
      const replaced = failed.filter(({ id }) => failedIds.split(',').includes(id));
      await Promise.allSettled(replaced.map(({ entry }) => queue.discard(entry)));
      showToast({ title: isOwn ? 'Correction sent for approval' : 'Correction entered' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  return { form, today, isOwn, endsRunningShift: Boolean(inEventId) && inEventId === running?.inEventId };
}
