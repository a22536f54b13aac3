import { reopenSchema } from '../../../core/periods/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useReopenPeriodMutation } from '../../services/api/periods';
import { FormSheet, Text, TextField } from '../common';

export default function ReopenSheet({ periodId, onClose }) {
  const [reopen] = useReopenPeriodMutation();
  const form = useSheetForm({
    initialValues: { reason: '' },
    schema: reopenSchema,
    mutate: (body) => reopen({ id: periodId, ...body }),
    done: () => 'Period reopened',
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Reopen this period"
      submitTitle="Yes, reopen it"
      tone="danger"
      onClose={onClose}
    >
      <Text tone="secondary">
        Its file will no longer count, and closing it again makes a new one. If payroll has already paid from
        it, leave it closed: late changes go into the next period by themselves.
      </Text>
      <TextField label="Reason" required multiline hint="Kept with the period." {...form.field('reason')} />
    </FormSheet>
  );
}
