import { SPACING } from '../../constants';
import { EVENT_TYPES } from '../../utils/attendance';
import { Button, Row } from '../common';
import describeStanding from './standing';

const HALF = { flex: 1, minHeight: 64, paddingHorizontal: SPACING.sm };

// Neither button ever moves or changes size, so a repeated tap cannot land on the other one.
export default function ClockButtons({ clock, busyWith, wantsSelfie, onPunch }) {
  const next = busyWith ?? describeStanding(clock).next;
  return (
    <Row gap="sm" align="stretch">
      {Object.entries(EVENT_TYPES).map(([type, { action, icon }]) => (
        <Button
          key={type}
          title={action}
          icon={type === 'in' && wantsSelfie ? 'camera-outline' : icon}
          size="large"
          variant={type === next ? 'filled' : 'outline'}
          loading={type === busyWith}
          onPress={() => onPunch(type)}
          style={HALF}
        />
      ))}
    </Row>
  );
}
