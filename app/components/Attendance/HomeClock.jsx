import { useNavigation } from '@react-navigation/native';
import useClock from '../../hooks/attendance/useClock';
import { EVENT_TYPES, FLAGS } from '../../utils/attendance';
import { Button, Card, Row, Stack, StatusPill, Text } from '../common';
import Elapsed from './Elapsed';
import describeStanding from './standing';

// The position is read only on the Attendance screen, so this leads there and does not clock.
export default function HomeClock({ home }) {
  const navigation = useNavigation();
  const clock = useClock(home.clock);
  const { pill, line, next } = describeStanding(clock);
  const { action, icon } = EVENT_TYPES[next];
  return (
    <Card>
      <Row wrap gap="xs">
        <StatusPill {...pill} />
        {clock.queued.length > 0 && <StatusPill status="queued" />}
        {clock.failed.length > 0 && <StatusPill status="failed" label="Not accepted" />}
        {!!clock.forgotten && <StatusPill {...FLAGS.missing_clock_out} />}
      </Row>
      <Stack gap="xxs">
        <Elapsed clock={clock} />
        <Text tone="secondary">{line}</Text>
      </Stack>
      <Button title={`Go to ${action}`} icon={icon} onPress={() => navigation.navigate('Attendance')} />
    </Card>
  );
}
