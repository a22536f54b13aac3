import { isDate } from '../../../core/common/dates';
import { monthsAfter } from '../../../core/leave/rules/service';
import { creditSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useAskForCreditMutation } from '../../services/api/leave';
import { formatDate } from '../../utils/format';
import { typeOptions } from '../../utils/leaveText';
import { toNumber } from '../../utils/numberText';
import { DateField, FormSheet, NumberField, SelectField, TextField } from '../common';

export default function CreditSheet({ types, onClose }) {
  const { today } = useCompanyTime();
  const [ask] = useAskForCreditMutation();
  const form = useSheetForm({
    initialValues: { leaveTypeId: types[0].id, workedOn: '', days: '1', reason: '' },
    schema: creditSchema,
    toBody: ({ workedOn, days, ...rest }) => ({
      ...rest,
      workedOn: workedOn || undefined,
      days: toNumber(days),
    }),
    mutate: ask,
    done: () => 'Request sent',
    onClose,
  });
  const { leaveTypeId, workedOn } = form.values;
  const months = types.find(({ id }) => id === leaveTypeId)?.creditLastsMonths;
  const expiry =
    months && isDate(workedOn)
      ? `The days can be taken until ${formatDate(monthsAfter(workedOn, months))}.`
      : undefined;

  return (
    <FormSheet form={form} title="Ask for days in lieu" submitTitle="Submit" onClose={onClose}>
      {types.length > 1 && (
        <SelectField
          label="Leave type"
          required
          options={typeOptions(types)}
          {...form.field('leaveTypeId')}
        />
      )}
      <DateField label="Date worked" required max={today} hint={expiry} {...form.field('workedOn')} />
      <NumberField label="Days" required hint="0.5 for half a day." {...form.field('days')} />
      <TextField label="Reason" required multiline {...form.field('reason')} />
    </FormSheet>
  );
}
