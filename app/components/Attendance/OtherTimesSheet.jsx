import { decisionSchema } from '../../../core/approvals/schemas';
import { REQUIRED } from '../../../core/common/fields';
import useForm from '../../hooks/useForm';
import { DateField, FormSheet, TextField } from '../common';
import ShiftTimeFields from './ShiftTimeFields';

/** Approves a time correction with times of the approver's own. */
export default function OtherTimesSheet({ step: { item, requesterName }, onDecide, onClose }) {
  const isEndOptional = !item.outTime;
  const form = useForm({
    initialValues: { date: item.inDate, inTime: item.inTime, outTime: item.outTime ?? '', remark: '' },
    schema: decisionSchema,
    toBody: ({ date, inTime, outTime, remark }) => ({
      decision: 'approved',
      remark,
      times: { date, inTime, outTime: outTime || undefined },
    }),
    fieldOf: (path) => path.replace('times.', ''),
    validate: ({ outTime, remark }) => ({
      outTime: !outTime && !isEndOptional && REQUIRED,
      remark: !remark.trim() && 'Say why you changed the times.',
    }),
    onSubmit: (body, { idempotencyKey }) => onDecide({ ...body, idempotencyKey }),
  });

  return (
    <FormSheet form={form} title="Approve other times" submitTitle="Approve these times" onClose={onClose}>
      <DateField label="Day" required {...form.field('date')} />
      <ShiftTimeFields form={form} isEndOptional={isEndOptional} />
      <TextField
        label="Reason"
        hint={`${requesterName} will read this.`}
        required
        multiline
        {...form.field('remark')}
      />
    </FormSheet>
  );
}
