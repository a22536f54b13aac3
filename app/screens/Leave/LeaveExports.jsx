import { useState } from 'react';
import { firstDayOf, lastDayOf } from '../../../core/leave/rules/days';
import { Card, DateField, Grid, Screen, Section } from '../../components/common';
import { ExportButton } from '../../components/Files';
import YearPager from '../../components/Leave/YearPager';
import useThisYear from '../../hooks/leave/useThisYear';

export default function LeaveExports() {
  const [year, setYear] = useState(useThisYear());
  const [from, setFrom] = useState(firstDayOf(year));
  const [to, setTo] = useState(lastDayOf(year));
  return (
    <Screen width="form" gap="xxl">
      <Section title="Balances" description="A row for each person and leave type, as of today.">
        <Card>
          <YearPager year={year} onChange={setYear} />
          <ExportButton title="Export balances" url="/leave/exports/balances" params={{ year }} />
        </Card>
      </Section>
      <Section
        title="Leave taken"
        description="A row for each approved request, with its days in the period."
      >
        <Card>
          <Grid minWidth={160}>
            <DateField label="From" required value={from} onChange={setFrom} />
            <DateField label="To" required min={from} value={to} onChange={setTo} />
          </Grid>
          <ExportButton title="Export leave taken" url="/leave/exports/taken" params={{ from, to }} />
        </Card>
      </Section>
    </Screen>
  );
}
