import { grantSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useGrantLeaveMutation } from '../../services/api/leave';
import { plural } from '../../utils/format';
import { toNumber } from '../../utils/numberText';
import { ChoiceField, FormSheet, NumberField, SelectField, SwitchField } from '../common';
import EmployeePicker from '../People/EmployeePicker';

const AUDIENCES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Chosen people' },
];

const describeOutcome = ({ granted, kept }) =>
  `Granted to ${plural(granted, 'person', 'people')}${kept ? `; ${kept} kept their own figure` : ''}`;

export default function GrantSheet({ types, year, onClose }) {
  const [grant] = useGrantLeaveMutation();
  const form = useSheetForm({
    initialValues: {
      leaveTypeId: types[0].id,
      entitledDays: '',
      audience: 'everyone',
      employeeIds: [],
      prorate: true,
      replace: false,
    },
    schema: grantSchema,
    toBody: ({ audience, employeeIds, entitledDays, ...rest }) => ({
      ...rest,
      year,
      entitledDays: toNumber(entitledDays),
      employeeIds: audience === 'chosen' ? employeeIds : undefined,
    }),
    mutate: grant,
    done: describeOutcome,
    onClose,
  });
  const options = types.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormSheet form={form} title={`Grant days for ${year}`} submitTitle="Grant" onClose={onClose}>
      <SelectField label="Leave type" required options={options} {...form.field('leaveTypeId')} />
      <NumberField label="Days for the full year" required {...form.field('entitledDays')} />
      <ChoiceField label="To" options={AUDIENCES} {...form.field('audience')} />
      {form.values.audience === 'chosen' && (
        <EmployeePicker label="People" required multiple {...form.field('employeeIds')} />
      )}
      <SwitchField
        label="Pro-rate by join date"
        hint={`Those who join during ${year} get their share, to the nearest half day.`}
        {...form.field('prorate')}
      />
      <SwitchField
        label="Replace existing figures"
        hint="Otherwise people who already have their own figure keep it."
        {...form.field('replace')}
      />
    </FormSheet>
  );
}
