import { findProblems } from '../../../core/common/validation';
import { toShift } from '../../../core/company/rules/shifts';
import { shiftSchema } from '../../../core/company/schemas';
import useForm from '../../hooks/useForm';
import { toNumber } from '../../utils/numberText';
import {
  FormSheet,
  Grid,
  NumberField,
  SegmentedControl,
  SelectField,
  SwitchField,
  TimeField,
} from '../common';

const USUAL_SHIFT = { start: '09:00', end: '17:00', breakMinutes: 0, leaveDays: 1 };

const KINDS = [
  { value: 'shift', label: 'Shift' },
  { value: 'off', label: 'Off' },
];

const RESET = { value: 'reset', label: 'As scheduled' };

const shiftOf = ({ start, end, breakMinutes, isHalf }) =>
  toShift({
    start,
    end: end || null,
    breakMinutes: toNumber(breakMinutes || '0'),
    leaveDays: isHalf ? 0.5 : 1,
  });

// Sets a day, and perhaps those after it, to a shift or off. `dayNames` start with that day's; `suggested` gives the
// times that a day off starts from. `onSave({shift, count})` gets no shift for "As scheduled", which `canReset` offers.
export default function ShiftSheet({
  title,
  submitTitle,
  dayNames,
  shift,
  suggested,
  canReset,
  onSave,
  onClose,
}) {
  const { start, end, breakMinutes, leaveDays } = shift ?? suggested ?? USUAL_SHIFT;
  const form = useForm({
    subject: title,
    initialValues: {
      kind: 'shift',
      start,
      end: end ?? '',
      breakMinutes: String(breakMinutes),
      isHalf: leaveDays === 0.5,
      count: 1,
    },
    validate: (values) => values.kind === 'shift' && findProblems(shiftSchema, shiftOf(values)),
    async onSubmit({ kind, count, ...values }) {
      await onSave({ count, shift: { shift: shiftOf(values), off: null }[kind] });
      onClose();
    },
  });
  const spans = dayNames.map((name, index) => ({
    value: index + 1,
    label: index === 0 ? `${name} only` : `${dayNames[0]} to ${name}`,
  }));

  return (
    <FormSheet form={form} title={title} submitTitle={submitTitle} onClose={onClose}>
      <SegmentedControl
        label="Kind of day"
        options={canReset ? [...KINDS, RESET] : KINDS}
        {...form.field('kind')}
      />
      {form.values.kind === 'shift' && (
        <>
          <Grid minWidth={130}>
            <TimeField label="Start" required {...form.field('start')} />
            <TimeField label="End" hint="If earlier, the next day." {...form.field('end')} />
          </Grid>
          <NumberField label="Unpaid break" integer suffix="minutes" {...form.field('breakMinutes')} />
          <SwitchField
            label="Half day"
            hint="Leave on this day costs half a day."
            {...form.field('isHalf')}
          />
        </>
      )}
      {spans.length > 1 && <SelectField label="Apply to" required options={spans} {...form.field('count')} />}
    </FormSheet>
  );
}
