import { decisionSchema } from '../../../core/approvals/schemas';
import useForm from '../../hooks/useForm';
import { FormSheet, TextField } from '../common';

const WORDS = {
  approved: { title: 'Approve with a remark', button: 'Approve request' },
  rejected: { title: 'Reject this request', button: 'Reject request', tone: 'danger' },
};

export default function RemarkSheet({ decision, requesterName, onDecide, onClose }) {
  const { title, button, tone } = WORDS[decision];
  const form = useForm({
    initialValues: { decision, remark: '' },
    subject: [decision, requesterName],
    schema: decisionSchema,
    onSubmit: (body, { idempotencyKey }) => onDecide({ ...body, idempotencyKey }),
  });

  return (
    <FormSheet form={form} title={title} submitTitle={button} tone={tone} onClose={onClose}>
      <TextField
        label="Remark"
        hint={`${requesterName} will read this.`}
        required={decision === 'rejected'}
        multiline
        autoFocus
        {...form.field('remark')}
      />
    </FormSheet>
  );
}
