import { addDays } from '../../../core/common/dates';
import { rehireSchema } from '../../../core/people/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useRehireMutation } from '../../services/api/terms';
import { DateField, FormSheet, Text } from '../common';

export default function RehireSheet({ employee: { id, fullName, endDate }, onClose }) {
  const [rehire] = useRehireMutation();
  const form = useSheetForm({
    subject: id,
    initialValues: { joinDate: '' },
    schema: rehireSchema,
    mutate: (body) => rehire({ id, ...body }),
    done: () => `${fullName} is rehired`,
    onClose,
  });
  return (
    <FormSheet form={form} title={`Rehire ${fullName}`} submitTitle="Rehire" onClose={onClose}>
      <Text tone="secondary">
        Their service and leave start afresh, with the role of employee. They keep their number, history and
        pay documents.
      </Text>
      <DateField
        label="New join date"
        required
        min={endDate && addDays(endDate, 1)}
        {...form.field('joinDate')}
      />
    </FormSheet>
  );
}
