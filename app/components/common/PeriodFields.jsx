import DateField from './DateField';
import Grid from './Grid';

// The two dates of a `{from, to}` that filters a list or an export.
export default function PeriodFields({ value, onChange }) {
  return (
    <Grid gap="lg">
      <DateField label="First day" value={value.from} onChange={(from) => onChange({ ...value, from })} />
      <DateField
        label="Last day"
        min={value.from}
        value={value.to}
        onChange={(to) => onChange({ ...value, to })}
      />
    </Grid>
  );
}
