import { useState } from 'react';
import { addDays, startOfWeek } from '../../../core/common/dates';
import { Card, Chips, ChoiceField, DateField, Grid, Text } from '../common';
import { ExportButton } from '../Files';

const LAYOUTS = [
  { value: 'person', label: 'Totals', description: 'One row for each person' },
  { value: 'day', label: 'Day by day', description: 'One row for each day that someone worked' },
];

const startOfMonth = (date) => `${date.slice(0, 7)}-01`;

function periodsAround(today) {
  const endOfLastMonth = addDays(startOfMonth(today), -1);
  const lastSunday = addDays(startOfWeek(today), -1);
  return {
    'This month': { from: startOfMonth(today), to: today },
    'Last month': { from: startOfMonth(endOfLastMonth), to: endOfLastMonth },
    'Last week': { from: startOfWeek(lastSunday), to: lastSunday },
  };
}

export default function HoursExport({ today }) {
  const periods = periodsAround(today);
  const [period, setPeriod] = useState(periods['This month']);
  const [by, setBy] = useState('person');
  const names = Object.keys(periods);
  const { from, to } = period;

  return (
    <>
      <Chips
        label="Period"
        options={names.map((name) => ({ value: name, label: name }))}
        value={names.find((name) => periods[name].from === from && periods[name].to === to)}
        onChange={(name) => setPeriod(periods[name])}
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
          Settled hours are ready for payroll. Hours that await review are in a column of their own.
        </Text>
        <ExportButton
          title="Export hours as CSV"
          variant="filled"
          disabled={!from || !to}
          url="/attendance/export"
          params={{ from, to, by }}
        />
      </Card>
    </>
  );
}
