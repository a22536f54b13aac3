import { RADIUS, SPACING } from '../../constants';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const STRIP = {
  marginVertical: SPACING.xs,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.sm,
  borderRadius: RADIUS.md,
  borderWidth: 1,
};

// Screen shows this by itself while the server cannot be reached.
export default function OfflineBanner() {
  const { tint, border } = useTheme().tone('warning');
  return (
    <Row
      role="status"
      aria-live="polite"
      gap="sm"
      style={[STRIP, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name="cloud-offline" size="sm" tone="warning" />
      <Text variant="label" tone="warning" style={{ flexShrink: 0, fontWeight: '700' }}>
        Offline
      </Text>
      <Text variant="label" tone="warning">
        Showing what is saved on this device.
      </Text>
    </Row>
  );
}
