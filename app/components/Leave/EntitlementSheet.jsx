import { describeDays } from '../../../core/leave/rules/days';
import { entitlementSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useSetEntitlementMutation } from '../../services/api/leave';
import { signedDays } from '../../utils/leaveText';
import { toNumber } from '../../utils/numberText';
import { FormSheet, NumberField, SwitchField, Text } from '../common';

function emptyMeans({ grantSource, granted }) {
  if (grantSource === 'default') return `Left empty, it is the type's default: ${describeDays(granted)}.`;
  return grantSource === 'own' ? "Leave empty to use the type's default." : undefined;
}

export default function EntitlementSheet({ person, balance, onClose }) {
  const { leaveTypeId, year, name, adjusted } = balance;
  const [save] = useSetEntitlementMutation();
  const target = { employeeId: person.id, leaveTypeId, year };
  const form = useSheetForm({
    initialValues: {
      entitledDays: balance.grantSource === 'own' ? String(balance.granted) : '',
      carriedFixed: balance.carriedFixed,
      carriedDays: String(balance.carried),
    },
    schema: entitlementSchema,
    toBody: ({ entitledDays, carriedFixed, carriedDays }) => ({
      ...target,
      entitledDays: toNumber(entitledDays, null),
      carriedFixed,
      carriedDays: carriedFixed ? toNumber(carriedDays, 0) : undefined,
    }),
    target,
    mutate: save,
    done: () => 'Entitlement saved',
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={`${name} ${year} for ${person.fullName}`}
      submitTitle="Save"
      onClose={onClose}
    >
      <NumberField label="Entitled days" hint={emptyMeans(balance)} {...form.field('entitledDays')} />
      {adjusted !== 0 && (
        <Text tone="secondary">Adjustments of {signedDays(adjusted)} come on top of this.</Text>
      )}
      <SwitchField
        label="Type the carried figure"
        hint="Otherwise the year end works it out, and keeps it up to date."
        {...form.field('carriedFixed')}
      />
      {form.values.carriedFixed && <NumberField label="Carried days" {...form.field('carriedDays')} />}
    </FormSheet>
  );
}
