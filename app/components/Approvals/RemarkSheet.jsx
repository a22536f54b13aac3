import { decisionSchema } from '../../../core/approvals/schemas';
import useForm from '../../hooks/useForm';
import { confirmDiscard } from '../../hooks/useUnsavedPrompt';
import { Button, FormError, Sheet, TextField } from '../common';

const WORDS = {
  approved: { title: 'Approve with a remark', button: 'Approve request' },
  rejected: { title: 'Reject this request', button: 'Reject request', tone: 'danger' },
};

export default function RemarkSheet({ decision, requesterName, onDecide, onClose }) {
  const { title, button, tone } = WORDS[decision];
  const form = useForm({
    initialValues: { decision, remark: '' },
    schema: decisionSchema,
    onSubmit: (body, { idempotencyKey }) => onDecide({ ...body, idempotencyKey }),
  });
  const close = async () => (!form.dirty || (await confirmDiscard())) && onClose();

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={<Button title={button} tone={tone} loading={form.submitting} onPress={form.submit} />}
    >
      <TextField
        label="Remark"
        hint={`${requesterName} will read this.`}
        required={decision === 'rejected'}
        multiline
        autoFocus
        {...form.field('remark')}
      />
      <FormError error={form.error} />
    </Sheet>
  );
}
