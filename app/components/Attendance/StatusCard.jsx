import { minutesIn } from '../../../core/attendance/rules/spans';
import { formatDay, formatMinutes } from '../../utils/format';
import { Card, Divider, Grid, Row, Skeleton, Stack, StatusPill, Text } from '../common';
import Elapsed from './Elapsed';
import Figure from './Figure';
import ServerTime from './ServerTime';
import describeStanding from './standing';

export default function StatusCard({ clock, week, isLoading, showServerTime, children }) {
  const { pill, line } = describeStanding(clock);
  const runningMinutes = clock.running ? minutesIn({ from: clock.running.at, to: clock.now }) : 0;
  return (
    <Card gap="lg">
      <Row justify="space-between" align="flex-start">
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="caption" tone="secondary">
            {formatDay(clock.today)}
          </Text>
          {isLoading ? <Skeleton width={100} height={24} /> : <StatusPill {...pill} />}
        </Stack>
        {showServerTime && <ServerTime />}
      </Row>
      {isLoading ? (
        <Skeleton width="60%" height={73} />
      ) : (
        <Stack gap="xxs">
          <Elapsed clock={clock} large />
          <Text tone="secondary">{line}</Text>
        </Stack>
      )}
      <Divider />
      <Grid minWidth={70}>
        <Figure label="First in" value={clock.firstInTime} />
        <Figure label="Last out" value={clock.lastOutTime} />
        <Figure
          label="This week"
          value={week && formatMinutes(week.minutes + week.proposedMinutes + runningMinutes)}
          note={week?.proposedMinutes > 0 && `${formatMinutes(week.proposedMinutes)} in review`}
        />
      </Grid>
      {children}
    </Card>
  );
}
