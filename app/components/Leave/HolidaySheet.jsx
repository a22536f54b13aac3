import { yearOf } from '../../../core/common/dates';
import { holidaySchema } from '../../../core/company/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useAddHolidaysMutation } from '../../services/api/leave';
import { DateField, FormSheet, TextField } from '../common';

// `onAdded(year)` lets the list turn to the year that the holiday is in.
export default function HolidaySheet({ onAdded, onClose }) {
  const [add] = useAddHolidaysMutation();
  const form = useSheetForm({
    initialValues: { date: '', name: '' },
    schema: holidaySchema,
    mutate: ({ idempotencyKey, ...holiday }) => add({ holidays: [holiday], idempotencyKey }),
    done: () => 'Holiday added',
    onClose: ({ items: [{ date }] }) => onAdded(yearOf(date)),
  });
  return (
    <FormSheet form={form} title="New holiday" submitTitle="Save" onClose={onClose}>
      <TextField label="Name" required {...form.field('name')} />
      <DateField label="Date" required {...form.field('date')} />
    </FormSheet>
  );
}
