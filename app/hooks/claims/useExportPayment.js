import { paymentSchema } from '../../../core/claims/schemas';
import {
  useMarkClaimsPaidMutation,
  useUnmarkClaimsPaidMutation,
  useVoidClaimExportMutation,
} from '../../services/api/claims';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

export default function useExportPayment(id) {
  const { today } = useCompanyTime();
  const [markPaid] = useMarkClaimsPaidMutation();
  const [unmarkPaid, undoing] = useUnmarkClaimsPaidMutation();
  const [voidExport, voiding] = useVoidClaimExportMutation();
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
      message: 'They stay in this export, which can then be paid again or voided.',
      confirmLabel: 'Mark as not paid',
      tone: 'danger',
    };
    if (await confirm(question)) await unmarkPaid(id);
  }

  async function askToVoid() {
    const question = {
      title: 'Void this export?',
      message:
        'Its claims go into the next export. If any of it has been paid out, they would be paid twice.',
      confirmLabel: 'Void it',
      tone: 'danger',
    };
    if (await confirm(question)) await voidExport(id);
  }

  return { form, today, undo, undoing, askToVoid, voiding };
}
