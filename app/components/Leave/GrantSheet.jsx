import { yearOf } from '../../../core/common/dates';
import { ANNIVERSARY, nameYear, yearAround } from '../../../core/common/years';
import { grantSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useGrantLeaveMutation } from '../../services/api/leave';
import { plural } from '../../utils/format';
import { OWN_CHANGE_WAITS, typeOptions } from '../../utils/leaveText';
import { toNumber } from '../../utils/numberText';
import { ChoiceField, FormSheet, NumberField, SelectField, SwitchField } from '../common';
import EmployeePicker from '../People/EmployeePicker';

const AUDIENCES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Chosen people' },
];

const describeOutcome = ({ granted, kept, waiting }) =>
  `Granted to ${plural(granted, 'person', 'people')}${kept ? `; ${kept} kept their own figure` : ''}${waiting ? `. ${OWN_CHANGE_WAITS}` : ''}`;

export default function GrantSheet({ types, yearOffset, onClose }) {
  const { today } = useCompanyTime();
  const startOf = ({ leaveTypeId }) => (types.find(({ id }) => id === leaveTypeId) ?? types[0]).yearStartsOn;
  const yearFor = (values) => yearOf(yearAround(today, startOf(values)).from) + yearOffset;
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
      year: yearFor(rest),
      entitledDays: toNumber(entitledDays),
      employeeIds: audience === 'chosen' ? employeeIds : undefined,
    }),
    mutate: grant,
    done: describeOutcome,
    onClose,
  });
  const [year, startsOn] = [yearFor(form.values), startOf(form.values)];
  const yearName =
    startsOn === ANNIVERSARY
      ? `the years that start in ${year}`
      : nameYear(yearAround(`${year}-12-31`, startsOn));

  return (
    <FormSheet form={form} title={`Grant days for ${yearName}`} submitTitle="Grant" onClose={onClose}>
      <SelectField label="Leave type" required options={typeOptions(types)} {...form.field('leaveTypeId')} />
      <NumberField label="Days for the full year" required {...form.field('entitledDays')} />
      <ChoiceField label="To" options={AUDIENCES} {...form.field('audience')} />
      {form.values.audience === 'chosen' && (
        <EmployeePicker label="People" required multiple {...form.field('employeeIds')} />
      )}
      <SwitchField
        label="Pro-rate for joiners and leavers"
        hint="They get their share of the year, to the nearest half day."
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
