import { formatMinutes } from '../../utils/format';
import { Card, Row, Stack, StatusPill, Text } from '../common';
import WeekChart from './WeekChart';

export default function WeekCard({ week, today }) {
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
    </Card>
  );
}
