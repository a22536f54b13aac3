import { DAY_MS } from '../../../core/common/dates';
import useClockReading from '../../hooks/useClockReading';
import { formatAge } from '../../utils/format';
import { Icon, Row, Text } from '../common';

const SLOW_MS = 3 * DAY_MS;
const OVERDUE_MS = 7 * DAY_MS;

function toneOf(waitedMs) {
  if (waitedMs >= OVERDUE_MS) return 'danger';
  return waitedMs >= SLOW_MS ? 'warning' : 'secondary';
}

// How long a request has waited, in a colour that warms as it ages.
export default function Age({ since }) {
  const age = useClockReading(() => formatAge(since));
  const tone = useClockReading(() => toneOf(Date.now() - Date.parse(since)));
  return (
    <Row gap="xs">
      <Icon name="time-outline" size="xs" tone={tone} />
      <Text variant="caption" tone={tone}>
        Waiting {age}
      </Text>
    </Row>
  );
}
