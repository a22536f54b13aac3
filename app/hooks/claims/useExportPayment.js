import { paymentSchema } from '../../../core/claims/schemas';
import {
  useMarkClaimsPaidMutation,
  useUnmarkClaimsPaidMutation,
  useVoidClaimExportMutation,
} from '../../services/api/claims';
import { showToast } from '../../utils/toast';
import useAction from '../useAction';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

export default function useExportPayment(id) {
  const { today } = useCompanyTime();
  const [markPaid] = useMarkClaimsPaidMutation();
  const [unmarkPaid] = useUnmarkClaimsPaidMutation();
  const [voidExport] = useVoidClaimExportMutation();
  const form = useForm({
    initialValues: { paidOn: today },
    schema: paymentSchema,
    async onSubmit(body) {
      await markPaid({ id, body }).unwrap();
      showToast({ title: 'Marked as paid' });
    },
  });

  const undoing = useAction({
    question: {
      title: 'Mark these claims as not paid?',
      message: 'They stay in this export, which can then be paid again or voided.',
      confirmLabel: 'Mark as not paid',
      tone: 'danger',
    },
    send: () => unmarkPaid(id).unwrap(),
    failure: 'Not undone',
  });

  const voiding = useAction({
    question: {
      title: 'Void this export?',
      message:
        'Its claims go into the next export. If any of it has been paid out, they would be paid twice.',
      confirmLabel: 'Void it',
      tone: 'danger',
    },
    send: () => voidExport(id).unwrap(),
    done: () => ({ title: 'Export voided' }),
    failure: 'Not voided',
  });

  return { form, today, undoing, voiding };
}
