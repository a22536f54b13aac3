import { describeDays } from '../../../core/leave/rules/days';
import { entitlementSchema } from '../../../core/leave/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useSetEntitlementMutation } from '../../services/api/leave';
import { OWN_CHANGE_WAITS, signedDays } from '../../utils/leaveText';
import { toNumber } from '../../utils/numberText';
import { FormSheet, NumberField, SwitchField, Text } from '../common';

function emptyMeans({ grantSource, granted }) {
  if (grantSource === 'default') return `Left empty, it is the type's default: ${describeDays(granted)}.`;
  return grantSource === 'none' ? undefined : 'Leave empty to remove this figure.';
}

export default function EntitlementSheet({ person, balance, onClose }) {
  const { leaveTypeId, year, yearName, name, adjusted, grantSource } = balance;
  const [save] = useSetEntitlementMutation();
  const target = { employeeId: person.id, leaveTypeId, year };
  const form = useSheetForm({
    initialValues: {
      entitledDays: String({ own: balance.granted, continuing: balance.continuingDays }[grantSource] ?? ''),
      continuing: grantSource === 'continuing',
      carriedFixed: balance.carriedFixed,
      carriedDays: String(balance.carried),
    },
    schema: entitlementSchema,
    toBody: ({ entitledDays, continuing, carriedFixed, carriedDays }) => ({
      ...target,
      entitledDays: toNumber(entitledDays, null),
      continuing: entitledDays === '' ? grantSource === 'continuing' : continuing,
      carriedFixed,
      carriedDays: carriedFixed ? toNumber(carriedDays, 0) : undefined,
    }),
    target,
    // The figure and how long it holds mean something only together, so an edit of either sends both.
    mutate: (changes, { entitledDays, continuing }) =>
      save(
        'entitledDays' in changes || 'continuing' in changes
          ? { ...changes, entitledDays, continuing }
          : changes,
      ),
    done: ({ status }) => (status === 'pending' ? OWN_CHANGE_WAITS : 'Entitlement saved'),
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={`${name} ${yearName} for ${person.fullName}`}
      submitTitle="Save"
      onClose={onClose}
    >
      <NumberField label="Entitled days" hint={emptyMeans(balance)} {...form.field('entitledDays')} />
      <SwitchField
        label="Every year from now on"
        hint="It becomes their yearly figure, pro-rated if they join or leave. Otherwise it is this year’s exact figure."
        {...form.field('continuing')}
      />
      {adjusted !== 0 && (
        <Text tone="secondary">Adjustments of {signedDays(adjusted)} come on top of this.</Text>
      )}
      <SwitchField
        label="Type the carried figure"
        hint="Otherwise it follows what last year leaves."
        {...form.field('carriedFixed')}
      />
      {form.values.carriedFixed && <NumberField label="Carried days" {...form.field('carriedDays')} />}
    </FormSheet>
  );
}
