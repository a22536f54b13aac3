import { handoverSchema } from '../../../core/leavers/schemas';
import { useHandOverMutation } from '../../services/api/people';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';

export default function useHandover({ id }) {
  const [handOver] = useHandOverMutation();
  const form = useForm({
    initialValues: { successorId: '' },
    schema: handoverSchema,
    subject: 'handover',
    async onSubmit(body, { idempotencyKey }) {
      const { successorName } = await handOver({ id, idempotencyKey, ...body }).unwrap();
      showToast({ title: `Handed over to ${successorName}` });
      form.reset();
    },
  });
  return form;
}
