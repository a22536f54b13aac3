import { adjustmentSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useAdjustBalanceMutation } from '../../services/api/leave';
import { OWN_CHANGE_WAITS } from '../../utils/leaveText';
import { toNumber } from '../../utils/numberText';
import { FormSheet, NumberField, TextField } from '../common';

export default function AdjustmentSheet({ person, balance: { leaveTypeId, year, yearName, name }, onClose }) {
  const [adjust] = useAdjustBalanceMutation();
  const form = useSheetForm({
    initialValues: { days: '', reason: '' },
    subject: [person.id, leaveTypeId, year],
    schema: adjustmentSchema,
    toBody: ({ days, reason }) => ({
      employeeId: person.id,
      leaveTypeId,
      year,
      days: toNumber(days),
      reason,
    }),
    mutate: adjust,
    done: ({ status }) => (status === 'pending' ? OWN_CHANGE_WAITS : 'Balance adjusted'),
    onClose,
  });
  return (
    <FormSheet form={form} title={`Adjust ${name} ${yearName}`} submitTitle="Save" onClose={onClose}>
      <NumberField
        label="Days"
        required
        signed
        hint="2 adds two days; -2 takes two away."
        {...form.field('days')}
      />
      <TextField
        label="Reason"
        required
        multiline
        hint={`${person.fullName} sees this in the statement.`}
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
