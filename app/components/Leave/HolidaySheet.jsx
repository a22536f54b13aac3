import { yearOf } from '../../../core/common/dates';
import { holidaySchema } from '../../../core/company/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useRegionsQuery, useSaveHolidayMutation } from '../../services/api/terms';
import { HOLIDAY_PARTS } from '../../utils/terms';
import { DateField, FormSheet, MultiChoiceField, SelectField, TextField } from '../common';

const PARTS = Object.entries(HOLIDAY_PARTS).map(([value, label]) => ({ value, label }));

// Edits `holiday`, or adds one. `onSaved(year)` lets the list turn to the year that it is in.
export default function HolidaySheet({ holiday, onSaved, onClose }) {
  const [save] = useSaveHolidayMutation();
  const { data: regions = [] } = useRegionsQuery();
  const { date = '', name = '', part, regionIds = [] } = holiday ?? {};
  const form = useSheetForm({
    initialValues: { date, name, part: part ?? '', regionIds },
    isEdit: Boolean(holiday),
    target: holiday && { id: holiday.id },
    schema: holidaySchema,
    toBody: (values) => ({ ...values, part: values.part || null }),
    mutate: save,
    done: () => (holiday ? 'Holiday saved' : 'Holiday added'),
    onClose: (saved) => onSaved(yearOf(saved.date)),
  });
  const options = regions
    .filter(({ id, active }) => active || regionIds.includes(id))
    .map((region) => ({ value: region.id, label: region.name }));

  return (
    <FormSheet
      form={form}
      title={holiday ? 'Edit holiday' : 'New holiday'}
      submitTitle="Save"
      onClose={onClose}
    >
      <TextField label="Name" required {...form.field('name')} />
      <DateField label="Date" required {...form.field('date')} />
      <SelectField label="Time off" placeholder="Whole day" options={PARTS} {...form.field('part')} />
      {options.length > 0 && (
        <MultiChoiceField
          label="Regions"
          hint="With none chosen, it is everyone’s."
          options={options}
          {...form.field('regionIds')}
        />
      )}
    </FormSheet>
  );
}
