import { useState } from 'react';
import { Card, DateField, Grid, Screen, Section } from '../../components/common';
import { ExportButton } from '../../components/Files';
import YearOffsetPager from '../../components/Leave/YearOffsetPager';
import useThisYear from '../../hooks/leave/useThisYear';

export default function LeaveExports() {
  const year = useThisYear();
  const [yearOffset, setYearOffset] = useState(0);
  const [from, setFrom] = useState(`${year}-01-01`);
  const [to, setTo] = useState(`${year}-12-31`);
  return (
    <Screen width="form" gap="xxl">
      <Section title="Balances" description="A row for each person and leave type, as of today.">
        <Card>
          <YearOffsetPager offset={yearOffset} onChange={setYearOffset} />
          <ExportButton title="Export balances" url="/leave/exports/balances" params={{ yearOffset }} />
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
