import { paymentSchema } from '../../../core/claims/schemas';
import { useMarkClaimsPaidMutation, useUnmarkClaimsPaidMutation } from '../../services/api/claims';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

export default function useExportPayment(id) {
  const { today } = useCompanyTime();
  const [markPaid] = useMarkClaimsPaidMutation();
  const [unmarkPaid, undoing] = useUnmarkClaimsPaidMutation();
  const form = useForm({
    initialValues: { paidOn: today },
    schema: paymentSchema,
    async onSubmit(body) {
      await markPaid({ id, body }).unwrap();
      showToast({ title: 'Marked as paid' });
    },
  });

  async function undo() {
    const question = {
      title: 'Mark these claims as not paid?',
      message: 'They will be in the next export again, unless another paid export holds them.',
      confirmLabel: 'Mark as not paid',
      tone: 'danger',
    };
    if (await confirm(question)) await unmarkPaid(id);
  }

  return { form, undo, undoing };
}
