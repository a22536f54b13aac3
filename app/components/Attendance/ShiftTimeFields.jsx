import { Grid, TimeField } from '../common';

// The two ends of a shift, as a form's `inTime` and `outTime`.
export default function ShiftTimeFields({ form, isEndOptional }) {
  const { inTime, outTime } = form.values;
  const hint = outTime
    ? outTime < inTime && 'On the next day'
    : isEndOptional && 'Leave it empty to change only the start';
  return (
    <Grid minWidth={130} gap="lg">
      <TimeField label="Started" required {...form.field('inTime')} />
      <TimeField label="Ended" required={!isEndOptional} hint={hint} {...form.field('outTime')} />
    </Grid>
  );
}
