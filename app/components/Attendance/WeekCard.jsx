import { figuresIn } from '../../utils/attendance';
import { formatDays, formatMinutes } from '../../utils/format';
import { Card, Grid, Row, Stack, StatusPill, Text } from '../common';
import Figure from './Figure';
import WeekChart from './WeekChart';

export default function WeekCard({ week, today }) {
  const absences = week.days.filter(({ flags }) => flags.includes('absent')).length;
  const figures = [...figuresIn(week), ...(absences > 0 ? [['Absent', formatDays(absences)]] : [])];
  return (
    <Card gap="lg">
      <Row wrap justify="space-between" align="flex-end" gap="sm">
        <Stack gap="none">
          <Text variant="caption" tone="secondary">
            Settled hours
          </Text>
          <Text variant="display">{formatMinutes(week.minutes)}</Text>
        </Stack>
        {week.proposedMinutes > 0 && (
          <StatusPill status="pending" label={`${formatMinutes(week.proposedMinutes)} awaiting review`} />
        )}
      </Row>
      <WeekChart days={week.days} today={today} />
      {figures.length > 0 && (
        <Grid minWidth={120}>
          {figures.map(([label, value]) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </Grid>
      )}
    </Card>
  );
}
