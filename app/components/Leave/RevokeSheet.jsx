import { describeDays } from '../../../core/leave/rules/days';
import { revokeSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useRevokeLeaveMutation } from '../../services/api/leave';
import { FormSheet, Text, TextField } from '../common';

export default function RevokeSheet({ request, onClose }) {
  const [revoke] = useRevokeLeaveMutation();
  const form = useSheetForm({
    initialValues: { remark: '' },
    schema: revokeSchema,
    mutate: (body) => revoke({ id: request.id, ...body }),
    done: () => 'Leave cancelled',
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Cancel this leave"
      submitTitle="Yes, cancel it"
      tone="danger"
      onClose={onClose}
    >
      <Text tone="secondary">
        {request.employeeName} gets {describeDays(request.days)} back at once.
      </Text>
      <TextField label="Reason" required multiline hint="Shown in the trail." {...form.field('remark')} />
    </FormSheet>
  );
}
