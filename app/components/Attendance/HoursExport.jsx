import { useState } from 'react';
import { startOfMonth } from '../../../core/common/dates';
import { Card, ChoiceField, DateField, Grid, PeriodChips, Text } from '../common';
import { ExportButton } from '../Files';

const LAYOUTS = [
  { value: 'person', label: 'Totals', description: 'One row for each person' },
  { value: 'day', label: 'Day by day', description: 'One row for each day that was worked or scheduled' },
];

export default function HoursExport({ today }) {
  const [period, setPeriod] = useState({ from: startOfMonth(today), to: today });
  const [by, setBy] = useState('person');

  const { from, to } = period;

  return (
    <>
      <PeriodChips
        names={['This month', 'Last month', 'Last week']}
        today={today}
        value={period}
        onChange={setPeriod}
      />
      <Card gap="lg">
        <Grid gap="lg">
          <DateField label="First day" value={from} onChange={(date) => setPeriod({ from: date, to })} />
          <DateField
            label="Last day"
            min={from}
            value={to}
            onChange={(date) => setPeriod({ from, to: date })}
          />
        </Grid>
        <ChoiceField label="Rows" options={LAYOUTS} value={by} onChange={setBy} />
        <Text variant="label" tone="secondary">
          Settled hours are clocked or approved time, less the unpaid break of each person’s schedule. Without
          a schedule, no break comes off. Hours that await review are in a column of their own.
        </Text>
        <ExportButton
          title="Export hours"
          variant="filled"
          disabled={!from || !to}
          url="/attendance/export"
          params={{ from, to, by }}
        />
      </Card>
    </>
  );
}
